import { and, eq, isNull, sql, type Column, type SQL } from 'drizzle-orm'

import { shiftMonth, TREND_MONTHS, type MaintenanceReport } from '@/contract/reports'
import { instantAt } from '@/contract/time'

import type { Context } from '../../context'
import { builtOnce, onlyRow } from '../../db/database'
import { ONE_ROW } from '../../db/json'
import { users } from '../../db/schema/accounts'
import { properties } from '../../db/schema/properties'
import { tickets, type TicketRow } from '../../db/schema/tickets'

// Each part reads one index range of one owner, so older history adds nothing to its cost.

const { placeholder } = sql
const { number, propertyId, room, category, createdAt, dueAt, closedAt, completedAt } = tickets

const startOf = (month: string): string => instantAt(`${month}-01`).toISOString()

const spanOf = (month: string): Record<'start' | 'end', string> => ({
  start: startOf(month),
  end: startOf(shiftMonth(month, 1))
})

const jobsBy = (instant: Column, from = 'start'): SQL | undefined =>
  and(
    eq(tickets.ownerId, placeholder('ownerId')),
    isNull(tickets.parentId),
    sql`${instant} >= ${placeholder(from)} and ${instant} < ${placeholder('end')}`
  )

/** Counts by the month's place in the trend, from 1. */
const monthlyCounts = (instant: Column): SQL<Record<number, number> | null> => sql`(
  select json_object_agg(place, total) from (
    select width_bucket(${instant}, ${placeholder('starts')}::timestamptz[]) as place,
      count(*) as total
    from ${tickets} where ${jobsBy(instant, 'trendStart')} group by place) as months)`

const medianWait = (until: Column, inMonth: Column): SQL<number | null> => sql`(
  select round(percentile_cont(0.5) within group (
    order by extract(epoch from ${until} - ${createdAt})))
  from ${tickets} where ${jobsBy(inMonth)})`

/** A report's miss counts as its group's. */
const jobsThatMissedAnEarlierTime = sql`
  select (select coalesce(parent_id, id) from tickets where id = ticket_id) from missed_due_times
  where owner_id = ${placeholder('ownerId')}
    and due_at >= ${placeholder('start')} and due_at < ${placeholder('end')}`

const figures = builtOnce((db) =>
  db
    .select({
      opened: monthlyCounts(createdAt),
      closed: monthlyCounts(closedAt),
      overdue: sql<number>`(
        select count(*)::int from (
          select ${tickets.id} from ${tickets}
          where ${jobsBy(dueAt)} and ${dueAt} < ${placeholder('now')}
            and (${closedAt} is null or ${closedAt} > ${dueAt})
          union ${jobsThatMissedAnEarlierTime}) late)`,
      medianSecondsToAssign: medianWait(tickets.assignedAt, createdAt),
      medianSecondsToFix: medianWait(completedAt, closedAt)
    })
    .from(ONE_ROW)
    .prepare('maintenance_figures')
)

type Figures = Pick<
  MaintenanceReport,
  'trend' | 'overdue' | 'medianSecondsToAssign' | 'medianSecondsToFix'
>

export async function figuresOf(ctx: Context, ownerId: string, last: string): Promise<Figures> {
  const months = Array.from({ length: TREND_MONTHS }, (_, index) =>
    shiftMonth(last, index + 1 - TREND_MONTHS)
  )
  const starts = months.map(startOf)
  const now = ctx.clock.now().toISOString()
  const { opened, closed, ...ofTheMonth } = onlyRow(
    await figures(ctx.db).execute({ ownerId, now, starts, trendStart: starts[0], ...spanOf(last) })
  )
  const trend = months.map((month, index) => ({
    month,
    opened: opened?.[index + 1] ?? 0,
    closed: closed?.[index + 1] ?? 0
  }))
  return { ...ofTheMonth, trend }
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

const completed = builtOnce((db) =>
  db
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
    .where(and(jobsBy(closedAt), sql`${tickets.status} = 'completed'`))
    .orderBy(number)
    .prepare('completed_jobs')
)

export const completedJobs = (
  ctx: Context,
  ownerId: string,
  month: string
): Promise<CompletedJob[]> => completed(ctx.db).execute({ ownerId, ...spanOf(month) })
