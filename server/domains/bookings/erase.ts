import { and, eq, or, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { builtOnce, preparedForId } from '../../db/database'
import { bookings, payments } from '../../db/schema/bookings'
import { forgetNotifications } from '../erasure/notifications'
import { isLiveBooking, momentAt } from './conditions'

const person = sql.placeholder('id')
const isTheirs = or(eq(bookings.tenantId, person), eq(bookings.ownerId, person))

const liveBookingOf = builtOnce((db) =>
  db
    .select({ ownerId: bookings.ownerId, source: bookings.source })
    .from(bookings)
    .where(and(isTheirs, isLiveBooking()))
    .limit(1)
    .prepare('live_booking_of_person')
)

const unfinishedRefundOf = preparedForId('unfinished_refund_of_person', (db) =>
  db
    .select({ id: payments.id })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .where(and(isTheirs, sql`${payments.refundStatus} <> 'processed'`))
    .limit(1)
)

/** Why this account cannot be deleted yet, or null. */
export async function liveBookingReason(ctx: Context, userId: string): Promise<string | null> {
  const [live] = await liveBookingOf(ctx.db).execute({ id: userId, ...momentAt(ctx.clock.now()) })
  if (live?.ownerId === userId) {
    return 'One of your properties has a current or upcoming booking. Try again once it has ended.'
  }
  if (live?.source === 'resident')
    return 'You are still a resident. Ask the owner to end your stay.'
  if (live) return 'You have a current or upcoming booking. Cancel it, or wait until it has ended.'

  const refunds = await unfinishedRefundOf(ctx, userId)
  return refunds.length ? 'A refund is still on its way. Try again once it has been made.' : null
}

const bookingsOfOwner = preparedForId('all_bookings_of_owner', (db, id) =>
  db
    .select({ id: bookings.id, tenantId: bookings.tenantId })
    .from(bookings)
    .where(eq(bookings.ownerId, id))
)

/** Bookings and payments hold nothing personal, but their notices quote an owner's titles. */
export async function eraseBookings(tx: Context, user: { id: string }): Promise<void> {
  const theirs = await bookingsOfOwner(tx, user.id)
  await forgetNotifications(
    tx,
    theirs.map(({ tenantId }) => tenantId),
    theirs.map(({ id }) => `/bookings/${id}`)
  )
}
