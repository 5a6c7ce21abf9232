import { useEffect, useRef, type ReactElement } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'

import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { formatDay } from '@/contract/time'
import { cn } from '@/utils/classes'

export interface StripDay {
  date: string
  /** Such as "6 free" or "2 visits". */
  caption: string
  isEmpty: boolean
  /** Said after the caption, and shown as a dot. */
  mark?: string
}

interface Props {
  /** Today first. */
  days: StripDay[]
  value: string
  onChange: (date: string) => void
}

const TILE_WIDTH = 62
const GAP = 8

export function DayStrip({ days, value, onChange }: Props): ReactElement {
  const strip = useRef<ScrollView>(null)
  const width = TILE_WIDTH * Math.min(Math.max(useWindowDimensions().fontScale, 1), 1.8)
  const chosen = days.findIndex(({ date }) => date === value)
  const offset = Math.max(0, chosen - 2) * (width + GAP)
  useEffect(() => strip.current?.scrollTo({ x: offset }), [offset])

  return (
    <View className="-mx-4">
      <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label="Day" className="flex-row gap-2 px-4">
          {days.map(({ date, caption, isEmpty, mark }, index) => {
            const selected = date === value
            const spoken = [formatDay(date, 'dddd D MMMM'), caption, mark].filter(Boolean)
            return (
              <Touchable
                key={date}
                role="radio"
                aria-checked={selected}
                aria-label={spoken.join(', ')}
                onPress={() => onChange(date)}
                style={{ width }}
                className={cn(
                  'items-center rounded-2xl border py-2',
                  isEmpty ? 'border-surface bg-surface' : 'border-line bg-white',
                  selected && 'border-ink bg-ink'
                )}>
                <Text variant="caption" className={cn(selected && 'text-line')}>
                  {index === 0 ? 'Today' : formatDay(date, 'ddd')}
                </Text>
                <Text
                  variant="title"
                  className={cn(isEmpty && 'text-muted', selected && 'text-white')}>
                  {formatDay(date, 'D')}
                </Text>
                <Text
                  variant="caption"
                  numberOfLines={1}
                  className={cn(!isEmpty && 'font-semibold text-success', selected && 'text-line')}>
                  {caption}
                </Text>
                {!!mark && (
                  <View
                    className={cn(
                      'absolute right-1.5 top-1.5 h-1.5 w-1.5 rounded-full',
                      selected ? 'bg-lamp' : 'bg-accent'
                    )}
                  />
                )}
              </Touchable>
            )
          })}
        </View>
      </ScrollView>
    </View>
  )
}
