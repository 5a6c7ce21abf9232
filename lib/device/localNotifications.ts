import * as Notifications from 'expo-notifications'
import { AppState } from 'react-native'

import type { AppNotification } from '@/contract/notifications'

import { reportCrash } from './crashReports'

/** Android lets a person silence each of these by itself. */
const CHANNELS = { reminders: 'Reminders', updates: 'Updates' }
type Channel = keyof typeof CHANNELS

export interface Tap {
  link: string
  /** Absent on a reminder, which the server knows nothing of. */
  notificationId?: string
}

let queue: Promise<void> = Promise.resolve()
/** Android allows a second question, which would otherwise come with the next change of agenda. */
let wasRefused = false

/** Changes run one after another, so that nothing older outlives a newer list or a sign-out. */
export const inTurn = (change: () => Promise<unknown>): Promise<void> =>
  (queue = queue.then(async () => void (await change())).catch(reportCrash))

/** Asks the person if it has to, but never from the background, where nobody could answer. */
export async function mayNotify(channel: Channel): Promise<boolean> {
  // Android asks for permission only once a channel exists.
  await Notifications.setNotificationChannelAsync(channel, {
    name: CHANNELS[channel],
    importance: Notifications.AndroidImportance.HIGH
  })
  // Not `status`, which Android 13 gives as denied before it has ever asked.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
  if (granted || !canAskAgain || wasRefused || AppState.currentState === 'background')
    return granted
  wasRefused = !(await Notifications.requestPermissionsAsync()).granted
  return !wasRefused
}

/** One that is shown again replaces itself, and a chat's replaces that chat's last. */
export const showNotifications = (notifications: AppNotification[]): Promise<void> =>
  inTurn(async () => {
    if (notifications.length === 0 || !(await mayNotify('updates'))) return
    for (const { id, category, title, body, link } of notifications) {
      await Notifications.scheduleNotificationAsync({
        identifier: category === 'chat' ? link : id,
        content: { title, body, sound: true, data: { link, notificationId: id } satisfies Tap },
        trigger: { channelId: 'updates' }
      })
    }
  })

async function presented(): Promise<{ identifier: string; id?: string }[]> {
  return (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => ({
    identifier: request.identifier,
    id: (request.content.data as Tap | undefined)?.notificationId
  }))
}

/** The ids of the server's notifications that are in the tray. */
export const shownNotificationIds = async (): Promise<string[]> =>
  (await presented()).flatMap(({ id }) => id ?? [])

export const dismissNotifications = (ids: string[]): Promise<void> =>
  inTurn(async () => {
    for (const { identifier, id } of await presented()) {
      if (id && ids.includes(id)) await Notifications.dismissNotificationAsync(identifier)
    }
  })

export const clearNotifications = (): Promise<void> =>
  inTurn(async () => {
    wasRefused = false
    await Notifications.cancelAllScheduledNotificationsAsync()
    await Notifications.dismissAllNotificationsAsync()
  })

/** Also tells of the tap that started the app. */
export function onNotificationTapped(listener: (tap: Tap) => void): void {
  const receive = (response: Notifications.NotificationResponse | null): void => {
    const tap = response?.notification.request.content.data as Tap | undefined
    if (!tap?.link) return
    Notifications.clearLastNotificationResponse()
    listener(tap)
  }
  receive(Notifications.getLastNotificationResponse())
  Notifications.addNotificationResponseReceivedListener(receive)
}
