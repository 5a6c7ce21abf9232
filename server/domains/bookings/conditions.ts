import { sql, type SQL } from 'drizzle-orm'

import { dayOf } from '@/contract/time'

import { bookings } from '../../db/schema/bookings'

// A stored status can lag behind the clock, so queries ask these and never the status alone.

/** Held, confirmed or active: the booking keeps a bed from someone else. */
export const isLiveBooking = (now: Date): SQL =>
  sql`(${bookings.holdsBed} and ${bookings.endDate} >= ${dayOf(now)}
    and (${bookings.holdExpiresAt} is null or ${bookings.holdExpiresAt} > ${now.toISOString()}))`

/** The tenant lives there today. */
export const isActiveBooking = (now: Date): SQL =>
  sql`(${bookings.holdsBed} and ${bookings.status} in ('confirmed', 'active')
    and ${bookings.startDate} <= ${dayOf(now)} and ${bookings.endDate} >= ${dayOf(now)})`

/** `statusAt` of the contract, in SQL. */
export const bookingStatusAt = (now: Date): SQL =>
  sql`(case
    when ${bookings.status} = 'pending_payment' and ${bookings.holdExpiresAt} <= ${now.toISOString()}
      then 'failed'
    when ${bookings.status} not in ('confirmed', 'active') then ${bookings.status}
    when ${bookings.endDate} < ${dayOf(now)} then 'completed'
    when ${bookings.startDate} <= ${dayOf(now)} then 'active'
    else 'confirmed' end)`
