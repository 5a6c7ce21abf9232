import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'

import { MAX_REQUESTS_A_BUILDING, MAX_REQUESTS_A_DAY, REQUEST_DAYS } from '@/contract/joining'
import { after, DAY } from '@/contract/time'

import { actorOf } from '../../actor'
import { users } from '../../db/schema/accounts'
import { joinRequests } from '../../db/schema/joining'
import { links } from '../../db/schema/links'
import { onPostgres } from '../../testing/database'
import { addBuilding, tokenIn } from '../../testing/joining'
import { addListing } from '../../testing/listings'
import { FEBRUARY } from '../../testing/payments'
import { countingRowsOf } from '../../testing/rows-read'
import { LEAK } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'
import { findLink, makeLink } from '../links'
import { waitingRequests } from '.'

const server = useServer()

const refusalOf = async (sent) => (await sent).body.error?.code
const itemsOf = async (person, path) => (await person.get(path)).items
const kindsToldTo = async (person) =>
  (await itemsOf(person, '/notifications')).map(({ kind }) => kind)
const opens = async (path) => (await server.anonymous.try.get(path)).status === 200

let strangers = 0
async function addWaiting({ owner, propertyId }, count) {
  const createdAt = server.clock.now()
  const people = Array.from({ length: count }, () => ({
    phone: `+9197${String(++strangers).padStart(8, '0')}`,
    createdAt
  }))
  const rows = await server.ctx.db.insert(users).values(people).returning()
  const request = {
    propertyId,
    ownerId: owner.id,
    name: 'X',
    createdAt,
    expiresAt: after(createdAt, DAY)
  }
  await server.ctx.db
    .insert(joinRequests)
    .values(rows.map(({ id }) => ({ ...request, userId: id })))
}

describe('a building’s link', () => {
  it('is given again to its team, and the database does not hold it', async () => {
    const { owner, propertyId, url } = await addBuilding(server)
    const manager = await server.person('staff', { ownerId: owner.id, manages: [propertyId] })
    const path = `/properties/${propertyId}/join-link`
    expect(url).toMatch(new RegExp(`^${server.url}/l\\?t=b[\\w-]{22}$`))
    expect([(await manager.get(path)).url, (await manager.post(path)).url]).toEqual([url, url])
    const stored = await server.ctx.db.select().from(links).where(eq(links.subjectId, propertyId))
    expect(stored).toHaveLength(1)
    expect(JSON.stringify(stored)).not.toContain(tokenIn(url).slice(1))
  })

  it('leads to the app, also with a full stop after it, and shows only the building', async () => {
    const { url, path, enter } = await addBuilding(server)
    await enter(server.newPhone())
    for (const typed of [url, `${url}.`]) {
      const { headers } = await fetch(typed, { redirect: 'manual' })
      expect(headers.get('location')).toBe(`/app${path}`)
    }
    expect(await server.anonymous.get(path)).toEqual({
      title: 'Sunrise PG',
      type: 'pg',
      area: 'Koramangala',
      city: 'Bengaluru',
      cover: null
    })
    expect(await opens(path.slice(0, -1))).toBe(false)
  })

  it('stops when it is ended, while requests stay and a new one differs', async () => {
    const { owner, propertyId, url, path, ask } = await addBuilding(server)
    const { asker, id } = await ask()
    const own = `/properties/${propertyId}/join-link`
    await owner.delete(own)
    expect([await opens(path), (await owner.get(own)).url]).toEqual([false, null])
    expect(await refusalOf(asker.try.post(`${path}/requests`, { name: 'K' }))).toBe('not_found')
    expect((await owner.post(own)).url).not.toBe(url)
    expect(await opens(path)).toBe(false)
    await owner.post(`/join-requests/${id}/approve`, {})
  })

  it('still opens after the signing secret changes, until the new one is ended', async () => {
    const { owner, propertyId, url, path } = await addBuilding(server)
    const rotated = { ...server.ctx, config: { ...server.ctx.config, signingSecret: 'another' } }
    expect(await findLink(rotated, 'building', propertyId)).toBeNull()
    const next = `/join/${tokenIn(await makeLink(rotated, 'building', propertyId))}`
    expect(next).not.toContain(tokenIn(url))
    expect([await opens(path), await opens(next)]).toEqual([true, true])
    await owner.delete(`/properties/${propertyId}/join-link`)
    expect([await opens(path), await opens(next)]).toEqual([false, false])
  })

  it('does not open for a draft, and goes with a deleted listing', async () => {
    const { owner, propertyId, path, ask } = await addBuilding(server)
    const { asker } = await ask()
    const draft = await addListing(server, owner, { status: 'draft' })
    expect(await refusalOf(owner.try.post(`/properties/${draft.id}/join-link`))).toBe(
      'listing_draft'
    )
    await owner.patch(`/properties/${propertyId}`, { status: 'draft' })
    expect(await opens(path)).toBe(false)

    await owner.delete(`/properties/${propertyId}`)
    expect(await findLink(server.ctx, 'building', propertyId)).toBeNull()
    expect(await itemsOf(owner, '/join-requests')).toEqual([])
    expect([await kindsToldTo(owner), await kindsToldTo(asker)]).toEqual([[], ['join.closed']])
  })
})

