import { eq, sql } from 'drizzle-orm'

import { beforeCommit, type Context } from '../../context'
import { builtOnce, onlyRow } from '../../db/database'
import { insertRow, updateRow } from '../../db/rows'
import { payments, type PaymentRow } from '../../db/schema/bookings'

type Reader = Pick<Context, 'db'>

function lookUpBy(column: 'id' | 'bookingId' | 'providerOrderId' | 'providerPaymentId') {
  const query = builtOnce((db) =>
    db
      .select()
      .from(payments)
      .where(eq(payments[column], sql.placeholder('value')))
      .orderBy(payments.sequence)
      .prepare(`payments_by_${column}`)
  )
  return (ctx: Reader, value: string): Promise<PaymentRow[]> => query(ctx.db).execute({ value })
}

const paymentsBy = {
  id: lookUpBy('id'),
  providerOrderId: lookUpBy('providerOrderId'),
  providerPaymentId: lookUpBy('providerPaymentId')
}

/** A booking's payments, oldest first. */
export const attemptsOf = lookUpBy('bookingId')

export const findPayment = async (
  ctx: Reader,
  by: keyof typeof paymentsBy,
  value: string
): Promise<PaymentRow | undefined> => (await paymentsBy[by](ctx, value))[0]

export const readPayment = async (ctx: Reader, id: string): Promise<PaymentRow> =>
  onlyRow(await paymentsBy.id(ctx, id))

export const addPayment = (
  tx: Context,
  values: Omit<typeof payments.$inferInsert, 'createdAt'>
): Promise<PaymentRow> => insertRow(tx.db, payments, { ...values, createdAt: tx.clock.now() })

export const changePayment = (
  tx: Context,
  id: string,
  change: Partial<PaymentRow>
): Promise<void> => beforeCommit(tx, updateRow(tx.db, payments, id, change))
