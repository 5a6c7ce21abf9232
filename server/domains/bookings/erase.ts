import { and, eq, inArray, isNotNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm'

import type { Context } from '../../context'
import { builtOnce, preparedForId } from '../../db/database'
import { users } from '../../db/schema/accounts'
import { bookings, payments } from '../../db/schema/bookings'
import { forgetNotifications } from '../notifications'
import { isRecentBooking } from '../payments/awaited'
import { REMOVED_LISTING } from '../properties/erase'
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
    .select({ refundStatus: payments.refundStatus })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .where(and(isTheirs, sql`${payments.refundStatus} <> 'processed'`))
    .limit(1)
)

const awaitedPaymentOf = builtOnce((db) =>
  db
    .select({ id: payments.id })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .where(and(isTheirs, isRecentBooking, isNotNull(payments.awaitedPaymentId)))
    .limit(1)
    .prepare('awaited_payment_of_person')
)

/** Why this account cannot be deleted yet, or null. */
export async function liveBookingReason(ctx: Context, userId: string): Promise<string | null> {
  const values = { id: userId, ...momentAt(ctx.clock.now()) }
  const [live] = await liveBookingOf(ctx.db).execute(values)
  if (live?.ownerId === userId) {
    return 'One of your properties has a current or upcoming booking. Try again once it has ended.'
  }
  if (live?.source === 'resident')
    return 'You are still a resident. Ask the owner to end your stay.'
  if (live) return 'You have a current or upcoming booking. Cancel it, or wait until it has ended.'

  const [awaited] = await awaitedPaymentOf(ctx.db).execute(values)
  if (awaited) return 'A bank is still confirming a payment. Try again in ten minutes.'

  const [refund] = await unfinishedRefundOf(ctx, userId)
  if (!refund) return null
  return refund.refundStatus === 'failed'
    ? 'A refund could not be sent through Razorpay, and we are arranging it another way. Try again once it has been made.'
    : 'A refund is still on its way. Try again once it has been made.'
}

const bookingsOfOwner = preparedForId('all_bookings_of_owner', (db, id) =>
  db
    .select({ id: bookings.id, tenantId: bookings.tenantId })
    .from(bookings)
    .where(eq(bookings.ownerId, id))
)

const isGone = (userId: SQLWrapper): SQL =>
  sql`(${userId} = ${person} or exists (
    select from ${users} where ${users.id} = ${userId} and ${users.deletedAt} is not null))`

const wasNeverPaid = sql`(${bookings.source} = 'app' and not exists (
  select from ${payments} where ${payments.bookingId} = ${bookings.id} and ${payments.paidAt} is not null))`

/** The title and address outlive their owner only as a tenant's record of a stay or a payment. */
const blankUnneededPlaces = preparedForId('blank_booked_places', (db) =>
  db
    .update(bookings)
    .set({ propertyTitle: REMOVED_LISTING, propertyAddress: '', propertyArea: null })
    .where(and(isTheirs, isGone(bookings.ownerId), or(isGone(bookings.tenantId), wasNeverPaid)))
)

/** The back office may have written the tenant's UPI id or account number there. */
const blankRefundReferences = preparedForId('blank_refund_references', (db, id) =>
  db
    .update(payments)
    .set({ refundReference: 'removed' })
    .where(
      and(
        isNotNull(payments.refundReference),
        inArray(
          payments.bookingId,
          db.select({ id: bookings.id }).from(bookings).where(eq(bookings.tenantId, id))
        )
      )
    )
)

export async function eraseBookings(tx: Context, user: { id: string }): Promise<void> {
  await blankUnneededPlaces(tx, user.id)
  await blankRefundReferences(tx, user.id)
  // Their notices quote an owner's titles.
  const theirs = await bookingsOfOwner(tx, user.id)
  await forgetNotifications(
    tx,
    theirs.map(({ tenantId }) => tenantId),
    theirs.map(({ id }) => `/bookings/${id}`)
  )
}
