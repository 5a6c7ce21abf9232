import { z } from 'zod'

import { endpoint, type Received } from './endpoint'
import { commaList, flag, id, text } from './fields'

export const MAX_SHEET_ROWS = 2000
export const MAX_SHEET_COLUMNS = 100
export const MAX_SHEET_MEGABYTES = 5
export const MAX_UNPACKED_MEGABYTES = 20
export const MAX_CELL_LENGTH = 200
export const MEGABYTE = 2 ** 20
export const SHEET_TOO_LARGE = `That file is over ${MAX_SHEET_MEGABYTES} MB. Copy the residents into a new sheet, and import that.`

export const sheetFields = [
  'name',
  'phone',
  'room',
  'startDate',
  'endDate',
  'property',
  'surname'
] as const
export type SheetField = (typeof sheetFields)[number]

export const sheetFieldLabels: Record<SheetField, string> = {
  name: 'Name',
  surname: 'Surname',
  phone: 'Phone',
  room: 'Room',
  startDate: 'Moved in',
  endDate: 'Last day',
  property: 'Property'
}

/** The letter of the column that holds each field. */
export type ColumnChoice = Partial<Record<SheetField, string>>

export const columnChoiceText = (choice: ColumnChoice): string =>
  sheetFields.flatMap((field) => (choice[field] ? `${field}:${choice[field]}` : [])).join()

const columnChoice = commaList(
  z
    .string()
    .regex(RegExp(`^(${sheetFields.join('|')}):[A-Z]{1,2}$`), 'Give columns as name:B,phone:C')
).transform((pairs): ColumnChoice => Object.fromEntries(pairs.map((pair) => pair.split(':'))))

const cell = text('some text', { min: 0, max: MAX_CELL_LENGTH }).optional()

/** Takes the place of cells in one line, and is read as they would be. */
export const rowFix = z.object({
  line: z.int().min(1),
  name: cell,
  phone: cell,
  room: cell,
  startDate: cell,
  endDate: cell,
  propertyId: id.optional(),
  leaveOut: z.boolean().optional()
})
export type RowFix = z.output<typeof rowFix>

export const rowFixes = z.array(rowFix).max(MAX_SHEET_ROWS)

const importedRow = z.object({
  /** The row's number in the spreadsheet. */
  line: z.number(),
  name: z.string().nullable(),
  phone: z.string().nullable(),
  room: z.string().nullable(),
  startDate: z.string().nullable(),
  endDate: z.string().nullable(),
  propertyId: z.string().nullable(),
  /** `ready` only in a dry run. `listed` is someone who was entered before. */
  outcome: z.enum(['ready', 'added', 'listed', 'problem', 'left_out']),
  problem: z.string().nullable(),
  /** Each cell that could not be read, as it stands in the sheet. */
  unread: z.array(z.object({ field: z.enum(sheetFields), text: z.string(), problem: z.string() })),
  /** Worth a look, but no reason to keep the row out. */
  note: z.string().nullable()
})
export type ImportedRow = Received<typeof importedRow>

const importReport = z.object({
  rows: z.array(importedRow),
  columns: z.array(
    z.object({
      letter: z.string(),
      heading: z.string().nullable(),
      example: z.string().nullable(),
      field: z.enum(sheetFields).nullable()
    })
  ),
  /** Titles, totals and other lines that name no resident. */
  skipped: z.array(z.object({ line: z.number(), text: z.string() })),
  /** The workbook's tabs that hold residents, and the one that was read. */
  tabs: z.array(z.string()),
  tab: z.string().nullable()
})
export type ImportReport = Received<typeof importReport>

export const importResidents = endpoint({
  method: 'POST',
  path: '/residents/import',
  summary: 'Enter the good rows of an .xlsx or CSV file together, and say why the rest stay out',
  access: ['manageResidents'],
  uploads: true,
  query: z.object({
    /** For rows that name no property. Not needed when you have only one. */
    propertyId: id.optional(),
    dryRun: flag.optional(),
    /** Replaces the columns that would be recognised. */
    columns: columnChoice.optional(),
    tab: text('the tab’s name', { max: 100 }).optional()
  }),
  response: importReport
})
