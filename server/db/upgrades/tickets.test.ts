import { sql } from 'drizzle-orm'
import { snakeCase } from 'lodash'
import { afterAll, beforeAll, expect, test } from 'vitest'

import { after, HOUR } from '@/contract/time'

import { databaseBefore } from '../../testing/database'
import { startTestServer } from '../../testing/server'
import { inboxOf } from '../../testing/tickets'
import { migrate } from '../migrate'

const at = (hours) => after('2027-01-12T02:30:00Z', hours * HOUR).toISOString()
const FEBRUARY = 25 * 24
const PHOTO = '00000000-0000-4000-8000-000000000001'

let database, server, tenant
const stored = {}

async function insert(table, row) {
  const columns = sql.raw(Object.keys(row).map(snakeCase).join())
  const values = sql.join(
    Object.values(row).map((value) => sql`${value}`),
    sql`, `
  )
  const statement = sql`insert into ${sql.raw(table)} (${columns}) values (${values}) returning id`
  return { ...row, ...(await database.db.execute(statement)).rows[0] }
}

const change = ({ id }, assignments) =>
  database.db.execute(sql`update tickets set ${assignments} where id = ${id}`)

const log = (ticket, hours, kind, { details = {}, ...more } = {}) =>
  insert('ticket_events', {
    ...{ ticketId: ticket.id, actorId: ticket.ownerId, kind, at: at(hours) },
    ...{ fromStatus: 'submitted', toStatus: 'submitted', details: JSON.stringify(details), ...more }
  })

const tell = (userId, ticket, hours, kind, body) =>
  insert('notifications', {
    ...{ userId, category: 'tickets', kind, title: 'Plumbing', body },
    ...{ link: `/tickets/${ticket.id}`, createdAt: at(hours) }
  })

/** An owner of their own for each story, with ways to store tickets as 0.2.0 did. */
async function addOwner() {
  const owner = await insert('users', { role: 'owner', name: 'Omkar', createdAt: at(0) })
  const { id: propertyId } = await insert('properties', {
    ...{ ownerId: owner.id, title: 'Sunrise PG', type: 'pg', description: '', address: '12 Cross' },
    ...{ city: 'Pune', cityKey: 'pune', postalCode: '411045', lat: 18.5, lng: 73.7, bedrooms: 9 },
    ...{ rentMonthly: 1, deposit: 0, amenities: '{}', amenityKeys: '{}' },
    ...{ status: 'available', createdAt: at(0) }
  })
  let number = 0
  async function open(hours, fields = {}, photoIds = '{}') {
    const ticket = await insert('tickets', {
      ...{ ownerId: owner.id, propertyId, number: ++number, tenantId: tenant.id },
      ...{ category: 'plumbing', description: 'The Wi-Fi shelf drips', status: 'submitted' },
      ...{ createdAt: at(hours), dueAt: at(hours + 48), ...fields }
    })
    await log(ticket, hours, 'status', { fromStatus: null, photoIds })
    return ticket
  }
  const openOwn = (hours, fields) =>
    open(hours, { tenantId: null, title: 'Pump', description: 'Pump', ...fields })
  async function join(hours, parent, ...reports) {
    for (const report of reports) {
      await change(report, sql`parent_id = ${parent.id}`)
      await log(report, hours, 'grouped')
      await change(parent, sql`report_count = report_count + 1`)
    }
    return parent
  }
  return { owner, open, openOwn, join }
}

