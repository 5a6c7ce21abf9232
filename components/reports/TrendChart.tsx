import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import type { MaintenanceReport } from '@/contract/reports'
import { cn } from '@/utils/classes'

import { monthName } from './months'

const TALLEST = 96
const SERIES = [
  { key: 'opened', label: 'Opened', fill: 'bg-outline' },
  { key: 'closed', label: 'Closed', fill: 'bg-ink' }
] as const

interface Props {
  trend: MaintenanceReport['trend']
  month: string
  onSelect: (month: string) => void
}

/** Opened beside closed, month by month, so that a growing backlog shows. */
export function TrendChart({ trend, month: shown, onSelect }: Props): ReactElement {
  const most = Math.max(1, ...trend.flatMap(({ opened, closed }) => [opened, closed]))
  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label="Tickets by month" className="flex-row">
        {trend.map((point) => (
          <Touchable
            key={point.month}
            role="radio"
            aria-checked={point.month === shown}
            aria-label={`${monthName(point.month)}: ${point.opened} opened, ${point.closed} closed`}
            onPress={() => onSelect(point.month)}
            className={cn(
              'min-w-0 flex-1 justify-end gap-1 rounded-xl py-2',
              point.month === shown && 'bg-surface'
            )}>
            <View className="flex-row items-end justify-center gap-0.5">
              {SERIES.map(({ key, fill }) => (
                <View key={key} className="min-w-4 items-center">
                  <Text variant="caption" maxFontSizeMultiplier={1.1} className="text-[11px]">
                    {point[key]}
                  </Text>
                  <View
                    className={cn('w-4 rounded-t', fill)}
                    style={{ height: Math.max(2, (point[key] / most) * TALLEST) }}
                  />
                </View>
              ))}
            </View>
            <Text
              variant="caption"
              maxFontSizeMultiplier={1.2}
              className={cn('text-center', point.month === shown && 'font-bold text-ink')}>
              {monthName(point.month, 'MMM')}
            </Text>
          </Touchable>
        ))}
      </View>
      <View aria-hidden className="flex-row justify-center gap-4">
        {SERIES.map(({ key, label, fill }) => (
          <View key={key} className="flex-row items-center gap-1.5">
            <View className={cn('h-2.5 w-2.5 rounded-sm', fill)} />
            <Text variant="caption">{label}</Text>
          </View>
        ))}
      </View>
    </View>
  )
}
