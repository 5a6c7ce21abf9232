import { randomUUID } from 'node:crypto'

import { afterAll, beforeAll, expect, test } from 'vitest'

import { HOUR } from '@/contract/time'

import { databaseBefore } from '../../testing/database'
import { startTestServer } from '../../testing/server'
import { migrate } from '../migrate'

const THEN = '2027-01-06T04:30:00.000Z'
const [owner, tenant, staff, pg, annex] = Array.from({ length: 5 }, () => randomUUID())

const byRule = [null, 'assigned']

/** By number: the ticket's fields, and its moves as the person who made each and the new status. */
const TICKETS = {
  1: { status: 'submitted' },
  2: { status: 'assigned', moves: [byRule] },
  3: { status: 'assigned', moves: [[owner, 'assigned']] },
  4: { status: 'in_progress', moves: [byRule, [staff, 'in_progress']] },
  5: { status: 'cancelled', moves: [[tenant, 'cancelled']] },
  6: { status: 'assigned', moves: [[owner, 'assigned']] },
  7: { status: 'assigned', parent: 6, moves: [byRule] },
  8: { status: 'submitted', urgency: 'low', property: annex },
  9: { status: 'submitted', parent: 8, property: annex }
}

const idOf = (number) => `00000000-0000-4000-8000-00000000000${number}`
const values = (...all) => all.map((value) => (value ? `'${value}'` : 'null')).join()

function ticketSql([number, { status, urgency = 'emergency', property = pg, parent, moves = [] }]) {
  const id = idOf(number)
  const [assignee, closedAt] = status === 'cancelled' ? [null, THEN] : [moves.length && staff, null]
  const event = (actor, from, to) => `insert into ticket_events
    (ticket_id, actor_id, kind, from_status, to_status, at) values (${values(id, actor, 'status', from, to, THEN)});`
  return `insert into tickets (id, owner_id, property_id, number, tenant_id, category, description,
      urgency, status, assignee_id, parent_id, created_at, due_at, closed_at)
    values (${values(id, owner, property, number, tenant, 'other', 'Sparks', urgency, status, assignee)},
      ${values(parent && idOf(parent), THEN, THEN, closedAt)});
    ${event(tenant, null, 'submitted')}
    ${moves.map(([actor, to]) => event(actor, 'submitted', to)).join('')}`
}

const propertySql = (
  id
) => `insert into properties (id, owner_id, title, type, description, address,
    city, city_key, postal_code, lat, lng, rent_monthly, deposit, amenities, amenity_keys, bedrooms,
    status, created_at)
  values (${values(id, owner)}, 'Sunrise PG', 'pg', '', '12 Cross', 'Pune', 'pune', '411045', 18.5,
    73.7, 1, 0, '{}', '{}', 9, 'available', '${THEN}');`

let server, asOwner

beforeAll(async () => {
  const database = await databaseBefore('0020_managers.sql')
  await database.transaction((_db, runScript) =>
    runScript(`
      insert into users (id, role, name, phone, owner_id, created_at) values
        (${values(owner, 'owner', 'Omkar', '+919811111111', null, THEN)}),
        (${values(tenant, 'tenant', 'Asha', '+919822222222', null, THEN)}),
        (${values(staff, 'staff', 'Ravi', '+919833333333', owner, THEN)});
      ${[pg, annex].map(propertySql).join('')}
      ${Object.entries(TICKETS).map(ticketSql).join('')}
      update tickets set repair_at = '2027-01-06T12:30:00Z' where number = 3;
      update tickets set repair_at = '2027-01-05T12:30:00Z' where number = 4;
      insert into ticket_books (owner_id, last_number) values ('${owner}', 9)`)
  )
  await migrate(database)
  server = await startTestServer({ database, now: THEN })
  asOwner = server.as({ id: owner })
})
afterAll(() => server.close())

test('an open emergency was acknowledged by whoever assigned or started it, or its group', async () => {
  const read = await Promise.all(
    Object.keys(TICKETS).map((each) => asOwner.get(`/tickets/${idOf(each)}`))
  )
  const seenBy = read.flatMap(({ number, acknowledgedByName: name }) =>
    name ? [[number, name]] : []
  )
  expect(Object.fromEntries(seenBy)).toEqual({ 3: 'Omkar', 4: 'Ravi', 6: 'Omkar', 7: 'Omkar' })
  expect(read.filter((each) => each.unacknowledgedSince).map(({ number }) => number)).toEqual([
    1, 2
  ])
})

test('the rest show in the banner and can be acknowledged, and nobody is texted about them', async () => {
  await server.runJobs()
  server.clock.advance(HOUR)
  await server.runJobs()
  expect((await server.anonymous.get('/demo/outbox')).items).toEqual([])
  await asOwner.post(`/tickets/${idOf(1)}/acknowledge`)
  expect((await asOwner.get('/tickets/emergencies')).items).toMatchObject([{ number: 2 }])
})

test('a repair time that was already set gets its reminder, unless it has passed', async () => {
  server.clock.set('2027-01-06T11:30:00Z')
  await server.runJobs()
  const { items } = await server.as({ id: tenant }).get('/notifications')
  const reminders = items.filter(({ kind }) => kind === 'ticket.repair_reminder')
  expect(reminders).toMatchObject([{ title: 'Repair at 6:00 pm: Other #3' }])
})

test('each property has its counts, and numbers go on from the last', async () => {
  await asOwner.patch(`/staff/${staff}`, { manages: [annex] })
  const manager = server.as({ id: staff })
  const fault = { propertyId: annex, category: 'other', description: 'The gate squeaks' }
  expect((await manager.post('/tickets', fault)).number).toBe(10)
  expect(await manager.get('/tickets/counts')).toMatchObject({
    submitted: 2,
    open: 2,
    cancelled: 0
  })
  expect(await asOwner.get('/tickets/counts')).toMatchObject({
    submitted: 3,
    open: 7,
    cancelled: 1
  })
})
