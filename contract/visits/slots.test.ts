import fc from 'fast-check'
import { expect, it } from 'vitest'

import { addDays, after, dayOf, instantAt, MINUTE, timeOf, weekdayOf } from '../time'
import { SLOT_TIMES, slotRule } from './slots'
import { tightestTrip } from './travel'

const dateIn = fc.integer({ min: 0, max: 15 }).map((days) => addDays('2027-01-30', days))
const hours = fc
  .uniqueArray(fc.constantFrom(...SLOT_TIMES, '20:00'), { minLength: 2, maxLength: 2 })
  .map((pair) => ({ from: pair.toSorted()[0], to: pair.toSorted()[1] }))
const wideHours = fc.oneof(hours, fc.constant({ from: '09:00', to: '20:00' }))
const dayHours = fc.oneof(
  wideHours,
  fc
    .uniqueArray(fc.constantFrom(...SLOT_TIMES, '20:00'), { minLength: 4, maxLength: 4 })
    .map((edges) => edges.toSorted())
    .map(([from, stops, resumes, to]) => ({ from, to, break: { from: stops, to: resumes } }))
)
const start = fc.tuple(dateIn, fc.constantFrom(...SLOT_TIMES)).map((pair) => instantAt(...pair))

const diaries = fc.record({
  now: fc.nat(24 * 60).map((minutes) => after('2027-01-29T18:30:00Z', minutes * MINUTE)),
  listing: wideHours.map(({ from, to }) => ({ id: 'here', slotStart: from, slotEnd: to })),
  rules: fc.record({
    weekly: fc.array(fc.option(dayHours), { minLength: 7, maxLength: 7 }),
    blocks: fc.array(
      fc
        .tuple(dateIn, fc.nat(2), wideHours)
        .map(([date, more, span]) => ({ date, lastDate: addDays(date, more), ...span })),
      { maxLength: 3 }
    ),
    noticeMinutes: fc.nat(2000),
    travelMinutes: fc.nat(180)
  }),
  hostVisits: fc
    .array(
      fc.tuple(
        fc.record({ start, propertyId: fc.constantFrom('here', 'there'), isVideo: fc.boolean() }),
        fc.integer({ min: 1, max: 4 })
      )
    )
    .map((groups) => groups.flatMap(([visit, size]) => Array(size).fill(visit))),
  visitorsPerSlot: fc.constantFrom(undefined, 1, 2, 4),
  isVideo: fc.boolean(),
  tenantVisits: fc.array(start)
})

/** The rules as the guide states them, slowly and with none of the real rule's arithmetic. */
function isFree(schedule, date, from) {
  const { now, listing, rules, hostVisits, tenantVisits, visitorsPerSlot = 1, isVideo } = schedule
  const begins = instantAt(date, from)
  const to = timeOf(after(begins, 30 * MINUTE))
  const day = rules.weekly[weekdayOf(date)]
  const minutesTo = (other) => Math.abs(other - begins) / MINUTE
  return (
    begins > now &&
    minutesTo(now) >= rules.noticeMinutes &&
    from >= listing.slotStart &&
    to <= listing.slotEnd &&
    day?.from <= from &&
    to <= day.to &&
    !(day.break?.from < to && from < day.break.to) &&
    !rules.blocks.some((b) => b.date <= date && date <= b.lastDate && b.from < to && from < b.to) &&
    tenantVisits.every((other) => minutesTo(other) >= 30) &&
    hostVisits.filter(({ start }) => !minutesTo(start)).length < visitorsPerSlot &&
    hostVisits.every((other) => {
      if (isVideo || other.isVideo) return minutesTo(other.start) >= 30
      return other.propertyId === 'here' || minutesTo(other.start) >= 30 + rules.travelMinutes
    })
  )
}

it('offers exactly the slots that the stated rules allow', () => {
  fc.assert(
    fc.property(diaries, (schedule) => {
      const expected = Array.from({ length: 14 }, (_, index) => {
        const date = addDays(dayOf(schedule.now), index)
        return { date, times: SLOT_TIMES.filter((time) => isFree(schedule, date, time)) }
      })
      expect(slotRule(schedule).freeDays()).toEqual(expected)
    })
  )
})

it('calls 14 km too far for half an hour, but not for an hour or within one property', () => {
  const stop = (propertyId, time, lng) => ({
    propertyId,
    lat: 12.95,
    lng,
    start: instantAt('2027-01-09', time)
  })
  const other = stop('there', '10:00', 77.75)
  expect(tightestTrip(stop('here', '11:00', 77.62), [other])).toMatchObject({
    minutesNeeded: 56,
    minutesFree: 30
  })
  expect(tightestTrip(stop('here', '11:30', 77.62), [other])).toBeUndefined()
  expect(tightestTrip(stop('there', '10:30', 77.75), [other])).toBeUndefined()
})
