import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'

import { timeOf } from '@/contract/time'

import { brokenConstraint } from '../../db/database'
import { visits } from '../../db/schema/visits'
import { addListing } from '../../testing/listings'
import { useServer } from '../../testing/use-server'
import { placesScene, visitNotices, WHITEFIELD } from '../../testing/visits'

const server = useServer()

const refusal = ({ status, body }) => [status, body.error?.code]
const statusesOf = async (owner, list) => {
  const { items } = await owner.get('/visits?limit=100')
  return list.map(({ id }) => items.find((each) => each.id === id).status)
}

describe('a slot for several', () => {
  it('shows places left until it is full, and says nothing of them by default', async () => {
    const { owner, tenant, listing, at, askAs, allow, placesAt } = await placesScene(server, 1)
    const { items } = await tenant.get(`/properties/${listing.id}/slots?date=2027-01-07`)
    expect(items[0]).toEqual({ start: at('09:00') })

    await allow(3)
    const requests = await askAs(['Anil', 'Bina', 'Chetan', 'Divya'], at('11:00'))
    const left = [await placesAt('11:00')]
    for (const { id } of requests.slice(0, 3)) {
      expect(await statusesOf(owner, requests.slice(3))).toEqual(['pending'])
      await owner.post(`/visits/${id}/confirm`)
      left.push(await placesAt('11:00'))
    }
    expect(left).toEqual([3, 2, 1, 0])
    expect(await statusesOf(owner, requests.slice(3))).toEqual(['declined'])
    expect((await owner.get('/me/availability')).collisions).toEqual([])
  })

  it('closes the host’s half hour elsewhere with its first visitor, and for a video call', async () => {
    const { owner, listing, at, ask, askAs, book, placesAt } = await placesScene(server, 6)
    await owner.patch(`/properties/${listing.id}/visit-settings`, { offersVideoCall: true })
    const far = await addListing(server, owner, WHITEFIELD)
    const [elsewhere] = await askAs(['Anil'], at('11:00'), { at: far })
    const [call] = await askAs(['Bina'], at('11:00'), { isVideo: true })
    await book(at('11:00'), { by: await server.person('tenant') })
    expect(await statusesOf(owner, [elsewhere, call])).toEqual(['declined', 'declined'])
    await expect(ask(at('11:00'), { at: far })).rejects.toThrow(/slot_taken/)

    await book(at('15:00'), { at: far, by: await server.person('tenant') })
    expect([await placesAt('11:00'), await placesAt('15:00')]).toEqual([5, 0])
  })

  it('never tells a visitor who else is coming', async () => {
    const { owner, tenant, listing, at, askAs, ask } = await placesScene(server, 6)
    const [other] = await askAs(['Zubin'], at('11:00'))
    const own = await ask(at('11:00'))
    await owner.post('/visits/confirm', { visitIds: [other.id, own.id], slotStart: at('11:00') })
    const paths = ['/visits', '/me/agenda', '/notifications', `/visits/${own.id}`]
    paths.push(`/visits/${own.id}/calendar.ics`, `/properties/${listing.id}/slot-days`)
    for (const path of paths) {
      const seen = JSON.stringify(await tenant.get(path))
      expect(seen).not.toMatch(new RegExp(`Zubin|${other.id}|${other.tenantId}`))
    }
  })

  it('cancels no one when the number is lowered, and takes no more until there is room', async () => {
    const { owner, at, askAs, allow, placesAt } = await placesScene(server, 6)
    const requests = await askAs(['Anil', 'Bina', 'Chetan', 'Divya'], at('11:00'))
    const visitIds = requests.slice(0, 3).map(({ id }) => id)
    await owner.post('/visits/confirm', { visitIds, slotStart: at('11:00') })

    expect((await allow(2)).collisions).toEqual([])
    expect(await statusesOf(owner, requests)).toEqual([...Array(3).fill('confirmed'), 'declined'])
    const left = []
    for (const id of visitIds) {
      await owner.post(`/visits/${id}/cancel`, { reason: 'Away' })
      left.push(await placesAt('11:00'))
    }
    expect(left).toEqual([0, 1, 2])
  })

  it('fills by automatic confirmation, and gives a freed seat to the next', async () => {
    const { owner, listing, at, askAs } = await placesScene(server, 2)
    await owner.patch(`/properties/${listing.id}/visit-settings`, { autoConfirm: true })
    const [first] = await askAs(['Anil', 'Bina'], at('11:00'))
    await expect(askAs(['Chetan'], at('11:00'))).rejects.toThrow(/slot_taken/)
    await owner.post(`/visits/${first.id}/cancel`, { reason: 'Away' })
    const [next] = await askAs(['Divya'], at('11:00'))
    expect(next.status).toBe('confirmed')

    const change = (values) =>
      server.ctx.db.update(visits).set(values).where(eq(visits.id, next.id)).catch(brokenConstraint)
    expect(await change({ seat: 2 })).toBe('visits_one_to_a_seat')
    expect(await change({ isVideo: true })).toBe('visits_one_at_a_time_for_host')
  })

  it('can be split between hosts, and is one group again when the manager leaves', async () => {
    const { owner, listing, at, askAs } = await placesScene(server, 2)
    const manager = await server.person('staff', { ownerId: owner.id, manages: [listing.id] })
    const visitIds = (await askAs(['Anil', 'Bina'], at('11:00'))).map(({ id }) => id)
    await owner.post('/visits/confirm', { visitIds, slotStart: at('11:00') })
    await owner.post(`/visits/${visitIds[0]}/host`, { hostId: manager.id })
    await owner.patch(`/staff/${manager.id}`, { manages: [] })
    expect((await owner.get(`/visits/${visitIds[0]}`)).hostId).toBe(owner.id)
    expect((await owner.get('/me/availability')).collisions).toEqual([])
  })

  it('reminds each visitor, and the host once', async () => {
    const { owner, at, askAs } = await placesScene(server, 6)
    const requests = await askAs(['Anil', 'Bina', 'Chetan', 'Divya'], at('11:00'))
    await owner.post('/visits/confirm', {
      visitIds: requests.map(({ id }) => id),
      slotStart: at('11:00')
    })
    await owner.post(`/visits/${requests[0].id}/cancel`, { reason: 'Away' })
    server.clock.set(at('10:00'))
    await server.runJobs()
    const remindersTo = async (person) =>
      (await visitNotices(person)).filter(({ kind }) => kind === 'visit.reminder_hour')
    expect(await remindersTo(owner)).toMatchObject([
      { body: expect.stringMatching(/^3 visitors are coming/) }
    ])
    expect(await remindersTo(requests[3].person)).toMatchObject([
      { body: expect.stringMatching(/^Omkar Owner will show you/) }
    ])
  })

  it.each([0, 11, 2.5])('refuses %s visitors', async (visitorsPerSlot) => {
    const { allow } = await placesScene(server, 1)
    await expect(allow(visitorsPerSlot)).rejects.toThrow(/400/)
  })
})

