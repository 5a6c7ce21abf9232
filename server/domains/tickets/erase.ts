import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm'

import { ticketLink } from '@/contract/tickets/wording'

import type { Context } from '../../context'
import { preparedForId } from '../../db/database'
import type { UserRow } from '../../db/schema/accounts'
import { ticketEvents, tickets } from '../../db/schema/tickets'
import { forgetNotifications } from '../notifications'
import { lockBook } from './access'
import { leaveGroup } from './groups'
import { passTicketsToOwner } from './hand-over'
import { moveStep } from './steps'
import { record } from './timeline'

const ERASED = 'Removed with the account that wrote it'

const person = sql.placeholder('id')
const isTheirs = or(eq(tickets.tenantId, person), eq(tickets.ownerId, person))

const booksOf = preparedForId('ticket_books_of_person', (db) =>
  db
    .selectDistinct({ ownerId: tickets.ownerId })
    .from(tickets)
    .where(isTheirs)
    .orderBy(tickets.ownerId)
)

/** The tickets that bear this person's name or words, with everyone who was ever told of each. */
const ticketsNaming = preparedForId('tickets_naming_person', (db) =>
  db
    .select({
      id: tickets.id,
      people: sql<(string | null)[]>`array[owner_id, tenant_id] || array(
        select distinct assignee_id from ticket_events where ticket_id = tickets.id)`
    })
    .from(tickets).where(sql`${tickets.id} = any(array(
      select ticket_id from ticket_events where actor_id = ${person} or assignee_id = ${person}))`)
)

const blankNotes = preparedForId('blank_ticket_notes', (db) =>
  db.update(ticketEvents).set({ note: null, photoIds: [] }).where(eq(ticketEvents.actorId, person))
)

const isReportedByThem = or(
  eq(tickets.tenantId, person),
  and(eq(tickets.ownerId, person), isNull(tickets.tenantId))
)

const blankEditedRooms = preparedForId('blank_edited_rooms', (db) => {
  const theirs = db.select({ id: tickets.id }).from(tickets).where(isReportedByThem)
  return db
    .update(ticketEvents)
    .set({ details: sql`${ticketEvents.details} - 'room'` })
    .where(and(eq(ticketEvents.kind, 'edited'), inArray(ticketEvents.ticketId, theirs)))
})

const blankReports = preparedForId('blank_ticket_reports', (db) =>
  db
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
    .where(isReportedByThem)
)

const openTicketsOf = preparedForId('open_tickets_of_person', (db) =>
  db
    .select()
    .from(tickets)
    .where(and(isTheirs, isNull(tickets.closedAt)))
)

/** Removes this person's words from tickets, and cancels or hands over what they leave open. */
export async function eraseTickets(tx: Context, user: UserRow): Promise<void> {
  for (const book of await booksOf(tx, user.id)) await lockBook(tx, book.ownerId)
  if (user.ownerId) await lockBook(tx, user.ownerId)

  const [named] = await Promise.all([
    ticketsNaming(tx, user.id),
    blankNotes(tx, user.id),
    blankEditedRooms(tx, user.id),
    blankReports(tx, user.id)
  ])
  await forgetNotifications(
    tx,
    named.flatMap(({ people }) => people),
    named.map(({ id }) => ticketLink(id))
  )

  if (user.ownerId) await passTicketsToOwner(tx, user.ownerId, user.id)
  for (const ticket of await openTicketsOf(tx, user.id)) {
    const isOwner = ticket.ownerId === user.id
    // An owner's grouped reports are cancelled with the ticket that they follow.
    if (isOwner && ticket.parentId) continue
    const reason = `The ${isOwner ? 'owner' : 'tenant'} closed their account`
    const cancelled = await record(tx, null, ticket, moveStep('cancelled', tx.clock.now(), reason))
    await leaveGroup(tx, null, cancelled)
  }
}
