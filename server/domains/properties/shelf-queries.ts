import { sql, type SQL } from 'drizzle-orm'

import type { SearchOrder } from '@/contract/properties'

import { selecting } from '../../db/json'
import { bookings } from '../../db/schema/bookings'
import { properties } from '../../db/schema/properties'
import { searchEntries as entries } from '../../db/schema/search'
import { keepsBedFromReader } from '../bookings/conditions'

const { shelf, id, createdAt, rentMonthly, lat, lng } = entries

export const given = (name: string, type: string): SQL =>
  sql`${sql.placeholder(name)}::${sql.raw(type)}`

const inputs = {
  shelves: sql`array(select shelf_of(place, type)
    from unnest(${given('places', 'text[]')}) as place, unnest(${given('types', 'text[]')}) as type)`,
  minRent: given('minRent', 'bigint'),
  maxRent: given('maxRent', 'bigint'),
  amenityKeys: given('amenityKeys', 'text[]'),
  amenityBits: sql`amenity_bits_of(${given('amenityKeys', 'text[]')})`,
  verified: given('verified', 'boolean'),
  south: given('south', 'float8'),
  west: given('west', 'float8'),
  north: given('north', 'float8'),
  east: given('east', 'float8'),
  moveIn: given('moveIn', 'date'),
  monthEnd: given('monthEnd', 'date'),
  olderThan: given('olderThan', 'timestamptz'),
  dearerThan: given('dearerThan', 'bigint'),
  lastId: given('lastId', 'uuid'),
  limit: given('limit', 'int'),
  few: given('few', 'int')
}

const wanted = Object.fromEntries(
  Object.keys(inputs).map((name) => [name, sql`wanted.${sql.identifier(name)}`])
) as Record<keyof typeof inputs, SQL>

// `offset 0` hides the values from the planner, which then keeps one plan for all of them.
const wantedRow = sql`(${selecting(inputs)} offset 0) as wanted`

const fitsEntry = sql`${lat} between ${wanted.south} and ${wanted.north}
  and ${lng} between ${wanted.west} and ${wanted.east}
  and ${entries.verified} >= ${wanted.verified}
  and ${entries.amenityBits} & ${wanted.amenityBits} = ${wanted.amenityBits}`

const isInBudget = sql`${rentMonthly} between ${wanted.minRent} and ${wanted.maxRent}`

// In the order of the index by rent, so that no other is chosen.
const firstFewInBudget = sql`(select * from ${entries}
  where ${shelf} = any(${wanted.shelves}) and ${isInBudget}
  order by ${shelf}, ${rentMonthly} limit ${wanted.few}) as ${entries}`

// Only the lowest 16 bits are exact.
const hasAmenities = sql`(${wanted.amenityBits} >> 16 = 0 or ${wanted.amenityKeys} <@ (
  select ${properties.amenityKeys} from ${properties} where ${properties.id} = ${id}))`

// The SQL form of the contract's `freeBed`; a test holds the two together.
const hasFreeBed = sql`(${wanted.moveIn} is null or ${entries.bedsOnOffer} > (
  select count(distinct ${bookings.bed}) from ${bookings}
  where ${bookings.propertyId} = ${id} and ${keepsBedFromReader}
    and ${bookings.endDate} >= ${wanted.moveIn} and ${bookings.startDate} <=
      case when ${entries.isLetByNight} then ${wanted.moveIn} else ${wanted.monthEnd} end))`

interface Walk {
  /** The one row that the runs refer to. */
  preamble: SQL
  key: SQL
  ordering: SQL
  /** Each run of entries to be merged, as its source and `where` clause. */
  runsOver(shelves: SQL[]): SQL[]
}

const isOlder = sql`(${createdAt}, ${id}) < (${wanted.olderThan}, ${wanted.lastId})`
const isNextInBudget = sql`(${rentMonthly}, ${id}) > (${wanted.dearerThan}, ${wanted.lastId})
  and ${rentMonthly} <= ${wanted.maxRent}`

export const walks: Record<SearchOrder, Walk> = {
  // By date, the few homes in a narrow budget lie far apart, so they are found by rent and sorted.
  newest: {
    preamble: sql`${wantedRow}, lateral (select count(*) < ${wanted.few} as is_narrow
      from ${firstFewInBudget}) as budget`,
    key: sql`${createdAt}, ${id}`,
    ordering: sql`${createdAt} desc, ${id} desc`,
    runsOver: (shelves) => [
      sql`${firstFewInBudget} where budget.is_narrow and ${isOlder}`,
      ...shelves.map(
        (each) => sql`${entries} where not budget.is_narrow and ${shelf} = ${each} and ${isOlder}`
      )
    ]
  },
  cheapest: {
    preamble: wantedRow,
    key: sql`${rentMonthly}, ${id}`,
    ordering: sql`${rentMonthly}, ${id}`,
    runsOver: (shelves) =>
      shelves.map((each) => sql`${entries} where ${shelf} = ${each} and ${isNextInBudget}`)
  }
}

/**
 * The entries of a page, from merging that many shelves until it is full. The budget is checked after
 * the merge, or a student's search would read the shelf of mansions to its end. `case` keeps the
 * planner from expecting no rows, and so from sorting them all.
 */
export function mergedPage({ key, ordering, runsOver }: Walk, shelfCount: number): SQL {
  const shelves = Array.from(
    { length: shelfCount },
    (_, index) => sql`${wanted.shelves}[${sql.raw(String(index + 1))}]`
  )
  const runs = runsOver(shelves).map(
    (run) => sql`(select * from ${run} and ${fitsEntry} order by ${ordering})`
  )
  const merged = sql`select distinct on (${key}) *
    from (${sql.join(runs, sql` union all `)}) as ${entries} order by ${ordering}`
  return sql`(select * from (${merged}) as ${entries}
    where case when ${isInBudget} then ${hasFreeBed} and ${hasAmenities} end
    limit ${wanted.limit}) as ${entries}`
}
