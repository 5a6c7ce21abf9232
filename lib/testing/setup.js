/* global jest, beforeEach */
// Stand-ins for everything that has native code. Expo's file system brings its own, in memory.
import { configure } from '@testing-library/react-native'

import '@/lib/zodConfig'

configure({ asyncUtilTimeout: 10_000 })

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)
// Nothing of the app's own is animated with it, and Gesture Handler does without.
jest.mock('react-native-reanimated', () => ({}))

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60)
  }
})

// The real ones set state when a font or an animation is ready, which no test waits for.
jest.mock('@expo/vector-icons/Ionicons', () => () => null)
jest.mock('react-native-modal', () => require('./modals').InstantModal)

jest.mock('expo-image', () => ({
  Image: Object.assign((props) => require('react').createElement('Image', props), {
    clearMemoryCache: jest.fn(),
    clearDiskCache: jest.fn()
  })
}))

jest.mock('expo-secure-store', () => require('./keychain').secureStore)
jest.mock('expo-background-task', () => require('./backgroundTask').backgroundTask)
jest.mock('expo-task-manager', () => require('./backgroundTask').taskManager)
jest.mock('expo-image-picker', () => require('./sensors').imagePicker)
jest.mock('expo-location', () => require('./sensors').locator)
jest.mock('expo-image-manipulator', () => require('./images').manipulator)
jest.mock('expo-notifications', () => require('./notifications').notifications)
jest.mock('react-native-maps', () => require('./maps').maps)
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }))
jest.mock('@expo/dom-webview', () => require('./maps').webView)
jest.mock('socket.io-client', () => ({ io: () => require('./socket').socket }))

jest.mock('@bugsnag/expo', () => ({
  start: jest.fn(),
  isStarted: jest.fn(() => false),
  notify: jest.fn()
}))

// A screen is rendered without a navigator, so its links are recorded instead.
jest.mock('@/lib/navigation', () => ({
  ...jest.requireActual('@/lib/navigation'),
  openLink: jest.fn(),
  replaceLink: jest.fn(),
  goBack: jest.fn()
}))

// Animations end at once, instead of running on after their test.
Object.defineProperty(require('react-native').Platform, 'isDisableAnimations', { value: true })

beforeEach(() => require('./permissions').installAfresh())
