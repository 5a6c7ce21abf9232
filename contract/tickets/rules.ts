import type { Role } from '../endpoint'
import { after, DAY, HOUR, type Instant } from '../time'
import { readTyped } from '../typed'
import {
  openStatuses,
  STATUS_LABELS,
  urgencies,
  type HoldUp,
  type TicketStatus,
  type Urgency
} from './terms'

export const MAX_TICKET_PHOTOS = 5
export const MAX_TICKET_TEXT = 1000
export const MAX_TICKETS_AT_ONCE = 100
export const MAX_NOTES = 200
/** A ticket brings a timeline of this length whole, and of a longer one only the latest events. */
export const MAX_WHOLE_TIMELINE = 100
export const LATEST_EVENTS = 50
export const VERDICT_DAYS = 7
export const REPEAT_DAYS = 60
export const REPEAT_FAULTS = 3
/** The owner hears of this rating or a lower one. */
export const POOR_RATING = 2

export const TIME_TO_FIX: Record<Urgency, number> = {
  emergency: 4 * HOUR,
  normal: 48 * HOUR,
  low: 7 * DAY
}

/** From each status, where a ticket may go and who may take it there. */
export const transitions: Record<TicketStatus, Partial<Record<TicketStatus, readonly Role[]>>> = {
  submitted: { assigned: ['owner'], cancelled: ['owner', 'tenant'] },
  assigned: { in_progress: ['owner', 'staff'], cancelled: ['owner'] },
  in_progress: { completed: ['owner', 'staff'], cancelled: ['owner'] },
  completed: {},
  cancelled: {}
}

/** The statuses of a repair that goes well, in order. */
export const repairSteps: readonly TicketStatus[] = [...openStatuses, 'completed']

export const isOpen = (status: TicketStatus): boolean =>
  openStatuses.some((open) => open === status)

const millis = (instant: Instant): number => new Date(instant).getTime()

export const isOverdue = (
  ticket: { status: TicketStatus; dueAt: Instant },
  now: Instant
): boolean => isOpen(ticket.status) && millis(ticket.dueAt) <= millis(now)

export const dueTime = (from: Instant, urgency: Urgency): Date => after(from, TIME_TO_FIX[urgency])

/** Raising the urgency never buys time, and lowering it never takes any away. */
export function dueTimeOnChange(
  ticket: { urgency: Urgency; createdAt: Instant; dueAt: Instant },
  urgency: Urgency,
  now: Instant
): Date {
  const raisedBy = urgencies.indexOf(ticket.urgency) - urgencies.indexOf(urgency)
  const due = millis(ticket.dueAt)
  if (raisedBy > 0) return new Date(Math.min(due, millis(dueTime(now, urgency))))
  if (raisedBy < 0) return new Date(Math.max(due, millis(dueTime(ticket.createdAt, urgency))))
  return new Date(due)
}

export const isRepairLate = (ticket: { repairAt: Instant | null; dueAt: Instant }): boolean =>
  !!ticket.repairAt && millis(ticket.repairAt) > millis(ticket.dueAt)

/** The ids of a group's reports whose residents it waits on. */
export const awaitedAmong = (reports: { id: string; waitingOn: HoldUp | null }[] = []): string[] =>
  reports.filter(({ waitingOn }) => waitingOn === 'tenant').map(({ id }) => id)

/** The team is the owner and the assignee. The others read a note along with the team. */
export type Readers = 'team' | 'awaited' | 'reporters'

const HOLD_UP_READERS: Record<HoldUp, Readers> = {
  part: 'reporters',
  tenant: 'awaited',
  owner: 'team'
}

/** Who reads the note on a hold-up. One that ends a hold-up goes to those who read of it. */
export const holdUpReaders = (before: HoldUp | null, next: HoldUp | null): Readers =>
  HOLD_UP_READERS[next ?? before ?? 'part']

