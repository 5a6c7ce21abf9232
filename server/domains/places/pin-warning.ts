import { distanceKm, type Point } from '@/contract/geo'
import type { AddressParts, Precision } from '@/contract/places'

import { geocode } from './geocode'
import { nearestPlace } from './nearest'
import { isInOpenWater } from './water'

/** Well beyond the geocoder's own error, so that a right pin is seldom doubted. */
const MAX_KM_FROM_MATCH: Record<Precision, number> = {
  area: 8,
  'postal-code': 12,
  city: 45,
  district: 150
}

/** Says so when a pin is unlikely to be where the address is. The owner has the last word. */
export async function pinWarning(address: AddressParts, pin: Point): Promise<string | undefined> {
  if (await isInOpenWater(pin)) return 'The pin is in the water.'
  const match = geocode(address)
  if (!match) return nearestPlace(pin) ? undefined : 'The pin is far from any town in India.'
  const km = Math.round(distanceKm(pin, match))
  if (km <= MAX_KM_FROM_MATCH[match.precision]) return undefined
  return `The pin is ${km.toLocaleString('en-IN')} km from ${match.label}.`
}
