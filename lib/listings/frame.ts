import minBy from 'lodash/minBy'
import sumBy from 'lodash/sumBy'

import { distanceKm, type Point } from '@/contract/geo'
import { boundsOf, type Bounds } from '@/contract/map'
import type { PropertySummary } from '@/contract/properties'

type Result = Pick<PropertySummary, 'lat' | 'lng' | 'city' | 'postalCode'>

// A stray is both this far from the middle of its town's homes, and this many times the usual.
const STRAY = { km: 25, times: 4 }

const isSameTown = (one: Result, other: Result): boolean =>
  one.city.toLowerCase() === other.city.toLowerCase() ||
  one.postalCode.slice(0, 5) === other.postalCode.slice(0, 5)

function isStray(result: Result, results: Result[], searched: Point | undefined): boolean {
  const town = results.filter((other) => isSameTown(result, other))
  // Of two homes far apart, the place that was searched says which is right.
  const votes = searched ? [...town, searched] : town
  const middle = minBy(town, (each) => sumBy(votes, (vote) => distanceKm(each, vote))) ?? result
  const distances = town.map((each) => distanceKm(each, middle)).sort((one, other) => one - other)
  const usual = distances[Math.floor((distances.length - 1) / 2)] ?? 0
  return distanceKm(result, middle) > Math.max(STRAY.km, STRAY.times * usual)
}

/** The box around the results, without any whose pin lies far from the rest of its town. */
export const frameOf = (results: Result[], searched?: Point): Bounds | null =>
  boundsOf(results.filter((result) => !isStray(result, results, searched)))
