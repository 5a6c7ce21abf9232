import { sql, type SQL, type SQLWrapper } from 'drizzle-orm'

import { dayOf } from '@/contract/time'

import { bookings } from '../../db/schema/bookings'

// A stored status can lag behind the clock, so queries ask these and never the status alone. In a
// query that is built once, leave out `now` and give `momentAt(now)` when running it.

export const momentAt = (now: Date): Record<'now' | 'today', string> => ({
  now: now.toISOString(),
  today: dayOf(now)
})

const PLACEHOLDERS = { now: sql.placeholder('now'), today: sql.placeholder('today') }

const at =
  (condition: (moment: Record<'now' | 'today', unknown>) => SQL) =>
  (now?: Date): SQL =>
    condition(now ? momentAt(now) : PLACEHOLDERS)

/** Held, confirmed or active: the booking keeps a bed from someone else. */
export const isLiveBooking = at(
  ({ now, today }) => sql`(${bookings.holdsBed} and ${bookings.endDate} >= ${today}
    and (${bookings.holdExpiresAt} is null or ${bookings.holdExpiresAt} > ${now}))`
)

/** Live, and not the reader's own hold, which their next request releases. Give it `readerId`. */
export const keepsBedFromReader = sql`(${isLiveBooking()} and (${bookings.holdExpiresAt} is null
  or ${bookings.tenantId} is distinct from ${sql.placeholder('readerId')}::uuid))`

export const readerHasBookingAt = (propertyId: SQLWrapper): SQL =>
  sql`exists (select from ${bookings} where ${bookings.propertyId} = ${propertyId}
    and ${bookings.tenantId} = ${sql.placeholder('readerId')})`

/** The tenant lives there today. */
export const isActiveBooking = at(
  ({ today }) => sql`(${bookings.holdsBed} and ${bookings.status} in ('confirmed', 'active')
    and ${bookings.startDate} <= ${today} and ${bookings.endDate} >= ${today})`
)

/** `statusAt` of the contract, in SQL. */
export const bookingStatusAt = at(
  ({ now, today }) => sql`(case
    when ${bookings.status} = 'pending_payment' and ${bookings.holdExpiresAt} <= ${now}
      then 'failed'
    when ${bookings.status} not in ('confirmed', 'active') then ${bookings.status}
    when ${bookings.endDate} < ${today} then 'completed'
    when ${bookings.startDate} <= ${today} then 'active'
    else 'confirmed' end)`
)
