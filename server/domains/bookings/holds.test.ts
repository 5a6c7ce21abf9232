import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'

import { rupees } from '@/contract/money'
import { MINUTE } from '@/contract/time'

import { properties } from '../../db/schema/properties'
import { onPostgres } from '../../testing/database'
import { addListing } from '../../testing/listings'
import { FEBRUARY, useBookings } from '../../testing/payments'

const { server, scene, tryHold, hold, order, finish, book } = useBookings()

const MANSION = { type: 'mansion', rentMonthly: rupees(9_00_000), nightlyRate: rupees(40_000) }
const UNAVAILABLE = { code: 'dates_unavailable', message: 'These dates are unavailable' }

describe('the price', () => {
  it('is rent × months + deposit, whatever the client sends', async () => {
    const { listing, tenant, rival } = await scene()
    const forged = { total: 100, rent: 1, deposit: 0, status: 'confirmed', tenantId: rival.id }
    const booking = await hold(tenant, listing, { quantity: 3, endDate: '2030-01-01', ...forged })
    const price = { rent: rupees(15_000), deposit: rupees(30_000), total: rupees(75_000) }

    expect(booking).toMatchObject({
      ...price,
      tenantId: tenant.id,
      status: 'pending_payment',
      endDate: '2027-04-30',
      holdExpiresAt: '2027-01-06T04:45:00.000Z'
    })
    const quote = `/properties/${listing.id}/quote?startDate=2027-02-01&unit=month&quantity=3`
    expect(await tenant.get(quote)).toMatchObject(price)
  })

  it('is by the night for a mansion, and goes past 32 bits for two years of one', async () => {
    const { listing, tenant } = await scene(MANSION)
    expect(await hold(tenant, listing, { unit: 'night', quantity: 3 })).toMatchObject({
      endDate: '2027-02-03',
      total: rupees(1_50_000)
    })
    const { read } = await book(tenant, listing, { quantity: 24 })
    expect(await read()).toMatchObject({ status: 'confirmed', total: rupees(2_16_30_000) })
  })

  it('stays as held when the owner raises the rent', async () => {
    const { listing, tenant } = await scene()
    const opened = await order(tenant, listing)
    await server.ctx.db
      .update(properties)
      .set({ rentMonthly: rupees(99_000) })
      .where(eq(properties.id, listing.id))
    await finish(opened)
    expect((await opened.read()).payments).toMatchObject([
      { amount: rupees(45_000), status: 'paid' }
    ])
  })
})

describe('a request', () => {
  it.each([
    [{ startDate: '2027-01-05' }, { startDate: 'Pick today or a later day' }],
    [{ startDate: '2027-02-30' }, { startDate: 'Give a real date as YYYY-MM-DD' }],
    [{ startDate: '2030-01-07' }, { startDate: 'Pick a day within the next 36 months' }],
    [{ quantity: 0 }, { quantity: 'Book from 1 to 24 months' }],
    [{ quantity: 25 }, { quantity: 'Book from 1 to 24 months' }],
    [{ quantity: 1.5 }, { quantity: 'Give the length as a whole number' }],
    [{ unit: 'night', quantity: 31 }, { quantity: 'Book from 1 to 30 nights' }],
    [{ unit: 'night' }, { unit: 'This home can be booked only by the month' }]
  ])('with %j is refused beside its field', async (stay, fields) => {
    const { listing, tenant } = await scene()
    const { status, body } = await tryHold(tenant, listing, stay)
    expect([status, body.error.fields]).toEqual([400, fields])
  })

  it('reads today as India does', async () => {
    const { listing, tenant } = await scene()
    server.clock.set('2027-01-06T18:31:00Z')
    expect((await tryHold(tenant, listing, { startDate: '2027-01-06' })).status).toBe(400)
    expect((await tryHold(tenant, listing, { startDate: '2027-01-07' })).status).toBe(201)
  })

  it.each([
    ['draft', 404],
    ['unavailable', 409]
  ])('for a listing that is %s gets %i', async (status, answer) => {
    const { listing, tenant } = await scene({ status })
    expect((await tryHold(tenant, listing)).status).toBe(answer)
    expect((await tenant.try.get(`/properties/${listing.id}/booking-options`)).status).toBe(answer)
  })

  it('takes effect once for one Idempotency-Key', async () => {
    const { listing, tenant } = await scene()
    const send = () =>
      tenant.post(
        '/bookings',
        { propertyId: listing.id, ...FEBRUARY },
        { 'idempotency-key': 'tap' }
      )
    const [first, second] = [await send(), await send()]
    expect(second).toEqual(first)
    expect((await tenant.get('/bookings')).items).toHaveLength(1)
  })
})

