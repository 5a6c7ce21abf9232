import { and, sql, type SQL } from 'drizzle-orm'

import type { Role } from '@/contract/endpoint'
import { isForRole, obstacle, type TicketAction } from '@/contract/tickets/rules'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { builtOnce, keyIsAmong, type Db } from '../../db/database'
import { ticketBooks, tickets, type TicketRow } from '../../db/schema/tickets'
import { conflict, forbidden, found, notFound } from '../../errors'

export type Viewer = Pick<Actor<Role>, 'id' | 'role' | 'name' | 'ownerId'>

/** The access filter. Run its query with `viewerValues`. */
export function visibility(role: Role): SQL {
  const [id, employerId] = [sql.placeholder('viewerId'), sql.placeholder('employerId')]
  if (role === 'tenant') return sql`${tickets.tenantId} = ${id}`
  if (role === 'owner') return sql`${tickets.ownerId} = ${id}`
  return sql`${tickets.assigneeId} = ${id} and ${tickets.ownerId} = ${employerId}`
}

/** `builtOnce` for a query that holds the access filter. */
export function builtForEachRole<Query>(
  build: (db: Db, isVisible: SQL, role: Role) => Query
): (db: Db, viewer: Viewer) => Query {
  const builtFor = (role: Role) => builtOnce((db) => build(db, visibility(role), role))
  const queries = { tenant: builtFor('tenant'), owner: builtFor('owner'), staff: builtFor('staff') }
  return (db, { role }) => queries[role](db)
}

export const viewerValues = ({ id, ownerId }: Viewer): Record<string, string | null> => ({
  viewerId: id,
  employerId: ownerId
})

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

const isAskedFor = (isVisible: SQL): SQL => keyIsAmong(tickets.id, 'ids', isVisible)

const visible = builtForEachRole((db, isVisible, role) =>
  db.select().from(tickets).where(isAskedFor(isVisible)).prepare(`tickets_for_${role}`)
)

export const visibleTicket = async (tx: Context, viewer: Viewer, id: string): Promise<TicketRow> =>
  found(await visible(tx.db, viewer).execute({ ids: [id], ...viewerValues(viewer) }))

// The subquery waits for the book. Locking the rows then reads them, and checks access, afresh.
const visibleOnceLocked = builtForEachRole((db, isVisible, role) => {
  const isTheirTurn = sql`exists (
    select from ticket_books
    where owner_id = (select owner_id from tickets where ${isAskedFor(isVisible)} limit 1)
    for no key update)`
  return db
    .select()
    .from(tickets)
    .where(and(isAskedFor(isVisible), isTheirTurn))
    .orderBy(tickets.number)
    .for('no key update')
    .prepare(`lock_tickets_for_${role}`)
})

/** Tickets of one owner, as they stand once it is this transaction's turn. */
export async function lockTickets(
  tx: Context,
  viewer: Viewer,
  ids: string[]
): Promise<TicketRow[]> {
  const rows = await visibleOnceLocked(tx.db, viewer).execute({ ids, ...viewerValues(viewer) })
  if (rows.length < ids.length) throw notFound()
  return rows
}

export const lockTicket = async (tx: Context, viewer: Viewer, id: string): Promise<TicketRow> =>
  found(await lockTickets(tx, viewer, [id]))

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
