import { z } from 'zod'

import { endpoint, type Received } from './endpoint'
import { joinRequest } from './joining'
import { ticketSummary } from './tickets/records'
import { collision, visitSummary } from './visits'

/** How many rows each waiting section brings, and how many the quotes and the day's schedule. */
export const SECTION_ROWS = 3
export const QUOTE_ROWS = 20
export const SCHEDULE_ROWS = 30
export const MAX_SECTION_COUNT = 100

const section = <Row extends z.ZodType>(row: Row) =>
  z.object({
    items: z.array(row),
    /** Of all that belong here, up to `MAX_SECTION_COUNT`. */
    count: z.number()
  })

export interface Section<Row> {
  items: Row[]
  count: number
}

/** It has either a visit or a repair. */
const scheduleEntry = z.object({
  at: z.date(),
  visit: visitSummary.optional(),
  repair: ticketSummary.optional()
})
export type ScheduleEntry = Received<typeof scheduleEntry>

export const waitingQuote = z.object({
  id: z.string(),
  amount: z.number(),
  note: z.string().nullable(),
  ticket: ticketSummary
})
export type WaitingQuote = Received<typeof waitingQuote>

/** What an owner has ever added or invited. */
const firstSteps = z.object({
  hasProperty: z.boolean(),
  hasResidents: z.boolean(),
  hasStaff: z.boolean()
})
export type FirstSteps = z.output<typeof firstSteps>

/** A ticket stands in the first of the three ticket sections that fits it. */
const today = z.object({
  day: z.string(),
  /** Open ones, the unacknowledged first. */
  emergencies: section(ticketSummary),
  visitsToAnswer: section(visitSummary),
  /** The reader's visits at the same time as another of theirs, after a host left. */
  overlappingVisits: section(collision),
  /** Those that the reader can approve or decline, oldest first. */
  quotesToAnswer: section(waitingQuote),
  ticketsToAssign: section(ticketSummary),
  overdue: section(ticketSummary),
  joinRequests: section(joinRequest),
  /** The day's confirmed visits and open repairs, in time order. */
  schedule: section(scheduleEntry),
  /** Null for a manager. */
  firstSteps: firstSteps.nullable()
})
export type Today = Received<typeof today>

export const getToday = endpoint({
  method: 'GET',
  path: '/today',
  summary: 'Read what needs you at the properties that you own or manage, and the day’s schedule',
  access: ['manageTickets', 'manageVisits'],
  response: today
})
