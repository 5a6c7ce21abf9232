import { beforeEach, describe, expect, test } from 'vitest'

import { act, addHousehold, inboxOf } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'

const server = useServer()
let owner, tenant, neighbour, plumber, report
beforeEach(async () => {
  ;({ owner, tenant, neighbour, plumber, report } = await addHousehold(server))
})

const read = (person, { id }) => person.get(`/tickets/${id}`)
const allSeenBy = async (person, ticket) =>
  JSON.stringify([await read(person, ticket), await person.get('/tickets'), await inboxOf(person)])
const givenToPlumber = (ticket) => act(owner, ticket, 'assign', { assigneeId: plumber.id })
const groupOf = async (...reports) =>
  givenToPlumber(
    await owner.post('/tickets/group', { ticketIds: reports.map(({ id }) => id), title: 'Pump' })
  )

describe('waiting on the owner', () => {
  test.each(['alone', 'grouped'])(
    'keeps its notes from a tenant whose ticket is %s',
    async (how) => {
      const mine = await report()
      const ticket = await (how === 'alone' ? givenToPlumber : groupOf)(mine)
      await act(plumber, ticket, 'waiting', {
        waitingOn: 'owner',
        note: 'New element Rs 2400, ok?'
      })
      expect((await inboxOf(owner)).at(-1).body).toBe('New element Rs 2400, ok?')
      const before = await allSeenBy(tenant, mine)
      expect(before).toContain('"waitingOn":"owner"')

      await act(plumber, ticket, 'waiting', { waitingOn: 'owner', note: 'Or Rs 2400 with fitting' })
      expect(await allSeenBy(tenant, mine)).toBe(before)
      const { events } = await act(owner, ticket, 'waiting', {
        waitingOn: null,
        note: 'Rs 2400 ok'
      })
      expect(events.filter(({ privateNote }) => privateNote)).toHaveLength(3)
      expect((await read(tenant, mine)).waitingOn).toBeNull()
      expect(await allSeenBy(tenant, mine)).not.toMatch(/Rs 2400|"privateNote":true/)
    }
  )
})

describe('a group that waits on a resident', () => {
  let mine, theirs, parent
  beforeEach(async () => {
    ;[mine, theirs] = [await report(), await report({}, neighbour)]
    parent = await groupOf(mine, theirs)
  })
  const waitOn = (...reports) =>
    act(plumber, parent, 'waiting', {
      waitingOn: 'tenant',
      reportIds: reports.map(({ id }) => id),
      note: 'Need 204 unlocked'
    })

  test('tells only the one who is meant, when it begins and when it ends', async () => {
    await act(plumber, parent, 'waiting', { waitingOn: 'part' })
    const heard = await inboxOf(neighbour)
    expect((await waitOn(mine)).reports).toMatchObject([
      { waitingOn: 'tenant' },
      { waitingOn: null }
    ])
    expect((await inboxOf(tenant)).at(-1).body).toBe('Need 204 unlocked')
    expect((await read(neighbour, theirs)).waitingOn).toBeNull()

    await act(plumber, parent, 'waiting', { waitingOn: null, note: 'Thanks, 204 is open' })
    expect((await inboxOf(tenant)).at(-1).body).toBe('Thanks, 204 is open')
    expect(await inboxOf(neighbour)).toEqual(heard)
    expect(await allSeenBy(neighbour, theirs)).not.toMatch(new RegExp(`204 [ui]|${mine.id}`))
  })

  test('must say who, from among its own reports', async () => {
    const refusal = async (reportIds) =>
      (await plumber.try.post(`/tickets/${parent.id}/waiting`, { waitingOn: 'tenant', reportIds }))
        .body.error.fields.reportIds
    expect(await refusal(undefined)).toBe('Choose who you are waiting for')
    expect(await refusal([(await report()).id])).toBe('One of those reports is not in this group')
  })

  test('does not wait on whoever joins later, and stops when that resident leaves', async () => {
    await waitOn(mine)
    const late = await report({}, neighbour)
    await owner.post('/tickets/group', { ticketIds: [late.id], parentId: parent.id })
    expect((await read(neighbour, late)).waitingOn).toBeNull()
    await act(owner, mine, 'ungroup')
    expect((await read(owner, parent)).waitingOn).toBeNull()
  })
})

test('a report that came in waiting on its resident still does once the group’s part has come', async () => {
  const [mine, theirs] = [await report(), await report({}, neighbour)]
  await act(owner, mine, 'waiting', { waitingOn: 'part' })
  await act(owner, theirs, 'waiting', { waitingOn: 'tenant' })
  const parent = await groupOf(mine, theirs)
  expect(parent.waitingOn).toBe('part')
  expect(await act(plumber, parent, 'waiting', { waitingOn: null })).toMatchObject({
    waitingOn: 'tenant',
    reports: [{ waitingOn: null }, { waitingOn: 'tenant' }]
  })
  expect(await allSeenBy(neighbour, theirs)).not.toContain('No longer')
})

test('a wait ends when work starts, on a group’s reports too', async () => {
  const mine = await report()
  const parent = await groupOf(mine)
  await act(plumber, parent, 'waiting', { waitingOn: 'part', waitingUntil: '2027-01-08' })
  const free = { waitingOn: null, waitingUntil: null }
  expect(await act(plumber, parent, 'status', { status: 'in_progress' })).toMatchObject(free)
  expect(await read(tenant, mine)).toMatchObject(free)
})
