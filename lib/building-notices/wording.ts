import type { BuildingNotice, PostedNotice } from '@/contract/building-notices'
import { dayOf, formatDay } from '@/contract/time'
import { formatAgo } from '@/utils/time'

const BUILDINGS_NAMED = 3

export const untilPhrase = (until: string, now: number): string =>
  until === dayOf(now) ? 'Until tonight' : `Until ${formatDay(until, 'ddd D MMM')}`

/** A text that says "tomorrow" needs its date. */
export const writtenPhrase = ({ createdAt, editedAt }: PostedNotice, now: number): string =>
  `${editedAt ? 'Changed' : 'Posted'} ${formatAgo(editedAt ?? createdAt, now)}`

export function buildingsPhrase({ properties }: BuildingNotice): string {
  const named = properties.slice(0, BUILDINGS_NAMED).map(({ title }) => title)
  const more = properties.length - named.length
  return `${named.join(', ')}${more ? ` and ${more} more` : ''}`
}
