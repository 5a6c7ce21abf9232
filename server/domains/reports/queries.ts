import { and, eq, gte, isNull, lt, sql, type Column, type SQL } from 'drizzle-orm'

import { shiftMonth, TREND_MONTHS, type MaintenanceReport } from '@/contract/reports'
import { instantAt } from '@/contract/time'

import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { users } from '../../db/schema/accounts'
import { properties } from '../../db/schema/properties'
import { tickets, type TicketRow } from '../../db/schema/tickets'

// Each query reads one index range of one owner, so older history adds nothing to its cost.

const startOf = (month: string): Date => instantAt(`${month}-01`)

const jobsOf = (ownerId: string, instant: Column, month: string): SQL | undefined =>
  and(
    eq(tickets.ownerId, ownerId),
    isNull(tickets.parentId),
    gte(instant, startOf(month)),
    lt(instant, startOf(shiftMonth(month, 1)))
  )

export async function trendUpTo(
  ctx: Context,
  ownerId: string,
  last: string
): Promise<MaintenanceReport['trend']> {
  const months = Array.from({ length: TREND_MONTHS }, (_, index) =>
    shiftMonth(last, index + 1 - TREND_MONTHS)
  )
  const starts = months.map((month) => startOf(month).toISOString())
  const end = startOf(shiftMonth(last, 1)).toISOString()
  const countBy = (instant: Column): SQL => sql`(
    select json_object_agg(place, total) from (
      select width_bucket(${instant}, ${sql.param(starts)}::timestamptz[]) as place, count(*) as total
      from ${tickets}
      where ${tickets.ownerId} = ${ownerId} and ${tickets.parentId} is null
        and ${instant} >= ${starts[0]} and ${instant} < ${end}
      group by place) as months)`

  type Counts = Record<number, number> | null
  const { rows } = await ctx.db.execute<{ opened: Counts; closed: Counts }>(
    sql`select ${countBy(tickets.createdAt)} as opened, ${countBy(tickets.closedAt)} as closed`
  )
  const { opened, closed } = onlyRow(rows)
  return months.map((month, index) => ({
    month,
    opened: opened?.[index + 1] ?? 0,
    closed: closed?.[index + 1] ?? 0
  }))
}

export async function countOverdue(ctx: Context, ownerId: string, month: string): Promise<number> {
  const { dueAt, closedAt } = tickets
  const missedItsTime = sql`(${closedAt} is null or ${closedAt} > ${dueAt})`
  const isPast = lt(dueAt, ctx.clock.now())
  return ctx.db.$count(tickets, and(jobsOf(ownerId, dueAt, month), isPast, missedItsTime))
}

export async function medianWaits(
  ctx: Context,
  ownerId: string,
  month: string
): Promise<Pick<MaintenanceReport, 'medianSecondsToAssign' | 'medianSecondsToFix'>> {
  const medianUntil = (until: Column, inMonth: Column): SQL => sql`(
    select round(percentile_cont(0.5) within group (
      order by extract(epoch from ${until} - ${tickets.createdAt})))
    from ${tickets} where ${jobsOf(ownerId, inMonth, month)})`

  const { rows } = await ctx.db.execute<Record<'assign' | 'fix', number | null>>(
    sql`select ${medianUntil(tickets.assignedAt, tickets.createdAt)} as assign,
               ${medianUntil(tickets.completedAt, tickets.closedAt)} as fix`
  )
  const { assign, fix } = onlyRow(rows)
  return { medianSecondsToAssign: assign, medianSecondsToFix: fix }
}

export interface CompletedJob extends Pick<
  TicketRow,
  'number' | 'propertyId' | 'room' | 'category' | 'createdAt'
> {
  title: string
  assigneeId: string
  assigneeName: string
  completedAt: Date | null
  parts: number
  labour: number
  rating: number | null
}

export function completedJobs(
  ctx: Context,
  ownerId: string,
  month: string
): Promise<CompletedJob[]> {
  const { number, propertyId, room, category, createdAt, completedAt } = tickets
  return ctx.db
    .select({
      ...{ number, propertyId, room, category, createdAt, completedAt },
      title: properties.title,
      assigneeId: users.id,
      assigneeName: users.name,
      parts: tickets.partsCost,
      labour: tickets.labourCost,
      rating: sql<number | null>`case when ${tickets.tenantId} is null
        then (select avg(report.rating) from tickets report where report.parent_id = ${tickets.id})
        else ${tickets.rating} end::float8`
    })
    .from(tickets)
    .innerJoin(properties, eq(properties.id, propertyId))
    .innerJoin(users, eq(users.id, tickets.assigneeId))
    .where(and(jobsOf(ownerId, tickets.closedAt, month), eq(tickets.status, 'completed')))
    .orderBy(number)
}
