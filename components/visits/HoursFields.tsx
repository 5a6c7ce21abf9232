import type { ReactElement } from 'react'

import { TimeField } from '@/components/common/PickerFields'
import { FULL_DAY, SLOT_TIMES, type Hours } from '@/contract/visits'

interface Props {
  value: Hours
  onChange: (hours: Hours) => void
}

const nextAfter = (time: string): string => SLOT_TIMES.find((each) => each > time) ?? FULL_DAY.to

/** The end is kept after the start, so the hours are always valid. */
export const HoursFields = ({ value: { from, to }, onChange }: Props): ReactElement => (
  <>
    <TimeField
      label="From"
      value={from}
      min={FULL_DAY.from}
      max={SLOT_TIMES.at(-1)}
      onChange={(start) => onChange({ from: start, to: to > start ? to : nextAfter(start) })}
    />
    <TimeField
      label="Until"
      value={to}
      min={nextAfter(from)}
      max={FULL_DAY.to}
      onChange={(end) => onChange({ from, to: end })}
    />
  </>
)
