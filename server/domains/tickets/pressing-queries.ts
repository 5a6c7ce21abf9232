import { and, eq, gte, isNull, lt, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm'

import { addDays, dayOf, instantAt } from '@/contract/time'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { FIRST_ROUTINE, tickets } from '../../db/schema/tickets'
import { runBy } from './access'
import { unacknowledgedFor } from './emergency-texts'
import { overdueAt } from './filters'
import { readSummaries, type Summary } from './summaries'

const MAX_COUNT = 100

const { inboxOrder, number, repairAt, status, unacknowledgedSince } = tickets

export const unacknowledgedEmergencies = (ctx: Context, actor: Actor): Promise<Summary[]> =>
  readSummaries(ctx, actor, unacknowledgedFor(actor), [unacknowledgedSince, number], MAX_COUNT)

export interface TicketSection {
  items: Summary[]
  /** Stops at 100. */
  count: number
}

/** A ticket stands only in the first of the first three sections that fits it. */
export async function ticketsNeedingTeam(
  ctx: Context,
  actor: Actor,
  rows: number,
  repairRows = rows
): Promise<Record<'emergencies' | 'toAssign' | 'overdue' | 'repairsToday', TicketSection>> {
  async function section(
    limit: number,
    order: SQLWrapper[],
    ...conditions: SQL[]
  ): Promise<TicketSection> {
    const where = and(runBy(actor), isNull(tickets.parentId), ...conditions)
    const items = await readSummaries(ctx, actor, where, [...order, number], limit)
    if (items.length < limit) return { items, count: items.length }
    const counted = await ctx.db
      .select({ number })
      .from(tickets)
      .where(where)
      .orderBy(sql`${order.at(-1)}`)
      .limit(MAX_COUNT)
    return { items, count: counted.length }
  }

  const now = ctx.clock.now()
  const today = dayOf(now)
  const isRoutine = gte(inboxOrder, FIRST_ROUTINE)
  return {
    emergencies: await section(
      rows,
      [isNull(unacknowledgedSince), inboxOrder],
      lt(inboxOrder, FIRST_ROUTINE)
    ),
    toAssign: await section(rows, [inboxOrder], isRoutine, eq(status, 'submitted')),
    overdue: await section(
      rows,
      [tickets.dueAt],
      overdueAt(now),
      ne(tickets.urgency, 'emergency'),
      ne(status, 'submitted')
    ),
    repairsToday: await section(
      repairRows,
      [repairAt],
      isNull(tickets.closedAt),
      gte(repairAt, instantAt(today)),
      lt(repairAt, instantAt(addDays(today, 1)))
    )
  }
}
