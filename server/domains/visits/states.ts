import { randomUUID } from 'node:crypto'

import { after, DAY, type Instant } from '@/contract/time'
import {
  endings,
  signals,
  SLOT_LENGTH,
  visitRoles,
  wantsNewTime,
  type Ending,
  type Signal,
  type VisitSide,
  type VisitSummary
} from '@/contract/visits'

import type { StoredEvent, VisitRow } from '../../db/schema/visits'

/** The columns that no list shows. */
export const BOOKKEEPING = [
  'hostChanges',
  'doubleBooked',
  'calendarUid',
  'requestId',
  'nudged',
  'answeredAt',
  'autoConfirmed'
] as const
export type ShownVisit = Omit<VisitRow, (typeof BOOKKEEPING)[number]>

/** How long a visit that fell through stays among the tenant's upcoming ones, asking for a time. */
const SECOND_CHANCE = 2 * DAY
const MAX_HISTORY = 60

const stockReasons: Partial<Record<Ending, string>> = {
  slot_lost: 'The time went to another visit.',
  tenant_busy: 'Another of the tenant’s visits was confirmed for the same time.',
  expired: 'The request was not answered in time.',
  moved: 'Moved to another time.'
}

export const isSameTime = (a: Instant, b: Instant): boolean => +new Date(a) === +new Date(b)
export const isAmong = (time: Instant, times: Instant[]): boolean =>
  times.some((each) => isSameTime(each, time))
const earliest = (times: Date[]): Date => new Date(Math.min(...times.map(Number)))
const latest = (times: Date[]): Date => new Date(Math.max(...times.map(Number)))

export interface Happening extends Pick<StoredEvent, 'kind' | 'by' | 'managerId' | 'hostId'> {
  at: Date
  times?: Date[]
  text?: string | null
}

export function withEvent<V extends Pick<VisitRow, 'history'>>(visit: V, happening: Happening): V {
  const { kind, by, managerId, hostId, at, times, text } = happening
  const event: StoredEvent = {
    kind,
    by,
    at: at.toISOString(),
    ...(managerId && { managerId }),
    ...(hostId && { hostId }),
    ...(times?.length && { times: times.map((time) => time.toISOString()) }),
    ...(text && { text })
  }
  return { ...visit, history: [...visit.history, event].slice(-MAX_HISTORY) }
}

type Waiting = Pick<VisitRow, 'status' | 'choices' | 'slotStart' | 'liveUntil' | 'listedUntil'>

export const waitingOn = (choices: Date[]): Waiting => ({
  status: 'pending',
  choices,
  slotStart: earliest(choices),
  liveUntil: latest(choices),
  listedUntil: after(latest(choices), SECOND_CHANCE)
})

/** A pending visit. It takes over the note, history, calendar entry and request of `earlier`. */
export function newVisit(
  between: Pick<VisitRow, 'propertyId' | 'ownerId' | 'tenantId' | 'hostId'>,
  choices: Date[],
  now: Date,
  earlier: Partial<VisitRow>
): VisitRow {
  const id = randomUUID()
  return {
    ...between,
    ...waitingOn(choices),
    id,
    note: earlier.note ?? null,
    plans: earlier.plans ?? null,
    isVideo: earlier.isVideo ?? false,
    replacesId: earlier.id ?? null,
    calendarUid: earlier.calendarUid ?? id,
    requestId: earlier.requestId ?? id,
    history: earlier.history ?? [],
    reason: null,
    ending: null,
    otherTimes: [],
    hostChanges: 0,
    doubleBooked: false,
    nudged: false,
    tenantAbsent: false,
    ownerAbsent: false,
    createdAt: now,
    answeredAt: null,
    confirmedAt: null,
    autoConfirmed: false
  }
}

export function confirmed<V extends VisitRow>(
  visit: V,
  start: Date,
  how: Pick<Happening, 'kind' | 'by' | 'managerId' | 'at'>
): V {
  const end = after(start, SLOT_LENGTH)
  return {
    ...withEvent(visit, { ...how, times: [start] }),
    status: 'confirmed',
    choices: [],
    slotStart: start,
    liveUntil: end,
    listedUntil: end,
    confirmedAt: how.at,
    autoConfirmed: how.kind === 'auto_confirmed'
  }
}

