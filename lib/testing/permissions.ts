import { Platform } from 'react-native'

export const GRANTED = { status: 'granted', granted: true, canAskAgain: true }
export const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true }
export const DENIED = { status: 'denied', granted: false, canAskAgain: true }
export const BLOCKED = { ...DENIED, canAskAgain: false }

/** The system's question: true is "Allow". */
export const askPerson = jest.fn()

const resets = []

export function installAfresh() {
  askPerson.mockReset().mockReturnValue(true)
  resets.forEach((reset) => reset())
}

/** iOS asks once, and Android twice. */
function unaskedPermission(firstOnAndroid = UNDETERMINED) {
  const untilGranted = Platform.select({
    ios: [UNDETERMINED, BLOCKED],
    android: [firstOnAndroid, DENIED, BLOCKED]
  })
  let refusals = 0
  let isGranted = false
  resets.push(() => ([refusals, isGranted] = [0, false]))
  const answer = () => (isGranted ? GRANTED : untilGranted[refusals])

  return {
    get: async () => answer(),
    async request() {
      if (!isGranted && answer().canAskAgain) {
        isGranted = askPerson()
        if (!isGranted) refusals++
      }
      return answer()
    },
    allowInSettings: () => void (isGranted = true),
    /** A native call that fails without the permission. */
    guarding: (call) => () =>
      isGranted ? call() : Promise.reject(new Error('The permission has not been granted'))
  }
}

export const camera = unaskedPermission()
export const location = unaskedPermission()
// From Android 13, notifications read as denied before anyone has been asked.
export const notifying = unaskedPermission(DENIED)
