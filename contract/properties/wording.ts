import { formatRupees } from '../money'
import type { PropertySummary, PropertyType } from './records'

// The same words reach the app and a link's preview.

export const TYPE_NAMES: Record<PropertyType, string> = {
  pg: 'PG',
  flat: 'Flat',
  house: 'House',
  mansion: 'Mansion'
}

export const placeOf = ({ area, city }: Pick<PropertySummary, 'area' | 'city'>): string =>
  area ? `${area}, ${city}` : city

export const rentUnitOf = ({ type }: Pick<PropertySummary, 'type'>): string =>
  type === 'pg' ? '/month per bed' : '/month'

/** "₹8,500/month per bed" */
export const rentOf = (listing: Pick<PropertySummary, 'type' | 'rentMonthly'>): string =>
  `${formatRupees(listing.rentMonthly)}${rentUnitOf(listing)}`

/** "₹8,500/month per bed · PG in Koramangala, Bengaluru" */
export const offerOf = (
  listing: Pick<PropertySummary, 'type' | 'rentMonthly' | 'area' | 'city'>
): string => `${rentOf(listing)} · ${TYPE_NAMES[listing.type]} in ${placeOf(listing)}`
