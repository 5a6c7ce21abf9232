import fc from 'fast-check'
import { expect, it } from 'vitest'

import { DAY, HOUR, MINUTE } from '../time'
import { nextHoldAt } from './holds'
import { HOLD } from './rules'

const heldWithin = (holds, from, to) =>
  holds.reduce(
    (sum, { createdAt, heldUntil }) =>
      sum + Math.max(0, Math.min(+heldUntil, to) - Math.max(+createdAt, from)),
    0
  )

const gap = fc.oneof(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 1, max: 1500 }))

it('allows a hold exactly when no 24 hours would have over an hour of them', () => {
  fc.assert(
    fc.property(fc.array(gap, { minLength: 20, maxLength: 60 }), (gaps) => {
      let holds = []
      let now = Date.UTC(2027, 0, 1)
      for (const minutes of gaps) {
        now += minutes * MINUTE
        const withNew = [
          ...holds.map((hold) => ({ ...hold, heldUntil: new Date(Math.min(hold.heldUntil, now)) })),
          { createdAt: new Date(now), heldUntil: new Date(now + HOLD), releasedAt: null }
        ]
        const next = nextHoldAt(holds, new Date(now))
        expect(!next).toBe(heldWithin(withNew, now + HOLD - DAY, Infinity) <= HOUR)
        if (next) expect(nextHoldAt(holds, next)).toBeNull()
        else holds = withNew
      }
      for (const { createdAt } of holds) {
        expect(heldWithin(holds, +createdAt, +createdAt + DAY)).toBeLessThanOrEqual(HOUR)
      }
    })
  )
})