describe('someone on the list', () => {
  it('gets nothing by looking, and is a tenant who can report after one call', async () => {
    const { owner, propertyId, path, enter } = await addBuilding(server)
    const meera = await server.person(null)
    const { id } = await enter(meera.phone)
    expect(await meera.get(`${path}/me`)).toEqual({
      standing: 'listed',
      id,
      name: 'Meera Nair',
      room: '204',
      startDate: '2027-01-06'
    })
    expect((await meera.get('/me')).role).toBeNull()
    expect(await refusalOf(meera.try.post(`${path}/requests`, { name: 'M' }))).toBe(
      'already_listed'
    )

    expect(await meera.post(`${path}/accept`)).toMatchObject({ role: 'tenant', name: 'Meera Nair' })
    await meera.post(`${path}/accept`)
    expect((await meera.get(`${path}/me`)).standing).toBe('resident')
    expect(await itemsOf(owner, '/residents')).toMatchObject([{ id, accepted: true }])
    expect((await meera.post('/tickets', { ...LEAK, propertyId })).room).toBe('204')
  })

  it('is matched only by a proven phone, at that building', async () => {
    const { owner, path, enter } = await addBuilding(server)
    const other = await addBuilding(server, {}, owner)
    const meera = await server.person('tenant')
    await enter(meera.phone)
    const unproven = await server.person('tenant', { phone: null, unprovenPhone: meera.phone })
    expect((await unproven.get(`${path}/me`)).standing).toBe('refused')
    expect(await refusalOf(unproven.try.post(`${path}/accept`))).toBe('cannot_accept')
    expect(await refusalOf(meera.try.post(`${other.path}/accept`))).toBe('not_listed')
  })

  it('can say that the entry is someone else’s, and then ask for a bed of their own', async () => {
    const { owner, path, enter } = await addBuilding(server)
    const kiran = await server.person(null)
    const meera = await enter(kiran.phone)
    await kiran.post(`/me/invitations/${(await kiran.get(`${path}/me`)).id}/decline`)
    expect(await kiran.get(`${path}/me`)).toEqual({ standing: 'unlisted' })
    const { id } = await kiran.post(`${path}/requests`, { name: 'Kiran' })
    const approve = () => owner.try.post(`/join-requests/${id}/approve`, {})

    expect(await refusalOf(approve())).toBe('number_in_use')
    await owner.patch(`/residents/${meera.id}`, { phone: server.newPhone() })
    await approve()
    expect((await owner.get('/residents')).counts).toMatchObject({ all: 2, notJoined: 1 })
  })

  it('keeps their role if they are an owner or staff', async () => {
    const { owner, propertyId, path, enter } = await addBuilding(server)
    const staff = await server.person('staff', { ownerId: owner.id })
    await enter(staff.phone)
    expect(await owner.get(`${path}/me`)).toEqual({ standing: 'team', propertyId })
    for (const person of [staff, await server.person('owner')]) {
      expect((await person.get(`${path}/me`)).standing).toBe('refused')
      expect(await refusalOf(person.try.post(`${path}/accept`))).toBe('cannot_accept')
    }
  })
})

