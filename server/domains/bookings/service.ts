import { and, eq, sql } from 'drizzle-orm'

import type { BookingRequest } from '@/contract/bookings'
import { canTenant, HOLD, isHeld, MAX_LIVE_HOLDS, statusAt } from '@/contract/bookings/rules'
import { overlap, type Stay } from '@/contract/bookings/stays'
import { after } from '@/contract/time'

import { inTransaction, type Context } from '../../context'
import { builtOnce } from '../../db/database'
import { bookings, type BookingRow } from '../../db/schema/bookings'
import { conflict, forbidden } from '../../errors'
import { requireNoneAwaited, unpaidOrdersFor } from '../payments/awaited'
import { refundBooking } from '../payments/refunds'
import { datesUnavailable, findBed, liveStays, lockBeds } from './beds'
import { addBookingRow, BED_RELEASED, changeBooking, holdEnded } from './changes'
import { requireHoldTimeLeft } from './hold-limits'
import { lockBooking, lockTenant } from './locks'
import { noticeCancelled } from './notices'
import { priceStay, requireAsShown, requireBookable } from './quotes'

// Asking for holds in SQL would let the planner walk everyone's, by the calendar job's index.
const bedsOfTenant = builtOnce((db) =>
  db
    .select({
      id: bookings.id,
      propertyId: bookings.propertyId,
      holdExpiresAt: bookings.holdExpiresAt,
      heldUntil: bookings.heldUntil
    })
    .from(bookings)
    .where(and(eq(bookings.tenantId, sql.placeholder('tenantId')), bookings.holdsBed))
    .prepare('beds_of_tenant')
)

/** Releases the tenant's hold on this property, and refuses when they hold too many others. */
async function makeRoomForHold(tx: Context, tenantId: string, propertyId: string): Promise<void> {
  const beds = await bedsOfTenant(tx.db).execute({ tenantId })
  const now = tx.clock.now()
  const holds = beds.filter((each) => isHeld(each, now))
  const here = holds.find((hold) => hold.propertyId === propertyId)
  if (here) {
    await changeBooking(tx, here.id, { status: 'failed', ...BED_RELEASED, ...holdEnded(here, now) })
  } else if (holds.length >= MAX_LIVE_HOLDS) {
    throw conflict(
      'too_many_holds',
      `You already hold ${MAX_LIVE_HOLDS} unpaid bookings. Pay for one or cancel one first.`
    )
  }
}

const hasBedDuring = async (
  tx: Context,
  wanted: Stay & Pick<BookingRow, 'tenantId' | 'propertyId'>
): Promise<boolean> =>
  (await liveStays(tx, wanted.propertyId)).some(
    (stay) => stay.tenantId === wanted.tenantId && overlap(stay, wanted)
  )

export function holdDates(
  ctx: Context,
  tenantId: string,
  request: BookingRequest
): Promise<BookingRow> {
  return inTransaction(ctx, async (tx) => {
    const { propertyId, allowSecondBed } = request
    const property = await requireBookable(tx, tenantId, await lockBeds(tx, propertyId))
    const stay = { ...priceStay(tx, property, request), propertyId, tenantId }
    if (!(await lockTenant(tx, tenantId))) throw forbidden()
    requireNoneAwaited(await unpaidOrdersFor(tx, stay))
    await requireHoldTimeLeft(tx, { propertyId, tenantId })
    await makeRoomForHold(tx, tenantId, propertyId)
    const bed = await findBed(tx, property, stay)
    if (!bed) throw datesUnavailable()
    requireAsShown(stay, request)
    if (!allowSecondBed && (await hasBedDuring(tx, stay))) {
      throw conflict('already_booked', 'You already have a bed here on these dates.')
    }

    const heldUntil = after(tx.clock.now(), HOLD)
    return addBookingRow(tx, {
      ...stay,
      ownerId: property.ownerId,
      bed,
      status: 'pending_payment',
      holdsBed: true,
      holdExpiresAt: heldUntil,
      heldUntil
    })
  })
}

function whyNotCancellable(booking: BookingRow, now: Date): string {
  if (booking.source === 'resident') return 'Ask the owner to end your stay'
  const status = statusAt(booking, now)
  if (status === 'cancelled') return 'This booking is already cancelled'
  if (status === 'failed') return 'This booking was never paid, and its dates are already free'
  return 'A booking can be cancelled only before it starts'
}

export function cancel(ctx: Context, tenantId: string, id: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { booking } = await lockBooking(tx, id, { tenantId })
    const now = tx.clock.now()
    if (!canTenant('cancel', booking, now)) {
      throw conflict('cannot_cancel', whyNotCancellable(booking, now))
    }
    await changeBooking(tx, id, {
      status: 'cancelled',
      ...BED_RELEASED,
      ...holdEnded(booking, now)
    })
    if (booking.status !== 'confirmed') return
    await refundBooking(tx, id)
    await noticeCancelled(tx, booking)
  })
}
