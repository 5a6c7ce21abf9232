import { expect, it } from 'vitest'

import { addDays, dayOf } from '@/contract/time'
import { WORKERS } from '@/server/jobs/runner'
import { inboxOf, LEAK } from '@/server/testing/tickets'

import { publishFlat } from './real-mode'
import { never, serverWithBucket, startService } from './stand-ins'

const order = { id: 'order_1', amount: 4_500_000, status: 'created', created_at: 1_800_000_000 }
const working = ({ method }) => [200, JSON.stringify(method === 'POST' ? order : { items: [] })]
const failing = (status, description) => () => [status, JSON.stringify({ error: { description } })]

it('keeps the hold when Razorpay refuses, fails or hangs, and runs other jobs meanwhile', async () => {
  const razorpay = await startService(working)
  const { server, rows, makeDue, person, owner } = await serverWithBucket({
    RAZORPAY_API_URL: razorpay.url
  })
  const [tenant, { id: propertyId }] = [await person('tenant'), await publishFlat(owner)]
  const stay = { propertyId, startDate: addDays(dayOf(Date.now()), 30), unit: 'month', quantity: 1 }
  const booking = await tenant.post('/bookings', stay)
  await owner.post('/tickets', { propertyId, ...LEAK })

  async function payWhile(answer) {
    razorpay.answer = answer
    const { status, body, headers } = await tenant.try.post(`/bookings/${booking.id}/pay`)
    return [status, body.error?.code, headers.get('retry-after')]
  }
  const unavailable = [503, 'payments_unavailable', '5']
  expect(await payWhile(failing(400, 'Not activated'))).toEqual([409, 'payment_refused', null])
  expect(await payWhile(failing(401, 'Authentication failed'))).toEqual(unavailable)
  expect(await payWhile(failing(500, 'Server error'))).toEqual(unavailable)
  expect(await payWhile(() => [200, '<html>Maintenance</html>'])).toEqual(unavailable)
  expect(await payWhile(never)).toEqual(unavailable)
  expect((await tenant.get(`/bookings/${booking.id}`)).status).toBe('pending_payment')
  expect(await payWhile(working)).toEqual([200, undefined, null])

  let calls = 0
  razorpay.answer = () => ++calls && never()
  await rows(`
    insert into jobs (kind, payload, run_at)
    select kind, payload, '1999-01-01' from jobs, generate_series(1, 40)
    where kind = 'payments.reconcile'`)
  await expect.poll(() => razorpay.open).toBe(WORKERS.razorpay)
  await rows(`update tickets set due_at = now() - interval '1 minute'`)
  await makeDue('tickets.flag-overdue')

  const kinds = async () => (await inboxOf(owner)).map(({ kind }) => kind)
  await expect.poll(kinds).toContain('ticket.overdue')
  expect(calls).toBeLessThan(20)
  await server.stop('SIGKILL')
})
