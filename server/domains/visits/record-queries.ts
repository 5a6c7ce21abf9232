import { and, eq, sql, type SQL } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'

import { DAY } from '@/contract/time'
import { NO_SHOW_MEMORY, type VisitSource, type VisitSummary } from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import { properties } from '../../db/schema/properties'
import { visits, visitSettings, type VisitRow } from '../../db/schema/visits'
import { jsonOf, preparedByShape, rowReader, type Placeholders } from '../../db/tuned'
import { found } from '../../errors'
import {
  inScope,
  preparedScope,
  scopeOf,
  splitScope,
  type Bound,
  type Scope,
  type ScopeShape,
  type ScopeValues
} from './access'
import { privateNoteOf } from './afterwards/conditions'
import { visitColumns } from './change-queries'
import { placeColumns, type Place } from './schedule-queries'
import { visitSource } from './source-queries'
import type { ShownVisit } from './states'

interface Contact {
  name: string
  phone: string | null
}

type Rival = [hostId: string, propertyId: string]

interface Surroundings {
  tenant: Contact & { isGuest: boolean }
  host: Contact
  related: VisitSummary['related']
  /** For the team: the requests that want each of this one's choices, by its epoch second. */
  demand: Record<string, Rival[] | null> | null
  earlierNoShows: number | null
}
export type VisitRecord = ShownVisit & Surroundings & { place: Place }

const NOTHING = sql<null>`null`

const rival = alias(visits, 'rival')
const missed = alias(visits, 'missed')

const tenant = sql<Surroundings['tenant']>`(
  select json_build_object('name', name, 'phone', coalesce(phone, guest_phone), 'isGuest', is_guest)
  from users where users.id = ${visits.tenantId})`

// Someone who has left the team keeps their number to themselves.
const host = sql<Contact>`(
  select json_build_object('name', name,
    'phone', case when ${visits.ownerId} in (users.id, users.owner_id) then phone end)
  from users where users.id = ${visits.hostId})`

const related = (now: Bound<Date>): SQL<Surroundings['related']> => sql`(
  select json_build_object('id', other.id, 'status', other.status, 'slotStart', other.slot_start,
    'firstChoice', coalesce(
      (select choice from unnest(other.choices) choice where choice > ${now} limit 1),
      other.slot_start))
  from visits other
  where other.tenant_id = ${visits.tenantId} and other.property_id = ${visits.propertyId}
    and other.listed_until > ${now} and other.live_until > ${now} and other.id <> ${visits.id}
    and other.status in ('pending', 'confirmed')
  order by other.status limit 1)`

// It names no column of the row, so PostgreSQL works it out once for a whole page.
const demandByTime = (scope: Scope): SQL => sql`(
  select jsonb_object_agg(second, requests) from (
    select extract(epoch from choice)::bigint as second,
      json_agg(array[rival.host_id, rival.property_id]) as requests
    from visits rival, unnest(rival.choices) choice
    where ${inScope(scope, rival)} and rival.status = 'pending'
    group by choice) as wanted)`

const demand = (
  scope: Scope
): SQL<Surroundings['demand']> => sql`case when ${visits.status} = 'pending' then (
  select json_object_agg(second, ${demandByTime(scope)} -> second) from (
    select extract(epoch from unnest(${visits.choices}))::bigint::text as second) as own) end`

const missedVisits = (scope: Scope, now: Bound<Date>): SQL => sql`from visits missed
  where missed.tenant_absent and ${inScope(scope, missed)}
    and missed.tenant_id = ${visits.tenantId} and missed.id <> ${visits.id}
    and missed.slot_start > ${now}::timestamptz - ${sql.raw(`interval '${NO_SHOW_MEMORY / DAY} days'`)}`

/** All that a visit's summary shows but its own columns and its place. */
export function surroundings(scope: Scope, now: Bound<Date>) {
  const isTeam = scope.side === 'owner'
  return {
    tenant,
    host,
    related: related(now),
    demand: isTeam ? demand(scope) : NOTHING,
    earlierNoShows: isTeam
      ? sql<number>`(select count(*)::int ${missedVisits(scope, now)})`
      : NOTHING
  }
}

export interface FullRecord extends VisitRecord, VisitRow {
  meetingInstructions: string | null
  /** How the tenant's visits to the listing have ended since this one did, itself included. */
  laterEndings: Pick<VisitRow, 'ending' | 'reason'>[] | null
  lastNoShowId: string | null
  privateNote: string | null
  source: VisitSource | null
  /** The visitor and the owner both still have accounts with chats. */
  bothHaveChats: boolean
}

const bothHaveChats = sql<boolean>`(
  select bool_and(deleted_at is null and not is_guest and role in ('tenant', 'owner'))
  from users where users.id in (${visits.tenantId}, ${visits.ownerId}))`

const laterEndings = sql<FullRecord['laterEndings']>`(
  select json_agg(json_build_object('ending', later.ending, 'reason', later.reason))
  from visits later
  where later.tenant_id = ${visits.tenantId} and later.property_id = ${visits.propertyId}
    and later.ending is not null and later.live_until >= ${visits.liveUntil})`

const withDates = rowReader(visitColumns)

function selectRecords(db: Db, scope: Scope, now: Bound<Date>, where: SQL) {
  const lastNoShowId = sql<string | null>`(
    select missed.id ${missedVisits(scope, now)} order by missed.slot_start desc limit 1)`
  const record = jsonOf({
    ...visitColumns,
    ...surroundings(scope, now),
    place: jsonOf(placeColumns),
    meetingInstructions: visitSettings.meetingInstructions,
    laterEndings,
    privateNote: privateNoteOf(scope.side),
    bothHaveChats,
    source: scope.side === 'owner' ? visitSource : NOTHING,
    lastNoShowId: scope.side === 'owner' ? lastNoShowId : NOTHING
  })
  return db
    .select({ record })
    .from(visits)
    .innerJoin(properties, eq(properties.id, visits.propertyId))
    .leftJoin(visitSettings, eq(visitSettings.propertyId, visits.propertyId))
    .where(and(inScope(scope), where))
}

/** Those of these visits that the actor may see, soonest first. */
export async function readRecords(ctx: Context, actor: Actor, where: SQL): Promise<FullRecord[]> {
  const records = selectRecords(ctx.db, scopeOf(actor), ctx.clock.now(), where)
  return (await records.orderBy(visits.slotStart)).map(({ record }) => withDates(record))
}

// Every write answers with this, and it is as wide as a row of the inbox.
const recordById = preparedByShape(
  (db: Db, values: Placeholders<ScopeValues & { id: string; now: Date }>, shape: ScopeShape) =>
    selectRecords(db, preparedScope(shape, values), values.now, eq(visits.id, values.id))
)

export async function readRecord(ctx: Context, actor: Actor, id: string): Promise<FullRecord> {
  const { shape, values } = splitScope(actor)
  return withDates(
    found(await recordById(ctx, shape, { ...values, id, now: ctx.clock.now() })).record
  )
}
