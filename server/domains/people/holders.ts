import { eq } from 'drizzle-orm'

import { isEmail } from '@/contract/contacts'

import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { users, type UserRow } from '../../db/schema/accounts'

export const contactKind = (identifier: string): 'email' | 'phone' =>
  isEmail(identifier) ? 'email' : 'phone'

/** The account that has proven a phone or e-mail. */
export async function holderOf(ctx: Context, identifier: string): Promise<UserRow | undefined> {
  const [holder] = await ctx.db
    .select()
    .from(users)
    .where(eq(users[contactKind(identifier)], identifier))
  return holder
}

/** The same, created if there is none. */
export async function accountFor(ctx: Context, identifier: string): Promise<UserRow> {
  const kind = contactKind(identifier)
  const contact = { [kind]: identifier }
  return onlyRow(
    await ctx.db
      .insert(users)
      .values({ ...contact, createdAt: ctx.clock.now() })
      .onConflictDoUpdate({ target: users[kind], set: contact })
      .returning()
  )
}
