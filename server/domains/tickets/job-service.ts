import { and, desc, eq, inArray } from 'drizzle-orm'

import { managesProperty, type ManagedProperties } from '@/contract/rights'
import { JOURNEY_EVENTS, onTheWaySince } from '@/contract/tickets/rules'

import type { Actor, LinkAccess } from '../../actor'
import type { Context } from '../../context'
import { links } from '../../db/schema/links'
import { ticketEvents, tickets } from '../../db/schema/tickets'
import { endLinks, endLinksMadeFor, endLinksOf, findLink, makeLink, moveLinks } from '../links'
import { readPerson } from '../people'
import { holdStaffMember } from '../staff'
import { assertAllowed, lockFor, lockOwnerTickets, lockTicket } from './access'
import { markAcknowledged } from './emergencies'
import { awaitAnswer, awaitAnswerToLink, jobOf } from './job-state'
import { tellTeamOfJob } from './notices'
import { loadTickets, updateTicket, type LoadedTicket } from './queries'
import { withdrawQuote } from './quote-service'
import { repairTimeStep, type Person } from './steps'
import { announceTicket, applyStep, writeStep } from './timeline'

/** Each of the team sends a link of their own, so that it can end with their rights. */
export async function linkToJob(
  tx: Context,
  actor: Actor<'owner' | 'staff'>,
  id: string
): Promise<string> {
  // Held and read again, or a link made as a manager's rights end would outlive them.
  const held = actor.role === 'owner' ? actor : await holdStaffMember(tx, actor.ownerId, actor.id)
  const ticket = await lockFor(tx, { ...actor, manages: held?.manages ?? [] }, 'sendLink', id)
  if (!(await findLink(tx, 'job', id))) await awaitAnswerToLink(tx, ticket)
  announceTicket(tx, ticket)
  return makeLink(tx, 'job', id, { personId: ticket.assigneeId ?? undefined, madeFor: actor.id })
}

export async function withdrawLink(tx: Context, actor: Actor, id: string): Promise<void> {
  const ticket = await lockFor(tx, actor, 'withdrawLink', id)
  if (!(await findLink(tx, 'job', id))) return
  await endLinks(tx, 'job', id)
  // Whoever opened it may not have been the tradesperson.
  const changes = jobOf(ticket.jobState === 'opened' ? 'assigned' : ticket.jobState)
  await writeStep(tx, actor, ticket, { kind: 'link_withdrawn', private: true, changes })
}

/** For a tradesperson who was removed, or whose links may have gone to a wrong number. */
export async function endLinksOfWorker(
  tx: Context,
  { ownerId, userId }: { ownerId: string; userId: string }
): Promise<void> {
  await lockOwnerTickets(tx, ownerId)
  const ids = await endLinksOf(tx, userId)
  const wasOpened = and(inArray(tickets.id, ids), eq(tickets.jobState, 'opened'))
  if (ids.length) await tx.db.update(tickets).set({ jobState: 'assigned' }).where(wasOpened)
}

/** Whoever sent a link holds it too, so a manager's links end where they no longer manage. */
export async function endLinksOfManager(
  tx: Context,
  { userId, after: manages }: { userId: string; after: ManagedProperties }
): Promise<void> {
  const sent = tx.db
    .select({ id: links.subjectId })
    .from(links)
    .where(and(eq(links.kind, 'job'), eq(links.madeFor, userId)))
  for (const ticket of await loadTickets(tx, inArray(tickets.id, sent))) {
    if (managesProperty({ role: 'staff', manages }, ticket.propertyId)) continue
    await endLinksMadeFor(tx, [userId], ticket.id)
    announceTicket(tx, ticket)
    if (ticket.closedAt || ticket.jobState === 'turned_down' || !ticket.assigneeId) continue
    await tellTeamOfJob(tx, ticket, await readPerson(tx, ticket.assigneeId), 'to_send')
  }
}

export async function setNumberSharing(
  tx: Context,
  actor: Actor,
  id: string,
  changes: { sharesResidentNumber: boolean }
): Promise<void> {
  const ticket = await lockFor(tx, actor, 'shareNumber', id)
  if (ticket.sharesResidentNumber === changes.sharesResidentNumber) return
  await writeStep(tx, actor, ticket, {
    kind: 'number_shared',
    changes,
    details: changes,
    quiet: true
  })
}

