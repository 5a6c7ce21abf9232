import type { ReactElement } from 'react'

import { SwitchRow } from '@/components/common/Row'
import type { DayHours } from '@/contract/visits'
import { breakBounds, withBreak } from '@/lib/visits/breaks'

import { HoursFields } from './HoursFields'

const LUNCH = { from: '13:00', to: '14:00' }

interface Props {
  value: DayHours
  onChange: (hours: DayHours) => void
}

/** Hours too short to hold a break offer none. */
export function BreakFields({ value, onChange }: Props): ReactElement | null {
  const bounds = breakBounds(value)
  if (!bounds) return null
  return (
    <>
      <SwitchRow
        label="Take a break"
        detail="No visits in the middle of the day"
        value={!!value.break}
        onChange={(isOn) => onChange(withBreak(value, isOn ? LUNCH : undefined))}
      />
      {value.break && (
        <HoursFields
          labels={['Break from', 'Break until']}
          within={bounds}
          value={value.break}
          onChange={(pause) => onChange(withBreak(value, pause))}
        />
      )}
    </>
  )
}
