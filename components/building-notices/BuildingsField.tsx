import xor from 'lodash/xor'
import { useEffect, type ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'

import { Chip, ChipRow } from '@/components/common/Chip'
import { Field } from '@/components/common/Field'
import type { TypedBuildingNotice } from '@/contract/building-notices'
import type { Site } from '@/contract/tickets/records'

const LABEL = 'Which buildings?'

interface Props {
  control: Control<TypedBuildingNotice>
  buildings: Site[]
}

export function BuildingsField({ control, buildings }: Props): ReactElement | null {
  const { field, fieldState } = useController({ control, name: 'propertyIds' })
  const { value, onChange } = field
  const all = buildings.map(({ id }) => id)
  const chosen = value.filter((id) => all.includes(id))
  // A draft can name a building that has since been deleted, which no chip could take off.
  useEffect(() => {
    if (chosen.length < value.length) onChange(chosen)
  })
  const isAll = chosen.length === all.length
  if (isAll && all.length === 1) return null

  return (
    <Field label={LABEL} error={fieldState.error?.message}>
      <ChipRow label={LABEL}>
        <Chip
          role="checkbox"
          label="All"
          selected={isAll}
          onPress={() => onChange(isAll ? [] : all)}
        />
        {buildings.map(({ id, title }) => (
          <Chip
            key={id}
            role="checkbox"
            label={title}
            selected={chosen.includes(id)}
            onPress={() => onChange(xor(chosen, [id]))}
          />
        ))}
      </ChipRow>
    </Field>
  )
}
