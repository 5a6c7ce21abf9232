import {
  importResidents,
  MAX_SHEET_MEGABYTES,
  MEGABYTE,
  rowFixes,
  SHEET_TOO_LARGE,
  type RowFix
} from '@/contract/imports'
import { HOUR } from '@/contract/time'

import { ApiError, invalid, invalidInput, tooMany } from '../../errors'
import { route, type Domain } from '../../http/route'
import { acceptUploads, receiveUpload, type UploadRules } from '../../http/uploads'
import { consumeRateLimit, type RateLimit } from '../../rate-limits'
import { destinationOf, importRows } from './service'
import { readSheet } from './sheet'

const sheetUpload: UploadRules = {
  maxBytes: MAX_SHEET_MEGABYTES * MEGABYTE,
  maxFieldBytes: MEGABYTE,
  tooLarge: SHEET_TOO_LARGE,
  missing: 'Send one .xlsx or CSV file as the multipart field "file"'
}

/** Each fix in the preview sends the sheet again. */
const sheetLimit: RateLimit = {
  name: 'sheets',
  max: 600,
  window: HOUR,
  message: 'You have sent a lot of sheets. Try again later.'
}

// These bound one process's memory, so they are counted here and not in the database.
const MAX_HELD = 32
const MAX_HELD_FOR_ONE = 8
const RETRY_SECONDS = 5
const senders: string[] = []

async function holdingSheet<Result>(
  senderId: string,
  work: () => Promise<Result>
): Promise<Result> {
  if (senders.filter((id) => id === senderId).length >= MAX_HELD_FOR_ONE) {
    throw tooMany('Your other sheets are still being read. Try again in a moment.', RETRY_SECONDS)
  }
  if (senders.length >= MAX_HELD) {
    const message = 'The server is busy with other sheets. Try again in a moment.'
    throw new ApiError(503, 'unavailable', message, { retryAfterSeconds: RETRY_SECONDS })
  }
  senders.push(senderId)
  return work().finally(() => senders.splice(senders.indexOf(senderId), 1))
}

function readFixes(field: unknown = []): RowFix[] {
  let json = field
  try {
    if (typeof field === 'string') json = JSON.parse(field)
  } catch {
    throw invalid('fixes', 'Give the fixes as a JSON list')
  }
  const fixes = rowFixes.safeParse(json)
  if (!fixes.success) throw invalidInput(fixes.error)
  return fixes.data
}

// Not a `transactionRoute`, since no connection may be held while the file arrives and is read.
const importRoute = route(importResidents, (ctx, { actor, query, request }) =>
  holdingSheet(actor.id, async () => {
    const { bytes, fields } = await receiveUpload(request, sheetUpload)
    const fixes = readFixes(fields.fixes)
    await consumeRateLimit(ctx, sheetLimit, actor.id)
    const destination = await destinationOf(ctx, actor, query.propertyId)
    const { rows, ...sheet } = await readSheet(bytes, query)
    const dryRun = query.dryRun ?? false
    return { ...sheet, rows: await importRows(ctx, actor, { rows, fixes, destination, dryRun }) }
  })
)

export const imports: Domain = {
  setUp: (scope) => acceptUploads(scope, sheetUpload),
  routes: [importRoute]
}
