import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Badge, type BadgeProps } from '@/components/common/Badge'
import { Icon } from '@/components/common/Icon'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import type { ImportedRow } from '@/contract/imports'
import { roomLabel } from '@/contract/tickets/wording'
import { rowText, stayText } from '@/lib/imports/wording'

const badges: Partial<Record<ImportedRow['outcome'], BadgeProps>> = {
  added: { label: 'Added', tone: 'success', icon: 'checkmark' },
  listed: { label: 'Already in' },
  left_out: { label: 'Left out' },
  problem: { label: 'Fix', tone: 'danger', icon: 'create-outline' }
}

interface Props {
  row: ImportedRow
  /** Only where the sheet has several. */
  propertyTitle?: string
  onPress: () => void
}

export function PreviewRow({ row, propertyTitle, onPress }: Props): ReactElement {
  const { name, phone, room } = rowText(row)
  const badge = badges[row.outcome]
  const lines = [
    [phone, room && roomLabel(room)],
    [stayText(row), propertyTitle]
  ].map((parts) => parts.filter(Boolean).join(' · '))

  const content = (
    <>
      <Text variant="caption" className="min-w-7 pt-1">
        {row.line}
      </Text>
      <View className="flex-1 gap-0.5">
        <Text className="font-medium">{name || 'No name'}</Text>
        {lines.filter(Boolean).map((line) => (
          <Text key={line} variant="detail">
            {line}
          </Text>
        ))}
        {row.outcome === 'problem' && (
          <IconLine icon="alert-circle" tone="danger" text={row.problem ?? ''} />
        )}
        {row.outcome === 'listed' && <Text variant="caption">{row.problem}</Text>}
        {!!row.note && <IconLine icon="information-circle" tone="warning" text={row.note} />}
      </View>
      {badge ? <Badge {...badge} /> : <Icon name="checkmark-circle-outline" color="success" />}
    </>
  )
  const layout = 'flex-row items-start gap-2 py-3'
  return row.outcome === 'added' ? (
    <View className={layout}>{content}</View>
  ) : (
    <Touchable onPress={onPress} className={layout}>
      {content}
    </Touchable>
  )
}
