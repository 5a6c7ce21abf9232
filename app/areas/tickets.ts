import { NewTicketButton } from '@/components/tickets/inbox/NewTicketButton'
import {
  useTenantsTurnCount,
  useUnassignedCount,
  useUnstartedCount
} from '@/hooks/tickets/useBadges'

import TasksScreen from '../(staff)/TasksScreen'
import { lazyScreen } from '../lazyScreen'
import { everyone, team } from './positions'
import type { Area, Pane } from './types'

export const tenantTicketsPane: Pane = {
  Content: lazyScreen('MaintenanceScreen'),
  useCount: useTenantsTurnCount
}
export const ticketInboxPane: Pane = {
  Content: lazyScreen('TicketInboxSegment'),
  Action: NewTicketButton,
  useCount: useUnassignedCount
}
export const tasksPane: Pane = { Content: TasksScreen, useCount: useUnstartedCount }

export const ticketsArea: Area = {
  screens: [
    {
      path: '/tickets/new',
      positions: ['tenant', ...team],
      title: 'New ticket',
      Content: lazyScreen('NewTicketScreen')
    },
    {
      path: '/tickets/history',
      positions: team,
      title: 'Tickets',
      Content: lazyScreen('TicketHistoryScreen')
    },
    {
      path: '/tickets/:id',
      positions: everyone,
      opensBy: 'job',
      title: 'Ticket',
      Content: lazyScreen('TicketScreen')
    },
    {
      path: '/tickets/:id/complete',
      positions: [...team, 'staff'],
      links: ['job'],
      title: 'Complete the job',
      Content: lazyScreen('CompleteTicketScreen')
    }
  ]
}
