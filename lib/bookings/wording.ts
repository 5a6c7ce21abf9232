import type { Tone } from '@/constants/theme'
import type {
  BookedProperty,
  Booking,
  BookingOptions,
  PricedStay,
  Quote
} from '@/contract/bookings'
import { holdRefusal } from '@/contract/bookings/holds'
import type { Payment } from '@/contract/bookings/payments'
import { CARD_LIMIT, REFUND_MONTHS, UPI_LIMIT, type BookingStatus } from '@/contract/bookings/rules'
import { formatRupees } from '@/contract/money'
import { addDays, formatDay } from '@/contract/time'
import { plural } from '@/utils/text'

import { awaitsBank } from './state'

type StatusBadge = { label: string; tone: Tone }

const STATUS_BADGES: Record<BookingStatus, StatusBadge> = {
  pending_payment: { label: 'Awaiting payment', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  active: { label: 'Active', tone: 'info' },
  completed: { label: 'Completed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  failed: { label: 'Failed', tone: 'danger' }
}

export function badgeOf(booking: Booking): StatusBadge {
  if (awaitsBank(booking)) return { label: 'Waiting for bank', tone: 'warning' }
  return booking.releasedAt
    ? { label: 'Hold released', tone: 'neutral' }
    : STATUS_BADGES[booking.status]
}

export const BANK_WAIT = {
  title: 'Waiting for your bank',
  message: 'That can take ten minutes. Do not pay again: we will show its answer here.'
}

export const FULLY_OCCUPIED = 'It is fully occupied, and no one has a date to leave.'

export function whyNoHold({ nextHoldAt, own, free }: BookingOptions): string | null {
  if (free.length === 0) return FULLY_OCCUPIED
  // Someone whose last hold is still live is on their way to pay, so the form stays.
  return nextHoldAt && own.every(({ isPaid }) => isPaid) ? holdRefusal(nextHoldAt) : null
}

export type StayDates = Pick<Booking, 'startDate' | 'endDate' | 'unit'>
export type Line = [label: string, value: string]
type End<Day = string> = [label: string, day: Day]

/** A guest thinks of the morning after their last night, and a tenant of their last day. */
export const endsOf = ({ startDate, endDate, unit }: StayDates): [End, End<string | null>] =>
  unit === 'night' && endDate
    ? [
        ['Check-in', startDate],
        ['Check-out', addDays(endDate, 1)]
      ]
    : [
        ['Move-in', startDate],
        ['Last day', endDate]
      ]

export const formatEnd = (day: string | null): string => (day ? formatDay(day) : 'Not set')

/** "1 Feb – 28 Feb 2027", or "From 1 Feb 2027" with no last day. */
export function datesOf(stay: StayDates): string {
  const [[, first], [, last]] = endsOf(stay)
  if (!last) return `From ${formatDay(first)}`
  const sameYear = first.slice(0, 4) === last.slice(0, 4)
  return `${formatDay(first, sameYear ? 'D MMM' : undefined)} – ${formatDay(last)}`
}

export const addressOf = ({ address, area, city }: BookedProperty): string =>
  [address, area, city].filter(Boolean).join(', ')

export type StayPrice = Omit<PricedStay, 'startDate' | 'endDate'>

export const priceLines = ({ rent, quantity, unit, deposit }: StayPrice): Line[] => [
  [`${formatRupees(rent)} × ${plural(quantity, unit)}`, formatRupees(rent * quantity)],
  ['Security deposit', formatRupees(deposit)]
]

/** What Razorpay added to the total or took off it. */
export function adjustmentLines({ total }: StayPrice, { amount, convenienceFee }: Payment): Line[] {
  if (convenienceFee) return [['Razorpay convenience fee', formatRupees(convenienceFee)]]
  return amount < total ? [['Razorpay offer', formatRupees(amount - total)]] : []
}

/** The total, the deposit and the refund terms, which stand beside every Pay button. */
export function termsOf({ total, deposit, startDate, refundTerms }: Quote): string {
  const included = `${formatRupees(total)} includes ${deposit ? `a ${formatRupees(deposit)}` : 'no'} deposit.`
  if (refundTerms === 'none')
    return `${included} A stay that starts today cannot be cancelled or refunded.`
  const refund = `${included} Cancel before ${formatDay(startDate)} for a full refund.`
  return refundTerms === 'full'
    ? refund
    : `${refund} After ${REFUND_MONTHS} months it cannot go back the way you paid, and takes longer to arrange.`
}

/** What differs from the price and terms that the tenant saw earlier, if anything. */
export function changeBetween(
  earlier: Quote,
  now: Quote
): { title: string; message: string } | null {
  const moved = (name: 'total' | 'deposit'): string =>
    `The ${name} was ${formatRupees(earlier[name])}, and is now ${formatRupees(now[name])}.`
  const price = (['total', 'deposit'] as const)
    .filter((name) => earlier[name] !== now[name])
    .map(moved)
  const terms =
    now.refundTerms === 'none' && earlier.refundTerms !== 'none'
      ? ['This stay now starts today.']
      : []
  const message = [...price, ...terms].join(' ')
  if (price.length) return { title: 'The price has changed', message }
  if (earlier.refundTerms === now.refundTerms) return null
  return { title: 'The refund terms have changed', message }
}

export function limitWarning(total: number): string | null {
  if (total > CARD_LIMIT) {
    return `UPI, cards and netbanking usually allow up to ${formatRupees(CARD_LIMIT)} in one payment, so this one may be refused. A shorter stay costs less.`
  }
  if (total <= UPI_LIMIT) return null
  return `UPI usually allows up to ${formatRupees(UPI_LIMIT)} in one payment. Pay by card or netbanking.`
}
