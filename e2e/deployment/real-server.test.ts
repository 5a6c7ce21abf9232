import { expect, it } from 'vitest'

import { spawnServer } from '@/scripts/lib/serve.mjs'
import { demoDomains } from '@/server/demo/parts'
import { domains } from '@/server/domains'
import { realEnvironment } from '@/server/testing/settings'

import { realInstallation, scratchFolder } from './real-mode'

const PHONE = '+919160912345'

it('refuses to start without its settings, and names them all', async () => {
  const { message } = await spawnServer([]).catch((error) => error)
  expect(message).toContain('ended with code 1')
  for (const name of Object.keys(realEnvironment)) expect(message).toContain(`${name} is missing`)
})

it('sends codes by SMS and e-mail, and logs no code, token or contact', async () => {
  const { office, start, signUp } = await realInstallation()
  const server = await start()
  const account = await signUp(server, 'tenant', PHONE)
  expect(office.sent).toEqual([
    {
      to: PHONE,
      code: expect.stringMatching(/^\d{6}$/),
      text: expect.stringContaining(office.sent[0].code),
      authorization: 'Bearer sms-key',
      path: '/sms',
      status: 200
    }
  ])

  const tenant = server.as(account)
  await tenant.post('/me/contacts/request', { identifier: 'Meera@Example.com' })
  const { to, code, raw } = office.sent[1]
  expect(raw).toContain('From: Rentals <codes@rent.example>')
  expect((await tenant.post('/me/contacts/verify', { identifier: to, code })).email).toBe(
    'meera@example.com'
  )

  office.onSms = async () => 500
  for (const identifier of [PHONE, 'nobody@example.com']) {
    expect(await server.anonymous.try.post('/auth/otp/request', { identifier })).toMatchObject({
      status: 503,
      body: { error: { message: 'We could not send the code. Try again in a moment.' } }
    })
  }
  await tenant.get(`/properties?q=${PHONE}`)

  await server.stop()
  const lines = server
    .output()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
  expect(lines).toContainEqual(
    expect.objectContaining({ route: '/properties', status: 200, userId: account.user.id })
  )
  expect(lines.filter(({ msg }) => msg === 'A code could not be sent')).toHaveLength(2)
  const logged = JSON.stringify(lines.map(({ time, pid, userId, hostname, ...rest }) => rest))
  const secrets = [account.accessToken, account.refreshToken, '9160912345', '@example.com']
  for (const secret of [...secrets, ...office.sent.map((each) => each.code)]) {
    expect(logged).not.toContain(secret)
  }
})

it('has no demo route, data or code, and its database is closed to a demo', async () => {
  const { environment, office, start, signUp } = await realInstallation()
  const server = await start()
  expect(await server.anonymous.get('/health')).toEqual({ status: 'ok', demo: false })

  const demoRoutes = demoDomains
    .filter((each) => !domains.includes(each))
    .flatMap((each) => each.routes)
  expect(demoRoutes.length).toBeGreaterThan(1)
  for (const { endpoint } of demoRoutes) {
    const answer = await server.anonymous.try[endpoint.method.toLowerCase()](endpoint.path)
    expect(answer.status).toBe(404)
  }
  expect(JSON.stringify(await server.anonymous.get('/openapi.json'))).not.toContain('/demo/')

  const identifier = '+919000000001'
  while (!office.sent.length || office.sent.at(-1).code === '000000') {
    await server.anonymous.post('/auth/otp/request', { identifier })
  }
  const guess = await server.anonymous.try.post('/auth/otp/verify', { identifier, code: '000000' })
  expect(guess.body.error.code).toBe('wrong_code')
  const tenant = server.as(await signUp(server, 'tenant', identifier))
  expect((await tenant.get('/properties')).items).toEqual([])

  const { headers } = await server.anonymous.try.get('/app/explore')
  expect(headers.get('strict-transport-security')).toBe('max-age=31536000')
  expect(headers.get('content-security-policy')).toContain("default-src 'self'")

  const demo = spawnServer(['--demo', '--port', '0', '--data-dir', await scratchFolder()], {
    DEMO_DATABASE_URL: environment.DATABASE_URL
  })
  await expect(demo).rejects.toThrow('holds real data')
})

it('sends at most 100 codes an hour for one address, as its proxy reports it', async () => {
  const server = await (await realInstallation()).start()
  const request = async (number, from) => {
    const body = { identifier: String(9_160_900_000 + number) }
    return (await server.anonymous.try.post('/auth/otp/request', body, { 'x-forwarded-for': from }))
      .status
  }
  const statuses = await Promise.all(
    Array.from({ length: 101 }, (_, number) => request(number, '203.0.113.7'))
  )
  expect(statuses.sort()).toEqual([...Array(100).fill(200), 429])
  expect(await request(200, '198.51.100.1, 203.0.113.7')).toBe(429)
  expect(await request(201, '203.0.113.8')).toBe(200)
})

it('finishes a request that is under way before it stops', async () => {
  const { office, start, signUp } = await realInstallation()
  const server = await start()
  const socket = await server.as(await signUp(server, 'tenant', PHONE)).connect()

  let exitCode
  office.onSms = async () => {
    exitCode = server.stop('SIGTERM')
    await expect.poll(() => socket.connected).toBe(false)
    return 200
  }
  const answer = await server.anonymous.try.post('/auth/otp/request', { identifier: PHONE })
  expect([answer.status, await exitCode]).toEqual([200, 0])
})
