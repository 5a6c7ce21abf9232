import escape from 'lodash/escape'

import { colors } from '@/constants/theme'
import type { Booking } from '@/contract/bookings'
import { chargeOf, type Payment } from '@/contract/bookings/payments'
import { formatRupees } from '@/contract/money'
import { formatInIndia } from '@/contract/time'
import { sharePdf } from '@/lib/device/share'

import { addressOf, adjustmentLines, endsOf, formatEnd, priceLines, type Line } from './wording'

const STYLE = `
  @page { margin: 20mm }
  body { font: 14px/1.5 -apple-system, Roboto, sans-serif; color: ${colors.ink}; margin: 24px }
  h1 { font-size: 26px; margin: 0 } h2 { font-size: 15px; margin: 28px 0 4px }
  p, th { color: ${colors.muted}; font-weight: 400 } p { margin: 4px 0 0 }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  th, td { padding: 7px 0; border-top: 1px solid ${colors.line}; vertical-align: top }
  th { text-align: left } td { text-align: right; overflow-wrap: anywhere }
  .total { font-size: 20px; font-weight: 700; color: inherit; text-align: right }`

const moment = (instant: string): string => formatInIndia(instant, 'D MMM YYYY, h:mm a [IST]')

const section = (title: string, lines: Line[]): string =>
  `<h2>${title}</h2><table>${lines
    .map(([label, value]) => `<tr><th>${escape(label)}</th><td>${escape(value)}</td></tr>`)
    .join('')}</table>`

const referenceOf = ({ id }: Booking): string => id.slice(0, 8).toUpperCase()

function refundLines(payment: Payment): Line[] {
  const { refundStatus, refundedAt, refundReference } = payment
  if (!refundStatus) return []
  const state = refundedAt ? `Refunded on ${moment(refundedAt)}` : 'Being refunded'
  const refund: Line = [state, formatRupees(chargeOf(payment))]
  return refundReference ? [refund, ['Refund reference', refundReference]] : [refund]
}

const receiptOf = (booking: Booking, payment: Payment): string => `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><title>Receipt ${referenceOf(booking)}</title>
<style>${STYLE}</style></head><body>
<h1>Payment receipt</h1>
<p>Booking ${referenceOf(booking)}${booking.status === 'cancelled' ? ' (cancelled)' : ''}</p>
${section('Stay', [
  ['Tenant', booking.tenant.name],
  ['Owner', booking.owner.name],
  ['Property', booking.property.title],
  ['Address', addressOf(booking.property)],
  ...endsOf(booking).map(([label, day]): Line => [label, formatEnd(day)])
])}
${section('Amounts', [...priceLines(booking), ...adjustmentLines(booking, payment)])}
<p class="total">Total paid ${formatRupees(chargeOf(payment))}</p>
${section('Payment', [
  ['Paid on', moment(payment.paidAt as string)],
  ['Razorpay payment', payment.providerPaymentId as string],
  ['Razorpay order', payment.providerOrderId],
  ...refundLines(payment)
])}
</body></html>`

export const shareReceipt = (booking: Booking, payment: Payment): Promise<void> =>
  sharePdf({ name: `receipt-${referenceOf(booking)}.pdf`, html: receiptOf(booking, payment) })
