import { and, eq, gt, sql } from 'drizzle-orm'

import { holdRefusal, nextHoldAt, type PastHold } from '@/contract/bookings/holds'
import { after, DAY, SECOND } from '@/contract/time'

import type { Context } from '../../context'
import { builtOnce } from '../../db/database'
import { bookings, type BookingRow } from '../../db/schema/bookings'
import { ApiError } from '../../errors'

type Holder = Pick<BookingRow, 'propertyId' | 'tenantId'>

const holdsSince = builtOnce((db) => {
  const { propertyId, tenantId, createdAt, heldUntil, releasedAt } = bookings
  return db
    .select({ createdAt, heldUntil, releasedAt })
    .from(bookings)
    .where(
      and(
        eq(propertyId, sql.placeholder('propertyId')),
        eq(tenantId, sql.placeholder('tenantId')),
        gt(heldUntil, sql`${sql.placeholder('since')}`)
      )
    )
    .prepare('holds_at_property')
})

export async function nextHoldOf(ctx: Context, holder: Holder): Promise<Date | null> {
  const now = ctx.clock.now()
  const since = after(now, -DAY).toISOString()
  return nextHoldAt((await holdsSince(ctx.db).execute({ ...holder, since })) as PastHold[], now)
}

/** The property must be locked. */
export async function requireHoldTimeLeft(tx: Context, holder: Holder): Promise<void> {
  const next = await nextHoldOf(tx, holder)
  if (!next) return
  const retryAfterSeconds = Math.ceil((+next - +tx.clock.now()) / SECOND)
  throw new ApiError(409, 'hold_limit', holdRefusal(next), { retryAfterSeconds })
}
