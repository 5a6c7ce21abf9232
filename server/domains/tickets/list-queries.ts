import { and, eq, lt, sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'

import type { Role } from '@/contract/endpoint'
import type { Page } from '@/contract/paging'
import type { TicketQuery } from '@/contract/tickets/inputs'
import type { TicketCounts } from '@/contract/tickets/records'

import type { Context } from '../../context'
import type { Db } from '../../db/database'
import { cursorId, cursorNumber, readCursor, toPage } from '../../db/paging'
import { tickets } from '../../db/schema/tickets'
import { builtForEachRole, viewerValues, type Viewer } from './access'
import { countsWithin, ownersCounts } from './count-queries'
import { choiceOf, groupsOnce, isNarrowed, scopeOf } from './filters'
import { presentSummary, summaryColumn, type StoredSummary, type Summary } from './summaries'

/** Both sort keys put every open ticket below this and every closed one above. */
const FIRST_CLOSED = 30_000_000_000
const NIL = '00000000-0000-0000-0000-000000000000'
const cursorKey = z.tuple([cursorNumber, z.int32(), cursorId])

const { placeholder } = sql

function pageWhere(
  db: Db,
  order: typeof tickets.inboxOrder | typeof tickets.taskOrder,
  where?: SQL
) {
  const { number, id } = tickets
  const last = sql`(${placeholder('order')}, ${placeholder('number')}, ${placeholder('id')})`
  return db
    .select({ summary: summaryColumn, order })
    .from(tickets)
    .where(and(where, sql`(${order}, ${number}, ${id}) > ${last}`, lt(order, placeholder('end'))))
    .orderBy(order, number, id)
    .limit(placeholder('limit'))
}

const sortKeyFor = (role: Role) => (role === 'staff' ? tickets.taskOrder : tickets.inboxOrder)

const unfiltered = (name: string, choice?: SQL) =>
  builtForEachRole((db, isVisible, role) =>
    pageWhere(db, sortKeyFor(role), and(isVisible, groupsOnce(role), choice)).prepare(
      `${name}_for_${role}`
    )
  )
const everyStatus = unfiltered('ticket_page')
const oneStatus = unfiltered('ticket_page_by_status', eq(tickets.status, placeholder('status')))

function rowsFor(
  ctx: Context,
  viewer: Viewer,
  query: TicketQuery
): Promise<{ summary: StoredSummary; order: number }[]> {
  const { status } = query
  const start = status === 'closed' ? FIRST_CLOSED : 0
  const [order, number, id] = readCursor(cursorKey, query.cursor) ?? [start, 0, NIL]
  const end = status === 'open' || query.overdue ? FIRST_CLOSED : Number.MAX_SAFE_INTEGER
  const values = { ...viewerValues(viewer), status, order, number, id, end, limit: query.limit + 1 }
  const choice = choiceOf(query, ctx.clock.now())

  if (!isNarrowed(query) && !query.overdue) {
    return (choice ? oneStatus : everyStatus)(ctx.db, viewer).execute(values)
  }
  const where = and(scopeOf(viewer, query), choice)
  return pageWhere(ctx.db, sortKeyFor(viewer.role), where).execute(values)
}

function countsFor(
  ctx: Context,
  viewer: Viewer,
  query: TicketQuery
): Promise<TicketCounts> | undefined {
  if (query.cursor || viewer.role === 'staff') return undefined
  return viewer.role === 'owner' && !isNarrowed(query)
    ? ownersCounts(ctx, viewer.id)
    : countsWithin(ctx, scopeOf(viewer, query))
}

export async function pageOfTickets(
  ctx: Context,
  viewer: Viewer,
  query: TicketQuery
): Promise<Page<Summary> & { counts?: TicketCounts }> {
  const [rows, counts] = await Promise.all([
    rowsFor(ctx, viewer, query),
    countsFor(ctx, viewer, query)
  ])
  const { items, nextCursor } = toPage(rows, query.limit, ({ order, summary }) => [
    order,
    summary.number,
    summary.id
  ])
  return {
    items: items.map(({ summary }) => presentSummary(ctx, viewer.role, summary)),
    nextCursor,
    counts
  }
}
