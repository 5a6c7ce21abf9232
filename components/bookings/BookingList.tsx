import type { ReactElement, ReactNode } from 'react'

import { ChoiceChips } from '@/components/common/Chip'
import type { EmptyStateProps } from '@/components/common/EmptyState'
import { EndlessList } from '@/components/common/EndlessList'
import type { Booking } from '@/contract/bookings'
import { bookingPeriods, type BookingPeriod } from '@/contract/bookings/rules'
import { useParams } from '@/hooks/common/useParams'
import { useBookingsInfiniteQuery } from '@/lib/api/bookings'
import { openLink } from '@/lib/navigation'

const PERIODS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'active', label: 'Active' },
  { value: 'past', label: 'Past' }
] as const

/** The period in the link, or else Upcoming, unless only Active has something to show. */
function usePeriod(): BookingPeriod {
  const asked = useParams<{ period?: string }>().period
  const chosen = bookingPeriods.find((period) => period === asked)
  const skip = { skip: !!chosen }
  const upcoming = useBookingsInfiniteQuery({ period: 'upcoming' }, skip).data?.pages[0]?.items
  const active = useBookingsInfiniteQuery({ period: 'active' }, skip).data?.pages[0]?.items
  return chosen ?? (upcoming?.length === 0 && active?.length ? 'active' : 'upcoming')
}

interface Props {
  /** The segment's own path. The period goes in its query string, so that links can name one. */
  path: string
  header: ReactNode
  empty: Pick<EmptyStateProps, 'message' | 'action'>
  renderItem: (booking: Booking) => ReactElement
}

export function BookingList({ path, header, empty, renderItem }: Props): ReactElement {
  const period = usePeriod()
  return (
    <EndlessList
      query={useBookingsInfiniteQuery({ period })}
      renderItem={renderItem}
      empty={{ icon: 'calendar-outline', title: `No ${period} bookings`, ...empty }}
      header={
        <>
          <ChoiceChips
            label="Period"
            options={PERIODS}
            value={period}
            onChange={(next) => openLink(`${path}?period=${next}`)}
          />
          {header}
        </>
      }
    />
  )
}
