import { sql, type SQL } from 'drizzle-orm'

import type { Bounds } from '@/contract/map'
import { MAX_PAISE } from '@/contract/money'
import { propertyTypes, type PropertyType, type SearchOrder } from '@/contract/properties'

import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { NIL_ID } from '../../db/paging'
import { properties } from '../../db/schema/properties'
import { searchEntries } from '../../db/schema/search'
import {
  jsonListOf,
  prepared,
  preparedByShape,
  type Fields,
  type JsonRow,
  type Placeholders
} from '../../db/tuned'
import { summaryFields, type Reader } from '../properties'
import type { Region } from './regions'
import { mergedPage, scanPlans, type SearchValues } from './scan-plans'

export interface Criteria extends Reader {
  types?: readonly PropertyType[]
  minRent?: number
  maxRent?: number
  amenityKeys?: string[]
  verified?: boolean
  moveIn?: string
  monthEnd?: string
  olderThan?: string
  dearerThan?: number
  lastId?: string
}

interface Search {
  region: Region
  criteria: Criteria
  order: SearchOrder
  limit: number
}

const WORLD: Bounds = { south: -90, west: -180, north: 90, east: 180 }

/** Every search has every condition, so a filter that is off gets a value that all listings pass. */
function valuesOf({ region: { places, bounds = WORLD }, criteria, limit }: Search): SearchValues {
  const { now, today, types = propertyTypes, minRent = 0, maxRent = MAX_PAISE } = criteria
  const { olderThan = 'infinity', dearerThan = minRent, lastId = NIL_ID } = criteria
  const hasBudget = minRent > 0 || maxRent < MAX_PAISE
  return {
    now,
    today,
    readerId: criteria.readerId,
    places,
    types,
    minRent,
    maxRent,
    amenityKeys: criteria.amenityKeys ?? [],
    verified: criteria.verified ?? false,
    ...bounds,
    moveIn: criteria.moveIn ?? null,
    monthEnd: criteria.monthEnd ?? null,
    olderThan,
    dearerThan: Math.max(dearerThan, minRent),
    lastId: dearerThan < minRent ? NIL_ID : lastId,
    limit,
    // In a large city, sorting this many homes costs about as much as finding a page of them by date.
    narrowBelow: hasBudget ? Math.round(200 * Math.sqrt(limit)) : 0
  }
}

/** Each count is a statement for every connection to plan and keep. A spare bucket is empty. */
const roundedUp = (bucketCount: number): number =>
  [1, 4].find((count) => count >= bucketCount) ?? Math.ceil(bucketCount / 16) * 16

interface Shape {
  order: SearchOrder
  bucketCount: number
}

function finderOf<F extends Fields>(
  fieldsOf: (values: Placeholders<SearchValues>) => F,
  join?: SQL
): (ctx: Context, search: Search) => Promise<JsonRow<F>[]> {
  const find = preparedByShape((db, values: Placeholders<SearchValues>, shape: Shape) => {
    const scanPlan = scanPlans[shape.order]
    const page = mergedPage(scanPlan, shape.bucketCount, values)
    const source = sql`from ${page} ${join} order by ${scanPlan.ordering}`
    return db.select({ rows: jsonListOf(fieldsOf(values), source) }).from(scanPlan.inputs(values))
  })
  return async (ctx, search) => {
    const values = valuesOf(search)
    const bucketCount = roundedUp(values.places.length * values.types.length)
    return onlyRow(await find(ctx, { order: search.order, bucketCount }, values)).rows
  }
}

const { searchBucket, id, lat, lng, rentMonthly } = searchEntries

export const findPins = finderOf(() => ({ id, lat, lng, rentMonthly }))

export const findSummaries = finderOf(
  summaryFields,
  sql`join ${properties} on ${properties.id} = ${id}`
)

type PlaceValues = Pick<SearchValues, 'places' | 'types' | keyof Bounds>

// Each bucket is one step into an index. `case` keeps the planner from sorting the bucket instead.
const firstPlaceWithListings = prepared((db, values: Placeholders<PlaceValues>) =>
  db
    .select({ position: sql<number>`asked.position::int` })
    .from(
      sql`unnest(${values.places}::text[]) with ordinality as asked (place, position),
        unnest(${values.types}::text[]) as type,
        lateral (select from ${searchEntries} where ${searchBucket} = search_bucket_of(place, type)
          and case when ${lat} between ${values.south}::float8 and ${values.north}::float8
          and ${lng} between ${values.west}::float8 and ${values.east}::float8 then true end
          order by ${searchEntries.createdAt} limit 1) as entry`
    )
    .orderBy(sql`asked.position`)
    .limit(1)
)

/** The index of the first list of places to hold any listing, whatever the filters, or -1. */
export async function firstWithListings(
  ctx: Context,
  lists: string[][],
  bounds = WORLD
): Promise<number> {
  const values = { places: lists.flat(), types: propertyTypes, ...bounds }
  const [first] = await firstPlaceWithListings(ctx, values)
  const listOfEach = lists.flatMap((places, index) => places.map(() => index))
  return (first && listOfEach[first.position - 1]) ?? -1
}
