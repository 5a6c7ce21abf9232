import { sheetFields, type ColumnChoice, type SheetField } from '@/contract/imports'
import { readTyped } from '@/contract/typed'

import { invalid } from '../../errors'
import { isNothing, readDay } from './cells'
import { columnLetter, type Line } from './grid'
import {
  countHeadings,
  isAboutSomethingElse,
  plainWords,
  recogniseColumns,
  type Columns
} from './headings'

/** Where a tab keeps what. */
export interface Layout {
  header?: Line
  /** The lines below the header. */
  body: Line[]
  columns: Columns
  width: number
}

const LINES_EXAMINED = 30

const isDate = (cell: string): boolean => !/^[\d.]{0,5}$/.test(cell) && !!readDay(cell).value

/** A quick look, since every cell of the opening lines gets one. An Aadhaar number does not pass. */
const isPhone = (cell: string): boolean =>
  /(^|\D)((0|0{0,2}91)?[6-9]\d{9})+(\D|$)|\+\d{8}|\dE\+\d/i.test(
    readTyped(cell).replace(/[ ()-]|,(?=\d{2,3}\b)/g, '')
  )

const LOOKS_LIKE = {
  phone: isPhone,
  name: (cell: string) => /^\p{L}[\p{L}\p{M}\u200C\u200D .,'’()-]+$/u.test(cell),
  room: (cell: string) => /^(room )?[a-z]{0,2}[- ]?\d{1,3}[- ]?[a-z]?$/i.test(readTyped(cell)),
  startDate: isDate
} satisfies Partial<Record<SheetField, (cell: string) => boolean>>

const filled = (cells: string[]): string[] => cells.filter((cell) => !isNothing(cell))

/** The line with the most known headings above the first phone number, or else a line of words. */
function findHeader(lines: Line[]): Line | undefined {
  const opening = lines.slice(0, LINES_EXAMINED)
  const firstPerson = opening.findIndex(({ cells }) => cells.some(isPhone))
  // A title may give the owner's own number, so a line with two known headings counts anywhere.
  const scores = opening.map(({ cells }) => (cells.some(isPhone) ? 0 : countHeadings(cells)))
  const best = Math.max(...scores)
  if (best >= 2) return opening[scores.indexOf(best)]
  const above = opening[firstPerson - 1]
  const words = filled(above?.cells ?? [])
  return words.length >= 2 && !/\d/.test(words.join()) ? above : undefined
}

/** Joins a second line of headings to the first, as with "Contact" over "Self" and "Father". */
function withSubheadings(header: Line, lines: Line[]): Line {
  const below = lines.find(({ number }) => number === header.number + 1)
  const words = filled(below?.cells ?? [])
  const hasHeadings = countHeadings(words) > 0 || words.some(isAboutSomethingElse)
  const isUnderSpan = below?.cells.some((cell, index) => cell && !header.cells[index])
  if (!below || !isUnderSpan || !hasHeadings || /\d{2}/.test(words.join())) return header
  let spanning = ''
  const length = Math.max(header.cells.length, below.cells.length)
  const cells = Array.from({ length }, (_, index) => {
    const [upper = '', lower = ''] = [header.cells[index], below.cells[index]]
    spanning = upper || spanning
    return lower ? `${spanning} ${lower}`.trim() : upper
  })
  return { number: below.number, cells }
}

const countsUp = (values: string[]): boolean =>
  values.every((value, index) => parseInt(value) === index + 1)

/** Fills in, from what the cells hold, the fields that no heading named. */
function guessColumns({ header, body, width, columns: named }: Layout): Columns {
  const columns = { ...named }
  const sample = body.slice(0, LINES_EXAMINED)
  const wanted = header ? (['phone', 'name'] as const) : Object.keys(LOOKS_LIKE)
  for (const field of wanted as (keyof typeof LOOKS_LIKE)[]) {
    if (field in columns) continue
    const fitting = Array.from({ length: width }, (_, index) => index).filter((index) => {
      const isTaken = Object.values(columns).includes(index)
      if (isTaken || isAboutSomethingElse(header?.cells[index] ?? '')) return false
      const values = filled(sample.map(({ cells }) => cells[index] ?? ''))
      return values.filter(LOOKS_LIKE[field]).length * 2 >= values.length && !countsUp(values)
    })
    const isNeeded = field === 'phone' || field === 'name'
    if (fitting.length === 1 || (fitting.length && isNeeded)) columns[field] = fitting[0]
  }
  return columns
}

export function layoutOf(lines: Line[]): Layout {
  const found = findHeader(lines)
  const header = found && withSubheadings(found, lines)
  // With no header, single cells at the top are taken for titles.
  const start = header
    ? header.number + 1
    : lines.find(({ cells }) => filled(cells).length > 1)?.number
  const layout = {
    header,
    body: lines.filter(({ number }) => number >= (start ?? 0)),
    columns: recogniseColumns(header?.cells ?? []),
    width: Math.max(0, ...lines.map(({ cells }) => cells.length))
  }
  return { ...layout, columns: guessColumns(layout) }
}

export function withChosenColumns(layout: Layout, choice: ColumnChoice): Layout {
  const letters = Array.from({ length: layout.width }, (_, index) => columnLetter(index))
  const columns: Columns = {}
  for (const field of sheetFields) {
    const letter = choice[field]
    if (!letter) continue
    if (!letters.includes(letter)) throw invalid('columns', `The sheet has no column ${letter}`)
    columns[field] = letters.indexOf(letter)
  }
  return { ...layout, columns }
}

const TOTAL = /^((grand|sub) ?)?totals?( |$)|^(sum|count|कुल)( \d+)?$/
const NOBODY = /^(vacant|empty|available|free)( (bed|room))?$|(^| )floor( \d+)?$/

/** The room of a line that says only "Room 101". */
export function roomHeadedBy(cells: string[]): string | undefined {
  const [only = '', another] = cells.filter(Boolean)
  return another ? undefined : /^room(?: no)?[ .:#-]*(\S*\d\S*)$/i.exec(only)?.[1]
}

/** False for totals, empty beds, a floor's heading, and the header when it comes again. */
export function namesSomeone({ cells }: Line, { columns, header }: Layout): boolean {
  const [name = '', phone = ''] = [columns.name, columns.phone].map((at) => cells[at ?? -1])
  if (isPhone(phone)) return true
  if (isNothing(name) && isNothing(phone)) return false
  const words = filled(cells.slice(0, 12)).map(plainWords)
  const isHeaderAgain = header && countHeadings([name, phone]) === 2
  const isTotal = words.some((word) => TOTAL.test(word))
  return !(isHeaderAgain || isTotal || roomHeadedBy(cells) || NOBODY.test(plainWords(name)))
}
