import fc from 'fast-check'
import { expect, it } from 'vitest'

import { intervalUnits, turnAfter, turnFrom } from './schedules'
import { addDays, addMonths } from './time'

it('goes from 31 January to 28 February, and back to the 31st', () => {
  const monthly = { firstDay: '2027-01-31', every: { count: 1, unit: 'month' } }
  expect(turnAfter(monthly, '2027-01-31')).toBe('2027-02-28')
  expect(turnAfter(monthly, '2027-02-28')).toBe('2027-03-31')
  expect(turnAfter(monthly, '2028-01-31')).toBe('2028-02-29')
})

it('gives a single job one turn', () => {
  const once = { firstDay: '2031-05-01', every: null }
  expect(turnFrom(once, '2027-01-01')).toBe('2031-05-01')
  expect(turnAfter(once, '2031-05-01')).toBeNull()
})

it('finds the turn that counting one by one would', () => {
  const day = fc.nat(3000).map((days) => addDays('2027-01-01', days))
  const every = fc.record({
    count: fc.integer({ min: 1, max: 14 }),
    unit: fc.constantFrom(...intervalUnits)
  })
  fc.assert(
    fc.property(day, every, day, (firstDay, { count, unit }, from) => {
      const nth = (n) =>
        unit === 'month'
          ? addMonths(firstDay, n * count)
          : addDays(firstDay, n * count * (unit === 'week' ? 7 : 1))
      let turns = 0
      while (nth(turns) < from) turns++
      expect(turnFrom({ firstDay, every: { count, unit } }, from)).toBe(nth(turns))
    }),
    { numRuns: 500 }
  )
})
