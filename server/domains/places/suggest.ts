import type { Place } from '@/contract/places'

import {
  addTo,
  centreOf,
  localities,
  localitiesSpelled,
  postalCodes,
  stateBySpelling,
  toPlace,
  type Locality,
  type PostalCodeEntry
} from './gazetteer'
import { placeKey, takeState } from './keys'
import { searchNames } from './name-search'
import { spellingOf, takePostalCode, wordsOf } from './spelling'

const MAX_SUGGESTIONS = 8

// Codes with a known neighbourhood come first, since people look for homes there.
const codesByInterest = [...postalCodes].sort(
  ([codeA, a], [codeB, b]) =>
    Number(b.areas.length > 0) - Number(a.areas.length > 0) || Number(codeA) - Number(codeB)
)

const codesByDistrict = new Map<string, typeof codesByInterest>()
for (const entry of codesByInterest) addTo(codesByDistrict, entry[0].slice(0, 3), entry)

function postalCodePlace([code, entry]: [string, PostalCodeEntry]): Place {
  const { town, areas } = entry
  return {
    kind: 'postal-code',
    name: areas[0] ? `${code} ${areas[0].name}` : code,
    city: areas[0]?.city ?? town.name,
    state: town.state,
    postalCode: code,
    label: code,
    ...centreOf(entry)
  }
}

/** A state's towns, when the text names a state and no city, as "Goa" does. */
export function townsOfState(text: string): Locality[] | undefined {
  const spelling = spellingOf(text)
  const state = stateBySpelling.get(spelling)
  if (!state || localitiesSpelled(spelling).length > 0) return undefined
  return localities.filter((locality) => locality.state === state && locality.kind === 'city')
}

/** The places that typed text may mean, likeliest first. */
export function matchLocalities(text: string): readonly Locality[] {
  const { words, state } = takeState(wordsOf(text))
  if (words.length === 0) return []
  const found = townsOfState(text) ?? searchNames(words.join(''))
  if (found.length === 0) return localitiesSpelled(placeKey(text))
  const inState = found.filter((locality) => locality.state === state)
  return inState.length > 0 ? inState : found
}

export function suggestPlaces(text: string): Place[] {
  if (text.trim() === '') return localities.slice(0, MAX_SUGGESTIONS).map(toPlace)

  const { postalCode, rest } = takePostalCode(text)
  const digits = postalCode ?? text.replace(/[\s-]/g, '')
  const codes = /^\d{3,6}$/.test(digits)
    ? (codesByDistrict.get(digits.slice(0, 3)) ?? []).filter(([code]) => code.startsWith(digits))
    : []
  return codes.length > 0
    ? codes.slice(0, MAX_SUGGESTIONS).map(postalCodePlace)
    : matchLocalities(rest).slice(0, MAX_SUGGESTIONS).map(toPlace)
}
