import { visitRoles } from '@/contract/visits'
import { useWaitingVisits } from '@/hooks/visits/useAgenda'
import { useVisitReminders, useVisitsAtHand } from '@/hooks/visits/useVisitUpkeep'

import type { Area, Pane } from './types'

export const myVisitsPane: Pane = {
  load: () => import('../(tenant)/MyVisitsSegment'),
  useCount: useWaitingVisits
}

export const visitRequestsPane: Pane = {
  load: () => import('../(owner)/VisitRequestsSegment'),
  useCount: useWaitingVisits
}

export const visitsArea: Area = {
  screens: [
    {
      path: '/properties/:id/visit',
      roles: ['tenant'],
      title: 'Schedule visit',
      load: () => import('../(tenant)/ScheduleVisitScreen')
    },
    {
      path: '/visits/:id',
      roles: visitRoles,
      title: 'Visit',
      load: () => import('../(account)/VisitScreen')
    },
    {
      path: '/availability',
      roles: ['owner'],
      title: 'Availability',
      load: () => import('../(owner)/AvailabilityScreen')
    },
    {
      path: '/properties/:id/visit-settings',
      roles: ['owner'],
      title: 'Visit settings',
      load: () => import('../(owner)/VisitSettingsScreen')
    }
  ],
  background: [
    { roles: visitRoles, useWork: useVisitReminders },
    { roles: ['tenant'], useWork: useVisitsAtHand }
  ]
}
