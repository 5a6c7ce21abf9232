import { sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'

import type { Json } from '@/contract/endpoint'
import type { Page } from '@/contract/paging'
import { after, DAY, instantAt } from '@/contract/time'
import type { VisitQuery, VisitSide } from '@/contract/visits'

import type { Context } from '../../context'
import { builtForShape, type Db } from '../../db/database'
import { jsonOf } from '../../db/json'
import { cursorId, cursorInstant, NIL_ID, readCursor, toPage } from '../../db/paging'
import { visits } from '../../db/schema/visits'
import { recordFields, revive, visitsOf, type Reader, type VisitRecord } from './record-queries'

const { placeholder } = sql
const now = placeholder('now')
const { status, liveUntil, listedUntil, slotStart } = visits

/** Backup times span a fortnight, and a request that expires is listed for two days more. */
const LONGEST_LISTED = 16 * DAY

const isPending = sql`(${status} = 'pending' and ${liveUntil} > ${now})`
const isConfirmed = sql`(${status} = 'confirmed' and ${liveUntil} > ${now})`
const hasEnded = sql`(${status} not in ('pending', 'confirmed') or ${liveUntil} <= ${now})`

/** A run of a list with an order of its own. */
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
    sql`${status} in ('confirmed', 'done') and ${slotStart} < ${placeholder('dayEnd')}`
  )
}
type StretchName = keyof typeof stretches

function stretchQuery(side: VisitSide, name: StretchName): SQL {
  const { where, order } = stretches[name]
  const direction = sql.raw(order)
  // It must be the only bound on its side: given two, PostgreSQL may start from the further one.
  const isBeyond = sql`(${slotStart}, ${visits.id}) ${sql.raw(order === 'asc' ? '>' : '<')}
    (${placeholder(`${name}Start`)}::timestamptz, ${placeholder(`${name}Id`)}::uuid)`
  return sql`(
    select ${name}::text as name, ${jsonOf(recordFields(side))} as record
    ${visitsOf(side, sql`${where[side]} and ${isBeyond}`)}
    order by ${slotStart} ${direction}, ${visits.id} ${direction} limit ${placeholder('limit')})`
}

/** A stretch is read only when those before it leave room on the page. */
const pageQuery = (db: Db, side: VisitSide, names: StretchName[]) =>
  builtForShape(db, `${names} visits for ${side}`, (statement) => {
    const parts = names.map((name) => stretchQuery(side, name))
    return db
      .select({ name: sql<StretchName>`name`, record: sql<Json<VisitRecord>>`record` })
      .from(sql`(${sql.join(parts, sql` union all `)}) as stretches`)
      .limit(placeholder('limit'))
      .prepare(statement)
  })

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
  const all = stretchesOf(query)
  const cursor = readCursor(z.tuple([z.enum(all), cursorInstant, cursorId]), query.cursor)
  const names = all.slice(cursor ? all.indexOf(cursor[0]) : 0)

  const now = ctx.clock.now()
  const starts = { asc: date ? instantAt(date) : after(now, -LONGEST_LISTED), desc: 'infinity' }
  const values: Record<string, unknown> = {
    userId: user.id,
    now,
    limit: limit + 1,
    dayEnd: after(starts.asc, DAY)
  }
  for (const name of names) {
    const [, start = starts[stretches[name].order], id = NIL_ID] =
      cursor?.[0] === name ? cursor : []
    values[`${name}Start`] = start
    values[`${name}Id`] = id
  }

  const rows = await pageQuery(ctx.db, user.role, names).execute(values)
  const visitsFound = rows.map(({ name, record }) => ({ name, record: revive(record) }))
  const page = toPage(visitsFound, limit, ({ name, record }) => [name, record.slotStart, record.id])
  return { ...page, items: page.items.map(({ record }) => record) }
}
