import { and, eq, isNull } from 'drizzle-orm'

import type { Complaint, NewTicket, Verdict } from '@/contract/tickets/inputs'
import { groupName } from '@/contract/tickets/wording'
import { HOUR } from '@/contract/time'

import type { Context } from '../../context'
import { onlyRow, preparedForId } from '../../db/database'
import { properties } from '../../db/schema/properties'
import { ticketEvents, type TicketRow } from '../../db/schema/tickets'
import { conflict, notFound } from '../../errors'
import { spend, type RateLimit } from '../../rate-limits'
import { automaticAssignee } from '../staff'
import { insist, lockFor, lockTicket, visibleTicket, type Viewer } from './access'
import { openTicket, type Fault, type Sequel } from './opening'
import { staysOf } from './site-queries'
import { assignStep, type Person } from './steps'
import { groupOf } from './summaries'
import { record } from './timeline'

const NEW_TICKETS: RateLimit = {
  name: 'new-tickets',
  max: 300,
  window: HOUR,
  message: 'That is a lot of tickets at once. Try again in a while.'
}

const managedProperty = preparedForId('managed_property', (db, id) =>
  db
    .select({ ownerId: properties.ownerId, listed: properties.listed })
    .from(properties)
    .where(and(eq(properties.id, id), isNull(properties.archivedAt)))
)

const assignByRule = async (
  tx: Context,
  ticket: TicketRow,
  assignee?: Person
): Promise<TicketRow> =>
  assignee ? record(tx, null, ticket, assignStep(ticket, assignee, tx.clock.now())) : ticket

type Origin = Omit<Fault, 'category' | 'description' | 'urgency'>

async function ownersOrigin(tx: Context, owner: Viewer, sent: NewTicket): Promise<Origin> {
  const { propertyId, room, title } = sent
  const [property] = await managedProperty(tx, propertyId)
  if (property?.ownerId !== owner.id) throw notFound()
  return { ownerId: owner.id, propertyId, room, title }
}

async function tenantsOrigin(tx: Context, tenant: Viewer, sent: NewTicket): Promise<Origin> {
  const { propertyId, entryPermission, entryHours } = sent
  const stay = (await staysOf(tx, tenant.id)).find((each) => each.propertyId === propertyId)
  if (!stay) {
    const [property] = await managedProperty(tx, propertyId)
    if (!property?.listed) throw notFound()
    throw conflict('no_active_booking', 'You can report a fault only where your booking is active')
  }
  return {
    ownerId: stay.ownerId,
    propertyId,
    bookingId: stay.id,
    tenantId: tenant.id,
    room: sent.room === undefined ? stay.room : sent.room,
    entryPermission,
    entryFrom: entryHours?.from,
    entryTo: entryHours?.to
  }
}

export async function raiseTicket(tx: Context, user: Viewer, sent: NewTicket): Promise<TicketRow> {
  const { category, description, urgency, photos } = sent
  const origin = await (user.role === 'owner' ? ownersOrigin : tenantsOrigin)(tx, user, sent)
  await spend(tx, NEW_TICKETS, user.id)
  const assignee = await automaticAssignee(tx, origin.ownerId, category)
  const ticket = await openTicket(tx, user, { ...origin, category, description, urgency }, photos)
  return assignByRule(tx, ticket, assignee)
}

export async function rate(
  tx: Context,
  tenant: Viewer,
  id: string,
  { rating, note }: Verdict
): Promise<TicketRow> {
  const ticket = await lockFor(tx, tenant, 'rate', id)
  const changes = { rating }
  return record(tx, tenant, ticket, { kind: 'rated', changes, details: changes, note })
}

const openingOf = preparedForId('opening_of_ticket', (db, id) =>
  db
    .select({ photoIds: ticketEvents.photoIds, group: groupOf(id) })
    .from(ticketEvents)
    .where(and(eq(ticketEvents.ticketId, id), isNull(ticketEvents.fromStatus)))
)

async function sequelTo(tx: Context, ticket: TicketRow, note?: string | null): Promise<Sequel> {
  const { photoIds, group } = onlyRow(await openingOf(tx, ticket.id))
  const fault = group ? groupName(group) : ticket.description
  return { note, carriedPhotoIds: photoIds, notice: note ? `“${note}” · ${fault}` : fault }
}

/** Gives the id of the one linked ticket, however often it is asked for. */
export async function reopen(
  tx: Context,
  tenant: Viewer,
  id: string,
  { note, photos }: Complaint
): Promise<{ id: string }> {
  const { ownerId, propertyId, category } = await visibleTicket(tx, tenant, id)
  const assignee = await automaticAssignee(tx, ownerId, category)
  const ticket = await lockTicket(tx, tenant, id)
  if (ticket.followUpId) return { id: ticket.followUpId }
  insist(tx, tenant, 'sayNotFixed', ticket)
  if (!(await managedProperty(tx, propertyId)).length) {
    throw conflict('property_gone', 'The owner no longer manages this property here')
  }

  const { bookingId, tenantId, room, urgency, entryPermission, entryFrom, entryTo } = ticket
  const fault: Fault = {
    ...{ ownerId, propertyId, bookingId, tenantId, category, room, urgency },
    ...{ entryPermission, entryFrom, entryTo },
    description: ticket.description,
    followUpOfId: id
  }
  const followUp = await openTicket(tx, tenant, fault, photos, await sequelTo(tx, ticket, note))
  await record(tx, tenant, ticket, {
    kind: 'not_fixed',
    changes: { followUpId: followUp.id },
    note
  })
  return assignByRule(tx, followUp, assignee)
}
