import { beforeEach, expect, it, vi } from 'vitest'

import { DAY } from '@/contract/time'

import { SmsRefused } from '../../gateways/sms/send'
import { createLog } from '../../log'
import { signInCalls } from '../../testing/sign-in'
import { useServer } from '../../testing/use-server'

const codeSender = { makeCode: () => '000000' }
const log = createLog('silent')
const alerts = vi.spyOn(log, 'error')
const server = useServer({ change: () => ({ codeSender, log }) })
const { request, signIn } = signInCalls(server)

beforeEach(async () => {
  Object.assign(codeSender, { send: vi.fn(async () => {}), textBudget: { india: 20, abroad: 20 } })
  alerts.mockClear()
  await server.ctx.db.execute('delete from rate_limits')
})

let numbers = 0
const british = () => `+447400${100_000 + ++numbers}`
const anywhere = (index) => ({ address: `203.0.113.${index}` })

async function countSent(count, contact, from = anywhere) {
  const calls = Array.from({ length: count }, (_, index) => request(contact(), from(index)))
  return (await Promise.all(calls)).filter(({ status }) => status === 200).length
}

it('stops at the budget, keeps its end for known devices, and alerts once at each mark', async () => {
  const { user, deviceKey } = await signIn()
  expect(await countSent(30, server.newPhone)).toBe(17)
  expect((await request(user.phone)).body.error).toEqual({
    code: 'texts_paused',
    message: 'We cannot send texts just now. Try again later. Codes by e-mail still work.',
    retryAfterSeconds: 86_400
  })
  expect(
    await countSent(
      5,
      () => user.phone,
      () => ({ deviceKey })
    )
  ).toBe(2)
  expect(codeSender.send).toHaveBeenCalledTimes(20)
  expect(alerts.mock.calls.toSorted(([one], [other]) => one.sent - other.sent)).toEqual([
    [{ setting: 'SMS_A_DAY', budget: 20, sent: 16 }, 'The SMS budget is nearly spent'],
    [expect.objectContaining({ sent: 18 }), 'The SMS budget is spent, but for known devices'],
    [expect.objectContaining({ sent: 20 }), 'The SMS budget is spent']
  ])

  expect((await request('meera@example.com')).status).toBe(200)
  server.clock.advance(DAY)
  expect((await request(server.newPhone())).status).toBe(200)
})

it('gives foreign numbers a budget of their own, and one /64 only a part of it', async () => {
  expect(await countSent(15, british, (index) => ({ address: `2001:db8::${index}` }))).toBe(10)
  expect(await countSent(15, british)).toBe(8)
  expect(await countSent(30, server.newPhone)).toBe(18)
})

it('says so beside the field when foreign numbers are switched off', async () => {
  codeSender.textBudget.abroad = 0
  expect((await request(british())).body.error.fields).toEqual({
    identifier: 'We can text only Indian mobile numbers.'
  })
})

it('counts the code for a new contact too', async () => {
  const tenant = await server.person('tenant')
  await countSent(18, server.newPhone)
  const { body } = await tenant.try.post('/me/contacts/request', { identifier: server.newPhone() })
  expect(body.error.code).toBe('texts_paused')
})

it.each([
  ['leaves out what the gateway refused', new SmsRefused(), 18],
  ['counts what may have gone out', new Error('No answer'), 13]
])('%s', async (_, failure, left) => {
  codeSender.send.mockRejectedValue(failure)
  expect(await countSent(5, server.newPhone)).toBe(0)
  codeSender.send.mockResolvedValue()
  expect(await countSent(30, server.newPhone)).toBe(left)
})
