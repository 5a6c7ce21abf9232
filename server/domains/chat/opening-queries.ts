import { randomUUID } from 'node:crypto'

import { and, eq, exists, isNull, ne, or, sql, type SQL } from 'drizzle-orm'

import type { Context } from '../../context'
import { onlyRow, type Db } from '../../db/database'
import { users } from '../../db/schema/accounts'
import { bookings } from '../../db/schema/bookings'
import { conversationMembers as members, conversations } from '../../db/schema/chat'
import { properties } from '../../db/schema/properties'
import { visits } from '../../db/schema/visits'
import { found } from '../../errors'

interface Opening {
  openerId: string
  asTenant: boolean
  tenantId: string
  propertyId: string
}

/** A tenant may write about any listing that they can see. An owner needs their booking or visit. */
function canOpen(db: Db, { openerId, asTenant, tenantId, propertyId }: Opening): SQL | undefined {
  const hasOne = (table: typeof bookings | typeof visits | typeof conversations): SQL =>
    exists(
      db
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.propertyId, propertyId), eq(table.tenantId, tenantId)))
    )
  const otherHasAccount = exists(
    db
      .select({ id: users.id })
      .from(users)
      .where(
        and(
          eq(users.id, asTenant ? properties.ownerId : tenantId),
          eq(users.isGuest, false),
          isNull(users.deletedAt)
        )
      )
  )
  const hasReason = or(asTenant ? properties.listed : undefined, hasOne(bookings), hasOne(visits))
  return and(
    eq(properties.id, propertyId),
    ne(properties.ownerId, tenantId),
    asTenant ? undefined : eq(properties.ownerId, openerId),
    or(and(otherHasAccount, hasReason), hasOne(conversations))
  )
}

/** Finds or makes the conversation, and puts it in the opener's list. */
export async function findOrStart(
  tx: Context,
  opening: Opening
): Promise<{ id: string; isNew: boolean }> {
  const { openerId, tenantId, propertyId } = opening
  const now = tx.clock.now()
  const { ownerId } = found(
    await tx.db
      .select({ ownerId: properties.ownerId })
      .from(properties)
      .where(canOpen(tx.db, opening))
  )

  const newId = randomUUID()
  const { id } = onlyRow(
    await tx.db
      .insert(conversations)
      .values({ id: newId, propertyId, tenantId, ownerId, lastMessageAt: now })
      // Changes nothing, but gives the row back even when a rival request has only just made it.
      .onConflictDoUpdate({
        target: [conversations.propertyId, conversations.tenantId],
        set: { closed: sql`${conversations.closed}` }
      })
      .returning({ id: conversations.id })
  )
  await tx.db
    .insert(members)
    .values(
      [tenantId, ownerId].map((userId) => ({
        conversationId: id,
        userId,
        listedAt: userId === openerId ? now : null
      }))
    )
    .onConflictDoUpdate({
      target: [members.conversationId, members.userId],
      set: { listedAt: sql`coalesce(${members.listedAt}, excluded.listed_at)` }
    })
  return { id, isNew: id === newId }
}