/** "Room No. 204", "room-204", "२०४" and "204" are one room. */
export const roomKey = (room: string | null): string =>
  readTyped(room ?? '')
    .toLowerCase()
    .replace(/^(room|rm)(?![a-z])[\s.]*(no(?![a-z])|number)?/, '')
    .replace(/[\s.,#:/-]/g, '')

/** What the rules need to know of a ticket. A database row and an API record both fit. */
export interface TicketState {
  status: TicketStatus
  tenantId: string | null
  parentId: string | null
  completedAt: Instant | null
  rating: number | null
  followUpId: string | null
}

/** Gives the reason why not, or null. */
type Condition = (ticket: TicketState, role: Role, now: Instant) => string | null

const standing = ({ status }: TicketState): string =>
  `This ticket is ${isOpen(status) ? '' : 'already '}${STATUS_LABELS[status].toLowerCase()}`

const open: Condition = (ticket) => (isOpen(ticket.status) ? null : standing(ticket))

const completed: Condition = ({ status }) =>
  status === 'completed' ? null : 'This ticket has not been completed'

const onItsOwn: Condition = ({ parentId }) =>
  parentId ? 'This report follows a common-area ticket. Work on that one.' : null

const inAGroup: Condition = ({ parentId }) => (parentId ? null : 'This ticket is not in a group')

const fromATenant: Condition = ({ tenantId }) =>
  tenantId ? null : 'Only tenants’ reports can be grouped'

const recent: Condition = ({ completedAt }, _role, now) =>
  millis(now) <= millis(completedAt ?? 0) + VERDICT_DAYS * DAY
    ? null
    : `This was completed over ${VERDICT_DAYS} days ago`

const unrated: Condition = ({ rating }) => (rating ? 'You have already rated this repair' : null)

const notReopened: Condition = ({ followUpId }) =>
  followUpId ? 'You have already said that this is not fixed' : null

interface Rule {
  roles: readonly Role[]
  conditions: Condition[]
}

function move(to: TicketStatus, ...conditions: Condition[]): Rule {
  const inOrder: Condition = (ticket, role) =>
    transitions[ticket.status][to]?.includes(role)
      ? null
      : `${standing(ticket)}, so you cannot mark it ${STATUS_LABELS[to].toLowerCase()}`
  const roles = Object.values(transitions).flatMap((next) => next[to] ?? [])
  return { roles, conditions: [open, ...conditions, inOrder] }
}

const rules = {
  assign: { roles: ['owner'], conditions: [open, onItsOwn] },
  start: move('in_progress', onItsOwn),
  complete: move('completed', onItsOwn),
  cancel: move('cancelled'),
  fixMyself: { roles: ['owner'], conditions: [open, onItsOwn] },
  triage: { roles: ['owner'], conditions: [open, onItsOwn] },
  edit: { roles: ['owner'], conditions: [] },
  plan: { roles: ['owner', 'staff'], conditions: [open, onItsOwn] },
  writePrivately: { roles: ['owner', 'staff'], conditions: [] },
  editCosts: { roles: ['owner'], conditions: [completed, onItsOwn] },
  group: { roles: ['owner'], conditions: [open, fromATenant, onItsOwn] },
  ungroup: { roles: ['owner'], conditions: [open, inAGroup] },
  rate: { roles: ['tenant'], conditions: [completed, recent, unrated, notReopened] },
  sayNotFixed: { roles: ['tenant'], conditions: [completed, recent, notReopened] }
} satisfies Record<string, Rule>
export type TicketAction = keyof typeof rules

export const isForRole = (action: TicketAction, role: Role): boolean =>
  rules[action].roles.some((allowed) => allowed === role)

/** Why the ticket, as it stands, does not allow this. Null when it does. */
export function obstacle(
  action: TicketAction,
  ticket: TicketState,
  role: Role,
  now: Instant
): string | null {
  const { conditions }: Rule = rules[action]
  return conditions.map((condition) => condition(ticket, role, now)).find(Boolean) ?? null
}

export const can = (action: TicketAction, ticket: TicketState, role: Role, now: Instant): boolean =>
  isForRole(action, role) && !obstacle(action, ticket, role, now)
