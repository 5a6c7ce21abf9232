import { describe, expect, it } from 'vitest'

import { onPostgres } from '../../testing/database'
import { addListing } from '../../testing/listings'
import { act, addHousehold, inboxOf, LEAK } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'

const server = useServer()

async function addTeam() {
  const household = await addHousehold(server)
  const { owner, plumber: caretaker } = household
  return {
    ...household,
    caretaker,
    annexe: await addListing(server, owner, { title: 'Annexe' }),
    appoint: (manages) => owner.patch(`/staff/${caretaker.id}`, { manages }),
    managed: async () => (await caretaker.get('/me')).manages
  }
}

const statusOf = async (person, path) => (await person.try.get(path)).status
const bodiesFor = async (person) => (await inboxOf(person)).map(({ body }) => body)

describe('making a manager', () => {
  it('takes effect on the next request, tells them once, and leaves their trades alone', async () => {
    const { owner, caretaker, listing, annexe, appoint, report } = await addTeam()
    await owner.patch(`/staff/${caretaker.id}`, { trades: ['cleaning'] })
    const path = `/tickets/${(await report()).id}`
    const socket = await caretaker.connect()
    expect(await statusOf(caretaker, path)).toBe(404)

    const manages = [listing.id, annexe.id].sort()
    expect(await appoint([annexe.id, listing.id.toUpperCase(), annexe.id])).toMatchObject({
      trades: ['cleaning'],
      manages
    })
    await appoint(manages)

    expect(await statusOf(caretaker, path)).toBe(200)
    expect(await caretaker.get('/me')).toMatchObject({ role: 'staff', manages })
    await socket.caughtUp()
    expect(socket.heard('changed')).toContainEqual({ topic: 'me' })
    expect(socket.heard('notification:new')).toMatchObject([
      {
        title: 'You are now a manager',
        body: 'You handle tickets and visits for Omkar Owner at Annexe and Sunrise PG.'
      }
    ])
  })

  it('refuses another owner’s listing and a deleted one, and then changes nothing', async () => {
    const { owner, caretaker, listing, annexe } = await addTeam()
    const foreign = await addListing(server, await server.person('owner'))
    await owner.delete(`/properties/${annexe.id}`)
    for (const manages of [[listing.id, foreign.id], [annexe.id], 'some']) {
      const changes = { trades: ['other'], manages }
      const { status, body } = await owner.try.patch(`/staff/${caretaker.id}`, changes)
      expect([status, Object.keys(body.error.fields)]).toEqual([400, ['manages']])
    }
    expect((await owner.try.patch(`/staff/${caretaker.id}`, {})).status).toBe(400)
    expect((await owner.get('/staff')).items[0]).toMatchObject({ trades: [], manages: [] })
  })

  it('covers a listing added later only with "all"', async () => {
    const { owner, caretaker, electrician, listing, annexe, appoint } = await addTeam()
    await appoint('all')
    await owner.patch(`/staff/${electrician.id}`, { manages: [listing.id, annexe.id] })
    const later = await addListing(server, owner)
    const path = `/tickets/${(await owner.post('/tickets', { ...LEAK, propertyId: later.id })).id}`
    expect([await statusOf(caretaker, path), await statusOf(electrician, path)]).toEqual([200, 404])
  })
})

