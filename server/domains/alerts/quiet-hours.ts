import { QUIET_HOURS, TOO_NEAR_TO_WAIT } from '@/contract/alerts'
import { addDays, after, dayOf, instantAt, timeOf } from '@/contract/time'

export const latest = (...times: Date[]): Date =>
  times.reduce((one, other) => (other > one ? other : one))
export const earliest = (...times: Date[]): Date =>
  times.reduce((one, other) => (other < one ? other : one))

/** The first moment, `from` or later, at which news of something that happens `at` may go out. */
export function outsideQuietHours(from: Date, at: Date | null): Date {
  const time = timeOf(from)
  if (time >= QUIET_HOURS.until && time < QUIET_HOURS.from) return from
  const day = time < QUIET_HOURS.until ? dayOf(from) : addDays(dayOf(from), 1)
  const morning = instantAt(day, QUIET_HOURS.until)
  if (!at || at <= from) return morning
  return earliest(morning, latest(from, after(at, -TOO_NEAR_TO_WAIT)))
}
