import { count, eq, sql } from 'drizzle-orm'

import { MAX_OVERDUE_COUNT, type TicketCounts } from '@/contract/tickets/records'
import type { TicketStatus } from '@/contract/tickets/terms'

import type { Context } from '../../context'
import { builtOnce } from '../../db/database'
import { tickets, ticketTallies } from '../../db/schema/tickets'
import { viewerValues, type Viewer } from './access'
import { builtForFilters, isOverdue, matching, type Filters } from './filters'

interface Tally {
  status: TicketStatus
  count: number
  overdue: number
}

function toCounts(tallies: Tally[], overdue: number): TicketCounts {
  const counts = { submitted: 0, assigned: 0, in_progress: 0, completed: 0, cancelled: 0 }
  for (const tally of tallies) counts[tally.status] = tally.count
  const open = counts.submitted + counts.assigned + counts.in_progress
  return { ...counts, open, overdue: Math.min(overdue, MAX_OVERDUE_COUNT) }
}

const keptTallies = builtOnce((db) => {
  const ownerId = sql.placeholder('ownerId')
  const overdue = sql<number>`(select count(*)::int from (
    select from tickets
    where owner_id = ${ownerId} and parent_id is null and closed_at is null
      and due_at <= ${sql.placeholder('now')}
    order by due_at limit ${sql.raw(String(MAX_OVERDUE_COUNT))}) capped)`
  return db
    .select({ status: ticketTallies.status, count: ticketTallies.count, overdue })
    .from(ticketTallies)
    .where(eq(ticketTallies.ownerId, ownerId))
    .prepare('ticket_tallies')
})

/** All of an owner's tickets, at a cost that does not grow with them. */
export async function ownersCounts(ctx: Context, ownerId: string): Promise<TicketCounts> {
  const tallies = await keptTallies(ctx.db).execute({ ownerId, now: ctx.clock.now().toISOString() })
  return toCounts(tallies, tallies[0]?.overdue ?? 0)
}

export async function countsWithin(
  ctx: Context,
  viewer: Viewer,
  scope: Filters
): Promise<TicketCounts> {
  const tallies = await builtForFilters(ctx.db, ['counts', viewer.role, scope], () =>
    ctx.db
      .select({
        status: tickets.status,
        count: count(),
        overdue: sql<number>`(count(*) filter (where ${isOverdue}))::int`
      })
      .from(tickets)
      .where(matching(viewer.role, scope))
      .groupBy(tickets.status)
  ).execute({ ...viewerValues(viewer), ...scope, now: ctx.clock.now() })
  return toCounts(
    tallies,
    tallies.reduce((sum, tally) => sum + tally.overdue, 0)
  )
}
