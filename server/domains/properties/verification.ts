import { and, eq, isNull, not } from 'drizzle-orm'

import { id as idField } from '@/contract/fields'

import type { Db } from '../../db/database'
import { users } from '../../db/schema/accounts'
import { properties, type PropertyRow } from '../../db/schema/properties'

export type Unverified = Pick<PropertyRow, 'id' | 'title' | 'address' | 'city' | 'createdAt'> & {
  owner: string
  phone: string | null
}

/** The published listings that wait for a check, longest wait first. */
export function listUnverified(db: Db, limit: number): Promise<Unverified[]> {
  const { id, title, address, city, createdAt } = properties
  return db
    .select({ id, title, address, city, createdAt, owner: users.name, phone: users.phone })
    .from(properties)
    .innerJoin(users, eq(users.id, properties.ownerId))
    .where(and(properties.listed, not(properties.verified)))
    .orderBy(createdAt, id)
    .limit(limit)
}

export async function setVerified(
  db: Db,
  typedId: string,
  verified: boolean
): Promise<PropertyRow> {
  const { data: id } = idField.safeParse(typedId.trim())
  const [listing] = id
    ? await db
        .update(properties)
        .set({ verified })
        .where(and(eq(properties.id, id), isNull(properties.archivedAt)))
        .returning()
    : []
  if (!listing) throw new Error(`No listing has the id ${typedId}`)
  return listing
}
