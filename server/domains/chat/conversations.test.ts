import { eq } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'

import { MINUTE } from '@/contract/time'

import { properties } from '../../db/schema/properties'
import { addBooking } from '../../testing/bookings'
import { addConversation, history, say } from '../../testing/chat'
import { addListing } from '../../testing/listings'
import { useServer } from '../../testing/use-server'
import { visitScene } from '../../testing/visits'

const server = useServer()
const ids = (page) => page.items.map(({ id }) => id)

describe('a tenant', () => {
  test('gets one conversation for a listing, however often they open it', async () => {
    const [tenant, owner] = await Promise.all([server.person('tenant'), server.person('owner')])
    const listing = await addListing(server, owner)
    const opened = await Promise.all(
      [1, 2, 3, 4].map(() => tenant.try.post('/conversations', { propertyId: listing.id }))
    )

    expect(opened.map(({ status }) => status)).toEqual([201, 201, 201, 201])
    expect(new Set(opened.map(({ body }) => body.id)).size).toBe(1)
    expect((await tenant.get('/conversations')).items).toMatchObject([
      {
        propertyId: listing.id,
        tenantId: tenant.id,
        ownerId: owner.id,
        other: { name: 'Omkar Owner' },
        listing: { place: 'Koramangala, Bengaluru', rentMonthly: 1_500_000 },
        lastMessage: null,
        unreadCount: 0
      }
    ])
  })

  test('cannot start one about a draft or a deleted listing', async () => {
    const [tenant, owner] = await Promise.all([server.person('tenant'), server.person('owner')])
    for (const fields of [{ status: 'draft' }, { archivedAt: server.clock.now() }]) {
      const { id } = await addListing(server, owner, fields)
      expect((await tenant.try.post('/conversations', { propertyId: id })).status).toBe(404)
    }
  })

  test('keeps a conversation whose listing went back to draft, without its details', async () => {
    const { tenant, listing, id } = await addConversation(server)
    const { db } = server.ctx
    await db.update(properties).set({ status: 'draft' }).where(eq(properties.id, listing.id))

    const again = await tenant.post('/conversations', { propertyId: listing.id })
    expect(again).toMatchObject({ id, listing: null, propertyTitle: listing.title })
  })

  test('pages through conversations, the latest first', async () => {
    const { tenant, owner, id: first } = await addConversation(server)
    const later = []
    for (let made = 0; made < 3; made++) {
      server.clock.advance(MINUTE)
      const listing = await addListing(server, owner)
      later.unshift((await tenant.post('/conversations', { propertyId: listing.id })).id)
    }
    server.clock.advance(MINUTE)
    await say(await owner.connect(), first, 'Still free')

    const top = await tenant.get('/conversations?limit=3')
    const rest = await tenant.get(`/conversations?limit=3&cursor=${top.nextCursor}`)
    expect([...ids(top), ...ids(rest)]).toEqual([first, ...later])
    expect(rest.nextCursor).toBeNull()
  })
})

describe('an owner', () => {
  test('sees a conversation only once it has a message', async () => {
    const { tenant, owner, id } = await addConversation(server)
    expect(ids(await owner.get('/conversations'))).toEqual([])

    await say(await tenant.connect(), id, 'Is it\nfree?')
    expect((await owner.get('/conversations')).items).toMatchObject([
      {
        id,
        unreadCount: 1,
        other: { name: 'Asha Tenant' },
        lastMessage: { preview: 'Is it free?' }
      }
    ])
  })

  test('can write first to a tenant once they ask to visit', async () => {
    const { owner, tenant, listing, ask, at } = await visitScene(server)
    const open = () =>
      owner.try.post('/conversations', { propertyId: listing.id, tenantId: tenant.id })
    expect((await open()).status).toBe(404)
    await ask(at('10:00'))
    expect((await open()).status).toBe(201)
  })

  test('can write first to a tenant who booked their own listing', async () => {
    const [tenant, stranger, owner, rival] = await Promise.all(
      ['tenant', 'tenant', 'owner', 'owner'].map((role) => server.person(role))
    )
    const listing = await addListing(server, owner)
    await addBooking(server, listing, tenant)
    const open = (who, tenantId) =>
      who.try.post('/conversations', { propertyId: listing.id, tenantId })

    expect((await open(owner, stranger.id)).status).toBe(404)
    expect((await open(rival, tenant.id)).status).toBe(404)
    expect((await open(owner)).body.error.fields).toHaveProperty('tenantId')
    const { body } = await open(owner, tenant.id)
    expect(body).toMatchObject({ tenantId: tenant.id, ownerId: owner.id })
    expect((await open(tenant)).body.id).toBe(body.id)
  })
})

describe('anyone else', () => {
  test.each([
    ['tenant', 404, 'not_found'],
    ['owner', 404, 'not_found'],
    ['staff', 403, 'forbidden']
  ])('as %s can neither read, write nor mark a conversation', async (role, status, code) => {
    const { tenant, owner, id, path } = await addConversation(server)
    const outsider = await server.person(role, role === 'staff' ? { ownerId: owner.id } : {})
    const socket = await outsider.connect()
    const { clientId } = await say(await tenant.connect(), id, 'Private')

    expect((await outsider.try.get(path)).status).toBe(status)
    expect((await outsider.try.get(`${path}/messages`)).status).toBe(status)
    expect((await say(socket, id, 'Hello', { clientId })).error.code).toBe(code)
    expect((await socket.emitWithAck('message:read', { conversationId: id })).error.code).toBe(code)
    expect(socket.heard()).toEqual([])
    expect(await history(owner, id)).toMatchObject([{ body: 'Private', readAt: null }])
  })
})

test('erasing an account takes its words and photos, and leaves the other side’s', async () => {
  const { tenant, owner, id, path } = await addConversation(server)
  const [asTenant, asOwner] = await Promise.all([tenant.connect(), owner.connect()])
  await say(asOwner, id, 'Send your ID')
  await say(asTenant, id, 'Here', { imageUrl: (await tenant.upload()).url })

  await tenant.delete('/me')

  expect(await history(owner, id)).toMatchObject([
    { body: 'Send your ID' },
    { body: '', imageUrl: null }
  ])
  expect((await owner.get('/notifications')).items).toEqual([])
  expect(await owner.get(path)).toMatchObject({
    closed: true,
    lastMessage: { preview: 'Message deleted' }
  })
  expect((await say(asOwner, id, 'Hello?')).error.code).toBe('conversation_closed')
})
