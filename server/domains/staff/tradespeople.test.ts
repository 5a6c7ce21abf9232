import { sql } from 'drizzle-orm'
import { beforeEach, expect, it } from 'vitest'

import { MAX_TRADESPEOPLE } from '@/contract/tradespeople'

import { addListing } from '../../testing/listings'
import { act, addHousehold, addTradesperson, LEAK, repair, sendJob } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'

const server = useServer()

let home, owner, imran
beforeEach(async () => {
  home = await addHousehold(server)
  owner = home.owner
  imran = await addTradesperson(server, owner)
})

const listed = async (by = owner) => (await by.get('/tradespeople')).items

it('is saved once for a number however it is typed, and shared by the whole team alone', async () => {
  const manager = await home.hire('Manjula', { manages: [home.listing.id] })
  const babu = await manager.post('/tradespeople', { name: ' Babu ', phone: '091609 12345' })
  expect(babu).toMatchObject({ name: 'Babu', phone: '+919160912345', trades: [] })
  expect(await listed()).toEqual([babu, imran])

  const again = await owner.try.post('/tradespeople', { name: 'B', phone: '+91 91609-12345' })
  expect(again.body.error.fields).toEqual({ phone: 'Babu is already saved with this number' })
  expect((await owner.try.patch(`/tradespeople/${imran.id}`, { phone: babu.phone })).status).toBe(
    400
  )

  const stranger = await server.person('owner')
  expect(await listed(stranger)).toEqual([])
  expect((await stranger.try.patch(`/tradespeople/${imran.id}`, { name: 'X' })).status).toBe(404)
  const theirs = await addTradesperson(server, stranger, { phone: imran.phone })
  const { status } = await owner.try.post(`/tickets/${(await home.report()).id}/assign`, {
    assigneeId: theirs.id
  })
  expect(status).toBe(404)
})

it('is refused past the limit', async () => {
  for (let saved = 1; saved < MAX_TRADESPEOPLE; saved++) await addTradesperson(server, owner)
  await expect(addTradesperson(server, owner)).rejects.toThrow('too_many_tradespeople')
})

it('is not staff, and matches no account', async () => {
  expect((await owner.get('/staff')).items.map(({ id }) => id)).not.toContain(imran.id)
  expect((await owner.try.patch(`/staff/${imran.id}`, { manages: 'all' })).status).toBe(404)
  expect((await owner.try.delete(`/staff/${imran.id}`)).status).toBe(404)
  expect((await owner.try.put('/staff/rules/other', { assigneeId: imran.id })).status).toBe(400)
  expect((await owner.try.delete(`/tradespeople/${home.plumber.id}`)).status).toBe(404)

  await addTradesperson(server, owner, { phone: home.tenant.phone })
  expect(await home.tenant.get('/me')).toMatchObject({ role: 'tenant', name: 'Asha Menon' })
})

it('does not stop an owner with no listings from joining someone’s staff', async () => {
  const joiner = await server.person('owner')
  await addTradesperson(server, joiner)
  const { id } = await owner.post('/staff', { name: 'Mani', phone: joiner.phone })
  await joiner.post(`/me/invitations/${id}/accept`)
  expect(await listed()).toEqual([imran])
})

it('stands beside staff with a load and a rating, of a manager’s own properties alone', async () => {
  for (const rating of [5, 4]) {
    const ticket = await home.report()
    await repair(owner, { ...owner, id: imran.id }, ticket)
    await act(home.tenant, ticket, 'rating', { rating })
  }
  await act(owner, await home.report(), 'assign', { assigneeId: imran.id })
  const refused = await home.report()
  await act(await sendJob(server, owner, refused, imran), refused, 'turn-down')

  const { items } = await owner.get('/tickets/assignees?category=plumbing')
  expect(items[0]).toMatchObject({ id: imran.id, isTradesperson: true, openCount: 1, rating: 4.5 })
  expect(items[1]).toMatchObject({ isTradesperson: false, rating: null })

  const elsewhere = await home.hire('Manjula', { manages: [(await addListing(server, owner)).id] })
  const [seen] = (await elsewhere.get('/tickets/assignees?category=plumbing')).items
  expect(seen).toMatchObject({ id: imran.id, openCount: 0, rating: null })
})

it('loses their links with a new number, and not with a new name', async () => {
  const ticket = await home.report()
  const holder = await sendJob(server, owner, ticket, imran)
  const statusOfLink = async () => (await holder.try.get(`/tickets/${ticket.id}`)).status
  await owner.patch(`/tradespeople/${imran.id}`, { name: 'Imran P', phone: imran.phone })
  expect(await statusOfLink()).toBe(200)
  expect(await listed()).toEqual([{ ...imran, name: 'Imran P' }])

  await owner.patch(`/tradespeople/${imran.id}`, { phone: server.newPhone() })
  expect(await statusOfLink()).toBe(401)
  expect(await owner.get(`/tickets/${ticket.id}`)).toMatchObject({
    jobState: 'assigned',
    hasJobLink: false
  })
})

it('when removed, loses every link and open job, and comes back with their history', async () => {
  const [open, done] = [await home.report(), await home.report()]
  const holders = [
    await sendJob(server, owner, open, imran),
    await sendJob(server, owner, done, imran)
  ]
  await repair(owner, holders[1], done)
  await owner.delete(`/tradespeople/${imran.id}`)

  for (const holder of holders) await expect(server.byLink(holder.url)).rejects.toThrow('404')
  expect(await listed()).toEqual([])
  const passed = await owner.get(`/tickets/${open.id}`)
  expect([passed.assigneeId, passed.jobState]).toEqual([owner.id, undefined])
  expect((await owner.get(`/tickets/${done.id}`)).assigneeName).toBe('Imran Pasha')
  await expect(act(owner, open, 'assign', { assigneeId: imran.id })).rejects.toThrow('404')

  expect(await addTradesperson(server, owner, { phone: imran.phone })).toEqual(imran)
  await sendJob(server, owner, open, imran)
})

it('is erased with the owner, removed or not, with their words and photos', async () => {
  const leaver = await server.person('owner')
  const { id: propertyId } = await addListing(server, leaver)
  const traces = []
  for (const name of ['Zubair Kept', 'Yusuf Removed']) {
    const person = await addTradesperson(server, leaver, { name })
    const ticket = await leaver.post('/tickets', { ...LEAK, propertyId })
    const holder = await sendJob(server, leaver, ticket, person)
    const photo = await holder.upload()
    await act(holder, ticket, 'notes', { note: `Words of ${name}`, photos: [photo.url] })
    if (name.endsWith('Removed')) await leaver.delete(`/tradespeople/${person.id}`)
    traces.push(name, person.phone, photo.id)
  }
  await leaver.delete('/me')

  for (const table of ['users', 'ticket_events', 'photos', 'notifications', 'links']) {
    const { rows } = await server.ctx.db.execute(sql`select * from ${sql.identifier(table)}`)
    expect(
      traces.filter((trace) => JSON.stringify(rows).includes(trace)),
      table
    ).toEqual([])
  }
})
