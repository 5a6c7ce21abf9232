import { sql } from 'drizzle-orm'
import fc from 'fast-check'
import { beforeEach, describe, expect, test } from 'vitest'

import { roomKey } from '@/contract/tickets/rules'
import { headlineOf } from '@/contract/tickets/wording'

import { actorOf } from '../../actor'
import { addListing } from '../../testing/listings'
import { countingRowsOf } from '../../testing/rows-read'
import { act, addHousehold, inboxOf, LEAK, repair, tryTo } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'
import { pageOfTickets } from './list-queries'

const server = useServer()
let owner, listing, tenant, plumber, hire, report, kiran, resident

const enter = (name, phone, room, { id: propertyId } = listing) =>
  owner.post('/residents', { propertyId, name, phone, room })
const accept = (person, { id } = resident) => person.post(`/me/invitations/${id}/accept`)
const log = (fields = {}, by = owner) => report({ residentId: resident.id, ...fields }, by)
const read = (person, { id }) => person.get(`/tickets/${id}`)
const numbers = async (person, query = '') =>
  (await person.get(`/tickets?${query}`)).items.map(({ number }) => number)
const ticketTitles = async (person) =>
  (await inboxOf(person)).filter(({ kind }) => /^ticket/.test(kind)).map(({ title }) => title)

beforeEach(async () => {
  ;({ owner, listing, tenant, plumber, hire, report } = await addHousehold(server))
  kiran = await server.person('tenant', { name: 'Kiran Kumar Shetty' })
  resident = await enter('Kiran S', kiran.phone, '107')
})

describe('a ticket logged for a resident', () => {
  test('has their room, says who logged it, and gives the worker someone to call', async () => {
    const manager = await hire('Meena Rao', { manages: [listing.id] })
    const ticket = await log({}, manager)
    expect(ticket).toMatchObject({ bookingId: resident.id, tenantName: 'Kiran S', room: '107' })
    expect(ticket.events.map(headlineOf)).toEqual(['Logged by Meena Rao'])
    expect((await owner.get('/tickets?q=kiran')).items).toMatchObject([{ tenantName: 'Kiran S' }])

    await act(owner, ticket, 'assign', { assigneeId: plumber.id })
    expect((await read(plumber, ticket)).people.tenant.phone).toBe(kiran.phone)
    await act(plumber, ticket, 'status', { status: 'in_progress' })
    const done = await act(plumber, ticket, 'status', { status: 'completed' })
    expect(done.people.tenant.phone).toBeNull()
  })

  test('reads the same whether or not the number has an account', async () => {
    const stranger = await enter('Kiran S', '+919845012345', '107')
    const [known, unknown] = [await log(), await log({ residentId: stranger.id })]
    const shape = (ticket) =>
      JSON.stringify({ ...ticket, number: 0 }).replace(/[0-9a-f-]{36}|\+91\d+/g, '')
    expect(shape(known)).toBe(shape(unknown))
    expect(JSON.stringify(known)).not.toContain(kiran.id)
    expect([await numbers(kiran), await ticketTitles(kiran)]).toEqual([[], []])
    expect(await numbers(owner, 'q=shetty')).toEqual([])
  })

  test('is waiting when they join, to follow, rate and reopen', async () => {
    const [rated, reopened, open] = [await log(), await log(), await log()]
    for (const ticket of [rated, reopened]) await repair(owner, plumber, ticket)
    await act(owner, open, 'notes', { note: 'He is always late with rent', private: true })
    await act(owner, open, 'waiting', { waitingOn: 'tenant', note: 'When are you home?' })
    await accept(kiran)

    expect(await ticketTitles(kiran)).toEqual(['Logged for you: Plumbing #3'])
    const theirs = await read(kiran, open)
    expect(theirs).toMatchObject({ side: 'tenant', waitingOn: 'tenant', isRepeat: false })
    expect(theirs.events.map(({ note }) => note)).toEqual([null, 'When are you home?'])
    await act(kiran, rated, 'rating', { rating: 4 })
    const followUp = await act(kiran, reopened, 'not-fixed')
    expect(followUp.events.map(headlineOf)).toEqual(['Submitted'])
    const month = await owner.get('/reports/maintenance')
    expect(month).toMatchObject({ opened: 4, completed: 2, byStaff: [{ jobs: 2, rating: 4 }] })
  })

  test('tells one who has joined, or booked in the app, at once', async () => {
    const { items } = await owner.get('/residents?q=Asha')
    const ticket = await log({ residentId: items[0].id, urgency: 'emergency' })
    expect(await ticketTitles(tenant)).toEqual(['Logged for you: Plumbing #1'])
    expect((await read(tenant, ticket)).emergencyContacts).toMatchObject([{ isOwner: true }])
  })

  test('can be grouped and waited for before they join, and is no group itself', async () => {
    const [logged, other, third] = [await log(), await report(), await report()]
    const under = await owner.try.post('/tickets/group', {
      ticketIds: [third.id],
      parentId: logged.id
    })
    expect(under.status).toBe(409)
    const group = await owner.post('/tickets/group', {
      ticketIds: [logged.id, other.id],
      title: 'No water'
    })
    expect(group.reports[0]).toMatchObject({ tenantName: 'Kiran S', tenantId: null })
    expect(group.fromReports.events[0].details).toEqual({ logged: true })
    await act(owner, group, 'waiting', { waitingOn: 'tenant', reportIds: [logged.id] })
    await accept(kiran)
    expect(await read(kiran, logged)).toMatchObject({ waitingOn: 'tenant', parentId: group.id })
    expect((await act(kiran, group, 'me-too')).id).toBe(logged.id)
  })

  test('is refused with the reason, or as not found to those who may not know', async () => {
    const annex = await addListing(server, owner, { type: 'pg', bedrooms: 2 })
    const manager = await hire('Meena Rao', { manages: [annex.id] })
    const send = (by, fields = {}) =>
      by.post('/tickets', { ...LEAK, propertyId: listing.id, residentId: resident.id, ...fields })
    await expect(send(owner, { title: 'The lift' })).rejects.toThrow(/cannot have a title/)
    await expect(send(owner, { propertyId: annex.id })).rejects.toThrow(/does not live at/)
    await expect(send(tenant)).rejects.toThrow(/Only the owner or a manager/)
    await expect(send(manager)).rejects.toThrow(/404/)
    await expect(send(manager, { propertyId: annex.id })).rejects.toThrow(/404/)
    await log()
    expect(await numbers(manager, `residentId=${resident.id}`)).toEqual([])
    await owner.post(`/residents/${resident.id}/end`, {})
    await expect(send(owner)).rejects.toThrow(/Kiran S has moved out/)
  })
})

