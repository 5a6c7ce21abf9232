import type { z } from 'zod'

import { bedsOf, overlap } from '@/contract/bookings/stays'
import { dayOf } from '@/contract/time'
import type { visitReview } from '@/contract/visits'

import { announce } from '../../announce'
import type { Context } from '../../context'
import type { BookingRow } from '../../db/schema/bookings'
import type { PropertyRow } from '../../db/schema/properties'
import { liveStays } from '../bookings/beds'
import { confirmedVisitsAt, type OwnListing } from './lookup-queries'
import { tellOwnerOfBooking } from './notices'
import { summarise } from './reading-service'
import { revive } from './record-queries'
import { addToReview, readStoredReview, takeOffReview } from './review-queries'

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
 * Asks the owner about the confirmed visits that a new booking puts in doubt: all but the booker's
 * own, or for a stay by the night those during it. It locks no person, so it may follow any lock.
 */
export async function reviewVisitsAfterBooking(
  tx: Context,
  listing: PropertyRow,
  booking: BookingRow
): Promise<void> {
  const inDoubt = (await confirmedVisitsAt(tx, listing)).filter(
    ({ tenantId, slotStart }) =>
      tenantId !== booking.tenantId &&
      (booking.unit === 'month' || overlap(booking, oneDay(dayOf(slotStart))))
  )
  if (!inDoubt.length || !(await tookLastBed(tx, listing, booking))) return
  await addToReview(tx, inDoubt, booking.id)
  await tellOwnerOfBooking(tx, listing, inDoubt.length)
  announce(tx, [listing.ownerId], { topic: 'visit' })
}
