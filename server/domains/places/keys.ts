import { isWellKnown, localitiesSpelled, stateBySpelling, type Locality } from './gazetteer'
import { spellingOf, wordsOf } from './spelling'

// "5th Block" or "Sector 2": a part of a neighbourhood.
const SUBDIVISION =
  /\b(?:\d+ (?:(?:st|nd|rd|th) )?(?:block|phase|stage|sector)|(?:block|phase|stage|sector|part) (?:\d+(?: [a-z])?|[a-z])|[a-z] block)\b/g

const known = (words: string[]): Locality | undefined => localitiesSpelled(words.join(''))[0]

const knownArea = (words: string[]): Locality | undefined =>
  localitiesSpelled(words.join('')).find(({ kind }) => kind === 'area')

export function isBigCity(words: string[]): boolean {
  const locality = known(words)
  return locality?.kind === 'city' && isWellKnown(locality)
}

/** Every way to cut the words in two. */
export const cutsOf = (words: string[]): [string[], string[]][] =>
  words.slice(1).map((_, index) => [words.slice(0, index + 1), words.slice(index + 1)])

/** Takes ", Karnataka, India" off the end, unless the words are a name as they stand. */
export function takeState(allWords: string[]): { words: string[]; state: string | null } {
  const words =
    allWords.length > 1 && allWords.at(-1) === 'india' ? allWords.slice(0, -1) : allWords
  if (known(words)) return { words, state: null }
  for (const [head, tail] of cutsOf(words)) {
    const state = stateBySpelling.get(tail.join(''))
    // Delhi and Chandigarh are states too, but after an area they are the city.
    if (state && !(isBigCity(tail) && !isBigCity(head))) return { words: head, state }
  }
  return { words, state: null }
}

/** The place that the words name, allowing for a block or sector of it. */
function localityNamed(words: string[]): Locality | undefined {
  return known(words) ?? knownArea(words.join(' ').replace(SUBDIVISION, '').split(' '))
}

function areaBesideCity(words: string[]): Locality | undefined {
  return cutsOf(words)
    .flatMap(([head, tail]) => [
      isBigCity(tail) ? localityNamed(head) : undefined,
      isBigCity(head) ? localityNamed(tail) : undefined
    ])
    .find((locality) => locality?.kind === 'area')
}

/**
 * What two spellings of one city or area have in common: "Bangalore" and " bengaluru" agree, and
 * so do "HSR" and "HSR Layout Sector 2". It never guesses at a typo, so it is safe to store.
 */
export function placeKey(name: string): string {
  const { words } = takeState(wordsOf(name))
  const locality = localityNamed(words) ?? areaBesideCity(words)
  return locality ? spellingOf(locality.name) : words.join('') || name.trim()
}
