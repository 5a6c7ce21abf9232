import { sql, type SQL } from 'drizzle-orm'

import type { Role } from '@/contract/endpoint'
import { MAX_OVERDUE_COUNT, type TicketCounts } from '@/contract/tickets/records'
import type { TicketStatus } from '@/contract/tickets/terms'

import type { Context } from '../../context'
import { builtOnce, onlyRow } from '../../db/database'
import { jsonListOf, ONE_ROW } from '../../db/json'
import { tickets, ticketTallies } from '../../db/schema/tickets'
import { viewerValues, visibility, type Viewer } from './access'
import { isOverdue, matching, type Filters } from './filters'

export interface Tally {
  status: TicketStatus
  count: number
  /** Of all statuses together. */
  overdue: number
}

export function toCounts(tallies: Tally[]): TicketCounts {
  const counts = { submitted: 0, assigned: 0, in_progress: 0, completed: 0, cancelled: 0 }
  for (const tally of tallies) counts[tally.status] = tally.count
  const open = counts.submitted + counts.assigned + counts.in_progress
  return { ...counts, open, overdue: Math.min(tallies[0]?.overdue ?? 0, MAX_OVERDUE_COUNT) }
}

/** All of an owner's tickets, at a cost that does not grow with them. */
const keptTallies = jsonListOf<Tally>(
  {
    status: ticketTallies.status,
    count: ticketTallies.count,
    overdue: sql`(select count(*) from (
      select from ${tickets} where ${visibility('owner')} and ${isOverdue}
      order by ${tickets.dueAt} limit ${sql.raw(String(MAX_OVERDUE_COUNT))}) capped)`
  },
  sql`from ${ticketTallies} where ${ticketTallies.ownerId} = ${sql.placeholder('viewerId')}`
)

export function talliesWithin(role: Role, scope: Filters): SQL<Tally[]> {
  if (role === 'owner' && !Object.keys(scope).length) return keptTallies
  return jsonListOf(
    {
      status: tickets.status,
      count: sql`count(*)`,
      overdue: sql`sum(count(*) filter (where ${isOverdue})) over ()`
    },
    sql`from ${tickets} where ${matching(role, scope)} group by ${tickets.status}`
  )
}

const talliesOfOwner = builtOnce((db) =>
  db.select({ tallies: keptTallies }).from(ONE_ROW).prepare('ticket_tallies')
)

export async function ownersCounts(ctx: Context, owner: Viewer): Promise<TicketCounts> {
  const values = { ...viewerValues(owner), now: ctx.clock.now() }
  return toCounts(onlyRow(await talliesOfOwner(ctx.db).execute(values)).tallies)
}
