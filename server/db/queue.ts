import { SECOND } from '@/contract/time'

import { DatabaseUnavailable } from './unavailable'

// Time is counted in ticks, so that a pause of this process is not blamed on the database.
const TICK = SECOND / 4
/** With no turn ending for this long, all who wait are refused, and so is every newcomer. */
const STALLED_AFTER = 2 * SECOND
/** Newcomers are refused while the first in line has waited this long. */
const BACKED_UP_AFTER = 5 * SECOND
const LONGEST_WAIT = 8 * SECOND

/** Work that has already waited its turn once goes to the `front`. */
export type Place = 'front' | 'back'
export type Queue = <Result>(work: () => Promise<Result>, place?: Place) => Promise<Result>

interface Waiter {
  since: number
  resolve: () => void
  reject: (error: Error) => void
}

/**
 * Runs `size` pieces of work at once, and the rest in order. A burst that drains is served whole;
 * a line that has stopped or keeps growing refuses at once.
 */
export function createQueue(size: number, refusal: string): Queue {
  const waiting: Waiter[] = []
  let running = 0
  let now = 0
  let movedAt = 0
  let timer: NodeJS.Timeout | undefined

  const refused = (): Error => new DatabaseUnavailable({ message: refusal })
  const isStalled = (): boolean => now - movedAt >= STALLED_AFTER
  const firstHasWaited = (time: number): boolean => now - (waiting[0]?.since ?? now) >= time

  function tick(): void {
    now += TICK
    while (waiting.length && (isStalled() || firstHasWaited(LONGEST_WAIT))) {
      waiting.shift()?.reject(refused())
    }
    if (waiting.length) return
    clearInterval(timer)
    timer = undefined
  }

  function waitForTurn(place: Place): Promise<void> {
    if (isStalled() || (place === 'back' && firstHasWaited(BACKED_UP_AFTER))) throw refused()
    timer ??= setInterval(tick, TICK)
    return new Promise((resolve, reject) => {
      if (place === 'back') waiting.push({ since: now, resolve, reject })
      else waiting.unshift({ since: waiting[0]?.since ?? now, resolve, reject })
    })
  }

  return async (work, place = 'back') => {
    if (running < size) running++
    else await waitForTurn(place)
    try {
      return await work()
    } finally {
      movedAt = now
      const next = waiting.shift()
      if (next) next.resolve()
      else running--
    }
  }
}
