import AsyncStorage from '@react-native-async-storage/async-storage'
import noop from 'lodash/noop'
import { persistStore } from 'redux-persist'

import type { ResponseOf } from '@/contract/endpoint'
import { openRecordLink } from '@/contract/links'
import { call, type Caller } from '@/lib/api/call'
import { SIGNED_OUT, statusOf } from '@/lib/api/errors'
import { signedIn, userRead } from '@/lib/session/slice'
import { createSignal, type Signal } from '@/lib/signal'
import { createStore, store as accountStore } from '@/lib/store'

import type { Scope } from './front'

export type OpenedLink = ResponseOf<typeof openRecordLink>

export interface LinkState {
  opened?: OpenedLink
  hasEnded?: true
  /** Why the first opening failed. */
  error?: unknown
}

export interface LinkSession extends Scope {
  read: () => LinkState
  changed: Signal<void>
  /** Trades the token for access. However many ask at once, the server is asked once. */
  open: () => Promise<void>
}

/** Enough of a token to tell its drafts from another link's, and too little to open it. */
const draftsKeyOf = (token: string): string => `link:${token.slice(0, 9)}`

/** What one link reads and writes, apart from the account. Only its drafts are kept on the device. */
export function createLinkSession(token: string): LinkSession {
  let state: LinkState = {}
  let opening: Promise<void> | undefined
  const changed = createSignal()

  const caller: Caller = {
    guardSignIn: () => noop,
    async withAuthorization(send) {
      const sendOnce = (): ReturnType<typeof send> =>
        state.opened
          ? send({ Authorization: `Bearer ${state.opened.accessToken}` })
          : Promise.reject(SIGNED_OUT)
      try {
        return await sendOnce()
      } catch (error) {
        // After a 404, the link may have moved to the record that took this one's place.
        if (statusOf(error) === 404) await open().catch(noop)
        if (error === SIGNED_OUT || statusOf(error) !== 401) throw error
        await open()
        return sendOnce()
      }
    }
  }
  const store = createStore(caller, {
    key: draftsKeyOf(token),
    storage: AsyncStorage,
    whitelist: ['drafts']
  })
  let onRestored: () => void = noop
  const restored = new Promise<void>((resolve) => (onRestored = resolve))
  const persistor = persistStore(store, null, onRestored)

  async function ask(): Promise<void> {
    try {
      const [opened] = await Promise.all([call(openRecordLink, { token }), restored])
      store.dispatch(signedIn(opened.user.id))
      store.dispatch(userRead(opened.user))
      state = { opened }
    } catch (error) {
      if (statusOf(error) !== 404) {
        state = { ...state, error }
        throw error
      }
      state = { hasEnded: true }
      persistor.pause()
      void restored.then(persistor.purge).catch(noop)
    } finally {
      opening = undefined
      changed.emit()
    }
  }
  const open = (): Promise<void> => (opening ??= ask())

  return { store, caller, changed, open, read: () => state }
}

export const isAnyoneSignedIn = (): boolean => !!accountStore.getState().session.userId