describe('a request to join', () => {
  it('reaches the team, and a manager’s approval takes a bed and tells the asker', async () => {
    const { owner, propertyId, path, ask } = await addBuilding(server)
    const manager = await server.person('staff', { ownerId: owner.id, manages: [propertyId] })
    const { asker, id } = await ask()
    for (const member of [owner, manager]) {
      expect(await itemsOf(member, '/notifications')).toMatchObject([
        { body: 'Kiran Rao, Room 12, asks to join Sunrise PG.' }
      ])
      expect((await member.get('/today')).joinRequests).toMatchObject({
        count: 1,
        items: [{ id, phone: asker.phone }]
      })
    }
    expect([(await asker.get('/me')).role, await itemsOf(owner, '/residents')]).toEqual([null, []])

    const { residentId } = await manager.post(`/join-requests/${id}/approve`, { room: '14' })

    expect(await itemsOf(owner, '/residents')).toMatchObject([
      { id: residentId, name: 'Kiran Rao', room: '14', endDate: null, accepted: true }
    ])
    expect(await asker.get('/me')).toMatchObject({ role: 'tenant', name: 'Kiran Rao' })
    expect((await asker.get(`${path}/me`)).standing).toBe('resident')
    expect(await kindsToldTo(asker)).toEqual(['join.approved'])
    expect(await kindsToldTo(owner)).not.toContain('join.requested')
    expect(await refusalOf(owner.try.post(`/join-requests/${id}/decline`))).toBe('not_found')
  })

  it('waits on when no bed is free, and can be for someone listed under a wrong number', async () => {
    const { owner, enter, ask } = await addBuilding(server, { bedrooms: 1 })
    const listed = await enter(server.newPhone())
    const elsewhere = await (await addBuilding(server, {}, owner)).enter(server.newPhone())
    const [first, second] = [await ask(), await ask()]
    const approve = ({ id }, body) => owner.try.post(`/join-requests/${id}/approve`, body)

    expect(await refusalOf(approve(first, {}))).toBe('dates_unavailable')
    expect(await refusalOf(approve(first, { residentId: elsewhere.id }))).toBe('invalid')
    expect((await first.asker.get('/me')).role).toBeNull()
    await approve(first, { residentId: listed.id })
    expect(await owner.get(`/residents/${listed.id}`)).toMatchObject({
      accepted: true,
      phone: first.asker.phone
    })
    expect((await approve(second, { residentId: listed.id })).status).toBe(409)
  })

  it('takes no second bed when the number has been entered meanwhile', async () => {
    const { owner, path, enter, ask } = await addBuilding(server)
    const [approved, accepting] = [await ask(), await ask()]
    const { id } = await enter(approved.asker.phone)
    await enter(accepting.asker.phone)
    expect(await owner.post(`/join-requests/${approved.id}/approve`, {})).toEqual({
      residentId: id
    })
    await accepting.asker.post(`${path}/accept`)
    expect(await itemsOf(owner, '/join-requests')).toEqual([])
  })

  it('can be declined, made again and withdrawn', async () => {
    const { owner, path, ask } = await addBuilding(server)
    const { asker, id } = await ask()
    await owner.post(`/join-requests/${id}/decline`)
    expect(await kindsToldTo(asker)).toEqual(['join.declined'])
    expect(await itemsOf(asker, '/me/join-requests')).toMatchObject([{ id, declined: true }])
    expect(await refusalOf(owner.try.post(`/join-requests/${id}/approve`, {}))).toBe('not_found')

    const again = await asker.post(`${path}/requests`, { name: 'ಕಿರಣ್' })
    expect(await itemsOf(owner, '/join-requests')).toMatchObject([{ name: 'ಕಿರಣ್', room: null }])
    await asker.delete(`/me/join-requests/${again.id}`)
    expect([await itemsOf(owner, '/join-requests'), await kindsToldTo(owner)]).toEqual([[], []])
  })

  it('cannot be approved once the asker has become an owner', async () => {
    const { owner, ask } = await addBuilding(server)
    const { asker, id } = await ask()
    await asker.post('/me/onboarding', { role: 'owner', name: 'Kiran', phone: asker.phone })
    expect(await refusalOf(owner.try.post(`/join-requests/${id}/approve`, {}))).toBe(
      'cannot_accept'
    )
  })

  it('goes when the asker pays for a stay there', async () => {
    const { owner, propertyId, path } = await addBuilding(server)
    const tenant = await server.person('tenant')
    await tenant.post(`${path}/requests`, { name: 'Asha' })
    const { id } = await tenant.post('/bookings', { propertyId, ...FEBRUARY })
    const { providerOrderId } = await tenant.post(`/bookings/${id}/pay`)
    expect(await itemsOf(owner, '/join-requests')).toHaveLength(1)
    await server.anonymous.post(`/demo/payments/${providerOrderId}`, { outcome: 'success' })
    expect(await itemsOf(owner, '/join-requests')).toEqual([])
    expect((await tenant.get(`${path}/me`)).standing).toBe('resident')
  })

  it('is erased with either account', async () => {
    const { owner, propertyId, path, ask } = await addBuilding(server)
    const stored = () => server.ctx.db.$count(joinRequests, eq(joinRequests.propertyId, propertyId))
    await (await ask()).asker.delete('/me')
    expect([await stored(), await kindsToldTo(owner)]).toEqual([0, []])
    const { asker, id } = await ask()
    await owner.post(`/join-requests/${id}/decline`)
    await owner.delete('/me')
    expect([await stored(), await kindsToldTo(asker), await opens(path)]).toEqual([0, [], false])
  })

  it('is forgotten after a month', async () => {
    const { owner, ask } = await addBuilding(server)
    const { id } = await ask()
    server.clock.advance(REQUEST_DAYS * DAY)
    expect(await refusalOf(owner.try.post(`/join-requests/${id}/approve`, {}))).toBe('not_found')
    await server.runJobs()
    expect(await server.ctx.db.$count(joinRequests, eq(joinRequests.id, id))).toBe(0)
    expect(await kindsToldTo(owner)).toEqual([])
  })

  it.runIf(onPostgres)('is answered once, and the last bed goes to one of two', async () => {
    const { owner, ask } = await addBuilding(server, { bedrooms: 1 })
    const [first, second] = [await ask(), await ask()]
    const answers = await Promise.all(
      [first, first, second].map(({ id }) => owner.try.post(`/join-requests/${id}/approve`, {}))
    )
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1)
    expect(answers.filter(({ status }) => status >= 500)).toEqual([])
    expect(await itemsOf(owner, '/residents')).toHaveLength(1)
  })
})

