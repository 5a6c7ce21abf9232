import { describe, expect, it } from 'vitest'

import { rupees } from '@/contract/money'
import { instantAt, MINUTE } from '@/contract/time'

import { addBooking } from '../../testing/bookings'
import { addListing } from '../../testing/listings'
import { useBookings } from '../../testing/payments'

const { server, scene, tryHold, hold, order, book, ledger, pass } = useBookings()

const idsIn = async (person, query) =>
  (await person.get(`/bookings?${query}`)).items.map(({ id }) => id)
const titlesFor = async (person) =>
  (await person.get('/notifications')).items.map(({ title }) => title)

describe('access', () => {
  it('says "Not found" to all but the tenant and the owner', async () => {
    const { listing, owner, tenant, rival } = await scene()
    const { id } = await order(tenant, listing)
    const strangers = [
      await server.person('owner'),
      await server.person('staff', { ownerId: owner.id })
    ]
    const answers = await Promise.all([
      ...[rival, ...strangers].map((person) => person.try.get(`/bookings/${id}`)),
      ...['pay', 'pay/cancel', 'cancel'].map((action) =>
        rival.try.post(`/bookings/${id}/${action}`)
      )
    ])
    expect(answers.map(({ status, body }) => [status, body.error.message])).toEqual(
      Array(6).fill([404, 'Not found'])
    )
    expect(await idsIn(rival, `propertyId=${listing.id}`)).toEqual([])
    expect((await owner.get(`/bookings/${id}`)).status).toBe('pending_payment')
  })

  it('gives the owner the tenant’s contact, and the tenant the owner’s once they have paid', async () => {
    const { listing, owner, tenant } = await scene()
    expect((await hold(tenant, listing)).owner).toEqual({
      id: owner.id,
      name: owner.name,
      phone: null
    })
    const { read } = await book(tenant, listing)
    expect((await read()).owner.phone).toBe(owner.phone)
    expect((await owner.get('/bookings?period=upcoming')).items).toMatchObject([
      { tenant: { name: tenant.name, phone: tenant.phone }, property: { title: listing.title } }
    ])
  })
})

describe('the calendar', () => {
  it.each([true, false])(
    'moves a booking at India’s midnight, with jobs running: %s',
    async (runs) => {
      const { listing, owner, tenant } = await scene()
      const { id, read } = await book(tenant, listing)
      for (const [instant, status, period] of [
        [instantAt('2027-01-31', '23:59'), 'confirmed', 'upcoming'],
        [instantAt('2027-02-01'), 'active', 'active'],
        [instantAt('2027-02-28', '23:59'), 'active', 'active'],
        [instantAt('2027-03-01'), 'completed', 'past']
      ]) {
        server.clock.set(instant)
        if (runs) await server.runJobs()
        expect((await read()).status).toBe(status)
        expect(await idsIn(owner, `status=${status}`)).toEqual([id])
        for (const each of ['upcoming', 'active', 'past']) {
          expect(await idsIn(tenant, `period=${each}`)).toEqual(each === period ? [id] : [])
        }
      }
    }
  )

  it('makes a booking that starts today active as soon as it is paid', async () => {
    const { listing, tenant } = await scene()
    const { id, read } = await book(tenant, listing, { startDate: '2027-01-06' })
    expect((await read()).status).toBe('active')
    expect((await tenant.try.post(`/bookings/${id}/cancel`)).body.error.message).toBe(
      'A booking can be cancelled only before it starts'
    )
  })

  it('tells open apps when a hold lapses', async () => {
    const { listing, tenant } = await scene()
    const { id } = await hold(tenant, listing)
    server.clock.advance(15 * MINUTE)
    const socket = await tenant.connect()
    await server.runJobs()
    await socket.caughtUp()
    socket.close()
    expect(socket.heard('changed')).toContainEqual({ topic: 'booking', id })
  })
})

describe('cancelling', () => {
  it('frees the dates at once, and refunds the whole payment once', async () => {
    const { listing, owner, tenant, rival } = await scene()
    const booking = await book(tenant, listing)
    const cancel = () => tenant.try.post(`/bookings/${booking.id}/cancel`)
    const answers = await Promise.all([cancel(), cancel()])

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409])
    expect(answers.find(({ status }) => status === 200).body).toMatchObject({
      status: 'cancelled',
      payments: [{ status: 'paid', refundStatus: 'requested', refundReason: 'cancelled' }]
    })
    expect((await tryHold(rival, listing)).status).toBe(201)

    await pass(0)
    expect(await booking.read()).toMatchObject({
      paymentStatus: 'refunded',
      payments: [{ refundStatus: 'processed' }]
    })
    expect(await ledger(booking)).toEqual({
      captured: [rupees(45_000)],
      refunded: [rupees(45_000)]
    })
    expect(await titlesFor(tenant)).toEqual(['₹45,000 refunded', 'Booking confirmed'])
    expect(await titlesFor(owner)).toEqual(['Booking cancelled', 'New booking'])
  })

  it('releases an unpaid hold without troubling the owner', async () => {
    const { listing, owner, tenant, rival } = await scene()
    const { id } = await order(tenant, listing)
    expect(await tenant.post(`/bookings/${id}/cancel`)).toMatchObject({
      status: 'cancelled',
      paymentStatus: 'failed'
    })
    expect((await tryHold(rival, listing)).status).toBe(201)
    expect(await titlesFor(owner)).toEqual([])
  })
})

it('keeps a booking when its owner leaves, with nothing that names them or their listing', async () => {
  const { listing, owner, tenant } = await scene()
  const { read } = await book(tenant, listing)
  server.clock.set(instantAt('2027-03-01'))
  await owner.delete('/me')
  expect(await read()).toMatchObject({ paymentStatus: 'paid', owner: { name: 'Deleted user' } })
  expect(await titlesFor(tenant)).toEqual([])
})

describe('lists', () => {
  it('pages through equal days with no gap or repeat, soonest first when upcoming', async () => {
    const { listing, owner, tenant } = await scene({ type: 'pg', bedrooms: 5 })
    const days = ['2027-03-01', '2027-02-01', '2027-02-01', '2027-02-01', '2027-04-01']
    for (const [index, startDate] of days.entries()) {
      await addBooking(server, listing, tenant, { startDate, status: 'confirmed', bed: index + 1 })
    }
    for (const [filter, expected] of [
      ['period=upcoming', days.toSorted()],
      [`propertyId=${listing.id}`, days.toSorted().reverse()]
    ]) {
      const seen = []
      for (let cursor = ''; cursor !== null;) {
        const page = await owner.get(`/bookings?${filter}&limit=2&cursor=${cursor}`)
        seen.push(...page.items)
        cursor = page.nextCursor
      }
      expect(seen.map(({ startDate }) => startDate)).toEqual(expected)
      expect(new Set(seen.map(({ id }) => id)).size).toBe(5)
    }
  })

  it('counts the beds and homes that are lived in today', async () => {
    const { listing, owner, tenant, rival } = await scene({ type: 'pg', bedrooms: 10 })
    await addBooking(server, listing, tenant)
    await book(rival, listing)
    await addBooking(server, await addListing(server, owner, { status: 'draft' }), rival)
    await hold(tenant, await addListing(server, owner), { startDate: '2027-01-06' })
    await addListing(server, owner, { status: 'draft' })
    expect(await owner.get('/occupancy')).toEqual({
      beds: { occupied: 1, total: 10 },
      homes: { occupied: 1, total: 2 }
    })
  })
})
