import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'

import { socketEvents } from '@/contract/realtime'

import { actorOf } from '../../actor'
import { addBooking } from '../../testing/bookings'
import { addListing, addListings, idsOf } from '../../testing/listings'
import { countingRowsOf } from '../../testing/rows-read'
import { useServer } from '../../testing/use-server'
import { pageOfManagedListings } from './queries'

const server = useServer()
const statusOf = async (call) => (await call).status

async function scene() {
  const owner = await server.person('owner')
  const draft = { status: 'draft' }
  const [mine, other] = await addListings(server, owner, [draft, draft])
  const strangers = await addListing(server, await server.person('owner'), draft)
  const staff = (manages) => server.person('staff', { ownerId: owner.id, manages })
  return { owner, mine, other, strangers, staff }
}

test('a manager reads the drafts of their own properties, and no others', async () => {
  const { mine, other, strangers, staff } = await scene()
  const opened = async (person) =>
    Promise.all(
      [mine, other, strangers].map(({ id }) => statusOf(person.try.get(`/properties/${id}`)))
    )
  const listed = async (person) => idsOf((await person.get('/me/properties')).items).sort()

  const ofOne = await staff([mine.id, strangers.id])
  expect([await opened(ofOne), await listed(ofOne)]).toEqual([[200, 404, 404], [mine.id]])
  const ofAll = await staff('all')
  expect(await opened(ofAll)).toEqual([200, 200, 404])
  expect(await listed(ofAll)).toEqual([mine.id, other.id].sort())
  const plain = await staff([])
  expect([await opened(plain), await statusOf(plain.try.get('/me/properties'))]).toEqual([
    [404, 404, 404],
    403
  ])
})

test('a manager changes no listing, and sees no booking', async () => {
  const { mine, staff } = await scene()
  const booking = await addBooking(server, mine, await server.person('tenant'))
  const manager = await staff('all')
  const calls = [
    manager.try.patch(`/properties/${mine.id}`, { rentMonthly: 100 }),
    manager.try.delete(`/properties/${mine.id}`),
    manager.try.get('/bookings'),
    manager.try.get(`/bookings/${booking.id}`)
  ]
  expect(await Promise.all(calls.map(statusOf))).toEqual([403, 403, 403, 404])
})

test('a listing’s own managers hear that it changed, and no others', async () => {
  const { owner, mine, other, staff } = await scene()
  const sockets = [
    await (await staff([mine.id])).connect(),
    await (await staff([other.id])).connect()
  ]
  await owner.patch(`/properties/${mine.id}`, { title: 'Renamed' })
  await Promise.all(sockets.map((socket) => socket.caughtUp()))
  const heard = sockets.map((socket) =>
    socket.heard(socketEvents.changed).filter(({ topic }) => topic === 'property')
  )
  expect(heard).toEqual([[{ topic: 'property', id: mine.id }], []])
})

test('a page of the list reads no more for an owner with thousands', async () => {
  const { owner, mine, staff } = await scene()
  await addListings(server, owner, Array(2000).fill({ status: 'draft' }))
  await server.ctx.db.execute(sql`analyze properties`)
  for (const [person, length] of [
    [owner, 20],
    [await staff('all'), 20],
    [await staff([mine.id]), 1]
  ]) {
    const { result, rowsRead } = await countingRowsOf(server.ctx, 'properties', (tx) =>
      pageOfManagedListings(tx, actorOf(person), { limit: 20 })
    )
    expect(result.items).toHaveLength(length)
    expect(rowsRead).toBeLessThan(50)
  }
})
