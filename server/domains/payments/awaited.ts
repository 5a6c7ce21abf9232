import { and, eq, getTableColumns, gte, isNull, lte, ne, sql } from 'drizzle-orm'

import { after, HOUR } from '@/contract/time'

import type { Context } from '../../context'
import { builtOnce, placeholders } from '../../db/database'
import { bookings, payments, type BookingRow, type PaymentRow } from '../../db/schema/bookings'
import { conflict } from '../../errors'

/** A hold's 15 minutes and a bank's ten, with room to spare. Nothing older keeps a tenant waiting. */
export const BANK_ANSWERS_WITHIN = HOUR

const unpaidOrders = builtOnce((db) => {
  const given = placeholders('propertyId', 'tenantId', 'startDate', 'endDate', 'since')
  return db
    .select(getTableColumns(payments))
    .from(bookings)
    .innerJoin(payments, eq(payments.bookingId, bookings.id))
    .where(
      and(
        eq(bookings.propertyId, given.propertyId),
        eq(bookings.tenantId, given.tenantId),
        lte(bookings.startDate, given.endDate),
        gte(bookings.endDate, given.startDate),
        ne(bookings.status, 'cancelled'),
        isNull(payments.paidAt),
        gte(payments.createdAt, sql`${given.since}`)
      )
    )
    .prepare('unpaid_orders_for_stay')
})

/** The recent orders on which this tenant may yet turn out to have paid for these dates. */
export const unpaidOrdersFor = (
  ctx: Context,
  stay: Pick<BookingRow, 'propertyId' | 'tenantId' | 'startDate' | 'endDate'>
): Promise<PaymentRow[]> =>
  unpaidOrders(ctx.db).execute({
    ...stay,
    since: after(ctx.clock.now(), -BANK_ANSWERS_WITHIN).toISOString()
  })

export function requireNoneAwaited(orders: PaymentRow[]): void {
  if (!orders.some(({ awaitedPaymentId }) => awaitedPaymentId)) return
  throw conflict(
    'payment_in_progress',
    'Your bank is still confirming your last payment for these dates. That can take ten minutes.'
  )
}