const stories = {
  async fixedGroup({ owner, open, openOwn, join }) {
    const reports = [await open(0, { category: 'other' }), await open(0), await open(0)]
    const done = { status: 'completed', assigneeId: owner.id, assignedAt: at(72) }
    const times = { dueAt: at(48), completedAt: at(73), closedAt: at(73) }
    return join(72, await openOwn(72, { category: 'other', ...done, ...times }), ...reports)
  },
  async buriedEmergency({ open, openOwn, join }) {
    const emergency = await open(0, { urgency: 'emergency', dueAt: at(4) })
    const low = { urgency: 'low', category: 'other', description: 'It hums' }
    return join(FEBRUARY + 1, await openOwn(FEBRUARY, low), emergency)
  },
  async postponedGroup({ open, openOwn, join }) {
    const report = await open(0, { urgency: 'emergency', dueAt: at(4) })
    const decided = { urgency: 'low', dueAt: at(FEBRUARY + 99) }
    const parent = await join(1, await openOwn(1, decided), report)
    await log(parent, 9, 'triaged', { details: decided })
    return parent
  },
  async movedDueTimes({ owner, open }) {
    const decided = { urgency: 'normal', dueAt: at(FEBRUARY + 99) }
    const [late, inTime] = [await open(0, decided), await open(0, decided)]
    await log(inTime, 47, 'triaged', { details: decided })
    await tell(owner.id, late, 48, 'ticket.overdue', 'Late')
    await log(late, 50, 'triaged', { details: decided })
    return late
  },
  async desertedGroup({ open, openOwn }) {
    const report = await open(0, { status: 'cancelled', closedAt: at(5) })
    const parent = await openOwn(1)
    await log(report, 1, 'grouped')
    return parent
  },
  async quote({ open }) {
    const ticket = await open(0, { waitingOn: 'owner' })
    await log(ticket, 1, 'waiting', { details: { waitingOn: 'owner' }, note: 'Rs 2400, ok?' })
    await tell(tenant.id, ticket, 1, 'ticket.waiting', 'Rs 2400, ok?')
    await log(ticket, 2, 'waiting', { details: { waitingOn: null }, note: 'Rs 2400 is fine' })
    await log(ticket, 3, 'waiting', { details: { waitingOn: 'part' }, note: 'On order' })
    return ticket
  },
  async followUp({ open }) {
    const first = await open(0, { coverPhotoId: PHOTO }, `{${PHOTO}}`)
    await insert('photos', {
      ...{ id: PHOTO, uploaderId: tenant.id, parentType: 'ticket', parentId: first.id },
      ...{ width: 4, height: 3, createdAt: at(0) }
    })
    const second = await open(9, { description: 'Same', followUpOfId: first.id })
    await change(first, sql`follow_up_id = ${second.id}`)
    return second
  }
}

beforeAll(async () => {
  database = await databaseBefore('0011_ticket_groups.sql')
  tenant = await insert('users', { role: 'tenant', name: 'Asha', createdAt: at(0) })
  for (const [name, story] of Object.entries(stories)) {
    const tools = await addOwner()
    stored[name] = { owner: tools.owner, id: (await story(tools)).id }
  }
  await migrate(database)
  server = await startTestServer({ database, now: at(FEBRUARY + 2) })
})
afterAll(() => server.close())

const ticketOf = ({ owner, id }, reader = owner) => server.as(reader).get(`/tickets/${id}`)
const januaryOf = ({ owner }) => server.as(owner).get('/reports/maintenance?month=2027-01')

test('a group stored by 0.2.0 is as old as its first report, in their commonest category', async () => {
  expect(await januaryOf(stored.fixedGroup)).toMatchObject({
    opened: 1,
    medianSecondsToAssign: 72 * 3600,
    medianSecondsToFix: 73 * 3600,
    byCategory: [{ category: 'plumbing' }]
  })
})

test('an emergency under the owner’s low ticket lifts it, and moves it to January', async () => {
  const lifted = { urgency: 'emergency', dueAt: at(4), category: 'other' }
  expect(await ticketOf(stored.buriedEmergency)).toMatchObject(lifted)
  expect(await januaryOf(stored.buriedEmergency)).toMatchObject({ opened: 1, overdue: 1 })
})

test('what the owner decided later stands, and each deadline that had passed stays missed', async () => {
  expect(await ticketOf(stored.postponedGroup)).toMatchObject({
    urgency: 'low',
    dueAt: at(FEBRUARY + 99)
  })
  expect((await januaryOf(stored.postponedGroup)).overdue).toBe(1)
  expect((await januaryOf(stored.movedDueTimes)).overdue).toBe(1)
})

test('a group whose residents had all cancelled says so', async () => {
  expect((await ticketOf(stored.desertedGroup)).hasLostReports).toBe(true)
})

test('notes meant for the owner leave the tenant’s timeline and notifications', async () => {
  const seen = JSON.stringify([
    await ticketOf(stored.quote, tenant),
    await inboxOf(server.as(tenant))
  ])
  expect(seen).toContain('On order')
  expect(seen).not.toContain('Rs 2400')
  expect(JSON.stringify(await ticketOf(stored.quote))).toContain('Rs 2400, ok?')
})

test('a follow-up gets the first words and photos, keeps its own, and is found by search', async () => {
  const { owner } = stored.followUp
  expect(await ticketOf(stored.followUp)).toMatchObject({
    description: 'The Wi-Fi shelf drips',
    cover: { id: PHOTO },
    photos: [{ id: PHOTO }],
    events: [{ note: 'Same' }]
  })
  expect((await server.as(owner).get('/tickets?q=wifi')).items).toHaveLength(2)
})
