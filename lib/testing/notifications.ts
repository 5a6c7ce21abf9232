import { notifying } from './permissions'

const scheduled = new Map()

/** expo-notifications, on a phone that has yet to be asked. */
export const notifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: notifying.get,
  requestPermissionsAsync: notifying.request,
  getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
  scheduleNotificationAsync: async (request) => scheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => scheduled.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => scheduled.clear(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn()
}
