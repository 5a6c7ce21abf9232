import fc from 'fast-check'
import { afterEach, beforeEach, expect, it, vi } from 'vitest'

import { SECOND } from '@/contract/time'

import { deadlines } from './deadlines'
import { createQueue } from './queue'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

const takes = (milliseconds) => () => new Promise((resolve) => setTimeout(resolve, milliseconds))

/** Gives the outcome, and how long after now it came. */
function timed(turn) {
  const start = Date.now()
  return turn.then(
    () => ['served', Date.now() - start],
    () => ['refused', Date.now() - start]
  )
}

it('never runs more than its size, keeps order, and answers everyone within its longest wait', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 4 }),
      fc.array(fc.record({ gap: fc.nat(500), length: fc.nat(4000), fails: fc.boolean() })),
      async (size, arrivals) => {
        const queue = createQueue(size, 'Full')
        const [started, waits, turns] = [[], [], []]
        let [running, most] = [0, 0]
        for (const [index, { gap, length, fails }] of arrivals.entries()) {
          await vi.advanceTimersByTimeAsync(gap)
          const arrivedAt = Date.now()
          const noteWait = () => (waits[index] ??= Date.now() - arrivedAt)
          const turn = queue(async () => {
            noteWait()
            started.push(index)
            most = Math.max(most, ++running)
            await takes(length)().finally(() => running--)
            if (fails) throw new Error('Failed')
          })
          turns.push(turn.catch(noteWait))
        }
        await vi.runAllTimersAsync()
        await Promise.all(turns)
        expect(most).toBeLessThanOrEqual(size)
        expect(started).toEqual(started.toSorted((one, other) => one - other))
        expect(Math.max(0, ...waits)).toBeLessThanOrEqual(8 * SECOND)
        // No place was lost on the way.
        const after = Array.from({ length: size }, () => timed(queue(takes(1))))
        await vi.runAllTimersAsync()
        expect(await Promise.all(after)).toEqual(Array(size).fill(['served', 1]))
      }
    )
  ))

it('refuses a line that has stopped after two seconds, and newcomers at once until it moves', async () => {
  const queue = createQueue(1, 'Full')
  const [stuck, waiter] = [timed(queue(takes(5 * SECOND))), timed(queue(takes(1)))]
  await vi.advanceTimersByTimeAsync(3 * SECOND)
  expect(await waiter).toEqual(['refused', 2 * SECOND])
  expect(await timed(queue(takes(1)))).toEqual(['refused', 0])

  await vi.advanceTimersByTimeAsync(2 * SECOND)
  const later = [stuck, timed(queue(takes(100))), timed(queue(takes(100)))]
  await vi.runAllTimersAsync()
  expect((await Promise.all(later)).map(([outcome]) => outcome)).toEqual(Array(3).fill('served'))
})

it('serves a long burst whole, but refuses newcomers while it is backed up', async () => {
  const queue = createQueue(1, 'Full')
  const burst = Array.from({ length: 70 }, () => timed(queue(takes(100))))
  await vi.advanceTimersByTimeAsync(5 * SECOND)
  expect(await timed(queue(takes(1)))).toEqual(['refused', 0])
  const secondTry = timed(queue(takes(1), 'front'))
  await vi.runAllTimersAsync()
  expect(await secondTry).toEqual(['served', 101])
  expect((await Promise.all(burst)).filter(([outcome]) => outcome !== 'served')).toEqual([])
})

it('has deadlines that find any dead connection within 15 seconds, and answer /ready within 2', () => {
  const { pingEvery, ping, statement, answerMargin, idleTransaction, readiness } = deadlines
  const slowestToNotice = Math.max(ping, statement + answerMargin, idleTransaction)
  expect(pingEvery + slowestToNotice).toBeLessThan(15 * SECOND)
  expect(readiness).toBeLessThan(2 * SECOND)
})
