import { and, between, eq, gte, isNull, lt, sql, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'

import { openStatuses, type TicketStatus } from '@/contract/tickets/terms'
import { addDays, dayOf, instantAt, SECOND } from '@/contract/time'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { FIRST_ROUTINE, tickets } from '../../db/schema/tickets'
import { runBy, visibleAmong } from './access'
import { unacknowledgedFor } from './emergency-texts'
import { overdueAt } from './filters'
import { readSummaries, type Summary } from './summaries'

const MAX_COUNT = 100

const { id, inboxOrder, number, repairAt, unacknowledgedSince } = tickets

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

/** The first of the inbox that match. Each status of each property is a short range of an index. */
async function firstIdsInInbox(
  ctx: Context,
  actor: Actor,
  statuses: readonly TicketStatus[],
  ...conditions: SQL[]
): Promise<string[]> {
  const [scope, scopeIds] =
    actor.manages === 'all'
      ? [tickets.ownerId, [actor.ownerId]]
      : [tickets.propertyId, actor.manages]
  const where = and(
    eq(scope, sql`scope_id`),
    eq(tickets.status, sql`wanted_status`),
    isNull(tickets.parentId),
    sql`(${runBy(actor)}) is true`,
    ...conditions
  )
  const first = sql`order by inbox_order, number limit ${MAX_COUNT}`
  const { rows } = await ctx.db.execute<{ id: string }>(sql`
    select id from unnest(${sql.param(scopeIds)}::uuid[]) scope_id,
      unnest(${sql.param(statuses)}::text[]) wanted_status,
      lateral (select id, inbox_order, number from ${tickets} where ${where} ${first}) found
    ${first}`)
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
  const dueByNow = FIRST_ROUTINE + Math.ceil(now.getTime() / SECOND)

  const unacknowledged = await firstIds(
    ctx,
    unacknowledgedSince,
    runBy(actor),
    unacknowledgedFor(actor)
  )
  const open = await firstIdsInInbox(ctx, actor, openStatuses, lt(inboxOrder, FIRST_ROUTINE))
  const emergencies = [...new Set([...unacknowledged, ...open])]
  const toAssign = await firstIdsInInbox(ctx, actor, ['submitted'], gte(inboxOrder, FIRST_ROUTINE))
  const overdue = await firstIdsInInbox(
    ctx,
    actor,
    ['assigned', 'in_progress'],
    between(inboxOrder, FIRST_ROUTINE, dueByNow),
    sql`(${overdueAt(now)}) is true`
  )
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
