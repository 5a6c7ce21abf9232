import { and, eq, inArray, sql } from 'drizzle-orm'

import { afterCommit, beforeCommit, type Context } from '../context'
import { builtOnce, placeholders } from '../db/database'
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

const storeJob = builtOnce((db) =>
  db
    .insert(jobs)
    .values(placeholders('kind', 'key', 'payload', 'runAt'))
    .onConflictDoUpdate({
      target: [jobs.kind, jobs.key],
      set: {
        payload: sql`excluded.payload`,
        runAt: sql`excluded.run_at`,
        attempts: 0,
        leaseId: null
      }
    })
    .prepare('store_job')
)

/** Call it in the transaction that causes the job. A `key` replaces that key's earlier job. */
export async function schedule<Payload extends object>(
  ctx: Context,
  { kind }: Pick<Job<Payload>, 'kind'> & Partial<Job<Payload>>,
  payload: Payload,
  { at, key }: { at?: Date; key?: string } = {}
): Promise<void> {
  const now = ctx.clock.now()
  const runAt = at ?? now
  await beforeCommit(ctx, storeJob(ctx.db).execute({ kind, key: key ?? null, payload, runAt }))
  if (runAt <= now) afterCommit(ctx, ctx.wakeJobs)
}

export async function unschedule(
  ctx: Context,
  { kind }: Pick<Job, 'kind'>,
  keys: string[]
): Promise<void> {
  await ctx.db.delete(jobs).where(and(eq(jobs.kind, kind), inArray(jobs.key, keys)))
}
