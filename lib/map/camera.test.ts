import fc from 'fast-check'

import { boundsAround } from '@/contract/map'
import { boundsParameter } from '@/contract/properties/search'

import { cameraOf, cameraShowing, measure, searchableBounds, viewOf } from './camera'

const check = (...property) => fc.assert(fc.property(...property), { seed: 5 })
const between = (min, max) => fc.double({ min, max, noNaN: true })
const points = fc.record({ lat: between(8, 35), lng: between(68, 97) })
const sizes = fc.record({ width: between(280, 430), height: between(500, 900) })

it('frames bounds between the insets, as closely as a whole zoom allows', () => {
  const insets = fc.record({ top: between(0, 120), bottom: between(0, 120) })
  check(points, between(2, 300), sizes, insets, (point, km, size, { top, bottom }) => {
    const bounds = boundsAround(point, km)
    const camera = cameraShowing(bounds, size, { top, bottom }, 18)
    const [view, shown] = [viewOf(camera, size), bounds].map((each) => measure(each, camera.zoom))
    expect(shown.x).toBeGreaterThan(view.x)
    expect(shown.y).toBeGreaterThan(view.y + top)
    expect(shown.y + shown.height).toBeLessThan(view.y + view.height - bottom)
    expect(
      Math.max(shown.width / size.width, shown.height / (size.height - top - bottom))
    ).toBeGreaterThan(0.35)
  })
})

it('frames one point at the closest zoom allowed', () => {
  const point = boundsAround({ lat: 12.9, lng: 77.6 }, 0)
  expect(cameraShowing(point, { width: 390, height: 600 }, { top: 0, bottom: 0 }, 14)).toEqual({
    center: { lat: expect.closeTo(12.9, 6), lng: expect.closeTo(77.6, 6) },
    zoom: 14
  })
})

it('reads a camera back from its view', () => {
  check(points, between(4, 18), sizes, (center, zoom, size) => {
    expect(cameraOf(viewOf({ center, zoom }, size), size)).toEqual({
      center: { lat: expect.closeTo(center.lat, 5), lng: expect.closeTo(center.lng, 5) },
      zoom: expect.closeTo(zoom, 5)
    })
  })
})

it('gives bounds that a search accepts, wherever the map is dragged', () => {
  check(between(-85, 85), between(-400, 400), sizes, (lat, lng, size) => {
    const bounds = searchableBounds(viewOf({ center: { lat, lng }, zoom: 4 }, size))
    expect(boundsParameter.safeParse(Object.values(bounds).join()).error).toBeUndefined()
  })
})
