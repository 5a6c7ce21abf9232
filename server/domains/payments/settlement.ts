import type { RefundReason } from '@/contract/bookings/payments'

import { inTransaction, type Context } from '../../context'
import type { PaymentRow } from '../../db/schema/bookings'
import { CURRENCY, type ProviderPayment } from '../../gateways/payment'
import { confirmBooking, lockBooking, notifyOfBooking } from '../bookings'
import { recordAttempts, updateUnpaidStatus } from './attempts'
import { addPayment, attemptsOf, changePayment } from './queries'
import { requestRefund } from './refunds'

// The callback, the webhook and the reconciling job all end here, in any order and any number of times.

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
    else refusal = await confirmBooking(tx, locked, captured.amount)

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
    await notifyOfBooking(tx, booking, booking.tenantId, {
      kind: 'refund.requested',
      values: { amount: captured.amount, reason: refusal }
    })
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
