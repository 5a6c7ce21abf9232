import { bigint, boolean, doublePrecision, integer, pgTable, uuid } from 'drizzle-orm/pg-core'

import { instant, paise } from './columns'

/** A trigger on `properties` writes these: one for each place that a published listing is in. */
export const searchEntries = pgTable('search_entries', {
  /** A hash of the place and the listing's type. */
  searchBucket: bigint({ mode: 'bigint' }).notNull(),
  /** The listing's. */
  id: uuid().notNull(),
  createdAt: instant().notNull(),
  rentMonthly: paise().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  amenityBits: bigint({ mode: 'bigint' }).notNull(),
  /** None while the listing is unavailable. */
  bedsOnOffer: integer().notNull(),
  isLetByNight: boolean().notNull(),
  verified: boolean().notNull()
})
