import { visitRoles } from '@/contract/visits'
import { useWaitingVisits } from '@/hooks/visits/useAgenda'
import { useVisitReminders } from '@/hooks/visits/useVisitUpkeep'

import { later } from '../later'
import type { Area, Pane } from './types'

export const myVisitsPane: Pane = { Content: later('MyVisitsSegment'), useCount: useWaitingVisits }

export const visitRequestsPane: Pane = {
  Content: later('VisitRequestsSegment'),
  useCount: useWaitingVisits
}

export const visitsArea: Area = {
  screens: [
    {
      path: '/properties/:id/visit',
      roles: ['tenant'],
      title: 'Schedule visit',
      Content: later('ScheduleVisitScreen')
    },
    { path: '/visits/:id', roles: visitRoles, title: 'Visit', Content: later('VisitScreen') },
    {
      path: '/availability',
      roles: ['owner'],
      title: 'Availability',
      Content: later('AvailabilityScreen')
    },
    {
      path: '/properties/:id/visit-settings',
      roles: ['owner'],
      title: 'Visit settings',
      Content: later('VisitSettingsScreen')
    },
    {
      path: '/properties/:id/visit-review',
      roles: ['owner'],
      title: 'Keep or cancel',
      Content: later('VisitReviewScreen')
    }
  ],
  background: [{ roles: visitRoles, useWork: useVisitReminders }]
}
