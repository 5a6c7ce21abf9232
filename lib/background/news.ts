import AsyncStorage from '@react-native-async-storage/async-storage'
import difference from 'lodash/difference'
import map from 'lodash/map'
import noop from 'lodash/noop'
import reject from 'lodash/reject'

import { listNotifications, type AppNotification } from '@/contract/notifications'
import { call } from '@/lib/api/call'
import {
  dismissNotifications,
  shownNotificationIds,
  showNotifications
} from '@/lib/device/localNotifications'
import { isInFront } from '@/lib/liveUpdates'
import { guardSignIn } from '@/lib/session/credentials'

const STORAGE_KEY = 'known-notifications'
/** Android keeps about 50 of one app's notifications. */
export const MAX_NEWS = 40
/** Well over a page, so that nothing is forgotten while it could be fetched again. */
const MAX_KNOWN = 5 * MAX_NEWS

let queue: Promise<unknown> = Promise.resolve()

/** The socket and the background task can bring the same notification at the same moment. */
function afterOthers(work: () => Promise<void>): Promise<void> {
  const done = queue.then(work)
  queue = done.catch(noop)
  return done
}

/** Shows each unread one once, unless the app is in front, where its bell and toasts tell of it. */
export function takeNews(newestFirst: AppNotification[]): Promise<void> {
  const ensureSameSignIn = guardSignIn()
  return afterOthers(async () => {
    const known: string[] = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]')
    ensureSameSignIn()
    const fresh = newestFirst.filter(({ id, readAt }) => !readAt && !known.includes(id))
    if (!isInFront()) await showNotifications([...fresh].reverse())
    const kept = [...map(fresh, 'id'), ...known].slice(0, MAX_KNOWN)
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(kept))
  })
}

/** Also takes out of the tray what has since been read, answered or deleted. */
export async function fetchNews(): Promise<void> {
  // Before the call, or what the socket shows meanwhile would look deleted.
  const shown = await shownNotificationIds()
  const { items } = await call(listNotifications, { limit: MAX_NEWS })
  await takeNews(items)
  await dismissNotifications(difference(shown, map(reject(items, 'readAt'), 'id')))
}

export const forgetNews = (): Promise<void> =>
  afterOthers(() => AsyncStorage.removeItem(STORAGE_KEY))
