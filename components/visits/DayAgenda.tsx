import countBy from 'lodash/countBy'
import { useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { EndlessList } from '@/components/common/EndlessList'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { dayOf, formatDay } from '@/contract/time'
import { blocksOn, closureOf, pickerDays, type VisitSummary } from '@/contract/visits'
import { useNow } from '@/hooks/common/useNow'
import { useAppointments } from '@/hooks/visits/useAgenda'
import { useAvailabilityQuery, useVisitsInfiniteQuery } from '@/lib/api/visits'
import { openLink } from '@/lib/navigation'
import { formatHours } from '@/lib/visits/times'
import { plural } from '@/utils/text'

import { AgendaEntry } from './AgendaEntry'
import { DayStrip } from './DayStrip'
import { TripLine } from './TripLine'

const CLOSURES = {
  off: { caption: 'Day off', line: 'Your day off.' },
  blocked: { caption: 'Blocked', line: 'You have blocked this day.' }
}

/** One day's visits: every host's for the owner, a manager's own. It opens on the next busy day. */
export function DayAgenda({ header }: { header: ReactNode }): ReactElement {
  const now = useNow()
  const appointments = useAppointments()
  const [picked, setPicked] = useState<string>()
  const today = dayOf(now)
  // Today's visits stay in view once they are over, since the host has yet to mark who came.
  const isTodayBusy = !!useVisitsInfiniteQuery({ date: today }).currentData?.pages[0]?.items.length
  const date = picked ?? (isTodayBusy ? today : dayOf(appointments[0]?.start ?? now))
  const counts = countBy(appointments, ({ start }) => dayOf(start))
  const rules = useAvailabilityQuery().data
  const closureOn = (day: string): (typeof CLOSURES)['off'] | null => {
    const closure = rules && closureOf(rules, day)
    return closure ? CLOSURES[closure] : null
  }
  const blockedHours = blocksOn(rules?.blocks ?? [], date)
    .map(formatHours)
    .join(', ')
  const closedLine = closureOn(date)?.line ?? (blockedHours && `Blocked ${blockedHours}`)
  const days = pickerDays(now).map((day, index) => {
    const count = counts[day] ?? 0
    const caption = index === 0 ? `${count} left` : plural(count, 'visit')
    const whenEmpty = closureOn(day)?.caption ?? (rules ? 'Free' : 'None')
    const isDone = day === today && isTodayBusy
    return { date: day, caption: count || isDone ? caption : whenEmpty, isEmpty: !count }
  })

  const query = useVisitsInfiniteQuery({ date })
  const visits: VisitSummary[] = query.currentData?.pages.flatMap(({ items }) => items) ?? []
  const hasOtherHosts = visits.some(({ isHost }) => !isHost)

  function renderVisit(visit: VisitSummary): ReactElement {
    const hosted = visits.filter(({ hostId, isVideo }) => hostId === visit.hostId && !isVideo)
    const previous = hosted[hosted.findIndex(({ id }) => id === visit.id) - 1]
    return (
      <View className="gap-2">
        {previous && (
          <View className="pl-14">
            <TripLine from={previous} to={visit} named={hasOtherHosts} />
          </View>
        )}
        <AgendaEntry visit={visit} />
      </View>
    )
  }

  return (
    <EndlessList
      query={query}
      skeleton="rows"
      header={
        <>
          {header}
          <DayStrip days={days} value={date} onChange={setPicked} />
          <View className="-my-1 flex-row items-center gap-2">
            <Text variant="heading" role="heading" aria-level={2} className="flex-1">
              {formatDay(date, 'dddd, D MMM')}
            </Text>
            <Button
              small
              variant="link"
              label="Edit hours"
              onPress={() => openLink('/availability')}
            />
          </View>
          {!!closedLine && <IconLine icon="ban" text={closedLine} />}
        </>
      }
      empty={{
        icon: 'cafe-outline',
        title: 'No visits on this day',
        message: 'Confirmed visits appear here in time order.'
      }}
      renderItem={renderVisit}
    />
  )
}
