import range from 'lodash/range'
import type { ReactElement } from 'react'

import { ChoiceChips } from '@/components/common/Chip'
import { Field } from '@/components/common/Field'
import { Text } from '@/components/common/Text'
import { TimePicker } from '@/components/common/TimePicker'
import { addDays, dayOf, instantAt, MINUTE, timeOf } from '@/contract/time'
import { useNow } from '@/hooks/common/useNow'
import { formatNearDay } from '@/utils/time'

const DAYS_AHEAD = 30
const HALF_HOUR = 30 * MINUTE
export const ANY_HOUR = { from: '06:00', to: '23:30' }

interface DayProps {
  label: string
  value: string | null | undefined
  onChange: (day: string) => void
}

/** The coming days in one line, the nearest under the thumb. */
export function ComingDays(days: DayProps): ReactElement {
  const now = useNow()
  const options = range(DAYS_AHEAD)
    .map((offset) => addDays(dayOf(now), offset))
    .map((day) => ({ value: day, label: formatNearDay(day, now) }))
  return (
    <Field label={days.label}>
      <ChoiceChips scroll options={options} {...days} />
    </Field>
  )
}

export interface Moment {
  day: string
  time?: string
}

export const instantOf = ({ day, time }: Moment): string | undefined =>
  time && instantAt(day, time).toISOString()

/** The first half hour on that day that is within the hours and still to come. */
export function firstTimeOn(day: string, hours: typeof ANY_HOUR, now: number): string | undefined {
  const next = (Math.floor(now / HALF_HOUR) + 1) * HALF_HOUR
  const first = Math.max(next, instantAt(day, hours.from).getTime())
  return first <= instantAt(day, hours.to).getTime() ? timeOf(first) : undefined
}

interface Props {
  value: Moment
  onChange: (moment: Moment) => void
  hours: typeof ANY_HOUR
  /** The day's chosen times, where there can be several. */
  times?: string[]
}

export function MomentPicker({ value, onChange, hours, times }: Props): ReactElement {
  const first = firstTimeOn(value.day, hours, useNow())
  return (
    <>
      <ComingDays label="Day" value={value.day} onChange={(day) => onChange({ day })} />
      <Field label="Time">
        {first ? (
          <TimePicker
            label="Time"
            min={first}
            max={hours.to}
            value={value.time}
            values={times}
            onChange={(time) => onChange({ ...value, time })}
          />
        ) : (
          <Text variant="detail">These hours are over for the day. Pick another.</Text>
        )}
      </Field>
    </>
  )
}
