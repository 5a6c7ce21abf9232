import { useEffect } from 'react'

import { useMe } from '@/hooks/common/useMe'
import { useAgendaQuery } from '@/lib/api/visits'
import { setReminders } from '@/lib/device/reminders'
import { remindersOf } from '@/lib/visits/reminders'
import { onWaking } from '@/lib/waking'

/** Keeps the phone's own reminders in step with the agenda. */
export function useVisitReminders(): void {
  const { role, notificationSettings } = useMe()
  const side = role === 'tenant' ? 'tenant' : 'owner'
  const isWanted = notificationSettings.visits
  const appointments = useAgendaQuery().data?.appointments

  useEffect(() => {
    if (!appointments) return
    const set = (): void =>
      void setReminders('visits', isWanted ? remindersOf(appointments, side) : [])
    set()
    // They may have just allowed notifications in Settings.
    return onWaking(set)
  }, [appointments, isWanted, side])
}
