import type { ExpoConfig } from 'expo/config'
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins'

const INK = '#353949'

const configWith = ({
  APP_ID: appId = 'in.example.rentalplatform',
  ANDROID_MAPS_API_KEY: androidMapKey
}: NodeJS.ProcessEnv): ExpoConfig => ({
  name: 'Rental Platform',
  slug: 'rental-platform',
  version: '0.5.0',
  scheme: 'rentalplatform',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The payment page hands over to these UPI apps.
      LSApplicationQueriesSchemes: ['upi', 'gpay', 'tez', 'phonepe', 'paytm', 'paytmmp']
    }
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: INK },
    // Drafts and offline copies belong to one sign-in on one phone.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW']
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/splash.png' },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 112 }],
    ['expo-notifications', { icon: './assets/notification.png', color: INK }],
    'expo-background-task',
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
})

// A function, because Expo loads this file once before it has read .env.
export default function appConfig(_context: unknown, settings = process.env): ExpoConfig {
  const isUnencrypted = settings.EXPO_PUBLIC_API_URL?.startsWith('http://')
  return withAndroidManifest(configWith(settings), (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults)
    application.$['android:usesCleartextTraffic'] = isUnencrypted ? 'true' : 'false'
    return android
  })
}
