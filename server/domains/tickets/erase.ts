import { and, eq, isNull, or, sql } from 'drizzle-orm'

import { ticketLink } from '@/contract/tickets/wording'

import type { Context } from '../../context'
import type { UserRow } from '../../db/schema/accounts'
import { ticketEvents, tickets } from '../../db/schema/tickets'
import { forgetNotifications } from '../erasure/notifications'
import { lockBook } from './access'
import { leaveGroup } from './groups'
import { passTicketsToOwner } from './hand-over'
import { moveStep } from './steps'
import { record } from './timeline'

const ERASED = 'Removed with the account that wrote it'

/** Everyone who was ever told of a ticket that bears this person's name or words. */
async function forgetWhatWasSaid(tx: Context, userId: string): Promise<void> {
  const { rows } = await tx.db.execute<{ id: string; people: (string | null)[] }>(sql`
    select ticket.id, array[ticket.owner_id, ticket.tenant_id] || array_agg(distinct event.assignee_id) as people
    from tickets ticket join ticket_events event on event.ticket_id = ticket.id
    where ticket.id in (
      select ticket_id from ticket_events where actor_id = ${userId}
      union select ticket_id from ticket_events where assignee_id = ${userId})
    group by ticket.id`)
  const links = rows.map(({ id }) => ticketLink(id))
  await forgetNotifications(
    tx,
    rows.flatMap(({ people }) => people),
    links
  )
}

/** Removes this person's words from tickets, and cancels or hands over what they leave open. */
export async function eraseTickets(tx: Context, user: UserRow): Promise<void> {
  const theirs = or(eq(tickets.tenantId, user.id), eq(tickets.ownerId, user.id))
  const wroteIt = or(
    eq(tickets.tenantId, user.id),
    and(eq(tickets.ownerId, user.id), isNull(tickets.tenantId))
  )
  const { ownerId } = tickets
  const books = await tx.db.selectDistinct({ ownerId }).from(tickets).where(theirs).orderBy(ownerId)
  for (const book of books) await lockBook(tx, book.ownerId)
  if (user.ownerId) await lockBook(tx, user.ownerId)

  await forgetWhatWasSaid(tx, user.id)
  await tx.db
    .update(ticketEvents)
    .set({ note: null, photoIds: [] })
    .where(eq(ticketEvents.actorId, user.id))
  await tx.db
    .update(tickets)
    .set({
      description: ERASED,
      title: null,
      room: null,
      entryPermission: null,
      entryFrom: null,
      entryTo: null,
      coverPhotoId: null
    })
    .where(wroteIt)

  if (user.ownerId) await passTicketsToOwner(tx, user.ownerId, user.id)
  for (const ticket of await tx.db
    .select()
    .from(tickets)
    .where(and(theirs, isNull(tickets.closedAt)))) {
    const isOwner = ticket.ownerId === user.id
    // An owner's grouped reports are cancelled with the ticket that they follow.
    if (isOwner && ticket.parentId) continue
    const reason = `The ${isOwner ? 'owner' : 'tenant'} closed their account`
    await leaveGroup(
      tx,
      await record(tx, null, ticket, moveStep('cancelled', tx.clock.now(), reason))
    )
  }
}
