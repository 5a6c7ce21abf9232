import { randomUUID } from 'node:crypto'

import { sql } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'

import { DAY, MINUTE } from '@/contract/time'

import { payments } from '../../db/schema/bookings'
import { say } from '../../testing/chat'
import { onPostgres } from '../../testing/database'
import { addListing } from '../../testing/listings'
import { act, repair } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'
import { fileKey } from '../media/files'

const server = useServer()

/** Every column of the database that holds one of these words. */
async function columnsHolding(words) {
  const { db } = server.ctx
  const { rows: columns } = await db.execute(sql`
    select table_schema, table_name, column_name from information_schema.columns
    where table_schema not in ('pg_catalog', 'information_schema')`)
  const searches = columns.map(
    ({ table_schema: schema, table_name: table, column_name: column }) => sql`
      select ${`${table}.${column}`}::text as place from ${sql.identifier(schema)}.${sql.identifier(table)}
      where ${sql.identifier(column)}::text ~* ${words.join('|')}`
  )
  const { rows } = await db.execute(sql.join(searches, sql` union `))
  return rows.map(({ place }) => place).sort()
}

/** Where a bare id may stay: in records that are someone else's too, and in what lapses by itself. */
const MAY_HOLD_AN_ID = [
  /^(users|properties|bookings|payments|visits|conversation\w+|messages|ticket\w+)\./,
  /^(notifications.subject_id|jobs.payload|idempotency_keys.staff_access)$/
]

let households = 0

/** Sends a key with every write, as the app does, so that each answer is stored. */
function withKeys(person) {
  const keyed = (write) => (path, body) => write(path, body, { 'idempotency-key': randomUUID() })
  return { ...person, post: keyed(person.post), patch: keyed(person.patch), put: keyed(person.put) }
}

