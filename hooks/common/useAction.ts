import { useRef, useState } from 'react'

import { announceFailure } from '@/lib/failures'

export interface Action {
  run: () => Promise<void>
  pending: boolean
}

/** An RTK Query mutation resolves even when it was refused. This makes it reject. */
export const settled = (outcome: unknown): unknown =>
  (outcome as { unwrap?: () => unknown } | undefined)?.unwrap?.() ?? outcome

const isPromise = (outcome: unknown): boolean =>
  typeof (outcome as Promise<unknown> | undefined)?.then === 'function'

/** Runs a task one at a time, and announces its failure, with Retry where that could help. */
export function useAction(task: () => unknown): Action {
  const [pending, setPending] = useState(false)
  const running = useRef(false)

  async function run(): Promise<void> {
    if (running.current) return
    const outcome = task()
    if (!isPromise(outcome)) return
    running.current = true
    setPending(true)
    try {
      await settled(outcome)
    } catch (error) {
      announceFailure(error, run)
    } finally {
      running.current = false
      setPending(false)
    }
  }

  return { run, pending }
}
