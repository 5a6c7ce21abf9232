import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { cn } from '@/utils/classes'

import { Touchable } from './Touchable'

interface Props {
  children: ReactNode
  /** Makes the whole card one button. Buttons of its own then go in `actions`. */
  onPress?: () => void
  onLongPress?: () => void
  /** What a screen reader says of a card that can be tapped, in place of all its text. */
  label?: string
  actions?: ReactNode
  className?: string
}

export function Card({
  children,
  onPress,
  onLongPress,
  label,
  actions,
  className
}: Props): ReactElement {
  const content = cn('gap-2 p-4', className)
  return (
    <View className="overflow-hidden rounded-2xl border border-line bg-white">
      {onPress ? (
        <Touchable
          aria-label={label}
          onPress={onPress}
          onLongPress={onLongPress}
          className={content}>
          {children}
        </Touchable>
      ) : (
        <View className={content}>{children}</View>
      )}
      {actions ? <View className="gap-2 px-4 pb-4">{actions}</View> : null}
    </View>
  )
}
