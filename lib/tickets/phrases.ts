import type { Role } from '@/contract/endpoint'
import type { Ticket, TicketSummary } from '@/contract/tickets/records'
import { awaitedAmong, isOpen, isOverdue } from '@/contract/tickets/rules'
import { ENTRY_LABELS } from '@/contract/tickets/terms'
import { holdUpLabel } from '@/contract/tickets/wording'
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

export function duePhrase(ticket: Pick<TicketSummary, 'status' | 'dueAt'>, now: number): string {
  const span = formatSpan(Math.abs(Date.parse(ticket.dueAt) - now))
  return isOverdue(ticket, now) ? `Overdue by ${span}` : `Due in ${span}`
}

export const formatHours = ({ from, to }: { from: string; to: string }): string =>
  `${formatTimeOfDay(from)} to ${formatTimeOfDay(to)}`

export const entryPhrase = ({ entryPermission, entryHours }: Ticket): string =>
  [
    entryPermission && ENTRY_LABELS[entryPermission],
    entryHours && `Prefers ${formatHours(entryHours)}`
  ]
    .filter(Boolean)
    .join('. ')

type HeldUp = Pick<Ticket, 'waitingOn' | 'reportCount' | 'reports'>

/** The person who is holding it up reads "Waiting on you". A group names its residents if it can. */
export function holdUpPhrase(ticket: HeldUp, role: Role, until?: string | null): string | null {
  const { waitingOn, reportCount, reports } = ticket
  if (!waitingOn) return null
  const residents =
    waitingOn === 'tenant' && reportCount > 0
      ? namesAmong(ticket, awaitedAmong(reports)) || 'a resident'
      : undefined
  return holdUpLabel(waitingOn, until, waitingOn === role ? 'you' : residents)
}

/** Where the ticket stands, in a line. */
export function standingPhrase(ticket: Ticket, me: { id: string; role: Role }): string {
  const isMine = ticket.assigneeId === me.id
  const name = isMine ? 'you' : ticket.assigneeName
  return {
    submitted: me.role === 'owner' ? 'Nobody is on this yet' : 'Sent to the owner',
    assigned: `Assigned to ${name}`,
    in_progress: ticket.isHandedOver
      ? `Handed over to ${name}`
      : `${isMine ? 'You are' : `${name} is`} working on it`,
    completed: `Fixed by ${name}`,
    cancelled: 'Cancelled'
  }[ticket.status]
}

/** What the tenant said when they opened this ticket with "Not fixed". */
export const complaintOf = ({ followUpOfId, events, keyEvents }: Ticket): string | null =>
  (followUpOfId && (keyEvents?.[0] ?? events[0])?.note) || null

/** The heading that a ticket stands under in the owner's inbox. These follow the server's order. */
export function inboxHeading(ticket: TicketSummary, now: number): string {
  if (!isOpen(ticket.status)) return 'Closed'
  if (ticket.urgency === 'emergency') return 'Emergencies'
  return isOverdue(ticket, now) ? 'Overdue' : 'Coming due'
}
