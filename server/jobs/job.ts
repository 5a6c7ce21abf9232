import { and, eq, inArray, sql } from 'drizzle-orm'

import { afterCommit, type Context } from '../context'
import { jobs } from '../db/schema/system'

export interface Job<Payload = never> {
  kind: string
  run: (ctx: Context, payload: Payload) => Promise<void>
  /** Repeats this many milliseconds after each run. */
  every?: number
  /**
   * A job normally runs in the transaction that removes it, so it takes effect exactly once. One
   * that calls another service runs outside any, and must be safe to repeat.
   */
  callsOut?: boolean
}

type Options = Pick<Job, 'callsOut'>

export const job = <Payload extends object>(
  kind: string,
  run: Job<Payload>['run'],
  options: Options = {}
): Job<Payload> => ({ kind, run, ...options })

export const recurringJob = (
  kind: string,
  every: number,
  run: (ctx: Context) => Promise<void>,
  options: Options = {}
): Job => ({ kind, run, every, ...options })

/** Call it in the transaction that causes the job. A `key` replaces that key's earlier job. */
export async function schedule<Payload extends object>(
  ctx: Context,
  { kind }: Pick<Job<Payload>, 'kind'> & Partial<Job<Payload>>,
  payload: Payload,
  { at, key }: { at?: Date; key?: string } = {}
): Promise<void> {
  const now = ctx.clock.now()
  const runAt = at ?? now
  await ctx.db
    .insert(jobs)
    .values({ kind, key, payload, runAt })
    .onConflictDoUpdate({
      target: [jobs.kind, jobs.key],
      set: { payload: sql`excluded.payload`, runAt, attempts: 0, leaseId: null }
    })
  if (runAt <= now) afterCommit(ctx, ctx.wakeJobs)
}

export async function unschedule(
  ctx: Context,
  { kind }: Pick<Job, 'kind'>,
  keys: string[]
): Promise<void> {
  await ctx.db.delete(jobs).where(and(eq(jobs.kind, kind), inArray(jobs.key, keys)))
}
