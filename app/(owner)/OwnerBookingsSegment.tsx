import type { ReactElement } from 'react'
import { View } from 'react-native'

import { BookingCard } from '@/components/bookings/BookingCard'
import { BookingList } from '@/components/bookings/BookingList'
import { Counterpart } from '@/components/bookings/Counterpart'
import { ResidentsRow } from '@/components/residents/ResidentsRow'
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
      header={
        <View className="rounded-2xl border border-line px-3">
          <ResidentsRow detail="With those who have not joined yet" />
        </View>
      }
      empty={{ message: 'Bookings of your listings show here, with the tenant’s contact.' }}
      renderItem={renderBooking}
    />
  )
}
