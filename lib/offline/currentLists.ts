import { listBookings } from '@/contract/bookings'
import { listConversations } from '@/contract/chat'
import type { Endpoint } from '@/contract/endpoint'
import type { Topic } from '@/contract/realtime'
import { listResidents } from '@/contract/residents'
import type { Position } from '@/contract/rights'
import { getTicket, listSites, listTickets } from '@/contract/tickets/endpoints'
import { isOpen } from '@/contract/tickets/rules'
import type { TicketStatus } from '@/contract/tickets/terms'
import { dayOf } from '@/contract/time'
import { getToday } from '@/contract/today'
import {
  getAgenda,
  getVisit,
  isLive,
  listVisits,
  type Agenda,
  type VisitStatus
} from '@/contract/visits'
import { OPEN_TASKS } from '@/lib/api/tickets'
import { wholeList } from '@/lib/residents/kept'

import { readCopy } from './copies'

export interface Row {
  id: string
  status: string
}

export interface RecordRule {
  endpoint: Endpoint
  isCurrent: (row: Row) => boolean
}

/** One kind of record, and the lists that hold a person's current ones. */
export interface CurrentKind {
  topic: Topic
  list: Endpoint
  /** The arguments that its screens open with, since a copy is found by them. */
  views: object[]
  /** Absent when a row is the whole record. */
  record?: RecordRule
}

const bookings: CurrentKind = {
  topic: 'booking',
  list: listBookings,
  views: [{ period: 'upcoming' }, { period: 'active' }]
}

/** Whom a resident calls in an emergency, and their notices. It matters most offline, so is first. */
const homes: CurrentKind[] = (['booking', 'buildingNotice'] as const).map((topic) => ({
  topic,
  list: listSites,
  views: [{}]
}))

const residents: CurrentKind = { topic: 'booking', list: listResidents, views: [wholeList()] }

const today: CurrentKind[] = (['ticket', 'visit'] as const).map((topic) => ({
  topic,
  list: getToday,
  views: [{}]
}))

const chats: CurrentKind = { topic: 'conversation', list: listConversations, views: [{}] }

const visits = (...views: object[]): CurrentKind => ({
  topic: 'visit',
  list: listVisits,
  views,
  record: { endpoint: getVisit, isCurrent: ({ status }) => isLive(status as VisitStatus) }
})

const tickets = (...views: object[]): CurrentKind => ({
  topic: 'ticket',
  list: listTickets,
  views,
  record: { endpoint: getTicket, isCurrent: ({ status }) => isOpen(status as TicketStatus) }
})

function nextBusyDay(): object[] {
  const next = (readCopy(getAgenda, {}) as Agenda | undefined)?.appointments[0]
  return next ? [{ date: dayOf(next.start) }] : []
}

export const currentKindsOf: Record<Position, () => CurrentKind[]> = {
  tenant: () => [...homes, bookings, chats, visits({ view: 'upcoming' }), tickets({})],
  owner: () => [
    ...today,
    bookings,
    chats,
    visits(...nextBusyDay(), {}),
    tickets({ status: 'open' }),
    residents
  ],
  manager: () => [
    ...today,
    visits(...nextBusyDay(), {}),
    tickets(OPEN_TASKS, { status: 'open' }),
    residents
  ],
  staff: () => [tickets(OPEN_TASKS)]
}
