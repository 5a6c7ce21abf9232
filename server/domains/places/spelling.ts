import { readTyped } from '@/contract/typed'

const SHORT_WORDS = new Map([
  ['sec', 'sector'],
  ['sect', 'sector'],
  ['ph', 'phase'],
  ['rd', 'road'],
  ['ngr', 'nagar'],
  ['extn', 'extension']
])
const SIDES = new Map([
  ['e', 'east'],
  ['w', 'west']
])
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix']

/** Drops Latin accents only: in Indian scripts the marks are vowels. */
export const withoutAccents = (text: string): string =>
  text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '')

function expand(word: string, position: number, words: string[]): string {
  const previous = words[position - 1]
  if (previous === 'phase' && ROMAN_NUMERALS.includes(word)) {
    return String(ROMAN_NUMERALS.indexOf(word) + 1)
  }
  const isOrdinal = word === 'rd' && previous?.endsWith('3')
  return (!isOrdinal && SHORT_WORDS.get(word)) || word
}

/** The words of a name in lower case, with "Sec-62" and "Andheri (W)" written out. */
export function wordsOf(text: string): string[] {
  const plain = withoutAccents(readTyped(text))
    .toLowerCase()
    .replace(/\(([ew])\)/g, (_, side: string) => ` ${SIDES.get(side)} `)
  return (plain.match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? []).map(expand)
}

/** "M.G. Road" as "MG Road". */
export const joinInitials = (words: string[]): string[] =>
  words
    .join(' ')
    .replace(/(?<=(?:^| )[a-z]) (?=[a-z](?: |$))/g, '')
    .split(' ')
    .filter(Boolean)

/** A name with its case, accents, spacing and punctuation gone. */
export const spellingOf = (text: string): string => wordsOf(text).join('')

const POSTAL_CODE = /(?<!\d)([1-9]\d\d)[\s-]?(\d{3})(?!\d)/

/** Separates a PIN code, typed as "560034" or "560 034", from the text around it. */
export function takePostalCode(typed: string): { postalCode: string | null; rest: string } {
  const text = readTyped(typed.replaceAll('\n', ','))
  const found = POSTAL_CODE.exec(text)
  return found
    ? { postalCode: `${found[1]}${found[2]}`, rest: text.replace(POSTAL_CODE, ' ') }
    : { postalCode: null, rest: text }
}
