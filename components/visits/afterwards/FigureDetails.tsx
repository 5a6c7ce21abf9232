import sumBy from 'lodash/sumBy'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import type { VisitFunnel } from '@/contract/visits'
import { sourceLabels } from '@/lib/visits/sources'

interface Line {
  label: string
  count: number
  remark?: string
}

const Tally = ({ title, lines }: { title: string; lines: Line[] }): ReactElement => (
  <View className="gap-1.5 border-t border-line pt-3">
    <Text variant="label">{title}</Text>
    {lines.map(({ label, count, remark }, index) => (
      <View
        key={index}
        accessible
        role="group"
        aria-label={[`${label}: ${count}`, remark].filter(Boolean).join(', ')}
        className="flex-row gap-3">
        <Text variant="detail" numberOfLines={2} className="flex-1">
          {label}
        </Text>
        {!!remark && (
          <Text variant="detail" tone="success">
            {remark}
          </Text>
        )}
        <Text variant="label" className="min-w-4 text-right">
          {count}
        </Text>
      </View>
    ))}
  </View>
)

/** Where a listing's visitors came from, and why they said no. */
export function FigureDetails({ figures }: { figures: VisitFunnel }): ReactElement {
  const { sources, reasons, saidNo } = figures
  const rest = saidNo - sumBy(reasons, 'count')
  return (
    <>
      <Tally
        title="Where they came from"
        lines={sources.map(({ source, requests, booked }) => ({
          label: sourceLabels[source],
          count: requests,
          remark: booked ? `${booked} booked` : undefined
        }))}
      />
      {saidNo > 0 && (
        <Tally
          title="Why they said no"
          lines={[
            ...reasons.map(({ reason, count }) => ({ label: reason, count })),
            ...(rest ? [{ label: 'Another reason, or none given', count: rest }] : [])
          ]}
        />
      )}
    </>
  )
}
