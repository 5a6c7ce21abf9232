import type { ReactElement } from 'react'
import { View } from 'react-native'

import { QueryState } from '@/components/common/QueryState'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import type { VisitFunnel as Figures } from '@/contract/visits'
import { useVisitFunnelQuery } from '@/lib/api/visits'
import { formatMinutes } from '@/lib/visits/times'
import { cn } from '@/utils/classes'

import { FigureDetails } from './afterwards/FigureDetails'

const STAGES = [
  { name: 'requests', label: 'Requests', bar: 'bg-outline' },
  { name: 'confirmed', label: 'Confirmed', bar: 'bg-muted' },
  { name: 'attended', label: 'Attended', bar: 'bg-ink' },
  { name: 'booked', label: 'Booked', bar: 'bg-success' }
] as const

function Stages({ figures }: { figures: Figures }): ReactElement {
  const { requests, medianAnswerMinutes: median } = figures
  if (!requests) return <Text variant="detail">No visit requests in the last 12 months.</Text>
  return (
    <View className="gap-3 rounded-2xl border border-line p-4">
      <View className="flex-row gap-2">
        {STAGES.map(({ name, label, bar }) => (
          <View key={name} className="flex-1 gap-1">
            <View className="h-16 justify-end overflow-hidden rounded-lg bg-surface">
              <View
                className={cn('rounded-lg', bar)}
                style={{ height: `${(figures[name] / requests) * 100}%` }}
              />
            </View>
            <View accessible role="group" aria-label={`${label}: ${figures[name]}`}>
              <Text variant="title">{figures[name]}</Text>
              <Text variant="caption" numberOfLines={1}>
                {label}
              </Text>
            </View>
          </View>
        ))}
      </View>
      <IconLine
        icon="timer-outline"
        text={
          median === null
            ? 'Last 12 months'
            : `Last 12 months · typical time to answer ${median ? formatMinutes(median) : 'under 1 min'}`
        }
      />
      <FigureDetails figures={figures} />
    </View>
  )
}

export const VisitFunnel = ({ propertyId }: { propertyId: string }): ReactElement => (
  <QueryState query={useVisitFunnelQuery({ id: propertyId })} skeleton="rows">
    {(figures) => <Stages figures={figures} />}
  </QueryState>
)
