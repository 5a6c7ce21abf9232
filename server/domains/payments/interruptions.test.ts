import { afterEach, expect, it, vi } from 'vitest'

import { rupees } from '@/contract/money'
import { HOUR, MINUTE } from '@/contract/time'

import { useBookings } from '../../testing/payments'

const { server, faults, scene, hold, finish, ledger, pass, incomeOf } = useBookings()

const TOTAL = rupees(45_000)

afterEach(() => vi.restoreAllMocks())

/**
 * A step is a transaction or a call to Razorpay. From the `nth` edge of a step on, none works: to
 * the database and to Razorpay, that is a server that has died there.
 */
function dieAtEdge(nth) {
  const { database } = server.ctx
  const [transaction, realFetch] = [database.transaction, fetch]
  let edges = 0
  function edge() {
    if (++edges >= nth) throw new Error('The server died')
  }
  async function step(work) {
    edge()
    const result = await work()
    edge()
    return result
  }
  const spies = [
    vi.spyOn(database, 'transaction').mockImplementation((work) => step(() => transaction(work))),
    vi
      .spyOn(globalThis, 'fetch')
      .mockImplementation((url, init) =>
        String(url).includes('/razorpay/v1/')
          ? step(() => realFetch(url, init))
          : realFetch(url, init)
      )
  ]
  return {
    hasDied: () => edges >= nth,
    restart: () => spies.forEach((spy) => spy.mockRestore())
  }
}

/** Runs `journey` once for each edge, dying there, until it runs through. Gives the count. */
async function atEveryEdge(journey) {
  server.ctx.log.level = 'silent'
  for (let nth = 1; ; nth++) {
    let died
    await journey(async (work) => {
      const life = dieAtEdge(nth)
      await work().catch((error) => {
        if (!life.hasDied()) throw error
      })
      died = life.hasDied()
      life.restart()
    })
    if (!died) return nth - 1
  }
}

it('charges once and confirms, wherever the server dies while a tenant pays', async () => {
  faults().holdsEvents = true
  const edges = await atEveryEdge(async (interrupted) => {
    const { listing, owner, tenant } = await scene()
    const { id } = await hold(tenant, listing)
    const orders = new Map()
    async function pay() {
      const { status, body } = await tenant.try.post(`/bookings/${id}/pay`)
      if (status !== 200) return
      orders.set(body.providerOrderId, body)
      await finish(body)
    }
    await interrupted(pay)
    await pay()

    expect((await tenant.get(`/bookings/${id}`)).status).toBe('confirmed')
    expect(await ledger(...orders.values())).toEqual({ captured: [TOTAL], refunded: [] })
    expect(await incomeOf(owner)).toEqual({ '2027-01': TOTAL })
  })
  expect(edges).toBeGreaterThanOrEqual(10)
})

it('keeps no money without a booking, wherever it dies, though the tenant never returns', async () => {
  faults().holdsEvents = true
  const edges = await atEveryEdge(async (interrupted) => {
    const { listing, tenant, rival } = await scene()
    const { id } = await hold(tenant, listing)
    const opened = await tenant.post(`/bookings/${id}/pay`)
    server.clock.advance(16 * MINUTE)
    await server.runJobs()
    await hold(rival, listing)
    await interrupted(() => finish(opened).then(() => server.runJobs()))
    await pass(10 * MINUTE)

    const { captured, refunded } = await ledger(opened)
    expect(refunded).toEqual(captured)
    const { status, paymentStatus } = await tenant.get(`/bookings/${id}`)
    expect([status, paymentStatus]).toEqual(['failed', captured.length ? 'refunded' : 'failed'])
  })
  expect(edges).toBeGreaterThanOrEqual(12)
})

it('refunds once, wherever it dies while a tenant cancels', async () => {
  faults().holdsEvents = true
  const edges = await atEveryEdge(async (interrupted) => {
    const { listing, owner, tenant } = await scene()
    const { id } = await hold(tenant, listing)
    const opened = await tenant.post(`/bookings/${id}/pay`)
    await finish(opened)
    await server.runJobs()
    const cancel = () => tenant.try.post(`/bookings/${id}/cancel`)
    await interrupted(() => cancel().then(() => server.runJobs()))
    await cancel()
    await pass(HOUR)

    expect((await tenant.get(`/bookings/${id}`)).paymentStatus).toBe('refunded')
    expect(await ledger(opened)).toEqual({ captured: [TOTAL], refunded: [TOTAL] })
    expect(await incomeOf(owner)).toEqual({})
  })
  expect(edges).toBeGreaterThanOrEqual(8)
})
