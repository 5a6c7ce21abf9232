import fc from 'fast-check'

import { TREND_MONTHS } from '@/contract/reports'
import { shiftMonth } from '@/contract/time'

import { formatWait } from './formatWait'
import { chartEndFor } from './months'

test.each([
  [null, '–'],
  [0, '0 min'],
  [3569, '59 min'],
  [3570, '1 h'],
  [12_600, '3.5 h'],
  [172_790, '2 days'],
  [181_440, '2.1 days']
])('a wait of %p seconds reads as %p', (seconds, words) => {
  expect(formatWait(seconds)).toBe(words)
})

test('the chart holds the chosen month, and stays put for each of its bars', () => {
  const latest = '2027-01'
  fc.assert(
    fc.property(fc.nat(300), (back) => {
      const month = shiftMonth(latest, -back)
      const end = chartEndFor(month, latest)
      const bars = Array.from({ length: TREND_MONTHS }, (_, index) => shiftMonth(end, -index))
      expect(bars).toContain(month)
      for (const bar of bars) expect(chartEndFor(bar, latest)).toBe(end)
    }),
    { seed: 1 }
  )
})
