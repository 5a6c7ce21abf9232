import { and, eq, sql } from 'drizzle-orm'

import { id as idField, text } from '@/contract/fields'

import type { Db } from '../../db/database'
import { users } from '../../db/schema/accounts'
import { bookings, payments, type PaymentRow } from '../../db/schema/bookings'
import { jobs } from '../../db/schema/system'
import { job, storeJob } from '../../jobs/job'
import { announceBooking, findBooking, lockBooking, notifyOfBooking } from '../bookings'
import { changePayment, findPayment, readPayment } from './queries'
import { sendRefund } from './refunds'

// The back office's side of a refund that Razorpay could not make.

export interface FailedRefund {
  payment: PaymentRow
  title: string
  tenant: string
  phone: string | null
  nextTry: Date | null
}

/** Oldest payment first. */
export const listFailedRefunds = (db: Db, limit: number): Promise<FailedRefund[]> =>
  db
    .select({
      payment: payments,
      title: bookings.propertyTitle,
      tenant: users.name,
      phone: users.phone,
      nextTry: jobs.runAt
    })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .innerJoin(users, eq(users.id, bookings.tenantId))
    .leftJoin(jobs, and(eq(jobs.kind, sendRefund.kind), eq(jobs.key, sql`${payments.id}::text`)))
    .where(eq(payments.refundStatus, 'failed'))
    .orderBy(payments.paidAt, payments.id)
    .limit(limit)

/** The command line has no sockets, so it leaves the telling to a running server. */
export const announceSettledRefund = job<{ id: string }>(
  'payments.refund-settled',
  async (tx, { id }) => {
    const payment = await readPayment(tx, id)
    const booking = await findBooking(tx, payment.bookingId)
    await notifyOfBooking(tx, booking, booking.tenantId, {
      kind: 'refund.processed',
      values: payment
    })
    announceBooking(tx, booking)
  }
)

const referenceField = text('the transfer’s reference', { max: 100 })

function whyNotSettle({ refundStatus }: PaymentRow): string | null {
  if (refundStatus === 'failed') return null
  if (!refundStatus) return 'No refund is owed on this payment.'
  if (refundStatus === 'processed') return 'This refund has already been made.'
  return 'Razorpay is making this refund. Paying it another way would pay it twice.'
}

/** In a transaction, records that a failed refund was paid outside Razorpay, which ends the daily tries. */
export async function settleRefund(
  db: Db,
  typedId: string,
  typedReference: string,
  now: Date
): Promise<PaymentRow> {
  const { data: refundReference, error } = referenceField.safeParse(typedReference)
  if (error) throw new Error(error.issues[0]?.message)
  const { data: id } = idField.safeParse(typedId.trim())
  const payment = id && (await findPayment({ db }, 'id', id))
  if (!payment) throw new Error(`No payment has the id ${typedId}`)

  await lockBooking({ db }, payment.bookingId)
  const problem = whyNotSettle(await readPayment({ db }, id))
  if (problem) throw new Error(problem)
  await storeJob(db, announceSettledRefund, { id }, { runAt: now })
  return changePayment({ db }, id, {
    status: 'refunded',
    refundStatus: 'processed',
    refundedAt: now,
    refundReference
  })
}
