import { boolean, date, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { turnOutcomes, type Interval } from '@/contract/schedules'
import { ticketCategories } from '@/contract/ticket-categories'

import { instant, primaryId, sequence } from './columns'

export const schedules = pgTable('schedules', {
  id: primaryId(),
  sequence: sequence(),
  ownerId: uuid().notNull(),
  propertyId: uuid().notNull(),
  category: text({ enum: ticketCategories }).notNull(),
  title: text().notNull(),
  /** Every turn is counted from this day. */
  firstDay: date().notNull(),
  /** Null for a single job. */
  every: jsonb().$type<Interval>(),
  assigneeId: uuid(),
  /** Null once it has ended. */
  nextDay: date(),
  isPaused: boolean().notNull().default(false),
  createdAt: instant().notNull()
})
export type ScheduleRow = typeof schedules.$inferSelect

export const scheduleTurns = pgTable('schedule_turns', {
  id: primaryId(),
  scheduleId: uuid().notNull(),
  day: date().notNull(),
  outcome: text({ enum: turnOutcomes }).notNull(),
  ticketId: uuid()
})
