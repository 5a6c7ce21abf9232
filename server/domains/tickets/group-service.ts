import { and, eq, sql } from 'drizzle-orm'

import type { Grouping } from '@/contract/tickets/inputs'
import { awaitedAmong, dueTime } from '@/contract/tickets/rules'

import type { Context } from '../../context'
import { onlyRow, preparedForId } from '../../db/database'
import { tickets, type TicketRow } from '../../db/schema/tickets'
import { conflict, found, notFound } from '../../errors'
import { insist, lockBook, lockFor, lockTickets, type Viewer } from './access'
import { combined, factsOnJoining, furthestOf, mostHeldUp, repairTimeOf } from './group-facts'
import {
  applyFacts,
  catchUp,
  everyReportOf,
  leaveGroup,
  personWithId,
  recountReports
} from './groups'
import { openTicket } from './opening'
import { isOpenCommonFault, staysOf } from './site-queries'
import { assignStep, holdUpStep, moveStep, repairTimeStep } from './steps'
import { follow, record, reportsUnder } from './timeline'

/** Takes none of the reports' words or photos. */
function openParent(
  tx: Context,
  owner: Viewer,
  reports: TicketRow[],
  title = ''
): Promise<TicketRow> {
  const { propertyId } = onlyRow(reports)
  const { category, urgency, dueAt } = combined(reports)
  const fault = { ownerId: owner.id, propertyId, category, urgency, dueAt }
  return openTicket(tx, owner, { ...fault, title, description: title })
}

/** No ticket goes backwards, so a group starts from the report that has got furthest. */
async function advanceTo(
  tx: Context,
  owner: Viewer,
  parent: TicketRow,
  { assigneeId, status }: TicketRow
): Promise<TicketRow> {
  const now = tx.clock.now()
  const assigned =
    assigneeId && !parent.assigneeId
      ? await record(tx, owner, parent, assignStep(parent, await personWithId(tx, assigneeId), now))
      : parent
  if (status !== 'in_progress' || assigned.status === status) return assigned
  const details = assigned.assigneeId === assigneeId ? {} : { startedByAnother: true }
  return record(tx, owner, assigned, { ...moveStep(status, now), details })
}

/** Takes over a repair time and a hold-up that the reports bring. */
async function keepPlans(
  tx: Context,
  owner: Viewer,
  parent: TicketRow,
  reports: TicketRow[]
): Promise<TicketRow> {
  const now = tx.clock.now()
  const repairAt = repairTimeOf(parent, reports, now)
  const timed =
    repairAt?.getTime() === parent.repairAt?.getTime()
      ? parent
      : await record(tx, owner, parent, repairTimeStep(repairAt, now))
  const heldUp = mostHeldUp(reports)
  if (!heldUp || timed.waitingOn) return timed
  const awaited = heldUp.waitingOn === 'tenant' ? awaitedAmong(reports) : []
  return record(tx, owner, timed, holdUpStep(heldUp, awaited))
}

export async function group(tx: Context, owner: Viewer, sent: Grouping): Promise<TicketRow> {
  const reports = await lockTickets(tx, owner, sent.ticketIds)
  const existing = sent.parentId ? await lockFor(tx, owner, 'assign', sent.parentId) : null
  for (const report of reports) insist(tx, owner, 'group', report)
  if (existing?.tenantId) {
    throw conflict('not_a_group', 'Group them under a ticket of your own, not a tenant’s')
  }
  const { propertyId } = existing ?? onlyRow(reports)
  if (reports.some((report) => report.propertyId !== propertyId)) {
    throw conflict('different_properties', 'Only tickets on one property can be grouped')
  }

  const earlier = existing ? await everyReportOf(tx, existing.id) : []
  let parent = existing ?? (await openParent(tx, owner, reports, sent.title))
  parent = await advanceTo(tx, owner, parent, furthestOf(reports))
  parent = await applyFacts(tx, parent, factsOnJoining(parent, reports, earlier))
  parent = await keepPlans(tx, owner, parent, reports)

  const changes = { parentId: parent.id }
  for (const report of reports) await follow(tx, owner, report, { kind: 'grouped', changes })
  // Those already in it too, since a newcomer's hold-up may now be theirs.
  for (const report of await reportsUnder(tx, parent.id)) await catchUp(tx, owner, report, parent)
  return recountReports(tx, parent.id)
}

export async function ungroup(tx: Context, owner: Viewer, id: string): Promise<void> {
  const report = await lockFor(tx, owner, 'ungroup', id)
  await leaveGroup(tx, owner, report)
  await record(tx, owner, report, { kind: 'ungrouped' })
}

// `is true` keeps the planner off the index of all open faults, which looks empty while it is new.
const commonFault = preparedForId('common_fault', (db, id) =>
  db
    .select()
    .from(tickets)
    .where(and(eq(tickets.id, id), sql`${isOpenCommonFault} is true`))
)

/** Gives the resident's own ticket under this fault, opening it the first time. */
export async function joinCommonFault(tx: Context, tenant: Viewer, id: string): Promise<TicketRow> {
  const { ownerId, propertyId } = found(await commonFault(tx, id))
  const stay = (await staysOf(tx, tenant.id)).find((each) => each.propertyId === propertyId)
  if (!stay) throw notFound()

  await lockBook(tx, ownerId)
  const parent = found(await commonFault(tx, id))
  const theirs = (await reportsUnder(tx, id)).find(({ tenantId }) => tenantId === tenant.id)
  if (theirs) return theirs

  const usualDueAt = dueTime(tx.clock.now(), parent.urgency)
  const report = await openTicket(tx, tenant, {
    ownerId,
    propertyId,
    bookingId: stay.id,
    tenantId: tenant.id,
    room: stay.room,
    category: parent.category,
    urgency: parent.urgency,
    dueAt: parent.dueAt > usualDueAt ? parent.dueAt : usualDueAt,
    description: `Me too: ${parent.title}`,
    parentId: id
  })
  await catchUp(tx, null, report, parent)
  await recountReports(tx, id)
  return report
}
