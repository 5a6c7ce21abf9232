import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { visitPath, type VisitSummary } from '@/contract/visits'
import { openLink } from '@/lib/navigation'
import { formatAgo } from '@/utils/time'

import { hostLine, moveLine } from './statusLines'
import { NoShowBadge } from './NoShowBadge'
import { PlansLine } from './PlansLine'
import { RequestedTimes } from './RequestedTimes'
import type { Answering } from './useAnswering'

interface Props {
  visit: VisitSummary
  answering: Answering
}

export function RequestCard({ visit, answering }: Props): ReactElement {
  const { counterpart, property, note, createdAt, earlierNoShows } = visit
  const move = moveLine(visit)
  const host = hostLine(visit)
  return (
    <Card
      onPress={() => openLink(visitPath(visit.id))}
      className="pb-3"
      actions={
        <View className="-mb-3">
          <RequestedTimes visit={visit} answering={answering} />
          <Button
            small
            needsNetwork
            variant="link"
            label="Decline or offer other times"
            spokenLabel={`Decline ${counterpart.name}, or offer other times`}
            onPress={() => answering.decline(visit)}
          />
        </View>
      }>
      <View className="flex-row items-center gap-3">
        <Avatar name={counterpart.name} size={44} />
        <View className="flex-1">
          <View className="flex-row items-baseline gap-2">
            <Text variant="strong" numberOfLines={1} className="flex-1">
              {counterpart.name}
            </Text>
            <Text variant="caption">{formatAgo(createdAt)}</Text>
          </View>
          <Text variant="detail" numberOfLines={1}>
            {property.title}
          </Text>
        </View>
      </View>
      {visit.isVideo && <IconLine icon="videocam" tone="info" text="Asks for a video call" />}
      <PlansLine plans={visit.plans} />
      {!!note && (
        <Text numberOfLines={3} className="text-sm">
          “{note}”
        </Text>
      )}
      {host && <IconLine {...host} />}
      {move && <IconLine {...move} />}
      <NoShowBadge count={earlierNoShows} />
    </Card>
  )
}
