import uniqBy from 'lodash/uniqBy'
import { useEffect, type ReactElement } from 'react'

import { EmptyState, NOT_FOUND } from '@/components/common/EmptyState'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { DayRoute } from '@/components/visits/day/DayRoute'
import { day as dayField } from '@/contract/fields'
import { dayOf } from '@/contract/time'
import { useOnline } from '@/hooks/common/useOnline'
import { useParams } from '@/hooks/common/useParams'
import { useVisitsInfiniteQuery } from '@/lib/api/visits'
import { openLink } from '@/lib/navigation'
import { visitsOfDay } from '@/lib/visits/day'
import { dayHeading } from '@/lib/visits/times'

const TITLE = 'Your day'

/** It reads the list of upcoming visits, which the device keeps, so it opens at once and offline. */
function VisitDay({ day }: { day: string }): ReactElement {
  const query = useVisitsInfiniteQuery({ view: 'upcoming' })
  const { currentData, hasNextPage, isFetching, isError, fetchNextPage } = query
  const upcoming = uniqBy(
    currentData?.pages.flatMap(({ items }) => items),
    'id'
  )
  const last = upcoming.at(-1)
  const goesOn = hasNextPage && !!last && dayOf(last.slotStart) <= day
  const readsMore = useOnline() && goesOn && !isFetching && !isError
  useEffect(() => {
    if (readsMore) void fetchNextPage()
  }, [readsMore, fetchNextPage])

  const visits = visitsOfDay(upcoming, day)
  return (
    <QueryScreen title={TITLE} query={query}>
      {() => (
        <Screen title={TITLE} subtitle={dayHeading(day)} scroll={false}>
          {visits.length ? (
            <DayRoute visits={visits} onRefresh={query.refetch} />
          ) : (
            <EmptyState
              icon="calendar-outline"
              title="No visits left on this day"
              action={{ label: 'See my visits', onPress: () => openLink('/my-visits') }}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  )
}

export default function VisitDayScreen(): ReactElement {
  const { data: day } = dayField.safeParse(useParams<{ day: string }>().day)
  if (day) return <VisitDay day={day} />
  return (
    <Screen title={TITLE}>
      <EmptyState {...NOT_FOUND} />
    </Screen>
  )
}
