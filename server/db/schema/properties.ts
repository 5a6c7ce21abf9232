import { boolean, doublePrecision, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { instant, paise, primaryId } from './columns'

export const properties = pgTable('properties', {
  id: primaryId(),
  ownerId: uuid().notNull(),
  title: text().notNull(),
  type: text({ enum: ['pg', 'flat', 'house', 'mansion'] }).notNull(),
  description: text().notNull(),
  address: text().notNull(),
  area: text(),
  city: text().notNull(),
  postalCode: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  rentMonthly: paise().notNull(),
  nightlyRate: paise(),
  deposit: paise().notNull(),
  amenities: text().array().notNull(),
  bedrooms: integer().notNull(),
  status: text({ enum: ['draft', 'available', 'unavailable'] }).notNull(),
  verified: boolean().notNull().default(false),
  slotStart: text().notNull().default('09:00'),
  slotEnd: text().notNull().default('20:00'),
  coverPhotoId: uuid(),
  createdAt: instant().notNull(),
  archivedAt: instant()
})
export type PropertyRow = typeof properties.$inferSelect
