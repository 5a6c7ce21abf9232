import { and, eq, gt, not, sql, type SQL } from 'drizzle-orm'

import type { Page, PageQuery } from '@/contract/paging'
import { MAX_SECTION_COUNT, type Section } from '@/contract/today'

import { managedBy, type Actor } from '../../actor'
import type { Context } from '../../context'
import { cursorNumber, readCursor, toPage } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { joinRequests, type JoinRequestRow } from '../../db/schema/joining'
import { properties } from '../../db/schema/properties'

export type JoinRequest = JoinRequestRow & { propertyTitle: string; phone: string }

const isCurrent = (ctx: Context): SQL => gt(joinRequests.expiresAt, ctx.clock.now())

export const isWaiting = (ctx: Context): SQL =>
  sql`${not(joinRequests.declined)} and ${isCurrent(ctx)}`

export const waitsFor = (ctx: Context, actor: Actor): SQL =>
  sql`${managedBy(actor, joinRequests.ownerId, joinRequests.propertyId)} and ${isWaiting(ctx)}`

export const madeBy = (userId: string, propertyId?: string): SQL =>
  sql`${and(eq(joinRequests.userId, userId), propertyId ? eq(joinRequests.propertyId, propertyId) : undefined)}`

/** Oldest first, without those that have run out. */
export async function readRequests(
  ctx: Context,
  filter: SQL | undefined,
  limit = 1
): Promise<JoinRequest[]> {
  const rows = await ctx.db
    .select({ request: joinRequests, propertyTitle: properties.title, phone: users.phone })
    .from(joinRequests)
    .innerJoin(properties, eq(properties.id, joinRequests.propertyId))
    .innerJoin(users, eq(users.id, joinRequests.userId))
    .where(and(filter, isCurrent(ctx)))
    .orderBy(joinRequests.sequence)
    .limit(limit)
  // Asking takes a proven phone, and an account that has asked keeps one.
  return rows.map(({ request, propertyTitle, phone }) => ({
    ...request,
    propertyTitle,
    phone: phone ?? ''
  }))
}

export async function pageOfRequests(
  ctx: Context,
  filter: SQL | undefined,
  { cursor, limit }: PageQuery
): Promise<Page<JoinRequest>> {
  const seen = readCursor(cursorNumber, cursor) ?? 0
  const rows = await readRequests(ctx, and(filter, gt(joinRequests.sequence, seen)), limit + 1)
  return toPage(rows, limit, ({ sequence }) => sequence)
}

/** The first few that wait for this owner or manager, and how many do. */
export async function waitingRequests(
  ctx: Context,
  actor: Actor,
  rows: number
): Promise<Section<JoinRequest>> {
  const waiting = await readRequests(ctx, waitsFor(ctx, actor), MAX_SECTION_COUNT)
  return { items: waiting.slice(0, rows), count: waiting.length }
}
