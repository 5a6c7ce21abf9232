import { sql, type SQL } from 'drizzle-orm'

import type { Bounds } from '@/contract/map'
import { MAX_PAISE } from '@/contract/money'
import {
  propertyTypes,
  type PropertyPin,
  type PropertyType,
  type SearchOrder
} from '@/contract/properties'

import type { Context } from '../../context'
import { builtForShape, builtOnce, onlyRow } from '../../db/database'
import { jsonListOf, type Fields } from '../../db/json'
import { NIL_ID } from '../../db/paging'
import { properties } from '../../db/schema/properties'
import { searchEntries } from '../../db/schema/search'
import { given, mergedPage, walks } from './shelf-queries'
import type { Region } from './shelves'
import { summaryFields, type Moment, type SummaryRow } from './summaries'

export interface Criteria extends Moment {
  /** Their own unpaid hold does not count against them. */
  readerId?: string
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
function valuesOf({ region: { places, bounds = WORLD }, criteria, limit }: Search) {
  const { now, today, types = propertyTypes, minRent = 0, maxRent = MAX_PAISE } = criteria
  const { olderThan = 'infinity', dearerThan = minRent, lastId = NIL_ID } = criteria
  const hasBudget = minRent > 0 || maxRent < MAX_PAISE
  return {
    now,
    today,
    readerId: criteria.readerId ?? null,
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
    few: hasBudget ? Math.round(200 * Math.sqrt(limit)) : 0
  }
}

/** Each count is a statement for every connection to plan and keep. A spare shelf is empty. */
const roundedUp = (shelfCount: number): number =>
  [1, 4].find((count) => count >= shelfCount) ?? Math.ceil(shelfCount / 16) * 16

const finderOf =
  <Row>(kind: string, fields: Fields, join?: SQL) =>
  async ({ db }: Context, search: Search): Promise<Row[]> => {
    const values = valuesOf(search)
    const shelfCount = roundedUp(values.places.length * values.types.length)
    const query = builtForShape(db, [kind, search.order, shelfCount].join(), (name) => {
      const walk = walks[search.order]
      const page = sql`from ${mergedPage(walk, shelfCount)} ${join} order by ${walk.ordering}`
      return db
        .select({ rows: jsonListOf<Row>(fields, page) })
        .from(walk.preamble)
        .prepare(name)
    })
    return onlyRow(await query.execute(values)).rows
  }

const { id, lat, lng, rentMonthly } = searchEntries

export const findPins = finderOf<PropertyPin>('pins', { id, lat, lng, rentMonthly })

export const findSummaries = finderOf<SummaryRow>(
  'summaries',
  summaryFields,
  sql`join ${properties} on ${properties.id} = ${id}`
)

// Each shelf is one step into an index. `case` keeps the planner from sorting the shelf instead.
const firstInhabited = builtOnce((db) =>
  db
    .select({ position: sql<number>`asked.position::int` })
    .from(
      sql`unnest(${given('places', 'text[]')}) with ordinality as asked (place, position),
        unnest(${given('types', 'text[]')}) as type,
        lateral (select from ${searchEntries} where ${searchEntries.shelf} = shelf_of(place, type)
          and case when ${lat} between ${given('south', 'float8')} and ${given('north', 'float8')}
          and ${lng} between ${given('west', 'float8')} and ${given('east', 'float8')} then true end
          order by ${searchEntries.createdAt} limit 1) as entry`
    )
    .orderBy(sql`asked.position`)
    .limit(1)
    .prepare('first_inhabited_place')
)

/** The index of the first list of places to hold any listing, whatever the filters, or -1. */
export async function firstWithListings(
  { db }: Context,
  lists: string[][],
  bounds = WORLD
): Promise<number> {
  const values = { places: lists.flat(), types: propertyTypes, ...bounds }
  const [first] = await firstInhabited(db).execute(values)
  const listOfEach = lists.flatMap((places, index) => places.map(() => index))
  return (first && listOfEach[first.position - 1]) ?? -1
}
