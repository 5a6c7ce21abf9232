import { lazyScreen } from '../lazyScreen'
import type { Area, Pane } from './types'

export const staysPane: Pane = { Content: lazyScreen('StaysSegment') }
export const ownerBookingsPane: Pane = { Content: lazyScreen('OwnerBookingsSegment') }

export const bookingsArea: Area = {
  screens: [
    {
      path: '/properties/:id/book',
      positions: ['tenant'],
      title: 'Book now',
      Content: lazyScreen('BookScreen')
    },
    {
      path: '/bookings/:id/pay',
      positions: ['tenant'],
      title: 'Payment',
      Content: lazyScreen('PaymentScreen')
    },
    {
      path: '/bookings/:id',
      positions: ['tenant', 'owner'],
      title: 'Booking',
      Content: lazyScreen('BookingScreen')
    },
    {
      path: '/income/:month',
      positions: ['owner'],
      title: 'Payments',
      Content: lazyScreen('IncomeMonthScreen')
    }
  ]
}
