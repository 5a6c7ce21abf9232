import fc from 'fast-check'
import { expect, it } from 'vitest'

import { overlap } from '@/contract/bookings/stays'
import { rupees } from '@/contract/money'
import { addDays, DAY, dayOf, instantAt, MINUTE, monthOf, SECOND } from '@/contract/time'

import { childrenOf } from '../../demo/razorpay/store'
import { useBookings } from '../../testing/payments'
import { TEST_START } from '../../testing/use-server'

const { server, faults, scene, tryHold, finish, attempt, book, pass, deliver, incomeOf } =
  useBookings()

const TOTAL = rupees(45_000)

it('counts a payment in the month it was paid and its refund in the month it was made', async () => {
  const { listing, owner, tenant } = await scene()
  server.clock.set(instantAt('2027-03-31', '23:59'))
  const { id } = await book(tenant, listing, { startDate: '2027-05-01' })
  server.clock.set(instantAt('2027-04-01'))
  await tenant.post(`/bookings/${id}/cancel`)
  await pass(0)

  const { items } = await owner.get('/income')
  expect([items.length, items[0].month]).toEqual([12, '2026-05'])
  expect(items.slice(-2)).toEqual([
    { month: '2027-03', amount: TOTAL, deposits: rupees(30_000), refunded: 0 },
    { month: '2027-04', amount: -TOTAL, deposits: -rupees(30_000), refunded: TOTAL }
  ])
  expect((await owner.get('/income/2027-04')).items).toMatchObject([
    { kind: 'refund', amount: -TOTAL, bookingId: id, tenantName: tenant.name }
  ])
  const other = await server.person('owner')
  expect([await incomeOf(other), (await other.get('/income/2027-04')).items]).toEqual([{}, []])

  server.clock.set(instantAt('2028-03-01'))
  expect(await incomeOf(owner)).toEqual({ '2027-04': -TOTAL })
})

it('pages through a month’s payments and refunds, though all share one instant', async () => {
  const { listing, owner, tenant, rival } = await scene()
  await tenant.post(`/bookings/${(await book(tenant, listing)).id}/cancel`)
  await book(rival, listing)
  await pass(0)
  const entries = []
  for (let cursor = ''; cursor !== null;) {
    const page = await owner.get(`/income/2027-01?limit=1&cursor=${cursor}`)
    entries.push(...page.items)
    cursor = page.nextCursor
  }
  expect(entries.map(({ amount }) => amount).sort()).toEqual([-TOTAL, TOTAL, TOTAL])
  expect(new Set(entries.map(({ id }) => id)).size).toBe(3)
})

const BEDS = 2
const some = fc.nat(20)
const move = fc.oneof(
  { weight: 4, arbitrary: fc.record({ do: fc.constant('order'), some, days: fc.nat(50) }) },
  {
    weight: 5,
    arbitrary: fc.record({ do: fc.constantFrom('pay', 'pay', 'payUnheard', 'fail'), some })
  },
  {
    weight: 3,
    arbitrary: fc.record({ do: fc.constantFrom('cancel', 'cancel', 'retry', 'hear'), some })
  },
  {
    weight: 2,
    arbitrary: fc.record({ do: fc.constant('wait'), for: fc.constantFrom(16 * MINUTE, 13 * DAY) })
  }
)

it('keeps income at paid minus refunded, and no bed held twice, whatever happens', async () => {
  const seen = { kept: 0, refunded: 0, stray: 0 }
  const history = fc.array(move, { minLength: 30, maxLength: 30 })

  await fc.assert(
    fc.asyncProperty(history, async (moves) => {
      server.clock.set(TEST_START)
      Object.assign(faults(), { holdsEvents: true, heldEvents: [] })
      const { listing, owner, tenant, rival } = await scene({ type: 'pg', bedrooms: BEDS })
      const tenants = [tenant, rival, await server.person('tenant')]
      const orders = []
      const bookingsNow = async (query = '') =>
        (await owner.get(`/bookings?limit=100&${query}`)).items
      async function open(person, id) {
        const { status, body } = await person.try.post(`/bookings/${id}/pay`)
        expect([200, 409]).toContain(status)
        if (status === 200) orders.unshift({ ...body, person, id, openedAt: server.clock.now() })
      }

      for (const step of moves) {
        const chosen = orders[step.some % Math.min(orders.length, 3)]
        // A bank gives up on an order after three days.
        const isPayable = server.clock.now() - chosen?.openedAt < 3 * DAY
        const event = faults().heldEvents.at(-1 - (step.some % 4))
        if (step.do === 'order') {
          const person = tenants[step.some % 3]
          const startDate = addDays(dayOf(server.clock.now()), step.days)
          const { status, body } = await tryHold(person, listing, { startDate })
          expect([201, 409]).toContain(status)
          if (status === 201) await open(person, body.id)
        } else if (step.do === 'wait') await pass(step.for)
        else if (step.do === 'hear' && event) await deliver(event)
        else if (step.do === 'pay' && isPayable) await finish(chosen)
        else if (step.do === 'fail' && isPayable) await finish(chosen, 'failure')
        else if (step.do === 'payUnheard' && isPayable) await attempt(chosen)
        else if (step.do === 'retry' && chosen) await open(chosen.person, chosen.id)
        else if (step.do === 'cancel' && chosen)
          await chosen.person.try.post(`/bookings/${chosen.id}/cancel`)

        const live = (await bookingsNow()).filter(
          ({ status, holdExpiresAt }) => holdExpiresAt || !['failed', 'cancelled'].includes(status)
        )
        for (const { startDate } of live) {
          const present = live.filter((each) => overlap(each, { startDate, endDate: startDate }))
          expect(present.length).toBeLessThanOrEqual(BEDS)
        }
      }
      await pass(5 * DAY)

      // The expected figures come from Razorpay's books, not from our own payment rows.
      const expected = {}
      for (const booking of await bookingsNow()) {
        let kept = 0
        for (const providerOrderId of new Set(
          booking.payments.map((each) => each.providerOrderId)
        )) {
          for (const payment of (await childrenOf(server.ctx, providerOrderId)).filter(
            (each) => each.captured
          )) {
            const refunds = await childrenOf(server.ctx, payment.id)
            kept += refunds.reduce((left, { amount }) => left - amount, payment.amount)
            const ours = booking.payments.find((each) => each.providerPaymentId === payment.id)
            seen[!ours.isIncome ? 'stray' : refunds.length ? 'refunded' : 'kept']++
            for (const { entity, amount, created_at } of ours.isIncome
              ? [payment, ...refunds]
              : []) {
              const month = monthOf(created_at * SECOND)
              expected[month] = (expected[month] ?? 0) + (entity === 'refund' ? -amount : amount)
            }
          }
        }
        expect(kept).toBe(['failed', 'cancelled'].includes(booking.status) ? 0 : booking.total)
      }
      expect(await incomeOf(owner)).toEqual(
        Object.fromEntries(Object.entries(expected).filter(([, amount]) => amount))
      )
    }),
    { numRuns: 8, endOnFailure: true }
  )
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(0)
})
