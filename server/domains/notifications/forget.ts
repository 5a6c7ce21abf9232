import { sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { preparedForId } from '../../db/database'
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

/** Their own notifications, and others' that name them. */
export const forgetNotificationsOf = preparedForId('forget_notifications_of_person', (db, id) =>
  db.delete(notifications).where(
    sql`${notifications.userId} = ${id}::uuid or (
      ${notifications.category} = 'account' and right(${notifications.link}, 36) = ${id}::text)`
  )
)
