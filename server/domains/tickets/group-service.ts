import { and, eq, sql } from 'drizzle-orm'

import type { Grouping } from '@/contract/tickets/inputs'
import { awaitedAmong, dueTime, isReport } from '@/contract/tickets/rules'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { tickets } from '../../db/schema/tickets'
import { conflict, found, notFound } from '../../errors'
import { readPerson } from '../people'
import { assertAllowed, lockOwnerTickets, lockFor, lockTickets } from './access'
import { ME_TOO } from './columns'
import { emergencyOfGroup, mergeEmergencies } from './emergencies'
import { combined, factsOnJoining, furthestOf, widestWait, repairTimeOf } from './group-facts'
import { applyFacts, catchUp, everyReportOf, leaveGroup, recountReports } from './groups'
import { carryJobToGroup } from './job-service'
import { openTicket, storeTicket } from './opening'
import { loadTickets, reportsUnder, type LoadedTicket } from './queries'
import { mergeQuotes } from './quote-service'
import { isOpenCommonFault, staysOf } from './site-queries'
import { assignStep, waitingStep, moveStep, repairTimeStep, TIME_UNANSWERED } from './steps'
import { applyStep, writeStep } from './timeline'

/** Takes none of the reports' words or photos. */
function openParent(
  tx: Context,
  actor: Actor,
  reports: LoadedTicket[],
  title = ''
): Promise<LoadedTicket> {
  const { ownerId, propertyId } = onlyRow(reports)
  const { category, urgency, dueAt } = combined(reports)
  const fault = { ownerId, propertyId, category, urgency, dueAt }
  return storeTicket(tx, actor, { ...fault, title, description: title })
}

/** No ticket goes backwards, so a group starts from the report that has got furthest. */
async function advanceTo(
  tx: Context,
  actor: Actor,
  parent: LoadedTicket,
  { assigneeId, status }: LoadedTicket
): Promise<LoadedTicket> {
  const now = tx.clock.now()
  const assigned =
    assigneeId && !parent.assigneeId
      ? await applyStep(
          tx,
          actor,
          parent,
          assignStep(parent, await readPerson(tx, assigneeId), now)
        )
      : parent
  if (status !== 'in_progress' || assigned.status === status) return assigned
  const details = assigned.assigneeId === assigneeId ? {} : { startedByAnother: true }
  return applyStep(tx, actor, assigned, { ...moveStep(status, now), details })
}

/** Takes over a repair time and a wait that the reports bring. */
async function keepPlans(
  tx: Context,
  actor: Actor,
  parent: LoadedTicket,
  reports: LoadedTicket[]
): Promise<LoadedTicket> {
  const now = tx.clock.now()
  const repairAt = repairTimeOf(parent, reports, now)
  const timed =
    repairAt?.getTime() === parent.repairAt?.getTime()
      ? parent
      : await applyStep(tx, actor, parent, repairTimeStep(repairAt, now))
  const waiting = widestWait(reports)
  if (!waiting || timed.waitingOn) return timed
  const awaited = waiting.waitingOn === 'tenant' ? awaitedAmong(reports) : []
  return applyStep(tx, actor, timed, waitingStep(waiting, awaited))
}

export async function group(tx: Context, actor: Actor, sent: Grouping): Promise<LoadedTicket> {
  let reports = await lockTickets(tx, actor, sent.ticketIds)
  const existing = sent.parentId ? await lockFor(tx, actor, 'assign', sent.parentId) : null
  for (const report of reports) assertAllowed(tx, actor, 'group', report)
  if (existing && isReport(existing)) {
    throw conflict(
      'not_a_group',
      'Group them under a ticket that you or your team raised, not a tenant’s'
    )
  }
  const { propertyId } = existing ?? onlyRow(reports)
  if (reports.some((report) => report.propertyId !== propertyId)) {
    throw conflict('different_properties', 'Only tickets on one property can be grouped')
  }

  const earlier = existing ? await everyReportOf(tx, existing.id) : []
  let parent = existing ?? (await openParent(tx, actor, reports, sent.title))
  parent = await advanceTo(tx, actor, parent, furthestOf(reports))
  parent = await carryJobToGroup(tx, parent, reports)
  ;[parent, reports] = await mergeQuotes(tx, actor, parent, reports)
  parent = await applyFacts(tx, parent, factsOnJoining(parent, reports, earlier))
  parent = await keepPlans(tx, actor, parent, reports)

  // Those already in it too, since a newcomer's wait may now be theirs.
  const members = existing ? await reportsUnder(tx, existing.id) : []
  const changes = { parentId: parent.id, ...TIME_UNANSWERED }
  for (const report of reports) {
    members.push(await writeStep(tx, actor, report, { kind: 'grouped', changes }))
  }
  for (const report of members) await catchUp(tx, actor, report, parent)
  await mergeEmergencies(tx, actor, parent, existing, reports)
  return recountReports(tx, parent.id)
}

export async function ungroup(tx: Context, actor: Actor, id: string): Promise<void> {
  const report = await lockFor(tx, actor, 'ungroup', id)
  await leaveGroup(tx, actor, report)
  await applyStep(tx, actor, report, { kind: 'ungrouped' })
}

// `is true` keeps the planner off the index of all open faults, which looks empty while it is new.
const commonFault = (tx: Context, id: string): Promise<LoadedTicket[]> =>
  loadTickets(tx, and(eq(tickets.id, id), sql`${isOpenCommonFault} is true`))

/** Gives the resident's own ticket under this fault, opening it the first time. */
export async function joinCommonFault(
  tx: Context,
  actor: Actor,
  id: string
): Promise<LoadedTicket> {
  const { ownerId, propertyId } = found(await commonFault(tx, id))
  const stay = (await staysOf(tx, actor.id)).find((each) => each.propertyId === propertyId)
  if (!stay) throw notFound()

  await lockOwnerTickets(tx, ownerId)
  const parent = found(await commonFault(tx, id))
  const theirs = (await reportsUnder(tx, id)).find(({ tenantId }) => tenantId === actor.id)
  if (theirs) return theirs

  const usualDueAt = dueTime(tx.clock.now(), parent.urgency)
  const report = await openTicket(tx, actor, {
    ownerId,
    propertyId,
    bookingId: stay.id,
    tenantId: actor.id,
    room: stay.room,
    category: parent.category,
    urgency: parent.urgency,
    dueAt: parent.dueAt > usualDueAt ? parent.dueAt : usualDueAt,
    description: ME_TOO + parent.title,
    parentId: id,
    ...emergencyOfGroup(parent, tx.clock.now())
  })
  await catchUp(tx, null, report, parent)
  await recountReports(tx, id)
  return report
}