describe('confirming all', () => {
  it('is offered for a slot with room, in the order of asking, and tells each once', async () => {
    const { owner, at, askAs, allow } = await placesScene(server, 1)
    const requests = await askAs(['Anil', 'Bina', 'Chetan'], at('11:00'))
    await askAs(['Divya'], at('12:00'), { backups: [at('11:00')] })
    expect((await owner.get('/me/visit-groups')).items).toEqual([])
    await allow(6)
    const { items } = await owner.get('/me/visit-groups')
    expect(items).toMatchObject([
      { slotStart: at('11:00'), placesLeft: 6, requests: requests.map(({ id }) => ({ id })) }
    ])

    const visitIds = requests.map(({ id }) => id)
    const body = { visitIds: [...visitIds, visitIds[0]], slotStart: at('11:00'), turnAwayAtMost: 0 }
    const answer = await owner.post('/visits/confirm', body)
    expect(answer.items.map(({ status }) => status)).toEqual(Array(3).fill('confirmed'))
    for (const { person } of requests) expect(await visitNotices(person)).toHaveLength(1)
  })

  it('confirms none when one cannot be', async () => {
    const { owner, at, askAs } = await placesScene(server, 2)
    const far = await addListing(server, owner, WHITEFIELD)
    const [a, b, c, gone] = await askAs(['Anil', 'Bina', 'Chetan', 'Divya'], at('11:00'))
    const [elsewhere] = await askAs(['Esha'], at('11:00'), { at: far })
    const [later] = await askAs(['Firoz'], at('12:00'))
    await gone.person.post(`/visits/${gone.id}/cancel`)
    const confirm = async (...list) =>
      refusal(
        await owner.try.post('/visits/confirm', {
          visitIds: list.map(({ id }) => id),
          slotStart: at('11:00')
        })
      )
    expect(await confirm(a, b, c)).toEqual([409, 'slot_taken'])
    expect(await confirm(a, gone)).toEqual([409, 'visit_cancelled'])
    expect(await confirm(a, later)).toEqual([409, 'not_on_offer'])
    expect(await confirm(a, elsewhere)).toEqual([400, 'invalid'])
    expect(await statusesOf(owner, [a, b, c])).toEqual(Array(3).fill('pending'))
  })
})

