import { notifying } from './permissions'

const scheduled = new Map()
const tray = new Map()

/** The title of each notification that has sounded, in order. */
export const sounded = []

/** expo-notifications, on a phone that has yet to be asked. */
export const notifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: notifying.get,
  requestPermissionsAsync: notifying.request,
  getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
  getPresentedNotificationsAsync: async () => [...tray.values()].map((request) => ({ request })),
  async scheduleNotificationAsync(request) {
    if (request.trigger?.date) return void scheduled.set(request.identifier, request)
    if (!(await notifying.get()).granted) return
    tray.set(request.identifier, request)
    if (request.content.sound) sounded.push(request.content.title)
  },
  cancelScheduledNotificationAsync: async (identifier) => scheduled.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => scheduled.clear(),
  dismissNotificationAsync: async (identifier) => tray.delete(identifier),
  dismissAllNotificationsAsync: async () => tray.clear(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn()
}
