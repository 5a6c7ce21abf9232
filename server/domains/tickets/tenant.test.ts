import { beforeEach, describe, expect, test } from 'vitest'

import { addDays, DAY, dayOf, HOUR } from '@/contract/time'

import { addBooking } from '../../testing/bookings'
import { plainImage } from '../../testing/images'
import { addListing } from '../../testing/listings'
import { act, addHousehold, inboxOf, LEAK, repair, tryTo } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'

const server = useServer()
let owner, listing, tenant, neighbour, plumber, report
beforeEach(async () => {
  ;({ owner, listing, tenant, neighbour, plumber, report } = await addHousehold(server))
})

describe('a tenant who reports a fault', () => {
  test('needs only the core fields, and gets the booking’s room and 48 hours', async () => {
    const photos = [(await tenant.upload()).url, (await tenant.upload()).url]
    const { status, body } = await tenant.try.post('/tickets', {
      propertyId: listing.id,
      ...LEAK,
      photos
    })

    expect(status).toBe(201)
    expect(body).toMatchObject({
      number: 1,
      status: 'submitted',
      tenantId: tenant.id,
      assigneeId: null,
      room: '204',
      urgency: 'normal',
      dueAt: '2027-01-08T04:30:00.000Z',
      events: [{ fromStatus: null, toStatus: 'submitted', actorId: tenant.id }],
      photos: [{ stage: 'fault' }, { stage: 'fault' }]
    })
    expect((await owner.get('/tickets?status=submitted')).items).toMatchObject([
      { id: body.id, propertyTitle: 'Sunrise PG', cover: { id: body.photos[0].id } }
    ])
    expect(await inboxOf(owner)).toMatchObject([
      { title: 'New ticket: Plumbing #1', link: `/tickets/${body.id}` }
    ])
  })

  test('has a sideways 4000×3000 photo arrive as an upright 1200×1600', async () => {
    const image = plainImage({ width: 4000, height: 3000 }).withMetadata({ orientation: 6 })
    const { url } = await tenant.upload(await image.jpeg().toBuffer())
    const { id } = await report({ photos: [url] })
    expect((await owner.get(`/tickets/${id}`)).photos).toMatchObject([
      { width: 1200, height: 1600 }
    ])
  })

  test.each([
    ['confirmed', 0, 30, 201],
    ['active', -30, 0, 201],
    ['confirmed', 1, 30, 409],
    ['active', -30, -1, 409],
    ['cancelled', -30, 30, 409]
  ])('with a booking %s from day %i to %i gets %i', async (status, from, to, answer) => {
    const flat = await addListing(server, owner)
    const today = dayOf(server.clock.now())
    const dates = { startDate: addDays(today, from), endDate: addDays(today, to) }
    await addBooking(server, flat, tenant, { status, ...dates })
    expect((await tenant.try.post('/tickets', { propertyId: flat.id, ...LEAK })).status).toBe(
      answer
    )
  })

  test.each([
    ['description', { description: '  too short ' }],
    ['description', { description: 'x'.repeat(1001) }],
    ['category', { category: 'roof' }],
    ['entryHours', { entryHours: { from: '18:00', to: '09:00' } }],
    ['photos.0', { photos: ['https://example.com/leak.jpg'] }]
  ])('is told what is wrong with %s', async (field, fields) => {
    const { status, body } = await tenant.try.post('/tickets', {
      propertyId: listing.id,
      ...LEAK,
      ...fields
    })
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]])
  })

  test('cannot attach a neighbour’s photo, and leaves no ticket by trying', async () => {
    await expect(report({ photos: [(await neighbour.upload()).url] })).rejects.toThrow('photo_gone')
    expect((await owner.get('/tickets')).counts.open).toBe(0)
  })

  test('makes one ticket with a double tap or a retry', async () => {
    const send = () =>
      tenant.post('/tickets', { propertyId: listing.id, ...LEAK }, { 'idempotency-key': 'draft' })
    const answers = [...(await Promise.all([send(), send()])), await send()]
    expect(new Set(answers.map(({ id }) => id)).size).toBe(1)
    expect((await tenant.get('/tickets')).items).toHaveLength(1)
  })

  test('may cancel only while it is submitted', async () => {
    const [first, second] = [await report(), await report()]
    await act(owner, second, 'assign', { assigneeId: plumber.id })
    expect((await act(tenant, first, 'status', { status: 'cancelled' })).status).toBe('cancelled')
    expect(await tryTo(tenant, second, 'status', { status: 'cancelled' })).toBe(409)
    expect(await tryTo(tenant, second, 'status', { status: 'in_progress' })).toBe(403)
  })

  test('races the owner’s assign with a cancel: one wins, with one event', async () => {
    for (let round = 0; round < 8; round++) {
      const ticket = await report()
      const answers = await Promise.all([
        tryTo(tenant, ticket, 'status', { status: 'cancelled' }),
        tryTo(owner, ticket, 'assign', { assigneeId: plumber.id })
      ])
      const { status, events } = await owner.get(`/tickets/${ticket.id}`)
      expect(answers).toEqual(status === 'cancelled' ? [200, 409] : [409, 200])
      expect(events.map(({ toStatus }) => toStatus)).toEqual(['submitted', status])
    }
  })

  test('hears of every step and shared note, and keeps the ticket after moving out', async () => {
    const ticket = await report()
    server.clock.advance(200 * DAY)
    await act(owner, ticket, 'notes', { note: 'Ravi comes today' })
    await repair(owner, plumber, ticket)
    expect((await inboxOf(tenant)).map(({ title }) => title)).toEqual([
      'Plumbing #1: Note from Omkar Owner',
      'Plumbing #1: Assigned to Ravi Kumar',
      'Plumbing #1: Work started',
      'Plumbing #1: Completed'
    ])
    expect(await tryTo(neighbour, ticket, 'notes', { note: 'Hello' })).toBe(404)
  })

  test('learns nothing of private notes or costs', async () => {
    const ticket = await report()
    await repair(owner, plumber, ticket, { partsCost: 73_100, labourCost: 41_900 })
    const look = async () => [
      await tenant.get(`/tickets/${ticket.id}`),
      await tenant.get('/tickets'),
      await tenant.get('/tickets?q=deposit'),
      await inboxOf(tenant)
    ]
    const before = await look()
    const socket = await tenant.connect()

    const photos = [(await owner.upload()).url]
    await act(owner, ticket, 'notes', { note: 'Take it from the deposit', private: true, photos })
    await act(owner, ticket, 'costs', { partsCost: 90_000 })
    await socket.caughtUp()
    socket.close()

    expect(await look()).toEqual(before)
    expect(JSON.stringify(before)).not.toMatch(/Cost|"costs"/)
    expect(socket.heard()).toEqual([])
    expect(await tryTo(tenant, ticket, 'notes', { note: 'Psst', private: true })).toBe(403)
    expect(await plumber.get(`/tickets/${ticket.id}`)).toMatchObject({
      partsCost: 90_000,
      labourCost: 41_900,
      photos: [{ stage: 'progress' }]
    })
  })
})

