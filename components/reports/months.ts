import { TREND_MONTHS } from '@/contract/reports'
import { formatDay, shiftMonth } from '@/contract/time'

export const monthName = (month: string, pattern = 'MMMM YYYY'): string =>
  formatDay(`${month}-01`, pattern)

/** The chart moves a whole page of months at a time, so that a tapped bar stays under the finger. */
export function chartEndFor(month: string, latest: string): string {
  const endBefore = shiftMonth(latest, -TREND_MONTHS)
  return month > endBefore ? latest : chartEndFor(month, endBefore)
}
