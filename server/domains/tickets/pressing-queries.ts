import { and, eq, gte, isNull, lt, sql, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'

import { openStatuses, type TicketStatus } from '@/contract/tickets/terms'
import { addDays, dayOf, instantAt, SECOND } from '@/contract/time'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { FIRST_CLOSED, FIRST_ROUTINE, tickets } from '../../db/schema/tickets'
import { runBy, visibleAmong } from './access'
import { unacknowledgedFor } from './emergency-texts'
import { readSummaries, type Summary } from './summaries'

const MAX_COUNT = 100

const { id, inboxOrder, number, repairAt, unacknowledgedSince } = tickets

/** Written out, so that the planner sees that its index fits. */
const isTurnedDown = sql`${tickets.jobState} = 'turned_down' and ${tickets.closedAt} is null`

export const unacknowledgedEmergencies = (ctx: Context, actor: Actor): Promise<Summary[]> =>
  readSummaries(ctx, actor, unacknowledgedFor(actor), [unacknowledgedSince, number], MAX_COUNT)

async function firstIds(
  ctx: Context,
  order: PgColumn,
  ...conditions: (SQL | undefined)[]
): Promise<string[]> {
  const rows = await ctx.db
    .select({ id })
    .from(tickets)
    .where(and(...conditions))
    .orderBy(order, number)
    .limit(MAX_COUNT)
  return rows.map((row) => row.id)
}

/**
 * The first of a stretch of the inbox. Each status of each property is a short range of an index,
 * which the planner takes only while it is told the status and has no other filter to guess at.
 */
async function firstIdsInInbox(
  ctx: Context,
  actor: Actor,
  statuses: readonly TicketStatus[],
  [from, before]: [number, number]
): Promise<string[]> {
  const [scope, scopeIds] =
    actor.manages === 'all'
      ? [tickets.ownerId, [actor.ownerId]]
      : [tickets.propertyId, actor.manages]
  const first = sql`order by inbox_order, number limit ${MAX_COUNT}`
  const ranges = statuses.map((status) => {
    const where = and(
      eq(scope, sql`scope_id`),
      eq(tickets.status, status),
      isNull(tickets.parentId),
      gte(inboxOrder, from),
      lt(inboxOrder, before)
    )
    return sql`(select id, owner_id, property_id, inbox_order, number from ${tickets}
      where ${where} ${first})`
  })
  const { rows } = await ctx.db.execute<{ id: string }>(sql`
    select id from unnest(${sql.param(scopeIds)}::uuid[]) scope_id,
      lateral (${sql.join(ranges, sql` union all `)}) ${tickets}
    where ${runBy(actor)} ${first}`)
  return rows.map((row) => row.id)
}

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
  const now = ctx.clock.now()
  const today = dayOf(now)
  // The inbox is in order of due time, to the second.
  const firstNotDue = FIRST_ROUTINE + Math.round(now.getTime() / SECOND) + 1

  const unacknowledged = await firstIds(
    ctx,
    unacknowledgedSince,
    runBy(actor),
    unacknowledgedFor(actor)
  )
  const open = await firstIdsInInbox(ctx, actor, openStatuses, [0, FIRST_ROUTINE])
  const emergencies = [...new Set([...unacknowledged, ...open])]
  const turnedDown = await firstIds(
    ctx,
    inboxOrder,
    runBy(actor),
    isTurnedDown,
    gte(inboxOrder, FIRST_ROUTINE)
  )
  const submitted = await firstIdsInInbox(ctx, actor, ['submitted'], [FIRST_ROUTINE, FIRST_CLOSED])
  const toAssign = [...turnedDown, ...submitted]
  const late = await firstIdsInInbox(
    ctx,
    actor,
    ['assigned', 'in_progress'],
    [FIRST_ROUTINE, firstNotDue]
  )
  const overdue = late.filter((each) => !turnedDown.includes(each))
  const repairs = await firstIds(
    ctx,
    repairAt,
    runBy(actor),
    isNull(tickets.parentId),
    isNull(tickets.closedAt),
    gte(repairAt, instantAt(today)),
    lt(repairAt, instantAt(addDays(today, 1)))
  )

  const shown = [
    ...[emergencies, toAssign, overdue].flatMap((ids) => ids.slice(0, rows)),
    ...repairs.slice(0, repairRows)
  ]
  const summaries = await readSummaries(
    ctx,
    actor,
    visibleAmong(actor, shown),
    [number],
    shown.length
  )
  const section = (ids: string[], limit = rows): TicketSection => ({
    items: ids
      .slice(0, limit)
      .flatMap((each) => summaries.filter((summary) => summary.id === each)),
    count: Math.min(ids.length, MAX_COUNT)
  })
  return {
    emergencies: section(emergencies),
    toAssign: section(toAssign),
    overdue: section(overdue),
    repairsToday: section(repairs, repairRows)
  }
}
