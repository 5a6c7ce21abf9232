import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Chip, ChipRow } from '@/components/common/Chip'
import { IconButton } from '@/components/common/IconButton'
import { FollowUpList } from '@/components/visits/afterwards/FollowUpList'
import { DayAgenda } from '@/components/visits/DayAgenda'
import { DayGroupedList } from '@/components/visits/DayGroupedList'
import { RequestInbox } from '@/components/visits/RequestInbox'
import { useParams } from '@/hooks/common/useParams'
import { openLink } from '@/lib/navigation'

const VIEWS = [
  { value: 'inbox', label: 'Inbox' },
  { value: 'agenda', label: 'Agenda' },
  { value: 'follow-up', label: 'Follow up' },
  { value: 'past', label: 'Past' }
] as const

export default function VisitRequestsSegment(): ReactElement {
  // In the link, so that the Dashboard's links lead to the inbox whatever was last looked at.
  const named = useParams<{ view?: string }>().view
  const view = VIEWS.find(({ value }) => value === named)?.value ?? 'inbox'
  const header = (
    <View className="flex-row items-start gap-2">
      <View className="flex-1 pr-2">
        <ChipRow scroll role="radiogroup" label="Show">
          {VIEWS.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              selected={value === view}
              onPress={() => openLink(`/requests/visits?view=${value}`)}
              className="px-2.5"
            />
          ))}
        </ChipRow>
      </View>
      <IconButton
        variant="soft"
        icon="settings-outline"
        label="Availability"
        onPress={() => openLink('/availability')}
      />
    </View>
  )

  if (view === 'inbox') return <RequestInbox header={header} />
  if (view === 'follow-up') return <FollowUpList header={header} />
  if (view === 'agenda') return <DayAgenda header={header} />
  return (
    <DayGroupedList
      view="past"
      header={header}
      empty={{
        icon: 'time-outline',
        title: 'No past visits',
        message: 'Visits move here once they are over, declined or cancelled.'
      }}
    />
  )
}
