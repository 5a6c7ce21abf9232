import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { addDays, after, dayOf, instantAt, MINUTE, timeOf } from '@/contract/time'
import { FULL_DAY, SLOT_TIMES } from '@/contract/visits'

import { addListing } from '../../testing/listings'
import { useServer } from '../../testing/use-server'
import { placesScene, visitScene, WHITEFIELD } from '../../testing/visits'

const server = useServer()

const timesOn = async (person, listing, date, isVideo = false) => {
  const { items } = await person.get(
    `/properties/${listing.id}/slots?date=${date}&isVideo=${isVideo}`
  )
  return items.map(({ start }) => timeOf(start))
}
const daysAt = async (person, listing) =>
  (await person.get(`/properties/${listing.id}/slot-days`)).days
const tryAsking = (tenant, listing, slotStart, isVideo = false) =>
  tenant.try.post('/visits', { propertyId: listing.id, slotStart, isVideo })

describe('slots', () => {
  it('are the 22 half hours from 09:00 in India when the owner has set nothing', async () => {
    const { tenant, listing } = await visitScene(server)
    const { items } = await tenant.get(`/properties/${listing.id}/slots?date=2027-01-07`)
    expect(items).toHaveLength(22)
    expect(items[0].start).toBe('2027-01-07T03:30:00.000Z')
    expect(items[21].start).toBe('2027-01-07T14:00:00.000Z')
    expect((await timesOn(tenant, listing, '2027-01-06'))[0]).toBe('10:30')
    expect(await timesOn(tenant, listing, '2027-01-20')).toEqual([])
  })

  it('span India’s next 14 days, and a block closes only its own day', async () => {
    server.clock.set('2027-01-08T19:00:00Z')
    const { owner, tenant, listing } = await visitScene(server)
    await owner.patch('/me/availability', { blocks: [{ date: '2027-01-10' }] })
    const days = await daysAt(tenant, listing)
    expect([days.length, days[0].date, days[13].date]).toEqual([14, '2027-01-09', '2027-01-22'])
    expect(days.filter(({ times }) => times.length !== 22)).toEqual([
      { date: '2027-01-10', times: [] }
    ])
  })

  it('keep the minimum notice', async () => {
    server.clock.set(instantAt('2027-01-06', '09:01'))
    const { owner, tenant, listing, at } = await visitScene(server)
    await owner.patch('/me/availability', { noticeMinutes: 120 })
    const refused = await tryAsking(tenant, listing, at('11:00', 0))
    expect([refused.status, refused.body.error.code]).toEqual([409, 'slot_short_notice'])
    const { status, body } = await tryAsking(tenant, listing, at('11:30', 0))
    expect(status).toBe(201)

    server.clock.set(at('11:20', 0))
    expect((await owner.post(`/visits/${body.id}/confirm`)).status).toBe('confirmed')
  })

  it('follow the listing’s hours, the week’s hours and part-day blocks together', async () => {
    const { owner, tenant, listing } = await visitScene(server, { slotStart: '10:00' })
    const weekly = Array(7).fill({ from: '09:00', to: '13:00' }).with(0, null)
    const blocks = [{ date: '2027-01-07', lastDate: '2027-01-08', from: '10:30', to: '12:00' }]
    await owner.patch('/me/availability', { weekly, blocks })
    expect(await timesOn(tenant, listing, '2027-01-08')).toEqual(['10:00', '12:00', '12:30'])
    expect(await timesOn(tenant, listing, '2027-01-09')).toHaveLength(6)
    expect(await timesOn(tenant, listing, '2027-01-10')).toEqual([])
  })

  it('leave out a break, which declines the requests in it and lists its visits', async () => {
    const { owner, tenant, listing, at, ask, book } = await visitScene(server)
    const held = await book(at('11:00'), { by: await server.person('tenant') })
    const request = await ask(at('16:30'))
    const weekly = Array(7).fill({
      from: '09:00',
      to: '20:00',
      break: { from: '11:00', to: '17:00' }
    })
    expect(await owner.patch('/me/availability', { weekly })).toMatchObject({
      weekly,
      collisions: [{ visitId: held.id, cause: 'outside_hours' }]
    })
    expect((await timesOn(tenant, listing, '2027-01-07')).join(' ')).toBe(
      '09:00 09:30 10:00 10:30 17:00 17:30 18:00 18:30 19:00 19:30'
    )
    expect((await tenant.get(`/visits/${request.id}`)).status).toBe('declined')
  })

  it('are taken across the owner’s listings, with travel time only between them', async () => {
    const { owner, listing, at, ask, book } = await visitScene(server, { slotEnd: '13:00' })
    const far = await addListing(server, owner, { ...WHITEFIELD, slotEnd: '13:00' })
    const other = await server.person('tenant')
    await owner.patch('/me/availability', { travelMinutes: 45 })
    await ask(at('09:00'), { by: other })
    await book(at('11:00'))

    expect(await timesOn(other, far, '2027-01-07')).toEqual(['09:00', '09:30', '12:30'])
    expect(await timesOn(other, listing, '2027-01-07')).toHaveLength(7)

    server.clock.set(at('11:31'))
    await server.runJobs()
    expect(await timesOn(other, far, '2027-01-07')).toEqual(['12:30'])
  })

  it('leave out the tenant’s own confirmed visit with another owner', async () => {
    const { tenant, at, book } = await visitScene(server)
    const elsewhere = await visitScene(server)
    await book(at('11:00'))
    expect(await timesOn(tenant, elsewhere.listing, '2027-01-07')).not.toContain('11:00')
    expect(await timesOn(elsewhere.tenant, elsewhere.listing, '2027-01-07')).toContain('11:00')
    const { body } = await tryAsking(tenant, elsewhere.listing, at('11:00'))
    expect(body.error.message).toBe('You have another visit at that time.')
  })

  it('are none at an unavailable listing, and not found at a draft', async () => {
    const { owner, tenant, listing, at } = await visitScene(server, { status: 'unavailable' })
    expect(await timesOn(tenant, listing, '2027-01-07')).toEqual([])
    expect((await tryAsking(tenant, listing, at('11:00'))).status).toBe(409)
    const draft = await addListing(server, owner, { status: 'draft' })
    expect((await tenant.try.get(`/properties/${draft.id}/slot-days`)).status).toBe(404)
    expect((await tryAsking(tenant, draft, at('11:00'))).status).toBe(404)
  })

  it('reach an open picker when they change, and no one else', async () => {
    const { owner, listing, at, book } = await visitScene(server)
    const [watcher, stranger] = await Promise.all(
      [1, 2].map(async () => (await server.person('tenant')).connect())
    )
    await watcher.emitWithAck('slots:watch', { propertyId: listing.id })
    await book(at('11:00'))
    await owner.patch('/me/availability', { noticeMinutes: 60 })
    await Promise.all([watcher.caughtUp(), stranger.caughtUp()])
    expect(watcher.heard('changed')).toEqual([{ topic: 'slots' }, { topic: 'slots' }])
    expect(stranger.heard()).toEqual([])
    for (const socket of [watcher, stranger]) socket.close()
  })

  it('can each be requested, and every other time is refused', async () => {
    const edges = [...SLOT_TIMES, '20:00']
    const hours = fc
      .uniqueArray(fc.constantFrom(...edges), { minLength: 2, maxLength: 2 })
      .map((pair) => ({ from: pair.toSorted()[0], to: pair.toSorted()[1] }))
    const wide = fc.oneof(hours, fc.constant({ from: '09:00', to: '20:00' }))
    const withBreak = fc
      .uniqueArray(fc.constantFrom(...edges), { minLength: 4, maxLength: 4 })
      .map((picked) => picked.toSorted())
      .map(([from, stops, resumes, to]) => ({ from, to, break: { from: stops, to: resumes } }))
    const world = fc.record({
      minute: fc.integer({ min: 0, max: 24 * 60 - 1 }),
      listingHours: wide,
      rules: fc.record({
        weekly: fc.array(fc.option(fc.oneof(wide, withBreak)), { minLength: 7, maxLength: 7 }),
        noticeMinutes: fc.constantFrom(0, 45, 120, 1440),
        travelMinutes: fc.constantFrom(0, 20, 60)
      }),
      block: hours,
      held: fc.uniqueArray(fc.constantFrom(...SLOT_TIMES), { minLength: 3, maxLength: 3 }),
      visitorsPerSlot: fc.integer({ min: 1, max: 3 }),
      hostsHere: fc.boolean(),
      hostsThere: fc.boolean(),
      isVideo: fc.constantFrom(false, false, true),
      day: fc.constantFrom(0, 1, 1, 1, 2, 13, 14)
    })
    const open = Array(7).fill({
      from: '09:00',
      to: '20:00',
      break: { from: '13:00', to: '14:00' }
    })
    const halfFull = {
      ...{ minute: 0, day: 1, listingHours: FULL_DAY, block: { from: '19:00', to: '20:00' } },
      rules: { weekly: open, noticeMinutes: 0, travelMinutes: 60 },
      ...{ held: ['10:00', '15:00', '16:00'], visitorsPerSlot: 2 },
      ...{ hostsHere: true, hostsThere: true, isVideo: false }
    }
    const seen = { offered: 0, refused: 0, joined: 0 }

    async function check({ minute, listingHours, rules, block, held, day, isVideo, ...world }) {
      server.clock.set(after(instantAt('2027-01-06'), minute * MINUTE))
      const { owner, tenant, listing, at, book, allow } = await placesScene(server, 3)
      const manager = await server.person('staff', { ownerId: owner.id, manages: 'all' })
      const far = await addListing(server, owner, WHITEFIELD)
      const settings = ({ id }, changes) => owner.patch(`/properties/${id}/visit-settings`, changes)
      const host = world.hostsHere ? manager : owner
      await settings(listing, { hostId: host.id, offersVideoCall: true })
      if (world.hostsThere) await settings(far, { hostId: manager.id })
      const [there, single, pair] = held
      for (const [time, place] of [[there, far], [single], [pair], [pair]]) {
        await book(at(time), { by: await server.person('tenant'), at: place })
      }
      await allow(world.visitorsPerSlot)
      await settings(listing, { hours: listingHours })
      const date = addDays(dayOf(server.clock.now()), day)
      await host.patch('/me/availability', { ...rules, blocks: [{ date, ...block }] })

      const offered = await timesOn(tenant, listing, date, isVideo)
      for (const time of ['08:30', '10:15', ...edges]) {
        const { status, body } = await tryAsking(tenant, listing, at(time, day), isVideo)
        expect(offered.includes(time) ? [201] : [400, 409]).toContain(status)
        seen[status === 201 ? 'offered' : 'refused']++
        if (status !== 201) continue
        if (day === 1 && [single, pair].includes(time)) {
          await owner.post(`/visits/${body.id}/confirm`)
          seen.joined++
        }
        await tenant.post(`/visits/${body.id}/cancel`)
      }
    }

    await fc.assert(fc.asyncProperty(world, check), { numRuns: 14, examples: [[halfFull]] })
    expect(Math.min(seen.offered, seen.refused)).toBeGreaterThan(10)
    expect(seen.joined).toBeGreaterThan(0)
  }, 120_000)
})

