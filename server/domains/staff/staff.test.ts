import { describe, expect, it } from 'vitest'

import { MAX_STAFF } from '@/contract/staff'
import { DAY } from '@/contract/time'

import { users } from '../../db/schema/accounts'
import { addBooking } from '../../testing/bookings'
import { onPostgres } from '../../testing/database'
import { addListing } from '../../testing/listings'
import { act, addHousehold, repair } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'

const server = useServer()

const invite = (owner, { phone }, more = {}) =>
  owner.post('/staff', { phone, name: 'Ravi', ...more })
const answer = (person, { id }, how = 'accept') => person.try.post(`/me/invitations/${id}/${how}`)
const items = async (person, path) => (await person.get(path)).items
const kindsHeardBy = async (person) =>
  (await items(person, '/notifications')).map(({ kind }) => kind)

describe('an owner inviting staff', () => {
  it('reaches a number typed any way, whose holder accepts at first sign-in', async () => {
    const owner = await server.person('owner')
    await invite(owner, { phone: '091609 12345' }, { trades: ['other', 'plumbing', 'other'] })
    const signIn = { identifier: '+91 91609-12345', code: '000000' }
    await server.anonymous.post('/auth/otp/request', signIn)
    const newcomer = server.as((await server.anonymous.post('/auth/otp/verify', signIn)).user)

    const [invitation] = await items(newcomer, '/me/invitations')
    expect(invitation).toMatchObject({ kind: 'staff', ownerName: owner.name, obstacle: null })
    const { body } = await answer(newcomer, invitation)

    expect(body).toMatchObject({ role: 'staff', ownerId: owner.id, name: 'Ravi' })
    expect(await items(owner, '/staff')).toMatchObject([
      { id: newcomer.id, phone: '+919160912345', trades: ['plumbing', 'other'] }
    ])
    expect(await items(owner, '/invitations')).toEqual([])
    expect(await kindsHeardBy(owner)).toEqual(['staff.joined'])
  })

  it('cannot tell from any answer whether the number has an account', async () => {
    const [owner, tenant] = [await server.person('owner'), await server.person('tenant')]
    const known = await invite(owner, tenant)
    const unknown = await invite(owner, { phone: server.newPhone() })

    expect({ ...known, id: 0, phone: 0 }).toEqual({ ...unknown, id: 0, phone: 0 })
    expect(await items(owner, '/invitations?kind=staff')).toEqual([unknown, known])
    expect(await kindsHeardBy(tenant)).toEqual(['invitation.staff'])
    expect((await tenant.get('/me')).role).toBe('tenant')
  })

  it('withdraws an invitation with its notification, and only their own', async () => {
    const [owner, rival] = [await server.person('owner'), await server.person('owner')]
    const invitee = await server.person(null)
    const invitation = await invite(owner, invitee)

    expect((await rival.try.delete(`/invitations/${invitation.id}`)).status).toBe(404)
    await owner.delete(`/invitations/${invitation.id}`)

    expect((await answer(invitee, invitation)).status).toBe(404)
    expect(await kindsHeardBy(invitee)).toEqual([])
  })

  it('is refused their own number, present staff, and a sixth try in a day', async () => {
    const owner = await server.person('owner')
    const member = await server.person('staff', { ownerId: owner.id })
    const statusOf = async (phone) => (await owner.try.post('/staff', { phone, name: 'R' })).status
    expect(await statusOf(owner.phone)).toBe(400)
    expect(await statusOf('12345')).toBe(400)
    expect(await statusOf('1800 425 3800')).toBe(400)
    expect(await statusOf(member.phone)).toBe(409)

    const phone = server.newPhone()
    for (let round = 0; round < 5; round++) expect(await statusOf(phone)).toBe(201)
    expect(await statusOf(phone)).toBe(429)
    expect(await items(owner, '/invitations')).toHaveLength(1)
  })

  it('counts waiting invitations in the size of a team, which pages without gaps', async () => {
    const owner = await server.person('owner')
    const member = { role: 'staff', ownerId: owner.id, createdAt: server.clock.now() }
    await server.ctx.db.insert(users).values(Array(MAX_STAFF - 1).fill(member))
    await invite(owner, { phone: server.newPhone() })

    await expect(invite(owner, { phone: server.newPhone() })).rejects.toThrow('at most 100')
    const first = await owner.get('/staff?limit=60')
    const rest = await items(owner, `/staff?limit=60&cursor=${first.nextCursor}`)
    expect(new Set([...first.items, ...rest].map(({ id }) => id)).size).toBe(MAX_STAFF - 1)
  })
})

