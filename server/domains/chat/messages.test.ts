import { randomUUID } from 'node:crypto'

import { describe, expect, test } from 'vitest'

import { MAX_MESSAGES_A_MINUTE } from '@/contract/chat'
import { MINUTE } from '@/contract/time'

import { addConversation, history, say } from '../../testing/chat'
import { onPostgres } from '../../testing/database'
import { TEST_START, useServer } from '../../testing/use-server'

const server = useServer()

async function talking() {
  const pair = await addConversation(server)
  const [asTenant, asOwner] = await Promise.all([pair.tenant.connect(), pair.owner.connect()])
  return { ...pair, asTenant, asOwner }
}

const read = (socket, conversationId, upTo?) =>
  socket.emitWithAck('message:read', { conversationId, upTo })
const unread = async (person) => (await person.get('/conversations/unread')).count
const upTo = (length) => Array.from({ length }, (_, index) => index + 1)

describe('a sender', () => {
  test('is acknowledged with the stored message, which both sides hear', async () => {
    const { tenant, owner, id, asTenant, asOwner } = await talking()
    const sent = await say(asTenant, id, '  <b>नमस्ते</b> 🙏 ')
    await asOwner.caughtUp()

    expect(sent).toMatchObject({
      conversationId: id,
      senderId: tenant.id,
      body: '<b>नमस्ते</b> 🙏',
      position: 1,
      imageUrl: null,
      sentAt: new Date(TEST_START).toISOString(),
      readAt: null
    })
    expect(await history(owner, id)).toEqual([sent])
    expect(asOwner.heard('message:new')).toEqual([sent])
    expect(asTenant.heard('message:new')).toEqual([sent])
  })

  test('with no socket sends and reads over HTTP, and a repeat by either way is stored once', async () => {
    const { tenant, owner, id, path, asTenant, asOwner } = await talking()
    const message = { clientId: randomUUID(), body: 'Is it free?' }
    const sent = await tenant.post(`${path}/messages`, message)
    expect(await tenant.post(`${path}/messages`, message)).toEqual(sent)
    expect(await say(asTenant, id, message.body, message)).toEqual(sent)
    await asOwner.caughtUp()
    expect(asOwner.heard('message:new')).toEqual([sent])
    expect(await unread(owner)).toBe(1)

    const mark = await owner.post(`${path}/read`)
    await asTenant.caughtUp()
    expect(asTenant.heard('message:read')).toEqual([mark])
    expect(await unread(owner)).toBe(0)
  })

  test('who repeats a client id has it stored, heard and counted once', async () => {
    const { owner, id, asTenant, asOwner } = await talking()
    const first = await say(asTenant, id, 'Once')
    expect(await say(asTenant, id, 'Once', { clientId: first.clientId })).toEqual(first)
    expect((await say(asTenant, id, 'Next')).position).toBe(2)
    await asOwner.caughtUp()

    expect(asOwner.heard('message:new')).toHaveLength(2)
    expect(await unread(owner)).toBe(2)
  })

  test.each([
    ['nothing', { body: ' \n ' }, 'body'],
    ['too much', { body: 'a'.repeat(2001) }, 'body'],
    ['a NUL', { body: 'a\u0000' }, 'body'],
    ['no UUID', { clientId: '7' }, 'clientId'],
    ['a photo from elsewhere', { imageUrl: 'cat.jpg' }, 'imageUrl']
  ])('of %s is told what is wrong', async (_name, wrong, field) => {
    const { id, asTenant } = await talking()
    expect((await say(asTenant, id, 'Hi', wrong)).error.fields).toHaveProperty(field)
  })

  test('can attach only their own photo, which opens by a signed url alone', async () => {
    const { tenant, owner, id, asTenant, asOwner } = await talking()
    const { url } = await tenant.upload()
    expect((await say(asOwner, id, '', { imageUrl: url })).error.code).toBe('photo_gone')
    expect((await say(asTenant, id, '', { imageUrl: url })).position).toBe(1)

    const [{ imageUrl }] = await history(owner, id)
    expect((await fetch(imageUrl)).status).toBe(200)
    expect((await fetch(imageUrl.split('?')[0])).status).toBe(404)
    server.clock.advance(11 * MINUTE)
    expect((await fetch(imageUrl)).status).toBe(404)
    expect((await fetch((await history(owner, id))[0].imageUrl)).status).toBe(200)
  })

  test('keeps their order in a burst, and is told how long to wait past the limit', async () => {
    const { owner, id, path, asTenant } = await talking()
    const numbers = upTo(MAX_MESSAGES_A_MINUTE)
    const [first] = await Promise.all(numbers.map((number) => say(asTenant, id, `${number}`)))

    expect((await history(owner, id)).map(({ body }) => Number(body))).toEqual(numbers)
    expect((await owner.get(`${path}/messages?before=3`)).items).toMatchObject([
      { position: 2 },
      { position: 1 }
    ])
    const { error } = await say(asTenant, id, 'More')
    expect(error).toMatchObject({ code: 'too_many', retryAfterSeconds: 60 })
    expect((await say(asTenant, id, '1', { clientId: first.clientId })).id).toBe(first.id)
    server.clock.advance(MINUTE)
    expect((await say(asTenant, id, 'More')).body).toBe('More')
  })
})

