import fc from 'fast-check'
import { beforeAll, describe, expect, test } from 'vitest'

import { bedsOf, freeBed, stayOf, unitsOf } from '@/contract/bookings/stays'
import { propertyStatuses, propertyTypes } from '@/contract/properties'
import { addDays, after, MINUTE } from '@/contract/time'

import { addBooking } from '../../testing/bookings'
import { addListing, addListings, idsOf, inSearchOrder } from '../../testing/listings'
import { useServer } from '../../testing/use-server'

const TODAY = '2027-01-06'
const server = useServer()
let owner, tenant

beforeAll(async () => {
  owner = await server.person('owner')
  tenant = await server.person('tenant')
})

const search = (query) => tenant.get(`/properties?${new URLSearchParams(query)}`)

async function everyPage(query) {
  const items = []
  let cursor = ''
  do {
    const page = await search({ ...query, cursor })
    items.push(...page.items)
    cursor = page.nextCursor
  } while (cursor)
  return items
}

describe('by place', () => {
  test.each([
    [{ city: 'Gurgaon', area: null }, ['gurugram', ' GURGAON ']],
    [{ city: 'Bombay', area: 'Andheri (W)' }, ['andheri', 'Andheri West, Mumbai']],
    [
      { city: 'Navgrahpur', area: 'Old Mill Lane', postalCode: '999001' },
      ['navgrahpur', 'old  mill lane', 'Old Mill Lane, Navgrahpur', '999 001']
    ],
    [{ city: 'Twinpur', area: 'Twinpur' }, ['twinpur']],
    [{ city: 'Bandra', area: 'Bandra West' }, ['bandra']]
  ])('%o is found once by %o', async (place, texts) => {
    const { id } = await addListing(server, owner, place)
    for (const q of texts) expect(idsOf((await search({ q })).items), q).toEqual([id])
  })

  test('a typo is corrected, on every page, unless a listing is spelled that way', async () => {
    const place = { city: 'Hyderabad', area: 'Gachibowli' }
    await Promise.all([addListing(server, owner, place), addListing(server, owner, place)])
    expect((await search({ q: 'gachibowly' })).correctedTo).toBe('Gachibowli, Hyderabad')
    expect(await everyPage({ q: 'gachibowly', limit: 1 })).toHaveLength(2)

    await addListing(server, owner, { city: 'Elsewhere', area: 'Gachibowly', type: 'pg' })
    expect(await search({ q: 'gachibowly', type: 'flat' })).toMatchObject({
      items: [],
      correctedTo: null
    })
  })

  test.each(['%', "'; --", '\\', '🏠'])('%s is only text', async (q) => {
    expect((await search({ q })).items).toEqual([])
  })
})

test.each([
  ['type', 'type=castle'],
  ['minRent', 'minRent=cheap'],
  ['maxRent', 'minRent=200&maxRent=100'],
  ['availableFrom', 'availableFrom=2027-02-30'],
  ['bounds', 'bounds=20,70,10,80'],
  ['cursor', 'cursor=abc']
])('a bad %s is named', async (field, query) => {
  const { status, body } = await tenant.try.get(`/properties?${query}`)
  expect([status, Object.keys(body.error.fields)[0]]).toEqual([400, expect.stringMatching(field)])
})

test('the badge tells the truth', async () => {
  const badgeOf = async (fields, ...stays) => {
    const listing = await addListing(server, owner, fields)
    for (const stay of stays) await addBooking(server, listing, tenant, stay)
    return Object.values((await tenant.get(`/properties/${listing.id}`)).availability)
  }
  const soon = { status: 'confirmed', startDate: '2027-01-20', endDate: '2027-02-19' }
  const lapsed = { status: 'pending_payment', holdExpiresAt: server.clock.now() }

  expect(await badgeOf({}, lapsed)).toEqual(['now', TODAY, null])
  expect(await badgeOf({}, soon)).toEqual(['later', '2027-02-20', null])
  expect(await badgeOf({ type: 'mansion', nightlyRate: 100 }, soon)).toEqual(['now', TODAY, null])
  expect(await badgeOf({ type: 'pg', bedrooms: 4 }, soon, { bed: 2 })).toEqual(['now', TODAY, 2])
  expect(await badgeOf({ type: 'pg', bedrooms: 2 }, soon, { bed: 2 })).toEqual([
    'later',
    '2027-02-20',
    1
  ])
  expect(await badgeOf({ status: 'unavailable' })).toEqual(['unavailable', null, null])
})

