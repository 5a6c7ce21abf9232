import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { cn } from '@/utils/classes'

import { Text } from './Text'

export interface FieldProps {
  label: string
  hint?: string
  error?: string
  className?: string
}

/** A label above any control, and its hint or error beneath. */
export const Field = ({
  label,
  hint,
  error,
  className,
  children
}: FieldProps & { children: ReactNode }): ReactElement => (
  <View className={cn('gap-2', className)}>
    <Text variant="label">{label}</Text>
    {children}
    {error ? (
      <Text variant="detail" tone="danger" role="alert">
        {error}
      </Text>
    ) : (
      !!hint && <Text variant="detail">{hint}</Text>
    )}
  </View>
)

export const fieldBox = (state: { active: boolean; invalid: boolean }): string =>
  cn(
    'min-h-14 flex-row items-center gap-2.5 rounded-2xl border border-outline bg-white px-4',
    state.active && 'border-2 border-ink px-[15px]',
    state.invalid && 'border-danger'
  )
