import { nanoid } from '@reduxjs/toolkit'
import { Image } from 'expo-image'
import noop from 'lodash/noop'
import { Platform } from 'react-native'
import { persistStore, type Persistor } from 'redux-persist'

import {
  deleteMe,
  requestCode,
  signOutOtherDevices,
  verifyCode,
  type User
} from '@/contract/accounts'
import { registerDevice } from '@/contract/notifications'
import { getHealth } from '@/contract/system'
import { api, everythingChanged } from '@/lib/api/base'
import { call } from '@/lib/api/call'
import { isTemporary, statusOf } from '@/lib/api/errors'
import { forgetAddress, onIncomingLink } from '@/lib/device/incomingLinks'
import { clearReminders } from '@/lib/device/reminders'
import { eraseSharedFiles } from '@/lib/device/share'
import { eraseStagedFiles } from '@/lib/device/stagedFiles'
import { openLink } from '@/lib/navigation'
import { onlineChanged, watchConnectivity } from '@/lib/offline/connectivity'
import { dropAllCopies, eraseCopies, openCopies } from '@/lib/offline/copies'
import { store } from '@/lib/store'
import { toast } from '@/lib/toast'

import { accessChange } from './accessChange'
import {
  currentCredentials,
  forgetCredentials,
  keepCredentials,
  restoreCredentials,
  signInRejected
} from './credentials'
import { keepDeviceKey, withDeviceKey } from './deviceKey'
import { forgetLastTab, restoreLastTab } from './lastTab'
import { queueSignOut, sendPendingSignOuts } from './pendingSignOuts'
import {
  provingChanged,
  serverChecked,
  signedIn,
  signedOut,
  signInEnded,
  userRead,
  wishChanged
} from './slice'

let persistor: Persistor | undefined

/** The server may have deleted the account, and ended the sign-in, without its reply arriving. */
let isDeletionUnanswered = false

function draftsOwnerId(): string | undefined {
  const { session } = store.getState()
  return session.userId ?? session.draftsOwnerId
}

/** What the system holds for the app: shared files, reminders and cached photos. */
async function eraseWhatWasShown(): Promise<void> {
  eraseSharedFiles()
  await Promise.allSettled([
    clearReminders(),
    ...(Platform.OS === 'web' ? [] : [Image.clearMemoryCache(), Image.clearDiskCache()])
  ])
}

/** Erases all that was read from the server, and the drafts' photos unless the drafts are kept. */
async function eraseFiles({ keepDrafts }: { keepDrafts: boolean }): Promise<void> {
  await Promise.allSettled([
    eraseWhatWasShown(),
    eraseCopies(),
    forgetLastTab(),
    keepDrafts || eraseStagedFiles()
  ])
}

/** Leaves nothing of the person on this device, bar their drafts if asked. The server is not told. */
export async function endSession({ keepDrafts = false } = {}): Promise<void> {
  isDeletionUnanswered = false
  toast.hide()
  const forgotten = forgetCredentials(async () => {
    store.dispatch(keepDrafts ? signInEnded() : signedOut())
    await persistor?.flush().catch(noop)
  })
  await Promise.all([forgotten, eraseFiles({ keepDrafts })])
  store.dispatch(api.util.resetApiState())
}

/** Works offline too: the server is told once it can be reached. */
export async function signOut(): Promise<void> {
  const refreshToken = currentCredentials()?.refreshToken
  if (refreshToken) await queueSignOut(refreshToken).catch(noop)
  sendPendingSignOuts().catch(noop)
  await endSession()
  forgetAddress()
}

export async function signOutOthers(): Promise<void> {
  await call(signOutOtherDevices, undefined)
  toast.success('Your other devices are signed out')
}

export async function deleteAccount(): Promise<void> {
  isDeletionUnanswered = true
  try {
    await call(deleteMe, undefined)
  } catch (error) {
    if (!isTemporary(error) && statusOf(error) !== 401) isDeletionUnanswered = false
    throw error
  }
  await endSession()
  forgetAddress()
  toast.success('Your account is deleted')
}

