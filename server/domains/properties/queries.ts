import { and, desc, eq, isNull, or, sql, type Placeholder, type SQL } from 'drizzle-orm'
import { z } from 'zod'

import type { Page, PageQuery } from '@/contract/paging'
import type { property } from '@/contract/properties'

import type { Context } from '../../context'
import { builtOnce } from '../../db/database'
import { columnsNamed, jsonListOf, jsonOf } from '../../db/json'
import { cursorId, cursorInstant, readCursor, toPage } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { photos } from '../../db/schema/media'
import { properties, type PropertyRow } from '../../db/schema/properties'
import { found } from '../../errors'
import { momentAt, readerHasBookingAt } from '../bookings/conditions'
import { presentPhoto } from '../media'
import { presentSummary, summaryFields, type Summary, type SummaryRow } from './summaries'

export type Detail = z.output<typeof property>

export const ownedBy = (ownerId: string | Placeholder): SQL =>
  sql`${eq(properties.ownerId, ownerId)} and ${isNull(properties.archivedAt)}`

export const isOwnListing = and(
  eq(properties.id, sql.placeholder('id')),
  ownedBy(sql.placeholder('ownerId'))
)

const summaryRow = jsonOf<SummaryRow>(summaryFields)

const gallery = jsonListOf<Parameters<typeof presentPhoto>[1]>(
  columnsNamed(photos, ['id', 'parentType', 'width', 'height', 'order']),
  sql`from ${photos} where ${photos.parentId} = ${properties.id} order by ${photos.order}`
)

const detailOf = builtOnce((db) =>
  db
    .select({
      summary: summaryRow,
      gallery,
      description: properties.description,
      slotStart: properties.slotStart,
      slotEnd: properties.slotEnd,
      ownerName: users.name
    })
    .from(properties)
    .innerJoin(users, eq(users.id, properties.ownerId))
    .where(
      and(
        eq(properties.id, sql.placeholder('id')),
        isNull(properties.archivedAt),
        or(
          sql`${properties.listed}`,
          eq(properties.ownerId, sql.placeholder('readerId')),
          readerHasBookingAt(properties.id)
        )
      )
    )
    .prepare('property_detail')
)

export async function readProperty(ctx: Context, readerId: string, id: string): Promise<Detail> {
  const moment = momentAt(ctx.clock.now())
  const { summary, gallery, ...rest } = found(
    await detailOf(ctx.db).execute({ id, readerId, ...moment })
  )
  return Object.assign(presentSummary(ctx, summary, moment), rest, {
    photos: gallery.map((photo) => presentPhoto(ctx, photo))
  })
}

export const newestCursor = z.tuple([cursorInstant, cursorId])

const ownPage = builtOnce((db) =>
  db
    .select({ summary: summaryRow })
    .from(properties)
    .where(
      sql`${ownedBy(sql.placeholder('ownerId'))} and (${properties.createdAt}, ${properties.id})
        < (${sql.placeholder('olderThan')}, ${sql.placeholder('lastId')})`
    )
    .orderBy(desc(properties.createdAt), desc(properties.id))
    .limit(sql.placeholder('limit'))
    .prepare('own_properties')
)

export async function listOwn(
  ctx: Context,
  ownerId: string,
  { cursor, limit }: PageQuery
): Promise<Page<Summary>> {
  const moment = momentAt(ctx.clock.now())
  const [olderThan, lastId] = readCursor(newestCursor, cursor) ?? ['infinity', ownerId]
  const page = { ownerId, readerId: ownerId, olderThan, lastId, limit: limit + 1 }
  const rows = await ownPage(ctx.db).execute({ ...page, ...moment })
  const summaries = rows.map(({ summary }) => presentSummary(ctx, summary, moment))
  return toPage(summaries, limit, ({ createdAt, id }) => [createdAt, id])
}

const ownForUpdate = builtOnce((db) =>
  db.select().from(properties).where(isOwnListing).for('no key update').prepare('lock_own_property')
)

/** Bookings take this lock too, so none can arrive between a check and the change it allows. */
export const lockOwn = async (tx: Context, ownerId: string, id: string): Promise<PropertyRow> =>
  found(await ownForUpdate(tx.db).execute({ id, ownerId }))
