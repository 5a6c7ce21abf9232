import { isDistinctive } from './common-words'
import { isWellKnown, localities, type Locality } from './gazetteer'
import { apart, overlap, placesSpelled, spansOf, type Span } from './mentions'
import { isOneTypoFrom, searchNames } from './name-search'
import { regionSpelled } from './regions'
import { nameSoundingLike } from './sounds'
import { spellingOf, wordsOf } from './spelling'

// The shorter a word, the likelier that one letter makes it another place: Wadgaon is not Madgaon.
const MIN_LENGTH = { typoAmongWords: 7, typoInHalfAName: 7, wrongFirstLetter: 9, littleKnown: 6 }
// Kalina is not the start of Kalinagar.
const MAX_UNTYPED_OF_LITTLE_KNOWN = 2

const spellingsOf = ({ name, aliases }: Locality): string[] => [name, ...aliases].map(spellingOf)

const wellKnownNames = localities
  .filter(isWellKnown)
  .flatMap((place) => spellingsOf(place).map((spelling) => ({ spelling, name: place.name })))

const isTypoOf = (typed: string, known: string): boolean =>
  Math.abs(typed.length - known.length) <= 1 &&
  (typed[0] === known[0] || typed.length >= MIN_LENGTH.wrongFirstLetter) &&
  isOneTypoFrom(typed, known)

function nameMeantBy({ words }: Span): string | undefined {
  const typed = words.join('')
  const alike = nameSoundingLike(typed)
  if (alike || typed.length < MIN_LENGTH.typoAmongWords) return alike
  return wellKnownNames.find(({ spelling }) => isTypoOf(typed, spelling))?.name
}

/** The sentence with misspelled names, and those in Indian scripts, as the index spells them. */
export function respelled(sentence: string[]): string[] {
  const spans = spansOf(sentence).filter(({ words }) => words.some(isDistinctive))
  const right = spans.filter(({ words }) => {
    const spelling = words.join('')
    return placesSpelled(spelling).length > 0 || regionSpelled(spelling)
  })
  const holds = (outer: Span, inner: Span): boolean =>
    outer.start <= inner.start && inner.end <= outer.end
  const isBig = ({ words }: Span): boolean => placesSpelled(words.join('')).some(isWellKnown)
  const fixes = spans
    .filter(
      (span) => !right.some((name) => overlap(span, name) && (holds(name, span) || isBig(name)))
    )
    .flatMap((span) => {
      const name = nameMeantBy(span)
      return name ? { ...span, words: wordsOf(name) } : []
    })
  return apart(fixes)
    .sort((one, other) => other.start - one.start)
    .reduce((words, fix) => words.toSpliced(fix.start, fix.end - fix.start, ...fix.words), sentence)
}

/** The place that half a name or a short typo means, among those that `fits`. */
export function guessAt(words: string[], fits: (place: Locality) => boolean): Locality | undefined {
  const typed = words.join('')
  // Sector 6 is not the start of Sector 62, nor Kalyan of Kalyan Nagar.
  if (/\d$/.test(typed) || placesSpelled(typed).some(fits)) return undefined
  const isPartOf = (known: string, place: Locality): boolean =>
    isWellKnown(place)
      ? known.includes(typed) ||
        (typed.length >= MIN_LENGTH.typoInHalfAName && known.length > typed.length + 1)
      : known.startsWith(typed) && known.length - typed.length <= MAX_UNTYPED_OF_LITTLE_KNOWN
  return searchNames(typed).find(
    (place) =>
      fits(place) &&
      (isWellKnown(place) || typed.length >= MIN_LENGTH.littleKnown) &&
      spellingsOf(place).some((known) => isPartOf(known, place) || isTypoOf(typed, known))
  )
}
