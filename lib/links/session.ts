import noop from 'lodash/noop'
import { persistStore } from 'redux-persist'

import type { ResponseOf } from '@/contract/endpoint'
import { openRecordLink } from '@/contract/links'
import { call, type Caller } from '@/lib/api/call'
import { SIGNED_OUT, statusOf } from '@/lib/api/errors'
import { draftSaved } from '@/lib/offline/draftsSlice'
import { signedIn, userRead } from '@/lib/session/slice'
import { createSignal, type Signal } from '@/lib/signal'
import { createStore } from '@/lib/store'

import { eraseAbandonedDrafts, eraseDrafts, keptFor, OPENED_AT } from './drafts'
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
  const kept = keptFor(token)
  const store = createStore(caller, kept)
  eraseAbandonedDrafts(kept).catch(noop)
  let onRestored: () => void = noop
  const restored = new Promise<void>((resolve) => (onRestored = resolve))
  const persistor = persistStore(store, null, onRestored)

  async function erase(): Promise<void> {
    await restored
    persistor.pause()
    await persistor.flush()
    await eraseDrafts(kept, store.getState().drafts)
  }

  async function ask(): Promise<void> {
    try {
      const [opened] = await Promise.all([call(openRecordLink, { token }), restored])
      store.dispatch(signedIn(opened.user.id))
      store.dispatch(userRead(opened.user))
      store.dispatch(draftSaved({ key: OPENED_AT, value: Date.now() }))
      state = { opened }
    } catch (error) {
      if (statusOf(error) !== 404) {
        state = { ...state, error }
        throw error
      }
      state = { hasEnded: true }
      erase().catch(noop)
    } finally {
      opening = undefined
      changed.emit()
    }
  }
  const open = (): Promise<void> => (opening ??= ask())

  return { store, caller, changed, open, read: () => state }
}
