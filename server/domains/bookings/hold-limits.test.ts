import { describe, expect, it } from 'vitest'

import { DAY, HOUR, MINUTE } from '@/contract/time'

import { addListing } from '../../testing/listings'
import { useBookings } from '../../testing/payments'

const { server, faults, scene, tryHold, hold, order, finish, attempt, book, ledger, pass } =
  useBookings()

const release = (person, { id }) => person.try.post(`/bookings/${id}/release`)
const outcome = ({ status, body }) => [status, body.error?.code ?? body.status]
const kindsFor = async (person) =>
  (await person.get('/notifications')).items.map(({ kind }) => kind)

describe('holding one listing unpaid', () => {
  it('stops within the hour for someone who rebooks every 14 minutes', async () => {
    const { owner, listing, tenant, rival } = await scene()
    let last
    for (let round = 0; round < 4; round++) {
      last = await hold(tenant, listing)
      server.clock.advance(14 * MINUTE)
    }
    expect(await tryHold(tenant, listing, { startDate: '2027-06-01' })).toMatchObject({
      status: 409,
      body: { error: { code: 'hold_limit', message: expect.stringContaining('7 Jan, 9:57 am') } }
    })
    expect((await tenant.try.post(`/bookings/${last.id}/pay`)).status).toBe(200)

    server.clock.advance(MINUTE)
    await hold(rival, listing)
    await hold(tenant, await addListing(server, owner))
    const { nextHoldAt } = await tenant.get(`/properties/${listing.id}/booking-options`)
    server.clock.set(Date.parse(nextHoldAt) - 1)
    expect((await tryHold(tenant, listing)).status).toBe(409)
    server.clock.advance(1)
    expect((await tryHold(tenant, listing)).status).toBe(201)
  })

  it('counts lapsed and cancelled holds, but a Retry no further', async () => {
    const { listing, tenant } = await scene()
    for (let round = 0; round < 3; round++) {
      const opened = await order(tenant, listing)
      await finish(opened, 'failure')
      await tenant.post(`/bookings/${opened.id}/pay`)
      await pass(20 * MINUTE)
    }
    const { id } = await hold(tenant, listing)
    server.clock.advance(MINUTE)
    await tenant.post(`/bookings/${id}/cancel`)
    expect(outcome(await tryHold(tenant, listing))).toEqual([409, 'hold_limit'])
    server.clock.advance(DAY)
    expect((await tryHold(tenant, listing)).status).toBe(201)
  })

  it('counts only the minutes that were used, by someone who tries dates or books beds', async () => {
    const { listing, tenant } = await scene({ type: 'pg', bedrooms: 6 })
    for (let bed = 0; bed < 6; bed++) {
      await hold(tenant, listing, { quantity: 2 })
      server.clock.advance(2 * MINUTE)
      await book(tenant, listing)
      server.clock.advance(HOUR)
    }
    expect((await tenant.get('/bookings?status=confirmed')).items).toHaveLength(6)
  })
})

describe('an owner’s release', () => {
  it('frees the dates, tells the tenant once, and keeps them off for an hour', async () => {
    const { owner, listing, tenant, rival } = await scene()
    const held = await order(tenant, listing)
    expect((await release(owner, held)).body).toMatchObject({
      status: 'failed',
      holdExpiresAt: null,
      releasedAt: server.clock.now().toISOString()
    })
    expect(outcome(await release(owner, held))).toEqual([200, 'failed'])
    expect(await kindsFor(tenant)).toEqual(['booking.released'])
    expect(outcome(await tenant.try.post(`/bookings/${held.id}/pay`))).toEqual([
      409,
      'hold_expired'
    ])
    expect(outcome(await tryHold(tenant, listing))).toEqual([409, 'hold_limit'])
    await hold(rival, listing)
    server.clock.advance(HOUR)
    await hold(tenant, listing)
  })

  it('lets them delete the listing', async () => {
    const { owner, listing, tenant } = await scene()
    const held = await hold(tenant, listing)
    expect((await owner.try.delete(`/properties/${listing.id}`)).status).toBe(409)
    await release(owner, held)
    await owner.delete(`/properties/${listing.id}`)
  })

  it('waits for a bank, and finds a payment that the server had not heard of', async () => {
    const { owner, listing, tenant, rival } = await scene({ type: 'pg', bedrooms: 2 })
    const [slow, unheard] = [await order(tenant, listing), await order(rival, listing)]
    faults().holdsEvents = true
    await attempt(slow, 'slow')
    await attempt(unheard)
    expect((await unheard.read()).status).toBe('pending_payment')
    expect(outcome(await release(owner, slow))).toEqual([409, 'payment_in_progress'])
    expect(outcome(await release(owner, unheard))).toEqual([409, 'not_a_hold'])
    expect((await unheard.read()).status).toBe('confirmed')
  })

  it('works while Razorpay is down', async () => {
    const { owner, listing, tenant } = await scene()
    const held = await order(tenant, listing)
    faults().api = 'down'
    expect(outcome(await release(owner, held))).toEqual([200, 'failed'])
  })

  it('makes later money late: it confirms dates that are free, and otherwise goes back', async () => {
    const [free, taken] = [await scene(), await scene()]
    const orders = [
      await order(free.tenant, free.listing),
      await order(taken.tenant, taken.listing)
    ]
    await release(free.owner, orders[0])
    await release(taken.owner, orders[1])
    await hold(taken.rival, taken.listing)
    for (const each of orders) await finish(each)
    await pass(0)
    expect(await orders[0].read()).toMatchObject({ status: 'confirmed', releasedAt: null })
    expect((await orders[1].read()).status).toBe('failed')
    expect((await ledger(...orders)).refunded).toEqual([4_500_000])
  })
})
