import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { instant, primaryId } from './columns'

export const photos = pgTable('photos', {
  id: primaryId(),
  uploaderId: uuid().notNull(),
  parentType: text({ enum: ['property', 'ticket', 'message'] }),
  parentId: uuid(),
  order: integer().notNull().default(0),
  width: integer().notNull(),
  height: integer().notNull(),
  createdAt: instant().notNull()
})
export type PhotoRow = typeof photos.$inferSelect
