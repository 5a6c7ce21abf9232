import { expect, it } from 'vitest'

import { say } from '@/server/testing/chat'

import { photoFrom, publishFlat, realInstallation } from './real-mode'

it('starts three servers together on an empty database, and they act as one', async () => {
  const { start, signUp } = await realInstallation()
  const [first, second, third] = await Promise.all([start(), start(), start()])
  const owner = await signUp(first, 'owner', '+919160900001')
  const tenant = await signUp(second, 'tenant', '+919160900002')

  const listing = await publishFlat(first.as(owner))
  expect((await photoFrom(third, listing.photos[0].url)).status).toBe(200)

  const { id } = await third.as(tenant).post('/conversations', { propertyId: listing.id })
  const ownerSocket = await first.as(owner).connect()
  const tenantSocket = await second.as(tenant).connect()
  // The second is too large for one NOTIFY.
  const bodies = ['Is it free?', '🏠'.repeat(1000), 'Thanks']
  await Promise.all(bodies.map((body) => say(tenantSocket, id, body)))
  await expect.poll(() => ownerSocket.heard('message:new').map(({ body }) => body)).toEqual(bodies)

  await third.anonymous.post('/auth/sign-out', { refreshToken: owner.refreshToken })
  await expect.poll(() => ownerSocket.connected).toBe(false)

  const wrong = { identifier: '+919160900003', code: '123456' }
  await first.anonymous.post('/auth/otp/request', wrong)
  const statuses = []
  for (const server of [first, second, third, first, second, third]) {
    statuses.push((await server.anonymous.try.post('/auth/otp/verify', wrong)).status)
  }
  expect(statuses).toEqual([400, 400, 400, 400, 400, 429])
})
