import { createHmac } from 'node:crypto'

import { describe, expect, it } from 'vitest'

import { rupees } from '@/contract/money'
import { MINUTE } from '@/contract/time'

import { razorpaySettings } from '../../gateways/payment'
import { useBookings } from '../../testing/payments'

const { server, faults, scene, tryHold, hold, order, finish, attempt, ledger, incomeOf } =
  useBookings()

const hmac = (secret, text) => createHmac('sha256', secret).update(text).digest('hex')
const callBack = ({ checkoutUrl }, fields) =>
  fetch(checkoutUrl.replace('/checkout', '/callback'), {
    method: 'POST',
    body: new URLSearchParams(fields)
  })

describe('paying', () => {
  it('confirms the booking and adds to the month’s income', async () => {
    const { listing, owner, tenant } = await scene()
    const opened = await order(tenant, listing)
    expect(await incomeOf(owner)).toEqual({})
    await finish(opened)

    expect(await opened.read()).toMatchObject({
      status: 'confirmed',
      holdExpiresAt: null,
      paymentStatus: 'paid',
      payments: [
        { amount: rupees(45_000), currency: 'INR', providerOrderId: opened.providerOrderId }
      ]
    })
    expect(await incomeOf(owner)).toEqual({ '2027-01': rupees(45_000) })
    expect((await tenant.try.post(`/bookings/${opened.id}/pay`)).body.error.code).toBe(
      'already_paid'
    )
  })

  it.each([
    ['failure', 'Your bank declined the payment.'],
    ['cancel', 'The payment was cancelled.']
  ])(
    'shows a %s as failed at once, and keeps the dates for the 15 minutes',
    async (outcome, failureReason) => {
      const { listing, tenant, rival } = await scene()
      const opened = await order(tenant, listing)
      await finish(opened, outcome)
      expect(await opened.read()).toMatchObject({
        status: 'failed',
        payments: [{ status: 'failed', failureReason }]
      })

      server.clock.advance(14 * MINUTE)
      expect((await tryHold(rival, listing)).status).toBe(409)
      server.clock.advance(MINUTE)
      expect((await tryHold(rival, listing)).status).toBe(201)
    }
  )

  it('retries on the same order, without extending the hold', async () => {
    const { listing, tenant } = await scene()
    const first = await order(tenant, listing)
    await tenant.post(`/bookings/${first.id}/pay/cancel`)
    server.clock.advance(10 * MINUTE)
    const second = await tenant.post(`/bookings/${first.id}/pay`)

    expect(second.providerOrderId).toBe(first.providerOrderId)
    expect(await first.read()).toMatchObject({
      status: 'pending_payment',
      holdExpiresAt: '2027-01-06T04:45:00.000Z'
    })
    await finish(second)
    expect(await first.read()).toMatchObject({
      status: 'confirmed',
      payments: [{ status: 'paid' }]
    })
  })

  it('gives simultaneous taps one order', async () => {
    const { listing, tenant } = await scene()
    const { id } = await hold(tenant, listing)
    const opened = await Promise.all([1, 2, 3, 4].map(() => tenant.post(`/bookings/${id}/pay`)))
    expect(new Set(opened.map(({ providerOrderId }) => providerOrderId)).size).toBe(1)
  })

  it('stops after ten attempts', async () => {
    const { listing, tenant } = await scene()
    const { id } = await hold(tenant, listing)
    for (let count = 0; count < 10; count++)
      await attempt(await tenant.post(`/bookings/${id}/pay`), 'failure')
    expect((await tenant.try.post(`/bookings/${id}/pay`)).body.error.code).toBe('too_many_attempts')
  })

  it('explains a total that Razorpay will not take', async () => {
    const { listing, tenant } = await scene()
    faults().maxAmount = rupees(40_000)
    const { status, body } = await tenant.try.post(
      `/bookings/${(await hold(tenant, listing)).id}/pay`
    )
    expect([status, body.error.message]).toEqual([
      409,
      expect.stringContaining('more than Razorpay takes in one payment')
    ])
  })
})

