import { distanceKm } from '@/contract/geo'

import { isWellKnown, localitiesSpelled, type Locality } from './gazetteer'
import { placeKey } from './keys'

export type AreaInCity = Record<'areaKey' | 'cityKey', string>

export type PlaceFilter =
  /** The key of a listing's city or of its area. */
  | { nameKey: string }
  | AreaInCity
  | { postalCode: string }
  | { postalRegion: string }
  /** A word of the street address, or two in a row. */
  | { addressTerm: string; cityKey?: string }

const MAX_FILTERS = 8
export const SIDES = ['east', 'west']
export const SAME_METRO_KM = 45

/** Andheri also means Andheri East and Andheri West. */
function withSides(areaKey: string): string[] {
  const isSplit = SIDES.some((side) => localitiesSpelled(areaKey + side).length > 0)
  return isSplit ? [areaKey, ...SIDES.map((side) => placeKey(areaKey + side))] : [areaKey]
}

/** Whether people might give the area this town's name, as in "Kharghar, Mumbai". */
export function isInMetroOf(area: Locality, town: Locality): boolean {
  if (area.city === town.city) return true
  // Neighbouring cities each have their own Sector 62.
  if (/\d/.test(area.name) || area.state !== town.state) return false
  return isWellKnown(area) && distanceKm(area, town) < SAME_METRO_KM
}

export function areaInCity(areaKey: string, cityKey: string): AreaInCity[] {
  const [town] = localitiesSpelled(cityKey)
  const ownCities = localitiesSpelled(areaKey)
    .filter((area) => area.kind === 'area' && town && isInMetroOf(area, town))
    .map((area) => placeKey(area.city))
  return [cityKey, ...ownCities].flatMap((city) =>
    withSides(areaKey).map((area) => ({ cityKey: city, areaKey: area }))
  )
}

export const eitherKind = (key: string): PlaceFilter[] =>
  withSides(key).map((nameKey) => ({ nameKey }))

export function distinct(filters: PlaceFilter[]): PlaceFilter[] {
  const byContent = new Map(filters.map((filter) => [JSON.stringify(filter), filter]))
  return [...byContent.values()].slice(0, MAX_FILTERS)
}
