import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { distanceKm } from '@/contract/geo'

import { geocode, nearestPlace, placeKey, resolvePlace, suggestPlaces } from '.'
import { isWellKnown, labelOf, localities } from './gazetteer'

const check = (...property) => fc.assert(fc.property(...property), { seed: 5, numRuns: 300 })

const wellKnown = localities.filter(isWellKnown)
const neighbourhoods = wellKnown.filter(({ kind }) => kind === 'area')
const anyNeighbourhood = fc.constantFrom(...neighbourhoods)
const labelsFor = (text) => suggestPlaces(text).map(({ label }) => label)

const retypings = fc.constantFrom(
  (name) => name.toUpperCase(),
  (name) => `  ${name.toLowerCase()} `,
  (name) => name.replaceAll(' ', ''),
  (name) => name.replaceAll(' ', ' - '),
  (name) => `${name}.`
)

const typos = fc.constantFrom(
  (word, at) => word.slice(0, at) + word.slice(at + 1),
  (word, at) => `${word.slice(0, at)}x${word.slice(at)}`,
  (word, at) => `${word.slice(0, at)}x${word.slice(at + 1)}`,
  (word, at) => word.slice(0, at) + word.charAt(at + 1) + word[at] + word.slice(at + 2)
)

describe('names', () => {
  it('offers every well-known place first for its own label', () => {
    const lost = wellKnown.map(labelOf).filter((label) => labelsFor(label)[0] !== label)
    expect(lost).toEqual([])
  })

  it('gives a place one key, whichever of its names is typed, and however', () => {
    check(fc.constantFrom(...wellKnown), fc.nat(), retypings, ({ name, aliases }, pick, retype) => {
      const typed = retype([name, ...aliases][pick % (aliases.length + 1)])
      expect(placeKey(typed)).toBe(placeKey(name))
    })
  })

  it('forgives one typo', () => {
    const longNames = wellKnown.filter(({ name }) => /^[a-z]{6,}$/i.test(name))
    check(fc.constantFrom(...longNames), typos, fc.nat(), (place, mistype, at) => {
      expect(labelsFor(mistype(place.name, at % place.name.length))).toContain(labelOf(place))
    })
  })

  it('finds a listing by its own area and city, even ones that it has never heard of', () => {
    const invented = fc.stringMatching(/^Zq[a-z]{3,8}( Nagar| Colony)?$/)
    const places = fc.oneof(
      anyNeighbourhood.map(({ name, city }) => [name, city]),
      fc.tuple(invented, fc.oneof(invented, fc.constant('Bangalore')))
    )
    check(places, ([area, city]) => {
      const listing = { areaKey: placeKey(area), cityKey: placeKey(city) }
      const fits = (filter) =>
        Object.values(listing).includes(filter.nameKey) ||
        (filter.areaKey === listing.areaKey && filter.cityKey === listing.cityKey)
      for (const typed of [area, city, `${area}, ${city}`, `${area} ${city}`]) {
        expect(resolvePlace(typed).asTyped.some(fits), typed).toBe(true)
      }
    })
  })

  it('finds any neighbourhood among other words, and reads them as no other city', () => {
    const before = fc.constantFrom('', 'PG in', '2 bhk near', 'Zqvista Heights,', 'opp. SBI')
    const after = fc.constantFrom('', 'metro station', 'for rent', 'main road', 'under 15000')
    check(before, anyNeighbourhood, fc.boolean(), after, (head, area, withCity, tail) => {
      const text = [head, area.name, withCity ? area.city : '', tail].join(' ')
      const [first] = resolvePlace(text).otherReadings()
      expect([area.name, labelOf(area)], text).toContain(first?.label)
    })
  })

  it('answers any text with a short list', () => {
    check(fc.string({ unit: 'binary', maxLength: 200 }), (text) => {
      expect(resolvePlace(text).otherReadings().length).toBeLessThan(150)
      expect(suggestPlaces(text).length).toBeLessThanOrEqual(8)
      expect(resolvePlace(text).asTyped.length).toBeLessThanOrEqual(8)
      expect(geocode({ address: text, area: text, city: 'Pune' })?.label).toMatch(/Pune/)
    })
  })
})

describe('positions', () => {
  it('geocodes every neighbourhood to itself, with each of its PIN codes', () => {
    const wrong = neighbourhoods.filter(({ name, city, lat, postalCodes }) =>
      [null, ...postalCodes].some((postalCode) => {
        const match = geocode({ area: name, city, postalCode })
        return match.precision !== 'area' || match.lat !== lat
      })
    )
    expect(wrong.map(labelOf)).toEqual([])
  })

  it('never claims an area when the PIN code is across town', () => {
    check(anyNeighbourhood, fc.nat(), (area, pick) => {
      const far = neighbourhoods.filter(
        (other) => other.city === area.city && distanceKm(other, area) > 12
      )
      fc.pre(far.length > 0)
      const [postalCode] = far[pick % far.length].postalCodes
      expect(geocode({ area: area.name, city: area.city, postalCode })).toMatchObject({
        precision: 'city',
        warning: expect.stringContaining(postalCode)
      })
    })
  })

  it('finds the same nearest place as a search through all of them', () => {
    check(fc.integer({ min: 800, max: 3200 }), fc.integer({ min: 7000, max: 9000 }), (lat, lng) => {
      const point = { lat: lat / 100, lng: lng / 100 }
      const km = Math.min(...localities.map((place) => distanceKm(point, place)))
      if (km > 50) expect(nearestPlace(point)).toBeNull()
      else expect(nearestPlace(point).distanceKm).toBeCloseTo(km, 1)
    })
  })
})
