import { TENANTS_BANK_WAIT } from '@/contract/bookings/payments'
import { isHeld } from '@/contract/bookings/rules'

import { inTransaction, type Context } from '../../context'
import type { PaymentRow } from '../../db/schema/bookings'
import { conflict } from '../../errors'
import { syncIfReachable } from '../payments/orders'
import { attemptsOf } from '../payments/queries'
import { BED_RELEASED, changeBooking, holdEnded } from './changes'
import { findBooking, lockBooking } from './locks'
import { noticeReleased } from './notices'

const isWithBank = ({ awaitedPaymentId }: PaymentRow): boolean => awaitedPaymentId !== null

/** Ends an unpaid hold early, as if its time had run out. One that is already over is left alone. */
export async function releaseHold(ctx: Context, ownerId: string, id: string): Promise<void> {
  // The tenant may have paid without our hearing of it.
  if (isHeld(await findBooking(ctx, id, { ownerId }), ctx.clock.now())) {
    const unpaid = (await attemptsOf(ctx, id)).filter(({ paidAt }) => !paidAt)
    await Promise.all(unpaid.map((order) => syncIfReachable(ctx, order)))
  }

  await inTransaction(ctx, async (tx) => {
    const { booking } = await lockBooking(tx, id)
    const now = tx.clock.now()
    if (!['pending_payment', 'failed', 'cancelled'].includes(booking.status)) {
      throw conflict('not_a_hold', 'This booking is confirmed, so it cannot be released.')
    }
    if (!isHeld(booking, now)) return
    if ((await attemptsOf(tx, id)).some(isWithBank)) {
      throw conflict('payment_in_progress', TENANTS_BANK_WAIT)
    }
    const released = { status: 'failed', ...BED_RELEASED, releasedAt: now } as const
    await changeBooking(tx, id, { ...released, ...holdEnded(booking, now) })
    await noticeReleased(tx, booking)
  })
}
