import { visitRoles } from '@/contract/visits'
import { useWaitingVisits } from '@/hooks/visits/useAgenda'
import { useVisitReminders } from '@/hooks/visits/useVisitUpkeep'

import { lazyScreen } from '../lazyScreen'
import type { Area, Pane } from './types'

export const myVisitsPane: Pane = {
  Content: lazyScreen('MyVisitsSegment'),
  useCount: useWaitingVisits
}

export const visitRequestsPane: Pane = {
  Content: lazyScreen('VisitRequestsSegment'),
  useCount: useWaitingVisits
}

export const visitsArea: Area = {
  screens: [
    {
      path: '/properties/:id/visit',
      roles: ['tenant'],
      title: 'Schedule visit',
      Content: lazyScreen('ScheduleVisitScreen')
    },
    { path: '/visits/:id', roles: visitRoles, title: 'Visit', Content: lazyScreen('VisitScreen') },
    {
      path: '/availability',
      roles: ['owner'],
      title: 'Availability',
      Content: lazyScreen('AvailabilityScreen')
    },
    {
      path: '/properties/:id/visit-settings',
      roles: ['owner'],
      title: 'Visit settings',
      Content: lazyScreen('VisitSettingsScreen')
    },
    {
      path: '/properties/:id/visit-review',
      roles: ['owner'],
      title: 'Keep or cancel',
      Content: lazyScreen('VisitReviewScreen')
    }
  ],
  background: [{ roles: visitRoles, useWork: useVisitReminders }]
}
