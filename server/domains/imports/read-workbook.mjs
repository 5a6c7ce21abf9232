// A program of its own, so that no workbook can stall the server or use up its memory: a single
// cell in the far corner of a sheet makes the library fill in billions of empty ones.
// Takes an .xlsx file on standard input, and prints `{ tabs }` or `{ refusal }` as JSON.
import { buffer } from 'node:stream/consumers'

import { unzipSync } from 'fflate'
import readWorkbook from 'read-excel-file/universal'

/** @type {{ bytes: number, lines: number, columns: number, cellLength: number }} */
const limits = JSON.parse(process.argv[2] ?? '')

/**
 * The library unpacks with fflate too, which keeps no more of a file than its stated size.
 * @param {Uint8Array} zip
 */
function unpackedSize(zip) {
  let total = 0
  unzipSync(zip, {
    filter({ originalSize, size }) {
      total += Math.max(originalSize, size)
      return false
    }
  })
  return total
}

/**
 * Google Sheets stores every long number with an exponent, so only Excel's six-digit display form,
 * which has lost the rest, is left as it is.
 * @param {string} stored
 */
const numberText = (stored) => (/^\d\.\d{1,5}E\+\d+$/.test(stored) ? stored : `${Number(stored)}`)

/** @param {unknown} value */
const cellText = (value) =>
  value instanceof Date
    ? (value.toJSON()?.slice(0, 10) ?? '#####')
    : String(value ?? '').slice(0, limits.cellLength)

/** @param {Uint8Array} zip */
async function read(zip) {
  if (unpackedSize(zip) > limits.bytes) return { refusal: 'too_large' }
  const sheets = await readWorkbook(new Blob([new Uint8Array(zip)]), { parseNumber: numberText })
  const tabs = sheets.map(({ sheet, data }) => ({
    name: sheet,
    lines: data
      .map((row, index) => ({ number: index + 1, cells: row.slice(0, limits.columns) }))
      .filter(({ cells }) => cells.some((value) => value !== null))
      .slice(0, limits.lines)
      .map(({ number, cells }) => ({ number, cells: cells.map(cellText) }))
  }))
  return { tabs }
}

const answer = await read(await buffer(process.stdin)).catch(() => ({ refusal: 'unreadable' }))
process.stdout.write(JSON.stringify(answer))
