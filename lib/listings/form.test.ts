import { localityOf, pinFor } from './form'

const BANER = { area: 'Baner', city: 'Pune', postalCode: '411045' }
const centre = { lat: 18.56, lng: 73.78, precision: 'area' }
const pinAt = (lat) => ({ lat, lng: 73.78, locality: localityOf(BANER) })

test.each([
  ['follows the address until the owner moves it', { pin: null }, centre, 18.56],
  ['stays where the owner put it, however far', { pin: pinAt(19) }, centre, 19],
  ['stays when a typo is mended', { pin: pinAt(18.57), city: 'Poona' }, centre, 18.57],
  ['stays when the new locality is unknown', { pin: pinAt(19), city: 'Xyz' }, null, 19],
  ['follows the address to another locality', { pin: pinAt(19), area: 'Aundh' }, centre, 18.56],
  ['is missing when nothing places it', { pin: null }, null, undefined]
])('the pin %s', (_name, values, match, lat) => {
  expect(pinFor({ ...BANER, ...values }, match)?.point.lat).toBe(lat)
})
