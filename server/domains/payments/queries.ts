import { eq, type SQL } from 'drizzle-orm'

import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { payments, type PaymentRow } from '../../db/schema/bookings'

type Connection = Pick<Context, 'db'>

const paymentsWhere = ({ db }: Connection, matching: SQL): Promise<PaymentRow[]> =>
  db.select().from(payments).where(matching).orderBy(payments.sequence)

/** A booking's payments, oldest first. */
export const attemptsOf = (ctx: Connection, bookingId: string): Promise<PaymentRow[]> =>
  paymentsWhere(ctx, eq(payments.bookingId, bookingId))

export const findPayment = async (
  ctx: Connection,
  by: 'id' | 'providerOrderId' | 'providerPaymentId',
  value: string
): Promise<PaymentRow | undefined> => (await paymentsWhere(ctx, eq(payments[by], value)))[0]

export const readPayment = async (ctx: Connection, id: string): Promise<PaymentRow> =>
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

export const changePayment = async (
  tx: Connection,
  id: string,
  change: Partial<PaymentRow>
): Promise<PaymentRow> =>
  onlyRow(await tx.db.update(payments).set(change).where(eq(payments.id, id)).returning())
