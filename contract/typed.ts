// What keyboards and pastes leave in text: joiners, direction marks, variation selectors, fillers.
const INVISIBLE =
  /[\u00AD\u034F\u061C\u115F\u1160\u17B4\u17B5\u180B-\u180F\u200B-\u200F\u202A-\u202E\u2060-\u206F\u2800\u3164\uFE00-\uFE0F\uFEFF\uFFA0\u{E0000}-\u{E0FFF}]/gu

const ONLY_SPACES_AND_CONTROLS = /^[\s\u0001-\u001F\u007F-\u009F]*$/
const DASHES = /[\u2010-\u2015\u2212]/g
const FULL_WIDTH = /[\uFF01-\uFF5E]/g

// Arabic, Urdu, Devanagari, Bengali, Gurmukhi, Gujarati, Odia, Tamil, Telugu, Kannada, Malayalam,
// Tibetan, Limbu, Lepcha, Ol Chiki and Meetei Mayek. In each, one to nine follow the zero.
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xf20, 0x1946,
  0x1c40, 0x1c50, 0xabf0
]

function toLatinDigit(character: string): string {
  const code = character.charCodeAt(0)
  const zero = ZEROS.find((candidate) => code >= candidate && code <= candidate + 9)
  return zero ? String(code - zero) : character
}

/**
 * A typed or pasted value as it was meant: digits of any Indian script as 0 to 9, plain dashes and
 * spaces, and no invisible marks. Read and match with it, but store names and prose as they were
 * written, since joiners shape Indian words and emoji.
 */
export const readTyped = (typed: string): string =>
  typed
    .replace(INVISIBLE, '')
    .replace(FULL_WIDTH, (wide) => wide.normalize('NFKC'))
    .replace(DASHES, '-')
    .replace(/[^ -~]/g, toLatinDigit)
    .replace(/\s+/g, ' ')
    .trim()

/** A code or a PIN code, without the spaces and dashes that group it. Other characters stay. */
export const readDigits = (typed: string): string => readTyped(typed).replace(/[ -]/g, '')

/** A count such as "12" or "१२". Anything else, "1.5" and "1 2" included, is null. */
export function parseCount(typed: string): number | null {
  const digits = readTyped(typed)
  return /^\d{1,15}$/.test(digits) ? Number(digits) : null
}

/** True when the text would show nothing. */
export const isBlank = (typed: string): boolean =>
  ONLY_SPACES_AND_CONTROLS.test(typed.replace(INVISIBLE, ''))
