import range from 'lodash/range'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { formatTimeOfDay } from '@/utils/time'

import { Chip } from './Chip'

/** Times are India's, as HH:mm. */
export interface TimePickerProps {
  label: string
  value: string | null | undefined
  /** In place of `value`, where several can be chosen. `onChange` gets the one that was tapped. */
  values?: string[]
  onChange: (time: string) => void
  min?: string
  max?: string
  stepMinutes?: number
}

const toMinutes = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3))
const toTime = (minutes: number): string =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':')

export const TimePicker = ({
  label,
  value,
  values,
  onChange,
  min = '07:00',
  max = '21:00',
  stepMinutes = 30
}: TimePickerProps): ReactElement => (
  <View
    role={values ? 'group' : 'radiogroup'}
    aria-label={label}
    className="-m-1 flex-row flex-wrap">
    {range(toMinutes(min), toMinutes(max) + 1, stepMinutes)
      .map(toTime)
      .map((time) => (
        <View key={time} className="w-1/3 p-1">
          <Chip
            role={values ? 'checkbox' : 'radio'}
            label={formatTimeOfDay(time)}
            selected={(values ?? [value]).includes(time)}
            onPress={() => onChange(time)}
            className="px-1"
          />
        </View>
      ))}
  </View>
)
