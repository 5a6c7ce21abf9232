import dayjs from 'dayjs'
import utc from 'dayjs/plugin/utc.js'

dayjs.extend(utc)

export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

// India has one zone and no daylight saving, so a fixed offset is exact and needs no Intl zones.
const INDIA_OFFSET = 330 * MINUTE

export type Instant = Date | string | number

export const after = (instant: Instant, milliseconds: number): Date =>
  new Date(new Date(instant).getTime() + milliseconds)

/** Formats an instant as a clock in India shows it, with a Day.js pattern. */
export const formatInIndia = (instant: Instant, pattern: string): string =>
  dayjs.utc(after(instant, INDIA_OFFSET)).format(pattern)

const twoDigits = (value: number): string => (value < 10 ? '0' : '') + value

const dayText = (date: Date, dayOfMonth = date.getUTCDate()): string =>
  `${date.getUTCFullYear()}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(dayOfMonth)}`

/** The day in India, as YYYY-MM-DD. */
export const dayOf = (instant: Instant): string => dayText(after(instant, INDIA_OFFSET))

/** The month in India, as YYYY-MM. */
export const monthOf = (instant: Instant): string => dayOf(instant).slice(0, 7)

/** The time of day in India, as HH:mm. */
export const timeOf = (instant: Instant): string =>
  after(instant, INDIA_OFFSET).toISOString().slice(11, 16)

/** The instant at which a clock in India shows this day and HH:mm. */
export const instantAt = (day: string, time = '00:00'): Date => new Date(`${day}T${time}:00+05:30`)

export const addDays = (day: string, days: number): string => dayText(after(day, days * DAY))

/** A day that the later month lacks becomes that month's last. */
export function addMonths(day: string, months: number): string {
  // Not Day.js, which took a fifth of a search's time.
  const lastOfMonth = new Date(Date.UTC(+day.slice(0, 4), +day.slice(5, 7) + months, 0))
  return dayText(lastOfMonth, Math.min(+day.slice(8), lastOfMonth.getUTCDate()))
}

/** Months as YYYY-MM. */
export const shiftMonth = (month: string, months: number): string =>
  addMonths(`${month}-01`, months).slice(0, 7)

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY

/** 0 is Sunday. */
export const weekdayOf = (day: string): number => new Date(day).getUTCDay()

/** "9 Jan 2027" unless another Day.js pattern is given. */
export const formatDay = (day: string, pattern = 'D MMM YYYY'): string =>
  dayjs.utc(day).format(pattern)

/** "9:00 am" */
export const formatTime = (instant: Instant): string => formatInIndia(instant, 'h:mm a')

/** "Sat 9 Jan, 9:00 am" */
export const formatDayAndTime = (instant: Instant): string =>
  formatInIndia(instant, 'ddd D MMM, h:mm a')
