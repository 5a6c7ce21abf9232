import { eq } from 'drizzle-orm'
import { beforeAll, describe, expect, it } from 'vitest'

import { formatRupees, rupees } from '@/contract/money'
import { DAY, HOUR, MINUTE } from '@/contract/time'

import { properties } from '../../db/schema/properties'
import { addPaymentTo, createRefund } from '../../demo/razorpay/ledger'
import { changeEntity, childrenOf, findEntity } from '../../demo/razorpay/store'
import { emitEvent } from '../../demo/razorpay/webhooks'
import { onPostgres } from '../../testing/database'
import { useBookings } from '../../testing/payments'

const steps = useBookings()
const { server, faults, scene, tryHold, hold, order, finish, attempt, book } = steps
const { ledger, whileSlow, pass, deliver, incomeOf } = steps

// Outages and refused refunds are logged as errors, and these tests bring them about.
beforeAll(() => void (server.ctx.log.level = 'silent'))

const TOTAL = rupees(45_000)
const KEPT = { captured: [TOTAL], refunded: [] }
const RETURNED = { captured: [TOTAL], refunded: [TOTAL] }

/** Something that happens on an order at Razorpay, with its webhook. */
async function report({ providerOrderId }, fields = {}) {
  const providerOrder = await findEntity(server.ctx, 'order', providerOrderId)
  await emitEvent(server.ctx, await addPaymentTo(server.ctx, providerOrder, fields))
}

describe('only a captured payment of the right amount and currency confirms', () => {
  it('waits on an authorised one, and takes no second payment meanwhile', async () => {
    const { listing, tenant } = await scene()
    const opened = await order(tenant, listing)
    await report(opened, { status: 'authorized' })
    expect((await opened.read()).status).toBe('pending_payment')
    expect((await tenant.try.post(`/bookings/${opened.id}/pay`)).body.error.code).toBe(
      'payment_in_progress'
    )

    await pass(HOUR)
    expect((await opened.read()).payments).toMatchObject([{ status: 'failed', awaitsBank: false }])
    expect((await tryHold(tenant, listing)).status).toBe(201)
  })

  it.each([{ amount: 100 }, { currency: 'USD' }])('refunds one with %j', async (wrong) => {
    const { listing, owner, tenant } = await scene()
    const opened = await order(tenant, listing)
    await report(opened, wrong)
    await pass(0)
    expect(await opened.read()).toMatchObject({
      status: 'failed',
      payments: [{ status: 'refunded', refundReason: 'mismatch' }]
    })
    expect((await ledger(opened)).refunded).toEqual([wrong.amount ?? TOTAL])
    expect(await incomeOf(owner)).toEqual({})
  })

  it('refunds a second capture on the order', async () => {
    const { listing, owner, tenant } = await scene()
    const paid = await book(tenant, listing)
    await report(paid)
    await pass(0)

    const { status, payments } = await paid.read()
    expect([status, ...payments.map(({ refundReason }) => refundReason)]).toEqual([
      'confirmed',
      null,
      'duplicate'
    ])
    expect(await ledger(paid)).toEqual({ captured: [TOTAL, TOTAL], refunded: [TOTAL] })
    expect(await incomeOf(owner)).toEqual({ '2027-01': TOTAL })
  })

  it('takes a new order when the first was spent on money that went back', async () => {
    const { listing, tenant } = await scene()
    faults().holdsEvents = true
    const first = await order(tenant, listing)
    await report(first, { amount: 100 })
    const second = await tenant.post(`/bookings/${first.id}/pay`)
    expect(second.providerOrderId).not.toBe(first.providerOrderId)
    await finish(second)
    expect((await first.read()).status).toBe('confirmed')
  })

  const [FEE, OFFER] = [rupees(1_062), rupees(500)]
  it.each([
    ['a convenience fee', FEE, { amount: TOTAL, convenienceFee: FEE }],
    ['an offer', -OFFER, { amount: TOTAL - OFFER, convenienceFee: 0 }]
  ])(
    'keeps one with %s, and a cancellation returns what was charged',
    async (_name, adjustment, stored) => {
      for (const hearOfIt of [attempt, finish]) {
        const { listing, owner, tenant } = await scene()
        Object.assign(faults(), { adjustment, holdsEvents: hearOfIt === finish })
        const opened = await order(tenant, listing)
        await hearOfIt(opened)
        await pass(0)
        expect(await opened.read()).toMatchObject({ status: 'confirmed', payments: [stored] })
        expect(await incomeOf(owner)).toEqual({ '2027-01': stored.amount })
        const [notice] = (await tenant.get('/notifications')).items
        expect(notice.body).toContain(`${formatRupees(TOTAL + adjustment)} paid`)

        await tenant.post(`/bookings/${opened.id}/cancel`)
        await pass(0)
        const charged = [TOTAL + adjustment]
        expect(await ledger(opened)).toEqual({ captured: charged, refunded: charged })
        expect([(await opened.read()).paymentStatus, await incomeOf(owner)]).toEqual([
          'refunded',
          {}
        ])
      }
    }
  )
})

