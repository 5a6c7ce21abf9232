import { isEmail } from '@/contract/contacts'
import { DAY } from '@/contract/time'

import type { Context } from '../../context'
import { invalid } from '../../errors'
import { INDIA } from '../../gateways/sms/template'
import { countUses, type Allowance, type Use } from '../../rate-limits'

/** The rest is kept for known devices, so that a flood of strangers does not lock everyone out. */
const STRANGERS_SHARE = 0.9
const WARNING_SHARE = 0.8
/** The rest is the reserve of sign-in codes and emergencies. */
const NEWS_SHARE = 0.7

const REGIONS = {
  india: { setting: 'SMS_A_DAY', fromOneAddress: 500 },
  abroad: { setting: 'SMS_ABROAD_A_DAY', fromOneAddress: 10 }
} as const

const regionOf = (phone: string): keyof typeof REGIONS =>
  phone.startsWith(INDIA) ? 'india' : 'abroad'

const BUDGET = 'texts-a-day'

const daily = (name: string, max: number, subject: string): Allowance => ({
  subject,
  limit: {
    name,
    max,
    window: DAY,
    code: 'texts_paused',
    message: 'We cannot send texts just now. Try again later. Codes by e-mail still work.'
  }
})

/** What a code counts against on the SMS bill. `address` is null for a known device. */
export function textAllowances(
  ctx: Context,
  identifier: string,
  address: string | null
): Allowance[] {
  const { textBudget } = ctx.codeSender
  if (!textBudget || isEmail(identifier)) return []
  const region = regionOf(identifier)
  const budget = textBudget[region]
  if (!budget) throw invalid('identifier', 'We can text only Indian mobile numbers.')
  if (address === null) return [daily(BUDGET, budget, region)]
  return [
    daily(BUDGET, Math.ceil(budget * STRANGERS_SHARE), region),
    daily(`${BUDGET}-from-address`, REGIONS[region].fromOneAddress, `${region} ${address}`)
  ]
}

/** Only the text that reaches each mark logs it, whichever server sends it. */
export function alertOnTextBudget(ctx: Context, identifier: string, totals: Use[]): void {
  const sent = totals.find(({ limit }) => limit.name === BUDGET)?.count
  const region = regionOf(identifier)
  const budget = ctx.codeSender.textBudget?.[region]
  if (!sent || !budget) return
  const marks = [
    [1, 'The SMS budget is spent'],
    [STRANGERS_SHARE, 'The SMS budget is spent, but for known devices'],
    [WARNING_SHARE, 'The SMS budget is nearly spent']
  ] as const
  const reached = marks.find(([share]) => sent === Math.ceil(budget * share))
  if (reached) ctx.log.error({ setting: REGIONS[region].setting, budget, sent }, reached[1])
}

/** False where the operator pays for no texts to this number's region. */
export const hasTextBudget = (ctx: Context, phone: string): boolean =>
  ctx.codeSender.textBudget?.[regionOf(phone)] !== 0

const countText = (ctx: Context, phone: string, count: 1 | -1): Promise<Use[]> =>
  countUses(
    ctx,
    textAllowances(ctx, phone, null).map((allowance) => ({ ...allowance, count }))
  )

/** For a text that was taken, and that the gateway will not charge for. */
export async function returnText(ctx: Context, phone: string): Promise<void> {
  if (ctx.codeSender.textBudget) await countText(ctx, phone, -1)
}

/** Counts a text that is no code against the budget, or gives false. Call it in a transaction. */
export async function takeText(
  tx: Context,
  phone: string,
  purpose: 'news' | 'emergency'
): Promise<boolean> {
  if (!tx.codeSender.textBudget) return true
  const totals = await countText(tx, phone, 1)
  const share = purpose === 'news' ? NEWS_SHARE : 1
  if (totals.some(({ count, limit }) => count > Math.floor(limit.max * share))) {
    await returnText(tx, phone)
    tx.log.warn(
      { setting: REGIONS[regionOf(phone)].setting, purpose },
      'The SMS budget holds back an alert'
    )
    return false
  }
  alertOnTextBudget(tx, phone, totals)
  return true
}
