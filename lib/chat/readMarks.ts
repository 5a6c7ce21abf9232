import clamp from 'lodash/clamp'
import omit from 'lodash/omit'

import type { Conversation } from '@/contract/chat'
import { isTemporary, statusOf } from '@/lib/api/errors'
import { isOnline } from '@/lib/offline/connectivity'
import { readDraft, saveDraft } from '@/lib/offline/drafts'
import { store } from '@/lib/store'

import { deliverReadMark } from './delivery'

export const READ_MARKS_KEY = 'chat:read'

/** What was read on this device and the server has not heard of yet, by conversation. */
export type UnsentMarks = Record<string, { upTo: number; unreadCleared: number }>

const sending = new Set<string>()

const unsent = (): UnsentMarks => readDraft<UnsentMarks>(READ_MARKS_KEY, store) ?? {}

/** How many messages stay unread once those up to a position are read. */
export const unreadAfter = ({ unreadCount, lastMessage }: Conversation, upTo: number): number =>
  clamp((lastMessage?.position ?? 0) - upTo, 0, unreadCount)

const isRefusedForGood = (error: unknown): boolean =>
  !isTemporary(error) && ![401, 429].includes(statusOf(error) ?? 0)

async function send(id: string): Promise<void> {
  const upTo = unsent()[id]?.upTo
  if (!upTo || sending.has(id) || !isOnline()) return
  sending.add(id)
  const isSettled = await deliverReadMark(id, upTo).then(() => true, isRefusedForGood)
  sending.delete(id)
  if (!isSettled) return
  if (unsent()[id]?.upTo === upTo) saveDraft(READ_MARKS_KEY, omit(unsent(), id), store)
  else await send(id)
}

export const sendReadMarks = (): void => Object.keys(unsent()).forEach((id) => void send(id))

/** Counts at once on this device, and is kept until the server has it. */
export function markRead(conversation: Conversation, upTo: number): void {
  const { id, unreadCount } = conversation
  if (upTo > (unsent()[id]?.upTo ?? 0)) {
    const unreadCleared = unreadCount - unreadAfter(conversation, upTo)
    saveDraft(READ_MARKS_KEY, { ...unsent(), [id]: { upTo, unreadCleared } }, store)
  }
  void send(id)
}
