import * as Location from 'expo-location'

import type { Point } from '@/contract/geo'
import { SECOND } from '@/contract/time'
import { openSettings } from '@/lib/device/settings'
import { toast } from '@/lib/toast'

// Indoors a phone can wait for a fix for ever.
const TIMEOUT = 15 * SECOND

const ACCURACY = { neighbourhood: Location.Accuracy.Balanced, building: Location.Accuracy.High }

function awaitFix(accuracy: Location.Accuracy): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, TIMEOUT)
    Location.getCurrentPositionAsync({ accuracy })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer))
  })
}

/** Asks where the phone is. When it cannot tell, it says so, and what to do `instead`. */
export async function readPosition(
  detail: keyof typeof ACCURACY,
  instead: string
): Promise<Point | 'denied' | 'unknown'> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync()
    if (!granted) {
      toast.info('Location is off for this app', {
        body: instead,
        action: { label: 'Settings', onPress: () => void openSettings() }
      })
      return 'denied'
    }
    const { coords } = await awaitFix(ACCURACY[detail])
    return { lat: coords.latitude, lng: coords.longitude }
  } catch {
    toast.error('Could not find your location', { body: instead })
    return 'unknown'
  }
}
