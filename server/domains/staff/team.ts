import { and, eq, sql } from 'drizzle-orm'

import { managesProperty } from '@/contract/rights'

import type { Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { prepared, type Placeholders } from '../../db/tuned'

export const managersOf = prepared((db, { ownerId }: Placeholders<{ ownerId: string }>) =>
  db
    .select({ id: users.id, role: users.role, manages: users.manages })
    .from(users)
    .where(and(eq(users.ownerId, ownerId), sql`${users.manages} <> '[]'`))
    .orderBy(users.id)
)

/** The ids of a property's managers. */
export async function managersAt(
  ctx: Context,
  ownerId: string,
  propertyId: string
): Promise<string[]> {
  const managers = await managersOf(ctx, { ownerId })
  return managers.filter((member) => managesProperty(member, propertyId)).map(({ id }) => id)
}

/** The owner, then the property's managers. */
export const teamAt = async (
  ctx: Context,
  ownerId: string,
  propertyId: string
): Promise<string[]> => [ownerId, ...(await managersAt(ctx, ownerId, propertyId))]
