import { and, desc, eq, gt, isNull, not, sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'

import type { Page, PageQuery } from '@/contract/paging'
import { after, DAY } from '@/contract/time'
import { DECIDING_DAYS, type followUp, type visitedHome } from '@/contract/visits/afterwards'

import type { Actor } from '../../../actor'
import type { Context } from '../../../context'
import { cursorId, cursorInstant, readCursor, toPage } from '../../../db/paging'
import { users } from '../../../db/schema/accounts'
import { properties } from '../../../db/schema/properties'
import { visits } from '../../../db/schema/visits'
import { scopeOf, visibleTo } from '../access'
import { presentPlace } from '../presenting'
import { placeColumns } from '../schedule-queries'
import {
  bookedWith,
  closure,
  isSameVisitors,
  verdict,
  visitorKey,
  visitorPhone,
  wasAttended
} from './conditions'

const INTERESTED = 2
const UNDECIDED = 1
const NOT_INTERESTED = 0

const keenness = sql<number>`case (${verdict} ->> 'interested')::boolean
  when true then ${INTERESTED}::int when false then ${NOT_INTERESTED}::int else ${UNDECIDED}::int end`

const cursorKey = z.tuple([z.int().min(NOT_INTERESTED).max(INTERESTED), cursorInstant, cursorId])

/** A second look need not have a note of its own. */
const latestNoteOf = (actor: Actor): SQL<string | null> => sql`(
  select note.text from visits noted join visit_notes note on note.request_id = noted.request_id
  where ${isSameVisitors('noted')} and note.side = ${scopeOf(actor).side}
  order by noted.slot_start desc limit 1)`

const comingAt = (now: Date): SQL<Date | null> =>
  sql`(select min(again.slot_start) from visits again
    where ${isSameVisitors('again')} and again.status = 'confirmed' and again.slot_start > ${now})`.mapWith(
    visits.slotStart
  )

/** Each person's latest visit to each listing, the keenest and then the newest first. */
async function pageOfAttended(
  ctx: Context,
  actor: Actor,
  { cursor, limit, propertyId }: PageQuery & { propertyId?: string },
  isListed?: SQL
) {
  const now = ctx.clock.now()
  const latest = ctx.db
    .selectDistinctOn([visits.propertyId, visitorKey], { id: visits.id })
    .from(visits)
    .innerJoin(users, eq(users.id, visits.tenantId))
    .where(
      and(
        visibleTo(actor),
        propertyId ? eq(visits.propertyId, propertyId) : undefined,
        gt(visits.slotStart, after(now, -DECIDING_DAYS * DAY)),
        wasAttended(now)
      )
    )
    .orderBy(visits.propertyId, visitorKey, desc(visits.slotStart))
    .as('latest')
  const last = readCursor(cursorKey, cursor)
  const isBeyondCursor =
    last &&
    sql`(${keenness}, ${visits.slotStart}, ${visits.id})
      < (${last[0]}::int, ${last[1]}::timestamptz, ${last[2]}::uuid)`

  const { type, bedrooms, rentMonthly, deposit } = properties
  const rows = await ctx.db
    .select({
      id: visits.id,
      propertyId: visits.propertyId,
      tenantId: visits.tenantId,
      slotStart: visits.slotStart,
      isVideo: visits.isVideo,
      plans: visits.plans,
      comingAt: comingAt(now),
      keenness,
      feedback: verdict,
      note: latestNoteOf(actor),
      name: users.name,
      phone: visitorPhone,
      isGuest: users.isGuest,
      place: placeColumns,
      isPublic: properties.listed,
      terms: { type, bedrooms, rentMonthly, deposit }
    })
    .from(latest)
    .innerJoin(visits, eq(visits.id, latest.id))
    .innerJoin(users, eq(users.id, visits.tenantId))
    .innerJoin(properties, eq(properties.id, visits.propertyId))
    .where(and(isListed, isBeyondCursor))
    .orderBy(desc(keenness), desc(visits.slotStart), desc(visits.id))
    .limit(limit + 1)
  const shown = rows.map((row) => ({
    ...row,
    isVideo: row.isVideo || undefined,
    privateNote: row.note ?? undefined
  }))
  return toPage(shown, limit, (row) => [row.keenness, row.slotStart, row.id])
}

/** The visitor is still looking for a home, and the listing still exists. */
export const canBeFollowedUp = and(
  eq(users.role, 'tenant'),
  isNull(users.deletedAt),
  isNull(properties.archivedAt)
)

export async function listFollowUps(
  ctx: Context,
  actor: Actor,
  query: PageQuery & { propertyId?: string }
): Promise<Page<z.output<typeof followUp>>> {
  const isOpen = and(canBeFollowedUp, isNull(closure), not(bookedWith(actor, ctx.clock.now())))
  const { items, nextCursor } = await pageOfAttended(ctx, actor, query, isOpen)
  return {
    nextCursor,
    items: items.map((row) => ({
      ...row,
      propertyTitle: row.place.title,
      isGuest: row.isGuest || undefined,
      plans: row.plans ?? undefined
    }))
  }
}

export async function listVisitedHomes(
  ctx: Context,
  tenant: Actor<'tenant'>,
  query: PageQuery
): Promise<Page<z.output<typeof visitedHome>>> {
  const { items, nextCursor } = await pageOfAttended(ctx, tenant, query)
  return {
    nextCursor,
    items: items.map((row) => ({
      ...row,
      property: presentPlace(ctx, row.place),
      terms: row.isPublic ? row.terms : null
    }))
  }
}
