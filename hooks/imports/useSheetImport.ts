import { useEffect, useState } from 'react'

import type { ImportReport, RowFix } from '@/contract/imports'
import { useDraft } from '@/hooks/common/useDraft'
import { isGone } from '@/lib/api/errors'
import { sendSheet, type SheetChoices } from '@/lib/api/imports'
import { releaseFile } from '@/lib/device/sheetFiles'
import type { SheetSource } from '@/lib/imports/sources'
import { countOutcome } from '@/lib/imports/wording'

export interface Progress {
  isAdding: boolean
  /** How much of the file has been sent. */
  fraction: number
}

/** The report is always the server's answer to these choices. */
export interface Preview {
  source: SheetSource
  choices: SheetChoices
  report: ImportReport
  /** How many have gone in from this sheet so far. */
  added: number
}

export interface SheetImport {
  preview?: Preview
  progress?: Progress
  open: (source: SheetSource, propertyId?: string) => Promise<void>
  choose: (changes: Partial<SheetChoices>) => Promise<ImportReport>
  fix: (fixes: RowFix[]) => Promise<ImportReport>
  add: () => Promise<ImportReport>
  close: () => void
}

type Kept = { identity: string; choices: SheetChoices } | null

function withFixes(earlier: RowFix[], later: RowFix[]): RowFix[] {
  const byLine = new Map(earlier.map((fix) => [fix.line, fix]))
  for (const fix of later) byLine.set(fix.line, { ...byLine.get(fix.line), ...fix })
  return [...byLine.values()]
}

/** Fixes stay on the device, and come back when the same sheet is chosen again. */
export function useSheetImport(): SheetImport {
  const [preview, setPreview] = useState<Preview>()
  const [progress, setProgress] = useState<Progress>()
  const [kept, keep, forget] = useDraft<Kept>('import:choices', null)

  const uri = preview?.source.uri
  useEffect(() => (uri ? () => releaseFile(uri) : undefined), [uri])

  async function send(next: Omit<Preview, 'report'>, isAdding = false): Promise<ImportReport> {
    const { source, choices } = next
    const onProgress = (fraction: number): void => setProgress({ isAdding, fraction })
    onProgress(0)
    try {
      const report = await sendSheet(source.uri, choices, { dryRun: !isAdding, onProgress })
      setPreview({ source, choices, report, added: next.added + countOutcome(report, 'added') })
      if (isAdding && !countOutcome(report, 'problem')) forget()
      else keep({ identity: source.identity, choices })
      return report
    } finally {
      setProgress(undefined)
    }
  }

  async function open(source: SheetSource, propertyId?: string): Promise<void> {
    const earlier: SheetChoices = kept?.identity === source.identity ? kept.choices : { fixes: [] }
    const choices = { ...earlier, propertyId: propertyId ?? earlier.propertyId }
    try {
      await send({ source, choices, added: 0 })
    } catch (error) {
      releaseFile(source.uri)
      // What was kept may name a property that is gone.
      if (isGone(error)) forget()
      throw error
    }
  }

  const shown = preview as Preview
  const choose: SheetImport['choose'] = (changes) =>
    send({ ...shown, choices: { ...shown.choices, ...changes } })

  return {
    preview,
    progress,
    open,
    choose,
    fix: (fixes) => choose({ fixes: withFixes(shown.choices.fixes, fixes) }),
    add: () => send(shown, true),
    close: () => setPreview(undefined)
  }
}