describe('money that comes at minute 16', () => {
  async function lapsed(fields = {}, stay = {}) {
    const people = await scene(fields)
    const opened = await order(people.tenant, people.listing, stay)
    server.clock.advance(16 * MINUTE)
    return { ...people, opened }
  }

  it('confirms the booking while its dates are still free', async () => {
    const { opened, listing, rival } = await lapsed()
    await server.runJobs()
    await finish(opened)
    expect((await opened.read()).status).toBe('confirmed')
    expect((await tryHold(rival, listing)).status).toBe(409)
  })

  it('is refunded once when someone else took the flat and the webhook comes twice', async () => {
    const { opened, listing, owner, rival } = await lapsed()
    const winner = await book(rival, listing)
    faults().holdsEvents = true
    await attempt(opened)
    const [event] = faults().heldEvents
    expect(await Promise.all([deliver(event), deliver(event)])).toEqual([200, 200])
    await pass(0)
    await deliver(event)
    await pass(5 * DAY)

    expect(await opened.read()).toMatchObject({
      status: 'failed',
      payments: [{ status: 'refunded', refundReason: 'late' }]
    })
    expect(await ledger(opened)).toEqual(RETURNED)
    expect((await owner.get('/bookings?period=upcoming')).items).toMatchObject([{ id: winner.id }])
    expect(await incomeOf(owner)).toEqual({ '2027-01': TOTAL })
  })

  it.each([
    ['holds a bed afresh', hold],
    ['has paid for a bed afresh', book]
  ])('gives no second bed to a PG tenant who %s', async (_name, bookAfresh) => {
    const { opened, listing, tenant } = await lapsed({ type: 'pg', bedrooms: 10 })
    const fresh = await bookAfresh(tenant, listing)
    await finish(opened)
    await pass(0)
    expect(await ledger(opened)).toEqual(RETURNED)
    expect((await tenant.get('/bookings?period=upcoming')).items).toMatchObject([{ id: fresh.id }])
  })

  it('is refunded when the listing was withdrawn, or the first day has passed', async () => {
    const withdrawn = await lapsed()
    await server.ctx.db
      .update(properties)
      .set({ status: 'unavailable' })
      .where(eq(properties.id, withdrawn.listing.id))
    const past = await lapsed({}, { startDate: '2027-01-06' })
    server.clock.advance(DAY)
    for (const { opened } of [withdrawn, past]) {
      await finish(opened)
      await pass(0)
      expect([(await opened.read()).status, await ledger(opened)]).toEqual(['failed', RETURNED])
    }
  })

  it.runIf(onPostgres)(
    'and a rival’s request at the same moment never both get the flat',
    async () => {
      for (let round = 0; round < 8; round++) {
        const { opened, listing, rival } = await lapsed()
        const [, answer] = await Promise.all([
          attempt(opened),
          tryHold(rival, listing),
          server.runJobs()
        ])
        await pass(0)
        expect([
          [201, 'failed', RETURNED],
          [409, 'confirmed', KEPT]
        ]).toContainEqual([answer.status, (await opened.read()).status, await ledger(opened)])
      }
    }
  )

  it('is refunded, whenever it comes, if the tenant cancels', async () => {
    const { listing, owner, tenant } = await scene()
    const opened = await order(tenant, listing)
    await Promise.all([finish(opened), tenant.post(`/bookings/${opened.id}/cancel`)])
    await pass(0)
    expect([(await opened.read()).status, await ledger(opened)]).toEqual(['cancelled', RETURNED])
    expect(await incomeOf(owner)).toEqual({})
  })
})

