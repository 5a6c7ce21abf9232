import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Callout } from '@/components/common/Callout'
import { ChoiceChips } from '@/components/common/Chip'
import { Row } from '@/components/common/Row'
import { Divider } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { PropertyField } from '@/components/residents/PropertyField'
import { sheetFieldLabels } from '@/contract/imports'
import type { Preview } from '@/hooks/imports/useSheetImport'
import type { SheetChoices } from '@/lib/api/imports'
import { announceFailure } from '@/lib/failures'
import { columnName, countOutcome } from '@/lib/imports/wording'
import { plural } from '@/utils/text'

import type { ImportProps } from './ChooseSheet'

interface Props extends ImportProps {
  preview: Preview
  onColumns: () => void
}

function Standing({ preview: { report, added } }: { preview: Preview }): ReactElement {
  const ready = countOutcome(report, 'ready')
  const problems = countOutcome(report, 'problem')
  const listed = countOutcome(report, 'listed')
  const title = added
    ? `${plural(added, 'resident')} added`
    : ready
      ? `${ready} of ${plural(report.rows.length, 'row')} ready`
      : 'No one to add'
  const sentences = [
    !!problems && `${problems} to fix: tap a row to correct it or leave it out.`,
    !added && !!listed && `${listed} already in, and not added again.`
  ]
  return (
    <Callout
      tone={problems ? 'warning' : ready || added ? 'success' : 'info'}
      icon={problems || !(ready || added) ? undefined : 'checkmark-circle'}
      title={title}
      message={sentences.filter(Boolean).join(' ')}
    />
  )
}

/** What stands above the rows: how the sheet was read, and the ways to correct that. */
export function PreviewSummary({ sheet, properties, preview, onColumns }: Props): ReactElement {
  const { report, choices } = preview
  const used = report.columns.flatMap((column) =>
    column.field ? [`${sheetFieldLabels[column.field]}: ${columnName(column)}`] : []
  )
  const choose = (changes: Partial<SheetChoices>): void => {
    if (sheet.progress) return
    sheet.choose(changes).catch((error: unknown) => announceFailure(error, () => choose(changes)))
  }
  const needsProperty = report.rows.some(({ unread }) =>
    unread.some(({ field, text }) => field === 'property' && !text)
  )

  return (
    <View className="gap-3 pt-4">
      <Standing preview={preview} />
      {report.tabs.length > 1 && (
        <View className="gap-2">
          <Text variant="label">Tabs are imported one at a time</Text>
          <ChoiceChips
            scroll
            label="Tab"
            options={report.tabs.map((tab) => ({ value: tab, label: tab }))}
            value={report.tab}
            onChange={(tab) => choose({ tab, columns: undefined, fixes: [] })}
          />
        </View>
      )}
      {properties.length > 1 && (needsProperty || !!choices.propertyId) && (
        <PropertyField
          properties={properties}
          value={choices.propertyId ?? ''}
          onChange={(propertyId) => choose({ propertyId })}
          error={needsProperty ? 'Choose where these residents live' : undefined}
        />
      )}

      <Row icon="grid-outline" title="Columns" detail={used.join(' · ')} onPress={onColumns} />

      <Divider />
    </View>
  )
}
