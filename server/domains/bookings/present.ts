import type { z } from 'zod'

import type { booking as bookingSchema, BookedProperty } from '@/contract/bookings'
import { isHeld, statusAt } from '@/contract/bookings/rules'

import type { Context } from '../../context'
import type { BookingRow, PaymentRow } from '../../db/schema/bookings'
import { publicUrls } from '../media/urls'

export type BookingAnswer = z.input<typeof bookingSchema>

type PropertyColumns = Omit<BookedProperty, 'cover'> & { coverPhotoId: string | null }

export interface JoinedBooking extends Pick<BookingAnswer, 'tenant' | 'owner'> {
  booking: BookingRow
  property: PropertyColumns
}

export const presentProperty = (ctx: Context, property: PropertyColumns): BookedProperty => ({
  ...property,
  cover: property.coverPhotoId ? publicUrls(ctx, property.coverPhotoId) : null
})

export function presentBooking(
  ctx: Context,
  { booking, property, tenant, owner }: JoinedBooking,
  attempts: PaymentRow[]
): BookingAnswer {
  const now = ctx.clock.now()
  const status = statusAt(booking, now)
  const held = isHeld(booking, now)
  // An order cannot be withdrawn, so one left open when the hold ended simply reads as failed.
  const payments = attempts.map((each) =>
    each.status === 'created' && !held ? { ...each, status: 'failed' as const } : each
  )
  return {
    ...booking,
    status,
    holdExpiresAt: held ? booking.holdExpiresAt : null,
    readAt: now,
    property: presentProperty(ctx, property),
    tenant,
    owner: status === 'confirmed' || status === 'active' ? owner : { ...owner, phone: null },
    paymentStatus: (payments.find(({ isIncome }) => isIncome) ?? payments.at(-1))?.status ?? null,
    payments
  }
}
