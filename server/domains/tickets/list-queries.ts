import { sql } from 'drizzle-orm'
import { z } from 'zod'

import type { Role } from '@/contract/endpoint'
import type { Page } from '@/contract/paging'
import type { TicketQuery } from '@/contract/tickets/inputs'
import type { TicketCounts } from '@/contract/tickets/records'

import type { Context } from '../../context'
import { onlyRow, type Db } from '../../db/database'
import { jsonListOf, ONE_ROW } from '../../db/json'
import { cursorId, cursorNumber, NIL_ID, readCursor, toPage } from '../../db/paging'
import { tickets } from '../../db/schema/tickets'
import { viewerValues, type Viewer } from './access'
import { talliesWithin, toCounts } from './count-queries'
import { builtForFilters, choiceOf, matching, scopeOf, type Filters } from './filters'
import { presentSummary, summaryFields, type StoredSummary, type Summary } from './summaries'

/** Both sort keys put every open ticket below this and every closed one above. */
const FIRST_CLOSED = 30_000_000_000
const cursorKey = z.tuple([cursorNumber, z.int32(), cursorId])

const { placeholder } = sql

/** `counted` is the scope of the counts that come with the page, if any do. */
function pageQuery(db: Db, role: Role, filters: Filters, counted: Filters | null) {
  const order = role === 'staff' ? tickets.taskOrder : tickets.inboxOrder
  const key = sql`${order}, ${tickets.number}, ${tickets.id}`
  const last = sql`${placeholder('order')}, ${placeholder('number')}, ${placeholder('id')}`
  const page = sql`from ${tickets}
    where ${matching(role, filters)} and (${key}) > (${last}) and ${order} < ${placeholder('end')}
    order by ${key} limit ${placeholder('limit')}`
  return db
    .select({
      rows: jsonListOf<StoredSummary & { order: number }>({ ...summaryFields, order }, page),
      tallies: counted ? talliesWithin(role, counted) : sql<null>`null`
    })
    .from(ONE_ROW)
}

export async function pageOfTickets(
  ctx: Context,
  viewer: Viewer,
  query: TicketQuery
): Promise<Page<Summary> & { counts?: TicketCounts }> {
  const { status, cursor, limit } = query
  const start = status === 'closed' ? FIRST_CLOSED : 0
  const [order, number, id] = readCursor(cursorKey, cursor) ?? [start, 0, NIL_ID]
  const end = status === 'open' || query.overdue ? FIRST_CLOSED : Number.MAX_SAFE_INTEGER
  const page = { order, number, id, end, limit: limit + 1, now: ctx.clock.now() }

  const scope = await scopeOf(ctx, query)
  const filters = { ...scope, ...choiceOf(query) }
  const counted = cursor || viewer.role === 'staff' ? null : scope
  const statement = builtForFilters(
    ctx.db,
    [counted ? 'inbox' : 'page', viewer.role, filters],
    () => pageQuery(ctx.db, viewer.role, filters, counted)
  )
  const { rows, tallies } = onlyRow(
    await statement.execute({ ...viewerValues(viewer), ...filters, ...page })
  )

  const { items, nextCursor } = toPage(rows, limit, (row) => [row.order, row.number, row.id])
  return {
    items: items.map((row) => presentSummary(ctx, viewer.role, row)),
    nextCursor,
    counts: tallies ? toCounts(tallies) : undefined
  }
}
