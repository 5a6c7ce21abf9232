import { act, screen } from '@testing-library/react-native'

import { getNearestPlace } from '@/contract/places'
import { renderScreen, server, setNetwork } from '@/lib/testing'
import { askPerson } from '@/lib/testing/permissions'
import { findFix } from '@/lib/testing/sensors'

import { useNearMe } from './useNearMe'

const point = { lat: 18.561234, lng: 73.786789 }
const place = {
  kind: 'area',
  name: 'Baner',
  city: 'Pune',
  state: 'Maharashtra',
  postalCode: '411045',
  label: 'Baner, Pune',
  lat: 18.56,
  lng: 73.78,
  distanceKm: 0.7
}
const rendered = jest.fn()
const nearMe = () => rendered.mock.lastCall[0]
const locate = () => act(() => nearMe().locate())

function Probe() {
  rendered(useNearMe())
  return null
}

beforeEach(async () => {
  findFix.mockReset().mockResolvedValue({ coords: { latitude: point.lat, longitude: point.lng } })
  server.on(getNearestPlace, { place })
  await renderScreen(<Probe />)
})

it('names the place, and tells the server only roughly where the phone is', async () => {
  expect(await locate()).toEqual({ point, place })
  expect(server.callsTo(getNearestPlace)).toEqual([{ lat: '18.561', lng: '73.787' }])
})

it('still gives the point offline', async () => {
  await setNetwork(false)
  expect(await locate()).toEqual({ point, place: null })
})

it('offers Settings and typing when permission is denied', async () => {
  askPerson.mockReturnValue(false)
  expect(await locate()).toBeNull()
  expect(nearMe()).toMatchObject({ denied: true, locating: false })
  expect(findFix).not.toHaveBeenCalled()
  expect(screen.getByText('Type a city, area or PIN code instead.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen()
})

it('says so when the phone cannot tell', async () => {
  findFix.mockRejectedValue(new Error('Location services are off'))
  expect(await locate()).toBeNull()
  expect(nearMe()).toMatchObject({ denied: false, locating: false })
  expect(screen.getByText('Could not find your location')).toBeOnTheScreen()
})
