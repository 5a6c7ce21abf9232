import AsyncStorage from '@react-native-async-storage/async-storage'
import { waitFor } from '@testing-library/react-native'
import fc from 'fast-check'
import { z } from 'zod'

import { booking, getBooking } from '@/contract/bookings'
import { searchProperties } from '@/contract/properties'

import {
  dropAllCopies,
  eraseCopies,
  keepCopy,
  MAX_CHARACTERS,
  openCopies,
  readCopy
} from './copies'

const ONE = { id: '1' }

async function restartAs(userId, saved) {
  await waitFor(async () => expect(await AsyncStorage.getItem('offline-copies')).toContain(saved))
  await openCopies(userId)
}

beforeEach(() => openCopies('asha'))
afterEach(eraseCopies)

it('stays within its bound, and no amount of searching pushes out a booking', () => {
  const sizes = fc.array(fc.integer({ min: 0, max: 700_000 }), { maxLength: 12 })
  fc.assert(
    fc.property(sizes, (searches) => {
      dropAllCopies()
      keepCopy(getBooking, ONE, 'Sunrise PG')
      searches.forEach((size, q) => keepCopy(searchProperties, { q }, 'x'.repeat(size)))
      const kept = searches.map((_, q) => readCopy(searchProperties, { q }) ?? '').join('')
      expect(kept.length).toBeLessThanOrEqual(MAX_CHARACTERS)
      expect(readCopy(getBooking, ONE)).toBe('Sunrise PG')
    }),
    { seed: 7, numRuns: 25 }
  )
})

it('comes back after a restart, only for the account that made it', async () => {
  keepCopy(getBooking, ONE, { title: 'Sunrise "PG"' })
  await restartAs('asha', 'Sunrise')
  expect(readCopy(getBooking, ONE)).toEqual({ title: 'Sunrise "PG"' })
  await openCopies('bilal')
  expect(readCopy(getBooking, ONE)).toBeUndefined()
})

it('is missing for a version of the app whose record has another shape', async () => {
  keepCopy(getBooking, ONE, 'Sunrise PG')
  await restartAs('asha', 'Sunrise')
  const readAs = (response) => readCopy({ ...getBooking, response }, ONE)

  expect(readAs(booking.extend({}))).toBe('Sunrise PG')
  for (const changed of [
    booking.extend({ guests: z.number() }),
    booking.omit({ room: true }),
    booking.extend({ room: z.number().nullable() }),
    booking.extend({ property: booking.shape.property.extend({ floor: z.number() }) })
  ]) {
    expect(readAs(changed)).toBeUndefined()
  }
})

it('starts empty when what is on disk is damaged', async () => {
  await AsyncStorage.setItem('offline-copies', '{"owner":"as')
  await openCopies('asha')
  expect(readCopy(getBooking, ONE)).toBeUndefined()
})
