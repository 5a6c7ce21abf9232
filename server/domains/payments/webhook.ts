import { chargeOf } from '@/contract/bookings/payments'

import type { Context } from '../../context'
import { invalid } from '../../errors'
import { paymentGateway, providerEvent, type ProviderRefund } from '../../gateways/payment'
import { findPayment } from './queries'
import { reconcileAfter } from './reconcile'
import { recordRefund, scheduleRefund } from './refunds'
import { fallsShort, recordPayments } from './settlement'

async function applyRefundEvent(ctx: Context, refund: ProviderRefund): Promise<void> {
  const payment = await findPayment(ctx, 'providerPaymentId', refund.payment_id)
  if (!payment) return
  if (refund.status === 'processed' && refund.amount === chargeOf(payment)) {
    await recordRefund(ctx, payment, { status: 'processed', refund })
  } else if (refund.status !== 'pending' && payment.refundStatus === 'pending') {
    await scheduleRefund(ctx, payment.id)
  }
}

/**
 * Never calls Razorpay back, to answer inside its 5 seconds. Events of other kinds or other orders
 * are accepted and ignored, since refusing them would get the webhook disabled.
 */
export async function handleWebhook(
  ctx: Context,
  body: unknown,
  signature: unknown
): Promise<void> {
  const isSigned =
    Buffer.isBuffer(body) &&
    typeof signature === 'string' &&
    paymentGateway(ctx).isWebhookSigned(body, signature)
  if (!isSigned) throw invalid('X-Razorpay-Signature', 'This event was not signed by Razorpay')

  const { payment, refund } = providerEvent.safeParse(JSON.parse(String(body))).data?.payload ?? {}
  if (refund) return applyRefundEvent(ctx, refund.entity)
  if (!payment?.entity.order_id) return
  const order = await findPayment(ctx, 'providerOrderId', payment.entity.order_id)
  if (!order) return
  if (fallsShort(order, payment.entity)) await reconcileAfter(ctx, order, 0)
  else await recordPayments(ctx, order, [payment.entity])
}
