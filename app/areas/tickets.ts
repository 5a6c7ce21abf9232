import { roles } from '@/contract/endpoint'
import {
  useTenantsTurnCount,
  useUnassignedCount,
  useUnstartedCount
} from '@/hooks/tickets/useBadges'
import { useTasksOffline } from '@/hooks/tickets/useTasksOffline'

import type { Area, Pane } from './types'

export const tenantTicketsPane: Pane = {
  load: () => import('../(tenant)/MaintenanceScreen'),
  useCount: useTenantsTurnCount
}
export const ticketInboxPane: Pane = {
  load: () => import('../(owner)/TicketInboxSegment'),
  useCount: useUnassignedCount
}
export const tasksPane: Pane = {
  load: () => import('../(staff)/TasksScreen'),
  useCount: useUnstartedCount
}

export const ticketsArea: Area = {
  screens: [
    {
      path: '/tickets/new',
      roles: ['tenant', 'owner'],
      title: 'New ticket',
      load: () => import('../(account)/NewTicketScreen')
    },
    {
      path: '/tickets/:id',
      roles,
      title: 'Ticket',
      load: () => import('../(account)/TicketScreen')
    },
    {
      path: '/tickets/:id/complete',
      roles: ['owner', 'staff'],
      title: 'Complete the job',
      load: () => import('../(account)/CompleteTicketScreen')
    }
  ],
  background: [{ roles: ['staff'], useWork: useTasksOffline }]
}
