import type { EventDetails } from '@/contract/tickets/records'
import { isOpen } from '@/contract/tickets/rules'
import type { EventKind, TicketStatus } from '@/contract/tickets/terms'
import type { HoldUpChange } from '@/contract/tickets/inputs'

import type { NewTicketRow, TicketRow } from '../../db/schema/tickets'

export interface Person {
  id: string
  name: string
}

/** Null when a rule acts, as in an automatic assignment. */
export type Actor = Person | null

/** One entry of the timeline, with what it changes on the ticket. */
export interface Step {
  kind: EventKind
  id?: string
  changes?: Partial<NewTicketRow>
  /** Who the step gives the ticket to. */
  assignee?: Person
  note?: string | null
  private?: boolean
  photoIds?: string[]
  details?: EventDetails
}

export function moveStep(status: TicketStatus, now: Date, note?: string | null): Step {
  const closing = { closedAt: now, waitingOn: null, waitingUntil: null }
  const changes = {
    status,
    ...(!isOpen(status) && closing),
    ...(status === 'completed' && { completedAt: now })
  }
  return { kind: 'status', changes, note }
}

export function assignStep(ticket: TicketRow, assignee: Person, now: Date): Step {
  const assigneeId = assignee.id
  return ticket.status === 'submitted'
    ? { kind: 'status', assignee, changes: { assigneeId, status: 'assigned', assignedAt: now } }
    : { kind: 'reassigned', assignee, changes: { assigneeId } }
}

export function holdUpStep({ waitingOn, waitingUntil, note }: HoldUpChange): Step {
  const changes = { waitingOn, waitingUntil: (waitingOn && waitingUntil) ?? null }
  return { kind: 'waiting', changes, details: changes, note }
}

export const repairTimeStep = (repairAt: Date | null): Step => ({
  kind: 'repair_time',
  changes: { repairAt },
  details: { repairAt: repairAt?.toISOString() ?? null }
})

export const costsStep = (costs: Pick<TicketRow, 'partsCost' | 'labourCost'>): Step => ({
  kind: 'costs',
  private: true,
  changes: costs,
  details: costs
})
