import { nanoid } from '@reduxjs/toolkit'

import {
  columnChoiceText,
  importResidents,
  type ColumnChoice,
  type ImportReport,
  type RowFix
} from '@/contract/imports'
import { noteChange } from '@/lib/offline/changes'
import { store } from '@/lib/store'

import { api } from './base'
import { sendWithKey } from './idempotency'
import { upload } from './upload'

/** All that the person has said about a sheet. */
export interface SheetChoices {
  propertyId?: string
  tab?: string
  columns?: ColumnChoice
  fixes: RowFix[]
}

const CHANGED = ['booking', 'invitation', 'property'] as const

export async function sendSheet(
  uri: string,
  { fixes, columns, ...choices }: SheetChoices,
  { dryRun, onProgress }: { dryRun: boolean; onProgress: (fraction: number) => void }
): Promise<ImportReport> {
  const args = { ...choices, dryRun, columns: columns && columnChoiceText(columns) }
  const send = (headers?: Record<string, string>): Promise<ImportReport> =>
    upload(importResidents, args, {
      file: { uri, mimeType: 'application/octet-stream' },
      fields: { fixes: JSON.stringify(fixes) },
      headers,
      onProgress
    })
  if (dryRun) return send()
  try {
    return (await sendWithKey(importResidents, args, nanoid(), send)) as ImportReport
  } finally {
    for (const topic of CHANGED) noteChange({ topic })
    store.dispatch(api.util.invalidateTags([...CHANGED]))
  }
}
