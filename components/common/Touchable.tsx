import type { ReactElement } from 'react'
import { Pressable, type PressableProps } from 'react-native'

import { cn } from '@/utils/classes'

/** The base of every control: a button at least 44 points each way that shows its press. */
export const Touchable = ({ className, disabled, ...props }: PressableProps): ReactElement => (
  <Pressable
    role="button"
    disabled={disabled}
    className={cn('min-h-11 min-w-11 active:opacity-60', disabled && 'opacity-40', className)}
    {...props}
  />
)
