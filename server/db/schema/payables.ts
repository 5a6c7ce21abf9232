import { pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { instant, paise, primaryId, sequence } from './columns'

/** What an owner says that they paid someone for repairs. No money moves through the server. */
export const workPayments = pgTable('work_payments', {
  id: primaryId(),
  sequence: sequence(),
  ownerId: uuid().notNull(),
  assigneeId: uuid().notNull(),
  amount: paise().notNull(),
  reference: text(),
  paidAt: instant().notNull(),
  undoneAt: instant()
})
export type WorkPaymentRow = typeof workPayments.$inferSelect

export const workBalances = pgTable('work_balances', {
  ownerId: uuid().notNull(),
  assigneeId: uuid().notNull(),
  /** The sum of their tickets' `earned`, kept by triggers. */
  earned: paise().notNull().default(0),
  paid: paise().notNull().default(0)
})

export const residentShares = pgTable('resident_shares', {
  ticketId: uuid().primaryKey(),
  sequence: sequence(),
  ownerId: uuid().notNull(),
  /** The ticket that holds the cost: this one, or its group. */
  jobId: uuid().notNull(),
  amount: paise().notNull(),
  reason: text().notNull(),
  chargedAt: instant().notNull(),
  settledAt: instant()
})
