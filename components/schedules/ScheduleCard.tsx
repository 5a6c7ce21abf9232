import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Badge } from '@/components/common/Badge'
import { Card } from '@/components/common/Card'
import { IconTile } from '@/components/common/Icon'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { CATEGORY_ICONS, CATEGORY_TONES } from '@/components/tickets/looks'
import { intervalLabel, type Schedule } from '@/contract/schedules'
import { nextTurnLabel } from '@/lib/schedules/wording'

interface Props {
  schedule: Schedule
  today: string
  onPress?: () => void
  actions?: ReactNode
}

export function ScheduleCard({ schedule, today, ...card }: Props): ReactElement {
  const { title, category, propertyTitle, every, assigneeName, nextDay, paused } = schedule
  return (
    <Card {...card}>
      <View className="flex-row items-center gap-3">
        <IconTile name={CATEGORY_ICONS[category]} tone={CATEGORY_TONES[category]} />
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="detail">{propertyTitle}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <IconLine icon="repeat" text={intervalLabel(every)} />
        {!!assigneeName && <IconLine icon="person-outline" text={assigneeName} />}
      </View>
      <Badge
        label={nextTurnLabel(schedule, today)}
        icon={paused ? 'pause' : nextDay ? 'calendar-outline' : undefined}
        tone={paused ? 'warning' : nextDay ? 'info' : 'neutral'}
      />
    </Card>
  )
}
