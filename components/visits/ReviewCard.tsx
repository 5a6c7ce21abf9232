import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Button, ButtonRow } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { Text } from '@/components/common/Text'
import { visitPath, type VisitSummary } from '@/contract/visits'
import { openLink } from '@/lib/navigation'
import { dayAndTime } from '@/lib/visits/times'

interface Props {
  visit: VisitSummary
  onKeep: () => unknown
  onCancel: () => void
}

export function ReviewCard({ visit, onKeep, onCancel }: Props): ReactElement {
  const { name } = visit.counterpart
  const time = dayAndTime(visit.slotStart)
  const answer = (
    label: string,
    variant: 'soft' | 'outline',
    onPress: () => unknown
  ): ReactElement => (
    <Button
      small
      needsNetwork
      variant={variant}
      label={label}
      spokenLabel={`${label}: ${name}, ${time}`}
      onPress={onPress}
    />
  )
  return (
    <Card
      onPress={() => openLink(visitPath(visit.id))}
      actions={
        <ButtonRow>
          {answer('Cancel visit', 'soft', onCancel)}
          {answer('Keep', 'outline', onKeep)}
        </ButtonRow>
      }>
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={44} />
        <View className="flex-1">
          <Text variant="strong">{time}</Text>
          <Text variant="detail" numberOfLines={1}>
            {name}
          </Text>
        </View>
      </View>
    </Card>
  )
}
