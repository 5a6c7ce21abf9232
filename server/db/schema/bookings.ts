import { sql } from 'drizzle-orm'
import { boolean, date, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { paymentStatuses, refundReasons, refundStatuses } from '@/contract/bookings/payments'
import { bookingSources, bookingStatuses } from '@/contract/bookings/rules'
import { stayUnits } from '@/contract/bookings/stays'

import { instant, paise, primaryId, sequence } from './columns'

/** A trigger fills it in from the listing when the booking is added. */
const copiedText = () =>
  text()
    .notNull()
    .default(sql`null`)

export const bookings = pgTable('bookings', {
  id: primaryId(),
  propertyId: uuid().notNull(),
  ownerId: uuid().notNull(),
  /** Null for a resident who has not joined. */
  tenantId: uuid(),
  startDate: date().notNull(),
  /** `OPEN_END` for a stay with no last day. */
  endDate: date().notNull(),
  unit: text({ enum: stayUnits }).notNull(),
  quantity: integer().notNull(),
  rent: paise().notNull(),
  deposit: paise().notNull(),
  total: paise().notNull(),
  status: text({ enum: bookingStatuses }).notNull(),
  source: text({ enum: bookingSources }).notNull().default('app'),
  room: text(),
  propertyTitle: copiedText(),
  propertyAddress: copiedText(),
  propertyArea: text(),
  propertyCity: copiedText(),
  bed: integer().notNull(),
  holdsBed: boolean().notNull(),
  holdExpiresAt: instant(),
  /** When the unpaid hold ends, or did end. */
  heldUntil: instant(),
  /** When the owner released it. */
  releasedAt: instant(),
  createdAt: instant().notNull()
})
export type BookingRow = typeof bookings.$inferSelect

export const payments = pgTable('payments', {
  id: primaryId(),
  sequence: sequence(),
  bookingId: uuid().notNull(),
  ownerId: uuid().notNull(),
  amount: paise().notNull(),
  deposit: paise().notNull(),
  convenienceFee: paise().notNull().default(0),
  currency: text().notNull(),
  providerOrderId: text().notNull(),
  providerPaymentId: text(),
  status: text({ enum: paymentStatuses }).notNull(),
  failureReason: text(),
  /** Razorpay's payment on this order that the bank has yet to answer. */
  awaitedPaymentId: text(),
  /** Razorpay goes on reporting these, and they must not fail a later attempt on the order. */
  failedPaymentIds: text().array().notNull().default([]),
  isIncome: boolean().notNull().default(false),
  paidAt: instant(),
  refundStatus: text({ enum: refundStatuses }),
  refundReason: text({ enum: refundReasons }),
  refundAttempt: integer().notNull().default(0),
  providerRefundId: text(),
  /** Razorpay's words, for the back office. */
  refundFailure: text(),
  refundReference: text(),
  refundedAt: instant(),
  createdAt: instant().notNull()
})
export type PaymentRow = typeof payments.$inferSelect
