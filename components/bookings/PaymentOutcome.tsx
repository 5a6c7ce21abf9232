import type { ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { IconTile, type IconName } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { colors, type Tone } from '@/constants/theme'
import type { Booking } from '@/contract/bookings'
import { chargeOf } from '@/contract/bookings/payments'
import { formatRupees } from '@/contract/money'
import type { Checkout } from '@/hooks/bookings/useCheckout'
import { messageOf } from '@/lib/api/errors'
import { awaitsBank, isUnpaid, receiptedPayment } from '@/lib/bookings/state'
import { BANK_WAIT } from '@/lib/bookings/wording'

interface Outcome {
  title: string
  message: string
  /** Without one, a spinner shows. */
  mark?: { name: IconName; tone: Tone }
}

const PROBLEM = { name: 'alert-circle', tone: 'danger' } as const
const WAITING = { name: 'time', tone: 'warning' } as const

export function outcomeOf(booking: Booking, isHeld: boolean, { step, error }: Checkout): Outcome {
  if (booking.status === 'cancelled') {
    const mark = { name: 'close-circle', tone: 'neutral' } as const
    return { title: 'Booking cancelled', message: 'These dates are free again.', mark }
  }
  if (!isUnpaid(booking)) {
    const payment = receiptedPayment(booking)
    return {
      title: 'Booking confirmed',
      message: `You paid ${formatRupees(payment ? chargeOf(payment) : booking.total)}. We have let ${booking.owner.name} know.`,
      mark: { name: 'checkmark-circle', tone: 'success' }
    }
  }
  if (step === 'checking') return { title: 'Checking your payment', message: 'Just a moment.' }
  if (step !== 'over') return { title: 'Opening Razorpay', message: 'Just a moment.' }
  if (awaitsBank(booking)) return { ...BANK_WAIT, mark: WAITING }
  if (!isHeld) {
    return {
      title: booking.releasedAt ? 'The owner released your hold' : 'The hold has ended',
      message: 'These dates are no longer kept for you.',
      mark: PROBLEM
    }
  }
  if (error)
    return { title: 'The payment could not start', message: messageOf(error), mark: PROBLEM }
  if (booking.status === 'pending_payment') {
    const message = 'If you paid, this booking will confirm by itself. Retry checks that first.'
    return { title: 'We could not check your payment', message, mark: WAITING }
  }
  const reason = booking.payments.at(-1)?.failureReason ?? ''
  const message = `${reason} Any money that was taken will confirm this booking or come back to you.`
  return { title: 'Payment failed', message: message.trim(), mark: PROBLEM }
}

export const PaymentOutcome = ({ title, message, mark }: Outcome): ReactElement => (
  <View aria-live="polite" className="items-center gap-2 py-4">
    {mark ? (
      <IconTile {...mark} size={80} className="rounded-full" />
    ) : (
      <ActivityIndicator aria-hidden size="large" color={colors.ink} className="h-20" />
    )}
    <Text variant="title" role="heading" aria-level={2} className="mt-2 text-center">
      {title}
    </Text>
    <Text className="text-center text-muted">{message}</Text>
  </View>
)
