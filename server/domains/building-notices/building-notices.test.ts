import { sql } from 'drizzle-orm'
import { beforeEach, describe, expect, it } from 'vitest'

import { MAX_NOTICE_LENGTH, MAX_RUNNING_NOTICES } from '@/contract/building-notices'
import { addDays, DAY, dayOf, HOUR, instantAt } from '@/contract/time'

import { actorOf } from '../../actor'
import { addBooking } from '../../testing/bookings'
import { addListing } from '../../testing/listings'
import { countingRowsOf } from '../../testing/rows-read'
import { act, addHousehold, inboxOf, LEAK, repair } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'
import { readPerson } from '../people'
import { pageOfNotices } from './queries'
import { noticeWrites, postNotice } from './service'

const server = useServer()

const WATER = 'No water on Tuesday, 10 to 2'
const CHANGE = { topic: 'buildingNotice' }

let owner, listing, tenant, neighbour, plumber, moveIn, hire, annexe, lodger

beforeEach(async () => {
  ;({ owner, listing, tenant, neighbour, plumber, moveIn, hire } = await addHousehold(server))
  annexe = await addListing(server, owner, { type: 'pg', title: 'Annexe', bedrooms: 5 })
  lodger = await server.person('tenant')
  await addBooking(server, annexe, lodger)
})

const inDays = (days) => addDays(dayOf(server.clock.now()), days)
const draft = (fields) => ({ propertyIds: [listing.id], text: WATER, until: inDays(2), ...fields })
const post = (fields?, by = owner) => by.post('/notices', draft(fields))
const postToBoth = () => post({ propertyIds: [listing.id, annexe.id] })
const noticesOf = async (person, query = '') => (await person.get(`/notices${query}`)).items
const textsOf = async (person) => (await noticesOf(person)).map(({ text }) => text)
const toldTo = async (person) =>
  (await inboxOf(person))
    .filter(({ kind }) => kind === 'building.notice')
    .map(({ title, body }) => `${title}: ${body}`)
const enter = ({ phone }, fields?) =>
  owner.post('/residents', { propertyId: listing.id, name: 'Mani', phone, ...fields })

/** How many times an open app is told to read its building's news again. */
async function changesHeard(person, work) {
  const socket = await person.connect()
  await work()
  await socket.caughtUp()
  return JSON.stringify(socket.heard()).split(JSON.stringify(CHANGE)).length - 1
}