describe('the wrong person', () => {
  async function correctNumber() {
    const right = await server.person('tenant')
    await owner.patch(`/residents/${resident.id}`, { phone: right.phone })
    await accept(right)
    return right
  }

  test('is no longer someone to call once they decline, and gets nothing', async () => {
    const ticket = await log()
    await kiran.post(`/me/invitations/${resident.id}/decline`)
    expect((await read(owner, ticket)).people.tenant.phone).toBeNull()
    const right = await correctNumber()
    expect([await numbers(kiran), await numbers(right)]).toEqual([[], [1]])
    expect((await read(owner, ticket)).people.tenant.phone).toBe(right.phone)
  })

  test('leaves the worker’s open app as soon as the number is corrected', async () => {
    const ticket = await act(owner, await log(), 'assign', { assigneeId: plumber.id })
    const socket = await plumber.connect()
    await owner.patch(`/residents/${resident.id}`, { phone: '+919845012345' })
    await socket.caughtUp()
    socket.close()
    expect(socket.heard('changed')).toContainEqual({ topic: 'ticket', id: ticket.id })
  })

  test('keeps only what they raised, and the right one gets none of their words', async () => {
    await accept(kiran)
    const [logged, own] = [await log(), await report({}, kiran)]
    await repair(owner, plumber, logged)
    await act(kiran, logged, 'notes', { note: 'Wrong words' })
    await act(kiran, logged, 'rating', { rating: 1, note: 'Wrong words' })
    const photos = [(await kiran.upload()).url]
    const followUp = await act(kiran, logged, 'not-fixed', { note: 'Wrong words', photos })

    await kiran.post(`/me/stays/${resident.id}/disown`)
    expect(await numbers(kiran)).toEqual([own.number])
    expect(await ticketTitles(kiran)).toEqual([])
    expect(await tryTo(kiran, logged, 'notes', { note: 'Hello' })).toBe(404)

    const right = await correctNumber()
    expect(await numbers(right)).toEqual([followUp.number, logged.number])
    for (const ticket of [logged, followUp]) {
      const seen = await read(right, ticket)
      expect(seen).toMatchObject({ rating: null, cover: null, photos: [] })
      expect(JSON.stringify(seen)).not.toMatch(/Wrong words|Shetty/)
      expect(JSON.stringify(await read(owner, ticket))).toContain('Wrong words')
    }
  })
})

