import { beforeEach, describe, expect, it } from 'vitest'

import { after, DAY, HOUR, MINUTE } from '@/contract/time'

import {
  act,
  addHousehold,
  addTradesperson,
  inboxOf,
  LEAK,
  repair,
  sendJob,
  tryTo
} from '../../testing/tickets'
import { useServer } from '../../testing/use-server'

const server = useServer()

let home, owner, tenant, imran, ticket, link
beforeEach(async () => {
  home = await addHousehold(server)
  ;({ owner, tenant } = home)
  imran = await addTradesperson(server, owner)
  ticket = await home.report({ description: 'The tap drips. Call me on 98450 12345' })
  link = await sendJob(server, owner, ticket, imran)
})

const read = (by, { id } = ticket) => by.get(`/tickets/${id}`)
const kindsSeenBy = async (by) => (await read(by)).events.map(({ kind }) => kind).slice(2)
const titlesOf = async (person) => (await inboxOf(person)).map(({ title }) => title)
const opens = ({ url }) =>
  server.byLink(url).then(
    () => true,
    () => false
  )
const inAnHour = () => after(server.clock.now(), HOUR)

describe('answering', () => {
  it('shows the team opened and accepted, each once, and the resident neither state', async () => {
    await server.byLink(link.url)
    expect((await read(owner)).jobState).toBe('opened')
    await act(link, ticket, 'accept')
    await act(link, ticket, 'accept')
    expect((await owner.get('/tickets')).items[0].jobState).toBe('accepted')
    expect(await kindsSeenBy(owner)).toEqual(['opened', 'accepted'])
    expect(await titlesOf(owner)).toContain('Plumbing #1: Imran Pasha accepted the job')
    expect(await kindsSeenBy(tenant)).toEqual(['accepted'])
    expect(await read(tenant)).not.toHaveProperty('jobState')
  })

  it('is not opened by a chat app’s preview, and gives the same link again', async () => {
    const other = await home.report()
    await act(owner, other, 'assign', { assigneeId: imran.id })
    const { url } = await act(owner, other, 'link')
    await fetch(url, { redirect: 'manual' })
    expect(await read(owner, other)).toMatchObject({ jobState: 'assigned', hasJobLink: true })
    expect(await act(owner, other, 'link')).toEqual({ url })
  })

  it.each([
    ['repair-time', () => ({ repairAt: inAnHour() }), 'accepted'],
    ['on-my-way', () => ({}), 'accepted'],
    ['status', () => ({ status: 'in_progress' }), 'accepted'],
    ['notes', () => ({ note: 'Which floor?' }), 'opened']
  ])('after his %s the job is as it should be', async (action, body, state) => {
    expect((await act(link, ticket, action, body())).jobState).toBe(state)
  })

  it('turned down, it waits on Today, frees the resident’s time, and can be taken back', async () => {
    await act(link, ticket, 'repair-time', { repairAt: inAnHour() })
    await act(link, ticket, 'on-my-way')
    await act(link, ticket, 'turn-down', { note: 'Out of town' })
    const toAssign = async () =>
      (await owner.get('/today')).ticketsToAssign.items.map(({ id }) => id)
    expect(await toAssign()).toEqual([ticket.id])
    expect((await inboxOf(owner)).at(-1)).toMatchObject({
      title: 'Plumbing #1: Imran Pasha turned it down',
      body: 'Out of town'
    })
    const seen = await read(tenant)
    expect(seen).toMatchObject({ status: 'assigned', repairAt: null })
    expect(seen).not.toHaveProperty('onMyWayAt')
    expect(JSON.stringify([seen, await inboxOf(tenant)])).not.toMatch(/Out of town|turned/)

    await act(link, ticket, 'accept')
    expect(await toAssign()).toEqual([])
    await act(link, ticket, 'status', { status: 'in_progress' })
    expect(await tryTo(link, ticket, 'turn-down')).toBe(409)
  })

  it('tells the resident once that he is on the way, until he starts', async () => {
    await act(link, ticket, 'on-my-way')
    await act(link, ticket, 'on-my-way')
    expect((await titlesOf(tenant)).filter((title) => /on the way/.test(title))).toEqual([
      'Plumbing #1: Imran Pasha is on the way'
    ])
    expect((await read(tenant)).onMyWayAt).toBe(server.clock.now().toISOString())
    await act(link, ticket, 'status', { status: 'in_progress' })
    expect(await read(tenant)).not.toHaveProperty('onMyWayAt')
  })

  it('leaves staff with no link and nothing to accept, but lets them be on the way', async () => {
    const task = await act(owner, await home.report(), 'assign', { assigneeId: home.plumber.id })
    expect(task).not.toHaveProperty('jobState')
    expect(await tryTo(owner, task, 'link')).toBe(409)
    expect(await tryTo(home.plumber, task, 'accept')).toBe(409)
    expect(await act(home.plumber, task, 'on-my-way')).toHaveProperty('onMyWayAt')
  })

  it('marks each step that the team records for him, and not the team’s own', async () => {
    await act(owner, ticket, 'repair-time', { repairAt: inAnHour() })
    expect((await read(owner)).jobState).toBe('opened')
    await act(owner, ticket, 'turn-down')
    await act(owner, ticket, 'accept')
    await act(owner, ticket, 'repair-time', { repairAt: after(inAnHour(), HOUR), forWorker: true })
    await act(owner, ticket, 'on-my-way')
    await act(owner, ticket, 'status', { status: 'in_progress' })
    const { events, assigneeId } = await act(owner, ticket, 'status', { status: 'completed' })
    expect(assigneeId).toBe(imran.id)
    expect(events.slice(3).map(({ kind, details }) => [kind, !!details.recorded])).toEqual([
      ['repair_time', false],
      ...['turned_down', 'accepted', 'repair_time', 'on_my_way', 'status', 'status'].map((kind) => [
        kind,
        true
      ])
    ])
  })
})

