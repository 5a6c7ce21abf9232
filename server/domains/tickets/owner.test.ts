import { beforeEach, describe, expect, test } from 'vitest'

import { after, DAY, HOUR, MINUTE } from '@/contract/time'

import { assignmentRules, staffTrades } from '../../db/schema/staff'
import { addListing } from '../../testing/listings'
import { act, addHousehold, inboxOf, LEAK, repair, tryTo } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'

const server = useServer()
let owner, tenant, neighbour, plumber, electrician, report
beforeEach(async () => {
  ;({ owner, tenant, neighbour, plumber, electrician, report } = await addHousehold(server))
})

const numbers = async (query = '') =>
  (await owner.get(`/tickets?${query}`)).items.map(({ number }) => number)

describe('the owner’s inbox', () => {
  test('puts emergencies first, then overdue tickets, and closed ones last, on every page', async () => {
    await repair(owner, plumber, await report({ urgency: 'emergency' }))
    await report({ urgency: 'low' })
    await report()
    server.clock.advance(3 * DAY)
    await report()
    await report({ urgency: 'emergency' })

    const first = await owner.get('/tickets?limit=2')
    expect(first.items.map(({ number }) => number)).toEqual([5, 3])
    expect(await numbers(`cursor=${first.nextCursor}`)).toEqual([4, 2, 1])
    expect(first.counts).toEqual({
      submitted: 4,
      assigned: 0,
      in_progress: 0,
      completed: 1,
      cancelled: 0,
      open: 4,
      overdue: 1
    })
    expect(await owner.get('/tickets/counts')).toEqual(first.counts)
    expect(await numbers('overdue=true')).toEqual([3])
    expect(await numbers('status=open')).toEqual([5, 3, 4, 2])
    expect(await numbers('status=closed')).toEqual([1])
  })

  test('filters, searches and counts what is left', async () => {
    const flat = await addListing(server, owner, { title: 'Lake View' })
    await act(owner, await report(), 'assign', { assigneeId: plumber.id })
    await report({ category: 'electrical', description: 'The fan is 100% dead' }, neighbour)
    await owner.post('/tickets', { propertyId: flat.id, ...LEAK })

    const expected = {
      [`propertyId=${flat.id}`]: [3],
      'category=electrical': [2],
      [`assigneeId=${plumber.id}`]: [1],
      'assigneeId=none': [2, 3],
      'q=%232': [2],
      'q=2': [2],
      'q=204': [1],
      'q=room 305': [2],
      'q= DRIPS  kitchen ': [1, 3],
      'q=bilal': [2],
      'q=lake tap': [3],
      'q=%25': [2],
      'q=_': []
    }
    for (const [query, found] of Object.entries(expected)) {
      expect([query, await numbers(query)]).toEqual([query, found])
    }
    const { counts } = await owner.get('/tickets?category=plumbing&status=assigned')
    expect(counts).toMatchObject({ submitted: 1, assigned: 1, open: 2 })
  })

  test('flags the third fault of a room and category within 60 days', async () => {
    const repeats = async (fields) =>
      (await owner.get(`/tickets/${(await report(fields)).id}`)).isRepeat
    await act(tenant, await report(), 'status', { status: 'cancelled' })
    expect([await repeats(), await repeats({ room: 'Room No. 204' })]).toEqual([false, false])
    expect([await repeats({ room: '205' }), await repeats({ category: 'other' })]).toEqual([
      false,
      false
    ])
    server.clock.advance(60 * DAY)
    expect(await repeats({ room: 'room-204' })).toBe(true)
    expect((await tenant.get('/tickets')).items.some(({ isRepeat }) => isRepeat)).toBe(false)
    server.clock.advance(MINUTE)
    expect(await repeats()).toBe(false)
  })
})

