import { and, desc, eq, gte, lt, sql } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import { z } from 'zod'

import { INCOME_MONTHS, incomeEntry, type MonthlyIncome } from '@/contract/bookings/income'
import type { Page, PageQuery } from '@/contract/paging'
import { addMonths, instantAt, monthOf } from '@/contract/time'

import type { Context } from '../../context'
import { builtOnce } from '../../db/database'
import { cursorId, cursorInstant, readCursor, toPage } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { bookings, payments } from '../../db/schema/bookings'
import { properties } from '../../db/schema/properties'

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

const cursorKey = z.tuple([cursorInstant, cursorId, incomeEntry.shape.kind])
const keyOf = ({ at, id, kind }: Entry): string[] => [at.toISOString(), id, kind]

export async function pageOfIncomeEntries(
  ctx: Context,
  ownerId: string,
  month: string,
  { cursor, limit }: PageQuery
): Promise<Page<Entry>> {
  const seen = readCursor(cursorKey, cursor)

  async function entriesOf(kind: Entry['kind']): Promise<Entry[]> {
    const at = movedAt[kind]
    const rows = await ctx.db
      .select({
        id: payments.id,
        bookingId: payments.bookingId,
        at: sql`${at}`.mapWith(at),
        amount: payments.amount,
        tenantName: users.name,
        propertyTitle: properties.title
      })
      .from(payments)
      .innerJoin(bookings, eq(bookings.id, payments.bookingId))
      .innerJoin(users, eq(users.id, bookings.tenantId))
      .innerJoin(properties, eq(properties.id, bookings.propertyId))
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
    return rows.map((row) => ({
      ...row,
      kind,
      amount: kind === 'refund' ? -row.amount : row.amount
    }))
  }

  const entries = (await Promise.all([entriesOf('payment'), entriesOf('refund')])).flat()
  entries.sort((one, other) => (keyOf(one).join() < keyOf(other).join() ? 1 : -1))
  return toPage(entries, limit, keyOf)
}
