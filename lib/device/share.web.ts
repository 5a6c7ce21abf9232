import noop from 'lodash/noop'

import { MINUTE } from '@/contract/time'
import { toast } from '@/lib/toast'

import type { TextFile } from './share'

export async function shareText(text: string): Promise<void> {
  // The browser reports a dismissed share sheet as an error.
  if (navigator.share) return navigator.share({ text }).catch(noop)
  await navigator.clipboard.writeText(text)
  toast.success('Copied to the clipboard')
}

export async function shareFile({ name, mimeType, content }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  setTimeout(() => URL.revokeObjectURL(href), MINUTE)
}

/** Opens the browser's print dialog, which offers Save as PDF. */
export async function sharePdf({ name, html }: { name: string; html: string }): Promise<void> {
  eraseSharedFiles()
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'printout',
    title: name,
    hidden: true,
    srcdoc: html
  })
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals')
  frame.addEventListener('load', () => frame.contentWindow?.print())
  document.body.append(frame)
}

export const eraseSharedFiles = (): void => document.getElementById('printout')?.remove()
