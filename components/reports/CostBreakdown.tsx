import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { Section } from '@/components/common/Section'
import { Segments } from '@/components/common/Segments'
import { Text } from '@/components/common/Text'
import { formatRupees } from '@/contract/money'
import { totalOf, type MaintenanceReport } from '@/contract/reports'
import { CATEGORY_LABELS } from '@/contract/ticket-categories'
import { plural } from '@/utils/text'

const VIEWS = [
  { value: 'property', label: 'By property' },
  { value: 'category', label: 'By category' }
]

export function CostBreakdown({ report }: { report: MaintenanceReport }): ReactElement {
  const { cost, byProperty, byCategory } = report
  const [view, setView] = useState('property')
  const lines =
    view === 'property'
      ? byProperty.map((line) => ({ ...line, key: line.propertyId }))
      : byCategory.map((line) => ({
          ...line,
          key: line.category,
          title: CATEGORY_LABELS[line.category]
        }))

  return (
    <Section ruled title="Cost">
      <View>
        <Text variant="display">{formatRupees(totalOf(cost))}</Text>
        <Text variant="detail">
          {formatRupees(cost.parts)} parts and {formatRupees(cost.labour)} labour, on{' '}
          {plural(cost.jobs, 'job')}
        </Text>
      </View>
      <Segments label="Cost" options={VIEWS} value={view} onChange={setView} />
      {lines.map((line) => (
        <View accessible key={line.key} className="gap-1.5">
          <View className="flex-row items-end justify-between gap-3">
            <Text className="shrink text-sm">
              {line.title}{' '}
              <Text variant="detail">· {plural(line.jobs, 'job').replace(' ', '\u00A0')}</Text>
            </Text>
            <Text variant="label">{formatRupees(totalOf(line))}</Text>
          </View>
          <View className="h-2 overflow-hidden rounded-full bg-surface">
            <View
              className="h-2 rounded-full bg-ink"
              style={{ width: `${(100 * totalOf(line)) / (totalOf(cost) || 1)}%` }}
            />
          </View>
        </View>
      ))}
    </Section>
  )
}
