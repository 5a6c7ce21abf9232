import type { ReactElement } from 'react'

import { BookingCard } from '@/components/bookings/BookingCard'
import { BookingList } from '@/components/bookings/BookingList'
import { PendingInvitations } from '@/components/staff/PendingInvitations'
import { ReportButton } from '@/components/tickets/form/ReportButton'
import { openLink } from '@/lib/navigation'

export default function StaysSegment(): ReactElement {
  return (
    <BookingList
      header={<PendingInvitations kind="resident" />}
      empty={{
        message: 'Find a place that you like, and book it in a minute.',
        action: { label: 'Explore places', onPress: () => openLink('/explore') }
      }}
      renderItem={(booking) => (
        <BookingCard
          booking={booking}
          footer={
            booking.status === 'active' && (
              <ReportButton small variant="soft" propertyId={booking.propertyId} />
            )
          }
        />
      )}
    />
  )
}
