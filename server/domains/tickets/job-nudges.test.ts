import { beforeEach, expect, it } from 'vitest'

import { useServerWithPost } from '../../testing/alerts'
import { act, addHousehold, addTradesperson, inboxOf, sendJob } from '../../testing/tickets'

const { server, runUntil, linesOf } = useServerWithPost()

let home, owner, imran, ticket
beforeEach(async () => {
  home = await addHousehold(server)
  owner = home.owner
  imran = await addTradesperson(server, owner)
  ticket = await home.report()
})

const assignTo = ({ id }, job = ticket) => act(owner, job, 'assign', { assigneeId: id })
const nudgesOf = async (person = owner) =>
  (await inboxOf(person))
    .filter(({ kind }) => kind === 'ticket.unanswered')
    .map(({ title }) => title)
const textsOf = (person) => linesOf(person).filter((line) => line.endsWith('ticket_unanswered'))

it.each([
  ['has not been sent the link', async () => {}],
  ['has not opened the link', () => act(owner, ticket, 'link')],
  ['has not answered', () => sendJob(server, owner, ticket, imran)]
])('the team hears once, after two hours, that he %s', async (words, then) => {
  const manager = await home.hire('Manjula', { manages: 'all' })
  await assignTo(imran)
  await then()
  await runUntil('11:59')
  expect(await nudgesOf()).toEqual([])
  await runUntil('18:00')
  for (const each of [owner, manager]) {
    expect(await nudgesOf(each)).toEqual([`Plumbing #1: Imran Pasha ${words}`])
    expect(textsOf(each)).toEqual(['12:10 sms ticket_unanswered'])
  }
  expect(linesOf(imran)).toEqual([])
})

it('an emergency waits 15 minutes, and is texted at once in the night too', async () => {
  await runUntil('23:00')
  await assignTo(imran, await home.report({ urgency: 'emergency' }))
  await runUntil('23:30')
  expect(textsOf(owner)).toEqual(['23:15 sms ticket_unanswered'])
})

it('so does a job that becomes one, whose texts skip the tradesperson', async () => {
  await assignTo(imran)
  await act(owner, ticket, 'urgency', { urgency: 'emergency' })
  await runUntil('10:16')
  expect(await nudgesOf()).toHaveLength(1)
  expect(linesOf(imran)).toEqual([])
})

it.each([
  ['accepts', () => act(owner, ticket, 'accept')],
  ['is replaced by staff', () => assignTo(home.plumber)],
  [
    'loses the job to a cancellation',
    () => act(owner, ticket, 'status', { status: 'cancelled', note: 'Gone' })
  ]
])('nobody is nudged once he %s', async (_name, settle) => {
  await assignTo(imran)
  await settle()
  await runUntil('13:00')
  expect(await nudgesOf()).toEqual([])
})

it('the next tradesperson gets his own two hours, and the text about the last is dropped', async () => {
  await act(await sendJob(server, owner, ticket, imran), ticket, 'turn-down')
  await runUntil('10:05')
  await assignTo(await addTradesperson(server, owner, { name: 'Babu' }))
  await runUntil('12:04')
  expect([await nudgesOf(), textsOf(owner)]).toEqual([[], []])
  await runUntil('12:05')
  expect(await nudgesOf()).toEqual(['Plumbing #1: Babu has not been sent the link'])
})

it('a link that is first sent after the nudge gets two hours of its own, once', async () => {
  await assignTo(imran)
  await runUntil('13:00')
  await act(owner, ticket, 'link')
  await runUntil('14:59')
  expect(await nudgesOf()).toHaveLength(1)
  await runUntil('15:00')
  await act(owner, ticket, 'link')
  await runUntil('18:00')
  expect((await nudgesOf()).slice(1)).toEqual(['Plumbing #1: Imran Pasha has not opened the link'])
})

it('a group waits 15 minutes once an emergency joins it', async () => {
  await assignTo(imran)
  const group = await owner.post('/tickets/group', { ticketIds: [ticket.id], title: 'No water' })
  const burst = await home.report({ urgency: 'emergency' }, home.neighbour)
  await owner.post('/tickets/group', { ticketIds: [burst.id], parentId: group.id })
  await runUntil('10:15')
  expect(await nudgesOf()).toEqual(['Plumbing #2: Imran Pasha has not been sent the link'])
})

it('given the job again after turning it down, he is awaited afresh on the same link', async () => {
  const link = await sendJob(server, owner, ticket, imran)
  await act(link, ticket, 'turn-down')
  await runUntil('10:05')
  const told = await inboxOf(home.tenant)
  expect(await assignTo(imran)).toMatchObject({ jobState: 'assigned', hasJobLink: true })
  expect((await owner.get('/today')).ticketsToAssign.items).toEqual([])
  expect(await inboxOf(home.tenant)).toEqual(told)
  await runUntil('12:05')
  expect(await nudgesOf()).toEqual(['Plumbing #1: Imran Pasha has not opened the link'])
})
