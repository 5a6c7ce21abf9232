import { eq, inArray, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { builtOnce, type Db } from '../../db/database'
import { users } from '../../db/schema/accounts'
import { bookings, type BookingRow } from '../../db/schema/bookings'
import { properties, type PropertyRow } from '../../db/schema/properties'
import { found } from '../../errors'

export interface LockedBooking {
  booking: BookingRow
  property: PropertyRow
}

/** The values that a booking must have, such as its tenant's id. Any other is "Not found". */
type Access = Partial<Pick<BookingRow, 'tenantId' | 'ownerId' | 'source'>>

const id = sql.placeholder('id')
const selectBooking = (db: Db) => db.select().from(bookings).where(eq(bookings.id, id))

const bookingById = builtOnce((db) => selectBooking(db).prepare('booking_by_id'))
const bookingForUpdate = builtOnce((db) =>
  selectBooking(db).for('no key update').prepare('lock_booking')
)

const propertyForUpdate = builtOnce((db) =>
  db
    .select()
    .from(properties)
    .where(
      inArray(
        properties.id,
        db.select({ id: bookings.propertyId }).from(bookings).where(eq(bookings.id, id))
      )
    )
    .for('no key update')
    .prepare('lock_property_of_booking')
)

function allowed(rows: BookingRow[], access: Access): BookingRow {
  const names = Object.keys(access) as (keyof Access)[]
  return found(rows.filter((row) => names.every((name) => row[name] === access[name])))
}

export const findBooking = async (ctx: Context, id: string, access: Access): Promise<BookingRow> =>
  allowed(await bookingById(ctx.db).execute({ id }), access)

/** Takes the property's lock, and then the booking's own, which keeps the calendar job off it. */
export async function lockBooking(
  tx: Pick<Context, 'db'>,
  id: string,
  access: Access = {}
): Promise<LockedBooking> {
  const [property, booking] = await Promise.all([
    propertyForUpdate(tx.db).execute({ id }),
    bookingForUpdate(tx.db).execute({ id })
  ])
  return { property: found(property), booking: allowed(booking, access) }
}

const accountForUpdate = builtOnce((db) =>
  db
    .select({ role: users.role, deletedAt: users.deletedAt })
    .from(users)
    .where(eq(users.id, id))
    .for('no key update')
    .prepare('lock_tenant')
)

/** False when the account was deleted, or took another role, while the request waited. */
export async function lockTenant(tx: Context, id: string): Promise<boolean> {
  const [account] = await accountForUpdate(tx.db).execute({ id })
  return account?.role === 'tenant' && !account.deletedAt
}
