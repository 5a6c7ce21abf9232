import { nanoid } from '@reduxjs/toolkit'
import { Image } from 'expo-image'
import noop from 'lodash/noop'
import { Platform } from 'react-native'
import { persistStore, type Persistor } from 'redux-persist'

import { signOut as signOutCall, verifyCode } from '@/contract/accounts'
import { registerDevice } from '@/contract/notifications'
import { getHealth } from '@/contract/system'
import { api } from '@/lib/api/base'
import { call } from '@/lib/api/call'
import { forgetAddress, onIncomingLink } from '@/lib/device/incomingLinks'
import { clearReminders, onReminderTapped } from '@/lib/device/reminders'
import { eraseSharedFiles } from '@/lib/device/share'
import { eraseStagedFiles } from '@/lib/device/stagedFiles'
import { openLink } from '@/lib/navigation'
import { onlineChanged, watchConnectivity } from '@/lib/offline/connectivity'
import { dropAllCopies, eraseCopies, openCopies } from '@/lib/offline/copies'
import { store } from '@/lib/store'
import { toast } from '@/lib/toast'

import {
  currentCredentials,
  forgetCredentials,
  keepCredentials,
  restoreCredentials,
  signInRejected
} from './credentials'
import { serverChecked, signedIn, signedOut, userRead } from './slice'

let persistor: Persistor | undefined

async function eraseDevice(): Promise<void> {
  store.dispatch(signedOut())
  eraseSharedFiles()
  await Promise.allSettled([
    persistor?.flush(),
    eraseCopies(),
    eraseStagedFiles(),
    clearReminders(),
    ...(Platform.OS === 'web' ? [] : [Image.clearMemoryCache(), Image.clearDiskCache()])
  ])
}

/** Leaves nothing of the person on this device. The server is not told. */
export async function endSession(): Promise<void> {
  toast.hide()
  await Promise.all([forgetCredentials(), eraseDevice()])
  store.dispatch(api.util.resetApiState())
}

/** Works offline too: the server's half of the sign-in then runs out by itself. */
export async function signOut(): Promise<void> {
  const refreshToken = currentCredentials()?.refreshToken
  const ended = endSession()
  if (refreshToken) call(signOutCall, { refreshToken }).catch(noop)
  await ended
  forgetAddress()
}

export async function signIn(identifier: string, code: string): Promise<void> {
  const { user, ...tokens } = await call(verifyCode, { identifier, code })
  await keepCredentials(user.id, tokens)
  await openCopies(user.id)
  store.dispatch(api.util.resetApiState())
  store.dispatch(signedIn(user.id))
  store.dispatch(userRead(user))
  // With no push vendor to issue a token, the device names itself.
  call(registerDevice, { token: `${Platform.OS}:${nanoid()}` }).catch(noop)
}

/** What one role could read, the next may not: removed staff must not keep their tasks. */
function forgetEachPastRole(): void {
  let before = store.getState().session.user
  store.subscribe(() => {
    const { user } = store.getState().session
    const roleEnded = user && before?.role && user.role !== before.role
    before = user
    if (!roleEnded) return
    forgetAddress()
    dropAllCopies()
    store.dispatch(api.util.resetApiState())
    void clearReminders()
  })
}

function checkServer(): void {
  call(getHealth, undefined).then((health) => store.dispatch(serverChecked(health)), noop)
}

/** Brings back the last sign-in with its drafts and offline copies. Needs no network. */
export async function startSession(): Promise<void> {
  watchConnectivity()
  onIncomingLink(openLink)
  onReminderTapped(openLink)
  signInRejected.listen(() => {
    void endSession()
    toast.info('You were signed out', { body: 'Sign in again to continue.' })
  })

  await new Promise<void>((restored) => (persistor = persistStore(store, null, restored)))
  const credentials = await restoreCredentials().catch(() => null)
  if (credentials?.userId !== store.getState().session.userId) await eraseDevice()
  if (credentials) {
    await openCopies(credentials.userId)
    store.dispatch(signedIn(credentials.userId))
  }
  forgetEachPastRole()
  checkServer()
  onlineChanged.listen((online) => online && checkServer())
}
