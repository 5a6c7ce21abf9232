import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import type { EmptyStateProps } from '@/components/common/EmptyState'
import { EndlessList } from '@/components/common/EndlessList'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { ScheduleCard } from '@/components/schedules/ScheduleCard'
import { ScheduleDetail } from '@/components/schedules/ScheduleDetail'
import { ScheduleForm } from '@/components/schedules/ScheduleForm'
import { WithBuildings } from '@/components/tickets/WithBuildings'
import { scheduleLink } from '@/contract/schedules'
import { dayOf } from '@/contract/time'
import { useReadNoticesAbout } from '@/hooks/account/useReadNoticesAbout'
import { useNow } from '@/hooks/common/useNow'
import { useParams } from '@/hooks/common/useParams'
import { useScheduleQuery, useSchedulesInfiniteQuery } from '@/lib/api/schedules'
import { useTicketSitesQuery } from '@/lib/api/tickets'
import { openLink } from '@/lib/navigation'
import { newScheduleLink } from '@/lib/schedules/wording'

const TITLE = 'Planned work'
const EDIT_TITLE = 'Change planned work'

const NOTHING_PLANNED: EmptyStateProps = {
  icon: 'repeat',
  title: 'Nothing planned',
  message: 'Have the tank cleaned every 3 months, or the lift serviced. A ticket opens on the day.'
}

export function SchedulesScreen(): ReactElement {
  const today = dayOf(useNow())
  const { propertyId } = useParams<{ propertyId?: string }>()
  const query = useSchedulesInfiniteQuery({ propertyId })
  const building = useTicketSitesQuery().data?.items.find(({ id }) => id === propertyId)
  return (
    <Screen
      title={TITLE}
      subtitle={building?.title}
      scroll={false}
      className="pt-3"
      footer={
        <Button
          icon="add"
          label="Plan work"
          onPress={() => openLink(newScheduleLink(propertyId))}
        />
      }>
      <EndlessList
        query={query}
        skeleton="rows"
        empty={NOTHING_PLANNED}
        renderItem={(schedule) => (
          <ScheduleCard
            {...{ schedule, today }}
            onPress={() => openLink(scheduleLink(schedule.id))}
          />
        )}
      />
    </Screen>
  )
}

export function ScheduleScreen(): ReactElement {
  const { id } = useParams()
  useReadNoticesAbout(id)
  return (
    <QueryScreen title={TITLE} query={useScheduleQuery({ id })} skeleton="rows">
      {(schedule) => <ScheduleDetail schedule={schedule} />}
    </QueryScreen>
  )
}

export const NewScheduleScreen = (): ReactElement => (
  <WithBuildings title="Plan work" whenNone="Work is planned for a property, so add one first.">
    {(buildings) => <ScheduleForm {...buildings} />}
  </WithBuildings>
)

export function EditScheduleScreen(): ReactElement {
  const { id } = useParams()
  return (
    <QueryScreen title={EDIT_TITLE} query={useScheduleQuery({ id })} skeleton="rows">
      {(saved) => <ScheduleForm title={EDIT_TITLE} buildings={[]} saved={saved} />}
    </QueryScreen>
  )
}
