import { randomUUID } from 'node:crypto'

import { canTenant } from '@/contract/bookings/rules'

import { inTransaction, type Context } from '../../context'
import type { BookingRow, PaymentRow } from '../../db/schema/bookings'
import { ApiError, conflict } from '../../errors'
import {
  CURRENCY,
  paymentGateway,
  ProviderRefusal,
  ProviderUnavailable
} from '../../gateways/payment'
import { changeBooking } from '../bookings/changes'
import { findBooking, lockBooking } from '../bookings/locks'
import { addPayment, attemptsOf } from './queries'
import { syncOrder, watchOrder } from './reconcile'
import { recordFailure } from './settlement'

const MAX_ATTEMPTS = 10

export const PAYMENT_CANCELLED = 'The payment was cancelled.'

const openAttempt = (attempts: PaymentRow[]): PaymentRow | undefined =>
  attempts.find(({ status }) => status === 'created')

function requirePayable(ctx: Context, booking: BookingRow): void {
  if (canTenant('pay', booking, ctx.clock.now())) return
  if (booking.status === 'cancelled') throw conflict('cancelled', 'This booking was cancelled')
  if (booking.status === 'pending_payment' || booking.status === 'failed') {
    throw conflict('hold_expired', 'The hold on these dates has ended. Book them again.')
  }
  throw conflict('already_paid', 'There is nothing left to pay for this booking')
}

/** An earlier attempt may have been paid without our hearing of it, and no one may pay twice. */
async function checkEarlierAttempts(ctx: Context, attempts: PaymentRow[]): Promise<void> {
  const unpaid = attempts.filter(({ paidAt }) => !paidAt)
  const reported = await Promise.all(unpaid.map((order) => syncOrder(ctx, order)))
  if (reported.flat().some(({ status }) => status === 'authorized')) {
    throw conflict('payment_in_progress', 'Your bank is still confirming your last payment')
  }
}

async function openOrder(ctx: Context, tenantId: string, id: string): Promise<PaymentRow> {
  const booking = await findBooking(ctx, id, { tenantId })
  requirePayable(ctx, booking)
  let attempts = await attemptsOf(ctx, id)
  if (attempts.length) {
    await checkEarlierAttempts(ctx, attempts)
    requirePayable(ctx, await findBooking(ctx, id, { tenantId }))
    attempts = await attemptsOf(ctx, id)
  }

  const stillOpen = openAttempt(attempts)
  if (stillOpen) return stillOpen
  if (attempts.length >= MAX_ATTEMPTS) {
    throw conflict('too_many_attempts', 'Too many payments failed. Cancel this and book again.')
  }

  // An order that is never stored is never shown to anyone, so it can never be paid.
  const receipt = randomUUID()
  const { total: amount, deposit, ownerId } = booking
  const providerOrderId = await paymentGateway(ctx).createOrder({ amount, receipt, bookingId: id })

  return inTransaction(ctx, async (tx) => {
    const locked = await lockBooking(tx, id)
    requirePayable(tx, locked.booking)
    const openedMeanwhile = openAttempt(await attemptsOf(tx, id))
    if (openedMeanwhile) return openedMeanwhile
    const order = await addPayment(tx, {
      id: receipt,
      bookingId: id,
      ownerId,
      amount,
      deposit,
      currency: CURRENCY,
      providerOrderId,
      status: 'created'
    })
    if (locked.booking.status === 'failed')
      await changeBooking(tx, id, { status: 'pending_payment' })
    await watchOrder(tx, order)
    return order
  })
}

function inPlainWords(ctx: Context, error: unknown): unknown {
  if (error instanceof ProviderUnavailable) {
    ctx.log.warn({ err: error }, 'A payment could not be started')
    const message = 'Razorpay is not answering. Your dates are still held, so try again shortly.'
    return new ApiError(503, 'payments_unavailable', message)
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
  tenantId: string,
  bookingId: string
): Promise<PaymentRow> =>
  openOrder(ctx, tenantId, bookingId).catch((error) => {
    throw inPlainWords(ctx, error)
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
  if (order.status !== 'created') return
  await syncIfReachable(ctx, order)
  await recordFailure(ctx, order, reason)
}

export async function abandon(ctx: Context, tenantId: string, id: string): Promise<void> {
  await findBooking(ctx, id, { tenantId })
  const order = openAttempt(await attemptsOf(ctx, id))
  if (order) await endAttempt(ctx, order, PAYMENT_CANCELLED)
}
