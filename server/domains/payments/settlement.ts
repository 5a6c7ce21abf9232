import { and, eq, gt, gte, lte, ne, or } from 'drizzle-orm'

import type { RefundReason } from '@/contract/bookings/payments'
import { isHeld, statusByCalendar } from '@/contract/bookings/rules'
import { dayOf } from '@/contract/time'

import { inTransaction, type Context } from '../../context'
import { bookings, type BookingRow, type PaymentRow } from '../../db/schema/bookings'
import { CURRENCY, type ProviderPayment } from '../../gateways/payment'
import { findBed } from '../bookings/beds'
import { announceBooking, changeBooking } from '../bookings/changes'
import { isLiveBooking } from '../bookings/conditions'
import { lockBooking, lockTenant, type LockedBooking } from '../bookings/locks'
import { noticeConfirmed, noticeStrayPayment } from '../bookings/notices'
import { takesBookings } from '../bookings/quotes'
import { addPayment, attemptsOf, changePayment, readPayment } from './queries'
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
async function confirm(tx: Context, locked: LockedBooking): Promise<RefundReason | null> {
  const { booking } = locked
  if (booking.status === 'cancelled') return 'cancelled'
  const now = tx.clock.now()
  const bed = isHeld(booking, now) ? booking.bed : await bedForLatePayment(tx, locked)
  if (!bed) return 'late'

  const status = statusByCalendar(booking, dayOf(now))
  const holdsBed = status !== 'completed'
  await changeBooking(tx, booking.id, { status, bed, holdsBed, holdExpiresAt: null })
  await noticeConfirmed(tx, locked)
  return null
}

export function recordCapture(
  ctx: Context,
  order: PaymentRow,
  captured: ProviderPayment
): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { bookingId, ownerId, providerOrderId, deposit } = order
    const locked = await lockBooking(tx, bookingId)
    const attempts = await attemptsOf(tx, bookingId)
    if (attempts.some(({ providerPaymentId }) => providerPaymentId === captured.id)) return

    let refusal: RefundReason | null
    if (attempts.some(({ isIncome }) => isIncome)) refusal = 'duplicate'
    else if (captured.amount !== locked.booking.total) refusal = 'mismatch'
    else if (captured.currency !== CURRENCY) refusal = 'mismatch'
    else refusal = await confirm(tx, locked)

    const paid = {
      status: 'paid',
      providerPaymentId: captured.id,
      amount: captured.amount,
      currency: captured.currency,
      paidAt: captured.created_at,
      isIncome: !refusal,
      failureReason: null
    } as const
    const unpaid = attempts.find((each) => each.providerOrderId === providerOrderId && !each.paidAt)
    if (unpaid) await changePayment(tx, unpaid.id, paid)
    const { id } =
      unpaid ?? (await addPayment(tx, { ...paid, bookingId, ownerId, providerOrderId, deposit }))
    if (!refusal) return

    if (unpaid?.status === 'created') await failAttempt(tx, locked.booking)
    await requestRefund(tx, id, refusal)
    await noticeStrayPayment(tx, locked.booking, captured.amount, refusal)
    announceBooking(tx, locked.booking)
  })
}

/** The dates stay held, so that Retry can still have them. */
async function failAttempt(tx: Context, booking: BookingRow): Promise<void> {
  if (booking.status === 'pending_payment')
    await changeBooking(tx, booking.id, { status: 'failed' })
}

/** Touches only an attempt that is still open: news of a failure can follow the capture. */
export function recordFailure(ctx: Context, order: PaymentRow, reason: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { booking } = await lockBooking(tx, order.bookingId)
    if ((await readPayment(tx, order.id)).status !== 'created') return
    await changePayment(tx, order.id, { status: 'failed', failureReason: reason })
    await failAttempt(tx, booking)
  })
}

export const PAYMENT_FAILED = 'The payment did not go through.'

/** Applies what Razorpay says of the payments on one order. */
export async function recordPayments(
  ctx: Context,
  order: PaymentRow,
  reported: ProviderPayment[]
): Promise<void> {
  const ours = reported.filter(({ order_id }) => order_id === order.providerOrderId)
  for (const each of ours) if (each.status === 'captured') await recordCapture(ctx, order, each)
  const [latest] = ours
  if (latest && order.status === 'created' && ours.every(({ status }) => status === 'failed')) {
    await recordFailure(ctx, order, latest.error_description || PAYMENT_FAILED)
  }
}
