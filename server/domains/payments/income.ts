import { and, desc, eq, gte, lt, sql } from 'drizzle-orm'
import { z } from 'zod'

import { INCOME_MONTHS, incomeEntry, type MonthlyIncome } from '@/contract/bookings/income'
import type { Page, PageQuery } from '@/contract/paging'
import { instantAt, monthOf, shiftMonth } from '@/contract/time'

import type { Context } from '../../context'
import { cursorId, cursorInstant, readCursor, toPage } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { bookings, payments } from '../../db/schema/bookings'

type Entry = z.input<typeof incomeEntry>

const NO_MONEY = { amount: 0, deposits: 0 }
const movedAt = { payment: payments.paidAt, refund: payments.refundedAt }

const startOf = (month: string): Date => instantAt(`${month}-01`)

export async function incomeOf(ctx: Context, ownerId: string): Promise<MonthlyIncome[]> {
  const first = shiftMonth(monthOf(ctx.clock.now()), 1 - INCOME_MONTHS)
  const months = Array.from({ length: INCOME_MONTHS + 1 }, (_, index) => shiftMonth(first, index))
  const starts = sql.param(months.map((month) => startOf(month).toISOString()))
  const sumsOf = (kind: Entry['kind']) =>
    ctx.db
      .select({
        position: sql<number>`width_bucket(${movedAt[kind]}, ${starts}::timestamptz[])`,
        kind: sql<Entry['kind']>`${kind}::text`,
        amount: sql`sum(${payments.amount})`.mapWith(Number),
        deposits: sql`sum(${payments.deposit})`.mapWith(Number)
      })
      .from(payments)
      .where(
        and(eq(payments.ownerId, ownerId), payments.isIncome, gte(movedAt[kind], startOf(first)))
      )
      .groupBy(sql`1`)
  const sums = await sumsOf('payment').unionAll(sumsOf('refund'))

  return months.slice(0, INCOME_MONTHS).map((month, index) => {
    const sumOf = (kind: Entry['kind']) =>
      sums.find((sum) => sum.position === index + 1 && sum.kind === kind) ?? NO_MONEY
    const [paid, refunded] = [sumOf('payment'), sumOf('refund')]
    return {
      month,
      amount: paid.amount - refunded.amount,
      deposits: paid.deposits - refunded.deposits,
      refunded: refunded.amount
    }
  })
}

const cursorKey = z.tuple([cursorInstant, cursorId, incomeEntry.shape.kind])

export async function pageOfIncomeEntries(
  ctx: Context,
  ownerId: string,
  month: string,
  { cursor, limit }: PageQuery
): Promise<Page<Entry>> {
  const seen = readCursor(cursorKey, cursor)
  const entriesOf = (kind: Entry['kind'], at = movedAt[kind]) =>
    ctx.db
      .select({
        at: sql`${at}`.mapWith(payments.createdAt).as('moved_at'),
        paymentId: sql<string>`${payments.id}`.as('payment_id'),
        kind: sql<Entry['kind']>`${kind}::text`.as('kind'),
        bookingId: payments.bookingId,
        amount: payments.amount,
        tenantName: users.name,
        propertyTitle: bookings.propertyTitle
      })
      .from(payments)
      .innerJoin(bookings, eq(bookings.id, payments.bookingId))
      .innerJoin(users, eq(users.id, bookings.tenantId))
      .where(
        and(
          eq(payments.ownerId, ownerId),
          payments.isIncome,
          gte(at, startOf(month)),
          lt(at, startOf(shiftMonth(month, 1))),
          seen && sql`(${at}, ${payments.id}, ${kind}::text) < (${seen[0]}, ${seen[1]}, ${seen[2]})`
        )
      )
      .orderBy(desc(at), desc(payments.id))
      .limit(limit + 1)
  const rows = await entriesOf('payment')
    .unionAll(entriesOf('refund'))
    .orderBy(sql`1 desc, 2 desc, 3 desc`)

  const page = toPage(rows, limit, (row) => [row.at, row.paymentId, row.kind])
  const items = page.items.map((row) => ({
    ...row,
    // A payment and its refund share one row.
    id: `${row.kind}-${row.paymentId}`,
    amount: row.kind === 'refund' ? -row.amount : row.amount
  }))
  return { ...page, items }
}
