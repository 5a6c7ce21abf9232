import { ANSWER_WITHIN, isUnanswered, LINK_READABLE_DAYS } from '@/contract/tickets/rules'
import { after, DAY } from '@/contract/time'

import { announce } from '../../announce'
import type { Context } from '../../context'
import type { TicketRow } from '../../db/schema/tickets'
import { isScheduled, job, schedule } from '../../jobs/job'
import { endLinks, findLink, makeLinksReadOnly } from '../links'
import { readPerson } from '../people'
import { tellTeamOfJob } from './notices'
import { reportsUnder, ticketWithId, type LoadedTicket } from './queries'
import type { Author, Step } from './steps'

// A ticket has a `jobState` while a tradesperson holds it and it follows no group. Every step passes
// through here, so no way of assigning, grouping or closing can leave a link behind.

export const jobOf = (jobState: TicketRow['jobState']) => ({
  jobState,
  sharesResidentNumber: false
})

/** What a step does to the tradesperson's job, beside its own changes. */
export function jobChanges(before: LoadedTicket, step: Step): Partial<TicketRow> | undefined {
  if (step.assignee?.isGuest && !before.parentId) return jobOf('assigned')
  if (!before.jobState) return undefined
  if (step.assignee || step.kind === 'grouped') return jobOf(null)
  // Whoever sets a time, quotes or starts has taken the job.
  return step.isWorkers ? { jobState: 'accepted' } : undefined
}

/** Marks a tradesperson's step that someone on the team has entered for them. */
export const asRecorded = (author: Author, before: LoadedTicket, step: Step): Step =>
  step.isWorkers && before.jobState && author && author.id !== before.assigneeId
    ? { ...step, details: { ...step.details, recorded: true } }
    : step

export const nudgeTeam = job<{ id: string }>('tickets.nudge-unanswered', async (tx, { id }) => {
  const ticket = await ticketWithId(tx, id)
  if (!isUnanswered(ticket) || !ticket.assigneeId) return
  const worker = await readPerson(tx, ticket.assigneeId)
  const isUnsent = !(await findLink(tx, 'job', id))
  const news = isUnsent ? 'unsent' : ticket.jobState === 'opened' ? 'unanswered' : 'unopened'
  await tellTeamOfJob(tx, ticket, worker, news)
})

/** One job a ticket, so a new assignment starts the wait afresh. */
export async function awaitAnswer(tx: Context, ticket: LoadedTicket): Promise<void> {
  if (!isUnanswered(ticket)) return
  const at = after(tx.clock.now(), ANSWER_WITHIN[ticket.urgency])
  await schedule(tx, nudgeTeam, { id: ticket.id }, { at, key: ticket.id })
}

/** A link may be sent long after the assignment, as for planned work, which opens at midnight. */
export async function awaitAnswerToLink(tx: Context, ticket: LoadedTicket): Promise<void> {
  if (!(await isScheduled(tx, nudgeTeam, ticket.id))) await awaitAnswer(tx, ticket)
}

/** A refusal is private, yet residents' screens must stop offering a call to whoever refused. */
async function announceToReporters(tx: Context, ticket: LoadedTicket): Promise<void> {
  const reports = ticket.reportCount ? await reportsUnder(tx, ticket.id) : [ticket]
  for (const { id, tenantId } of reports) announce(tx, [tenantId], { topic: 'ticket', id })
}

/** Keeps the link and the nudge in line with a step that has been written. */
export async function followJob(
  tx: Context,
  author: Author,
  before: LoadedTicket,
  ticket: LoadedTicket,
  { assignee }: Step
): Promise<void> {
  const hasMoved = ticket.status !== before.status
  if (before.jobState) {
    if (assignee || !ticket.jobState || (hasMoved && ticket.status === 'cancelled')) {
      await endLinks(tx, 'job', ticket.id)
    } else if (hasMoved && ticket.status === 'completed') {
      await makeLinksReadOnly(tx, 'job', ticket.id, after(tx.clock.now(), LINK_READABLE_DAYS * DAY))
    }
  }
  if ((before.jobState === 'turned_down') !== (ticket.jobState === 'turned_down')) {
    await announceToReporters(tx, ticket)
  }
  const isNowEmergency = ticket.urgency === 'emergency' && before.urgency !== 'emergency'
  if (assignee || isNowEmergency) await awaitAnswer(tx, ticket)
  // Only someone on the team can send the link, from their own phone.
  if (!author && assignee && ticket.jobState) await tellTeamOfJob(tx, ticket, assignee, 'to_send')
}
