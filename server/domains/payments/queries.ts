import { eq, type SQL } from 'drizzle-orm'

import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { payments, type PaymentRow } from '../../db/schema/bookings'

const paymentsWhere = (ctx: Context, condition: SQL): Promise<PaymentRow[]> =>
  ctx.db.select().from(payments).where(condition).orderBy(payments.sequence)

export const attemptsOf = (ctx: Context, bookingId: string): Promise<PaymentRow[]> =>
  paymentsWhere(ctx, eq(payments.bookingId, bookingId))

export const findPayment = async (
  ctx: Context,
  by: 'id' | 'providerOrderId' | 'providerPaymentId',
  value: string
): Promise<PaymentRow | undefined> => (await paymentsWhere(ctx, eq(payments[by], value)))[0]

export const readPayment = async (ctx: Context, id: string): Promise<PaymentRow> =>
  onlyRow(await paymentsWhere(ctx, eq(payments.id, id)))

export const addPayment = async (
  tx: Context,
  values: Omit<typeof payments.$inferInsert, 'createdAt'>
): Promise<PaymentRow> =>
  onlyRow(
    await tx.db
      .insert(payments)
      .values({ ...values, createdAt: tx.clock.now() })
      .returning()
  )

export async function changePayment(
  tx: Context,
  id: string,
  change: Partial<PaymentRow>
): Promise<void> {
  await tx.db.update(payments).set(change).where(eq(payments.id, id))
}
