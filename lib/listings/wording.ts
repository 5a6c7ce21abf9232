import type { Tone } from '@/constants/theme'
import { formatRupees } from '@/contract/money'
import type { PropertySummary } from '@/contract/properties'
import { placeOf, rentOf, TYPE_NAMES } from '@/contract/properties/wording'
import { dayOf, formatDay } from '@/contract/time'
import { plural } from '@/utils/text'

export * from '@/contract/properties/wording'

type Sized = Pick<PropertySummary, 'type' | 'bedrooms'>

export function sizeOf({ type, bedrooms }: Sized): string {
  if (type === 'pg') return plural(bedrooms, 'bed')
  return bedrooms === 0 ? 'Studio' : plural(bedrooms, 'bedroom')
}

/** "Flat · 2 bedrooms" */
export const kindOf = (listing: Sized): string => `${TYPE_NAMES[listing.type]} · ${sizeOf(listing)}`

/** "PG in Koramangala" */
export const headingOf = (listing: Pick<PropertySummary, 'type' | 'area' | 'city'>): string =>
  `${TYPE_NAMES[listing.type]} in ${listing.area ?? listing.city}`

/** A mansion's other price, if it has one. */
export const nightlyRateOf = ({
  nightlyRate
}: Pick<PropertySummary, 'nightlyRate'>): string | null =>
  nightlyRate ? `or ${formatRupees(nightlyRate)}/night` : null

const SHORT_UNITS = [
  [1e7, 'Cr'],
  [1e5, 'L'],
  [1e3, 'k']
] as const

/** "₹8.5k", "₹42k" or "₹4.5L", for a pin on the map. */
export function shortRupees(paise: number): string {
  const amount = Number((paise / 100).toPrecision(3))
  const [size, unit] = SHORT_UNITS.find(([least]) => amount >= least) ?? [1, '']
  return `₹${Number((amount / size).toPrecision(3))}${unit}`
}

export function availabilityWording(
  { status, availability }: Pick<PropertySummary, 'status' | 'availability'>,
  now = Date.now()
): { label: string; tone: Tone } {
  const { state, from, bedsLeft } = availability
  if (status === 'draft') return { label: 'Draft', tone: 'warning' }
  if (status === 'unavailable') return { label: 'Unavailable', tone: 'neutral' }
  if (!from) return { label: bedsLeft === 0 ? 'No beds left' : 'Occupied', tone: 'neutral' }
  if (state === 'now') {
    return {
      label: bedsLeft ? `${plural(bedsLeft, 'bed')} left` : 'Available now',
      tone: 'success'
    }
  }
  const isThisYear = from.slice(0, 4) === dayOf(now).slice(0, 4)
  return {
    label: `Available from ${formatDay(from, isThisYear ? 'D MMM' : undefined)}`,
    tone: 'info'
  }
}

/** All that a card shows, for a screen reader. */
export const spokenSummary = (listing: PropertySummary): string =>
  [
    listing.title,
    kindOf(listing),
    placeOf(listing),
    rentOf(listing),
    nightlyRateOf(listing),
    availabilityWording(listing).label,
    listing.verified && 'Verified'
  ]
    .filter(Boolean)
    .join(', ')
