import type { ExpoConfig } from 'expo/config'
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins'

const INK = '#353949'
const APP_ID = process.env.APP_ID ?? 'in.example.rentalplatform'
const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?\/?$/

const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? ''
const androidMapKey = process.env.ANDROID_MAPS_API_KEY
const isUnencrypted = serverUrl !== '' && !/^https:\/\//.test(serverUrl)

// Expo reads this file before it makes any release bundle, so no such bundle can come to exist.
if (process.env.NODE_ENV === 'production' && isUnencrypted) {
  if (!LOOPBACK.test(serverUrl) && process.env.DEMO_BUILD !== '1') {
    throw new Error(
      `A release build needs an https:// server, but EXPO_PUBLIC_API_URL is ${serverUrl}. ` +
        'To build for a demo server on your own network, set DEMO_BUILD=1.'
    )
  }
}

const config: ExpoConfig = {
  name: 'Rental Platform',
  slug: 'rental-platform',
  version: '0.1.0',
  scheme: 'rentalplatform',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The payment page hands over to these UPI apps.
      LSApplicationQueriesSchemes: ['upi', 'gpay', 'tez', 'phonepe', 'paytm', 'paytmmp']
    }
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: INK },
    // Drafts and offline copies belong to one sign-in on one phone.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW']
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/splash.png' },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 112 }],
    ['expo-notifications', { icon: './assets/notification.png', color: INK }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes the photos that you add to a repair, listing or chat.',
        photosPermission: 'Only the photos that you choose are added to a repair, listing or chat.',
        microphonePermission: false
      }
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location is used to find homes near you, when you ask.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false
      }
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapKey }]
  ],
  experiments: { baseUrl: '/app' },
  extra: { hasAndroidMapKey: Boolean(androidMapKey) }
}

// Android's release builds block plain HTTP, which a demo server speaks.
export default withAndroidManifest(config, (android) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults)
  application.$['android:usesCleartextTraffic'] = isUnencrypted ? 'true' : 'false'
  return android
})
