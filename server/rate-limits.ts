import { inArray, lte, sql } from 'drizzle-orm'

import { after, HOUR, SECOND } from '@/contract/time'

import type { Context } from './context'
import { onlyRow } from './db/database'
import { rateLimits } from './db/schema/system'
import { tooMany } from './errors'
import { recurringJob } from './jobs/job'
import { sign } from './signing'

export interface RateLimit {
  name: string
  max: number
  window: number
  message: string
}

// Hashed, so that the table holds no phone numbers or addresses.
const keyOf = (ctx: Context, limit: RateLimit, subject: string): string =>
  sign(ctx.config.signingSecret, 'rate-limit', limit.name, subject)

/** Counts one use and refuses past the limit. A transaction that rolls back takes its count with it. */
export async function spend(ctx: Context, limit: RateLimit, subject: string): Promise<void> {
  const now = ctx.clock.now()
  const lapsed = lte(rateLimits.resetsAt, now)
  const { count, resetsAt } = onlyRow(
    await ctx.db
      .insert(rateLimits)
      .values({ key: keyOf(ctx, limit, subject), count: 1, resetsAt: after(now, limit.window) })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          count: sql`case when ${lapsed} then 1 else ${rateLimits.count} + 1 end`,
          resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${rateLimits.resetsAt} end`
        }
      })
      .returning()
  )
  if (count > limit.max) {
    throw tooMany(limit.message, Math.ceil((resetsAt.getTime() - now.getTime()) / SECOND))
  }
}

export async function forgive(ctx: Context, limits: RateLimit[], subject: string): Promise<void> {
  const keys = limits.map((limit) => keyOf(ctx, limit, subject))
  await ctx.db.delete(rateLimits).where(inArray(rateLimits.key, keys))
}

export const dropLapsedRateLimits = recurringJob('rate-limits.drop-lapsed', HOUR, async (ctx) => {
  await ctx.db.delete(rateLimits).where(lte(rateLimits.resetsAt, ctx.clock.now()))
})
