import { EARLIEST_VISIT, LATEST_VISIT_END } from '../properties'
import { addDays, DAY, dayOf, instantAt, MINUTE, weekdayOf, type Instant } from '../time'

export const SLOT_MINUTES = 30
export const SLOT_LENGTH = SLOT_MINUTES * MINUTE
export const PICKER_DAYS = 14
export const MAX_VISITORS_PER_SLOT = 10

/** From one HH:mm up to another. */
export interface Hours {
  from: string
  to: string
}
export const FULL_DAY: Hours = { from: EARLIEST_VISIT, to: LATEST_VISIT_END }

/** These hours are closed on each day from `date` to `lastDate`. */
export interface Block extends Hours {
  date: string
  lastDate: string
}

export interface DayHours extends Hours {
  break?: Hours
}

export interface HostRules {
  /** Sunday first. Null is a day off. */
  weekly: (DayHours | null)[]
  blocks: Block[]
  noticeMinutes: number
  travelMinutes: number
}

export const NO_RULES: HostRules = {
  weekly: Array.from({ length: 7 }, () => FULL_DAY),
  blocks: [],
  noticeMinutes: 0,
  travelMinutes: 0
}

/** All that decides whether a time is free at one listing. */
export interface HostSchedule {
  now: Instant
  listing: { id: string; slotStart: string; slotEnd: string }
  rules: HostRules
  /** The host's confirmed visits at any listing, and this listing's under any host. */
  hostVisits: { start: Instant; propertyId: string; isVideo?: boolean }[]
  /** The starts of the tenant's confirmed visits, with any owner. */
  tenantVisits: Instant[]
  /** One, unless it is given. */
  visitorsPerSlot?: number
  /** The time is for a video call, which needs no travel and has the host to itself. */
  isVideo?: boolean
}

export const closedReasonMessages = {
  not_a_slot: 'Visits start on the hour or half hour, from 9:00 am to 7:30 pm India time.',
  past: 'That time has passed.',
  too_far: `Pick a time in the next ${PICKER_DAYS} days.`,
  outside_hours: 'That time is outside the visiting hours.',
  blocked: 'That time is blocked.',
  short_notice: 'A visit here needs more notice than that.',
  taken: 'That time has gone to another visit.',
  travel: 'That leaves too little time to travel from or to another visit.',
  tenant_busy: 'The tenant has another visit at that time.'
} as const
export type ClosedReason = keyof typeof closedReasonMessages

const millis = (instant: Instant): number =>
  typeof instant === 'number' ? instant : new Date(instant).getTime()

const offsetOf = (time: string): number =>
  (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) * MINUTE

type Span = readonly [from: number, to: number]
const spanOf = ({ from, to }: Hours): Span => [offsetOf(from), offsetOf(to)]
const holds = ([from, to]: Span, offset: number): boolean =>
  offset >= from && offset + SLOT_LENGTH <= to
const overlaps = ([from, to]: Span, offset: number): boolean =>
  offset < to && offset + SLOT_LENGTH > from

/** A day's hours, as the one or two parts that its break leaves. */
export const openHours = ({ from, to, break: pause }: DayHours): Hours[] =>
  pause
    ? [
        { from, to: pause.from },
        { from: pause.to, to }
      ]
    : [{ from, to }]

const spansOf = (hours: DayHours | null | undefined): Span[] =>
  hours ? openHours(hours).map(spanOf) : []

const FULL_SPAN = spanOf(FULL_DAY)
const OFFSETS = Array.from({ length: DAY / SLOT_LENGTH }, (_, index) => index * SLOT_LENGTH).filter(
  (offset) => holds(FULL_SPAN, offset)
)
const GRID = OFFSETS.map((offset) => ({
  offset,
  time: new Date(offset).toISOString().slice(11, 16)
}))

/** The HH:mm at which a slot can start. */
export const SLOT_TIMES = GRID.map(({ time }) => time)

/** Today in India and the 13 days after it. */
export function pickerDays(now: Instant): string[] {
  const today = dayOf(now)
  return Array.from({ length: PICKER_DAYS }, (_, index) => addDays(today, index))
}

export const blocksOn = (blocks: Block[], date: string): Block[] =>
  blocks.filter((block) => block.date <= date && date <= block.lastDate)

/** The starts, its own among them, that a visit rules out at its host's other listings. */
export function timesTooClose(start: Instant, { travelMinutes }: HostRules): number[] {
  const reach = Math.ceil(travelMinutes / SLOT_MINUTES)
  const times = []
  for (let step = -reach; step <= reach; step++) times.push(millis(start) + step * SLOT_LENGTH)
  return times
}

