import { boolean, date, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { instant, paise, primaryId } from './columns'

export const bookings = pgTable('bookings', {
  id: primaryId(),
  propertyId: uuid().notNull(),
  ownerId: uuid().notNull(),
  tenantId: uuid().notNull(),
  startDate: date().notNull(),
  endDate: date().notNull(),
  unit: text({ enum: ['month', 'night'] }).notNull(),
  quantity: integer().notNull(),
  rent: paise().notNull(),
  deposit: paise().notNull(),
  total: paise().notNull(),
  status: text({
    enum: ['pending_payment', 'confirmed', 'active', 'completed', 'cancelled', 'failed']
  }).notNull(),
  source: text({ enum: ['app', 'resident'] })
    .notNull()
    .default('app'),
  room: text(),
  bed: integer().notNull(),
  holdsBed: boolean().notNull(),
  holdExpiresAt: instant(),
  createdAt: instant().notNull()
})
export type BookingRow = typeof bookings.$inferSelect
