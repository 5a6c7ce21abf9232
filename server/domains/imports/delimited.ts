import { Readable } from 'node:stream'
import { setImmediate as nextTurn } from 'node:timers/promises'

import { CsvError, parse, type Info, type Options } from 'csv-parse'
import { parse as parseAtOnce } from 'csv-parse/sync'

import { MAX_CELL_LENGTH, MAX_SHEET_COLUMNS } from '@/contract/imports'
import { isBlank } from '@/contract/typed'

import { TOO_MANY_LINES, tooManyRows, unreadable, type Line } from './grid'
import { countHeadings } from './headings'

/** On a tie the earlier wins, since names and addresses hold commas. */
const DELIMITERS = ['\t', ';', ',', '|']
const CHUNK_BYTES = 8 * 1024
/** Excel also saves the empty rows that were once formatted. */
const MAX_RECORDS = 50_000
const BINARY = /[\u0000-\u0008]/

const options: Options = {
  bom: true,
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  record_delimiter: ['\r\n', '\n', '\r']
}

/** The one under which the file's opening has the most known headings, and then the most columns. */
function delimiterOf(bytes: Buffer): string {
  const opening = bytes.subarray(0, 2 * CHUNK_BYTES)
  const scores = DELIMITERS.map((delimiter) => {
    const lenient = { ...options, delimiter, to: 50, skip_records_with_error: true }
    const records = parseAtOnce(opening, lenient).filter((cells) => cells.length > 1)
    return Math.max(0, ...records.map(countHeadings)) * 100 + records.length
  })
  return DELIMITERS[scores.indexOf(Math.max(...scores))] as string
}

/** Other requests get a turn between the chunks. */
async function* chunksOf(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES)
    await nextTurn()
  }
}

/** A CSV file, or rows copied from a spreadsheet, which come with tabs. */
export async function readDelimited(bytes: Buffer): Promise<Line[]> {
  const parser = parse({ ...options, delimiter: delimiterOf(bytes), info: true })
  const records: AsyncIterable<{ record: string[]; info: Info }> = Readable.from(
    chunksOf(bytes)
  ).pipe(parser)
  const lines: Line[] = []
  try {
    for await (const { record, info } of records) {
      const cells = record
        .slice(0, MAX_SHEET_COLUMNS)
        .map((cell) => cell.trim().slice(0, MAX_CELL_LENGTH))
      if (cells.some((cell) => BINARY.test(cell))) {
        throw unreadable('That file is not a sheet. Save it as .xlsx or CSV.')
      }
      if (!cells.every(isBlank)) lines.push({ number: info.records + info.empty_lines, cells })
      if (lines.length >= TOO_MANY_LINES || info.records > MAX_RECORDS) throw tooManyRows()
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    const line = parser.info.records + parser.info.empty_lines + 1
    throw unreadable(`Row ${line} opens a quotation mark (") that is never closed. Remove it.`)
  }
  return lines
}
