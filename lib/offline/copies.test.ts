import AsyncStorage from '@react-native-async-storage/async-storage'
import fc from 'fast-check'

import {
  dropAllCopies,
  eraseCopies,
  keepCopy,
  MAX_CHARACTERS,
  openCopies,
  readCopy
} from './copies'

beforeEach(() => openCopies('asha'))
afterEach(eraseCopies)

it('stays within its bound, and no amount of searching pushes out a booking', () => {
  const sizes = fc.array(fc.integer({ min: 0, max: 700_000 }), { maxLength: 12 })
  fc.assert(
    fc.property(sizes, (searches) => {
      dropAllCopies()
      keepCopy('booking(1)', 'Sunrise PG')
      searches.forEach((size, index) => keepCopy(`search(${index})`, 'x'.repeat(size)))
      const kept = searches.map((_, index) => readCopy(`search(${index})`) ?? '').join('')
      expect(kept.length).toBeLessThanOrEqual(MAX_CHARACTERS)
      expect(readCopy('booking(1)')).toBe('Sunrise PG')
    }),
    { seed: 7, numRuns: 25 }
  )
})

it('comes back after a restart, only for the account that made it', async () => {
  keepCopy('booking(1)', { title: 'Sunrise "PG"' })
  await openCopies('asha')
  expect(readCopy('booking(1)')).toEqual({ title: 'Sunrise "PG"' })
  await openCopies('bilal')
  expect(readCopy('booking(1)')).toBeUndefined()
})

it('starts empty when what is on disk is damaged', async () => {
  await AsyncStorage.setItem('offline-copies', '{"owner":"as')
  await openCopies('asha')
  expect(readCopy('booking(1)')).toBeUndefined()
})
