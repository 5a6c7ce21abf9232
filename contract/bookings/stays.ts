import { addDays, addMonths } from '../time'

export const stayUnits = ['month', 'night'] as const
export type StayUnit = (typeof stayUnits)[number]

export const MAX_QUANTITY: Record<StayUnit, number> = { month: 24, night: 30 }
export const MAX_MONTHS_AHEAD = 36

/** Both days are included. For nights, `endDate` is the last night and not the check-out day. */
export interface Stay {
  startDate: string
  endDate: string
}

/** Stands in for the last day of a stay that has none, so that all stays compare alike. */
export const OPEN_END = '2999-12-31'

/** The last day as an answer gives it. */
export const lastDayOf = (endDate: string): string | null => (endDate === OPEN_END ? null : endDate)

export interface BedStay extends Stay {
  bed: number
}

/** A run of days on which one bed is free. A null `to` has no end. */
export interface FreeWindow {
  from: string
  to: string | null
}

export function endOfStay(startDate: string, unit: StayUnit, quantity: number): string {
  if (unit === 'night') return addDays(startDate, quantity - 1)
  const anniversary = addMonths(startDate, quantity)
  const monthIsTooShort = anniversary.slice(8) !== startDate.slice(8)
  return monthIsTooShort ? anniversary : addDays(anniversary, -1)
}

export const stayOf = (startDate: string, unit: StayUnit, quantity: number): Stay => ({
  startDate,
  endDate: endOfStay(startDate, unit, quantity)
})

export const lastStartDate = (today: string): string => addMonths(today, MAX_MONTHS_AHEAD)

export const overlap = (one: Stay, other: Stay): boolean =>
  one.startDate <= other.endDate && other.startDate <= one.endDate

/** A PG is rented bed by bed, and anything else whole. */
export const bedsOf = (listing: { type: string; bedrooms: number }): number =>
  listing.type === 'pg' ? listing.bedrooms : 1

/** The units that a listing is booked by, the shortest first. */
export const unitsOf = (listing: {
  type: string
  nightlyRate: number | null
}): [StayUnit, ...StayUnit[]] =>
  listing.type === 'mansion' && listing.nightlyRate ? ['night', 'month'] : ['month']

/** The lowest bed that is free for the whole stay, which leaves the higher ones free for long stays. */
export function freeBed(taken: BedStay[], beds: number, stay: Stay): number | null {
  const busy = new Set(taken.filter((each) => overlap(each, stay)).map(({ bed }) => bed))
  for (let bed = 1; bed <= beds; bed++) if (!busy.has(bed)) return bed
  return null
}

const byStart = (one: Stay, other: Stay): number => one.startDate.localeCompare(other.startDate)

/** Every longest run of free days on one bed, from `today` on, earliest first. */
export function freeWindows(taken: BedStay[], beds: number, today: string): FreeWindow[] {
  const freeFrom = Array<string>(beds).fill(today)
  const gaps: Stay[] = []
  for (const { bed, startDate, endDate } of [...taken].sort(byStart)) {
    const from = freeFrom[bed - 1]
    if (!from || endDate < from) continue
    if (startDate > from) gaps.push({ startDate: from, endDate: addDays(startDate, -1) })
    freeFrom[bed - 1] = addDays(endDate, 1)
  }
  for (const startDate of freeFrom) {
    if (startDate <= OPEN_END) gaps.push({ startDate, endDate: OPEN_END })
  }
  gaps.sort((one, other) => byStart(one, other) || other.endDate.localeCompare(one.endDate))

  const windows: FreeWindow[] = []
  let reach = ''
  for (const { startDate, endDate } of gaps) {
    if (endDate <= reach) continue
    reach = endDate
    windows.push({ from: startDate, to: lastDayOf(endDate) })
  }
  return windows
}

export const fits = (windows: FreeWindow[], { startDate, endDate }: Stay): boolean =>
  windows.some(({ from, to }) => from <= startDate && (to === null || endDate <= to))

/** The first day on which a stay of this length can start. */
export const firstFreeDay = (windows: FreeWindow[], unit: StayUnit, quantity = 1): string | null =>
  windows.find((window) => fits([window], stayOf(window.from, unit, quantity)))?.from ?? null

/** Gives each stay one of `beds` beds, or null when more than that many overlap on some day. */
export function packIntoBeds<Each extends Stay>(
  stays: Each[],
  beds: number
): (Each & BedStay)[] | null {
  const packed: (Each & BedStay)[] = []
  for (const stay of [...stays].sort(byStart)) {
    const bed = freeBed(packed, beds, stay)
    if (!bed) return null
    packed.push({ ...stay, bed })
  }
  return packed
}
