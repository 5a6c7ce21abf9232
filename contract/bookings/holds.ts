import { after, DAY, formatDayAndTime, HOUR, MINUTE, type Instant } from '../time'
import { HOLD } from './rules'

/** How long one person can hold one listing unpaid, in any 24 hours. */
export const HOLD_TIME_A_DAY = HOUR

/** Without it, the tenant could take back at once what the owner has just released. */
export const PAUSE_AFTER_RELEASE = HOUR

export interface PastHold {
  createdAt: Date
  heldUntil: Date
  releasedAt: Date | null
}

/** The first moment at which a whole new hold keeps every 24 hours within the allowance. */
function firstWithinAllowance(holds: PastHold[]): number {
  let spare = HOLD_TIME_A_DAY - HOLD
  for (const { createdAt, heldUntil } of [...holds].sort((a, b) => +b.createdAt - +a.createdAt)) {
    const length = +heldUntil - +createdAt
    if (length > spare) return +heldUntil - spare + DAY - HOLD
    spare -= length
  }
  return 0
}

/** When someone with these holds on a listing can hold it again, or null if they can now. */
export function nextHoldAt(holds: PastHold[], now: Date): Date | null {
  const pauses = holds.flatMap(({ releasedAt }) =>
    releasedAt ? +after(releasedAt, PAUSE_AFTER_RELEASE) : []
  )
  const firstAfter = (held: PastHold[]): Date =>
    new Date(Math.max(firstWithinAllowance(held), ...pauses))
  // A new hold ends the live one. If it is refused, the live one runs to its end.
  const endedNow = holds.map((hold) => (hold.heldUntil > now ? { ...hold, heldUntil: now } : hold))
  return firstAfter(endedNow) > now ? firstAfter(holds) : null
}

/** The time is rounded up, so that it works on the minute. */
export const holdRefusal = (next: Instant): string =>
  `You held this home without paying, so others now get their turn. You can book it again from ${formatDayAndTime(after(next, MINUTE - 1))}.`
