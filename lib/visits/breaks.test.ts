import fc from 'fast-check'

import { availabilityChanges, SLOT_TIMES } from '@/contract/visits'

import { withBreak } from './breaks'

const hours = fc
  .uniqueArray(fc.constantFrom(...SLOT_TIMES, '20:00'), { minLength: 2, maxLength: 2 })
  .map((pair) => ({ from: [...pair].sort()[0], to: [...pair].sort()[1] }))

const isAccepted = (day) => availabilityChanges.safeParse({ weekly: Array(7).fill(day) }).success

test('a break is fitted to any hours so that the server takes them, and left alone if it fits', () => {
  fc.assert(
    fc.property(hours, hours, (day, pause) => {
      const fitted = withBreak(day, pause)
      expect(isAccepted(fitted)).toBe(true)
      if (isAccepted({ ...day, break: pause })) expect(fitted).toEqual({ ...day, break: pause })
    }),
    { seed: 1 }
  )
})
