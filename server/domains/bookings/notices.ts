import { REFUND_EXPLANATIONS, type RefundReason } from '@/contract/bookings/payments'
import { formatRupees } from '@/contract/money'
import { formatDay } from '@/contract/time'

import type { Context } from '../../context'
import type { BookingRow } from '../../db/schema/bookings'
import { push, type PushPayload } from '../../gateways/push'
import type { LockedBooking } from './locks'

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

const describe = ({ booking, property }: LockedBooking): string =>
  `${property.title}, from ${formatDay(booking.startDate)}`

export async function noticeConfirmed(ctx: Context, locked: LockedBooking): Promise<void> {
  const kind = 'booking.confirmed'
  const body = `${describe(locked)}. ${formatRupees(locked.booking.total)} paid.`
  await notify(ctx, locked.booking, 'tenantId', { kind, title: 'Booking confirmed', body })
  await notify(ctx, locked.booking, 'ownerId', { kind, title: 'New booking', body })
}

export const noticeCancelled = (ctx: Context, locked: LockedBooking): Promise<void> =>
  notify(ctx, locked.booking, 'ownerId', {
    kind: 'booking.cancelled',
    title: 'Booking cancelled',
    body: `${describe(locked)}. The dates are free again, and the tenant gets a refund.`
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

export const noticeRefunded = (ctx: Context, booking: BookingRow, amount: number): Promise<void> =>
  notify(ctx, booking, 'tenantId', {
    kind: 'refund.processed',
    title: `${formatRupees(amount)} refunded`,
    body: 'It goes back the way you paid, usually within 5 to 7 working days.'
  })
