import { date, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { instant, primaryId, sequence } from './columns'

export const buildingNotices = pgTable('building_notices', {
  id: primaryId(),
  sequence: sequence(),
  ownerId: uuid().notNull(),
  /** Who last wrote the text. */
  authorId: uuid().notNull(),
  propertyIds: uuid().array().notNull(),
  text: text().notNull(),
  until: date().notNull(),
  createdAt: instant().notNull(),
  editedAt: instant()
})
export type BuildingNoticeRow = typeof buildingNotices.$inferSelect
