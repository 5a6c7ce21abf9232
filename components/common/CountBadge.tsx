import type { ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@/utils/classes'

import { Text } from './Text'

export const formatCount = (count: number): string => (count > 99 ? '99+' : String(count))

/** A red count. It is hidden from screen readers: its control's label carries the number. */
export const CountBadge = ({
  count,
  className
}: {
  count: number
  className?: string
}): ReactElement | null =>
  count > 0 ? (
    <View
      aria-hidden
      className={cn(
        'h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger px-1',
        className
      )}>
      <Text allowFontScaling={false} className="text-[11px] font-bold leading-[14px] text-white">
        {formatCount(count)}
      </Text>
    </View>
  ) : null

/** "Chats, 2" */
export const labelWithCount = (label: string, count = 0): string =>
  count > 0 ? `${label}, ${formatCount(count)}` : label
