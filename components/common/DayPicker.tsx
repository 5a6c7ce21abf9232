import chunk from 'lodash/chunk'
import range from 'lodash/range'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { addDays, addMonths, dayOf, daysBetween, formatDay, weekdayOf } from '@/contract/time'
import { useNow } from '@/hooks/common/useNow'
import { cn } from '@/utils/classes'

import { IconButton } from './IconButton'
import { Text } from './Text'
import { Touchable } from './Touchable'

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']

/** Days are India's, as YYYY-MM-DD. */
export interface DayPickerProps {
  label: string
  value: string | null | undefined
  onChange: (day: string) => void
  min?: string
  max?: string
  /** Struck through, and not to be picked. */
  isTaken?: (day: string) => boolean
  /** Lets a taken day be picked all the same, for a screen that then explains. */
  allowsTaken?: boolean
  /** Tinted, such as the rest of a stay. */
  isMarked?: (day: string) => boolean
}

const firstOfMonth = (day: string): string => `${day.slice(0, 7)}-01`

function weeksOf(first: string): (string | null)[][] {
  const blanks = weekdayOf(first)
  const length = daysBetween(first, addMonths(first, 1))
  const cells = range(-blanks, Math.ceil((blanks + length) / 7) * 7 - blanks)
  return chunk(
    cells.map((offset) => (offset >= 0 && offset < length ? addDays(first, offset) : null)),
    7
  )
}

export function DayPicker({
  label,
  value,
  onChange,
  min = '2000-01-01',
  max = '2099-12-31',
  isTaken,
  allowsTaken = false,
  isMarked
}: DayPickerProps): ReactElement {
  const today = dayOf(useNow())
  const [month, setMonth] = useState(firstOfMonth(value || ([min, today, max].sort()[1] ?? today)))

  function renderDay(day: string | null, index: number): ReactElement {
    if (!day) return <View key={index} className="flex-1" />
    const taken = isTaken?.(day) ?? false
    const chosen = day === value
    return (
      <Touchable
        key={day}
        role="radio"
        aria-label={formatDay(day, 'dddd D MMMM YYYY') + (taken ? ', taken' : '')}
        aria-checked={chosen}
        disabled={(taken && !allowsTaken) || day < min || day > max}
        onPress={() => onChange(day)}
        className="min-w-0 flex-1 items-center justify-center">
        <View
          className={cn(
            'h-10 w-10 max-w-full items-center justify-center rounded-xl border border-transparent',
            day === today && 'border-outline',
            isMarked?.(day) && 'bg-info-soft',
            chosen && 'border-ink bg-ink'
          )}>
          <Text
            maxFontSizeMultiplier={1.3}
            className={cn(taken && 'text-muted line-through', chosen && 'font-bold text-white')}>
            {formatDay(day, 'D')}
          </Text>
        </View>
      </Touchable>
    )
  }

  return (
    <View>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          disabled={month <= min}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="strong" aria-live="polite">
          {formatDay(month, 'MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={addMonths(month, 1) > max}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {WEEKDAYS.map((name) => (
          <Text
            key={name}
            variant="caption"
            maxFontSizeMultiplier={1.2}
            className="flex-1 text-center">
            {name}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={label}>
        {weeksOf(month).map((week, index) => (
          <View key={index} className="flex-row">
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    </View>
  )
}
