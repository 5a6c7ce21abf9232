import Constants from 'expo-constants'

/** In development the server runs beside Expo, on the computer that the phone loaded the app from. */
export function originOfServer(): string {
  const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost'
  return process.env.EXPO_PUBLIC_API_URL || `http://${developmentHost}:3000`
}
