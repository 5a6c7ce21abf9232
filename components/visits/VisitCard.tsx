import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Badge } from '@/components/common/Badge'
import { Card } from '@/components/common/Card'
import { Photo } from '@/components/common/Photo'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { dayOf } from '@/contract/time'
import { visitPath, type VisitSummary } from '@/contract/visits'
import { useMe } from '@/hooks/common/useMe'
import { openLink } from '@/lib/navigation'
import { clockTime, dayAndTime, mainTime } from '@/lib/visits/times'
import { statusLookOf, whyEnded } from '@/lib/visits/wording'

import { statusLinesOf } from './statusLines'

interface Props {
  visit: VisitSummary
  /** When no heading above it says the day. */
  withDay?: boolean
}

export function VisitCard({ visit, withDay = false }: Props): ReactElement {
  const { property, counterpart, slotStart, side } = visit
  const me = useMe()
  const start = mainTime(visit)
  const needsDay = withDay || dayOf(start) !== dayOf(slotStart)
  const look = statusLookOf(visit)
  const why = whyEnded(visit, me.id)
  const lines = statusLinesOf(visit, me.id)
  const [lead, rest] =
    side === 'owner' ? [counterpart.name, property.title] : [property.title, property.area]
  const spoken = [lead, rest, dayAndTime(start), look.label, why, ...lines.map(({ text }) => text)]

  return (
    <Card
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => openLink(visitPath(visit.id))}
      className="p-3">
      <View className="flex-row items-center gap-3">
        <Photo photo={property.cover} label="" className="h-[72px] w-[72px] rounded-xl" />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 pb-0.5">
            <Text variant="strong">{needsDay ? dayAndTime(start) : clockTime(start)}</Text>
            <Badge {...look} />
          </View>
          <Text numberOfLines={1} className="text-sm font-medium">
            {lead}
          </Text>
          <Text variant="detail" numberOfLines={1}>
            {rest ?? property.city}
          </Text>
        </View>
      </View>
      {!!why && <IconLine icon="information-circle-outline" text={why} lines={2} />}
      {lines.map((line) => (
        <IconLine key={line.text} {...line} lines={2} />
      ))}
    </Card>
  )
}
