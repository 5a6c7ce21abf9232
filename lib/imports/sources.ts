import { getDocumentAsync } from 'expo-document-picker'

import { MAX_SHEET_MEGABYTES, MEGABYTE, SHEET_TOO_LARGE } from '@/contract/imports'
import type { ApiError } from '@/lib/api/errors'
import { readyToHandOver } from '@/lib/device/handOver'
import { fileWithText, keepPicked, releaseFile } from '@/lib/device/sheetFiles'

/** A sheet in a file on this device, to be released after use. */
export interface SheetSource {
  name: string
  uri: string
  /** The same for the same sheet, so that its fixes can be brought back. */
  identity: string
}

const TOO_LARGE: ApiError = { status: 413, code: 'too_large', message: SHEET_TOO_LARGE }

/** Any file may be picked, since chat apps and mail give sheets all manner of types. */
export async function pickSheet(): Promise<SheetSource | undefined> {
  await readyToHandOver()
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false })
  if (!assets?.[0]) return undefined
  const { name, uri, size = 0, lastModified } = assets[0]
  if (size > MAX_SHEET_MEGABYTES * MEGABYTE) {
    releaseFile(uri)
    throw TOO_LARGE
  }
  return { name, uri: await keepPicked(uri), identity: [name, size, lastModified].join() }
}

export const pastedSheet = (text: string): SheetSource => ({
  name: 'Pasted rows',
  uri: fileWithText(text),
  identity: text
})
