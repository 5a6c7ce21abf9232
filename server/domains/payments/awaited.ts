import { and, eq, getTableColumns, isNull, ne } from 'drizzle-orm'

import type { Context } from '../../context'
import { isRecentBooking } from '../../db/conditions/bookings'
import { bookings, payments, type BookingRow, type PaymentRow } from '../../db/schema/bookings'
import { conflict } from '../../errors'

type Payer = Pick<BookingRow, 'propertyId' | 'tenantId'>

/** The orders on which this tenant may yet turn out to have paid here, whatever their dates. */
export const unpaidOrdersFor = (
  ctx: Context,
  { propertyId, tenantId }: Payer
): Promise<PaymentRow[]> =>
  ctx.db
    .select(getTableColumns(payments))
    .from(bookings)
    .innerJoin(payments, eq(payments.bookingId, bookings.id))
    .where(
      and(
        eq(bookings.propertyId, propertyId),
        eq(bookings.tenantId, tenantId),
        ne(bookings.status, 'cancelled'),
        isRecentBooking(ctx.clock.now()),
        isNull(payments.paidAt)
      )
    )

export async function requireNothingWithBank(ctx: Context, payer: Payer): Promise<void> {
  const orders = await unpaidOrdersFor(ctx, payer)
  if (!orders.some(({ awaitedPaymentId }) => awaitedPaymentId)) return
  throw conflict(
    'payment_in_progress',
    'Your bank is still confirming your last payment for this home. That can take ten minutes.'
  )
}
