import { distanceKm } from '@/contract/geo'

import { isWellKnown, labelOf, localitiesSpelled, type Locality } from './gazetteer'
import { cutsOf, placeKey, takeState } from './keys'
import { takePostalCode, wordsOf } from './spelling'
import { matchLocalities, townsOfState } from './suggest'

type AreaInCity = Record<'areaKey' | 'cityKey', string>

/** A `nameKey` is that of a listing's city or of its area. */
export type PlaceFilter = { nameKey: string } | AreaInCity | { postalCode: string }

interface Guess {
  label: string
  filters: PlaceFilter[]
}

export interface ResolvedPlace {
  /** The text taken at its word. A listing matches when it fits any of these. */
  asTyped: PlaceFilter[]
  /** What a typo or half a name probably meant, for when no listing fits `asTyped`. */
  guess: () => Guess | null
}

const MAX_FILTERS = 8
const MAX_WORDS = 12
export const SIDES = ['east', 'west']
const SAME_METRO_KM = 45

const isTown = (key: string): boolean => localitiesSpelled(key).some(({ kind }) => kind === 'city')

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

function areaInCity(areaKey: string, cityKey: string): AreaInCity[] {
  const [town] = localitiesSpelled(cityKey)
  const ownCities = localitiesSpelled(areaKey)
    .filter((area) => area.kind === 'area' && town && isInMetroOf(area, town))
    .map((area) => placeKey(area.city))
  return [cityKey, ...ownCities].flatMap((city) =>
    withSides(areaKey).map((area) => ({ cityKey: city, areaKey: area }))
  )
}

const eitherKind = (key: string): PlaceFilter[] => withSides(key).map((nameKey) => ({ nameKey }))

function readLiterally(text: string): PlaceFilter[] {
  const { words } = takeState(wordsOf(text))
  if (words.length === 0) return text.trim() ? eitherKind(placeKey(text)) : []
  if (localitiesSpelled(words.join('')).length > 0) return eitherKind(placeKey(text))

  const keyOf = (part: string[]): string => placeKey(part.join(' '))
  const cuts = cutsOf(words.slice(-MAX_WORDS)).map(
    ([head, tail]) => [keyOf(head), keyOf(tail)] as const
  )
  const withKnownCity = cuts.flatMap(([head, tail]) => [
    ...(isTown(tail) ? areaInCity(head, tail) : []),
    ...(isTown(head) ? areaInCity(tail, head) : [])
  ])
  const [area, city] = text.split(',').map(placeKey).filter(Boolean).slice(-2)
  const byComma = area && city ? areaInCity(area, city) : []
  const anyCut = cuts.reverse().map(([areaKey, cityKey]) => ({ cityKey, areaKey }))
  const pairs = [...byComma, ...withKnownCity]

  // "Sector 62 Noida" has Sector 62's key, which must not match in every city.
  const wholeKey = placeKey(text)
  const whole = pairs.some(({ areaKey }) => areaKey === wholeKey) ? [] : eitherKind(wholeKey)
  const isUnderstood = byComma.length > 0 || localitiesSpelled(wholeKey).length > 0
  return [...whole, ...pairs, ...(isUnderstood ? [] : anyCut)]
}

function distinct(filters: PlaceFilter[]): PlaceFilter[] {
  const byContent = new Map(filters.map((filter) => [JSON.stringify(filter), filter]))
  return [...byContent.values()].slice(0, MAX_FILTERS)
}

function guessAt(text: string, asTyped: PlaceFilter[]): Guess | null {
  const [best] = matchLocalities(text)
  if (!best || townsOfState(text)) return null
  const [key, bestCity] = [placeKey(best.name), placeKey(best.city)]
  const isAlreadyCovered = asTyped.some((filter) =>
    'nameKey' in filter
      ? [key, bestCity].includes(filter.nameKey)
      : 'areaKey' in filter && filter.areaKey === key && filter.cityKey === bestCity
  )
  if (isAlreadyCovered) return null
  const filters = best.kind === 'city' ? eitherKind(key) : areaInCity(key, bestCity)
  return { label: labelOf(best), filters: distinct(filters) }
}

/** Turns a search box's text into keys, whether or not the index has heard of the place. */
export function resolvePlace(text: string): ResolvedPlace {
  const { postalCode, rest } = takePostalCode(text)
  if (postalCode) return { asTyped: [{ postalCode }], guess: () => guessAt(rest, []) }
  const asTyped = distinct(readLiterally(text))
  return { asTyped, guess: () => guessAt(text, asTyped) }
}
