import { and, eq, notInArray, sql } from 'drizzle-orm'

import { bedsOf } from '@/contract/bookings/stays'
import type { Point } from '@/contract/geo'
import { listingProblems, type ListingChanges, type NewListing } from '@/contract/properties'
import { HOUR } from '@/contract/time'

import { announce } from '../../announce'
import { beforeCommit, inTransaction, type Context } from '../../context'
import { insertRow, updateRow } from '../../db/rows'
import { photos } from '../../db/schema/media'
import { properties, type PropertyRow } from '../../db/schema/properties'
import { ApiError, conflict, forbidden, invalid } from '../../errors'
import { runHooks } from '../../hooks'
import { spend, type RateLimit } from '../../rate-limits'
import { fitBookingsInto, hasLiveBookings } from '../bookings/beds'
import { attachPhotos, deletePhotos, photosOf } from '../media'
import { lockPeople } from '../people'
import { geocode, placeKey } from '../places'
import { listingArchived, listingEdited } from './hooks'
import { withSearchKeys } from './keys'
import { lockOwn, readProperty, type Detail } from './queries'

const LOCATION_FIELDS = ['address', 'area', 'city', 'postalCode', 'lat', 'lng'] as const

const newListingLimit: RateLimit = {
  name: 'listings',
  max: 5000,
  window: HOUR,
  message: 'You have added a lot of listings. Try again later.'
}

function requireSound(listing: Parameters<typeof listingProblems>[0]): void {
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

export function createListing(ctx: Context, ownerId: string, input: NewListing): Promise<Detail> {
  const { photos: photoIds, status = photoIds.length ? 'available' : 'draft', ...fields } = input
  requireSound({ ...input, status })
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
    await spend(tx, newListingLimit, ownerId)
    const { id } = await insertRow(tx.db, properties, values)
    await attachPhotos(tx, ownerId, { type: 'property', id }, photoIds)
    announce(tx, [ownerId], { topic: 'property', id })
    return readProperty(tx, ownerId, id)
  })
}

async function replacePhotos(tx: Context, listing: PropertyRow, ids: string[]): Promise<void> {
  await attachPhotos(tx, listing.ownerId, { type: 'property', id: listing.id }, ids)
  await deletePhotos(tx, sql`${and(eq(photos.parentId, listing.id), notInArray(photos.id, ids))}`)
}

const fieldConflict = (field: string, code: string, message: string): ApiError =>
  new ApiError(409, code, message, { fields: { [field]: message } })

async function requireBookingsFit(tx: Context, was: PropertyRow, next: PropertyRow): Promise<void> {
  if (next.type !== was.type && (await hasLiveBookings(tx, was.id))) {
    throw fieldConflict(
      'type',
      'type_is_fixed',
      'The type cannot change while this listing has bookings.'
    )
  }
  if (bedsOf(next) < bedsOf(was) && !(await fitBookingsInto(tx, was.id, bedsOf(next)))) {
    throw fieldConflict(
      'bedrooms',
      'too_few_beds',
      'The current and upcoming bookings need more beds than that.'
    )
  }
}

export function updateListing(
  ctx: Context,
  ownerId: string,
  id: string,
  { photos: photoIds, ...changes }: ListingChanges
): Promise<Detail> {
  return inTransaction(ctx, async (tx) => {
    const was = await lockOwn(tx, ownerId, id)
    const next = { ...was, ...changes }
    requireSound({ ...next, photos: photoIds ?? (await photosOf(tx, id)) })
    await requireBookingsFit(tx, was, next)

    const pin = placeKey(next.city) === was.cityKey ? next : pinOf(next, changes)
    const hasMoved = LOCATION_FIELDS.some((field) => next[field] !== was[field])
    const values = withSearchKeys({
      ...next,
      lat: pin.lat,
      lng: pin.lng,
      nightlyRate: nightlyRateOf(next),
      verified: was.verified && !hasMoved,
      coverPhotoId: photoIds ? (photoIds[0] ?? null) : was.coverPhotoId
    })
    await beforeCommit(tx, updateRow(tx.db, properties, id, values))
    if (photoIds) await replacePhotos(tx, was, photoIds)

    await runHooks(tx, listingEdited, { before: was, after: next, hasMoved })
    announce(tx, [ownerId], { topic: 'property', id })
    return readProperty(tx, ownerId, id)
  })
}

/** The row stays, so that past bookings, tickets and chats still say which home they were about. */
export async function archiveListing(tx: Context, { id, ownerId }: PropertyRow): Promise<void> {
  await beforeCommit(tx, updateRow(tx.db, properties, id, { archivedAt: tx.clock.now() }))
  await runHooks(tx, listingArchived, { id, ownerId })
  announce(tx, [ownerId], { topic: 'property', id })
}

export function deleteListing(ctx: Context, ownerId: string, id: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const listing = await lockOwn(tx, ownerId, id)
    if (await hasLiveBookings(tx, id)) {
      throw conflict(
        'has_live_bookings',
        'This listing has an active or upcoming booking, so it cannot be deleted. Mark it unavailable to stop new ones.'
      )
    }
    await archiveListing(tx, listing)
  })
}
