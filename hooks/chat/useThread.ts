import { useEffect, useSyncExternalStore } from 'react'

import { SECOND } from '@/contract/time'
import { useOnline } from '@/hooks/common/useOnline'
import { useSocketEvent } from '@/hooks/common/useSocketEvent'
import { catchUp, releaseOlder, threadOf, threadsChanged, type Thread } from '@/lib/chat/threads'
import { pollWithoutSocket } from '@/lib/liveUpdates'

const POLL_EVERY = 4 * SECOND

/** A conversation's messages, caught up on opening, on each reconnect and when it closes. */
export function useThread(id: string, closed: boolean): Thread {
  const online = useOnline()
  useEffect(() => void catchUp(id), [id, online, closed])
  useSocketEvent('connect', () => void catchUp(id))
  useEffect(() => pollWithoutSocket(() => void catchUp(id), POLL_EVERY), [id])
  useEffect(() => () => releaseOlder(id), [id])
  return useSyncExternalStore(threadsChanged.listen, () => threadOf(id))
}
