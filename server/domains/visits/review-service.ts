import type { z } from 'zod'

import { HOLD } from '@/contract/bookings/rules'
import { bedsOf, overlap } from '@/contract/bookings/stays'
import { after, dayOf } from '@/contract/time'
import type { visitReview } from '@/contract/visits'

import { announce } from '../../announce'
import type { Context } from '../../context'
import type { BookingRow } from '../../db/schema/bookings'
import type { PropertyRow } from '../../db/schema/properties'
import type { VisitRow } from '../../db/schema/visits'
import { liveStays } from '../bookings'
import { confirmedVisitsAt, type OwnListing } from './lookup-queries'
import { tellOwnerOfBooking } from './notices'
import { summarise } from './reading-service'
import { revive } from './record-queries'
import { addToReview, readStoredReview, staysSince, takeOffReview } from './review-queries'

type Review = z.output<typeof visitReview>

export async function readReview(ctx: Context, listing: OwnListing): Promise<Review> {
  const { records, ...review } = await readStoredReview(ctx, listing)
  const visits = records.map((record) => ({
    ...summarise(ctx, revive(record), ctx.clock.now()),
    cause: record.cause
  }))
  return { ...review, visits }
}

export async function keepVisits(
  ctx: Context,
  listing: OwnListing,
  ids: string[]
): Promise<Review> {
  await takeOffReview(ctx, listing, ids)
  announce(ctx, [listing.ownerId], { topic: 'visit' })
  return readReview(ctx, listing)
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
 * Asks the owner about those of these visits that a booking puts in doubt: all but the booker's
 * own, or for a stay by the night those during it. It says whether there were any.
 */
async function askAbout(
  tx: Context,
  visits: VisitRow[],
  listing: PropertyRow,
  booking: BookingRow
): Promise<boolean> {
  const inDoubt = visits.filter(
    ({ tenantId, slotStart }) =>
      tenantId !== booking.tenantId &&
      (booking.unit === 'month' || overlap(booking, oneDay(dayOf(slotStart))))
  )
  if (!inDoubt.length || !(await tookLastBed(tx, listing, booking))) return false
  await addToReview(tx, inDoubt, booking.id)
  await tellOwnerOfBooking(tx, listing, inDoubt.length)
  announce(tx, [listing.ownerId], { topic: 'visit' })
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

/** An offer confirms itself, so the owner has had no say on a booking paid since they made it. */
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
