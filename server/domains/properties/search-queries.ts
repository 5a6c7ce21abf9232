import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm'

import { DEFAULT_PAGE_SIZE } from '@/contract/paging'
import type { PropertyPin, PropertyType, SearchOrder } from '@/contract/properties'

import type { Context } from '../../context'
import { builtForShape, onlyRow, type Db } from '../../db/database'
import { jsonListOf, ONE_ROW } from '../../db/json'
import { bookings } from '../../db/schema/bookings'
import { properties } from '../../db/schema/properties'
import { isLiveBooking, momentAt } from '../bookings/conditions'
import type { PlaceFilter } from '../places'
import type { CellFilter } from './grid'
import { summaryFields, type Moment, type SummaryRow } from './summaries'

const { placeholder: given } = sql
const { id, title, type, lat, lng, rentMonthly, createdAt, nightlyRate } = properties

const lastDay = sql`case when ${type} = 'mansion' and ${nightlyRate} is not null
  then ${given('moveIn')}::date else ${given('monthEnd')}::date end`

/** What the indexes can check of each filter, under the name of the value that switches it on. */
const conditions = {
  type: sql`${type} = ${given('type')}`,
  types: sql`${type} = any(${given('types')})`,
  minRent: sql`${rentMonthly} >= ${given('minRent')}`,
  maxRent: sql`${rentMonthly} <= ${given('maxRent')}`,
  // Of `= 0` the planner would expect almost no rows, and sort them rather than read in order.
  amenityKeys: sql`(~amenity_bits) & amenity_bits_of(${given('amenityKeys')}) <= 0`,
  verified: sql`${properties.verified}`,
  south: sql`${lat} between ${given('south')} and ${given('north')}
    and ${lng} between ${given('west')} and ${given('east')}`,
  olderThan: sql`(${createdAt}, ${id}) < (${given('olderThan')}, ${given('lastId')})`,
  dearerThan: sql`(${rentMonthly}, ${id}) > (${given('dearerThan')}, ${given('lastId')})`
}

/** What needs the row itself. */
const rowConditions = {
  amenityKeys: sql`${properties.amenityKeys} @> ${given('amenityKeys')}`,
  // The SQL form of the contract's `freeBed`; a test holds the two together.
  moveIn: sql`${properties.status} = 'available' and (
    select count(distinct ${bookings.bed}) from ${bookings}
    where ${bookings.propertyId} = ${id} and ${isLiveBooking()}
      and ${bookings.endDate} >= ${given('moveIn')} and ${bookings.startDate} <= ${lastDay}
  ) < case when ${type} = 'pg' then ${properties.bedrooms} else 1 end`
}

type Condition = keyof typeof conditions | keyof typeof rowConditions
const conditionNames = Object.keys({ ...conditions, ...rowConditions }) as Condition[]

const among = (all: Partial<Record<Condition, SQL>>, active: Condition[]): SQL | undefined =>
  and(...active.map((name) => all[name]))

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

/**
 * The page, with the `carried` columns. Each place is a branch that walks its own index in order, which an OR across them
 * could not. `offset 0` keeps the row's own conditions out of that walk until the rest have passed.
 */
function matches(
  { places, order, limit }: Search,
  active: Condition[],
  carried: SQLWrapper[]
): SQL {
  const ordering = orderings[order]
  const first = sql.raw(`limit ${limit}`)
  const columns = sql.join([...new Set([...carried, createdAt, rentMonthly])], sql`, `)
  const ofRow = among(rowConditions, active)
  const branches = (places.length ? places : [{}]).map((place, index) => {
    const where = and(sql`${properties.listed}`, fits(place, index), among(conditions, active))
    const walk = sql`select ${columns} from ${properties} where ${where} order by ${ordering}`
    if (!ofRow) return sql`(${walk} ${first})`
    return sql`(select * from (${walk} offset 0) as candidate
      where (select ${ofRow} from ${properties} where ${id} = candidate.id) ${first})`
  })
  return sql`from (${sql.join(branches, sql` union `)}) as ${properties} order by ${ordering} ${first}`
}

type PageSql<Row> = (search: Search, active: Condition[]) => SQL<Row[]>

type Finder<Row> = (ctx: Context, search: Search) => Promise<Row[]>

/** Builds a query once for each shape of search, and reuses its plan where one plan suits all. */
function finderOf<Row>(kind: string, pageOf: PageSql<Row>): Finder<Row> {
  const build = (db: Db, search: Search, active: Condition[], name: string) => {
    // Every connection keeps its named plans for good, so only the common shapes get one.
    const reusesPlan =
      search.limit === DEFAULT_PAGE_SIZE + 1 &&
      search.places.length <= 2 &&
      !search.places.some(isCell) &&
      !active.some((name) => PLANNED_AFRESH.includes(name))
    return db
      .select({ rows: pageOf(search, active) })
      .from(ONE_ROW)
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
    return onlyRow(await query.execute(values)).rows
  }
}

export const findSummaries = finderOf<SummaryRow>('summaries', (search, active) =>
  jsonListOf(
    summaryFields,
    sql`from ${properties} where ${id} = any(array(select id ${matches(search, active, [id])}))
      order by ${orderings[search.order]}`
  )
)

/** The cells' indexes hold all of these, so a map's pins need no rows. */
const pinFields = { id, title, lat, lng, rentMonthly }

export const findPins = finderOf<PropertyPin>('pins', (search, active) =>
  jsonListOf(pinFields, matches(search, active, Object.values(pinFields)))
)

export async function hasListingsIn(ctx: Context, places: PlaceFilter[]): Promise<boolean> {
  const criteria = momentAt(ctx.clock.now())
  return (await findPins(ctx, { places, criteria, order: 'newest', limit: 1 })).length > 0
}
