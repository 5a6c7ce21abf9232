import { and, desc, eq, gt, isNull, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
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
  theirs,
  verdict,
  visitorPhone,
  visitsOfVisitor,
  wasAttended
} from './conditions'

const INTERESTED = 2
const UNDECIDED = 1
const NOT_INTERESTED = 0

// The first test spares most visits the reading of their history.
const keenness = sql<number>`case
  when not ${visits.history} @? '$[*].kind ? (@ == "interested" || @ == "not_interested")'
    then ${UNDECIDED}::int
  else case (${verdict} ->> 'interested')::boolean when true then ${INTERESTED}::int
    when false then ${NOT_INTERESTED}::int else ${UNDECIDED}::int end end`

/** The keenest, and then the newest, first. */
const inOrder = (
  howKeen: SQLWrapper,
  { slotStart, id }: Record<'slotStart' | 'id', SQLWrapper> = visits
): SQL[] => [desc(howKeen), desc(slotStart), desc(id)]

const cursorKey = z.tuple([z.int().min(NOT_INTERESTED).max(INTERESTED), cursorInstant, cursorId])

/** A second look need not have a note of its own. */
const latestNoteOf = (actor: Actor): SQL<string | null> => sql`(
  select note.text from ${visitsOfVisitor(actor)}
  cross join lateral (
    select text from visit_notes
    where request_id = theirs.request_id and side = ${scopeOf(actor).side} limit 1) note
  order by theirs.slot_start desc limit 1)`

const comingAt = (actor: Actor, now: Date): SQL<Date | null> =>
  sql`(select min(theirs.slot_start) from ${visitsOfVisitor(actor)}
    where theirs.status = 'confirmed' and theirs.slot_start > ${now})`.mapWith(visits.slotStart)

const isTheirLatest = (actor: Actor, now: Date): SQL => sql`${visits.id} = (
  select theirs.id from ${visitsOfVisitor(actor)} where ${wasAttended(now, theirs)}
  order by theirs.slot_start desc, theirs.id desc limit 1)`

type Query = PageQuery & { propertyId?: string }

/** It sorts first, so that the costly tests are made only until the page is full. */
function idsOnPage(
  ctx: Context,
  actor: Actor,
  { cursor, limit, propertyId }: Query,
  isListed?: SQL
) {
  const now = ctx.clock.now()
  const last = readCursor(cursorKey, cursor)
  const attended = ctx.db
    .select({ id: visits.id, slotStart: visits.slotStart, keenness: keenness.as('keenness') })
    .from(visits)
    .where(
      and(
        visibleTo(actor),
        propertyId ? eq(visits.propertyId, propertyId) : undefined,
        gt(visits.slotStart, after(now, -DECIDING_DAYS * DAY)),
        wasAttended(now),
        last &&
          sql`(${keenness}, ${visits.slotStart}, ${visits.id})
            < (${last[0]}::int, ${last[1]}::timestamptz, ${last[2]}::uuid)`
      )
    )
    .orderBy(...inOrder(sql`keenness`))
    .as('attended')
  const shown = ctx.db
    .select({ id: visits.id })
    .from(visits)
    .innerJoin(users, eq(users.id, visits.tenantId))
    .innerJoin(properties, eq(properties.id, visits.propertyId))
    .where(and(eq(visits.id, attended.id), isTheirLatest(actor, now), isListed))
    .limit(1)
    .as('shown')
  return ctx.db
    .select({ id: attended.id })
    .from(attended)
    .crossJoinLateral(shown)
    .orderBy(...inOrder(attended.keenness, attended))
    .limit(limit + 1)
}

/** Each person's latest visit to each listing. */
async function pageOfAttended(ctx: Context, actor: Actor, query: Query, isListed?: SQL) {
  const { type, bedrooms, rentMonthly, deposit } = properties
  const rows = await ctx.db
    .select({
      id: visits.id,
      propertyId: visits.propertyId,
      tenantId: visits.tenantId,
      slotStart: visits.slotStart,
      isVideo: visits.isVideo,
      plans: visits.plans,
      comingAt: comingAt(actor, ctx.clock.now()),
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
    .from(visits)
    .innerJoin(users, eq(users.id, visits.tenantId))
    .innerJoin(properties, eq(properties.id, visits.propertyId))
    .where(sql`${visits.id} = any(array(${idsOnPage(ctx, actor, query, isListed)}))`)
    .orderBy(...inOrder(keenness))
  const shown = rows.map((row) => ({
    ...row,
    isVideo: row.isVideo || undefined,
    privateNote: row.note ?? undefined
  }))
  return toPage(shown, query.limit, (row) => [row.keenness, row.slotStart, row.id])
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
  query: Query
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
