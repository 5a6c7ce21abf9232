import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import type { MaintenanceReport } from '@/contract/reports'
import { cn } from '@/utils/classes'

import { formatWait } from './formatWait'

interface FigureProps {
  label: string
  value: string | number
  alarming?: boolean
}

const Figure = ({ label, value, alarming = false }: FigureProps): ReactElement => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${value}`}
    className={cn('flex-1 rounded-2xl p-3', alarming ? 'bg-danger-soft' : 'bg-surface')}>
    <Text
      variant="display"
      tone={alarming ? 'danger' : undefined}
      maxFontSizeMultiplier={1.2}
      className="text-2xl">
      {value}
    </Text>
    <Text variant="detail" tone={alarming ? 'danger' : undefined}>
      {label}
    </Text>
  </View>
)

export const ReportFigures = ({ report }: { report: MaintenanceReport }): ReactElement => (
  <View className="gap-2">
    <View className="flex-row gap-2">
      <Figure label="Opened" value={report.opened} />
      <Figure label="Closed" value={report.closed} />
      <Figure label="Overdue" value={report.overdue} alarming={report.overdue > 0} />
    </View>
    <View className="flex-row gap-2">
      <Figure label="Typical time to assign" value={formatWait(report.medianSecondsToAssign)} />
      <Figure label="Typical time to fix" value={formatWait(report.medianSecondsToFix)} />
    </View>
  </View>
)