describe('posting', () => {
  it('reaches the chosen buildings’ residents, and is no ticket', async () => {
    const notice = await post({ text: `  ${WATER} ` })
    expect(notice).toMatchObject({ text: WATER, notified: 2, author: { id: owner.id } })
    expect(await toldTo(tenant)).toEqual([`Notice at Sunrise PG: ${WATER}`])
    expect((await neighbour.get('/tickets/properties')).items[0].notices).toEqual([
      { id: notice.id, text: WATER, until: inDays(2), createdAt: notice.createdAt, editedAt: null }
    ])
    expect([await toldTo(lodger), await noticesOf(lodger)]).toEqual([[], []])
    expect((await owner.get('/tickets')).items).toEqual([])
  })

  it('never shows a resident the other buildings', async () => {
    const socket = await tenant.connect()
    await postToBoth()
    await socket.caughtUp()
    const [notice] = await noticesOf(tenant)
    expect(notice).toMatchObject({ propertyIds: [listing.id], author: null, canEdit: false })
    const homes = await tenant.get('/tickets/properties')
    const shown = JSON.stringify([notice, homes, await inboxOf(tenant), socket.heard()])
    expect(shown).not.toMatch(new RegExp(`Annexe|${annexe.id}`))
    expect(await noticesOf(tenant, `?propertyId=${annexe.id}`)).toEqual([])
  })

  it('tells someone with two stays once, and silently if they muted maintenance', async () => {
    await addBooking(server, annexe, tenant, { bed: 2 })
    await neighbour.patch('/me', { notificationSettings: { tickets: false } })
    expect((await postToBoth()).notified).toBe(3)
    expect(await inboxOf(tenant)).toMatchObject([{ readAt: null, link: '/maintenance' }])
    expect(await inboxOf(neighbour)).toMatchObject([{ readAt: expect.any(String) }])
  })

  it('follows who lives there today', async () => {
    const [leaver, joiner, coming] = await Promise.all([1, 2, 3].map(() => server.person('tenant')))
    const accept = (person, { id }) => person.post(`/me/invitations/${id}/accept`)
    const left = await enter(leaver, { startDate: inDays(-30) })
    await accept(leaver, left)
    await owner.post(`/residents/${left.id}/end`, {})
    await accept(coming, await enter(coming, { startDate: inDays(1) }))
    const waiting = await enter(joiner)

    expect((await post()).notified).toBe(2)
    for (const person of [leaver, joiner, coming]) {
      expect([await toldTo(person), await noticesOf(person)]).toEqual([[], []])
    }
    await accept(joiner, waiting)
    server.clock.advance(DAY)
    expect([await textsOf(joiner), await textsOf(coming)]).toEqual([[WATER], [WATER]])

    await post({ text: 'Pest control' })
    expect(await toldTo(joiner)).toHaveLength(1)
    await joiner.post(`/me/stays/${waiting.id}/disown`)
    expect([await toldTo(joiner), await noticesOf(joiner)]).toEqual([[], []])
  })

  it('runs until midnight in India', async () => {
    const { id, until } = await post({ until: inDays(0) })
    server.clock.advance(instantAt(addDays(until, 1)) - server.clock.now() - 1)
    expect(await textsOf(tenant)).toEqual([WATER])
    server.clock.advance(1)
    expect([await textsOf(tenant), await textsOf(owner)]).toEqual([[], []])
    const late = await owner.try.post('/notices', draft({ until }))
    expect(late.body.error.fields).toEqual({ until: 'This day has already passed' })

    expect((await owner.patch(`/notices/${id}`, { until: inDays(0) })).notified).toBe(2)
    expect(await toldTo(tenant)).toEqual([`Notice at Sunrise PG: ${WATER}`])
    expect(await textsOf(tenant)).toEqual([WATER])
  })

  it('names what is wrong, and keeps to its limits', async () => {
    const refusal = async (fields) => (await owner.try.post('/notices', draft(fields))).body.error
    expect((await refusal({ propertyIds: [] })).message).toBe('Choose a building')
    expect((await refusal({ text: ' \u200b' })).message).toBe('Enter the notice')
    expect((await refusal({ text: 'x'.repeat(MAX_NOTICE_LENGTH + 1) })).message).toMatch(/500/)
    expect((await refusal({ until: inDays(366) })).message).toMatch(/next year/)

    let last
    for (let count = 0; count < MAX_RUNNING_NOTICES; count++) last = await post()
    expect((await refusal({ propertyIds: [annexe.id, listing.id] })).code).toBe('too_many_notices')
    expect(await toldTo(lodger)).toEqual([])
    const page = await tenant.get('/notices?limit=15')
    expect(await noticesOf(tenant, `?cursor=${page.nextCursor}`)).toHaveLength(5)

    const reword = (text) => owner.try.patch(`/notices/${last.id}`, { text })
    for (let count = MAX_RUNNING_NOTICES; count < noticeWrites.max; count++)
      await reword(`${count}`)
    expect((await reword('Again')).status).toBe(429)
    server.clock.advance(HOUR)
    expect((await reword('Again')).status).toBe(200)
  })
})

describe('an edit', () => {
  it('of the text replaces what was sent, and comes to the top', async () => {
    const { id } = await post()
    await post({ text: 'Pest control' })
    server.clock.advance(HOUR)
    const edit = () => owner.patch(`/notices/${id}`, { text: 'No water on Friday' })
    expect(await changesHeard(tenant, edit)).toBe(1)
    expect(await toldTo(tenant)).toEqual([
      'Notice at Sunrise PG: Pest control',
      'Changed notice at Sunrise PG: No water on Friday'
    ])
    expect((await tenant.get('/tickets/properties')).items[0].notices[0].id).toBe(id)
  })

  it('of the day or the buildings notifies only a building that was added', async () => {
    const { id } = await post()
    const before = await inboxOf(tenant)
    const edit = (changes) => owner.patch(`/notices/${id}`, changes)
    expect((await edit({ text: WATER, until: inDays(9) })).notified).toBe(0)
    expect((await edit({ propertyIds: [listing.id, annexe.id] })).notified).toBe(1)
    expect(await inboxOf(tenant)).toEqual(before)
    expect(await toldTo(lodger)).toEqual([`Notice at Annexe: ${WATER}`])

    expect(await changesHeard(tenant, () => edit({ propertyIds: [annexe.id] }))).toBe(1)
    expect([await toldTo(tenant), await noticesOf(tenant)]).toEqual([[], []])
    expect(await toldTo(lodger)).toHaveLength(1)
  })
})

it('takes a withdrawn notice out of open apps and notifications', async () => {
  const { id } = await postToBoth()
  expect(await changesHeard(lodger, () => owner.delete(`/notices/${id}`))).toBe(1)
  expect([await toldTo(lodger), await toldTo(tenant), await textsOf(owner)]).toEqual([[], [], []])
  expect((await owner.try.get(`/notices/${id}`)).status).toBe(404)
})

