import { beforeEach, vi } from 'vitest'

import { faultsOf, noFaults } from '../demo/razorpay/faults'
import { childrenOf } from '../demo/razorpay/store'
import { deliverEvent } from '../demo/razorpay/webhooks'
import { addListing } from './listings'
import { useServer } from './use-server'

export const FEBRUARY = { startDate: '2027-02-01', unit: 'month', quantity: 1 }

/** A server with a working simulator and no jobs left over, and the steps of a booking. */
export function useBookings() {
  const server = useServer()
  const faults = () => faultsOf(server.ctx)
  beforeEach(async () => {
    Object.assign(faults(), noFaults())
    await server.ctx.db.execute(`delete from jobs where kind like 'payments.%'`)
    await server.ctx.db.execute(
      `update jobs set run_at = '2000-01-01' where kind like 'bookings.%'`
    )
  })

  /** An owner, a ₹15,000 flat with a ₹30,000 deposit, and two tenants. */
  async function scene(fields = {}) {
    const owner = await server.person('owner')
    const listing = await addListing(server, owner, fields)
    const [tenant, rival] = [await server.person('tenant'), await server.person('tenant')]
    return { owner, listing, tenant, rival }
  }

  const tryHold = (tenant, listing, stay = {}) =>
    tenant.try.post('/bookings', { propertyId: listing.id, ...FEBRUARY, ...stay })
  const hold = (tenant, listing, stay = {}) =>
    tenant.post('/bookings', { propertyId: listing.id, ...FEBRUARY, ...stay })

  /** A held booking with an open order. */
  async function order(tenant, listing, stay = {}) {
    const { id } = await hold(tenant, listing, stay)
    const opened = await tenant.post(`/bookings/${id}/pay`)
    return { id, ...opened, read: () => tenant.get(`/bookings/${id}`) }
  }

  /** The whole checkout: the attempt, its webhook and the callback. */
  const finish = ({ providerOrderId }, outcome = 'success') =>
    server.anonymous.post(`/demo/payments/${providerOrderId}`, { outcome })

  /** The attempt and its webhook, with no callback. Gives the fields that the callback would post. */
  const attempt = ({ providerOrderId }, outcome = 'success') =>
    server.anonymous.post(`/demo/razorpay/checkout/${providerOrderId}`, { outcome })

  async function book(tenant, listing, stay = {}) {
    const opened = await order(tenant, listing, stay)
    await finish(opened)
    return opened
  }

  /** What Razorpay has taken on these orders, and every refund that it has made of that. */
  async function ledger(...orders) {
    const entries = { captured: [], refunded: [] }
    for (const { providerOrderId } of orders) {
      for (const payment of await childrenOf(server.ctx, providerOrderId)) {
        if (payment.captured) entries.captured.push(payment.amount)
        const refunds = await childrenOf(server.ctx, payment.id)
        for (const { status, amount } of refunds)
          if (status !== 'failed') entries.refunded.push(amount)
      }
    }
    return entries
  }

  /** Runs `work` while Razorpay does what it is asked and never answers, without the real wait. */
  async function whileSlow(work) {
    const timeout = vi.spyOn(AbortSignal, 'timeout').mockImplementation(() => {
      const controller = new AbortController()
      faults().onStall = () => controller.abort()
      return controller.signal
    })
    faults().api = 'slow'
    try {
      return await work()
    } finally {
      faults().api = 'up'
      timeout.mockRestore()
    }
  }

  async function pass(milliseconds) {
    server.clock.advance(milliseconds)
    await server.runJobs()
  }

  const deliver = (event) => deliverEvent(server.ctx, event)
  const incomeOf = async (owner) =>
    Object.fromEntries(
      (await owner.get('/income')).items.flatMap(({ month, amount }) =>
        amount ? [[month, amount]] : []
      )
    )

  return {
    ...{ server, faults, scene, tryHold, hold, order, finish, attempt, book },
    ...{ ledger, whileSlow, pass, deliver, incomeOf }
  }
}
