import { after, DAY, dayOf, HOUR, MINUTE, type Instant } from '../time'

/** The two sides of a visit. The owner's side is the whole team: the owner and the managers. */
export const visitRoles = ['tenant', 'owner'] as const
export type VisitSide = (typeof visitRoles)[number]

export const visitAccess = ['tenant', 'manageVisits'] as const

export const visitStatuses = ['pending', 'confirmed', 'declined', 'cancelled', 'done'] as const
export type VisitStatus = (typeof visitStatuses)[number]

export const MAX_BACKUPS = 2
export const MAX_OTHER_TIMES = 3
export const MAX_PENDING_REQUESTS = 10
export const MAX_VISIT_TEXT = 500

/** Each way in which a visit can fall through, with the status that it leaves. */
export const endings = {
  declined: { status: 'declined', wantsNewTime: true },
  slot_lost: { status: 'declined', wantsNewTime: true },
  tenant_busy: { status: 'cancelled', wantsNewTime: true },
  expired: { status: 'cancelled', wantsNewTime: true },
  owner_cancelled: { status: 'cancelled', wantsNewTime: true },
  tenant_cancelled: { status: 'cancelled', wantsNewTime: false },
  moved: { status: 'cancelled', wantsNewTime: false },
  withdrawn: { status: 'cancelled', wantsNewTime: false }
} as const satisfies Record<string, { status: VisitStatus; wantsNewTime: boolean }>
export type Ending = keyof typeof endings
export const endingNames = Object.keys(endings) as [Ending, ...Ending[]]

/** Why a visit was `withdrawn`, which neither side chose. */
export const withdrawalReasons = {
  listing_removed: 'The listing has been removed.',
  tenant_left: 'The tenant is no longer looking for a home.',
  tenant_deleted: 'The tenant has closed their account.',
  owner_deleted: 'The owner has closed their account.'
} as const
export type WithdrawalCause = keyof typeof withdrawalReasons
export const withdrawalCauses = Object.keys(withdrawalReasons) as [WithdrawalCause]

export const LET_REASON = 'It has been let'

/** A refusal whose reason holds these words is final: no other time would help. */
export const saysLet = (reason: string | null | undefined): boolean =>
  new RegExp(`\\b${LET_REASON}\\b`, 'i').test(reason ?? '')

interface Ended {
  ending: Ending | null
  reason: string | null
}

export const wasLet = ({ ending, reason }: Ended): boolean =>
  (ending === 'declined' || ending === 'owner_cancelled') && saysLet(reason)

/** Whether the tenant is invited to ask again. */
export const wantsNewTime = (visit: Ended): boolean =>
  visit.ending !== null && endings[visit.ending].wantsNewTime && !wasLet(visit)

export const signals = ['on_my_way', 'running_late'] as const
export type Signal = (typeof signals)[number]

export const reminderLeads = { day: DAY, check: 3 * HOUR, hour: HOUR } as const
export type ReminderKind = keyof typeof reminderLeads

/** A host may show twenty people round in a day, so they are spared the day-before one. */
export const remindersFor: Record<VisitSide, ReminderKind[]> = {
  tenant: ['day', 'check', 'hour'],
  owner: ['hour']
}

const EARLIEST_ARRIVAL = 30 * MINUTE
const NO_SHOW_GRACE = 15 * MINUTE
const NO_SHOW_WINDOW = 7 * DAY

/** How long an owner is reminded of a tenant's no-show. */
export const NO_SHOW_MEMORY = 365 * DAY

interface Standing {
  status: VisitStatus
  slotStart: Instant
  noShows: readonly VisitSide[]
  feedback: object | null
  /** Whether the person who asks is the one who shows it. */
  isHost: boolean
  isGuest?: boolean
  came?: boolean
}

interface ActionRule {
  by: readonly VisitSide[]
  from: readonly VisitStatus[]
  /** Any further reason to refuse it. */
  objection?: (visit: Standing, now: Date, side: VisitSide) => string | null
}

export type VisitAction =
  | 'confirm'
  | 'decline'
  | 'cancel'
  | 'reschedule'
  | 'propose'
  | 'keepTime'
  | 'accept'
  | 'withdrawOffer'
  | 'changeHost'
  | 'move'
  | 'stillComing'
  | 'markCame'
  | 'signal'
  | 'noShow'
  | 'feedback'

