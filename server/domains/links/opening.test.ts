import { expect, test } from 'vitest'

import { after, DAY, MINUTE } from '@/contract/time'

import { tokenIn } from '../../testing/joining'
import { useServer } from '../../testing/use-server'
import { createGuest, eraseGuests } from '../people'
import { endLinks, makeLink, makeLinksReadOnly } from '.'

const server = useServer()

async function jobLink() {
  const owner = await server.person('owner')
  const details = { name: 'Ravi', phone: '+919812345678' }
  const guest = await createGuest(server.ctx, { ...details, role: 'staff', ownerId: owner.id })
  const id = crypto.randomUUID()
  const url = await makeLink(server.ctx, 'job', id, { personId: guest.id })
  return { id, url, guest, holder: await server.byLink(url) }
}

const opening = async (url) =>
  (await server.anonymous.try.post('/links/open', { token: tokenIn(url) })).status

test('a link acts as its guest, and only on the calls that name its kind', async () => {
  const { id, guest, holder } = await jobLink()
  expect(holder.opened).toMatchObject({ kind: 'job', subjectId: id, user: { id: guest.id } })
  expect((await holder.try.upload()).status).toBe(201)
  expect((await holder.try.get('/me')).status).toBe(403)
  expect((await holder.try.get('/tickets')).status).toBe(403)
  await expect(holder.connect()).rejects.toThrow()
})

test.each([
  ['ended', ({ id }) => endLinks(server.ctx, 'job', id)],
  ['of an erased guest', ({ guest }) => eraseGuests(server.ctx, [guest.id])]
])('a link that is %s stops at once', async (_name, end) => {
  const link = await jobLink()
  await end(link)
  expect((await link.holder.try.upload()).status).toBe(401)
  expect(await opening(link.url)).toBe(404)
})

test('a read-only link refuses new writes, repeats an earlier one, and then ends', async () => {
  const { id, url, holder } = await jobLink()
  const key = { 'idempotency-key': 'first' }
  const first = await holder.upload(undefined, key)
  await makeLinksReadOnly(server.ctx, 'job', id, after(server.clock.now(), DAY))
  expect((await holder.try.upload()).body.error.code).toBe('read_only')
  expect((await holder.upload(undefined, key)).id).toBe(first.id)
  server.clock.advance(DAY - MINUTE)
  expect(await opening(url)).toBe(200)
  server.clock.advance(MINUTE)
  expect(await opening(url)).toBe(404)
})

test('a building’s link gives no access token', async () => {
  expect(await opening(await makeLink(server.ctx, 'building', crypto.randomUUID()))).toBe(404)
})
