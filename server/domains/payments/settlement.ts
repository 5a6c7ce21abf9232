import { and, eq, gt, gte, lte, ne, or } from 'drizzle-orm'

import type { RefundReason } from '@/contract/bookings/payments'
import { isHeld, statusByCalendar } from '@/contract/bookings/rules'
import { dayOf } from '@/contract/time'

import { inTransaction, type Context } from '../../context'
import { bookings, type BookingRow, type PaymentRow } from '../../db/schema/bookings'
import { CURRENCY, type ProviderPayment } from '../../gateways/payment'
import { runHooks } from '../../hooks'
import { findBed } from '../bookings/beds'
import { changeBooking, holdEnded } from '../bookings/changes'
import { isLiveBooking } from '../bookings/conditions'
import { stayBooked } from '../bookings/hooks'
import { lockBooking, lockTenant, type LockedBooking } from '../bookings/locks'
import { noticeConfirmed, noticeStrayPayment } from '../bookings/notices'
import { takesBookings } from '../bookings/quotes'
import { recordAttempts, updateUnpaidStatus } from './attempts'
import { addPayment, attemptsOf, changePayment } from './queries'
import { requestRefund } from './refunds'

// The callback, the webhook and the reconciling job all end here, in any order and any number of times.

async function hasBookedAgain(tx: Context, booking: BookingRow): Promise<boolean> {
  const others = await tx.db.$count(
    bookings,
    and(
      eq(bookings.propertyId, booking.propertyId),
      eq(bookings.tenantId, booking.tenantId),
      ne(bookings.id, booking.id),
      lte(bookings.startDate, booking.endDate),
      gte(bookings.endDate, booking.startDate),
      or(isLiveBooking(tx.clock.now()), gt(bookings.createdAt, booking.createdAt))
    )
  )
  return others > 0
}

async function bedForLatePayment(
  tx: Context,
  { booking, property }: LockedBooking
): Promise<number | null> {
  const isStillWanted =
    takesBookings(property) &&
    booking.startDate >= dayOf(tx.clock.now()) &&
    (await lockTenant(tx, booking.tenantId)) &&
    !(await hasBookedAgain(tx, booking))
  return isStillWanted ? findBed(tx, property, booking) : null
}

/** Confirms the booking with this money, or says why it has to go back. */
async function confirm(
  tx: Context,
  locked: LockedBooking,
  charged: number
): Promise<RefundReason | null> {
  const { booking } = locked
  if (booking.status === 'cancelled') return 'cancelled'
  const now = tx.clock.now()
  const bed = isHeld(booking, now) ? booking.bed : await bedForLatePayment(tx, locked)
  if (!bed) return 'late'

  const status = statusByCalendar(booking, dayOf(now))
  const holdsBed = status !== 'completed'
  await changeBooking(tx, booking.id, {
    status,
    bed,
    holdsBed,
    releasedAt: null,
    ...holdEnded(booking, now)
  })
  await noticeConfirmed(tx, booking, charged)
  await runHooks(tx, stayBooked, { property: locked.property, booking })
  return null
}

/** A convenience fee raises what is captured, and an offer lowers it yet still pays the order. */
const paysInFull = (captured: ProviderPayment, total: number, isOrderPaid: boolean): boolean =>
  captured.currency === CURRENCY && (captured.amount >= total || isOrderPaid)

function recordCapture(
  ctx: Context,
  order: PaymentRow,
  captured: ProviderPayment,
  isOrderPaid: boolean
): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { bookingId, ownerId, providerOrderId } = order
    const locked = await lockBooking(tx, bookingId)
    const { booking } = locked
    const attempts = await attemptsOf(tx, bookingId)
    if (attempts.some(({ providerPaymentId }) => providerPaymentId === captured.id)) return

    let refusal: RefundReason | null
    if (attempts.some(({ isIncome }) => isIncome)) refusal = 'duplicate'
    else if (!paysInFull(captured, booking.total, isOrderPaid)) refusal = 'mismatch'
    else refusal = await confirm(tx, locked, captured.amount)

    const amount = Math.min(captured.amount, booking.total)
    const paid = {
      status: 'paid',
      providerPaymentId: captured.id,
      amount,
      convenienceFee: captured.amount - amount,
      deposit: Math.min(booking.deposit, amount),
      currency: captured.currency,
      paidAt: captured.created_at,
      isIncome: !refusal,
      failureReason: null,
      awaitedPaymentId: null
    } as const
    const unpaid = attempts.find((each) => each.providerOrderId === providerOrderId && !each.paidAt)
    if (unpaid) await changePayment(tx, unpaid.id, paid)
    const { id } =
      unpaid ?? (await addPayment(tx, { ...paid, bookingId, ownerId, providerOrderId }))
    if (!refusal) return

    await requestRefund(tx, id, refusal)
    await noticeStrayPayment(tx, booking, captured.amount, refusal)
    await updateUnpaidStatus(tx, booking)
  })
}

/** Only the order's own status at Razorpay tells an offer from too small a payment. */
export const fallsShort = (order: PaymentRow, { status, amount }: ProviderPayment): boolean =>
  status === 'captured' && amount < order.amount

/** Applies what Razorpay says of the payments on one order. */
export async function recordPayments(
  ctx: Context,
  order: PaymentRow,
  reported: ProviderPayment[],
  isOrderPaid = false
): Promise<void> {
  const ours = reported.filter(({ order_id }) => order_id === order.providerOrderId)
  const captured = ours.filter(({ status }) => status === 'captured')
  for (const each of captured) await recordCapture(ctx, order, each, isOrderPaid)
  if (!captured.length) await recordAttempts(ctx, order, ours)
}
