import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm'
import type { z } from 'zod'

import type { ticket as ticketRecord, TicketPhoto } from '@/contract/tickets/records'

import type { Context } from '../../context'
import { builtOnce, onlyRow } from '../../db/database'
import { users } from '../../db/schema/accounts'
import type { PhotoRow } from '../../db/schema/media'
import { properties } from '../../db/schema/properties'
import { ticketEvents, tickets, type TicketEventRow, type TicketRow } from '../../db/schema/tickets'
import { found } from '../../errors'
import { photosOf } from '../media/service'
import { presentPhoto } from '../media/urls'
import { visibleTo, type Viewer } from './access'
import { presentSummary, summaryColumns } from './summaries'

export type TicketDetail = z.output<typeof ticketRecord>
type TeamPart = Pick<TicketDetail, 'partsCost' | 'labourCost' | 'people' | 'reports'>

const eventsOf = builtOnce((db) =>
  db
    .select({
      ...getTableColumns(ticketEvents),
      actorName: sql<string | null>`(select name from users where id = ticket_events.actor_id)`,
      assigneeName: sql<
        string | null
      >`(select name from users where id = ticket_events.assignee_id)`
    })
    .from(ticketEvents)
    .where(eq(ticketEvents.ticketId, sql.placeholder('id')))
    .orderBy(ticketEvents.sequence)
    .prepare('events_of_ticket')
)

function stageOf({ fromStatus, details }: TicketEventRow, position: number): TicketPhoto['stage'] {
  if (!fromStatus) return 'fault'
  if (details.beforeCount === undefined) return 'progress'
  return position < details.beforeCount ? 'before' : 'after'
}

/** A photo shows only through an event that the viewer may see. */
const photosShownBy = (ctx: Context, events: TicketEventRow[], stored: PhotoRow[]): TicketPhoto[] =>
  events
    .flatMap((event) =>
      event.photoIds.flatMap((photoId, position) => {
        const row = stored.find(({ id }) => id === photoId)
        const place = { eventId: event.id, stage: stageOf(event, position) }
        return row ? [{ ...presentPhoto(ctx, row), ...place }] : []
      })
    )
    .map((photo, order) => ({ ...photo, order }))

function reportsOf(ctx: Context, parentId: string): Promise<TeamPart['reports']> {
  const { id, number, room, description } = tickets
  return ctx.db
    .select({ id, number, room, description, tenantName: users.name })
    .from(tickets)
    .innerJoin(users, eq(users.id, tickets.tenantId))
    .where(eq(tickets.parentId, parentId))
    .orderBy(number)
}

async function teamPart(ctx: Context, viewer: Viewer, ticket: TicketRow): Promise<TeamPart> {
  const { ownerId, tenantId, assigneeId, partsCost, labourCost } = ticket
  const people = await ctx.db
    .select({ id: users.id, name: users.name, phone: users.phone })
    .from(users)
    .where(inArray(users.id, [ownerId, tenantId ?? ownerId, assigneeId ?? ownerId]))
  const person = (id: string | null) => people.find((each) => each.id === id) ?? null
  const tenant = person(tenantId)
  // Staff need the tenant's number only while there is work to do.
  const hidesPhone = viewer.role === 'staff' && ticket.closedAt !== null
  return {
    partsCost,
    labourCost,
    people: {
      owner: onlyRow(people.filter(({ id }) => id === ownerId)),
      tenant: tenant && hidesPhone ? { ...tenant, phone: null } : tenant,
      assignee: person(assigneeId)
    },
    reports: ticket.reportCount ? await reportsOf(ctx, ticket.id) : []
  }
}

export async function readTicket(ctx: Context, viewer: Viewer, id: string): Promise<TicketDetail> {
  const { address, area, city, postalCode, lat, lng } = properties
  const { place, parentTitle, ...row } = found(
    await ctx.db
      .select({
        ...getTableColumns(tickets),
        ...summaryColumns,
        place: {
          address: sql<string>`concat_ws(', ', ${address}, ${area}, ${city} || ' ' || ${postalCode})`,
          lat,
          lng
        },
        parentTitle: sql<
          string | null
        >`(select title from tickets parent where id = tickets.parent_id)`
      })
      .from(tickets)
      .innerJoin(properties, eq(properties.id, tickets.propertyId))
      .where(and(eq(tickets.id, id), visibleTo(viewer)))
  )
  const isTenant = viewer.role === 'tenant'
  const events = (await eventsOf(ctx.db).execute({ id })).filter(
    (event) => !(isTenant && event.private)
  )
  const hasPhotos = events.some(({ photoIds }) => photoIds.length)
  const { partsCost, labourCost, ...shared } = row
  const { entryFrom: from, entryTo: to } = row

  return {
    ...presentSummary(ctx, viewer.role, shared),
    ownerId: row.ownerId,
    place,
    entryPermission: row.entryPermission,
    entryHours: from && to ? { from, to } : null,
    waitingUntil: row.waitingUntil,
    parentTitle,
    events,
    photos: hasPhotos ? photosShownBy(ctx, events, await photosOf(ctx, id)) : [],
    ...(!isTenant && (await teamPart(ctx, viewer, { ...shared, partsCost, labourCost })))
  }
}
