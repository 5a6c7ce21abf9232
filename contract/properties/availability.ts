import { addDays, addMonths } from '../time'
import type { Availability, PropertyStatus, PropertyType } from './records'

export type StayUnit = 'month' | 'night'

/** A booking that holds its bed. Both days are included. */
export interface Occupancy {
  bed: number
  startDate: string
  endDate: string
}

interface Rentable {
  type: PropertyType
  status: PropertyStatus
  bedrooms: number
  nightlyRate: number | null
}

/** The last day included. A month from 1 June ends on 30 June, and from 31 January on 28 February. */
export function lastDayOfStay(startDate: string, unit: StayUnit, quantity: number): string {
  if (unit === 'night') return addDays(startDate, quantity - 1)
  const anniversary = addMonths(startDate, quantity)
  const isCutShort = anniversary.slice(8) !== startDate.slice(8)
  return isCutShort ? anniversary : addDays(anniversary, -1)
}

/** A PG is let bed by bed. Any other home is let whole, which counts as one bed. */
export const bedCount = ({ type, bedrooms }: Pick<Rentable, 'type' | 'bedrooms'>): number =>
  type === 'pg' ? bedrooms : 1

export const shortestStayUnit = ({
  type,
  nightlyRate
}: Pick<Rentable, 'type' | 'nightlyRate'>): StayUnit =>
  type === 'mansion' && nightlyRate !== null ? 'night' : 'month'

/** The beds that are free on every day from `startDate` to `endDate`, lowest first. */
export function freeBeds(
  beds: number,
  occupied: Occupancy[],
  startDate: string,
  endDate: string
): number[] {
  const taken = new Set(
    occupied
      .filter((stay) => stay.startDate <= endDate && stay.endDate >= startDate)
      .map(({ bed }) => bed)
  )
  return Array.from({ length: beds }, (_, index) => index + 1).filter((bed) => !taken.has(bed))
}

/** The first day, from `today` on, on which the shortest stay can start, and the beds free for it. */
export function availabilityOf(
  listing: Rentable,
  occupied: Occupancy[],
  today: string
): Availability {
  if (listing.status !== 'available') return { state: 'unavailable', from: null, bedsLeft: null }

  const beds = bedCount(listing)
  const bedsFreeFrom = (day: string): number =>
    occupied.length
      ? freeBeds(beds, occupied, day, lastDayOfStay(day, shortestStayUnit(listing), 1)).length
      : beds

  // A bed can only come free on the day after a stay ends.
  const lastDays = occupied.map(({ endDate }) => endDate).filter((day) => day >= today)
  let [from, free] = [today, bedsFreeFrom(today)]
  for (const lastDay of lastDays.sort()) {
    if (free) break
    from = addDays(lastDay, 1)
    free = bedsFreeFrom(from)
  }
  return {
    state: from === today ? 'now' : 'later',
    from,
    bedsLeft: listing.type === 'pg' ? free : null
  }
}
