import { eq, sql } from 'drizzle-orm'

import { isEmail } from '@/contract/contacts'

import type { Context } from '../../context'
import { builtForShape, onlyRow, placeholders } from '../../db/database'
import { users, type UserRow } from '../../db/schema/accounts'

export const contactKind = (identifier: string): 'email' | 'phone' =>
  isEmail(identifier) ? 'email' : 'phone'

/** The account that has proven a phone or e-mail. */
export async function holderOf(ctx: Context, identifier: string): Promise<UserRow | undefined> {
  const kind = contactKind(identifier)
  const find = builtForShape(ctx.db, `holder of ${kind}`, (name) =>
    ctx.db
      .select()
      .from(users)
      .where(eq(users[kind], sql.placeholder('identifier')))
      .prepare(name)
  )
  return (await find.execute({ identifier }))[0]
}

/** The same, created if there is none. */
export async function accountFor(ctx: Context, identifier: string): Promise<UserRow> {
  const kind = contactKind(identifier)
  const upsert = builtForShape(ctx.db, `account by ${kind}`, (name) =>
    ctx.db
      .insert(users)
      .values(placeholders(kind, 'createdAt'))
      .onConflictDoUpdate({ target: users[kind], set: { [kind]: users[kind] } })
      .returning()
      .prepare(name)
  )
  return onlyRow(await upsert.execute({ [kind]: identifier, createdAt: ctx.clock.now() }))
}
