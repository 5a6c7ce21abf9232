import { readFile, writeFile } from 'node:fs/promises'

import sharp from 'sharp'

/** Small to send, and costly to decode: a progressive JPEG is held whole in memory. */
export const hugeJpeg = (): Promise<Buffer> =>
  sharp({ create: { width: 7070, height: 7070, channels: 3, background: '#3b82f6' } })
    .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
    .toBuffer()

/** Forgets the peak so far. Only Linux records one. */
export const resetPeakMemory = (pid: number): Promise<void> =>
  writeFile(`/proc/${pid}/clear_refs`, '5')

export async function peakMegabytes(pid: number): Promise<number> {
  const status = await readFile(`/proc/${pid}/status`, 'utf8')
  return Number(/VmHWM:\s+(\d+)/.exec(status)?.[1]) / 1024
}
