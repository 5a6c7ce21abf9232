import { setImmediate as nextTurn } from 'node:timers/promises'

import fastq from 'fastq'

import {
  MAX_SHEET_ROWS,
  sheetFields,
  type ColumnChoice,
  type ImportReport
} from '@/contract/imports'

import { invalid } from '../../errors'
import { readDelimited } from './delimited'
import { columnLetter, TOO_MANY_LINES, tooManyRows, unreadable, type Line, type Tab } from './grid'
import { layoutOf, namesSomeone, withChosenColumns, type Layout } from './layout'
import { typedRows, type TypedRow } from './typed-rows'
import { readWorkbook } from './workbook'

export type Sheet = Omit<ImportReport, 'rows'> & { rows: TypedRow[] }

export interface SheetChoices {
  columns?: ColumnChoice
  tab?: string
}

const FILES_AT_ONCE = 2
const MAX_TABS = 40

async function readTabs(bytes: Buffer): Promise<Tab[]> {
  const signature = bytes.toString('hex', 0, 4)
  if (signature === '504b0304') return readWorkbook(bytes)
  if (signature === 'd0cf11e0') {
    throw unreadable('That is an old .xls file, or has a password. Save it as .xlsx with none.')
  }
  return [{ name: null, lines: await readDelimited(bytes) }]
}

const readers = fastq.promise(readTabs, FILES_AT_ONCE)

function whyNoResidents({ columns, body, width }: Layout): string | null {
  if (!body.length) return 'That sheet has no rows of residents'
  if (width === 1)
    return 'Each row is all in one column. Put a comma between the name and the number.'
  if (columns.phone === undefined) {
    return 'No column of the residents’ phone numbers was found. Head one “Phone”.'
  }
  return columns.name === undefined ? 'No column of names was found. Head one “Name”.' : null
}

const describeColumns = (people: Line[], layout: Layout): Sheet['columns'] =>
  Array.from({ length: layout.width }, (_, index) => ({
    letter: columnLetter(index),
    heading: layout.header?.cells[index] || null,
    example: people.find(({ cells }) => cells[index])?.cells[index] ?? null,
    field: sheetFields.find((field) => layout.columns[field] === index) ?? null
  })).filter(({ heading, example }) => heading ?? example)

/** Finds the residents in a file: in the chosen tab, or else the first that has any. */
export async function readSheet(bytes: Buffer, choices: SheetChoices = {}): Promise<Sheet> {
  const tabs = []
  for (const tab of (await readers.push(bytes)).slice(0, MAX_TABS)) {
    tabs.push({ ...tab, layout: layoutOf(tab.lines) })
    await nextTurn()
  }
  const usable = tabs.filter(({ layout }) => !whyNoResidents(layout))
  const tab = choices.tab ? tabs.find(({ name }) => name === choices.tab) : (usable[0] ?? tabs[0])
  if (!tab) throw invalid('tab', 'The workbook has no such tab')
  if (tab.lines.length >= TOO_MANY_LINES) throw tooManyRows()

  const layout = choices.columns ? withChosenColumns(tab.layout, choices.columns) : tab.layout
  const refusal = whyNoResidents(layout)
  if (refusal) throw unreadable(refusal)
  const people = layout.body.filter((line) => namesSomeone(line, layout))
  if (people.length > MAX_SHEET_ROWS) throw tooManyRows()

  const read = new Set([layout.header, ...people].map((line) => line?.number))
  return {
    rows: typedRows(people, layout),
    columns: describeColumns(people, layout),
    skipped: tab.lines
      .filter(({ number }) => !read.has(number))
      .map(({ number, cells }) => ({
        line: number,
        text: cells.filter(Boolean).slice(0, 3).join(' · ')
      })),
    tabs: usable.flatMap(({ name }) => name ?? []),
    tab: tab.name
  }
}
