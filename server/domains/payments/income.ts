import { and, desc, eq, gte, lt, sql } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import { z } from 'zod'

import { INCOME_MONTHS, incomeEntry, type MonthlyIncome } from '@/contract/bookings/income'
import type { Page, PageQuery } from '@/contract/paging'
import { addMonths, instantAt, monthOf } from '@/contract/time'

import type { Context } from '../../context'
import { builtOnce } from '../../db/database'
import { cursorId, cursorInstant, NIL_ID, readCursor, toPage } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { bookings, payments } from '../../db/schema/bookings'

type Entry = z.input<typeof incomeEntry>

const { placeholder } = sql
const NO_MONEY = { amount: 0, deposits: 0 }
const movedAt = { payment: payments.paidAt, refund: payments.refundedAt }

const shiftMonth = (month: string, by: number): string => addMonths(`${month}-01`, by).slice(0, 7)
const startOf = (month: string): Date => instantAt(`${month}-01`)

const sumsByMonth = builtOnce((db) => {
  const starts = sql`${placeholder('starts')}::timestamptz[]`
  const sums = (kind: Entry['kind'], at: PgColumn = movedAt[kind]) =>
    db
      .select({
        position: sql<number>`width_bucket(${at}, ${starts})`,
        isRefund: sql<boolean>`${sql.raw(String(kind === 'refund'))}`,
        amount: sql`sum(${payments.amount})`.mapWith(Number),
        deposits: sql`sum(${payments.deposit})`.mapWith(Number)
      })
      .from(payments)
      .where(
        and(
          eq(payments.ownerId, placeholder('ownerId')),
          payments.isIncome,
          gte(at, sql`${placeholder('from')}`)
        )
      )
      .groupBy(sql`1`)
  return sums('payment').unionAll(sums('refund')).prepare('income_by_month')
})

export async function incomeOf(ctx: Context, ownerId: string): Promise<MonthlyIncome[]> {
  const first = shiftMonth(monthOf(ctx.clock.now()), 1 - INCOME_MONTHS)
  const months = Array.from({ length: INCOME_MONTHS + 1 }, (_, index) => shiftMonth(first, index))
  const starts = months.map((month) => startOf(month).toISOString())
  const sums = await sumsByMonth(ctx.db).execute({
    ownerId,
    from: starts[0],
    starts: `{${starts.join()}}`
  })

  return months.slice(0, INCOME_MONTHS).map((month, index) => {
    const sumOf = (isRefund: boolean) =>
      sums.find((sum) => sum.position === index + 1 && sum.isRefund === isRefund) ?? NO_MONEY
    const [paid, refunded] = [sumOf(false), sumOf(true)]
    return {
      month,
      amount: paid.amount - refunded.amount,
      deposits: paid.deposits - refunded.deposits,
      refunded: refunded.amount
    }
  })
}

const entriesInMonth = builtOnce((db) => {
  const entries = (kind: Entry['kind'], at: PgColumn = movedAt[kind]) => {
    const kindText = sql.raw(`'${kind}'::text`)
    const seen = sql`(${placeholder('at')}::timestamptz, ${placeholder('id')}::uuid, ${placeholder('kind')}::text)`
    return db
      .select({
        at: sql`${at}`.mapWith(payments.paidAt).as('moved_at'),
        paymentId: sql<string>`${payments.id}`.as('payment_id'),
        kind: sql<Entry['kind']>`${kindText}`.as('kind'),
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
          eq(payments.ownerId, placeholder('ownerId')),
          payments.isIncome,
          gte(at, sql`${placeholder('from')}`),
          lt(at, sql`${placeholder('until')}`),
          sql`(${at}, ${payments.id}, ${kindText}) < ${seen}`
        )
      )
      .orderBy(desc(at), desc(payments.id))
      .limit(placeholder('limit'))
  }
  return entries('payment')
    .unionAll(entries('refund'))
    .orderBy(sql`1 desc, 2 desc, 3 desc`)
    .prepare('income_entries')
})

const cursorKey = z.tuple([cursorInstant, cursorId, incomeEntry.shape.kind])

export async function pageOfIncomeEntries(
  ctx: Context,
  ownerId: string,
  month: string,
  { cursor, limit }: PageQuery
): Promise<Page<Entry>> {
  const from = startOf(month).toISOString()
  const until = startOf(shiftMonth(month, 1)).toISOString()
  const [at, id, kind] = readCursor(cursorKey, cursor) ?? [until, NIL_ID, '']
  const values = { ownerId, from, until, at, id, kind, limit: limit + 1 }
  const rows = await entriesInMonth(ctx.db).execute(values)
  const page = toPage(rows, limit, (row) => [row.at, row.paymentId, row.kind])
  const items = page.items.map((row) => ({
    ...row,
    // A payment and its refund share one row.
    id: `${row.kind}-${row.paymentId}`,
    amount: row.kind === 'refund' ? -row.amount : row.amount
  }))
  return { ...page, items }
}