describe('an owner who assigns', () => {
  test('sees the right trade first, then the lightest load, and themselves last', async () => {
    await server.ctx.db.insert(staffTrades).values({ userId: plumber.id, trades: ['plumbing'] })
    await act(owner, await report(), 'assign', { assigneeId: plumber.id })
    const offered = async (category) =>
      (await owner.get(`/tickets/assignees?category=${category}`)).items.map(
        ({ id, openCount }) => [id, openCount]
      )

    expect(await offered('plumbing')).toEqual([
      [plumber.id, 1],
      [electrician.id, 0],
      [owner.id, 0]
    ])
    expect(await offered('cleaning')).toEqual([
      [electrician.id, 0],
      [plumber.id, 1],
      [owner.id, 0]
    ])
  })

  test('gives several at once, or none of them', async () => {
    const ticketIds = [(await report()).id, (await report()).id]
    const closed = await act(tenant, await report(), 'status', { status: 'cancelled' })
    const send = (ids) =>
      owner.try.post('/tickets/assign', { ticketIds: ids, assigneeId: plumber.id })

    expect((await send([...ticketIds, closed.id])).body.error.message).toBe(
      '#3: This ticket is already cancelled'
    )
    expect(await numbers('status=assigned')).toEqual([])
    await send(ticketIds)
    expect(await numbers('status=assigned')).toEqual([1, 2])
  })

  test('cannot pick a tenant or another owner’s staff', async () => {
    const [ticket, elsewhere] = [await report(), await addHousehold(server)]
    expect(await tryTo(owner, ticket, 'assign', { assigneeId: tenant.id })).toBe(404)
    expect(await tryTo(owner, ticket, 'assign', { assigneeId: elsewhere.plumber.id })).toBe(404)
    expect(
      await tryTo(elsewhere.owner, ticket, 'assign', { assigneeId: elsewhere.plumber.id })
    ).toBe(404)
  })

  test('can leave a category to a rule', async () => {
    await server.ctx.db
      .insert(assignmentRules)
      .values({ ownerId: owner.id, category: 'plumbing', assigneeId: plumber.id })
    expect(await report()).toMatchObject({
      status: 'assigned',
      events: [{ toStatus: 'submitted' }, { toStatus: 'assigned', actorId: null }]
    })
    expect((await report({ category: 'other' })).status).toBe('submitted')
    expect(await inboxOf(plumber)).toMatchObject([{ title: 'New task: Plumbing #1' }])
  })
})

