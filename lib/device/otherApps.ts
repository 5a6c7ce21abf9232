import { Linking, Platform } from 'react-native'

import { formatPhone } from '@/contract/contacts'
import type { Point } from '@/contract/geo'
import { toast } from '@/lib/toast'

/** A tablet has no dialler, so it shows the number instead. */
export const callPhone = (phone: string): Promise<void> =>
  Linking.openURL(`tel:${phone}`).catch(() => toast.info(`Call ${formatPhone(phone)}`))

export function openDirections({ lat, lng }: Point): Promise<void> {
  const url = Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`
  })
  return Linking.openURL(url).catch(() => toast.error('Install a maps app to get directions'))
}
