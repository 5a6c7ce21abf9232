import { formatPhone } from '@/contract/contacts'
import type { ImportedRow, ImportReport, SheetField } from '@/contract/imports'
import { formatDay } from '@/contract/time'
import { datesOfStay } from '@/lib/residents/wording'

export const countOutcome = ({ rows }: ImportReport, outcome: ImportedRow['outcome']): number =>
  rows.filter((row) => row.outcome === outcome).length

export const unreadCell = (
  { unread }: ImportedRow,
  field: SheetField
): ImportedRow['unread'][number] | undefined => unread.find((cell) => cell.field === field)

export type RowText = Record<'name' | 'phone' | 'room' | 'startDate' | 'endDate', string>

/** Each cell as it was read, or as it stands in the sheet where it could not be. */
export function rowText(row: ImportedRow): RowText {
  const show = (field: keyof RowText, format = (value: string): string => value): string =>
    row[field] ? format(row[field]) : (unreadCell(row, field)?.text ?? '')
  return {
    name: show('name'),
    phone: show('phone', formatPhone),
    room: show('room'),
    startDate: show('startDate', formatDay),
    endDate: show('endDate', formatDay)
  }
}

/** "5 Mar 2026 to 4 Feb 2027" */
export function stayText({ startDate, endDate }: ImportedRow): string {
  if (startDate) return datesOfStay({ startDate, endDate })
  return endDate ? `Until ${formatDay(endDate)}` : ''
}

export const columnName = ({ heading, letter }: ImportReport['columns'][number]): string =>
  heading ?? `Column ${letter}`
