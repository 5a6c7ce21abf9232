import { createHmac } from 'node:crypto'

import { z } from 'zod'

import { SECOND } from '@/contract/time'

import type { RazorpaySettings } from '../config'
import type { Context } from '../context'
import { equalInConstantTime, sign } from '../signing'

// Razorpay's own SDK has no timeout, drops the refund idempotency header and compares with ===.

export const CURRENCY = 'INR'
export const SIMULATOR_PATH = '/demo/razorpay'
const CHECKOUT_SCRIPT = 'https://checkout.razorpay.com/v1/checkout.js'
const TIMEOUT = 10 * SECOND

const unixTime = z.number().transform((seconds) => new Date(seconds * SECOND))
const entity = z.object({
  id: z.string(),
  amount: z.int(),
  status: z.string(),
  created_at: unixTime
})

const providerPayment = entity.extend({
  order_id: z.string().nullable(),
  currency: z.string(),
  error_description: z.string().nullish()
})
export type ProviderPayment = z.output<typeof providerPayment>

const providerRefund = entity.extend({ payment_id: z.string() })
export type ProviderRefund = z.output<typeof providerRefund>

const providerPayments = z.object({ items: z.array(providerPayment) })
const providerRefunds = z.object({ items: z.array(providerRefund) })

export const providerEvent = z.object({
  event: z.string(),
  payload: z.object({
    payment: z.object({ entity: providerPayment }).optional(),
    refund: z.object({ entity: providerRefund }).optional()
  })
})

const providerError = z.object({ error: z.object({ description: z.string() }) })

/** Razorpay said no, and would again. */
export class ProviderRefusal extends Error {}

/** No usable answer came, so the call may or may not have taken effect. */
export class ProviderUnavailable extends Error {}

export const hexSignature = (secret: string, message: string | Buffer): string =>
  createHmac('sha256', secret).update(message).digest('hex')

export const simulatorKeys = (signingSecret: string): Omit<RazorpaySettings, 'apiUrl'> => ({
  keyId: 'rzp_test_simulator',
  keySecret: sign(signingSecret, 'simulator key'),
  webhookSecret: sign(signingSecret, 'simulator webhook')
})

export function razorpaySettings({ config, ownOrigin }: Context): RazorpaySettings {
  if (config.razorpay) return config.razorpay
  if (!config.demo) throw new Error('Razorpay is not configured')
  return { apiUrl: ownOrigin + SIMULATOR_PATH, ...simulatorKeys(config.signingSecret) }
}

export interface PaymentGateway {
  /** Public: the checkout page shows it. */
  keyId: string
  checkoutScript: string
  createOrder(order: { amount: number; receipt: string; bookingId: string }): Promise<string>
  isPaid(orderId: string): Promise<boolean>
  paymentsOf(orderId: string): Promise<ProviderPayment[]>
  refund(paymentId: string, amount: number, idempotencyKey: string): Promise<ProviderRefund>
  refundsOf(paymentId: string): Promise<ProviderRefund[]>
  isCheckoutSigned(orderId: string, paymentId: string, signature: string): boolean
  isWebhookSigned(rawBody: Buffer, signature: string): boolean
}

export function paymentGateway(ctx: Context): PaymentGateway {
  const { apiUrl, keyId, keySecret, webhookSecret } = razorpaySettings(ctx)

  async function call<Answer>(
    path: string,
    answer: z.ZodType<Answer>,
    body?: object,
    headers?: Record<string, string>
  ): Promise<Answer> {
    try {
      const response = await fetch(`${apiUrl}/v1${path}`, {
        method: body ? 'POST' : 'GET',
        body: body && JSON.stringify(body),
        headers: {
          authorization: `Basic ${btoa(`${keyId}:${keySecret}`)}`,
          'content-type': 'application/json',
          ...headers
        },
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT)
      })
      const text = await response.text()
      if (response.ok) return answer.parse(JSON.parse(text))
      if (response.status !== 400) throw new Error(`${response.status} ${text.slice(0, 200)}`)
      throw new ProviderRefusal(providerError.parse(JSON.parse(text)).error.description)
    } catch (cause) {
      if (cause instanceof ProviderRefusal) throw cause
      throw new ProviderUnavailable(`Razorpay did not answer ${path}`, { cause })
    }
  }

  return {
    keyId,
    checkoutScript: ctx.config.razorpay ? CHECKOUT_SCRIPT : `${SIMULATOR_PATH}/v1/checkout.js`,

    async createOrder({ amount, receipt, bookingId }) {
      const order = { amount, currency: CURRENCY, receipt, notes: { bookingId } }
      return (await call('/orders', entity, order)).id
    },
    isPaid: async (orderId) => (await call(`/orders/${orderId}`, entity)).status === 'paid',
    paymentsOf: async (orderId) =>
      (await call(`/orders/${orderId}/payments`, providerPayments)).items,

    refund: (paymentId, amount, key) =>
      call(
        `/payments/${paymentId}/refund`,
        providerRefund,
        { amount },
        { 'x-refund-idempotency': key }
      ),
    refundsOf: async (paymentId) =>
      (await call(`/payments/${paymentId}/refunds?count=100`, providerRefunds)).items,

    isCheckoutSigned: (orderId, paymentId, signature) =>
      equalInConstantTime(signature, hexSignature(keySecret, `${orderId}|${paymentId}`)),
    isWebhookSigned: (rawBody, signature) =>
      equalInConstantTime(signature, hexSignature(webhookSecret, rawBody))
  }
}
