import { inArray, lte, sql } from 'drizzle-orm'

import { after, HOUR, SECOND } from '@/contract/time'

import { inTransaction, type Context } from './context'
import { onlyRow } from './db/database'
import { rateLimits } from './db/schema/system'
import { prepared, type Placeholders } from './db/tuned'
import { tooMany, type ApiError } from './errors'
import { recurringJob } from './jobs/job'
import { sign } from './signing'

export interface RateLimit {
  name: string
  max: number
  window: number
  message: string
  /** For a refusal that is not the caller's own doing. */
  code?: string
}

// Hashed, so that the table holds no phone numbers or addresses.
const keyOf = (ctx: Context, limit: RateLimit, subject: string): string =>
  sign(ctx.config.signingSecret, 'rate-limit', limit.name, subject)

/** A limit, and whom or what it counts. */
export interface Allowance {
  limit: RateLimit
  subject: string
}

export interface Use extends Allowance {
  count: number
}

type Counts = { keys: string[]; counts: number[]; ends: string[]; now: string }

const addCounts = prepared((db, { keys, counts, ends, now }: Placeholders<Counts>) => {
  const hasLapsed = sql`${rateLimits.resetsAt} <= ${now}`
  // In key order, so that two servers that count the same subjects cannot deadlock.
  const rows = sql`select * from unnest(${keys}::text[], ${counts}::int[], ${ends}::timestamptz[])
    order by 1`
  return db
    .insert(rateLimits)
    .select(rows)
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        count: sql`excluded.count + case when ${hasLapsed} then 0 else ${rateLimits.count} end`,
        resetsAt: sql`case when ${hasLapsed} then excluded.resets_at else ${rateLimits.resetsAt} end`
      }
    })
    .returning()
})

/** Counts the uses, and gives the totals so far in each one's window. */
export async function countUses(ctx: Context, uses: Use[]): Promise<(Use & { resetsAt: Date })[]> {
  const now = ctx.clock.now()
  const byKey = new Map(uses.map((use) => [keyOf(ctx, use.limit, use.subject), use]))
  const totals = await addCounts(ctx, {
    keys: [...byKey.keys()],
    counts: uses.map(({ count }) => count),
    ends: uses.map(({ limit }) => after(now, limit.window).toISOString()),
    now: now.toISOString()
  })
  return totals.map(({ key, count, resetsAt }) => ({ ...(byKey.get(key) as Use), count, resetsAt }))
}

export const rateLimitError = (ctx: Context, { message, code }: RateLimit, until: Date): ApiError =>
  tooMany(message, Math.ceil((until.getTime() - ctx.clock.now().getTime()) / SECOND), code)

/** Counts one use and refuses past the limit. A transaction that rolls back takes its count with it. */
export async function consumeRateLimit(
  ctx: Context,
  limit: RateLimit,
  subject: string
): Promise<void> {
  const { count, resetsAt } = onlyRow(await countUses(ctx, [{ limit, subject, count: 1 }]))
  if (count > limit.max) throw rateLimitError(ctx, limit, resetsAt)
}

const usesOf = (allowances: Allowance[], count: number): Use[] =>
  allowances.map((allowance) => ({ ...allowance, count }))

/**
 * Counts against every allowance or, when one is already spent, against none: a refused caller
 * must not use up what others share. With a count of 0 it only checks. Gives the totals.
 */
export function consumeRateLimits(
  ctx: Context,
  allowances: Allowance[],
  count: 0 | 1
): Promise<Use[]> {
  return inTransaction(ctx, async (tx) => {
    const totals = await countUses(tx, usesOf(allowances, count))
    const [longest] = totals
      .filter((total) => total.count - count >= total.limit.max)
      .sort((one, other) => other.resetsAt.getTime() - one.resetsAt.getTime())
    if (longest) throw rateLimitError(tx, longest.limit, longest.resetsAt)
    return totals
  })
}

export async function refundRateLimits(ctx: Context, allowances: Allowance[]): Promise<void> {
  await countUses(ctx, usesOf(allowances, -1))
}

export async function resetRateLimits(ctx: Context, allowances: Allowance[]): Promise<void> {
  const keys = allowances.map(({ limit, subject }) => keyOf(ctx, limit, subject))
  // Locked in key order, as `countUses` locks them.
  const locked = ctx.db
    .select({ key: rateLimits.key })
    .from(rateLimits)
    .where(inArray(rateLimits.key, keys))
    .orderBy(rateLimits.key)
    .for('update')
  await ctx.db.delete(rateLimits).where(sql`${rateLimits.key} = any(array(${locked}))`)
}

export const dropLapsedRateLimits = recurringJob('rate-limits.drop-lapsed', HOUR, async (ctx) => {
  await ctx.db.delete(rateLimits).where(lte(rateLimits.resetsAt, ctx.clock.now()))
})
