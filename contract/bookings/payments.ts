import { z } from 'zod'

import { endpoint, type Received } from '../endpoint'
import { idParams } from '../fields'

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

export const payment = z.object({
  id: z.string(),
  bookingId: z.string(),
  amount: z.number(),
  currency: z.string(),
  providerOrderId: z.string(),
  providerPaymentId: z.string().nullable(),
  status: z.enum(paymentStatuses),
  failureReason: z.string().nullable(),
  /** True for the one payment that confirmed the booking. */
  isIncome: z.boolean(),
  paidAt: z.date().nullable(),
  refundStatus: z.enum(refundStatuses).nullable(),
  refundReason: z.enum(refundReasons).nullable(),
  refundedAt: z.date().nullable()
})
export type Payment = Received<typeof payment>

export const payForBooking = endpoint({
  method: 'POST',
  path: '/bookings/:id/pay',
  summary: 'Open a Razorpay order for a held booking, or give the one that is still open',
  access: ['tenant'],
  params: idParams,
  response: z.object({ providerOrderId: z.string(), checkoutUrl: z.string() })
})

/** What the last page of a checkout posts to the sheet that shows it. */
export const CHECKOUT_FINISHED = 'checkout:finished'
