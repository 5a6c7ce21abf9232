import type { ReactElement } from 'react'

import { BookingDetail } from '@/components/bookings/BookingDetail'
import { QueryScreen } from '@/components/common/Screen'
import { useLiveBooking } from '@/hooks/bookings/useLiveBooking'
import { useParams } from '@/hooks/common/useParams'

export default function BookingScreen(): ReactElement {
  const query = useLiveBooking(useParams().id)
  return (
    <QueryScreen title="Booking" query={query}>
      {(booking) => <BookingDetail booking={booking} reread={query.refetch} />}
    </QueryScreen>
  )
}
