import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { BlurView } from 'expo-blur'
import sum from 'lodash/sum'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CountBadge, labelWithCount } from '@/components/common/CountBadge'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { shadows, sizes } from '@/constants/theme'
import { useKeyboardOpen } from '@/hooks/common/useKeyboardOpen'
import { cn } from '@/utils/classes'

import { usePaneCounts, type Tab } from './tabs'

function TabButton({
  tab,
  active,
  onPress
}: {
  tab: Tab
  active: boolean
  onPress: () => void
}): ReactElement {
  const count = sum(usePaneCounts(tab))
  return (
    <Touchable
      role="tab"
      aria-label={labelWithCount(tab.label, count)}
      aria-selected={active}
      onPress={onPress}
      className="grow items-center justify-center gap-0.5">
      <View>
        <Icon name={active ? tab.icon : `${tab.icon}-outline`} size={24} />
        <CountBadge count={count} className="absolute -top-1.5 left-4" />
      </View>
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        className={cn('text-[11px] leading-[14px]', active ? 'font-bold' : 'font-medium')}>
        {tab.label}
      </Text>
    </Touchable>
  )
}

export function FloatingTabBar({
  tabs,
  state,
  navigation,
  insets
}: BottomTabBarProps & { tabs: Tab[] }): ReactElement {
  const keyboardOpen = useKeyboardOpen()
  return (
    <View
      className="absolute inset-x-2.5 rounded-[30px]"
      style={{
        display: keyboardOpen ? 'none' : 'flex',
        bottom: Math.max(insets.bottom, sizes.tabBarMargin),
        height: sizes.tabBarHeight,
        boxShadow: shadows.floating
      }}>
      <View className="absolute inset-0 overflow-hidden rounded-[30px]">
        <BlurView tint="light" intensity={60} style={StyleSheet.absoluteFill} />
        <View className="flex-1 bg-white/70 android:bg-white/95" />
      </View>
      <View role="tablist" aria-label="Main" className="flex-1 flex-row px-1.5">
        {tabs.map((tab, index) => (
          <TabButton
            key={tab.label}
            tab={tab}
            active={state.index === index}
            onPress={() => navigation.navigate(tab.label, state.routes[index]?.params)}
          />
        ))}
      </View>
    </View>
  )
}
