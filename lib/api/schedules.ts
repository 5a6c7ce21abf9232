import * as calls from '@/contract/schedules'

import { api, list, read, write } from './base'

export const {
  useSchedulesInfiniteQuery,
  useScheduleQuery,
  useScheduleTurnsInfiniteQuery,
  useCreateScheduleMutation,
  useChangeScheduleMutation,
  useSkipScheduleTurnMutation,
  useEndScheduleMutation
} = api.injectEndpoints({
  endpoints: (build) => ({
    schedules: list(build, calls.listSchedules, 'schedule', 'ticket'),
    schedule: read(build, calls.getSchedule, 'schedule', 'ticket'),
    scheduleTurns: list(build, calls.listScheduleTurns, 'schedule', 'ticket'),
    createSchedule: write(build, calls.createSchedule, 'schedule'),
    changeSchedule: write(build, calls.changeSchedule, 'schedule'),
    skipScheduleTurn: write(build, calls.skipScheduleTurn, 'schedule'),
    endSchedule: write(build, calls.endSchedule, 'schedule')
  })
})
