import { parse } from 'csv-parse/sync'
import { sql } from 'drizzle-orm'
import fc from 'fast-check'
import { beforeEach, describe, expect, test } from 'vitest'

import { isOverdue } from '@/contract/tickets/rules'
import { DAY, HOUR, instantAt } from '@/contract/time'

import { actorOf } from '../../actor'
import { addBooking } from '../../testing/bookings'
import { addListing } from '../../testing/listings'
import { countingRowsOf } from '../../testing/rows-read'
import { act, addHousehold, inboxOf, repair, tryTo } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'
import { pageOfTickets } from './list-queries'
import { ticketsNeedingTeam } from './pressing-queries'

const server = useServer()

let owner, listing, annex, tenant, neighbour, plumber, manager, hire, report

beforeEach(async () => {
  ;({ owner, listing, tenant, neighbour, plumber, hire, report } = await addHousehold(server))
  annex = await addListing(server, owner, { title: 'Annex' })
  await addBooking(server, annex, neighbour)
  manager = await hire('Manjula Devi', { manages: [listing.id] })
})

const reportAtAnnex = (fields = {}) => report({ propertyId: annex.id, ...fields }, neighbour)
const read = (person, { id }) => person.get(`/tickets/${id}`)
const numbersOf = ({ items }) => items.map(({ number }) => number)
const titlesOf = async (person) => (await inboxOf(person)).map(({ title }) => title)
const giveTo = (by, ticket, { id }) => act(by, ticket, 'assign', { assigneeId: id })

