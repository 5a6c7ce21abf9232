import * as Notifications from 'expo-notifications'

import { reportCrash } from './crashReports'

export interface Reminder {
  /** Android may ring it up to an hour late, so its words name the clock time, never "in an hour". */
  at: Date
  title: string
  body: string
  /** The path that a tap opens. */
  link: string
}

const CHANNEL = 'reminders'
/** iOS keeps 64 for the whole app. */
const MAX_PER_KEY = 48

let queue: Promise<void> = Promise.resolve()
/** Android allows a second question, which would otherwise come with the next change of agenda. */
let wasRefused = false

/** Changes run one after another, so that an older list never outlives a newer one. */
const inTurn = (change: () => Promise<void>): Promise<void> =>
  (queue = queue.then(change).catch(reportCrash))

async function mayRemind(): Promise<boolean> {
  // Android asks for permission only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH
  })
  // Not `status`, which Android 13 gives as denied before it has ever asked.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
  if (granted || !canAskAgain || wasRefused) return granted
  wasRefused = !(await Notifications.requestPermissionsAsync()).granted
  return !wasRefused
}

/** Makes these the only reminders scheduled under `key`. Past ones are left out. */
export const setReminders = (key: string, reminders: Reminder[]): Promise<void> =>
  inTurn(async () => {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (identifier.startsWith(`${key}:`)) {
        await Notifications.cancelScheduledNotificationAsync(identifier)
      }
    }
    const coming = reminders
      .filter(({ at }) => at.getTime() > Date.now())
      .sort((one, other) => one.at.getTime() - other.at.getTime())
      .slice(0, MAX_PER_KEY)
    if (coming.length === 0 || !(await mayRemind())) return

    for (const [index, { at, title, body, link }] of coming.entries()) {
      await Notifications.scheduleNotificationAsync({
        identifier: `${key}:${at.getTime()}:${index}`,
        content: { title, body, data: { link } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL
        }
      })
    }
  })

export const clearReminders = (): Promise<void> =>
  inTurn(async () => {
    wasRefused = false
    await Notifications.cancelAllScheduledNotificationsAsync()
    await Notifications.dismissAllNotificationsAsync()
  })

export function onReminderTapped(open: (link: string) => void): void {
  const receive = (response: Notifications.NotificationResponse | null): void => {
    const link = response?.notification.request.content.data?.link
    if (typeof link !== 'string') return
    Notifications.clearLastNotificationResponse()
    open(link)
  }
  receive(Notifications.getLastNotificationResponse())
  Notifications.addNotificationResponseReceivedListener(receive)
}
