import { and, eq, exists, sql, type SQL } from 'drizzle-orm'

import type { Visitor } from '@/contract/visits'

import type { Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { visits } from '../../db/schema/visits'

const isVisitorOf = (tx: Context, ownerId: string): SQL =>
  sql`${users.isGuest} and ${users.role} = 'tenant' and ${exists(
    tx.db
      .select({ id: visits.id })
      .from(visits)
      .where(and(eq(visits.tenantId, users.id), eq(visits.ownerId, ownerId)))
  )}`

/** The guest whom this owner's team has added before. The name counts, since families share a phone. */
export async function findVisitor(
  tx: Context,
  ownerId: string,
  { name, phone }: Visitor
): Promise<{ id: string; name: string } | undefined> {
  const [known] = await tx.db
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(
      and(
        eq(users.guestPhone, phone),
        sql`lower(${users.name}) = lower(${name})`,
        isVisitorOf(tx, ownerId)
      )
    )
  return known
}

export async function visitorIdsOf(tx: Context, ownerId: string): Promise<string[]> {
  const rows = await tx.db.select({ id: users.id }).from(users).where(isVisitorOf(tx, ownerId))
  return rows.map(({ id }) => id)
}
