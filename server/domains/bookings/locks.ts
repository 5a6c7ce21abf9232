import { and, eq, type SQL } from 'drizzle-orm'

import type { Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { bookings, type BookingRow } from '../../db/schema/bookings'
import type { PropertyRow } from '../../db/schema/properties'
import { found } from '../../errors'
import { lockBeds } from './beds'

export interface LockedBooking {
  booking: BookingRow
  property: PropertyRow
}

/** A booking that `access` filters out is "Not found". */
export const findBooking = async (ctx: Context, id: string, access?: SQL): Promise<BookingRow> =>
  found(
    await ctx.db
      .select()
      .from(bookings)
      .where(and(eq(bookings.id, id), access))
  )

/** Reads a booking under its property's lock. */
export async function lockBooking(tx: Context, id: string, access?: SQL): Promise<LockedBooking> {
  const property = await lockBeds(tx, (await findBooking(tx, id, access)).propertyId)
  return { property, booking: await findBooking(tx, id) }
}

/** False when the account was deleted, or took another role, while the request waited. */
export async function lockTenant(tx: Context, id: string): Promise<boolean> {
  const [account] = await tx.db
    .select({ role: users.role, deletedAt: users.deletedAt })
    .from(users)
    .where(eq(users.id, id))
    .for('no key update')
  return account?.role === 'tenant' && !account.deletedAt
}
