import type { Area, Pane } from './types'

export const staysPane: Pane = { load: () => import('../(tenant)/StaysSegment') }
export const ownerBookingsPane: Pane = { load: () => import('../(owner)/OwnerBookingsSegment') }
export const dashboardPane: Pane = { load: () => import('../(owner)/DashboardScreen') }

export const bookingsArea: Area = {
  screens: [
    {
      path: '/properties/:id/book',
      roles: ['tenant'],
      title: 'Book now',
      load: () => import('../(tenant)/BookScreen')
    },
    {
      path: '/bookings/:id/pay',
      roles: ['tenant'],
      title: 'Payment',
      load: () => import('../(tenant)/PaymentScreen')
    },
    {
      path: '/bookings/:id',
      roles: ['tenant', 'owner'],
      title: 'Booking',
      load: () => import('../(account)/BookingScreen')
    },
    {
      path: '/income/:month',
      roles: ['owner'],
      title: 'Payments',
      load: () => import('../(owner)/IncomeMonthScreen')
    }
  ]
}