describe('a flood', () => {
  it('from one person leaves one request and one notice, and is stopped for the day', async () => {
    const { owner, path, ask } = await addBuilding(server)
    const { asker } = await ask()
    const again = () => asker.try.post(`${path}/requests`, { name: 'Kiran' })
    for (let sent = 1; sent < MAX_REQUESTS_A_DAY; sent++) expect((await again()).status).toBe(201)
    expect((await again()).status).toBe(429)
    expect(await itemsOf(owner, '/join-requests')).toHaveLength(1)
    expect(await kindsToldTo(owner)).toEqual(['join.requested'])
  })

  it('fills one building’s queue, keeps no listed resident out, and costs other teams nothing', async () => {
    const [flooded, quiet] = [await addBuilding(server), await addBuilding(server)]
    await addWaiting(flooded, MAX_REQUESTS_A_BUILDING)
    await quiet.ask()
    const late = await server.person(null)
    expect(await refusalOf(late.try.post(`${flooded.path}/requests`, { name: 'L' }))).toBe(
      'too_many_requests'
    )
    await flooded.enter(late.phone)
    await late.post(`${flooded.path}/accept`)

    const { result, rowsRead } = await countingRowsOf(server.ctx, 'join_requests', (tx) =>
      waitingRequests(tx, actorOf(quiet.owner), 3)
    )
    expect(result.count).toBe(1)
    expect(rowsRead).toBeLessThan(10)
  })
})
