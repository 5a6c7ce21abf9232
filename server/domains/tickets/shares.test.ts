import { beforeEach, expect, it } from 'vitest'

import { addListing } from '../../testing/listings'
import {
  act,
  addHousehold,
  addTradesperson,
  inboxOf,
  LEAK,
  repair,
  sendJob
} from '../../testing/tickets'
import { useServer } from '../../testing/use-server'

const server = useServer()

const REASON = 'The drain was blocked with cloth'
const COSTS = { partsCost: 30_000, labourCost: 50_000 }

let owner, tenant, neighbour, plumber, report

beforeEach(async () => {
  ;({ owner, tenant, neighbour, plumber, report } = await addHousehold(server))
})

const pathOf = ({ id }) => `/tickets/${id}/resident-share`
const charge = (ticket, amount) => owner.try.put(pathOf(ticket), { amount, reason: REASON })
const shareSeenBy = async (person, { id }) => (await person.get(`/tickets/${id}`)).residentShare
const toldOfShare = async (person) =>
  (await inboxOf(person)).filter(({ kind }) => kind === 'ticket.share').map(({ title }) => title)
const unsettled = async () => (await owner.get('/resident-shares')).items

it('shows the resident that amount alone, until it is settled, and leaves income as it was', async () => {
  const income = await owner.get('/income')
  const ticket = await repair(owner, plumber, await report(), COSTS)
  await charge(ticket, 25_000)
  await charge(ticket, 20_000)

  const seen = await tenant.get(`/tickets/${ticket.id}`)
  expect(seen.residentShare).toMatchObject({ amount: 20_000, reason: REASON, settledAt: null })
  expect(JSON.stringify(seen)).not.toMatch(/Cost|paidDirectly/)
  expect(await toldOfShare(tenant)).toEqual(['Plumbing #1: Your share is now ₹200'])
  expect(await unsettled()).toMatchObject([{ id: ticket.id, tenantName: 'Asha Menon' }])
  await act(tenant, ticket, 'notes', { note: 'It was like that when I came' })
  expect((await inboxOf(owner)).at(-1).body).toBe('It was like that when I came')

  await act(owner, ticket, 'resident-share/settle')
  expect((await shareSeenBy(tenant, ticket)).settledAt).toBe(server.clock.now().toISOString())
  expect(await unsettled()).toEqual([])
  expect((await charge(ticket, 100)).body.error.code).toBe('share_settled')
  expect(await owner.get('/income')).toEqual(income)
  expect((await owner.get(`/payables/${plumber.id}`)).due).toBe(80_000)

  await act(owner, ticket, 'resident-share/settle', { settled: false })
  await owner.delete(pathOf(ticket))
  expect(await shareSeenBy(tenant, ticket)).toBeUndefined()
  expect(await toldOfShare(tenant)).toEqual(['Plumbing #1: You have nothing to pay'])
})

it('is kept from the worker, on the staff or by link', async () => {
  const [own, outside] = [await repair(owner, plumber, await report(), COSTS), await report()]
  const link = await sendJob(server, owner, outside, await addTradesperson(server, owner))
  await act(link, outside, 'status', { status: 'in_progress' })
  await act(link, outside, 'status', { status: 'completed', ...COSTS })
  for (const [worker, ticket] of [
    [plumber, own],
    [link, outside]
  ]) {
    expect((await charge(ticket, 20_000)).status).toBe(200)
    expect(JSON.stringify(await worker.get(`/tickets/${ticket.id}`))).not.toContain(REASON)
  }
})

it('is split among a group’s residents, never beyond the cost', async () => {
  const [first, second] = [await report(), await report({}, neighbour)]
  const group = await owner.post('/tickets/group', {
    ticketIds: [first.id, second.id],
    title: 'Drain'
  })
  expect((await charge(first, 100)).status).toBe(409)
  await repair(owner, plumber, group, COSTS)
  expect((await charge(group, 100)).status).toBe(409)

  await charge(first, 60_000)
  expect((await charge(second, 20_001)).body.error.fields).toEqual({
    amount: 'The repair cost ₹800, and ₹600 is on other residents'
  })
  await charge(second, 20_000)
  expect((await shareSeenBy(neighbour, second)).amount).toBe(20_000)
  const lowered = await owner.try.post(`/tickets/${group.id}/costs`, { partsCost: 0 })
  expect(lowered.body.error.code).toBe('below_shares')
  expect((await owner.get('/reports/maintenance')).residentShares.total).toBe(80_000)
})

it('waits for a resident to join, and loses its reason with their account', async () => {
  const { id: propertyId } = await addListing(server, owner)
  const joiner = await server.person('tenant')
  const resident = await owner.post('/residents', { propertyId, name: 'Mani', phone: joiner.phone })
  const logged = await owner.post('/tickets', { ...LEAK, propertyId, residentId: resident.id })
  await charge(await repair(owner, plumber, logged, COSTS), 100)
  await joiner.post(`/me/invitations/${resident.id}/accept`, {})
  expect((await shareSeenBy(joiner, logged)).reason).toBe(REASON)

  await owner.post(`/residents/${resident.id}/end`, {})
  await joiner.delete('/me')
  expect(await unsettled()).toMatchObject([
    { amount: 100, reason: 'Removed with a deleted account' }
  ])
})
