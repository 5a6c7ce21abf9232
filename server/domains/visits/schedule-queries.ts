import { and, eq, gt, sql, type SQL } from 'drizzle-orm'

import { after, DAY } from '@/contract/time'
import {
  MAX_TRAVEL_MINUTES,
  NO_RULES,
  SLOT_LENGTH,
  SLOT_MINUTES,
  type HostRules,
  type HostSchedule
} from '@/contract/visits'
import { MAX_AUTOMATIC_A_DAY, MAX_AUTOMATIC_WITH_OWNER } from '@/contract/visits/automatic'

import type { Context } from '../../context'
import { onlyRow, type Db } from '../../db/database'
import { properties, type PropertyRow } from '../../db/schema/properties'
import { hostAvailability, visits, visitSettings } from '../../db/schema/visits'
import { jsonOf, prepared, type Placeholders } from '../../db/tuned'
import { found } from '../../errors'

export const isPaused = sql<boolean>`(not ${properties.listed} or ${properties.status} <> 'available')`

export const listingHostId = sql<string>`coalesce(${visitSettings.hostId}, ${properties.ownerId})`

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

export interface ListingSchedule extends HostSchedule {
  now: Date
  listing: Place
  hostVisits: (HostSchedule['hostVisits'][number] & { seat: number })[]
  visitorsPerSlot: number
  offersVideoCall: boolean
  ownerId: string
  hostId: string
  /** Whether anyone but its team may see it. */
  listed: boolean
  archived: boolean
  takesVisits: boolean
  /** Whether this tenant's next request here would be confirmed at once. */
  autoConfirm: boolean
}

interface Whose {
  /** Leaves out the times at which this tenant is busy. */
  tenantId?: string | null
  /** In place of the listing's host. */
  hostId?: string | null
}

type Values = Required<Whose> & Record<'propertyId' | 'now' | 'since', string>

const startInMillis: SQL = sql`extract(epoch from slot_start) * 1000`

const scheduleOfListing = prepared((db: Db, values: Placeholders<Values>) => {
  const hostId = sql<string>`coalesce(${values.hostId}::uuid, ${listingHostId})`
  const schedule = jsonOf({
    listing: jsonOf(placeColumns),
    ownerId: properties.ownerId,
    hostId,
    listed: properties.listed,
    archived: sql<boolean>`${properties.archivedAt} is not null`,
    autoConfirm: visitSettings.autoConfirm,
    visitorsPerSlot: visitSettings.visitorsPerSlot,
    offersVideoCall: visitSettings.offersVideoCall,
    rules: hostAvailability.rules,
    hostVisits: sql<ListingSchedule['hostVisits'] | null>`(
        select json_agg(json_build_object('start', ${startInMillis}, 'propertyId', property_id,
          'isVideo', is_video, 'seat', seat))
        from visits
        where owner_id = ${properties.ownerId} and status in ('confirmed', 'done')
          and slot_start >= ${values.since}
          and (host_id = ${hostId} or property_id = ${properties.id}))`,
    tenantVisits: sql<number[] | null>`(
        select json_agg(${startInMillis}) from visits
        where tenant_id = ${values.tenantId} and status = 'confirmed'
          and listed_until > ${values.now})`
  })
  return db
    .select({ schedule })
    .from(properties)
    .leftJoin(visitSettings, eq(visitSettings.propertyId, properties.id))
    .leftJoin(hostAvailability, eq(hostAvailability.hostId, hostId))
    .where(eq(properties.id, values.propertyId))
})

/** A visit to this listing is left out of the owner's count, since a new time replaces it. */
async function isWithinAutomaticLimits(
  ctx: Context,
  tenantId: string,
  { ownerId, listing }: Pick<ListingSchedule, 'ownerId' | 'listing'>
): Promise<boolean> {
  const now = ctx.clock.now()
  const dayAgo = after(now, -DAY)
  const { automatic, withOwner } = onlyRow(
    await ctx.db
      .select({
        automatic: sql<number>`count(*) filter (where auto_confirmed and confirmed_at > ${dayAgo})::int`,
        withOwner: sql<number>`count(*) filter (where status = 'confirmed' and live_until > ${now}
          and owner_id = ${ownerId} and property_id <> ${listing.id})::int`
      })
      .from(visits)
      .where(and(eq(visits.tenantId, tenantId), gt(visits.listedUntil, dayAgo)))
  )
  return automatic < MAX_AUTOMATIC_A_DAY && withOwner < MAX_AUTOMATIC_WITH_OWNER
}

/** How long after its start a visit can still rule out another. */
const LONGEST_REACH = (MAX_TRAVEL_MINUTES / SLOT_MINUTES + 1) * SLOT_LENGTH

/** Under the owner's and the tenant's locks, it stays true until the transaction ends. */
export async function readSchedule(
  ctx: Context,
  propertyId: string,
  { tenantId = null, hostId = null, isVideo }: Whose & Pick<HostSchedule, 'isVideo'> = {}
): Promise<ListingSchedule> {
  const now = ctx.clock.now()
  const { schedule: row } = found(
    await scheduleOfListing(ctx, {
      propertyId,
      tenantId,
      hostId,
      now: now.toISOString(),
      since: after(now, -LONGEST_REACH).toISOString()
    })
  )
  return {
    ...row,
    now,
    isVideo,
    visitorsPerSlot: row.visitorsPerSlot ?? 1,
    offersVideoCall: !!row.offersVideoCall,
    autoConfirm:
      !!row.autoConfirm && (!tenantId || (await isWithinAutomaticLimits(ctx, tenantId, row))),
    takesVisits: !row.listing.isPaused,
    rules: row.rules ?? NO_RULES,
    hostVisits: row.hostVisits ?? [],
    tenantVisits: row.tenantVisits ?? []
  }
}

export async function readRules(ctx: Context, hostId: string): Promise<HostRules> {
  const [row] = await ctx.db
    .select()
    .from(hostAvailability)
    .where(eq(hostAvailability.hostId, hostId))
  return row?.rules ?? NO_RULES
}
