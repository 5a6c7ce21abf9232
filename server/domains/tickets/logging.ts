import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm'

import type { NewTicket } from '@/contract/tickets/inputs'
import { isOpen } from '@/contract/tickets/rules'
import { dayOf } from '@/contract/time'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { ticketEvents, tickets } from '../../db/schema/tickets'
import { invalid } from '../../errors'
import { forgetNotices } from '../notifications'
import { lockListing } from '../properties'
import { isStaying, readResident, type ResidentRecord } from '../residents'
import { lockOwnerTickets } from './access'
import { sendBriefing } from './notices'
import { loadTickets, updateTickets, type LoadedTicket } from './queries'
import { announceTicket } from './timeline'

// A ticket that the team logs belongs to the stay, and so to whichever account has accepted it.
// One that a tenant writes belongs to its writer for good.

/** The listing stays locked, so that the resident cannot join or be unlinked unseen. */
export async function lockReporter(
  tx: Context,
  actor: Actor,
  residentId: string,
  { propertyId, title }: NewTicket
): Promise<ResidentRecord> {
  if (title) throw invalid('title', 'A resident’s ticket cannot have a title')
  await lockListing(tx, propertyId)
  const resident = await readResident(tx, actor, residentId)
  if (resident.propertyId !== propertyId) {
    throw invalid('residentId', `${resident.name} does not live at this property`)
  }
  if (!isStaying(resident, dayOf(tx.clock.now()))) {
    throw invalid('residentId', `${resident.name} has moved out`)
  }
  return resident
}

interface Link {
  resident: ResidentRecord
  userId: string
}

const loggedFor = ({ id }: ResidentRecord): SQL | undefined =>
  and(eq(tickets.bookingId, id), eq(tickets.isLogged, true))

async function setTenantOfLogged(
  tx: Context,
  resident: ResidentRecord,
  tenantId: string | null
): Promise<LoadedTicket[]> {
  await lockOwnerTickets(tx, resident.ownerId)
  return updateTickets(tx, loggedFor(resident), { tenantId, rating: null })
}

export async function giveLoggedTickets(tx: Context, { resident, userId }: Link): Promise<void> {
  for (const ticket of await setTenantOfLogged(tx, resident, userId)) {
    if (isOpen(ticket.status)) await sendBriefing(tx, [userId], 'ticket.logged', ticket)
    announceTicket(tx, ticket)
  }
}

/** So that nobody goes on calling a number that has been corrected or disowned. */
export async function announceNewContact(
  tx: Context,
  { resident }: Pick<Link, 'resident'>
): Promise<void> {
  const open = await loadTickets(tx, and(loggedFor(resident), isNull(tickets.closedAt)))
  for (const ticket of open) announceTicket(tx, ticket)
}

/** What this person said on them stays with the team, and never reaches whoever joins next. */
export async function takeBackLoggedTickets(
  tx: Context,
  { resident, userId }: Link
): Promise<void> {
  const logged = await setTenantOfLogged(tx, resident, null)
  const ids = logged.map(({ id }) => id)
  const isTheirs = and(inArray(ticketEvents.ticketId, ids), eq(ticketEvents.actorId, userId))
  await tx.db.update(ticketEvents).set({ private: true }).where(isTheirs)
  const reopened = tx.db
    .select({ id: ticketEvents.ticketId })
    .from(ticketEvents)
    .where(and(isTheirs, isNull(ticketEvents.fromStatus)))
  await tx.db.update(tickets).set({ coverPhotoId: null }).where(inArray(tickets.id, reopened))
  await forgetNotices(tx, { userIds: [userId], subjectIds: ids })
  for (const ticket of logged) announceTicket(tx, { ...ticket, tenantId: userId })
}
