import {
  DAY,
  dayOf,
  daysBetween,
  formatDay,
  formatTime,
  HOUR,
  instantAt,
  MINUTE,
  type Instant
} from '@/contract/time'

import { plural } from './text'

const NEARBY_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' }

/** "Today", "Tomorrow", "Yesterday", "Sat 9 Jan", or "9 Jan 2026" in another year. */
export function formatNearDay(day: string, now: Instant = Date.now()): string {
  const today = dayOf(now)
  const sameYear = day.slice(0, 4) === today.slice(0, 4)
  return NEARBY_DAYS[daysBetween(today, day)] ?? formatDay(day, sameYear ? 'ddd D MMM' : undefined)
}

/** "just now", "5 min ago", "3 h ago", "2 days ago", and after a week the day itself. */
export function formatAgo(instant: Instant, now = Date.now()): string {
  const age = now - new Date(instant).getTime()
  if (age < MINUTE) return 'just now'
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`
  if (age < DAY) return `${Math.floor(age / HOUR)} h ago`
  if (age < 7 * DAY) return `${plural(Math.floor(age / DAY), 'day')} ago`
  return formatNearDay(dayOf(instant), now)
}

/** 75 is "1:15". */
export const formatCountdown = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`

/** "14:30" is "2:30 pm". */
export const formatTimeOfDay = (time: string): string => formatTime(instantAt('2000-01-01', time))
