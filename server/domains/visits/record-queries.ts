import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { z } from 'zod'

import type { Json } from '@/contract/endpoint'
import type { Page } from '@/contract/paging'
import { addDays, instantAt } from '@/contract/time'
import {
  otherSide,
  visitRoles,
  type VisitQuery,
  type VisitSide,
  type VisitSummary
} from '@/contract/visits'

import type { Context } from '../../context'
import { builtOnce, type Db } from '../../db/database'
import { cursorId, cursorInstant, readCursor, toPage } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { properties } from '../../db/schema/properties'
import { visits, type VisitRow } from '../../db/schema/visits'
import { found } from '../../errors'
import { visitColumns } from './change-queries'
import { placeColumns, type Place } from './diary-queries'

const { placeholder } = sql
const userId = placeholder('userId')
const now = placeholder('now')

/** One JSON value a row, which Node reads several times faster than forty typed columns. */
const jsonOf = <Shape>(fields: Record<string, SQLWrapper>): SQL<Shape> =>
  sql`(select row_to_json(fields) from (select ${sql.join(
    Object.entries(fields).map(([name, value]) => sql`${value} as ${sql.identifier(name)}`),
    sql`, `
  )}) as fields)`

interface Surroundings {
  place: Place
  name: string
  phone: string | null
  related: VisitSummary['related']
  /** How many of the owner's requests want each of this one's choices, by its epoch second. */
  demand?: Record<string, number> | null
  earlierNoShows?: number
  meetingInstructions?: string | null
}
export type VisitRecord = VisitRow & Surroundings

const related = sql`(
  select json_build_object('id', other.id, 'status', other.status, 'slotStart', other.slot_start)
  from visits other
  where other.tenant_id = ${visits.tenantId} and other.property_id = ${visits.propertyId}
    and other.listed_until > ${now} and other.live_until > ${now} and other.id <> ${visits.id}
    and other.status in ('pending', 'confirmed')
  order by other.status limit 1)`

// It names no column of the row, so PostgreSQL works it out once for a whole page.
const demandByTime = sql`(
  select jsonb_object_agg(second, requests) from (
    select extract(epoch from choice)::bigint as second, count(*) as requests
    from visits rival, unnest(rival.choices) choice
    where rival.owner_id = ${userId} and rival.status = 'pending'
    group by choice) as wanted)`

const forOwner = {
  demand: sql`(
    select json_object_agg(second, ${demandByTime} -> second) from (
      select extract(epoch from unnest(${visits.choices}))::bigint::text as second) as own)`,
  earlierNoShows: sql`(
    select count(*) from visits missed
    where missed.tenant_absent and missed.owner_id = ${visits.ownerId}
      and missed.tenant_id = ${visits.tenantId} and missed.id <> ${visits.id})`
}

const records = (db: Db, side: VisitSide, where: SQL, more: Record<string, SQL> = {}) =>
  db
    .select({
      record: jsonOf<Json<VisitRecord>>({
        ...visitColumns,
        place: sql`(
          select ${jsonOf(placeColumns)} from ${properties}
          where ${properties.id} = ${visits.propertyId})`,
        name: users.name,
        phone: users.phone,
        related,
        ...(side === 'owner' && forOwner),
        ...more
      })
    })
    .from(visits)
    .innerJoin(users, eq(users.id, visits[`${otherSide(side)}Id`]))
    .where(and(eq(visits[`${side}Id`], userId), where))

const toDate = (instant: string): Date => new Date(instant)

// In place, because copying forty fields for each row is slow.
const revive = ({ record }: { record: Json<VisitRecord> }): VisitRecord =>
  Object.assign(record, {
    slotStart: toDate(record.slotStart),
    liveUntil: toDate(record.liveUntil),
    listedUntil: toDate(record.listedUntil),
    createdAt: toDate(record.createdAt),
    answeredAt: record.answeredAt === null ? null : toDate(record.answeredAt),
    confirmedAt: record.confirmedAt === null ? null : toDate(record.confirmedAt),
    choices: record.choices.map(toDate),
    otherTimes: record.otherTimes.map(toDate)
  })

const bySide = <Query>(build: (side: VisitSide) => Query): Record<VisitSide, Query> =>
  Object.fromEntries(visitRoles.map((side) => [side, build(side)])) as Record<VisitSide, Query>

const meetingInstructions = sql`(
  select meeting_instructions from visit_settings where property_id = ${visits.propertyId})`

const recordById = bySide((side) =>
  builtOnce((db) =>
    records(db, side, eq(visits.id, placeholder('id')), { meetingInstructions }).prepare(
      `visit_for_${side}`
    )
  )
)

