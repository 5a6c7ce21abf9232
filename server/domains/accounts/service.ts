import { and, eq, isNull, sql } from 'drizzle-orm'
import type { z } from 'zod'

import type { completeOnboarding, updateMe } from '@/contract/accounts'

import type { Actor } from '../../actor'
import { announce } from '../../announce'
import type { Context } from '../../context'
import { builtOnce } from '../../db/database'
import { users, type UserRow } from '../../db/schema/accounts'
import { conflict, found } from '../../errors'
import { assertCanReceiveTexts } from '../auth'

const userById = builtOnce((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('id')))
    .prepare('user_by_id')
)

export const readAccount = async (ctx: Context, id: string): Promise<UserRow> =>
  found(await userById(ctx.db).execute({ id }))

// A request that was already under way must not write details back into a deleted account.
const liveAccount = (id: string) => and(eq(users.id, id), isNull(users.deletedAt))

export async function onboard(
  ctx: Context,
  actor: Actor,
  { role, name, phone }: z.output<typeof completeOnboarding.body>
): Promise<UserRow> {
  await assertCanReceiveTexts(ctx, 'phone', phone)
  const [user] = await ctx.db
    .update(users)
    .set({ role, name, unprovenPhone: phone === actor.phone ? null : phone })
    .where(and(liveAccount(actor.id), isNull(users.role)))
    .returning()
  if (!user) throw conflict('already_onboarded', 'Your account already has a role')
  announce(ctx, [actor.id], { topic: 'me' })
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
