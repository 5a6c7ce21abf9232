import type { Tone } from '@/constants/theme'
import { formatDayAndTime } from '@/contract/time'
import {
  listTimes,
  tightestTrip,
  type Appointment,
  type Collision,
  type Ending,
  type Signal,
  type Stop,
  type Trip,
  type VisitEvent,
  type VisitReview,
  type VisitSide,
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

export const lookOf = ({ status, ending }: VisitSummary): Look =>
  ending === 'moved' ? MOVED : statusLooks[status]

export const signalLabels: Record<Signal, string> = {
  on_my_way: 'On my way',
  running_late: 'Running late'
}

export const firstName = (name: string): string => name.split(' ')[0] ?? name

/** Who an event is by, as the reader would say it. */
const actor = (by: VisitSide | null, reader: VisitSide, otherName: string): string =>
  by === reader ? 'You' : firstName(otherName)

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

const eventTitles: Record<VisitEvent['kind'], (who: string) => string> = {
  ...endingTitles,
  requested: (who) => `${who} asked for a visit`,
  move_requested: (who) => `${who} asked for another time`,
  confirmed: (who) => `${who} confirmed`,
  auto_confirmed: () => 'Confirmed automatically',
  offer_taken: (who) => `${who} took an offered time`,
  time_lost: () => 'A time stopped being free',
  host_changed: () => 'The host changed',
  done: () => 'The visit ended',
  no_show: (who) => `${who} recorded a no-show`,
  interested: (who) => `${who} said “Interested”`,
  not_interested: (who) => `${who} said “Not interested”`,
  on_my_way: (who) => `${who} set off`,
  running_late: (who) => `${who} said “Running late”`
}

export function describeEvent(
  { kind, by, times, text, at }: VisitEvent,
  reader: VisitSide,
  otherName: string
): { title: string; lines: string[]; when: string } {
  const offers = kind in endingTitles ? 'Offered ' : ''
  const who = actor(by, reader, otherName)
  return {
    title: kind === 'time_lost' && by ? `${who} withdrew an offer` : eventTitles[kind](who),
    lines: [text && (by ? `“${text}”` : text), times && offers + listTimes(times)].flatMap(
      (line) => line || []
    ),
    when: formatDayAndTime(at)
  }
}

const endedBy: Partial<Record<Ending, VisitSide>> = {
  declined: 'owner',
  owner_cancelled: 'owner',
  tenant_cancelled: 'tenant'
}

/** Why a visit fell through, in one line. */
export function whyEnded(visit: VisitSummary, reader: VisitSide): string | null {
  const { ending, reason, counterpart } = visit
  if (!ending || ending === 'withdrawn' || ending === 'slot_lost') return reason
  const by = endedBy[ending] ?? null
  const title = endingTitles[ending](actor(by, reader, counterpart.name))
  return by && reason ? `${title}: “${reason}”` : title
}

export const formatKm = (km: number): string => `${km < 10 ? km.toFixed(1) : Math.round(km)} km`

export const formatGap = ({ minutesFree }: Trip): string =>
  minutesFree > 0 ? `${formatMinutes(minutesFree)} between them` : 'no time between them'

/** A sentence for when another appointment is too far away to reach in time. */
export function travelWarning(stop: Stop, others: Appointment[]): string | undefined {
  const trip = tightestTrip(stop, others)
  if (!trip) return undefined
  const { other, km, minutesNeeded, minutesFree } = trip
  const theirs = `your ${clockTime(other.start)} ${other.status === 'pending' ? 'request' : 'visit'}`
  if (minutesFree < 0) return `Same time as ${theirs} in ${other.area}.`
  return `${formatKm(km)} from ${theirs} in ${other.area}. That is about ${formatMinutes(minutesNeeded)}, with ${formatGap(trip)}.`
}

export const collisionCauses: Record<Collision['cause'], string> = {
  outside_hours: 'Outside your hours',
  blocked: 'In a blocked time',
  travel: 'Too little travel time',
  overlap: 'At the same time as another visit'
}

export const reviewCauses: Record<VisitReview['visits'][number]['cause'], string> = {
  paused: 'This listing is paused.',
  booked: 'This home has been booked.',
  guests: 'Guests have booked these days.'
}
