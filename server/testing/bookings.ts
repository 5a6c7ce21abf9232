import { addDays, dayOf } from '@/contract/time'

import { bookings } from '../db/schema/bookings'

/** An active booking, written straight to the database. In a PG, give each resident their `bed`. */
export async function addBooking(server, listing, tenant, fields = {}) {
  const today = dayOf(server.clock.now())
  const [booking] = await server.ctx.db
    .insert(bookings)
    .values({
      propertyId: listing.id,
      ownerId: listing.ownerId,
      tenantId: tenant.id,
      startDate: addDays(today, -30),
      endDate: addDays(today, 150),
      unit: 'month',
      quantity: 6,
      rent: listing.rentMonthly,
      deposit: listing.deposit,
      total: listing.rentMonthly * 6 + listing.deposit,
      status: 'active',
      bed: 1,
      holdsBed: true,
      createdAt: server.clock.now(),
      ...fields
    })
    .returning()
  return booking
}
