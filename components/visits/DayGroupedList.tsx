import type { ReactElement, ReactNode } from 'react'

import { Button } from '@/components/common/Button'
import type { EmptyStateProps } from '@/components/common/EmptyState'
import { EndlessList } from '@/components/common/EndlessList'
import { dayOf } from '@/contract/time'
import type { VisitSummary } from '@/contract/visits'
import { useVisitsInfiniteQuery } from '@/lib/api/visits'
import { openLink } from '@/lib/navigation'
import { visitDayPath, visitsOfDay } from '@/lib/visits/day'
import { dayHeading } from '@/lib/visits/times'

import { TripLine } from './TripLine'
import { UnderHeading } from './UnderHeading'
import { VisitCard } from './VisitCard'

interface Props {
  view: 'upcoming' | 'past'
  header: ReactNode
  empty: EmptyStateProps
}

const headingOf = ({ slotStart }: VisitSummary): string => dayHeading(dayOf(slotStart))

export function DayGroupedList({ view, ...list }: Props): ReactElement {
  const query = useVisitsInfiniteQuery({ view })
  const all = query.currentData?.pages.flatMap(({ items }) => items) ?? []

  function mapLink({ side, slotStart }: VisitSummary): ReactElement | null {
    const day = dayOf(slotStart)
    if (view !== 'upcoming' || side !== 'tenant' || visitsOfDay(all, day).length < 2) return null
    return (
      <Button
        small
        variant="link"
        icon="map-outline"
        label="Map the day"
        spokenLabel={`Map the day: ${dayHeading(day)}`}
        onPress={() => openLink(visitDayPath(day))}
        className="-my-2 -mr-2"
      />
    )
  }

  return (
    <EndlessList
      {...list}
      query={query}
      renderItem={(visit, previous) => (
        <UnderHeading {...{ visit, previous, headingOf }} action={mapLink(visit)}>
          {view === 'upcoming' && previous && <TripLine from={previous} to={visit} />}
          <VisitCard visit={visit} />
        </UnderHeading>
      )}
    />
  )
}
