import { eq, min, or, sql } from 'drizzle-orm'

import { awaitedAmong } from '@/contract/tickets/rules'

import { announce } from '../../announce'
import type { Context } from '../../context'
import { builtOnce, onlyRow, preparedForId } from '../../db/database'
import { updateRow } from '../../db/rows'
import { users } from '../../db/schema/accounts'
import { ticketEvents, tickets, type TicketRow } from '../../db/schema/tickets'
import { categoryOf, factsOnUngrouping, type Facts } from './group-facts'
import { holdUpToShare } from './hold-ups'
import { tellFormerAssignee, tellOfLostReports } from './notices'
import { watchDueTime } from './overdue'
import {
  assignStep,
  holdUpStep,
  moveStep,
  NO_HOLD_UP,
  repairTimeStep,
  triageStep,
  type Actor,
  type Person,
  type Step
} from './steps'
import { follow, record, reportsUnder } from './timeline'

const people = preparedForId('name_of_person', (db, id) =>
  db.select({ id: users.id, name: users.name }).from(users).where(eq(users.id, id))
)

export const personWithId = async (tx: Context, id: string): Promise<Person> =>
  onlyRow(await people(tx, id))

/** A cancelled report still tells how old and how urgent the fault is. */
export const everyReportOf = preparedForId('every_report_of_group', (db, id) => {
  const { createdAt, assignedAt, category, urgency, dueAt } = tickets
  const isPressing = sql<boolean>`exists (
    select from ticket_events where ticket_id = tickets.id and kind = 'grouped' and sequence > (
      select coalesce(max(sequence), 0) from ticket_events
      where ticket_id = ${id} and kind = 'triaged' and actor_id is not null))`
  return db
    .select({ createdAt, assignedAt, category, urgency, dueAt, isPressing })
    .from(tickets)
    .where(or(eq(tickets.parentId, id), eq(tickets.cancelledFromId, id)))
    .orderBy(tickets.number)
})

const recount = builtOnce((db) => {
  const id = sql.placeholder('id')
  const count = sql`(select count(*) from tickets where parent_id = ${id})`
  // A ticket that the owner raised stands without reports, so one taken out is no loss to it.
  const reliedOnThem = sql`${tickets.chosenDueAt} is null
    or exists (select from tickets where cancelled_from_id = ${id})`
  return db
    .update(tickets)
    .set({ reportCount: count, hasLostReports: sql`${count} = 0 and (${reliedOnThem})` })
    .where(eq(tickets.id, id))
    .returning()
    .prepare('recount_reports')
})

export async function recountReports(tx: Context, id: string): Promise<TicketRow> {
  const group = onlyRow(await recount(tx.db).execute({ id }))
  announce(tx, [group.ownerId, group.assigneeId], { topic: 'ticket', id })
  return group
}

/** A change of urgency or due time goes on the timeline, so the assignee hears of it. */
export async function applyFacts(tx: Context, before: TicketRow, facts: Facts): Promise<TicketRow> {
  const group = await updateRow(tx.db, tickets, before.id, facts)
  const hasMoved = group.dueAt.getTime() !== before.dueAt.getTime()
  if (hasMoved) await watchDueTime(tx, group)
  if (hasMoved || group.urgency !== before.urgency) await record(tx, null, group, triageStep(group))
  return group
}

/** For a group one of whose reports has changed its category. */
export async function retakeCategory(tx: Context, group: TicketRow): Promise<void> {
  const category = categoryOf(group, await everyReportOf(tx, group.id))
  await updateRow(tx.db, tickets, group.id, { category })
}

const ownPastOf = preparedForId('own_past_of_group', (db, id) => {
  const { at, assigneeId, ticketId } = ticketEvents
  return db
    .select({
      createdAt: min(at),
      assignedAt: sql`min(${at}) filter (where ${assigneeId} is not null)`.mapWith(at)
    })
    .from(ticketEvents)
    .where(eq(ticketId, id))
})

async function giveBack(tx: Context, group: TicketRow): Promise<TicketRow> {
  const { createdAt, assignedAt } = onlyRow(await ownPastOf(tx, group.id))
  const own = { createdAt: createdAt ?? group.createdAt, assignedAt }
  return applyFacts(tx, group, factsOnUngrouping(group, own, await everyReportOf(tx, group.id)))
}

/** For a report that was just cancelled, or that the owner says is another fault after all. */
export async function leaveGroup(tx: Context, actor: Actor, report: TicketRow): Promise<void> {
  const { id, parentId, status } = report
  if (!parentId) return
  const cancelledFromId = status === 'cancelled' ? parentId : null
  await updateRow(tx.db, tickets, id, { parentId: null, cancelledFromId })
  const counted = await recountReports(tx, parentId)
  const group = cancelledFromId ? counted : await giveBack(tx, counted)

  if (group.waitingOn === 'tenant' && !awaitedAmong(await reportsUnder(tx, parentId)).length) {
    await record(tx, null, group, holdUpStep(NO_HOLD_UP))
  }
  if (group.hasLostReports) await tellOfLostReports(tx, group, actor)
}

/** Brings a report level with its group, one event for each difference. It loses nothing. */
export async function catchUp(
  tx: Context,
  actor: Actor,
  joined: TicketRow,
  group: TicketRow
): Promise<void> {
  const { assigneeId, status, repairAt } = group
  const now = tx.clock.now()
  const steps: Step[] = []
  if (assigneeId && assigneeId !== joined.assigneeId) {
    steps.push(assignStep(joined, await personWithId(tx, assigneeId), now))
    await tellFormerAssignee(tx, joined)
  }
  if (status === 'in_progress' && joined.status !== status) steps.push(moveStep(status, now))
  const holdUp = holdUpToShare(group, joined)
  if (holdUp) steps.push(holdUpStep(holdUp))
  if (repairAt && repairAt.getTime() !== joined.repairAt?.getTime()) {
    steps.push(repairTimeStep(repairAt, now))
  }

  let report = joined
  for (const step of steps) report = await follow(tx, actor, report, step)
}
