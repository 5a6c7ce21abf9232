import { randomUUID } from 'node:crypto'

import { and, eq, gt, isNotNull, lte, sql } from 'drizzle-orm'

import { CODE_LIFE } from '@/contract/accounts'
import { isEmail } from '@/contract/contacts'
import { after, HOUR, SECOND } from '@/contract/time'

import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { oneTimeCodes } from '../../db/schema/accounts'
import { ApiError, invalid } from '../../errors'
import { SmsRefused } from '../../gateways/sms/send'
import { recurringJob } from '../../jobs/job'
import {
  consumeRateLimit,
  consumeRateLimits,
  refundRateLimits,
  resetRateLimits
} from '../../rate-limits'
import { equalInConstantTime, sign } from '../../signing'
import { allowancesOf, codesFromAddress, guessesAtNoCode, type Asker } from './allowances'
import { alertOnTextBudget, textAllowances } from './text-budget'
import { assertCanReceiveTexts } from './textable'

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

const codeFrom = (ctx: Context, seed: string): string =>
  ctx.codeSender.makeCode(sign(ctx.config.signingSecret, 'code-seed', seed))

/** A live code is given again, so that no one can spoil the holder's by asking for another. */
async function issueCode(ctx: Context, use: CodeUse): Promise<string> {
  const [key, seed, now] = [keyOf(ctx, use), randomUUID(), ctx.clock.now()]
  const fresh = {
    seed,
    codeHash: hashOf(ctx, key, codeFrom(ctx, seed)),
    expiresAt: after(now, CODE_LIFE)
  }
  const canBeResent = and(gt(oneTimeCodes.expiresAt, now), isNotNull(oneTimeCodes.seed))
  const stored = await ctx.db
    .insert(oneTimeCodes)
    .values({ key, ...fresh })
    .onConflictDoUpdate({
      target: oneTimeCodes.key,
      set: {
        ...fresh,
        seed: sql`case when ${canBeResent} then ${oneTimeCodes.seed} else ${seed} end`,
        codeHash: sql`case when ${canBeResent} then ${oneTimeCodes.codeHash} else ${fresh.codeHash} end`
      }
    })
    .returning({ seed: oneTimeCodes.seed })
  return codeFrom(ctx, onlyRow(stored).seed ?? seed)
}

export async function sendCode(
  ctx: Context,
  use: CodeUse,
  asker: Asker
): Promise<{ identifier: string; expiresInSeconds: number }> {
  const { identifier } = use
  if (!isEmail(identifier)) await assertCanReceiveTexts(ctx, 'identifier', identifier)
  if (!ctx.config.demo) await consumeRateLimit(ctx, codesFromAddress, asker.address)
  const { sends, isKnownDevice } = await allowancesOf(ctx, identifier, asker)
  const billed = textAllowances(ctx, identifier, isKnownDevice ? null : asker.address)
  alertOnTextBudget(ctx, identifier, await consumeRateLimits(ctx, [...sends, ...billed], 1))

  await ctx.codeSender.send(identifier, await issueCode(ctx, use)).catch(async (error) => {
    ctx.log.error({ err: error }, 'A code could not be sent')
    // Someone who keeps trying through a gateway's outage must not be locked out after it.
    // A text that may have gone out still counts on the bill.
    await refundRateLimits(ctx, error instanceof SmsRefused ? [...sends, ...billed] : sends)
    throw new ApiError(503, 'not_sent', 'We could not send the code. Try again in a moment.')
  })
  return { identifier, expiresInSeconds: CODE_LIFE / SECOND }
}

const wrongCode = (): ApiError => invalid('code', 'That code is wrong or has expired', 'wrong_code')

/** Call it outside a transaction, so that a wrong guess stays counted. */
export async function redeemCode(
  ctx: Context,
  use: CodeUse,
  code: string,
  asker: Asker
): Promise<void> {
  const key = keyOf(ctx, use)
  const [live] = await ctx.db
    .select()
    .from(oneTimeCodes)
    .where(and(eq(oneTimeCodes.key, key), gt(oneTimeCodes.expiresAt, ctx.clock.now())))
  if (!live) {
    await consumeRateLimit(ctx, guessesAtNoCode, asker.address)
    throw wrongCode()
  }

  const isRight = equalInConstantTime(hashOf(ctx, key, code), live.codeHash)
  const { guesses, resetByRightCode } = await allowancesOf(ctx, use.identifier, asker)
  // A right code waits its turn too, so that simultaneous guesses cannot slip past the limit.
  await consumeRateLimits(ctx, guesses, isRight ? 0 : 1)
  if (!isRight) throw wrongCode()
  const taken = await ctx.db
    .delete(oneTimeCodes)
    .where(and(eq(oneTimeCodes.key, key), eq(oneTimeCodes.codeHash, live.codeHash)))
    .returning()
  if (!taken.length) throw wrongCode()
  await resetRateLimits(ctx, resetByRightCode)
}

export const dropExpiredCodes = recurringJob('auth.drop-expired-codes', HOUR, async (ctx) => {
  await ctx.db.delete(oneTimeCodes).where(lte(oneTimeCodes.expiresAt, ctx.clock.now()))
})
