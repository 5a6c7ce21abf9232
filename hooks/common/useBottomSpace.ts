import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { sizes } from '@/constants/theme'

import { useKeyboardOpen } from './useKeyboardOpen'

export const useInsideTabs = (): boolean => useContext(BottomTabBarHeightContext) !== undefined

/** How much of the screen's bottom the home bar and the floating tab bar cover. */
export function useBottomSpace(): number {
  const { bottom } = useSafeAreaInsets()
  const insideTabs = useInsideTabs()
  if (useKeyboardOpen()) return 0
  return insideTabs ? Math.max(bottom, sizes.tabBarMargin) + sizes.tabBarHeight : bottom
}
