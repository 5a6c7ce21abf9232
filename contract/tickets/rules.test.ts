import fc from 'fast-check'
import { expect, test } from 'vitest'

import { after, DAY } from '../time'
import { dueTime, dueTimeOnChange, roomKey } from './rules'
import { urgencies } from './terms'
import { roomLabel } from './wording'

test('raising the urgency never buys time, and lowering it never takes any away', () => {
  const urgency = fc.constantFrom(...urgencies)
  const createdAt = new Date('2027-01-06T04:30:00Z')
  fc.assert(
    fc.property(urgency, urgency, fc.nat(10 * DAY), (from, to, age) => {
      const dueAt = dueTime(createdAt, from)
      const moved = dueTimeOnChange({ urgency: from, createdAt, dueAt }, to, after(createdAt, age))
      const lowered = Math.sign(urgencies.indexOf(to) - urgencies.indexOf(from))
      expect(lowered < 0 ? [-1, 0] : [lowered]).toContain(Math.sign(moved - dueAt))
    })
  )
})

test('a room is the same however it is spelled', () => {
  const spellings = ['A-12', 'a 12', 'Room A12', 'room no. A-12', 'Rm #a12']
  expect(new Set(spellings.map(roomKey))).toEqual(new Set(['a12']))
  expect(['Roof', 'Room North'].map(roomKey)).toEqual(['roof', 'north'])
})

test('only a bare room number gains the word "Room"', () => {
  expect(['204', 'A-12', 'Room 5', 'Kitchen'].map(roomLabel)).toEqual([
    'Room 204',
    'Room A-12',
    'Room 5',
    'Kitchen'
  ])
})
