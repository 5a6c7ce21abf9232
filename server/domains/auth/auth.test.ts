import { describe, expect, it } from 'vitest'

import { DAY, MINUTE, SECOND } from '@/contract/time'

import { oneTimeCodes } from '../../db/schema/accounts'
import { apiClient } from '../../testing/client'
import { useServer } from '../../testing/use-server'

const server = useServer()

const request = (identifier) => server.anonymous.try.post('/auth/otp/request', { identifier })
const verify = (identifier, code = '000000') =>
  server.anonymous.try.post('/auth/otp/verify', { identifier, code })
const refresh = ({ refreshToken }) => server.anonymous.try.post('/auth/refresh', { refreshToken })
const holding = ({ accessToken }) => apiClient(server.url, async () => accessToken)
const statusOfMe = async (tokens) => (await holding(tokens).try.get('/me')).status

async function signIn(identifier = server.newPhone()) {
  await request(identifier)
  const { body } = await verify(identifier)
  return { ...body, ...holding(body), accessToken: body.accessToken }
}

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

  it('stop being sent to one number after eight', async () => {
    const phone = server.newPhone()
    const statuses = []
    for (let sent = 0; sent < 9; sent++) statuses.push((await request(phone)).status)
    expect(statuses).toEqual([...Array(8).fill(200), 429])
  })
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

  it('let a refresh be repeated for 60 seconds; a later repeat ends the sign-in', async () => {
    const first = await signIn()
    const { body: second } = await refresh(first)
    server.clock.advance(59 * SECOND)
    expect((await refresh(first)).body.refreshToken).toBe(second.refreshToken)

    server.clock.advance(SECOND)
    expect((await refresh(first)).status).toBe(401)
    expect((await refresh(second)).status).toBe(401)
    expect(await statusOfMe(second)).toBe(401)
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

describe('adding a contact', () => {
  const prove = (person, identifier) =>
    person.try.post('/me/contacts/verify', { identifier, code: '000000' })

  it('takes only a code sent to that person for that purpose', async () => {
    const [person, other] = [await server.person('tenant'), await server.person('tenant')]
    const phone = server.newPhone()
    await request(phone)
    await other.post('/me/contacts/request', { identifier: phone })
    expect((await prove(person, phone)).status).toBe(400)

    await person.post('/me/contacts/request', { identifier: phone })
    expect((await prove(person, phone)).body.phone).toBe(phone)
    expect((await signIn(phone)).user.id).toBe(person.id)
  })

  it('never merges two accounts', async () => {
    const [person, holder] = [await server.person('tenant'), await server.person('tenant')]
    await person.post('/me/contacts/request', { identifier: holder.phone })
    expect((await prove(person, holder.phone)).status).toBe(409)
    expect((await person.get('/me')).phone).toBe(person.phone)
  })

  it('cannot be done through PATCH /me, nor can the role be changed there', async () => {
    const person = await server.person('tenant')
    expect((await person.try.patch('/me', { phone: server.newPhone() })).status).toBe(400)
    expect(await person.patch('/me', { name: 'Zed', role: 'owner' })).toMatchObject({
      name: 'Zed',
      role: 'tenant'
    })
  })
})
