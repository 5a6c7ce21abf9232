import { and, eq, isNull } from 'drizzle-orm'
import maxBy from 'lodash/maxBy'

import { statusByCalendar } from '@/contract/bookings/rules'
import { OPEN_END, type BedStay, type Stay } from '@/contract/bookings/stays'
import { addDays, dayOf, daysBetween } from '@/contract/time'

import type { Context } from '../../context'
import { isLiveBooking } from '../../db/conditions/bookings'
import { bookings, type BookingRow } from '../../db/schema/bookings'
import type { PropertyRow } from '../../db/schema/properties'
import { conflict, type ApiError } from '../../errors'
import { runHooks } from '../../hooks'
import { findBedForNewDates, freeLapsedBeds } from './beds'
import { BED_RELEASED, changeBooking } from './changes'
import { stayBooked } from './hooks'
import { findBooking, type LockedBooking } from './locks'

// The bookings of people who pay the owner outside the app. The residents domain decides who may
// change them, and holds the listing's lock.

const DAYS_IN_A_MONTH = 365.25 / 12

/** A stay with no last day runs a month at a time. */
const monthsOf = ({ startDate, endDate }: Stay): number =>
  endDate === OPEN_END
    ? 1
    : Math.max(1, Math.round((daysBetween(startDate, endDate) + 1) / DAYS_IN_A_MONTH))

function datedFields(tx: Context, { startDate, endDate }: Stay) {
  const stay = { startDate, endDate }
  const status = statusByCalendar(stay, dayOf(tx.clock.now()))
  return { ...stay, status, quantity: monthsOf(stay), holdsBed: status !== 'completed' }
}

export function noBedLeft({ type }: Pick<PropertyRow, 'type'>): ApiError {
  const taken = type === 'pg' ? 'No bed is left' : 'It is already taken'
  return conflict('dates_unavailable', `${taken} for all or part of these dates`)
}

export interface ResidentStay extends BedStay {
  id: string
  room: string | null
}

/** Takes beds that the caller has found free among the property's live stays. */
export async function bookResidents(
  tx: Context,
  property: PropertyRow,
  stays: ResidentStay[]
): Promise<void> {
  // If the property is full on any of their first days, it is most likely full on the last of them.
  const latest = maxBy(stays, 'startDate')
  if (!latest) return
  await freeLapsedBeds(tx, property.id)
  const shared = {
    propertyId: property.id,
    ownerId: property.ownerId,
    source: 'resident',
    unit: 'month',
    rent: 0,
    deposit: 0,
    total: 0,
    createdAt: tx.clock.now()
  } as const
  await tx.db.insert(bookings).values(
    stays.map(({ id, room, bed, ...stay }) => ({
      id,
      room,
      bed,
      ...shared,
      ...datedFields(tx, stay)
    }))
  )
  await runHooks(tx, stayBooked, { property, booking: await findBooking(tx, latest.id) })
}

/** Moves a stay that has not ended to these dates. One that had no bed takes one. */
export async function setResidentDates(
  tx: Context,
  { booking, property }: LockedBooking,
  stay: Stay
): Promise<void> {
  const isWithin = stay.startDate >= booking.startDate && stay.endDate <= booking.endDate
  const bed =
    booking.holdsBed && isWithin
      ? booking.bed
      : await findBedForNewDates(tx, property, { ...stay, id: booking.id })
  if (!bed) throw noBedLeft(property)
  const changed = await changeBooking(tx, booking.id, { ...datedFields(tx, stay), bed })
  if (!booking.holdsBed) await runHooks(tx, stayBooked, { property, booking: changed })
}

/**
 * Makes `lastDay` the end of a stay, or ends it at once when none is given. One that would end
 * before it starts, or that never had a bed, is cancelled.
 */
export function endResidentStay(
  tx: Context,
  { id, startDate, holdsBed }: BookingRow,
  lastDay = addDays(dayOf(tx.clock.now()), -1)
): Promise<BookingRow> {
  return lastDay < startDate || !holdsBed
    ? changeBooking(tx, id, { status: 'cancelled', ...BED_RELEASED })
    : changeBooking(tx, id, datedFields(tx, { startDate, endDate: lastDay }))
}

/** Frees the beds of all an owner's residents who have not joined. */
export async function endResidentStaysOf(tx: Context, ownerId: string): Promise<void> {
  await tx.db
    .update(bookings)
    .set({ status: 'cancelled', ...BED_RELEASED })
    .where(
      and(eq(bookings.ownerId, ownerId), isNull(bookings.tenantId), isLiveBooking(tx.clock.now()))
    )
}

export const setRoom = (tx: Context, id: string, room: string | null): Promise<BookingRow> =>
  changeBooking(tx, id, { room })

export const setTenant = (tx: Context, id: string, tenantId: string | null): Promise<BookingRow> =>
  changeBooking(tx, id, { tenantId })
