import { and, eq, notInArray, sql } from 'drizzle-orm'
import omit from 'lodash/omit'

import type { Point } from '@/contract/geo'
import { listingProblems, type ListingChanges, type NewListing } from '@/contract/properties'
import { HOUR } from '@/contract/time'

import type { Actor } from '../../actor'
import { announce } from '../../announce'
import { inTransaction, type Context } from '../../context'
import { onlyRow } from '../../db/database'
import { photos } from '../../db/schema/media'
import { properties, type PropertyRow } from '../../db/schema/properties'
import { forbidden, invalid } from '../../errors'
import { runHooks } from '../../hooks'
import { consumeRateLimit, type RateLimit } from '../../rate-limits'
import { attachPhotos, deletePhotos, photosOf } from '../media'
import { lockPeople } from '../people'
import { geocode, placeKey } from '../places'
import { readProperty, type Detail } from './detail'
import {
  beforeListingDelete,
  beforeListingEdit,
  listingArchived,
  listingEdited,
  listingSaved
} from './hooks'
import { withSearchKeys } from './keys'
import { lockOwnListing } from './queries'

const LOCATION_FIELDS = ['address', 'area', 'city', 'postalCode', 'lat', 'lng'] as const

const newListingLimit: RateLimit = {
  name: 'listings',
  max: 5000,
  window: HOUR,
  message: 'You have added a lot of listings. Try again later.'
}

function requireValid(listing: Parameters<typeof listingProblems>[0]): void {
  const [problem] = listingProblems(listing)
  if (problem) throw invalid(...problem)
}

/** The pin that was given, or else the centre of the address's area. */
function pinOf(address: Parameters<typeof geocode>[0], { lat, lng }: Partial<Point>): Point {
  if (lat !== undefined && lng !== undefined) return { lat, lng }
  if (lat !== lng) throw invalid(lat === undefined ? 'lat' : 'lng', 'Give both lat and lng')
  const match = geocode(address)
  if (!match) throw invalid('lat', 'We could not find this address. Give its lat and lng.')
  return { lat: match.lat, lng: match.lng }
}

const nightlyRateOf = ({ type, nightlyRate }: Pick<PropertyRow, 'type' | 'nightlyRate'>) =>
  (type === 'mansion' && nightlyRate) || null

async function announceListing(tx: Context, id: string, ownerId: string): Promise<void> {
  announce(tx, [ownerId], { topic: 'property', id })
  await runHooks(tx, listingSaved, { id, ownerId })
}

export function createListing(
  ctx: Context,
  actor: Actor<'owner'>,
  input: NewListing
): Promise<Detail> {
  const { ownerId } = actor
  const { photos: photoIds, status = photoIds.length ? 'available' : 'draft', ...fields } = input
  requireValid({ ...input, status })
  const values = withSearchKeys({
    ...fields,
    ...pinOf(input, input),
    ownerId,
    status,
    nightlyRate: nightlyRateOf(input),
    coverPhotoId: photoIds[0],
    createdAt: ctx.clock.now()
  })

  return inTransaction(ctx, async (tx) => {
    // Holding the owner's row keeps a listing from outliving an account that is being deleted.
    const [owner] = await lockPeople(tx, ownerId)
    if (owner.role !== 'owner') throw forbidden()
    await consumeRateLimit(tx, newListingLimit, ownerId)
    const { id } = onlyRow(
      await tx.db.insert(properties).values(values).returning({ id: properties.id })
    )
    await attachPhotos(tx, ownerId, { type: 'property', id }, photoIds)
    await announceListing(tx, id, ownerId)
    return readProperty(tx, actor, id)
  })
}

async function replacePhotos(tx: Context, listing: PropertyRow, ids: string[]): Promise<void> {
  await attachPhotos(tx, listing.ownerId, { type: 'property', id: listing.id }, ids)
  await deletePhotos(tx, sql`${and(eq(photos.parentId, listing.id), notInArray(photos.id, ids))}`)
}

async function saveListing(
  tx: Context,
  { id, ownerId }: Pick<PropertyRow, 'id' | 'ownerId'>,
  changes: Partial<typeof properties.$inferInsert>
): Promise<void> {
  await tx.db.update(properties).set(changes).where(eq(properties.id, id))
  await announceListing(tx, id, ownerId)
}

/** Runs no hook, so the caller locks the listing and brings its visits in line. */
export const saveVisitHours = (
  tx: Context,
  listing: Pick<PropertyRow, 'id' | 'ownerId'>,
  { from, to }: { from: string; to: string }
): Promise<void> => saveListing(tx, listing, { slotStart: from, slotEnd: to })

export function updateListing(
  ctx: Context,
  actor: Actor<'owner'>,
  id: string,
  { photos: photoIds, ...changes }: ListingChanges
): Promise<Detail> {
  return inTransaction(ctx, async (tx) => {
    const before = await lockOwnListing(tx, actor.ownerId, id)
    const after = { ...before, ...changes }
    requireValid({ ...after, photos: photoIds ?? (await photosOf(tx, id)) })
    await runHooks(tx, beforeListingEdit, { before, after })

    const pin = placeKey(after.city) === before.cityKey ? after : pinOf(after, changes)
    const hasMoved = LOCATION_FIELDS.some((field) => after[field] !== before[field])
    const values = withSearchKeys({
      ...omit(after, 'id', 'listed'),
      lat: pin.lat,
      lng: pin.lng,
      nightlyRate: nightlyRateOf(after),
      verified: before.verified && !hasMoved,
      coverPhotoId: photoIds ? (photoIds[0] ?? null) : before.coverPhotoId
    })
    await saveListing(tx, before, values)
    if (photoIds) await replacePhotos(tx, before, photoIds)

    await runHooks(tx, listingEdited, { before, after, hasMoved })
    return readProperty(tx, actor, id)
  })
}

/** The row stays, so that past bookings, tickets and chats still say which home they were about. */
export async function archiveListing(tx: Context, listing: PropertyRow): Promise<void> {
  await saveListing(tx, listing, { archivedAt: tx.clock.now() })
  await lockPeople(tx, listing.ownerId)
  await runHooks(tx, listingArchived, { id: listing.id, ownerId: listing.ownerId })
}

export function deleteListing(ctx: Context, actor: Actor<'owner'>, id: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const listing = await lockOwnListing(tx, actor.ownerId, id)
    await runHooks(tx, beforeListingDelete, listing)
    await archiveListing(tx, listing)
  })
}
