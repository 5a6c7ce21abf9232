import { isOverdue } from '@/contract/tickets/rules'

import { announce } from '../../announce'
import type { Context } from '../../context'
import { missedDueTimes, type TicketRow } from '../../db/schema/tickets'
import { job, schedule } from '../../jobs/job'
import { sendBriefing } from './notices'
import { ticketWithId } from './queries'
import { teamOf } from './timeline'

export const flagOverdue = job<{ id: string }>('tickets.flag-overdue', async (tx, { id }) => {
  const ticket = await ticketWithId(tx, id)
  if (ticket.parentId || !isOverdue(ticket, tx.clock.now())) return
  const team = await teamOf(tx, ticket)
  await sendBriefing(tx, team, 'ticket.overdue', ticket)
  announce(tx, [...team, ticket.assigneeId], { topic: 'ticket', id })
})

/** One job a ticket, so the team hears once for each due time that passes. */
export async function watchDueTime(tx: Context, { id, dueAt }: TicketRow): Promise<void> {
  if (dueAt > tx.clock.now()) await schedule(tx, flagOverdue, { id }, { at: dueAt, key: id })
}

/** For a ticket whose due time is about to move: one that has passed stays missed. */
export async function keepIfMissed(tx: Context, { id, ownerId, dueAt }: TicketRow): Promise<void> {
  if (dueAt >= tx.clock.now()) return
  await tx.db.insert(missedDueTimes).values({ ticketId: id, ownerId, dueAt }).onConflictDoNothing()
}
