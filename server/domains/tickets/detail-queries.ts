import { and, eq, sql } from 'drizzle-orm'
import type { z } from 'zod'

import type { TicketEvent, TicketPhoto, ticket as ticketRecord } from '@/contract/tickets/records'
import { isOpen } from '@/contract/tickets/rules'

import type { Context } from '../../context'
import { jsonOf } from '../../db/json'
import type { PhotoRow } from '../../db/schema/media'
import { properties } from '../../db/schema/properties'
import { tickets } from '../../db/schema/tickets'
import { found } from '../../errors'
import { presentPhoto } from '../media/urls'
import { builtForEachRole, viewerValues, type Viewer } from './access'
import { presentSummary, summaryFields, type StoredSummary } from './summaries'

export type TicketDetail = z.output<typeof ticketRecord>
type StoredEvent = TicketEvent & { photoIds: string[] }
type StoredPhoto = Pick<PhotoRow, 'id' | 'parentType' | 'width' | 'height' | 'order'>

const eventsColumn = (withPrivate: boolean) => sql<StoredEvent[]>`(
  select json_agg(event order by sequence) from (
    select id, sequence, ticket_id as "ticketId", kind, actor_id as "actorId",
      (select name from users where id = actor_id) as "actorName",
      from_status as "fromStatus", to_status as "toStatus", assignee_id as "assigneeId",
      (select name from users where id = ticket_events.assignee_id) as "assigneeName",
      note, private, photo_ids as "photoIds", details, at
    from ticket_events
    where ticket_id = tickets.id ${withPrivate ? sql`` : sql`and not private`}) event)`

const photosColumn = sql<StoredPhoto[] | null>`(
  select json_agg(photo) from (
    select id, parent_type as "parentType", width, height, "order"
    from photos where parent_id = tickets.id) photo)`

const contactColumn = (column: string) => sql`(
  select json_build_object('id', id, 'name', name, 'phone', phone)
  from users where id = tickets.${sql.raw(column)})`

/** For the owner and the assignee. It is never even read for a tenant. */
const teamColumn = sql<
  Required<Pick<TicketDetail, 'partsCost' | 'labourCost' | 'people' | 'reports'>>
>`
  json_build_object(
    'partsCost', tickets.parts_cost,
    'labourCost', tickets.labour_cost,
    'people', json_build_object(
      'owner', ${contactColumn('owner_id')},
      'tenant', ${contactColumn('tenant_id')},
      'assignee', ${contactColumn('assignee_id')}),
    'reports', (
      select coalesce(json_agg(report order by number), '[]') from (
        select id, number, room, description,
          (select name from users where id = child.tenant_id) as "tenantName"
        from tickets child where parent_id = tickets.id) report))`

const detail = builtForEachRole((db, isVisible, role) => {
  const { address, area, city, postalCode, lat, lng } = properties
  const { ownerId, entryPermission, entryFrom, entryTo, waitingUntil } = tickets
  return db
    .select({
      summary: jsonOf<StoredSummary>(summaryFields),
      ...{ ownerId, entryPermission, entryFrom, entryTo, waitingUntil },
      place: {
        address: sql<string>`concat_ws(', ', ${address}, ${area}, ${city} || ' ' || ${postalCode})`,
        lat,
        lng
      },
      parentTitle: sql<
        string | null
      >`(select title from tickets parent where id = tickets.parent_id)`,
      events: eventsColumn(role !== 'tenant'),
      photos: photosColumn,
      team: role === 'tenant' ? sql<null>`null` : teamColumn
    })
    .from(tickets)
    .innerJoin(properties, eq(properties.id, tickets.propertyId))
    .where(and(eq(tickets.id, sql.placeholder('id')), isVisible))
    .prepare(`ticket_for_${role}`)
})

function stageOf({ fromStatus, details }: StoredEvent, position: number): TicketPhoto['stage'] {
  if (!fromStatus) return 'fault'
  if (details.beforeCount === undefined) return 'progress'
  return position < details.beforeCount ? 'before' : 'after'
}

/** A photo shows only through an event that the viewer may see. */
const photosShownBy = (ctx: Context, events: StoredEvent[], stored: StoredPhoto[]): TicketPhoto[] =>
  events
    .flatMap((event) =>
      event.photoIds.flatMap((photoId, position) => {
        const row = stored.find(({ id }) => id === photoId)
        const place = { eventId: event.id, stage: stageOf(event, position) }
        return row ? [{ ...presentPhoto(ctx, row), ...place }] : []
      })
    )
    .map((photo, order) => ({ ...photo, order }))

export async function readTicket(ctx: Context, viewer: Viewer, id: string): Promise<TicketDetail> {
  const {
    summary,
    events,
    photos,
    team,
    entryFrom: from,
    entryTo: to,
    ...row
  } = found(await detail(ctx.db, viewer).execute({ id, ...viewerValues(viewer) }))
  // Staff need the tenant's number only while there is work to do.
  if (viewer.role === 'staff' && !isOpen(summary.status) && team?.people.tenant) {
    team.people.tenant.phone = null
  }
  return {
    ...row,
    ...presentSummary(ctx, viewer.role, summary),
    ...team,
    entryHours: from && to ? { from, to } : null,
    events: events.map((event) => ({ ...event, at: new Date(event.at) })),
    photos: photosShownBy(ctx, events, photos ?? [])
  }
}
