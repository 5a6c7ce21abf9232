import { and, eq, lte, sql, type SQL } from 'drizzle-orm'
import type { z } from 'zod'

import { MAX_KEY_LENGTH, type getOutcome } from '@/contract/system'
import { after, DAY, HOUR, MINUTE } from '@/contract/time'

import { beforeCommit, inTransaction, type Context } from '../context'
import { builtOnce, placeholders } from '../db/database'
import { idempotencyKeys as keys } from '../db/schema/system'
import { ApiError, invalid } from '../errors'
import { recurringJob } from '../jobs/job'

const KEPT_FOR = 7 * DAY
/** A key with no answer after this long was left by a server that died. */
const ABANDONED_AFTER = MINUTE

export interface KeyedWrite {
  userId: string
  method: string
  path: string
  key: string
}

type Outcome = z.input<typeof getOutcome.response>

/** Gives the answer as JSON. */
type Work = (ctx: Context) => Promise<string>

const statements = builtOnce((db) => {
  const given = placeholders('userId', 'route', 'key', 'createdAt')
  const thisKey = and(
    eq(keys.userId, given.userId),
    eq(keys.route, given.route),
    eq(keys.key, given.key)
  )
  return {
    take: db
      .insert(keys)
      .values(given)
      .onConflictDoUpdate({
        target: [keys.userId, keys.route, keys.key],
        set: { createdAt: sql`excluded.created_at` },
        setWhere: sql`${keys.response} is null and ${keys.createdAt} <= ${sql.placeholder('abandonedAt')}`
      })
      .returning({ key: keys.key })
      .prepare('take_idempotency_key'),
    read: db.select().from(keys).where(thisKey).prepare('read_first_answer'),
    keep: db
      .update(keys)
      .set({ response: sql`${sql.placeholder('answer')}::text::json` })
      .where(thisKey)
      .prepare('keep_first_answer'),
    release: db.delete(keys).where(thisKey).prepare('release_idempotency_key')
  }
})

function valuesFor(ctx: Context, { userId, method, path, key }: KeyedWrite) {
  if (!key || key.length > MAX_KEY_LENGTH) {
    throw invalid('Idempotency-Key', `An Idempotency-Key has 1 to ${MAX_KEY_LENGTH} characters`)
  }
  const createdAt = ctx.clock.now()
  const route = method === 'POST' ? path : `${method} ${path}`
  return {
    userId,
    route,
    key,
    createdAt,
    abandonedAt: after(createdAt, -ABANDONED_AFTER).toISOString()
  }
}

const lockName = ({ userId, key }: KeyedWrite): SQL =>
  sql`hashtextextended(${`${userId} ${key}`}, 0)`

/** A running create's key is not committed yet, so only its lock shows. */
export async function outcomeOf(ctx: Context, write: KeyedWrite): Promise<Outcome> {
  const [lock] = await ctx.db
    .select({ isFree: sql<boolean>`pg_try_advisory_xact_lock_shared(${lockName(write)})` })
    .from(sql`(select) as once`)
  return lock?.isFree ? keptOutcome(ctx, write) : { state: 'running' }
}

async function keptOutcome(ctx: Context, write: KeyedWrite): Promise<Outcome> {
  const values = valuesFor(ctx, write)
  const [kept] = await statements(ctx.db).read.execute(values)
  if (kept?.response) return { state: 'done', answer: kept.response }
  return { state: kept && kept.createdAt > new Date(values.abandonedAt) ? 'running' : 'none' }
}

/** The answer, as JSON, of a write with this key that has finished. */
export async function firstAnswer(ctx: Context, write: KeyedWrite): Promise<string | undefined> {
  const { answer } = await keptOutcome(ctx, write)
  return answer ? JSON.stringify(answer) : undefined
}

/** Takes the key for this request, or gives the answer of the one that already had it. */
async function takeKey(ctx: Context, write: KeyedWrite): Promise<string | undefined> {
  if ((await statements(ctx.db).take.execute(valuesFor(ctx, write))).length > 0) return undefined
  const answer = await firstAnswer(ctx, write)
  if (answer) return answer
  throw new ApiError(503, 'still_running', 'That is still being done. Try again in a moment.', {
    retryAfterSeconds: 1
  })
}

const keepAnswer = (ctx: Context, write: KeyedWrite, answer: string): Promise<unknown> =>
  statements(ctx.db).keep.execute({ ...valuesFor(ctx, write), answer })

/**
 * Creates at most once for a key, and gives the first answer each time. A simultaneous repeat waits
 * its turn; a failed create rolls the key back, so that it can be tried again.
 */
export const createOnce = (ctx: Context, write: KeyedWrite, work: Work): Promise<string> =>
  inTransaction(ctx, async (tx) => {
    await tx.db.execute(sql`select pg_advisory_xact_lock(${lockName(write)})`)
    const earlier = await takeKey(tx, write)
    if (earlier) return earlier
    const answer = await work(tx)
    await beforeCommit(tx, keepAnswer(tx, write, answer))
    return answer
  })

/**
 * The same for any other write, with no transaction around it: one may call Razorpay, or count a
 * wrong code and then refuse.
 */
export async function actOnce(ctx: Context, write: KeyedWrite, work: Work): Promise<string> {
  const earlier = await takeKey(ctx, write)
  if (earlier) return earlier
  // The caller must hear what became of the work, even if the database is by then too busy.
  const warn = (error: unknown): void => ctx.log.warn({ err: error }, 'A key was left running')
  const answer = await work(ctx).catch(async (error: unknown) => {
    await statements(ctx.db).release.execute(valuesFor(ctx, write)).catch(warn)
    throw error
  })
  await keepAnswer(ctx, write, answer).catch(warn)
  return answer
}

export const dropOldIdempotencyKeys = recurringJob('idempotency.drop-old', HOUR, async (ctx) => {
  await ctx.db.delete(keys).where(lte(keys.createdAt, after(ctx.clock.now(), -KEPT_FOR)))
})
