import { and, eq, sql } from 'drizzle-orm'

import { managesProperty } from '@/contract/rights'

import type { Context } from '../../context'
import { users } from '../../db/schema/accounts'

/** The ids of a property's managers. `MAX_STAFF` bounds what this reads. */
export async function managersAt(
  ctx: Context,
  ownerId: string,
  propertyId: string
): Promise<string[]> {
  const staff = await ctx.db
    .select({ id: users.id, role: users.role, manages: users.manages })
    .from(users)
    .where(and(eq(users.ownerId, ownerId), sql`${users.manages} <> '[]'`))
    .orderBy(users.id)
  return staff.filter((member) => managesProperty(member, propertyId)).map(({ id }) => id)
}

/** The owner, then the property's managers. */
export const teamAt = async (
  ctx: Context,
  ownerId: string,
  propertyId: string
): Promise<string[]> => [ownerId, ...(await managersAt(ctx, ownerId, propertyId))]
