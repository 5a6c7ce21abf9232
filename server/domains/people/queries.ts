import { and, eq, isNull, type SQL } from 'drizzle-orm'
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core'

import { announce } from '../../announce'
import type { Context } from '../../context'
import { users, type UserRow } from '../../db/schema/accounts'
import { found, notFound } from '../../errors'

export type PersonChanges = PgUpdateSetSource<typeof users>

export const readPerson = async (ctx: Context, id: string): Promise<UserRow> =>
  found(await ctx.db.select().from(users).where(eq(users.id, id)))

/** Changes the account if it passes the condition, and has the person's open apps read it again. */
export async function updatePersonIf(
  ctx: Context,
  id: string,
  condition: SQL | undefined,
  changes: PersonChanges
): Promise<UserRow | undefined> {
  const [person] = await ctx.db
    .update(users)
    .set(changes)
    // A request that was already under way must not write details back into a deleted account.
    .where(and(eq(users.id, id), isNull(users.deletedAt), condition))
    .returning()
  if (person) announce(ctx, [id], { topic: 'me' })
  return person
}

export async function updatePerson(
  ctx: Context,
  id: string,
  changes: PersonChanges
): Promise<UserRow> {
  const person = await updatePersonIf(ctx, id, undefined, changes)
  if (!person) throw notFound()
  return person
}

/** What others see in place of an erased name. */
export const DELETED_NAME = 'Deleted user'
