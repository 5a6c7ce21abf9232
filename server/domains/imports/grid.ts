import { MAX_SHEET_ROWS } from '@/contract/imports'

import { invalid, tooLarge, type ApiError } from '../../errors'

/** A row of the spreadsheet that is not empty. */
export interface Line {
  number: number
  cells: string[]
}

export interface Tab {
  /** Null for a CSV file. */
  name: string | null
  lines: Line[]
}

/** Leaves room for titles, totals and empty beds. Reading stops here, and the sheet is refused. */
export const TOO_MANY_LINES = MAX_SHEET_ROWS + 500

export const unreadable = (message: string): ApiError => invalid('file', message, 'unreadable')

export const tooManyRows = (): ApiError =>
  tooLarge(
    `That sheet has more than ${MAX_SHEET_ROWS.toLocaleString('en-IN')} rows. Import it in parts.`
  )

/** 0 is A, and 26 is AA. */
export const columnLetter = (index: number): string =>
  (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26))
