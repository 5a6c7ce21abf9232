import {
  chargeOf,
  REFUND_DELAY,
  REFUND_EXPLANATIONS,
  refundRouteOf,
  type RefundReason
} from '@/contract/bookings/payments'
import { formatRupees } from '@/contract/money'
import { formatDay } from '@/contract/time'

import type { Context } from '../../context'
import type { BookingRow, PaymentRow } from '../../db/schema/bookings'
import { push, type PushPayload } from '../../gateways/push'

// No notice names a person, so none outlives a deleted account with their name in it.
const notify = (
  ctx: Context,
  booking: BookingRow,
  to: 'tenantId' | 'ownerId',
  notice: Pick<PushPayload, 'kind' | 'title' | 'body'>
): Promise<void> =>
  push(ctx).notify(booking[to], {
    ...notice,
    category: 'bookings',
    link: `/bookings/${booking.id}`
  })

const describe = ({ propertyTitle, startDate }: BookingRow): string =>
  `${propertyTitle}, from ${formatDay(startDate)}`

export async function noticeConfirmed(
  ctx: Context,
  booking: BookingRow,
  charged: number
): Promise<void> {
  const notice = (title: string, paid: number) => ({
    kind: 'booking.confirmed',
    title,
    body: `${describe(booking)}. ${formatRupees(paid)} paid.`
  })
  await notify(ctx, booking, 'tenantId', notice('Booking confirmed', charged))
  // A convenience fee is not the owner's.
  await notify(ctx, booking, 'ownerId', notice('New booking', Math.min(charged, booking.total)))
}

export const noticeCancelled = (ctx: Context, booking: BookingRow): Promise<void> =>
  notify(ctx, booking, 'ownerId', {
    kind: 'booking.cancelled',
    title: 'Booking cancelled',
    body: `${describe(booking)}. The dates are free again, and the tenant gets a refund.`
  })

export const noticeReleased = (ctx: Context, booking: BookingRow): Promise<void> =>
  notify(ctx, booking, 'tenantId', {
    kind: 'booking.released',
    title: 'The owner released your hold',
    body: `${describe(booking)}. It was not paid for, and others can now book these dates.`
  })

export const noticeStrayPayment = (
  ctx: Context,
  booking: BookingRow,
  amount: number,
  reason: RefundReason
): Promise<void> =>
  notify(ctx, booking, 'tenantId', {
    kind: 'refund.requested',
    title: `We are refunding ${formatRupees(amount)}`,
    body: REFUND_EXPLANATIONS[reason]
  })

export const noticeRefunded = (
  ctx: Context,
  booking: BookingRow,
  paid: PaymentRow
): Promise<void> =>
  notify(ctx, booking, 'tenantId', {
    kind: 'refund.processed',
    title: `${formatRupees(chargeOf(paid))} refunded`,
    body: refundRouteOf(paid)
  })

export const noticeRefundDelayed = (
  ctx: Context,
  booking: BookingRow,
  paid: PaymentRow
): Promise<void> =>
  notify(ctx, booking, 'tenantId', {
    kind: 'refund.failed',
    title: `Your refund of ${formatRupees(chargeOf(paid))} is delayed`,
    body: REFUND_DELAY
  })
