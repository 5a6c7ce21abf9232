import {
  isDistinctive,
  isNamedForATown,
  isNameEnding,
  isNumber,
  isRoad,
  isFillerWord
} from './common-words'
import { isInMetroOf, SIDES } from './filters'
import { isWellKnown, localitiesSpelled, type Locality } from './gazetteer'
import { regionSpelled, type Region } from './regions'
import { joinInitials, wordsOf } from './spelling'

export const MAX_WORDS = 16
const MAX_WORDS_IN_A_NAME = 4

/** Words in a row, from `start` up to but not including `end`. */
export interface Span {
  start: number
  end: number
  words: string[]
}

export interface Mention extends Span {
  /** The places of that name, best known first. */
  localities: readonly Locality[]
}

export interface Mentions {
  area?: Mention
  city?: Mention
  region?: Span & Region
}

/** The last words of a search, with "M.G. Road" as "MG Road" and "Andheri W" as "Andheri West". */
export const sentenceOf = (text: string): string[] =>
  joinInitials(wordsOf(text))
    .slice(-MAX_WORDS)
    .map((word, at, words) => {
      const side = SIDES.find((each) => each[0] === word)
      return side && localitiesSpelled(words[at - 1] + side).length > 0 ? side : word
    })

/** Every few words in a row that could be a name, longest first. */
export function spansOf(words: string[]): Span[] {
  const spans: Span[] = []
  for (let length = MAX_WORDS_IN_A_NAME; length > 0; length--) {
    for (let start = 0; start + length <= words.length; start++) {
      const some = words.slice(start, start + length)
      if (!some.some(isFillerWord)) spans.push({ start, end: start + length, words: some })
    }
  }
  return spans
}

export const overlap = (one: Span, other: Span): boolean =>
  one.start < other.end && other.start < one.end

/** Keeps the first of any that share a word. */
export const apart = <Each extends Span>(spans: Each[]): Each[] =>
  spans.reduce<Each[]>(
    (kept, span) => (kept.some((other) => overlap(span, other)) ? kept : [...kept, span]),
    []
  )

/** The places of this name, or those that add East or West to it. */
export function placesSpelled(spelling: string): readonly Locality[] {
  const sides = SIDES.flatMap((side) => localitiesSpelled(spelling + side))
  return [...localitiesSpelled(spelling), ...sides].sort((one, other) => other.weight - one.weight)
}

/** Mysore Road is not Mysore, though Baner Road is in Baner. */
export function isPartOfAnotherName({ end, words }: Span, sentence: string[]): boolean {
  const next = sentence[end]
  const isArea = placesSpelled(words.join(''))[0]?.kind === 'area'
  return isNameEnding(next) || (isRoad(next) && !isArea)
}

const numbersIn = ({ words }: Span): number => words.filter(isNumber).length

/** The well-known neighbourhood and city that the words name, and any state or region. */
export function readMentions(sentence: string[]): Mentions {
  const named = apart(
    spansOf(sentence).flatMap((span) => {
      const spelling = span.words.join('')
      const [localities, region] = [placesSpelled(spelling), regionSpelled(spelling)]
      const isKnown = region !== undefined || localities.some(isWellKnown)
      const isName = span.words.length > 1 || span.words.some(isDistinctive)
      return isKnown && isName ? { ...span, localities, region } : []
    })
  )
    .filter((span) => !isPartOfAnotherName(span, sentence))
    .sort((one, other) => one.start - other.start)
  const ofKind = (kind: Locality['kind']): Mention[] =>
    named.filter(({ localities, region }) => !region && localities[0]?.kind === kind)

  const inRegion = named.findLast(({ region }) => region)
  const region = inRegion?.region && { ...inRegion, ...inRegion.region }
  // Of "Dwarka Sector 15", the sector is only a part. Of two names, the last is the wider one.
  const areas = ofKind('area')
    .reverse()
    .sort((one, other) => numbersIn(one) - numbersIn(other))
  // The Bank of Baroda has branches everywhere.
  const city = ofKind('city').findLast(({ start }) => sentence[start - 2] !== 'bank')
  const [town] = city?.localities ?? []
  if (!city || !town) return { area: areas[0], region }

  const inCity = areas.find(({ localities }) => localities.some((area) => isInMetroOf(area, town)))
  if (inCity) return { area: inCity, city, region }
  // "MG Road, Pune" is Pune's own MG Road, but "Delhi Public School, Whitefield" is not in Delhi.
  const [area] = areas.filter((each) => numbersIn(each) === 0)
  const next = sentence[city.end] ?? ''
  const namesALandmark =
    area && (isNamedForATown(next) || (area.start > city.end && isDistinctive(next)))
  return namesALandmark ? { area, region } : { city, region }
}
