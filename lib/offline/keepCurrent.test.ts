import times from 'lodash/times'

import { getBooking, listBookings } from '@/contract/bookings'
import { listConversations, listMessages } from '@/contract/chat'
import { listResidents } from '@/contract/residents'
import { MINUTE, SECOND } from '@/contract/time'
import { getTicket, listSites, listTickets } from '@/contract/tickets/endpoints'
import { getVisit, listVisits } from '@/contract/visits'
import { api, everythingChanged, tagsChanged } from '@/lib/api/base'
import { bookingsApi } from '@/lib/api/bookings'
import { ticketReads } from '@/lib/api/tickets'
import { forgetThreads } from '@/lib/chat/threads'
import { store } from '@/lib/store'
import { refusal, server, signInAs } from '@/lib/testing'
import { bookingWith } from '@/lib/testing/bookings'
import { conversationWith, messageWith } from '@/lib/testing/chat'
import { HOME, pageWith, ticketWith } from '@/lib/testing/tickets'
import { haveToday } from '@/lib/testing/today'
import { visitWith } from '@/lib/testing/visits'

import { setOnline } from './connectivity'
import { dropAllCopies, readCopy } from './copies'
import { keepCurrent, MAX_THREADS, REREAD_AFTER } from './keepCurrent'

const READS = {
  listBookings,
  getBooking,
  listVisits,
  getVisit,
  listSites,
  listTickets,
  getTicket,
  listConversations,
  listMessages
}
const rows = (kind, count, rowWith, fields?) =>
  Array.from({ length: count }, (_, index) => rowWith({ id: `${kind}-${index}`, ...fields }))
const hear = (change) => store.dispatch(api.util.invalidateTags(tagsChanged(change)))

let data, stop

/** The calls made while time passes, counted by name. */
async function callsIn(milliseconds, start = () => {}) {
  const count = () => Object.values(READS).map((endpoint) => server.callsTo(endpoint).length)
  const before = count()
  start()
  await jest.advanceTimersByTimeAsync(milliseconds)
  const made = count().map((after, index) => [Object.keys(READS)[index], after - before[index]])
  return Object.fromEntries(made.filter(([, calls]) => calls > 0))
}

async function startAs(role) {
  await signInAs(role)
  jest.useFakeTimers()
  return callsIn(10 * SECOND, () => (stop = keepCurrent(role)))
}

beforeEach(() => {
  data = {
    bookings: rows('booking', 20, bookingWith),
    visits: rows('visit', 20, visitWith, { status: 'pending' }),
    tickets: rows('ticket', 19, ticketWith),
    chats: rows('chat', 20, conversationWith, {
      lastMessage: { senderId: 'owner-1', position: 1, preview: 'Hello' }
    })
  }
  const find = (all, id) => all.find((each) => each.id === id) ?? refusal(404)
  const signed = (ticket) => ({ ...ticket, cover: { id: 'photo-1', thumbUrl: `${Date.now()}` } })
  haveToday()
  server.on(listResidents, pageWith())
  server.on(listSites, pageWith(HOME))
  server.on(listBookings, () => pageWith(...data.bookings))
  server.on(listVisits, () => pageWith(...data.visits))
  server.on(getVisit, ({ id }) => find(data.visits, id))
  server.on(listTickets, () => pageWith(...data.tickets.map(signed)))
  server.on(getTicket, ({ id }) => find(data.tickets, id))
  server.on(listConversations, () => pageWith(...data.chats))
  server.on(listMessages, () => pageWith(messageWith({ body: 'Hello' })))
})

describe('the keeper', () => {
  afterEach(() => {
    stop()
    forgetThreads()
    jest.runOnlyPendingTimers()
    jest.useRealTimers()
  })

  it('keeps no answer that was on its way when the copies were dropped, and starts again', async () => {
    await startAs('staff')
    const [lost, ...rest] = data.tickets
    server.on(getTicket, ({ id }) => {
      if (id !== lost.id) return rest.find((ticket) => ticket.id === id)
      data.tickets = rest
      dropAllCopies()
      return lost
    })
    await callsIn(10 * SECOND, () => hear({ topic: 'ticket', id: lost.id }))
    expect(readCopy(getTicket, { id: lost.id })).toBeUndefined()
    expect(readCopy(getTicket, { id: rest[0].id })).toEqual(rest[0])
  })

  it('reads each current record once, and then nothing while nothing changes', async () => {
    data.tickets.push(ticketWith({ id: 'done', status: 'completed' }))
    expect(await startAs('tenant')).toEqual({
      listSites: 1,
      listBookings: 2,
      listConversations: 1,
      listVisits: 1,
      listTickets: 1,
      getVisit: 20,
      getTicket: 19,
      listMessages: MAX_THREADS
    })
    expect(await callsIn(20 * MINUTE)).toEqual({})

    setOnline(false)
    const opened = store.dispatch(bookingsApi.endpoints.booking.initiate({ id: 'booking-7' }))
    await jest.advanceTimersByTimeAsync(SECOND)
    expect((await opened).data).toEqual(data.bookings[7])
  })

  it('answers a burst of changes with one list and the record that changed', async () => {
    await startAs('owner')
    const notes = () => times(30, () => hear({ topic: 'ticket', id: 'ticket-3' }))
    expect(await callsIn(10 * SECOND, notes)).toEqual({ listTickets: 1, getTicket: 1 })

    data.visits[4].status = 'confirmed'
    expect(await callsIn(10 * SECOND, () => hear({ topic: 'visit' }))).toEqual({
      listVisits: 1,
      getVisit: 1
    })
    expect(readCopy(getVisit, { id: 'visit-4' })).toMatchObject({ status: 'confirmed' })
  })

  it('does not read again what an open screen has just read', async () => {
    await startAs('owner')
    store.dispatch(ticketReads.endpoints.tickets.initiate({ status: 'open' }))
    store.dispatch(ticketReads.endpoints.ticket.initiate({ id: 'ticket-3' }))
    await jest.advanceTimersByTimeAsync(SECOND)
    const change = () => hear({ topic: 'ticket', id: 'ticket-3' })
    expect(await callsIn(10 * SECOND, change)).toEqual({ listTickets: 1, getTicket: 1 })
  })

  it('reads only the lists on each reconnect, and the records once after a rest', async () => {
    await startAs('staff')
    const reconnect = () => store.dispatch(everythingChanged())
    for (let times = 0; times < 3; times++)
      expect(await callsIn(10 * SECOND, reconnect)).toEqual({ listTickets: 1 })
    expect(await callsIn(2 * REREAD_AFTER)).toEqual({ getTicket: 19 })
  })

  it('lets go of a task that went to someone else, and of what a deleted account wrote', async () => {
    await startAs('owner')
    const { id } = data.tickets.shift()
    data.chats[0].closed = true
    server.on(listMessages, pageWith(messageWith({ body: '' })))
    await callsIn(10 * SECOND, () => store.dispatch(everythingChanged()))
    expect(readCopy(getTicket, { id })).toBeUndefined()
    expect(readCopy(listMessages, { id: 'chat-0' })).toMatchObject([{ body: '' }])
  })

  it('asks a failing server again each minute, and not for every record', async () => {
    server.on(getTicket, refusal(500))
    expect(await startAs('staff')).toEqual({ listTickets: 1, getTicket: 1 })
    server.on(getTicket, ({ id }) => ticketWith({ id }))
    expect(await callsIn(MINUTE)).toEqual({ getTicket: 19 })
  })
})
