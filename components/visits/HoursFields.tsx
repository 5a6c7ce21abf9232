import type { ReactElement } from 'react'

import { TimeField } from '@/components/common/PickerFields'
import { FULL_DAY, type Hours } from '@/contract/visits'
import { shiftTime } from '@/lib/visits/breaks'

interface Props {
  value: Hours
  onChange: (hours: Hours) => void
  within?: Hours
  labels?: [from: string, to: string]
}

/** The end is kept after the start, so the hours are always valid. */
export const HoursFields = ({
  value: { from, to },
  onChange,
  within = FULL_DAY,
  labels = ['From', 'Until']
}: Props): ReactElement => (
  <>
    <TimeField
      label={labels[0]}
      value={from}
      min={within.from}
      max={shiftTime(within.to, -1)}
      onChange={(start) => onChange({ from: start, to: to > start ? to : shiftTime(start, 1) })}
    />
    <TimeField
      label={labels[1]}
      value={to}
      min={shiftTime(from, 1)}
      max={within.to}
      onChange={(end) => onChange({ from, to: end })}
    />
  </>
)
