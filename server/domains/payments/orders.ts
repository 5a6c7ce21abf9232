import { randomUUID } from 'node:crypto'

import { MAX_FAILED_PAYMENTS } from '@/contract/bookings/payments'

import type { Actor } from '../../actor'
import { inTransaction, type Context } from '../../context'
import type { BookingRow, PaymentRow } from '../../db/schema/bookings'
import { ApiError, conflict } from '../../errors'
import {
  CURRENCY,
  paymentGateway,
  ProviderRefusal,
  ProviderUnavailable
} from '../../gateways/payment'
import { assertAllowed, bookingsOf, findBooking, lockBooking } from '../bookings'
import { isUnderWay, PAYMENT_CANCELLED, recordCheckoutClosed, updateUnpaidStatus } from './attempts'
import { requireNothingWithBank, unpaidOrdersFor } from './awaited'
import { addPayment, attemptsOf, changePayment } from './queries'
import { scheduleNextCheck, syncOrder } from './reconcile'

/** Where a booking has several unpaid orders, only the latest is ever opened. */
const unpaidOrderOf = async (ctx: Context, bookingId: string): Promise<PaymentRow | undefined> =>
  (await attemptsOf(ctx, bookingId)).findLast(({ paidAt }) => !paidAt)

async function reopenOrder(tx: Context, order: PaymentRow): Promise<PaymentRow> {
  if (order.failedPaymentIds.length >= MAX_FAILED_PAYMENTS) {
    throw conflict('too_many_attempts', 'Too many payments failed. Cancel this and book again.')
  }
  return changePayment(tx, order.id, { status: 'created', failureReason: null })
}

type NewOrder = Parameters<typeof addPayment>[1]

/** An order that is never stored is never shown to anyone, so it can never be paid. */
async function createOrder(ctx: Context, booking: BookingRow): Promise<NewOrder> {
  const { id: bookingId, total: amount, deposit, ownerId } = booking
  const id = randomUUID()
  const providerOrderId = await paymentGateway(ctx).createOrder({ amount, receipt: id, bookingId })
  return {
    id,
    bookingId,
    ownerId,
    amount,
    deposit,
    currency: CURRENCY,
    providerOrderId,
    status: 'created'
  }
}

async function openOrder(ctx: Context, actor: Actor<'tenant'>, id: string): Promise<PaymentRow> {
  const booking = await findBooking(ctx, id, bookingsOf(actor))
  assertAllowed(ctx, 'pay', booking)
  // An earlier attempt may have been paid without our hearing of it, and no one may pay twice.
  const earlier = await unpaidOrdersFor(ctx, booking)
  await Promise.all(earlier.map((order) => syncOrder(ctx, order)))
  const hasOrder = earlier.some(({ bookingId }) => bookingId === id)
  const fresh = hasOrder ? null : await createOrder(ctx, booking)

  const opened = await inTransaction(ctx, async (tx) => {
    const locked = await lockBooking(tx, id)
    assertAllowed(tx, 'pay', locked.booking)
    await requireNothingWithBank(tx, booking)
    const unpaid = await unpaidOrderOf(tx, id)
    const order = unpaid ? await reopenOrder(tx, unpaid) : fresh && (await addPayment(tx, fresh))
    if (!order) return null
    if (locked.booking.status === 'failed') await updateUnpaidStatus(tx, locked.booking)
    await scheduleNextCheck(tx, order)
    return order
  })
  // The order has just turned out to be spent on money that goes back, so it takes a new one.
  return opened ?? openOrder(ctx, actor, id)
}

function asApiError(ctx: Context, error: unknown): unknown {
  if (error instanceof ProviderUnavailable) {
    ctx.log.warn({ err: error }, 'A payment could not be started')
    const message = 'Razorpay is not answering. Your dates are still held, so try again shortly.'
    return new ApiError(503, 'payments_unavailable', message, { retryAfterSeconds: 5 })
  }
  if (!(error instanceof ProviderRefusal)) return error
  ctx.log.warn({ err: error }, 'Razorpay refused an order')
  return conflict(
    'payment_refused',
    /amount.*(exceed|maximum)/i.test(error.message)
      ? 'This total is more than Razorpay takes in one payment. Book a shorter stay, or ask the owner.'
      : `Razorpay could not start this payment: ${error.message}`
  )
}

export const startPayment = (
  ctx: Context,
  actor: Actor<'tenant'>,
  bookingId: string
): Promise<PaymentRow> =>
  openOrder(ctx, actor, bookingId).catch((error) => {
    throw asApiError(ctx, error)
  })

/** Someone is waiting, so when Razorpay cannot be asked the reconciling job finds out later. */
export async function syncIfReachable(ctx: Context, order: PaymentRow): Promise<void> {
  await syncOrder(ctx, order).catch((error) => {
    if (!(error instanceof ProviderUnavailable)) throw error
    ctx.log.warn({ err: error }, 'A payment could not be checked')
  })
}

/** The sheet can close just after the money left, so Razorpay is asked before we believe it. */
export async function endAttempt(ctx: Context, order: PaymentRow, reason: string): Promise<void> {
  if (!isUnderWay(order)) return
  await syncIfReachable(ctx, order)
  await recordCheckoutClosed(ctx, order, reason)
}

export async function abandon(ctx: Context, actor: Actor<'tenant'>, id: string): Promise<void> {
  await findBooking(ctx, id, bookingsOf(actor))
  const order = await unpaidOrderOf(ctx, id)
  if (order) await endAttempt(ctx, order, PAYMENT_CANCELLED)
}
