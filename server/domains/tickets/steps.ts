import type { EventDetails } from '@/contract/tickets/records'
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

export function moveStep(status: TicketStatus, now: Date, note?: string | null): Step {
  const closing = { closedAt: now, unacknowledgedSince: null, ...NOT_WAITING }
  const changes = {
    status,
    ...(!isOpen(status) && closing),
    ...(status === 'completed' && { completedAt: now })
  }
  return { kind: 'status', changes, note }
}

/** Someone begins the work, so whatever it waited for has come. */
export const startStep = (note?: string | null): Step => ({
  kind: 'status',
  changes: { status: 'in_progress', ...NOT_WAITING },
  isWorkers: true,
  note
})

export function assignStep(ticket: TicketRow, assignee: Person, now: Date): Step {
  const assigneeId = assignee.id
  return ticket.status === 'submitted'
    ? { kind: 'status', assignee, changes: { assigneeId, status: 'assigned', assignedAt: now } }
    : { kind: 'reassigned', assignee, changes: { assigneeId } }
}

export function waitingStep(
  { waitingOn, waitingUntil }: WaitingState,
  reportIds: string[] = []
): Step {
  const changes = { waitingOn, waitingUntil }
  return {
    kind: 'waiting',
    changes,
    details: reportIds.length ? { ...changes, reportIds } : changes
  }
}

export const repairTimeStep = (repairAt: Date | null, now: Date): Step => ({
  kind: 'repair_time',
  changes: { repairAt },
  details: { repairAt: repairAt?.toISOString() ?? null },
  quiet: !!repairAt && repairAt <= now
})

export const triageStep = ({ urgency, dueAt }: Pick<TicketRow, 'urgency' | 'dueAt'>): Step => ({
  kind: 'triaged',
  private: true,
  details: { urgency, dueAt: dueAt.toISOString() }
})

export const costsStep = (costs: Pick<TicketRow, 'partsCost' | 'labourCost'>): Step => ({
  kind: 'costs',
  private: true,
  changes: costs,
  details: costs
})
