import type { ReactElement } from 'react'

import { EmptyState } from '@/components/common/EmptyState'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { RequestForm } from '@/components/visits/RequestForm'
import { instant } from '@/contract/fields'
import { MINUTE } from '@/contract/time'
import { useParams } from '@/hooks/common/useParams'
import { useWatchedSlots } from '@/hooks/visits/useWatchedSlots'
import { useSlotDaysQuery } from '@/lib/api/visits'
import { openLink } from '@/lib/navigation'

const TITLE = 'Schedule visit'

// The socket tells of other people's visits, but not of slots slipping into the past.
const KEEP_FRESH = { pollingInterval: MINUTE, refetchOnMountOrArgChange: true }

export default function ScheduleVisitScreen(): ReactElement {
  const { id, start, by } = useParams<{ id: string; start?: string; by?: string }>()
  useWatchedSlots(id)
  return (
    <QueryScreen title={TITLE} query={useSlotDaysQuery({ id }, KEEP_FRESH)} skeleton="rows">
      {(slots) =>
        slots.takesVisits ? (
          <RequestForm
            slots={slots}
            firstChoice={instant.safeParse(start).data?.toISOString()}
            startsAsVideo={by === 'video' || undefined}
          />
        ) : (
          <Screen title={TITLE}>
            <EmptyState
              icon="calendar-clear-outline"
              title="Not taking visits"
              message={`${slots.property.title} is unavailable for now.`}
              action={{ label: 'Explore other homes', onPress: () => openLink('/explore') }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  )
}
