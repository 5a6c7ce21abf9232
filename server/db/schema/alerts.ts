import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { alertChannels, alertChoices } from '@/contract/alerts'
import { ticketCategories } from '@/contract/ticket-categories'

import { subjectTypes } from '../../notices/notice'
import { textKinds } from '../../notices/texts'
import { instant, primaryId, sequence } from './columns'

/** What has yet to go out. A row is deleted once it is sent or dropped. */
export const alerts = pgTable('alerts', {
  id: primaryId(),
  sequence: sequence(),
  userId: uuid().notNull(),
  /** Null for an emergency, which goes out whether or not it has been read. */
  notificationId: uuid(),
  kind: text({ enum: textKinds }).notNull(),
  subjectType: text({ enum: subjectTypes }).notNull(),
  subjectId: uuid().notNull(),
  /** The property that the text names. */
  propertyId: uuid(),
  at: instant(),
  ticketCategory: text({ enum: ticketCategories }),
  ticketNumber: integer(),
  count: integer(),
  /** Set on the e-mail that stands in for an emergency's text while the SMS gateway fails. */
  onlyChannel: text({ enum: alertChannels }),
  createdAt: instant().notNull(),
  dueAt: instant().notNull(),
  /** A server is sending it, and no other may until then. */
  claimedUntil: instant(),
  failures: integer().notNull().default(0),
  /** Of an emergency's failures, those after which its text may have arrived all the same. */
  unanswered: integer().notNull().default(0)
})
export type AlertRow = typeof alerts.$inferSelect

export const alertChannelChoices = pgTable('alert_channel_choices', {
  userId: uuid().primaryKey(),
  choice: text({ enum: alertChoices }).notNull()
})

/** Only a demo writes it. A real server keeps nothing of what it sent. */
export const demoOutbox = pgTable('demo_outbox', {
  sequence: sequence().primaryKey(),
  userId: uuid().notNull(),
  propertyId: uuid(),
  to: text().notNull(),
  channel: text({ enum: alertChannels }).notNull(),
  kind: text().notNull(),
  text: text().notNull(),
  at: instant().notNull()
})
