import { eq, sql } from 'drizzle-orm'
import type { z } from 'zod'

import type { GroupedReport, ticket as ticketRecord } from '@/contract/tickets/records'
import { isOpen } from '@/contract/tickets/rules'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { properties } from '../../db/schema/properties'
import { tickets } from '../../db/schema/tickets'
import { found } from '../../errors'
import { sideOf, visibleAmong } from './access'
import { emergencyContactsAt, peopleOf } from './contact-queries'
import { historyOf } from './history-pages'
import { presentSummary, summaryFields } from './summaries'

export type TicketDetail = z.output<typeof ticketRecord>

const { address, area, city, postalCode, lat, lng } = properties
const { entryPermission, entryFrom, entryTo, waitingUntil, acknowledgedById, textedAt } = tickets

const detailFields = {
  ...summaryFields,
  ...{ entryPermission, entryFrom, entryTo, waitingUntil, acknowledgedById, textedAt },
  costs: { partsCost: tickets.partsCost, labourCost: tickets.labourCost },
  place: {
    address: sql<string>`concat_ws(', ', ${address}, ${area}, ${city} || ' ' || ${postalCode})`,
    lat,
    lng
  },
  parentTitle: sql<string | null>`(select title from tickets parent where id = tickets.parent_id)`,
  // A report goes by its group's timeline.
  isHandedOver: sql<boolean>`tickets.status = 'in_progress' and (
    select kind = 'reassigned' or details -> 'startedByAnother' is not null from ticket_events
    where ticket_id = coalesce(tickets.parent_id, tickets.id) and not private
      and (kind in ('status', 'reassigned') or actor_id = tickets.assignee_id)
    order by sequence desc limit 1) is true`
}

function reportsOf(ctx: Context, parentId: string): Promise<GroupedReport[]> {
  const { id, number, room, description, rating, waitingOn, followUpId } = tickets
  return ctx.db
    .select({
      id,
      number,
      room,
      description,
      rating,
      waitingOn,
      followUpId,
      tenantName: users.name
    })
    .from(tickets)
    .innerJoin(users, eq(users.id, tickets.tenantId))
    .where(eq(tickets.parentId, parentId))
    .orderBy(number)
}

export async function readTicket(ctx: Context, actor: Actor, id: string): Promise<TicketDetail> {
  const {
    costs,
    entryFrom: from,
    entryTo: to,
    ...row
  } = found(
    await ctx.db
      .select(detailFields)
      .from(tickets)
      .innerJoin(properties, eq(properties.id, tickets.propertyId))
      .where(visibleAmong(actor, [id]))
  )
  const side = sideOf(actor, row)
  const shared = {
    ...presentSummary(ctx, actor, row),
    ...(await historyOf(ctx, side, row)),
    entryHours: from && to ? { from, to } : null
  }
  if (side === 'tenant') {
    const isEmergency = row.urgency === 'emergency' && isOpen(row.status)
    return { ...shared, emergencyContacts: isEmergency ? await emergencyContactsAt(ctx, row) : [] }
  }

  const people = await peopleOf(ctx, row)
  // Staff need the tenant's number only while there is work to do.
  if (side === 'assignee' && !isOpen(row.status) && people.tenant) people.tenant.phone = null
  const reports = row.reportCount ? await reportsOf(ctx, id) : []
  return { ...shared, ...costs, people, reports, emergencyContacts: [] }
}
