import { getTableColumns } from 'drizzle-orm'
import omit from 'lodash/omit'
import pick from 'lodash/pick'
import type { z } from 'zod'

import type { BookedProperty, booking as bookingSchema } from '@/contract/bookings'
import { BANK_ANSWERS_WITHIN, type payment } from '@/contract/bookings/payments'
import { isHeld, statusAt } from '@/contract/bookings/rules'
import { lastDayOf } from '@/contract/bookings/stays'
import { after } from '@/contract/time'

import type { Context } from '../../context'
import { bookings, payments, type BookingRow, type PaymentRow } from '../../db/schema/bookings'
import type { PropertyRow } from '../../db/schema/properties'
import { publicUrls } from '../media'

export type BookingAnswer = z.input<typeof bookingSchema>

// Drizzle's cost goes by the column, so an answer reads only those that it shows.
export const bookingColumns = omit(
  getTableColumns(bookings),
  'ownerId',
  'bed',
  'holdsBed',
  'heldUntil'
)
export const paymentColumns = pick(getTableColumns(payments), [
  'id',
  'amount',
  'convenienceFee',
  'currency',
  'providerOrderId',
  'providerPaymentId',
  'status',
  'failureReason',
  'awaitedPaymentId',
  'isIncome',
  'paidAt',
  'refundStatus',
  'refundReason',
  'refundedAt',
  'refundReference'
])

type ShownBooking = Pick<BookingRow, keyof typeof bookingColumns>
type ShownPayment = Pick<PaymentRow, keyof typeof paymentColumns>

export interface StoredBooking extends Pick<BookingAnswer, 'tenant' | 'owner'> {
  booking: ShownBooking
  property: Pick<PropertyRow, 'id' | 'type' | 'coverPhotoId'>
  /** Oldest first. */
  payments: ShownPayment[]
}

export const presentProperty = (
  ctx: Context,
  property: Omit<BookedProperty, 'cover'> & Pick<PropertyRow, 'coverPhotoId'>
): BookedProperty => ({
  ...property,
  cover: property.coverPhotoId ? publicUrls(ctx, property.coverPhotoId) : null
})

function presentPayment(
  row: ShownPayment,
  booking: ShownBooking,
  now: Date
): z.input<typeof payment> {
  const awaitsBank = !!row.awaitedPaymentId && now < after(booking.createdAt, BANK_ANSWERS_WITHIN)
  const shown = { ...row, bookingId: booking.id, awaitsBank }
  if (awaitsBank) return { ...shown, status: 'created' }
  // An order cannot be withdrawn, so one left open when the hold ended simply reads as failed.
  const isLeftOpen = row.status === 'created' && !isHeld(booking, now)
  return isLeftOpen ? { ...shown, status: 'failed' } : shown
}

export function presentBooking(ctx: Context, stored: StoredBooking): BookingAnswer {
  const { booking, property, tenant, owner } = stored
  const now = ctx.clock.now()
  const status = statusAt(booking, now)
  const attempts = stored.payments.map((each) => presentPayment(each, booking, now))
  return {
    ...booking,
    tenantId: tenant.id,
    endDate: lastDayOf(booking.endDate),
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
    paymentStatus: (attempts.find(({ isIncome }) => isIncome) ?? attempts.at(-1))?.status ?? null,
    payments: attempts
  }
}
