import { sql, type SQL } from 'drizzle-orm'
import omit from 'lodash/omit'
import { z } from 'zod'

import type { Json } from '@/contract/endpoint'
import type { Page } from '@/contract/paging'
import { after, DAY, instantAt } from '@/contract/time'
import type { VisitQuery } from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { onlyRow, type Db } from '../../db/database'
import { cursorId, cursorInstant, NIL_ID, readCursor, toPage } from '../../db/paging'
import { properties } from '../../db/schema/properties'
import { visits } from '../../db/schema/visits'
import { jsonOf, ONE_ROW, preparedByShape, rowReader, type Placeholders } from '../../db/tuned'
import { inScope, preparedScope, splitScope, type ScopeShape, type ScopeValues } from './access'
import { visitColumns } from './change-queries'
import { surroundings, type VisitRecord } from './record-queries'
import { placeColumns, type Place } from './schedule-queries'
import { BOOKKEEPING } from './states'

const { status, liveUntil, listedUntil, slotStart } = visits

/** Backup times span a fortnight, and a request that expires is listed for two days more. */
const LONGEST_LISTED = 16 * DAY

/** A list is one or more sections, each with an order of its own. */
const ORDERS = {
  pending: 'asc',
  confirmed: 'asc',
  ended: 'desc',
  declined: 'desc',
  cancelled: 'desc',
  done: 'desc',
  upcoming: 'asc',
  past: 'desc',
  day: 'asc'
} as const
type Section = keyof typeof ORDERS

interface Values extends ScopeValues {
  readerId: string
  /** The properties to read, when the shape `wantsSome`. */
  wanted: string[]
  now: Date
  dayEnd: Date
  limit: number
  /** Where the first section starts. The others start at their beginning. */
  afterStart: Date | string
  afterId: string
  earliest: Date
}

interface Shape extends ScopeShape {
  isManager: boolean
  wantsSome: boolean
  sections: Section[]
}

/** What `asOf` makes of a stored status, in SQL. */
function conditions(
  { side, isManager }: Shape,
  values: Placeholders<Values>
): Record<Section, SQL> {
  const { now, dayEnd, readerId } = values
  const pending = sql`(${status} = 'pending' and ${liveUntil} > ${now})`
  const confirmed = sql`(${status} = 'confirmed' and ${liveUntil} > ${now})`
  const ended = sql`(${status} not in ('pending', 'confirmed') or ${liveUntil} <= ${now})`
  const isTenant = side === 'tenant'
  return {
    pending,
    confirmed,
    ended,
    declined: sql`${status} = 'declined'`,
    cancelled: sql`${status} in ('cancelled', 'pending') and ${ended}`,
    done: sql`${status} in ('confirmed', 'done') and ${ended}`,
    upcoming: isTenant ? sql`${listedUntil} > ${now}` : sql`(${pending} or ${confirmed})`,
    past: isTenant ? sql`${listedUntil} <= ${now}` : ended,
    day: sql`${status} in ('confirmed', 'done') and ${slotStart} < ${dayEnd}
      and ${isManager ? sql`${visits.hostId} = ${readerId}` : sql`true`}`
  }
}

const shownColumns = omit(visitColumns, BOOKKEEPING)

/** A summary takes nothing from the history of a request that still waits. */
const history = sql`case when ${status} = 'pending' then '[]' else ${visits.history} end`

const place = sql<Place>`(
  select ${jsonOf(placeColumns)} from ${properties} where ${properties.id} = ${visits.propertyId})`

function sectionQuery(shape: Shape, values: Placeholders<Values>, section: Section): SQL {
  const { wantsSome, sections } = shape
  const scope = preparedScope(shape, values)
  const isAscending = ORDERS[section] === 'asc'
  const direction = sql.raw(ORDERS[section])
  const firstPage = sql`order by ${slotStart} ${direction}, ${visits.id} ${direction}
    limit ${values.limit}`

  // It must be the only bound on its side: given two, PostgreSQL may start from the further one.
  const isBeyondCursor = sql`(${slotStart}, ${visits.id}) ${sql.raw(isAscending ? '>' : '<')}
    (${values.afterStart}::timestamptz, ${values.afterId}::uuid)`
  const fromBeginning = isAscending ? sql`${slotStart} >= ${values.earliest}` : sql`true`
  const isListed = sql`${conditions(shape, values)[section]}
    and ${section === sections[0] ? isBeyondCursor : fromBeginning}`

  // Each property gives its own first page, so that the owner's other visits are never read.
  // `is true` keeps the planner off the owner's index.
  const source = wantsSome
    ? sql`(
        select visits.* from unnest((select ${values.wanted}::uuid[])) as wanted (id), lateral (
          select * from ${visits}
          where ${visits.propertyId} = wanted.id and (${inScope(scope)}) is true and ${isListed}
          ${firstPage}) as visits
        ${firstPage}) as visits`
    : sql`${visits} where ${inScope(scope)} and ${isListed}`
  const record = jsonOf({
    ...shownColumns,
    history,
    ...surroundings(scope, values.now),
    place,
    section: sql`${section}::text`
  })
  return sql`(select ${record} as record from ${source} ${firstPage})`
}

/** A section is read only when those before it leave room on the page. */
const readPage = preparedByShape((db: Db, values: Placeholders<Values>, shape: Shape) => {
  const parts = shape.sections.map((section) => sectionQuery(shape, values, section))
  const records = sql<Json<VisitRecord & { section: Section }>[]>`to_json(array(
    select record from (${sql.join(parts, sql` union all `)}) as sections limit ${values.limit}))`
  return db.select({ records }).from(ONE_ROW)
})

const withDates = rowReader(shownColumns)

function sectionsOf({ status, view, date }: VisitQuery): [Section, ...Section[]] {
  const only = date ? 'day' : (status ?? view)
  return only ? [only] : ['pending', 'confirmed', 'ended']
}

export async function pageOfRecords(
  ctx: Context,
  actor: Actor,
  query: VisitQuery
): Promise<Page<VisitRecord>> {
  const { date, limit, propertyId } = query
  const now = ctx.clock.now()
  const earliest = date ? instantAt(date) : after(now, -LONGEST_LISTED)
  const all = sectionsOf(query)
  const cursor = query.cursor
    ? readCursor(z.tuple([z.enum(all), cursorInstant, cursorId]), query.cursor)
    : undefined
  const beginning = ORDERS[all[0]] === 'asc' ? earliest : 'infinity'
  const [first, afterStart, afterId] = cursor ?? [all[0], beginning, NIL_ID]

  const { shape, values } = splitScope(actor)
  const rows = await readPage(
    ctx,
    {
      ...shape,
      isManager: values.scopeId !== actor.id,
      wantsSome: !!propertyId || shape.managesSome,
      sections: all.slice(all.indexOf(first))
    },
    {
      ...values,
      readerId: actor.id,
      wanted: propertyId ? [propertyId] : values.managed,
      now,
      earliest,
      dayEnd: after(earliest, DAY),
      limit: limit + 1,
      afterStart,
      afterId
    }
  )
  const records = onlyRow(rows).records.map(withDates)
  return toPage(records, limit, ({ section, slotStart, id }) => [section, slotStart, id])
}