describe('when Razorpay misbehaves', () => {
  it('takes events in any order and any number of times', async () => {
    const { listing, owner, tenant } = await scene()
    faults().holdsEvents = true
    const opened = await order(tenant, listing)
    await attempt(opened, 'failure')
    await attempt(opened, 'success')
    const [failed, captured] = faults().heldEvents
    for (const event of [captured, failed, captured]) await deliver(event)
    expect(await opened.read()).toMatchObject({
      status: 'confirmed',
      payments: [{ status: 'paid' }]
    })
    expect((await owner.get('/notifications')).items).toHaveLength(1)

    await tenant.post(`/bookings/${opened.id}/cancel`)
    await pass(0)
    for (const event of faults().heldEvents.toReversed()) await deliver(event)
    expect(await opened.read()).toMatchObject({
      status: 'cancelled',
      payments: [{ status: 'refunded' }]
    })
    expect(await ledger(opened)).toEqual(RETURNED)
  })

  it('keeps the hold when it is down or slow, and pays once it is back', async () => {
    const { listing, tenant } = await scene()
    const { id } = await hold(tenant, listing)
    const pay = () => tenant.try.post(`/bookings/${id}/pay`)
    faults().api = 'down'
    for (const { status, body } of [await pay(), await whileSlow(pay)]) {
      expect([status, body.error.code]).toEqual([503, 'payments_unavailable'])
    }
    await finish((await pay()).body)
    expect(await tenant.get(`/bookings/${id}`)).toMatchObject({
      status: 'confirmed',
      payments: [{ status: 'paid' }]
    })
  })

  it('opens no second order while it cannot say what became of the first', async () => {
    const { listing, tenant } = await scene()
    const opened = await order(tenant, listing)
    Object.assign(faults(), { holdsEvents: true, api: 'down' })
    await attempt(opened)
    await tenant.post(`/bookings/${opened.id}/pay/cancel`)
    const retry = async () => (await tenant.try.post(`/bookings/${opened.id}/pay`)).body.error.code

    expect(await retry()).toBe('payments_unavailable')
    faults().api = 'up'
    expect(await retry()).toBe('already_paid')
  })

  it.each([MINUTE, 3 * DAY])(
    'finds a payment made after %i ms of which nothing was heard',
    async (delay) => {
      const { listing, tenant } = await scene()
      faults().holdsEvents = true
      const opened = await order(tenant, listing)
      await pass(delay)
      await attempt(opened)
      await pass(Math.min(delay, 6 * HOUR))
      expect((await opened.read()).status).toBe('confirmed')
    }
  )
})

describe('a refund', () => {
  async function cancelled(change) {
    const { listing, tenant } = await scene()
    const booking = await book(tenant, listing)
    Object.assign(faults(), change)
    await tenant.post(`/bookings/${booking.id}/cancel`)
    const state = async () => (await booking.read()).payments[0].refundStatus
    const [payment] = await childrenOf(server.ctx, booking.providerOrderId)
    return { booking, tenant, state, payment }
  }

  it('waits out an outage, during which the account cannot be deleted', async () => {
    const { booking, tenant, state } = await cancelled({ api: 'down' })
    await pass(0)
    expect(await state()).toBe('requested')
    expect((await tenant.try.delete('/me')).body.error.message).toContain(
      'A refund is still on its way'
    )
    await whileSlow(() => pass(MINUTE))
    await pass(MINUTE)
    expect([await state(), await ledger(booking)]).toEqual(['processed', RETURNED])
  })

  it('is followed until it is processed, though no webhook says so', async () => {
    const { booking, state, payment } = await cancelled({
      refundStatus: 'pending',
      holdsEvents: true
    })
    await pass(0)
    await pass(HOUR)
    expect(await state()).toBe('pending')
    const [refund] = await childrenOf(server.ctx, payment.id)
    await changeEntity(server.ctx, refund, { status: 'processed' })
    await pass(HOUR)
    expect([await state(), await ledger(booking)]).toEqual(['processed', RETURNED])
  })

  it('shows as failed when the bank returns it, and is sent again the next day', async () => {
    const { booking, state, payment } = await cancelled({ refundStatus: 'pending' })
    await pass(0)
    const [refund] = await childrenOf(server.ctx, payment.id)
    await emitEvent(server.ctx, await changeEntity(server.ctx, refund, { status: 'failed' }))
    await pass(0)
    expect(await state()).toBe('failed')
    faults().refundStatus = 'processed'
    await pass(DAY)
    expect([await state(), await ledger(booking)]).toEqual(['processed', RETURNED])
  })

  it('asks only for what was not refunded by hand', async () => {
    const { booking, state, payment } = await cancelled({})
    await createRefund(server.ctx, payment.id, { amount: rupees(5_000) })
    await pass(0)
    expect([await state(), (await ledger(booking)).refunded]).toEqual([
      'processed',
      [rupees(40_000), rupees(5_000)]
    ])
  })
})
