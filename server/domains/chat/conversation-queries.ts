import { and, desc, eq, gt, ne, sql, sum } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import { z } from 'zod'

import { previewOf, type conversation } from '@/contract/chat'
import type { Page, PageQuery } from '@/contract/paging'

import type { Context } from '../../context'
import { builtOnce, onlyRow, type Db } from '../../db/database'
import { cursorId, cursorInstant, readCursor, toPage } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { conversationMembers as members, conversations, messages } from '../../db/schema/chat'
import { properties } from '../../db/schema/properties'
import { found } from '../../errors'
import { publicUrls } from '../media'

export type ConversationView = z.input<typeof conversation>

const { placeholder } = sql
const theirs = alias(members, 'theirs')
const isMine = eq(members.userId, placeholder('userId'))

const selectConversations = (db: Db) =>
  db
    .select({
      row: conversations,
      unreadCount: members.unreadCount,
      listedAt: members.listedAt,
      other: { id: theirs.userId, name: users.name, readUpTo: theirs.readUpTo },
      last: { senderId: messages.senderId, body: messages.body, photoId: messages.photoId },
      property: {
        title: properties.title,
        place: sql<string>`concat_ws(', ', ${properties.area}, ${properties.city})`,
        rentMonthly: properties.rentMonthly,
        coverPhotoId: properties.coverPhotoId,
        isListed: properties.listed
      }
    })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, members.conversationId))
    .innerJoin(
      theirs,
      and(eq(theirs.conversationId, conversations.id), ne(theirs.userId, members.userId))
    )
    .innerJoin(users, eq(users.id, theirs.userId))
    .innerJoin(properties, eq(properties.id, conversations.propertyId))
    .leftJoin(
      messages,
      and(
        eq(messages.conversationId, conversations.id),
        eq(messages.position, conversations.lastPosition)
      )
    )

type Row = Awaited<ReturnType<typeof selectConversations>>[number]

// Field by field, because spreading the rows is several times slower, which shows in a full page.
const present = (
  ctx: Context,
  { row, unreadCount, other, last, property }: Row
): ConversationView => ({
  id: row.id,
  propertyId: row.propertyId,
  tenantId: row.tenantId,
  ownerId: row.ownerId,
  lastMessageAt: row.lastMessageAt,
  closed: row.closed,
  unreadCount,
  other,
  lastMessage: last && {
    senderId: last.senderId,
    position: row.lastPosition,
    preview: previewOf(last.body, last.photoId !== null)
  },
  propertyTitle: property.title,
  listing: property.isListed
    ? {
        place: property.place,
        rentMonthly: property.rentMonthly,
        cover: property.coverPhotoId ? publicUrls(ctx, property.coverPhotoId) : null
      }
    : null
})

const byId = builtOnce((db) =>
  selectConversations(db)
    .where(and(isMine, eq(members.conversationId, placeholder('id'))))
    .prepare('conversation_by_id')
)

export const conversationOf = async (
  ctx: Context,
  userId: string,
  id: string
): Promise<ConversationView> => present(ctx, found(await byId(ctx.db).execute({ userId, id })))

const latest = builtOnce((db) =>
  selectConversations(db)
    .where(
      and(
        isMine,
        sql`(${members.listedAt}, ${members.conversationId}) < (${placeholder('at')}, ${placeholder('id')})`
      )
    )
    .orderBy(desc(members.listedAt), desc(members.conversationId))
    .limit(placeholder('limit'))
    .prepare('latest_conversations')
)

const listKey = z.tuple([cursorInstant, cursorId])

export async function pageOfConversations(
  ctx: Context,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<ConversationView>> {
  const [at, id] = readCursor(listKey, cursor) ?? ['infinity', userId]
  const rows = await latest(ctx.db).execute({ userId, at, id, limit: limit + 1 })
  const page = toPage(rows, limit, ({ listedAt, row }) => [listedAt, row.id])
  return { ...page, items: page.items.map((row) => present(ctx, row)) }
}

const unread = builtOnce((db) =>
  db
    .select({ count: sql`coalesce(${sum(members.unreadCount)}, 0)`.mapWith(Number) })
    .from(members)
    // The 0 is written out, so that a reused plan can take the partial index.
    .where(and(isMine, gt(members.unreadCount, sql`0`)))
    .prepare('unread_messages')
)

export const countUnread = async (ctx: Context, userId: string): Promise<{ count: number }> =>
  onlyRow(await unread(ctx.db).execute({ userId }))