/** How many more visitors can join at a start. Only visits in person to one listing share it. */
export function placesLeft(schedule: HostSchedule): (start: Instant) => number {
  const { listing, hostVisits, isVideo, visitorsPerSlot = 1 } = schedule
  const places = isVideo ? 1 : visitorsPerSlot
  const taken = new Map<number, number>()
  for (const visit of hostVisits) {
    const start = millis(visit.start)
    const isShared = visit.propertyId === listing.id && !visit.isVideo
    taken.set(start, (taken.get(start) ?? 0) + (isShared ? 1 : places))
  }
  return (start) => Math.max(0, places - (taken.get(millis(start)) ?? 0))
}

/** The starts that confirmed visits rule out, each with its most direct cause. */
function busyStarts(schedule: HostSchedule): Map<number, ClosedReason> {
  const { listing, rules, hostVisits, tenantVisits } = schedule
  const busy = new Map<number, ClosedReason>()
  for (const { start, propertyId, isVideo } of hostVisits) {
    if (propertyId === listing.id || isVideo || schedule.isVideo) continue
    for (const time of timesTooClose(start, rules)) busy.set(time, 'travel')
  }
  for (const start of tenantVisits) busy.set(millis(start), 'tenant_busy')
  const placesAt = placesLeft(schedule)
  for (const { start } of hostVisits) if (!placesAt(start)) busy.set(millis(start), 'taken')
  return busy
}

export interface SlotRule {
  /** Why a visit cannot start then, or null when it can. */
  whyNot(start: Instant): ClosedReason | null
  /** The picker's days, each with the HH:mm of its free slots. */
  freeDays(): { date: string; times: string[] }[]
}

/** The one rule for offering a time and for refusing it. */
export function slotRule(schedule: HostSchedule): SlotRule {
  const { listing, rules } = schedule
  const now = millis(schedule.now)
  const dates = pickerDays(now)
  const midnight = instantAt(dayOf(now)).getTime()
  const firstWeekday = weekdayOf(dayOf(now))
  const listingHours = spanOf({ from: listing.slotStart, to: listing.slotEnd })
  const busy = busyStarts(schedule)
  const week = rules.weekly.map(spansOf)
  const days = dates.map((date, index) => ({
    hours: week[(firstWeekday + index) % 7] ?? [],
    blocks: blocksOn(rules.blocks, date).map(spanOf)
  }))

  function whyNot(instant: Instant): ClosedReason | null {
    const start = millis(instant)
    if (start <= now) return 'past'
    const offset = (start - midnight) % DAY
    if (offset % SLOT_LENGTH || !holds(FULL_SPAN, offset)) return 'not_a_slot'
    const day = days[Math.floor((start - midnight) / DAY)]
    if (!day) return 'too_far'
    if (!day.hours.some((span) => holds(span, offset)) || !holds(listingHours, offset)) {
      return 'outside_hours'
    }
    if (day.blocks.some((block) => overlaps(block, offset))) return 'blocked'
    if (start < now + rules.noticeMinutes * MINUTE) return 'short_notice'
    return busy.get(start) ?? null
  }

  const freeDays = (): ReturnType<SlotRule['freeDays']> =>
    dates.map((date, index) => ({
      date,
      times: GRID.filter(({ offset }) => !whyNot(midnight + index * DAY + offset)).map(
        ({ time }) => time
      )
    }))

  return { whyNot, freeDays }
}

/** Why the host takes no visits at all on a day, or null when some time is open. */
export function closureOf({ weekly, blocks }: HostRules, date: string): 'off' | 'blocked' | null {
  const hours = spansOf(weekly[weekdayOf(date)])
  if (!hours.length) return 'off'
  const closed = blocksOn(blocks, date).map(spanOf)
  const isOpen = (offset: number): boolean =>
    hours.some((span) => holds(span, offset)) && !closed.some((block) => overlaps(block, offset))
  return OFFSETS.some(isOpen) ? null : 'blocked'
}

/** Notice protects the host, so it never stands in the way of a time that the team chose. */
export const withoutNotice = (schedule: HostSchedule): HostSchedule => ({
  ...schedule,
  rules: { ...schedule.rules, noticeMinutes: 0 }
})

/** The free slots, those closest to a time that fell through first. */
export function freeByNearness(schedule: HostSchedule, wanted: Instant): Date[] {
  const gap = (start: Date): number => Math.abs(start.getTime() - millis(wanted))
  return slotRule(schedule)
    .freeDays()
    .flatMap(({ date, times }) => times.map((time) => instantAt(date, time)))
    .sort((a, b) => gap(a) - gap(b))
}