describe('losing a property', () => {
  it('takes its notifications along, except those of a ticket that is still theirs to do', async () => {
    const { owner, tenant, caretaker, listing, annexe, appoint, report } = await addTeam()
    await appoint('all')
    const [seen, assigned] = [await report(), await report()]
    await act(owner, assigned, 'assign', { assigneeId: caretaker.id })
    const askToSee = ({ id }, slotStart) => tenant.post('/visits', { propertyId: id, slotStart })
    const lost = await askToSee(listing, '2027-01-08T05:30:00Z')
    const kept = await askToSee(annexe, '2027-01-09T05:30:00Z')
    const linked = async () => {
      const links = (await inboxOf(caretaker)).map(({ link }) => link).join()
      return [seen, lost, assigned, kept].map(({ id }) => links.includes(id))
    }
    expect(await linked()).toEqual([true, true, true, true])

    await appoint([annexe.id])
    expect(await linked()).toEqual([false, false, true, true])
  })

  it('withholds an answer kept for a lost reply, and does not do the work again', async () => {
    const { owner, caretaker, listing, annexe, appoint } = await addTeam()
    const log = () =>
      caretaker.try.post('/tickets', { ...LEAK, propertyId: annexe.id }, { 'idempotency-key': 'k' })
    const outcome = '/me/outcome?method=POST&path=/tickets&key=k'
    await appoint([annexe.id])
    const { body: ticket } = await log()

    await appoint('all')
    expect((await log()).body).toEqual(ticket)
    await appoint([listing.id])
    expect([(await log()).status, await statusOf(caretaker, outcome)]).toEqual([403, 403])
    expect((await owner.get('/tickets')).items).toHaveLength(1)
  })

  it('happens when the listing is deleted, and with the last one they are plain staff', async () => {
    const { owner, tenant, caretaker, annexe, appoint, managed } = await addTeam()
    const cottage = await addListing(server, owner, { title: 'Cottage' })
    await appoint([annexe.id, cottage.id])
    await owner.patch(`/properties/${annexe.id}/visit-settings`, { hostId: caretaker.id })
    const slot = { propertyId: annexe.id, slotStart: '2027-01-08T05:30:00Z' }
    await caretaker.post(`/visits/${(await tenant.post('/visits', slot)).id}/confirm`, {})

    await owner.delete(`/properties/${annexe.id}`)
    expect(await managed()).toEqual([cottage.id])
    expect((await inboxOf(tenant)).map(({ kind }) => kind)).toEqual([
      'visit.confirmed',
      'visit.cancelled'
    ])

    await owner.delete(`/properties/${cottage.id}`)
    expect(await managed()).toEqual([])
    expect(await bodiesFor(caretaker)).toEqual([expect.stringMatching(/^You are still on/)])
  })

  it.runIf(onPostgres)(
    'is never left with a listing that was deleted as it was given',
    async () => {
      for (let round = 0; round < 8; round++) {
        const { owner, caretaker, annexe, managed } = await addTeam()
        await owner.get('/me')
        const [given] = await Promise.all([
          owner.try.patch(`/staff/${caretaker.id}`, { manages: [annexe.id] }),
          owner.delete(`/properties/${annexe.id}`)
        ])
        expect([200, 400]).toContain(given.status)
        expect(await managed()).toEqual([])
      }
    }
  )
})

describe('a manager who leaves', () => {
  it('comes back as plain staff, with nothing left from before', async () => {
    const { owner, caretaker, appoint, report, managed } = await addTeam()
    await appoint('all')
    const ticket = await report()
    const notes = `/tickets/${ticket.id}/notes`
    await caretaker.post(notes, { note: 'Seen' }, { 'idempotency-key': 'k' })
    const outcome = `/me/outcome?method=POST&path=${notes}&key=k`

    await owner.delete(`/staff/${caretaker.id}`)
    expect(await statusOf(caretaker, outcome)).toBe(403)
    const { id } = await owner.post('/staff', { name: 'Ravi', phone: caretaker.phone })
    await caretaker.post(`/me/invitations/${id}/accept`)

    expect(await managed()).toEqual([])
    expect(await statusOf(caretaker, `/tickets/${ticket.id}`)).toBe(404)
    expect(await statusOf(caretaker, outcome)).toBe(403)
    expect((await inboxOf(caretaker)).map(({ kind }) => kind)).toEqual([
      'staff.removed',
      'invitation.staff'
    ])
  })

  it('picks a role again when the owner deletes their account', async () => {
    const owner = await server.person('owner')
    const caretaker = await server.person('staff', { ownerId: owner.id })
    await owner.patch(`/staff/${caretaker.id}`, { manages: [(await addListing(server, owner)).id] })

    await owner.delete('/me')

    expect(await caretaker.get('/me')).toMatchObject({ role: null, ownerId: null, manages: [] })
    expect(await bodiesFor(caretaker)).toEqual([expect.stringMatching(/^The owner deleted/)])
  })
})
