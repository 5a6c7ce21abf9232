import {
  bedsOf,
  firstFreeDay,
  freeWindows,
  overlap,
  stayOf,
  unitsOf,
  type BedStay
} from '../bookings/stays'
import type { Availability, PropertySummary } from './records'

type Rentable = Pick<PropertySummary, 'type' | 'status' | 'bedrooms' | 'nightlyRate'>

/** The first day, from `today` on, on which the shortest stay can start, and the beds free for it. */
export function availabilityOf(listing: Rentable, taken: BedStay[], today: string): Availability {
  if (listing.status !== 'available') return { state: 'unavailable', from: null, bedsLeft: null }

  const beds = bedsOf(listing)
  const isPg = listing.type === 'pg'
  if (!taken.length) return { state: 'now', from: today, bedsLeft: isPg ? beds : null }

  const [unit] = unitsOf(listing)
  const from = firstFreeDay(freeWindows(taken, beds, today), unit)
  if (!from) return { state: 'unavailable', from, bedsLeft: isPg ? 0 : null }
  const shortestStay = stayOf(from, unit, 1)
  const busy = new Set(taken.filter((stay) => overlap(stay, shortestStay)).map(({ bed }) => bed))
  return { state: from === today ? 'now' : 'later', from, bedsLeft: isPg ? beds - busy.size : null }
}
