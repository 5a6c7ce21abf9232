import { sql } from 'drizzle-orm'
import { boolean, doublePrecision, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { propertyStatuses, propertyTypes } from '@/contract/properties'

import { instant, paise, primaryId } from './columns'

export const properties = pgTable('properties', {
  id: primaryId(),
  ownerId: uuid().notNull(),
  title: text().notNull(),
  type: text({ enum: propertyTypes }).notNull(),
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
  status: text({ enum: propertyStatuses }).notNull(),
  verified: boolean().notNull().default(false),
  slotStart: text().notNull().default('09:00'),
  slotEnd: text().notNull().default('20:00'),
  coverPhotoId: uuid(),
  createdAt: instant().notNull(),
  archivedAt: instant(),
  cityKey: text().notNull(),
  areaKey: text(),
  amenityKeys: text().array().notNull(),
  /** Whether anyone may find it. */
  listed: boolean()
    .notNull()
    .generatedAlwaysAs(sql`status <> 'draft' and archived_at is null`)
})
export type PropertyRow = typeof properties.$inferSelect
