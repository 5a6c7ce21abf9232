import { and, eq, gte, isNull, lte } from 'drizzle-orm'

import type { Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { bookings } from '../../db/schema/bookings'
import { isLiveBooking } from '../bookings/conditions'
import type { Stay } from '../invitations/queries'

/** Unpaid holds are left out, because the owner is not shown who holds them. */
export async function staysThere(
  ctx: Context,
  phone: string,
  { propertyId, startDate, endDate }: Pick<Stay, 'propertyId' | 'startDate' | 'endDate'>
): Promise<boolean> {
  const overlapping = await ctx.db
    .select({ id: bookings.id })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.tenantId))
    .where(
      and(
        eq(users.phone, phone),
        eq(bookings.propertyId, propertyId),
        isLiveBooking(ctx.clock.now()),
        isNull(bookings.holdExpiresAt),
        lte(bookings.startDate, endDate),
        gte(bookings.endDate, startDate)
      )
    )
    .limit(1)
  return overlapping.length > 0
}
