import { and, eq } from 'drizzle-orm'

import { statusAt, statusByCalendar } from '@/contract/bookings/rules'
import type { Stay } from '@/contract/bookings/stays'
import { addDays, dayOf, daysBetween } from '@/contract/time'

import { inTransaction, type Context } from '../../context'
import { bookings, type BookingRow } from '../../db/schema/bookings'
import { conflict, invalid, notFound } from '../../errors'
import { runHooks } from '../../hooks'
import { lockListing } from '../properties'
import { datesUnavailable, findBed } from './beds'
import { addBookingRow, BED_RELEASED, changeBooking } from './changes'
import { stayBooked } from './hooks'
import { lockBooking, lockTenant } from './locks'

const DAYS_IN_A_MONTH = 365.25 / 12

const monthsOf = ({ startDate, endDate }: Stay): number =>
  Math.max(1, Math.round((daysBetween(startDate, endDate) + 1) / DAYS_IN_A_MONTH))

interface NewResident extends Stay {
  propertyId: string
  tenantId: string
  room?: string | null
}

/** Gives a bed to someone who pays the owner outside the app. They must be a tenant by now. */
export function bookResident(
  ctx: Context,
  { propertyId, tenantId, room, startDate, endDate }: NewResident
): Promise<BookingRow> {
  return inTransaction(ctx, async (tx) => {
    const stay = { startDate, endDate }
    const status = statusByCalendar(stay, dayOf(tx.clock.now()))
    if (endDate < startDate || status === 'completed') {
      throw invalid('endDate', 'The stay must end after it starts, and not before today')
    }
    const property = await lockListing(tx, propertyId)
    if (property.archivedAt || !(await lockTenant(tx, tenantId))) throw notFound()
    const bed = await findBed(tx, property, stay)
    if (!bed) throw datesUnavailable()

    const booking = await addBookingRow(tx, {
      ...stay,
      propertyId,
      tenantId,
      ownerId: property.ownerId,
      room,
      bed,
      status,
      source: 'resident',
      holdsBed: true,
      unit: 'month',
      quantity: monthsOf(stay),
      rent: 0,
      deposit: 0,
      total: 0
    })
    await runHooks(tx, stayBooked, { property, booking })
    return booking
  })
}

/**
 * Makes `lastDay` the end of a resident's stay, or ends it at once when none is given. A stay that
 * would end before it starts is cancelled.
 */
export function endResidentStay(
  ctx: Context,
  { bookingId, ownerId, lastDay }: { bookingId: string; ownerId: string; lastDay?: string }
): Promise<BookingRow> {
  return inTransaction(ctx, async (tx) => {
    const isTheirResident = and(eq(bookings.ownerId, ownerId), eq(bookings.source, 'resident'))
    const { booking } = await lockBooking(tx, bookingId, isTheirResident)
    const today = dayOf(tx.clock.now())
    if (!['confirmed', 'active'].includes(statusAt(booking, tx.clock.now()))) {
      throw conflict('stay_ended', 'This stay has already ended')
    }
    const stay = { startDate: booking.startDate, endDate: lastDay ?? addDays(today, -1) }
    if (stay.endDate > booking.endDate) throw invalid('lastDay', 'The stay ends before that day')
    if (stay.endDate < stay.startDate) {
      return changeBooking(tx, bookingId, { status: 'cancelled', ...BED_RELEASED })
    }
    const status = statusByCalendar(stay, today)
    return changeBooking(tx, bookingId, {
      ...stay,
      status,
      quantity: monthsOf(stay),
      holdsBed: status !== 'completed'
    })
  })
}
