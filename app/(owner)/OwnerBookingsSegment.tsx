import type { ReactElement } from 'react'
import { View } from 'react-native'

import { BookingCard } from '@/components/bookings/BookingCard'
import { BookingList } from '@/components/bookings/BookingList'
import { Counterpart } from '@/components/bookings/Counterpart'
import { ResidentsPanel } from '@/components/residents/ResidentsPanel'
import type { Booking } from '@/contract/bookings'

const renderBooking = (booking: Booking): ReactElement => (
  <BookingCard
    booking={booking}
    footer={
      <View className="-mb-3 border-t border-line">
        <Counterpart narrow booking={booking} />
      </View>
    }
  />
)

export default function OwnerBookingsSegment(): ReactElement {
  return (
    <BookingList
      header={<ResidentsPanel />}
      empty={{ message: 'Bookings of your listings show here, with the tenant’s contact.' }}
      renderItem={renderBooking}
    />
  )
}
