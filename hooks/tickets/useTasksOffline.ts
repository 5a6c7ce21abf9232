import { useEffect } from 'react'

import { ticketReads } from '@/lib/api/tickets'
import { store } from '@/lib/store'

import { useOpenTasks } from './useBadges'

/** Keeps every open task read and current, so that it opens in a basement with no signal. */
export function useTasksOffline(): void {
  const ids = useOpenTasks()
    ?.map(({ id }) => id)
    .sort()
    .join()
  useEffect(() => {
    const subscriptions = (ids ? ids.split(',') : []).map((id) =>
      store.dispatch(ticketReads.endpoints.ticket.initiate({ id }))
    )
    return () => subscriptions.forEach((each) => each.unsubscribe())
  }, [ids])
}
