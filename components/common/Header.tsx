import { useContext, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'

import { useInsideTabs } from '@/hooks/common/useBottomSpace'
import { NothingBehindContext } from '@/hooks/common/useLink'
import { goBack } from '@/lib/navigation'

import { IconButton } from './IconButton'
import { NotificationBell } from './NotificationBell'
import { Text } from './Text'

export interface HeaderProps {
  title: string
  subtitle?: string
  /** Icon buttons at the end of the header. */
  actions?: ReactNode
  onBack?: () => void
}

/** On a tab, a large title and the bell. Anywhere else, Back and a centred title. */
export function Header({ title, subtitle, actions, onBack = goBack }: HeaderProps): ReactElement {
  const hasBack = !useContext(NothingBehindContext) || onBack !== goBack
  if (useInsideTabs()) {
    return (
      <View className="flex-row items-center gap-2 px-4 pb-2 pt-3">
        <View className="flex-1">
          <Text variant="display" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="detail" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
        <NotificationBell />
      </View>
    )
  }
  return (
    <View className="min-h-14 flex-row items-center gap-1 border-b border-line px-1.5">
      <View className="w-11 grow flex-row">
        {hasBack && <IconButton icon="chevron-back" label="Back" onPress={() => onBack()} />}
      </View>
      <View className="shrink items-center py-1">
        <Text
          variant="heading"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="max-w-full">
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" numberOfLines={1} className="max-w-full">
            {subtitle}
          </Text>
        )}
      </View>
      <View className="grow flex-row justify-end">{actions || <View className="w-11" />}</View>
    </View>
  )
}
