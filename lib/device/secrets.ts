import * as SecureStore from 'expo-secure-store'

// Readable while the phone is locked, and never copied to another phone by a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const readSecret = (key: string): Promise<string | null> =>
  SecureStore.getItemAsync(key, options)

export const writeSecret = (key: string, value: string): Promise<void> =>
  SecureStore.setItemAsync(key, value, options)

export const deleteSecret = (key: string): Promise<void> =>
  SecureStore.deleteItemAsync(key, options)
