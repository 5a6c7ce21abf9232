import { sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'

import type { Page } from '@/contract/paging'
import type { TicketQuery } from '@/contract/tickets/inputs'
import type { TicketCounts } from '@/contract/tickets/records'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { onlyRow, type Db } from '../../db/database'
import { cursorId, cursorNumber, NIL_ID, readCursor, toPage } from '../../db/paging'
import { FIRST_CLOSED, tickets } from '../../db/schema/tickets'
import { jsonListOf, ONE_ROW, preparedByShape, type Placeholders } from '../../db/tuned'
import { talliesOf, toCounts } from './count-queries'
import {
  chipFilters,
  countedFilters,
  countOf,
  managedIds,
  matching,
  reachOf,
  readerValues,
  readSearch,
  type Filters,
  type ListValues,
  type Reach
} from './filters'
import { presentSummary, summaryFields, withDates, type Summary } from './summaries'

/** Every connection keeps its plans for good, so only lists with this many filters get one. */
const MAX_FILTERS_PLANNED_ONCE = 2

const cursorKey = z.tuple([cursorNumber, z.int32(), cursorId])

interface Shape {
  reach: Reach
  filters: Filters
  /** The filters of the counts that come with the page, if any do. */
  counted: Filters | null
}

interface PageValues extends ListValues {
  lastOrder: number
  lastNumber: number
  lastId: string
  endOrder: number
  limit: number
}

function pageQuery(db: Db, given: Placeholders<PageValues>, { reach, filters, counted }: Shape) {
  const order = reach === 'assigned' ? tickets.taskOrder : tickets.inboxOrder
  const key = sql`${order}, ${tickets.number}, ${tickets.id}`
  const isOnPage = sql`${matching(reach, filters, given)} and ${order} < ${given.endOrder}
    and (${key}) > (${given.lastOrder}, ${given.lastNumber}, ${given.lastId})`
  const first = sql`order by ${key} limit ${given.limit}`
  // A manager's page is the first of each property's first, whatever the owner has elsewhere.
  const source: SQL =
    reach === 'someProperties'
      ? sql`unnest(${managedIds(given)}) managed_id, lateral (
          select * from ${tickets} where ${tickets.propertyId} = managed_id and ${isOnPage} ${first}
        ) ${tickets}`
      : sql`${tickets} where ${isOnPage}`
  return db
    .select({
      rows: jsonListOf({ ...summaryFields, order }, sql`from ${source} ${first}`),
      tallies: counted ? talliesOf(reach, counted, given) : sql<null>`null`
    })
    .from(ONE_ROW)
}

const simplePage = preparedByShape(pageQuery)
const rarePage = preparedByShape(pageQuery, { planEachTime: true })

export async function pageOfTickets(
  ctx: Context,
  actor: Actor,
  query: TicketQuery
): Promise<Page<Summary> & { counts?: TicketCounts }> {
  const { status, cursor, limit, propertyId, residentId, room, category, assigneeId, q } = query
  const start = status === 'closed' ? FIRST_CLOSED : 0
  const [lastOrder, lastNumber, lastId] = readCursor(cursorKey, cursor) ?? [start, 0, NIL_ID]
  const endOrder = status === 'open' || query.overdue ? FIRST_CLOSED : Number.MAX_SAFE_INTEGER

  const typed = q ? await readSearch(ctx, q) : undefined
  const reach = reachOf(actor, query.mine)
  const counted = countedFilters(query, typed?.search)
  const filters = { ...counted, ...chipFilters(query) }
  const readPage = countOf(filters) > MAX_FILTERS_PLANNED_ONCE ? rarePage : simplePage
  const { rows, tallies } = onlyRow(
    await readPage(
      ctx,
      { reach, filters, counted: cursor || reach === 'assigned' ? null : counted },
      {
        ...readerValues(ctx, actor),
        ...{ propertyId, residentId, room, category, assigneeId, status, words: typed?.words },
        ...{ lastOrder, lastNumber, lastId, endOrder, limit: limit + 1 }
      }
    )
  )

  const { items, nextCursor } = toPage(rows, limit, (row) => [row.order, row.number, row.id])
  return {
    items: items.map((row) => presentSummary(ctx, actor, withDates(row))),
    nextCursor,
    counts: tallies ? toCounts(tallies) : undefined
  }
}
