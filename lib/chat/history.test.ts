import fc from 'fast-check'
import range from 'lodash/range'

import { caughtUp, extended, hasGap, merged } from './history'

const PAGE = 5
const run = (from, to) => range(Math.max(1, from), to + 1, 1).map((position) => ({ position }))
const pageBefore = (position) => run(position - PAGE, position - 1).reverse()

test('whatever was missed, a catch-up leaves no gap and scrolling back finds everything', () => {
  const heardOrMissed = fc.array(fc.array(fc.boolean(), { maxLength: 14 }), { maxLength: 6 })
  const property = fc.property(heardOrMissed, (stretches) => {
    let held = []
    let last = 0
    for (const stretch of stretches) {
      const askedBefore = held[0]?.position ?? 1
      for (const heard of stretch) {
        last++
        if (heard) held = merged(held, [{ position: last }])
      }
      held = extended(caughtUp(held, pageBefore(last + 1)), pageBefore(askedBefore))
      expect(held).toEqual(run(held[0]?.position ?? 1, last))
    }
    while (held[0]?.position > 1) held = extended(held, pageBefore(held[0].position))
    expect(held).toEqual(run(1, last))
  })
  fc.assert(property, { seed: 7, numRuns: 300 })
})

test('a catch-up keeps the history that it joins, and a message heard after the page was read', () => {
  expect(caughtUp([...run(1, 7), { position: 13 }], pageBefore(13))).toEqual(run(1, 13))
})

test('one missing message is a gap', () => {
  expect([run(3, 6), [...run(3, 4), ...run(6, 6)], []].map(hasGap)).toEqual([false, true, false])
})
