import { eq } from 'drizzle-orm'
import ICAL from 'ical.js'
import { describe, expect, it } from 'vitest'

import { after, DAY, MINUTE } from '@/contract/time'

import { users } from '../../db/schema/accounts'
import { links } from '../../db/schema/links'
import { visits } from '../../db/schema/visits'
import { onPostgres } from '../../testing/database'
import { tokenIn } from '../../testing/joining'
import { useServer } from '../../testing/use-server'
import { noticeKinds, teamScene } from '../../testing/visits'

const server = useServer()

const KIRAN = { name: 'Kiran Rao', phone: '098450 12345' }

async function callerScene() {
  const scene = await teamScene(server)
  const { owner, listing } = scene
  const body = (slotStart, more?) => ({
    propertyId: listing.id,
    slotStart,
    visitor: KIRAN,
    ...more
  })
  return {
    ...scene,
    body,
    add: (slotStart, more?) => owner.post('/visits', body(slotStart, more)),
    linkTo: async ({ id }) => (await owner.post(`/visits/${id}/link`)).url
  }
}

const refusalOf = async (call) => {
  const { status, body } = await call
  return [status, body.error?.code]
}
const opening = async (url) =>
  (await server.anonymous.try.post('/links/open', { token: tokenIn(url) })).status

describe('a visit that the team adds', () => {
  it('is confirmed at once, takes the slot and turns its rivals away', async () => {
    const { owner, manager, tenant, listing, at, ask, body } = await callerScene()
    const rival = await ask(at('11:00'))
    const visit = await manager.post('/visits', body(at('11:00')))
    expect(visit).toMatchObject({
      status: 'confirmed',
      isGuest: true,
      source: 'call',
      canChat: false,
      counterpart: { name: 'Kiran Rao', phone: '+919845012345' },
      history: [{ kind: 'added', actorName: 'Manjula Devi' }]
    })
    expect(await tenant.get(`/visits/${rival.id}`)).toMatchObject({ ending: 'slot_lost' })
    const { days } = await tenant.get(`/properties/${listing.id}/slot-days`)
    expect(days[1].times).not.toContain('11:00')
    expect(await noticeKinds(owner)).toEqual(['requested', 'confirmed'])
    const other = body(at('11:00'), { visitor: { name: 'Divya', phone: '9845000001' } })
    expect(await refusalOf(owner.try.post('/visits', other))).toEqual([409, 'slot_taken'])
  })

  it('is for the team of that listing alone', async () => {
    const { owner, manager, tenant, elsewhere, at, body } = await callerScene()
    const statusOf = async (person, more?) =>
      (await person.try.post('/visits', body(at('11:00'), more))).status
    expect(await statusOf(tenant)).toBe(403)
    expect(await statusOf(await server.person('staff', { ownerId: owner.id }))).toBe(403)
    expect(await statusOf(await server.person('owner'))).toBe(404)
    expect(await statusOf(manager, { propertyId: elsewhere.id })).toBe(404)
    expect(await statusOf(owner, { visitor: undefined })).toBe(403)
  })

  it.each([
    ['visitor.phone', { visitor: { name: 'Kiran', phone: '12345' } }],
    ['visitor.name', { visitor: { name: ' ', phone: '9845012345' } }],
    ['backups', { backups: ['2027-01-08T05:30:00Z'] }],
    ['source', { source: 'link' }],
    ['slotStart', { slotStart: '2027-01-05T05:30:00Z' }]
  ])('names a bad %s', async (field, more) => {
    const { owner, at, body } = await callerScene()
    const answer = await owner.try.post('/visits', body(at('11:00'), more))
    expect([answer.status, Object.keys(answer.body.error.fields)]).toEqual([400, [field]])
  })

  it('gives someone at the gate the half hour under way, whatever the hours', async () => {
    const { owner, at, add, body } = await callerScene()
    await owner.patch('/me/availability', { weekly: Array(7).fill(null) })
    server.clock.set(at('11:10'))
    const refused = (time) => refusalOf(owner.try.post('/visits', body(at(time))))
    expect(await refused('10:30')).toEqual([400, 'slot_past'])
    expect(await refused('11:30')).toEqual([409, 'slot_outside_hours'])
    expect(await add(at('11:00'))).toMatchObject({ status: 'confirmed', source: 'walk_in' })
    server.clock.set(at('12:10'))
    expect(await add(at('12:00'), { source: 'walk_in' })).toMatchObject({ came: true })
  })

  it('knows a caller who rings again, and never matches an account or another owner’s caller', async () => {
    const { owner, tenant, elsewhere, at, add, body } = await callerScene()
    const first = await add(at('11:00'))
    const again = body(at('12:00'), { visitor: { name: 'kiran rao', phone: '+91 9845012345' } })
    expect(await refusalOf(owner.try.post('/visits', again))).toEqual([409, 'already_requested'])
    expect((await add(at('12:00'), { propertyId: elsewhere.id })).tenantId).toBe(first.tenantId)
    expect((await (await callerScene()).add(at('11:00'))).tenantId).not.toBe(first.tenantId)

    await add(at('13:00'), { visitor: { name: tenant.name, phone: tenant.phone } })
    expect((await tenant.get('/visits')).items).toEqual([])
  })

  it.each([
    ['move', { slotStart: '2027-01-09T10:30:00Z' }, ['declined', 'time_freed']],
    ['cancel', { reason: 'The visitor asked to cancel' }, ['declined', 'time_freed']],
    ['cancel', { reason: 'I am unwell' }, ['declined']]
  ])('tells whoever lost its time after a %s with %j', async (action, input, told) => {
    const { owner, tenant, at, ask, add } = await callerScene()
    await ask(at('11:00'))
    await owner.post(`/visits/${(await add(at('11:00'))).id}/${action}`, input)
    expect(await noticeKinds(tenant)).toEqual(told)
  })

  it('can be given a second visit while they are being shown round', async () => {
    const { at, add } = await callerScene()
    server.clock.set(at('11:10'))
    const first = await add(at('11:00'), { source: 'walk_in' })
    expect(await add(at('17:00'))).toMatchObject({ status: 'confirmed', tenantId: first.tenantId })
  })

  it('refuses a move-in date that has passed', async () => {
    const { owner, at, body } = await callerScene()
    const late = body(at('11:00'), { plans: { moveIn: '2020-01-01' } })
    expect(await refusalOf(owner.try.post('/visits', late))).toEqual([400, 'invalid'])
  })

  it('takes a corrected name, and a corrected number, which ends all their links', async () => {
    const { owner, manager, at, add, book, linkTo } = await callerScene()
    const earlier = await add(at('10:00'))
    const earlierUrl = await linkTo(earlier)
    await owner.post(`/visits/${earlier.id}/cancel`, { reason: 'The visitor asked to cancel' })
    const visit = await add(at('11:00'))
    const url = await linkTo(visit)
    const correct = ({ id }, fields) =>
      manager.try.put(`/visits/${id}/visitor`, { ...KIRAN, ...fields })
    expect((await correct(visit, { name: 'Karan Rao' })).body.counterpart.name).toBe('Karan Rao')
    expect(await opening(url)).toBe(200)
    expect((await correct(visit, { phone: '9845054321' })).body.counterpart.phone).toBe(
      '+919845054321'
    )
    expect([await opening(url), await opening(earlierUrl)]).toEqual([404, 404])
    expect(await refusalOf(correct(await book(at('12:00')), {}))).toEqual([409, 'has_account'])
  })

  it('has no chat and takes no offer', async () => {
    const { owner, at, add } = await callerScene()
    const { id, propertyId, tenantId } = await add(at('11:00'))
    expect((await owner.try.post('/conversations', { propertyId, tenantId })).status).toBe(404)
    const offer = { reason: 'Away', otherTimes: [at('12:00')] }
    expect((await owner.try.post(`/visits/${id}/cancel`, offer)).status).toBe(400)
  })

  it('leaves the team the number and a reminder, once it is cancelled with its listing', async () => {
    const { owner, listing, at, add } = await callerScene()
    const { id } = await add(at('11:00'))
    await owner.delete(`/properties/${listing.id}`)
    expect(await noticeKinds(owner)).toEqual(['cancelled'])
    expect((await owner.get(`/visits/${id}`)).counterpart.phone).toBe('+919845012345')
  })

  it('goes with its owner’s account: the name, the number, the words and the link', async () => {
    const { owner, at, add, linkTo } = await callerScene()
    const visit = await add(at('11:00'), { note: 'Works at Infosys' })
    const url = await linkTo(visit)
    await (await server.byLink(url)).post(`/visits/${visit.id}/cancel`, { reason: 'Knee surgery' })
    await owner.delete('/me')

    const { db } = server.ctx
    const stored = JSON.stringify([
      await db.select().from(users).where(eq(users.id, visit.tenantId)),
      await db.select().from(visits).where(eq(visits.id, visit.id))
    ])
    expect(stored).toContain(visit.id)
    expect(stored).not.toMatch(/Kiran|9845012345|Infosys|Knee/)
    expect(await opening(url)).toBe(404)
  })

  it.runIf(onPostgres)('is made once when the owner and a manager add it together', async () => {
    const { owner, manager, at, body } = await callerScene()
    const times = ['11:00', '11:30', '12:00', '12:30', '13:00', '13:30']
    const answers = await Promise.all(
      times.map((time, n) => (n % 2 ? owner : manager).try.post('/visits', body(at(time))))
    )
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409, 409])
  })
})

