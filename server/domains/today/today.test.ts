import { describe, expect, it } from 'vitest'

import { HOUR } from '@/contract/time'
import { SECTION_ROWS } from '@/contract/today'

import { addListing } from '../../testing/listings'
import { act, addHousehold } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'
import { visitScene, WHITEFIELD } from '../../testing/visits'

const server = useServer()

const ids = ({ items }) => items.map(({ id }) => id)
const todayAt = (time) => new Date(`2027-01-06T${time}:00+05:30`).toISOString()
const manager = (owner, manages) => server.person('staff', { ownerId: owner.id, manages })

async function askAt(listing, slotStart) {
  const visitor = await server.person('tenant')
  return visitor.post('/visits', { propertyId: listing.id, slotStart })
}

async function confirmAt(owner, listing, slotStart) {
  return owner.post(`/visits/${(await askAt(listing, slotStart)).id}/confirm`, { slotStart })
}

describe('what needs the team', () => {
  it('puts each ticket in the first section that fits it, until it is dealt with', async () => {
    const { owner, plumber, report } = await addHousehold(server)
    const [sparks, tap, late] = [
      await report({ urgency: 'emergency' }),
      await report(),
      await report()
    ]
    const inHand = await report({ urgency: 'low' })
    for (const ticket of [late, inHand])
      await act(owner, ticket, 'assign', { assigneeId: plumber.id })
    server.clock.advance(49 * HOUR)

    const before = await owner.get('/today')
    expect([before.emergencies, before.ticketsToAssign, before.overdue].map(ids)).toEqual([
      [sparks.id],
      [tap.id],
      [late.id]
    ])

    await act(owner, sparks, 'fixed-myself')
    await act(owner, tap, 'assign', { assigneeId: plumber.id })
    const after = await owner.get('/today')
    expect([after.emergencies.count, after.ticketsToAssign.count]).toEqual([0, 0])
    expect(ids(after.overdue).sort()).toEqual([tap.id, late.id].sort())
  })

  it('puts an emergency that nobody has seen before those that someone has', async () => {
    const { owner, report } = await addHousehold(server)
    const seen = []
    for (let made = 0; made < SECTION_ROWS; made++) {
      seen.push(await report({ urgency: 'emergency' }))
      await act(owner, seen.at(-1), 'acknowledge')
    }
    server.clock.advance(HOUR)
    const unseen = await report({ urgency: 'emergency' })
    const { emergencies } = await owner.get('/today')
    expect(emergencies).toMatchObject({ count: SECTION_ROWS + 1, items: { length: SECTION_ROWS } })
    expect(emergencies.items[0].id).toBe(unseen.id)
  })

  it('brings the soonest requests and counts the rest, without those that have expired', async () => {
    const { owner, listing } = await visitScene(server)
    const asked = []
    for (const time of ['15:00', '10:30', '12:00', '14:00', '13:00'])
      asked.push(await askAt(listing, todayAt(time)))
    server.clock.advance(HOUR)
    const { visitsToAnswer } = await owner.get('/today')
    expect(ids(visitsToAnswer)).toEqual([2, 4, 3].map((index) => asked[index].id))
    expect(visitsToAnswer.count).toBe(4)
  })

  it('lists the visits that a leaving host left on top of the owner’s', async () => {
    const { owner, listing, at } = await visitScene(server)
    const [lake, ravi] = [await addListing(server, owner, WHITEFIELD), await manager(owner, 'all')]
    await owner.patch(`/properties/${lake.id}/visit-settings`, { hostId: ravi.id })
    await confirmAt(owner, listing, at('11:00'))
    const his = await confirmAt(owner, lake, at('11:00'))
    expect((await owner.get('/today')).overlappingVisits.count).toBe(0)

    await owner.delete(`/staff/${ravi.id}`)
    const { items } = (await owner.get('/today')).overlappingVisits
    expect(items.map(({ visitId }) => visitId)).toContain(his.id)
    await owner.post(`/visits/${his.id}/cancel`, { reason: 'Our caretaker has left' })
    expect((await owner.get('/today')).overlappingVisits.count).toBe(0)
  })
})

it('has India’s day in time order, less what is over', async () => {
  const { owner, plumber, listing, report } = await addHousehold(server)
  const planFor = async (repairAt) => {
    const ticket = await report()
    await act(owner, ticket, 'assign', { assigneeId: plumber.id })
    return act(owner, ticket, 'repair-time', { repairAt })
  }
  await confirmAt(owner, listing, todayAt('10:30'))
  const evening = await confirmAt(owner, listing, todayAt('17:00'))
  const noon = await confirmAt(owner, listing, todayAt('12:00'))
  const night = await planFor(todayAt('23:30'))
  const afternoon = await planFor(todayAt('14:00'))
  const pastMidnight = await planFor('2027-01-06T19:00:00.000Z')
  const scheduled = async () =>
    (await owner.get('/today')).schedule.items.map(({ visit, repair }) => (visit ?? repair).id)

  server.clock.set(todayAt('11:15'))
  expect(await scheduled()).toEqual([noon, afternoon, evening, night].map(({ id }) => id))
  server.clock.set('2027-01-06T18:31:00Z')
  expect(await scheduled()).toEqual([pastMidnight.id])
})

it('gives a manager their own properties alone, from the next request on', async () => {
  const { owner, listing, report } = await addHousehold(server)
  const lake = await addListing(server, owner, WHITEFIELD)
  await report({ urgency: 'emergency' })
  await report()
  await askAt(listing, todayAt('12:00'))
  await confirmAt(owner, listing, todayAt('13:00'))
  const counts = async (person) => {
    const { emergencies, ticketsToAssign, visitsToAnswer, schedule } = await person.get('/today')
    return [emergencies, ticketsToAssign, visitsToAnswer, schedule].map(({ count }) => count)
  }

  const ravi = await manager(owner, [lake.id])
  expect(await counts(ravi)).toEqual([0, 0, 0, 0])
  await owner.patch(`/staff/${ravi.id}`, { manages: [listing.id] })
  expect(await counts(ravi)).toEqual([1, 1, 1, 1])
  expect((await ravi.get('/today')).firstSteps).toBeNull()
  await owner.patch(`/staff/${ravi.id}`, { manages: [] })
  expect((await ravi.try.get('/today')).status).toBe(403)
})

it('ticks off a new owner’s first steps, and a deleted listing still counts', async () => {
  const owner = await server.person('owner')
  const done = async () => Object.values((await owner.get('/today')).firstSteps)
  expect(await done()).toEqual([false, false, false])
  await owner.delete(`/properties/${(await addListing(server, owner)).id}`)
  expect(await done()).toEqual([true, false, false])

  const stay = { name: 'Asha', startDate: '2027-01-01', endDate: '2027-12-31' }
  const propertyId = (await addListing(server, owner)).id
  await owner.post('/residents', { ...stay, propertyId, phone: server.newPhone() })
  expect(await done()).toEqual([true, true, false])
  await owner.post('/staff', { name: 'Mani', phone: server.newPhone() })
  expect(await done()).toEqual([true, true, true])

  const settled = (await addHousehold(server)).owner
  expect(Object.values((await settled.get('/today')).firstSteps)).toEqual([true, true, true])
})
