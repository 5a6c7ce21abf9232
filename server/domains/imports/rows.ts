import { sheetFields, type ImportedRow, type RowFix, type SheetField } from '@/contract/imports'
import { formatDay } from '@/contract/time'

import {
  hasMonthFirst,
  isNothing,
  readDay,
  readName,
  readPhone,
  readRoom,
  readsBothWays,
  type Reading
} from './cells'
import { plainWords } from './headings'
import type { TypedRow } from './typed-rows'

export interface Destination {
  properties: { id: string; title: string }[]
  /** For rows that name no property. */
  defaultId?: string
}

/** By its whole title, or else by words that only one title has. */
function propertyReader({ properties, defaultId }: Destination): (cell: string) => Reading {
  const titles = properties.map(({ id, title }) => ({ id, words: ` ${plainWords(title)} ` }))
  return (cell) => {
    if (isNothing(cell)) {
      return defaultId ? { value: defaultId } : { value: null, problem: 'Choose the property' }
    }
    const wanted = ` ${plainWords(cell)} `
    const exact = titles.filter(({ words }) => words === wanted)
    const isTelling = wanted.trim().length > 2
    const matches = exact.length
      ? exact
      : titles.filter(({ words }) => isTelling && words.includes(wanted))
    const match = matches.length === 1 ? matches[0] : matches.find(({ id }) => id === defaultId)
    if (match) return { value: match.id }
    const howMany = matches.length ? 'More than one' : 'None'
    return { value: null, problem: `${howMany} of your properties is called “${cell}”` }
  }
}

/** Reads each row's cells, with its fixes in their place. A row that could be read is `ready`. */
export function readRows(rows: TypedRow[], fixes: RowFix[], to: Destination): ImportedRow[] {
  const fixOf = new Map(fixes.map((fix) => [fix.line, fix]))
  const readProperty = propertyReader(to)
  const monthFirst = rows.find((row) => [row.startDate, row.endDate].some(hasMonthFirst))

  function readDayWithDoubt(cell: string): Reading {
    const reading = readDay(cell)
    if (!monthFirst || !reading.value || !readsBothWays(cell)) return reading
    const note = `${cell} is read as ${formatDay(reading.value)}, but row ${monthFirst.line} has the month first`
    return { value: reading.value, note }
  }

  return rows.map((row) => {
    const fix = fixOf.get(row.line)
    const fullName = isNothing(row.surname) ? row.name : `${row.name} ${row.surname}`
    const typed = { ...row, name: fullName, ...fix }
    const read = {
      name: readName(typed.name),
      phone: readPhone(typed.phone),
      room: readRoom(typed.room),
      startDate: readDayWithDoubt(typed.startDate),
      endDate: readDayWithDoubt(typed.endDate),
      property: fix?.propertyId ? { value: fix.propertyId } : readProperty(typed.property)
    } satisfies Partial<Record<SheetField, Reading>>
    const unread = sheetFields.flatMap((field) => {
      const problem = field !== 'surname' && (read[field] as Reading).problem
      return problem ? [{ field, text: typed[field], problem }] : []
    })
    const notes = Object.values<Reading>(read).flatMap(({ note }) => note ?? [])
    if (row.sharesRoom && fix?.room === undefined)
      notes.push('The room is taken from the row above')
    const hasLeft = row.leftAs && fix?.leaveOut !== false
    const problem = hasLeft
      ? `The sheet says “${row.leftAs}”. Leave the row out, or save it if they still live here.`
      : unread[0]?.problem
    return {
      line: row.line,
      name: read.name.value,
      phone: read.phone.value,
      room: read.room.value,
      startDate: read.startDate.value,
      endDate: read.endDate.value,
      propertyId: read.property.value,
      outcome: fix?.leaveOut ? 'left_out' : problem ? 'problem' : 'ready',
      problem: fix?.leaveOut ? 'Left out' : (problem ?? null),
      unread,
      note: notes.join('. ') || null
    }
  })
}
