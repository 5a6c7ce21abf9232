import { AddVisitButton } from '@/components/visits/visitors/AddVisitButton'
import { useWaitingVisits } from '@/hooks/visits/useAgenda'
import { useVisitReminders } from '@/hooks/visits/useVisitReminders'

import { lazyScreen } from '../lazyScreen'
import { team } from './positions'
import type { Area, Pane } from './types'

const bothSides = ['tenant', ...team] as const

export const myVisitsPane: Pane = {
  Content: lazyScreen('MyVisitsSegment'),
  useCount: useWaitingVisits
}

export const visitRequestsPane: Pane = {
  Content: lazyScreen('VisitRequestsSegment'),
  Action: AddVisitButton,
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
    {
      path: '/visits/new',
      positions: team,
      title: 'Add a visit',
      Content: lazyScreen('AddVisitScreen')
    },
    {
      path: '/visits/:id/move',
      positions: team,
      title: 'Change time',
      Content: lazyScreen('MoveVisitScreen')
    },
    {
      path: '/visits/:id',
      positions: bothSides,
      opensBy: 'visit',
      title: 'Visit',
      Content: lazyScreen('VisitScreen')
    },
    {
      path: '/visits/:id/add-resident',
      positions: team,
      title: 'Add resident',
      Content: lazyScreen('AddVisitorAsResidentScreen')
    },
    {
      path: '/visit-days/:day',
      positions: ['tenant'],
      title: 'Your day',
      Content: lazyScreen('VisitDayScreen')
    },
    {
      path: '/availability',
      positions: team,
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
      positions: team,
      title: 'Keep or cancel',
      Content: lazyScreen('VisitReviewScreen')
    }
  ],
  background: [{ positions: bothSides, useWork: useVisitReminders }]
}