function whyNoNoShow({ slotStart, feedback }: Standing, now: Date): string | null {
  if (feedback)
    return 'The visitor has said what they thought of the place, so the visit took place.'
  return after(slotStart, NO_SHOW_GRACE) <= now && now <= after(slotStart, NO_SHOW_WINDOW)
    ? null
    : 'A no-show can be recorded from 15 minutes after the start, for 7 days.'
}

const whyNoArrival = ({ slotStart }: Standing, now: Date): string | null =>
  after(slotStart, -EARLIEST_ARRIVAL) <= now && now <= after(slotStart, NO_SHOW_WINDOW)
    ? null
    : 'You can record this from 30 minutes before the start, for 7 days.'

const unlessCame = ({ came }: Standing): string | null =>
  came ? 'This visit is recorded as having taken place.' : null

const whyNoMove = (visit: Standing): string | null =>
  visit.isGuest ? unlessCame(visit) : 'This visitor has an account, so they choose a new time.'

const whyNoProposal = (visit: Standing): string | null =>
  visit.isGuest
    ? 'This visitor has no account. Agree a time with them, and change it.'
    : unlessCame(visit)

const whyNoAnswer = (visit: Standing, now: Date): string | null =>
  after(visit.slotStart, -reminderLeads.check) <= now
    ? unlessCame(visit)
    : 'You can answer this from three hours before the visit.'

function whyNoSignal(visit: Standing, now: Date, side: VisitSide): string | null {
  const { slotStart, isHost, came } = visit
  if (came) return unlessCame(visit)
  if (side === 'owner' && !isHost) return 'Only the host of this visit can send this.'
  return dayOf(slotStart) === dayOf(now) ? null : 'You can send this on the day of the visit.'
}

const actionRules: Record<VisitAction, ActionRule> = {
  confirm: { by: ['owner'], from: ['pending'] },
  decline: { by: ['owner'], from: ['pending'] },
  cancel: { by: visitRoles, from: ['pending', 'confirmed'], objection: unlessCame },
  reschedule: { by: ['tenant'], from: ['pending', 'confirmed'], objection: unlessCame },
  propose: { by: ['owner'], from: ['confirmed'], objection: whyNoProposal },
  keepTime: { by: ['tenant'], from: ['confirmed'] },
  accept: { by: ['tenant'], from: ['confirmed', 'declined', 'cancelled'] },
  withdrawOffer: { by: ['owner'], from: ['confirmed', 'declined', 'cancelled'] },
  changeHost: { by: ['owner'], from: ['pending', 'confirmed'] },
  move: { by: ['owner'], from: ['confirmed'], objection: whyNoMove },
  stillComing: { by: ['tenant'], from: ['confirmed'], objection: whyNoAnswer },
  markCame: { by: ['owner'], from: ['confirmed', 'done'], objection: whyNoArrival },
  signal: { by: visitRoles, from: ['confirmed'], objection: whyNoSignal },
  noShow: { by: visitRoles, from: ['confirmed', 'done'], objection: whyNoNoShow },
  feedback: {
    by: ['tenant'],
    from: ['done'],
    objection: ({ noShows }) => (noShows.length ? 'This visit is recorded as a no-show.' : null)
  }
}

const stateMessages: Record<VisitStatus, string> = {
  pending: 'This visit has not been confirmed yet.',
  confirmed: 'This visit is confirmed and has not ended.',
  declined: 'This request has been declined.',
  cancelled: 'This visit has been cancelled.',
  done: 'This visit is over.'
}

/** Why this side cannot do that to the visit now, or null when it can. */
export function whyNot(
  action: VisitAction,
  side: VisitSide,
  visit: Standing,
  now: Instant
): string | null {
  const { by, from, objection } = actionRules[action]
  if (!by.includes(side)) return 'Your role cannot do this'
  if (!from.includes(visit.status)) return stateMessages[visit.status]
  return objection?.(visit, new Date(now), side) ?? null
}

export const can = (...question: Parameters<typeof whyNot>): boolean => whyNot(...question) === null

export const isLive = (status: VisitStatus): boolean =>
  status === 'pending' || status === 'confirmed'

export const otherSide = (side: VisitSide): VisitSide => (side === 'tenant' ? 'owner' : 'tenant')

export const visitPath = (id: string): string => `/visits/${id}`

export const visitReviewPath = (propertyId: string): string =>
  `/properties/${propertyId}/visit-review`
