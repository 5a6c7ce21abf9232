import { eq, inArray } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'

import { brokenConstraint } from '../../db/database'
import { notifications } from '../../db/schema/notifications'
import { visits } from '../../db/schema/visits'
import { onPostgres } from '../../testing/database'
import { addListing } from '../../testing/listings'
import { useServer } from '../../testing/use-server'
import { noticeKinds, placesScene, teamScene, visitScene } from '../../testing/visits'

const server = useServer()

const many = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)))
const tally = (values) =>
  values.reduce((counts, value) => ({ ...counts, [value]: (counts[value] ?? 0) + 1 }), {})
const stored = (list) =>
  server.ctx.db
    .select()
    .from(visits)
    .where(
      inArray(
        visits.id,
        list.map(({ id }) => id)
      )
    )

it('refuses, in the database itself, two confirmed visits that overlap', async () => {
  const { tenant, at, book } = await visitScene(server)
  const elsewhere = await visitScene(server)
  await book(at('10:00'))
  const sameOwner = await book(at('11:00'), { by: await server.person('tenant') })
  const sameTenant = await elsewhere.book(at('12:00'), { by: tenant })
  const overlap = ({ id }) =>
    server.ctx.db
      .update(visits)
      .set({ slotStart: new Date(at('10:15')) })
      .where(eq(visits.id, id))
      .catch(brokenConstraint)
  expect(await overlap(sameOwner)).toBe('visits_one_at_a_time_for_host')
  expect(await overlap(sameTenant)).toBe('visits_one_at_a_time_for_tenant')
})

it('cancels a deleted listing’s coming visits, and tells each tenant once', async () => {
  const { owner, tenant, listing, at, book } = await visitScene(server)
  const { id } = await book(at('10:00'))
  const move = await tenant.post(`/visits/${id}/reschedule`, { slotStart: at('16:00') })
  await owner.delete(`/properties/${listing.id}`)
  expect((await stored([{ id }, move])).map(({ status, reason }) => [status, reason])).toEqual(
    Array(2).fill(['cancelled', 'The listing has been removed.'])
  )
  expect(await noticeKinds(tenant)).toEqual(['confirmed', 'cancelled'])
})

