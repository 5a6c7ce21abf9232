import type { Tone } from '@/constants/theme'
import type { BookedProperty, PricedStay } from '@/contract/bookings'
import { CARD_LIMIT, UPI_LIMIT, type BookingStatus } from '@/contract/bookings/rules'
import { formatRupees } from '@/contract/money'
import { addDays, formatDay } from '@/contract/time'
import { plural } from '@/utils/text'

export const STATUS_BADGES: Record<BookingStatus, { label: string; tone: Tone }> = {
  pending_payment: { label: 'Awaiting payment', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  active: { label: 'Active', tone: 'info' },
  completed: { label: 'Completed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  failed: { label: 'Failed', tone: 'danger' }
}

export type StayDates = Pick<PricedStay, 'startDate' | 'endDate' | 'unit'>
export type Line = [label: string, value: string]

/** A guest thinks of the morning after their last night, and a tenant of their last day. */
export const endsOf = ({ startDate, endDate, unit }: StayDates): [Line, Line] =>
  unit === 'night'
    ? [
        ['Check-in', startDate],
        ['Check-out', addDays(endDate, 1)]
      ]
    : [
        ['Move-in', startDate],
        ['Last day', endDate]
      ]

/** "1 Feb – 28 Feb 2027" */
export function datesOf(stay: StayDates): string {
  const [[, first], [, last]] = endsOf(stay)
  const sameYear = first.slice(0, 4) === last.slice(0, 4)
  return `${formatDay(first, sameYear ? 'D MMM' : undefined)} – ${formatDay(last)}`
}

export const addressOf = ({ address, area, city }: BookedProperty): string =>
  [address, area, city].filter(Boolean).join(', ')

export const priceLines = ({ rent, quantity, unit, deposit }: PricedStay): Line[] => [
  [`${formatRupees(rent)} × ${plural(quantity, unit)}`, formatRupees(rent * quantity)],
  ['Security deposit', formatRupees(deposit)]
]

export function limitWarning(total: number): string | null {
  if (total > CARD_LIMIT) {
    return `UPI, cards and netbanking usually carry at most ${formatRupees(CARD_LIMIT)} in one payment, so this one may be refused. A shorter stay costs less.`
  }
  if (total <= UPI_LIMIT) return null
  return `UPI usually carries at most ${formatRupees(UPI_LIMIT)}. Pay by card or netbanking.`
}
