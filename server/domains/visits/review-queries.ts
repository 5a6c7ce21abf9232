import { eq, sql } from 'drizzle-orm'

import type { Json } from '@/contract/endpoint'
import type { VisitReview } from '@/contract/visits'

import type { Context } from '../../context'
import { builtOnce, keyIsAmong } from '../../db/database'
import { jsonListOf } from '../../db/json'
import { bookings, type BookingRow } from '../../db/schema/bookings'
import { properties, type PropertyRow } from '../../db/schema/properties'
import { visitReviews, visits, type VisitRow } from '../../db/schema/visits'
import { found } from '../../errors'
import { isLiveBooking, momentAt } from '../bookings'
import { isOwnListing } from '../properties'
import { isPaused } from './diary-queries'
import { isConfirmedAtListing, listingNow, type OwnListing } from './lookup-queries'
import { recordFields, visitsOf, type VisitRecord } from './record-queries'

type Cause = VisitReview['visits'][number]['cause']

/** A pause leaves in place the booking that has already put a visit on the list. */
export async function addToReview(
  tx: Context,
  list: VisitRow[],
  bookingId: string | null
): Promise<void> {
  if (!list.length) return
  await tx.db
    .insert(visitReviews)
    .values(list.map(({ id }) => ({ visitId: id, bookingId })))
    .onConflictDoUpdate({
      target: visitReviews.visitId,
      set: { bookingId: sql`coalesce(excluded.booking_id, ${visitReviews.bookingId})` }
    })
}

// Null once the booking is cancelled and the listing is open again, which empties the list.
const cause = sql`(
  select coalesce(
    (select case ${bookings.unit} when 'night' then 'guests' else 'booked' end from ${bookings}
      where ${bookings.id} = ${visitReviews.bookingId} and ${isLiveBooking()}),
    case when ${isPaused} then 'paused' end)
  from ${visitReviews} where ${visitReviews.visitId} = ${visits.id})`

const records = jsonListOf<Json<VisitRecord> & { cause: Cause }>(
  { ...recordFields('owner'), cause },
  sql`${visitsOf('owner', sql`${isConfirmedAtListing} and ${cause} is not null`)}
    order by ${visits.slotStart}`
)

const reviewOfListing = builtOnce((db) =>
  db
    .select({ title: properties.title, isPaused, records })
    .from(properties)
    .where(isOwnListing)
    .prepare('visit_review')
)

interface StoredReview extends Omit<VisitReview, 'visits'> {
  records: (Json<VisitRecord> & { cause: Cause })[]
}

export async function readStoredReview(ctx: Context, listing: OwnListing): Promise<StoredReview> {
  const values = { ...listingNow(ctx, listing), ...momentAt(ctx.clock.now()) }
  return found(
    await reviewOfListing(ctx.db).execute({ ...values, id: listing.id, userId: listing.ownerId })
  )
}

const removal = builtOnce((db) =>
  db
    .delete(visitReviews)
    .where(
      sql`${keyIsAmong(visitReviews.visitId, 'ids')} and ${visitReviews.visitId} in (
        select ${visits.id} from ${visits} where ${isConfirmedAtListing})`
    )
    .prepare('keep_visits')
)

export const takeOffReview = (ctx: Context, listing: OwnListing, ids: string[]): Promise<unknown> =>
  removal(ctx.db).execute({ ...listingNow(ctx, listing), ids })

const bookingsSince = builtOnce((db) =>
  db
    .select({ listing: properties, booking: bookings })
    .from(bookings)
    .innerJoin(properties, eq(properties.id, bookings.propertyId))
    .where(
      sql`${bookings.propertyId} = ${sql.placeholder('propertyId')} and ${isLiveBooking()}
        and ${bookings.holdExpiresAt} is null and ${bookings.createdAt} >= ${sql.placeholder('since')}`
    )
    .prepare('bookings_since_offer')
)

/** The listing's paid bookings and residents' stays that were begun since then. */
export const staysSince = (
  ctx: Context,
  propertyId: string,
  since: Date
): Promise<{ listing: PropertyRow; booking: BookingRow }[]> =>
  bookingsSince(ctx.db).execute({
    propertyId,
    since: since.toISOString(),
    ...momentAt(ctx.clock.now())
  })
