import type { ReactElement, ReactNode } from 'react'

import { EndlessList } from '@/components/common/EndlessList'
import { dayOf } from '@/contract/time'
import type { VisitSummary } from '@/contract/visits'
import { useRequestGroups } from '@/hooks/visits/useRequestGroups'
import { useVisitsInfiniteQuery } from '@/lib/api/visits'
import { openLink } from '@/lib/navigation'
import { dayHeading } from '@/lib/visits/times'

import { GroupCard } from './GroupCard'
import { RequestCard } from './RequestCard'
import { UnderHeading } from './UnderHeading'
import { useAnswering } from './useAnswering'
import { VisitCard } from './VisitCard'

function headingOf({ status, slotStart }: VisitSummary): string {
  if (status === 'pending') return 'Waiting for your answer'
  return status === 'confirmed' ? dayHeading(dayOf(slotStart)) : 'Closed'
}

export function RequestInbox({ header }: { header: ReactNode }): ReactElement {
  const answering = useAnswering()
  const query = useVisitsInfiniteQuery({})
  const groups = useRequestGroups(query.currentData?.pages.flatMap(({ items }) => items) ?? [])

  function groupFrom(visit: VisitSummary): ReactNode {
    const group = groups.get(visit.id)
    return group && <GroupCard group={group} visit={visit} answering={answering} />
  }

  return (
    <>
      <EndlessList
        query={query}
        header={header}
        empty={{
          icon: 'calendar-outline',
          title: 'No visit requests yet',
          message: 'When someone asks to see one of your properties, you answer here.',
          action: { label: 'Set your availability', onPress: () => openLink('/availability') }
        }}
        renderItem={(visit, previous) => (
          <UnderHeading {...{ visit, previous, headingOf }}>
            {groupFrom(visit)}
            {visit.status === 'pending' ? (
              <RequestCard visit={visit} answering={answering} />
            ) : (
              <VisitCard visit={visit} withDay={visit.status !== 'confirmed'} />
            )}
          </UnderHeading>
        )}
      />
      {answering.overlays}
    </>
  )
}
