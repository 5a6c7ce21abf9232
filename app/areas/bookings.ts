import type { Area, Pane } from './types'

export const staysPane: Pane = { load: () => import('../(tenant)/StaysSegment') }
export const ownerBookingsPane: Pane = { load: () => import('../(owner)/OwnerBookingsSegment') }
export const dashboardPane: Pane = { load: () => import('../(owner)/DashboardScreen') }

export const bookingsArea: Area = { screens: [] }