test('the team lists a resident’s and a room’s tickets, and its next occupant sees none', async () => {
  await log()
  const grouped = await log({ room: 'Room No. १०७' })
  await log({ room: 'Kitchen' })
  await log()
  await owner.post(`/residents/${resident.id}/end`, {})
  const next = await server.person('tenant')
  await accept(next, await enter('Nila', next.phone, '107'))
  const theirs = await report({}, next)
  expect([theirs.isRepeat, (await read(owner, theirs)).isRepeat]).toEqual([false, true])
  await owner.post('/tickets/group', { ticketIds: [grouped.id], title: 'No water' })

  const [ofResident, ofRoom] = [`residentId=${resident.id}`, `propertyId=${listing.id}&room=107`]
  expect(await numbers(owner, ofResident)).toEqual([1, 2, 3, 4])
  expect(await numbers(owner, ofRoom)).toEqual([1, 2, 4, 5])
  expect((await owner.get(`/tickets?${ofRoom}`)).counts.open).toBe(4)
  expect([await numbers(next, ofResident), await numbers(next, ofRoom)]).toEqual([[], [5]])
  expect((await inboxOf(next)).map(({ title }) => title).join()).not.toMatch(/Repeat|Logged/)
})

test.each(['owner', 'manager'])('those lists read only their own rows, for the %s', async (who) => {
  const reader = who === 'owner' ? owner : await hire('Meena Rao', { manages: [listing.id] })
  await log()
  await server.ctx.db.execute(sql`
    insert into tickets (owner_id, number, property_id, room, category, description, status, created_at, due_at)
    select ${owner.id}, n, ${listing.id}, (200 + n % 100)::text, 'other', 'A fault', 'submitted', now(), now()
    from generate_series(2, 2000) n`)
  await server.ctx.db.execute('analyze tickets')
  for (const query of [{ residentId: resident.id }, { propertyId: listing.id, room: '107' }]) {
    const { result, rowsRead } = await countingRowsOf(server.ctx, 'tickets', (tx) =>
      pageOfTickets(tx, actorOf(reader), { ...query, limit: 20 })
    )
    expect(result).toMatchObject({ items: [{ number: 1 }], counts: { open: 1 } })
    expect(rowsRead).toBeLessThan(10)
  }
})

test('SQL and the contract agree on what is one room', async () => {
  const parts = ['Room', 'rm', 'No', 'number', 'A', 'b', '204', '२०४', ...' .,#:/-\u200b']
  const room = fc.array(fc.constantFrom(...parts)).map((each) => each.join(''))
  const rooms = fc.sample(room, { seed: 30, numRuns: 500 })
  const { rows } = await server.ctx.db.execute(
    sql`select room_key(room) from unnest(${sql.param(rooms)}::text[]) room`
  )
  expect(rows.map((row) => row.room_key)).toEqual(rooms.map(roomKey))
})

describe('deleting an account', () => {
  const description = 'Kiran says that his tap drips'

  test('the resident’s erases it, with notices from before they joined', async () => {
    const ticket = await log({ description }, await hire('Meena Rao', { manages: 'all' }))
    await accept(kiran)
    await owner.post(`/residents/${resident.id}/end`, {})
    await kiran.delete('/me')
    const left = [await read(owner, ticket), await inboxOf(owner)]
    expect(left[0]).toMatchObject({ status: 'cancelled', tenantName: 'Deleted user', room: null })
    expect(JSON.stringify(left)).not.toContain('Kiran')
  })

  test('one that never accepted changes nothing that the team could notice', async () => {
    const ticket = await log({ description })
    await kiran.delete('/me')
    expect(await read(owner, ticket)).toEqual(ticket)
  })

  test('the owner’s takes their words from the resident’s copy', async () => {
    owner = await server.person('owner')
    listing = await addListing(server, owner, { type: 'pg', bedrooms: 2 })
    resident = await enter('Kiran S', kiran.phone, '107')
    await accept(kiran)
    const ticket = await log({ propertyId: listing.id, description })
    await owner.post(`/residents/${resident.id}/end`, {})
    await owner.delete('/me')
    expect((await read(kiran, ticket)).description).not.toContain('Kiran')
  })
})
