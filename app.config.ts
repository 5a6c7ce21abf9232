import type { ExpoConfig } from 'expo/config'

const androidMapKey = process.env.ANDROID_MAPS_API_KEY

const config: ExpoConfig = {
  name: 'Rental Platform',
  slug: 'rental-platform',
  version: '0.1.0',
  scheme: 'rentalplatform',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { bundler: 'metro', output: 'single' },
  experiments: { baseUrl: '/app' },
  extra: { hasAndroidMapKey: Boolean(androidMapKey) }
}

export default config
