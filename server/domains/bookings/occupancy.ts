import { and, count, eq, isNull, ne, or, sql, type SQL } from 'drizzle-orm'

import type { Occupancy } from '@/contract/bookings/income'

import type { Context } from '../../context'
import { builtOnce, onlyRow } from '../../db/database'
import { bookings } from '../../db/schema/bookings'
import { properties } from '../../db/schema/properties'
import { isActiveBooking, momentAt } from './conditions'

const total = (of: SQL, where: SQL): SQL<number> =>
  sql`coalesce(sum(${of}) filter (where ${where}), 0)`.mapWith(Number)

const occupancy = builtOnce((db) => {
  const ownerId = sql.placeholder('ownerId')
  const residents = db
    .select({ propertyId: bookings.propertyId, people: count().as('people') })
    .from(bookings)
    .where(and(eq(bookings.ownerId, ownerId), isActiveBooking()))
    .groupBy(bookings.propertyId)
    .as('residents')
  const share = (capacity: SQL, where: SQL) => ({
    occupied: total(sql`${residents.people}`, where),
    total: total(capacity, where)
  })

  return db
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
    .prepare('occupancy')
})

/** A draft counts only while someone lives in it. */
export const occupancyOf = async (ctx: Context, ownerId: string): Promise<Occupancy> =>
  onlyRow(await occupancy(ctx.db).execute({ ownerId, ...momentAt(ctx.clock.now()) }))
