import { gt, sql, type Placeholder, type SQL } from 'drizzle-orm'

import { BANK_ANSWERS_WITHIN } from '@/contract/bookings/payments'
import { after, dayOf } from '@/contract/time'

import { bookings } from '../schema/bookings'
import { properties } from '../schema/properties'

// A stored status can lag behind the clock, so every domain that reads bookings asks these instead.

export interface Moment {
  now: string
  today: string
}

export const momentAt = (now: Date): Moment => ({ now: now.toISOString(), today: dayOf(now) })

type MomentInSql = Record<keyof Moment, string | Placeholder>

/** A prepared query passes its placeholders for a `Moment`. */
const asOf =
  (condition: (moment: MomentInSql) => SQL) =>
  (when: Date | MomentInSql): SQL =>
    condition(when instanceof Date ? momentAt(when) : when)

/** Held, confirmed or active: the booking keeps a bed from someone else. */
export const isLiveBooking = asOf(
  ({ now, today }) => sql`(${bookings.holdsBed} and ${bookings.endDate} >= ${today}
    and (${bookings.holdExpiresAt} is null or ${bookings.holdExpiresAt} > ${now}))`
)

/** The tenant lives there today. */
export const isActiveBooking = asOf(
  ({ today }) => sql`(${bookings.holdsBed} and ${bookings.status} in ('confirmed', 'active')
    and ${bookings.startDate} <= ${today} and ${bookings.endDate} >= ${today})`
)

/** The contract's `statusAt` in SQL. A test holds the two together. */
export const bookingStatusAt = asOf(
  ({ now, today }) => sql`(case
    when ${bookings.status} = 'pending_payment' then
      case when ${bookings.holdExpiresAt} > ${now} then 'pending_payment' else 'failed' end
    when ${bookings.status} not in ('confirmed', 'active') then ${bookings.status}
    when ${bookings.endDate} < ${today} then 'completed'
    when ${bookings.startDate} <= ${today} then 'active'
    else 'confirmed' end)`
)

/** Its payment may still be with the bank. */
export const isRecentBooking = (now: Date): SQL =>
  gt(bookings.createdAt, after(now, -BANK_ANSWERS_WITHIN))

/** Live, and not the reader's own hold, which their next request releases. */
export const keepsBedFromReader = (reader: MomentInSql & { readerId: Placeholder }): SQL =>
  sql`(${isLiveBooking(reader)} and (${bookings.holdExpiresAt} is null
    or ${bookings.tenantId} is distinct from ${reader.readerId}::uuid))`

/** For a query on `properties`. */
export const hasBookingBy = (tenantId: string | Placeholder): SQL =>
  sql`exists (select from ${bookings} where ${bookings.propertyId} = ${properties.id}
    and ${bookings.tenantId} = ${tenantId})`
