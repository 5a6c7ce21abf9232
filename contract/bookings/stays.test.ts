import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { addDays } from '../time'
import { endOfStay, fits, freeBed, freeWindows, overlap, packIntoBeds } from './stays'

const TODAY = '2027-01-06'
const stay = fc
  .tuple(fc.integer({ min: 0, max: 60 }), fc.integer({ min: 0, max: 20 }))
  .map(([start, days]) => ({
    startDate: addDays(TODAY, start),
    endDate: addDays(TODAY, start + days)
  }))
const stays = fc.array(stay, { maxLength: 14 })
const beds = fc.integer({ min: 1, max: 4 })

describe('the last day of a stay', () => {
  it.each([
    ['2027-06-01', 'month', 1, '2027-06-30'],
    ['2027-06-15', 'month', 1, '2027-07-14'],
    ['2027-01-31', 'month', 1, '2027-02-28'],
    ['2027-01-29', 'month', 1, '2027-02-28'],
    ['2027-01-28', 'month', 1, '2027-02-27'],
    ['2028-01-31', 'month', 1, '2028-02-29'],
    ['2027-01-31', 'month', 2, '2027-03-30'],
    ['2027-03-01', 'month', 24, '2029-02-28'],
    ['2027-12-31', 'night', 1, '2027-12-31'],
    ['2027-12-31', 'night', 30, '2028-01-29']
  ])('from %s, by %s × %i, is %s', (start, unit, quantity, end) => {
    expect(endOfStay(start, unit, quantity)).toBe(end)
  })
})

describe('beds', () => {
  it('shows a stay as free exactly when the server would find it a bed', () => {
    fc.assert(
      fc.property(stays, beds, stay, (requests, count, wanted) => {
        const taken = []
        for (const request of requests) {
          const bed = freeBed(taken, count, request)
          if (bed) taken.push({ ...request, bed })
        }
        const hasBed = freeBed(taken, count, wanted) !== null
        expect(fits(freeWindows(taken, count, TODAY), wanted)).toBe(hasBed)
        if (!hasBed) {
          expect(taken.filter((each) => overlap(each, wanted)).length).toBeGreaterThanOrEqual(count)
        }
      })
    )
  })

  it('packs stays into fewer beds unless too many share a day', () => {
    fc.assert(
      fc.property(stays, beds, (all, count) => {
        const presentOn = (day) =>
          all.filter((each) => overlap(each, { startDate: day, endDate: day }))
        const packed = packIntoBeds(all, count)
        expect(packed !== null).toBe(
          all.every(({ startDate }) => presentOn(startDate).length <= count)
        )
        for (const one of packed ?? []) {
          expect(packed.filter((other) => other.bed === one.bed && overlap(one, other))).toEqual([
            one
          ])
        }
      })
    )
  })
})
