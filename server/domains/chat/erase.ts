import { eq, inArray } from 'drizzle-orm'

import { chatLink } from '@/contract/chat'

import { announce } from '../../announce'
import type { Context } from '../../context'
import { preparedForId } from '../../db/database'
import { conversationMembers as members, conversations, messages } from '../../db/schema/chat'
import { forgetNotifications } from '../notifications'

const closeConversations = preparedForId('close_conversations', (db, id) => {
  const theirs = db
    .select({ id: members.conversationId })
    .from(members)
    .where(eq(members.userId, id))
  return db
    .update(conversations)
    .set({ closed: true })
    .where(inArray(conversations.id, theirs))
    .returning()
})

const blankMessages = preparedForId('blank_messages', (db, id) =>
  db.update(messages).set({ body: '', photoId: null }).where(eq(messages.senderId, id))
)

/**
 * Erases what a person wrote and closes their conversations. The other side keeps its own messages.
 * Call it before changing the user's row, which a message on its way in would wait for.
 */
export async function eraseChats(tx: Context, user: { id: string }): Promise<void> {
  const closed = await closeConversations(tx, user.id)
  if (!closed.length) return
  await blankMessages(tx, user.id)

  const others = closed.map(({ tenantId, ownerId }) => (user.id === tenantId ? ownerId : tenantId))
  await forgetNotifications(
    tx,
    others,
    closed.map(({ id }) => chatLink(id))
  )
  announce(tx, others, { topic: 'conversation' })
  announce(tx, others, { topic: 'notification' })
}
