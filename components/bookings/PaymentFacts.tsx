import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Fact } from '@/components/common/Row'
import type { Booking } from '@/contract/bookings'
import { formatInIndia } from '@/contract/time'
import { receiptedPayment } from '@/lib/bookings/state'
import { adjustmentLines } from '@/lib/bookings/wording'

const STATUS_WORDS = { created: 'Waiting', paid: 'Paid', failed: 'Not paid', refunded: 'Refunded' }

export function PaymentFacts({ booking }: { booking: Booking }): ReactElement {
  const paid = receiptedPayment(booking)
  const { paidAt, providerPaymentId } = paid ?? booking.payments.at(-1) ?? {}
  return (
    <View className="gap-2">
      {paid &&
        adjustmentLines(booking, paid).map(([label, value]) => (
          <Fact key={label} label={label} value={value} />
        ))}
      <Fact label="Payment status" value={STATUS_WORDS[booking.paymentStatus ?? 'failed']} />
      {!!paidAt && <Fact label="Paid on" value={formatInIndia(paidAt, 'D MMM YYYY, h:mm a')} />}
      {!!providerPaymentId && <Fact label="Reference" value={providerPaymentId} />}
    </View>
  )
}
