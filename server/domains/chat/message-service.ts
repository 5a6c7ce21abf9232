import type { z } from 'zod'

import {
  chatEvents,
  MAX_MESSAGES_A_MINUTE,
  type outgoingMessage,
  type ReadMark,
  type readRequest
} from '@/contract/chat'
import { MINUTE } from '@/contract/time'

import type { Actor } from '../../actor'
import { emitTo } from '../../announce'
import { inTransaction, type Context } from '../../context'
import { conflict } from '../../errors'
import { consumeRateLimit, type RateLimit } from '../../rate-limits'
import { attachPhotos } from '../media'
import { markNoticesRead, replaceNotice } from '../notifications'
import {
  appendMessage,
  findSent,
  lockConversation,
  markReadUpTo,
  presentMessage,
  requireMember,
  type MessageView
} from './message-queries'

const sendingLimit: RateLimit = {
  name: 'messages',
  max: MAX_MESSAGES_A_MINUTE,
  window: MINUTE,
  message: `You can send ${MAX_MESSAGES_A_MINUTE} messages a minute. Wait a moment.`
}

type Sender = Pick<Actor, 'id' | 'name'>
type Outgoing = z.output<typeof outgoingMessage>

async function store(
  tx: Context,
  sender: Sender,
  { conversationId, clientId, body, imageUrl: photoId = null }: Outgoing
): Promise<MessageView> {
  const side = { userId: sender.id, conversationId }
  await consumeRateLimit(tx, sendingLimit, sender.id)
  const appended = await appendMessage(tx, side, { clientId, body: body ?? '', photoId })
  if (!appended) {
    await requireMember(tx, side)
    throw conflict('conversation_closed', 'This person has deleted their account')
  }
  const { row, recipient, propertyId } = appended
  const parent = { type: 'message', id: row.id } as const
  const [photo] = await attachPhotos(tx, sender.id, parent, photoId ? [photoId] : [])
  const message = presentMessage(tx, row, photo)
  emitTo(tx, [sender.id, recipient.userId], chatEvents.new, message)
  // Each notice replaces the last, so a conversation takes one line of the notification list.
  await replaceNotice(tx, recipient.userId, {
    kind: 'message.new',
    values: {
      senderName: sender.name,
      body: row.body,
      hasPhoto: !!photo,
      unreadCount: recipient.unreadCount
    },
    subject: { type: 'conversation', id: conversationId, propertyId, names: [sender.id] }
  })
  return message
}

/** A repeat gets the message as first stored, whatever would refuse a new one by now. */
export async function send(ctx: Context, sender: Sender, outgoing: Outgoing): Promise<MessageView> {
  try {
    return await inTransaction(ctx, (tx) => store(tx, sender, outgoing))
  } catch (error) {
    const { conversationId, clientId } = outgoing
    const first = await findSent(ctx, { userId: sender.id, conversationId }, clientId)
    if (!first) throw error
    return first
  }
}

export function markRead(
  ctx: Context,
  readerId: string,
  { conversationId, upTo: asked = Infinity }: z.output<typeof readRequest>
): Promise<ReadMark> {
  return inTransaction(ctx, async (tx) => {
    const side = { userId: readerId, conversationId }
    const { tenantId, ownerId, lastPosition } = await lockConversation(tx, side)
    const upTo = Math.min(asked, lastPosition)
    const now = tx.clock.now()
    const mark = { conversationId, readerId, upTo, readAt: now.toISOString() }
    const changed = await markReadUpTo(tx, side, upTo, now)
    if (changed) emitTo(tx, [tenantId, ownerId], chatEvents.read, mark)
    if (changed?.unreadCount === 0) {
      await markNoticesRead(tx, { userIds: [readerId], subjectIds: [conversationId] })
    }
    return mark
  })
}
