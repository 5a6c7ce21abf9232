import { and, eq, inArray, sql, type SQL } from 'drizzle-orm'

import { afterCommit, type Context } from '../context'
import type { Db } from '../db/database'
import { jobs } from '../db/schema/system'
import { prepared, type Placeholders } from '../db/tuned'

export type OutsideService = 'razorpay' | 'storage' | 'alerts' | 'emergencies'

export interface Job<Payload = never> {
  kind: string
  run: (ctx: Context, payload: Payload) => Promise<void>
  /** Repeats this many milliseconds after each run. */
  every?: number
  /**
   * A job normally runs in the transaction that removes it, so it takes effect exactly once. One
   * that calls another service runs outside any, on that service's own workers, and must be safe to
   * repeat.
   */
  callsOut?: OutsideService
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

type JobOf<Payload> = Pick<Job<Payload>, 'kind'> & Partial<Job<Payload>>

type StoredJob = Pick<typeof jobs.$inferSelect, 'kind' | 'key' | 'payload' | 'runAt'>

const upsertJob = prepared((db, { kind, key, payload, runAt }: Placeholders<StoredJob>) =>
  db
    .insert(jobs)
    .values({ kind, key, payload, runAt })
    .onConflictDoUpdate({
      target: [jobs.kind, jobs.key],
      set: {
        payload: sql`excluded.payload`,
        runAt: sql`excluded.run_at`,
        attempts: 0,
        leaseId: null
      }
    })
)

/** Wakes no runner, as the command line has none. A server calls `schedule`. */
export async function storeJob<Payload extends object>(
  db: Db,
  { kind }: JobOf<Payload>,
  payload: Payload,
  { runAt, key }: { runAt: Date; key?: string }
): Promise<void> {
  await upsertJob({ db }, { kind, key: key ?? null, payload, runAt })
}

/** Call it in the transaction that causes the job. A `key` replaces that key's earlier job. */
export async function schedule<Payload extends object>(
  ctx: Context,
  job: JobOf<Payload>,
  payload: Payload,
  { at, key }: { at?: Date; key?: string } = {}
): Promise<void> {
  const now = ctx.clock.now()
  const runAt = at ?? now
  await storeJob(ctx.db, job, payload, { runAt, key })
  if (runAt <= now) afterCommit(ctx, () => ctx.wakeJobs(job.kind))
}

/** Any number of jobs that are due now, in one statement. */
export async function scheduleEach<Payload extends object>(
  ctx: Context,
  { kind }: Job<Payload>,
  payloads: Payload[]
): Promise<void> {
  await ctx.db.execute(sql`
    insert into ${jobs} (kind, payload, run_at)
    select ${kind}, value, ${ctx.clock.now().toISOString()}::timestamptz
    from jsonb_array_elements(${JSON.stringify(payloads)}::text::jsonb)`)
  afterCommit(ctx, () => ctx.wakeJobs(kind))
}

const withKey = (kind: string, key: string): SQL | undefined =>
  and(eq(jobs.kind, kind), eq(jobs.key, key))

/** Waits for any transaction that is changing the job. */
export const isScheduled = async (ctx: Context, { kind }: Job, key: string): Promise<boolean> =>
  (await ctx.db.select({ id: jobs.id }).from(jobs).where(withKey(kind, key)).for('share')).length >
  0

/** False when it is too late: the job has been started, or has finished. */
export async function cancelUnstarted(ctx: Context, { kind }: Job, key: string): Promise<boolean> {
  const isUnstarted = and(withKey(kind, key), eq(jobs.attempts, 0))
  return (await ctx.db.delete(jobs).where(isUnstarted).returning({ id: jobs.id })).length > 0
}

export async function unschedule(
  ctx: Context,
  { kind }: Pick<Job, 'kind'>,
  keys: string[]
): Promise<void> {
  await ctx.db.delete(jobs).where(and(eq(jobs.kind, kind), inArray(jobs.key, keys)))
}
