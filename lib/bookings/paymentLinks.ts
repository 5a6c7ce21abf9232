import { Linking } from 'react-native'

import { toast } from '@/lib/toast'

const PAGE = /^(https?|about|blob|data):/i
const THIS_DEVICE = /^(file|content|javascript):/i
const ANDROID_INTENT = /^intent:(.*)#Intent;(?:.*;)?scheme=([\w.+-]+);/i

/** `Linking` cannot open Android's `intent:` form, which wraps the link of the app itself. */
function unwrap(url: string): string {
  const [, rest, scheme] = ANDROID_INTENT.exec(url) ?? []
  return scheme ? `${scheme}:${rest}` : url
}

/** Whether the payment sheet loads this itself. A UPI app's link is handed to the phone instead. */
export function followInSheet({ url }: { url: string }): boolean {
  if (PAGE.test(url)) return true
  const link = unwrap(url)
  if (!THIS_DEVICE.test(link)) {
    Linking.openURL(link).catch(() =>
      toast.error('That app is not on this phone', { body: 'Choose another way to pay.' })
    )
  }
  return false
}
