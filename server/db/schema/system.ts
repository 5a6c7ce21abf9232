import { boolean, integer, json, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import type { ManagedProperties } from '@/contract/rights'

import { instant, primaryId } from './columns'

export const migrations = pgTable('migrations', { name: text().primaryKey() })

export const installation = pgTable('installation', {
  singleton: boolean().primaryKey().default(true),
  demo: boolean().notNull(),
  demoSecret: text(),
  seededAt: instant()
})

export const jobs = pgTable('jobs', {
  id: primaryId(),
  kind: text().notNull(),
  key: text(),
  payload: jsonb().notNull(),
  runAt: instant().notNull(),
  attempts: integer().notNull().default(0),
  leaseId: uuid()
})

export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull()
})

export const idempotencyKeys = pgTable('idempotency_keys', {
  userId: uuid().notNull(),
  route: text().notNull(),
  key: text().notNull(),
  response: json(),
  /** For a staff member's write: whom they worked for, and what they managed. */
  staffAccess: jsonb().$type<{ ownerId: string | null; manages: ManagedProperties }>(),
  createdAt: instant().notNull()
})