describe('what a link shows', () => {
  const everything = async (holder, of = ticket) =>
    JSON.stringify([await read(holder, of), await holder.get(`/tickets/${of.id}/timeline`)])
  const share = (sharesResidentNumber) =>
    owner.put(`/tickets/${ticket.id}/number-sharing`, { sharesResidentNumber })

  it('is the fault, the place and whom to call, with no private note', async () => {
    await act(owner, ticket, 'notes', { note: 'Pay no more than 500', private: true })
    await act(owner, ticket, 'waiting', { waitingOn: 'owner', note: 'Ask his rival first' })
    expect(await read(link)).toMatchObject({
      side: 'assignee',
      description: 'The tap drips. Call me on [number removed]',
      entryPermission: 'call_first',
      place: { address: expect.any(String) },
      people: { owner: { phone: owner.phone }, tenant: { name: 'Asha Menon', phone: null } }
    })
    expect(await everything(link)).not.toMatch(/no more than|rival/)
  })

  it('has the resident’s number only while the team shares it, for this worker and this job', async () => {
    await act(tenant, ticket, 'notes', { note: 'Or ९८४५० ५४३२१' })
    const { quotes } = await act(link, ticket, 'quotes', { amount: 50_000 })
    await act(owner, ticket, `quotes/${quotes[0].id}/approve`, { note: `Ring ${tenant.phone}` })
    const numbers = new RegExp(`${tenant.phone.slice(3)}|98450|९८४५०`)
    expect(await everything(link)).not.toMatch(numbers)
    await share(true)
    expect((await read(link)).people.tenant.phone).toBe(tenant.phone)
    expect(await everything(link)).toContain('98450 12345')
    await share(false)
    expect(await everything(link)).not.toMatch(numbers)

    await share(true)
    const next = await sendJob(server, owner, ticket, await addTradesperson(server, owner))
    expect(await everything(next)).not.toMatch(numbers)
    await share(true)
    await repair(owner, next, ticket)
    expect(await everything(next)).not.toMatch(numbers)
  })

  it('is nothing that is said or shown after the job', async () => {
    await repair(owner, link, ticket, { note: 'Taped the joint' })
    const photo = await tenant.upload()
    await act(tenant, ticket, 'notes', { note: 'I will not pay', photos: [photo.url] })
    await act(tenant, ticket, 'rating', { rating: 2, note: 'Rude man' })
    expect(await everything(link)).toContain('Taped the joint')
    expect(await everything(link)).not.toMatch(new RegExp(`not pay|Rude|${photo.id}`))
  })

  it('is no answer that was kept for his other job', async () => {
    const path = `/tickets/${ticket.id}/accept`
    await link.post(path, undefined, { 'idempotency-key': '1' })
    const other = await sendJob(server, owner, await home.report({}, home.neighbour), imran)
    const asked = `/me/outcome?method=POST&path=${path}&key=1`
    expect((await link.get(asked)).state).toBe('done')
    expect((await other.try.get(asked)).status).toBe(404)
  })

  it('is nothing of an earlier attempt, or of the one after', async () => {
    await repair(owner, link, ticket, { note: 'Taped the joint' })
    const followUp = await act(tenant, ticket, 'not-fixed', { note: 'It still drips' })
    expect(await everything(link)).not.toContain(followUp.id)
    expect(await read(owner, followUp)).not.toHaveProperty('jobState')
    const next = await sendJob(server, owner, followUp, imran)
    const earlier = await next.get(`/tickets/${followUp.id}/timeline?of=earlier_attempts`)
    expect(earlier.items).toEqual([])
    expect(await everything(next, followUp)).not.toMatch(new RegExp(`${ticket.id}|Taped`))
  })
})

