import { and, eq, lte } from 'drizzle-orm'

import { after, DAY, HOUR } from '@/contract/time'

import { inTransaction, type Context } from '../context'
import { onlyRow } from '../db/database'
import { idempotencyKeys as keys } from '../db/schema/system'
import { invalid } from '../errors'
import { recurringJob } from '../jobs/job'

const MAX_KEY_LENGTH = 200
const KEPT_FOR = 7 * DAY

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
  const route = url.replace(/\?.*/s, '')
  const thisKey = and(eq(keys.userId, userId), eq(keys.route, route), eq(keys.key, key))

  return inTransaction(ctx, async (tx) => {
    const taken = await tx.db
      .insert(keys)
      .values({ userId, route, key, createdAt: tx.clock.now() })
      .onConflictDoNothing()
      .returning({ key: keys.key })
    if (!taken.length) {
      return JSON.stringify(onlyRow(await tx.db.select().from(keys).where(thisKey)).response)
    }
    const response = await create(tx)
    await tx.db.update(keys).set({ response }).where(thisKey)
    return JSON.stringify(response)
  })
}

export const dropOldIdempotencyKeys = recurringJob('idempotency.drop-old', HOUR, async (ctx) => {
  await ctx.db.delete(keys).where(lte(keys.createdAt, after(ctx.clock.now(), -KEPT_FOR)))
})
