import { and, desc, eq, gte, isNotNull, lt, or, sql, type Column, type SQL } from 'drizzle-orm'
import groupBy from 'lodash/groupBy'
import { z } from 'zod'

import type { Page, PageQuery } from '@/contract/paging'
import type { Payable, payableJob } from '@/contract/payables'
import { billAboveQuote } from '@/contract/tickets/quote-rules'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { cursorInstant, cursorNumber, readCursor, toPage } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { workBalances, workPayments, type WorkPaymentRow } from '../../db/schema/payables'
import { tickets } from '../../db/schema/tickets'
import { ONE_ROW } from '../../db/tuned'
import { found, notFound } from '../../errors'

export type Crew = Actor<'owner' | 'staff'>

const amount = (value: SQL): SQL<number> => sql`coalesce(${value}, 0)`.mapWith(Number)

const balanceDue = sql`${workBalances.earned} - ${workBalances.paid}`

const payableFields = {
  assigneeId: users.id,
  name: users.name,
  earned: amount(sql`${workBalances.earned}`),
  paid: amount(sql`${workBalances.paid}`),
  due: amount(balanceDue)
}

export const isBalanceOf = (ownerId: string, assignee: string | Column): SQL =>
  sql`${and(eq(workBalances.ownerId, ownerId), eq(workBalances.assigneeId, assignee))}`

/** Someone who has left stays in it, since they may still be owed. */
export const payablesOf = (ctx: Context, ownerId: string): Promise<Payable[]> =>
  ctx.db
    .select(payableFields)
    .from(workBalances)
    .innerJoin(users, isBalanceOf(ownerId, users.id))
    .where(sql`${workBalances.earned} + ${workBalances.paid} > 0`)
    .orderBy(desc(balanceDue), users.name, users.id)

/** The access check. An owner reads the balance of anyone who works or worked for them. */
export async function readPayable(ctx: Context, actor: Crew, assigneeId: string): Promise<Payable> {
  if (actor.role !== 'owner' && actor.id !== assigneeId) throw notFound()
  const isTheirs = or(eq(users.ownerId, actor.ownerId), isNotNull(workBalances.assigneeId))
  return found(
    await ctx.db
      .select(payableFields)
      .from(users)
      .leftJoin(workBalances, isBalanceOf(actor.ownerId, users.id))
      .where(and(eq(users.id, assigneeId), isTheirs))
  )
}

const { number, closedAt, earned } = tickets
const LATEST_FIRST = [desc(closedAt), desc(number)]

const earningJobsOf = (ownerId: string, assigneeId: string | Column): SQL | undefined =>
  and(eq(tickets.ownerId, ownerId), eq(tickets.assigneeId, assigneeId), sql`${earned} > 0`)

/** Payments settle the oldest job first, so a balance lies on the latest. `jobs` are latest first. */
function withDue<Job extends { earned: number }>(
  jobs: Job[],
  balance: number
): (Job & { due: number })[] {
  let left = Math.max(balance, 0)
  return jobs.map((job) => {
    const due = Math.min(job.earned, left)
    left -= due
    return { ...job, due }
  })
}

/** What is left of a balance for the jobs before `later`. It reads back only as far as is unpaid. */
function leftAfter(ctx: Context, balance: SQL, later: SQL | undefined): SQL<number> {
  const soFar = sql`sum(${earned}) over (
    order by ${sql.join(LATEST_FIRST, sql`, `)} rows unbounded preceding)`.as('so_far')
  const running = ctx.db.select({ soFar }).from(tickets).where(later)
  const total = ctx.db
    .select({ total: amount(sql`sum(${earned})`) })
    .from(tickets)
    .where(later)
  return amount(sql`case when not exists (select from ${running} running where so_far >= ${balance})
    then ${balance} - ${total} end`)
}

export async function pageOfJobs(
  ctx: Context,
  actor: Crew,
  assigneeId: string,
  { cursor, limit }: PageQuery
): Promise<Page<z.output<typeof payableJob>>> {
  const last = readCursor(z.tuple([cursorInstant, cursorNumber]), cursor)
  const { due } = await readPayable(ctx, actor, assigneeId)
  const theirs = earningJobsOf(actor.ownerId, assigneeId)
  const beyondCursor = (side: '<' | '>='): SQL | undefined =>
    last &&
    sql`(${closedAt}, ${number}) ${sql.raw(side)} (${last[0]}::timestamptz, ${last[1]}::bigint)`
  const { id, category, partsCost, labourCost, approvedAmount } = tickets
  const rows = await ctx.db
    .select({
      ...{ id, number, category, earned, partsCost, labourCost, approvedAmount },
      propertyTitle: sql<string>`(select title from properties where id = tickets.property_id)`,
      completedAt: sql<Date>`${closedAt}`.mapWith(closedAt)
    })
    .from(tickets)
    .where(and(theirs, beyondCursor('<')))
    .orderBy(...LATEST_FIRST)
    .limit(limit + 1)
  const left = leftAfter(ctx, sql`${due}::bigint`, and(theirs, beyondCursor('>=')))
  const balance = last ? onlyRow(await ctx.db.select({ left }).from(ONE_ROW)).left : due
  const jobs = rows.map((job) => ({ ...job, aboveQuote: billAboveQuote(job) }))
  return toPage(withDue(jobs, balance), limit, (job) => [job.completedAt, job.number])
}

/** What is still due on each of an owner's jobs in a period, by ticket. Paid ones may be absent. */
export async function dueByJob(
  ctx: Context,
  ownerId: string,
  from: Date,
  until: Date
): Promise<Map<string, number>> {
  const { assigneeId } = workBalances
  const later = and(earningJobsOf(ownerId, assigneeId), gte(closedAt, until))
  const owed = await ctx.db
    .select({ assigneeId, left: leftAfter(ctx, balanceDue, later) })
    .from(workBalances)
    .where(and(eq(workBalances.ownerId, ownerId), sql`${balanceDue} > 0`))
  if (!owed.some(({ left }) => left > 0)) return new Map()

  const rows = await ctx.db
    .select({ id: tickets.id, earned, assigneeId: tickets.assigneeId })
    .from(workBalances)
    .innerJoin(tickets, earningJobsOf(ownerId, assigneeId))
    .where(and(eq(workBalances.ownerId, ownerId), gte(closedAt, from), lt(closedAt, until)))
    .orderBy(...LATEST_FIRST)
  const byPerson = groupBy(rows, 'assigneeId')
  const jobs = owed.flatMap((each) => withDue(byPerson[each.assigneeId] ?? [], each.left))
  return new Map(jobs.map(({ id, due }) => [id, due]))
}

export const isPaymentTo = (ownerId: string, assigneeId: string): SQL | undefined =>
  and(eq(workPayments.ownerId, ownerId), eq(workPayments.assigneeId, assigneeId))

export async function pageOfPayments(
  ctx: Context,
  actor: Crew,
  assigneeId: string,
  { cursor, limit }: PageQuery
): Promise<Page<WorkPaymentRow>> {
  const before = readCursor(cursorNumber, cursor) ?? Number.MAX_SAFE_INTEGER
  await readPayable(ctx, actor, assigneeId)
  const rows = await ctx.db
    .select()
    .from(workPayments)
    .where(and(isPaymentTo(actor.ownerId, assigneeId), lt(workPayments.sequence, before)))
    .orderBy(desc(workPayments.sequence))
    .limit(limit + 1)
  return toPage(rows, limit, ({ sequence }) => sequence)
}
