import AsyncStorage from '@react-native-async-storage/async-storage'
import noop from 'lodash/noop'

// Apart from the store, which writes all the drafts again whenever any of it changes.
const STORAGE_KEY = 'last-tab'

let link: string | null = null

/** The link of the tab, or of its segment, that was last on screen. */
export const lastTabLink = (): string | null => link

export function rememberTab(shown: string): void {
  link = shown
  AsyncStorage.setItem(STORAGE_KEY, shown).catch(noop)
}

export async function restoreLastTab(): Promise<void> {
  link = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null)
}

export async function forgetLastTab(): Promise<void> {
  link = null
  await AsyncStorage.removeItem(STORAGE_KEY).catch(noop)
}
