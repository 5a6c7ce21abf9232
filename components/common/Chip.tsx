import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import { cn } from '@/utils/classes'

import { formatCount } from './CountBadge'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface Option<Value> {
  value: Value
  label: string
  icon?: IconName
  count?: number
  disabled?: boolean
}

interface ChipProps extends Omit<Option<never>, 'value'> {
  selected?: boolean
  /** Shows a count past 99 as it is. */
  isExact?: boolean
  onPress: () => void
  role?: 'button' | 'radio' | 'checkbox'
  className?: string
}

export const Chip = ({
  label,
  icon,
  count,
  disabled,
  selected = false,
  isExact = false,
  onPress,
  role = 'button',
  className
}: ChipProps): ReactElement => (
  <Touchable
    role={role}
    aria-label={count === undefined ? label : `${label}, ${isExact ? count : formatCount(count)}`}
    aria-checked={role === 'button' ? undefined : selected}
    disabled={disabled}
    onPress={onPress}
    className={cn(
      'max-w-full flex-row items-center justify-center gap-1.5 rounded-2xl border px-3.5 py-1',
      selected ? 'border-ink bg-ink' : 'border-outline/60 bg-white',
      className
    )}>
    {icon && <Icon name={icon} size={16} color={selected ? 'white' : 'ink'} />}
    <Text variant="label" className={cn('shrink', selected && 'text-white')}>
      {label}
    </Text>
    {count !== undefined && (
      <Text variant="detail" className={cn(selected && 'text-line')}>
        {isExact ? count : formatCount(count)}
      </Text>
    )}
  </Touchable>
)

interface ChipRowProps {
  label: string
  /** One line that scrolls to the screen's edges, instead of wrapping. */
  scroll?: boolean
  role?: 'group' | 'radiogroup'
  children: ReactNode
}

export function ChipRow({
  label,
  scroll = false,
  role = 'group',
  children
}: ChipRowProps): ReactElement {
  const chips = (
    <View
      role={role}
      aria-label={label}
      className={cn('flex-row gap-2', scroll ? 'px-4' : 'flex-wrap')}>
      {children}
    </View>
  )
  if (!scroll) return chips
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled">
        {chips}
      </ScrollView>
    </View>
  )
}

interface GroupProps<Value, Chosen> {
  label: string
  options: readonly Option<Value>[]
  value: Chosen | null | undefined
  onChange: (value: Chosen) => void
  scroll?: boolean
}

/** One choice among several. */
export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  scroll
}: GroupProps<Value, Value>): ReactElement {
  return (
    <ChipRow role="radiogroup" label={label} scroll={scroll}>
      {options.map(({ value: option, ...chip }, index) => (
        <Chip
          key={index}
          role="radio"
          selected={option === value}
          onPress={() => onChange(option)}
          {...chip}
        />
      ))}
    </ChipRow>
  )
}

/** Any number of choices. */
export function MultiChips<Value>({
  label,
  options,
  value,
  onChange,
  scroll
}: GroupProps<Value, Value[]>): ReactElement {
  const chosen = value ?? []
  const toggle = (option: Value): void =>
    onChange(
      chosen.includes(option) ? chosen.filter((each) => each !== option) : [...chosen, option]
    )
  return (
    <ChipRow label={label} scroll={scroll}>
      {options.map(({ value: option, ...chip }, index) => (
        <Chip
          key={index}
          role="checkbox"
          selected={chosen.includes(option)}
          onPress={() => toggle(option)}
          {...chip}
        />
      ))}
    </ChipRow>
  )
}
