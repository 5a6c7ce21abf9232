import ICAL from 'ical.js'
import { beforeEach, describe, expect, test } from 'vitest'

import { addDays, after, dayOf, HOUR, instantAt } from '@/contract/time'

import { act, addHousehold, addTradesperson, inboxOf, sendJob, tryTo } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'

const server = useServer()
let owner, tenant, neighbour, plumber, report, ticket, at
beforeEach(async () => {
  ;({ owner, tenant, neighbour, plumber, report } = await addHousehold(server))
  const day = addDays(dayOf(server.clock.now()), 3)
  at = (time) => instantAt(day, time).toISOString()
  ticket = await act(owner, await report(), 'assign', { assigneeId: plumber.id })
})

const read = (person, { id } = ticket) => person.get(`/tickets/${id}`)
const setTime = (time, by = plumber, on = ticket) =>
  act(by, on, 'repair-time', { repairAt: time && at(time) })
const offer = (...times) => act(tenant, ticket, 'repair-time/offer', { times: times.map(at) })
const accept = (time) => tryTo(tenant, ticket, 'repair-time/accept', { repairAt: at(time) })
const remindersOf = async (person) =>
  (await inboxOf(person)).flatMap(({ kind, title }) =>
    kind === 'ticket.repair_reminder' ? title : []
  )

async function reach(time, hoursBefore) {
  server.clock.set(after(at(time), -hoursBefore * HOUR))
  await server.runJobs()
}

test('the resident accepts only the time that they saw, and a new one needs a new answer', async () => {
  expect(await accept('10:00')).toBe(409)
  await setTime('10:00')
  await setTime('11:00')
  expect(await accept('10:00')).toBe(409)
  expect(await accept('11:00')).toBe(200)
  expect((await read(plumber)).isRepairAgreed).toBe(true)
  expect((await inboxOf(plumber)).at(-1).title).toMatch(/Accepted .* 11:00/)
  expect((await setTime('12:00')).isRepairAgreed).toBe(false)
})

test('the resident offers up to three others, and the worker takes one by link', async () => {
  const link = await sendJob(server, owner, ticket, await addTradesperson(server, owner))
  await setTime('10:00', link)
  const refused = [[], ['10:00'], ['11:00', '12:00', '13:00', '14:00']].map((each) => each.map(at))
  for (const times of [...refused, [server.clock.now()]]) {
    expect(await tryTo(tenant, ticket, 'repair-time/offer', { times })).toBe(400)
  }
  await offer('18:00', '08:00', '18:00')
  expect((await read(link)).offeredTimes).toEqual([at('08:00'), at('18:00')])
  expect((await inboxOf(owner)).at(-1).kind).toBe('ticket.times_offered')

  await setTime('18:00', link)
  expect(await read(tenant)).toMatchObject({ isRepairAgreed: true, offeredTimes: [] })
  expect((await inboxOf(tenant)).at(-1).title).toMatch(/Repair agreed for .* 6:00/)
})

test('an offer that was taken back agrees nothing', async () => {
  await setTime('10:00')
  await offer('18:00')
  await offer('19:00')
  expect((await setTime('18:00')).isRepairAgreed).toBe(false)
})

test('the resident has the worker’s number only while the job is open and theirs', async () => {
  expect((await read(tenant)).worker).toMatchObject({ name: 'Ravi Kumar', phone: plumber.phone })
  const imran = await addTradesperson(server, owner)
  const link = await sendJob(server, owner, ticket, imran)
  expect((await read(tenant)).worker.phone).toBe(imran.phone)
  await act(link, ticket, 'turn-down')
  expect((await read(tenant)).worker).toBeUndefined()
  await act(owner, ticket, 'fixed-myself')
  expect((await read(tenant)).worker).toBeUndefined()
})

test('a group’s residents neither call nor wait for a worker who turned it down', async () => {
  const group = await owner.post('/tickets/group', { ticketIds: [ticket.id], title: 'No water' })
  const link = await sendJob(server, owner, group, await addTradesperson(server, owner))
  await setTime('10:00', owner, group)
  expect((await read(tenant)).worker.name).toBe('Imran Pasha')
  await act(link, group, 'turn-down')
  expect((await read(tenant)).worker).toBeUndefined()
  await reach('10:00', 1)
  expect(await remindersOf(tenant)).toEqual([])
})

describe('reminders', () => {
  test('reach both a day and an hour before the time as it stands, once each', async () => {
    await setTime('10:00')
    await setTime('16:00')
    await reach('10:00', 24)
    expect(await remindersOf(tenant)).toEqual([])
    for (const hours of [24, 23, 1, 0.5]) await reach('16:00', hours)
    const both = [expect.stringMatching(/^Repair on .* 4:00/), 'Repair at 4:00 pm: Plumbing #1']
    expect(await remindersOf(tenant)).toEqual(both)
    expect(await remindersOf(plumber)).toEqual(both)
    expect(await remindersOf(owner)).toEqual([])
  })

  test.each([
    ['removed', () => setTime(null), 1],
    ['done early', () => act(owner, ticket, 'fixed-myself'), 1],
    ['past when the server comes back', () => {}, -1]
  ])('are not sent of a repair that is %s', async (_how, change, hours) => {
    await setTime('10:00')
    await change()
    await reach('10:00', hours)
    expect(await remindersOf(tenant)).toEqual([])
  })

  test('of a group reach each resident, and its worker once', async () => {
    await setTime('10:00')
    await offer('18:00')
    const ticketIds = [ticket.id, (await report({}, neighbour)).id]
    await owner.post('/tickets/group', { ticketIds, title: 'No water' })
    expect((await read(tenant)).offeredTimes).toEqual([])
    expect(await accept('10:00')).toBe(409)
    await reach('10:00', 1)
    for (const person of [tenant, neighbour, plumber]) {
      expect(await remindersOf(person)).toHaveLength(1)
    }
  })

  test('reach a tradesperson through his calendar, and through the team', async () => {
    const link = await sendJob(server, owner, ticket, await addTradesperson(server, owner))
    await setTime('10:00', link)
    const file = await link.get(`/tickets/${ticket.id}/calendar.ics`)
    const event = new ICAL.Component(ICAL.parse(file)).getFirstSubcomponent('vevent')
    expect(event.getFirstPropertyValue('dtstart').toJSDate().toISOString()).toBe(at('10:00'))
    expect(String(event.getFirstSubcomponent('valarm').getFirstPropertyValue('trigger'))).toBe(
      '-PT1H'
    )
    await reach('10:00', 1)
    expect(await remindersOf(owner)).toEqual([expect.stringContaining('Remind Imran Pasha')])
  })
})
