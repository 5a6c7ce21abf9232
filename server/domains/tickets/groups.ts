import { eq, sql } from 'drizzle-orm'

import { announce } from '../../announce'
import type { Context } from '../../context'
import { builtOnce, onlyRow, preparedForId } from '../../db/database'
import { updateRow } from '../../db/rows'
import { users } from '../../db/schema/accounts'
import { tickets, type TicketRow } from '../../db/schema/tickets'
import { tellFormerAssignee } from './notices'
import {
  assignStep,
  holdUpStep,
  moveStep,
  repairTimeStep,
  type Actor,
  type Person,
  type Step
} from './steps'
import { follow } from './timeline'

const people = preparedForId('name_of_person', (db, id) =>
  db.select({ id: users.id, name: users.name }).from(users).where(eq(users.id, id))
)

export const personWithId = async (tx: Context, id: string): Promise<Person> =>
  onlyRow(await people(tx, id))

const recount = builtOnce((db) => {
  const parentId = sql.placeholder('parentId')
  return db
    .update(tickets)
    .set({ reportCount: sql`(select count(*) from tickets where parent_id = ${parentId})` })
    .where(eq(tickets.id, parentId))
    .returning({ ownerId: tickets.ownerId, assigneeId: tickets.assigneeId })
    .prepare('recount_reports')
})

export async function recountReports(tx: Context, parentId: string): Promise<void> {
  const { ownerId, assigneeId } = onlyRow(await recount(tx.db).execute({ parentId }))
  announce(tx, [ownerId, assigneeId], { topic: 'ticket', id: parentId })
}

export async function leaveGroup(tx: Context, { id, parentId }: TicketRow): Promise<void> {
  if (!parentId) return
  await updateRow(tx.db, tickets, id, { parentId: null })
  await recountReports(tx, parentId)
}

/** Brings a report that has just joined level with its group, one event for each difference. */
export async function catchUp(
  tx: Context,
  actor: Actor,
  joined: TicketRow,
  { assigneeId, status, waitingOn, waitingUntil, repairAt }: TicketRow
): Promise<void> {
  const now = tx.clock.now()
  const steps: Step[] = []
  if (assigneeId && assigneeId !== joined.assigneeId) {
    steps.push(assignStep(joined, await personWithId(tx, assigneeId), now))
    await tellFormerAssignee(tx, joined)
  }
  if (status === 'in_progress' && joined.status !== status) steps.push(moveStep(status, now))
  if (waitingOn !== joined.waitingOn || waitingUntil !== joined.waitingUntil) {
    steps.push(holdUpStep({ waitingOn, waitingUntil }))
  }
  if (repairAt?.getTime() !== joined.repairAt?.getTime()) steps.push(repairTimeStep(repairAt))

  let report = joined
  for (const step of steps) report = await follow(tx, actor, report, step)
}
