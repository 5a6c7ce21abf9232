import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { DAY, MINUTE } from '@/contract/time'

import { sixDigitsOf } from '../../gateways/code-sender'
import { createLog } from '../../log'
import { signInCalls } from '../../testing/sign-in'
import { useServer } from '../../testing/use-server'
import { sendCode } from './codes'

const lastSent = new Map()
let isGatewayDown = false
const codeSender = {
  makeCode: sixDigitsOf,
  async send(to, code) {
    if (isGatewayDown) throw new Error('The gateway is down')
    lastSent.set(to, code)
  }
}
const server = useServer({ change: () => ({ codeSender, log: createLog('silent') }) })
const { request, verify, refresh } = signInCalls(server)

const HOME = { address: '198.51.100.1' }
const stranger = (number) => ({ address: `203.0.113.${number}` })
const guess = (contact, from) =>
  verify(contact, lastSent.get(contact) === '111111' ? '222222' : '111111', from)

async function signIn(contact, from) {
  const asked = await request(contact, from)
  return asked.status === 200 ? verify(contact, lastSent.get(contact), from) : asked
}

async function statusesOf(count, call) {
  const answers = await Promise.all(Array.from({ length: count }, call))
  return answers.map(({ status }) => status).sort()
}

/** Asks and guesses past every limit, over most of an hour. */
async function useUpAllowances(contact, ...guessers) {
  for (let round = 0; round < 3; round++) {
    for (const from of guessers) {
      await statusesOf(round < 2 ? 6 : 1, () => request(contact, from))
      await statusesOf(7, () => guess(contact, from))
    }
    server.clock.advance(15 * MINUTE)
  }
}

describe('the holder of a number still signs in', () => {
  it('after any number of guesses while no code was live, even from their own address', async () => {
    const [phone, shared] = [server.newPhone(), stranger(200)]
    expect(await statusesOf(51, () => guess(phone, shared))).toEqual([...Array(50).fill(400), 429])
    expect((await signIn(phone, shared)).status).toBe(200)
  })

  it('after eight requests from elsewhere, with the code that they were sent first', async () => {
    const phone = server.newPhone()
    await request(phone, HOME)
    const code = lastSent.get(phone)
    const statuses = await statusesOf(40, () => request(phone, stranger(1)))
    expect(statuses).toEqual([...Array(8).fill(200), ...Array(32).fill(429)])

    expect((await request(phone, HOME)).status).toBe(200)
    expect((await verify(phone, code, HOME)).status).toBe(200)
  })

  it('on a new device, after two addresses have done all that they can', async () => {
    const phone = server.newPhone()
    await useUpAllowances(phone, stranger(1), stranger(2))
    expect((await signIn(phone, stranger(1))).status).toBe(429)
    expect((await signIn(phone, HOME)).status).toBe(200)
  })

  it('on a device that has signed in before, whatever strangers do', async () => {
    const phone = server.newPhone()
    const { body: tokens } = await signIn(phone, HOME)
    const { body: foreign } = await signIn(server.newPhone(), HOME)
    await useUpAllowances(phone, stranger(1), stranger(2), stranger(3))

    for (const deviceKey of [undefined, foreign.deviceKey, `x${tokens.deviceKey}`]) {
      expect((await signIn(phone, { ...HOME, deviceKey })).status).toBe(429)
    }
    const { deviceKey } = (await refresh(tokens)).body
    expect((await signIn(phone, { ...stranger(1), deviceKey })).status).toBe(200)
  })

  it('after trying again and again while the gateway was down', async () => {
    const phone = server.newPhone()
    isGatewayDown = true
    for (let tries = 0; tries < 15; tries++) expect((await request(phone, HOME)).status).toBe(503)
    isGatewayDown = false
    expect((await signIn(phone, HOME)).status).toBe(200)
  })
})

