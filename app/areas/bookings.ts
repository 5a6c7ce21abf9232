import DashboardScreen from '../(owner)/DashboardScreen'
import { later } from '../later'
import type { Area, Pane } from './types'

export const staysPane: Pane = { Content: later('StaysSegment') }
export const ownerBookingsPane: Pane = { Content: later('OwnerBookingsSegment') }
export const dashboardPane: Pane = { Content: DashboardScreen }

export const bookingsArea: Area = {
  screens: [
    {
      path: '/properties/:id/book',
      roles: ['tenant'],
      title: 'Book now',
      Content: later('BookScreen')
    },
    {
      path: '/bookings/:id/pay',
      roles: ['tenant'],
      title: 'Payment',
      Content: later('PaymentScreen')
    },
    {
      path: '/bookings/:id',
      roles: ['tenant', 'owner'],
      title: 'Booking',
      Content: later('BookingScreen')
    },
    {
      path: '/income/:month',
      roles: ['owner'],
      title: 'Payments',
      Content: later('IncomeMonthScreen')
    }
  ]
}
