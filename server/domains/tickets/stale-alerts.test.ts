import { beforeEach, expect, test } from 'vitest'

import { instantAt } from '@/contract/time'

import { useServerWithPost } from '../../testing/alerts'
import { act, addHousehold, repair } from '../../testing/tickets'

const { server, runUntil, linesOf } = useServerWithPost()

let owner, tenant, plumber, electrician, manager, report, ticket

beforeEach(async () => {
  const household = await addHousehold(server)
  ;({ owner, tenant, plumber, electrician, report } = household)
  manager = await household.hire('Manjula Devi', { manages: 'all' })
  ticket = await report()
})

const giveTo = ({ id }, by = manager) => act(by, ticket, 'assign', { assigneeId: id })
const setTime = (time) =>
  act(plumber, ticket, 'repair-time', { repairAt: time && instantAt('2027-01-07', time) })

async function textsTo(...people) {
  await runUntil('10:45')
  return people.map((each) => linesOf(each).join().replaceAll('10:10 sms ', ''))
}

test('a new ticket is texted to its team, even when a rule has assigned it', async () => {
  await act(tenant, ticket, 'status', { status: 'cancelled' })
  await owner.put('/staff/rules/plumbing', { assigneeId: plumber.id })
  await report()
  expect(await textsTo(owner, manager, plumber)).toEqual([
    'ticket_new',
    'ticket_new',
    'ticket_assigned'
  ])
})

test('it is no longer new once a colleague has assigned it', async () => {
  await giveTo(plumber)
  expect(await textsTo(owner, plumber, tenant)).toEqual(['', 'ticket_assigned', 'ticket_assigned'])
})

test('an assignment is dropped for someone who lost the task, or has already started it', async () => {
  await giveTo(plumber)
  await giveTo(electrician)
  await act(electrician, ticket, 'status', { status: 'in_progress' })
  expect(await textsTo(plumber, electrician)).toEqual(['', ''])
})

test('nothing goes about a ticket that was cancelled', async () => {
  await giveTo(plumber)
  await setTime('11:00')
  await act(owner, ticket, 'status', { status: 'cancelled', note: 'A duplicate' })
  expect(await textsTo(owner, manager, plumber, tenant)).toEqual(['', '', '', ''])
})

test.each([
  ['12:00', 'repair_time'],
  [null, '']
])('a repair time that becomes %s is not texted as it was', async (time, sent) => {
  await giveTo(plumber)
  await tenant.post('/notifications/read')
  await setTime('11:00')
  await setTime(time)
  expect(await textsTo(tenant)).toEqual([sent])
})

test('a completion is texted, unless the resident has since said that it is not fixed', async () => {
  await repair(manager, plumber, ticket)
  expect(await textsTo(owner, tenant)).toEqual(['ticket_completed', 'ticket_completed'])

  const second = await repair(manager, plumber, await report())
  await act(tenant, second, 'not-fixed')
  await runUntil('11:30')
  expect(linesOf(owner).slice(1)).toEqual(['10:55 sms ticket_new'])
})

test('an emergency assigned by hand reaches its assignee at night', async () => {
  server.clock.set(instantAt('2027-01-07', '02:00'))
  await giveTo(electrician)
  ticket = await report({ urgency: 'emergency' })
  await giveTo(plumber)
  await runUntil('06:00')
  expect([linesOf(plumber), linesOf(electrician)]).toEqual([['02:10 sms ticket_assigned'], []])
})

test.each([
  ['waits', 'ticket_quote', () => {}],
  ['has gone with its worker', '', () => giveTo(electrician)]
])('a quote that %s is texted as “%s” to whoever can answer it', async (_how, sent, change) => {
  await giveTo(plumber)
  await act(plumber, ticket, 'quotes', { amount: 120_000 })
  await change()
  expect(await textsTo(owner, manager)).toEqual([sent, ''])
})
