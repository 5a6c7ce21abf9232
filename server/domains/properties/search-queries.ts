import { and, eq, sql, type SQL } from 'drizzle-orm'

import { DEFAULT_PAGE_SIZE } from '@/contract/paging'
import type { PropertyPin, PropertyType, SearchOrder } from '@/contract/properties'

import type { Context } from '../../context'
import { builtForShape, type Db } from '../../db/database'
import { bookings } from '../../db/schema/bookings'
import { properties } from '../../db/schema/properties'
import { isLiveBooking, momentAt } from '../bookings/conditions'
import type { PlaceFilter } from '../places'
import type { CellFilter } from './grid'
import { summaryRow, type Moment, type SummaryRow } from './summaries'

const { placeholder: given } = sql
const { id, title, type, lat, lng, rentMonthly, createdAt, nightlyRate } = properties

const lastDay = sql`case when ${type} = 'mansion' and ${nightlyRate} is not null
  then ${given('moveIn')}::date else ${given('monthEnd')}::date end`

/** Each filter's condition, under the name of the value that switches it on. */
const conditions = {
  type: sql`${type} = ${given('type')}`,
  types: sql`${type} = any(${given('types')})`,
  minRent: sql`${rentMonthly} >= ${given('minRent')}`,
  maxRent: sql`${rentMonthly} <= ${given('maxRent')}`,
  amenityKeys: sql`${properties.amenityKeys} @> ${given('amenityKeys')}`,
  verified: sql`${properties.verified}`,
  south: sql`${lat} between ${given('south')} and ${given('north')}
    and ${lng} between ${given('west')} and ${given('east')}`,
  // The SQL form of the contract's `freeBed`; a test holds the two together.
  moveIn: sql`${properties.status} = 'available' and (
    select count(distinct ${bookings.bed}) from ${bookings}
    where ${bookings.propertyId} = ${id} and ${isLiveBooking()}
      and ${bookings.endDate} >= ${given('moveIn')} and ${bookings.startDate} <= ${lastDay}
  ) < case when ${type} = 'pg' then ${properties.bedrooms} else 1 end`,
  olderThan: sql`(${createdAt}, ${id}) < (${given('olderThan')}, ${given('lastId')})`,
  dearerThan: sql`(${rentMonthly}, ${id}) > (${given('dearerThan')}, ${given('lastId')})`
}
type Condition = keyof typeof conditions
const conditionNames = Object.keys(conditions) as Condition[]

/** With these, the best index depends on the values, so the query is planned afresh each time. */
const PLANNED_AFRESH: Condition[] = ['types', 'minRent', 'maxRent', 'amenityKeys', 'south']

const orderings: Record<SearchOrder, SQL> = {
  newest: sql`${createdAt} desc, ${id} desc`,
  cheapest: sql`${rentMonthly}, ${id}`
}

export interface Criteria extends Moment {
  type?: PropertyType
  types?: PropertyType[]
  minRent?: number
  maxRent?: number
  amenityKeys?: string[]
  verified?: true
  south?: number
  moveIn?: string
  monthEnd?: string
  olderThan?: string
  dearerThan?: number
  lastId?: string
}

export type Region = PlaceFilter | CellFilter

export interface Search {
  /** A listing must fit one of them. None means anywhere. */
  places: Region[]
  criteria: Criteria
  order: SearchOrder
  limit: number
}

const isCell = (place: Region): place is CellFilter => 'cell' in place

const cellTest = (index: number): SQL => sql`${properties.cell} = ${given(`cell${index}`)}
  and ${properties.latInCell} between ${given(`south${index}`)} and ${given(`north${index}`)}
  and ${properties.lngInCell} between ${given(`west${index}`)} and ${given(`east${index}`)}`

function fits(place: Region, index: number): SQL {
  if (isCell(place)) return cellTest(index)
  const keys = Object.keys(place) as (keyof PlaceFilter)[]
  return and(...keys.map((key) => eq(properties[key], given(key + index)))) ?? sql`true`
}

/** One ordered branch for each place, where an OR across them could use no index's order. */
function matches({ places, order, limit }: Search, active: Condition[]): SQL {
  const placeTests = (places.length ? places : [{}]).map(fits)
  const branches = placeTests.map((inPlace, index) => {
    const overlapping = places.some(isCell) ? [] : placeTests.slice(0, index)
    const notYetListed = overlapping.map((earlier) => sql`(${earlier}) is not true`)
    const filters = active.map((name) => conditions[name])
    return sql`(select * from ${properties}
      where ${and(sql`${properties.listed}`, inPlace, ...notYetListed, ...filters)}
      order by ${orderings[order]} limit ${sql.raw(String(limit))})`
  })
  return sql`(select * from (${sql.join(branches, sql` union all `)}) as ${properties}
    order by ${orderings[order]} limit ${sql.raw(String(limit))}) as ${properties}`
}

type Finder<Row> = (ctx: Context, search: Search) => Promise<Row[]>

/** Builds a query once for each shape of search, and reuses its plan where one plan suits all. */
function finderOf<Row>(kind: string, row: SQL<Row>): Finder<Row> {
  const build = (db: Db, search: Search, active: Condition[], name: string) => {
    // Every connection keeps its named plans for good, so only the common shapes get one.
    const reusesPlan =
      search.limit === DEFAULT_PAGE_SIZE + 1 &&
      search.places.length <= 2 &&
      !search.places.some(isCell) &&
      !active.some((name) => PLANNED_AFRESH.includes(name))
    return db
      .select({ row })
      .from(matches(search, active))
      .orderBy(orderings[search.order])
      .prepare(reusesPlan ? name : '')
  }

  return async ({ db }, search) => {
    const { places, criteria, order, limit } = search
    const active = conditionNames.filter((name) => criteria[name] !== undefined)
    const shape = [kind, order, limit, active, ...places.map(Object.keys)].join('|')
    const query = builtForShape(db, shape, (name) => build(db, search, active, name))

    const values: Record<string, unknown> = { ...criteria }
    places.forEach((place, index) => {
      for (const [key, value] of Object.entries(place)) values[key + index] = value
    })
    return (await query.execute(values)).map((result) => result.row as Row)
  }
}

export const findSummaries = finderOf<SummaryRow>('summaries', summaryRow)

export const findPins = finderOf(
  'pins',
  sql<PropertyPin>`json_build_object(
    'id', ${id}, 'title', ${title}, 'lat', ${lat}, 'lng', ${lng}, 'rentMonthly', ${rentMonthly})`
)

export async function hasListingsIn(ctx: Context, places: PlaceFilter[]): Promise<boolean> {
  const criteria = momentAt(ctx.clock.now())
  return (await findPins(ctx, { places, criteria, order: 'newest', limit: 1 })).length > 0
}
