import type { Place } from '@/contract/places'
import { isBlank, readDigits } from '@/contract/typed'

import { isNumber, isFillerWord } from './common-words'
import { isInMetroOf } from './filters'
import {
  addTo,
  centreOf,
  localities,
  postalCodes,
  toPlace,
  type Locality,
  type PostalCodeEntry
} from './gazetteer'
import { isBigCity, takeState } from './keys'
import { readMentions, sentenceOf, type Span } from './mentions'
import { searchNames } from './name-search'
import { regionSpelled } from './regions'
import { respelled } from './respell'
import { takePostalCode, wordsOf } from './spelling'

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

const withoutWishes = (words: string[]): string[] =>
  words.filter((word) => !isFillerWord(word) && !isNumber(word))

/** The well-known place among other words, as in "PG near Forum Mall, Koramangala". */
function mentionedIn(words: string[]): readonly Locality[] {
  const { area, city, region } = readMentions(respelled(words))
  if (area)
    return area.localities.filter(
      (each) => !city?.localities[0] || isInMetroOf(each, city.localities[0])
    )
  // Picking the city would wipe out the "Sector 63" or "OMR" that was typed beside it.
  const isAllThereIs = ({ words: name }: Span): boolean =>
    withoutWishes(words).length <= name.length
  if (city && isAllThereIs(city)) return city.localities
  return region && isAllThereIs(region) ? region.towns : []
}

/** The places that typed text may mean, likeliest first. */
function matchLocalities(text: string): readonly Locality[] {
  const typed = wordsOf(text)
  const region = regionSpelled(typed.join(''))
  if (region) return region.towns
  const { words, state } = takeState(typed)
  const byName = (some: string[]): Locality[] => (some.length > 0 ? searchNames(some.join('')) : [])
  const attempts = [
    () => byName(words),
    () => mentionedIn(sentenceOf(text)),
    () => byName(withoutWishes(words))
  ]
  for (const attempt of attempts) {
    const found = attempt()
    const inState = found.filter((locality) => locality.state === state)
    // A big city is still meant when its state is given wrongly, as in "Gurgaon, Delhi".
    const likely = !state ? found : inState.length > 0 ? inState : isBigCity(words) ? found : []
    if (likely.length > 0) return likely
  }
  return []
}

export function suggestPlaces(text: string): Place[] {
  if (isBlank(text)) return localities.slice(0, MAX_SUGGESTIONS).map(toPlace)

  const { postalCode, rest } = takePostalCode(text)
  const digits = postalCode ?? readDigits(text)
  const codes = /^\d{3,6}$/.test(digits)
    ? (codesByDistrict.get(digits.slice(0, 3)) ?? []).filter(([code]) => code.startsWith(digits))
    : []
  return codes.length > 0
    ? codes.slice(0, MAX_SUGGESTIONS).map(postalCodePlace)
    : matchLocalities(rest).slice(0, MAX_SUGGESTIONS).map(toPlace)
}
