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

async function runOnce(ctx: Context, write: KeyedWrite, work: Work): Promise<string> {
  const values = valuesFor(ctx, write)
  const { take, keep } = statements(ctx.db)
  if ((await take.execute(values)).length === 0) {
    const answer = await firstAnswer(ctx, write)
    if (answer) return answer
    throw new ApiError(503, 'still_running', 'That is still being done. Try again in a moment.', {
      retryAfterSeconds: 1
    })
  }
  const answer = await work(ctx)
  await beforeCommit(ctx, keep.execute({ ...values, answer }))
  return answer
}

/**
 * Creates at most once for a key, and gives the first answer each time. A simultaneous repeat waits
 * its turn; a failed create rolls the key back, so that it can be tried again.
 */
export const createOnce = (ctx: Context, write: KeyedWrite, work: Work): Promise<string> =>
  inTransaction(ctx, async (tx) => {
    await tx.db.execute(sql`select pg_advisory_xact_lock(${lockName(write)})`)
    return runOnce(tx, write, work)
  })

/**
 * The same for any other write, with no transaction around it: one may call Razorpay, or count a
 * wrong code and then refuse.
 */
export const actOnce = (ctx: Context, write: KeyedWrite, work: Work): Promise<string> =>
  runOnce(ctx, write, () =>
    work(ctx).catch(async (error: unknown) => {
      await statements(ctx.db).release.execute(valuesFor(ctx, write))
      throw error
    })
  )

export const dropOldIdempotencyKeys = recurringJob('idempotency.drop-old', HOUR, async (ctx) => {
  await ctx.db.delete(keys).where(lte(keys.createdAt, after(ctx.clock.now(), -KEPT_FOR)))
})