/** Four people who have used every feature, each signing all that they write with one word. */
async function livedIn() {
  households += 1
  async function signed(role, label) {
    const word = `zq${label}${households}x`
    const person = await server.person(role, { name: `Name ${word}`, email: `${word}@example.in` })
    return {
      ...withKeys(person),
      word,
      traces: [word, person.phone.slice(3)],
      photo: await person.upload()
    }
  }
  const [owner, tenant, staff, manager] = [
    await signed('owner', 'owner'),
    await signed('tenant', 'tenant'),
    await signed(null, 'staff'),
    await signed(null, 'manager')
  ]
  const words = ({ word }) => `Written by ${word}`
  const listing = await addListing(server, owner, {
    type: 'pg',
    title: words(owner),
    description: words(owner),
    address: words(owner)
  })
  const propertyId = listing.id
  const join = async (person, path, body) => {
    const { id } = await owner.post(path, { ...body, name: person.name, phone: person.phone })
    return person.post(`/me/invitations/${id}/accept`)
  }
  await join(staff, '/staff')
  await join(manager, '/staff')
  await owner.patch(`/staff/${manager.id}`, { manages: [propertyId] })
  for (const person of [owner, tenant, staff]) await person.put('/me/alerts', { channel: 'sms' })
  await manager.put('/me/alerts', { channel: 'email' })
  const stay = { propertyId, startDate: '2026-01-01', endDate: '2027-01-06' }
  await join(tenant, '/residents', stay)
  await owner.post('/staff', { name: tenant.name, phone: tenant.phone })
  await owner.post('/staff', { name: 'Someone', phone: (await server.person('tenant')).phone })

  const fault = { propertyId, category: 'plumbing', description: words(tenant), room: tenant.word }
  const fixed = await tenant.post('/tickets', { ...fault, photos: [tenant.photo.url] })
  await repair(owner, staff, fixed, { note: words(staff), photos: [staff.photo.url] })
  await act(tenant, fixed, 'rating', { rating: 1, note: words(tenant) })
  const open = await act(tenant, fixed, 'not-fixed', { note: words(tenant) })
  await act(owner, open, 'assign', { assigneeId: staff.id })
  for (const person of [owner, tenant, staff])
    await act(person, open, 'notes', { note: words(person) })
  const grouped = await tenant.post('/tickets', fault)
  const group = await owner.post('/tickets/group', { ticketIds: [grouped.id], title: words(owner) })
  await act(owner, group, 'assign', { assigneeId: staff.id })
  for (const person of [staff, owner]) await act(person, group, 'notes', { note: words(person) })
  await act(tenant, grouped, 'notes', { note: words(tenant) })
  await act(staff, group, 'status', { status: 'in_progress' })
  // Its history still names the staff member once it is no longer theirs.
  await act(owner, group, 'assign', { assigneeId: owner.id })
  await act(tenant, grouped, 'notes', { note: words(tenant) })
  await act(owner, group, 'notes', { note: words(owner) })

  const emergency = await tenant.post('/tickets', { ...fault, urgency: 'emergency' })
  for (const wait of [0, 10 * MINUTE]) {
    server.clock.advance(wait)
    await server.runJobs()
  }
  await act(manager, emergency, 'acknowledge')
  await act(manager, emergency, 'notes', { note: words(manager), photos: [manager.photo.url] })
  await act(manager, emergency, 'assign', { assigneeId: manager.id })
  // What a manager logs is the building's record, and goes with its owner.
  const logged = { description: words(owner), title: words(owner), room: owner.word }
  const common = await manager.post('/tickets', { ...fault, ...logged })
  await act(tenant, common, 'me-too')
  await act(manager, common, 'assign', { assigneeId: staff.id })
  await act(manager, common, 'waiting', { waitingOn: 'part', note: words(manager) })
  const twin = await tenant.post('/tickets', fault)
  await manager.post('/tickets/group', { ticketIds: [twin.id], title: words(owner) })

  await owner.patch(`/properties/${propertyId}/visit-settings`, {
    hostId: manager.id,
    meetingInstructions: words(owner)
  })
  const visit = (slotStart) =>
    tenant.post('/visits', { propertyId, slotStart, note: words(tenant) })
  const declined = await visit('2027-01-09T05:30:00Z')
  await owner.post(`/visits/${declined.id}/decline`, { reason: words(owner) })
  const calledOff = await visit('2027-01-11T05:30:00Z')
  await tenant.post(`/visits/${calledOff.id}/cancel`, { reason: words(tenant) })
  const refused = await visit('2027-01-10T05:30:00Z')
  await manager.post(`/visits/${refused.id}/decline`, { reason: words(manager) })
  const coming = await visit('2027-01-12T05:30:00Z')
  await manager.post(`/visits/${coming.id}/confirm`, {})
  for (const { id } of [owner, manager])
    await manager.post(`/visits/${coming.id}/host`, { hostId: id })
  await manager.patch('/me/availability', { noticeMinutes: 60 })

  const paid = await tenant.post('/bookings', {
    propertyId,
    startDate: '2027-02-01',
    unit: 'month',
    quantity: 1
  })
  const { providerOrderId } = await tenant.post(`/bookings/${paid.id}/pay`)
  await tenant.post(`/demo/payments/${providerOrderId}`, { outcome: 'success' })
  await tenant.post(`/bookings/${paid.id}/cancel`, {})
  await server.runJobs()

  const conversation = await tenant.post('/conversations', { propertyId })
  for (const person of [tenant, owner]) {
    const socket = await person.connect()
    await say(socket, conversation.id, words(person))
    socket.close()
  }
  server.clock.advance(10 * MINUTE)
  await server.runJobs()

  // These leave alerts that have yet to go.
  server.clock.advance(DAY)
  await act(owner, open, 'urgency', { urgency: 'emergency' })
  await act(owner, open, 'repair-time', { repairAt: '2027-01-08T05:30:00Z' })
  await act(owner, emergency, 'assign', { assigneeId: staff.id })
  return { owner, tenant, staff, manager, open, coming }
}

