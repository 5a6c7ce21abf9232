import { and, desc, eq, getTableColumns, inArray, isNull, sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'

import type { Page, PageQuery } from '@/contract/paging'
import { dayOf } from '@/contract/time'

import { managedBy, type Actor } from '../../actor'
import type { Context } from '../../context'
import { isLiveBooking } from '../../db/conditions/bookings'
import { cursorId, cursorInstant, readCursor, toPage } from '../../db/paging'
import { bookings } from '../../db/schema/bookings'
import { properties, type PropertyRow } from '../../db/schema/properties'
import { wholeRow } from '../../db/tuned'
import { found } from '../../errors'
import { presentSummary, summaryColumns, type Summary } from './summaries'

export const ownedBy = (ownerId: string): SQL =>
  sql`${eq(properties.ownerId, ownerId)} and ${isNull(properties.archivedAt)}`

export const newestCursor = z.tuple([cursorInstant, cursorId])

/** The listings that the actor owns or manages, newest first. */
export async function pageOfManagedListings(
  ctx: Context,
  actor: Actor,
  { cursor, limit }: PageQuery
): Promise<Page<Summary>> {
  const now = ctx.clock.now()
  const seen = readCursor(newestCursor, cursor)
  const rows = await ctx.db
    .select(summaryColumns)
    .from(properties)
    .where(
      and(
        managedBy(actor, properties.ownerId, properties.id),
        isNull(properties.archivedAt),
        seen && sql`(${properties.createdAt}, ${properties.id}) < (${seen[0]}, ${seen[1]})`
      )
    )
    .orderBy(desc(properties.createdAt), desc(properties.id))
    .limit(limit + 1)
  const page = toPage(rows, limit, ({ createdAt, id }) => [createdAt, id])

  const { propertyId, bed, startDate, endDate } = bookings
  const ids = page.items.map(({ id }) => id)
  const stays = await ctx.db
    .select({ propertyId, bed, startDate, endDate })
    .from(bookings)
    .where(and(inArray(propertyId, ids), isLiveBooking(now)))
  const items = page.items.map((row) => {
    const occupied = stays.filter((stay) => stay.propertyId === row.id)
    return presentSummary(ctx, { ...row, occupied }, dayOf(now))
  })
  return { ...page, items }
}

const wholeListing = wholeRow(getTableColumns(properties))

/**
 * Every change to a listing, its bookings or its payments takes this lock first, so none can arrive
 * between a check and the change that it allows. Without `access`, it finds a deleted listing too.
 */
export const lockListing = async (
  tx: Pick<Context, 'db'>,
  id: string,
  access?: SQL
): Promise<PropertyRow> =>
  found(
    await tx.db
      .select({ listing: wholeListing })
      .from(properties)
      .where(and(eq(properties.id, id), access))
      .for('no key update')
  ).listing

export const lockOwnListing = (tx: Context, ownerId: string, id: string): Promise<PropertyRow> =>
  lockListing(tx, id, ownedBy(ownerId))
