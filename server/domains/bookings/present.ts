import type { z } from 'zod'

import type { BookedProperty, booking as bookingSchema } from '@/contract/bookings'
import { BANK_ANSWERS_WITHIN, type payment } from '@/contract/bookings/payments'
import { isHeld, statusAt } from '@/contract/bookings/rules'
import { after } from '@/contract/time'

import type { Context } from '../../context'
import type { BookingRow, PaymentRow } from '../../db/schema/bookings'
import type { PropertyRow } from '../../db/schema/properties'
import { publicUrls } from '../media'

export type BookingAnswer = z.input<typeof bookingSchema>

export interface StoredBooking extends Pick<BookingAnswer, 'tenant' | 'owner'> {
  booking: BookingRow
  property: Pick<PropertyRow, 'id' | 'type' | 'coverPhotoId'>
  /** Oldest first. */
  payments: PaymentRow[]
}

export const presentProperty = (
  ctx: Context,
  property: Omit<BookedProperty, 'cover'> & Pick<PropertyRow, 'coverPhotoId'>
): BookedProperty => ({
  ...property,
  cover: property.coverPhotoId ? publicUrls(ctx, property.coverPhotoId) : null
})

function presentPayment(row: PaymentRow, booking: BookingRow, now: Date): z.input<typeof payment> {
  const awaitsBank = !!row.awaitedPaymentId && now < after(booking.createdAt, BANK_ANSWERS_WITHIN)
  if (awaitsBank) return { ...row, awaitsBank, status: 'created' }
  // An order cannot be withdrawn, so one left open when the hold ended simply reads as failed.
  const isLeftOpen = row.status === 'created' && !isHeld(booking, now)
  return { ...row, awaitsBank, status: isLeftOpen ? 'failed' : row.status }
}

export function presentBooking(ctx: Context, stored: StoredBooking): BookingAnswer {
  const { booking, property, tenant, owner } = stored
  const now = ctx.clock.now()
  const status = statusAt(booking, now)
  const payments = stored.payments.map((each) => presentPayment(each, booking, now))
  return {
    ...booking,
    status,
    holdExpiresAt: isHeld(booking, now) ? booking.holdExpiresAt : null,
    readAt: now,
    property: presentProperty(ctx, {
      ...property,
      title: booking.propertyTitle,
      address: booking.propertyAddress,
      area: booking.propertyArea,
      city: booking.propertyCity
    }),
    tenant,
    owner: status === 'confirmed' || status === 'active' ? owner : { ...owner, phone: null },
    paymentStatus: (payments.find(({ isIncome }) => isIncome) ?? payments.at(-1))?.status ?? null,
    payments
  }
}
