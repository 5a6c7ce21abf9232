import { describe, expect, it } from 'vitest'

import { DAY, MINUTE } from '@/contract/time'

import { oneTimeCodes } from '../../db/schema/accounts'
import { signInCalls } from '../../testing/sign-in'
import { useServer } from '../../testing/use-server'

const server = useServer()

const { request, verify, refresh, statusOfMe, signIn } = signInCalls(server)

describe('one-time codes', () => {
  it.each([
    [['9160912345', '091609 12345', '+91 91609-12345'], { phone: '+919160912345' }],
    [['meera@example.com', ' Meera@Example.COM '], { email: 'meera@example.com' }]
  ])('sign %j in to one account', async (spellings, contact) => {
    const users = []
    for (const typed of spellings) users.push((await signIn(typed)).user)
    expect(new Set(users.map(({ id }) => id)).size).toBe(1)
    expect(users[0]).toMatchObject({ role: null, ...contact })
  })

  it('work once, for five minutes, and only after being requested', async () => {
    const phone = server.newPhone()
    expect((await verify(phone)).status).toBe(400)
    await request(phone)
    expect((await verify(phone)).status).toBe(200)
    expect((await verify(phone)).status).toBe(400)
    await request(phone)
    server.clock.advance(5 * MINUTE)
    expect((await verify(phone)).body.error.code).toBe('wrong_code')
  })

  it('are stored without the code or the number', async () => {
    const phone = server.newPhone()
    await request(phone)
    const stored = (await server.ctx.db.select().from(oneTimeCodes)).flatMap(Object.values)
    expect(stored).not.toHaveLength(0)
    expect(stored.join()).not.toMatch(new RegExp(`000000|${phone.slice(3)}`))
  })

  it('lock for 15 minutes after five wrong ones, even across a resend', async () => {
    const phone = server.newPhone()
    await request(phone)
    const guesses = await Promise.all(Array.from({ length: 9 }, () => verify(phone, '123456')))
    expect(guesses.filter(({ status }) => status === 400)).toHaveLength(5)

    server.clock.advance(MINUTE)
    await request(phone)
    const locked = await verify(phone)
    expect([locked.status, locked.headers.get('retry-after')]).toEqual([429, '840'])
    expect(locked.body.error.retryAfterSeconds).toBe(840)

    server.clock.advance(14 * MINUTE)
    await request(phone)
    expect((await verify(phone)).status).toBe(200)
  })

  it.each(['080 2345 6789', '011-23456789', '1800 123 4567', '5555555555', '+44 20 7946 0000'])(
    'are not sent to %s, which cannot get a text',
    async (typed) => {
      const mobileOnly = expect.stringContaining('Enter a mobile number')
      expect((await request(typed)).body.error.fields).toEqual({ identifier: mobileOnly })
      const newcomer = await server.person(null, { phone: null })
      const details = { role: 'tenant', name: 'Kavya', phone: typed }
      const { body } = await newcomer.try.post('/me/onboarding', details)
      expect(body.error.fields).toEqual({ phone: mobileOnly })
    }
  )

  it.each(['6000000000', '7000000001', '8000000001', '+1 212 555 0123', '(+91) ९८४५० १२३४५'])(
    'are sent to %s',
    async (typed) => {
      await request(typed)
      expect((await verify(typed, '\u200E००० ०००')).status).toBe(200)
    }
  )
})

describe('tokens', () => {
  it('give access for 15 minutes, and again after a refresh', async () => {
    const first = await signIn()
    expect(await statusOfMe(first)).toBe(200)
    server.clock.advance(15 * MINUTE)
    expect(await statusOfMe(first)).toBe(401)

    const { body: second } = await refresh(first)
    expect(second.refreshToken).not.toBe(first.refreshToken)
    expect(await statusOfMe(second)).toBe(200)
  })

  it('let a refresh be repeated until its token is used; a later repeat ends the sign-in', async () => {
    const first = await signIn()
    const { body: lost } = await refresh(first)
    server.clock.advance(30 * DAY)
    const { body: second } = await refresh(first)
    expect([second.refreshToken, await statusOfMe(second)]).toEqual([lost.refreshToken, 200])

    const { body: third } = await refresh(second)
    expect((await refresh(first)).status).toBe(401)
    expect((await refresh(third)).status).toBe(401)
    expect(await statusOfMe(third)).toBe(401)
  })

  it('are not ended by an altered refresh token', async () => {
    const tokens = await signIn()
    expect(
      (await refresh({ refreshToken: tokens.refreshToken.replace('.0.', '.7.') })).status
    ).toBe(401)
    expect((await refresh(tokens)).status).toBe(200)
  })

  it('lapse after 90 days without use', async () => {
    const tokens = await signIn()
    server.clock.advance(90 * DAY)
    expect((await refresh(tokens)).status).toBe(401)
  })

  it('end at sign-out, with their socket, leaving the other phone signed in', async () => {
    const phone = server.newPhone()
    const [leaving, staying] = [await signIn(phone), await signIn(phone)]
    const socket = await leaving.connect()

    await server.anonymous.post('/auth/sign-out', { refreshToken: leaving.refreshToken })

    await expect.poll(() => socket.connected).toBe(false)
    await expect(leaving.connect()).rejects.toThrow('unauthorized')
    expect([await statusOfMe(leaving), await statusOfMe(staying)]).toEqual([401, 200])
  })

  it('end on all of a person’s other devices at their word, and on no one else’s', async () => {
    const phone = server.newPhone()
    const [lost, held, neighbour] = [await signIn(phone), await signIn(phone), await signIn()]
    const [lostSocket, heldSocket] = [await lost.connect(), await held.connect()]

    await held.post('/auth/sign-out-others')

    await expect.poll(() => lostSocket.connected).toBe(false)
    expect(await heldSocket.caughtUp()).toEqual({ ok: true })
    expect(await Promise.all([lost, held, neighbour].map(statusOfMe))).toEqual([401, 200, 200])
    expect((await refresh(lost)).status).toBe(401)
  })

  it('close a socket as they run out, unless it was renewed', async () => {
    const tokens = await signIn()
    server.clock.advance(15 * MINUTE - 1500)
    const { body: fresh } = await refresh(tokens)
    const renewed = await tokens.connect()
    await renewed.emitWithAck('auth:renew', { token: fresh.accessToken })
    const lapsing = await tokens.connect()

    await expect.poll(() => lapsing.connected, { timeout: 10_000 }).toBe(false)
    expect(renewed.connected).toBe(true)
  })
})

describe('onboarding', () => {
  it('sets the role once, on the same token', async () => {
    const { user, post, try: attempt } = await signIn()
    const details = { role: 'owner', name: ' Kavya ', phone: user.phone.slice(3) }

    expect((await attempt.post('/me/onboarding', { ...details, role: 'staff' })).status).toBe(400)
    expect(await post('/me/onboarding', details)).toMatchObject({
      role: 'owner',
      name: 'Kavya',
      phone: user.phone,
      unprovenPhone: null
    })
    expect((await attempt.post('/me/onboarding', { ...details, role: 'tenant' })).status).toBe(409)
  })

  it('gives an unproven phone no rights over its real holder', async () => {
    const phone = server.newPhone()
    const claimant = await signIn('claimant@example.com')
    const claimed = await claimant.post('/me/onboarding', { role: 'tenant', name: 'C', phone })
    expect(claimed).toMatchObject({ phone: null, unprovenPhone: phone })

    expect((await signIn(phone)).user.id).not.toBe(claimant.user.id)
  })
})
