import { and, eq, inArray, isNull, lte, or, sql, type SQL } from 'drizzle-orm'

import { after, DAY, HOUR } from '@/contract/time'

import { inTransaction, type Context } from '../../context'
import { onlyRow } from '../../db/database'
import { users } from '../../db/schema/accounts'
import { photos, type PhotoRow } from '../../db/schema/media'
import { invalid, unauthorized } from '../../errors'
import { recurringJob, schedule } from '../../jobs/job'
import { removeFiles, withNewFiles, type NewFiles } from './files'
import type { PreparedImage } from './images'

/** Long enough for a half-written listing to be picked up again. */
const UNATTACHED_LIFE = 30 * DAY

export interface PhotoParent {
  type: NonNullable<PhotoRow['parentType']>
  id: string
}

export async function insertPhoto(
  tx: Context,
  uploaderId: string,
  { id, keep }: NewFiles,
  { width, height }: PreparedImage
): Promise<PhotoRow> {
  // The account may have been deleted while the photo waited its turn.
  const [uploader] = await tx.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, uploaderId), isNull(users.deletedAt)))
    .for('share')
  if (!uploader) throw unauthorized()
  await keep(tx)
  const values = { id, uploaderId, width, height, createdAt: tx.clock.now() }
  return onlyRow(await tx.db.insert(photos).values(values).returning())
}

export const storePhoto = (
  ctx: Context,
  uploaderId: string,
  image: PreparedImage
): Promise<PhotoRow> =>
  withNewFiles(ctx, image, (files) =>
    inTransaction(ctx, (tx) => insertPhoto(tx, uploaderId, files, image))
  )

/**
 * Attaches the uploader's own photos in the given order, from `firstOrder` on. One that is already
 * on this parent is only reordered. Call it in the transaction that writes the parent.
 */
export async function attachPhotos(
  ctx: Context,
  uploaderId: string,
  parent: PhotoParent,
  ids: string[],
  firstOrder = 0
): Promise<PhotoRow[]> {
  if (!ids.length) return []
  const order = sql`array_position(${sql.param(ids)}::uuid[], ${photos.id}) - 1 + ${firstOrder}`
  const isAttachable = and(
    eq(photos.uploaderId, uploaderId),
    or(isNull(photos.parentId), eq(photos.parentId, parent.id))
  )
  const attached = await ctx.db
    .update(photos)
    .set({ parentType: parent.type, parentId: parent.id, order })
    // `is true` keeps the planner off the uploader's index, which can hold any number of photos.
    .where(and(inArray(photos.id, ids), sql`${isAttachable} is true`))
    .returning()
  if (attached.length < ids.length) {
    throw invalid('photos', 'One of the photos is no longer available. Add it again.', 'photo_gone')
  }
  return attached.sort((left, right) => left.order - right.order)
}

export const photosOf = (ctx: Context, parentId: string): Promise<PhotoRow[]> =>
  ctx.db.select().from(photos).where(eq(photos.parentId, parentId)).orderBy(photos.order)

export const isPublic = async (ctx: Context, id: string): Promise<boolean> =>
  (await ctx.db.$count(photos, and(eq(photos.id, id), eq(photos.parentType, 'property')))) > 0

/** Deletes the photos that match. Their files go after the commit. */
export function deletePhotos(ctx: Context, matching: SQL): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const deleted = await tx.db.delete(photos).where(matching).returning({ id: photos.id })
    if (deleted.length) await schedule(tx, removeFiles, { ids: deleted.map(({ id }) => id) })
  })
}

export const dropUnattachedPhotos = recurringJob('media.drop-unattached', HOUR, (ctx) => {
  const isOld = lte(photos.createdAt, after(ctx.clock.now(), -UNATTACHED_LIFE))
  return deletePhotos(ctx, sql`${isNull(photos.parentId)} and ${isOld}`)
})
