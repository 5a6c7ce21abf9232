import { chargeOf, type RefundReason } from '@/contract/bookings/payments'
import { after, DAY, HOUR } from '@/contract/time'

import { inTransaction, type Context } from '../../context'
import type { PaymentRow } from '../../db/schema/bookings'
import { paymentGateway, ProviderRefusal, type ProviderRefund } from '../../gateways/payment'
import { job, schedule, type Job } from '../../jobs/job'
import { announceBooking, lockBooking, notifyOfBooking } from '../bookings'
import { attemptsOf, changePayment, readPayment } from './queries'

const WAIT_AFTER = { pending: HOUR, failed: DAY }

type Outcome =
  | { status: 'processed' | 'pending'; refund: ProviderRefund }
  | { status: 'failed'; failure: string }

export const scheduleRefund = (ctx: Context, id: string, wait = 0): Promise<void> =>
  schedule(ctx, sendRefund, { id }, { at: after(ctx.clock.now(), wait), key: id })

/** The job is written with the decision, so a refund that was promised cannot be forgotten. */
export async function requestRefund(tx: Context, id: string, reason: RefundReason): Promise<void> {
  await changePayment(tx, id, { refundStatus: 'requested', refundReason: reason })
  await scheduleRefund(tx, id)
}

export async function refundBooking(tx: Context, bookingId: string): Promise<void> {
  const paid = (await attemptsOf(tx, bookingId)).find((each) => each.isIncome && !each.refundedAt)
  if (paid) await requestRefund(tx, paid.id, 'cancelled')
}

export function recordRefund(ctx: Context, payment: PaymentRow, outcome: Outcome): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { id } = payment
    const { booking } = await lockBooking(tx, payment.bookingId)
    const { refundedAt, refundReference, refundFailure } = await readPayment(tx, id)
    if (refundReference && outcome.status !== 'failed') {
      tx.log.error({ payment: payment.providerPaymentId }, 'A refund was made twice')
    }
    if (refundedAt) return

    await changePayment(tx, id, {
      refundStatus: outcome.status,
      ...(outcome.status === 'failed'
        ? {
            providerRefundId: null,
            refundAttempt: payment.refundAttempt + 1,
            refundFailure: outcome.failure
          }
        : { providerRefundId: outcome.refund.id }),
      ...(outcome.status === 'processed' && {
        status: 'refunded',
        refundedAt: outcome.refund.created_at
      })
    })
    const tellTenant = (kind: 'refund.failed' | 'refund.processed'): Promise<void> =>
      notifyOfBooking(tx, booking, booking.tenantId, { kind, values: payment })
    if (outcome.status === 'failed' && !refundFailure) await tellTenant('refund.failed')
    if (outcome.status === 'processed') await tellTenant('refund.processed')
    else await scheduleRefund(tx, id, WAIT_AFTER[outcome.status])
    announceBooking(tx, booking)
  })
}

/** Asks only for what is still owed, so a lost reply or a refund made by hand is never repeated. */
async function advanceRefund(ctx: Context, payment: PaymentRow): Promise<Outcome> {
  const gateway = paymentGateway(ctx)
  const paymentId = payment.providerPaymentId as string
  const refunds = (await gateway.refundsOf(paymentId)).filter(
    ({ id, status }) => status !== 'failed' || id === payment.providerRefundId
  )
  const owed = refunds.reduce((left, { amount }) => left - amount, chargeOf(payment))
  if (owed > 0) {
    const key = `${payment.id}-${payment.refundAttempt}-${owed}`
    refunds.push(await gateway.refund(paymentId, owed, key))
  }

  if (refunds.some(({ status }) => status === 'failed')) {
    throw new ProviderRefusal('The bank returned the refund.')
  }
  const pending = refunds.find(({ status }) => status !== 'processed')
  if (pending) return { status: 'pending', refund: pending }
  const last = refunds.reduce((one, other) => (one.created_at > other.created_at ? one : other))
  return { status: 'processed', refund: last }
}

export const sendRefund: Job<{ id: string }> = job(
  'payments.refund',
  async (ctx, { id }) => {
    const payment = await readPayment(ctx, id)
    if (payment.refundedAt) return
    const outcome = await advanceRefund(ctx, payment).catch((error): Outcome => {
      if (!(error instanceof ProviderRefusal)) throw error
      ctx.log.error({ err: error, payment: payment.providerPaymentId }, 'A refund was refused')
      return { status: 'failed', failure: error.message }
    })
    await recordRefund(ctx, payment, outcome)
  },
  { callsOut: 'razorpay' }
)
