import { isNull, sql } from 'drizzle-orm'
import type { z } from 'zod'

import type { completeOnboarding, updateMe } from '@/contract/accounts'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { users, type UserRow } from '../../db/schema/accounts'
import { conflict } from '../../errors'
import { assertCanReceiveTexts } from '../auth'
import { updatePerson, updatePersonIf } from '../people'

export async function onboard(
  ctx: Context,
  actor: Actor,
  { role, name, phone }: z.output<typeof completeOnboarding.body>
): Promise<UserRow> {
  await assertCanReceiveTexts(ctx, 'phone', phone)
  const unprovenPhone = phone === actor.phone ? null : phone
  const changes = { role, name, unprovenPhone }
  const user = await updatePersonIf(ctx, actor.id, isNull(users.role), changes)
  if (!user) throw conflict('already_onboarded', 'Your account already has a role')
  return user
}

export function updateAccount(
  ctx: Context,
  id: string,
  { name, notificationSettings = {} }: z.output<typeof updateMe.body>
): Promise<UserRow> {
  const merged = sql`${users.notificationSettings} || ${JSON.stringify(notificationSettings)}::jsonb`
  return updatePerson(ctx, id, { name, notificationSettings: merged })
}
