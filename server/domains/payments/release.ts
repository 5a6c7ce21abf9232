import { TENANTS_BANK_WAIT } from '@/contract/bookings/payments'
import { can, whyNot } from '@/contract/bookings/rules'

import type { Actor } from '../../actor'
import { inTransaction, type Context } from '../../context'
import { conflict } from '../../errors'
import { bookingsOf, findBooking, lockBooking, releaseHold } from '../bookings'
import { syncIfReachable } from './orders'
import { attemptsOf } from './queries'

/** Frees held dates unless money is on its way for them. A hold that is already over is left alone. */
export async function releaseUnlessPaid(
  ctx: Context,
  actor: Actor<'owner'>,
  id: string
): Promise<void> {
  // The tenant may have paid without our hearing of it.
  if (can('release', await findBooking(ctx, id, bookingsOf(actor)), ctx.clock.now())) {
    const unpaid = (await attemptsOf(ctx, id)).filter(({ paidAt }) => !paidAt)
    await Promise.all(unpaid.map((order) => syncIfReachable(ctx, order)))
  }

  await inTransaction(ctx, async (tx) => {
    const { booking } = await lockBooking(tx, id)
    const refusal = whyNot('release', booking, tx.clock.now())
    if (refusal?.code === 'hold_expired') return
    if (refusal) throw conflict(refusal.code, refusal.message)
    if ((await attemptsOf(tx, id)).some(({ awaitedPaymentId }) => awaitedPaymentId)) {
      throw conflict('payment_in_progress', TENANTS_BANK_WAIT)
    }
    await releaseHold(tx, booking)
  })
}
