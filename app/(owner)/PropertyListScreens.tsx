import type { ReactElement, ReactNode } from 'react'

import { BookingList } from '@/components/bookings/BookingList'
import { EndlessList } from '@/components/common/EndlessList'
import { Screen } from '@/components/common/Screen'
import { StayRow, VisitRow } from '@/components/listings/property/rows'
import { useParams } from '@/hooks/common/useParams'
import { useOwnProperty } from '@/hooks/listings/useOwnProperty'
import { useUpcomingVisitsAt } from '@/hooks/listings/usePropertyLists'

// The whole lists behind a property's page.

const usePropertyId = (): string => useParams<{ id: string }>().id

function ListScreen({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const listing = useOwnProperty(usePropertyId()).currentData
  return (
    <Screen title={title} subtitle={listing?.title} scroll={false} className="pt-2">
      {children}
    </Screen>
  )
}

export function PropertyBookingsScreen(): ReactElement {
  const id = usePropertyId()
  return (
    <ListScreen title="Bookings">
      <BookingList
        ruled
        propertyId={id}
        renderItem={(booking) => <StayRow booking={booking} />}
        empty={{ message: 'Tenants who book, and residents who have joined, show here.' }}
      />
    </ListScreen>
  )
}

export const PropertyVisitsScreen = (): ReactElement => (
  <ListScreen title="Upcoming visits">
    <EndlessList
      ruled
      skeleton="rows"
      query={useUpcomingVisitsAt(usePropertyId())}
      renderItem={(visit) => <VisitRow visit={visit} />}
      empty={{ icon: 'calendar-outline', title: 'No visits are planned' }}
    />
  </ListScreen>
)
