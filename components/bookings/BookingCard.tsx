import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Badge } from '@/components/common/Badge'
import { Card } from '@/components/common/Card'
import { Text } from '@/components/common/Text'
import type { Booking } from '@/contract/bookings'
import { formatRupees } from '@/contract/money'
import { formatTime } from '@/contract/time'
import { receiptedPayment } from '@/lib/bookings/receipt'
import { datesOf, STATUS_BADGES } from '@/lib/bookings/wording'
import { openLink } from '@/lib/navigation'

import { BookedPlace } from './BookedPlace'

function moneyOf(booking: Booking): string {
  const { source, total, holdExpiresAt, payments } = booking
  if (source === 'resident') return 'Pays directly'
  if (holdExpiresAt) return `Held until ${formatTime(holdExpiresAt)}`
  const { paidAt, refundStatus } = receiptedPayment(booking) ?? payments.at(-1) ?? {}
  if (!paidAt) return 'Not paid'
  if (!refundStatus) return `${formatRupees(total)} paid`
  return refundStatus === 'processed' ? 'Refunded' : 'Refund on its way'
}

export function BookingCard({
  booking,
  footer
}: {
  booking: Booking
  footer?: ReactNode
}): ReactElement {
  const { id, property, status, room } = booking
  const facts = [property.title, datesOf(booking), STATUS_BADGES[status].label, moneyOf(booking)]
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
        <Badge {...STATUS_BADGES[status]} />
        <Text variant="label">{moneyOf(booking)}</Text>
      </View>
    </Card>
  )
}