describe('a reader', () => {
  test('marks only the other side’s messages, and only as far as they saw', async () => {
    const { tenant, owner, id, path, asTenant, asOwner } = await talking()
    for (const socket of [asTenant, asOwner, asTenant, asTenant]) await say(socket, id, 'Hi')

    await read(asOwner, id, 3)
    await read(asOwner, id, 1)
    await asTenant.caughtUp()

    expect((await history(tenant, id)).map(({ readAt }) => !!readAt)).toEqual([
      true,
      false,
      true,
      false
    ])
    expect(asTenant.heard('message:read')).toMatchObject([{ readerId: owner.id, upTo: 3 }])
    expect(await tenant.get(path)).toMatchObject({ unreadCount: 1, other: { readUpTo: 3 } })
    expect(await unread(owner)).toBe(1)
    await read(asOwner, id)
    expect(await unread(owner)).toBe(0)
  })

  test('cannot mark a message before it is sent', async () => {
    const { owner, id, asTenant, asOwner } = await talking()
    await read(asOwner, id, 500)
    await say(asTenant, id, 'Later')
    expect(await unread(owner)).toBe(1)
    await read(asOwner, id)
    expect(await unread(owner)).toBe(0)
  })

  test('has one notification for a conversation, settled by reading it', async () => {
    const { owner, id, asTenant, asOwner } = await talking()
    for (const body of ['One', 'Two', 'Three']) await say(asTenant, id, body)
    await asOwner.caughtUp()

    expect(asOwner.heard('notification:new')).toHaveLength(3)
    expect((await owner.get('/notifications')).items).toMatchObject([
      { title: 'Asha Tenant (3 new messages)', body: 'Three', link: `/chats/${id}`, readAt: null }
    ])
    await read(asOwner, id)
    expect(await owner.get('/notifications/unread')).toEqual({ count: 0 })
  })

  test('with chat notifications off gets the message and no notice', async () => {
    const { owner, id, asTenant, asOwner } = await talking()
    const { notificationSettings } = await owner.get('/me')
    await owner.patch('/me', { notificationSettings: { ...notificationSettings, chat: false } })
    await say(asTenant, id, 'Quiet')
    await asOwner.caughtUp()

    expect(asOwner.heard('message:new')).toHaveLength(1)
    expect(asOwner.heard('notification:new')).toEqual([])
    expect(await owner.get('/notifications/unread')).toEqual({ count: 0 })
  })
})

test.runIf(onPostgres)(
  'devices that send, repeat and read at once leave exact counts',
  async () => {
    const { tenant, owner, id } = await addConversation(server)
    const clientIds = upTo(20).map(() => randomUUID())
    const sockets = await Promise.all([tenant, tenant, owner, owner].map((who) => who.connect()))
    const answers = await Promise.all(
      sockets.flatMap((socket) =>
        clientIds.flatMap((clientId) => [read(socket, id), say(socket, id, 'Hi', { clientId })])
      )
    )

    const all = await history(owner, id)
    expect(answers.filter(({ error }) => error)).toEqual([])
    expect(all.map(({ position }) => position)).toEqual(upTo(40))
    for (const who of [tenant, owner]) {
      const waiting = all.filter(({ senderId, readAt }) => senderId !== who.id && !readAt)
      expect(await unread(who)).toBe(waiting.length)
      expect((await who.get('/notifications')).items).toHaveLength(1)
    }
  }
)
