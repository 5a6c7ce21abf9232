import { isOverdue } from '@/contract/tickets/rules'

import { announce } from '../../announce'
import type { Context } from '../../context'
import { missedDueTimes } from '../../db/schema/tickets'
import { job, schedule } from '../../jobs/job'
import { sendBriefing } from './notices'
import { teamOf, ticketWithId, type LoadedTicket } from './queries'

export const flagOverdue = job<{ id: string }>('tickets.flag-overdue', async (tx, { id }) => {
  const ticket = await ticketWithId(tx, id)
  if (ticket.parentId || !isOverdue(ticket, tx.clock.now())) return
  await sendBriefing(tx, teamOf(ticket), 'ticket.overdue', ticket)
  announce(tx, [...teamOf(ticket), ticket.assigneeId], { topic: 'ticket', id })
})

/** One job a ticket, so the team hears once for each due time that passes. */
export async function watchDueTime(tx: Context, { id, dueAt }: LoadedTicket): Promise<void> {
  if (dueAt > tx.clock.now()) await schedule(tx, flagOverdue, { id }, { at: dueAt, key: id })
}

/** For a ticket whose due time is about to move: one that has passed stays missed. */
export async function keepIfMissed(
  tx: Context,
  { id, ownerId, dueAt }: LoadedTicket
): Promise<void> {
  if (dueAt >= tx.clock.now()) return
  await tx.db.insert(missedDueTimes).values({ ticketId: id, ownerId, dueAt }).onConflictDoNothing()
}
