import type { Booking, BookingOptions, Quote } from '@/contract/bookings'
import type { Payment } from '@/contract/bookings/payments'
import { refundTermsOf } from '@/contract/bookings/rules'
import { OPEN_END, overlap, stayOf, type Stay } from '@/contract/bookings/stays'
import { dayOf, type Instant } from '@/contract/time'

export const isUnpaid = ({ status }: Booking): boolean =>
  status === 'pending_payment' || status === 'failed'

export const awaitsBank = (booking: Booking): boolean =>
  isUnpaid(booking) && booking.payments.some((payment) => payment.awaitsBank)

/** The payment that confirmed the booking. */
export const receiptedPayment = ({ payments }: Booking): Payment | undefined =>
  payments.find(({ isIncome }) => isIncome)

/** The dates of a booking that was made in the app, which always has a last day. */
export const bookedStay = ({ startDate, unit, quantity }: Booking): Stay =>
  stayOf(startDate, unit, quantity)

/** A booking's price, with the refund terms of paying it at that moment. */
export const quoteAt = (booking: Booking, moment: Instant): Quote => ({
  ...booking,
  ...bookedStay(booking),
  refundTerms: refundTermsOf(booking.startDate, dayOf(moment))
})

export type OwnStay = BookingOptions['own'][number]

export const ownStayDuring = ({ own }: BookingOptions, stay: Stay): OwnStay | undefined =>
  own.find((each) => each.isPaid && overlap({ ...each, endDate: each.endDate ?? OPEN_END }, stay))
