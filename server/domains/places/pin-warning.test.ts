import { expect, test } from 'vitest'

import { useServer } from '../../testing/use-server'
import { isWellKnown, labelOf, localities } from './gazetteer'
import { pinWarning } from './pin-warning'

const server = useServer()
const PANAJI = { address: '5, Beach Road', city: 'Panaji', postalCode: '403001' }
const IN_DELHI = { lat: 28.61, lng: 77.21 }

test.each([
  [PANAJI, { lat: 15.48, lng: 73.808 }, undefined],
  [PANAJI, { lat: 15.47, lng: 73.74 }, 'The pin is in the water.'],
  [PANAJI, IN_DELHI, 'The pin is 1,499 km from Panaji, Goa.'],
  [PANAJI, { lat: 90, lng: -180 }, 'The pin is 8,284 km from Panaji, Goa.'],
  [
    { area: 'Saket', city: 'Delhi' },
    { lat: 28.72, lng: 77.11 },
    'The pin is 24 km from Saket, Delhi.'
  ],
  [{ city: 'Nowhere' }, IN_DELHI, undefined],
  [{ city: 'Nowhere' }, { lat: 0, lng: 0 }, 'The pin is far from any town in India.']
])('%j pinned at %j: %s', async (address, pin, warning) => {
  expect(await pinWarning(address, pin)).toBe(warning)
})

test('no well-known place is doubted for its own middle, by the sea or not', async () => {
  const doubted = []
  for (const place of localities.filter(isWellKnown)) {
    if (await pinWarning({ area: place.name, city: place.city }, place))
      doubted.push(labelOf(place))
  }
  expect(doubted).toEqual([])
})

test('only the owner is told, before and after saving, until the pin is moved', async () => {
  const [owner, tenant] = [await server.person('owner'), await server.person('tenant')]
  const warned = { pinWarning: expect.stringContaining('km from Panaji') }
  const query = new URLSearchParams({ ...PANAJI, ...IN_DELHI })
  expect(await owner.get(`/places/geocode?${query}`)).toMatchObject(warned)

  const facts = {
    title: 'Sea view',
    type: 'flat',
    rentMonthly: 100,
    photos: [(await owner.upload()).url]
  }
  const saved = await owner.post('/properties', { ...facts, ...PANAJI, ...IN_DELHI })
  const path = `/properties/${saved.id}`
  expect([saved, await owner.get(path), await owner.patch(path, { title: 'Sea' })]).toMatchObject([
    warned,
    warned,
    warned
  ])
  expect(await tenant.get(path)).not.toHaveProperty('pinWarning')
  expect(await owner.patch(path, { lat: 15.49, lng: 73.82 })).not.toHaveProperty('pinWarning')
})
