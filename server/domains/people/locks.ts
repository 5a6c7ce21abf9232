import { and, isNull, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { users, type UserRow } from '../../db/schema/accounts'
import { isAmong, prepared, type Placeholders } from '../../db/tuned'
import { found } from '../../errors'

const lockRows = prepared((db, { ids }: Placeholders<{ ids: string[] }>) =>
  db
    .select()
    .from(users)
    .where(and(isAmong(users.id, ids), isNull(users.deletedAt)))
    .orderBy(sql`${users.role} is distinct from 'owner'`, users.id)
    .for('no key update')
)

/**
 * Locks these accounts, owners first as everywhere, and reads them afresh, since a role may have
 * changed after the request was let in. A deleted account is "Not found".
 */
export async function lockPeople<const Ids extends string[]>(
  ctx: Context,
  ...ids: Ids
): Promise<{ [Index in keyof Ids]: UserRow }> {
  const rows = ids.length ? await lockRows(ctx, { ids }) : []
  const inOrderAsked = ids.map((id) => found(rows.filter((row) => row.id === id)))
  return inOrderAsked as { [Index in keyof Ids]: UserRow }
}
