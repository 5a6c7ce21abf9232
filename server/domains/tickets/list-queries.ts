import { and, lt, sql } from 'drizzle-orm'
import { z } from 'zod'

import type { Role } from '@/contract/endpoint'
import type { Page } from '@/contract/paging'
import type { TicketQuery } from '@/contract/tickets/inputs'
import type { TicketCounts } from '@/contract/tickets/records'

import type { Context } from '../../context'
import type { Db } from '../../db/database'
import { cursorId, cursorNumber, readCursor, toPage } from '../../db/paging'
import { tickets } from '../../db/schema/tickets'
import { viewerValues, type Viewer } from './access'
import { countsWithin, ownersCounts } from './count-queries'
import { builtForFilters, choiceOf, matching, scopeOf, type Filters } from './filters'
import { presentSummary, summaryColumn, type StoredSummary, type Summary } from './summaries'

/** Both sort keys put every open ticket below this and every closed one above. */
const FIRST_CLOSED = 30_000_000_000
const NIL = '00000000-0000-0000-0000-000000000000'
const cursorKey = z.tuple([cursorNumber, z.int32(), cursorId])

const { placeholder } = sql

function pageQuery(db: Db, role: Role, filters: Filters) {
  const order = role === 'staff' ? tickets.taskOrder : tickets.inboxOrder
  const { number, id } = tickets
  const last = sql`(${placeholder('order')}, ${placeholder('number')}, ${placeholder('id')})`
  return db
    .select({ summary: summaryColumn, order })
    .from(tickets)
    .where(
      and(
        matching(role, filters),
        sql`(${order}, ${number}, ${id}) > ${last}`,
        lt(order, placeholder('end'))
      )
    )
    .orderBy(order, number, id)
    .limit(placeholder('limit'))
}

function rowsFor(
  ctx: Context,
  viewer: Viewer,
  query: TicketQuery
): Promise<{ summary: StoredSummary; order: number }[]> {
  const { status } = query
  const start = status === 'closed' ? FIRST_CLOSED : 0
  const [order, number, id] = readCursor(cursorKey, query.cursor) ?? [start, 0, NIL]
  const end = status === 'open' || query.overdue ? FIRST_CLOSED : Number.MAX_SAFE_INTEGER
  const filters = { ...scopeOf(query), ...choiceOf(query) }
  const page = { order, number, id, end, limit: query.limit + 1, now: ctx.clock.now() }
  return builtForFilters(ctx.db, ['page', viewer.role, filters], () =>
    pageQuery(ctx.db, viewer.role, filters)
  ).execute({ ...viewerValues(viewer), ...filters, ...page })
}

function countsFor(
  ctx: Context,
  viewer: Viewer,
  query: TicketQuery
): Promise<TicketCounts> | undefined {
  if (query.cursor || viewer.role === 'staff') return undefined
  const scope = scopeOf(query)
  return viewer.role === 'owner' && !Object.keys(scope).length
    ? ownersCounts(ctx, viewer.id)
    : countsWithin(ctx, viewer, scope)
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
