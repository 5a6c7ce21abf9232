import { BANK_ANSWERS_WITHIN } from '@/contract/bookings/payments'
import { after, DAY, HOUR, MINUTE, SECOND } from '@/contract/time'

import type { Context } from '../../context'
import type { PaymentRow } from '../../db/schema/bookings'
import { paymentGateway } from '../../gateways/payment'
import { job, schedule, type Job } from '../../jobs/job'
import { isUnderWay } from './attempts'
import { readPayment } from './queries'
import { fallsShort, recordPayments } from './settlement'

const SHORTEST_WAIT = 20 * SECOND
const LONGEST_WAIT = 6 * HOUR
/** A bank can still authorise a payment for three days after it seemed to fail. */
const WATCHED_FOR = 4 * DAY

/** Asks Razorpay what became of an order, and applies the answer. */
export async function syncOrder(ctx: Context, order: PaymentRow): Promise<void> {
  const gateway = paymentGateway(ctx)
  const reported = await gateway.paymentsOf(order.providerOrderId)
  const isOrderPaid =
    reported.some((each) => fallsShort(order, each)) &&
    (await gateway.isPaid(order.providerOrderId))
  await recordPayments(ctx, order, reported, isOrderPaid)
}

export const reconcileAfter = (ctx: Context, { id }: PaymentRow, wait: number): Promise<void> =>
  schedule(ctx, reconcileOrder, { id }, { at: after(ctx.clock.now(), wait), key: id })

/** Looks again soon at first, then ever more rarely, and a last time for a second capture. */
export async function scheduleNextCheck(ctx: Context, order: PaymentRow): Promise<void> {
  const age = ctx.clock.now().getTime() - order.createdAt.getTime()
  if (age >= WATCHED_FOR) return
  // No webhook says that a payment has gone to the bank, and the tenant is waiting for its answer.
  const longest = isUnderWay(order) && age < BANK_ANSWERS_WITHIN ? MINUTE : LONGEST_WAIT
  const wait = order.paidAt
    ? WATCHED_FOR - age
    : Math.min(Math.max(age / 2, SHORTEST_WAIT), longest)
  await reconcileAfter(ctx, order, wait)
}

export const reconcileOrder: Job<{ id: string }> = job(
  'payments.reconcile',
  async (ctx, { id }) => {
    await syncOrder(ctx, await readPayment(ctx, id))
    await scheduleNextCheck(ctx, await readPayment(ctx, id))
  },
  { callsOut: 'razorpay' }
)
