import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm'

import { isForSide, whyNot, type TicketAction } from '@/contract/tickets/rules'
import type { TicketSide } from '@/contract/tickets/terms'

import { isManagedBy, managedBy, type Actor } from '../../actor'
import type { Context } from '../../context'
import { ticketCounters, tickets, type TicketRow } from '../../db/schema/tickets'
import { conflict, forbidden, found, notFound } from '../../errors'
import { loadTickets, type LoadedTicket } from './queries'

/** The tickets of the properties that the actor owns or manages. */
export const runBy = (actor: Actor): SQL => managedBy(actor, tickets.ownerId, tickets.propertyId)

/** The access filter. */
export function visibleTo(actor: Actor): SQL {
  if (!actor.ownerId) return eq(tickets.tenantId, actor.id)
  const isAssigned = and(eq(tickets.ownerId, actor.ownerId), eq(tickets.assigneeId, actor.id))
  if (actor.link) return sql`${and(isAssigned, eq(tickets.id, actor.link.subjectId))}`
  return sql`${or(runBy(actor), isAssigned)}`
}

/** For a ticket that the actor can see. */
export function sideOf(
  actor: Actor,
  ticket: Pick<TicketRow, 'ownerId' | 'propertyId' | 'assigneeId'>
): TicketSide {
  if (isManagedBy(actor, ticket)) return 'team'
  return ticket.assigneeId === actor.id ? 'assignee' : 'tenant'
}

/** `is true` keeps the planner on the ids' index, since the owner's can hold any number of rows. */
export const visibleAmong = (actor: Actor, ids: string[]): SQL =>
  sql`${inArray(tickets.id, ids)} and (${visibleTo(actor)}) is true`

export const visibleTickets = (
  ctx: Context,
  actor: Actor,
  ids: string[]
): Promise<LoadedTicket[]> => loadTickets(ctx, visibleAmong(actor, ids))

export const visibleTicket = async (
  ctx: Context,
  actor: Actor,
  id: string
): Promise<LoadedTicket> => found(await visibleTickets(ctx, actor, [id]))

/**
 * Makes changes to one owner's tickets wait their turn until the transaction ends. Groups, counts
 * and numbers span many rows, and one lock cannot deadlock. Hold any assignee before taking it.
 */
export async function lockOwnerTickets(tx: Context, ownerId: string): Promise<void> {
  await tx.db
    .insert(ticketCounters)
    .values({ ownerId })
    .onConflictDoUpdate({ target: ticketCounters.ownerId, set: { ownerId } })
}

async function ownerOf(tx: Context, actor: Actor, ids: string[]): Promise<string> {
  if (actor.ownerId) return actor.ownerId
  const { ownerId } = tickets
  return found(await tx.db.select({ ownerId }).from(tickets).where(visibleAmong(actor, ids)))
    .ownerId
}

/** Tickets of one owner, as they stand once it is this transaction's turn. */
export async function lockTickets(
  tx: Context,
  actor: Actor,
  ids: string[]
): Promise<LoadedTicket[]> {
  await lockOwnerTickets(tx, await ownerOf(tx, actor, ids))
  const rows = await visibleTickets(tx, actor, ids)
  if (rows.length < ids.length) throw notFound()
  return rows
}

export const lockTicket = async (tx: Context, actor: Actor, id: string): Promise<LoadedTicket> =>
  found(await lockTickets(tx, actor, [id]))

export function assertAllowed(
  tx: Context,
  actor: Actor,
  action: TicketAction,
  ticket: LoadedTicket
): void {
  const side = sideOf(actor, ticket)
  if (!isForSide(action, side)) throw forbidden()
  const reason = whyNot(action, side, ticket, tx.clock.now())
  if (reason) throw conflict('ticket_state', `#${ticket.number}: ${reason}`)
}

export async function lockFor(
  tx: Context,
  actor: Actor,
  action: TicketAction,
  id: string
): Promise<LoadedTicket> {
  const ticket = await lockTicket(tx, actor, id)
  assertAllowed(tx, actor, action, ticket)
  return ticket
}