describe('a manager', () => {
  test('logs, groups, assigns and completes as the owner does, and history names them', async () => {
    const logged = await report({ title: 'No water' }, manager)
    expect(logged).toMatchObject({ ownerId: owner.id, tenantId: null, side: 'team' })
    const theirs = await report()
    await manager.post('/tickets/group', { ticketIds: [theirs.id], parentId: logged.id })
    for (const assignee of [plumber, owner]) await giveTo(manager, logged, assignee)
    const fixed = await act(manager, logged, 'fixed-myself', { partsCost: 500 })
    expect(fixed).toMatchObject({ assigneeId: manager.id, partsCost: 500 })
    expect(new Set(fixed.events.map(({ actorName }) => actorName))).toEqual(new Set([manager.name]))
    expect(await read(tenant, theirs)).toMatchObject({ side: 'tenant', assigneeName: manager.name })
    expect(await titlesOf(owner)).toEqual([
      'New ticket: Plumbing #1',
      'New ticket: Plumbing #2',
      'New task: Plumbing #1',
      'Plumbing #1 is no longer yours',
      'Plumbing #1: Completed'
    ])
    expect(await titlesOf(manager)).toEqual(['New ticket: Plumbing #2'])
  })

  test('is told what the owner is, once, and only of their own properties', async () => {
    for (const ticket of [await report(), await reportAtAnnex()]) {
      await giveTo(owner, ticket, plumber)
      await act(plumber, ticket, 'waiting', { waitingOn: 'owner', note: 'Rs 900, ok?' })
    }
    server.clock.advance(2 * DAY)
    await server.runJobs()
    const ofTheirs = (await titlesOf(owner)).filter((title) => title.includes('#1'))
    expect(ofTheirs).toHaveLength(3)
    expect(await titlesOf(manager)).toEqual(ofTheirs)

    const held = await giveTo(manager, await report(), manager)
    await act(tenant, held, 'notes', { note: 'Thanks' })
    expect((await titlesOf(manager)).slice(3)).toEqual([
      'New ticket: Plumbing #3',
      'Plumbing #3: Note from Asha Menon'
    ])
  })

  test('is plain staff on another property, and finds that task only among their own', async () => {
    const [here, there] = [await report(), await reportAtAnnex()]
    await report({ urgency: 'low' })
    for (const ticket of [here, there]) await giveTo(owner, ticket, manager)
    const inbox = await manager.get('/tickets')
    expect([numbersOf(inbox), inbox.counts.open]).toEqual([[1, 3], 2])
    expect(inbox.items[0].tenantName).toBe('Asha Menon')
    expect(await manager.get('/tickets?mine=true')).toEqual({
      items: [
        expect.objectContaining({ side: 'team' }),
        expect.objectContaining({ side: 'assignee' })
      ],
      nextCursor: null
    })

    expect(await tryTo(manager, there, 'assign', { assigneeId: plumber.id })).toBe(403)
    expect(await tryTo(manager, there, 'status', { status: 'cancelled', note: 'No' })).toBe(403)
    expect(await tryTo(manager, there, 'urgency', { urgency: 'low' })).toBe(403)
    const both = { ticketIds: [here.id, there.id], assigneeId: plumber.id }
    expect((await manager.try.post('/tickets/assign', both)).status).toBe(403)
    expect((await read(owner, here)).assigneeId).toBe(manager.id)
    expect((await repair(owner, manager, there)).people.tenant.phone).toBeNull()
    expect((await manager.get('/reports/maintenance')).completed).toBe(0)
  })

  test('gets search, sites, loads and the report for their properties alone', async () => {
    await repair(manager, plumber, await report(), { partsCost: 10_000 })
    await repair(owner, plumber, await reportAtAnnex(), { partsCost: 70_000 })
    const late = await giveTo(owner, await reportAtAnnex(), plumber)
    server.clock.advance(3 * DAY)
    await act(owner, late, 'urgency', { urgency: 'low' })

    for (const q of ['Annex', 'Bilal', '%232']) {
      expect(await manager.get(`/tickets?q=${q}`)).toMatchObject({
        items: [],
        counts: { completed: 0 }
      })
    }
    expect(numbersOf(await manager.get('/tickets?q=kitchen'))).toEqual([1])
    expect((await manager.get('/tickets/properties')).items).toMatchObject([{ id: listing.id }])
    const { items: candidates } = await manager.get('/tickets/assignees')
    expect(candidates.map(({ openCount }) => openCount)).toEqual([0, 0, 0, 0])
    expect(candidates.at(-1)).toMatchObject({ id: owner.id, name: owner.name, isOwner: true })
    expect(await owner.get('/reports/maintenance')).toMatchObject({ opened: 3, overdue: 1 })
    expect(await manager.get('/reports/maintenance')).toMatchObject({
      opened: 1,
      overdue: 0,
      cost: { parts: 10_000 }
    })
    const lines = parse((await manager.try.get('/reports/maintenance.csv')).body, { bom: true })
    expect([lines.at(-1)[1], lines.join().includes('Annex')]).toEqual(['Sunrise PG', false])
  })

  test('hears of changes live until the rights end, and keeps only their own task’s notices', async () => {
    const [kept, lost] = [await report(), await report()]
    await giveTo(owner, kept, manager)
    const socket = await manager.connect()
    const heard = []
    socket.on('changed', ({ id }) => id && heard.push(id))
    await act(tenant, lost, 'notes', { note: 'Before' })
    await expect.poll(() => heard).toEqual([lost.id])

    await owner.patch(`/staff/${manager.id}`, { manages: [] })
    for (const ticket of [lost, kept]) await act(tenant, ticket, 'notes', { note: 'After' })
    await expect.poll(() => heard).toEqual([lost.id, kept.id])
    socket.close()
    expect((await titlesOf(manager)).join()).not.toContain('#2')
    expect((await read(manager, kept)).side).toBe('assignee')
  })

  test('who deletes their account leaves the faults that they logged, without name, notes or photos', async () => {
    const ticket = await report(
      { title: 'Lift stuck', urgency: 'emergency', photos: [(await manager.upload()).url] },
      manager
    )
    await giveTo(manager, ticket, manager)
    await act(manager, ticket, 'notes', { note: 'Call me on my own number' })
    await manager.delete('/me')
    const left = await read(owner, ticket)
    expect(left).toMatchObject({
      title: 'Lift stuck',
      assigneeId: owner.id,
      cover: null,
      photos: []
    })
    expect(left.acknowledgedByName).toBe('Deleted user')
    expect(JSON.stringify([left, await inboxOf(owner)])).not.toMatch(/Manjula|own number/)
  })
})

