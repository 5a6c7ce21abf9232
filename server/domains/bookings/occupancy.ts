import { and, count, eq, isNull, ne, or, sql, type SQL } from 'drizzle-orm'

import type { Occupancy } from '@/contract/bookings/income'

import type { Context } from '../../context'
import { isActiveBooking } from '../../db/conditions/bookings'
import { onlyRow } from '../../db/database'
import { bookings } from '../../db/schema/bookings'
import { properties } from '../../db/schema/properties'

const total = (of: SQL, where: SQL): SQL<number> =>
  sql`coalesce(sum(${of}) filter (where ${where}), 0)`.mapWith(Number)

/** A draft counts only while someone lives in it. */
export async function occupancyOf({ db, clock }: Context, ownerId: string): Promise<Occupancy> {
  const residents = db
    .select({ propertyId: bookings.propertyId, people: count().as('people') })
    .from(bookings)
    .where(and(eq(bookings.ownerId, ownerId), isActiveBooking(clock.now())))
    .groupBy(bookings.propertyId)
    .as('residents')
  const share = (capacity: SQL, where: SQL) => ({
    occupied: total(sql`${residents.people}`, where),
    total: total(capacity, where)
  })

  const rows = await db
    .select({
      beds: share(sql`${properties.bedrooms}`, sql`${properties.type} = 'pg'`),
      homes: share(sql`1`, sql`${properties.type} <> 'pg'`)
    })
    .from(properties)
    .leftJoin(residents, eq(residents.propertyId, properties.id))
    .where(
      and(
        eq(properties.ownerId, ownerId),
        isNull(properties.archivedAt),
        or(ne(properties.status, 'draft'), sql`${residents.people} > 0`)
      )
    )
  return onlyRow(rows)
}
