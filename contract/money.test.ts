import fc from 'fast-check'
import { expect, it } from 'vitest'

import { formatRupees, MAX_PAISE, parseRupees } from './money'

it.each([
  ['15000', 1_500_000],
  ['15,000', 1_500_000],
  ['₹ 1,50,000', 15_000_000],
  ['150,000', 15_000_000],
  ['15000.00', 1_500_000],
  [' Rs. 900.5/- ', 90_050],
  ['15,00', null],
  ['1.234', null],
  ['-5', null],
  ['', null]
])('reads %j as %j', (typed, paise) => expect(parseRupees(typed)).toBe(paise))

it('groups digits as India does', () => {
  expect([1_500_000, 2_160_000_050, -4_500_000].map(formatRupees)).toEqual([
    '₹15,000',
    '₹2,16,00,000.50',
    '−₹45,000'
  ])
})

it('reads back every amount that it shows', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_PAISE }), (paise) => {
      expect(parseRupees(formatRupees(paise))).toBe(paise)
    })
  )
})
