import { randomUUID } from 'node:crypto'
import { setImmediate as yieldToTimers } from 'node:timers/promises'

import { and, eq, inArray, lte, sql } from 'drizzle-orm'

import { after, HOUR, MINUTE, SECOND } from '@/contract/time'

import { inTransaction, type Context } from '../context'
import { jobs } from '../db/schema/system'
import type { Job } from './job'

const LEASE = MINUTE
const POLL_INTERVAL = SECOND
const WORKERS = 4

type Claimed = typeof jobs.$inferSelect

const retryDelay = (attempts: number): number => Math.min(2 ** attempts * SECOND, HOUR)

export interface JobRunner {
  /** Runs every job that is due, and those that they cause. */
  runDue(): Promise<void>
  start(): void
  wake(): void
  stop(): Promise<void>
}

export async function createJobRunner(ctx: Context, known: Job[]): Promise<JobRunner> {
  const byKind = new Map(known.map((definition) => [definition.kind, definition]))
  const workers = new Set<Promise<void>>()
  let timer: NodeJS.Timeout | undefined
  let isStopping = false

  // The lease is the job's next run time, so a job whose server died simply falls due again.
  async function claim(): Promise<Claimed | undefined> {
    const now = ctx.clock.now()
    const next = ctx.db
      .select({ id: jobs.id })
      .from(jobs)
      .where(and(lte(jobs.runAt, now), inArray(jobs.kind, [...byKind.keys()])))
      .orderBy(jobs.runAt)
      .limit(1)
      .for('update', { skipLocked: true })
    const [claimed] = await ctx.db
      .update(jobs)
      .set({ runAt: after(now, LEASE), leaseId: randomUUID(), attempts: sql`${jobs.attempts} + 1` })
      .where(eq(jobs.id, next))
      .returning()
    return claimed
  }

  async function perform(claimed: Claimed): Promise<void> {
    const { run, every, callsOut } = byKind.get(claimed.kind) as Job
    const stillOurs = and(eq(jobs.id, claimed.id), eq(jobs.leaseId, claimed.leaseId as string))

    const finish = async ({ db }: Context): Promise<boolean> => {
      const statement = every
        ? db.update(jobs).set({ runAt: after(ctx.clock.now(), every), attempts: 0 })
        : db.delete(jobs)
      return (await statement.where(stillOurs).returning()).length > 0
    }

    try {
      if (callsOut) {
        await run(ctx, claimed.payload as never)
        await finish(ctx)
      } else {
        await inTransaction(ctx, async (tx) => {
          // A request locks a record and then its job, and a job does the reverse. Giving up before
          // PostgreSQL looks for the deadlock makes the job, which is retried, the one that loses.
          await tx.db.execute(sql`set local lock_timeout = '400ms'`)
          if (await finish(tx)) await run(tx, claimed.payload as never)
        })
      }
    } catch (error) {
      ctx.log.error({ err: error, job: claimed.kind, attempts: claimed.attempts }, 'A job failed')
      const runAt = after(ctx.clock.now(), retryDelay(claimed.attempts))
      await ctx.db.update(jobs).set({ runAt }).where(stillOurs)
    }
  }

  async function runDue(): Promise<void> {
    while (!isStopping) {
      const claimed = await claim()
      if (!claimed) return
      wake()
      await perform(claimed)
      await yieldToTimers()
    }
  }

  function wake(): void {
    if (!timer || isStopping || workers.size >= WORKERS) return
    const worker: Promise<void> = runDue()
      .catch((error) => ctx.log.error({ err: error }, 'The job runner cannot reach the database'))
      .finally(() => workers.delete(worker))
    workers.add(worker)
  }

  const recurring = known.filter(({ every }) => every)
  await ctx.db
    .insert(jobs)
    .values(recurring.map(({ kind }) => ({ kind, key: kind, payload: {}, runAt: ctx.clock.now() })))
    .onConflictDoNothing()

  return {
    runDue,
    wake,
    start() {
      timer = setInterval(wake, POLL_INTERVAL)
      wake()
    },
    async stop() {
      isStopping = true
      clearInterval(timer)
      await Promise.all(workers)
    }
  }
}
