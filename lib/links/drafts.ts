import AsyncStorage from '@react-native-async-storage/async-storage'
import { getStoredState, KEY_PREFIX, purgeStoredState, type PersistConfig } from 'redux-persist'

import { DAY } from '@/contract/time'
import { deleteStagedFile } from '@/lib/device/stagedFiles'
import type { Drafts } from '@/lib/offline/draftsSlice'
import { photoDraftKey, type DraftPhoto } from '@/lib/photos/photoDraft'
import type { AppState } from '@/lib/store'

const LINK_PREFIX = 'link:'
const KEPT_FOR = 7 * DAY

/** Among a link's drafts: when it was last opened on this device. */
export const OPENED_AT = 'opened-at'

const keptUnder = (key: string): PersistConfig<AppState> => ({
  key,
  storage: AsyncStorage,
  whitelist: ['drafts']
})

/** The key has enough of the token to tell one link from another, and too little to open it. */
export const keptFor = (token: string): PersistConfig<AppState> =>
  keptUnder(LINK_PREFIX + token.slice(0, 9))

export async function eraseDrafts(kept: PersistConfig<AppState>, drafts: Drafts): Promise<void> {
  const photos = Object.keys(drafts)
    .filter((key) => key.startsWith(photoDraftKey('')))
    .flatMap((key) => drafts[key] as DraftPhoto[])
  await Promise.all([purgeStoredState(kept), ...photos.map(({ id }) => deleteStagedFile(id))])
}

/** A link that nobody opens again is never found to have ended. */
export async function eraseAbandonedDrafts({ key: inUse }: PersistConfig<AppState>): Promise<void> {
  const others = (await AsyncStorage.getAllKeys())
    .filter((key) => key.startsWith(KEY_PREFIX + LINK_PREFIX) && key !== KEY_PREFIX + inUse)
    .map((key) => keptUnder(key.slice(KEY_PREFIX.length)))
  for (const kept of others) {
    const { drafts = {} } = ((await getStoredState(kept)) ?? {}) as Partial<AppState>
    if (Date.now() - Number(drafts[OPENED_AT] ?? 0) > KEPT_FOR) await eraseDrafts(kept, drafts)
  }
}
