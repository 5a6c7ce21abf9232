import { and, eq, isNull, sql } from 'drizzle-orm'

import { chatLink, previewOf } from '@/contract/chat'

import { announce } from '../../announce'
import type { Context } from '../../context'
import { builtOnce } from '../../db/database'
import type { MessageRow } from '../../db/schema/chat'
import { notifications } from '../../db/schema/notifications'
import { push } from '../../gateways/push'
import type { Side } from './message-queries'

const { placeholder } = sql
const isTheNotice = and(
  // The category is written out, so that a reused plan can take the partial index.
  sql`${notifications.category} = 'chat'`,
  eq(notifications.userId, placeholder('userId')),
  eq(notifications.link, placeholder('link'))
)

const dropping = builtOnce((db) =>
  db.delete(notifications).where(isTheNotice).prepare('drop_chat_notice')
)

async function dropNotice(ctx: Context, { userId, conversationId }: Side): Promise<void> {
  await dropping(ctx.db).execute({ userId, link: chatLink(conversationId) })
}

/** Each notice replaces the last, so a conversation takes one line of the notification list. */
export async function noticeMessage(
  ctx: Context,
  senderName: string,
  { conversationId, body, photoId }: MessageRow,
  { userId, unreadCount }: { userId: string; unreadCount: number }
): Promise<void> {
  await dropNotice(ctx, { userId, conversationId })
  await push(ctx).notify(userId, {
    category: 'chat',
    kind: 'message.new',
    title: unreadCount > 1 ? `${senderName} (${unreadCount} new messages)` : senderName,
    body: previewOf(body, photoId !== null),
    link: chatLink(conversationId)
  })
}

const settling = builtOnce((db) =>
  db
    .update(notifications)
    .set({ readAt: sql`${placeholder('readAt')}` })
    .where(and(isTheNotice, isNull(notifications.readAt)))
    .returning({ id: notifications.id })
    .prepare('settle_chat_notice')
)

export async function settleNotice(
  ctx: Context,
  { userId, conversationId }: Side,
  readAt: string
): Promise<void> {
  const settled = await settling(ctx.db).execute({ userId, link: chatLink(conversationId), readAt })
  if (settled.length) announce(ctx, [userId], { topic: 'notification' })
}