export async function noteOpened(tx: Context, { kind, subjectId }: LinkAccess): Promise<void> {
  if (kind !== 'job') return
  const isUnopened = and(eq(tickets.id, subjectId), eq(tickets.jobState, 'assigned'))
  const [unopened] = await loadTickets(tx, isUnopened)
  if (!unopened) return
  await lockOwnerTickets(tx, unopened.ownerId)
  const [ticket] = await loadTickets(tx, isUnopened)
  if (!ticket?.assigneeId || ticket.assigneeId !== unopened.assigneeId) return
  const worker = await readPerson(tx, ticket.assigneeId)
  await writeStep(tx, worker, ticket, {
    kind: 'opened',
    private: true,
    changes: { jobState: 'opened' }
  })
}

const workerOf = async (
  tx: Context,
  actor: Actor,
  { assigneeId }: LoadedTicket
): Promise<Person> => (assigneeId && assigneeId !== actor.id ? readPerson(tx, assigneeId) : actor)

export async function accept(tx: Context, actor: Actor, id: string): Promise<void> {
  const ticket = await lockTicket(tx, actor, id)
  if (ticket.jobState === 'accepted') return
  assertAllowed(tx, actor, 'accept', ticket)
  await markAcknowledged(tx, actor, ticket)
  const worker = await workerOf(tx, actor, ticket)
  await applyStep(tx, actor, ticket, { kind: 'accepted', worker, isWorkers: true, quiet: true })
}

/** The job stays theirs until the team reassigns it, so a slip of the thumb can be taken back. */
export async function turnDown(
  tx: Context,
  actor: Actor,
  id: string,
  { note }: { note?: string | null }
): Promise<void> {
  const before = await lockTicket(tx, actor, id)
  if (before.jobState === 'turned_down') return
  assertAllowed(tx, actor, 'turnDown', before)
  const ticket = await writeStep(tx, actor, await withdrawQuote(tx, before), {
    ...{ kind: 'turned_down', note, private: true, isWorkers: true },
    changes: jobOf('turned_down')
  })
  await tellTeamOfJob(tx, ticket, await workerOf(tx, actor, ticket), 'turned_down', actor, note)
  // The resident would otherwise wait in for someone who has said that they are not coming.
  if (before.jobState === 'accepted' && ticket.repairAt) {
    await applyStep(tx, null, ticket, repairTimeStep(null, tx.clock.now()))
  }
}

/** For a job given once more to the one who turned it down. The resident knew of no change. */
export async function askAgain(tx: Context, actor: Actor, ticket: LoadedTicket): Promise<void> {
  const step = { kind: 'reassigned', private: true, changes: jobOf('assigned') } as const
  await awaitAnswer(tx, await writeStep(tx, actor, ticket, step))
}

export async function sayOnTheWay(tx: Context, actor: Actor, id: string): Promise<void> {
  const ticket = await lockFor(tx, actor, 'sayOnMyWay', id)
  const [last] = await tx.db
    .select({ kind: ticketEvents.kind, at: ticketEvents.at })
    .from(ticketEvents)
    .where(and(eq(ticketEvents.ticketId, id), inArray(ticketEvents.kind, JOURNEY_EVENTS)))
    .orderBy(desc(ticketEvents.sequence))
    .limit(1)
  const isRepeat = last && onTheWaySince([last], tx.clock.now())
  if (isRepeat && ticket.jobState !== 'turned_down') return
  await markAcknowledged(tx, actor, ticket)
  const worker = await workerOf(tx, actor, ticket)
  await applyStep(tx, actor, ticket, { kind: 'on_my_way', worker, isWorkers: true })
}

/** A tradesperson who held a report and now holds its group goes on with the same link and answer. */
export async function carryJobToGroup(
  tx: Context,
  group: LoadedTicket,
  reports: LoadedTicket[]
): Promise<LoadedTicket> {
  if (group.jobState !== 'assigned' || (await findLink(tx, 'job', group.id))) return group
  const held = reports.filter((each) => each.jobState && each.assigneeId === group.assigneeId)
  const report = held.find(({ jobState }) => jobState !== 'assigned') ?? held[0]
  if (!report) return group
  await moveLinks(tx, 'job', report.id, group.id)
  return updateTicket(tx, group, jobOf(report.jobState))
}
