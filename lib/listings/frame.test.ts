import fc from 'fast-check'

import { boundsOf } from '@/contract/map'

import { frameOf } from './frame'

const PANAJI = { lat: 15.496, lng: 73.826 }
const inPanaji = (point) => ({ city: 'Panaji', postalCode: '403001', ...point })
const offset = fc.integer({ min: -50, max: 50 }).map((steps) => steps / 1000)
const home = fc
  .tuple(offset, offset)
  .map(([up, across]) => inPanaji({ lat: PANAJI.lat + up, lng: PANAJI.lng + across }))

test('a pin in Delhi or at sea does not stretch the map of Panaji, even beside one home', () => {
  const stray = fc.constantFrom({ lat: 28.6, lng: 77.2 }, { lat: 15.4, lng: 73 }).map(inPanaji)
  fc.assert(
    fc.property(fc.array(home, { minLength: 1, maxLength: 19 }), stray, (homes, wrong) => {
      expect(frameOf([wrong, ...homes], PANAJI)).toEqual(boundsOf(homes))
    }),
    { seed: 5 }
  )
})

test('a lone home in another city stays in the frame', () => {
  const inDelhi = { city: 'Delhi', postalCode: '110017', lat: 28.6, lng: 77.2 }
  const results = [inPanaji(PANAJI), inPanaji(PANAJI), inPanaji(PANAJI), inDelhi]
  expect(frameOf(results)).toEqual(boundsOf(results))
})