describe('deleting an account', () => {
  it.each(['tenant', 'owner', 'staff', 'manager'])(
    'leaves no trace of the %s in any column',
    async (role) => {
      const people = await livedIn()
      const { traces, photo, ...person } = people[role]
      expect((await columnsHolding(traces)).length).toBeGreaterThan(5)

      expect(await columnsHolding([person.id])).toEqual(
        expect.arrayContaining(['alert_channel_choices.user_id', 'demo_outbox.user_id'])
      )

      await person.delete('/me')
      await server.runJobs()

      const pointers = await columnsHolding([person.id])
      expect(
        pointers.filter((column) => !MAY_HOLD_AN_ID.some((kept) => kept.test(column)))
      ).toEqual([])

      // The tenant's receipts still say which home they paid for.
      const kept = role === 'owner' ? ['bookings.property_address', 'bookings.property_title'] : []
      expect((await columnsHolding(traces)).filter((column) => !kept.includes(column))).toEqual([])
      await expect(server.ctx.storage.get(fileKey(photo.id, 'full'))).resolves.toBeFalsy()
      const other = role === 'tenant' ? people.owner : people.tenant
      for (const path of ['/bookings', '/visits', '/conversations', `/tickets/${people.open.id}`]) {
        expect((await other.try.get(path)).status).toBe(200)
      }
      expect(await columnsHolding([other.word])).toContain('ticket_events.note')
      expect((await people.owner.try.get('/me')).status).toBe(role === 'owner' ? 401 : 200)
      if (role === 'owner') expect((await people.staff.get('/me')).role).toBeNull()
      if (role === 'manager') {
        expect(await people.tenant.get(`/visits/${people.coming.id}`)).toMatchObject({
          status: 'confirmed',
          hostId: people.owner.id
        })
      }
      if (role === 'staff') {
        expect((await people.owner.get(`/tickets/${people.open.id}`)).assigneeId).toBe(
          people.owner.id
        )
      }
    }
  )

  it('ends sign-ins and sockets, and lets the phone sign up afresh', async () => {
    const signIn = async (identifier) => {
      await server.anonymous.post('/auth/otp/request', { identifier })
      return server.anonymous.post('/auth/otp/verify', { identifier, code: '000000' })
    }
    const tenant = await server.person('tenant')
    const { refreshToken } = await signIn(tenant.phone)
    const socket = await tenant.connect()
    const closed = new Promise((resolve) => socket.once('disconnect', resolve))

    await tenant.delete('/me')

    expect(await closed).toBe('io server disconnect')
    expect((await server.anonymous.try.post('/auth/refresh', { refreshToken })).status).toBe(401)
    const { user } = await signIn(tenant.phone)
    expect([user.id === tenant.id, user.role, user.name]).toEqual([false, null, ''])
  })

  async function aboutToBook() {
    const [owner, tenant] = [await server.person('owner'), await server.person('tenant')]
    const { id: propertyId } = await addListing(server, owner)
    const stay = { propertyId, startDate: '2027-02-01', unit: 'month', quantity: 1 }
    return { owner, tenant, stay }
  }

  it('is refused to both sides while a booking or refund is live, then keeps the payment', async () => {
    const { owner, tenant, stay } = await aboutToBook()
    const { id } = await tenant.post('/bookings', stay)
    const { providerOrderId } = await tenant.post(`/bookings/${id}/pay`)
    await tenant.post(`/demo/payments/${providerOrderId}`, { outcome: 'success' })
    const expectRefusal = async (reason) => {
      for (const person of [tenant, owner])
        await expect(person.delete('/me')).rejects.toThrow(reason)
    }

    await expectRefusal(/409.*booking/)
    await tenant.post(`/bookings/${id}/cancel`, {})
    await expectRefusal(/409.*refund/)
    await server.runJobs()
    await tenant.delete('/me')

    expect(await server.ctx.db.select().from(payments)).toContainEqual(
      expect.objectContaining({ bookingId: id, status: 'refunded', amount: 4_500_000 })
    )
  })

  it.runIf(onPostgres).each(['tenant', 'owner'])(
    'never lets a booking race the %s out',
    async (role) => {
      for (let round = 0; round < 5; round++) {
        const { stay, ...people } = await aboutToBook()
        await Promise.all([people.tenant.get('/me'), people.owner.get('/me')])
        const answers = await Promise.all([
          people[role].try.delete('/me'),
          people.tenant.try.post('/bookings', stay)
        ])
        expect(answers.map(({ status }) => Math.floor(status / 100)).sort()).toEqual([2, 4])
      }
    }
  )
})
