import { distanceKm } from '@/contract/geo'

import {
  isBuilding,
  isDistinctive,
  isLandmark,
  isNameEnding,
  isNumber,
  isRoad,
  isFillerWord
} from './common-words'
import {
  areaInCity,
  distinct,
  eitherKind,
  isInMetroOf,
  SAME_METRO_KM,
  type PlaceFilter
} from './filters'
import { labelOf, type Locality } from './gazetteer'
import { placeKey } from './keys'
import {
  isPartOfAnotherName,
  overlap,
  placesSpelled,
  readMentions,
  sentenceOf,
  spansOf,
  type Mention,
  type Span
} from './mentions'
import { guessAt, respelled } from './respell'

/** One thing that a search's text may mean. */
export interface Reading {
  label: string
  /** A place of the index, a name that only an owner may have used, or words of an address. */
  kind: 'known' | 'name' | 'address'
  /** None means anywhere. */
  filters: PlaceFilter[]
}

// A town of 50,000, on the scale of `weight`.
const SIZEABLE_WEIGHT = 4.7

/** OMR and SG, but not Sai. */
const isInitials = (word: string): boolean =>
  /^(?![^aeiou][aeiou])[a-z]{2,3}$/.test(word) && isDistinctive(word)

const titleOf = (words: string[], town?: Locality): string =>
  [
    words
      .map((word) =>
        isInitials(word) ? word.toUpperCase() : word.charAt(0).toUpperCase() + word.slice(1)
      )
      .join(' '),
    town?.name
  ]
    .filter(Boolean)
    .join(', ')

const asKnown = (place: Locality): Reading => ({
  label: labelOf(place),
  kind: 'known',
  filters:
    place.kind === 'city'
      ? eitherKind(placeKey(place.name))
      : distinct(areaInCity(placeKey(place.name), placeKey(place.city)))
})

function asName({ words }: Pick<Span, 'words'>, town?: Locality): Reading {
  const key = placeKey(words.join(' '))
  if (!town) return { label: titleOf(words), kind: 'name', filters: eitherKind(key) }
  // People count Panvel as Mumbai, and its owners may not.
  const isNextDoor = placesSpelled(key).some(
    (each) => each.kind === 'city' && distanceKm(each, town) < SAME_METRO_KM
  )
  const filters = [...areaInCity(key, placeKey(town.name)), ...(isNextDoor ? eitherKind(key) : [])]
  return { label: titleOf(words, town), kind: 'name', filters: distinct(filters) }
}

const asAddress = (words: string[], town?: Pick<Locality, 'city'>): Reading => ({
  label: [titleOf(words), town?.city].filter(Boolean).join(', '),
  kind: 'address',
  filters: [{ addressTerm: words.slice(0, 2).join(' '), cityKey: town && placeKey(town.city) }]
})

/** A name's last word and the next one, if an address could have them together. */
function pairAt({ end }: Span, sentence: string[]): string[][] {
  const next = sentence[end]
  const isOfAName = next && !isNumber(next) && (!isFillerWord(next) || isBuilding(next))
  return isOfAName ? [sentence.slice(end - 1, end + 1)] : []
}

/** A neighbourhood's own homes, or else those whose address names it. */
function readArea(area: Mention, sentence: string[], town?: Locality): Reading[] {
  const place = area.localities.find((each) => !town || isInMetroOf(each, town))
  if (!place) return []
  const key = placeKey(area.words.join(' '))
  const isWhole = placeKey(place.name) === key
  const name = isWhole ? place.name : place.name.replace(/ \w+$/, '')
  const roads = isRoad(sentence[area.end]) ? pairAt(area, sentence) : []
  const onItsRoad = roads.flatMap((words) => asAddress(words, place).filters)
  const inCity = [...areaInCity(key, placeKey(town?.name ?? place.city)), ...onItsRoad]
  const own: Reading = {
    label: labelOf({ ...place, name }),
    kind: 'known',
    filters: distinct(inCity)
  }
  // With no city named, the same name counts elsewhere too, as it does when typed alone.
  const elsewhere = town ? [] : [{ ...asName(area), label: name }]
  const hasNamesakes = area.localities.some(({ city }) => city !== place.city)
  return [
    ...(hasNamesakes ? [...elsewhere, own] : [own, ...elsewhere]),
    asAddress(area.words, place)
  ]
}

