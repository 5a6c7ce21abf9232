import { eq, sql, type SQL } from 'drizzle-orm'

import { after, DAY } from '@/contract/time'
import {
  MAX_TRAVEL_MINUTES,
  NO_RULES,
  SLOT_LENGTH,
  SLOT_MINUTES,
  type HostSchedule,
  type HostRules
} from '@/contract/visits'
import { MAX_AUTOMATIC_A_DAY, MAX_AUTOMATIC_WITH_OWNER } from '@/contract/visits/automatic'

import type { Context } from '../../context'
import { builtOnce } from '../../db/database'
import { properties, type PropertyRow } from '../../db/schema/properties'
import { ownerAvailability, visitSettings } from '../../db/schema/visits'
import { found } from '../../errors'

const { placeholder } = sql

export const isPaused = sql<boolean>`(not ${properties.listed} or ${properties.status} <> 'available')`

export const placeColumns = {
  id: properties.id,
  title: properties.title,
  address: properties.address,
  area: properties.area,
  city: properties.city,
  lat: properties.lat,
  lng: properties.lng,
  slotStart: properties.slotStart,
  slotEnd: properties.slotEnd,
  coverPhotoId: properties.coverPhotoId,
  isPaused
}
export type Place = Pick<PropertyRow & { isPaused: boolean }, keyof typeof placeColumns>

export interface ListingDiary extends HostSchedule {
  now: Date
  listing: Place
  ownerId: string
  /** Whether anyone but its owner may see it. */
  listed: boolean
  archived: boolean
  takesVisits: boolean
  /** Whether this tenant's next request here would be confirmed at once. */
  autoConfirm: boolean
}

const startInMillis: SQL = sql`extract(epoch from slot_start) * 1000`

// A visit to this listing is left out of the owner's count, since a new time replaces it.
const confirmsAtOnce = sql<boolean>`case when ${visitSettings.autoConfirm} then (
  select count(*) filter (where auto_confirmed and confirmed_at > ${placeholder('dayAgo')})
      < ${sql.raw(String(MAX_AUTOMATIC_A_DAY))}
    and count(*) filter (where status = 'confirmed' and live_until > ${placeholder('now')}
      and owner_id = ${properties.ownerId} and property_id <> ${properties.id})
      < ${sql.raw(String(MAX_AUTOMATIC_WITH_OWNER))}
  from visits where tenant_id = ${placeholder('tenantId')} and listed_until > ${placeholder('dayAgo')})
  else false end`

const diaryOf = builtOnce((db) =>
  db
    .select({
      listing: placeColumns,
      ownerId: properties.ownerId,
      listed: properties.listed,
      archived: sql<boolean>`${properties.archivedAt} is not null`,
      autoConfirm: confirmsAtOnce,
      rules: ownerAvailability.rules,
      hostVisits: sql<HostSchedule['hostVisits'] | null>`(
        select json_agg(json_build_object('start', ${startInMillis}, 'propertyId', property_id))
        from visits
        where owner_id = ${properties.ownerId} and status in ('confirmed', 'done')
          and slot_start >= ${placeholder('since')})`,
      tenantVisits: sql<number[] | null>`(
        select json_agg(${startInMillis}) from visits
        where tenant_id = ${placeholder('tenantId')} and status = 'confirmed'
          and listed_until > ${placeholder('now')})`
    })
    .from(properties)
    .leftJoin(visitSettings, eq(visitSettings.propertyId, properties.id))
    .leftJoin(ownerAvailability, eq(ownerAvailability.ownerId, properties.ownerId))
    .where(eq(properties.id, placeholder('propertyId')))
    .prepare('visit_diary')
)

const LONGEST_REACH = (MAX_TRAVEL_MINUTES / SLOT_MINUTES + 1) * SLOT_LENGTH

/** Under the owner's and the tenant's locks, it stays true until the transaction ends. */
export async function readDiary(
  ctx: Context,
  propertyId: string,
  tenantId: string | null
): Promise<ListingDiary> {
  const now = ctx.clock.now()
  const row = found(
    await diaryOf(ctx.db).execute({
      propertyId,
      tenantId,
      now: now.toISOString(),
      dayAgo: after(now, -DAY).toISOString(),
      since: after(now, -LONGEST_REACH).toISOString()
    })
  )
  return {
    ...row,
    now,
    takesVisits: !row.listing.isPaused,
    rules: row.rules ?? NO_RULES,
    hostVisits: row.hostVisits ?? [],
    tenantVisits: row.tenantVisits ?? []
  }
}

const rulesOf = builtOnce((db) =>
  db
    .select()
    .from(ownerAvailability)
    .where(eq(ownerAvailability.ownerId, placeholder('ownerId')))
    .prepare('owner_rules')
)

export async function readRules(ctx: Context, ownerId: string): Promise<HostRules> {
  const [row] = await rulesOf(ctx.db).execute({ ownerId })
  return row?.rules ?? NO_RULES
}
