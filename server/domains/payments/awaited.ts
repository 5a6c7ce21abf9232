import { and, eq, getTableColumns, isNotNull, isNull, ne, sql, type SQL } from 'drizzle-orm'

import type { Context } from '../../context'
import { isRecentBooking } from '../../db/conditions/bookings'
import { bookings, payments, type BookingRow, type PaymentRow } from '../../db/schema/bookings'
import { conflict } from '../../errors'

type Payer = Pick<BookingRow, 'propertyId' | 'tenantId'>

const isUnpaidOrderOf = ({ propertyId, tenantId }: Payer, now: Date): SQL | undefined =>
  and(
    eq(bookings.propertyId, propertyId),
    sql`${bookings.tenantId} = ${tenantId}`,
    ne(bookings.status, 'cancelled'),
    isRecentBooking(now),
    isNull(payments.paidAt)
  )

/** The orders on which this tenant may yet turn out to have paid here, whatever their dates. */
export const unpaidOrdersFor = (ctx: Context, payer: Payer): Promise<PaymentRow[]> =>
  ctx.db
    .select(getTableColumns(payments))
    .from(bookings)
    .innerJoin(payments, eq(payments.bookingId, bookings.id))
    .where(isUnpaidOrderOf(payer, ctx.clock.now()))

export async function requireNothingWithBank(ctx: Context, payer: Payer): Promise<void> {
  const awaited = await ctx.db
    .select({ id: payments.id })
    .from(bookings)
    .innerJoin(payments, eq(payments.bookingId, bookings.id))
    .where(and(isUnpaidOrderOf(payer, ctx.clock.now()), isNotNull(payments.awaitedPaymentId)))
  if (!awaited.length) return
  throw conflict(
    'payment_in_progress',
    'Your bank is still confirming your last payment for this home. That can take ten minutes.'
  )
}
