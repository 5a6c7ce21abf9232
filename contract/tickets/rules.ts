import { after, DAY, HOUR, MINUTE, type Instant } from '../time'
import { readTyped } from '../typed'
import {
  openStatuses,
  STATUS_LABELS,
  urgencies,
  type EventKind,
  type JobState,
  type WaitingOn,
  type TicketSide,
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
/** The team hears of this rating or a lower one. */
export const POOR_RATING = 2

export const TIME_TO_FIX: Record<Urgency, number> = {
  emergency: 4 * HOUR,
  normal: 48 * HOUR,
  low: 7 * DAY
}

/** How long after an emergency is raised its team is texted, while nobody has acknowledged it. */
export const EMERGENCY_TEXTS_AFTER = [0, 10 * MINUTE, 30 * MINUTE] as const
/** The least time between two texts to one person about one property's emergencies. */
export const EMERGENCY_TEXT_GAP = 10 * MINUTE

/** How long a tradesperson has to answer before the team is nudged. */
export const ANSWER_WITHIN: Record<Urgency, number> = {
  emergency: 15 * MINUTE,
  normal: 2 * HOUR,
  low: 2 * HOUR
}
/** How long a job's link can still be read after the job is completed. */
export const LINK_READABLE_DAYS = 7
export const RECENT_RATINGS = 20
const ON_THE_WAY_FOR = 2 * HOUR

/** From each status, where a ticket may go and who may take it there. */
export const transitions: Record<
  TicketStatus,
  Partial<Record<TicketStatus, readonly TicketSide[]>>
> = {
  submitted: { assigned: ['team'], cancelled: ['team', 'tenant'] },
  assigned: { in_progress: ['team', 'assignee'], cancelled: ['team'] },
  in_progress: { completed: ['team', 'assignee'], cancelled: ['team'] },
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

export const isUnanswered = ({
  status,
  jobState
}: Pick<TicketState, 'status' | 'jobState'>): boolean =>
  isOpen(status) && (jobState === 'assigned' || jobState === 'opened')

/** "On my way", and the entries that end it. */
export const JOURNEY_EVENTS: EventKind[] = ['on_my_way', 'status', 'reassigned', 'repair_time']

/** When the worker set out, while that is still news. `events` are oldest first. */
export function onTheWaySince(
  events: { kind: EventKind; at: Date }[],
  now: Date
): Date | undefined {
  const last = events.filter(({ kind }) => JOURNEY_EVENTS.includes(kind)).at(-1)
  return last?.kind === 'on_my_way' && after(last.at, ON_THE_WAY_FOR) > now ? last.at : undefined
}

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

/** The ids of a group's reports whose residents it waits for. */
export const awaitedAmong = (
  reports: { id: string; waitingOn: WaitingOn | null }[] = []
): string[] => reports.filter(({ waitingOn }) => waitingOn === 'tenant').map(({ id }) => id)

/** The team and the assignee read every note. `awaited` and `reporters` add those residents. */
export type Readers = 'team' | 'awaited' | 'reporters'

const WAITING_NOTE_READERS: Record<WaitingOn, Readers> = {
  part: 'reporters',
  tenant: 'awaited',
  owner: 'team'
}

/** Who reads the note on a wait. One that ends a wait goes to those who read of it. */
export const waitingNoteReaders = (before: WaitingOn | null, next: WaitingOn | null): Readers =>
  WAITING_NOTE_READERS[next ?? before ?? 'part']

/** "Room No. 204", "room-204", "२०४" and "204" are one room. */
export const roomKey = (room: string | null): string =>
  readTyped(room ?? '')
    .toLowerCase()
    .replace(/^(room|rm)(?![a-z])[\s.]*(no(?![a-z])|number)?/, '')
    .replace(/[\s.,#:/-]/g, '')

/** What the rules need to know of a ticket. A database row and an API record both fit. */
export interface TicketState {
  status: TicketStatus
  bookingId: string | null
  parentId: string | null
  completedAt: Instant | null
  rating: number | null
  followUpId: string | null
  unacknowledgedSince: Instant | null
  jobState?: JobState | null
  ownerId?: string
  assigneeId?: string | null
  urgency?: Urgency
  repairAt?: Instant | null
  /** A list's row does not say. */
  waitingQuoteId?: string | null
}

/** A resident's ticket, and not the team's own. It has no `tenantId` until they have joined. */
export const isReport = ({ bookingId }: { bookingId?: string | null }): boolean => !!bookingId

/** Gives the reason why not, or null. */
type Condition = (ticket: TicketState, side: TicketSide, now: Instant) => string | null

const standing = ({ status }: TicketState): string =>
  `This ticket is ${isOpen(status) ? '' : 'already '}${STATUS_LABELS[status].toLowerCase()}`

const open: Condition = (ticket) => (isOpen(ticket.status) ? null : standing(ticket))

const completed: Condition = ({ status }) =>
  status === 'completed' ? null : 'This ticket has not been completed'

const onItsOwn: Condition = ({ parentId }) =>
  parentId ? 'This report follows a common-area ticket. Work on that one.' : null

const inAGroup: Condition = ({ parentId }) => (parentId ? null : 'This ticket is not in a group')

const fromATenant: Condition = (ticket) =>
  isReport(ticket) ? null : 'Only tenants’ reports can be grouped'

const recent: Condition = ({ completedAt }, _side, now) =>
  millis(now) <= millis(completedAt ?? 0) + VERDICT_DAYS * DAY
    ? null
    : `This was completed over ${VERDICT_DAYS} days ago`

const unrated: Condition = ({ rating }) => (rating ? 'You have already rated this repair' : null)

const notReopened: Condition = ({ followUpId }) =>
  followUpId ? 'You have already said that this is not fixed' : null

const unacknowledged: Condition = ({ unacknowledgedSince }) =>
  unacknowledgedSince ? null : 'This is not an emergency that is waiting for someone'

const assigned: Condition = ({ status }) =>
  status === 'submitted' ? 'Assign it to someone first' : null

const withTradesperson: Condition = ({ jobState }) =>
  jobState ? null : 'This ticket is not with an outside tradesperson'

const hasResident: Condition = (ticket) =>
  isReport(ticket) ? null : 'This ticket is not a resident’s'

const notYet =
  (answer: JobState, reason: string): Condition =>
  ({ jobState }) =>
    jobState === answer ? reason : null

const notBegun: Condition = ({ status, jobState }) =>
  status === 'in_progress' && jobState === 'accepted' ? 'The work has already started' : null

const notTheOwners: Condition = ({ ownerId, assigneeId }) =>
  assigneeId === ownerId ? 'The owner is doing this job, so it needs no quote' : null

const noQuoteWaits: Condition = ({ waitingQuoteId, urgency }) =>
  waitingQuoteId && urgency !== 'emergency' ? 'The quote needs an answer first' : null

const timeIsTheirs: Condition = ({ repairAt, parentId }) => {
  if (parentId) return 'The time of a common-area repair is set for everyone'
  return repairAt ? null : 'No repair time is set'
}

interface Rule {
  sides: readonly TicketSide[]
  conditions: Condition[]
}

function move(to: TicketStatus, ...conditions: Condition[]): Rule {
  const inOrder: Condition = (ticket, side) =>
    transitions[ticket.status][to]?.includes(side)
      ? null
      : `${standing(ticket)}, so you cannot mark it ${STATUS_LABELS[to].toLowerCase()}`
  const sides = Object.values(transitions).flatMap((next) => next[to] ?? [])
  return { sides, conditions: [open, ...conditions, inOrder] }
}

const rules = {
  acknowledge: { sides: ['team', 'assignee'], conditions: [open, unacknowledged] },
  assign: { sides: ['team'], conditions: [open, onItsOwn] },
  start: move('in_progress', onItsOwn),
  complete: move('completed', onItsOwn, noQuoteWaits),
  cancel: move('cancelled'),
  fixMyself: { sides: ['team'], conditions: [open, onItsOwn] },
  triage: { sides: ['team'], conditions: [open, onItsOwn] },
  edit: { sides: ['team'], conditions: [] },
  plan: { sides: ['team', 'assignee'], conditions: [open, onItsOwn] },
  accept: {
    sides: ['team', 'assignee'],
    conditions: [open, withTradesperson, notYet('accepted', 'This job is already accepted')]
  },
  turnDown: {
    sides: ['team', 'assignee'],
    conditions: [open, withTradesperson, notBegun, notYet('turned_down', 'This job is turned down')]
  },
  sayOnMyWay: { sides: ['team', 'assignee'], conditions: [open, onItsOwn, assigned] },
  sendLink: { sides: ['team'], conditions: [open, onItsOwn, withTradesperson] },
  withdrawLink: { sides: ['team'], conditions: [withTradesperson] },
  shareNumber: { sides: ['team'], conditions: [open, withTradesperson, hasResident] },
  quote: { sides: ['team', 'assignee'], conditions: [open, onItsOwn, assigned, notTheOwners] },
  answerTime: { sides: ['tenant'], conditions: [open, timeIsTheirs] },
  writePrivately: { sides: ['team', 'assignee'], conditions: [] },
  editCosts: { sides: ['team'], conditions: [completed, onItsOwn] },
  chargeResident: { sides: ['team'], conditions: [completed, hasResident] },
  group: { sides: ['team'], conditions: [open, fromATenant, onItsOwn] },
  ungroup: { sides: ['team'], conditions: [open, inAGroup] },
  rate: { sides: ['tenant'], conditions: [completed, recent, unrated, notReopened] },
  sayNotFixed: { sides: ['tenant'], conditions: [completed, recent, notReopened] }
} satisfies Record<string, Rule>
export type TicketAction = keyof typeof rules

export const isForSide = (action: TicketAction, side: TicketSide): boolean =>
  rules[action].sides.some((allowed) => allowed === side)

/** Why this side cannot do this to the ticket as it stands. Null when it can. */
export function whyNot(
  action: TicketAction,
  side: TicketSide,
  ticket: TicketState,
  now: Instant
): string | null {
  if (!isForSide(action, side)) return 'You cannot do this on this ticket'
  const { conditions }: Rule = rules[action]
  return conditions.map((condition) => condition(ticket, side, now)).find(Boolean) ?? null
}

export const can = (...question: Parameters<typeof whyNot>): boolean => whyNot(...question) === null
