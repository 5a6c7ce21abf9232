import { and, count, desc, eq, isNull, lt, sql } from 'drizzle-orm'

import { MAX_UNREAD_COUNT } from '@/contract/notifications'
import type { Page, PageQuery } from '@/contract/paging'

import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { cursorNumber, readCursor, toPage } from '../../db/paging'
import { notifications, type NotificationRow } from '../../db/schema/notifications'
import { found } from '../../errors'

const { userId: recipient, sequence, readAt } = notifications

export async function pageOfNotifications(
  ctx: Context,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<NotificationRow>> {
  const before = readCursor(cursorNumber, cursor) ?? Number.MAX_SAFE_INTEGER
  const rows = await ctx.db
    .select()
    .from(notifications)
    .where(and(eq(recipient, userId), lt(sequence, before)))
    .orderBy(desc(sequence))
    .limit(limit + 1)
  return toPage(rows, limit, (row) => row.sequence)
}

export async function countUnread(ctx: Context, userId: string): Promise<{ count: number }> {
  const capped = ctx.db
    .select({ recipient })
    .from(notifications)
    .where(and(eq(recipient, userId), isNull(readAt)))
    .limit(MAX_UNREAD_COUNT)
  return onlyRow(await ctx.db.select({ count: count() }).from(capped.as('capped')))
}

export async function markRead(ctx: Context, userId: string, id: string): Promise<NotificationRow> {
  return found(
    await ctx.db
      .update(notifications)
      .set({ readAt: sql`coalesce(${readAt}, ${ctx.clock.now().toISOString()})` })
      .where(and(eq(notifications.id, id), eq(recipient, userId)))
      .returning()
  )
}
