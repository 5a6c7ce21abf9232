import { beforeEach, describe, expect, test } from 'vitest'

import { after, DAY, HOUR } from '@/contract/time'

import { act, addHousehold, inboxOf, LEAK, repair } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'

const server = useServer()
let owner, listing, tenant, neighbour, plumber, report
beforeEach(async () => {
  ;({ owner, listing, tenant, neighbour, plumber, report } = await addHousehold(server))
})

const group = (reports, parent?) =>
  owner.post('/tickets/group', {
    ticketIds: reports.map(({ id }) => id),
    ...(parent ? { parentId: parent.id } : { title: 'No water' })
  })
const ownTicket = (fields = {}) =>
  owner.post('/tickets', { propertyId: listing.id, ...LEAK, title: 'No water', ...fields })
const read = ({ id }, person = owner) => person.get(`/tickets/${id}`)
const monthOf = (month) => owner.get(`/reports/maintenance?month=${month}`)
const inHours = (hours) => after(server.clock.now(), hours * HOUR).toISOString()

describe('a group’s age', () => {
  test('makes three days’ wait 72 hours to assign and 73 to fix', async () => {
    const reports = [await report(), await report(), await report({}, neighbour)]
    server.clock.advance(3 * DAY)
    const parent = await group(reports)
    await act(owner, parent, 'assign', { assigneeId: plumber.id })
    server.clock.advance(HOUR)
    await repair(owner, plumber, parent)

    expect(await monthOf('2027-01')).toMatchObject({
      opened: 1,
      overdue: 1,
      medianSecondsToAssign: 72 * 3600,
      medianSecondsToFix: 73 * 3600
    })
    const headers = { authorization: `Bearer ${await owner.accessToken()}` }
    const csv = await (await fetch(`${server.url}/reports/maintenance.csv`, { headers })).text()
    expect(csv).toMatch(/to assign",72,.*to fix",73,.*"2027-01-06 10:00","2027-01-09 11:00"/s)
  })

  test('follows an older report that joins later, and goes back if it is taken out', async () => {
    const old = await report({ urgency: 'emergency' })
    server.clock.advance(2 * HOUR)
    await act(owner, old, 'assign', { assigneeId: plumber.id })
    server.clock.advance(30 * DAY)
    const parent = await ownTicket({ urgency: 'low' })
    const figures = async () => [await monthOf('2027-01'), await monthOf('2027-02')]

    await group([old], parent)
    const january = { opened: 1, overdue: 1, medianSecondsToAssign: 2 * 3600 }
    expect(await figures()).toMatchObject([january, { opened: 0, overdue: 0 }])

    await act(owner, old, 'ungroup')
    expect(await figures()).toMatchObject([january, { opened: 1, medianSecondsToAssign: 0 }])
    const { createdAt, dueAt } = parent
    expect(await read(parent)).toMatchObject({ createdAt, dueAt, urgency: 'low' })
  })
})

describe('a group’s urgency', () => {
  test('rises with an emergency, which leads the inbox and falls due on time', async () => {
    await report()
    const parent = await ownTicket({ urgency: 'low' })
    await act(owner, parent, 'assign', { assigneeId: plumber.id })
    const emergency = await report({ urgency: 'emergency' })
    await group([emergency], parent)

    expect((await owner.get('/tickets')).items[0]).toMatchObject({
      id: parent.id,
      urgency: 'emergency',
      dueAt: emergency.dueAt
    })
    expect((await inboxOf(plumber)).at(-1).title).toContain('Emergency, due')
    server.clock.advance(4 * HOUR)
    await server.runJobs()
    expect((await inboxOf(owner)).at(-1).title).toBe('Overdue: Plumbing #2')
  })

  test('stays where the owner put it when reports come and go', async () => {
    const parent = await group([await report({ urgency: 'emergency' })])
    const decided = { urgency: 'low', dueAt: inHours(100) }
    await act(owner, parent, 'urgency', decided)
    const mild = await report({ urgency: 'low' })
    await group([mild], parent)
    await act(neighbour, parent, 'me-too')
    await act(owner, mild, 'ungroup')
    expect(await read(parent)).toMatchObject(decided)

    const mistake = await report()
    expect((await group([mistake], parent)).dueAt).toBe(mistake.dueAt)
    await act(owner, mistake, 'ungroup')
    expect(await read(parent)).toMatchObject(decided)
  })
})

describe('a group’s category', () => {
  const inCategory = (category) => report({ category })

  test('is the commonest, however the reports arrive, until the owner picks one', async () => {
    const [other, plumbing] = [() => inCategory('other'), () => inCategory('plumbing')]
    const atOnce = await group([await other(), await plumbing(), await plumbing()])
    const inTurn = await group([await plumbing(), await plumbing()], await group([await other()]))
    const tied = await group([await other(), await plumbing()])
    expect([atOnce, inTurn, tied].map(({ category }) => category)).toEqual(
      Array(3).fill('plumbing')
    )

    const [mislabelled] = (await group([await other()])).reports
    const { parentId } = await owner.patch(`/tickets/${mislabelled.id}`, { category: 'cleaning' })
    expect((await read({ id: parentId })).category).toBe('cleaning')

    await owner.patch(`/tickets/${tied.id}`, { category: 'electrical' })
    expect((await group([await plumbing()], tied)).category).toBe('electrical')
  })
})

describe('a group’s plans', () => {
  test('come from its reports, and nobody hears that theirs were removed', async () => {
    const [planned, fresh] = [await report(), await report({}, neighbour)]
    const plans = { repairAt: inHours(20), waitingOn: 'part', waitingUntil: '2027-01-08' }
    await act(owner, planned, 'assign', { assigneeId: plumber.id })
    await act(plumber, planned, 'status', { status: 'in_progress' })
    await act(plumber, planned, 'repair-time', plans)
    await act(plumber, planned, 'waiting', { ...plans, note: 'A valve for 204' })

    const parent = await group([planned], await group([fresh]))
    for (const each of [parent, await read(planned, tenant), await read(fresh, neighbour)]) {
      expect(each).toMatchObject(plans)
    }
    expect(JSON.stringify(await inboxOf(tenant))).not.toMatch(/removed|No longer/)
    expect(JSON.stringify(parent.fromReports)).toContain('A valve for 204')
    expect(JSON.stringify([await read(fresh, neighbour), await inboxOf(neighbour)])).not.toContain(
      'A valve'
    )
  })

  test('keep its own repair time, unless that has passed', async () => {
    const parent = await act(owner, await ownTicket(), 'repair-time', { repairAt: inHours(5) })
    const planned = async (hours) =>
      act(owner, await report(), 'repair-time', { repairAt: inHours(hours) })
    expect((await group([await planned(2)], parent)).repairAt).toBe(parent.repairAt)
    server.clock.advance(6 * HOUR)
    expect((await group([await planned(9), await planned(3)], parent)).repairAt).toBe(inHours(3))
  })
})
