import { and, eq, inArray, sql } from 'drizzle-orm'

import { announce } from '../../announce'
import type { Context } from '../../context'
import { conversationMembers as members, conversations, messages } from '../../db/schema/chat'
import { photos } from '../../db/schema/media'
import { deletePhotos } from '../media/service'
import { dropNotice } from './notices'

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

  await tx.db
    .update(messages)
    .set({ body: '', photoId: null })
    .where(eq(messages.senderId, user.id))
  await deletePhotos(
    tx,
    sql`${and(eq(photos.uploaderId, user.id), eq(photos.parentType, 'message'))}`
  )

  for (const { id, tenantId, ownerId } of closed) {
    const otherId = user.id === tenantId ? ownerId : tenantId
    await dropNotice(tx, { userId: otherId, conversationId: id })
    announce(tx, [otherId], { topic: 'conversation', id })
    announce(tx, [otherId], { topic: 'notification' })
  }
}
