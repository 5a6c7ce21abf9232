import { and, eq, exists, isNull, or, sql } from 'drizzle-orm'

import { HOUR } from '@/contract/time'

import { announce } from '../../announce'
import { inTransaction, type Caller, type Context } from '../../context'
import { onlyRow } from '../../db/database'
import { users } from '../../db/schema/accounts'
import { bookings } from '../../db/schema/bookings'
import { conversationMembers as members, conversations } from '../../db/schema/chat'
import { properties } from '../../db/schema/properties'
import { found, invalid } from '../../errors'
import { spend, type RateLimit } from '../../rate-limits'
import { conversationOf, isListed, type ConversationView } from './conversation-queries'

const openingLimit: RateLimit = {
  name: 'new-conversations',
  max: 300,
  window: HOUR,
  message: 'You have started a lot of conversations. Try again later.'
}

type Opener = Pick<Caller, 'id' | 'role'>

/** A tenant may write about any listing that they can see. An owner needs that tenant's booking. */
async function ownerIfAllowed(
  ctx: Context,
  user: Opener,
  propertyId: string,
  tenantId: string
): Promise<string> {
  const between = (table: typeof bookings | typeof conversations) =>
    exists(
      ctx.db
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.propertyId, propertyId), eq(table.tenantId, tenantId)))
    )
  const knowEachOther = or(between(conversations), between(bookings))
  const isTenant = user.role === 'tenant'
  const { ownerId } = found(
    await ctx.db
      .select({ ownerId: properties.ownerId })
      .from(properties)
      .innerJoin(users, eq(users.id, isTenant ? properties.ownerId : tenantId))
      .where(
        and(
          eq(properties.id, propertyId),
          sql`${users.id} <> ${user.id}`,
          or(isNull(users.deletedAt), between(conversations)),
          isTenant
            ? or(isListed, knowEachOther)
            : and(eq(properties.ownerId, user.id), knowEachOther)
        )
      )
  )
  return ownerId
}

/** There is one conversation for a tenant and a listing. The other person sees it once it has a message. */
export function open(
  ctx: Context,
  user: Opener,
  { propertyId, tenantId: named }: { propertyId: string; tenantId?: string }
): Promise<ConversationView> {
  const tenantId = user.role === 'tenant' ? user.id : named
  if (!tenantId) throw invalid('tenantId', 'Say which tenant to write to')

  return inTransaction(ctx, async (tx) => {
    const ownerId = await ownerIfAllowed(tx, user, propertyId, tenantId)
    const now = tx.clock.now()
    const [created] = await tx.db
      .insert(conversations)
      .values({ propertyId, tenantId, ownerId, lastMessageAt: now })
      .onConflictDoNothing()
      .returning({ id: conversations.id })
    if (created) {
      await spend(tx, openingLimit, user.id)
      const sides = [tenantId, ownerId].map((userId) => ({ conversationId: created.id, userId }))
      await tx.db.insert(members).values(sides)
    }
    const { id } =
      created ??
      onlyRow(
        await tx.db
          .select({ id: conversations.id })
          .from(conversations)
          .where(
            and(eq(conversations.propertyId, propertyId), eq(conversations.tenantId, tenantId))
          )
      )
    await tx.db
      .update(members)
      .set({ listedAt: now })
      .where(
        and(eq(members.conversationId, id), eq(members.userId, user.id), isNull(members.listedAt))
      )
    announce(tx, [user.id], { topic: 'conversation', id })
    return conversationOf(tx, user.id, id)
  })
}
