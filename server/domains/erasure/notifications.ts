import { sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { notifications } from '../../db/schema/notifications'

/** Deletes what these people were told about these records, which quotes names and words. */
export async function forgetNotifications(
  ctx: Context,
  userIds: (string | null)[],
  links: string[]
): Promise<void> {
  if (!links.length) return
  await ctx.db.delete(notifications).where(
    sql`${notifications.userId} = any(${sql.param([...new Set(userIds)])}::uuid[])
        and ${notifications.link} = any(${sql.param(links)}::text[])`
  )
}

/** The link of an `account` notification that names a person, by which their deletion finds it. */
export const linkAbout = (path: string, userId: string): string => `${path}?about=${userId}`

export async function forgetNotificationsAbout(ctx: Context, userId: string): Promise<void> {
  await ctx.db
    .delete(notifications)
    .where(
      sql`${notifications.category} = 'account' and right(${notifications.link}, 36) = ${userId}`
    )
}