describe.runIf(onPostgres)('at the same moment', () => {
  it('one of 200 confirmations takes the half hour, and each tenant is told once', async () => {
    const { owner, at, ask } = await visitScene(server)
    const listings = await many(9, () => addListing(server, owner))
    const requests = await many(200, async (index) =>
      ask(at('10:00'), {
        by: await server.person('tenant'),
        at: listings[index % 9],
        backups: index % 2 ? [at('15:00')] : []
      })
    )

    const answers = await many(200, (index) =>
      owner.try.post(`/visits/${requests[index].id}/confirm`, { slotStart: at('10:00') })
    )
    expect(tally(answers.map(({ status }) => status))).toEqual({ 200: 1, 409: 199 })

    const winner = answers.findIndex(({ status }) => status === 200)
    const rows = await stored(requests)
    requests.forEach(({ id }, index) => {
      const { status, slotStart } = rows.find((row) => row.id === id)
      const lost = index % 2 ? ['pending', at('15:00')] : ['declined', at('10:00')]
      const expected = index === winner ? ['confirmed', at('10:00')] : lost
      expect([status, slotStart.toISOString()]).toEqual(expected)
    })
    const tenantIds = requests.map(({ tenantId }) => tenantId)
    const told = await server.ctx.db
      .select()
      .from(notifications)
      .where(inArray(notifications.userId, tenantIds))
    expect(told.map(({ userId }) => userId).sort()).toEqual(tenantIds.sort())
  }, 120_000)

  it('six of 200 confirmations fill a slot for six, and a cancellation frees one place', async () => {
    const { owner, at, askAs, placesAt } = await placesScene(server, 6)
    async function race(count) {
      const requests = (await many(count, () => askAs(['Asha'], at('11:00')))).flat()
      const answers = await many(count, (n) => owner.try.post(`/visits/${requests[n].id}/confirm`))
      return { answers: tally(answers.map(({ status }) => status)), rows: await stored(requests) }
    }

    const { answers, rows } = await race(200)
    expect(answers).toEqual({ 200: 6, 409: 194 })
    expect(tally(rows.map(({ status }) => status))).toEqual({ confirmed: 6, declined: 194 })
    expect(await placesAt('11:00')).toBe(0)

    const { id } = rows.find(({ status, seat }) => status === 'confirmed' && seat === 3)
    await owner.post(`/visits/${id}/cancel`, { reason: 'Away' })
    expect(await placesAt('11:00')).toBe(1)
    expect((await race(20)).answers).toEqual({ 200: 1, 409: 19 })
  }, 120_000)

  it('confirming, adding, moving and accepting share a slot’s six places, while its host leaves', async () => {
    const { owner, listing, at, askAs } = await placesScene(server, 6)
    const manager = await server.person('staff', { ownerId: owner.id, manages: [listing.id] })
    await owner.patch(`/properties/${listing.id}/visit-settings`, { hostId: manager.id })
    const slotStart = at('11:00')
    const names = ['Anil', 'Bina', 'Chetan', 'Divya']
    const adding = (name, start) => ({
      ...{ propertyId: listing.id, slotStart: start },
      visitor: { name, phone: server.newPhone() }
    })
    const waiting = await askAs(names, slotStart)
    const proposed = await askAs(names, at('15:00'))
    for (const { id } of proposed) {
      await owner.post(`/visits/${id}/confirm`)
      await owner.post(`/visits/${id}/propose`, { otherTimes: [slotStart] })
    }
    const callers = await many(4, (n) => owner.post('/visits', adding(names[n], at('17:00'))))

    const [, ...answers] = await Promise.all([
      owner.patch(`/staff/${manager.id}`, { manages: [] }),
      ...names.flatMap((name, n) => [
        owner.try.post(`/visits/${waiting[n].id}/confirm`),
        proposed[n].person.try.post(`/visits/${proposed[n].id}/accept`, { slotStart }),
        owner.try.post(`/visits/${callers[n].id}/move`, { slotStart }),
        owner.try.post('/visits', adding(name, slotStart))
      ])
    ])
    expect(tally(answers.map(({ status, body }) => (status < 300 ? body.status : status)))).toEqual(
      {
        confirmed: 6,
        409: 10
      }
    )
    const { items } = await owner.get('/visits?status=confirmed')
    expect(items.filter((visit) => visit.slotStart === slotStart)).toHaveLength(6)
    expect(items.filter(({ hostId }) => hostId !== owner.id)).toEqual([])
  }, 60_000)

  it('owners who confirm the same tenants as groups give each tenant one visit', async () => {
    const scenes = await many(6, () => placesScene(server, 6))
    const slotStart = scenes[0].at('11:00')
    const tenants = scenes.map(({ tenant }) => tenant)
    const groups = await many(6, (index) =>
      many(4, (n) => scenes[index].ask(slotStart, { by: tenants[(index + n * 5) % 6] }))
    )
    const answers = await many(6, (index) => {
      const visitIds = groups[index].map(({ id }) => id)
      return scenes[index].owner.try.post('/visits/confirm', { visitIds, slotStart })
    })
    expect(tally(answers.map(({ status }) => status))).toEqual({ 200: 1, 409: 5 })
    expect(tally((await stored(groups.flat())).map(({ status }) => status)).confirmed).toBe(4)
  }, 60_000)

  it('two of 200 confirmations take the half hour when there are two hosts', async () => {
    const { owner, addManager, setHost, at, ask } = await teamScene(server)
    const manager = await addManager('Imran', 'all')
    const listings = await many(8, () => addListing(server, owner))
    for (const listing of listings.slice(4)) await setHost(manager, listing)
    const requests = await many(200, async (index) =>
      ask(at('11:00'), { by: await server.person('tenant'), at: listings[index % 8] })
    )

    const answers = await many(200, (index) =>
      (index % 3 ? owner : manager).try.post(`/visits/${requests[index].id}/confirm`)
    )
    expect(tally(answers.map(({ status }) => status))).toEqual({ 200: 2, 409: 198 })
    const rows = await stored(requests)
    expect(tally(rows.map(({ status, hostId }) => `${status} ${hostId}`))).toEqual({
      [`confirmed ${owner.id}`]: 1,
      [`declined ${owner.id}`]: 99,
      [`confirmed ${manager.id}`]: 1,
      [`declined ${manager.id}`]: 99
    })
  }, 120_000)

  it('one wins when the owner and a manager confirm rival requests', async () => {
    await many(10, async () => {
      const { owner, manager, at, ask } = await teamScene(server)
      const rivals = await many(2, async () =>
        ask(at('10:00'), { by: await server.person('tenant') })
      )
      const answers = await many(2, (index) =>
        [owner, manager][index].try.post(`/visits/${rivals[index].id}/confirm`)
      )
      expect(tally(answers.map(({ status }) => status))).toEqual({ 200: 1, 409: 1 })
      expect(tally((await stored(rivals)).map(({ status }) => status))).toEqual({
        confirmed: 1,
        declined: 1
      })
    })
  }, 60_000)

  it('no visit stays with a host who is being removed', async () => {
    await many(10, async () => {
      const { owner, manager, setHost, at, ask, book } = await teamScene(server)
      const [second, third] = await many(2, () => server.person('tenant'))
      const owners = await book(at('09:00'))
      await setHost(manager)
      const waiting = await ask(at('10:00'), { by: second })
      const answers = await Promise.all([
        owner.try.post(`/visits/${owners.id}/host`, { hostId: manager.id }),
        manager.try.post(`/visits/${waiting.id}/confirm`),
        owner.try.delete(`/staff/${manager.id}`),
        third.try.post('/visits', { propertyId: waiting.propertyId, slotStart: at('12:00') })
      ])
      expect(answers.filter(({ status }) => status >= 500)).toEqual([])
      const { items } = await owner.get('/visits')
      expect(items.map(({ hostId }) => hostId)).toEqual(Array(3).fill(owner.id))
    })
  }, 60_000)

  it('owners who share tenants double-book no one and never deadlock', async () => {
    const scenes = await many(6, () => visitScene(server))
    const { at } = scenes[0]
    const times = ['10:00', '10:30', '11:00'].map((time) => at(time))
    const pairs = scenes.flatMap((host) => scenes.map(({ tenant }) => ({ host, tenant })))
    const requests = await many(pairs.length, (index) =>
      pairs[index].host.ask(times[0], { by: pairs[index].tenant, backups: times.slice(1) })
    )

    const answers = await many(pairs.length * 3, (turn) => {
      const index = (turn * 7) % pairs.length
      const slotStart = times[Math.floor(turn / pairs.length)]
      return pairs[index].host.owner.try.post(`/visits/${requests[index].id}/confirm`, {
        slotStart
      })
    })
    expect(Object.keys(tally(answers.map(({ status }) => status)))).toEqual(['200', '409'])

    const rows = await stored(requests)
    const held = rows.filter(({ status }) => status === 'confirmed')
    for (const row of rows.filter(({ status }) => status === 'pending')) {
      const busy = held.filter(
        (each) => each.ownerId === row.ownerId || each.tenantId === row.tenantId
      )
      for (const { slotStart } of busy) expect(row.choices).not.toContainEqual(slotStart)
    }
    expect(held).toHaveLength(answers.filter(({ status }) => status === 200).length)
  }, 120_000)

  it('a tenant’s requests keep to one a property and ten in all', async () => {
    const { owner, tenant, at } = await visitScene(server)
    const listings = await many(15, () => addListing(server, owner))
    const answers = await many(30, (index) =>
      tenant.try.post('/visits', { propertyId: listings[index % 15].id, slotStart: at('10:00') })
    )
    const made = answers.filter(({ status }) => status === 201)
    expect(tally(answers.map(({ status }) => status))).toEqual({ 201: 10, 409: 20 })
    expect(new Set(made.map(({ body }) => body.propertyId)).size).toBe(10)
  })

  it('no request outlives the deletion of its listing', async () => {
    const { owner, listing, at } = await visitScene(server)
    const tenants = await many(20, () => server.person('tenant'))
    await Promise.all(tenants.map((each) => each.accessToken()))
    const answers = await many(20, (index) =>
      index === 8
        ? owner.try.delete(`/properties/${listing.id}`)
        : tenants[index].try.post('/visits', { propertyId: listing.id, slotStart: at('10:00') })
    )
    expect(answers.filter(({ status }) => status >= 500)).toEqual([])
    expect((await owner.get('/visits?status=pending')).items).toEqual([])
  })
})