describe('a visit’s link', () => {
  it('gives directions and the calendar file, says “running late” and cancels', async () => {
    const { owner, listing, at, add, linkTo } = await callerScene()
    await owner.patch(`/properties/${listing.id}/visit-settings`, {
      meetingInstructions: 'Blue gate'
    })
    const { id } = await add(at('15:00', 0))
    const url = await linkTo({ id })
    const visitor = await server.byLink(url)

    const read = await visitor.get(`/visits/${id}`)
    expect(read).toMatchObject({
      side: 'tenant',
      canChat: false,
      meetingInstructions: 'Blue gate',
      property: { address: listing.address, lat: listing.lat },
      counterpart: { phone: owner.phone }
    })
    expect(read).not.toHaveProperty('source')
    const file = new ICAL.Component(ICAL.parse(await visitor.get(`/visits/${id}/calendar.ics`)))
    expect(file.getFirstSubcomponent('vevent').getFirstPropertyValue('url')).toBe(url)

    await visitor.post(`/visits/${id}/signal`, { signal: 'running_late' })
    expect(await visitor.post(`/visits/${id}/cancel`)).toMatchObject({ status: 'cancelled' })
    expect(await noticeKinds(owner)).toEqual(['running_late', 'cancelled'])
  })

  it('opens that visit alone, even of the same visitor', async () => {
    const { owner, listing, at, add, linkTo } = await callerScene()
    const first = await add(at('11:00'))
    const visitor = await server.byLink(await linkTo(first))
    await owner.post(`/visits/${first.id}/cancel`, { reason: 'Away' })
    const second = await add(at('12:00'))

    expect(await visitor.get(`/visits/${first.id}`)).toMatchObject({
      related: null,
      alternatives: null
    })
    expect((await visitor.try.get(`/visits/${second.id}`)).status).toBe(404)
    expect((await visitor.try.get('/visits')).status).toBe(403)
    const request = { propertyId: listing.id, slotStart: at('15:00') }
    expect((await visitor.try.post('/visits', request)).status).toBe(403)
  })

  it('is never made for a visitor with an account, whom the team could then speak for', async () => {
    const { owner, at, book } = await callerScene()
    const { id } = await book(at('11:00'))
    expect(await refusalOf(owner.try.post(`/visits/${id}/link`))).toEqual([409, 'has_account'])
    const move = owner.try.post(`/visits/${id}/move`, { slotStart: at('12:00') })
    expect((await move).status).toBe(409)
  })

  it('follows its visit to a new time, as the calendar entry does', async () => {
    const { owner, at, ask, add, linkTo } = await callerScene()
    const was = await add(at('11:00'), { source: 'walk_in' })
    const url = await linkTo(was)
    const moved = await owner.post(`/visits/${was.id}/move`, { slotStart: at('11:30') })
    expect(moved).toMatchObject({ status: 'confirmed', replacesId: was.id, source: 'walk_in' })
    expect(await linkTo(moved)).toBe(url)

    const visitor = await server.byLink(url)
    expect(visitor.opened.subjectId).toBe(moved.id)
    const file = await visitor.get(`/visits/${moved.id}/calendar.ics`)
    expect(file).toContain('SEQUENCE:1\r\n')
    expect(file).toContain(was.id)
    expect((await ask(at('11:00'))).status).toBe('pending')
  })

  it('stops when the team ends it, and a new one can be made', async () => {
    const { manager, at, add, linkTo } = await callerScene()
    const visit = await add(at('11:00'))
    const url = await linkTo(visit)
    const visitor = await server.byLink(url)
    await manager.delete(`/visits/${visit.id}/link`)
    expect((await visitor.try.get(`/visits/${visit.id}`)).status).toBe(401)
    expect([await opening(url), await opening(await linkTo(visit))]).toEqual([404, 200])
  })

  it('takes a verdict after the visit, and ends a week later', async () => {
    const { owner, at, add, linkTo } = await callerScene()
    const { id } = await add(at('11:00'))
    const url = await linkTo({ id })
    server.clock.set(after(at('11:30'), 7 * DAY - MINUTE))
    await (await server.byLink(url)).post(`/visits/${id}/feedback`, { interested: true })
    server.clock.advance(MINUTE)
    expect(await opening(url)).toBe(404)
    expect((await owner.try.post(`/visits/${id}/link`)).status).toBe(409)
  })

  it('is no longer stored once it has ended', async () => {
    const { elsewhere, at, add, linkTo } = await callerScene()
    const old = await add(at('11:00'))
    const recent = await add(at('11:00', 3), { propertyId: elsewhere.id })
    for (const visit of [old, recent]) await linkTo(visit)
    server.clock.set(at('11:00', 9))
    await server.runJobs()
    const stored = await server.ctx.db.select().from(links).where(eq(links.personId, old.tenantId))
    expect(stored).toMatchObject([{ subjectId: recent.id }])
  })
})

