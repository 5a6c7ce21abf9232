import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

import {
  MAX_CELL_LENGTH,
  MAX_SHEET_COLUMNS,
  MAX_UNPACKED_MEGABYTES,
  MEGABYTE
} from '@/contract/imports'
import { SECOND } from '@/contract/time'

import { tooLarge } from '../../errors'
import { packagePath } from '../../paths'
import { TOO_MANY_LINES, unreadable, type Tab } from './grid'

const READER = packagePath('server/domains/imports/read-workbook.mjs')
const HEAP_MEGABYTES = 160
const DEADLINE = 15 * SECOND
const COPY_IT = 'Copy the residents into a new sheet, and import that.'

const limits = {
  bytes: MAX_UNPACKED_MEGABYTES * MEGABYTE,
  lines: TOO_MANY_LINES,
  columns: MAX_SHEET_COLUMNS,
  cellLength: MAX_CELL_LENGTH
}

type Answer = { tabs: Tab[] } | { refusal: 'too_large' | 'unreadable' }

async function runReader(bytes: Buffer): Promise<Answer> {
  const reading = promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${HEAP_MEGABYTES}`, READER, JSON.stringify(limits)],
    { env: {}, timeout: DEADLINE, killSignal: 'SIGKILL', maxBuffer: 8 * MEGABYTE }
  )
  // A reader that dies early breaks the pipe, and `reading` reports it.
  reading.child.stdin?.on('error', () => undefined).end(bytes)
  try {
    return JSON.parse((await reading).stdout) as Answer
  } catch (error) {
    const { killed, signalCode } = reading.child
    if (!killed && !signalCode) throw error
    throw tooLarge(`That workbook has too many cells to read. ${COPY_IT}`)
  }
}

export async function readWorkbook(bytes: Buffer): Promise<Tab[]> {
  const answer = await runReader(bytes)
  if ('tabs' in answer) return answer.tabs
  throw answer.refusal === 'too_large'
    ? tooLarge(`That workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. ${COPY_IT}`)
    : unreadable('That file is damaged, or is not an Excel workbook. Save it as .xlsx or CSV.')
}
