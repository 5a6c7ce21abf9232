import { and, eq, exists, isNull, ne, or, sql, type SQL } from 'drizzle-orm'

import type { Context } from '../../context'
import { builtOnce, type Db } from '../../db/database'
import { users } from '../../db/schema/accounts'
import { bookings } from '../../db/schema/bookings'
import { conversationMembers as members, conversations } from '../../db/schema/chat'
import { properties } from '../../db/schema/properties'
import { visits } from '../../db/schema/visits'
import { found } from '../../errors'

const { placeholder } = sql
const openerId = sql`${placeholder('openerId')}::uuid`
const tenantId = sql`${placeholder('tenantId')}::uuid`
const propertyId = sql`${placeholder('propertyId')}::uuid`
const now = sql`${placeholder('now')}::timestamptz`

/** A tenant may write about any listing that they can see. An owner needs their booking or visit. */
function mayOpen(db: Db): SQL | undefined {
  const between = (table: typeof bookings | typeof visits | typeof conversations): SQL =>
    exists(
      db
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.propertyId, propertyId), eq(table.tenantId, tenantId)))
    )
  const otherId = sql`case when ${tenantId} = ${openerId} then ${properties.ownerId} else ${tenantId} end`
  const otherRemains = exists(
    db
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, otherId), isNull(users.deletedAt)))
  )
  const isEnquiry = and(sql`${placeholder('asTenant')}::boolean`, properties.listed)
  return and(
    eq(properties.id, propertyId),
    ne(properties.ownerId, tenantId),
    sql`${openerId} = case when ${placeholder('asTenant')} then ${tenantId} else ${properties.ownerId} end`,
    or(and(otherRemains, or(isEnquiry, between(bookings), between(visits))), between(conversations))
  )
}

const opening = builtOnce((db) => {
  const opened = db.$with('opened').as(
    db
      .insert(conversations)
      .select(
        sql`select ${placeholder('newId')}::uuid, ${properties.id}, ${tenantId}, ${properties.ownerId},
          0, ${now}, false from ${properties} where ${mayOpen(db)}`
      )
      // Changes nothing, but gives the row back even when a rival request has only just made it.
      .onConflictDoUpdate({
        target: [conversations.propertyId, conversations.tenantId],
        set: { closed: sql`${conversations.closed}` }
      })
      .returning()
  )
  return db
    .with(opened)
    .insert(members)
    .select(
      sql`select id, side, 0, 0, case when side = ${openerId} then ${now} end
        from opened, unnest(array[tenant_id, owner_id]) side`
    )
    .onConflictDoUpdate({
      target: [members.conversationId, members.userId],
      set: { listedAt: sql`coalesce(${members.listedAt}, excluded.listed_at)` }
    })
    .returning({ id: members.conversationId })
    .prepare('open_conversation')
})

interface Opening {
  openerId: string
  asTenant: boolean
  tenantId: string
  propertyId: string
  /** The conversation's id, unless there is one already. */
  newId: string
}

/** Finds or makes the conversation, puts it in the opener's list, and gives its id. */
export async function findOrStart(ctx: Context, values: Opening): Promise<string> {
  return found(await opening(ctx.db).execute({ ...values, now: ctx.clock.now().toISOString() })).id
}
