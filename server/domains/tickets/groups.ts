import { isDeepStrictEqual } from 'node:util'

import { eq, min, or, sql } from 'drizzle-orm'

import { awaitedAmong } from '@/contract/tickets/rules'

import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { ticketEvents, tickets } from '../../db/schema/tickets'
import { readPerson } from '../people'
import { endEmergency } from './emergencies'
import { categoryOf, factsOnUngrouping, type Facts, type Member } from './group-facts'
import { awaitAnswer, jobOf } from './job-state'
import { sendBriefing, tellFormerAssignee } from './notices'
import { watchDueTime } from './overdue'
import { reportsUnder, teamOf, updateTicket, updateTickets, type LoadedTicket } from './queries'
import {
  assignStep,
  waitingStep,
  moveStep,
  NOT_WAITING,
  repairTimeStep,
  triageStep,
  type Author,
  type Step
} from './steps'
import { announceTicket, applyStep, writeStep } from './timeline'
import { waitToShare } from './waiting'

/** A cancelled report still tells how old and how urgent the fault is. */
export function everyReportOf(tx: Context, id: string): Promise<Member[]> {
  const { createdAt, assignedAt, category, urgency, dueAt } = tickets
  const isPressing = sql<boolean>`exists (
    select from ticket_events where ticket_id = tickets.id and kind = 'grouped' and sequence > (
      select coalesce(max(sequence), 0) from ticket_events
      where ticket_id = ${id} and kind = 'triaged' and actor_id is not null))`
  return tx.db
    .select({ createdAt, assignedAt, category, urgency, dueAt, isPressing })
    .from(tickets)
    .where(or(eq(tickets.parentId, id), eq(tickets.cancelledFromId, id)))
    .orderBy(tickets.number)
}

export async function recountReports(tx: Context, id: string): Promise<LoadedTicket> {
  const count = sql`(select count(*) from tickets where parent_id = ${id})`
  // A ticket that the team raised stands without reports, so one taken out is no loss to it.
  const reliedOnThem = sql`${tickets.chosenDueAt} is null
    or exists (select from tickets where cancelled_from_id = ${id})`
  const group = onlyRow(
    await updateTickets(tx, eq(tickets.id, id), {
      reportCount: count,
      hasLostReports: sql`${count} = 0 and (${reliedOnThem})`
    })
  )
  announceTicket(tx, group)
  return group
}

/** A change of urgency or due time goes on the timeline, so the assignee hears of it. */
export async function applyFacts(
  tx: Context,
  before: LoadedTicket,
  facts: Facts
): Promise<LoadedTicket> {
  if (isDeepStrictEqual({ ...before, ...facts }, before)) return before
  const group = await updateTicket(tx, before, facts)
  const hasMoved = group.dueAt.getTime() !== before.dueAt.getTime()
  if (hasMoved) await watchDueTime(tx, group)
  if (hasMoved || group.urgency !== before.urgency)
    await applyStep(tx, null, group, triageStep(group))
  if (before.urgency !== 'emergency' && group.urgency === 'emergency') await awaitAnswer(tx, group)
  if (before.urgency === 'emergency' && group.urgency !== 'emergency') await endEmergency(tx, group)
  return group
}

/** For a group one of whose reports has changed its category. */
export async function retakeCategory(tx: Context, group: LoadedTicket): Promise<void> {
  const category = categoryOf(group, await everyReportOf(tx, group.id))
  await updateTicket(tx, group, { category })
}

/** The group gives back the age, urgency and due time that a report had brought it. */
async function retakeFacts(tx: Context, group: LoadedTicket): Promise<LoadedTicket> {
  const { at, assigneeId, ticketId } = ticketEvents
  const { createdAt, assignedAt } = onlyRow(
    await tx.db
      .select({
        createdAt: min(at),
        assignedAt: sql`min(${at}) filter (where ${assigneeId} is not null)`.mapWith(at)
      })
      .from(ticketEvents)
      .where(eq(ticketId, group.id))
  )
  const own = { createdAt: createdAt ?? group.createdAt, assignedAt }
  return applyFacts(tx, group, factsOnUngrouping(group, own, await everyReportOf(tx, group.id)))
}

/** The report becomes a job of its own, to which the group's link and quote do not extend. */
async function standAlone(tx: Context, left: LoadedTicket, group: LoadedTicket): Promise<void> {
  const jobState = group.jobState === 'turned_down' ? 'turned_down' : 'assigned'
  const report = group.jobState ? await updateTicket(tx, left, jobOf(jobState)) : left
  await awaitAnswer(tx, report)
  if (group.waitingQuoteId && report.waitingOn === 'owner') {
    await writeStep(tx, null, report, waitingStep(group.waitBehindQuote ?? NOT_WAITING))
  }
}

/** For a report that was just cancelled, or that the team says is another fault after all. */
export async function leaveGroup(tx: Context, author: Author, report: LoadedTicket): Promise<void> {
  const { parentId, status } = report
  if (!parentId) return
  const cancelledFromId = status === 'cancelled' ? parentId : null
  const left = await updateTicket(tx, report, { parentId: null, cancelledFromId })
  const counted = await recountReports(tx, parentId)
  if (!cancelledFromId) await standAlone(tx, left, counted)
  const group = cancelledFromId ? counted : await retakeFacts(tx, counted)

  if (group.waitingOn === 'tenant' && !awaitedAmong(await reportsUnder(tx, parentId)).length) {
    await applyStep(tx, null, group, waitingStep(NOT_WAITING))
  }
  if (group.hasLostReports) {
    await sendBriefing(
      tx,
      [...teamOf(group), group.assigneeId],
      'ticket.reports_lost',
      group,
      author
    )
  }
}

/** Brings a report level with its group, one event for each difference. It loses nothing. */
export async function catchUp(
  tx: Context,
  author: Author,
  joined: LoadedTicket,
  group: LoadedTicket
): Promise<void> {
  const { assigneeId, status, repairAt } = group
  const now = tx.clock.now()
  const steps: Step[] = []
  if (assigneeId && assigneeId !== joined.assigneeId) {
    steps.push(assignStep(joined, await readPerson(tx, assigneeId), now))
    await tellFormerAssignee(tx, joined, author)
  }
  if (status === 'in_progress' && joined.status !== status) steps.push(moveStep(status, now))
  const waiting = waitToShare(group, joined)
  if (waiting) steps.push(waitingStep(waiting))
  if (repairAt && repairAt.getTime() !== joined.repairAt?.getTime()) {
    steps.push(repairTimeStep(repairAt, now))
  }

  let report = joined
  for (const step of steps) report = await writeStep(tx, author, report, step)
}
