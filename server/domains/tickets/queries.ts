import { eq } from 'drizzle-orm'

import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { properties } from '../../db/schema/properties'
import { tickets, type TicketRow } from '../../db/schema/tickets'

// None of these checks access.

export const ticketWithId = async (ctx: Context, id: string): Promise<TicketRow> =>
  onlyRow(await ctx.db.select().from(tickets).where(eq(tickets.id, id)))

export const reportsUnder = (ctx: Context, parentId: string): Promise<TicketRow[]> =>
  ctx.db.select().from(tickets).where(eq(tickets.parentId, parentId)).orderBy(tickets.number)

/** With the owner's tickets locked, so that the row need not be read again. */
export async function updateTicket(
  tx: Context,
  ticket: TicketRow,
  changes: Partial<TicketRow>
): Promise<TicketRow> {
  await tx.db.update(tickets).set(changes).where(eq(tickets.id, ticket.id))
  return { ...ticket, ...changes }
}

export async function titleOfProperty(ctx: Context, id: string): Promise<string> {
  const { title } = properties
  return onlyRow(await ctx.db.select({ title }).from(properties).where(eq(properties.id, id))).title
}
