import { expect, it } from 'vitest'

import { push } from '../../gateways/push'
import { useServer } from '../../testing/use-server'

const server = useServer()

const notify = (person, title, category = 'visits') =>
  push(server.ctx).notify(person.id, { category, kind: 'test', title, body: '', link: '/' })

it('lists newest first, page by page, and counts what is unread', async () => {
  const tenant = await server.person('tenant')
  for (const title of ['A', 'B', 'C']) await notify(tenant, title)

  const first = await tenant.get('/notifications?limit=2')
  const second = await tenant.get(`/notifications?limit=2&cursor=${first.nextCursor}`)
  expect([...first.items, ...second.items].map(({ title }) => title)).toEqual(['C', 'B', 'A'])
  expect(second.nextCursor).toBeNull()

  await tenant.post(`/notifications/${first.items[0].id}/read`)
  expect(await tenant.get('/notifications/unread')).toEqual({ count: 2 })
  await tenant.post('/notifications/read')
  expect(await tenant.get('/notifications/unread')).toEqual({ count: 0 })
})

it('reaches its person live, unless they switched the category off', async () => {
  const [tenant, other] = [await server.person('tenant'), await server.person('tenant')]
  const [socket, otherSocket] = [await tenant.connect(), await other.connect()]
  await tenant.patch('/me', { notificationSettings: { tickets: false } })
  await notify(tenant, 'Heard')
  await notify(tenant, 'Muted', 'tickets')

  await Promise.all([socket.caughtUp(), otherSocket.caughtUp()])
  expect(socket.heard('notification:new').map(({ title }) => title)).toEqual(['Heard'])
  expect(otherSocket.heard()).toEqual([])
  expect((await tenant.get('/notifications')).items).toMatchObject([
    { title: 'Muted', readAt: expect.any(String) },
    { title: 'Heard', readAt: null }
  ])
})
