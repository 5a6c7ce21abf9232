import { eq, sql } from 'drizzle-orm'
import fc from 'fast-check'
import { beforeAll, describe, expect, test } from 'vitest'

import {
  amenityKey,
  commonAmenities,
  propertyStatuses,
  propertyTypes,
  searchProperties
} from '@/contract/properties'
import { after, MINUTE } from '@/contract/time'
import { readTyped } from '@/contract/typed'

import { properties } from '../../db/schema/properties'
import { onPostgres } from '../../testing/database'
import { addListing, addListings, idsOf, inSearchOrder } from '../../testing/listings'
import { countingRowsOf } from '../../testing/rows-read'
import { useServer } from '../../testing/use-server'
import { postalCodes } from '../places/gazetteer'
import { joinInitials, spellingOf, wordsOf } from '../places/spelling'
import { withSearchKeys } from '../properties'
import { searchListings } from './service'

const server = useServer()
let owner

beforeAll(async () => void (owner = await server.person('owner')))

const pageOf = (query, ctx = server.ctx) => searchListings(ctx, searchProperties.query.parse(query))
const rowsOf = async (statement) => (await server.ctx.db.execute(statement)).rows

test('after any changes, a listing is found by what it is now and not by what it was', async () => {
  const choices = {
    type: propertyTypes.map((type) => [type, { type }]),
    city: ['Aplepur', 'Beepur'].map((q) => [q, { q }]),
    area: ['Old Mill', 'New Mill'].map((q) => [q, { q }]),
    postalCode: ['999001', '999002'].map((q) => [q, { q }]),
    address: ['Quillon', 'Zarand'].map((q) => [`4, ${q} Towers`, { q }]),
    lat: [21, 21.001].map((lat) => [lat, { bounds: `${lat},77.62,${lat},77.63` }]),
    rentMonthly: [100, 200].map((rent) => [rent, { minRent: rent, maxRent: rent }]),
    amenities: ['Lift', 'Well'].map((name) => [[name], { amenities: name }]),
    verified: [[true, { verified: true }], [false]],
    status: propertyStatuses.map((status) => [
      status,
      status === 'available' && { availableFrom: '2027-06-01' }
    ])
  }
  const anyChange = fc.constantFrom(
    ...Object.entries(choices).flatMap(([field, all]) => all.map(([value]) => [field, value]))
  )
  let { listed, ...listing } = await addListing(server, owner)
  const isIt = eq(properties.id, listing.id)

  for (const [field, value] of fc.sample(anyChange, 80)) {
    listing = withSearchKeys({ ...listing, [field]: value })
    await server.ctx.db.update(properties).set(listing).where(isIt)
    for (const [each, query] of choices[field].filter(([, query]) => query)) {
      const isFound = each === value && listing.status !== 'draft'
      expect(idsOf((await pageOf(query)).items), `${field}: ${each}`).toEqual(
        isFound ? [listing.id] : []
      )
    }
  }

  await server.ctx.db.update(properties).set({ status: 'available' }).where(isIt)
  await server.ctx.db.delete(properties).where(isIt)
  expect(await rowsOf(sql`select id from search_entries`)).toEqual([])
})

test.runIf(onPostgres)('changes that race leave only the last one’s entries', async () => {
  const { id } = await addListing(server, owner)
  const rents = Array.from({ length: 40 }, (_, index) => 1000 + index)
  await Promise.all(
    rents.map((rent) => rowsOf(sql`update properties set rent_monthly = ${rent} where id = ${id}`))
  )
  const [last] = await rowsOf(sql`select rent_monthly from properties where id = ${id}`)
  expect(await rowsOf(sql`select rent_monthly from search_entries where id = ${id}`)).toEqual(
    Array(9).fill(last)
  )
})

test('the database cuts an address into the words that a search asks for', async () => {
  const word = fc.constantFrom(
    'Manyata',
    'O.M.R.',
    'Café',
    'ಕೋರಮಂಗಲ',
    'नेह\u200dरू',
    'Lake-View',
    'Rd'
  )
  const number = fc.constantFrom('12', '४०२', '೫')
  await fc.assert(
    fc.asyncProperty(
      number,
      word.filter((each) => each !== 'Rd'),
      word,
      async (door, first, second) => {
        const address = `${door}, ${first} Tech ${second}`
        const [{ terms, read }] = await rowsOf(
          sql`select address_terms_of(${address}) as terms, read_typed(${address}) as read`
        )
        const [, ...words] = joinInitials(wordsOf(address))
        const pairs = words.slice(1).map((next, at) => `${words[at]} ${next}`)
        expect(terms.sort()).toEqual(
          [...new Set([...words.filter((each) => each !== 'road'), ...pairs])].sort()
        )
        expect(read).toBe(readTyped(address))
      }
    ),
    { numRuns: 40 }
  )
})

