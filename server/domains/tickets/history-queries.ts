import { and, desc, eq, getTableColumns, inArray, lt, sql, type SQL } from 'drizzle-orm'

import type { TicketPhoto } from '@/contract/tickets/records'
import type { TicketSide } from '@/contract/tickets/terms'

import type { Context } from '../../context'
import { photos, type PhotoRow } from '../../db/schema/media'
import { ticketEvents, tickets, type TicketEventRow } from '../../db/schema/tickets'
import { presentPhoto } from '../media'
import { nameOf } from './summaries'

// The caller has checked access to the ticket. A photo shows only through an event.

const { sequence, ticketId } = ticketEvents

const eventFields = {
  ...getTableColumns(ticketEvents),
  actorName: nameOf('ticket_events.actor_id'),
  assigneeName: nameOf('ticket_events.assignee_id')
}

type NamedEvent = TicketEventRow & Record<'actorName' | 'assigneeName', string | null>
export type StoredEvent = NamedEvent & { photos: PhotoRow[] }
export type StoredLinkedEvent = StoredEvent & { ticketNumber: number; room: string | null }

async function withPhotos<Event extends NamedEvent>(
  ctx: Context,
  events: Event[]
): Promise<(Event & StoredEvent)[]> {
  const ids = events.flatMap(({ photoIds }) => photoIds)
  const rows = ids.length ? await ctx.db.select().from(photos).where(inArray(photos.id, ids)) : []
  return events.map((event) => ({
    ...event,
    photos: rows.filter(({ id }) => event.photoIds.includes(id))
  }))
}

function stageOf({ fromStatus, details }: StoredEvent, position: number): TicketPhoto['stage'] {
  if (!fromStatus) return 'fault'
  if (details.beforeCount === undefined) return 'progress'
  return position < details.beforeCount ? 'before' : 'after'
}

export const presentPhotos = (ctx: Context, events: StoredEvent[]): TicketPhoto[] =>
  events
    .flatMap((event) =>
      event.photoIds.flatMap((photoId, position) => {
        const row = event.photos.find(({ id }) => id === photoId)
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
  const isShared = side === 'tenant' ? eq(ticketEvents.private, false) : undefined
  const events = await ctx.db
    .select(eventFields)
    .from(ticketEvents)
    .where(and(eq(ticketId, id), lt(sequence, before), isShared, wanted))
    .orderBy(desc(sequence))
    .limit(limit)
  const asRead = (event: NamedEvent): NamedEvent =>
    side === 'tenant' && event.privateNote ? { ...event, note: null, privateNote: false } : event
  return withPhotos(ctx, events.map(asRead))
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

/** The events that pass `wanted`, of the tickets whose ids `linked` selects. */
async function linkedEvents(
  ctx: Context,
  { before, limit }: Stretch,
  linked: SQL,
  wanted: SQL
): Promise<StoredLinkedEvent[]> {
  const events = await ctx.db
    .select({ ...eventFields, ticketNumber: tickets.number, room: tickets.room })
    .from(tickets)
    .innerJoin(ticketEvents, eq(ticketId, tickets.id))
    .where(and(sql`${tickets.id} = any(array(${linked}))`, wanted, lt(sequence, before)))
    .orderBy(desc(sequence))
    .limit(limit)
  return withPhotos(ctx, events)
}

const { actorId, fromStatus, toStatus, kind, note, photoIds } = ticketEvents
const hasPhotos = sql`cardinality(${photoIds}) > 0`

/** What was said or shown on a report, rather than copied to it from its group. */
const isSaidOnReport = sql`(${actorId} = ${tickets.tenantId} or ${hasPhotos}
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
