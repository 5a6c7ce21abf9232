import { eq } from 'drizzle-orm'

import type { AlertChannel, AlertChoice, AlertSettings } from '@/contract/alerts'

import { inTransaction, type Context } from '../../context'
import { onlyRow } from '../../db/database'
import { users } from '../../db/schema/accounts'
import { alertChannelChoices } from '../../db/schema/alerts'
import { invalid } from '../../errors'
import { canText } from '../../gateways/alert-sender'
import { hasTextBudget } from '../auth'
import { lockPeople } from '../people'

export interface Contact {
  channel: AlertChannel
  to: string
}

interface Reach {
  /** The proven contacts that this installation can send to. */
  contacts: Contact[]
  /** Where news goes: as they chose, or else by e-mail, which costs nothing. */
  preferred: Contact | undefined
}

export async function reachOf(ctx: Context, userId: string): Promise<Reach> {
  const { phone, email, choice } = onlyRow(
    await ctx.db
      .select({ phone: users.phone, email: users.email, choice: alertChannelChoices.choice })
      .from(users)
      .leftJoin(alertChannelChoices, eq(alertChannelChoices.userId, users.id))
      .where(eq(users.id, userId))
  )
  const contacts: Contact[] = []
  if (phone && canText(ctx.alertSender, phone) && hasTextBudget(ctx, phone)) {
    contacts.push({ channel: 'sms', to: phone })
  }
  if (email) contacts.push({ channel: 'email', to: email })
  const chosen = contacts.find(({ channel }) => channel === choice) ?? contacts.at(-1)
  return { contacts, preferred: choice === 'off' ? undefined : chosen }
}

export async function alertSettingsOf(ctx: Context, userId: string): Promise<AlertSettings> {
  const { contacts, preferred } = await reachOf(ctx, userId)
  return {
    channel: preferred?.channel ?? 'off',
    available: contacts.map(({ channel }) => channel),
    sendsTexts: ctx.alertSender.texts !== 'none'
  }
}

const UNAVAILABLE: Record<AlertChannel, string> = {
  sms: 'We cannot send you texts. Choose e-mail instead.',
  email: 'Add your e-mail in Profile first'
}

export function chooseChannel(
  ctx: Context,
  userId: string,
  choice: AlertChoice
): Promise<AlertSettings> {
  return inTransaction(ctx, async (tx) => {
    await lockPeople(tx, userId)
    const settings = await alertSettingsOf(tx, userId)
    if (choice !== 'off' && !settings.available.includes(choice)) {
      throw invalid('channel', UNAVAILABLE[choice])
    }
    await tx.db
      .insert(alertChannelChoices)
      .values({ userId, choice })
      .onConflictDoUpdate({ target: alertChannelChoices.userId, set: { choice } })
    return { ...settings, channel: choice }
  })
}
