import { z } from 'zod'

import {
  chargeOf,
  REFUND_DELAY,
  REFUND_EXPLANATIONS,
  refundReasons,
  refundRouteOf
} from '@/contract/bookings/payments'
import { chatLink, previewOf } from '@/contract/chat'
import { formatRupees } from '@/contract/money'
import { formatDay } from '@/contract/time'

import { noticeKind, type InAppWords, type NoticeKind } from './notice'

const bookingNotice = <Schema extends z.ZodType>(
  values: Schema,
  words: (values: z.output<Schema>) => Omit<InAppWords, 'link'>
): NoticeKind<Schema> =>
  noticeKind({
    category: 'bookings',
    values,
    inApp: (stored, id) => ({ ...words(stored), link: `/bookings/${id}` })
  })

const stay = z.object({ propertyTitle: z.string(), startDate: z.string() })
const charge = z.object({ amount: z.number(), convenienceFee: z.number() })

const describe = ({ propertyTitle, startDate }: z.output<typeof stay>): string =>
  `${propertyTitle}, from ${formatDay(startDate)}`

export const stayNotices = {
  'booking.confirmed': bookingNotice(
    stay.extend({ paid: z.number(), reader: z.enum(['tenant', 'owner']) }),
    (values) => ({
      title: values.reader === 'owner' ? 'New booking' : 'Booking confirmed',
      body: `${describe(values)}. ${formatRupees(values.paid)} paid.`
    })
  ),

  'booking.cancelled': bookingNotice(stay, (values) => ({
    title: 'Booking cancelled',
    body: `${describe(values)}. The dates are free again, and the tenant gets a refund.`
  })),

  'booking.released': bookingNotice(stay, (values) => ({
    title: 'The owner released your hold',
    body: `${describe(values)}. It was not paid for, and others can now book these dates.`
  })),

  'refund.requested': bookingNotice(
    z.object({ amount: z.number(), reason: z.enum(refundReasons) }),
    ({ amount, reason }) => ({
      title: `We are refunding ${formatRupees(amount)}`,
      body: REFUND_EXPLANATIONS[reason]
    })
  ),

  'refund.processed': bookingNotice(
    charge.extend({ refundReference: z.string().nullable() }),
    (paid) => ({ title: `${formatRupees(chargeOf(paid))} refunded`, body: refundRouteOf(paid) })
  ),

  'refund.failed': bookingNotice(charge, (paid) => ({
    title: `Your refund of ${formatRupees(chargeOf(paid))} is delayed`,
    body: REFUND_DELAY
  })),

  'message.new': noticeKind({
    category: 'chat',
    values: z.object({
      senderName: z.string(),
      body: z.string(),
      hasPhoto: z.boolean(),
      unreadCount: z.number()
    }),
    inApp: ({ senderName, body, hasPhoto, unreadCount }, conversationId) => ({
      title: unreadCount > 1 ? `${senderName} (${unreadCount} new messages)` : senderName,
      body: previewOf(body, hasPhoto),
      link: chatLink(conversationId)
    })
  })
}