it('gives a known device five wrong tries too, from whichever address', async () => {
  const phone = server.newPhone()
  const { deviceKey } = (await signIn(phone, HOME)).body
  await request(phone, HOME)
  const statuses = await statusesOf(6, (_, n) => guess(phone, { ...stranger(n), deviceKey }))
  expect(statuses).toEqual([400, 400, 400, 400, 400, 429])
})

it('makes a new code once the last was used or ran out', async () => {
  const [phone, codes] = [server.newPhone(), new Set()]
  for (let round = 0; round < 6; round++) {
    await request(phone, HOME)
    codes.add(lastSent.get(phone))
    if (round % 2) await verify(phone, lastSent.get(phone), HOME)
    else server.clock.advance(5 * MINUTE)
  }
  expect(codes.size).toBeGreaterThan(4)
})

describe('the odds of guessing a code in any 24 hours', () => {
  // Bursts fall on both sides of a window's end, where the most guesses fit into one day.
  const minutes = fc.uniqueArray(fc.integer({ min: 1, max: 2879 }), { maxLength: 2 })
  const plans = fc.record({ minutes, offset: fc.nat(100) })

  /** The most guesses that were checked against a live code, with the holder signing in between. */
  async function mostGuessesInADay({ minutes, offset }, contactsAttacked, stolenKeys) {
    const phone = server.newPhone()
    const { email } = await server.person('tenant', {
      phone,
      email: `${phone.slice(1)}@example.com`
    })
    const keys = []
    for (let n = 0; n <= stolenKeys; n++) keys.push((await signIn(phone, HOME)).body.deviceKey)
    const [holdersKey, ...stolen] = keys
    const accomplice = await server.person('tenant')
    const start = server.clock.now().getTime()
    const checkedAt = []

    async function attack(contact, burst) {
      const forAccomplice = { identifier: contact, forUserId: accomplice.id }
      for (const use of [{ identifier: contact }, forAccomplice]) {
        await sendCode(server.ctx, use, stranger(burst))
      }
      const guessers = [
        ...Array.from({ length: 6 }, (_, n) => stranger(offset + burst * 6 + n)),
        ...stolen.map((deviceKey) => ({ ...HOME, deviceKey }))
      ]
      for (const from of guessers) {
        const statuses = await statusesOf(6, (_, n) =>
          n % 2 || from.deviceKey
            ? guess(contact, from)
            : accomplice.try.post(
                '/me/contacts/verify',
                { identifier: contact, code: '111111' },
                { 'x-forwarded-for': from.address }
              )
        )
        for (const status of statuses)
          if (status !== 429) checkedAt.push(server.clock.now().getTime())
      }
      await signIn(contact, { ...HOME, deviceKey: holdersKey })
      await signIn(contact, HOME)
    }

    // These open the daily windows.
    for (const contact of [phone, email]) await signIn(contact, HOME)
    await signIn(phone, { ...HOME, deviceKey: holdersKey })
    const bursts = [...new Set([1420, 1440, 1460, ...minutes])].sort((a, b) => a - b)
    for (const [burst, minute] of bursts.entries()) {
      server.clock.set(new Date(start + minute * MINUTE))
      for (const contact of [phone, email].slice(0, contactsAttacked)) await attack(contact, burst)
    }
    return Math.max(
      ...checkedAt.map((from) => checkedAt.filter((at) => at >= from && at < from + DAY).length)
    )
  }

  it.each([
    ['strangers at both of an account’s contacts', 2, 0],
    ['strangers and five stolen devices at one contact', 1, 5]
  ])('stay below 1 in 10,000 for %s', async (_who, contacts, stolenKeys) => {
    const most = []
    for (const plan of fc.sample(plans, 3))
      most.push(await mostGuessesInADay(plan, contacts, stolenKeys))
    // The attack does reach across two windows, so the bound is really put to the test.
    expect(Math.max(...most)).toBeGreaterThan(80)
    expect(Math.max(...most) / 1_000_000).toBeLessThan(1 / 10_000)
  })
})
