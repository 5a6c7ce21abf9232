import * as Notifications from 'expo-notifications'

import { inTurn, mayNotify } from './localNotifications'

export { clearNotifications as clearReminders } from './localNotifications'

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
    if (coming.length === 0 || !(await mayNotify(CHANNEL))) return

    for (const [index, { at, title, body, link }] of coming.entries()) {
      await Notifications.scheduleNotificationAsync({
        identifier: `${key}:${at.getTime()}:${index}`,
        content: { title, body, sound: true, data: { link } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL
        }
      })
    }
  })
