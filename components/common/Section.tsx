import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { cn } from '@/utils/classes'

import { Text } from './Text'

interface Props {
  title?: string
  /** Stands at the end of the title's line. */
  action?: ReactNode
  /** Draws a rule above. */
  ruled?: boolean
  children: ReactNode
  className?: string
}

export const Section = ({
  title,
  action,
  ruled = false,
  children,
  className
}: Props): ReactElement => (
  <View className={cn('gap-3', ruled && 'border-t border-line pt-5', className)}>
    {!!title && (
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="heading" role="heading" aria-level={2} className="shrink">
          {title}
        </Text>
        {action}
      </View>
    )}
    {children}
  </View>
)

export const Divider = (): ReactElement => <View className="h-px bg-line" />
