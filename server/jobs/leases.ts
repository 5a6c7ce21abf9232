import { randomUUID } from 'node:crypto'

import { and, eq, sql, type SQL } from 'drizzle-orm'

import { after, MINUTE, SECOND } from '@/contract/time'

import type { Context } from '../context'
import { jobs } from '../db/schema/system'

// The lease is the job's next run time, so a job whose server died simply falls due again.
const LEASE = MINUTE
export const RENEW_EVERY = 5 * SECOND

export type LeasedJob = typeof jobs.$inferSelect

const isStillOurs = ({ id, leaseId }: LeasedJob): SQL | undefined =>
  and(eq(jobs.id, id), eq(jobs.leaseId, leaseId as string))

/** Takes the job that has been due longest among these kinds. */
export async function leaseNext(ctx: Context, kinds: string[]): Promise<LeasedJob | undefined> {
  const now = ctx.clock.now()
  const next = sql`(
    select due.id from unnest(${sql.param(kinds)}::text[]) as wanted (kind), lateral (
      select id, run_at from ${jobs}
      where kind = wanted.kind and run_at <= ${now.toISOString()}
      order by run_at limit 1 for update skip locked) as due
    order by due.run_at limit 1)`
  const [leased] = await ctx.db
    .update(jobs)
    .set({ runAt: after(now, LEASE), leaseId: randomUUID(), attempts: sql`${jobs.attempts} + 1` })
    .where(eq(jobs.id, next))
    .returning()
  return leased
}

export function whileRenewing(
  ctx: Context,
  leased: LeasedJob,
  work: () => Promise<void>
): Promise<void> {
  const renew = (): Promise<unknown> =>
    ctx.db
      .update(jobs)
      .set({ runAt: after(ctx.clock.now(), LEASE) })
      .where(isStillOurs(leased))
      .catch((error) => ctx.log.warn({ err: error, job: leased.kind }, 'A lease was not renewed'))
  const timer = setInterval(renew, RENEW_EVERY)
  return work().finally(() => clearInterval(timer))
}

/** Removes the job, or sets a recurring one's next turn. False when it is no longer ours. */
export async function finish(ctx: Context, leased: LeasedJob, every?: number): Promise<boolean> {
  const statement = every
    ? ctx.db.update(jobs).set({ runAt: after(ctx.clock.now(), every), attempts: 0, leaseId: null })
    : ctx.db.delete(jobs)
  return (await statement.where(isStillOurs(leased)).returning()).length > 0
}

export async function retryAfter(ctx: Context, leased: LeasedJob, wait: number): Promise<void> {
  const runAt = after(ctx.clock.now(), wait)
  await ctx.db.update(jobs).set({ runAt, leaseId: null }).where(isStillOurs(leased))
}
