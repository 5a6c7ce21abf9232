import { useEffect } from 'react'

import { useMe } from '@/hooks/common/useMe'
import { useAgendaQuery, useVisitsInfiniteQuery, visitsApi } from '@/lib/api/visits'
import { setReminders } from '@/lib/device/reminders'
import { store } from '@/lib/store'
import { remindersOf } from '@/lib/visits/reminders'

import { useAppointments, useVisitSide } from './useAgenda'

/** Keeps the phone's own reminders in step with the agenda. */
export function useVisitReminders(): void {
  const side = useVisitSide()
  const isWanted = useMe().notificationSettings.visits
  const appointments = useAgendaQuery().data?.appointments

  useEffect(() => {
    if (appointments) void setReminders('visits', isWanted ? remindersOf(appointments, side) : [])
  }, [appointments, isWanted, side])
}

/** Reads a tenant's confirmed visits ahead, so that they open at a gate with no signal. */
export function useVisitsAtHand(): void {
  useVisitsInfiniteQuery({ view: 'upcoming' })
  const ids = useAppointments()
    .filter(({ status }) => status === 'confirmed')
    .map(({ visitId }) => visitId)
    .join()

  useEffect(() => {
    if (!ids) return
    const reads = ids
      .split(',')
      .map((id) => store.dispatch(visitsApi.endpoints.visit.initiate({ id })))
    return () => reads.forEach((read) => read.unsubscribe())
  }, [ids])
}
