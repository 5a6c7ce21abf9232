import { and, eq, gt, lte, sql } from 'drizzle-orm'

import { after, DAY, HOUR, MINUTE, SECOND } from '@/contract/time'

import type { Context } from '../../context'
import { builtOnce, placeholders } from '../../db/database'
import { oneTimeCodes } from '../../db/schema/accounts'
import { ApiError, invalid } from '../../errors'
import { recurringJob } from '../../jobs/job'
import { forgive, spend, type RateLimit } from '../../rate-limits'
import { sign } from '../../signing'

const CODE_LIFE = 5 * MINUTE

const tooManyWrong = 'Too many wrong codes'
const tooManySent = 'Too many codes were requested'

const guessLimits: RateLimit[] = [
  { name: 'guesses', max: 5, window: 15 * MINUTE, message: tooManyWrong },
  { name: 'guesses-a-day', max: 20, window: DAY, message: tooManyWrong }
]
const sendLimits: RateLimit[] = [
  { name: 'codes', max: 8, window: 15 * MINUTE, message: tooManySent },
  { name: 'codes-a-day', max: 30, window: DAY, message: tooManySent }
]
// Many phones share one address on a mobile network, so this one is far looser.
const addressLimit: RateLimit = {
  name: 'codes-from-address',
  max: 100,
  window: HOUR,
  message: tooManySent
}

/** A code works only for the contact, and the use, that it was sent for. */
export interface CodeUse {
  identifier: string
  /** Set when the code adds a contact to this account; absent when it signs in. */
  forUserId?: string
}

const keyOf = (ctx: Context, { identifier, forUserId = '' }: CodeUse): string =>
  sign(ctx.config.signingSecret, 'code-key', identifier, forUserId)

const hashOf = (ctx: Context, key: string, code: string): string =>
  sign(ctx.config.signingSecret, 'code', key, code)

const storeCode = builtOnce((db) =>
  db
    .insert(oneTimeCodes)
    .values(placeholders('key', 'codeHash', 'expiresAt'))
    .onConflictDoUpdate({
      target: oneTimeCodes.key,
      set: { codeHash: sql`excluded.code_hash`, expiresAt: sql`excluded.expires_at` }
    })
    .prepare('store_code')
)

const takeCode = builtOnce((db) =>
  db
    .delete(oneTimeCodes)
    .where(
      and(
        eq(oneTimeCodes.key, sql.placeholder('key')),
        eq(oneTimeCodes.codeHash, sql.placeholder('codeHash')),
        gt(oneTimeCodes.expiresAt, sql`${sql.placeholder('now')}`)
      )
    )
    .returning()
    .prepare('take_code')
)

export async function sendCode(
  ctx: Context,
  use: CodeUse,
  fromAddress: string
): Promise<{ identifier: string; expiresInSeconds: number }> {
  if (!ctx.config.demo) await spend(ctx, addressLimit, fromAddress)
  for (const limit of sendLimits) await spend(ctx, limit, use.identifier)

  const key = keyOf(ctx, use)
  const code = ctx.codeSender.makeCode()
  const fresh = { codeHash: hashOf(ctx, key, code), expiresAt: after(ctx.clock.now(), CODE_LIFE) }
  await storeCode(ctx.db).execute({ key, ...fresh })
  await ctx.codeSender.send(use.identifier, code).catch((error) => {
    ctx.log.error({ err: error }, 'A code could not be sent')
    throw new ApiError(503, 'not_sent', 'We could not send the code. Try again in a moment.')
  })
  return { identifier: use.identifier, expiresInSeconds: CODE_LIFE / SECOND }
}

/** Call it outside a transaction, so that a wrong guess stays counted. */
export async function redeemCode(ctx: Context, use: CodeUse, code: string): Promise<void> {
  // Counted before it is checked, so that simultaneous guesses cannot slip past the limit.
  for (const limit of guessLimits) await spend(ctx, limit, use.identifier)

  const key = keyOf(ctx, use)
  const codeHash = hashOf(ctx, key, code)
  const redeemed = await takeCode(ctx.db).execute({ key, codeHash, now: ctx.clock.now() })
  if (!redeemed.length) throw invalid('code', 'That code is wrong or has expired', 'wrong_code')
  await forgive(ctx, [...guessLimits, ...sendLimits], use.identifier)
}

export const dropExpiredCodes = recurringJob('auth.drop-expired-codes', HOUR, async (ctx) => {
  await ctx.db.delete(oneTimeCodes).where(lte(oneTimeCodes.expiresAt, ctx.clock.now()))
})
