import noop from 'lodash/noop'

import { SECOND } from '@/contract/time'
import { downloads } from '@/lib/downloads'

import { LINK_BASE } from './incomingLinks'

/** Long enough for the first screen to have had the network to itself. */
const HEAD_START = 2 * SECOND

// Expo would load all the code that screens share before the first screen. The build names that
// file in the page instead, and it comes ahead of the first screen that needs it.
const sharedCode = document.querySelector<HTMLMetaElement>('meta[name=shared-code]')?.content
const metro = globalThis as unknown as { __loadBundleAsync: (path: string) => Promise<void> }
const loadFile = metro.__loadBundleAsync
if (sharedCode) metro.__loadBundleAsync = (path) => loadFile(sharedCode).then(() => loadFile(path))

/** Downloads every screen and keeps the page, so that the app still opens when the network drops. */
export function prepareOfflineStart(): void {
  setTimeout(async () => {
    // A set also yields what is added on the way, such as a screen's map.
    for (const download of downloads) await download().catch(noop)
    // A page that is not served over HTTPS gets no service worker.
    navigator.serviceWorker?.register(`/${LINK_BASE}/offline.js`).catch(noop)
  }, HEAD_START)
}
