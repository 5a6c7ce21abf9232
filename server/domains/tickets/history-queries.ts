import { sql, type SQL } from 'drizzle-orm'
import type { z } from 'zod'

import type {
  linkedHistory,
  LinkedEvent,
  TicketEvent,
  TicketPhoto
} from '@/contract/tickets/records'
import { MAX_LINKED_EVENTS } from '@/contract/tickets/rules'

import type { Context } from '../../context'
import { onlyRow, preparedForId } from '../../db/database'
import { jsonListOf, ONE_ROW, type Fields } from '../../db/json'
import type { PhotoRow } from '../../db/schema/media'
import { presentPhoto } from '../media/urls'

type StoredPhoto = Pick<PhotoRow, 'id' | 'parentType' | 'width' | 'height' | 'order'>
type Stored<Event> = Event & { photoIds: string[]; photos: StoredPhoto[] | null }
export type StoredEvent = Stored<TicketEvent>

/** Of a row of `ticket_events` named `event`. */
const eventFields = (forTeam: boolean): Fields => ({
  id: sql`event.id`,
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

/** The timeline of the outer query's ticket. A photo shows only through an event in it. */
export const timelineColumn = (forTeam: boolean): SQL<StoredEvent[]> =>
  jsonListOf(
    eventFields(forTeam),
    sql`from ticket_events event
      where event.ticket_id = tickets.id ${forTeam ? sql`` : sql`and not event.private`}
      order by event.sequence`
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
  events: Event[]
): { events: (Omit<Event, 'at'> & { at: Date })[]; photos: TicketPhoto[] } => ({
  events: events.map((event) => ({ ...event, at: new Date(event.at) })),
  photos: events
    .flatMap((event) => photosOf(ctx, event))
    .map((photo, order) => ({ ...photo, order }))
})

export type LinkedHistory = z.output<typeof linkedHistory>

const id = sql.placeholder('id')

/** Reads the latest events that pass `wanted`, of the tickets whose ids `linked` selects. */
function linkedHistoryReader(name: string, linked: SQL, wanted: SQL) {
  const events = jsonListOf<Stored<LinkedEvent>>(
    {
      ...eventFields(true),
      ticketNumber: sql`linked.number`,
      room: sql`linked.room`,
      position: sql`(select count(*) from ticket_events own
        where own.ticket_id = ${id} and own.sequence < event.sequence)`
    },
    sql`from tickets linked join ticket_events event on event.ticket_id = linked.id
      where linked.id = any(array(${linked})) and ${wanted}
      order by event.sequence desc limit ${sql.raw(String(MAX_LINKED_EVENTS))}`
  )
  const read = preparedForId(name, (db) => db.select({ events }).from(ONE_ROW))
  return async (ctx: Context, id: string): Promise<LinkedHistory> =>
    presentHistory(ctx, onlyRow(await read(ctx, id)).events.reverse())
}

/** What was said or shown on a report, rather than copied to it from its group. */
const isSaidOnReport = sql`(event.actor_id = linked.tenant_id or cardinality(event.photo_ids) > 0
  or (event.note is not null and not exists (
    select from ticket_events original
    where original.ticket_id = coalesce(linked.parent_id, linked.cancelled_from_id)
      and original.kind = event.kind and original.note = event.note)))`

/** For the owner and the assignee of a group. */
export const historyOfReports = linkedHistoryReader(
  'history_of_reports',
  sql`select id from tickets where parent_id = ${id} or cancelled_from_id = ${id}`,
  isSaidOnReport
)

/** For the owner and the assignee of a follow-up. Where an attempt was a group's, it tells that. */
export const historyOfEarlierAttempts = linkedHistoryReader(
  'history_of_earlier_attempts',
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
