import type { Role } from '@/contract/endpoint'
import { CATEGORY_LABELS } from '@/contract/ticket-categories'
import type { Ticket, TicketSummary } from '@/contract/tickets/records'
import { awaitedAmong, isOpen, isOverdue } from '@/contract/tickets/rules'
import { ENTRY_LABELS, STATUS_LABELS, type WaitingOn } from '@/contract/tickets/terms'
import { placeLabel, waitingLabel } from '@/contract/tickets/wording'
import { DAY, dayOf, formatTime, HOUR, MINUTE, type Instant } from '@/contract/time'
import { plural } from '@/utils/text'
import { formatNearDay, formatTimeOfDay } from '@/utils/time'

import { namesAmong } from './readers'

/** "40 min", "3 h 35 min", "5 h", "3 days", each to the nearest. */
function formatSpan(span: number): string {
  const minutes = Math.max(1, Math.round(span / MINUTE))
  if (minutes < 60) return `${minutes} min`
  const inFives = Math.round(minutes / 5) * 5
  if (inFives < 240 && inFives % 60) return `${Math.floor(inFives / 60)} h ${inFives % 60} min`
  const hours = Math.round(span / HOUR)
  return hours < 48 ? `${hours} h` : plural(Math.round(span / DAY), 'day')
}

/** "Tomorrow, 10:00 am", which never wraps within the time. */
export const formatMoment = (instant: Instant, now: number): string =>
  `${formatNearDay(dayOf(instant), now)}, ${formatTime(instant).replace(' ', '\u00a0')}`

/** The resident's other times that are still to come. */
export const comingOffers = ({ offeredTimes }: Ticket, now: number): string[] =>
  offeredTimes.filter((time) => Date.parse(time) > now)

export function duePhrase(ticket: Pick<TicketSummary, 'status' | 'dueAt'>, now: number): string {
  const span = formatSpan(Math.abs(Date.parse(ticket.dueAt) - now))
  return isOverdue(ticket, now) ? `Overdue by ${span}` : `Due in ${span}`
}

export const formatHours = ({ from, to }: { from: string; to: string }): string =>
  `${formatTimeOfDay(from)} to ${formatTimeOfDay(to)}`

/** A link that does not show the resident's number is told whom to call in their place. */
export function entryLabel({ entryPermission, side, people }: Ticket): string {
  if (entryPermission === 'call_first' && side === 'assignee' && people && !people.tenant?.phone) {
    return `Call ${(people.managers[0] ?? people.owner).name} before coming`
  }
  return entryPermission ? ENTRY_LABELS[entryPermission] : ''
}

export const entryPhrase = (ticket: Ticket): string =>
  [entryLabel(ticket), ticket.entryHours && `Prefers ${formatHours(ticket.entryHours)}`]
    .filter(Boolean)
    .join('. ')

/** When it was done, or else when someone is coming, or else how long the team has left. */
export function timePhrase(ticket: TicketSummary, now: number): string | null {
  if (ticket.completedAt) return formatMoment(ticket.completedAt, now)
  if (!isOpen(ticket.status)) return null
  if (ticket.repairAt) return `Repair: ${formatMoment(ticket.repairAt, now)}`
  return ticket.side === 'tenant' || isOverdue(ticket, now) ? null : duePhrase(ticket, now)
}

type Wait = Pick<Ticket, 'waitingOn' | 'reportCount' | 'reports'>

const WAITED_FOR: Record<WaitingOn, string> = {
  part: 'a part',
  tenant: 'the tenant',
  owner: 'the owner'
}

/** Only the tenant or the owner themselves read "you". A group names its residents if it can. */
export function waitedFor(ticket: Wait, role: Role | null): string | undefined {
  const { waitingOn, reportCount, reports } = ticket
  if (!waitingOn) return undefined
  if (waitingOn === role) return 'you'
  if (waitingOn !== 'tenant' || reportCount === 0) return WAITED_FOR[waitingOn]
  return namesAmong(ticket, awaitedAmong(reports)) || 'a resident'
}

export const waitingPhrase = (
  ticket: Wait,
  role: Role | null,
  until?: string | null
): string | null =>
  ticket.waitingOn && waitingLabel(ticket.waitingOn, until, waitedFor(ticket, role))

/** What a screen reader says of a ticket's card. */
export const spokenSummary = (ticket: TicketSummary, flags: { label: string }[]): string =>
  [
    `#${ticket.number} · ${CATEGORY_LABELS[ticket.category]}`,
    ticket.title ?? ticket.description,
    ticket.side === 'team' && ticket.tenantName,
    placeLabel(ticket.propertyTitle, ticket.room),
    STATUS_LABELS[ticket.status],
    ...flags.map(({ label }) => label)
  ]
    .filter(Boolean)
    .join(', ')

/** Where the ticket stands, in a line. */
export function statusPhrase(ticket: Ticket, readerId: string): string {
  const isMine = ticket.assigneeId === readerId
  const name = isMine ? 'you' : ticket.assigneeName
  const untouched = ticket.side === 'team' ? 'Nobody is on this yet' : 'Sent to the owner'
  return {
    // An emergency has a line of its own about who has seen it.
    submitted: ticket.urgency === 'emergency' ? 'Not assigned yet' : untouched,
    assigned: `Assigned to ${name}`,
    in_progress: ticket.isHandedOver
      ? `Handed over to ${name}`
      : `${isMine ? 'You are' : `${name} is`} working on it`,
    completed: `Fixed by ${name}`,
    cancelled: 'Cancelled'
  }[ticket.status]
}

/** What the tenant said when they opened this ticket with "Not fixed". */
export const complaintOf = ({ followUpOfId, events, keyEvents = [] }: Ticket): string | null =>
  (followUpOfId && [...keyEvents, ...events].find(({ fromStatus }) => !fromStatus)?.note) || null