describe('an owner who works a ticket', () => {
  test('cannot skip or undo a status, and needs a reason to cancel', async () => {
    const ticket = await report()
    for (const status of ['submitted', 'assigned', 'in_progress', 'completed']) {
      expect(await tryTo(owner, ticket, 'status', { status })).toBe(409)
    }
    expect(await tryTo(owner, ticket, 'status', { status: 'cancelled', note: ' ' })).toBe(400)
    await act(owner, ticket, 'status', { status: 'cancelled', note: 'Not our pipe' })
    expect(await inboxOf(tenant)).toMatchObject([
      { kind: 'ticket.cancelled', body: 'Not our pipe' }
    ])
    expect(await tryTo(owner, ticket, 'assign', { assigneeId: plumber.id })).toBe(409)
  })

  test('writes every step with "I fixed it myself"', async () => {
    const [before, afterwards] = [await owner.upload(), await owner.upload()]
    const fixed = await act(owner, await report(), 'fixed-myself', {
      note: 'New washer',
      beforePhotos: [before.url],
      photos: [afterwards.url],
      partsCost: 4000
    })
    expect(fixed).toMatchObject({ assigneeId: owner.id, partsCost: 4000, labourCost: 0 })
    const seen = await tenant.get(`/tickets/${fixed.id}`)
    expect(seen.events.map(({ toStatus }) => toStatus)).toEqual([
      'submitted',
      'assigned',
      'in_progress',
      'completed'
    ])
    expect(seen.photos).toMatchObject([
      { id: before.id, stage: 'before' },
      { id: afterwards.id, stage: 'after' }
    ])
  })

  test('shows the tenant the wait and the repair time, until it is done', async () => {
    const ticket = await report()
    const repairAt = '2027-01-09T05:30:00.000Z'
    await act(owner, ticket, 'waiting', { waitingOn: 'part', waitingUntil: '2027-01-08' })
    await act(owner, ticket, 'repair-time', { repairAt })

    expect(await tenant.get(`/tickets/${ticket.id}`)).toMatchObject({
      waitingOn: 'part',
      waitingUntil: '2027-01-08',
      repairAt
    })
    expect((await inboxOf(tenant)).map(({ title }) => title)).toEqual([
      'Plumbing #1: Waiting for a part, expected Fri 8 Jan',
      'Plumbing #1: Repair set for Sat 9 Jan, 11:00 am'
    ])
    expect(await tryTo(owner, ticket, 'repair-time', { repairAt: '2027-01-05T05:30:00Z' })).toBe(
      400
    )
    expect(
      await tryTo(owner, ticket, 'waiting', { waitingOn: 'part', waitingUntil: '2027-01-05' })
    ).toBe(400)
    expect((await repair(owner, plumber, ticket)).waitingOn).toBeNull()
  })

  test('corrects the category and room of any ticket, and the repeat flag follows', async () => {
    await report()
    await report()
    const ticket = await repair(owner, plumber, await report({ category: 'other', room: '240' }))
    const edit = (fields) => owner.patch(`/tickets/${ticket.id}`, fields)
    const heard = [await inboxOf(tenant), await inboxOf(plumber)]

    expect(await edit({ category: 'plumbing' })).toMatchObject({ room: '240', isRepeat: false })
    expect(await edit({ room: '२०४' })).toMatchObject({ category: 'plumbing', isRepeat: true })
    expect((await edit({ room: '' })).room).toBeNull()
    expect((await edit({})).events.filter(({ kind }) => kind === 'edited')).toHaveLength(3)
    expect((await owner.get('/reports/maintenance')).byCategory).toMatchObject([
      { category: 'plumbing' }
    ])
    expect([await inboxOf(tenant), await inboxOf(plumber)]).toEqual(heard)
  })

  test('cannot take a late ticket out of the month’s Overdue by moving its due time', async () => {
    const overdue = async (month) =>
      (await owner.get(`/reports/maintenance?month=${month}`)).overdue
    const move = (ticket, by) =>
      act(owner, ticket, 'urgency', { dueAt: after(server.clock.now(), by) })
    const [late, inTime] = [await report(), await report()]
    await move(inTime, 60 * DAY)
    server.clock.advance(3 * DAY)
    await act(owner, late, 'urgency', { urgency: 'low' })
    expect(await overdue('2027-01')).toBe(1)
    server.clock.advance(7 * DAY)
    await move(late, 30 * DAY)
    await repair(owner, plumber, late)
    expect([await overdue('2027-01'), await overdue('2027-02')]).toEqual([1, 0])
  })

  test('hears once of each due time that passes on an open ticket', async () => {
    const overdueAfter = async (wait) => {
      server.clock.advance(wait)
      await server.runJobs()
      return (await inboxOf(owner)).filter(({ kind }) => kind === 'ticket.overdue').length
    }
    const ticket = await report()
    await repair(owner, plumber, await report({ urgency: 'emergency' }))
    expect((await act(owner, ticket, 'urgency', { urgency: 'emergency' })).dueAt).toBe(
      '2027-01-06T08:30:00.000Z'
    )

    expect([
      await overdueAfter(4 * HOUR - 1),
      await overdueAfter(1),
      await overdueAfter(3 * DAY)
    ]).toEqual([0, 1, 1])
    await act(owner, ticket, 'urgency', { urgency: 'normal' })
    expect(await overdueAfter(MINUTE)).toBe(1)
    await act(owner, ticket, 'urgency', { dueAt: after(server.clock.now(), HOUR) })
    expect(await overdueAfter(HOUR)).toBe(2)
  })
})