/** `count` tickets straight into the table: every third is open, and they fall due an hour apart. */
const addMany = (property, count) =>
  server.ctx.db.execute(sql`
    insert into tickets (owner_id, number, property_id, category, description, status, created_at, due_at, closed_at)
    select ${owner.id}, n + (select coalesce(max(number), 0) from tickets where owner_id = ${owner.id}),
      ${property.id}, 'other', 'A fault', case when n % 3 = 0 then 'submitted' else 'cancelled' end,
      start, start + (n - 12) * interval '1 hour', case when n % 3 > 0 then start end
    from generate_series(1, ${count}) n, (select ${server.clock.now().toISOString()}::timestamptz as start) now`)

describe('a manager’s inbox', () => {
  test('is the owner’s, less the other properties, page by page and in its counts', async () => {
    const third = await addListing(server, owner)
    const places = [listing, annex, third]
    for (const place of places) await addMany(place, 20)
    const all = (await owner.get('/tickets?limit=100')).items
    const filters = {
      '': () => true,
      'status=submitted': ({ status }) => status === 'submitted',
      'status=closed': ({ status }) => status === 'cancelled',
      'overdue=true': (ticket) => isOverdue(ticket, server.clock.now())
    }
    await fc.assert(
      fc.asyncProperty(
        fc.subarray(
          places.map(({ id }) => id),
          { minLength: 1 }
        ),
        fc.constantFrom(...Object.keys(filters)),
        fc.integer({ min: 4, max: 30 }),
        async (manages, filter, limit) => {
          await owner.patch(`/staff/${manager.id}`, { manages })
          const theirs = all.filter(({ propertyId }) => manages.includes(propertyId))
          const path = `/tickets?limit=${limit}&${filter}`
          const first = await manager.get(path)
          const items = [...first.items]
          for (let page = first; page.nextCursor; items.push(...page.items)) {
            page = await manager.get(`${path}&cursor=${page.nextCursor}`)
          }
          expect(items).toEqual(theirs.filter(filters[filter]))
          expect(await manager.get('/tickets/counts')).toEqual(first.counts)
          expect(first.counts).toMatchObject({
            open: theirs.filter(filters['status=submitted']).length,
            cancelled: theirs.filter(filters['status=closed']).length,
            overdue: theirs.filter(filters['overdue=true']).length
          })
        }
      ),
      { numRuns: 20 }
    )
  })

  test.each(['open', 'submitted', 'closed'])(
    'reads one page of %s, however many there are here and elsewhere',
    async (status) => {
      await addMany(annex, 3000)
      await addMany(listing, 1500)
      await server.ctx.db.execute('analyze tickets')
      const { result, rowsRead } = await countingRowsOf(server.ctx, 'tickets', (tx) =>
        pageOfTickets(tx, actorOf(manager), { status, limit: 20 })
      )
      expect(result).toMatchObject({ items: { length: 20 }, counts: { open: 500, overdue: 4 } })
      expect(rowsRead).toBeLessThan(50)
    }
  )
})

test('what needs the team puts each of their tickets in one section', async () => {
  const [overdue, waiting] = [await report(), await report()]
  await giveTo(owner, overdue, plumber)
  await reportAtAnnex({ urgency: 'emergency' })
  server.clock.advance(2 * DAY + HOUR)
  await act(plumber, overdue, 'repair-time', { repairAt: instantAt('2027-01-08', '23:30') })
  await act(owner, waiting, 'repair-time', { repairAt: instantAt('2027-01-09', '00:00') })
  await act(owner, await report({ urgency: 'emergency' }), 'acknowledge')
  await report({ urgency: 'emergency' })
  await report()

  const sections = await ticketsNeedingTeam(server.ctx, actorOf(manager), 1)
  expect(sections).toMatchObject({
    emergencies: { items: [{ number: 5 }], count: 2 },
    toAssign: { items: [{ number: 2 }], count: 2 },
    overdue: { items: [{ number: 1 }], count: 1 },
    repairsToday: { items: [{ number: 1 }], count: 1 }
  })
})
