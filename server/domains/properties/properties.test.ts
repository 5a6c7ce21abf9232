import { eq } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'

import { after, DAY, MINUTE } from '@/contract/time'

import { inTransaction } from '../../context'
import { properties } from '../../db/schema/properties'
import { addBooking } from '../../testing/bookings'
import { addListing } from '../../testing/listings'
import { useServer } from '../../testing/use-server'
import { eraseListings } from './erase'
import { setVerified } from './verification'

const server = useServer()

const FLAT = {
  title: 'Sunny 2 BHK',
  type: 'flat',
  address: '4, Temple Road',
  city: 'Pune',
  postalCode: '411045',
  rentMonthly: 1_500_000
}

const uploads = async (owner, count) =>
  Promise.all(Array.from({ length: count }, async () => (await owner.upload()).url))

async function published(fields = {}, photoCount = 1) {
  const owner = await server.person('owner')
  const photos = await uploads(owner, photoCount)
  const listing = await owner.post('/properties', { ...FLAT, photos, ...fields })
  return { owner, listing, path: `/properties/${listing.id}` }
}

describe('an owner adding a listing', () => {
  test('may write its PIN code and beds in Indian digits', async () => {
    const { listing } = await published({ postalCode: '\u200e४११ ०४५', bedrooms: '१२' })
    expect(listing).toMatchObject({ postalCode: '411045', bedrooms: 12 })
  })

  test('gets back every field, and a tenant reads the same', async () => {
    const fields = {
      type: 'mansion',
      description: 'Two lines\nof <b>text</b>',
      area: 'Baner',
      lat: 18.5601,
      lng: 73.7862,
      rentMonthly: 90_000_000_00,
      nightlyRate: 2_500_000,
      deposit: 3_000_000,
      amenities: ['Pool', 'wifi'],
      bedrooms: 5,
      status: 'available',
      slotStart: '10:30',
      slotEnd: '18:00'
    }
    const { owner, listing, path } = await published(fields, 3)

    expect(listing).toMatchObject({ ...FLAT, ...fields, ownerId: owner.id, ownerName: owner.name })
    expect(listing.photos.map(({ order }) => order)).toEqual([0, 1, 2])
    expect(listing.cover.id).toBe(listing.photos[0].id)
    expect(await (await server.person('tenant')).get(path)).toEqual(listing)
    expect((await server.anonymous.try.get(listing.cover.url)).status).toBe(200)
  })

  test('may leave out whatever has a sensible default, the pin included', async () => {
    const { listing } = await published()
    expect(listing).toMatchObject({ status: 'available', deposit: 0, slotStart: '09:00' })
    expect([listing.lat, listing.lng]).toEqual([expect.closeTo(18.56, 1), expect.closeTo(73.78, 1)])
    expect((await published({}, 0)).listing.status).toBe('draft')
  })

  test('cannot verify it, name another owner or give a flat a nightly rate', async () => {
    const other = await server.person('owner')
    const { owner, listing, path } = await published({
      verified: true,
      ownerId: other.id,
      nightlyRate: 100_000
    })
    const expected = { verified: false, ownerId: owner.id, nightlyRate: null }
    expect(listing).toMatchObject(expected)
    expect(await owner.patch(path, { verified: true, ownerId: other.id })).toMatchObject(expected)
  })

  test('has typed text tidied', async () => {
    const amenities = [' Wi-Fi', 'WIFI', 'Power   backup', 'power_backup']
    const { listing } = await published({ postalCode: ' 411 045', title: ' Sunny ', amenities })
    expect(listing).toMatchObject({ postalCode: '411045', title: 'Sunny' })
    expect(listing.amenities).toEqual(['Wi-Fi', 'Power backup'])
  })

  test.each([
    ['title', { title: 'x'.repeat(81) }],
    ['description', { description: 'x'.repeat(3001) }],
    ['postalCode', { postalCode: '41104' }],
    ['rentMonthly', { rentMonthly: 0 }],
    ['rentMonthly', { rentMonthly: 1500.5 }],
    ['lng', { lat: 18.5 }],
    ['lat', { city: 'Zzyzx', postalCode: '999999' }],
    ['bedrooms', { type: 'pg', bedrooms: 0 }],
    ['slotEnd', { slotStart: '15:00', slotEnd: '15:00' }],
    ['slotStart', { slotStart: '08:00' }],
    ['photos', { status: 'available' }]
  ])('is told what is wrong with %s', async (field, fields) => {
    const owner = await server.person('owner')
    const { status, body } = await owner.try.post('/properties', { ...FLAT, ...fields })
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]])
  })

  test('stores nothing when a photo is someone else’s', async () => {
    const [owner, other] = [await server.person('owner'), await server.person('owner')]
    const photos = await uploads(other, 1)
    expect((await owner.try.post('/properties', { ...FLAT, photos })).status).toBe(400)
    expect((await owner.get('/me/properties')).items).toEqual([])
  })
})

