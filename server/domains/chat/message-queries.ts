import { and, count, desc, eq, gt, lt, lte, ne, sql } from 'drizzle-orm'
import type { z } from 'zod'

import type { message } from '@/contract/chat'
import type { Page, PageQuery } from '@/contract/paging'

import type { Context } from '../../context'
import { builtOnce, type Db } from '../../db/database'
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

const { placeholder } = sql
const userId = sql`${placeholder('userId')}::uuid`
const conversationId = sql`${placeholder('conversationId')}::uuid`
const now = sql`${placeholder('now')}::timestamptz`
const isMySide = and(eq(members.conversationId, conversationId), eq(members.userId, userId))
const isMyConversation = and(
  eq(conversations.id, conversationId),
  sql`${userId} in (${conversations.tenantId}, ${conversations.ownerId})`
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

const newest = builtOnce((db) =>
  selectMessages(db)
    .where(
      and(
        eq(messages.conversationId, conversationId),
        lt(messages.position, sql`${placeholder('before')}::bigint`),
        sql`exists (select from ${members} where ${isMySide})`
      )
    )
    .orderBy(desc(messages.position))
    .limit(placeholder('limit'))
    .prepare('newest_messages')
)

const mine = builtOnce((db) =>
  db.select().from(conversations).where(isMyConversation).prepare('my_conversation')
)

export interface Side {
  userId: string
  conversationId: string
}

export const requireMember = async (
  ctx: Context,
  side: Side
): Promise<typeof conversations.$inferSelect> => found(await mine(ctx.db).execute({ ...side }))

export async function pageOfMessages(
  ctx: Context,
  side: Side,
  { cursor, limit, before: named }: PageQuery & { before?: number }
): Promise<Page<MessageView>> {
  const before = readCursor(cursorNumber, cursor) ?? named ?? Number.MAX_SAFE_INTEGER
  const rows = await newest(ctx.db).execute({ ...side, before, limit: limit + 1 })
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

// The conversation's row lock hands out positions one at a time, and a failure takes its one back.
const appending = builtOnce((db) => {
  const advanced = db.$with('advanced').as(
    db
      .update(conversations)
      .set({
        lastPosition: sql`${conversations.lastPosition} + 1`,
        lastMessageAt: sql`greatest(${conversations.lastMessageAt}, ${now})`
      })
      .where(and(isMyConversation, eq(conversations.closed, false)))
      .returning()
  )
  const counted = db.$with('counted').as(
    db
      .update(members)
      .set({
        listedAt: sql`advanced.last_message_at`,
        unreadCount: sql`${members.unreadCount} + (${members.userId} <> ${userId})::int`
      })
      .from(advanced)
      .where(eq(members.conversationId, conversationId))
      .returning({ userId: members.userId, unreadCount: members.unreadCount })
  )
  const stored = db.$with('stored').as(
    db
      .insert(messages)
      .select(
        sql`select gen_random_uuid(), id, last_position, ${userId}, ${placeholder('clientId')}::uuid,
          ${placeholder('body')}::text, ${placeholder('photoId')}::uuid, last_message_at, null
          from advanced`
      )
      .returning()
  )
  return db
    .with(advanced, counted, stored)
    .select()
    .from(stored)
    .innerJoin(counted, ne(counted.userId, userId))
    .prepare('append_message')
})

/** Gives nothing when the conversation is closed or is not the sender's. */
export async function appendMessage(
  ctx: Context,
  side: Side,
  content: Pick<MessageRow, 'clientId' | 'body' | 'photoId'>
): Promise<{ row: MessageRow; recipient: { userId: string; unreadCount: number } } | undefined> {
  const values = { ...side, ...content, now: ctx.clock.now().toISOString() }
  const [appended] = await appending(ctx.db).execute(values)
  return appended && { row: appended.stored, recipient: appended.counted }
}

const reading = builtOnce((db) => {
  const upTo = sql`${placeholder('upTo')}::int`
  const marked = db.$with('marked').as(
    db
      .update(messages)
      .set({ readAt: now })
      .where(
        and(
          eq(messages.conversationId, conversationId),
          gt(
            messages.position,
            sql`(select ${members.readUpTo} from ${members} where ${isMySide})`
          ),
          lte(messages.position, upTo),
          ne(messages.senderId, userId)
        )
      )
      .returning({ id: messages.id })
  )
  return db
    .with(marked)
    .update(members)
    .set({
      unreadCount: sql`${members.unreadCount} - (select ${count()} from marked)`,
      readUpTo: upTo
    })
    .where(and(isMySide, lt(members.readUpTo, upTo)))
    .returning({ unreadCount: members.unreadCount })
    .prepare('read_messages')
})

const locked = builtOnce((db) =>
  db
    .select()
    .from(conversations)
    .where(isMyConversation)
    .for('no key update')
    .prepare('lock_conversation')
)

export const lockConversation: typeof requireMember = async (ctx, side) =>
  found(await locked(ctx.db).execute({ ...side }))

/** Call it with the conversation locked. Gives nothing when that much had been read before. */
export async function markReadUpTo(
  ctx: Context,
  side: Side,
  upTo: number,
  readAt: string
): Promise<{ unreadCount: number } | undefined> {
  return (await reading(ctx.db).execute({ ...side, upTo, now: readAt }))[0]
}
