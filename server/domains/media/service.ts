import { and, eq, isNull, lte, or, sql, type SQL } from 'drizzle-orm'

import { after, DAY, HOUR } from '@/contract/time'

import { inTransaction, type Context } from '../../context'
import { builtOnce, keyIsAmong, preparedForId } from '../../db/database'
import { insertRow } from '../../db/rows'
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

const lockUploader = preparedForId('lock_uploader', (db, id) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, id), isNull(users.deletedAt)))
    .for('share')
)

export async function recordPhoto(
  tx: Context,
  uploaderId: string,
  { id, keep }: NewFiles,
  { width, height }: PreparedImage
): Promise<PhotoRow> {
  // The account may have been deleted while the photo waited its turn.
  if ((await lockUploader(tx, uploaderId)).length === 0) throw unauthorized()
  await keep(tx)
  return insertRow(tx.db, photos, { id, uploaderId, width, height, createdAt: tx.clock.now() })
}

export const storePhoto = (
  ctx: Context,
  uploaderId: string,
  image: PreparedImage
): Promise<PhotoRow> =>
  withNewFiles(ctx, image, (files) =>
    inTransaction(ctx, (tx) => recordPhoto(tx, uploaderId, files, image))
  )

const attaching = builtOnce((db) => {
  const given = (name: string): SQL => sql`${sql.placeholder(name)}`
  const [ids, parentId] = [sql`${given('ids')}::uuid[]`, given('parentId')]
  const order = sql`array_position(${ids}, ${photos.id}) - 1 + ${given('firstOrder')}`
  const isAttachable = and(
    eq(photos.uploaderId, given('uploaderId')),
    or(isNull(photos.parentId), eq(photos.parentId, parentId))
  )
  return db
    .update(photos)
    .set({ parentType: given('parentType'), parentId, order })
    .where(keyIsAmong(photos.id, 'ids', isAttachable))
    .returning()
    .prepare('attach_photos')
})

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
  const values = { ids, firstOrder, uploaderId, parentType: parent.type, parentId: parent.id }
  const attached = await attaching(ctx.db).execute(values)
  if (attached.length < ids.length) {
    throw invalid('photos', 'One of the photos is no longer available. Add it again.', 'photo_gone')
  }
  return attached.sort((left, right) => left.order - right.order)
}

const byParent = builtOnce((db) =>
  db
    .select()
    .from(photos)
    .where(eq(photos.parentId, sql.placeholder('parentId')))
    .orderBy(photos.order)
    .prepare('photos_of_parent')
)

export const photosOf = (ctx: Context, parentId: string): Promise<PhotoRow[]> =>
  byParent(ctx.db).execute({ parentId })

const listingPhoto = builtOnce((db) =>
  db
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.id, sql.placeholder('id')), eq(photos.parentType, 'property')))
    .prepare('listing_photo')
)

export const isPublic = async (ctx: Context, id: string): Promise<boolean> =>
  (await listingPhoto(ctx.db).execute({ id })).length > 0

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