test('the database puts every PIN code in the state that the place index does', async () => {
  const rows = await rowsOf(sql`select code, postal_region_of(code) as region
    from unnest(${sql.param([...postalCodes.keys()])}::text[]) as code`)
  const stateOf = (code) => spellingOf(postalCodes.get(code).town.state)
  const wrong = rows.filter(
    ({ code, region }) => region.replace(/^.+(?=goa)/, '') !== stateOf(code)
  )
  expect([rows.length, wrong]).toEqual([postalCodes.size, []])
})

describe('amenities', () => {
  const bitsOf = (keys) => sql`
    select key, amenity_bits_of(array[key]) as bits from unnest(${sql.param(keys)}::text[]) as key`

  test('each that the filters offer has an exact bit', async () => {
    const rows = await rowsOf(bitsOf(commonAmenities.map(amenityKey)))
    expect(rows.map(({ bits }) => Number(bits))).toEqual(commonAmenities.map((_, bit) => 2 ** bit))
  })

  test('two others that share their bits are told apart', async () => {
    const keys = Array.from({ length: 200 }, (_, index) => `locker${index}`)
    const [{ twins }] = await rowsOf(sql`
      select array_agg(key) as twins from (${bitsOf(keys)}) as each group by bits having count(*) > 1`)
    const [first] = await addListings(
      server,
      owner,
      twins.map((key) => ({ amenities: [key] }))
    )
    expect(idsOf((await pageOf({ amenities: twins[0] })).items)).toEqual([first.id])
  })
})

describe('in a city of 4,000 listings', () => {
  const RENTS = { pg: 500_000, flat: 1_500_000, house: 3_000_000, mansion: 20_000_000 }
  let listings

  beforeAll(async () => {
    const all = Array.from({ length: 4000 }, (_, index) => {
      const type = index % 50 ? ['flat', 'pg', 'flat', 'house'][index % 4] : 'mansion'
      // The three oldest are bargains.
      const rentMonthly = index < 3 ? 100_000 : RENTS[type] + (index % 97) * 10_000
      const createdAt = after(server.clock.now(), (index >> 1) * MINUTE)
      const place = { city: 'Bigpur', area: null, address: '4, Quillon Road', postalCode: '452001' }
      return { ...place, lat: 25, lng: 80, type, rentMonthly, createdAt }
    })
    listings = await addListings(server, owner, all)
  })

  const measuredPage = (query) =>
    countingRowsOf(server.ctx, 'search_entries', (tx) => pageOf(query, tx))

  describe.each(['without', 'with'])('%s statistics', (state) => {
    beforeAll(async () => void (state === 'with' && (await rowsOf(sql`analyze`))))

    test('a street that another city has is ruled out without reading its homes', async () => {
      const { result, rowsRead } = await measuredPage({ q: 'Quillon Road, Jodhpur' })
      expect(result).toMatchObject({ items: [], correctedTo: 'Jodhpur' })
      expect(rowsRead).toBeLessThan(10)
    })

    test.each([
      [{}, 50],
      [{ q: 'PG near Bigpur station' }, 70],
      [{ q: 'Quillon Road' }, 70],
      [{ q: 'Madhya Pradesh' }, 50],
      [{ type: 'mansion' }, 50],
      [{ q: '', bounds: '24.99,79.99,25.01,80.01' }, 50],
      [{ sort: 'cheapest', type: 'mansion' }, 50],
      [{ sort: 'cheapest', type: 'flat,house', minRent: 2_450_000 }, 50],
      [{ maxRent: 200_000 }, 50],
      [{ type: 'flat', maxRent: 1_510_000 }, 150],
      [{ minRent: 1_000_000, maxRent: 2_400_000 }, 1100]
    ])('two pages of %o are right, and each reads under %i entries', async (filters, most) => {
      const query = { q: 'Bigpur', sort: 'newest', ...filters }
      const { type = propertyTypes, minRent = 0, maxRent = Infinity, sort } = query
      const expected = listings
        .filter((each) => each.rentMonthly >= minRent && each.rentMonthly <= maxRent)
        .filter((each) => type.includes(each.type))
        .sort(inSearchOrder[sort])

      const pages = [await measuredPage(query)]
      const cursor = pages[0].result.nextCursor
      if (cursor) pages.push(await measuredPage({ ...query, cursor }))

      expect(idsOf(pages.flatMap(({ result }) => result.items))).toEqual(
        idsOf(expected.slice(0, 40))
      )
      for (const { result, rowsRead } of pages) {
        expect(rowsRead).toBeGreaterThanOrEqual(result.items.length)
        expect(rowsRead).toBeLessThan(most)
      }
    })
  })
})