export interface Closing extends Omit<Happening, 'kind'> {
  kind: Ending
}

export const listedAfterLoss = (at: Date, offered: Date[]): Date =>
  latest([after(at, SECOND_CHANCE), ...offered])

/** `times` are those offered instead. */
export function ended<V extends ShownVisit>(visit: V, closing: Closing): V {
  const { kind, at, times = [], text } = closing
  const outcome = { ending: kind, reason: text ?? stockReasons[kind] ?? null }
  return {
    ...withEvent(visit, closing),
    ...outcome,
    status: endings[kind].status,
    slotStart: visit.choices[0] ?? visit.slotStart,
    choices: [],
    otherTimes: times,
    liveUntil: at,
    listedUntil: wantsNewTime(outcome) ? listedAfterLoss(at, times) : at
  }
}

/** A visit that fell through, once it offers no times and asks for none. */
export const closed = <V extends ShownVisit>(visit: V, at: Date): V => ({
  ...visit,
  otherTimes: [],
  listedUntil: at
})

/** What the clock has made of a stored visit, whether or not a job has written that down yet. */
export function asOf<V extends ShownVisit>(visit: V, now: Date): V {
  const { status, slotStart, liveUntil: at } = visit
  if (status === 'confirmed' && at <= now) {
    return { ...withEvent(visit, { kind: 'done', by: null, at }), status: 'done', otherTimes: [] }
  }
  if (status !== 'pending' || slotStart > now) return visit
  const open = visit.choices.filter((choice) => choice > now)
  return open.length
    ? { ...visit, ...waitingOn(open) }
    : ended({ ...visit, choices: [at] }, { kind: 'expired', by: null, at })
}

const CONFIRMATIONS: StoredEvent['kind'][] = [
  'confirmed',
  'auto_confirmed',
  'offer_taken',
  'added',
  'time_changed'
]

type Confirmation = Pick<ShownVisit, 'history' | 'confirmedAt'>

/** The newest event that matches since this visit, not one that it replaced, was confirmed. */
function lastSinceConfirmed(
  { history, confirmedAt }: Confirmation,
  matches: (event: StoredEvent) => boolean
): StoredEvent | undefined {
  if (!confirmedAt) return undefined
  const event = history.findLast((each) => matches(each) || CONFIRMATIONS.includes(each.kind))
  return event && matches(event) ? event : undefined
}

export function signalOf(visit: Confirmation, side: VisitSide): Signal | null {
  const kinds: readonly string[] = signals
  // What one host said does not hold for the next.
  const event = lastSinceConfirmed(
    visit,
    ({ kind, by }) =>
      (by === side && kinds.includes(kind)) || (side === 'owner' && kind === 'host_changed')
  )
  return signals.find((signal) => signal === event?.kind) ?? null
}

export function feedbackOf(visit: ShownVisit): VisitSummary['feedback'] {
  const event = lastSinceConfirmed(visit, ({ kind }) => kind.endsWith('interested'))
  return event ? { interested: event.kind === 'interested', reason: event.text ?? null } : null
}

export const saidComing = (visit: Confirmation): boolean =>
  !!lastSinceConfirmed(visit, ({ kind }) => kind === 'still_coming')

/** "On my way" and "Running late" answer "Still coming?" too. */
export const hasAnsweredCheck = (visit: Confirmation): boolean =>
  saidComing(visit) || !!signalOf(visit, 'tenant')

export const arrivalOf = (visit: ShownVisit): StoredEvent | undefined =>
  lastSinceConfirmed(visit, ({ kind }) => kind === 'came')

export const absenceOf = { tenant: 'tenantAbsent', owner: 'ownerAbsent' } as const

export const noShowsOf = (visit: ShownVisit): VisitSide[] =>
  visitRoles.filter((side) => visit[absenceOf[side]])

export const noShowRecordedBy = (visit: ShownVisit, side: VisitSide): StoredEvent | undefined =>
  lastSinceConfirmed(visit, ({ kind, by }) => kind === 'no_show' && by === side)

export function cameWithBackups({ history }: ShownVisit): boolean {
  const request = history.findLast(({ kind }) => kind === 'requested' || kind === 'move_requested')
  return (request?.times?.length ?? 0) > 1
}
