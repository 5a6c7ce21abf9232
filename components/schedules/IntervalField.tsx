import isEqual from 'lodash/isEqual'
import { useState, type ReactElement } from 'react'

import { Chip, ChipRow, ChoiceChips } from '@/components/common/Chip'
import { Field } from '@/components/common/Field'
import { Revealed } from '@/components/common/Scroller'
import { Stepper } from '@/components/common/Stepper'
import {
  intervalLabel,
  intervalUnits,
  MAX_INTERVAL_COUNT,
  type Interval
} from '@/contract/schedules'

const USUAL: (Interval | null)[] = [
  null,
  { count: 1, unit: 'week' },
  ...[1, 3, 6, 12].map((count) => ({ count, unit: 'month' as const }))
]
const UNUSUAL: Interval = { count: 2, unit: 'week' }
const UNITS = intervalUnits.map((value) => ({ value, label: `${value}s` }))

interface Props {
  value: Interval | null
  onChange: (every: Interval | null) => void
}

export function IntervalField({ value, onChange }: Props): ReactElement {
  const [isOwn, setOwn] = useState(false)
  const own = (isOwn || !USUAL.some((usual) => isEqual(usual, value))) && value

  function choose(every: Interval | null, wantsOwn: boolean): void {
    setOwn(wantsOwn)
    onChange(every)
  }

  return (
    <Field label="How often">
      <ChipRow role="radiogroup" label="How often">
        {USUAL.map((every) => (
          <Chip
            key={intervalLabel(every)}
            role="radio"
            label={intervalLabel(every)}
            selected={!own && isEqual(every, value)}
            onPress={() => choose(every, false)}
          />
        ))}
        <Chip
          role="radio"
          label="Custom"
          selected={!!own}
          onPress={() => choose(value ?? UNUSUAL, true)}
        />
      </ChipRow>
      {own && (
        <Revealed>
          <Stepper
            label="Every"
            min={1}
            max={MAX_INTERVAL_COUNT}
            value={own.count}
            onChange={(count) => choose({ ...own, count }, true)}
          />
          <ChoiceChips
            label="Unit"
            options={UNITS}
            value={own.unit}
            onChange={(unit) => choose({ ...own, unit }, true)}
          />
        </Revealed>
      )}
    </Field>
  )
}
