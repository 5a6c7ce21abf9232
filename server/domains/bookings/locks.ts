import { and, eq, type SQL } from 'drizzle-orm'

import type { Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { bookings, type BookingRow } from '../../db/schema/bookings'
import type { PropertyRow } from '../../db/schema/properties'
import { found } from '../../errors'
import { lockListing } from '../properties'

type Connection = Pick<Context, 'db'>

export interface LockedBooking {
  booking: BookingRow
  property: PropertyRow
}

const selectBooking = ({ db }: Connection, id: string, access?: SQL) =>
  db
    .select()
    .from(bookings)
    .where(and(eq(bookings.id, id), access))

/** One that fails `access` is "Not found". */
export const findBooking = async (ctx: Connection, id: string, access?: SQL): Promise<BookingRow> =>
  found(await selectBooking(ctx, id, access))

/** Takes the listing's lock, and then the booking's own, which keeps the status job off it. */
export async function lockBooking(
  tx: Connection,
  id: string,
  access?: SQL
): Promise<LockedBooking> {
  const { propertyId } = found(
    await tx.db
      .select({ propertyId: bookings.propertyId })
      .from(bookings)
      .where(and(eq(bookings.id, id), access))
  )
  const property = await lockListing(tx, propertyId)
  return { property, booking: found(await selectBooking(tx, id).for('no key update')) }
}

/** False when the account was deleted, or took another role, while the request waited. */
export async function lockTenant(tx: Context, id: string | null): Promise<boolean> {
  if (!id) return false
  const [account] = await tx.db
    .select({ role: users.role, deletedAt: users.deletedAt })
    .from(users)
    .where(eq(users.id, id))
    .for('no key update')
  return account?.role === 'tenant' && !account.deletedAt
}