it('lets a manager of one of its buildings withdraw it there, and no more', async () => {
  const manager = await hire('Meena', { manages: [annexe.id] })
  const both = draft({ propertyIds: [listing.id, annexe.id] })
  expect((await manager.try.post('/notices', both)).status).toBe(404)
  const own = await post({ propertyIds: [annexe.id], text: 'Pest control' }, manager)
  expect((await manager.try.patch(`/notices/${own.id}`, both)).status).toBe(404)
  await manager.delete(`/notices/${own.id}`)

  const { id } = await postToBoth()
  expect(await noticesOf(manager)).toMatchObject([{ propertyIds: [annexe.id], canEdit: false }])
  expect((await manager.try.patch(`/notices/${id}`, { text: 'Mine' })).status).toBe(403)
  await manager.delete(`/notices/${id}`)
  expect([await toldTo(lodger), await textsOf(lodger), await textsOf(manager)]).toEqual([
    [],
    [],
    []
  ])
  expect([await textsOf(tenant), (await toldTo(tenant)).length]).toEqual([[WATER], 1])
})

it('drops a deleted listing from its notices', async () => {
  const empty = await addListing(server, owner)
  const shared = await post({ propertyIds: [listing.id, empty.id] })
  const alone = await post({ propertyIds: [empty.id] })
  await owner.delete(`/properties/${empty.id}`)
  expect(await noticesOf(owner)).toMatchObject([{ id: shared.id, propertyIds: [listing.id] }])
  expect((await owner.try.patch(`/notices/${shared.id}`, { text: 'Later' })).status).toBe(200)
  expect((await owner.try.get(`/notices/${alone.id}`)).status).toBe(404)
  expect((await owner.try.post('/notices', draft({ propertyIds: [empty.id] }))).status).toBe(404)
})

it('erases what a deleted account wrote, and all of a deleted owner’s', async () => {
  const [leaver, manager] = [
    await hire('A', { manages: 'all' }),
    await hire('B', { manages: 'all' })
  ]
  await post({ text: 'Call me on my own number' }, leaver)
  await post({}, manager)
  expect(await changesHeard(tenant, () => leaver.delete('/me'))).toBe(1)
  expect([await textsOf(tenant), (await toldTo(tenant)).length]).toEqual([[WATER], 1])

  server.clock.advance(5 * 365 * DAY)
  await owner.delete('/me')
  const { rows } = await server.ctx.db.execute(sql`
    select from building_notices where owner_id = ${owner.id}
    union all select from notifications where user_id = ${tenant.id} and kind = 'building.notice'`)
  expect(rows).toEqual([])
})

it('keeps every resident’s view of a common-area fault current', async () => {
  const raise = (fields) => owner.post('/tickets', { propertyId: listing.id, ...LEAK, ...fields })
  let lift
  expect(await changesHeard(neighbour, raise)).toBe(0)
  expect(await changesHeard(neighbour, async () => (lift = await raise({ title: 'Lift' })))).toBe(1)
  const repairAt = instantAt(inDays(1), '11:00').toISOString()
  expect(await changesHeard(neighbour, () => act(owner, lift, 'repair-time', { repairAt }))).toBe(1)
  const [{ commonFaults }] = (await neighbour.get('/tickets/properties')).items
  expect(commonFaults).toMatchObject([{ title: 'Lift', repairAt }])
  expect(await changesHeard(neighbour, () => repair(owner, plumber, lift))).toBe(1)
})

describe('cost', () => {
  const actorFor = async ({ id }) => actorOf(await readPerson(server.ctx, id))

  it('notifies 1,000 residents in one statement', async () => {
    const { db } = server.ctx
    await moveIn('Chitra', '1')
    await db.execute(sql`
      with people as (
        insert into users (role, name, created_at)
        select 'tenant', 'Resident', now() from generate_series(1, 997) returning id)
      insert into bookings (property_id, owner_id, tenant_id, start_date, end_date, unit, quantity,
        rent, deposit, total, status, bed, holds_bed, created_at)
      select property_id, owner_id, people.id, start_date, end_date, unit, quantity,
        rent, deposit, total, status, 100 + row_number() over (), true, created_at
      from people, bookings where tenant_id = ${tenant.id}`)
    const { id, notified } = await post()
    const { rows } = await db.execute(sql`
      select count(*)::int as stored, count(distinct cmin::text)::int as statements
      from notifications where subject_id = ${id}`)
    expect([notified, rows[0]]).toEqual([1000, { stored: 1000, statements: 1 }])
  })

  it('reads none of the notices that are over', async () => {
    const { id } = await post()
    await server.ctx.db.execute(sql`
      insert into building_notices (owner_id, author_id, property_ids, text, until, created_at)
      select owner_id, author_id, property_ids, text, until - 3 - n, created_at
      from building_notices, generate_series(1, 3000) n where id = ${id}`)
    await server.ctx.db.execute(sql`analyze building_notices`)
    const [asOwner, asTenant] = [await actorFor(owner), await actorFor(tenant)]
    const { rowsRead } = await countingRowsOf(server.ctx, 'building_notices', async (tx) => {
      await postNotice(tx, asOwner, draft())
      for (const actor of [asOwner, asTenant]) await pageOfNotices(tx, actor, { limit: 20 })
    })
    expect(rowsRead).toBeLessThan(20)
  })
})
