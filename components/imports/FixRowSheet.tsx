import pickBy from 'lodash/pickBy'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { Button, ButtonRow } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { Sheet } from '@/components/common/Sheet'
import { TextField, type TextFieldProps } from '@/components/common/TextField'
import { PropertyField } from '@/components/residents/PropertyField'
import { MAX_CELL_LENGTH, sheetFieldLabels, type ImportedRow } from '@/contract/imports'
import type { Disclosure } from '@/hooks/common/useDisclosure'
import { rowText, unreadCell, type RowText } from '@/lib/imports/wording'

import type { ImportProps } from './ChooseSheet'

interface Props extends ImportProps, Disclosure {
  row: ImportedRow
  rows: ImportedRow[]
}

export function FixRowSheet({ sheet, properties, row, rows, ...disclosure }: Props): ReactElement {
  const read = rowText(row)
  const [typed, setTyped] = useState<Partial<RowText>>({})
  const [propertyId, setPropertyId] = useState<string>()
  const { line } = row
  const unknownProperty = unreadCell(row, 'property')

  async function save(): Promise<void> {
    const changes = pickBy(typed, (text, field) => text !== read[field as keyof RowText])
    // A property's name is settled once, for every row that has it.
    const namesakes = rows.filter(
      (other) => unknownProperty && unreadCell(other, 'property')?.text === unknownProperty.text
    )
    const moved = propertyId ? [row, ...namesakes].map(({ line }) => ({ line, propertyId })) : []
    const report = await sheet.fix([{ ...changes, line, leaveOut: false }, ...moved])
    setTyped({})
    if (report.rows.find((each) => each.line === line)?.outcome !== 'problem') disclosure.onClose()
  }

  const field = (name: keyof RowText, props: Partial<TextFieldProps> = {}): ReactElement => (
    <TextField
      label={sheetFieldLabels[name]}
      maxLength={MAX_CELL_LENGTH}
      value={typed[name] ?? read[name]}
      onChangeText={(text) => setTyped({ ...typed, [name]: text })}
      error={name in typed ? undefined : unreadCell(row, name)?.problem}
      {...props}
    />
  )
  const isRefused = !row.unread.length && ['problem', 'listed'].includes(row.outcome)
  const isBusy = !!sheet.progress

  return (
    <Sheet
      {...disclosure}
      title={`Row ${line}`}
      subtitle="Your own file is not changed."
      offlineReason="Reconnect to check this row."
      footer={
        <ButtonRow>
          {row.outcome !== 'left_out' && (
            <Button
              needsNetwork
              variant="outline"
              label="Leave out"
              disabled={isBusy}
              onPress={() => sheet.fix([{ line, leaveOut: true }]).then(disclosure.onClose)}
            />
          )}
          <Button
            needsNetwork
            label={row.outcome === 'left_out' ? 'Put back' : 'Save'}
            loading={isBusy}
            onPress={save}
          />
        </ButtonRow>
      }>
      {isRefused && <Callout tone="warning" message={row.problem ?? ''} />}
      {(properties.length > 1 || !!unknownProperty) && (
        <PropertyField
          properties={properties}
          value={propertyId ?? row.propertyId ?? ''}
          onChange={setPropertyId}
          error={propertyId ? undefined : unknownProperty?.problem}
        />
      )}
      {field('name', { autoCapitalize: 'words' })}
      {field('phone', { keyboardType: 'phone-pad', selectTextOnFocus: true })}
      {field('room')}
      <View className="flex-row gap-2">
        {field('startDate', { className: 'flex-1', placeholder: 'Today' })}
        {field('endDate', { className: 'flex-1', placeholder: 'None' })}
      </View>
    </Sheet>
  )
}
