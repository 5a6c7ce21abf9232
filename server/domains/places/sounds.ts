import { distance } from 'fastest-levenshtein'

import { addTo, isWellKnown, localities, stateBySpelling } from './gazetteer'
import { spellingOf } from './spelling'

// From Devanagari to Malayalam, Unicode gives each script 128 places and each sound the same one.
const INDIAN_LETTER = /[\u0900-\u0d7f]/g
const LETTERS_FROM: Record<number, string> = {
  0x01: 'n n - - a a i i u u ri li e e e ai o o o au',
  0x15: 'k k g g n ch ch j j n t t d d n t t d d n n p f b b m y r r l l l v s s s h',
  0x3e: 'a i i u u ri ri e e e ai o o o au',
  0x70: 'n',
  0x7a: 'n n r l l k'
}
const letterAt = new Map(
  Object.entries(LETTERS_FROM).flatMap(([first, letters]) =>
    letters.split(' ').map((letter, index) => [Number(first) + index, letter.replace('-', '')])
  )
)

const inLatinLetters = (spelling: string): string =>
  spelling.replace(INDIAN_LETTER, (letter) => letterAt.get(letter.charCodeAt(0) % 128) ?? '')

const RESPELLINGS: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/c(?=[eiy])/g, 's'],
  [/c(?!h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/z/g, 'j'],
  [/ow(?![aeiou])/g, 'u'],
  [/w/g, 'v'],
  [/ee|y/g, 'i'],
  [/oo|ou/g, 'u'],
  [/(?!^)[ah]/g, ''],
  [/(\D)\1+/g, '$1']
]

/** What Marathahalli and Marathalli share: no "a", no "h" and no doubled letter. */
const soundOf = (spelling: string): string =>
  RESPELLINGS.reduce((sound, [from, to]) => sound.replace(from, to), inLatinLetters(spelling))

// Tamil writes k and g alike, and one dot stands for both m and n in most scripts.
const ALIKE: Record<string, string> = { g: 'k', d: 't', b: 'p', f: 'p', j: 's', c: 's', m: 'n' }
const blurred = (sound: string): string => sound.replace(/[gdbfjcm]/g, (each) => ALIKE[each] ?? '')
const consonantsOf = (sound: string): string =>
  blurred(sound)
    .replace(/[aeiouvh]/g, '')
    .replace(/(\D)\1+/g, '$1')

interface Name {
  name: string
  sound: string
  isWellKnown: boolean
}

function indexNames(): Map<string, Name[]> {
  const index = new Map<string, Name[]>()
  const add = (name: string, isWellKnown: boolean): void => {
    const sound = soundOf(spellingOf(name))
    addTo(index, consonantsOf(sound), { name, sound, isWellKnown })
  }
  for (const state of stateBySpelling.values()) add(state, true)
  for (const locality of localities) {
    const names = [locality.name, ...locality.aliases]
    const withoutSides = names.map((name) => name.replace(/ (East|West)$/, ''))
    for (const name of new Set([...names, ...withoutSides])) add(name, isWellKnown(locality))
  }
  return index
}

let namesByConsonants: Map<string, Name[]> | undefined

// "In", which Kannada, Telugu, Tamil, Malayalam, Marathi and Gujarati join to the name.
const JOINED_IN = /(?:[ದನಯ]ಲ್ಲಿ|లో|ய?ில்|യ?ിൽ|मध्ये|માં)$/

const MIN_LATIN_LENGTH = 6
const SOUNDS_PER_SLIP = { latin: 7, indian: 3 }

function closestName(spelling: string): string | undefined {
  const isLatin = inLatinLetters(spelling) === spelling
  if (isLatin && spelling.length < MIN_LATIN_LENGTH) return undefined
  const sound = soundOf(spelling)
  // Built by the first search that needs it, so that it does not slow the server's start.
  namesByConsonants ??= indexNames()
  const isClose = (other: Name): boolean =>
    isLatin
      ? other.isWellKnown && distance(sound, other.sound) <= sound.length / SOUNDS_PER_SLIP.latin
      : distance(blurred(sound), blurred(other.sound)) <=
        Math.max(sound.length, other.sound.length) / SOUNDS_PER_SLIP.indian
  const cost = (other: Name): number => distance(sound, other.sound) + (other.isWellKnown ? 0 : 2.5)
  return namesByConsonants
    .get(consonantsOf(sound))
    ?.filter(isClose)
    .sort((one, other) => cost(one) - cost(other))[0]?.name
}

/** The known name that sounds like the spelling, which may be in an Indian script. */
export const nameSoundingLike = (spelling: string): string | undefined =>
  closestName(spelling) ??
  (JOINED_IN.test(spelling) ? closestName(spelling.replace(JOINED_IN, '')) : undefined)
