import noop from 'lodash/noop'

import { SECOND } from '@/contract/time'

import { LINK_BASE } from './incomingLinks'

/** Long enough for the first screen to have had the network to itself. */
const HEAD_START = 1.5 * SECOND

/** Downloads every screen and keeps the page, so that the app still opens when the network drops. */
export function prepareOfflineStart(screens: (() => Promise<unknown>)[]): void {
  setTimeout(async () => {
    await Promise.allSettled(screens.map((load) => load()))
    // A page that is not served over HTTPS gets no service worker.
    navigator.serviceWorker?.register(`/${LINK_BASE}/offline.js`).catch(noop)
  }, HEAD_START)
}