/** What the words that name no well-known place may be: an owner's name for one, or an address. */
function readUnknown(spans: Span[], sentence: string[], town?: Locality): Reading[] {
  const telling = spans.filter(({ words }) => words.length === 1 && words.some(isDistinctive))
  const canStartPair = (word = ''): boolean =>
    isDistinctive(word) || (telling.length === 0 && isLandmark(word))
  const pairs = spans
    .filter(({ words }) => words.length === 1 && canStartPair(words[0]))
    .flatMap((span) => pairAt(span, sentence))
  const names = spans.filter(
    (span) =>
      (span.words.length > 1 || span.words.some(isDistinctive)) &&
      (town || !isPartOfAnotherName(span, sentence))
  )
  const whole = names.filter((span) => telling.every((word) => overlap(span, word)))
  const parts = names.filter((span) => !whole.includes(span))
  // One word of an address could be anywhere, so it must be all there is, or be in a named town.
  const singles = telling.filter(({ words: [word = ''], end }) => {
    if (isNameEnding(sentence[end]) || (isRoad(sentence[end]) && !isInitials(word))) return false
    const isTown = placesSpelled(word).some(({ weight }) => weight >= SIZEABLE_WEIGHT)
    return town || (telling.length === 1 && !isTown)
  })
  return [
    ...whole.map((span) => asName(span, town)),
    ...pairs.map((words) => asAddress(words, town)),
    ...parts.map((span) => asName(span, town)),
    ...singles.map(({ words }) => asAddress(words, town))
  ]
}

function readSentence(sentence: string[]): Reading[] {
  const { area, city, region } = readMentions(sentence)
  const isInRegion = (place: Locality): boolean =>
    !region || region.towns.some(({ state }) => state === place.state)
  const town = city?.localities.find(isInRegion) ?? city?.localities[0]
  if (area && (town || area.localities.slice(0, 1).some(isInRegion)))
    return readArea(area, sentence, town)

  const rest = spansOf(sentence).filter(
    (span) => ![city, region].some((known) => known && overlap(span, known))
  )
  const readings = readUnknown(rest, sentence, town)
  const telling = rest.filter(({ words }) => words.length === 1 && words.some(isDistinctive))
  const whole = rest.find((span) => telling.every((word) => overlap(span, word)))
  const isWorthAGuess = whole && (telling.length > 0 || whole.words.length === sentence.length)
  const fits = (place: Locality): boolean =>
    town ? place.kind === 'area' && isInMetroOf(place, town) : isInRegion(place)
  const guess = isWorthAGuess && guessAt(whole.words, fits)
  if (guess) readings.push(asKnown(guess))

  // Pondy Bazaar is in Chennai, so an address that says so comes before the town.
  const named = city ?? region
  if (named) readings.push(...pairAt(named, sentence).map((words) => asAddress(words)))
  if (town) return [...readings, asKnown(town)]
  const isSmallTown = whole && placesSpelled(whole.words.join('')).some(isInRegion)
  if (region && !isSmallTown)
    readings.push({ label: region.label, kind: 'known', filters: region.filters })
  return readings
}

/** What a search's text may mean, likeliest first. Each is tried until one has a listing. */
export function readingsOf(text: string): Reading[] {
  const typed = sentenceOf(text)
  const namesNoPlace =
    typed.some(isFillerWord) && typed.every((word) => isFillerWord(word) || isNumber(word))
  if (namesNoPlace) return [{ label: 'India', kind: 'known', filters: [] }]

  const [literal, meant] = [readSentence(typed), respelled(typed)]
  const [named, guessed] = [typed, meant].map((words) => readMentions(words).area?.words.join())
  // A guess at another word never displaces a neighbourhood that was spelled right.
  if (typed.join() === meant.join() || (named && guessed && named !== guessed)) return literal
  // An owner's own spelling comes before ours, and a whole neighbourhood before one address.
  const only = (wanted: Reading['kind']): Reading[] =>
    named ? [] : literal.filter(({ kind }) => kind === wanted)
  return [...only('name'), ...readSentence(meant), ...only('address')]
}
