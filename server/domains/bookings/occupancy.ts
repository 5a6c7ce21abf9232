import { and, count, eq, isNull, ne, or, sql, type SQL } from 'drizzle-orm'

import type { Occupancy } from '@/contract/bookings/income'

import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { bookings } from '../../db/schema/bookings'
import { properties } from '../../db/schema/properties'
import { isActiveBooking } from './conditions'

/** A draft counts only while someone lives in it. */
export async function occupancyOf(ctx: Context, ownerId: string): Promise<Occupancy> {
  const residents = ctx.db
    .select({ propertyId: bookings.propertyId, people: count().as('people') })
    .from(bookings)
    .where(and(eq(bookings.ownerId, ownerId), isActiveBooking(ctx.clock.now())))
    .groupBy(bookings.propertyId)
    .as('residents')
  const total = (of: SQL, where: SQL): SQL<number> =>
    sql`coalesce(sum(${of}) filter (where ${where}), 0)`.mapWith(Number)
  const share = (capacity: SQL, where: SQL) => ({
    occupied: total(sql`${residents.people}`, where),
    total: total(capacity, where)
  })

  return onlyRow(
    await ctx.db
      .select({
        beds: share(sql`${properties.bedrooms}`, eq(properties.type, 'pg')),
        homes: share(sql`1`, ne(properties.type, 'pg'))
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
  )
}
