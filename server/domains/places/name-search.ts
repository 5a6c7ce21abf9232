import { distance } from 'fastest-levenshtein'

import { addTo, isWellKnown, localities, localitiesSpelled, type Locality } from './gazetteer'
import { spellingOf, wordsOf } from './spelling'

interface Term {
  spelling: string
  locality: Locality
  /** How much must be typed before it matches, so that "ban" is not all of Bangalore's areas. */
  minLength: number
  /** It is only the end of the name, as "Kailash" is of Greater Kailash. */
  partial: boolean
}

const MIN_TYPO_LENGTH = 4
// So that "b" does not offer Mumbai.
const MIN_ALIAS_LENGTH = 3
const BONUS = { exact: 10, shortExact: 2, prefix: 0, typo: -0.5, shortTypo: -2, partial: -1 }
// Below this, "kora" is likelier to be half of Koramangala than a slip for Kota.
const LONG_NAME_LENGTH = 6

const namesOf = (locality: Locality): string[] => [locality.name, ...locality.aliases]

function termsOf(locality: Locality): Term[] {
  const term = (spelling: string, minLength = 1, partial = false): Term => ({
    spelling,
    locality,
    minLength,
    partial
  })
  const spellings = namesOf(locality).map(spellingOf)
  const terms = spellings.map((spelling, at) =>
    term(spelling, at === 0 ? 1 : Math.min(MIN_ALIAS_LENGTH, spelling.length))
  )
  if (isWellKnown(locality)) {
    const words = wordsOf(locality.name)
    terms.push(...words.slice(1).map((_, at) => term(words.slice(at + 1).join(''), 2, true)))
  }
  const [city] = locality.kind === 'area' ? localitiesSpelled(spellingOf(locality.city)) : []
  for (const cityName of city ? namesOf(city).map(spellingOf) : []) {
    for (const name of spellings) {
      terms.push(term(name + cityName, name.length + 1), term(cityName + name, cityName.length))
    }
  }
  return terms
}

const terms = localities.flatMap(termsOf).sort((a, b) => (a.spelling < b.spelling ? -1 : 1))
const wholeTermsByLength = new Map<number, Term[]>()
for (const term of terms) if (!term.partial) addTo(wholeTermsByLength, term.spelling.length, term)
const wellKnownTerms = terms.filter((term) => !term.partial && isWellKnown(term.locality))

function termsStartingWith(prefix: string): Term[] {
  let [low, high] = [0, terms.length]
  while (low < high) {
    const middle = (low + high) >> 1
    if ((terms[middle]?.spelling ?? '') < prefix) low = middle + 1
    else high = middle
  }
  while (terms[high]?.spelling.startsWith(prefix)) high++
  return terms.slice(low, high).filter((term) => prefix.length >= term.minLength)
}

const digitsOf = (spelling: string): string => spelling.replace(/\D/g, '')

/** One letter wrong, missing, extra or swapped with the next. Sector 62 is no typo of Sector 63. */
export function isOneTypoFrom(typed: string, name: string): boolean {
  const edits = distance(typed, name)
  if (edits > 2 || digitsOf(typed) !== digitsOf(name)) return false
  if (edits < 2) return true
  let at = 0
  while (typed[at] === name[at]) at++
  return `${typed.slice(0, at)}${typed[at + 1]}${typed[at]}${typed.slice(at + 2)}` === name
}

// One typo cannot spoil both ends of a name, and checking them is far cheaper than the distance.
const sharesAnEnd = (a: string, b: string): boolean => a[0] === b[0] || a.at(-1) === b.at(-1)

function termsNear(typed: string): Term[] {
  return [-1, 0, 1].flatMap((extra) =>
    (wholeTermsByLength.get(typed.length + extra) ?? []).filter(
      ({ spelling }) => sharesAnEnd(typed, spelling) && isOneTypoFrom(typed, spelling)
    )
  )
}

function termsStartingNear(typed: string): Term[] {
  return wellKnownTerms.filter(
    ({ spelling, minLength }) =>
      spelling[0] === typed[0] &&
      typed.length >= minLength &&
      [0, 1].some((extra) => isOneTypoFrom(typed, spelling.slice(0, typed.length + extra)))
  )
}

/** The places that a spelling may mean, whole, half typed or with one typo. Likeliest first. */
export function searchNames(typed: string): Locality[] {
  const scores = new Map<Locality, number>()
  const offer = ({ locality }: Term, bonus: number): void => {
    scores.set(locality, Math.max(scores.get(locality) ?? -Infinity, locality.weight + bonus))
  }
  const canHaveTypo = typed.length >= MIN_TYPO_LENGTH
  const exactBonus = canHaveTypo ? BONUS.exact : BONUS.shortExact

  for (const term of termsStartingWith(typed)) {
    offer(term, term.partial ? BONUS.partial : term.spelling === typed ? exactBonus : BONUS.prefix)
  }
  if (canHaveTypo && !localitiesSpelled(typed).some(isWellKnown)) {
    // While the text still begins a name, only a well-known place is worth a second guess.
    const beginsAName = scores.size > 0
    const bonus = beginsAName && typed.length < LONG_NAME_LENGTH ? BONUS.shortTypo : BONUS.typo
    for (const term of termsNear(typed)) {
      if (!beginsAName || isWellKnown(term.locality)) offer(term, bonus)
    }
    if (scores.size === 0) for (const term of termsStartingNear(typed)) offer(term, BONUS.typo)
  }
  return [...scores].sort((a, b) => b[1] - a[1]).map(([locality]) => locality)
}
