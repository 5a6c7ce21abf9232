import { dayOf, formatDay, formatTime, type Instant } from '@/contract/time'
import { FULL_DAY, type Block, type Hours, type VisitSummary } from '@/contract/visits'
import { plural } from '@/utils/text'
import { formatNearDay, formatTimeOfDay } from '@/utils/time'

const INDIA_OFFSET_MINUTES = -330

/** "9:00 am", or "9:00 am IST" on a phone whose own clock says something else. */
export const clockTime = (instant: Instant): string =>
  formatTime(instant) + (new Date().getTimezoneOffset() === INDIA_OFFSET_MINUTES ? '' : ' IST')

/** "Tomorrow, 9:00 am" */
export const dayAndTime = (instant: Instant): string =>
  `${formatNearDay(dayOf(instant))}, ${clockTime(instant)}`

/** The time that a visit is shown under everywhere: a request's first choice, not its earliest. */
export const mainTime = ({ choices, slotStart }: VisitSummary): string =>
  choices[0]?.start ?? slotStart

/** "Tomorrow · Thu 7 Jan", or just the date when it has no nearer name. */
export function dayHeading(day: string): string {
  const near = formatNearDay(day)
  return /\d/.test(near) ? near : `${near} · ${formatDay(day, 'ddd D MMM')}`
}

/** "45 min", "2 h 30 min", "3 days" */
export function formatMinutes(minutes: number): string {
  const hours = Math.floor(minutes / 60)
  if (hours >= 48 || (hours && minutes % (24 * 60) === 0))
    return plural(Math.round(hours / 24), 'day')
  const parts = [hours && `${hours} h`, minutes % 60 && `${minutes % 60} min`]
  return parts.filter(Boolean).join(' ') || '0 min'
}

export const formatHours = ({ from, to }: Hours): string =>
  `${formatTimeOfDay(from)} – ${formatTimeOfDay(to)}`

export const isFullDay = ({ from, to }: Hours): boolean =>
  from === FULL_DAY.from && to === FULL_DAY.to

export const blockDays = ({ date, lastDate }: Block): string =>
  date === lastDate ? dayHeading(date) : `${formatNearDay(date)} – ${formatNearDay(lastDate)}`
