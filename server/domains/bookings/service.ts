import { and, eq } from 'drizzle-orm'

import type { BookingRequest } from '@/contract/bookings'
import { HOLD, isHeld, MAX_LIVE_HOLDS, whyNot, type BookingAction } from '@/contract/bookings/rules'
import { overlap, type Stay } from '@/contract/bookings/stays'
import { after } from '@/contract/time'

import type { Actor } from '../../actor'
import { inTransaction, type Context } from '../../context'
import { bookings, type BookingRow } from '../../db/schema/bookings'
import { conflict, forbidden } from '../../errors'
import { runHooks } from '../../hooks'
import { lockListing } from '../properties'
import { datesUnavailable, findBed, liveStays } from './beds'
import { addBookingRow, announceBooking, BED_RELEASED, changeBooking, holdEnded } from './changes'
import { requireHoldTimeLeft } from './hold-limits'
import { beforeHold, paidBookingCancelled } from './hooks'
import { lockBooking, lockTenant } from './locks'
import { notifyOfBooking } from './notices'
import { bookingsOf } from './queries'
import { priceStay, requireAsShown, requireBookable } from './quotes'

export function assertAllowed(ctx: Context, action: BookingAction, booking: BookingRow): void {
  const refusal = whyNot(action, booking, ctx.clock.now())
  if (refusal) throw conflict(refusal.code, refusal.message)
}

/** Releases the tenant's hold on this property, and refuses when they hold too many others. */
async function replaceOrLimitHolds(
  tx: Context,
  tenantId: string,
  propertyId: string
): Promise<void> {
  // Asking for holds in SQL would let the planner read everyone's, by the status job's index.
  const beds = await tx.db
    .select({
      id: bookings.id,
      propertyId: bookings.propertyId,
      holdExpiresAt: bookings.holdExpiresAt,
      heldUntil: bookings.heldUntil
    })
    .from(bookings)
    .where(and(eq(bookings.tenantId, tenantId), bookings.holdsBed))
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
    const property = await requireBookable(tx, tenantId, await lockListing(tx, propertyId))
    const stay = { ...priceStay(tx, property, request), propertyId, tenantId }
    if (!(await lockTenant(tx, tenantId))) throw forbidden()
    await runHooks(tx, beforeHold, { propertyId, tenantId })
    await requireHoldTimeLeft(tx, { propertyId, tenantId })
    await replaceOrLimitHolds(tx, tenantId, propertyId)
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

export function cancel(ctx: Context, actor: Actor<'tenant'>, id: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { booking } = await lockBooking(tx, id, bookingsOf(actor))
    assertAllowed(tx, 'cancel', booking)
    await changeBooking(tx, id, {
      status: 'cancelled',
      ...BED_RELEASED,
      ...holdEnded(booking, tx.clock.now())
    })
    if (booking.status !== 'confirmed') return
    await runHooks(tx, paidBookingCancelled, booking)
    await notifyOfBooking(tx, booking, booking.ownerId, {
      kind: 'booking.cancelled',
      values: booking
    })
  })
}

/** Ends a locked, unpaid hold early, as if its time had run out. */
export async function releaseHold(tx: Context, booking: BookingRow): Promise<void> {
  const now = tx.clock.now()
  const released = { status: 'failed', ...BED_RELEASED, releasedAt: now } as const
  await changeBooking(tx, booking.id, { ...released, ...holdEnded(booking, now) })
  await notifyOfBooking(tx, booking, booking.tenantId, {
    kind: 'booking.released',
    values: booking
  })
}

/** A held booking is pending while a payment is under way. Failed, it keeps its dates for Retry. */
export async function setUnpaidStatus(
  tx: Context,
  booking: BookingRow,
  isPaying: boolean
): Promise<void> {
  if (!isHeld(booking, tx.clock.now())) return announceBooking(tx, booking)
  await changeBooking(tx, booking.id, { status: isPaying ? 'pending_payment' : 'failed' })
}
