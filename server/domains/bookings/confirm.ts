import { and, eq, gt, gte, lte, ne, or, sql } from 'drizzle-orm'

import type { RefundReason } from '@/contract/bookings/payments'
import { isHeld, statusByCalendar } from '@/contract/bookings/rules'
import { dayOf } from '@/contract/time'

import type { Context } from '../../context'
import { isLiveBooking } from '../../db/conditions/bookings'
import { bookings, type BookingRow } from '../../db/schema/bookings'
import { runHooks } from '../../hooks'
import { findBed } from './beds'
import { changeBooking, holdEnded } from './changes'
import { stayBooked } from './hooks'
import { lockTenant, type LockedBooking } from './locks'
import { notifyOfBooking } from './notices'
import { takesBookings } from './quotes'

async function hasBookedAgain(tx: Context, booking: BookingRow): Promise<boolean> {
  const others = await tx.db.$count(
    bookings,
    and(
      eq(bookings.propertyId, booking.propertyId),
      sql`${bookings.tenantId} = ${booking.tenantId}`,
      ne(bookings.id, booking.id),
      lte(bookings.startDate, booking.endDate),
      gte(bookings.endDate, booking.startDate),
      or(isLiveBooking(tx.clock.now()), gt(bookings.createdAt, booking.createdAt))
    )
  )
  return others > 0
}

async function bedForLatePayment(
  tx: Context,
  { booking, property }: LockedBooking
): Promise<number | null> {
  const isStillWanted =
    takesBookings(property) &&
    booking.startDate >= dayOf(tx.clock.now()) &&
    (await lockTenant(tx, booking.tenantId)) &&
    !(await hasBookedAgain(tx, booking))
  return isStillWanted ? findBed(tx, property, booking) : null
}

async function notifyConfirmed(tx: Context, booking: BookingRow, charged: number): Promise<void> {
  const kind = 'booking.confirmed'
  await notifyOfBooking(tx, booking, booking.tenantId, {
    kind,
    values: { ...booking, reader: 'tenant', paid: charged }
  })
  // A convenience fee is not the owner's.
  await notifyOfBooking(tx, booking, booking.ownerId, {
    kind,
    values: { ...booking, reader: 'owner', paid: Math.min(charged, booking.total) }
  })
}

/** Confirms the booking with this money, or says why it has to go back. Only settlement calls it. */
export async function confirmBooking(
  tx: Context,
  locked: LockedBooking,
  charged: number
): Promise<RefundReason | null> {
  const { booking } = locked
  if (booking.status === 'cancelled') return 'cancelled'
  const now = tx.clock.now()
  const bed = isHeld(booking, now) ? booking.bed : await bedForLatePayment(tx, locked)
  if (!bed) return 'late'

  const status = statusByCalendar(booking, dayOf(now))
  const holdsBed = status !== 'completed'
  await changeBooking(tx, booking.id, {
    status,
    bed,
    holdsBed,
    releasedAt: null,
    ...holdEnded(booking, now)
  })
  await notifyConfirmed(tx, booking, charged)
  await runHooks(tx, stayBooked, { property: locked.property, booking })
  return null
}
