import { dayOf, MINUTE } from '@/contract/time'

import type { HeldMessage } from './history'
import type { Queued } from './outbox'

const GROUPED_WITHIN = 5 * MINUTE

export type ThreadRow = {
  /** The same before and after a message is stored, so that its bubble stays in place. */
  key: string
  mine: boolean
  /** The day that begins with this row, if one does. */
  opensDay?: string
  /** Follows closely on the same person's message. */
  grouped: boolean
} & (
  | { message: HeldMessage; state: 'received' | 'sent' | 'read'; queued?: undefined }
  | { queued: Queued; state: 'sending' | 'failed' | 'waiting'; message?: undefined }
)

interface Viewpoint {
  userId: string
  /** How far the other person has read. */
  readUpTo: number
  now: number
}

/** What a thread shows, oldest first: the stored messages, then those still in the queue. */
export function rowsOf(
  messages: HeldMessage[],
  queue: Queued[],
  { userId, readUpTo, now }: Viewpoint
): ThreadRow[] {
  let previous: { senderId: string; at: number } | undefined
  function place(senderId: string, clientId: string, at: number) {
    const isNewDay = !previous || dayOf(previous.at) < dayOf(at)
    const isClose = previous?.senderId === senderId && at - previous.at < GROUPED_WITHIN
    previous = { senderId, at }
    return {
      key: `${senderId}:${clientId}`,
      mine: senderId === userId,
      opensDay: isNewDay ? dayOf(at) : undefined,
      grouped: isClose && !isNewDay
    }
  }

  const stored = messages.map((message): ThreadRow => {
    const row = place(message.senderId, message.clientId, Date.parse(message.sentAt))
    const isRead = message.readAt !== null || message.position <= readUpTo
    return { ...row, message, state: !row.mine ? 'received' : isRead ? 'read' : 'sent' }
  })

  const keys = new Set(stored.map(({ key }) => key))
  const unsent = queue.filter(({ clientId }) => !keys.has(`${userId}:${clientId}`))
  const behindFailure = unsent[0]?.failure ? 'waiting' : 'sending'
  return stored.concat(
    unsent.map((queued) => ({
      ...place(userId, queued.clientId, now),
      queued,
      state: queued.failure ? 'failed' : behindFailure
    }))
  )
}
