import { eq, inArray } from 'drizzle-orm'

import { announce } from '../../announce'
import type { Context } from '../../context'
import { conversationMembers as members, conversations, messages } from '../../db/schema/chat'

/**
 * Erases what a person wrote and closes their conversations. The other side keeps its own messages.
 * Call it before changing the user's row, which a message on its way in would wait for.
 */
export async function eraseChats(tx: Context, user: { id: string }): Promise<void> {
  const theirs = tx.db
    .select({ id: members.conversationId })
    .from(members)
    .where(eq(members.userId, user.id))
  const closed = await tx.db
    .update(conversations)
    .set({ closed: true })
    .where(inArray(conversations.id, theirs))
    .returning()
  if (!closed.length) return
  await tx.db
    .update(messages)
    .set({ body: '', photoId: null })
    .where(eq(messages.senderId, user.id))

  const others = closed.map(({ tenantId, ownerId }) => (user.id === tenantId ? ownerId : tenantId))
  announce(tx, others, { topic: 'conversation' })
}
