import dayjs from 'dayjs'
import fc from 'fast-check'
import { expect, it } from 'vitest'

import { addMonths, dayOf, formatDayAndTime, instantAt, MINUTE, timeOf } from './time'

const instants = fc.date({
  min: new Date('2000-01-01'),
  max: new Date('2099-01-01'),
  noInvalidDate: true
})

it('agrees with the time zone database about the day and time in India', () => {
  fc.assert(
    fc.property(instants, (instant) => {
      const shown = instant.toLocaleString('sv-SE', { timeZone: 'Asia/Kolkata' }).slice(0, 16)
      expect(`${dayOf(instant)} ${timeOf(instant)}`).toBe(shown)
      const minute = instantAt(dayOf(instant), timeOf(instant))
      expect(minute.getTime()).toBe(instant.getTime() - (instant.getTime() % MINUTE))
    })
  )
})

it('shows 03:30Z as nine in the morning', () => {
  expect(formatDayAndTime('2027-01-09T03:30:00Z')).toBe('Sat 9 Jan, 9:00 am')
})

it('adds months as Day.js does', () => {
  fc.assert(
    fc.property(instants.map(dayOf), fc.integer({ min: -240, max: 240 }), (day, months) => {
      expect(addMonths(day, months)).toBe(dayjs.utc(day).add(months, 'month').format('YYYY-MM-DD'))
    })
  )
})

it('moves a day that a month lacks to its last', () => {
  expect([addMonths('2027-01-31', 1), addMonths('2028-01-31', 1)]).toEqual([
    '2027-02-28',
    '2028-02-29'
  ])
})
