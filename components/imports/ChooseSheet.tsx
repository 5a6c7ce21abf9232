import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { Button, ButtonRow } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { IconLine } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { TextField } from '@/components/common/TextField'
import { PropertyField } from '@/components/residents/PropertyField'
import { MAX_SHEET_MEGABYTES, MAX_SHEET_ROWS } from '@/contract/imports'
import { isBlank } from '@/contract/typed'
import { useDraft } from '@/hooks/common/useDraft'
import type { SheetImport } from '@/hooks/imports/useSheetImport'
import { messageOf } from '@/lib/api/errors'
import { pastedSheet, pickSheet, type SheetSource } from '@/lib/imports/sources'
import { cn } from '@/utils/classes'

import { ImportProgress } from './ImportProgress'

export const IMPORT_TITLE = 'Import a sheet'
export const PASTED_DRAFT = 'import:pasted'

export interface ImportProps {
  sheet: SheetImport
  properties: { id: string; title: string }[]
}

const EXAMPLE = [
  ['Name', 'Mobile', 'Room'],
  ['Asha Rao', '98450 12345', '101'],
  ['Vikram S', '99000 54321', '102']
]

const Example = (): ReactElement => (
  <View aria-hidden className="overflow-hidden rounded-2xl border border-line">
    {EXAMPLE.map((cells, row) => (
      <View key={row} className={cn('flex-row', row ? 'border-t border-line' : 'bg-surface')}>
        {cells.map((cell, column) => (
          <Text
            key={cell}
            variant={row ? 'detail' : 'label'}
            numberOfLines={1}
            className={cn(
              'px-3 py-2.5',
              column > 0 && 'border-l border-line',
              ['flex-[4]', 'flex-[5]', 'flex-[2.5]'][column]
            )}>
            {cell}
          </Text>
        ))}
      </View>
    ))}
  </View>
)

export function ChooseSheet({
  sheet,
  properties,
  propertyId: given
}: ImportProps & { propertyId?: string }): ReactElement {
  const [propertyId, setPropertyId] = useState(properties.length === 1 ? properties[0]?.id : given)
  const [pasted, setPasted] = useDraft(PASTED_DRAFT, '')
  const [isPasting, setPasting] = useState(!!pasted)
  const [refusal, setRefusal] = useState<string>()

  async function open(get: () => Promise<SheetSource | undefined> | SheetSource): Promise<void> {
    setRefusal(undefined)
    try {
      const source = await get()
      if (source) await sheet.open(source, propertyId)
    } catch (error) {
      setRefusal(messageOf(error))
    }
  }

  const buttons = isPasting ? (
    <ButtonRow>
      <Button
        needsNetwork
        variant="outline"
        label="Choose a file"
        onPress={() => open(pickSheet)}
      />
      <Button
        needsNetwork
        label="Read the rows"
        disabled={isBlank(pasted)}
        onPress={() => open(() => pastedSheet(pasted))}
      />
    </ButtonRow>
  ) : (
    <ButtonRow>
      <Button variant="outline" label="Paste rows" onPress={() => setPasting(true)} />
      <Button needsNetwork label="Choose a file" onPress={() => open(pickSheet)} />
    </ButtonRow>
  )

  return (
    <Screen
      title={IMPORT_TITLE}
      subtitle={properties.length === 1 ? properties[0]?.title : undefined}
      offlineReason="Reconnect to import a sheet."
      footer={
        <>
          {!!refusal && <Callout tone="danger" message={refusal} />}
          {sheet.progress ? <ImportProgress progress={sheet.progress} /> : buttons}
        </>
      }>
      <View className="gap-1">
        <Text variant="title">Use the list you already keep</Text>
        <Text className="text-muted">
          It needs only a name and a phone number for each resident.
        </Text>
      </View>
      {properties.length > 1 && (
        <PropertyField properties={properties} value={propertyId ?? ''} onChange={setPropertyId} />
      )}
      {isPasting ? (
        <TextField
          multiline
          autoFocus={!pasted}
          autoCorrect={false}
          label="Rows from your spreadsheet"
          hint="Select them with their headings, copy, and paste here."
          inputClassName="h-48"
          value={pasted}
          onChangeText={setPasted}
        />
      ) : (
        <Example />
      )}
      <View className="gap-2">
        <IconLine icon="eye-outline" text="You check every row before anyone is added." />
        <IconLine
          icon="grid-outline"
          text="Rooms, dates and the property are read if they are there. Other columns are ignored."
        />
        <IconLine
          icon="document-outline"
          text={`Excel (.xlsx) or CSV, up to ${MAX_SHEET_ROWS.toLocaleString('en-IN')} rows and ${MAX_SHEET_MEGABYTES} MB.`}
        />
      </View>
    </Screen>
  )
}
