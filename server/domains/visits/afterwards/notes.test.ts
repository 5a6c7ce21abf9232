import { describe, expect, it } from 'vitest'

import { DAY } from '@/contract/time'

import { closedFollowUps, visitNotes } from '../../../db/schema/after-visits'
import { afterwardsScene, no, yes } from '../../../testing/past-visits'
import { useServer } from '../../../testing/use-server'
import { addCover } from '../../../testing/visits'

const server = useServer()

const note = (person, { id }, text) => person.put(`/visits/${id}/private-note`, { text })
const noteOf = async (person, { id }) => (await person.get(`/visits/${id}`)).privateNote

async function stored() {
  const { db } = server.ctx
  return JSON.stringify([
    await db.select().from(visitNotes),
    await db.select().from(closedFollowUps)
  ])
}

describe('a private note', () => {
  it('reaches its own side, and nothing that the other side can read or hear', async () => {
    const { owner, manager, tenant, listing, visit } = await afterwardsScene(server)
    const seen = await visit({ verdict: yes() })
    const socket = await owner.connect()
    await note(tenant, seen, '  Damp wall  ')
    await socket.caughtUp()
    expect(socket.heard()).toEqual([])
    socket.close()
    await note(manager, seen, 'Will haggle')

    expect(await noteOf(tenant, seen)).toBe('Damp wall')
    expect(await noteOf(owner, seen)).toBe('Will haggle')
    const shared = [
      seen.path,
      `${seen.path}/calendar.ics`,
      '/visits',
      '/me/agenda',
      '/notifications'
    ]
    const readAll = async (person, ...paths) =>
      JSON.stringify(await Promise.all([...shared, ...paths].map((path) => person.get(path))))
    const figures = `/properties/${listing.id}/visit-funnel`
    expect(await readAll(owner, '/visit-follow-ups', '/today', figures)).not.toContain('Damp')
    expect(await readAll(tenant, '/me/visited-homes')).not.toContain('haggle')
  })

  it('is withheld from a visit’s link, which cannot write one', async () => {
    const { owner, listing, at } = await afterwardsScene(server)
    const visitor = { name: 'Kiran', phone: server.newPhone() }
    const added = await owner.post('/visits', {
      propertyId: listing.id,
      slotStart: at('10:00'),
      visitor
    })
    await note(owner, added, 'Will haggle')
    const link = await server.byLink((await owner.post(`/visits/${added.id}/link`)).url)
    expect(JSON.stringify(await link.get(`/visits/${added.id}`))).not.toContain('haggle')
    const { status } = await link.try.put(`/visits/${added.id}/private-note`, { text: 'Hello' })
    expect([403, 404]).toContain(status)
  })

  it('follows a visit that is moved, and an empty one removes it', async () => {
    const { owner, tenant, at, book } = await afterwardsScene(server)
    const first = await book(at('10:00'))
    await note(tenant, first, 'Ask about parking')
    const moved = await tenant.post(`/visits/${first.id}/reschedule`, { slotStart: at('12:00') })
    await owner.post(`/visits/${moved.id}/confirm`)
    expect(await noteOf(tenant, moved)).toBe('Ask about parking')
    expect(await note(tenant, moved, ' ')).not.toHaveProperty('privateNote')
    expect(await noteOf(tenant, first)).toBeUndefined()
  })

  it.each([
    ['tenant', []],
    ['owner', ['By tenant']],
    ['manager', ['By tenant']]
  ])('is erased with the %s’s account', async (who, kept) => {
    const scene = await afterwardsScene(server)
    const seen = await scene.visit()
    await note(scene.tenant, seen, `By tenant ${seen.id}`)
    await note(scene.manager, seen, `By team ${seen.id}`)
    await scene.manager.post(`${seen.path}/not-going-ahead`, { reason: `Reason ${seen.id}` })
    await scene[who].delete('/me')
    const left = await stored()
    const words = ['By tenant', 'By team', 'Reason']
    expect(words.filter((each) => left.includes(`${each} ${seen.id}`))).toEqual(kept)
  })
})

describe('the homes that a tenant has visited', () => {
  it('has each once, the liked one first, with its terms, latest verdict and note', async () => {
    const { tenant, listing, elsewhere, visit } = await afterwardsScene(server)
    await note(tenant, await visit({ verdict: no('Too small') }), 'Good light')
    const second = await visit({ verdict: yes('Fair rent') })
    await visit({ at: elsewhere })

    const { items } = await tenant.get('/me/visited-homes')
    expect(items).toMatchObject([
      {
        id: second.id,
        property: { title: listing.title, area: listing.area },
        terms: { rentMonthly: listing.rentMonthly, deposit: listing.deposit },
        feedback: yes('Fair rent'),
        privateNote: 'Good light'
      },
      { propertyId: elsewhere.id, feedback: null }
    ])
  })

  it('leaves out no-shows and old visits, and the price of a listing that became a draft', async () => {
    const { owner, tenant, listing, elsewhere, visit } = await afterwardsScene(server)
    await owner.post(`${(await visit({ at: elsewhere })).path}/no-show`)
    await visit()
    await addCover(owner, listing)
    await owner.patch(`/properties/${listing.id}`, { status: 'draft' })
    expect((await tenant.get('/me/visited-homes')).items).toMatchObject([
      { propertyId: listing.id, terms: null }
    ])
    server.clock.advance(90 * DAY)
    expect((await tenant.get('/me/visited-homes')).items).toEqual([])
  })
})
