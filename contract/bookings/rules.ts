import { rupees } from '../money'
import { addDays, addMonths, dayOf, MINUTE, type Instant } from '../time'
import type { StayUnit } from './stays'

export const bookingStatuses = [
  'pending_payment',
  'confirmed',
  'active',
  'completed',
  'cancelled',
  'failed'
] as const
export type BookingStatus = (typeof bookingStatuses)[number]

/** `resident` is someone whom the owner added, and who pays outside the app. */
export const bookingSources = ['app', 'resident'] as const

export const bookingPeriods = ['upcoming', 'active', 'past'] as const
export type BookingPeriod = (typeof bookingPeriods)[number]

export const HOLD_MINUTES = 15
export const HOLD = HOLD_MINUTES * MINUTE
export const MAX_LIVE_HOLDS = 3

/** A null `endDate` is a stay with no last day. */
export interface BookedDates {
  startDate: string
  endDate: string | null
}

export interface BookingState extends BookedDates {
  status: BookingStatus
  source: (typeof bookingSources)[number]
  /** Null once the booking is paid, cancelled or released. */
  holdExpiresAt: Instant | null
}

export const isHeld = (
  { holdExpiresAt }: Pick<BookingState, 'holdExpiresAt'>,
  now: Instant
): boolean => holdExpiresAt !== null && new Date(holdExpiresAt) > new Date(now)

/** The status of a stay that needs no more payment. */
export function statusByCalendar(
  { startDate, endDate }: BookedDates,
  today: string
): BookingStatus {
  if (endDate && today > endDate) return 'completed'
  return today >= startDate ? 'active' : 'confirmed'
}

/** The stored status can lag behind the clock. This one cannot. */
export function statusAt(booking: BookingState, now: Instant): BookingStatus {
  const { status } = booking
  if (status === 'pending_payment') return isHeld(booking, now) ? status : 'failed'
  if (status === 'confirmed' || status === 'active') return statusByCalendar(booking, dayOf(now))
  return status
}

export type BookingAction = 'pay' | 'cancel' | 'release'

interface Refusal {
  code: string
  message: string
}

const HOLD_ENDED = {
  code: 'hold_expired',
  message: 'The hold on these dates has ended. Book them again.'
}

/** For a booking that is not held. While it is, every action is allowed. */
const whyNotUnlessHeld: Record<
  BookingAction,
  (status: BookingStatus, source: BookingState['source']) => Refusal | null
> = {
  pay(status) {
    if (status === 'cancelled') return { code: 'cancelled', message: 'This booking was cancelled' }
    if (status === 'failed') return HOLD_ENDED
    return { code: 'already_paid', message: 'There is nothing left to pay for this booking' }
  },
  cancel(status, source) {
    const refuse = (message: string): Refusal => ({ code: 'cannot_cancel', message })
    if (source === 'resident') return refuse('Ask the owner to end your stay')
    if (status === 'cancelled') return refuse('This booking is already cancelled')
    if (status === 'failed') {
      return refuse('This booking was never paid, and its dates are already free')
    }
    return status === 'confirmed'
      ? null
      : refuse('A booking can be cancelled only before it starts')
  },
  release: (status) =>
    status === 'failed' || status === 'cancelled'
      ? HOLD_ENDED
      : { code: 'not_a_hold', message: 'This booking is confirmed, so it cannot be released.' }
}

/** Why the action is refused now, or null. The tenant pays and cancels, and the owner releases. */
export const whyNot = (
  action: BookingAction,
  booking: BookingState,
  now: Instant
): Refusal | null =>
  isHeld(booking, now) ? null : whyNotUnlessHeld[action](statusAt(booking, now), booking.source)

export const can = (action: BookingAction, booking: BookingState, now: Instant): boolean =>
  !whyNot(action, booking, now)

/** Razorpay usually cannot refund a payment that is older than this. */
export const REFUND_MONTHS = 6

export const isRefundableByRazorpay = (paidOn: string, today: string): boolean =>
  today < addMonths(paidOn, REFUND_MONTHS)

/** With `full_maybe_manual`, a late cancellation is paid back by the back office. */
export const refundTermsNames = ['full', 'full_maybe_manual', 'none'] as const
export type RefundTerms = (typeof refundTermsNames)[number]

/** What cancelling gives back, for a stay that is paid for today. */
export function refundTermsOf(startDate: string, today: string): RefundTerms {
  if (startDate <= today) return 'none'
  return isRefundableByRazorpay(today, addDays(startDate, -1)) ? 'full' : 'full_maybe_manual'
}

export interface Price {
  /** For one month or one night. */
  rent: number
  deposit: number
  total: number
}

export function priceOf(
  listing: { rentMonthly: number; nightlyRate: number | null; deposit: number },
  unit: StayUnit,
  quantity: number
): Price {
  const rent = (unit === 'night' && listing.nightlyRate) || listing.rentMonthly
  return { rent, deposit: listing.deposit, total: rent * quantity + listing.deposit }
}

/** What one payment usually carries, by Razorpay's published limits. */
export const UPI_LIMIT = rupees(1_00_000)
export const CARD_LIMIT = rupees(5_00_000)
