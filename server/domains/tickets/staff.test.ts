import { beforeEach, describe, expect, test } from 'vitest'

import { act, addHousehold, inboxOf, repair, tryTo } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'

const server = useServer()
let owner, tenant, plumber, electrician, report
beforeEach(async () => {
  ;({ owner, tenant, plumber, electrician, report } = await addHousehold(server))
})

const task = async (fields?) =>
  act(owner, await report(fields), 'assign', { assigneeId: plumber.id })

describe('a staff member', () => {
  test('sees only their own tasks, by urgency and then repair time', async () => {
    await task({ urgency: 'low' })
    await act(plumber, await task(), 'repair-time', { repairAt: '2027-01-07T10:00:00Z' })
    await act(plumber, await task(), 'repair-time', { repairAt: '2027-01-07T05:00:00Z' })
    await task({ urgency: 'emergency' })
    const unassigned = await report()

    expect((await plumber.get('/tickets')).items.map(({ number }) => number)).toEqual([4, 3, 2, 1])
    expect((await electrician.get('/tickets')).items).toEqual([])
    expect((await plumber.try.get(`/tickets/${unassigned.id}`)).status).toBe(404)
  })

  test('gets the address and entry permission, and the tenant’s number while there is work', async () => {
    const entry = { entryPermission: 'if_away', entryHours: { from: '16:00', to: '20:00' } }
    const ticket = await task(entry)
    expect(await plumber.get(`/tickets/${ticket.id}`)).toMatchObject({
      ...entry,
      place: { address: '12, 5th Cross, 6th Block, Koramangala, Bengaluru 560095' },
      people: { tenant: { phone: tenant.phone } }
    })
    expect((await repair(owner, plumber, ticket)).people.tenant.phone).toBeNull()
  })

  test('hears of the assignment, changes and comments, and cannot cancel or assign', async () => {
    const ticket = await task()
    await act(owner, ticket, 'urgency', { urgency: 'emergency' })
    await act(tenant, ticket, 'notes', { note: 'It is flooding now' })
    await act(plumber, ticket, 'notes', { note: 'On my way' })

    expect((await inboxOf(plumber)).map(({ kind }) => kind)).toEqual([
      'ticket.assigned',
      'ticket.triaged',
      'ticket.note'
    ])
    expect(await tryTo(plumber, ticket, 'status', { status: 'cancelled', note: 'No' })).toBe(403)
    expect(await tryTo(plumber, ticket, 'assign', { assigneeId: plumber.id })).toBe(403)
  })

  test('loses a reassigned task, whose new holder sees every photo', async () => {
    const ticket = await task({ photos: [(await tenant.upload()).url] })
    await act(plumber, ticket, 'status', { status: 'in_progress' })
    await act(plumber, ticket, 'notes', { photos: [(await plumber.upload()).url], private: true })
    const socket = await plumber.connect()
    await act(owner, ticket, 'assign', { assigneeId: electrician.id })
    await socket.caughtUp()
    socket.close()

    expect(socket.heard('changed')).toContainEqual({ topic: 'ticket', id: ticket.id })
    expect(await tryTo(plumber, ticket, 'status', { status: 'completed' })).toBe(404)
    expect((await plumber.try.get(`/tickets/${ticket.id}`)).body.error.message).toBe('Not found')

    const { status, assigneeId, photos } = await electrician.get(`/tickets/${ticket.id}`)
    expect([status, assigneeId]).toEqual(['in_progress', electrician.id])
    expect(await Promise.all(photos.map(async ({ url }) => (await fetch(url)).status))).toEqual([
      200, 200
    ])
  })

  test.each(['a reassignment', 'grouping'])(
    'who gets started work through %s is not said to be on it until they act',
    async (how) => {
      const started = await act(plumber, await task(), 'status', { status: 'in_progress' })
      const group = (ticket, under) =>
        owner.post('/tickets/group', { ticketIds: [ticket.id], ...under })
      const job = how === 'grouping' ? await group(await report(), { title: 'Pump' }) : started
      await act(owner, job, 'assign', { assigneeId: electrician.id })
      if (how === 'grouping') await group(started, { parentId: job.id })
      const isHandedOver = async () => (await tenant.get(`/tickets/${started.id}`)).isHandedOver

      await act(owner, job, 'notes', { note: 'Suresh will finish it' })
      expect([started.isHandedOver, await isHandedOver()]).toEqual([false, true])
      await act(electrician, job, 'notes', { note: 'On my way' })
      expect(await isHandedOver()).toBe(false)
    }
  )

  test('races a reassignment with a completion: exactly one of them happens', async () => {
    for (let round = 0; round < 10; round++) {
      const ticket = await act(plumber, await task(), 'status', { status: 'in_progress' })
      const answers = await Promise.all([
        tryTo(owner, ticket, 'assign', { assigneeId: electrician.id }),
        tryTo(plumber, ticket, 'status', { status: 'completed' })
      ])
      const { status, assigneeId, events } = await owner.get(`/tickets/${ticket.id}`)
      expect([
        [200, 404, 'in_progress', electrician.id],
        [409, 200, 'completed', plumber.id]
      ]).toContainEqual([...answers, status, assigneeId])
      expect(events).toHaveLength(4)
    }
  })

  test('who is removed during an assignment is left holding nothing', async () => {
    const ticketIds = [(await task()).id, (await report()).id]
    await Promise.all([
      owner.try.post('/tickets/assign', { ticketIds, assigneeId: plumber.id }),
      owner.delete(`/staff/${plumber.id}`)
    ])
    const { items } = await owner.get('/tickets')
    expect(items[0].assigneeId).toBe(owner.id)
    expect([owner.id, null]).toContain(items[1].assigneeId)
  })
})
