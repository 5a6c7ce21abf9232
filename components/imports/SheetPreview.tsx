import { FlashList } from '@shopify/flash-list'
import sortBy from 'lodash/sortBy'
import { useMemo, useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { ListCell } from '@/components/common/ListCell'
import { Screen } from '@/components/common/Screen'
import { Divider } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { sizes } from '@/constants/theme'
import type { ImportedRow, ImportReport } from '@/contract/imports'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import type { Preview } from '@/hooks/imports/useSheetImport'
import { countOutcome } from '@/lib/imports/wording'
import { plural } from '@/utils/text'

import type { ImportProps } from './ChooseSheet'
import { ColumnsSheet } from './ColumnsSheet'
import { FixRowSheet } from './FixRowSheet'
import { ImportProgress } from './ImportProgress'
import { PreviewRow } from './PreviewRow'
import { PreviewSummary } from './PreviewSummary'

const MAX_SKIPPED_SHOWN = 30

const needsEyes = ({ outcome, note }: ImportedRow): number =>
  outcome === 'problem' ? 0 : outcome !== 'ready' ? 3 : note ? 1 : 2

const Skipped = ({ lines }: { lines: ImportReport['skipped'] }): ReactElement => (
  <View className="gap-1 border-t border-line pt-4">
    <Text variant="label">{plural(lines.length, 'row')} with no resident</Text>
    {lines.slice(0, MAX_SKIPPED_SHOWN).map(({ line, text }) => (
      <Text key={line} variant="detail" numberOfLines={1}>
        Row {line}: {text}
      </Text>
    ))}
  </View>
)

interface Props extends ImportProps {
  preview: Preview
  onAdd: () => Promise<void>
  onSeeResidents: () => void
}

export function SheetPreview({ onAdd, onSeeResidents, ...props }: Props): ReactElement {
  const { sheet, properties, preview } = props
  const { report, source } = preview
  const columns = useDisclosure()
  const fixing = useDisclosure()
  // Each opening of a sheet starts it afresh, from the report as it is then.
  const [opened, setOpened] = useState({ times: 0, line: 0 })
  const open = (show: () => void, line = 0): void => {
    if (sheet.progress) return
    setOpened({ times: opened.times + 1, line })
    show()
  }

  const rows = useMemo(() => sortBy(report.rows, needsEyes), [report])
  const ready = countOutcome(report, 'ready')
  const hasProperties = report.columns.some(({ field }) => field === 'property')
  const titleOf = ({ propertyId }: ImportedRow): string | undefined =>
    hasProperties || propertyId !== preview.choices.propertyId
      ? properties.find(({ id }) => id === propertyId)?.title
      : undefined
  const fixed = rows.find(({ line }) => line === opened.line)

  const action = ready ? (
    <Button needsNetwork label={`Add ${plural(ready, 'resident')}`} onPress={onAdd} />
  ) : (
    <Button variant="outline" label="See residents" onPress={onSeeResidents} />
  )

  return (
    <Screen
      scroll={false}
      title="Check the rows"
      subtitle={source.name}
      onBack={() => !sheet.progress && sheet.close()}
      offlineReason="Reconnect to add these residents."
      footer={sheet.progress ? <ImportProgress progress={sheet.progress} count={ready} /> : action}>
      <FlashList
        data={rows}
        CellRendererComponent={ListCell}
        keyExtractor={({ line }) => String(line)}
        renderItem={({ item }) => (
          <PreviewRow
            row={item}
            propertyTitle={titleOf(item)}
            onPress={() => open(fixing.open, item.line)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<PreviewSummary {...props} onColumns={() => open(columns.open)} />}
        ListFooterComponent={report.skipped.length ? <Skipped lines={report.skipped} /> : null}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom: sizes.gutter }}
      />
      <ColumnsSheet
        key={`columns-${opened.times}`}
        {...columns}
        columns={report.columns}
        onChoose={(choice) => sheet.choose({ columns: choice })}
      />
      {fixed && (
        <FixRowSheet key={opened.times} {...fixing} {...{ sheet, properties, rows }} row={fixed} />
      )}
    </Screen>
  )
}
