import type { ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@/utils/classes'

import type { Option } from './Chip'
import { CountBadge, labelWithCount } from './CountBadge'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface Props<Value> {
  label: string
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

export function Segments<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-2xl bg-surface">
      {options.map((option) => {
        const selected = option.value === value
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-label={labelWithCount(option.label, option.count)}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className="shrink grow p-1">
            <View
              className={cn(
                'grow flex-row items-center justify-center gap-1 rounded-xl border px-1',
                selected ? 'border-line bg-white' : 'border-transparent bg-transparent'
              )}>
              <Text
                variant="label"
                numberOfLines={1}
                className={cn('shrink', !selected && 'text-muted')}>
                {option.label}
              </Text>
              <CountBadge count={option.count ?? 0} />
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}
