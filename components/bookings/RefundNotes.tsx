import type { ReactElement } from 'react'

import { Callout } from '@/components/common/Callout'
import type { Tone } from '@/constants/theme'
import {
  chargeOf,
  REFUND_DELAY,
  REFUND_EXPLANATIONS,
  refundRouteOf,
  type Payment,
  type RefundStatus
} from '@/contract/bookings/payments'
import { formatRupees } from '@/contract/money'
import { dayOf, formatDay } from '@/contract/time'

const STATES: Record<RefundStatus, { state: string; tone: Tone; next?: string }> = {
  requested: { state: 'requested', tone: 'info', next: 'We are sending it to Razorpay.' },
  pending: { state: 'on its way', tone: 'info' },
  processed: { state: 'made', tone: 'success' },
  failed: { state: 'delayed', tone: 'warning', next: REFUND_DELAY }
}

export const RefundNotes = ({ payments }: { payments: Payment[] }): ReactElement => (
  <>
    {payments.map((payment) => {
      const { id, refundStatus, refundReason, refundedAt } = payment
      if (!refundStatus) return null
      const { state, tone, next = refundRouteOf(payment) } = STATES[refundStatus]
      const when = refundedAt ? ` on ${formatDay(dayOf(refundedAt))}` : ''
      return (
        <Callout
          key={id}
          tone={tone}
          icon="arrow-undo"
          title={`Refund of ${formatRupees(chargeOf(payment))} ${state}${when}`}
          message={refundReason ? `${REFUND_EXPLANATIONS[refundReason]} ${next}` : next}
        />
      )
    })}
  </>
)
