import { distanceKm, type Point } from '../geo'
import { MINUTE, type Instant } from '../time'
import { SLOT_MINUTES } from './slots'

const CITY_SPEED_KMH = 15

export interface Stop extends Point {
  propertyId: string
  start: Instant
  /** A video call needs no journey. */
  isVideo?: boolean
}

export interface Trip {
  km: number
  minutesNeeded: number
  /** From the end of the earlier visit to the start of the later. Negative when they overlap. */
  minutesFree: number
  isTight: boolean
}

export function tripBetween(a: Stop, b: Stop): Trip {
  const km = a.isVideo || b.isVideo ? 0 : distanceKm(a, b)
  const minutesNeeded = Math.round((km / CITY_SPEED_KMH) * 60)
  const apart = Math.abs(new Date(a.start).getTime() - new Date(b.start).getTime())
  const minutesFree = apart / MINUTE - SLOT_MINUTES
  const isTight = a.propertyId !== b.propertyId && minutesNeeded > minutesFree
  return { km, minutesNeeded, minutesFree, isTight }
}

// A straight line at city speed says nothing about a journey that can include a night or a flight.
const LONGEST_CITY_GAP_MINUTES = 11 * 60

/** The stop that is hardest to reach from or before this one, if any is out of reach. */
export function tightestTrip<Other extends Stop>(
  stop: Stop,
  others: Other[]
): (Trip & { other: Other }) | undefined {
  const shortfall = (trip: Trip): number => trip.minutesNeeded - trip.minutesFree
  return others
    .map((other) => ({ ...tripBetween(stop, other), other }))
    .filter(({ isTight, minutesFree }) => isTight && minutesFree < LONGEST_CITY_GAP_MINUTES)
    .sort((a, b) => shortfall(b) - shortfall(a))[0]
}
