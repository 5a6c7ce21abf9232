import { and, eq, isNull, lt, sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'

import type { Page } from '@/contract/paging'
import type { TicketQuery } from '@/contract/tickets/inputs'
import type { TicketCounts } from '@/contract/tickets/records'

import type { Context } from '../../context'
import { builtOnce, type Db } from '../../db/database'
import { cursorId, cursorNumber, readCursor, toPage } from '../../db/paging'
import { tickets } from '../../db/schema/tickets'
import type { Viewer } from './access'
import { countsWithin, ownersCounts } from './count-queries'
import { choiceOf, isNarrowed, scopeOf } from './filters'
import { presentSummary, summaryColumns, type Summary, type SummaryRow } from './summaries'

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
    .select({ ...summaryColumns, order })
    .from(tickets)
    .where(and(where, sql`(${order}, ${number}, ${id}) > ${last}`, lt(order, placeholder('end'))))
    .orderBy(order, number, id)
    .limit(placeholder('limit'))
}

const inInbox = and(eq(tickets.ownerId, placeholder('ownerId')), isNull(tickets.parentId))
const inbox = builtOnce((db) => pageWhere(db, tickets.inboxOrder, inInbox).prepare('inbox'))
const inboxByStatus = builtOnce((db) =>
  pageWhere(
    db,
    tickets.inboxOrder,
    and(inInbox, eq(tickets.status, placeholder('status')))
  ).prepare('inbox_by_status')
)

const isWholeInbox = (viewer: Viewer, query: TicketQuery): boolean =>
  viewer.role === 'owner' && !isNarrowed(query)

function rowsFor(
  ctx: Context,
  viewer: Viewer,
  query: TicketQuery
): Promise<(SummaryRow & { order: number })[]> {
  const { status } = query
  const start = status === 'closed' ? FIRST_CLOSED : 0
  const [order, number, id] = readCursor(cursorKey, query.cursor) ?? [start, 0, NIL]
  const end = status === 'open' ? FIRST_CLOSED : Number.MAX_SAFE_INTEGER
  const values = { ownerId: viewer.id, status, order, number, id, end, limit: query.limit + 1 }
  const choice = choiceOf(query, ctx.clock.now())

  if (isWholeInbox(viewer, query) && !query.overdue) {
    return (choice ? inboxByStatus : inbox)(ctx.db).execute(values)
  }
  const sortKey = viewer.role === 'staff' ? tickets.taskOrder : tickets.inboxOrder
  return pageWhere(ctx.db, sortKey, and(scopeOf(viewer, query), choice)).execute(values)
}

function countsFor(
  ctx: Context,
  viewer: Viewer,
  query: TicketQuery
): Promise<TicketCounts> | undefined {
  if (query.cursor || viewer.role === 'staff') return undefined
  return isWholeInbox(viewer, query)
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
  const { items, nextCursor } = toPage(rows, query.limit, (row) => [row.order, row.number, row.id])
  return { items: items.map((row) => presentSummary(ctx, viewer.role, row)), nextCursor, counts }
}
