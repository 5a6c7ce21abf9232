import { TOO_NEAR_TO_WAIT } from '@/contract/alerts'
import { POOR_RATING } from '@/contract/tickets/rules'
import { after } from '@/contract/time'

import type { Context } from '../../context'
import type { Notice, Subject } from '../../notices'
import type { JobNews } from '../../notices/jobs'
import type { Briefing } from '../../notices/tickets'
import { markNoticesRead, notify, type MaybeId } from '../notifications'
import { teamOf, type LoadedTicket } from './queries'
import type { Author, Person, Step } from './steps'

const subjectOf = ({ id, propertyId }: LoadedTicket, names: MaybeId[]): Subject => ({
  type: 'ticket',
  id,
  propertyId,
  names
})

const faultOf = ({ title, description }: LoadedTicket): string => title ?? description

/** Those whose deletion erases what the ticket says of the fault. */
const reportersOf = ({ tenantId, ownerId }: LoadedTicket): MaybeId[] => [tenantId, ownerId]

/** Nobody is told of their own action. */
export const besides = (author: Author, ids: MaybeId[]): MaybeId[] =>
  ids.filter((id) => id && id !== author?.id)

const soonIfEmergency = (tx: Context, { urgency }: LoadedTicket): Date | null =>
  urgency === 'emergency' ? after(tx.clock.now(), TOO_NEAR_TO_WAIT) : null

/** `names` are any others whom the notice will name. */
export const briefingOn = (
  ticket: LoadedTicket,
  names: MaybeId[] = []
): { values: Briefing; subject: Subject } => ({
  values: {
    ticket,
    propertyTitle: ticket.propertyTitle,
    room: ticket.room,
    fault: faultOf(ticket)
  },
  subject: subjectOf(ticket, [...reportersOf(ticket), ...names])
})

export async function sendBriefing(
  tx: Context,
  to: MaybeId[],
  kind: 'ticket.overdue' | 'ticket.reports_lost' | 'ticket.emergency' | 'ticket.logged',
  ticket: LoadedTicket,
  author: Author = null
): Promise<void> {
  await notify(tx, besides(author, to), { kind, ...briefingOn(ticket) })
}

/** What the team is told of a follow-up: the fault may be its group's title. */
export interface NotFixed {
  complaint: string | null
  fault: string
}

export async function tellTeamOfNew(
  tx: Context,
  ticket: LoadedTicket,
  reporter: Author,
  notFixed?: NotFixed
): Promise<void> {
  const { values: briefing, subject } = briefingOn(ticket)
  const { urgency, isRepeat, parentId } = ticket
  const values = { ...briefing, urgency, isRepeat, isMeToo: !!parentId }
  await notify(
    tx,
    besides(reporter, teamOf(ticket)),
    notFixed
      ? { kind: 'ticket.not_fixed', values: { ...values, ...notFixed }, subject }
      : { kind: 'ticket.submitted', values, subject }
  )
}

function noticeOfStep(ticket: LoadedTicket, author: Author, step: Step): Notice {
  const { kind, note, assignee = step.worker, details = {} } = step
  return {
    kind: 'ticket.step',
    values: {
      ...{ ticket, kind, details },
      toStatus: ticket.status,
      actorName: author?.name ?? null,
      assigneeName: assignee?.name ?? null,
      hasNote: !!note,
      words: note ?? faultOf(ticket)
    },
    subject: subjectOf(ticket, [author?.id, assignee?.id, ...(note ? [] : reportersOf(ticket))])
  }
}

export async function tellTenant(
  tx: Context,
  ticket: LoadedTicket,
  author: Author,
  step: Step
): Promise<void> {
  if (step.private || step.quiet) return
  const shared = step.privateNote ? { ...step, note: null } : step
  await notify(tx, besides(author, [ticket.tenantId]), noticeOfStep(ticket, author, shared))
}

function concernsTeam(ticket: LoadedTicket, { kind, details }: Step): boolean {
  if (kind === 'status') return ticket.closedAt !== null
  if (kind === 'rated') return (details?.rating ?? Infinity) <= POOR_RATING
  if (kind === 'time_accepted') return ticket.assigneeId === ticket.ownerId
  return ['note', 'waiting', 'acknowledged', 'accepted', 'times_offered'].includes(kind)
}

function concernsAssignee(ticket: LoadedTicket, author: Author, step: Step): boolean {
  if (step.kind === 'costs' || (step.kind === 'edited' && ticket.closedAt)) return false
  // An owner who holds a ticket hears more than the rest of the team only of what a manager does.
  return ticket.assigneeId !== ticket.ownerId || (!!author && teamOf(ticket).includes(author.id))
}

/** The team hears of what needs them, and the assignee of everything but costs. */
export async function tellTeam(
  tx: Context,
  ticket: LoadedTicket,
  author: Author,
  step: Step
): Promise<void> {
  const to = besides(author, [
    ...(concernsTeam(ticket, step) ? teamOf(ticket) : []),
    concernsAssignee(ticket, author, step) ? ticket.assigneeId : null
  ])
  if (!step.assignee) return notify(tx, to, noticeOfStep(ticket, author, step))

  const { values, subject } = briefingOn(ticket)
  const { urgency, repairAt } = ticket
  const neededBy = soonIfEmergency(tx, ticket) ?? repairAt
  await notify(tx, to, {
    kind: 'ticket.assigned',
    values: { ...values, urgency, neededBy, byRule: !author },
    subject
  })
}

/** So that no one travels to a job that has gone to someone else. A rule moves only a leaver's. */
export async function tellFormerAssignee(
  tx: Context,
  ticket: LoadedTicket,
  author: Author
): Promise<void> {
  if (!author) return
  await notify(tx, besides(author, [ticket.assigneeId]), {
    kind: 'ticket.unassigned',
    values: { ticket },
    subject: subjectOf(ticket, [])
  })
}

export const settleQuoteNotices = (tx: Context, { id }: LoadedTicket): Promise<void> =>
  markNoticesRead(tx, { subjectIds: [id], kinds: ['ticket.quoted'] })

export async function tellTeamOfJob(
  tx: Context,
  ticket: LoadedTicket,
  worker: Person,
  news: JobNews,
  author: Author = null,
  note: string | null = null
): Promise<void> {
  const neededBy = soonIfEmergency(tx, ticket)
  await notify(tx, besides(author, teamOf(ticket)), {
    kind: 'ticket.job',
    values: { ticket, news, note, neededBy, workerName: worker.name },
    subject: subjectOf(ticket, [worker.id, author?.id])
  })
}
