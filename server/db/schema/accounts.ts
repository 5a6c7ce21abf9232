import { boolean, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { roles } from '@/contract/endpoint'
import type { NotificationSettings } from '@/contract/notifications'
import type { ManagedProperties } from '@/contract/rights'

import { instant, primaryId } from './columns'

export const users = pgTable('users', {
  id: primaryId(),
  role: text({ enum: roles }),
  name: text().notNull().default(''),
  phone: text(),
  email: text(),
  unprovenPhone: text(),
  /** A tradesperson or a visitor whom a team entered, and who acts only through a link. */
  isGuest: boolean().notNull().default(false),
  guestPhone: text(),
  ownerId: uuid(),
  manages: jsonb().$type<ManagedProperties>().notNull().default([]),
  notificationSettings: jsonb()
    .$type<NotificationSettings>()
    .notNull()
    .default({ visits: true, tickets: true, bookings: true, chat: true }),
  createdAt: instant().notNull(),
  deletedAt: instant()
})
export type UserRow = typeof users.$inferSelect

export const sessions = pgTable('sessions', {
  id: primaryId(),
  userId: uuid().notNull(),
  generation: integer().notNull().default(0),
  rotatedAt: instant().notNull()
})

export const oneTimeCodes = pgTable('one_time_codes', {
  key: text().primaryKey(),
  codeHash: text().notNull(),
  seed: text(),
  expiresAt: instant().notNull()
})
