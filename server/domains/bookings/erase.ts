import { and, eq, ne, or, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { bookings, payments } from '../../db/schema/bookings'
import { forgetNotifications } from '../erasure/notifications'
import { isLiveBooking } from './conditions'

/** Why this account cannot be deleted yet, or null. */
export async function liveBookingReason(ctx: Context, userId: string): Promise<string | null> {
  const isTheirs = or(eq(bookings.tenantId, userId), eq(bookings.ownerId, userId))
  const [live] = await ctx.db
    .select({ ownerId: bookings.ownerId, source: bookings.source })
    .from(bookings)
    .where(and(isTheirs, isLiveBooking(ctx.clock.now())))
    .limit(1)
  if (live?.ownerId === userId) {
    return 'One of your properties has a current or upcoming booking. Try again once it has ended.'
  }
  if (live?.source === 'resident')
    return 'You are still a resident. Ask the owner to end your stay.'
  if (live) return 'You have a current or upcoming booking. Cancel it, or wait until it has ended.'

  const refunds = await ctx.db
    .select({ any: sql`1` })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .where(and(isTheirs, ne(payments.refundStatus, 'processed')))
    .limit(1)
  return refunds.length ? 'A refund is still on its way. Try again once it has been made.' : null
}

/** Bookings and payments hold nothing personal, but their notices quote an owner's titles. */
export async function eraseBookings(tx: Context, user: { id: string }): Promise<void> {
  const theirs = await tx.db
    .select({ id: bookings.id, tenantId: bookings.tenantId })
    .from(bookings)
    .where(eq(bookings.ownerId, user.id))
  await forgetNotifications(
    tx,
    theirs.map(({ tenantId }) => tenantId),
    theirs.map(({ id }) => `/bookings/${id}`)
  )
}
