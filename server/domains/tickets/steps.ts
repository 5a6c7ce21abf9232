import omit from 'lodash/omit'

import type { EventDetails } from '@/contract/tickets/records'
import { billAboveQuote } from '@/contract/tickets/quote-rules'
import { isOpen } from '@/contract/tickets/rules'
import type { EventKind, TicketStatus } from '@/contract/tickets/terms'

import type { TicketRow } from '../../db/schema/tickets'

export interface Person {
  id: string
  name: string
  /** An outside tradesperson. */
  isGuest?: boolean
}

/** Who takes a step. Null when a rule acts, as in an automatic assignment. */
export type Author = Person | null

/** One entry of the timeline, with what it changes on the ticket. */
export interface Step {
  kind: EventKind
  id?: string
  changes?: Partial<TicketRow>
  /** Who the step gives the ticket to. */
  assignee?: Person
  /** The assignee, where the step's notice names them. */
  worker?: Person
  note?: string | null
  private?: boolean
  /** The tenant sees the entry without its note. */
  privateNote?: boolean
  /** The tenant is not notified. */
  quiet?: boolean
  /** The worker's to take, though the team may record it for a tradesperson. */
  isWorkers?: boolean
  photoIds?: string[]
  details?: EventDetails
}

export type WaitingState = Pick<TicketRow, 'waitingOn' | 'waitingUntil'>
export const NOT_WAITING: WaitingState = { waitingOn: null, waitingUntil: null }

const ON_OWNER = { waitingOn: 'owner', waitingUntil: null, waitBehindQuote: null } as const

export const NO_QUOTE = { waitingQuoteId: null, approvedAmount: null }
export const TIME_UNANSWERED = { isRepairAgreed: false, offeredTimes: null }

export function moveStep(status: TicketStatus, now: Date, note?: string | null): Step {
  const closing = { closedAt: now, unacknowledgedSince: null, waitingQuoteId: null, ...NOT_WAITING }
  const changes = {
    status,
    ...(!isOpen(status) && closing),
    ...(status === 'completed' && { completedAt: now })
  }
  return { kind: 'status', changes, note }
}

/** Someone begins the work, so whatever it waited for has come, the answer to a quote aside. */
export const startStep = (ticket: TicketRow, note?: string | null): Step => ({
  kind: 'status',
  changes: { status: 'in_progress', ...(ticket.waitingQuoteId ? ON_OWNER : NOT_WAITING) },
  isWorkers: true,
  note
})

export function assignStep(ticket: TicketRow, assignee: Person, now: Date): Step {
  const assigneeId = assignee.id
  // A price is one person's, so it does not pass on with the job.
  const endsWait = !!ticket.waitingQuoteId && ticket.waitingOn === 'owner'
  const unquoted = {
    ...NO_QUOTE,
    ...(endsWait && (ticket.waitBehindQuote ?? NOT_WAITING)),
    waitBehindQuote: null
  }
  return ticket.status === 'submitted'
    ? { kind: 'status', assignee, changes: { assigneeId, status: 'assigned', assignedAt: now } }
    : { kind: 'reassigned', assignee, changes: { assigneeId, ...unquoted } }
}

export function waitingStep(
  { waitingOn, waitingUntil }: WaitingState,
  reportIds: string[] = []
): Step {
  const wait = { waitingOn, waitingUntil }
  return {
    kind: 'waiting',
    changes: { ...wait, waitBehindQuote: null },
    details: reportIds.length ? { ...wait, reportIds } : wait
  }
}

export const repairTimeStep = (repairAt: Date | null, now: Date, isAgreed = false): Step => ({
  kind: 'repair_time',
  changes: { repairAt, ...TIME_UNANSWERED, isRepairAgreed: isAgreed },
  details: { repairAt: repairAt?.toISOString() ?? null, ...(isAgreed && { isAgreed }) },
  quiet: !!repairAt && repairAt <= now
})

export const triageStep = ({ urgency, dueAt }: Pick<TicketRow, 'urgency' | 'dueAt'>): Step => ({
  kind: 'triaged',
  private: true,
  details: { urgency, dueAt: dueAt.toISOString() }
})

export function costsStep(
  ticket: TicketRow,
  costs: Pick<TicketRow, 'partsCost' | 'labourCost' | 'paidDirectly'>
): Step {
  const aboveQuote = billAboveQuote({ ...ticket, ...costs })
  const said = costs.paidDirectly === 'nothing' ? omit(costs, 'paidDirectly') : costs
  const details = aboveQuote ? { ...said, aboveQuote } : said
  return { kind: 'costs', private: true, changes: costs, details }
}
