import { eq, sql, type SQL } from 'drizzle-orm'

import type { Json } from '@/contract/endpoint'
import { DAY } from '@/contract/time'
import { NO_SHOW_MEMORY, otherSide, type VisitSide, type VisitSummary } from '@/contract/visits'

import type { Context } from '../../context'
import { builtForShape, onlyRow, type Db } from '../../db/database'
import { dateOrNull, jsonListOf, jsonOf, ONE_ROW, type Fields } from '../../db/json'
import { users } from '../../db/schema/accounts'
import { properties } from '../../db/schema/properties'
import { visits, type VisitRow } from '../../db/schema/visits'
import { found } from '../../errors'
import { visitColumns } from './change-queries'
import { placeColumns, type Place } from './diary-queries'

const { placeholder } = sql
const userId = placeholder('userId')
const now = placeholder('now')

interface Surroundings {
  place: Place
  side: VisitSide
  hostName: string
  name: string
  phone: string | null
  related: VisitSummary['related']
  /** How many of the owner's requests want each of this one's choices, by its epoch second. */
  demand?: Record<string, number> | null
  earlierNoShows?: number
  lastNoShowId?: string | null
  meetingInstructions?: string | null
  /** How the tenant's visits to the listing have ended since this one did, itself included. */
  laterEndings?: Pick<VisitRow, 'ending' | 'reason'>[] | null
}
export type VisitRecord = VisitRow & Surroundings

const related = sql`(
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
const demandByTime = sql`(
  select jsonb_object_agg(second, requests) from (
    select extract(epoch from choice)::bigint as second, count(*) as requests
    from visits rival, unnest(rival.choices) choice
    where rival.owner_id = ${userId} and rival.status = 'pending'
    group by choice) as wanted)`

const missedVisits = sql`from visits missed
  where missed.tenant_absent and missed.owner_id = ${visits.ownerId}
    and missed.tenant_id = ${visits.tenantId} and missed.id <> ${visits.id}
    and missed.slot_start > ${now}::timestamptz - ${sql.raw(`interval '${NO_SHOW_MEMORY / DAY} days'`)}`

const forOwner = {
  demand: sql`(
    select json_object_agg(second, ${demandByTime} -> second) from (
      select extract(epoch from unnest(${visits.choices}))::bigint::text as second) as own)`,
  earlierNoShows: sql`(select count(*) ${missedVisits})`
}

/** A visit as one side reads it. Select it from `visitsOf`. */
export const recordFields = (side: VisitSide): Fields => ({
  ...visitColumns,
  place: sql`(
    select ${jsonOf(placeColumns)} from ${properties} where ${properties.id} = ${visits.propertyId})`,
  side: sql`${side}::text`,
  hostName: sql`(select name from users host where host.id = ${visits.ownerId})`,
  name: users.name,
  phone: users.phone,
  related,
  ...(side === 'owner' && forOwner)
})

/** The access filter. */
export const visitsOf = (side: VisitSide, where: SQL): SQL =>
  sql`from ${visits} join ${users} on ${users.id} = ${visits[`${otherSide(side)}Id`]}
    where ${visits[`${side}Id`]} = ${userId} and ${where}`

const toDate = (instant: string): Date => new Date(instant)

// In place, because copying forty fields for each row is slow.
export const revive = (record: Json<VisitRecord>): VisitRecord =>
  Object.assign(record, {
    slotStart: toDate(record.slotStart),
    liveUntil: toDate(record.liveUntil),
    listedUntil: toDate(record.listedUntil),
    createdAt: toDate(record.createdAt),
    answeredAt: dateOrNull(record.answeredAt),
    confirmedAt: dateOrNull(record.confirmedAt),
    choices: record.choices.map(toDate),
    otherTimes: record.otherTimes.map(toDate)
  })

const meetingInstructions = sql`(
  select meeting_instructions from visit_settings where property_id = ${visits.propertyId})`

const laterEndings = sql`(
  select json_agg(json_build_object('ending', later.ending, 'reason', later.reason))
  from visits later
  where later.tenant_id = ${visits.tenantId} and later.property_id = ${visits.propertyId}
    and later.ending is not null and later.live_until >= ${visits.liveUntil})`

const lastNoShowId = sql`(select missed.id ${missedVisits} order by missed.slot_start desc limit 1)`

const recordById = (db: Db, side: VisitSide) =>
  builtForShape(db, `visit for ${side}`, (name) => {
    const fields = {
      ...recordFields(side),
      meetingInstructions,
      laterEndings,
      ...(side === 'owner' && { lastNoShowId })
    }
    const rows = jsonListOf<Json<VisitRecord>>(
      fields,
      visitsOf(side, eq(visits.id, placeholder('id')))
    )
    return db.select({ rows }).from(ONE_ROW).prepare(name)
  })

export interface Reader {
  id: string
  role: VisitSide
}

export async function recordOf(ctx: Context, user: Reader, id: string): Promise<VisitRecord> {
  const values = { id, userId: user.id, now: ctx.clock.now().toISOString() }
  return revive(found(onlyRow(await recordById(ctx.db, user.role).execute(values)).rows))
}
