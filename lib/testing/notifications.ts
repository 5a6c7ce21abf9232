import { Platform } from 'react-native'

import { BLOCKED, DENIED, GRANTED, UNDETERMINED } from './permissions'

// The answer before any question, and after each refusal. Android's are those of 13 and later.
const UNTIL_GRANTED = Platform.select({
  ios: [UNDETERMINED, BLOCKED],
  android: [DENIED, DENIED, BLOCKED]
})

const scheduled = new Map()
let refusals = 0
let isGranted = false

/** The system's question: true is "Allow". */
export const askPerson = jest.fn()

export function installAfresh() {
  refusals = 0
  isGranted = false
  askPerson.mockReset().mockReturnValue(true)
}

export const allowInSettings = () => void (isGranted = true)

const permission = () => (isGranted ? GRANTED : UNTIL_GRANTED[refusals])

/** expo-notifications, on a phone that has yet to be asked. */
export const notifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    if (!isGranted && permission().canAskAgain) {
      isGranted = askPerson()
      if (!isGranted) refusals++
    }
    return permission()
  },
  getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
  scheduleNotificationAsync: async (request) => scheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => scheduled.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => scheduled.clear(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn()
}
