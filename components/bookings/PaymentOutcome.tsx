import type { ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { IconTile, type IconName } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { colors, type Tone } from '@/constants/theme'
import type { Booking } from '@/contract/bookings'
import { formatRupees } from '@/contract/money'
import type { Checkout } from '@/hooks/bookings/useCheckout'
import { messageOf } from '@/lib/api/errors'

interface Outcome {
  title: string
  message: string
  /** Without one, a spinner shows. */
  mark?: { name: IconName; tone: Tone }
}

const PROBLEM = { name: 'alert-circle', tone: 'danger' } as const
const WAITING = { name: 'time', tone: 'warning' } as const

export const isAwaitingMoney = ({ status }: Booking): boolean =>
  status === 'pending_payment' || status === 'failed'

export function outcomeOf(booking: Booking, isHeld: boolean, { step, error }: Checkout): Outcome {
  if (booking.status === 'cancelled') {
    const mark = { name: 'close-circle', tone: 'neutral' } as const
    return { title: 'Booking cancelled', message: 'These dates are free again.', mark }
  }
  if (!isAwaitingMoney(booking)) {
    return {
      title: 'Booking confirmed',
      message: `You paid ${formatRupees(booking.total)}. We have let ${booking.owner.name} know.`,
      mark: { name: 'checkmark-circle', tone: 'success' }
    }
  }
  if (step === 'checking') return { title: 'Checking your payment', message: 'Just a moment.' }
  if (step !== 'over') return { title: 'Opening Razorpay', message: 'Just a moment.' }
  if (error) {
    const title = isHeld ? 'The payment could not start' : 'This could not be booked again'
    return { title, message: messageOf(error), mark: PROBLEM }
  }
  if (!isHeld) {
    const message = 'Retry books the same dates again, if they are still free.'
    return { title: 'The hold has ended', message, mark: PROBLEM }
  }
  if (booking.status === 'pending_payment') {
    const message = 'If you have paid, there is no need to pay again. This page will update.'
    return { title: 'Waiting for your bank', message, mark: WAITING }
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
