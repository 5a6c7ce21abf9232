import { openInApp } from '@/lib/device/otherApps'
import { toast } from '@/lib/toast'

const PAGE = /^(https?|about|blob|data):/i
const THIS_DEVICE = /^(file|content|javascript):/i
const ANDROID_INTENT = /^intent:(.*)#Intent;(.*)$/i
const ANY_UPI_APP = /^upi:\/\/pay\/?(?=\?)/i

/** `Linking` cannot name a package, but these apps each answer a link that no other does. */
const OWN_LINKS = new Map([
  ['com.google.android.apps.nbu.paisa.user', 'tez://upi/pay'],
  ['com.phonepe.app', 'phonepe://pay'],
  ['net.one97.paytm', 'paytmmp://pay']
])

/**
 * The links to try in turn. `Linking` cannot open Android's `intent:` form, so that becomes the link
 * of the app that it names, and then the link that it wraps, for which Android offers a choice.
 */
function linksFor(url: string): string[] {
  const [, rest, fields = ''] = ANDROID_INTENT.exec(url) ?? []
  const { scheme, package: app } = Object.fromEntries(
    fields.split(';').map((field) => field.split('='))
  )
  if (!scheme) return [url]
  const wrapped = `${scheme}:${rest}`
  const own = OWN_LINKS.get(app)
  return own && ANY_UPI_APP.test(wrapped) ? [wrapped.replace(ANY_UPI_APP, own), wrapped] : [wrapped]
}

async function openFirst([link, ...others]: string[]): Promise<void> {
  if (!link) toast.error('That app is not on this phone', { body: 'Choose another way to pay.' })
  else if (!THIS_DEVICE.test(link)) await openInApp(link).catch(() => openFirst(others))
}

/** Whether the payment sheet loads this itself. A UPI app's link is handed to the phone instead. */
export function followInSheet({ url }: { url: string }): boolean {
  if (PAGE.test(url)) return true
  void openFirst(linksFor(url))
  return false
}
