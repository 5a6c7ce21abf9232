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

const startOf = (month: string): Date => instantAt(`${month}-01`)

const fallsIn = (instant: Column, first: string, last = first): SQL | undefined =>
  and(gte(instant, startOf(first)), lt(instant, startOf(shiftMonth(last, 1))))

/** The actor's tickets, with a group counted once. */
const jobsOf = (actor: Actor): SQL | undefined =>
  and(managedBy(actor, tickets.ownerId, propertyId), isNull(tickets.parentId))

async function countByMonth(
  ctx: Context,
  actor: Actor,
  instant: Column,
  months: string[]
): Promise<number[]> {
  const starts = sql.param(months.map((month) => startOf(month).toISOString()))
  const rows = await ctx.db
    .select({
      place: sql<number>`width_bucket(${instant}, ${starts}::timestamptz[])`,
      total: count()
    })
    .from(tickets)
    .where(and(jobsOf(actor), fallsIn(instant, onlyRow(months), months.at(-1))))
    .groupBy(sql`1`)
  return months.map((_, index) => rows.find(({ place }) => place === index + 1)?.total ?? 0)
}

async function medianWait(ctx: Context, until: Column, where?: SQL): Promise<number | null> {
  const seconds = sql<number | null>`round(percentile_cont(0.5) within group (
    order by extract(epoch from ${until} - ${createdAt})))`
  return onlyRow(await ctx.db.select({ seconds }).from(tickets).where(where)).seconds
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
  const opened = await countByMonth(ctx, actor, createdAt, months)
  const closed = await countByMonth(ctx, actor, closedAt, months)
  const jobsBy = (instant: Column): SQL | undefined => and(jobsOf(actor), fallsIn(instant, last))
  return {
    trend: months.map((month, index) => ({
      month,
      opened: opened[index] ?? 0,
      closed: closed[index] ?? 0
    })),
    overdue: await countOverdue(ctx, actor, last),
    medianSecondsToAssign: await medianWait(ctx, tickets.assignedAt, jobsBy(createdAt)),
    medianSecondsToFix: await medianWait(ctx, completedAt, jobsBy(closedAt))
  }
}

export interface CompletedJob extends Pick<
  TicketRow,
  'number' | 'propertyId' | 'room' | 'category' | 'createdAt' | 'completedAt'
> {
  title: string
  assigneeId: string
  assigneeName: string
  parts: number
  labour: number
  rating: number | null
}

export const completedJobs = (ctx: Context, actor: Actor, month: string): Promise<CompletedJob[]> =>
  ctx.db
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
    .where(and(jobsOf(actor), fallsIn(closedAt, month), eq(tickets.status, 'completed')))
    .orderBy(number)
