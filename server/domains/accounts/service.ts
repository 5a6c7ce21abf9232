import { and, eq, isNull, sql } from 'drizzle-orm'
import type { z } from 'zod'

import type { completeOnboarding, updateMe } from '@/contract/accounts'
import { isEmail } from '@/contract/contacts'

import { announce } from '../../announce'
import type { Caller, Context } from '../../context'
import {
  brokenConstraint,
  builtForShape,
  builtOnce,
  onlyRow,
  placeholders
} from '../../db/database'
import { users, type UserRow } from '../../db/schema/accounts'
import { conflict, found } from '../../errors'

const userById = builtOnce((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('id')))
    .prepare('user_by_id')
)

export const readAccount = async (ctx: Context, id: string): Promise<UserRow> =>
  found(await userById(ctx.db).execute({ id }))

const contactKind = (identifier: string): 'email' | 'phone' =>
  isEmail(identifier) ? 'email' : 'phone'

/** The account that holds a proven phone or e-mail, created if there is none. */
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

// A request that was already under way must not write details back into a deleted account.
const liveAccount = (id: string) => and(eq(users.id, id), isNull(users.deletedAt))

export async function onboard(
  ctx: Context,
  caller: Caller,
  { role, name, phone }: z.output<typeof completeOnboarding.body>
): Promise<UserRow> {
  const [user] = await ctx.db
    .update(users)
    .set({ role, name, unprovenPhone: phone === caller.phone ? null : phone })
    .where(and(liveAccount(caller.id), isNull(users.role)))
    .returning()
  if (!user) throw conflict('already_onboarded', 'Your account already has a role')
  announce(ctx, [caller.id], { topic: 'me' })
  return user
}

export async function updateAccount(
  ctx: Context,
  id: string,
  { name, notificationSettings = {} }: z.output<typeof updateMe.body>
): Promise<UserRow> {
  const merged = sql`${users.notificationSettings} || ${JSON.stringify(notificationSettings)}::jsonb`
  const user = found(
    await ctx.db
      .update(users)
      .set({ name, notificationSettings: merged })
      .where(liveAccount(id))
      .returning()
  )
  announce(ctx, [id], { topic: 'me' })
  return user
}

/** For a phone or e-mail whose code was just entered. */
export async function setContact(ctx: Context, id: string, identifier: string): Promise<UserRow> {
  const contact = isEmail(identifier)
    ? { email: identifier }
    : { phone: identifier, unprovenPhone: null }
  const user = await ctx.db
    .update(users)
    .set(contact)
    .where(liveAccount(id))
    .returning()
    .then(found, (error) => {
      if (brokenConstraint(error) !== `users_${contactKind(identifier)}_unique`) throw error
      throw conflict('contact_taken', 'That belongs to another account. Sign in with it instead.')
    })
  announce(ctx, [id], { topic: 'me' })
  announce(ctx, [id], { topic: 'invitation' })
  return user
}
