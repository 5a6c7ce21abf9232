import { and, arrayOverlaps, desc, eq, gte, inArray, isNull, lt, type SQL } from 'drizzle-orm'
import type { z } from 'zod'

import type { buildingNotice } from '@/contract/building-notices'
import type { Page, PageQuery } from '@/contract/paging'
import { managesProperty } from '@/contract/rights'
import { dayOf } from '@/contract/time'

import { managedBy, type Actor } from '../../actor'
import type { Context } from '../../context'
import { isActiveBooking } from '../../db/conditions/bookings'
import { cursorNumber, readCursor, toPage } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { bookings } from '../../db/schema/bookings'
import { buildingNotices, type BuildingNoticeRow } from '../../db/schema/building-notices'
import { properties } from '../../db/schema/properties'
import { found, notFound } from '../../errors'

export type ShownNotice = z.output<typeof buildingNotice>

export interface Building {
  id: string
  ownerId: string
  title: string
}

const building = { id: properties.id, ownerId: properties.ownerId, title: properties.title }

/** Those that the actor runs or, for a tenant, lives in today. */
export function buildingsOf(ctx: Context, actor: Actor, among?: string[]): Promise<Building[]> {
  const homes = ctx.db
    .select({ id: bookings.propertyId })
    .from(bookings)
    .where(and(eq(bookings.tenantId, actor.id), isActiveBooking(ctx.clock.now())))
  const { id, ownerId, archivedAt, title } = properties
  return ctx.db
    .select(building)
    .from(properties)
    .where(
      and(
        actor.ownerId ? managedBy(actor, ownerId, id) : inArray(id, homes),
        isNull(archivedAt),
        among && inArray(id, among)
      )
    )
    .orderBy(title, id)
}

const runsAtAnyOf = (ctx: Context, buildings: Omit<Building, 'title'>[]): SQL | undefined =>
  and(
    inArray(buildingNotices.ownerId, [...new Set(buildings.map(({ ownerId }) => ownerId))]),
    gte(buildingNotices.until, dayOf(ctx.clock.now())),
    arrayOverlaps(
      buildingNotices.propertyIds,
      buildings.map(({ id }) => id)
    )
  )

/** The latest news first, so a changed notice comes to the top. */
export async function runningNoticesAt(
  ctx: Context,
  buildings: Omit<Building, 'title'>[]
): Promise<BuildingNoticeRow[]> {
  if (!buildings.length) return []
  const rows = await ctx.db
    .select()
    .from(buildingNotices)
    .where(runsAtAnyOf(ctx, buildings))
    .orderBy(desc(buildingNotices.sequence))
  const writtenAt = ({ editedAt, createdAt }: BuildingNoticeRow): number => +(editedAt ?? createdAt)
  return rows.sort((one, other) => writtenAt(other) - writtenAt(one))
}

export const runsAllOf = (actor: Actor, { propertyIds }: BuildingNoticeRow): boolean =>
  propertyIds.every((id) => managesProperty(actor, id))

type Authored = { notice: BuildingNoticeRow; authorName: string }

const selectAuthored = (ctx: Context) =>
  ctx.db
    .select({ notice: buildingNotices, authorName: users.name })
    .from(buildingNotices)
    .innerJoin(users, eq(users.id, buildingNotices.authorId))

function present(actor: Actor, theirs: Building[], { notice, authorName }: Authored): ShownNotice {
  const posted = new Set(notice.propertyIds)
  const shown = theirs.filter(({ id }) => posted.has(id))
  const isTeam = actor.ownerId === notice.ownerId
  return {
    ...notice,
    propertyIds: shown.map(({ id }) => id),
    properties: shown,
    author: isTeam ? { id: notice.authorId, name: authorName } : null,
    canEdit: isTeam && runsAllOf(actor, notice)
  }
}

export async function pageOfNotices(
  ctx: Context,
  actor: Actor,
  { propertyId, cursor, limit }: PageQuery & { propertyId?: string }
): Promise<Page<ShownNotice>> {
  const before = readCursor(cursorNumber, cursor) ?? Number.MAX_SAFE_INTEGER
  const theirs = await buildingsOf(ctx, actor)
  const asked = theirs.filter(({ id }) => !propertyId || id === propertyId)
  if (!asked.length) return { items: [], nextCursor: null }
  const rows = await selectAuthored(ctx)
    .where(and(runsAtAnyOf(ctx, asked), lt(buildingNotices.sequence, before)))
    .orderBy(desc(buildingNotices.sequence))
    .limit(limit + 1)
  const { items, nextCursor } = toPage(rows, limit, ({ notice }) => notice.sequence)
  return { items: items.map((row) => present(actor, theirs, row)), nextCursor }
}

/** "Not found" unless the actor runs one of its buildings. */
export async function loadNotice(
  ctx: Context,
  actor: Actor,
  id: string
): Promise<Authored & { theirs: Building[] }> {
  const row = found(await selectAuthored(ctx).where(eq(buildingNotices.id, id)))
  const theirs = await buildingsOf(ctx, actor, row.notice.propertyIds)
  if (!theirs.length) throw notFound()
  return { ...row, theirs }
}

export async function readNotice(ctx: Context, actor: Actor, id: string): Promise<ShownNotice> {
  const loaded = await loadNotice(ctx, actor, id)
  return present(actor, loaded.theirs, loaded)
}