/** Drafts that someone else left here are erased first. */
async function openAccount(user: User): Promise<void> {
  const isReturning = draftsOwnerId() === user.id
  if (!isReturning && draftsOwnerId()) await eraseFiles({ keepDrafts: false })
  await openCopies(user.id)
  store.dispatch(api.util.resetApiState())
  const { wish } = store.getState().session
  store.dispatch(isReturning ? provingChanged() : signedOut())
  store.dispatch(wishChanged(wish))
  store.dispatch(signedIn(user.id))
  store.dispatch(userRead(user))
}

export async function requestSignInCode(identifier: string): Promise<void> {
  await call(requestCode, await withDeviceKey({ identifier }))
}

export async function signIn(identifier: string, code: string): Promise<void> {
  const { user, deviceKey, ...tokens } = await call(
    verifyCode,
    await withDeviceKey({ identifier, code })
  )
  await Promise.all([keepCredentials(user.id, tokens), keepDeviceKey(deviceKey)])
  await openAccount(user)
  // With no push vendor to issue a token, the device names itself.
  call(registerDevice, { token: `${Platform.OS}:${nanoid()}` }).catch(noop)
}

/**
 * Holds the account as the server gave it. It is another one when a half-made account has proven
 * the phone of a finished one, and the sign-in has passed to that.
 */
export async function keepUser(user: User): Promise<void> {
  isDeletionUnanswered = false
  const credentials = currentCredentials()
  if (!credentials || credentials.userId === user.id) return void store.dispatch(userRead(user))
  await keepCredentials(user.id, credentials)
  await openAccount(user)
  toast.success('You already had an account', {
    body: user.email ? `Sign in with your phone or with ${user.email}.` : undefined
  })
}

/**
 * Nothing on the device says which right it was read under, so losing any erases it all, and open
 * screens read again what is still theirs. Drafts are the person's own words, and stay.
 */
function followAccessChanges(): void {
  let latest = store.getState().session.user
  store.subscribe(() => {
    const [before, after] = [latest, store.getState().session.user]
    latest = after
    if (!before || !after || before === after) return
    const change = accessChange(before, after)
    if (change === 'gained') store.dispatch(everythingChanged())
    if (change !== 'lost') return
    dropAllCopies()
    store.dispatch(api.util.resetApiState())
    void eraseWhatWasShown()
    if (before.role === after.role) return
    forgetAddress()
    void forgetLastTab()
  })
}

function catchUpWithServer(): void {
  call(getHealth, undefined).then((health) => store.dispatch(serverChecked(health)), noop)
  sendPendingSignOuts().catch(noop)
}

/** Brings back the last sign-in with its drafts and offline copies. Needs no network. */
export async function startSession(): Promise<void> {
  watchConnectivity()
  onIncomingLink(openLink)
  signInRejected.listen(() => {
    void endSession({ keepDrafts: !isDeletionUnanswered })
    toast.info('You were signed out', { body: 'Sign in again to carry on where you left off.' })
  })

  await new Promise<void>((restored) => (persistor = persistStore(store, null, restored)))
  const credentials = await restoreCredentials().catch(() => null)
  if (credentials) {
    if (credentials.userId !== draftsOwnerId()) {
      store.dispatch(signedOut())
      await eraseFiles({ keepDrafts: false })
    }
    await Promise.all([openCopies(credentials.userId), restoreLastTab()])
    store.dispatch(signedIn(credentials.userId))
  } else {
    // A phone that was restored from a backup has its drafts but not its keychain.
    if (store.getState().session.userId) store.dispatch(signInEnded())
    await eraseFiles({ keepDrafts: !!draftsOwnerId() })
  }
  followAccessChanges()
  catchUpWithServer()
  onlineChanged.listen((online) => online && catchUpWithServer())
}
