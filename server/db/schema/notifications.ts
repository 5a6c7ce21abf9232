import { pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { notificationCategories } from '@/contract/notifications'

import { instant, primaryId, sequence } from './columns'

export const notifications = pgTable('notifications', {
  id: primaryId(),
  sequence: sequence(),
  userId: uuid().notNull(),
  category: text({ enum: notificationCategories }).notNull(),
  kind: text().notNull(),
  title: text().notNull(),
  body: text().notNull(),
  link: text().notNull(),
  createdAt: instant().notNull(),
  readAt: instant()
})
