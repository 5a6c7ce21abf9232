import { and, eq, inArray, lt, lte, or } from 'drizzle-orm'

import { dayOf, SECOND } from '@/contract/time'

import { bookingStatusAt, isLiveBooking } from '../../db/conditions/bookings'
import { bookings } from '../../db/schema/bookings'
import { recurringJob } from '../../jobs/job'
import { announceBeds } from './changes'

const BATCH = 1000

/**
 * Stores what the clock has already decided, and tells open apps. Answers never wait for it, so a
 * server that was down overnight is right from its first request.
 */
export const storeDueStatuses = recurringJob(
  'bookings.follow-calendar',
  15 * SECOND,
  async (tx) => {
    const now = tx.clock.now()
    const today = dayOf(now)
    const due = tx.db
      .select({ id: bookings.id })
      .from(bookings)
      .where(
        or(
          lte(bookings.holdExpiresAt, now),
          and(eq(bookings.status, 'confirmed'), lte(bookings.startDate, today)),
          and(eq(bookings.status, 'active'), lt(bookings.endDate, today))
        )
      )
      .limit(BATCH)
      .for('no key update', { skipLocked: true })
    const moved = await tx.db
      .update(bookings)
      .set({ status: bookingStatusAt(now), holdsBed: isLiveBooking(now), holdExpiresAt: null })
      .where(inArray(bookings.id, due))
      .returning()
    for (const booking of moved) announceBeds(tx, booking)
  }
)
