import { json, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { notificationCategories } from '@/contract/notifications'

import { subjectTypes } from '../../notices/notice'
import { instant, primaryId, sequence } from './columns'

export const notifications = pgTable('notifications', {
  id: primaryId(),
  sequence: sequence(),
  userId: uuid().notNull(),
  category: text({ enum: notificationCategories }).notNull(),
  kind: text().notNull(),
  /** Null in a row from 0.3.0 or earlier, which has its finished words instead. */
  noticeValues: json(),
  title: text(),
  body: text(),
  link: text(),
  subjectType: text({ enum: subjectTypes }),
  subjectId: uuid(),
  propertyId: uuid(),
  namedIds: uuid().array().notNull().default([]),
  createdAt: instant().notNull(),
  readAt: instant()
})
export type NotificationRow = typeof notifications.$inferSelect

export const deviceTokens = pgTable('device_tokens', {
  sessionId: uuid().primaryKey(),
  token: text().notNull()
})
