import { and, eq, isNull, lte, or, sql, type Placeholder, type SQL } from 'drizzle-orm'
import type { z } from 'zod'

import { includesAll } from '@/contract/staff'
import { MAX_KEY_LENGTH, type getOutcome } from '@/contract/system'
import { after, DAY, HOUR, MINUTE } from '@/contract/time'

import type { Actor } from '../actor'
import { inTransaction, type Context } from '../context'
import { idempotencyKeys as keys } from '../db/schema/system'
import { prepared, type Placeholders } from '../db/tuned'
import { ApiError, forbidden, invalid } from '../errors'
import { recurringJob } from '../jobs/job'

const KEPT_FOR = 7 * DAY
/** A key with no answer after this long was left by a server that died. */
const ABANDONED_AFTER = MINUTE

export interface KeyedWrite {
  actor: Actor
  method: string
  path: string
  key: string
}

type Outcome = z.input<typeof getOutcome.response>

/** Gives the answer as JSON. */
type Work = (ctx: Context) => Promise<string>

type KeyRow = typeof keys.$inferSelect
type KeyId = Pick<KeyRow, 'userId' | 'route' | 'key'>

function idOf({ actor, method, path, key }: KeyedWrite): KeyId {
  if (!key || key.length > MAX_KEY_LENGTH) {
    throw invalid('Idempotency-Key', `An Idempotency-Key has 1 to ${MAX_KEY_LENGTH} characters`)
  }
  return { userId: actor.id, route: method === 'POST' ? path : `${method} ${path}`, key }
}

const hasId = (id: Record<keyof KeyId, string | Placeholder>): SQL | undefined =>
  and(eq(keys.userId, id.userId), eq(keys.route, id.route), eq(keys.key, id.key))

const isKeyOf = (write: KeyedWrite): SQL | undefined => hasId(idOf(write))

const abandonedBefore = (ctx: Context): Date => after(ctx.clock.now(), -ABANDONED_AFTER)

const lockName = ({ actor, key }: KeyedWrite): string => `${actor.id} ${key}`

/** The key stays taken all the same, so that a repeat does not do the work twice. */
function assertStillHasAccess({ ownerId, manages }: Actor, { staffAccess: then }: KeyRow): void {
  if (!then || (then.ownerId === ownerId && includesAll(manages, then.manages))) return
  throw forbidden('That was done, but your access has changed since')
}

/** The key of a running `commitOnce` is not committed yet, so only its lock shows. */
export async function outcomeOf(ctx: Context, write: KeyedWrite): Promise<Outcome> {
  const [lock] = await ctx.db
    .select({
      isFree: sql<boolean>`pg_try_advisory_xact_lock_shared(hashtextextended(${lockName(write)}, 0))`
    })
    .from(sql`(select) as once`)
  return lock?.isFree ? keptOutcome(ctx, write) : { state: 'running' }
}

async function keptOutcome(ctx: Context, write: KeyedWrite): Promise<Outcome> {
  const [kept] = await ctx.db.select().from(keys).where(isKeyOf(write))
  if (!kept) return { state: 'none' }
  if (!kept.response) return { state: kept.createdAt > abandonedBefore(ctx) ? 'running' : 'none' }
  assertStillHasAccess(write.actor, kept)
  return { state: 'done', answer: kept.response }
}

/** The answer, as JSON, of a write with this key that has finished. */
export async function firstAnswer(ctx: Context, write: KeyedWrite): Promise<string | undefined> {
  const { answer } = await keptOutcome(ctx, write)
  return answer ? JSON.stringify(answer) : undefined
}

interface Claim extends KeyId {
  createdAt: Date
  /** As JSON. */
  staffAccess: string | null
  abandonedBefore: Date
  lockName: string
}

// Every write runs these two, so they are built once.
const claimKey = prepared((db, given: Placeholders<Claim>) => {
  const { userId, route, key } = given
  const claim = {
    createdAt: sql`${given.createdAt}`,
    staffAccess: sql`${given.staffAccess}::text::jsonb`
  }
  return db
    .insert(keys)
    .values({ userId, route, key, ...claim })
    .onConflictDoUpdate({
      target: [keys.userId, keys.route, keys.key],
      set: claim,
      setWhere: and(isNull(keys.response), lte(keys.createdAt, sql`${given.abandonedBefore}`))
    })
    .returning({ lock: sql`pg_advisory_xact_lock(hashtextextended(${given.lockName}, 0))::text` })
})

const storeAnswer = prepared((db, given: Placeholders<KeyId & { answer: string }>) =>
  db
    .update(keys)
    .set({ response: sql`${given.answer}::text::json` })
    .where(hasId(given))
)

/** Takes the key for this request, or gives the answer of the one that already had it. */
async function takeKey(ctx: Context, write: KeyedWrite): Promise<string | undefined> {
  const { role, ownerId, manages } = write.actor
  const taken = await claimKey(ctx, {
    ...idOf(write),
    createdAt: ctx.clock.now(),
    staffAccess: role === 'staff' ? JSON.stringify({ ownerId, manages }) : null,
    abandonedBefore: abandonedBefore(ctx),
    lockName: lockName(write)
  })
  if (taken.length > 0) return undefined
  const answer = await firstAnswer(ctx, write)
  if (answer) return answer
  throw new ApiError(503, 'still_running', 'That is still being done. Try again in a moment.', {
    retryAfterSeconds: 1
  })
}

const keepAnswer = (ctx: Context, write: KeyedWrite, answer: string): Promise<unknown> =>
  storeAnswer(ctx, { ...idOf(write), answer })

/**
 * Commits the work with its key, at most once, and gives the first answer each time. A simultaneous
 * repeat waits its turn; a failure rolls the key back, so that the write can be tried again.
 */
export const commitOnce = (ctx: Context, write: KeyedWrite, work: Work): Promise<string> =>
  inTransaction(ctx, async (tx) => {
    const earlier = await takeKey(tx, write)
    if (earlier) return earlier
    const answer = await work(tx)
    await keepAnswer(tx, write, answer)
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
    await ctx.db.delete(keys).where(isKeyOf(write)).catch(warn)
    throw error
  })
  await keepAnswer(ctx, write, answer).catch(warn)
  return answer
}

/** A person's own answers, and anyone's that quote them. It reads all that are kept. */
export async function forgetAnswersAbout(
  ctx: Context,
  { id, phone }: { id: string; phone: string | null }
): Promise<void> {
  const quoted = [id, phone ?? id].map((word) => sql`strpos(${keys.response}::text, ${word}) > 0`)
  await ctx.db.delete(keys).where(or(eq(keys.userId, id), ...quoted))
}

export const dropOldIdempotencyKeys = recurringJob('idempotency.drop-old', HOUR, async (ctx) => {
  await ctx.db.delete(keys).where(lte(keys.createdAt, after(ctx.clock.now(), -KEPT_FOR)))
})
