import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Fact } from '@/components/common/Row'
import type { Booking } from '@/contract/bookings'
import { formatInIndia } from '@/contract/time'
import { receiptedPayment } from '@/lib/bookings/receipt'

const STATUS_WORDS = { created: 'Waiting', paid: 'Paid', failed: 'Not paid', refunded: 'Refunded' }

export function PaymentFacts({ booking }: { booking: Booking }): ReactElement {
  const { paidAt, providerPaymentId } = receiptedPayment(booking) ?? booking.payments.at(-1) ?? {}
  return (
    <View className="gap-2">
      <Fact label="Payment status" value={STATUS_WORDS[booking.paymentStatus ?? 'failed']} />
      {!!paidAt && <Fact label="Paid on" value={formatInIndia(paidAt, 'D MMM YYYY, h:mm a')} />}
      {!!providerPaymentId && <Fact label="Reference" value={providerPaymentId} />}
    </View>
  )
}
