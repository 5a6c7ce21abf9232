import { DefaultTheme } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'

import { colors } from '@/constants/theme'

export const Stack = createNativeStackNavigator()

export const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.white }
}
