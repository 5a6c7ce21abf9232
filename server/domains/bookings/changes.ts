import { eq } from 'drizzle-orm'

import { isHeld } from '@/contract/bookings/rules'

import { announce } from '../../announce'
import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { bookings, type BookingRow } from '../../db/schema/bookings'

type Parties = Pick<BookingRow, 'id' | 'tenantId' | 'ownerId'>

export const BED_RELEASED = { holdsBed: false, holdExpiresAt: null } as const

type Hold = Pick<BookingRow, 'holdExpiresAt' | 'heldUntil'>

/** A hold that ends early counts against its tenant only for as long as it ran. */
export const holdEnded = (booking: Hold, now: Date): Hold => ({
  holdExpiresAt: null,
  heldUntil: isHeld(booking, now) ? now : booking.heldUntil
})

export function announceBooking(ctx: Context, { id, tenantId, ownerId }: Parties): void {
  announce(ctx, [tenantId, ownerId], { topic: 'booking', id })
}

/** For a change to who has a bed, which the listing's availability shows too. */
export function announceBeds(ctx: Context, booking: Parties & { propertyId: string }): void {
  announceBooking(ctx, booking)
  announce(ctx, [booking.tenantId, booking.ownerId], { topic: 'property', id: booking.propertyId })
}

export async function addBookingRow(
  tx: Context,
  values: Omit<typeof bookings.$inferInsert, 'createdAt'>
): Promise<BookingRow> {
  const added = onlyRow(
    await tx.db
      .insert(bookings)
      .values({ ...values, createdAt: tx.clock.now() })
      .returning()
  )
  announceBeds(tx, added)
  return added
}

export async function changeBooking(
  tx: Context,
  id: string,
  change: Partial<BookingRow>
): Promise<BookingRow> {
  const changed = onlyRow(
    await tx.db.update(bookings).set(change).where(eq(bookings.id, id)).returning()
  )
  if ('holdsBed' in change) announceBeds(tx, changed)
  else announceBooking(tx, changed)
  return changed
}
