import { sql } from 'drizzle-orm'
import { expect, it } from 'vitest'

import { SECOND } from '@/contract/time'

import { actorOf } from '../../actor'
import { addBooking } from '../../testing/bookings'
import { addListing } from '../../testing/listings'
import { buildingOf } from '../../testing/residents'
import { countingRowsOf } from '../../testing/rows-read'
import { useServer } from '../../testing/use-server'
import { enterResidents } from '.'
import { pageOfResidents } from './list-queries'

const server = useServer()

async function everyPage(person, query = '') {
  const items = []
  for (let cursor = ''; cursor !== null;) {
    const page = await person.get(`/residents?limit=2${query}${cursor && `&cursor=${cursor}`}`)
    items.push(...page.items)
    cursor = page.nextCursor
  }
  return items
}

it('goes by property and then by room as people count them, page after page', async () => {
  const { owner, entry } = await buildingOf(server)
  server.clock.advance(SECOND)
  const newer = await addListing(server, owner, { type: 'pg', bedrooms: 2 })
  const rooms = ['2', '2A', 'Room 3', '007', '10', '१२', '101', 'A-2', 'a 10', 'B1', null]
  const entries = [...rooms].reverse().map((room) => entry({ room }))
  await enterResidents(server.ctx, actorOf(owner), [
    ...entries,
    entry({ propertyId: newer.id, room: '900' })
  ])

  expect((await everyPage(owner)).map(({ room }) => room)).toEqual(['900', ...rooms])
})

it('finds by name, room or number, counts who has not joined, and has those who paid', async () => {
  const { owner, listing, enter } = await buildingOf(server)
  const [payer, holder] = [
    await server.person('tenant', { name: 'Paul' }),
    await server.person('tenant')
  ]
  await addBooking(server, listing, payer)
  await holder.post('/bookings', {
    propertyId: listing.id,
    startDate: '2027-02-01',
    unit: 'month',
    quantity: 1
  })
  await enter({ name: 'Meera Nair', room: 'A-204', phone: '9160912345' })
  await enter({ name: 'ಕಾವ್ಯ', room: '12' })
  const names = async (query) => (await everyPage(owner, query)).map(({ name }) => name)

  for (const q of [
    'nair mee',
    '204',
    'Room no. 204',
    'a204',
    '+91 91609-12345',
    '091609 12345',
    '२३४५'
  ]) {
    expect(await names(`&q=${encodeURIComponent(q)}`), q).toEqual(['Meera Nair'])
  }
  expect(await names(`&q=${encodeURIComponent('ಕಾ')}`)).toEqual(['ಕಾವ್ಯ'])
  expect(await names('&q=%25')).toEqual([])
  expect(await names('&accepted=true')).toEqual(['Paul'])
  expect(await names('&accepted=false')).toEqual(['ಕಾವ್ಯ', 'Meera Nair'])
  expect((await owner.get('/residents')).counts).toEqual({ all: 3, notJoined: 2, withoutBed: 0 })
})

it('shows a manager their own properties, and names no one at another', async () => {
  const { owner, listing, enter, entry } = await buildingOf(server)
  const theirs = await addListing(server, owner, { type: 'pg', bedrooms: 5 })
  const manager = await server.person('staff', { ownerId: owner.id, manages: [theirs.id] })
  const elsewhere = await enter({ name: 'Secret' })
  const own = await manager.post('/residents', entry({ propertyId: theirs.id }))

  expect(await manager.get('/residents')).toMatchObject({
    items: [{ id: own.id }],
    counts: { all: 1 }
  })
  expect((await manager.get(`/residents?propertyId=${listing.id}`)).items).toEqual([])
  expect((await manager.try.post('/residents', entry())).status).toBe(404)
  expect((await manager.try.patch(`/residents/${elsewhere.id}`, { room: '1' })).status).toBe(404)

  const sameNumber = entry({ propertyId: theirs.id, phone: elsewhere.phone, replace: true })
  const refusals = [
    (await manager.try.post('/residents', sameNumber)).body.error,
    (await enterResidents(server.ctx, actorOf(manager), [sameNumber]))[0].problem
  ]
  expect(refusals).toMatchObject([{ code: 'number_in_use' }, { code: 'number_in_use' }])
  expect(JSON.stringify(refusals)).not.toContain('Secret')
})

it('reads neither a property’s history nor other owners’ residents', async () => {
  const [{ owner, listing, enter }, other] = [await buildingOf(server), await buildingOf(server)]
  const manager = await server.person('staff', { ownerId: owner.id, manages: [listing.id] })
  for (const room of ['1', '2', '3']) await enter({ room })
  await server.ctx.db.execute(sql`
    insert into bookings (property_id, owner_id, start_date, end_date, unit, quantity, rent,
      deposit, total, status, source, bed, holds_bed, created_at)
    select ${listing.id}::uuid, ${owner.id}::uuid, date '2015-01-01' + n, date '2015-02-01' + n,
      'month', 1, 0, 0, 0, 'completed', 'resident', 1, false, now()
    from generate_series(1, 3000) as n
    union all
    select ${other.listing.id}::uuid, ${other.owner.id}::uuid, date '2027-01-01', date '2028-01-01',
      'month', 1, 0, 0, 0, 'active', 'resident', n, true, now()
    from generate_series(1, 500) as n`)
  await server.ctx.db.execute(sql`analyze`)

  for (const person of [owner, manager]) {
    for (const query of [{}, { propertyId: listing.id }, { q: 'mee' }, { accepted: false }]) {
      const { result, rowsRead } = await countingRowsOf(server.ctx, 'bookings', (tx) =>
        pageOfResidents(tx, actorOf(person), { ...query, limit: 20 })
      )
      expect(result.items).toHaveLength(3)
      expect(rowsRead).toBeLessThan(100)
    }
  }
})