describe('the checkout page', () => {
  it('redirects to the callback, keeps a title as text and holds no secret', async () => {
    const { listing, tenant } = await scene({ title: '</script><b>Flat' })
    const { checkoutUrl, providerOrderId } = await order(tenant, listing)
    const response = await fetch(checkoutUrl)
    const html = await response.text()

    expect(JSON.parse(html.match(/const options = (.*)/)[1])).toMatchObject({
      order_id: providerOrderId,
      amount: rupees(45_000),
      description: '</script><b>Flat',
      callback_url: checkoutUrl.replace('/checkout', '/callback'),
      redirect: true,
      webview_intent: true,
      timeout: 900
    })
    const { keySecret, webhookSecret } = razorpaySettings(server.ctx)
    for (const text of ['<b>', keySecret, webhookSecret]) expect(html).not.toContain(text)
    expect(response.headers.get('content-security-policy')).toContain("frame-ancestors 'self'")
    // Razorpay checks which site opened it, but must not learn the signed address.
    expect(response.headers.get('referrer-policy')).toBe('strict-origin')
  })

  it('opens only with its signature, and only while the dates are held', async () => {
    const { listing, tenant } = await scene()
    const { checkoutUrl } = await order(tenant, listing)
    expect((await fetch(`${checkoutUrl}x`)).status).toBe(404)
    server.clock.advance(15 * MINUTE)
    expect(await (await fetch(checkoutUrl)).text()).toContain('This payment is closed')
  })
})

describe('proof of payment', () => {
  it('takes the callback alone when no webhook comes', async () => {
    const { listing, tenant } = await scene()
    faults().holdsEvents = true
    const opened = await order(tenant, listing)
    const fields = await attempt(opened)
    expect((await opened.read()).status).toBe('pending_payment')
    expect(await (await callBack(opened, fields)).text()).toContain('Payment received')
    expect((await opened.read()).status).toBe('confirmed')
  })

  it('refuses a callback signed for another order, and a signed one with nothing captured', async () => {
    const { listing, tenant, rival } = await scene()
    const other = await attempt(await order(rival, listing, { startDate: '2027-06-01' }))
    const opened = await order(tenant, listing)
    expect((await callBack(opened, other)).status).toBe(400)

    const signature = hmac(
      razorpaySettings(server.ctx).keySecret,
      `${opened.providerOrderId}|pay_unknown`
    )
    const page = await callBack(opened, {
      razorpay_payment_id: 'pay_unknown',
      razorpay_signature: signature
    })
    expect(await page.text()).toContain('Checking your payment')
    expect((await opened.read()).status).toBe('pending_payment')
  })

  it('checks a webhook’s signature over its exact bytes', async () => {
    const { listing, tenant } = await scene()
    faults().holdsEvents = true
    const opened = await order(tenant, listing)
    await attempt(opened)
    const compact = faults().heldEvents[0]
    const spaced = JSON.stringify(JSON.parse(compact), null, 2)
    const { keySecret, webhookSecret } = razorpaySettings(server.ctx)
    const send = async (body, signature) => {
      const headers = { 'content-type': 'application/json', 'x-razorpay-signature': signature }
      return (await fetch(`${server.url}/webhooks/razorpay`, { method: 'POST', body, headers }))
        .status
    }

    for (const signature of ['', 'ab', hmac(keySecret, spaced), hmac(webhookSecret, compact)]) {
      expect(await send(spaced, signature)).toBe(400)
    }
    expect((await opened.read()).status).toBe('pending_payment')
    expect(await send(spaced, hmac(webhookSecret, spaced))).toBe(200)
    expect((await opened.read()).status).toBe('confirmed')

    const unknown = '{"event":"settlement.processed","payload":{}}'
    expect(await send(unknown, hmac(webhookSecret, unknown))).toBe(200)
  })

  it('believes Razorpay, not the closed sheet, when the money has already left', async () => {
    const { listing, tenant } = await scene()
    faults().holdsEvents = true
    const opened = await order(tenant, listing)
    await attempt(opened)
    expect((await tenant.post(`/bookings/${opened.id}/pay/cancel`)).status).toBe('confirmed')
    expect(await ledger(opened)).toEqual({ captured: [rupees(45_000)], refunded: [] })
  })
})
