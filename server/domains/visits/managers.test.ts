import { expect, it } from 'vitest'

import { DAY } from '@/contract/time'

import { useServer } from '../../testing/use-server'
import { addCover, noticeKinds, teamScene, visitNotices } from '../../testing/visits'

const server = useServer()

const unread = async (person) => (await visitNotices(person)).filter(({ readAt }) => !readAt)
const waitingFor = async (person) => (await person.get('/me/agenda')).waitingCount

it.for([
  ['confirm', undefined, 'confirmed'],
  ['decline', { reason: 'Away' }, 'declined'],
  ['cancel', { reason: 'Away' }, 'owner_cancelled']
])(
  'a manager’s %s clears the request for the owner, and names them',
  async ([verb, body, kind]) => {
    const { owner, manager, tenant, at, ask } = await teamScene(server)
    const { id } = await ask(at('10:00'))
    for (const person of [owner, manager]) {
      expect(await unread(person)).toMatchObject([{ kind: 'visit.requested' }])
      expect(await waitingFor(person)).toBe(1)
    }
    const socket = await owner.connect()

    expect(await manager.post(`/visits/${id}/${verb}`, body)).toMatchObject({ side: 'owner' })
    await socket.caughtUp()
    socket.close()
    expect(socket.heard('changed')).toEqual(
      expect.arrayContaining([{ topic: 'visit' }, { topic: 'notification' }])
    )
    expect((await unread(owner)).map((notice) => notice.kind)).not.toContain('visit.requested')
    expect(await waitingFor(owner)).toBe(0)
    expect((await owner.get('/visits?status=pending')).items).toEqual([])
    expect((await tenant.get(`/visits/${id}`)).history).toMatchObject([
      { by: 'tenant', actorName: tenant.name },
      { kind, by: 'owner', actorId: manager.id, actorName: 'Manjula Devi' }
    ])
  }
)

it('a request that loses to one that the owner confirms clears for the manager', async () => {
  const { manager, elsewhere, at, ask, book } = await teamScene(server)
  await ask(at('10:00'))
  await book(at('10:00'), { by: await server.person('tenant'), at: elsewhere })
  expect(await unread(manager)).toEqual([])
  expect(await waitingFor(manager)).toBe(0)
})

it('the host hears when a colleague confirms or cancels, and the visitor who cancelled', async () => {
  const { owner, manager, tenant, at, book } = await teamScene(server)
  const { id } = await book(at('10:00'), { host: manager })
  await manager.post(`/visits/${id}/cancel`, { reason: 'Painting' })
  expect((await visitNotices(owner)).slice(1)).toMatchObject([
    { kind: 'visit.confirmed', body: expect.stringContaining('Confirmed by Manjula Devi.') },
    { kind: 'visit.cancelled', title: 'Manjula Devi cancelled a visit' }
  ])
  expect((await visitNotices(tenant)).at(-1).title).toBe('Visit cancelled by Manjula Devi')
  expect((await tenant.get('/visits')).items[0].endedBy).toEqual({
    id: manager.id,
    name: 'Manjula Devi'
  })
})

it('a manager learns nothing of another property’s rivals or no-shows', async () => {
  const { owner, manager, elsewhere, at, ask, book } = await teamScene(server)
  const missed = await book(at('10:00'), { at: elsewhere })
  server.clock.advance(2 * DAY)
  await owner.post(`/visits/${missed.id}/no-show`)
  await ask(at('10:00', 4), { by: await server.person('tenant'), at: elsewhere })
  const { id } = await ask(at('10:00', 4))

  const seenBy = async (person) => {
    const { items } = await person.get('/visits?status=pending')
    const { lastNoShowId } = await person.get(`/visits/${id}`)
    const { earlierNoShows, choices } = items.find((visit) => visit.id === id)
    return [items.length, earlierNoShows, lastNoShowId, choices[0].rivals]
  }
  expect(await seenBy(owner)).toEqual([2, 1, missed.id, 1])
  expect(await seenBy(manager)).toEqual([1, 0, null, 0])
  expect((await manager.get(`/visits?propertyId=${elsewhere.id}`)).items).toEqual([])
  expect((await owner.get(`/visits?propertyId=${elsewhere.id}`)).items).toHaveLength(2)
  expect(await noticeKinds(manager)).toEqual(['requested'])
})

it('a manager keeps or cancels a paused listing’s visits', async () => {
  const { owner, manager, listing, at, book } = await teamScene(server)
  await addCover(owner, listing)
  const { id } = await book(at('10:00'))
  await owner.patch(`/properties/${listing.id}`, { status: 'draft' })
  const path = `/properties/${listing.id}/visit-review`
  expect((await manager.get(path)).visits).toMatchObject([{ id, cause: 'paused' }])
  await manager.post(`${path}/keep`, { visitIds: [id] })
  expect((await owner.get(path)).visits).toEqual([])
})

it('a deleted manager’s name and words go, even from a former employer’s visits', async () => {
  const { owner, manager, tenant, at, ask } = await teamScene(server)
  const first = await ask(at('10:00'))
  await manager.post(`/visits/${first.id}/decline`, { reason: 'At my sister’s wedding' })
  const second = await ask(at('11:00'))
  await owner.post(`/visits/${second.id}/decline`, { reason: 'Painting' })
  await owner.delete(`/staff/${manager.id}`)
  await manager.delete('/me')

  const left = [await tenant.get(`/visits/${first.id}`), await visitNotices(tenant)]
  expect(JSON.stringify(left)).not.toMatch(/Manjula|wedding/)
  expect(left[0]).toMatchObject({ reason: null, endedBy: { name: 'Deleted user' } })
  expect((await tenant.get(`/visits/${second.id}`)).reason).toBe('Painting')
})
