import { and, eq, isNotNull, isNull, ne, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm'

import type { Context } from '../../context'
import { isLiveBooking, isRecentBooking } from '../../db/conditions/bookings'
import { users } from '../../db/schema/accounts'
import { bookings, payments } from '../../db/schema/bookings'
import { REMOVED_LISTING } from '../properties'

const involves = (userId: string): SQL | undefined =>
  or(eq(bookings.tenantId, userId), eq(bookings.ownerId, userId))

/** Why this account cannot be deleted yet, or null. Residents who never joined do not hold it up. */
export async function liveBookingReason(ctx: Context, userId: string): Promise<string | null> {
  const now = ctx.clock.now()
  const [live] = await ctx.db
    .select({ ownerId: bookings.ownerId, source: bookings.source })
    .from(bookings)
    .where(and(involves(userId), isLiveBooking(now), isNotNull(bookings.tenantId)))
    .limit(1)
  if (live?.ownerId === userId) {
    return 'One of your properties has a current or upcoming booking. Try again once it has ended.'
  }
  if (live?.source === 'resident')
    return 'You are still a resident. Ask the owner to end your stay.'
  if (live) return 'You have a current or upcoming booking. Cancel it, or wait until it has ended.'

  const firstPayment = (...conditions: SQL[]) =>
    ctx.db
      .select({ refundStatus: payments.refundStatus })
      .from(payments)
      .innerJoin(bookings, eq(bookings.id, payments.bookingId))
      .where(and(involves(userId), ...conditions))
      .limit(1)

  const [awaited] = await firstPayment(isRecentBooking(now), isNotNull(payments.awaitedPaymentId))
  if (awaited) return 'A bank is still confirming a payment. Try again in ten minutes.'

  const [refund] = await firstPayment(ne(payments.refundStatus, 'processed'))
  if (!refund) return null
  return refund.refundStatus === 'failed'
    ? 'A refund could not be sent through Razorpay, and we are arranging it another way. Try again once it has been made.'
    : 'A refund is still on its way. Try again once it has been made.'
}

const wasNeverPaid = sql`(${bookings.source} = 'app' and not exists (
  select from ${payments} where ${payments.bookingId} = ${bookings.id} and ${payments.paidAt} is not null))`

export async function eraseBookings(tx: Context, { id }: { id: string }): Promise<void> {
  const isGone = (userId: SQLWrapper): SQL =>
    sql`(${userId} = ${id} or exists (
      select from ${users} where ${users.id} = ${userId} and ${users.deletedAt} is not null))`
  // The title and address outlive their owner only as a tenant's record of a stay or a payment.
  await tx.db
    .update(bookings)
    .set({ propertyTitle: REMOVED_LISTING, propertyAddress: '', propertyArea: null })
    .where(
      and(
        involves(id),
        isGone(bookings.ownerId),
        or(isNull(bookings.tenantId), isGone(bookings.tenantId), wasNeverPaid)
      )
    )
}
