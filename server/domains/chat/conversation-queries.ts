import { and, desc, eq, gt, isNotNull, ne, sql, sum } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import { z } from 'zod'

import { previewOf, type conversation } from '@/contract/chat'
import type { Page, PageQuery } from '@/contract/paging'

import type { Context } from '../../context'
import { onlyRow, type Db } from '../../db/database'
import { cursorId, cursorInstant, readCursor, toPage } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { conversationMembers as members, conversations, messages } from '../../db/schema/chat'
import { properties } from '../../db/schema/properties'
import { found } from '../../errors'
import { publicUrls } from '../media'

export type ConversationView = z.input<typeof conversation>

const theirs = alias(members, 'theirs')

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
        type: properties.type,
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

const present = (
  ctx: Context,
  { row, unreadCount, other, last, property }: Row
): ConversationView => ({
  ...row,
  unreadCount,
  other,
  lastMessage: last && {
    senderId: last.senderId,
    position: row.lastPosition,
    preview: previewOf(last.body, last.photoId !== null)
  },
  propertyTitle: property.title,
  listing: property.isListed
    ? { ...property, cover: property.coverPhotoId ? publicUrls(ctx, property.coverPhotoId) : null }
    : null
})

export async function conversationOf(
  ctx: Context,
  userId: string,
  id: string
): Promise<ConversationView> {
  const isMine = and(eq(members.userId, userId), eq(members.conversationId, id))
  return present(ctx, found(await selectConversations(ctx.db).where(isMine)))
}

const listKey = z.tuple([cursorInstant, cursorId])

export async function pageOfConversations(
  ctx: Context,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<ConversationView>> {
  const seen = readCursor(listKey, cursor)
  const rows = await selectConversations(ctx.db)
    .where(
      and(
        eq(members.userId, userId),
        isNotNull(members.listedAt),
        seen && sql`(${members.listedAt}, ${members.conversationId}) < (${seen[0]}, ${seen[1]})`
      )
    )
    .orderBy(desc(members.listedAt), desc(members.conversationId))
    .limit(limit + 1)
  const page = toPage(rows, limit, ({ listedAt, row }) => [listedAt, row.id])
  return { ...page, items: page.items.map((row) => present(ctx, row)) }
}

export const countUnread = async (ctx: Context, userId: string): Promise<{ count: number }> =>
  onlyRow(
    await ctx.db
      .select({ count: sql`coalesce(${sum(members.unreadCount)}, 0)`.mapWith(Number) })
      .from(members)
      .where(and(eq(members.userId, userId), gt(members.unreadCount, 0)))
  )
