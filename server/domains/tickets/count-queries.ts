import { eq, sql, type SQL } from 'drizzle-orm'

import { MAX_OVERDUE_COUNT, type TicketCounts } from '@/contract/tickets/records'
import type { TicketStatus } from '@/contract/tickets/terms'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { tickets, ticketTallies } from '../../db/schema/tickets'
import { jsonListOf, ONE_ROW, preparedByShape } from '../../db/tuned'
import {
  countOf,
  managedIds,
  matching,
  overdueAt,
  reachOf,
  readerValues,
  within,
  type Filters,
  type Given,
  type Reach
} from './filters'

/** A status may have several, one for each property. */
export interface Tally {
  status: TicketStatus
  count: number
  /** Of all statuses together. */
  overdue: number
}

export function toCounts(tallies: Tally[]): TicketCounts {
  const counts = { submitted: 0, assigned: 0, in_progress: 0, completed: 0, cancelled: 0 }
  for (const tally of tallies) counts[tally.status] += tally.count
  const open = counts.submitted + counts.assigned + counts.in_progress
  return { ...counts, open, overdue: Math.min(tallies[0]?.overdue ?? 0, MAX_OVERDUE_COUNT) }
}

/** All of the team's tickets, at a cost that does not grow with them. */
function keptTallies(reach: Reach, given: Given): SQL<Tally[]> {
  const { scopeId, status, count } = ticketTallies
  const [isTheirs, indexOrder] =
    reach === 'allProperties'
      ? [eq(scopeId, given.ownerId), sql`${tickets.dueAt}`]
      : [sql`${scopeId} = any(${managedIds(given)})`, sql`${tickets.propertyId}, ${tickets.dueAt}`]
  const overdue = sql<number>`(select count(*) from (
    select from ${tickets} where ${within(reach, given)} and ${overdueAt(given.now)}
    order by ${indexOrder} limit ${sql.raw(String(MAX_OVERDUE_COUNT))}) capped)`
  return jsonListOf({ status, count, overdue }, sql`from ${ticketTallies} where ${isTheirs}`)
}

export function talliesOf(reach: Reach, filters: Filters, given: Given): SQL<Tally[]> {
  if (reach !== 'reported' && !countOf(filters)) return keptTallies(reach, given)
  return jsonListOf(
    {
      status: tickets.status,
      count: sql<number>`count(*)`,
      overdue: sql<number>`sum(count(*) filter (where ${overdueAt(given.now)})) over ()`
    },
    sql`from ${tickets} where ${matching(reach, filters, given)} group by ${tickets.status}`
  )
}

const inboxTallies = preparedByShape((db, given: Given, reach: Reach) =>
  db.select({ tallies: keptTallies(reach, given) }).from(ONE_ROW)
)

/** For an owner or a manager. */
export async function inboxCounts(ctx: Context, actor: Actor): Promise<TicketCounts> {
  const rows = await inboxTallies(ctx, reachOf(actor), readerValues(ctx, actor))
  return toCounts(onlyRow(rows).tallies)
}
