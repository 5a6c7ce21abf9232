import AsyncStorage from '@react-native-async-storage/async-storage'
import map from 'lodash/map'
import noop from 'lodash/noop'
import partition from 'lodash/partition'

import { listNotifications, type AppNotification } from '@/contract/notifications'
import { call } from '@/lib/api/call'
import { dismissNotifications, showNotifications } from '@/lib/device/localNotifications'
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

/**
 * Shows each unread notification once, unless the app is in front, where its bell and toasts tell
 * of them. One that has been read or answered elsewhere leaves the tray.
 */
export function takeNews(newestFirst: AppNotification[]): Promise<void> {
  const ensureSameSignIn = guardSignIn()
  return afterOthers(async () => {
    const known: string[] = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]')
    ensureSameSignIn()
    const [read, unread] = partition(newestFirst, 'readAt')
    const fresh = unread.filter(({ id }) => !known.includes(id))
    if (!isInFront()) await showNotifications([...fresh].reverse())
    await dismissNotifications(map(read, 'id'))
    const kept = [...map(fresh, 'id'), ...known].slice(0, MAX_KNOWN)
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(kept))
  })
}

export async function fetchNews(): Promise<void> {
  const { items } = await call(listNotifications, { limit: MAX_NEWS })
  await takeNews(items)
}

export const forgetNews = (): Promise<void> =>
  afterOthers(() => AsyncStorage.removeItem(STORAGE_KEY))
