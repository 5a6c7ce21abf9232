import { sql, type SQL } from 'drizzle-orm'

import type { Bounds } from '@/contract/map'
import type { PropertyType, SearchOrder } from '@/contract/properties'

import { keepsBedFromReader } from '../../db/conditions/bookings'
import { bookings } from '../../db/schema/bookings'
import { properties } from '../../db/schema/properties'
import { searchEntries as entries } from '../../db/schema/search'
import { selecting, type Placeholders } from '../../db/tuned'
import type { Reader } from '../properties'

// A search bucket holds the entries of one type of home in one place, indexed by date and by rent.

export interface SearchValues extends Reader, Bounds {
  places: string[]
  types: readonly PropertyType[]
  minRent: number
  maxRent: number
  amenityKeys: string[]
  verified: boolean
  moveIn: string | null
  monthEnd: string | null
  olderThan: string
  dearerThan: number
  lastId: string
  limit: number
  /** A budget that fits fewer homes than this is narrow. */
  narrowBelow: number
}

type Values = Placeholders<SearchValues>

const { searchBucket, id, createdAt, rentMonthly, lat, lng } = entries

const inputsOf = (values: Values) => ({
  buckets: sql`array(select search_bucket_of(place, type)
    from unnest(${values.places}::text[]) as place, unnest(${values.types}::text[]) as type)`,
  minRent: sql`${values.minRent}::bigint`,
  maxRent: sql`${values.maxRent}::bigint`,
  amenityKeys: sql`${values.amenityKeys}::text[]`,
  amenityBits: sql`amenity_bits_of(${values.amenityKeys}::text[])`,
  verified: sql`${values.verified}::boolean`,
  south: sql`${values.south}::float8`,
  west: sql`${values.west}::float8`,
  north: sql`${values.north}::float8`,
  east: sql`${values.east}::float8`,
  moveIn: sql`${values.moveIn}::date`,
  monthEnd: sql`${values.monthEnd}::date`,
  olderThan: sql`${values.olderThan}::timestamptz`,
  dearerThan: sql`${values.dearerThan}::bigint`,
  lastId: sql`${values.lastId}::uuid`,
  limit: sql`${values.limit}::int`,
  narrowBelow: sql`${values.narrowBelow}::int`
})

// `offset 0` hides the values from the planner, which then keeps one plan for all of them.
const inputRow = (values: Values): SQL => sql`(${selecting(inputsOf(values))} offset 0) as input`

const input = (name: keyof ReturnType<typeof inputsOf>): SQL => sql`input.${sql.identifier(name)}`

const passesEntryFilters = sql`${lat} between ${input('south')} and ${input('north')}
  and ${lng} between ${input('west')} and ${input('east')}
  and ${entries.verified} >= ${input('verified')}
  and ${entries.amenityBits} & ${input('amenityBits')} = ${input('amenityBits')}`

const isInBudget = sql`${rentMonthly} between ${input('minRent')} and ${input('maxRent')}`

// In the order of the index by rent, so that no other is chosen.
const firstFewInBudget = sql`(select * from ${entries}
  where ${searchBucket} = any(${input('buckets')}) and ${isInBudget}
  order by ${searchBucket}, ${rentMonthly} limit ${input('narrowBelow')}) as ${entries}`

// Only the lowest 16 bits are exact.
const hasAmenities = sql`(${input('amenityBits')} >> 16 = 0 or ${input('amenityKeys')} <@ (
  select ${properties.amenityKeys} from ${properties} where ${properties.id} = ${id}))`

// The SQL form of the contract's `freeBed`; a test holds the two together.
const hasFreeBed = (values: Values): SQL =>
  sql`(${input('moveIn')} is null or ${entries.bedsOnOffer} > (
    select count(distinct ${bookings.bed}) from ${bookings}
    where ${bookings.propertyId} = ${id} and ${keepsBedFromReader(values)}
      and ${bookings.endDate} >= ${input('moveIn')} and ${bookings.startDate} <=
        case when ${entries.isLetByNight} then ${input('moveIn')} else ${input('monthEnd')} end))`

/** How the buckets are read for one sort order. */
interface ScanPlan {
  /** The one row that the scans refer to. */
  inputs(values: Values): SQL
  key: SQL
  ordering: SQL
  /** Each scan to be merged, as its source and `where` clause. */
  scansOf(buckets: SQL[]): SQL[]
}

const isOlder = sql`(${createdAt}, ${id}) < (${input('olderThan')}, ${input('lastId')})`
const isNextInBudget = sql`(${rentMonthly}, ${id}) > (${input('dearerThan')}, ${input('lastId')})
  and ${rentMonthly} <= ${input('maxRent')}`

export const scanPlans: Record<SearchOrder, ScanPlan> = {
  // By date, the few homes in a narrow budget lie far apart, so they are found by rent and sorted.
  newest: {
    inputs: (values) => sql`${inputRow(values)}, lateral (
      select count(*) < ${input('narrowBelow')} as is_narrow from ${firstFewInBudget}) as budget`,
    key: sql`${createdAt}, ${id}`,
    ordering: sql`${createdAt} desc, ${id} desc`,
    scansOf: (buckets) => [
      sql`${firstFewInBudget} where budget.is_narrow and ${isOlder}`,
      ...buckets.map(
        (each) =>
          sql`${entries} where not budget.is_narrow and ${searchBucket} = ${each} and ${isOlder}`
      )
    ]
  },
  cheapest: {
    inputs: inputRow,
    key: sql`${rentMonthly}, ${id}`,
    ordering: sql`${rentMonthly}, ${id}`,
    scansOf: (buckets) =>
      buckets.map((each) => sql`${entries} where ${searchBucket} = ${each} and ${isNextInBudget}`)
  }
}

/**
 * The entries of a page, from merging that many buckets until it is full. The budget is checked after
 * the merge, or a search with a low one would read the mansions' bucket to its end. `case` keeps the
 * planner from expecting no rows, and so from sorting them all.
 */
export function mergedPage(scanPlan: ScanPlan, bucketCount: number, values: Values): SQL {
  const { key, ordering, scansOf } = scanPlan
  const buckets = Array.from(
    { length: bucketCount },
    (_, index) => sql`${input('buckets')}[${sql.raw(String(index + 1))}]`
  )
  const scans = scansOf(buckets).map(
    (scan) => sql`(select * from ${scan} and ${passesEntryFilters} order by ${ordering})`
  )
  const merged = sql`select distinct on (${key}) *
    from (${sql.join(scans, sql` union all `)}) as ${entries} order by ${ordering}`
  return sql`(select * from (${merged}) as ${entries}
    where case when ${isInBudget} then ${hasFreeBed(values)} and ${hasAmenities} end
    limit ${input('limit')}) as ${entries}`
}
