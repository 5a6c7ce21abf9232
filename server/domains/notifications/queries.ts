import { and, count, desc, eq, isNull, lt, sql } from 'drizzle-orm'

import { MAX_UNREAD_COUNT } from '@/contract/notifications'
import type { Page, PageQuery } from '@/contract/paging'

import type { Context } from '../../context'
import { builtOnce, onlyRow } from '../../db/database'
import { cursorNumber, readCursor, toPage } from '../../db/paging'
import { notifications } from '../../db/schema/notifications'
import { found } from '../../errors'

type Row = typeof notifications.$inferSelect

const { userId: recipient, sequence, readAt } = notifications
const theirs = eq(recipient, sql.placeholder('userId'))

const newest = builtOnce((db) =>
  db
    .select()
    .from(notifications)
    .where(and(theirs, lt(sequence, sql.placeholder('before'))))
    .orderBy(desc(sequence))
    .limit(sql.placeholder('limit'))
    .prepare('newest_notifications')
)

export async function pageOfNotifications(
  ctx: Context,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<Row>> {
  const before = readCursor(cursorNumber, cursor) ?? Number.MAX_SAFE_INTEGER
  const rows = await newest(ctx.db).execute({ userId, before, limit: limit + 1 })
  return toPage(rows, limit, (row) => row.sequence)
}

const unread = builtOnce((db) => {
  const capped = db
    .select({ recipient })
    .from(notifications)
    .where(and(theirs, isNull(readAt)))
    .limit(MAX_UNREAD_COUNT)
  return db.select({ count: count() }).from(capped.as('capped')).prepare('unread_notifications')
})

export const countUnread = async (ctx: Context, userId: string): Promise<{ count: number }> =>
  onlyRow(await unread(ctx.db).execute({ userId }))

export async function markRead(ctx: Context, userId: string, id: string): Promise<Row> {
  return found(
    await ctx.db
      .update(notifications)
      .set({ readAt: sql`coalesce(${readAt}, ${ctx.clock.now().toISOString()})` })
      .where(and(eq(notifications.id, id), eq(recipient, userId)))
      .returning()
  )
}

export async function markAllRead(ctx: Context, userId: string): Promise<void> {
  await ctx.db
    .update(notifications)
    .set({ readAt: ctx.clock.now() })
    .where(and(eq(recipient, userId), isNull(readAt)))
}
