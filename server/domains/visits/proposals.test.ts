import { expect, it } from 'vitest'

import { useServer } from '../../testing/use-server'
import { addCover, noticeKinds, teamScene, visitNotices, visitScene } from '../../testing/visits'

const server = useServer()

/** A visit at 11:00 tomorrow, for which 4:00 pm that day and the next are proposed. */
async function proposed() {
  const scene = await visitScene(server)
  const { owner, tenant, at, book } = scene
  const { id } = await book(at('11:00'))
  const otherTimes = [at('16:00'), at('16:00', 2)]
  await owner.post(`/visits/${id}/propose`, { otherTimes, reason: 'The painters are in' })
  return {
    ...scene,
    id,
    otherTimes,
    read: () => tenant.get(`/visits/${id}`),
    accept: (slotStart = otherTimes[0]) => tenant.try.post(`/visits/${id}/accept`, { slotStart })
  }
}

it('leaves the old time standing until the tenant accepts, and then moves the calendar entry', async () => {
  const { owner, tenant, id, otherTimes, at, ask, read, accept } = await proposed()
  const other = await server.person('tenant')
  expect(await read()).toMatchObject({
    status: 'confirmed',
    slotStart: at('11:00'),
    needsNewTime: false,
    alternatives: { offered: otherTimes, nearest: [] }
  })
  expect((await visitNotices(tenant)).at(-1).body).toMatch(/painters are in.*11:00 am stands/)
  await expect(ask(at('11:00'), { by: other })).rejects.toThrow(/slot_taken/)

  const { body: moved } = await accept()
  expect(moved).toMatchObject({ status: 'confirmed', slotStart: at('16:00'), replacesId: id })
  expect(await read()).toMatchObject({ ending: 'moved', otherTimes: [] })
  expect(await tenant.get(`/visits/${moved.id}/calendar.ics`)).toMatch(
    new RegExp(`UID:${id}\r\nSEQUENCE:1`)
  )
  expect((await visitNotices(owner)).at(-1).title).toBe('Asha Tenant is coming for a visit')
  expect((await ask(at('11:00'), { by: other })).status).toBe('pending')
  expect((await accept(otherTimes[1])).status).toBe(409)
})

it('ends when the tenant keeps their time, which tells the team once', async () => {
  const { owner, tenant, id, read, accept } = await proposed()
  await tenant.post(`/visits/${id}/keep-time`)
  await tenant.post(`/visits/${id}/keep-time`)
  expect(await read()).toMatchObject({ status: 'confirmed', otherTimes: [], alternatives: null })
  expect(await noticeKinds(owner)).toEqual(['requested', 'time_kept'])
  expect((await accept()).body.error.code).toBe('not_on_offer')
})

it.each([
  ['withdrawn', ({ owner, id }) => owner.post(`/visits/${id}/withdraw-offer`)],
  [
    'blocked',
    ({ owner }) =>
      owner.patch('/me/availability', {
        blocks: [{ date: '2027-01-07', lastDate: '2027-01-08', from: '15:00' }]
      })
  ],
  [
    'paused',
    async ({ owner, listing }) => {
      await addCover(owner, listing)
      await owner.patch(`/properties/${listing.id}`, { status: 'unavailable' })
    }
  ]
])('is gone once %s, and the visit is still on', async (_, end) => {
  const scene = await proposed()
  await end(scene)
  expect(await scene.read()).toMatchObject({ status: 'confirmed', otherTimes: [] })
  expect((await scene.accept()).status).toBe(409)
  expect((await visitNotices(scene.tenant)).at(-1).body).toContain('Your visit is still on.')

  server.clock.set(scene.at('11:30'))
  expect((await scene.tenant.get('/visits?view=upcoming')).items).toEqual([])
})

it('holds no time, so a taken one is refused and the visit stands', async () => {
  const { owner, id, otherTimes, book, read, accept } = await proposed()
  await book(otherTimes[0], { by: await server.person('tenant') })
  expect((await accept()).body.error.code).toBe('slot_taken')
  expect(await read()).toMatchObject({
    status: 'confirmed',
    alternatives: { offered: otherTimes.slice(1) }
  })
  expect((await owner.get(`/visits/${id}`)).alternatives.offered).toEqual(otherTimes.slice(1))
})

it('goes by the visit’s own host, who keeps it', async () => {
  const { owner, manager, tenant, listing, at, book } = await teamScene(server)
  const { id } = await book(at('11:00'))
  await owner.post(`/visits/${id}/host`, { hostId: manager.id })
  await owner.patch('/me/availability', { blocks: [{ date: '2027-01-07' }] })
  const slotsOf = (reader, host) =>
    reader.try.get(`/properties/${listing.id}/slot-days?hostId=${host.id}`)
  expect((await slotsOf(manager, manager)).body.days[1].times).toContain('15:00')
  expect((await slotsOf(tenant, manager)).status).toBe(400)
  expect((await slotsOf(manager, await server.person('owner'))).status).toBe(400)

  await manager.post(`/visits/${id}/propose`, { otherTimes: [at('15:00')] })
  await owner.patch('/me/availability', { travelMinutes: 30 })
  const moved = await tenant.post(`/visits/${id}/accept`, { slotStart: at('15:00') })
  expect(moved).toMatchObject({ status: 'confirmed', hostId: manager.id })
})

it.each([
  ['is over', ({ at }) => server.clock.set(at('11:30'))],
  ['is cancelled', ({ tenant, id }) => tenant.post(`/visits/${id}/cancel`)],
  [
    'has taken place',
    async ({ owner, at, id }) => {
      server.clock.set(at('11:05'))
      await owner.post(`/visits/${id}/came`)
    }
  ]
])('lapses once the visit %s', async (_, end) => {
  const scene = await proposed()
  await end(scene)
  expect((await scene.read()).otherTimes).toEqual([])
  expect((await scene.accept()).status).toBe(409)
})

it('refuses no time, the visit’s own, a closed one, and a request', async () => {
  const { owner, id, at, ask } = await proposed()
  const request = await ask(at('12:00'), { by: await server.person('tenant') })
  const propose = async (visitId, ...otherTimes) =>
    (await owner.try.post(`/visits/${visitId}/propose`, { otherTimes })).status
  expect(await propose(id)).toBe(400)
  expect(await propose(id, at('11:00'))).toBe(400)
  expect(await propose(id, at('20:00'))).toBe(400)
  expect(await propose(request.id, at('15:00'))).toBe(409)
})
