import { and, eq, inArray, sql, type SQL } from 'drizzle-orm'

import type { Role } from '@/contract/endpoint'
import { isForRole, obstacle, type TicketAction } from '@/contract/tickets/rules'

import type { Caller, Context } from '../../context'
import { builtOnce } from '../../db/database'
import { ticketBooks, tickets, type TicketRow } from '../../db/schema/tickets'
import { conflict, forbidden, found, notFound } from '../../errors'

export type Viewer = Pick<Caller<Role>, 'id' | 'role' | 'name' | 'ownerId'>

export function visibleTo({ id, role, ownerId }: Viewer): SQL {
  if (role === 'tenant') return eq(tickets.tenantId, id)
  if (role === 'owner') return eq(tickets.ownerId, id)
  return sql`${tickets.assigneeId} = ${id} and ${tickets.ownerId} = ${ownerId}`
}

const bookLock = builtOnce((db) =>
  db
    .insert(ticketBooks)
    .values({ ownerId: sql.placeholder('ownerId') })
    .onConflictDoUpdate({ target: ticketBooks.ownerId, set: { ownerId: sql`excluded.owner_id` } })
    .prepare('lock_ticket_book')
)

/**
 * Makes changes to one owner's tickets wait their turn until the transaction ends. Groups, counts
 * and numbers span many rows, and one lock cannot deadlock. Hold any assignee before taking it.
 */
export async function lockBook(tx: Context, ownerId: string): Promise<void> {
  await bookLock(tx.db).execute({ ownerId })
}

const select = (tx: Context, viewer: Viewer, ids: string[]): Promise<TicketRow[]> =>
  tx.db
    .select()
    .from(tickets)
    .where(and(inArray(tickets.id, ids), visibleTo(viewer)))
    .orderBy(tickets.number)

export const visibleTicket = async (tx: Context, viewer: Viewer, id: string): Promise<TicketRow> =>
  found(await select(tx, viewer, [id]))

/** The ticket as it stands once it is this transaction's turn. */
export async function lockTicket(tx: Context, viewer: Viewer, id: string): Promise<TicketRow> {
  const { ownerId } =
    viewer.role === 'tenant'
      ? await visibleTicket(tx, viewer, id)
      : { ownerId: viewer.ownerId ?? viewer.id }
  await lockBook(tx, ownerId)
  return visibleTicket(tx, viewer, id)
}

export async function lockTickets(tx: Context, owner: Viewer, ids: string[]): Promise<TicketRow[]> {
  await lockBook(tx, owner.id)
  const rows = await select(tx, owner, ids)
  if (rows.length < ids.length) throw notFound()
  return rows
}

export function insist(tx: Context, viewer: Viewer, action: TicketAction, ticket: TicketRow): void {
  if (!isForRole(action, viewer.role)) throw forbidden()
  const reason = obstacle(action, ticket, viewer.role, tx.clock.now())
  if (reason) throw conflict('ticket_state', `#${ticket.number}: ${reason}`)
}

export async function lockFor(
  tx: Context,
  viewer: Viewer,
  action: TicketAction,
  id: string
): Promise<TicketRow> {
  const ticket = await lockTicket(tx, viewer, id)
  insist(tx, viewer, action, ticket)
  return ticket
}
