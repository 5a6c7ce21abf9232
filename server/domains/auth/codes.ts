import { randomUUID } from 'node:crypto'

import { and, eq, gt, lte, sql } from 'drizzle-orm'

import { CODE_LIFE } from '@/contract/accounts'
import { isEmail } from '@/contract/contacts'
import { after, HOUR, SECOND } from '@/contract/time'

import type { Context } from '../../context'
import { builtOnce, onlyRow, placeholders } from '../../db/database'
import { oneTimeCodes } from '../../db/schema/accounts'
import { ApiError, invalid } from '../../errors'
import { SmsRefused } from '../../gateways/sms/send'
import { recurringJob } from '../../jobs/job'
import { consumeAllowances, refundAllowances, resetAllowances, spend } from '../../rate-limits'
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

const statements = builtOnce((db) => {
  const { key, codeHash, seed, expiresAt } = oneTimeCodes
  const isLive = gt(expiresAt, sql`${sql.placeholder('now')}`)
  const thisKey = eq(key, sql.placeholder('key'))
  const canBeResent = sql`${isLive} and ${seed} is not null`
  return {
    store: db
      .insert(oneTimeCodes)
      .values(placeholders('key', 'codeHash', 'seed', 'expiresAt'))
      .onConflictDoUpdate({
        target: key,
        set: {
          codeHash: sql`case when ${canBeResent} then ${codeHash} else excluded.code_hash end`,
          seed: sql`case when ${canBeResent} then ${seed} else excluded.seed end`,
          expiresAt: sql`excluded.expires_at`
        }
      })
      .returning({ seed: sql<string>`${seed}` })
      .prepare('store_code'),
    readLive: db
      .select({ codeHash })
      .from(oneTimeCodes)
      .where(and(thisKey, isLive))
      .prepare('read_live_code'),
    take: db
      .delete(oneTimeCodes)
      .where(and(thisKey, eq(codeHash, sql.placeholder('codeHash'))))
      .returning({ key })
      .prepare('take_code')
  }
})

/** A live code is given again, so that no one can spoil the holder's by asking for another. */
async function issueCode(ctx: Context, use: CodeUse): Promise<string> {
  const [key, seed, now] = [keyOf(ctx, use), randomUUID(), ctx.clock.now()]
  const codeHash = hashOf(ctx, key, codeFrom(ctx, seed))
  const values = { key, seed, codeHash, now, expiresAt: after(now, CODE_LIFE) }
  return codeFrom(ctx, onlyRow(await statements(ctx.db).store.execute(values)).seed)
}

export async function sendCode(
  ctx: Context,
  use: CodeUse,
  asker: Asker
): Promise<{ identifier: string; expiresInSeconds: number }> {
  const { identifier } = use
  if (!isEmail(identifier)) await assertCanReceiveTexts(ctx, 'identifier', identifier)
  if (!ctx.config.demo) await spend(ctx, codesFromAddress, asker.address)
  const { sends, isKnownDevice } = await allowancesOf(ctx, identifier, asker)
  const billed = textAllowances(ctx, identifier, isKnownDevice ? null : asker.address)
  alertOnTextBudget(ctx, identifier, await consumeAllowances(ctx, [...sends, ...billed], 1))

  await ctx.codeSender.send(identifier, await issueCode(ctx, use)).catch(async (error) => {
    ctx.log.error({ err: error }, 'A code could not be sent')
    // Someone who keeps trying through a gateway's outage must not be locked out after it.
    // A text that may have gone out still counts on the bill.
    await refundAllowances(ctx, error instanceof SmsRefused ? [...sends, ...billed] : sends)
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
  const { readLive, take } = statements(ctx.db)
  const key = keyOf(ctx, use)
  const [live] = await readLive.execute({ key, now: ctx.clock.now() })
  if (!live) {
    await spend(ctx, guessesAtNoCode, asker.address)
    throw wrongCode()
  }

  const isRight = equalInConstantTime(hashOf(ctx, key, code), live.codeHash)
  const { guesses, resetByRightCode } = await allowancesOf(ctx, use.identifier, asker)
  // A right code waits its turn too, so that simultaneous guesses cannot slip past the limit.
  await consumeAllowances(ctx, guesses, isRight ? 0 : 1)
  if (!isRight || !(await take.execute({ key, ...live })).length) throw wrongCode()
  await resetAllowances(ctx, resetByRightCode)
}

export const dropExpiredCodes = recurringJob('auth.drop-expired-codes', HOUR, async (ctx) => {
  await ctx.db.delete(oneTimeCodes).where(lte(oneTimeCodes.expiresAt, ctx.clock.now()))
})
