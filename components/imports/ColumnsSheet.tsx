import omitBy from 'lodash/omitBy'
import over from 'lodash/over'
import { useState, type ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Icon } from '@/components/common/Icon'
import { UnfoldingField } from '@/components/common/PickerFields'
import { Row, Rows } from '@/components/common/Row'
import { Sheet } from '@/components/common/Sheet'
import {
  sheetFieldLabels,
  sheetFields,
  type ColumnChoice,
  type ImportReport,
  type SheetField
} from '@/contract/imports'
import type { Disclosure } from '@/hooks/common/useDisclosure'
import { columnName } from '@/lib/imports/wording'

const NEEDED: SheetField[] = ['name', 'phone']
const UNUSED = 'Not in the sheet'

interface Props extends Disclosure {
  columns: ImportReport['columns']
  onChoose: (choice: ColumnChoice) => Promise<unknown>
}

export function ColumnsSheet({ columns, onChoose, ...disclosure }: Props): ReactElement {
  const [choice, setChoice] = useState<ColumnChoice>(() =>
    Object.fromEntries(columns.flatMap(({ field, letter }) => (field ? [[field, letter]] : [])))
  )
  // A column holds one thing, so choosing it takes it from any other field.
  const choose = (field: SheetField, letter?: string): void =>
    setChoice({ ...omitBy(choice, (taken) => taken === letter), [field]: letter })

  return (
    <Sheet
      {...disclosure}
      title="Columns"
      subtitle="Which column of your sheet holds what."
      offlineReason="Reconnect to read the sheet again."
      footer={
        <Button
          needsNetwork
          label="Use these columns"
          disabled={NEEDED.some((field) => !choice[field])}
          onPress={() => onChoose(choice).then(disclosure.onClose)}
        />
      }>
      {sheetFields.map((field) => {
        const chosen = columns.find(({ letter }) => letter === choice[field])
        const isNeeded = NEEDED.includes(field)
        return (
          <UnfoldingField
            key={field}
            label={sheetFieldLabels[field]}
            icon="grid-outline"
            placeholder={isNeeded ? 'Choose a column' : UNUSED}
            error={isNeeded && !chosen ? 'This one is needed' : undefined}
            chosen={chosen && columnName(chosen)}>
            {(fold) => (
              <Rows>
                {columns.map((column) => (
                  <Row
                    key={column.letter}
                    title={columnName(column)}
                    detail={column.example}
                    trailing={column === chosen && <Icon name="checkmark" />}
                    onPress={over(() => choose(field, column.letter), fold)}
                  />
                ))}
                {!isNeeded && (
                  <Row title={UNUSED} trailing={null} onPress={over(() => choose(field), fold)} />
                )}
              </Rows>
            )}
          </UnfoldingField>
        )
      })}
    </Sheet>
  )
}
