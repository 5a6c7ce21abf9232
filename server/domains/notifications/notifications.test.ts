import { randomUUID } from 'node:crypto'

import { sql } from 'drizzle-orm'
import { expect, it, vi } from 'vitest'

import { sendTestNotice, testNotice } from '../../testing/notices'
import { countingRowsOf } from '../../testing/rows-read'
import { useServer } from '../../testing/use-server'
import { forgetNotices, markNoticesRead, replaceNotice } from '.'

const server = useServer()

const notify = (person, title, category, subject) =>
  sendTestNotice(server.ctx, person.id, { category, title, subject })

const titlesOf = async (person) =>
  (await person.get('/notifications')).items.map(({ title, readAt }) =>
    readAt ? `${title}, read` : title
  )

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

it('marks those about one record as read, for one person or for all', async () => {
  const [owner, manager, id] = [
    await server.person('owner'),
    await server.person('owner'),
    randomUUID()
  ]
  for (const person of [owner, manager]) await notify(person, 'Request', 'visits', { id })
  await notify(owner, 'Other')

  await owner.post(`/notifications/about/${id}/read`)
  expect([await titlesOf(owner), await titlesOf(manager)]).toEqual([
    ['Other', 'Request, read'],
    ['Request']
  ])
  await markNoticesRead(server.ctx, { subjectIds: [id] })
  expect(await titlesOf(manager)).toEqual(['Request, read'])
})

it('replaces an earlier notice of the same subject', async () => {
  const [tenant, id] = [await server.person('tenant'), randomUUID()]
  await notify(tenant, 'Other')
  for (const title of ['First', 'Second']) {
    await replaceNotice(server.ctx, tenant.id, testNotice({ title, subject: { id } }))
  }
  expect(await titlesOf(tenant)).toEqual(['Second', 'Other'])
})

it('forgets one person’s notices of the properties that they have lost', async () => {
  const [manager, owner] = [await server.person('owner'), await server.person('owner')]
  const [kept, lost, task] = [randomUUID(), randomUUID(), randomUUID()]
  await notify(manager, 'Kept', 'tickets', { propertyId: kept })
  await notify(manager, 'Lost', 'tickets', { propertyId: lost })
  await notify(manager, 'Task', 'tickets', { propertyId: lost, id: task })
  await notify(manager, 'Of no property', 'account')
  await notify(owner, 'Lost', 'tickets', { propertyId: lost })

  await forgetNotices(server.ctx, {
    userIds: [manager.id],
    exceptPropertyIds: [kept],
    exceptSubjectIds: [task]
  })
  expect([await titlesOf(manager), await titlesOf(owner)]).toEqual([
    ['Of no property', 'Task', 'Kept'],
    ['Lost']
  ])
})

it('forgets those that name someone when their account is deleted', async () => {
  const [owner, tenant] = [await server.person('owner'), await server.person('tenant')]
  await notify(owner, 'Names them', 'visits', { names: [null, tenant.id] })
  await notify(owner, 'Does not')
  await tenant.delete('/me')
  expect(await titlesOf(owner)).toEqual(['Does not'])
})

it('logs a row whose values do not fit its kind, and still lists the rest', async () => {
  const tenant = await server.person('tenant')
  const logged = vi.spyOn(server.ctx.log, 'error').mockImplementationOnce(() => {})
  await notify(tenant, 'Spoilt')
  await server.ctx.db.execute(
    sql`update notifications set notice_values = '{}' where user_id = ${tenant.id}`
  )
  await notify(tenant, 'Whole')
  expect(await titlesOf(tenant)).toEqual(['Whole', 'Something has changed'])
  expect(logged).toHaveBeenCalledOnce()
})

it('finds a subject’s notices, and those that name a person, without reading the others', async () => {
  const owner = await server.person('owner')
  await server.ctx.db.execute(sql`
    insert into notifications (user_id, category, kind, notice_values, subject_id, named_ids, created_at)
    select ${owner.id}, 'visits', 'test', '{}', gen_random_uuid(), array[gen_random_uuid()], now()
    from generate_series(1, 5000)`)
  await server.ctx.db.execute('vacuum analyze notifications')
  const { rowsRead } = await countingRowsOf(server.ctx, 'notifications', async (tx) => {
    await markNoticesRead(tx, { userIds: [owner.id], subjectIds: [randomUUID()] })
    await forgetNotices(tx, { subjectIds: [randomUUID()] })
    await forgetNotices(tx, { naming: randomUUID() })
  })
  expect(rowsRead).toBe(0)
})
