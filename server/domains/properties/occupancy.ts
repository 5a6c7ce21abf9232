import { sql, type SQL, type SQLWrapper } from 'drizzle-orm'

import { bookings } from '../../db/schema/bookings'

/** Bookings that hold their bed at this instant. A lapsed hold may not have lost its flag yet. */
export const holdsBedAt = (now: Date | SQLWrapper): SQL =>
  sql`(${bookings.holdsBed} and (${bookings.status} in ('confirmed', 'active')
    or ${bookings.holdExpiresAt} > ${now instanceof Date ? now.toISOString() : now}))`
