import { and, eq, getTableColumns, isNull, ne, sql } from 'drizzle-orm'

import { BANK_ANSWERS_WITHIN } from '@/contract/bookings/payments'

import type { Context } from '../../context'
import { builtOnce } from '../../db/database'
import { bookings, payments, type BookingRow, type PaymentRow } from '../../db/schema/bookings'
import { conflict } from '../../errors'

/** A booking whose payment may still be with the bank. Give it `now`. */
export const isRecentBooking = sql`${bookings.createdAt} > ${sql.placeholder('now')}::timestamptz
  - ${sql.raw(`interval '${BANK_ANSWERS_WITHIN} milliseconds'`)}`

const unpaidOrders = builtOnce((db) =>
  db
    .select(getTableColumns(payments))
    .from(bookings)
    .innerJoin(payments, eq(payments.bookingId, bookings.id))
    .where(
      and(
        eq(bookings.propertyId, sql.placeholder('propertyId')),
        eq(bookings.tenantId, sql.placeholder('tenantId')),
        ne(bookings.status, 'cancelled'),
        isRecentBooking,
        isNull(payments.paidAt)
      )
    )
    .prepare('unpaid_orders_at_property')
)

/** The orders on which this tenant may yet turn out to have paid here, whatever their dates. */
export const unpaidOrdersFor = (
  ctx: Context,
  { propertyId, tenantId }: Pick<BookingRow, 'propertyId' | 'tenantId'>
): Promise<PaymentRow[]> =>
  unpaidOrders(ctx.db).execute({ propertyId, tenantId, now: ctx.clock.now().toISOString() })

export function requireNoneAwaited(orders: PaymentRow[]): void {
  if (!orders.some(({ awaitedPaymentId }) => awaitedPaymentId)) return
  throw conflict(
    'payment_in_progress',
    'Your bank is still confirming your last payment for this home. That can take ten minutes.'
  )
}
