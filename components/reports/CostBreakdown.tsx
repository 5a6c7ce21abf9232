import sumBy from 'lodash/sumBy'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { Section } from '@/components/common/Section'
import { Segments } from '@/components/common/Segments'
import { Text } from '@/components/common/Text'
import { formatRupees } from '@/contract/money'
import { totalOf, type MaintenanceReport, type Spending } from '@/contract/reports'
import { CATEGORY_LABELS } from '@/contract/ticket-categories'
import { plural } from '@/utils/text'

const VIEWS = [
  { value: 'property', label: 'By property' },
  { value: 'category', label: 'By category' },
  { value: 'person', label: 'By person' }
] as const
type Breakdown = (typeof VIEWS)[number]['value']

type Line = Spending & { key: string; title: string; paid?: number; unpaid?: number }

const LINES: Record<Breakdown, (report: MaintenanceReport) => Line[]> = {
  property: ({ byProperty }) => byProperty.map((line) => ({ ...line, key: line.propertyId })),
  category: ({ byCategory }) =>
    byCategory.map((line) => ({
      ...line,
      key: line.category,
      title: CATEGORY_LABELS[line.category]
    })),
  person: ({ byPerson }) =>
    byPerson.map((line) => ({ ...line, key: line.assigneeId, title: line.name }))
}

const paidAndUnpaid = (paid = 0, unpaid = 0): string =>
  `${formatRupees(paid)} paid, ${formatRupees(unpaid)} unpaid`

export function CostBreakdown({ report }: { report: MaintenanceReport }): ReactElement {
  const { cost, byPerson, residentShares: shares } = report
  const [view, setView] = useState<Breakdown>('property')
  const lines = LINES[view](report)
  const unpaid = sumBy(byPerson, (line) => line.unpaid ?? 0)

  return (
    <Section ruled title="Cost">
      <View>
        <Text variant="display">{formatRupees(totalOf(cost))}</Text>
        <Text variant="detail">
          {formatRupees(cost.parts)} parts and {formatRupees(cost.labour)} labour, on{' '}
          {plural(cost.jobs, 'job')}
        </Text>
        {unpaid > 0 && (
          <Text variant="detail">{paidAndUnpaid(totalOf(cost) - unpaid, unpaid)}</Text>
        )}
        {shares.total > 0 && (
          <Text variant="detail">
            {formatRupees(shares.total)} is on residents, {formatRupees(shares.settled)} of it
            settled
          </Text>
        )}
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
          {line.unpaid !== undefined && (
            <Text variant="caption">{paidAndUnpaid(line.paid, line.unpaid)}</Text>
          )}
        </View>
      ))}
    </Section>
  )
}
