import sortBy from 'lodash/sortBy'

import { dayOf } from '@/contract/time'
import { isLive, tripBetween, type Stop, type Trip, type VisitSummary } from '@/contract/visits'

import { mainTime } from './times'

export const stopOf = (visit: VisitSummary): Stop => ({
  ...visit.property,
  propertyId: visit.propertyId,
  start: mainTime(visit)
})

export const visitDayPath = (day: string): string => `/visit-days/${day}`

// The confirmed time stands until its move is agreed, and nobody goes to both.
const isMoveOfConfirmed = ({ status, related }: VisitSummary): boolean =>
  status === 'pending' && related?.status === 'confirmed'

/** What is left of a tenant's day, in order. A request counts at its first choice. */
export const visitsOfDay = (upcoming: VisitSummary[], day: string): VisitSummary[] =>
  sortBy(
    upcoming.filter(
      (visit) => isLive(visit.status) && !isMoveOfConfirmed(visit) && dayOf(mainTime(visit)) === day
    ),
    mainTime
  )

export interface Gap {
  /** Since the visit before ended. Negative when the two are at the same time. */
  minutesFree: number
  /** From the last place that they went to, which a video call in between does not change. */
  trip?: Trip
}

export interface DayStop {
  visit: VisitSummary
  /** Its place on the map. A video call has none. */
  number?: number
  gap?: Gap
}

export function stopsOf(visits: VisitSummary[]): DayStop[] {
  const inPerson = visits.filter(({ isVideo }) => !isVideo)
  return visits.map((visit, index) => {
    const place = inPerson.indexOf(visit)
    const [before, lastPlace] = [visits[index - 1], inPerson[place - 1]]
    const since = (earlier: VisitSummary): Trip => tripBetween(stopOf(earlier), stopOf(visit))
    return {
      visit,
      number: place + 1 || undefined,
      gap: before && { minutesFree: since(before).minutesFree, trip: lastPlace && since(lastPlace) }
    }
  })
}
