import type { ReactElement } from 'react'

import { PaymentFlow } from '@/components/bookings/PaymentFlow'
import { QueryScreen } from '@/components/common/Screen'
import { useLiveBooking } from '@/hooks/bookings/useLiveBooking'
import { useParams } from '@/hooks/common/useParams'

export default function PaymentScreen(): ReactElement {
  const query = useLiveBooking(useParams().id)
  return (
    <QueryScreen title="Payment" query={query}>
      {(booking) => <PaymentFlow booking={booking} reread={query.refetch} />}
    </QueryScreen>
  )
}
