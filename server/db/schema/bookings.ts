import { boolean, date, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { paymentStatuses, refundReasons, refundStatuses } from '@/contract/bookings/payments'
import { bookingSources, bookingStatuses } from '@/contract/bookings/rules'
import { stayUnits } from '@/contract/bookings/stays'

import { instant, paise, primaryId, sequence } from './columns'

export const bookings = pgTable('bookings', {
  id: primaryId(),
  propertyId: uuid().notNull(),
  ownerId: uuid().notNull(),
  tenantId: uuid().notNull(),
  startDate: date().notNull(),
  endDate: date().notNull(),
  unit: text({ enum: stayUnits }).notNull(),
  quantity: integer().notNull(),
  rent: paise().notNull(),
  deposit: paise().notNull(),
  total: paise().notNull(),
  status: text({ enum: bookingStatuses }).notNull(),
  source: text({ enum: bookingSources }).notNull().default('app'),
  room: text(),
  bed: integer().notNull(),
  holdsBed: boolean().notNull(),
  holdExpiresAt: instant(),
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
  currency: text().notNull(),
  providerOrderId: text().notNull(),
  providerPaymentId: text(),
  status: text({ enum: paymentStatuses }).notNull(),
  failureReason: text(),
  isIncome: boolean().notNull().default(false),
  paidAt: instant(),
  refundStatus: text({ enum: refundStatuses }),
  refundReason: text({ enum: refundReasons }),
  refundAttempt: integer().notNull().default(0),
  providerRefundId: text(),
  refundedAt: instant(),
  createdAt: instant().notNull()
})
export type PaymentRow = typeof payments.$inferSelect
