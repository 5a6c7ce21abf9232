import { NavigationContext } from '@react-navigation/native'
import { useContext, type ReactElement, type ReactNode } from 'react'

import { ChoiceChips } from '@/components/common/Chip'
import type { EmptyStateProps } from '@/components/common/EmptyState'
import { EndlessList } from '@/components/common/EndlessList'
import type { Booking } from '@/contract/bookings'
import { bookingPeriods, type BookingPeriod } from '@/contract/bookings/rules'
import { useParams } from '@/hooks/common/useParams'
import { useBookingsInfiniteQuery } from '@/lib/api/bookings'

const PERIODS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'active', label: 'Active' },
  { value: 'past', label: 'Past' }
] as const

/** The period in the link, or else Upcoming, unless only Active has something to show. */
function usePeriod(filter: { propertyId?: string }): BookingPeriod {
  const asked = useParams<{ period?: string }>().period
  const chosen = bookingPeriods.find((period) => period === asked)
  const skip = { skip: !!chosen }
  const upcoming = useBookingsInfiniteQuery({ period: 'upcoming', ...filter }, skip).data?.pages[0]
    ?.items
  const active = useBookingsInfiniteQuery({ period: 'active', ...filter }, skip).data?.pages[0]
    ?.items
  return chosen ?? (upcoming?.length === 0 && active?.length ? 'active' : 'upcoming')
}

interface Props {
  header?: ReactNode
  /** Keeps the bookings of one property. */
  propertyId?: string
  ruled?: boolean
  empty: Pick<EmptyStateProps, 'message' | 'action'>
  renderItem: (booking: Booking) => ReactElement
}

export function BookingList({ header, propertyId, ruled, empty, renderItem }: Props): ReactElement {
  const filter = propertyId ? { propertyId } : {}
  const period = usePeriod(filter)
  const navigation = useContext(NavigationContext)
  return (
    <EndlessList
      query={useBookingsInfiniteQuery({ period, ...filter })}
      ruled={ruled}
      renderItem={renderItem}
      empty={{ icon: 'calendar-outline', title: `No ${period} bookings`, ...empty }}
      header={
        <>
          <ChoiceChips
            label="Period"
            options={PERIODS}
            value={period}
            onChange={(next) => navigation?.setParams({ period: next })}
          />
          {header}
        </>
      }
    />
  )
}