describe('someone invited', () => {
  it('sees nothing sent to a number that they only typed, or after 30 days', async () => {
    const [owner, holder] = [await server.person('owner'), await server.person(null)]
    const claimant = await server.person('tenant', { phone: null, unprovenPhone: holder.phone })
    const invitation = await invite(owner, holder)

    expect(await items(claimant, '/me/invitations')).toEqual([])
    expect((await answer(claimant, invitation)).status).toBe(404)
    server.clock.advance(30 * DAY)
    expect((await answer(holder, invitation)).status).toBe(404)
  })

  it('declines, keeps their role, and the owner hears of it', async () => {
    const [owner, tenant] = [await server.person('owner'), await server.person('tenant')]
    await answer(tenant, await invite(owner, tenant), 'decline')

    expect(await items(tenant, '/me/invitations')).toEqual([])
    expect(await items(owner, '/notifications')).toMatchObject([
      { body: 'Ravi declined to join your staff.' }
    ])
  })

  it('is told why listings, staff, a live booking or an employer stand in the way', async () => {
    const { owner: landlord, tenant, plumber } = await addHousehold(server)
    const [owner, employer] = [await server.person('owner'), await server.person('owner')]
    await server.person('staff', { ownerId: employer.id })

    for (const [person, reason] of [
      [landlord, 'listings'],
      [employer, 'staff of your own'],
      [tenant, 'booking'],
      [plumber, 'another owner']
    ]) {
      const refusal = await answer(person, await invite(owner, person))
      expect(refusal.status).toBe(409)
      expect(refusal.body.error.message).toContain(reason)
      expect(await items(person, '/me/invitations')).toMatchObject([
        { obstacle: refusal.body.error.message }
      ])
    }
  })

  it('keeps their own name, and may join once their booking is over', async () => {
    const [owner, tenant] = [await server.person('owner'), await server.person('tenant')]
    await addBooking(server, await addListing(server, owner), tenant, { endDate: '2027-01-05' })

    const { body } = await answer(tenant, await invite(owner, tenant))
    expect(body).toMatchObject({ role: 'staff', name: tenant.name })
  })

  it('leaves behind no visit or invitation that their new role could not answer for', async () => {
    const [owner, landlord] = [await server.person('owner'), await server.person('owner')]
    const [tenant, idleOwner] = [await server.person('tenant'), await server.person('owner')]
    const { id: propertyId } = await addListing(server, landlord)
    const visit = await tenant.post('/visits', { propertyId, slotStart: '2027-01-09T05:30:00Z' })
    await invite(idleOwner, landlord)

    for (const person of [tenant, idleOwner]) await answer(person, await invite(owner, person))

    expect((await landlord.get(`/visits/${visit.id}`)).status).toBe('cancelled')
    expect(await items(landlord, '/me/invitations')).toEqual([])
  })
})

describe('an owner managing staff', () => {
  it('sets trades and a rule that assigns new tickets, until it is cleared', async () => {
    const { owner, plumber, report } = await addHousehold(server)
    await owner.put('/staff/rules/plumbing', { assigneeId: plumber.id })
    expect(await owner.patch(`/staff/${plumber.id}`, { trades: ['cleaning'] })).toMatchObject({
      trades: ['cleaning'],
      automaticFor: ['plumbing']
    })

    expect(await report()).toMatchObject({ status: 'assigned', assigneeId: plumber.id })
    expect((await report({ category: 'other' })).status).toBe('submitted')
    await owner.put('/staff/rules/plumbing', { assigneeId: null })
    expect((await report()).status).toBe('submitted')
  })

  it('cannot touch another owner’s staff, and other roles cannot touch any', async () => {
    const { plumber, tenant } = await addHousehold(server)
    const rival = await server.person('owner')
    const path = `/staff/${plumber.id}`

    expect((await rival.try.patch(path, { trades: [] })).status).toBe(404)
    expect((await rival.try.delete(path)).status).toBe(404)
    expect((await rival.try.put('/staff/rules/other', { assigneeId: plumber.id })).status).toBe(400)
    expect((await tenant.try.get('/staff')).status).toBe(403)
    expect((await plumber.try.delete(path)).status).toBe(403)
  })

  it('removes someone: access ends, open tickets pass over, and they pick a role again', async () => {
    const { owner, plumber, report } = await addHousehold(server)
    const finished = await repair(owner, plumber, await report())
    await owner.put('/staff/rules/plumbing', { assigneeId: plumber.id })
    const open = await report()
    await act(plumber, open, 'status', { status: 'in_progress' })

    await owner.delete(`/staff/${plumber.id}`)

    expect((await plumber.try.get(`/tickets/${open.id}`)).status).toBe(403)
    expect(await kindsHeardBy(plumber)).toEqual(['staff.removed'])
    expect(await owner.get(`/tickets/${open.id}`)).toMatchObject({
      status: 'in_progress',
      assigneeId: owner.id
    })
    expect((await owner.get(`/tickets/${finished.id}`)).assigneeId).toBe(plumber.id)
    expect((await report()).status).toBe('submitted')

    expect((await plumber.get('/me')).role).toBeNull()
    await answer(plumber, await invite(await server.person('owner'), plumber))
    expect((await plumber.try.get(`/tickets/${finished.id}`)).status).toBe(404)
  })
})

describe.runIf(onPostgres)('races', () => {
  it('gives someone who accepts two owners at once one employer', async () => {
    const person = await server.person(null)
    const owners = [await server.person('owner'), await server.person('owner')]
    const sent = await Promise.all(owners.map((owner) => invite(owner, person)))

    const answers = await Promise.all(sent.map((invitation) => answer(person, invitation)))
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409])
  })

  it('leaves no ticket with someone who is removed while being assigned', async () => {
    const { owner, plumber, report } = await addHousehold(server)
    const raised = await Promise.all(Array.from({ length: 6 }, () => report()))
    const assign = ({ id }) => owner.try.post(`/tickets/${id}/assign`, { assigneeId: plumber.id })

    const answers = await Promise.all([
      ...raised.slice(0, 3).map(assign),
      owner.try.delete(`/staff/${plumber.id}`),
      ...raised.slice(3).map(assign)
    ])

    expect(answers.filter(({ status }) => status >= 500)).toEqual([])
    expect(await items(owner, `/tickets?assigneeId=${plumber.id}`)).toEqual([])
  })
})
