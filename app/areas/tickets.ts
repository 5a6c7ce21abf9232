import type { Area, Pane } from './types'

export const tenantTicketsPane: Pane = { load: () => import('../(tenant)/MaintenanceScreen') }
export const ticketInboxPane: Pane = { load: () => import('../(owner)/TicketInboxSegment') }
export const tasksPane: Pane = { load: () => import('../(staff)/TasksScreen') }

export const ticketsArea: Area = { screens: [] }