interface Reader {
  id: string
  role: VisitSide
}

export async function recordOf(ctx: Context, user: Reader, id: string): Promise<VisitRecord> {
  const values = { id, userId: user.id, now: ctx.clock.now().toISOString() }
  return revive(found(await recordById[user.role](ctx.db).execute(values)))
}

const { status, liveUntil, listedUntil, slotStart } = visits
// A request that is still open, or a visit that has not ended, began no longer ago than this.
const isRecent = sql`${slotStart} > ${now}::timestamptz - interval '15 days'`
const isPending = sql`(${status} = 'pending' and ${liveUntil} > ${now} and ${isRecent})`
const isConfirmed = sql`(${status} = 'confirmed' and ${liveUntil} > ${now} and ${isRecent})`
const hasEnded = sql`(${status} not in ('pending', 'confirmed') or ${liveUntil} <= ${now})`

interface Stretch {
  where: Record<VisitSide, SQL>
  order: 'asc' | 'desc'
}
const stretch = (order: Stretch['order'], owner: SQL, tenant = owner): Stretch => ({
  order,
  where: { owner, tenant }
})

const stretches = {
  pending: stretch('asc', isPending),
  confirmed: stretch('asc', isConfirmed),
  ended: stretch('desc', hasEnded),
  declined: stretch('desc', sql`${status} = 'declined'`),
  cancelled: stretch('desc', sql`${status} in ('cancelled', 'pending') and ${hasEnded}`),
  done: stretch('desc', sql`${status} in ('confirmed', 'done') and ${hasEnded}`),
  upcoming: stretch('asc', sql`(${isPending} or ${isConfirmed})`, sql`${listedUntil} > ${now}`),
  past: stretch('desc', hasEnded, sql`${listedUntil} <= ${now}`),
  day: stretch(
    'asc',
    sql`${status} in ('confirmed', 'done')
      and ${slotStart} >= ${placeholder('dayStart')} and ${slotStart} < ${placeholder('dayEnd')}`
  )
}
type StretchName = keyof typeof stretches

const pageQuery = (name: StretchName, side: VisitSide) => {
  const { where, order } = stretches[name]
  const direction = sql.raw(order)
  const isBeyond = sql`(${slotStart}, ${visits.id}) ${sql.raw(order === 'asc' ? '>' : '<')}
    (${placeholder('lastStart')}::timestamptz, ${placeholder('lastId')}::uuid)`
  return builtOnce((db) =>
    records(db, side, sql`${where[side]} and ${isBeyond}`)
      .orderBy(sql`${slotStart} ${direction}, ${visits.id} ${direction}`)
      .limit(placeholder('limit'))
      .prepare(`${name}_visits_for_${side}`)
  )
}

const NAMES = Object.keys(stretches) as [StretchName, ...StretchName[]]
const pageQueries = Object.fromEntries(
  NAMES.map((name) => [name, bySide((side) => pageQuery(name, side))])
) as Record<StretchName, Record<VisitSide, ReturnType<typeof pageQuery>>>

const NIL_ID = '00000000-0000-0000-0000-000000000000'
const STARTS = { asc: '-infinity', desc: 'infinity' }

function stretchesOf({ status, view, date }: VisitQuery): [StretchName, ...StretchName[]] {
  const only = date ? 'day' : (status ?? view)
  return only ? [only] : ['pending', 'confirmed', 'ended']
}

export async function pageOfRecords(
  ctx: Context,
  user: Reader,
  query: VisitQuery
): Promise<Page<VisitRecord>> {
  const { date, limit } = query
  const names = stretchesOf(query)
  const cursor = readCursor(z.tuple([z.enum(names), cursorInstant, cursorId]), query.cursor)
  const values = {
    userId: user.id,
    now: ctx.clock.now().toISOString(),
    dayStart: date && instantAt(date).toISOString(),
    dayEnd: date && instantAt(addDays(date, 1)).toISOString()
  }

  const rows: { name: StretchName; record: VisitRecord }[] = []
  for (const name of names.slice(cursor ? names.indexOf(cursor[0]) : 0)) {
    const [, lastStart = STARTS[stretches[name].order], lastId = NIL_ID] =
      cursor?.[0] === name ? cursor : []
    const page = { ...values, lastStart, lastId, limit: limit + 1 - rows.length }
    const fetched = await pageQueries[name][user.role](ctx.db).execute(page)
    rows.push(...fetched.map((row) => ({ name, record: revive(row) })))
    if (rows.length > limit) break
  }
  const page = toPage(rows, limit, ({ name, record }) => [name, record.slotStart, record.id])
  return { ...page, items: page.items.map(({ record }) => record) }
}
