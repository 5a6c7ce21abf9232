import { after, DAY, dayOf, HOUR, MINUTE, type Instant } from '../time'

export const visitRoles = ['tenant', 'owner'] as const
export type VisitSide = (typeof visitRoles)[number]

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

export const signals = ['on_my_way', 'running_late'] as const
export type Signal = (typeof signals)[number]

export const reminderLeads = { day: DAY, hour: HOUR } as const
export type ReminderKind = keyof typeof reminderLeads

/** An owner may show twenty people round in a day, so they are spared the day-before one. */
export const remindersFor: Record<VisitSide, ReminderKind[]> = {
  tenant: ['day', 'hour'],
  owner: ['hour']
}

const NO_SHOW_GRACE = 15 * MINUTE
const NO_SHOW_WINDOW = 7 * DAY

interface ActionRule {
  by: readonly VisitSide[]
  from: readonly VisitStatus[]
  when?: (start: Date, now: Date) => boolean
  /** Why it is refused when `when` does not hold. */
  untimely?: string
}

export type VisitAction =
  'confirm' | 'decline' | 'cancel' | 'reschedule' | 'accept' | 'signal' | 'noShow' | 'feedback'

const actionRules: Record<VisitAction, ActionRule> = {
  confirm: { by: ['owner'], from: ['pending'] },
  decline: { by: ['owner'], from: ['pending'] },
  cancel: { by: visitRoles, from: ['pending', 'confirmed'] },
  reschedule: { by: ['tenant'], from: ['pending', 'confirmed'] },
  accept: { by: ['tenant'], from: ['declined', 'cancelled'] },
  signal: {
    by: visitRoles,
    from: ['confirmed'],
    when: (start, now) => dayOf(start) === dayOf(now),
    untimely: 'You can send this on the day of the visit.'
  },
  noShow: {
    by: visitRoles,
    from: ['confirmed', 'done'],
    when: (start, now) => after(start, NO_SHOW_GRACE) <= now && now <= after(start, NO_SHOW_WINDOW),
    untimely: 'A no-show can be recorded from 15 minutes after the start, for 7 days.'
  },
  feedback: { by: ['tenant'], from: ['done'] }
}

const stateMessages: Record<VisitStatus, string> = {
  pending: 'This visit has not been confirmed yet.',
  confirmed: 'This visit is confirmed and has not ended.',
  declined: 'This request has been declined.',
  cancelled: 'This visit has been cancelled.',
  done: 'This visit is over.'
}

interface Standing {
  status: VisitStatus
  slotStart: Instant
}

/** Why this side cannot do that to the visit now, or null when it can. */
export function refusalOf(
  action: VisitAction,
  side: VisitSide,
  visit: Standing,
  now: Instant
): string | null {
  const { by, from, when, untimely = null } = actionRules[action]
  if (!by.includes(side)) return 'Your role cannot do this'
  if (!from.includes(visit.status)) return stateMessages[visit.status]
  return !when || when(new Date(visit.slotStart), new Date(now)) ? null : untimely
}

export const mayDo = (...question: Parameters<typeof refusalOf>): boolean =>
  refusalOf(...question) === null

export const isLive = (status: VisitStatus): boolean =>
  status === 'pending' || status === 'confirmed'

export const otherSide = (side: VisitSide): VisitSide => (side === 'tenant' ? 'owner' : 'tenant')

export const visitPath = (id: string): string => `/visits/${id}`
