import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'

import { rupees } from '@/contract/money'
import { DAY, MINUTE } from '@/contract/time'

import { bookings } from '../../db/schema/bookings'
import { FEBRUARY, useBookings } from '../../testing/payments'

const { server, scene, tryHold, hold, book, pass } = useBookings()

const refusalOf = async (answer) => {
  const { status, body } = await answer
  return [status, body.error?.code]
}
const edit = async (owner, { id }, changes) =>
  owner.patch(`/properties/${id}`, { ...changes, photos: [(await owner.upload()).url] })

describe('what the tenant was shown', () => {
  it('is the total, or nothing is held and an earlier hold stays', async () => {
    const { owner, listing, tenant } = await scene()
    const earlier = await hold(tenant, listing, { expectedTotal: rupees(45_000) })
    await edit(owner, listing, { rentMonthly: rupees(20_000) })
    const { status, body } = await tryHold(tenant, listing, { expectedTotal: rupees(45_000) })

    expect([status, body.error]).toEqual([
      409,
      { code: 'price_changed', message: 'The total is now ₹50,000, with a deposit of ₹30,000.' }
    ])
    expect((await tenant.get('/bookings?period=upcoming')).items).toMatchObject([
      { id: earlier.id }
    ])
    expect((await tryHold(tenant, listing, { expectedTotal: rupees(50_000) })).status).toBe(201)
  })

  it('is the deposit, though the total is the same', async () => {
    const { owner, listing, tenant } = await scene()
    await edit(owner, listing, { rentMonthly: rupees(40_000), deposit: rupees(5_000) })
    const shown = { expectedTotal: rupees(45_000), expectedDeposit: rupees(30_000) }
    expect(await refusalOf(tryHold(tenant, listing, shown))).toEqual([409, 'price_changed'])
  })

  it('is the refund terms, which midnight changes', async () => {
    const { listing, tenant } = await scene()
    const termsFrom = async (startDate) =>
      (
        await tenant.get(
          `/properties/${listing.id}/quote?${new URLSearchParams({ ...FEBRUARY, startDate })}`
        )
      ).refundTerms
    expect(
      await Promise.all(['2027-01-06', '2027-01-07', '2027-07-06', '2027-07-07'].map(termsFrom))
    ).toEqual(['none', 'full', 'full', 'full_maybe_manual'])

    server.clock.advance(DAY)
    const shown = { startDate: '2027-01-07', expectedRefundTerms: 'full' }
    expect(await refusalOf(tryHold(tenant, listing, shown))).toEqual([409, 'terms_changed'])
  })
})

describe('a tenant’s own bookings', () => {
  it('get a second PG bed on the same dates only when that is wanted', async () => {
    const { listing, tenant } = await scene({ type: 'pg', bedrooms: 4 })
    const careful = { allowSecondBed: false }
    await hold(tenant, listing, careful)
    const first = await book(tenant, listing, careful)
    expect((await tenant.get(`/properties/${listing.id}/booking-options`)).own).toEqual([
      { id: first.id, startDate: '2027-02-01', endDate: '2027-02-28', isPaid: true }
    ])

    const from = (startDate, rest = careful) =>
      refusalOf(tryHold(tenant, listing, { startDate, ...rest }))
    expect(await from('2027-02-28')).toEqual([409, 'already_booked'])
    expect(await from('2027-03-01')).toEqual([201, undefined])
    expect(await from('2027-02-01', {})).toEqual([201, undefined])
  })

  it('do not make a home look taken to them while only held', async () => {
    const { listing, tenant, rival } = await scene({
      city: 'Mysuru',
      area: null,
      postalCode: '570001'
    })
    await hold(tenant, listing, { startDate: '2027-01-06' })
    const seenBy = async (person) => [
      (await person.get(`/properties/${listing.id}`)).availability.state,
      (await person.get('/properties?q=Mysuru')).items[0].availability.state,
      (await person.get('/properties?q=Mysuru&availableFrom=2027-01-06')).items.length
    ]
    expect([await seenBy(tenant), await seenBy(rival)]).toEqual([
      ['now', 'now', 1],
      ['later', 'later', 0]
    ])
  })

  it('keep a draft listing readable to them, and to no other tenant', async () => {
    const { owner, listing, tenant, rival } = await scene()
    await book(tenant, listing)
    await edit(owner, listing, { status: 'draft' })
    const answersTo = async (person) => [
      (await person.try.get(`/properties/${listing.id}`)).status,
      (await person.try.get(`/properties/${listing.id}/booking-options`)).status,
      (await tryHold(person, listing, { startDate: '2027-05-01' })).status
    ]
    expect([await answersTo(tenant), await answersTo(rival)]).toEqual([
      [200, 409, 409],
      [404, 404, 404]
    ])
  })
})

describe('a booking’s title and address', () => {
  const PLACE = {
    title: 'Garden flat',
    address: '4, Lake Road',
    area: 'Koramangala',
    city: 'Bengaluru'
  }
  const BLANK = { title: 'Removed listing', address: '', area: null }
  const placeOf = async (tenant, { id }) => (await tenant.get(`/bookings/${id}`)).property

  it('outlast an edit of the listing', async () => {
    const { owner, listing, tenant } = await scene(PLACE)
    const paid = await book(tenant, listing)
    await edit(owner, listing, { title: 'Roof flat', address: '9, Hill Road', area: 'Hebbal' })

    expect(await placeOf(tenant, paid)).toMatchObject(PLACE)
    expect((await owner.get('/income/2027-01')).items).toMatchObject([
      { propertyTitle: PLACE.title }
    ])
    expect((await hold(tenant, listing, { startDate: '2027-05-01' })).property.title).toBe(
      'Roof flat'
    )
  })

  it.each([
    ['owner', 'tenant'],
    ['tenant', 'owner']
  ])('stay on a receipt when the %s is deleted, and go with the %s', async (first, last) => {
    const { listing, rival, ...people } = await scene(PLACE)
    const paid = await book(people.tenant, listing)
    await people.tenant.post(`/bookings/${paid.id}/cancel`)
    const unpaid = await hold(rival, listing)
    await pass(15 * MINUTE)

    await people[first].delete('/me')
    expect(await placeOf(people[last], paid)).toMatchObject(PLACE)
    expect(await placeOf(rival, unpaid)).toMatchObject(first === 'owner' ? BLANK : PLACE)

    await people[last].delete('/me')
    expect(
      await server.ctx.db.select().from(bookings).where(eq(bookings.id, paid.id))
    ).toMatchObject([{ propertyTitle: BLANK.title, propertyAddress: '', propertyArea: null }])
  })
})
