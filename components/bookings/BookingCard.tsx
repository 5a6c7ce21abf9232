import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Badge } from '@/components/common/Badge'
import { Card } from '@/components/common/Card'
import { Text } from '@/components/common/Text'
import type { Booking } from '@/contract/bookings'
import { chargeOf } from '@/contract/bookings/payments'
import { formatRupees } from '@/contract/money'
import { formatTime } from '@/contract/time'
import { receiptedPayment } from '@/lib/bookings/state'
import { badgeOf, datesOf } from '@/lib/bookings/wording'
import { openLink } from '@/lib/navigation'

import { BookedPlace } from './BookedPlace'

function moneyOf(booking: Booking): string {
  const { source, holdExpiresAt, payments } = booking
  if (source === 'resident') return 'Rent paid directly'
  if (holdExpiresAt) return `Held until ${formatTime(holdExpiresAt)}`
  const payment = receiptedPayment(booking) ?? payments.at(-1)
  if (!payment?.paidAt) return 'Not paid'
  const { refundStatus } = payment
  if (!refundStatus) return `${formatRupees(chargeOf(payment))} paid`
  if (refundStatus === 'failed') return 'Refund delayed'
  return refundStatus === 'processed' ? 'Refunded' : 'Refund on its way'
}

export function BookingCard({
  booking,
  footer
}: {
  booking: Booking
  footer?: ReactNode
}): ReactElement {
  const { id, property, room } = booking
  const facts = [property.title, datesOf(booking), badgeOf(booking).label, moneyOf(booking)]
  return (
    <Card
      label={facts.join(', ')}
      onPress={() => openLink(`/bookings/${id}`)}
      actions={footer}
      className="gap-3">
      <BookedPlace property={property} detail={datesOf(booking)}>
        {!!room && <Text variant="detail">{`Room ${room}`}</Text>}
      </BookedPlace>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge {...badgeOf(booking)} />
        <Text variant="label">{moneyOf(booking)}</Text>
      </View>
    </Card>
  )
}
