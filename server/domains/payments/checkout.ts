import { eq } from 'drizzle-orm'

import type { CheckoutResult } from '@/contract/bookings/payments'
import { can } from '@/contract/bookings/rules'
import { PRODUCT_NAME } from '@/contract/product'
import { SECOND } from '@/contract/time'

import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { users } from '../../db/schema/accounts'
import { bookings, type PaymentRow } from '../../db/schema/bookings'
import { invalid, notFound } from '../../errors'
import { paymentGateway } from '../../gateways/payment'
import { equalInConstantTime, sign } from '../../signing'
import { isUnderWay, PAYMENT_CANCELLED, PAYMENT_FAILED, recordAttempts } from './attempts'
import { endAttempt, syncIfReachable } from './orders'
import { checkoutPage, resultPage, type HtmlPage } from './pages'
import { readPayment } from './queries'

// A WebView cannot send the access token, so these two addresses carry a signature instead.
const signatureOf = (ctx: Context, id: string): string =>
  sign(ctx.config.signingSecret, 'checkout', id)

export const paymentPath = (ctx: Context, id: string, step: 'checkout' | 'callback'): string =>
  `/payments/${id}/${step}?signature=${signatureOf(ctx, id)}`

export function signedOrder(ctx: Context, id: string, signature: string): Promise<PaymentRow> {
  if (!equalInConstantTime(signature, signatureOf(ctx, id))) throw notFound()
  return readPayment(ctx, id)
}

const outcomeOf = (order: PaymentRow): Parameters<typeof resultPage>[0] => {
  if (order.paidAt) return 'paid'
  return isUnderWay(order) ? 'checking' : 'failed'
}

export async function showCheckout(ctx: Context, order: PaymentRow): Promise<HtmlPage> {
  if (order.status !== 'created' || order.awaitedPaymentId)
    return resultPage(outcomeOf(order), order.bookingId)
  const { booking, prefill } = onlyRow(
    await ctx.db
      .select({
        booking: bookings,
        prefill: { name: users.name, contact: users.phone, email: users.email }
      })
      .from(bookings)
      .innerJoin(users, eq(users.id, bookings.tenantId))
      .where(eq(bookings.id, order.bookingId))
  )
  const now = ctx.clock.now()
  if (!can('pay', booking, now)) return resultPage('closed', booking.id)

  const { keyId, checkoutScript } = paymentGateway(ctx)
  return checkoutPage(checkoutScript, {
    key: keyId,
    order_id: order.providerOrderId,
    amount: order.amount,
    currency: order.currency,
    name: PRODUCT_NAME,
    description: booking.propertyTitle,
    prefill: Object.fromEntries(Object.entries(prefill).filter(([, value]) => value)),
    timeout: Math.ceil((Number(booking.holdExpiresAt) - Number(now)) / SECOND),
    // Razorpay's `handler` does not work in a WebView.
    callback_url: ctx.origin + paymentPath(ctx, order.id, 'callback'),
    redirect: true,
    webview_intent: true,
    retry: { enabled: false }
  })
}

/** A signed result proves only an authorisation, so the capture is still read from Razorpay. */
export async function finishCheckout(
  ctx: Context,
  order: PaymentRow,
  { razorpay_payment_id: paymentId, razorpay_signature: signature = '', ...rest }: CheckoutResult
): Promise<HtmlPage> {
  if (!paymentId) {
    await endAttempt(ctx, order, rest['error[code]'] ? PAYMENT_FAILED : PAYMENT_CANCELLED)
  } else if (!paymentGateway(ctx).isCheckoutSigned(order.providerOrderId, paymentId, signature)) {
    throw invalid('razorpay_signature', 'This result was not signed by Razorpay')
  } else if (order.providerPaymentId !== paymentId) {
    await syncIfReachable(ctx, order)
    await recordAttempts(ctx, order, [{ id: paymentId, status: 'authorized' }])
  }
  return resultPage(outcomeOf(await readPayment(ctx, order.id)), order.bookingId)
}
