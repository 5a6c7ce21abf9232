import { useEffect, useState } from 'react'

import { SECOND } from '@/contract/time'

const secondsUntil = (end: number): number => Math.max(0, Math.ceil((end - Date.now()) / SECOND))

/** Whole seconds left, and the function that starts counting. True to the clock after a pause. */
export function useCountdown(
  firstEnd = 0
): [secondsLeft: number, start: (seconds: number) => void] {
  const [end, setEnd] = useState(firstEnd)
  const [left, setLeft] = useState(() => secondsUntil(firstEnd))
  const running = left > 0

  useEffect(() => {
    if (!running) return
    const timer = setInterval(() => setLeft(secondsUntil(end)), SECOND / 4)
    return () => clearInterval(timer)
  }, [end, running])

  function start(seconds: number): void {
    setEnd(Date.now() + seconds * SECOND)
    setLeft(seconds)
  }
  return [left, start]
}
