import { inTransaction, type Context } from '../../context'
import type { BookingRow, PaymentRow } from '../../db/schema/bookings'
import type { ProviderPayment } from '../../gateways/payment'
import { lockBooking, setUnpaidStatus } from '../bookings'
import { attemptsOf, changePayment, readPayment } from './queries'

// An unpaid order is open, awaits the bank, or has failed. Retry opens the same order again.

export const PAYMENT_FAILED = 'The payment did not go through.'
export const PAYMENT_CANCELLED = 'The payment was cancelled.'

export const isUnderWay = ({ status, awaitedPaymentId }: PaymentRow): boolean =>
  status === 'created' || awaitedPaymentId !== null

export const updateUnpaidStatus = async (tx: Context, booking: BookingRow): Promise<void> =>
  setUnpaidStatus(tx, booking, (await attemptsOf(tx, booking.id)).some(isUnderWay))

/** Leaves a paid order alone, since news of a failure can follow the capture. */
function changeUnpaid(
  ctx: Context,
  order: PaymentRow,
  changeOf: (current: PaymentRow) => Partial<PaymentRow> | null
): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { booking } = await lockBooking(tx, order.bookingId)
    const current = await readPayment(tx, order.id)
    const change = !current.paidAt && changeOf(current)
    if (!change) return
    await changePayment(tx, order.id, change)
    await updateUnpaidStatus(tx, booking)
  })
}

/** The checkout has ended unpaid. That is a failure unless the bank has yet to answer. */
export const recordCheckoutClosed = (
  ctx: Context,
  order: PaymentRow,
  reason: string
): Promise<void> =>
  changeUnpaid(ctx, order, ({ status, awaitedPaymentId }) =>
    status === 'created' && !awaitedPaymentId ? { status: 'failed', failureReason: reason } : null
  )

type Reported = Pick<ProviderPayment, 'id' | 'status' | 'error_description'>

/** `reported` may be only some of the order's payments, as in a webhook. */
function changeByReport(order: PaymentRow, reported: Reported[]): Partial<PaymentRow> | null {
  const news = reported.filter(({ id }) => !order.failedPaymentIds.includes(id))
  const failures = news.filter(({ status }) => status === 'failed')
  // A bank can authorise a payment that had failed, but none goes back to `created`.
  const awaited =
    reported.find(({ status }) => status === 'authorized') ??
    news.find(({ status }) => status === 'created')
  const isAnswered = reported.some(({ id }) => id === order.awaitedPaymentId)
  const awaitedPaymentId = awaited?.id ?? (isAnswered ? null : order.awaitedPaymentId)
  if (!failures.length && awaitedPaymentId === order.awaitedPaymentId) return null

  return {
    awaitedPaymentId,
    failedPaymentIds: [...order.failedPaymentIds, ...failures.map(({ id }) => id)],
    ...(awaitedPaymentId
      ? { failureReason: null }
      : { status: 'failed', failureReason: failures[0]?.error_description || PAYMENT_FAILED })
  }
}

/** Applies what Razorpay says of the payments on an order that it has not captured. */
export async function recordAttempts(
  ctx: Context,
  order: PaymentRow,
  reported: Reported[]
): Promise<void> {
  if (reported.length)
    await changeUnpaid(ctx, order, (current) => changeByReport(current, reported))
}
