import { and, desc, eq, exists, gt, lt, lte, ne, or, sql, type SQL } from 'drizzle-orm'
import type { z } from 'zod'

import type { message } from '@/contract/chat'
import type { Page, PageQuery } from '@/contract/paging'

import type { Context } from '../../context'
import { onlyRow, type Db } from '../../db/database'
import { cursorNumber, readCursor, toPage } from '../../db/paging'
import {
  conversationMembers as members,
  conversations,
  messages,
  type MessageRow
} from '../../db/schema/chat'
import { photos, type PhotoRow } from '../../db/schema/media'
import { found } from '../../errors'
import { presentPhoto } from '../media'

export type MessageView = z.input<typeof message>

export interface Side {
  userId: string
  conversationId: string
}

type ConversationRow = typeof conversations.$inferSelect

const isMySide = ({ userId, conversationId }: Side): SQL | undefined =>
  and(eq(members.conversationId, conversationId), eq(members.userId, userId))

const isMyConversation = ({ userId, conversationId }: Side): SQL | undefined =>
  and(
    eq(conversations.id, conversationId),
    or(eq(conversations.tenantId, userId), eq(conversations.ownerId, userId))
  )

export function presentMessage(
  ctx: Context,
  { photoId: _photoId, ...row }: MessageRow,
  attached?: PhotoRow | null
): MessageView {
  const photo = attached ? presentPhoto(ctx, attached) : null
  return { ...row, photo, imageUrl: photo?.url ?? null }
}

const selectMessages = (db: Db) =>
  db
    .select({ row: messages, photo: photos })
    .from(messages)
    .leftJoin(photos, eq(photos.id, messages.photoId))

export const requireMember = async (ctx: Context, side: Side): Promise<ConversationRow> =>
  found(await ctx.db.select().from(conversations).where(isMyConversation(side)))

export const lockConversation = async (tx: Context, side: Side): Promise<ConversationRow> =>
  found(await tx.db.select().from(conversations).where(isMyConversation(side)).for('no key update'))

export async function pageOfMessages(
  ctx: Context,
  side: Side,
  { cursor, limit, before: named }: PageQuery & { before?: number }
): Promise<Page<MessageView>> {
  const before = readCursor(cursorNumber, cursor) ?? named ?? Number.MAX_SAFE_INTEGER
  const rows = await selectMessages(ctx.db)
    .where(
      and(
        eq(messages.conversationId, side.conversationId),
        lt(messages.position, sql`${before}::bigint`),
        exists(ctx.db.select({ userId: members.userId }).from(members).where(isMySide(side)))
      )
    )
    .orderBy(desc(messages.position))
    .limit(limit + 1)
  if (!rows.length) await requireMember(ctx, side)
  const items = rows.map(({ row, photo }) => presentMessage(ctx, row, photo))
  return toPage(items, limit, ({ position }) => position)
}

export async function findSent(
  ctx: Context,
  side: Side,
  clientId: string
): Promise<MessageView | undefined> {
  const [sent] = await selectMessages(ctx.db).where(
    and(
      eq(messages.senderId, side.userId),
      eq(messages.conversationId, side.conversationId),
      eq(messages.clientId, clientId)
    )
  )
  return sent && presentMessage(ctx, sent.row, sent.photo)
}

interface Appended {
  row: MessageRow
  recipient: { userId: string; unreadCount: number }
  propertyId: string
}

/** Gives nothing when the conversation is closed or is not the sender's. */
export async function appendMessage(
  tx: Context,
  side: Side,
  content: Pick<MessageRow, 'clientId' | 'body' | 'photoId'>
): Promise<Appended | undefined> {
  const { conversationId, userId: senderId } = side
  // The conversation's row lock hands out positions one at a time, and a failure takes its one back.
  const [conversation] = await tx.db
    .update(conversations)
    .set({
      lastPosition: sql`${conversations.lastPosition} + 1`,
      lastMessageAt: sql`greatest(${conversations.lastMessageAt}, ${tx.clock.now().toISOString()})`
    })
    .where(and(isMyConversation(side), eq(conversations.closed, false)))
    .returning()
  if (!conversation) return
  const { propertyId, lastPosition: position, lastMessageAt: sentAt } = conversation

  const both = await tx.db
    .update(members)
    .set({
      listedAt: sentAt,
      unreadCount: sql`${members.unreadCount} + (${members.userId} <> ${senderId})::int`
    })
    .where(eq(members.conversationId, conversationId))
    .returning({ userId: members.userId, unreadCount: members.unreadCount })
  const stored = await tx.db
    .insert(messages)
    .values({ ...content, position, sentAt, conversationId, senderId })
    .returning()
  return {
    propertyId,
    row: onlyRow(stored),
    recipient: onlyRow(both.filter(({ userId }) => userId !== senderId))
  }
}

/** Call it with the conversation locked. Gives nothing when that much had been read before. */
export async function markReadUpTo(
  tx: Context,
  side: Side,
  upTo: number,
  readAt: Date
): Promise<{ unreadCount: number } | undefined> {
  const mine = onlyRow(await tx.db.select().from(members).where(isMySide(side)))
  if (mine.readUpTo >= upTo) return

  const marked = await tx.db
    .update(messages)
    .set({ readAt })
    .where(
      and(
        eq(messages.conversationId, side.conversationId),
        gt(messages.position, mine.readUpTo),
        lte(messages.position, upTo),
        ne(messages.senderId, side.userId)
      )
    )
    .returning({ id: messages.id })
  const unreadCount = mine.unreadCount - marked.length
  await tx.db.update(members).set({ unreadCount, readUpTo: upTo }).where(isMySide(side))
  return { unreadCount }
}
