import { useEffect, useState } from 'react'

import { MINUTE } from '@/contract/time'

/** The time in milliseconds, renewed at an interval so that ages and countdowns stay true. */
export function useNow(interval = MINUTE): number {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), interval)
    return () => clearInterval(timer)
  }, [interval])
  return now
}
