import type { ReactElement } from 'react'
import { View } from 'react-native'

import { IconButton } from '@/components/common/IconButton'
import { Text } from '@/components/common/Text'
import { shiftMonth } from '@/contract/time'

import { monthName } from './months'

interface Props {
  month: string
  latest: string
  onChange: (month: string) => void
}

export const MonthSwitcher = ({ month, latest, onChange }: Props): ReactElement => (
  <View className="flex-row items-center gap-2">
    <IconButton
      variant="soft"
      icon="chevron-back"
      label="Previous month"
      onPress={() => onChange(shiftMonth(month, -1))}
    />
    <View aria-live="polite" className="flex-1 items-center">
      <Text variant="title" className="text-center">
        {monthName(month)}
      </Text>
      <Text variant="caption">{month === latest ? 'So far' : 'Whole month'}</Text>
    </View>
    <IconButton
      variant="soft"
      icon="chevron-forward"
      label="Next month"
      disabled={month >= latest}
      onPress={() => onChange(shiftMonth(month, 1))}
    />
  </View>
)
