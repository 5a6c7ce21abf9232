import { formatDayAndTime } from '@/contract/time'
import type { VisitSummary } from '@/contract/visits'

import { firstName } from './wording'

/** What the team sends to a visitor with no account. It can be forwarded, so it has no address. */
export function visitMessage(visit: VisitSummary, url: string): string {
  const { counterpart, property, slotStart, status, replacesId } = visit
  const start = `Hi ${firstName(counterpart.name)}, your visit to ${property.title}`
  const when = formatDayAndTime(slotStart)
  if (status !== 'confirmed') return `${start} on ${when} is cancelled.\n${url}`
  return `${start} is ${replacesId ? 'now' : 'confirmed for'} ${when}. Directions and changes:\n${url}`
}

/** The server tells only those who have an account. */
export const whoKnows = ({ counterpart, isGuest }: VisitSummary): string =>
  isGuest
    ? `${firstName(counterpart.name)} has no account, so let them know.`
    : `${firstName(counterpart.name)} has been told.`