describe('turning others away', () => {
  it('is said first, naming those with no backup, and changes nothing', async () => {
    const { owner, listing, at, askAs } = await placesScene(server, 1)
    const requests = await askAs(['Anil', 'Bina'], at('11:00'))
    await askAs(['Chetan'], at('11:00'), { backups: [at('15:00')] })
    const { status, body } = await owner.try.post(`/visits/${requests[0].id}/confirm`, {
      turnAwayAtMost: 0
    })
    expect([status, body.error.code]).toEqual([409, 'turns_others_away'])
    expect(body.error.turnedAway).toEqual({
      count: 1,
      requests: [{ name: 'Bina', title: listing.title, propertyId: listing.id, isVideo: false }]
    })
    expect(await statusesOf(owner, requests)).toEqual(['pending', 'pending'])
    expect(await visitNotices(requests[1].person)).toEqual([])
  })

  it('offers each the times that suit their listing, which one tap takes', async () => {
    const { owner, at, askAs } = await placesScene(server, 1)
    await owner.patch('/me/availability', { travelMinutes: 30 })
    const far = await addListing(server, owner, WHITEFIELD)
    const [winner, here] = await askAs(['Anil', 'Bina'], at('11:00'))
    const [there] = await askAs(['Chetan'], at('11:30'), { at: far })
    const confirm = (...times) =>
      owner.try.post(`/visits/${winner.id}/confirm`, {
        turnAwayAtMost: 2,
        otherTimes: times.map((time) => at(time))
      })
    expect(refusal(await confirm('11:00'))).toEqual([409, 'slot_taken'])
    expect((await confirm('16:00', '10:30')).status).toBe(200)

    const offeredTo = async ({ person, id }) =>
      (await person.get(`/visits/${id}`)).alternatives.offered.map(timeOf)
    expect(await offeredTo(here)).toEqual(['10:30', '16:00'])
    expect(await offeredTo(there)).toEqual(['16:00'])
    const told = await visitNotices(there.person)
    expect(told.map(({ body }) => body)).toEqual([expect.stringMatching(/Offered instead: .*4:00/)])
    const taken = await here.person.post(`/visits/${here.id}/accept`, { slotStart: at('10:30') })
    expect(taken.status).toBe('confirmed')
  })

  it('is said first when a visit is handed to a host whom others have asked for', async () => {
    const { owner, listing, at, book, askAs } = await placesScene(server, 1)
    const manager = await server.person('staff', { ownerId: owner.id, manages: [listing.id] })
    await owner.patch(`/properties/${listing.id}/visit-settings`, { hostId: manager.id })
    const { id } = await book(at('11:00'))
    const far = await addListing(server, owner, WHITEFIELD)
    const [rival] = await askAs(['Bina'], at('11:00'), { at: far })
    const hand = (terms) => owner.try.post(`/visits/${id}/host`, { hostId: owner.id, ...terms })

    const { body } = await hand({ turnAwayAtMost: 0 })
    expect(body.error.turnedAway).toMatchObject({ count: 1, requests: [{ name: 'Bina' }] })
    expect((await owner.get(`/visits/${id}`)).hostId).toBe(manager.id)
    expect((await hand({ turnAwayAtMost: 1, otherTimes: [at('16:00')] })).status).toBe(200)
    expect(await owner.get(`/visits/${rival.id}`)).toMatchObject({
      status: 'declined',
      otherTimes: [at('16:00')]
    })
  })

  it('tells a manager only how many wait at other properties, and offers those nothing', async () => {
    const { owner, listing, at, askAs } = await placesScene(server, 1)
    const manager = await server.person('staff', { ownerId: owner.id, manages: [listing.id] })
    const far = await addListing(server, owner, WHITEFIELD)
    const [winner] = await askAs(['Anil'], at('11:00'))
    const [hidden] = await askAs(['Bina'], at('11:00'), { at: far })
    const confirm = (body) => manager.try.post(`/visits/${winner.id}/confirm`, body)
    const { body } = await confirm({ turnAwayAtMost: 0 })
    expect(body.error.turnedAway).toEqual({ count: 1, requests: [] })
    await confirm({ turnAwayAtMost: 1, otherTimes: [at('16:00')] })
    expect(await owner.get(`/visits/${hidden.id}`)).toMatchObject({
      status: 'declined',
      otherTimes: []
    })
  })
})
