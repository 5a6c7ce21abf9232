import { sheetFields, type SheetField } from '@/contract/imports'

import type { Line } from './grid'
import { plainWords } from './headings'
import { roomHeadedBy, type Layout } from './layout'

/** One person's cells, as they stand in the sheet. */
export type TypedRow = Record<SheetField, string> & {
  line: number
  /** The room's cell is empty, and is taken to be merged with the one above. */
  sharesRoom?: boolean
  /** A status such as "Vacated". */
  leftAs?: string
}

const DITTO = /^("|''|”|,,|-? ?do ?-?|ditto|same)$/i
const STATUS_HEADING = /status|remark/i
const HAS_LEFT = /^(vacated|left|(moved|checked) out|inactive|exited)( |$)/

/** Such a sheet goes room by room, gives each room once, and leaves its sharers' cells empty. */
function hasMergedRooms(people: Line[], { columns: { room, name = 0 } }: Layout): boolean {
  if (room === undefined || room > name) return false
  const rooms = people.flatMap(({ cells }) => cells[room] || [])
  return people.length - rooms.length >= 2 && new Set(rooms).size === rooms.length
}

export function typedRows(people: Line[], layout: Layout): TypedRow[] {
  const { body, columns, header } = layout
  const isPerson = new Set(people)
  const isMerged = hasMergedRooms(people, layout)
  const statusAt = header?.cells.findIndex((heading) => STATUS_HEADING.test(heading)) ?? -1
  const rows: TypedRow[] = []
  let headedRoom = ''
  let lastRoom = ''

  for (const line of body) {
    const { number, cells } = line
    headedRoom = roomHeadedBy(cells) ?? headedRoom
    lastRoom = cells[columns.room ?? -1] || lastRoom
    if (!isPerson.has(line)) continue
    const above = rows.at(-1)
    const typed = sheetFields.map((field) => {
      const cell = cells[columns[field] ?? -1] ?? ''
      return [field, field !== 'name' && above && DITTO.test(cell) ? above[field] : cell]
    })
    const row = { line: number, ...Object.fromEntries(typed) } as TypedRow
    const status = cells[statusAt] ?? ''
    const sharesRoom = isMerged && !row.room && !headedRoom && !!lastRoom
    rows.push({
      ...row,
      room: sharesRoom ? lastRoom : row.room || headedRoom,
      sharesRoom,
      leftAs: HAS_LEFT.test(plainWords(status)) ? status : undefined
    })
  }
  return rows
}
