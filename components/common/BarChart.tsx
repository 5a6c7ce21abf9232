import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@/utils/classes'

import { Text } from './Text'
import { Touchable } from './Touchable'

const HEIGHT = 132

export interface Bar {
  /** In full, as in "January 2027". */
  label: string
  /** Beneath the bar, as in "J". */
  shortLabel: string
  value: number
}

interface Props {
  label: string
  bars: Bar[]
  format?: (value: number) => string
  /** The index of the chosen bar, to control it from outside. The last is chosen at first. */
  selected?: number
  onSelect?: (index: number) => void
  /** Leaves out the chosen bar's figure, for a screen that shows its own. */
  hideFigure?: boolean
}

/** Tapping a bar shows its figure. Negative values hang below the line. */
export function BarChart({
  label,
  bars,
  format = String,
  selected,
  onSelect,
  hideFigure
}: Props): ReactElement {
  const [tapped, setTapped] = useState<number>()
  const chosenIndex = selected ?? tapped ?? bars.length - 1
  const chosen = bars[chosenIndex]
  const top = Math.max(0, ...bars.map((bar) => bar.value))
  const bottom = Math.min(0, ...bars.map((bar) => bar.value))
  const scale = HEIGHT / (top - bottom || 1)
  const baseline = -bottom * scale

  return (
    <View className="gap-3">
      {chosen && !hideFigure && (
        <View aria-live="polite">
          <Text variant="detail">{chosen.label}</Text>
          <Text variant="display">{format(chosen.value)}</Text>
        </View>
      )}
      <View role="radiogroup" aria-label={label} className="flex-row">
        {bars.map((bar, index) => {
          const isChosen = index === chosenIndex
          const height = Math.max(2, Math.abs(bar.value) * scale)
          return (
            <Touchable
              key={bar.label}
              role="radio"
              aria-label={`${bar.label}: ${format(bar.value)}`}
              aria-checked={isChosen}
              onPress={() => (onSelect ?? setTapped)(index)}
              className="min-w-0 flex-1 gap-1.5">
              <View className="items-center" style={{ height: HEIGHT }}>
                <View className="absolute h-px w-full bg-line" style={{ bottom: baseline }} />
                <View
                  className={cn(
                    'absolute w-2/3 max-w-10',
                    bar.value < 0 ? 'rounded-b-md bg-danger/50' : 'rounded-t-md bg-outline/50',
                    isChosen && (bar.value < 0 ? 'bg-danger' : 'bg-ink')
                  )}
                  style={{ height, bottom: bar.value < 0 ? baseline - height : baseline }}
                />
              </View>
              <Text
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                className={cn('text-center text-[11px]', isChosen && 'font-bold text-ink')}>
                {bar.shortLabel}
              </Text>
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}
