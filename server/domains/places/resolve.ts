import { LRUCache } from 'lru-cache'

import { boundsAround, boundsOf, type Bounds } from '@/contract/map'
import { isBlank } from '@/contract/typed'

import { areaInCity, distinct, eitherKind, type PlaceFilter } from './filters'
import { isWellKnown, labelOf, localitiesSpelled, postalCodes } from './gazetteer'
import { cutsOf, placeKey, takeState } from './keys'
import { MAX_WORDS, readMentions } from './mentions'
import { readingsOf, type Reading } from './readings'
import { regionSpelled } from './regions'
import { takePostalCode, wordsOf } from './spelling'

export interface ResolvedPlace {
  /** The text taken at its word. A listing matches when it fits any of these. */
  asTyped: PlaceFilter[]
  /** Set when a state is named to tell a place from its namesakes. */
  within?: Bounds
  /** What else it may mean, likeliest first, for when no listing fits `asTyped`. */
  otherReadings: () => Reading[]
}

// Six digits of rent are no PIN code.
const BUDGET = /(\b(?:under|below|above|upto|up to|than|budget|rs)\.?|₹)[\s₹]*\d{6}\b/gi
// A village can lie this far beyond its state's outermost town.
const STATE_MARGIN_KM = 15

const isTown = (key: string): boolean => localitiesSpelled(key).some(({ kind }) => kind === 'city')

function readLiterally(text: string): PlaceFilter[] {
  const { words } = takeState(wordsOf(text))
  if (words.length === 0) return isBlank(text) ? [] : eitherKind(placeKey(text))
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

/** Keeps "Nerul, Goa" out of Navi Mumbai, yet lets "Gurgaon, Delhi" be Gurugram. */
function boundsOfState(words: string[]): Bounds | undefined {
  const { words: rest, state } = takeState(words)
  const towns = state ? regionSpelled(placeKey(state))?.towns : undefined
  if (!towns) return undefined
  const { city, area } = readMentions(rest)
  const namesakes = (city ?? area)?.localities ?? localitiesSpelled(rest.join(''))
  const inState = namesakes.filter((each) => each.state === state)
  const isClear = city
    ? inState.length === 0 || inState.some(isWellKnown)
    : namesakes.length > 0 && inState.length === namesakes.length
  if (isClear) return undefined
  const corners = towns.flatMap((town) => {
    const { south, west, north, east } = boundsAround(town, STATE_MARGIN_KM)
    return [
      { lat: south, lng: west },
      { lat: north, lng: east }
    ]
  })
  return boundsOf(corners) ?? undefined
}

/** A neighbourhood has several PIN codes, and its homes may all be under another. */
const neighbourhoodsOf = (postalCode: string): Reading[] =>
  (postalCodes.get(postalCode)?.areas ?? []).map((area) => ({
    label: labelOf(area),
    kind: 'name',
    filters: areaInCity(placeKey(area.name), placeKey(area.city))
  }))

function readPlace(typed: string): ResolvedPlace {
  const text = typed.replace(BUDGET, '$1')
  const { postalCode, rest } = takePostalCode(text)
  if (postalCode) {
    const namedBeside = (): Reading[] =>
      readingsOf(rest).filter(({ filters }) => filters.length > 0)
    return {
      asTyped: [{ postalCode }],
      otherReadings: () => [...namedBeside(), ...neighbourhoodsOf(postalCode)]
    }
  }
  const words = wordsOf(text)
  const spelling = words.filter((word) => word !== 'india').join('')
  const region = regionSpelled(spelling)
  if (region)
    return { asTyped: [...region.filters, { nameKey: spelling }], otherReadings: () => [] }
  return {
    asTyped: distinct(readLiterally(text)),
    within: boundsOfState(words),
    otherReadings: () => readingsOf(text)
  }
}

// Most searches name one of a few places, and each further page or filter names it again.
const recent = new LRUCache<string, ResolvedPlace>({ max: 2000, memoMethod: readPlace })

/** Turns a search box's text into keys, whether or not the index has heard of the place. */
export const resolvePlace = (typed: string): ResolvedPlace => recent.memo(typed)
