import { and, desc, eq, getTableColumns, lt, notInArray, sql, type SQL } from 'drizzle-orm'

import type { TicketPhoto } from '@/contract/tickets/records'
import { MAX_WHOLE_TIMELINE } from '@/contract/tickets/rules'
import { quoteEventKinds, type TicketSide } from '@/contract/tickets/terms'
import type { Instant } from '@/contract/time'

import type { Context } from '../../context'
import type { PhotoRow } from '../../db/schema/media'
import { ticketEvents, tickets, type TicketEventRow } from '../../db/schema/tickets'
import { jsonListOf } from '../../db/tuned'
import { presentPhoto } from '../media'
import { nameOf } from './contacts'

// The caller has checked access to the ticket. A photo shows only through an event.

const { sequence, ticketId } = ticketEvents

type StoredPhoto = Pick<PhotoRow, 'id' | 'parentType' | 'width' | 'height' | 'order'>

export const eventFields = {
  ...getTableColumns(ticketEvents),
  actorName: nameOf('ticket_events.actor_id'),
  assigneeName: nameOf('ticket_events.assignee_id'),
  photos: sql<StoredPhoto[] | null>`case when cardinality(ticket_events.photo_ids) > 0 then (
    select json_agg(photo) from (
      select id, parent_type as "parentType", width, height, "order"
      from photos where id = any(ticket_events.photo_ids)) photo) end`
}

export interface StoredEvent extends TicketEventRow {
  actorName: string | null
  assigneeName: string | null
  photos: StoredPhoto[] | null
}
export type StoredLinkedEvent = StoredEvent & { ticketNumber: number; room: string | null }

const isReadable = (byTenant: boolean): SQL | undefined =>
  byTenant ? sql`not ${ticketEvents.private}` : undefined

/** The outer query's ticket's events, newest first, with one more than a whole timeline has. */
export const latestEvents = (forTenant: boolean) =>
  jsonListOf(
    eventFields,
    sql`from ${ticketEvents} where ${and(eq(ticketId, tickets.id), isReadable(forTenant))}
      order by ${sequence} desc limit ${sql.raw(String(MAX_WHOLE_TIMELINE + 1))}`
  )

/** A tenant sees an event whose note is private without that note. */
export const readEvents = (
  side: TicketSide,
  events: (Omit<StoredEvent, 'at'> & { at: Instant })[]
): StoredEvent[] =>
  events.map((event) => ({
    ...event,
    ...(side === 'tenant' && event.privateNote && { note: null, privateNote: false }),
    at: new Date(event.at)
  }))

function stageOf(
  { kind, fromStatus, details }: StoredEvent,
  position: number
): TicketPhoto['stage'] {
  if (!fromStatus) return 'fault'
  if (kind === 'costs') return 'bill'
  if (details.beforeCount === undefined) return 'progress'
  return position < details.beforeCount ? 'before' : 'after'
}

export const presentPhotos = (ctx: Context, events: StoredEvent[]): TicketPhoto[] =>
  events
    .flatMap((event) =>
      event.photoIds.flatMap((photoId, position) => {
        const row = event.photos?.find(({ id }) => id === photoId)
        const place = { eventId: event.id, stage: stageOf(event, position) }
        return row ? [{ ...presentPhoto(ctx, row), ...place }] : []
      })
    )
    .map((photo, order) => ({ ...photo, order }))

/** Up to `limit` of a ticket's events, newest first, from before a sequence. */
interface Stretch {
  id: string
  before: number
  limit: number
}

export async function ownEvents(
  ctx: Context,
  side: TicketSide,
  { id, before, limit }: Stretch,
  wanted?: SQL
): Promise<StoredEvent[]> {
  const events = await ctx.db
    .select(eventFields)
    .from(ticketEvents)
    .where(and(eq(ticketId, id), lt(sequence, before), isReadable(side === 'tenant'), wanted))
    .orderBy(desc(sequence))
    .limit(limit)
  return readEvents(side, events)
}

/** The first event and the latest move, oldest first. */
export async function keyEventsOf(
  ctx: Context,
  side: TicketSide,
  stretch: Stretch
): Promise<StoredEvent[]> {
  const own = sql`select sequence from ticket_events where ticket_id = ${stretch.id}`
  const isKey = sql`${sequence} = any(array[
    (${own} order by sequence limit 1),
    (${own} and kind in ('status', 'reassigned') order by sequence desc limit 1)])`
  return (await ownEvents(ctx, side, stretch, isKey)).reverse()
}

/** The events that pass `wanted`, of the tickets whose ids `linked` selects. Prices stay behind. */
function linkedEvents(
  ctx: Context,
  { before, limit }: Stretch,
  linked: SQL,
  wanted: SQL
): Promise<StoredLinkedEvent[]> {
  return ctx.db
    .select({ ...eventFields, ticketNumber: tickets.number, room: tickets.room })
    .from(tickets)
    .innerJoin(ticketEvents, eq(ticketId, tickets.id))
    .where(
      and(
        sql`${tickets.id} = any(array(${linked}))`,
        wanted,
        notInArray(ticketEvents.kind, [...quoteEventKinds, 'costs']),
        lt(sequence, before)
      )
    )
    .orderBy(desc(sequence))
    .limit(limit)
}

const { actorId, fromStatus, toStatus, kind, note, photoIds } = ticketEvents
const hasPhotos = sql`cardinality(${photoIds}) > 0`

/** What was said or shown on a report, rather than copied to it from its group. */
const isSaidOnReport = sql`(${fromStatus} is null or ${actorId} = ${tickets.tenantId} or ${hasPhotos}
  or (${note} is not null and not exists (
    select from ticket_events original
    where original.ticket_id = coalesce(${tickets.parentId}, ${tickets.cancelledFromId})
      and original.kind = ${kind} and original.note = ${note})))`

const reportsOf = (id: string): SQL =>
  sql`select id from tickets where parent_id = ${id} or cancelled_from_id = ${id}`

/** For the team and the assignee of a group. */
export const eventsOnReports = (ctx: Context, stretch: Stretch): Promise<StoredLinkedEvent[]> =>
  linkedEvents(ctx, stretch, reportsOf(stretch.id), isSaidOnReport)

export const openingsOfReports = (ctx: Context, stretch: Stretch): Promise<StoredLinkedEvent[]> =>
  linkedEvents(ctx, stretch, reportsOf(stretch.id), sql`${fromStatus} is null and ${hasPhotos}`)

/** For the team and the assignee of a follow-up. Where an attempt was a group's, it tells that. */
export const eventsOfEarlierAttempts = (
  ctx: Context,
  stretch: Stretch
): Promise<StoredLinkedEvent[]> =>
  linkedEvents(
    ctx,
    stretch,
    sql`with recursive attempts as (
        select id, parent_id, follow_up_of_id from tickets
        where id = (select follow_up_of_id from tickets where id = ${stretch.id})
        union all
        select earlier.id, earlier.parent_id, earlier.follow_up_of_id
        from attempts join tickets earlier on earlier.id = attempts.follow_up_of_id)
      select unnest(array[id, parent_id]) from attempts`,
    sql`${fromStatus} is not null and (${isSaidOnReport}
      or (${tickets.parentId} is null and ${kind} = 'status' and ${toStatus} = 'completed'))`
  )
