import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { instant, primaryId } from './columns'

export const conversations = pgTable('conversations', {
  id: primaryId(),
  propertyId: uuid().notNull(),
  tenantId: uuid().notNull(),
  ownerId: uuid().notNull(),
  lastPosition: integer().notNull().default(0),
  lastMessageAt: instant().notNull(),
  closed: boolean().notNull().default(false)
})

export const conversationMembers = pgTable('conversation_members', {
  conversationId: uuid().notNull(),
  userId: uuid().notNull(),
  unreadCount: integer().notNull().default(0),
  readUpTo: integer().notNull().default(0),
  listedAt: instant()
})

export const messages = pgTable('messages', {
  id: primaryId(),
  conversationId: uuid().notNull(),
  position: integer().notNull(),
  senderId: uuid().notNull(),
  clientId: uuid().notNull(),
  body: text().notNull(),
  photoId: uuid(),
  sentAt: instant().notNull(),
  readAt: instant()
})
export type MessageRow = typeof messages.$inferSelect
