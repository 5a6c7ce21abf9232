import type { ReactElement } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'

import { colors } from '@/constants/theme'
import { cn } from '@/utils/classes'

import { Icon } from './Icon'
import { IconButton } from './IconButton'

interface Props extends TextInputProps {
  label: string
  value: string
  onChangeText: (text: string) => void
}

export const SearchBox = ({ label, className, ...input }: Props): ReactElement => (
  <View
    className={cn(
      'min-h-12 flex-row items-center gap-2 rounded-2xl bg-surface pl-3.5 pr-0.5',
      className
    )}>
    <Icon name="search" color="muted" />
    <TextInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.muted}
      enterKeyHint="search"
      autoCorrect={false}
      maxLength={100}
      maxFontSizeMultiplier={1.8}
      className="min-w-0 flex-1 self-stretch text-[16px] text-ink web:outline-none"
      {...input}
    />
    {!!input.value && (
      <IconButton icon="close" label="Clear search" onPress={() => input.onChangeText('')} />
    )}
  </View>
)
