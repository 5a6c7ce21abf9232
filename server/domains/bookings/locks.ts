import { and, eq, type SQL } from 'drizzle-orm'

import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { users } from '../../db/schema/accounts'
import { bookings, type BookingRow } from '../../db/schema/bookings'
import type { PropertyRow } from '../../db/schema/properties'
import { found } from '../../errors'
import { lockBeds } from './beds'

export interface LockedBooking {
  booking: BookingRow
  property: PropertyRow
}

/** Reads a booking under its property's lock. One that `access` filters out is "Not found". */
export async function lockBooking(tx: Context, id: string, access?: SQL): Promise<LockedBooking> {
  const read = (): Promise<BookingRow[]> =>
    tx.db
      .select()
      .from(bookings)
      .where(and(eq(bookings.id, id), access))
  const property = await lockBeds(tx, found(await read()).propertyId)
  return { property, booking: onlyRow(await read()) }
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
