import { pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { visitRoles } from '@/contract/visits'

import { instant } from './columns'

/** What one side wrote for itself. All the visits of a request share it. */
export const visitNotes = pgTable('visit_notes', {
  requestId: uuid().notNull(),
  side: text({ enum: visitRoles }).notNull(),
  text: text().notNull(),
  /** Who saved it last. */
  authorId: uuid().notNull()
})

/** The team's word that someone who saw a listing is not going ahead with it. */
export const closedFollowUps = pgTable('closed_follow_ups', {
  tenantId: uuid().notNull(),
  propertyId: uuid().notNull(),
  reason: text(),
  authorId: uuid().notNull(),
  closedAt: instant().notNull()
})
