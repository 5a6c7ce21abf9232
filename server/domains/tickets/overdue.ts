import { eq } from 'drizzle-orm'

import { isOverdue } from '@/contract/tickets/rules'

import { announce } from '../../announce'
import type { Context } from '../../context'
import { missedDueTimes, tickets, type TicketRow } from '../../db/schema/tickets'
import { job, schedule } from '../../jobs/job'
import { briefing, notify } from './notices'

export const flagOverdue = job<{ id: string }>('tickets.flag-overdue', async (tx, { id }) => {
  const [ticket] = await tx.db.select().from(tickets).where(eq(tickets.id, id))
  if (!ticket || ticket.parentId || !isOverdue(ticket, tx.clock.now())) return
  await notify(tx, ticket.ownerId, ticket, await briefing(tx, ticket, 'overdue', 'Overdue'))
  announce(tx, [ticket.ownerId, ticket.assigneeId], { topic: 'ticket', id })
})

/** One job a ticket, so the owner hears once for each due time that passes. */
export async function watchDueTime(tx: Context, { id, dueAt }: TicketRow): Promise<void> {
  if (dueAt > tx.clock.now()) await schedule(tx, flagOverdue, { id }, { at: dueAt, key: id })
}

/** For a ticket whose due time is about to move: one that has passed stays missed. */
export async function keepIfMissed(tx: Context, { id, ownerId, dueAt }: TicketRow): Promise<void> {
  if (dueAt >= tx.clock.now()) return
  await tx.db.insert(missedDueTimes).values({ ticketId: id, ownerId, dueAt }).onConflictDoNothing()
}
