import { SECOND } from '@/contract/time'

/** A modal that never reports its dismissal holds up what follows no longer than this. */
const LONGEST_WAIT = 2 * SECOND

const closing = new Set<Promise<void>>()

/** Call the result once the modal has gone. */
export function startClosing(): () => void {
  let finish: () => void
  const gone = new Promise<void>((resolve) => (finish = resolve))
  closing.add(gone)
  return () => {
    closing.delete(gone)
    finish()
  }
}

/** Waits for the modals that are closing, or that the caller has just told to close. */
export async function modalsGone(): Promise<void> {
  // React has yet to render what the caller's own tap changed.
  await new Promise((resolve) => setTimeout(resolve))
  const awaited = [...closing]
  if (awaited.length === 0) return
  let timer: ReturnType<typeof setTimeout> | undefined
  await Promise.race([
    Promise.all(awaited),
    new Promise((resolve) => (timer = setTimeout(resolve, LONGEST_WAIT)))
  ])
  clearTimeout(timer)
  awaited.forEach((gone) => closing.delete(gone))
}