describe('a link’s end', () => {
  it.each([
    ['reassignment', () => act(owner, ticket, 'assign', { assigneeId: home.plumber.id })],
    ['the owner’s own repair', () => act(owner, ticket, 'fixed-myself')],
    ['cancellation', () => act(owner, ticket, 'status', { status: 'cancelled', note: 'No fault' })],
    ['withdrawal', () => owner.delete(`/tickets/${ticket.id}/link`)]
  ])('comes at once with %s', async (_name, end) => {
    expect((await end()).hasJobLink).toBeFalsy()
    expect((await link.try.get(`/tickets/${ticket.id}`)).status).toBe(401)
    expect(await opens(link)).toBe(false)
  })

  it('comes with the rights of the manager who sent it, and the owner is asked for another', async () => {
    const manager = await home.hire('Manjula', { manages: 'all' })
    const theirs = await act(manager, ticket, 'link')
    await owner.patch(`/staff/${manager.id}`, { manages: [home.listing.id] })
    expect(await opens(theirs)).toBe(true)
    await owner.delete(`/staff/${manager.id}`)
    expect([await opens(theirs), await opens(link)]).toEqual([false, true])
    expect(await titlesOf(owner)).toContain('Plumbing #1: Send Imran Pasha the link')
  })

  it('is for good, even if the job comes back to him', async () => {
    await act(owner, ticket, 'assign', { assigneeId: home.plumber.id })
    const again = await sendJob(server, owner, ticket, imran)
    expect([await opens(link), await opens(again)]).toEqual([false, true])
  })

  it('comes 7 days after completion, in which it only reads', async () => {
    await repair(owner, link, ticket, { labourCost: 40_000 })
    expect(await tryTo(link, ticket, 'notes', { note: 'One more thing' })).toBe(403)
    server.clock.advance(6 * DAY)
    await act(owner, ticket, 'notes', { note: 'Thank you' })
    server.clock.advance(DAY - MINUTE)
    expect(await read(await server.byLink(link.url))).toMatchObject({ labourCost: 40_000 })
    server.clock.advance(MINUTE)
    expect(await opens(link)).toBe(false)
    expect((await read(owner)).hasJobLink).toBe(false)
  })

  it('races a completion: exactly one of them happens', async () => {
    await act(link, ticket, 'status', { status: 'in_progress' })
    const statuses = await Promise.all([
      tryTo(link, ticket, 'status', { status: 'completed' }),
      tryTo(owner, ticket, 'assign', { assigneeId: home.plumber.id })
    ])
    expect(statuses.filter((status) => status === 200)).toHaveLength(1)
    expect(await opens(link)).toBe(statuses[0] === 200)
  })
})

describe('in a group', () => {
  it('his link and answer follow his report, and show the reports’ photos alone', async () => {
    await act(link, ticket, 'accept')
    const photo = await home.neighbour.upload()
    const other = await home.report(
      { description: 'Dry taps upstairs', photos: [photo.url] },
      home.neighbour
    )
    const group = await owner.post('/tickets/group', {
      ticketIds: [ticket.id, other.id],
      title: 'No water'
    })
    expect(group).toMatchObject({ jobState: 'accepted', hasJobLink: true })
    expect(await read(owner)).not.toHaveProperty('jobState')

    const holder = await server.byLink(link.url)
    expect(holder.opened.subjectId).toBe(group.id)
    const seen = await act(holder, group, 'on-my-way')
    expect(seen.photos).toMatchObject([{ id: photo.id, stage: 'fault' }])
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${other.id}|${ticket.id}|Bilal|Dry taps`))
    expect(await titlesOf(home.neighbour)).toContain('Plumbing #2: Imran Pasha is on the way')

    const alone = await act(owner, other, 'ungroup')
    expect(alone).toMatchObject({ assigneeId: imran.id, jobState: 'assigned', hasJobLink: false })
  })

  it('his refusal refreshes each report, and goes with one that is taken out', async () => {
    const group = await owner.post('/tickets/group', { ticketIds: [ticket.id], title: 'No water' })
    const socket = await tenant.connect()
    await act(owner, group, 'turn-down')
    await socket.caughtUp()
    expect(socket.heard().map(({ payload }) => payload)).toEqual([
      { topic: 'ticket', id: ticket.id }
    ])
    socket.close()
    expect((await act(owner, ticket, 'ungroup')).jobState).toBe('turned_down')
    expect(await read(tenant)).not.toHaveProperty('worker')
  })

  it('his link ends when his report joins someone else’s', async () => {
    const group = await owner.post('/tickets', {
      ...LEAK,
      propertyId: home.listing.id,
      title: 'No water'
    })
    await act(owner, group, 'assign', { assigneeId: home.plumber.id })
    await owner.post('/tickets/group', { ticketIds: [ticket.id], parentId: group.id })
    expect(await opens(link)).toBe(false)
  })
})
