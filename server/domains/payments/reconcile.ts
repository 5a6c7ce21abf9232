import { after, DAY, HOUR, SECOND } from '@/contract/time'

import type { Context } from '../../context'
import type { PaymentRow } from '../../db/schema/bookings'
import { paymentGateway, type ProviderPayment } from '../../gateways/payment'
import { job, schedule, type Job } from '../../jobs/job'
import { readPayment } from './queries'
import { recordPayments } from './settlement'

const SHORTEST_WAIT = 20 * SECOND
const LONGEST_WAIT = 6 * HOUR
/** A bank can still authorise a payment for three days after it seemed to fail. */
const WATCHED_FOR = 4 * DAY

/** Asks Razorpay what became of an order, and applies the answer. */
export async function syncOrder(ctx: Context, order: PaymentRow): Promise<ProviderPayment[]> {
  const reported = await paymentGateway(ctx).paymentsOf(order.providerOrderId)
  await recordPayments(ctx, order, reported)
  return reported
}

/** Looks again soon at first, then ever more rarely, and a last time for a second capture. */
export async function watchOrder(ctx: Context, order: PaymentRow): Promise<void> {
  const now = ctx.clock.now()
  const age = now.getTime() - order.createdAt.getTime()
  if (age >= WATCHED_FOR) return
  const wait = order.paidAt
    ? WATCHED_FOR - age
    : Math.min(Math.max(age / 2, SHORTEST_WAIT), LONGEST_WAIT)
  await schedule(ctx, reconcileOrder, { id: order.id }, { at: after(now, wait), key: order.id })
}

export const reconcileOrder: Job<{ id: string }> = job(
  'payments.reconcile',
  async (ctx, { id }) => {
    await syncOrder(ctx, await readPayment(ctx, id))
    await watchOrder(ctx, await readPayment(ctx, id))
  },
  { callsOut: true }
)
