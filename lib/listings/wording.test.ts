import fc from 'fast-check'

import { rupees } from '@/contract/money'

import { availabilityWording, shortRupees } from './wording'

test.each([
  [900, '₹900'],
  [8500, '₹8.5k'],
  [11_500, '₹11.5k'],
  [99_990, '₹1L'],
  [450_000, '₹4.5L'],
  [12_000_000, '₹1.2Cr']
])('a pin shows ₹%d as %s', (amount, label) => {
  expect(shortRupees(rupees(amount))).toBe(label)
})

test('a pin’s price is short, and within half a percent of the rent', () => {
  const sizes = { '': 1, k: 1e3, L: 1e5, Cr: 1e7 }
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 1e9 }), (amount) => {
      const [, figure, unit] = /^₹([\d.]{1,4})(\D*)$/.exec(shortRupees(rupees(amount)))
      expect(Math.abs((figure * sizes[unit]) / amount - 1)).toBeLessThanOrEqual(0.005)
    }),
    { seed: 5 }
  )
})

test.each([
  ['available', { state: 'now', from: '2027-01-06', bedsLeft: null }, 'Available now'],
  ['available', { state: 'now', from: '2027-01-06', bedsLeft: 1 }, '1 bed left'],
  ['available', { state: 'later', from: '2027-06-01', bedsLeft: 2 }, 'Available from 1 Jun'],
  ['available', { state: 'later', from: '2028-06-01' }, 'Available from 1 Jun 2028'],
  ['available', { state: 'unavailable', from: null, bedsLeft: 0 }, 'No beds left'],
  ['available', { state: 'unavailable', from: null, bedsLeft: null }, 'Occupied'],
  ['unavailable', { state: 'unavailable', from: null }, 'Unavailable'],
  ['draft', { state: 'unavailable', from: null }, 'Draft']
])('a listing that is %s with %j has the badge "%s"', (status, availability, label) => {
  expect(availabilityWording({ status, availability }, Date.parse('2027-01-06')).label).toBe(label)
})
