import { MINUTE } from '@/contract/time'
import { toast } from '@/lib/toast'

import type { TextFile } from './share'

async function handOver(text: string): Promise<void> {
  if (navigator.share) return navigator.share({ text })
  await navigator.clipboard.writeText(text)
  toast.success('Copied to the clipboard')
}

/** Runs `onRefusal` unless the person dismissed the share sheet, which is reported as an error too. */
const tryHandOver = (text: string, onRefusal: () => void): Promise<void> =>
  handOver(text).catch(({ name }: Error) => {
    if (name !== 'AbortError') onRefusal()
  })

/** Browsers share and copy only straight from a tap, so a text that had to be fetched may need another. */
export function shareText(text: string): Promise<void> {
  const onPress = (): void =>
    void tryHandOver(text, () => toast.error('This browser does not allow sharing or copying'))
  return tryHandOver(text, () =>
    toast.info('Your message is ready', { action: { label: 'Share', onPress } })
  )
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