describe('access', () => {
  test('a draft opens only for its owner', async () => {
    const { owner, listing, path } = await published({ status: 'draft' })
    for (const role of ['tenant', 'owner']) {
      const { status, body } = await (await server.person(role)).try.get(path)
      expect([status, body.error.message]).toEqual([404, 'Not found'])
    }
    expect((await owner.get('/me/properties')).items).toMatchObject([{ id: listing.id }])
  })

  test('only its owner changes or deletes a listing', async () => {
    const { path } = await published()
    for (const [role, refusal] of [
      ['tenant', 403],
      ['owner', 404]
    ]) {
      const person = await server.person(role)
      expect((await person.try.patch(path, { title: 'Mine' })).status).toBe(refusal)
      expect((await person.try.delete(path)).status).toBe(refusal)
    }
  })

  test('an owner pages through their own listings only', async () => {
    const owner = await server.person('owner')
    const own = [await addListing(server, owner), await addListing(server, owner)]
    const first = await owner.get('/me/properties?limit=1')
    const second = await owner.get(`/me/properties?limit=1&cursor=${first.nextCursor}`)
    const ids = (listings) => listings.map(({ id }) => id).sort()
    expect([ids([...first.items, ...second.items]), second.nextCursor]).toEqual([ids(own), null])
  })
})

describe('an owner editing a listing', () => {
  test('changes only the fields given', async () => {
    const { owner, listing, path } = await published({
      area: 'Baner',
      amenities: ['Lift'],
      deposit: 5
    })
    expect(await owner.patch(path, {})).toEqual(listing)
    expect(await owner.patch(path, { rentMonthly: 900 })).toEqual({ ...listing, rentMonthly: 900 })
  })

  test('reorders, adds and removes photos', async () => {
    const { owner, listing, path } = await published({}, 3)
    const [first, removed, third] = listing.photos
    const added = await owner.upload()
    const { photos, cover } = await owner.patch(path, { photos: [third.url, added.url, first.url] })

    expect(photos.map(({ id }) => id)).toEqual([third.id, added.id, first.id])
    expect(cover.id).toBe(third.id)
    expect((await server.anonymous.try.get(removed.url)).status).toBe(404)
    expect((await owner.try.patch(path, { photos: [] })).status).toBe(400)
  })

  test.each([
    [{ address: '5, Temple Road' }, false],
    [{ lat: 18.6 }, false],
    [{ postalCode: '411007' }, false],
    [{ area: 'Aundh' }, false],
    [{ ...FLAT, area: '', title: 'Renamed' }, true]
  ])('%o leaves verified %s', async (changes, verified) => {
    const { owner, listing, path } = await published()
    await setVerified(server.ctx.db, listing.id, true)
    expect((await owner.patch(path, changes)).verified).toBe(verified)
  })

  test('takes the pin and the search along to a new city', async () => {
    const { owner, listing, path } = await published()
    const moved = await owner.patch(path, { city: 'Madras', postalCode: '600020' })
    expect(moved.lat).toBeCloseTo(13, 1)
    expect((await owner.get('/properties?q=chennai')).items).toMatchObject([{ id: listing.id }])
  })

  test('keeps the type, and enough beds, while bookings are live', async () => {
    const { owner, listing, path } = await published({ type: 'pg', bedrooms: 6 })
    await addBooking(server, listing, await server.person('tenant'), { bed: 3 })
    await addBooking(server, listing, await server.person('tenant'), { bed: 6 })

    expect((await owner.try.patch(path, { type: 'flat' })).body.error.code).toBe('type_is_fixed')
    expect((await owner.try.patch(path, { bedrooms: 1 })).body.error.code).toBe('too_few_beds')
    const { availability } = await owner.patch(path, { bedrooms: 3 })
    expect(availability).toMatchObject({ state: 'now', bedsLeft: 1 })
  })
})

describe('deleting a listing', () => {
  const hold = () => ({ holdExpiresAt: after(server.clock.now(), 15 * MINUTE) })

  test.each([
    ['active', () => ({}), 151 * DAY],
    ['confirmed', () => ({ startDate: '2027-02-01', endDate: '2027-02-28' }), 54 * DAY],
    ['pending_payment', hold, 15 * MINUTE],
    ['failed', hold, 15 * MINUTE]
  ])('is refused until a booking that is %s lets go', async (status, fields, wait) => {
    const { owner, listing, path } = await published()
    await addBooking(server, listing, await server.person('tenant'), { status, ...fields() })

    const refusal = await owner.try.delete(path)
    expect([refusal.status, refusal.body.error.code]).toEqual([409, 'has_live_bookings'])
    server.clock.advance(wait)
    expect((await owner.try.delete(path)).status).toBe(200)
  })

  test('hides it from everyone', async () => {
    const { owner, path } = await published({ area: 'Farewell Nagar' })
    await owner.delete(path)
    expect((await owner.try.get(path)).status).toBe(404)
    expect((await owner.try.patch(path, { status: 'available' })).status).toBe(404)
    expect((await owner.get('/me/properties')).items).toEqual([])
    expect((await owner.get('/properties?q=Farewell Nagar')).items).toEqual([])
  })

  test('erasing its owner leaves none of their words', async () => {
    const words = { title: 'Secret', description: 'Secret', address: 'Secret', area: 'Secret' }
    const { owner, listing, path } = await published({ ...words, amenities: ['Secret'] })
    await inTransaction(server.ctx, (tx) => eraseListings(tx, owner))

    const rows = await server.ctx.db.select().from(properties).where(eq(properties.id, listing.id))
    expect(JSON.stringify(rows)).not.toMatch(/secret/i)
    expect((await owner.try.get(path)).status).toBe(404)
  })
})
