const WHEN_UNLOCKED = 5
const items = new Map()

/** A phone that has been unlocked since it started, and may be locked again. */
export const phone = { isLocked: false }

function assertOpen(accessible) {
  if (phone.isLocked && accessible === WHEN_UNLOCKED) {
    throw new Error('User interaction is not allowed')
  }
}

/** expo-secure-store. As on iOS, an item keeps the protection that it was first written with. */
export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  async getItemAsync(key) {
    assertOpen(items.get(key)?.accessible)
    return items.get(key)?.value ?? null
  },
  async setItemAsync(key, value, { keychainAccessible = WHEN_UNLOCKED } = {}) {
    const { accessible = keychainAccessible } = items.get(key) ?? {}
    assertOpen(accessible)
    items.set(key, { value, accessible })
  },
  deleteItemAsync: async (key) => void items.delete(key)
}
