import { and, eq, lte, sql } from 'drizzle-orm'

import { after, DAY, HOUR } from '@/contract/time'

import { beforeCommit, inTransaction, type Context } from '../context'
import { builtOnce, onlyRow, placeholders } from '../db/database'
import { idempotencyKeys as keys } from '../db/schema/system'
import { invalid } from '../errors'
import { recurringJob } from '../jobs/job'

const MAX_KEY_LENGTH = 200
const KEPT_FOR = 7 * DAY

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
      .onConflictDoNothing()
      .returning({ key: keys.key })
      .prepare('take_idempotency_key'),
    read: db.select().from(keys).where(thisKey).prepare('read_first_answer'),
    keep: db
      .update(keys)
      .set({ response: sql`${sql.placeholder('answer')}::text::json` })
      .where(thisKey)
      .prepare('keep_first_answer')
  }
})

/**
 * Creates at most once for a key, and gives the first answer as JSON each time. A simultaneous
 * repeat waits on the key's row; a failed create rolls the key back, so that it can be tried again.
 */
export function once(
  ctx: Context,
  { userId, route: url, key }: { userId: string; route: string; key: string },
  create: (tx: Context) => Promise<unknown>
): Promise<string> {
  if (!key || key.length > MAX_KEY_LENGTH) {
    throw invalid('Idempotency-Key', `An Idempotency-Key has 1 to ${MAX_KEY_LENGTH} characters`)
  }
  const values = { userId, route: url.replace(/\?.*/s, ''), key, createdAt: ctx.clock.now() }

  return inTransaction(ctx, async (tx) => {
    const { take, read, keep } = statements(tx.db)
    const isFirst = (await take.execute(values)).length > 0
    if (!isFirst) return JSON.stringify(onlyRow(await read.execute(values)).response)
    const answer = JSON.stringify(await create(tx))
    await beforeCommit(tx, keep.execute({ ...values, answer }))
    return answer
  })
}

export const dropOldIdempotencyKeys = recurringJob('idempotency.drop-old', HOUR, async (ctx) => {
  await ctx.db.delete(keys).where(lte(keys.createdAt, after(ctx.clock.now(), -KEPT_FOR)))
})
