import { inArray } from 'drizzle-orm'
import type { z } from 'zod'

import { HOLD } from '@/contract/bookings/rules'
import { bedsOf, overlap } from '@/contract/bookings/stays'
import { after, dayOf } from '@/contract/time'
import type { visitReview } from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import type { BookingRow } from '../../db/schema/bookings'
import { properties, type PropertyRow } from '../../db/schema/properties'
import { visits, type VisitRow } from '../../db/schema/visits'
import { found } from '../../errors'
import { liveStays } from '../bookings'
import { isManagedListing } from './access'
import { announceVisits } from './announcements'
import { confirmedVisitsAt, type OwnListing } from './lookup-queries'
import { tellTeamOfBooking } from './notices'
import { summariseAll } from './presenting'
import { readRecords } from './record-queries'
import { addToReview, staysSince, takeOffReview, underReviewAt } from './review-queries'
import { isPaused } from './schedule-queries'

type Review = z.output<typeof visitReview>
type Listing = OwnListing & Omit<Review, 'visits'>

const CAUSE_BY_UNIT = { night: 'guests', month: 'booked' } as const

async function findListing(ctx: Context, actor: Actor, id: string): Promise<Listing> {
  return found(
    await ctx.db
      .select({ id: properties.id, ownerId: properties.ownerId, title: properties.title, isPaused })
      .from(properties)
      .where(isManagedListing(actor, id))
  )
}

/** A visit has no cause, and leaves the list, once its booking is cancelled and the listing is open. */
async function reviewOf(ctx: Context, actor: Actor, listing: Listing): Promise<Review> {
  const causes = new Map<string, Review['visits'][number]['cause']>()
  for (const { id, unit } of await underReviewAt(ctx, listing)) {
    if (unit || listing.isPaused) causes.set(id, unit ? CAUSE_BY_UNIT[unit] : 'paused')
  }
  if (!causes.size) return { ...listing, visits: [] }
  const records = await readRecords(ctx, actor, inArray(visits.id, [...causes.keys()]))
  const summaries = await summariseAll(ctx, actor, records)
  return {
    ...listing,
    visits: summaries.map((visit) => ({ ...visit, cause: causes.get(visit.id) ?? 'paused' }))
  }
}

export const readReview = async (ctx: Context, actor: Actor, id: string): Promise<Review> =>
  reviewOf(ctx, actor, await findListing(ctx, actor, id))

export async function keepVisits(
  ctx: Context,
  actor: Actor,
  propertyId: string,
  ids: string[]
): Promise<Review> {
  const listing = await findListing(ctx, actor, propertyId)
  await takeOffReview(ctx, listing, ids)
  await announceVisits(ctx, [{ ownerId: listing.ownerId, propertyId }])
  return reviewOf(ctx, actor, listing)
}

const oneDay = (day: string): Pick<BookingRow, 'startDate' | 'endDate'> => ({
  startDate: day,
  endDate: day
})

async function tookLastBed(tx: Context, listing: PropertyRow, stay: BookingRow): Promise<boolean> {
  const today = dayOf(tx.clock.now())
  const moveIn = oneDay(stay.startDate > today ? stay.startDate : today)
  const stays = await liveStays(tx, listing.id)
  const others = stays.filter((each) => each.id !== stay.id && !each.holdExpiresAt)
  return others.filter((each) => overlap(each, moveIn)).length + 1 >= bedsOf(listing)
}

/**
 * Asks the team about those of these visits that a booking puts in doubt: all but the booker's
 * own, or for a stay by the night those during it. It says whether there were any.
 */
async function askAbout(
  tx: Context,
  confirmed: VisitRow[],
  listing: PropertyRow,
  booking: BookingRow
): Promise<boolean> {
  const inDoubt = confirmed.filter(
    ({ tenantId, slotStart }) =>
      tenantId !== booking.tenantId &&
      (booking.unit === 'month' || overlap(booking, oneDay(dayOf(slotStart))))
  )
  if (!inDoubt.length || !(await tookLastBed(tx, listing, booking))) return false
  await addToReview(tx, inDoubt, booking.id)
  await tellTeamOfBooking(tx, listing, inDoubt.length)
  await announceVisits(tx, [{ ownerId: listing.ownerId, propertyId: listing.id }])
  return true
}

/** It locks no person, so it may follow any lock. */
export async function reviewVisitsAfterBooking(
  tx: Context,
  listing: PropertyRow,
  booking: BookingRow
): Promise<void> {
  await askAbout(tx, await confirmedVisitsAt(tx, listing), listing, booking)
}

/** An offer confirms itself, so the team has had no say on a booking paid since it was made. */
export async function reviewTakenOffer(
  tx: Context,
  visit: VisitRow,
  offeredAt: Date
): Promise<void> {
  const since = after(offeredAt, -HOLD)
  for (const { listing, booking } of await staysSince(tx, visit.propertyId, since)) {
    if (await askAbout(tx, [visit], listing, booking)) return
  }
}
