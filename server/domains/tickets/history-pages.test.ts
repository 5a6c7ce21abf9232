import { beforeEach, expect, test } from 'vitest'

import { earlierEntries, manyNotes } from '../../testing/long-timelines'
import { countingRowsOf } from '../../testing/rows-read'
import { act, addHousehold, repair } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'
import { pageOfTimeline } from './history-pages'

const server = useServer()
let owner, tenant, neighbour, plumber, electrician, report
beforeEach(async () => {
  ;({ owner, tenant, neighbour, plumber, electrician, report } = await addHousehold(server))
})

const read = (person, { id }) => person.get(`/tickets/${id}`)
const addNotes = (...what) => server.ctx.db.execute(manyNotes(...what))
const notesIn = (events) => events.flatMap(({ note }) => note ?? [])
const notes = (count) => Array.from({ length: count }, (_, index) => `Note ${index + 1}`)

test('a timeline of 100 entries comes whole, with no sign of paging', async () => {
  const ticket = await report()
  await addNotes(ticket, 99)
  const whole = await read(tenant, ticket)
  expect(notesIn(whole.events)).toEqual(notes(99))
  expect(Object.keys(whole).join()).not.toMatch(/earlierCursor|keyEvents/)
  expect((await act(tenant, ticket, 'notes', { note: 'One more' })).events).toHaveLength(50)
})

test('a longer one gives each reader all that they may see, once and in order', async () => {
  const fault = await tenant.upload()
  const ticket = await report({ photos: [fault.url] })
  await act(owner, ticket, 'assign', { assigneeId: plumber.id })
  await addNotes(ticket, 240, { privateEvery: 4 })

  for (const [person, visible] of [
    [tenant, notes(240).filter((_, index) => (index + 1) % 4)],
    [plumber, notes(240)]
  ]) {
    const { events, earlierCursor, keyEvents, photos } = await read(person, ticket)
    const earlier = await earlierEntries(person, ticket, earlierCursor, 'limit=37')
    expect(notesIn([...earlier, ...events])).toEqual(visible)
    expect(keyEvents).toEqual(earlier.slice(0, 2))
    expect(keyEvents.map(({ toStatus }) => toStatus)).toEqual(['submitted', 'assigned'])
    expect(photos).toMatchObject([{ id: fault.id, stage: 'fault' }])
  }
})

test('a group’s pages weave in its reports, for the team alone', async () => {
  const fault = await neighbour.upload()
  const [mine, theirs] = [await report(), await report({ photos: [fault.url] }, neighbour)]
  const group = await owner.post('/tickets/group', {
    ticketIds: [mine.id, theirs.id],
    title: 'No water'
  })
  await addNotes(theirs, 120)
  await act(owner, group, 'notes', { note: 'A tanker comes at noon' })
  await act(neighbour, theirs, 'notes', { note: 'Thanks' })

  const { events, fromReports, earlierCursor } = await read(owner, group)
  expect(notesIn(events)).toEqual(['A tanker comes at noon'])
  expect(fromReports.events.slice(-2).map(({ position }) => position)).toEqual([0, 1])
  expect(fromReports.photos).toMatchObject([{ id: fault.id, stage: 'fault' }])
  const earlier = await earlierEntries(owner, group, earlierCursor)
  expect(notesIn([...earlier, ...fromReports.events])).toEqual([...notes(120), 'Thanks'])
  expect(earlier.at(-1).ticketNumber).toBe(theirs.number)
  expect(notesIn((await tenant.get(`/tickets/${mine.id}/timeline`)).items)).toEqual([
    'A tanker comes at noon'
  ])
})

test('a follow-up pages what was tried, for the team alone', async () => {
  const first = await report()
  await addNotes(first, 150, { privateEvery: 2 })
  await repair(owner, plumber, first)
  const followUp = await act(tenant, first, 'not-fixed', { note: 'Still drips' })
  await act(owner, followUp, 'assign', { assigneeId: electrician.id })

  const { events, earlierCursor } = (await read(electrician, followUp)).earlierAttempts
  const earlier = await earlierEntries(electrician, followUp, earlierCursor, 'of=earlier_attempts')
  expect(events).toHaveLength(50)
  expect(notesIn([...earlier, ...events])).toEqual([...notes(150), 'Still drips'])
  expect((await tenant.get(`/tickets/${followUp.id}/timeline?of=earlier_attempts`)).items).toEqual(
    []
  )
})

test('a page reads only its own entries, however many the ticket has', async () => {
  const ticket = await report()
  await addNotes(ticket, 3000)
  await server.ctx.db.execute('analyze ticket_events')
  const query = { of: 'ticket', cursor: (await read(owner, ticket)).earlierCursor, limit: 20 }
  const { result, rowsRead } = await countingRowsOf(server.ctx, 'ticket_events', (tx) =>
    pageOfTimeline(tx, tenant, ticket.id, query)
  )
  expect(result.items[0].note).toBe('Note 2950')
  expect(rowsRead).toBeLessThan(50)
})
