import { setImmediate as yieldToTimers } from 'node:timers/promises'

import { sql } from 'drizzle-orm'

import { HOUR, MINUTE, SECOND } from '@/contract/time'

import { inTransaction, type Context } from '../context'
import { jobs } from '../db/schema/system'
import type { Job, OutsideService } from './job'
import { finish, leaseNext, retryAfter, whileRenewing, type LeasedJob } from './leases'

const POLL_INTERVAL = SECOND
const FAILURES_BEFORE_ALERT = 3
const LONG_WORK = { statementDeadline: 5 * MINUTE, waitsForLocks: true }

/** A service that hangs can keep only its own workers waiting. */
export const WORKERS: Record<OutsideService | 'database', number> = {
  database: 4,
  razorpay: 2,
  storage: 2,
  alerts: 2,
  emergencies: 2
}

/** The workers that serve some kinds of job. */
interface Lane {
  kinds: string[]
  size: number
  workers: Set<Promise<void>>
}

const retryDelay = (attempts: number): number => Math.min(2 ** attempts * SECOND, HOUR)

export interface JobRunner {
  /** Runs every job that is due, and those that they cause. */
  runDue(): Promise<void>
  start(): void
  wake(kind: string): void
  stop(): Promise<void>
}

async function attempt(
  ctx: Context,
  { run, every, callsOut }: Job,
  leased: LeasedJob
): Promise<void> {
  const payload = leased.payload as never
  if (callsOut) {
    await whileRenewing(ctx, leased, () => run(ctx, payload))
    await finish(ctx, leased, every)
    return
  }
  // The transaction keeps the job's row locked, so this lease needs no renewing.
  await inTransaction(
    ctx,
    async (tx) => {
      // A request locks a record and then its job, and a job does the reverse. Giving up before
      // PostgreSQL looks for the deadlock makes the job, which is retried, the one that loses.
      await tx.db.execute(sql`set local lock_timeout = '400ms'`)
      if (await finish(tx, leased, every)) await run(tx, payload)
    },
    LONG_WORK
  )
}

async function perform(ctx: Context, definition: Job, leased: LeasedJob): Promise<void> {
  const about = { job: leased.kind, jobId: leased.id, attempts: leased.attempts }
  // Said before the attempt, since one that ends with its server logs nothing.
  if (leased.attempts > FAILURES_BEFORE_ALERT) ctx.log.error(about, 'A job keeps failing')
  try {
    await attempt(ctx, definition, leased)
  } catch (error) {
    ctx.log.error({ err: error, ...about }, 'A job failed')
    await retryAfter(ctx, leased, retryDelay(leased.attempts))
  }
}

function scheduleRecurring(ctx: Context, known: Job[]): Promise<unknown> {
  const rows = known
    .filter(({ every }) => every)
    .map(({ kind }) => ({ kind, key: kind, payload: {}, runAt: ctx.clock.now() }))
  // The insert waits for any of them that another server is running.
  const insert = async ({ db }: Context) => db.insert(jobs).values(rows).onConflictDoNothing()
  return inTransaction(ctx, insert, LONG_WORK)
}

export async function createJobRunner(ctx: Context, known: Job[]): Promise<JobRunner> {
  const byKind = new Map(known.map((definition) => [definition.kind, definition]))
  const lanes: Lane[] = Object.entries(WORKERS).map(([name, size]) => ({
    kinds: known.filter(({ callsOut = 'database' }) => callsOut === name).map(({ kind }) => kind),
    size,
    workers: new Set()
  }))
  let timer: NodeJS.Timeout | undefined
  let isStopping = false

  async function runDue(kinds: string[], onFound?: () => void): Promise<void> {
    while (!isStopping) {
      const leased = await leaseNext(ctx, kinds)
      if (!leased) return
      onFound?.()
      await perform(ctx, byKind.get(leased.kind) as Job, leased)
      await yieldToTimers()
    }
  }

  function addWorker(lane: Lane): void {
    if (!timer || isStopping || lane.workers.size >= lane.size) return
    const worker: Promise<void> = runDue(lane.kinds, () => addWorker(lane))
      .catch((error) => ctx.log.error({ err: error }, 'The job runner cannot reach the database'))
      .finally(() => lane.workers.delete(worker))
    lane.workers.add(worker)
  }

  const poll = (): void => lanes.forEach(addWorker)

  await scheduleRecurring(ctx, known)

  return {
    runDue: () => runDue([...byKind.keys()]),
    wake: (kind) => lanes.filter(({ kinds }) => kinds.includes(kind)).forEach(addWorker),
    start() {
      timer = setInterval(poll, POLL_INTERVAL)
      poll()
    },
    async stop() {
      isStopping = true
      clearInterval(timer)
      await Promise.all(lanes.flatMap(({ workers }) => [...workers]))
    }
  }
}
