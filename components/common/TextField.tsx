import { useState, type ReactElement, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'

import { colors } from '@/constants/theme'
import { cn } from '@/utils/classes'

import { Field, fieldBox, type FieldProps } from './Field'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName
  prefix?: string
  suffix?: string
  inputClassName?: string
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  hint,
  error,
  className,
  icon,
  prefix,
  suffix,
  inputClassName,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const [active, setActive] = useState(false)
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View
        className={cn(
          fieldBox({ active, invalid: !!error }),
          input.readOnly && 'border-line bg-surface'
        )}>
        {icon && <Icon name={icon} color="muted" />}
        {!!prefix && <Text className="text-muted">{prefix}</Text>}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={1.8}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setActive(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setActive(false)
            onBlur?.(event)
          }}
          className={cn(
            'min-w-0 flex-1 self-stretch text-[16px] text-ink web:outline-none',
            input.multiline && 'min-h-28 py-3.5',
            inputClassName
          )}
          {...input}
        />
        {!!suffix && <Text variant="detail">{suffix}</Text>}
      </View>
    </Field>
  )
}
