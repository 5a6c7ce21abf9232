import { and, eq, gt } from 'drizzle-orm'

import { holdRefusal, nextHoldAt, type PastHold } from '@/contract/bookings/holds'
import { after, DAY, SECOND } from '@/contract/time'

import type { Context } from '../../context'
import { bookings } from '../../db/schema/bookings'
import { ApiError } from '../../errors'

type Holder = Record<'propertyId' | 'tenantId', string>

export async function nextHoldOf(ctx: Context, holder: Holder): Promise<Date | null> {
  const now = ctx.clock.now()
  const { propertyId, tenantId, createdAt, heldUntil, releasedAt } = bookings
  const holds = await ctx.db
    .select({ createdAt, heldUntil, releasedAt })
    .from(bookings)
    .where(
      and(
        eq(propertyId, holder.propertyId),
        eq(tenantId, holder.tenantId),
        gt(heldUntil, after(now, -DAY))
      )
    )
  return nextHoldAt(
    holds.filter((hold): hold is PastHold => hold.heldUntil !== null),
    now
  )
}

/** The property must be locked. */
export async function requireHoldTimeLeft(tx: Context, holder: Holder): Promise<void> {
  const next = await nextHoldOf(tx, holder)
  if (!next) return
  const retryAfterSeconds = Math.ceil((+next - +tx.clock.now()) / SECOND)
  throw new ApiError(409, 'hold_limit', holdRefusal(next), { retryAfterSeconds })
}
