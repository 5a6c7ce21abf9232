import { useEffect } from 'react'

import { useMe } from '@/hooks/common/useMe'
import { useAgendaQuery } from '@/lib/api/visits'
import { setVisitReminders } from '@/lib/visits/reminders'
import { onWaking } from '@/lib/waking'

/** Keeps the phone's own reminders in step with the agenda. */
export function useVisitReminders(): void {
  const me = useMe()
  const appointments = useAgendaQuery().data?.appointments

  useEffect(() => {
    if (!appointments) return
    const set = (): void => void setVisitReminders(me, appointments)
    set()
    // They may have just allowed notifications in Settings.
    return onWaking(set)
  }, [appointments, me])
}
