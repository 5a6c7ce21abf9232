import { sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { notifications } from '../../db/schema/notifications'

/** Deletes what these people were told about these records, which quotes names and words. */
export async function forgetNotifications(
  ctx: Context,
  userIds: (string | null)[],
  links: string[]
): Promise<void> {
  await ctx.db.delete(notifications).where(
    sql`${notifications.userId} = any(${sql.param([...new Set(userIds)])}::uuid[])
        and ${notifications.link} = any(${sql.param(links)}::text[])`
  )
}
