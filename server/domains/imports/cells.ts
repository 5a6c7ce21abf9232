import { personName } from '@/contract/accounts'
import { phone } from '@/contract/contacts'
import { day } from '@/contract/fields'
import { newResident } from '@/contract/residents'
import { addDays } from '@/contract/time'
import { readTyped } from '@/contract/typed'

/** What a cell means, which is null when it is empty, or why that cannot be told. */
export type Reading = { value: string | null; note?: string; problem?: never } | Unread
type Unread = { value: null; note?: never; problem: string }

const EMPTY: Reading = { value: null }
const unread = (problem: string): Unread => ({ value: null, problem })

const NOTHING = /^([-_. ]*|n[./]?a\.?|nil|none|null|#n\/a)$/i
const NO_LAST_DAY = /^(till (date|now)|present|current|ongoing|continuing|staying|active|open)$/i
/** What is left of Indian letters once Excel has saved them as plain CSV. */
const LOST_LETTERS = /\uFFFD|\?\?/

/** Excel's ways to keep a cell as text are `'0984` and `="0984"`. */
const unwrapped = (cell: string): string => cell.replace(/^'|^="(.*)"$/, '$1')

export const isNothing = (cell: string): boolean => NOTHING.test(readTyped(cell))

export function readName(cell: string): Reading {
  if (isNothing(cell)) return unread('The name is missing')
  if (LOST_LETTERS.test(cell)) {
    return unread('Letters of this name were lost. Type it, or save the sheet as .xlsx.')
  }
  if (!/\p{L}/u.test(cell)) return unread(`“${cell}” is not a name`)
  const name = personName.safeParse(cell.replace(/\s+/g, ' '))
  return name.success ? { value: name.data } : unread(`Name: ${name.error.issues[0]?.message}`)
}

export function readRoom(cell: string): Reading {
  if (isNothing(cell)) return EMPTY
  const room = readTyped(unwrapped(cell)).replace(/^(\d+)\.0$/, '$1')
  const { error } = newResident.shape.room.safeParse(room)
  if (error) return unread(`Room: ${error.issues[0]?.message}`)
  // Typing 1-2 or 2/10 in Excel makes a date of it.
  return day.safeParse(room).success
    ? unread('The spreadsheet turned this room into a date. Type the room.')
    : { value: room }
}

const toPhone = (text: string): string | undefined =>
  text.length >= 8 ? phone.safeParse(text).data : undefined

/** The first of two numbers that only a space or a dash keeps apart. */
function firstOfRun(run: string): string | undefined {
  const gaps = run.length > 40 ? [] : [...run.matchAll(/[ -]+/g)].map(({ index }) => index)
  const gap = gaps.find((at) => toPhone(run.slice(0, at)) && toPhone(run.slice(at + 1)))
  return gap ? toPhone(run.slice(0, gap)) : undefined
}

const WITH_EXPONENT = /^(\d)[.,]?(\d*)E\+?(\d+)$/i
const GROUPED = /^\d{1,3}(,\d{2,3})+$/

export function readPhone(cell: string): Reading {
  if (isNothing(cell)) return unread('The phone number is missing')
  let text = readTyped(unwrapped(cell).replace(/[\r\n]+/g, '/'))
  const [, first = '', rest = '', exponent] = WITH_EXPONENT.exec(text) ?? []
  if (exponent) {
    if (rest.length < Number(exponent)) {
      return unread(
        `The spreadsheet shortened this number to ${text}, and its last digits are lost`
      )
    }
    text = first + rest
  }
  text = text.replace(/[.,]0{1,2}$/, '')
  if (GROUPED.test(text)) text = text.replaceAll(',', '')

  const [run = '', ...others] = text.match(/\+?\(?\+?\d[\d()\-. ]*/g) ?? []
  const only = toPhone(run.replace(/\D+$/, ''))
  const value = only ?? firstOfRun(run.trim())
  if (!value) return unread(`“${cell}” is not a valid phone number`)
  if (only && !others.length) return { value }
  return { value, note: `The first number of “${text}” is used` }
}

const MONTHS =
  'january february march april may june july august september october november december'.split(' ')
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /
const TIME_OF_DAY = /(,? |t)\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?( ?(z|ist|\+05:?30))?$/
/** Excel counts days from here. */
const DAY_ZERO = '1899-12-30'

const monthNamed = (word: string): string =>
  word.length >= 3 ? String(MONTHS.findIndex((month) => month.startsWith(word)) + 1) : ''

function partsOf(text: string): string[] {
  const bare = text.toLowerCase().replace(WEEKDAY, '').replace(TIME_OF_DAY, '')
  const spaced = bare.replace(/^(20\d\d)([01]\d)(\d\d)$/, '$1 $2 $3')
  return spaced.replace(/(?<=\d)(st|nd|rd|th)\b|\bof\b/g, '').match(/\d+|\p{L}+/gu) ?? []
}

/** The year, the month and the day, each as a number's text. */
function inOrder([first = '', second = '', third = '']: string[]): string[] {
  const month = (part: string): string => (/\d/.test(part) ? part : monthNamed(part))
  if (/^\d{4}$/.test(first)) return [first, month(second), third]
  const year = third.length === 2 ? `20${third}` : third
  return /\d/.test(first) ? [year, month(second), first] : [year, month(first), second]
}

/** Such as 03/25/2026, which can be a date only with its month first. */
export function hasMonthFirst(cell: string): boolean {
  const [first = NaN, second = NaN] = partsOf(readTyped(cell)).map(Number)
  return first <= 12 && second > 12 && second <= 31
}

/** Such as 05/03/26, which would be another day with its month first. */
export function readsBothWays(cell: string): boolean {
  const [first = NaN, second = NaN] = partsOf(readTyped(cell)).map(Number)
  return first <= 12 && second <= 12 && first !== second
}

export function readDay(cell: string): Reading {
  const text = readTyped(unwrapped(cell))
  if (isNothing(text) || NO_LAST_DAY.test(text)) return EMPTY
  if (/^[3-6]\d{4}(\.\d+)?$/.test(text)) return { value: addDays(DAY_ZERO, parseInt(text)) }
  const parts = partsOf(text)
  const iso = inOrder(parts).map((part) => part.padStart(2, '0'))
  const { data } = day.safeParse(iso.join('-'))
  if (data && parts.length === 3) return { value: data }
  return unread(
    hasMonthFirst(text)
      ? `“${cell}” has the month first. Write the day first, as in 25/03/2026.`
      : `“${cell}” is not a full date, such as 25/03/2026`
  )
}
