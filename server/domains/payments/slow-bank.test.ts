import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { rupees } from '@/contract/money'
import { HOUR, MINUTE, SECOND } from '@/contract/time'

import { useBookings } from '../../testing/payments'

const steps = useBookings()
const { server, faults, scene, tryHold, hold, order, finish, attempt, ledger, pass, deliver } =
  steps

const PAID_ONCE = { captured: [rupees(45_000)], refunded: [] }
const WAITING = { paymentStatus: 'created', payments: [{ awaitsBank: true, failureReason: null }] }

const codeOf = async (answer) => (await answer).body.error?.code
const retry = (tenant, { id }) => tenant.try.post(`/bookings/${id}/pay`)

describe('a payment that is still with the bank', () => {
  it.each([false, true])(
    'is waited for, and never paid twice (webhooks lost: %s)',
    async (holdsEvents) => {
      const { listing, tenant } = await scene()
      faults().holdsEvents = holdsEvents
      const opened = await order(tenant, listing)
      await finish(opened, 'slow')
      expect(await tenant.post(`/bookings/${opened.id}/pay/cancel`)).toMatchObject({
        status: 'pending_payment',
        ...WAITING
      })
      expect(await codeOf(retry(tenant, opened))).toBe('payment_in_progress')
      expect(await codeOf(tryHold(tenant, listing, { startDate: '2027-05-01' }))).toBe(
        'payment_in_progress'
      )
      expect(await (await fetch(opened.checkoutUrl)).text()).toContain('Checking your payment')

      await pass(MINUTE)
      await pass(MINUTE)
      expect(await opened.read()).toMatchObject({
        status: 'confirmed',
        payments: [{ awaitsBank: false }]
      })
      expect(await ledger(opened)).toEqual(PAID_ONCE)
    }
  )

  it('is found though the sheet closed while Razorpay was down', async () => {
    const { listing, tenant } = await scene()
    const opened = await order(tenant, listing)
    await attempt(opened, 'slow')
    faults().api = 'down'
    expect((await tenant.post(`/bookings/${opened.id}/pay/cancel`)).status).toBe('failed')
    faults().api = 'up'
    await pass(20 * SECOND)
    expect(await opened.read()).toMatchObject({ status: 'pending_payment', ...WAITING })
  })

  it('is found before a new booking of the same dates is charged', async () => {
    const { listing, tenant } = await scene()
    await attempt(await order(tenant, listing), 'slow')
    expect(await codeOf(retry(tenant, await hold(tenant, listing)))).toBe('payment_in_progress')
  })

  it('is still waited for after the hold ends, and then confirms', async () => {
    const { listing, owner, tenant } = await scene()
    const opened = await order(tenant, listing)
    server.clock.advance(14.5 * MINUTE)
    await finish(opened, 'slow')
    await pass(45 * SECOND)
    expect(await opened.read()).toMatchObject({ status: 'failed', holdExpiresAt: null, ...WAITING })
    expect(await codeOf(tryHold(tenant, listing))).toBe('payment_in_progress')
    for (const person of [tenant, owner])
      await expect(person.delete('/me')).rejects.toThrow('A bank is still confirming')
    await pass(MINUTE)
    expect((await opened.read()).status).toBe('confirmed')
  })

  it('keeps no one waiting who cancels the booking, and is then refunded', async () => {
    const { listing, tenant } = await scene()
    const opened = await order(tenant, listing)
    await finish(opened, 'slow')
    await tenant.post(`/bookings/${opened.id}/cancel`)
    await finish(await order(tenant, listing))
    await pass(MINUTE)
    expect((await ledger(opened)).refunded).toEqual(PAID_ONCE.captured)
  })
})

describe('a bank that is silent for ten minutes and then pays', () => {
  async function timedOut() {
    const { listing, tenant } = await scene()
    const opened = await order(tenant, listing)
    await finish(opened, 'late')
    await pass(9 * MINUTE)
    expect(await opened.read()).toMatchObject(WAITING)
    await pass(MINUTE)
    expect(await opened.read()).toMatchObject({
      status: 'failed',
      payments: [{ awaitsBank: false, failureReason: 'Your bank did not answer in time.' }]
    })
    return { tenant, opened }
  }

  it('confirms the booking', async () => {
    const { opened } = await timedOut()
    await pass(10 * MINUTE)
    expect([(await opened.read()).status, await ledger(opened)]).toEqual(['confirmed', PAID_ONCE])
  })

  it('takes nothing from a tenant who has paid again on the same order', async () => {
    const { tenant, opened } = await timedOut()
    await finish((await retry(tenant, opened)).body)
    await pass(10 * MINUTE)
    expect((await opened.read()).payments).toMatchObject([{ status: 'paid', refundStatus: null }])
    expect(await ledger(opened)).toEqual(PAID_ONCE)
  })
})

it('does not fail a retry, or end a wait, on old news of an earlier failure', async () => {
  const { listing, tenant } = await scene()
  faults().holdsEvents = true
  const opened = await order(tenant, listing)
  await finish(opened, 'failure')
  const [failure] = faults().heldEvents
  await retry(tenant, opened)
  await deliver(failure)
  await pass(MINUTE)
  expect(await opened.read()).toMatchObject({
    status: 'pending_payment',
    payments: [{ awaitsBank: false }]
  })

  await finish(opened, 'slow')
  await deliver(failure)
  expect(await opened.read()).toMatchObject(WAITING)
})

it('uses one order and keeps one payment at most, whatever tenant and bank do', async () => {
  const outcome = fc.constantFrom('success', 'failure', 'slow', 'late', 'cancel')
  const move = fc.record({
    outcome,
    callsBack: fc.boolean(),
    losesEvents: fc.boolean(),
    minutes: fc.nat(11)
  })
  await fc.assert(
    fc.asyncProperty(fc.array(move, { minLength: 1, maxLength: 4 }), async (moves) => {
      const { listing, tenant } = await scene()
      const opened = await order(tenant, listing)
      for (const { outcome, callsBack, losesEvents, minutes } of moves) {
        faults().holdsEvents = losesEvents
        const { status, body } = await retry(tenant, opened)
        if (status === 200) {
          expect(body.providerOrderId).toBe(opened.providerOrderId)
          await (callsBack ? finish : attempt)(body, outcome)
        }
        await pass(minutes * MINUTE)
      }
      for (const wait of [HOUR, 6 * HOUR]) await pass(wait)

      const { status, payments } = await opened.read()
      const expected = status === 'confirmed' ? PAID_ONCE : { captured: [], refunded: [] }
      expect(await ledger(opened)).toEqual(expected)
      expect(payments).toMatchObject([{ awaitsBank: false }])
    }),
    { numRuns: 15 }
  )
})
