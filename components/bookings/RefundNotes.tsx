import type { ReactElement } from 'react'

import { Callout } from '@/components/common/Callout'
import type { Tone } from '@/constants/theme'
import { REFUND_EXPLANATIONS, type Payment, type RefundStatus } from '@/contract/bookings/payments'
import { formatRupees } from '@/contract/money'
import { dayOf, formatDay } from '@/contract/time'

const ARRIVAL = 'It goes back the way it was paid, usually within 5 to 7 working days.'

const STATES: Record<RefundStatus, { state: string; tone: Tone; next: string }> = {
  requested: { state: 'requested', tone: 'info', next: 'We are sending it to Razorpay.' },
  pending: { state: 'on its way', tone: 'info', next: ARRIVAL },
  processed: { state: 'made', tone: 'success', next: ARRIVAL },
  failed: {
    state: 'delayed',
    tone: 'warning',
    next: 'Razorpay could not send it. We try again every day.'
  }
}

export const RefundNotes = ({ payments }: { payments: Payment[] }): ReactElement => (
  <>
    {payments.map(({ id, amount, refundStatus, refundReason, refundedAt }) => {
      if (!refundStatus) return null
      const { state, tone, next } = STATES[refundStatus]
      const when = refundedAt ? ` on ${formatDay(dayOf(refundedAt))}` : ''
      return (
        <Callout
          key={id}
          tone={tone}
          icon="arrow-undo"
          title={`Refund of ${formatRupees(amount)} ${state}${when}`}
          message={refundReason ? `${REFUND_EXPLANATIONS[refundReason]} ${next}` : next}
        />
      )
    })}
  </>
)
