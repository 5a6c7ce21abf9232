import type { Role } from '@/contract/endpoint'
import type { Ticket, TicketSummary } from '@/contract/tickets/records'
import { isOpen, isOverdue } from '@/contract/tickets/rules'
import { ENTRY_LABELS, type HoldUp } from '@/contract/tickets/terms'
import { holdUpLabel } from '@/contract/tickets/wording'
import { DAY, dayOf, formatTime, HOUR, MINUTE, type Instant } from '@/contract/time'
import { plural } from '@/utils/text'
import { formatNearDay, formatTimeOfDay } from '@/utils/time'

/** "40 min", "5 h", "3 days". */
export function formatSpan(span: number): string {
  if (span < HOUR) return `${Math.max(1, Math.floor(span / MINUTE))} min`
  if (span < 2 * DAY) return `${Math.floor(span / HOUR)} h`
  return plural(Math.floor(span / DAY), 'day')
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

/** The person who is holding it up reads "Waiting on you". */
export const holdUpPhrase = (waitingOn: HoldUp, role: Role, until?: string | null): string =>
  holdUpLabel(waitingOn, until).replace(`the ${role}`, 'you')

/** Where the ticket stands, in a line. */
export function standingPhrase(
  { status, assigneeId, assigneeName }: TicketSummary,
  me: { id: string; role: Role }
): string {
  const isMine = assigneeId === me.id
  const name = isMine ? 'you' : assigneeName
  return {
    submitted: me.role === 'owner' ? 'Nobody is on this yet' : 'Sent to the owner',
    assigned: `Assigned to ${name}`,
    in_progress: `${isMine ? 'You are' : `${name} is`} working on it`,
    completed: `Fixed by ${name}`,
    cancelled: 'Cancelled'
  }[status]
}

/** The heading that a ticket stands under in the owner's inbox. These follow the server's order. */
export function inboxHeading(ticket: TicketSummary, now: number): string {
  if (!isOpen(ticket.status)) return 'Closed'
  if (ticket.urgency === 'emergency') return 'Emergencies'
  return isOverdue(ticket, now) ? 'Overdue' : 'Coming due'
}
