import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core'
import map from 'lodash/map'

import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { tickets, type TicketRow } from '../../db/schema/tickets'
import { wholeRow } from '../../db/tuned'
import { managerIds } from './contacts'

// None of these checks access.

/** With all that telling people of a step needs. */
export interface LoadedTicket extends TicketRow {
  managerIds: string[]
  propertyTitle: string
}

export const propertyTitle = sql<string>`(select title from properties where id = tickets.property_id)`

/** A report goes by its group's worker. */
export const isTurnedDown = sql<boolean>`(case when tickets.parent_id is null then tickets.job_state
  else (select job_state from tickets parent where id = tickets.parent_id) end = 'turned_down') is true`

export const loaded = {
  ticket: wholeRow({ ...getTableColumns(tickets), managerIds, propertyTitle })
}

export const teamOf = (ticket: LoadedTicket): string[] => [ticket.ownerId, ...ticket.managerIds]

export const loadTickets = async (ctx: Context, where: SQL | undefined): Promise<LoadedTicket[]> =>
  map(await ctx.db.select(loaded).from(tickets).where(where).orderBy(tickets.number), 'ticket')

export const ticketWithId = async (ctx: Context, id: string): Promise<LoadedTicket> =>
  onlyRow(await loadTickets(ctx, eq(tickets.id, id)))

export const reportsUnder = (ctx: Context, parentId: string): Promise<LoadedTicket[]> =>
  loadTickets(ctx, eq(tickets.parentId, parentId))

/** With the owner's tickets locked, so that the row need not be read again. */
export async function updateTicket(
  tx: Context,
  ticket: LoadedTicket,
  changes: Partial<TicketRow>
): Promise<LoadedTicket> {
  await tx.db.update(tickets).set(changes).where(eq(tickets.id, ticket.id))
  return { ...ticket, ...changes }
}

/** Gives the tickets as they then are. */
export const updateTickets = async (
  tx: Context,
  where: SQL | undefined,
  changes: PgUpdateSetSource<typeof tickets>
): Promise<LoadedTicket[]> =>
  map(await tx.db.update(tickets).set(changes).where(where).returning(loaded), 'ticket')