describe('a change of availability', () => {
  it('lists the confirmed visits that collide, and cancels none', async () => {
    const { owner, tenant, listing, at, book } = await visitScene(server)
    const far = await addListing(server, owner, WHITEFIELD)
    const morning = await book(at('10:00'))
    const next = await book(at('10:30'), { at: far })
    const causes = ({ collisions }) => collisions.map(({ visitId, cause }) => [visitId, cause])

    const blocks = [{ date: '2027-01-07', to: '10:30' }]
    expect(causes(await owner.patch('/me/availability', { blocks, travelMinutes: 15 }))).toEqual([
      [morning.id, 'blocked'],
      [next.id, 'travel']
    ])
    await owner.patch('/me/availability', { blocks: [], travelMinutes: 0 })
    const hours = { from: '14:00', to: '18:00' }
    const settings = await owner.patch(`/properties/${listing.id}/visit-settings`, { hours })
    expect(causes(settings)).toEqual([[morning.id, 'outside_hours']])
    expect(causes(await owner.get('/me/availability'))).toEqual(causes(settings))
    expect((await tenant.get(`/visits/${morning.id}`)).status).toBe('confirmed')
    expect((await tenant.get(`/properties/${listing.id}`)).slotStart).toBe('14:00')
  })

  it.each([
    [{ weekly: [null] }, 'Give seven days, Sunday first'],
    [{ blocks: [{ date: '2027-01-09', from: '12:00', to: '11:00' }] }, 'The hours must end after'],
    [{ blocks: [{ date: '2027-01-09', lastDate: '2027-01-08' }] }, 'The last day cannot be before'],
    [
      {
        weekly: Array(7).fill({ from: '09:00', to: '12:00', break: { from: '11:00', to: '12:00' } })
      },
      'A break must start after'
    ],
    [{ travelMinutes: 181 }, 'Give at most 180 minutes']
  ])('refuses %j', async (changes, message) => {
    const owner = await server.person('owner')
    const { status, body } = await owner.try.patch('/me/availability', changes)
    expect([status, body.error.message]).toEqual([400, expect.stringContaining(message)])
  })
})
