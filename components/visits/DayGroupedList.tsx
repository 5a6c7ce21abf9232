import type { ReactElement, ReactNode } from 'react'

import type { EmptyStateProps } from '@/components/common/EmptyState'
import { EndlessList } from '@/components/common/EndlessList'
import { dayOf } from '@/contract/time'
import type { VisitSummary } from '@/contract/visits'
import { useVisitsInfiniteQuery } from '@/lib/api/visits'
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
  return (
    <EndlessList
      {...list}
      query={useVisitsInfiniteQuery({ view })}
      renderItem={(visit, previous) => (
        <UnderHeading {...{ visit, previous, headingOf }}>
          {view === 'upcoming' && previous && <TripLine from={previous} to={visit} />}
          <VisitCard visit={visit} />
        </UnderHeading>
      )}
    />
  )
}
