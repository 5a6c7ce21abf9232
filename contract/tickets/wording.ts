import { formatRupees } from '../money'
import { CATEGORY_LABELS, type TicketCategory } from '../ticket-categories'
import { formatDay, formatDayAndTime } from '../time'
import { readTyped } from '../typed'
import { listTimes } from '../visits/wording'
import type { EventDetails } from './records'
import {
  WAITING_LABELS,
  URGENCY_LABELS,
  type EventKind,
  type PaidDirectly,
  type WaitingOn,
  type TicketStatus
} from './terms'

export const ticketLink = (id: string): string => `/tickets/${id}`

/** "Plumbing #12" */
export const ticketName = (ticket: { category: TicketCategory; number: number }): string =>
  `${CATEGORY_LABELS[ticket.category]} #${ticket.number}`

/** "#4 The pump has failed" */
export const groupName = ({ number, title }: { number: number; title: string | null }): string =>
  `#${number} ${title ?? ''}`.trim()

/** "204" reads as "Room 204", while "Kitchen" stays as it is. */
export const roomLabel = (room: string): string =>
  /^[a-z]?[\s-]?\d+[\s-]?[a-z]?$/i.test(readTyped(room)) ? `Room ${room}` : room

/** "Sunrise PG · Room 204" */
export const placeLabel = (propertyTitle: string, room: string | null): string =>
  room ? `${propertyTitle} · ${roomLabel(room)}` : propertyTitle

/** `who` names the person that it waits for, in place of their role. */
export const waitingLabel = (waitingOn: WaitingOn, until?: string | null, who?: string): string =>
  (who ? `Waiting for ${who}` : WAITING_LABELS[waitingOn]) +
  (until ? `, expected ${formatDay(until, 'ddd D MMM')}` : '')

export interface Happening {
  kind: EventKind
  toStatus: TicketStatus
  actorName: string | null
  assigneeName: string | null
  details: EventDetails
}

const STATUS_HEADLINES: Record<TicketStatus, string> = {
  submitted: 'Submitted',
  assigned: 'Assigned',
  in_progress: 'Work started',
  completed: 'Completed',
  cancelled: 'Cancelled'
}

const PAID_DIRECTLY: Record<PaidDirectly, string> = {
  nothing: '',
  parts: '. The owner paid for the parts',
  all: '. The owner paid directly'
}

const HEADLINES: Record<EventKind, (event: Happening) => string> = {
  status({ toStatus, actorName, assigneeName, details }) {
    if (details.logged) return `Logged by ${actorName}`
    return toStatus === 'assigned' ? `Assigned to ${assigneeName}` : STATUS_HEADLINES[toStatus]
  },
  reassigned: ({ assigneeName }) => `Reassigned to ${assigneeName}`,
  note: () => 'Note',
  triaged: ({ details: { urgency = 'normal', dueAt = 0 } }) =>
    `${URGENCY_LABELS[urgency]}, due ${formatDayAndTime(dueAt)}`,
  waiting: ({ details: { waitingOn, waitingUntil } }) =>
    waitingOn ? waitingLabel(waitingOn, waitingUntil) : 'No longer waiting',
  repair_time: ({ details: { repairAt, isAgreed } }) =>
    repairAt
      ? `Repair ${isAgreed ? 'agreed' : 'set'} for ${formatDayAndTime(repairAt)}`
      : 'Repair time removed',
  time_accepted: ({ details: { times = [] } }) => `Accepted ${listTimes(times)}`,
  times_offered: ({ details: { times = [] } }) => `Asked for ${listTimes(times)}`,
  quoted: ({ details: { amount = 0 } }) => `Quote of ${formatRupees(amount)}`,
  quote_approved: ({ details: { amount = 0 } }) => `Quote of ${formatRupees(amount)} approved`,
  quote_declined: ({ details: { amount = 0 } }) => `Quote of ${formatRupees(amount)} declined`,
  costs: ({ details: { partsCost = 0, labourCost = 0, aboveQuote, paidDirectly = 'nothing' } }) =>
    `Parts ${formatRupees(partsCost)}, labour ${formatRupees(labourCost)}` +
    (aboveQuote ? `: ${formatRupees(aboveQuote)} more than was approved` : '') +
    PAID_DIRECTLY[paidDirectly],
  grouped: () => 'Joined a common-area repair',
  ungrouped: () => 'Now handled on its own',
  rated: ({ details: { rating } }) => `Rated ${rating} out of 5`,
  acknowledged: ({ actorName }) => `Seen by ${actorName}`,
  opened: ({ assigneeName }) => `${assigneeName} opened the link`,
  accepted: ({ assigneeName }) => `${assigneeName} accepted the job`,
  turned_down: ({ assigneeName }) => `${assigneeName} turned it down`,
  on_my_way: ({ assigneeName }) => `${assigneeName} is on the way`,
  number_shared: ({ assigneeName, details: { sharesResidentNumber } }) =>
    `Tenant’s number ${sharesResidentNumber ? 'shared with' : 'hidden from'} ${assigneeName}`,
  link_withdrawn: () => 'Job link withdrawn',
  not_fixed: () => 'Reported as not fixed',
  edited: ({ details: { category, room } }) => {
    const changed = [category && CATEGORY_LABELS[category], room && roomLabel(room)].filter(Boolean)
    return changed.length ? `Changed to ${changed.join(' · ')}` : 'Room removed'
  }
}

/** One line for the timeline and for notifications. */
export const headlineOf = (event: Happening): string => HEADLINES[event.kind](event)
