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
      positions: ['tenant'],
      title: 'Schedule visit',
      Content: lazyScreen('ScheduleVisitScreen')
    },
    { path: '/visits/:id', positions: visitRoles, title: 'Visit', Content: lazyScreen('VisitScreen') },
    {
      path: '/availability',
      positions: ['owner'],
      title: 'Availability',
      Content: lazyScreen('AvailabilityScreen')
    },
    {
      path: '/properties/:id/visit-settings',
      positions: ['owner'],
      title: 'Visit settings',
      Content: lazyScreen('VisitSettingsScreen')
    },
    {
      path: '/properties/:id/visit-review',
      positions: ['owner'],
      title: 'Keep or cancel',
      Content: lazyScreen('VisitReviewScreen')
    }
  ],
  background: [{ positions: visitRoles, useWork: useVisitReminders }]
}