describe('a tenant whose ticket is completed', () => {
  let ticket
  beforeEach(async () => void (ticket = await repair(owner, plumber, await report())))

  test('can comment without changing the status or the time of completion', async () => {
    server.clock.advance(HOUR)
    const sent = { note: 'Thank you', clientId: crypto.randomUUID() }
    await act(tenant, ticket, 'notes', sent)
    const after = await act(tenant, ticket, 'notes', sent)
    expect(after).toMatchObject({ status: 'completed', completedAt: ticket.completedAt })
    expect(after.events.filter(({ note }) => note === 'Thank you')).toHaveLength(1)
  })

  test.each([
    [2, 'ticket.rated'],
    [3, 'ticket.completed']
  ])('rates it once, and after %i stars the owner last heard %s', async (rating, kind) => {
    expect((await act(tenant, ticket, 'rating', { rating })).rating).toBe(rating)
    expect(await tryTo(tenant, ticket, 'rating', { rating: 5 })).toBe(409)
    expect((await inboxOf(owner)).at(-1).kind).toBe(kind)
  })

  test('opens one linked ticket with "Not fixed"', async () => {
    server.clock.advance(7 * DAY)
    const say = () => act(tenant, ticket, 'not-fixed', { note: 'It drips again' })
    const [followUp, again] = await Promise.all([say(), say()])

    expect(again.id).toBe(followUp.id)
    expect(followUp).toMatchObject({ status: 'submitted', followUpOfId: ticket.id, room: '204' })
    expect(await tenant.get(`/tickets/${ticket.id}`)).toMatchObject({
      status: 'completed',
      followUpId: followUp.id
    })
    expect((await inboxOf(owner)).filter(({ kind }) => kind === 'ticket.not_fixed')).toHaveLength(1)
  })

  test('cannot say "Not fixed" after seven days', async () => {
    server.clock.advance(7 * DAY + 1)
    expect(await tryTo(tenant, ticket, 'not-fixed')).toBe(409)
  })

  test('can say "Not fixed" after the booking has ended', async () => {
    const late = await report()
    server.clock.advance(200 * DAY)
    await repair(owner, plumber, late)
    expect(await tryTo(tenant, late, 'not-fixed')).toBe(200)
  })
})
