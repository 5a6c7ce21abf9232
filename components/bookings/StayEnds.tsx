import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import { formatDay } from '@/contract/time'
import { endsOf, formatEnd, type StayDates } from '@/lib/bookings/wording'

export const StayEnds = ({ stay }: { stay: StayDates }): ReactElement => (
  <View className="flex-row gap-2">
    {endsOf(stay).map(([label, day]) => (
      <View key={label} accessible className="flex-1 rounded-2xl bg-surface px-3 py-2.5">
        <Text variant="caption">{label}</Text>
        <Text variant="strong">{formatEnd(day)}</Text>
        {!!day && <Text variant="caption">{formatDay(day, 'dddd')}</Text>}
      </View>
    ))}
  </View>
)
