import { sql, type SQL, type SQLWrapper } from 'drizzle-orm'

import type { LinkedEvent, TicketEvent, TicketPhoto } from '@/contract/tickets/records'
import { MAX_WHOLE_TIMELINE } from '@/contract/tickets/rules'

import type { Context } from '../../context'
import { builtOnce, onlyRow } from '../../db/database'
import { jsonListOf, ONE_ROW, type Fields } from '../../db/json'
import type { PhotoRow } from '../../db/schema/media'
import { presentPhoto } from '../media'
import type { Viewer } from './access'

type StoredPhoto = Pick<PhotoRow, 'id' | 'parentType' | 'width' | 'height' | 'order'>
type Stored<Event> = Event & { sequence: number; photoIds: string[]; photos: StoredPhoto[] | null }
export type StoredEvent = Stored<TicketEvent>
export type StoredLinkedEvent = Stored<Omit<LinkedEvent, 'position'>>

/** Of a row of `ticket_events` named `event`. */
const eventFields = (forTeam: boolean): Fields => ({
  id: sql`event.id`,
  sequence: sql`event.sequence`,
  ticketId: sql`event.ticket_id`,
  kind: sql`event.kind`,
  actorId: sql`event.actor_id`,
  actorName: sql`(select name from users where id = event.actor_id)`,
  fromStatus: sql`event.from_status`,
  toStatus: sql`event.to_status`,
  assigneeId: sql`event.assignee_id`,
  assigneeName: sql`(select name from users where id = event.assignee_id)`,
  note: forTeam ? sql`event.note` : sql`case when not event.private_note then event.note end`,
  private: sql`event.private`,
  privateNote: forTeam ? sql`event.private_note` : sql`false`,
  details: sql`event.details`,
  at: sql`event.at`,
  photoIds: sql`event.photo_ids`,
  photos: sql`case when cardinality(event.photo_ids) > 0 then (select json_agg(photo) from (
    select id, parent_type as "parentType", width, height, "order"
    from photos where id = any(event.photo_ids)) photo) end`
})

const eventsOf = (ticketId: SQLWrapper, forTeam: boolean): SQL =>
  sql`from ticket_events event
    where event.ticket_id = ${ticketId} ${forTeam ? sql`` : sql`and not event.private`}`

/**
 * The outer query's ticket's events, newest first, with one more than a whole timeline has. A photo
 * shows only through an event.
 */
export const timelineColumn = (forTeam: boolean): SQL<StoredEvent[]> =>
  jsonListOf(
    eventFields(forTeam),
    sql`${eventsOf(sql`tickets.id`, forTeam)}
      order by event.sequence desc limit ${sql.raw(String(MAX_WHOLE_TIMELINE + 1))}`
  )

function stageOf({ fromStatus, details }: TicketEvent, position: number): TicketPhoto['stage'] {
  if (!fromStatus) return 'fault'
  if (details.beforeCount === undefined) return 'progress'
  return position < details.beforeCount ? 'before' : 'after'
}

const photosOf = (ctx: Context, event: StoredEvent): TicketPhoto[] =>
  event.photoIds.flatMap((photoId, position) => {
    const row = event.photos?.find(({ id }) => id === photoId)
    const place = { eventId: event.id, stage: stageOf(event, position) }
    return row ? [{ ...presentPhoto(ctx, row), ...place }] : []
  })

export const presentHistory = <Event extends StoredEvent>(
  ctx: Context,
  events: Event[],
  /** Earlier events, of which only the photos are wanted. */
  earlier: StoredEvent[] = []
): { events: (Omit<Event, 'at'> & { at: Date })[]; photos: TicketPhoto[] } => ({
  events: events.map((event) => ({ ...event, at: new Date(event.at) })),
  photos: [...earlier, ...events]
    .flatMap((event) => photosOf(ctx, event))
    .map((photo, order) => ({ ...photo, order }))
})

