import { and, eq, gte, inArray, isNull, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { bookings, type BookingRow } from '../../db/schema/bookings'
import { properties, type PropertyRow } from '../../db/schema/properties'
import { visitReviews, visits, type VisitRow } from '../../db/schema/visits'
import { isLiveBooking } from '../bookings'
import { isComingAt, type OwnListing } from './lookup-queries'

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

/** The coming visits that were put on the list, each with its booking's unit while that is live. */
export const underReviewAt = (
  ctx: Context,
  listing: OwnListing
): Promise<{ id: string; unit: BookingRow['unit'] | null }[]> =>
  ctx.db
    .select({ id: visits.id, unit: bookings.unit })
    .from(visits)
    .innerJoin(visitReviews, eq(visitReviews.visitId, visits.id))
    .leftJoin(
      bookings,
      and(eq(bookings.id, visitReviews.bookingId), isLiveBooking(ctx.clock.now()))
    )
    .where(isComingAt(ctx, listing))

export async function takeOffReview(
  ctx: Context,
  listing: OwnListing,
  ids: string[]
): Promise<void> {
  const kept = ctx.db
    .select({ id: visits.id })
    .from(visits)
    .where(and(inArray(visits.id, ids), isComingAt(ctx, listing)))
  await ctx.db.delete(visitReviews).where(inArray(visitReviews.visitId, kept))
}

/** The listing's paid bookings and residents' stays that were begun since then. */
export const staysSince = (
  ctx: Context,
  propertyId: string,
  since: Date
): Promise<{ listing: PropertyRow; booking: BookingRow }[]> =>
  ctx.db
    .select({ listing: properties, booking: bookings })
    .from(bookings)
    .innerJoin(properties, eq(properties.id, bookings.propertyId))
    .where(
      and(
        eq(bookings.propertyId, propertyId),
        isLiveBooking(ctx.clock.now()),
        isNull(bookings.holdExpiresAt),
        gte(bookings.createdAt, since)
      )
    )
