import type { Tone } from '@/constants/theme'
import { formatDayAndTime } from '@/contract/time'
import {
  listTimes,
  tightestTrip,
  type Appointment,
  type Collision,
  type Ending,
  type Host,
  type Signal,
  type Stop,
  type Trip,
  type VisitEvent,
  type VisitReview,
  type VisitStatus,
  type VisitSummary
} from '@/contract/visits'

import { clockTime, formatMinutes } from './times'

const statusLooks = {
  pending: { label: 'Pending', tone: 'warning', icon: 'hourglass' },
  confirmed: { label: 'Confirmed', tone: 'success', icon: 'checkmark-circle' },
  declined: { label: 'Declined', tone: 'danger', icon: 'close-circle' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'ban' },
  done: { label: 'Done', tone: 'info', icon: 'checkmark-done' }
} as const satisfies Record<string, { label: string; tone: Tone; icon: string }>

// The visit goes ahead at its new time, so calling the old one cancelled would only alarm.
const MOVED = { label: 'Moved', tone: 'neutral', icon: 'swap-horizontal' } as const

type Look = (typeof statusLooks)[VisitStatus] | typeof MOVED

export const statusLookOf = ({ status, ending }: VisitSummary): Look =>
  ending === 'moved' ? MOVED : statusLooks[status]

export const signalLabels: Record<Signal, string> = {
  on_my_way: 'On my way',
  running_late: 'Running late'
}

export const firstName = (name: string): string => name.split(' ')[0] ?? name

/** A person as the reader would call them, at the start of a sentence. */
export const nameFor = (readerId: string, person?: Partial<Host>): string =>
  person?.id === readerId ? 'You' : firstName(person?.name ?? 'Someone')

/** Who shows a visit, for the team. It says nothing of the reader's own. */
export const shownBy = ({ side, isHost, hostName }: VisitSummary): string | undefined =>
  side === 'owner' && !isHost ? `Shown by ${hostName}` : undefined

const endingTitles: Record<Ending, (who: string) => string> = {
  declined: (who) => `${who} declined`,
  owner_cancelled: (who) => `${who} cancelled`,
  tenant_cancelled: (who) => `${who} cancelled`,
  slot_lost: () => 'The time is no longer free',
  tenant_busy: () => 'It clashed with another confirmed visit',
  expired: () => 'Not answered in time',
  moved: () => 'Moved to another time',
  withdrawn: () => 'Cancelled'
}

const eventTitles: Record<VisitEvent['kind'], (who: string, event: VisitEvent) => string> = {
  ...endingTitles,
  requested: (who) => `${who} asked for a visit`,
  move_requested: (who) => `${who} asked for another time`,
  confirmed: (who) => `${who} confirmed`,
  auto_confirmed: () => 'Confirmed automatically',
  offer_taken: (who) => `${who} took an offered time`,
  time_proposed: (who) => `${who} proposed a new time`,
  time_kept: (who) => `${who} kept the confirmed time`,
  added: (who) => `${who} added the visit`,
  time_changed: (who) => `${who} changed the time`,
  still_coming: (who) => `${who} said “Still coming”`,
  came: (who) => `${who} recorded that the visitor came`,
  time_lost: (who, { by }) => (by ? `${who} withdrew an offer` : 'A time is no longer free'),
  host_changed: (who, { by, hostName }) =>
    by ? `${who} made ${hostName} the host` : `${hostName} became the host`,
  done: () => 'The visit ended',
  no_show: (who) => `${who} recorded a no-show`,
  interested: (who) => `${who} said “Interested”`,
  not_interested: (who) => `${who} said “Not interested”`,
  on_my_way: (who) => `${who} said “On my way”`,
  running_late: (who) => `${who} said “Running late”`
}

export function describeEvent(
  event: VisitEvent,
  readerId: string
): { title: string; lines: string[]; when: string } {
  const { kind, by, actorId, actorName, times, text, at } = event
  const offers = kind in endingTitles ? 'Offered ' : ''
  const who = nameFor(readerId, { id: actorId, name: actorName })
  return {
    title: eventTitles[kind](who, event),
    lines: [text && (by ? `“${text}”` : text), times && offers + listTimes(times)].flatMap(
      (line) => line || []
    ),
    when: formatDayAndTime(at)
  }
}

/** Why a visit fell through, in one line. */
export function whyEnded(visit: VisitSummary, readerId: string): string | null {
  const { ending, reason, endedBy } = visit
  if (!ending || ending === 'withdrawn' || ending === 'slot_lost') return reason
  const title = endingTitles[ending](nameFor(readerId, endedBy))
  return endedBy && reason ? `${title}: “${reason}”` : title
}

export const formatKm = (km: number): string => `${km < 10 ? km.toFixed(1) : Math.round(km)} km`

export const formatGap = ({ minutesFree }: Pick<Trip, 'minutesFree'>): string =>
  minutesFree > 0 ? `${formatMinutes(minutesFree)} between them` : 'no time between them'

/** A sentence for when another appointment is too far away to reach in time. */
export function travelWarning(
  stop: Stop,
  others: Appointment[],
  whose = 'your'
): string | undefined {
  const trip = tightestTrip(stop, others)
  if (!trip) return undefined
  const { other, km, minutesNeeded, minutesFree } = trip
  const theirs = `${whose} ${clockTime(other.start)} ${other.status === 'pending' ? 'request' : 'visit'}`
  if (minutesFree < 0) return `Same time as ${theirs} in ${other.area}.`
  return `${formatKm(km)} from ${theirs} in ${other.area}. That is about ${formatMinutes(minutesNeeded)}, with ${formatGap(trip)}.`
}

export const collisionCauses: Record<Collision['cause'], string> = {
  outside_hours: 'Outside your hours',
  blocked: 'In a blocked time',
  travel: 'Too little travel time',
  overlap: 'Same time as another of your visits'
}

export const reviewCauses: Record<VisitReview['visits'][number]['cause'], string> = {
  paused: 'This listing is paused.',
  booked: 'This home has been booked.',
  guests: 'Guests have booked these days.'
}
