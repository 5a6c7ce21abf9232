import { and, eq, isNull, sql } from 'drizzle-orm'

import type { Complaint, NewTicket, Verdict } from '@/contract/tickets/inputs'
import { groupName } from '@/contract/tickets/wording'
import { HOUR } from '@/contract/time'

import { isManagedBy, type Actor } from '../../actor'
import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import type { BookingRow } from '../../db/schema/bookings'
import { properties } from '../../db/schema/properties'
import { ticketEvents } from '../../db/schema/tickets'
import { conflict, invalid, notFound } from '../../errors'
import { consumeRateLimit, type RateLimit } from '../../rate-limits'
import { automaticAssignee } from '../staff'
import { assertAllowed, lockFor, lockTicket, visibleTicket } from './access'
import { copiedOnReopening } from './columns'
import { lockReporter } from './logging'
import { openTicket, type Fault, type FollowUp } from './opening'
import { type LoadedTicket } from './queries'
import { staysOf } from './site-queries'
import { assignStep, type Person } from './steps'
import { groupOf } from './summaries'
import { applyStep } from './timeline'

const NEW_TICKETS: RateLimit = {
  name: 'new-tickets',
  max: 300,
  window: HOUR,
  message: 'That is a lot of tickets at once. Try again in a while.'
}

const currentProperty = (tx: Context, id: string) =>
  tx.db
    .select({ ownerId: properties.ownerId, listed: properties.listed })
    .from(properties)
    .where(and(eq(properties.id, id), isNull(properties.archivedAt)))

export const assignByRule = async (
  tx: Context,
  ticket: LoadedTicket,
  assignee?: Person
): Promise<LoadedTicket> =>
  assignee ? applyStep(tx, null, ticket, assignStep(ticket, assignee, tx.clock.now())) : ticket

type Origin = Omit<Fault, 'category' | 'description' | 'urgency'>

function originIn(
  stay: Pick<BookingRow, 'id' | 'ownerId' | 'propertyId' | 'tenantId' | 'room'>,
  { room = stay.room, entryPermission, entryHours }: NewTicket
): Origin {
  const { id: bookingId, ownerId, propertyId, tenantId } = stay
  const entry = { entryPermission, entryFrom: entryHours?.from, entryTo: entryHours?.to }
  return { ownerId, propertyId, bookingId, tenantId, room, ...entry }
}

async function teamsOrigin(tx: Context, actor: Actor, sent: NewTicket): Promise<Origin> {
  const { propertyId, residentId, room, title } = sent
  const [property] = await currentProperty(tx, propertyId)
  if (!property || !isManagedBy(actor, { ...property, propertyId })) throw notFound()
  if (!residentId) return { ownerId: property.ownerId, propertyId, room, title }
  return { ...originIn(await lockReporter(tx, actor, residentId, sent), sent), isLogged: true }
}

async function tenantsOrigin(tx: Context, actor: Actor, sent: NewTicket): Promise<Origin> {
  const { propertyId, residentId } = sent
  if (residentId)
    throw invalid('residentId', 'Only the owner or a manager can report for a resident')
  const stay = (await staysOf(tx, actor.id)).find((each) => each.propertyId === propertyId)
  if (!stay) {
    const [property] = await currentProperty(tx, propertyId)
    if (!property?.listed) throw notFound()
    throw conflict('no_active_booking', 'You can report a fault only where your booking is active')
  }
  return originIn({ ...stay, tenantId: actor.id }, sent)
}

export async function raiseTicket(
  tx: Context,
  actor: Actor,
  sent: NewTicket
): Promise<LoadedTicket> {
  const { category, description, urgency, photos } = sent
  const origin = await (actor.ownerId ? teamsOrigin : tenantsOrigin)(tx, actor, sent)
  await consumeRateLimit(tx, NEW_TICKETS, actor.id)
  const assignee = await automaticAssignee(tx, origin.ownerId, category)
  const ticket = await openTicket(tx, actor, { ...origin, category, description, urgency }, photos)
  return assignByRule(tx, ticket, assignee)
}

export async function rate(
  tx: Context,
  actor: Actor,
  id: string,
  { rating, note }: Verdict
): Promise<LoadedTicket> {
  const ticket = await lockFor(tx, actor, 'rate', id)
  const changes = { rating }
  return applyStep(tx, actor, ticket, { kind: 'rated', changes, details: changes, note })
}

async function followUpTo(
  tx: Context,
  ticket: LoadedTicket,
  complaint: string | null
): Promise<FollowUp> {
  const { photoIds, group } = onlyRow(
    await tx.db
      .select({ photoIds: ticketEvents.photoIds, group: groupOf(sql`${ticket.id}`) })
      .from(ticketEvents)
      .where(and(eq(ticketEvents.ticketId, ticket.id), isNull(ticketEvents.fromStatus)))
  )
  return {
    complaint,
    carriedPhotoIds: photoIds,
    fault: group ? groupName(group) : ticket.description
  }
}

/** Gives the id of the one linked ticket, however often it is asked for. */
export async function reopen(
  tx: Context,
  actor: Actor,
  id: string,
  { note, photos }: Complaint
): Promise<{ id: string }> {
  const { ownerId, propertyId, category } = await visibleTicket(tx, actor, id)
  const assignee = await automaticAssignee(tx, ownerId, category)
  const ticket = await lockTicket(tx, actor, id)
  if (ticket.followUpId) return { id: ticket.followUpId }
  assertAllowed(tx, actor, 'sayNotFixed', ticket)
  if (!(await currentProperty(tx, propertyId)).length) {
    throw conflict('property_gone', 'The owner no longer manages this property here')
  }

  const fault = { ...copiedOnReopening(ticket), followUpOfId: id }
  const followUp = await openTicket(
    tx,
    actor,
    fault,
    photos,
    await followUpTo(tx, ticket, note ?? null)
  )
  await applyStep(tx, actor, ticket, {
    kind: 'not_fixed',
    changes: { followUpId: followUp.id },
    note
  })
  return assignByRule(tx, followUp, assignee)
}
