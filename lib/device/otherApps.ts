import { Linking, Platform } from 'react-native'

import { formatPhone } from '@/contract/contacts'
import type { Point } from '@/contract/geo'
import { toast } from '@/lib/toast'

import { readyToHandOver } from './handOver'

/** Fails when no app on the phone takes the link. */
export async function openInApp(url: string): Promise<void> {
  await readyToHandOver()
  await Linking.openURL(url)
}

/** A tablet has no dialler, so it shows the number instead. */
export const callPhone = (phone: string): Promise<void> =>
  openInApp(`tel:${phone}`).catch(() => toast.info(`Call ${formatPhone(phone)}`))

export const textPhone = (phone: string): Promise<void> =>
  openInApp(`sms:${phone}`).catch(() => toast.info(`Text ${formatPhone(phone)}`))

/** Opens a chat with that number, which need not be among the phone's contacts. */
export const openWhatsApp = (phone: string, text?: string): Promise<void> =>
  openInApp(`https://wa.me/${phone.slice(1)}${text ? `?text=${encodeURIComponent(text)}` : ''}`)

export function openDirections({ lat, lng }: Point): Promise<void> {
  const url = Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`
  })
  return openInApp(url).catch(() => toast.error('Install a maps app to get directions'))
}