/** Up to `limit` events, newest first, from before a sequence. */
interface Stretch {
  id: string
  before: number
  limit: number
}

const id = sql.placeholder('id')
const inStretch = sql`event.sequence < ${sql.placeholder('before')}
  order by event.sequence desc limit ${sql.placeholder('limit')}`

function eventsReader<Event>(name: string, fields: Fields, source: SQL) {
  const statement = builtOnce((db) =>
    db
      .select({ events: jsonListOf<Event>(fields, source) })
      .from(ONE_ROW)
      .prepare(name)
  )
  return async (ctx: Context, values: Partial<Stretch>): Promise<Event[]> =>
    onlyRow(await statement(ctx.db).execute({ ...values })).events
}

/** `narrow` ends the query, given its start. The caller has checked access to the ticket. */
function ownEventsReader(name: string, narrow: (visible: SQL) => SQL) {
  const readerFor = (forTeam: boolean) =>
    eventsReader<StoredEvent>(
      `${name}_for_${forTeam ? 'team' : 'tenant'}`,
      eventFields(forTeam),
      narrow(eventsOf(id, forTeam))
    )
  const [forTeam, forTenant] = [readerFor(true), readerFor(false)]
  return (ctx: Context, { role }: Viewer, values: Partial<Stretch>): Promise<StoredEvent[]> =>
    (role === 'tenant' ? forTenant : forTeam)(ctx, values)
}

export const ownEvents = ownEventsReader(
  'own_events',
  (visible) => sql`${visible} and ${inStretch}`
)

/** The first event and the latest move, oldest first. */
export const keyEventsOf = ownEventsReader(
  'key_events',
  (visible) => sql`from ticket_events event where event.id = any(array[
      (select id ${visible} order by sequence limit 1),
      (select id ${visible} and kind in ('status', 'reassigned') order by sequence desc limit 1)])
    order by event.sequence`
)

/** Reads the events that pass `wanted`, of the tickets whose ids `linked` selects. */
const linkedEventsReader = (name: string, linked: SQL, wanted: SQL) =>
  eventsReader<StoredLinkedEvent>(
    name,
    { ...eventFields(true), ticketNumber: sql`linked.number`, room: sql`linked.room` },
    sql`from tickets linked join ticket_events event on event.ticket_id = linked.id
      where linked.id = any(array(${linked})) and ${wanted} and ${inStretch}`
  )

/** What was said or shown on a report, rather than copied to it from its group. */
const isSaidOnReport = sql`(event.actor_id = linked.tenant_id or cardinality(event.photo_ids) > 0
  or (event.note is not null and not exists (
    select from ticket_events original
    where original.ticket_id = coalesce(linked.parent_id, linked.cancelled_from_id)
      and original.kind = event.kind and original.note = event.note)))`

const reports = sql`select id from tickets where parent_id = ${id} or cancelled_from_id = ${id}`

/** For the owner and the assignee of a group. */
export const eventsOnReports = linkedEventsReader('events_on_reports', reports, isSaidOnReport)

export const openingsOfReports = linkedEventsReader(
  'openings_of_reports',
  reports,
  sql`event.from_status is null and cardinality(event.photo_ids) > 0`
)

/** For the owner and the assignee of a follow-up. Where an attempt was a group's, it tells that. */
export const eventsOfEarlierAttempts = linkedEventsReader(
  'events_of_earlier_attempts',
  sql`with recursive attempts as (
      select id, parent_id, follow_up_of_id from tickets
      where id = (select follow_up_of_id from tickets where id = ${id})
      union all
      select earlier.id, earlier.parent_id, earlier.follow_up_of_id
      from attempts join tickets earlier on earlier.id = attempts.follow_up_of_id)
    select unnest(array[id, parent_id]) from attempts`,
  sql`event.from_status is not null and (${isSaidOnReport}
    or (linked.parent_id is null and event.kind = 'status' and event.to_status = 'completed'))`
)
