import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Icon } from '@/components/common/Icon'
import { Row } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import type { Occupancy } from '@/contract/bookings/income'
import { openLink } from '@/lib/navigation'
import { plural } from '@/utils/text'

export function OccupancyCard({ beds, homes }: Occupancy): ReactElement {
  const shares = [
    { ...beds, noun: 'PG bed' },
    { ...homes, noun: 'home' }
  ]
    .filter(({ total }) => total)
    .map(({ occupied, total, noun }) => ({
      text: `${occupied} of ${plural(total, noun)}`,
      percent: Math.round((100 * occupied) / total)
    }))

  if (!shares.length) {
    return (
      <Card className="py-1">
        <Row
          icon="add"
          title="Add a listing"
          detail="Occupancy and income start with it"
          onPress={() => openLink('/properties/new')}
        />
      </Card>
    )
  }
  return (
    <Card
      label={`Occupancy: ${shares.map(({ text }) => text).join(', ')}`}
      onPress={() => openLink('/requests/bookings?period=active')}
      className="gap-3">
      <View className="flex-row items-center justify-between">
        <Text variant="detail">Occupancy today</Text>
        <Icon name="chevron-forward" size={18} color="outline" />
      </View>
      {shares.map(({ text, percent }) => (
        <View key={text} className="gap-1.5">
          <View className="flex-row justify-between gap-2">
            <Text variant="strong" className="shrink">
              {text}
            </Text>
            <Text className="text-muted">{`${percent}%`}</Text>
          </View>
          <View className="h-2 overflow-hidden rounded-full bg-line">
            <View className="h-2 rounded-full bg-ink" style={{ width: `${percent}%` }} />
          </View>
        </View>
      ))}
    </Card>
  )
}