describe('a tenant’s request', () => {
  it('keeps the source that it began with, which only the team reads', async () => {
    const { owner, tenant, elsewhere, at, ask } = await callerScene()
    const sourceOf = async ({ id }) => (await owner.get(`/visits/${id}`)).source
    const first = await ask(at('11:00'), { source: 'link' })
    expect(first).not.toHaveProperty('source')
    await owner.post(`/visits/${first.id}/decline`, { reason: 'Away' })
    const again = await ask(at('12:00'), { source: 'sign' })
    const move = await tenant.post(`/visits/${again.id}/reschedule`, { slotStart: at('13:00') })
    const plain = await ask(at('15:00'), { at: elsewhere })
    expect(await Promise.all([first, again, move, plain].map(sourceOf))).toEqual([
      'link',
      'link',
      'link',
      'app'
    ])
  })

  it('opens a chat whatever its status, for all but managers, while both have accounts', async () => {
    const { owner, manager, tenant, at, ask } = await callerScene()
    const { id, propertyId, tenantId } = await ask(at('11:00'))
    const canChat = (...people) =>
      Promise.all(people.map(async (person) => (await person.get(`/visits/${id}`)).canChat))
    expect(await canChat(tenant, owner, manager)).toEqual([true, true, false])
    await owner.post(`/visits/${id}/decline`, { reason: 'Away' })
    expect(await canChat(tenant, owner)).toEqual([true, true])
    expect((await owner.try.post('/conversations', { propertyId, tenantId })).status).toBe(201)
    await tenant.delete('/me')
    expect(await canChat(owner)).toEqual([false])
  })
})
