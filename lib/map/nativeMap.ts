import Constants from 'expo-constants'
import { Platform } from 'react-native'

/** On Android, react-native-maps is Google's map, which crashes without a key even over our tiles. */
export const hasNativeMap = (): boolean =>
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapKey === true
