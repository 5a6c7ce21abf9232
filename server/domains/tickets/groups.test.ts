import { beforeEach, describe, expect, test } from 'vitest'

import { inTransaction } from '../../context'
import { runHooks } from '../../hooks'
import { addListing } from '../../testing/listings'
import { act, addHousehold, inboxOf, LEAK, repair, tryTo } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'
import { accountErased } from '../people'

const server = useServer()
let owner, listing, tenant, neighbour, plumber, electrician, report
beforeEach(async () => {
  ;({ owner, listing, tenant, neighbour, plumber, electrician, report } =
    await addHousehold(server))
})

const TITLE = 'Water pump is down'
const groupOf = (...reports) =>
  owner.post('/tickets/group', { ticketIds: reports.map(({ id }) => id), title: TITLE })
const read = (person, { id }) => person.get(`/tickets/${id}`)
const statusesOf = ({ events }) =>
  events.filter(({ kind }) => kind === 'status').map(({ toStatus }) => toStatus)

describe('reports that the owner groups', () => {
  test('are handled and counted once, and no resident sees another’s', async () => {
    const photo = await neighbour.upload()
    const mine = await report({ description: 'No water in my bathroom' })
    const theirs = await report(
      { description: 'Taps are dry upstairs', urgency: 'emergency', photos: [photo.url] },
      neighbour
    )
    const parent = await groupOf(mine, theirs)
    expect(parent).toMatchObject({ tenantId: null, urgency: 'emergency', reportCount: 2 })
    expect(await owner.get('/tickets')).toMatchObject({
      items: [{ id: parent.id }],
      counts: { open: 1 }
    })
    expect((await owner.get('/tickets?q=bilal')).items).toMatchObject([{ id: theirs.id }])

    await act(neighbour, theirs, 'notes', { note: 'Still dry upstairs' })
    await act(owner, parent, 'notes', { note: 'A tanker comes at noon' })
    await act(owner, parent, 'notes', { note: 'Haggle over the motor', private: true })
    await repair(owner, plumber, parent, {
      partsCost: 450_000,
      photos: [(await plumber.upload()).url]
    })

    const seen = await read(tenant, mine)
    expect(seen).toMatchObject({ parentTitle: TITLE, assigneeId: plumber.id, photos: [] })
    expect(statusesOf(seen)).toEqual(['submitted', 'assigned', 'in_progress', 'completed'])
    const everything = JSON.stringify([seen, await inboxOf(tenant), await tenant.get('/tickets')])
    expect(everything).toContain('A tanker comes at noon')
    expect(everything).not.toMatch(new RegExp(`Bilal|upstairs|Haggle|${photo.id}|${neighbour.id}`))
    expect((await tenant.try.get(`/tickets/${parent.id}`)).status).toBe(404)
    expect((await read(owner, mine)).partsCost).toBe(0)
    expect((await plumber.get('/tickets')).items).toHaveLength(1)
    expect(await inboxOf(plumber)).toHaveLength(1)
  })

  test('start from the report that has got furthest', async () => {
    const [started, assigned, fresh] = [await report(), await report(), await report()]
    await act(owner, started, 'assign', { assigneeId: plumber.id })
    await act(plumber, started, 'status', { status: 'in_progress' })
    await act(owner, assigned, 'assign', { assigneeId: electrician.id })

    for (const ticket of [await groupOf(started, assigned, fresh), started, assigned, fresh]) {
      const now = await read(owner, ticket)
      expect([now.assigneeId, ...statusesOf(now)]).toEqual([
        plumber.id,
        'submitted',
        'assigned',
        'in_progress'
      ])
    }
    expect(await tryTo(plumber, fresh, 'status', { status: 'completed' })).toBe(409)
  })

  test('leave one at a time, by a cancel or by the owner’s choice', async () => {
    const [cancelled, separate, staying] = [await report(), await report(), await report()]
    const parent = await groupOf(cancelled, separate, staying)
    expect((await act(tenant, cancelled, 'status', { status: 'cancelled' })).parentId).toBeNull()
    await act(owner, separate, 'ungroup')

    expect(await repair(owner, plumber, parent)).toMatchObject({
      reportCount: 1,
      reports: [{ id: staying.id }]
    })
    expect(await owner.get('/tickets/counts')).toMatchObject({
      submitted: 1,
      cancelled: 1,
      completed: 1
    })
  })

  test('must be on one property, under a ticket of the owner’s', async () => {
    const elsewhere = await owner.post('/tickets', {
      propertyId: (await addListing(server, owner)).id,
      ...LEAK
    })
    const [first, second] = [await report(), await report()]
    const refusal = async (parentId) =>
      (await owner.try.post('/tickets/group', { ticketIds: [first.id], parentId })).body.error.code
    expect(await refusal(elsewhere.id)).toBe('different_properties')
    expect(await refusal(second.id)).toBe('not_a_group')
  })
})

describe('a common-area fault', () => {
  test('shows residents its title alone, and "Me too" gives each one ticket', async () => {
    await owner.post('/tickets', { propertyId: listing.id, ...LEAK })
    const fault = await owner.post('/tickets', { propertyId: listing.id, ...LEAK, title: TITLE })
    await act(owner, fault, 'assign', { assigneeId: plumber.id })
    const faults = async (person) => (await person.get('/tickets/properties')).items[0].commonFaults

    const [mine, again] = await Promise.all([
      act(tenant, fault, 'me-too'),
      act(tenant, fault, 'me-too')
    ])
    expect(again.id).toBe(mine.id)
    expect(mine).toMatchObject({ status: 'assigned', assigneeId: plumber.id, parentId: fault.id })
    expect(JSON.stringify(mine)).not.toContain(LEAK.description)
    expect(await faults(tenant)).toEqual([
      { id: fault.id, title: TITLE, repairAt: null, myTicketId: mine.id }
    ])
    expect(await faults(neighbour)).toEqual([
      { id: fault.id, title: TITLE, repairAt: null, myTicketId: null }
    ])
    expect(await tryTo(await server.person('tenant'), fault, 'me-too')).toBe(404)

    await repair(owner, plumber, fault)
    expect(await faults(neighbour)).toEqual([])
    expect(await tryTo(neighbour, fault, 'me-too')).toBe(404)
  })
})

describe('deleting an account', () => {
  const erase = (person) => inTransaction(server.ctx, (tx) => runHooks(tx, accountErased, person))

  test('takes a tenant’s words away and cancels only their own report', async () => {
    const mine = await report({ description: 'Secret words of mine' })
    const parent = await groupOf(mine, await report({}, neighbour))
    await act(tenant, mine, 'notes', { note: 'Secret note' })
    await erase(tenant)

    const left = await read(owner, mine)
    expect(left).toMatchObject({ status: 'cancelled', room: null })
    expect(JSON.stringify([left, await inboxOf(owner)])).not.toContain('Secret')
    expect(await read(owner, parent)).toMatchObject({ status: 'submitted', reportCount: 1 })
  })

  test('cancels an owner’s open tickets once each, and tells the tenants', async () => {
    const mine = await report()
    await groupOf(mine)
    await erase(owner)
    expect(statusesOf(await read(tenant, mine))).toEqual(['submitted', 'cancelled'])
    expect(await inboxOf(tenant)).toMatchObject([{ body: 'The owner closed their account' }])
  })
})
