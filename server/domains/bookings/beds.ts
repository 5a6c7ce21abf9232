import { and, eq, inArray, not, sql } from 'drizzle-orm'

import { bedsOf, freeBed, packIntoBeds, type BedStay, type Stay } from '@/contract/bookings/stays'

import type { Context } from '../../context'
import { bookingStatusAt, isLiveBooking } from '../../db/conditions/bookings'
import { bookings, type BookingRow } from '../../db/schema/bookings'
import type { PropertyRow } from '../../db/schema/properties'
import { conflict, type ApiError } from '../../errors'

export type LiveStay = Pick<
  BookingRow,
  'id' | 'tenantId' | 'bed' | 'startDate' | 'endDate' | 'holdExpiresAt'
>

export const datesUnavailable = (): ApiError =>
  conflict('dates_unavailable', 'These dates are unavailable')

function storedStays(
  ctx: Context,
  propertyId: string
): Promise<(LiveStay & { isLive: boolean })[]> {
  const { id, tenantId, bed, startDate, endDate, holdExpiresAt } = bookings
  const isLive = sql<boolean>`${isLiveBooking(ctx.clock.now())}`
  return ctx.db
    .select({ id, tenantId, bed, startDate, endDate, holdExpiresAt, isLive })
    .from(bookings)
    .where(and(eq(bookings.propertyId, propertyId), bookings.holdsBed))
}

export const liveStays = async (ctx: Context, propertyId: string): Promise<LiveStay[]> =>
  (await storedStays(ctx, propertyId)).filter(({ isLive }) => isLive)

/** Lapsed holds and ended stays still count in the overlap constraint until this runs. */
export async function freeLapsedBeds(tx: Context, propertyId: string): Promise<void> {
  const now = tx.clock.now()
  await tx.db
    .update(bookings)
    .set({ status: bookingStatusAt(now), holdsBed: false, holdExpiresAt: null })
    .where(and(eq(bookings.propertyId, propertyId), bookings.holdsBed, not(isLiveBooking(now))))
}

/** A bed that is free for the whole stay, if there is one. The property must be locked. */
export async function findBed(
  tx: Context,
  property: PropertyRow,
  stay: Stay
): Promise<number | null> {
  const stored = await storedStays(tx, property.id)
  const live = stored.filter(({ isLive }) => isLive)
  const bed = freeBed(live, bedsOf(property), stay)
  if (bed && live.length < stored.length) await freeLapsedBeds(tx, property.id)
  return bed
}

/** A bed number names no real bed, so no one has to move. */
async function renumberBeds(tx: Context, packed: (BedStay & { id: string })[]): Promise<void> {
  // The overlap constraint is checked row by row, so every number is made negative first.
  const ids = packed.map(({ id }) => id)
  await tx.db
    .update(bookings)
    .set({ bed: sql`-${bookings.bed}` })
    .where(inArray(bookings.id, ids))
  for (const { id, bed } of packed) {
    await tx.db.update(bookings).set({ bed }).where(eq(bookings.id, id))
  }
}

/**
 * Renumbers the live bookings into the first `beds` beds, or answers false when they cannot fit.
 * The property must be locked.
 */
export async function fitBookingsInto(
  tx: Context,
  propertyId: string,
  beds: number
): Promise<boolean> {
  const stays = await liveStays(tx, propertyId)
  if (stays.every(({ bed }) => bed <= beds)) return true
  const packed = packIntoBeds(stays, beds)
  if (!packed) return false

  await freeLapsedBeds(tx, propertyId)
  await renumberBeds(tx, packed)
  return true
}

/**
 * A bed for a booking's new dates, for which the others are renumbered if need be. The property
 * must be locked, and the booking then be given that bed.
 */
export async function findBedForNewDates(
  tx: Context,
  property: PropertyRow,
  moved: Stay & { id: string }
): Promise<number | null> {
  await freeLapsedBeds(tx, property.id)
  const others = (await liveStays(tx, property.id)).filter(({ id }) => id !== moved.id)
  const bed = freeBed(others, bedsOf(property), moved)
  const packed = !bed && packIntoBeds([...others, moved], bedsOf(property))
  if (!packed) return bed

  await tx.db.update(bookings).set({ holdsBed: false }).where(eq(bookings.id, moved.id))
  await renumberBeds(tx, packed)
  return packed.find(({ id }) => id === moved.id)?.bed ?? null
}
