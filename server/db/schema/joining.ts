import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { instant, primaryId, sequence } from './columns'

/** One for each person and building. It is deleted once they are in. */
export const joinRequests = pgTable('join_requests', {
  id: primaryId(),
  sequence: sequence(),
  propertyId: uuid().notNull(),
  ownerId: uuid().notNull(),
  userId: uuid().notNull(),
  name: text().notNull(),
  room: text(),
  declined: boolean().notNull().default(false),
  createdAt: instant().notNull(),
  expiresAt: instant().notNull()
})
export type JoinRequestRow = typeof joinRequests.$inferSelect
