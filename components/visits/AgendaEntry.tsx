import type { ReactElement } from 'react'
import { View } from 'react-native'

import { IconButton } from '@/components/common/IconButton'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { can, visitPath, type VisitSummary } from '@/contract/visits'
import { useMe } from '@/hooks/common/useMe'
import { useNow } from '@/hooks/common/useNow'
import { callPhone } from '@/lib/device/otherApps'
import { openLink } from '@/lib/navigation'
import { clockTime } from '@/lib/visits/times'
import { cn } from '@/utils/classes'

import { Attendance } from './day/Attendance'
import { statusLinesOf } from './statusLines'

export function AgendaEntry({ visit }: { visit: VisitSummary }): ReactElement {
  const { counterpart, property, slotStart, status } = visit
  const { name, phone } = counterpart
  const [time, ...suffix] = clockTime(slotStart).split(' ')
  const me = useMe()
  const isOver = status === 'done'
  // A verdict already shows that they came.
  const canMark = can('markCame', visit.side, visit, useNow()) && !visit.feedback
  return (
    <View className="flex-row gap-3">
      <View className="min-w-11 items-end pt-3">
        <Text variant="strong">{time}</Text>
        <Text variant="caption">{suffix.join(' ')}</Text>
      </View>
      <View
        className={cn(
          'flex-1 flex-row overflow-hidden rounded-2xl border border-line',
          isOver ? 'bg-surface' : 'bg-white'
        )}>
        <View className={cn('w-1 self-stretch', isOver ? 'bg-outline' : 'bg-success')} />
        <View className="flex-1">
          <View className="flex-row items-center">
            <Touchable onPress={() => openLink(visitPath(visit.id))} className="flex-1 gap-0.5 p-3">
              <Text variant="strong" numberOfLines={1}>
                {name}
              </Text>
              <Text variant="detail" numberOfLines={1}>
                {property.title}
              </Text>
              <IconLine icon="location-outline" text={property.area ?? property.city} lines={1} />
              {isOver && !visit.came && !visit.noShows.length && (
                <IconLine icon="checkmark-done" text="Done" />
              )}
              {statusLinesOf(visit, me.id).map((line) => (
                <IconLine key={line.text} {...line} lines={2} />
              ))}
            </Touchable>
            {!!phone && !isOver && (
              <IconButton
                variant="soft"
                icon="call"
                label={`Call ${name}`}
                onPress={() => callPhone(phone)}
                className="mr-3"
              />
            )}
          </View>
          {canMark && (
            <View className="px-3 pb-3">
              <Attendance visit={visit} />
            </View>
          )}
        </View>
      </View>
    </View>
  )
}
