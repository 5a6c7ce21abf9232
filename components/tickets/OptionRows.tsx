import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { cn } from '@/utils/classes'

export interface DescribedOption<Value> {
  value: Value
  label: string
  detail?: string
  icon?: IconName
}

interface Props<Value> {
  label: string
  options: readonly DescribedOption<Value>[]
  value: Value | undefined
  onChange: (value: Value) => void
}

/** One choice among a few that each need a line of their own. */
export function OptionRows<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="rounded-2xl border border-line">
      {options.map((option, index) => {
        const chosen = option.value === value
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={cn(
              'min-h-12 flex-row items-center gap-3 px-3.5 py-2.5',
              index > 0 && 'border-t border-line'
            )}>
            <Icon
              name={chosen ? 'radio-button-on' : 'radio-button-off'}
              size={22}
              color={chosen ? 'ink' : 'outline'}
            />
            <View className="flex-1">
              <Text className={chosen ? 'font-semibold' : 'font-normal'}>{option.label}</Text>
              {!!option.detail && <Text variant="detail">{option.detail}</Text>}
            </View>
            {option.icon && <Icon name={option.icon} size={24} />}
          </Touchable>
        )
      })}
    </View>
  )
}