describe('availability', () => {
  it('refuses 15 June when 1 to 30 June is booked, and takes the days on either side', async () => {
    const { listing, tenant, rival } = await scene()
    await book(tenant, listing, { startDate: '2027-06-01' })

    for (const startDate of ['2027-06-15', '2027-06-30', '2027-05-02']) {
      expect(await tryHold(rival, listing, { startDate })).toMatchObject({
        status: 409,
        body: { error: UNAVAILABLE }
      })
    }
    expect((await rival.get(`/properties/${listing.id}/booking-options`)).free).toEqual([
      { from: '2027-01-06', to: '2027-05-31' },
      { from: '2027-07-01', to: null }
    ])
    await book(rival, listing, { startDate: '2027-05-01' })
    await book(rival, listing, { startDate: '2027-07-01' })
  })

  it('leaves a mansion’s check-out day to the next guest', async () => {
    const { listing, tenant, rival } = await scene(MANSION)
    await book(tenant, listing, { unit: 'night', quantity: 2 })
    const from = async (startDate) =>
      (await tryHold(rival, listing, { unit: 'night', startDate })).status
    expect([await from('2027-02-02'), await from('2027-02-03')]).toEqual([409, 201])
  })

  it('lets a PG bed by bed', async () => {
    const { listing, tenant, rival } = await scene({ type: 'pg', bedrooms: 2 })
    const third = await server.person('tenant')
    await book(tenant, listing)
    await hold(rival, listing, { quantity: 2 })
    expect((await tryHold(third, listing)).body.error).toEqual(UNAVAILABLE)
    expect((await tryHold(third, listing, { startDate: '2027-03-01' })).status).toBe(201)
  })

  it('holds the dates for 15 minutes and no longer, with no job having run', async () => {
    const { listing, tenant, rival } = await scene()
    const { id } = await hold(tenant, listing)
    server.clock.advance(15 * MINUTE - 1)
    expect((await tryHold(rival, listing)).status).toBe(409)
    server.clock.advance(1)
    expect(await tenant.get(`/bookings/${id}`)).toMatchObject({
      status: 'failed',
      holdExpiresAt: null
    })
    expect((await tenant.try.post(`/bookings/${id}/pay`)).body.error.code).toBe('hold_expired')
    expect((await tryHold(rival, listing)).status).toBe(201)
  })

  it('releases a tenant’s own hold for their new request, unless that is refused', async () => {
    const { listing, tenant, rival } = await scene()
    await book(rival, listing, { startDate: '2027-06-01' })
    const first = await hold(tenant, listing)
    const statusOfFirst = async () => (await tenant.get(`/bookings/${first.id}`)).status

    expect((await tenant.get(`/properties/${listing.id}/booking-options`)).free[0].to).toBe(
      '2027-05-31'
    )
    expect((await tryHold(tenant, listing, { quantity: 6 })).status).toBe(409)
    expect(await statusOfFirst()).toBe('pending_payment')
    await hold(tenant, listing, { quantity: 2 })
    expect(await statusOfFirst()).toBe('failed')
  })

  it('gives a tenant three live holds at most, even when asked all at once', async () => {
    const { owner, tenant } = await scene()
    const listings = []
    for (let count = 0; count < 6; count++) listings.push(await addListing(server, owner))
    const answers = await Promise.all(listings.map((listing) => tryHold(tenant, listing)))
    const refused = answers.filter(({ status }) => status !== 201)
    expect(refused.map(({ body }) => body.error.code)).toEqual(Array(3).fill('too_many_holds'))

    await tenant.post(`/bookings/${answers.find(({ status }) => status === 201).body.id}/cancel`)
    expect((await tryHold(tenant, listings[answers.indexOf(refused[0])])).status).toBe(201)
  })

  it.runIf(onPostgres)('gives 200 simultaneous requests one flat, or ten beds', async () => {
    const crowd = await Promise.all(Array.from({ length: 200 }, () => server.person('tenant')))
    await Promise.all(crowd.map((tenant) => tenant.accessToken()))

    for (const [fields, holds] of [
      [{ type: 'flat' }, 1],
      [{ type: 'pg', bedrooms: 10 }, 10]
    ]) {
      const { listing, owner } = await scene(fields)
      const answers = await Promise.all(crowd.map((tenant) => tryHold(tenant, listing)))
      const refusals = answers.filter(({ status }) => status !== 201)
      expect(refusals.map(({ status, body }) => [status, body.error])).toEqual(
        Array(200 - holds).fill([409, UNAVAILABLE])
      )
      expect((await owner.get('/bookings')).items).toHaveLength(holds)
    }
  })
})
