import { z } from 'zod'

import { endpoint, type Received } from '../endpoint'
import { done, idParams } from '../fields'
import { HOUR } from '../time'

export const paymentStatuses = ['created', 'paid', 'failed', 'refunded'] as const

/** `requested` has not reached Razorpay yet, and `failed` is tried again each day. */
export const refundStatuses = ['requested', 'pending', 'processed', 'failed'] as const
export type RefundStatus = (typeof refundStatuses)[number]

export const refundReasons = ['cancelled', 'late', 'duplicate', 'mismatch'] as const
export type RefundReason = (typeof refundReasons)[number]

export const REFUND_EXPLANATIONS: Record<RefundReason, string> = {
  cancelled: 'The booking was cancelled.',
  late: 'The payment came after the hold ended, and these dates could no longer be booked.',
  duplicate: 'This booking had been paid already.',
  mismatch: 'The amount paid was not the total of the booking.'
}

export const REFUND_DELAY =
  'Razorpay could not send it back. We try again each day, and if that does not work we will get in touch and pay it another way.'

export const payment = z.object({
  id: z.string(),
  bookingId: z.string(),
  /** What went towards the booking: its total, less any Razorpay offer. */
  amount: z.number(),
  /** What Razorpay charged on top. */
  convenienceFee: z.number(),
  currency: z.string(),
  providerOrderId: z.string(),
  providerPaymentId: z.string().nullable(),
  status: z.enum(paymentStatuses),
  failureReason: z.string().nullable(),
  /** The tenant has tried to pay, and their bank has not answered yet. */
  awaitsBank: z.boolean(),
  /** True for the one payment that confirmed the booking. */
  isIncome: z.boolean(),
  paidAt: z.date().nullable(),
  refundStatus: z.enum(refundStatuses).nullable(),
  refundReason: z.enum(refundReasons).nullable(),
  refundedAt: z.date().nullable(),
  /** Set when the back office paid the refund outside Razorpay. */
  refundReference: z.string().nullable()
})
export type Payment = Received<typeof payment>

/** What the tenant was charged, and so what a refund gives back. */
export const chargeOf = (paid: Pick<Payment, 'amount' | 'convenienceFee'>): number =>
  paid.amount + paid.convenienceFee

export const refundRouteOf = ({ refundReference }: Pick<Payment, 'refundReference'>): string =>
  refundReference
    ? `It was paid directly, outside Razorpay. Reference: ${refundReference}`
    : 'It goes back the way it was paid, usually within 5 to 7 working days.'

/** From the booking: a hold's 15 minutes and a bank's ten, with room to spare. No wait lasts longer. */
export const BANK_ANSWERS_WITHIN = HOUR

export const TENANTS_BANK_WAIT =
  'The tenant’s bank is confirming their payment. That can take ten minutes.'

export const MAX_FAILED_PAYMENTS = 10

export const payForBooking = endpoint({
  method: 'POST',
  path: '/bookings/:id/pay',
  summary: 'Open the Razorpay order of a held booking, the same one for every attempt',
  access: ['tenant'],
  repeatable: true,
  params: idParams,
  response: z.object({ providerOrderId: z.string(), checkoutUrl: z.string() })
})

export const paymentLink = ({ id }: { id: string }): string => `/bookings/${id}/pay`

/** Where a browser comes back to from the checkout. */
export const returnLink = (booking: { id: string }): string => `${paymentLink(booking)}?returned=1`

/** What the last page of a checkout posts to the sheet that shows it. */
export const CHECKOUT_FINISHED = 'checkout:finished'

const checkoutLink = {
  access: 'public',
  params: idParams,
  query: z.object({ signature: z.string().max(100).default('') }),
  produces: 'text/html; charset=utf-8',
  response: z.string()
} as const

export const openCheckout = endpoint({
  ...checkoutLink,
  method: 'GET',
  path: '/payments/:id/checkout',
  summary: 'The page behind `checkoutUrl`, which opens Razorpay’s checkout'
})

const formField = z.string().max(500).optional()

export const returnFromCheckout = endpoint({
  ...checkoutLink,
  method: 'POST',
  path: '/payments/:id/callback',
  summary: 'Where Razorpay’s checkout posts its result, as a form',
  body: z.object({
    razorpay_payment_id: formField,
    razorpay_signature: formField,
    'error[code]': formField
  })
})
export type CheckoutResult = z.output<typeof returnFromCheckout.body>

export const receiveWebhook = endpoint({
  method: 'POST',
  path: '/webhooks/razorpay',
  summary: 'Razorpay’s events, signed in `X-Razorpay-Signature`',
  access: 'public',
  response: done
})
