import { date, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { ticketCategories } from '@/contract/ticket-categories'

import { instant, primaryId, sequence } from './columns'

const category = () => text({ enum: ticketCategories })

export const staffTrades = pgTable('staff_trades', {
  userId: uuid().primaryKey(),
  trades: category().array().notNull()
})

/** A removed one stays here, since their guest no longer names the owner. */
export const tradespeople = pgTable('tradespeople', {
  userId: uuid().primaryKey(),
  ownerId: uuid().notNull(),
  trades: category().array().notNull(),
  removedAt: instant()
})

export const assignmentRules = pgTable('assignment_rules', {
  ownerId: uuid().notNull(),
  category: category().notNull(),
  assigneeId: uuid().notNull()
})

export const invitations = pgTable('invitations', {
  id: primaryId(),
  sequence: sequence(),
  kind: text({ enum: ['staff', 'resident'] }).notNull(),
  ownerId: uuid().notNull(),
  phone: text().notNull(),
  name: text().notNull(),
  trades: category().array().notNull().default([]),
  propertyId: uuid(),
  startDate: date(),
  endDate: date(),
  room: text(),
  createdAt: instant().notNull(),
  expiresAt: instant().notNull()
})
export type InvitationRow = typeof invitations.$inferSelect
