import { and, count, eq, gte, isNull, lt, sql, type Column, type SQL } from 'drizzle-orm'
import { union } from 'drizzle-orm/pg-core'

import { TREND_MONTHS, type MaintenanceReport } from '@/contract/reports'
import { instantAt, shiftMonth } from '@/contract/time'

import { managedBy, type Actor } from '../../actor'
import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { users } from '../../db/schema/accounts'
import { properties } from '../../db/schema/properties'
import { missedDueTimes, tickets, type TicketRow } from '../../db/schema/tickets'

// Each query reads one index range of one owner, so older history adds nothing to its cost.

const { number, propertyId, room, category, createdAt, dueAt, closedAt, completedAt } = tickets

export const startOf = (month: string): Date => instantAt(`${month}-01`)

const fallsIn = (instant: Column, first: string, last = first): SQL | undefined =>
  and(gte(instant, startOf(first)), lt(instant, startOf(shiftMonth(last, 1))))

/** The actor's tickets, with a group counted once. */
const jobsOf = (actor: Actor): SQL | undefined =>
  and(managedBy(actor, tickets.ownerId, propertyId), isNull(tickets.parentId))

/** How many fall in each month by `instant`, and the last month's median wait `until` another. */
async function monthlyFigures(
  ctx: Context,
  actor: Actor,
  months: string[],
  instant: Column,
  until: Column
): Promise<{ totals: number[]; medianWait: number | null }> {
  const starts = months.map((month) => startOf(month).toISOString())
  const rows = await ctx.db
    .select({
      place: sql<number>`width_bucket(${instant}, ${sql.param(starts)}::timestamptz[])`,
      total: count(),
      wait: sql<number | null>`round(percentile_cont(0.5) within group (
        order by extract(epoch from ${until} - ${createdAt}))
        filter (where ${instant} >= ${starts.at(-1)}))`
    })
    .from(tickets)
    .where(and(jobsOf(actor), fallsIn(instant, onlyRow(months), months.at(-1))))
    .groupBy(sql`1`)
  const byMonth = months.map((_, index) => rows.find(({ place }) => place === index + 1))
  return { totals: byMonth.map((row) => row?.total ?? 0), medianWait: byMonth.at(-1)?.wait ?? null }
}

function countOverdue(ctx: Context, actor: Actor, month: string): Promise<number> {
  const late = ctx.db
    .select({ id: tickets.id })
    .from(tickets)
    .where(
      and(
        jobsOf(actor),
        fallsIn(dueAt, month),
        lt(dueAt, ctx.clock.now()),
        sql`(${closedAt} is null or ${closedAt} > ${dueAt})`
      )
    )
  // A report's miss counts as its group's.
  const missedEarlier = ctx.db
    .select({ id: sql<string>`coalesce(${tickets.parentId}, ${tickets.id})` })
    .from(missedDueTimes)
    .innerJoin(tickets, eq(tickets.id, missedDueTimes.ticketId))
    .where(
      and(
        managedBy(actor, missedDueTimes.ownerId, propertyId),
        fallsIn(missedDueTimes.dueAt, month)
      )
    )
  return ctx.db.$count(union(late, missedEarlier).as('overdue'))
}

type Figures = Pick<
  MaintenanceReport,
  'trend' | 'overdue' | 'medianSecondsToAssign' | 'medianSecondsToFix'
>

export async function figuresOf(ctx: Context, actor: Actor, last: string): Promise<Figures> {
  const months = Array.from({ length: TREND_MONTHS }, (_, index) =>
    shiftMonth(last, index + 1 - TREND_MONTHS)
  )
  const [opened, closed, overdue] = await Promise.all([
    monthlyFigures(ctx, actor, months, createdAt, tickets.assignedAt),
    monthlyFigures(ctx, actor, months, closedAt, completedAt),
    countOverdue(ctx, actor, last)
  ])
  return {
    trend: months.map((month, index) => ({
      month,
      opened: opened.totals[index] ?? 0,
      closed: closed.totals[index] ?? 0
    })),
    overdue,
    medianSecondsToAssign: opened.medianWait,
    medianSecondsToFix: closed.medianWait
  }
}

export interface CompletedJob extends Pick<
  TicketRow,
  'id' | 'number' | 'propertyId' | 'room' | 'category' | 'createdAt' | 'completedAt'
> {
  title: string
  assigneeId: string
  assigneeName: string
  parts: number
  labour: number
  /** Of the cost, what is on its residents, and how much of that is settled. */
  shared: number
  settled: number
  rating: number | null
}

const sharesOfJob = (which: SQL): SQL<number> =>
  sql`(select coalesce(sum(amount), 0) from resident_shares where job_id = ${tickets.id} and ${which})`.mapWith(
    Number
  )

export const completedJobs = (ctx: Context, actor: Actor, month: string): Promise<CompletedJob[]> =>
  ctx.db
    .select({
      ...{ number, propertyId, room, category, createdAt, completedAt },
      id: tickets.id,
      title: properties.title,
      assigneeId: users.id,
      assigneeName: users.name,
      parts: tickets.partsCost,
      labour: tickets.labourCost,
      shared: sharesOfJob(sql`true`),
      settled: sharesOfJob(sql`settled_at is not null`),
      rating: sql<number | null>`case when ${tickets.tenantId} is null
        then (select avg(report.rating) from tickets report where report.parent_id = ${tickets.id})
        else ${tickets.rating} end::float8`
    })
    .from(tickets)
    .innerJoin(properties, eq(properties.id, propertyId))
    .innerJoin(users, eq(users.id, tickets.assigneeId))
    .where(and(jobsOf(actor), fallsIn(closedAt, month), eq(tickets.status, 'completed')))
    .orderBy(number)
