import noop from 'lodash/noop'

import { LINK_BASE } from './incomingLinks'

/** Keeps the page, so that the app opens with no network. Only HTTPS gets a service worker. */
export function prepareOfflineStart(): void {
  navigator.serviceWorker?.register(`/${LINK_BASE}/offline.js`).catch(noop)
}
