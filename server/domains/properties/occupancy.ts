import { sql } from 'drizzle-orm'

import { bookings } from '../../db/schema/bookings'

export const isLive = sql`(${bookings.holdsBed} and ${bookings.endDate} >= ${sql.placeholder('today')}
  and (${bookings.holdExpiresAt} is null or ${bookings.holdExpiresAt} > ${sql.placeholder('now')}))`
