export const GRANTED = { status: 'granted', granted: true, canAskAgain: true }
export const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true }
export const DENIED = { status: 'denied', granted: false, canAskAgain: true }
export const BLOCKED = { ...DENIED, canAskAgain: false }