test('any filters, order and page size give exactly the listings that fit', async () => {
  const AMENITIES = ['Wi-Fi', 'Power backup', 'Roof terrace']
  const rent = fc.integer({ min: 1, max: 6 }).map((step) => step * 500_000)
  const samples = fc.sample(
    fc.record({
      type: fc.constantFrom(...propertyTypes),
      status: fc.constantFrom('available', 'available', ...propertyStatuses),
      rentMonthly: rent,
      nightlyRate: fc.constantFrom(null, 100_000),
      amenities: fc.subarray(AMENITIES),
      verified: fc.boolean(),
      createdAt: fc.nat(4).map((minutes) => after(server.clock.now(), -minutes * MINUTE)),
      place: fc.constantFrom(
        { city: 'Testpur' },
        { area: 'Testpur' },
        { city: 'Testpur', area: 'Testpur' }
      ),
      stays: fc.array(fc.tuple(fc.nat(60), fc.nat(40)), { maxLength: 2 })
    }),
    50
  )
  const listings = []
  for (const { place, stays, ...fields } of samples) {
    const listing = await addListing(server, owner, { ...fields, ...place })
    const taken = stays.slice(0, bedsOf(listing)).map(([start, length], index) => ({
      bed: index + 1,
      startDate: addDays(TODAY, start),
      endDate: addDays(TODAY, start + length)
    }))
    for (const stay of taken) await addBooking(server, listing, tenant, stay)
    listings.push({ ...listing, taken })
  }

  const queries = fc.record(
    {
      sort: fc.constantFrom('newest', 'cheapest'),
      limit: fc.constantFrom(4, 20),
      type: fc.subarray([...propertyTypes], { minLength: 1 }),
      minRent: rent.map((amount) => Math.min(amount, 1_500_000)),
      maxRent: rent.map((amount) => Math.max(amount, 1_500_000)),
      amenities: fc.subarray(AMENITIES, { maxLength: 2 }),
      verified: fc.boolean(),
      availableFrom: fc.nat(90).map((days) => addDays(TODAY, days))
    },
    { requiredKeys: ['sort', 'limit'] }
  )
  const canMoveIn = (listing, day) =>
    listing.status === 'available' &&
    freeBed(listing.taken, bedsOf(listing), stayOf(day, unitsOf(listing)[0], 1))

  await fc.assert(
    fc.asyncProperty(
      queries,
      fc.subarray(['type', 'minRent', 'maxRent', 'amenities', 'verified']),
      async (all, dropped) => {
        const query = Object.fromEntries(
          Object.entries(all).filter(([name]) => !dropped.includes(name))
        )
        const { type = propertyTypes, minRent = 0, maxRent = Infinity, amenities = [] } = query
        const expected = listings
          .filter((each) => each.status !== 'draft' && type.includes(each.type))
          .filter((each) => each.rentMonthly >= minRent && each.rentMonthly <= maxRent)
          .filter((each) => amenities.every((name) => each.amenities.includes(name)))
          .filter((each) => each.verified || !query.verified)
          .filter((each) => !query.availableFrom || canMoveIn(each, query.availableFrom))
          .sort(inSearchOrder[query.sort])
        const typed = amenities.join(', ').toUpperCase().replace('-', ' ')
        expect(idsOf(await everyPage({ ...query, q: 'testpur', amenities: typed }))).toEqual(
          idsOf(expected)
        )
      }
    ),
    { numRuns: 60 }
  )
})

test('the map gives the pins in view, up to 500, and says when there are more', async () => {
  const row = Array.from({ length: 501 }, (_, index) => ({
    type: index ? 'flat' : 'pg',
    lat: 30,
    lng: 70 + index / 1000
  }))
  await addListings(server, owner, row)
  const pins = async (query) => {
    const { items, hasMore } = await tenant.get(`/properties/map?${query}`)
    return [items.length, hasMore]
  }

  expect(await pins('bounds=29,69,31,71')).toEqual([500, true])
  expect(await pins('bounds=29,69,31,71&type=flat')).toEqual([500, false])
  expect(await pins('bounds=29,69,31,70.0095')).toEqual([10, false])
  expect(await pins('bounds=30.1,69,31,71')).toEqual([0, false])
})

// The steps land on the edges of cells and of bounds alike, on both sides of zero.
test.each([320, 80, 20])(
  'any bounds in steps of 1/%i° give exactly the listings inside',
  async (steps) => {
    const degrees = fc.integer({ min: -14, max: 14 }).map((count) => count / steps)
    const points = fc.sample(fc.record({ lat: degrees, lng: degrees }), 60)
    const amenities = [`Grid ${steps}`]
    const listings = await addListings(
      server,
      owner,
      points.map((point) => ({ ...point, amenities }))
    )
    const edges = fc.tuple(degrees, degrees).map((pair) => pair.sort((one, other) => one - other))

    await fc.assert(
      fc.asyncProperty(edges, edges, async ([south, north], [west, east]) => {
        const inside = listings.filter(
          ({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east
        )
        const found = await everyPage({ bounds: [south, west, north, east].join(), amenities })
        expect(idsOf(found).sort()).toEqual(idsOf(inside).sort())
      }),
      { numRuns: 30 }
    )
  }
)
