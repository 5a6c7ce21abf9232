import AsyncStorage from '@react-native-async-storage/async-storage'
import { waitFor } from '@testing-library/react-native'
import * as SecureStore from 'expo-secure-store'

import { getMe, refreshTokens, signOut as signOutCall } from '@/contract/accounts'
import { countUnreadNotifications } from '@/contract/notifications'
import { getHealth } from '@/contract/system'
import { accountApi } from '@/lib/api/account'
import { everythingChanged } from '@/lib/api/base'
import { call } from '@/lib/api/call'
import { SIGNED_OUT } from '@/lib/api/errors'
import { notificationsApi } from '@/lib/api/notifications'
import { readDraft, saveDraft } from '@/lib/offline/drafts'
import { store } from '@/lib/store'
import { refusal, server, setNetwork, signInAs, userWith } from '@/lib/testing'

import { signOut, startSession } from './lifecycle'

const RENEWED = { accessToken: 'access-2', refreshToken: 'refresh-2' }
const unread = notificationsApi.endpoints.unreadNotifications
const readUnread = () => store.dispatch(unread.initiate(undefined, { forceRefetch: true }))
const cachedUnread = () => unread.select()(store.getState()).data
const userId = () => store.getState().session.userId

function expireToken() {
  server.on(countUnreadNotifications, (_args, { Authorization }) =>
    Authorization === 'Bearer access-2' ? { count: 3 } : refusal(401)
  )
}

function held() {
  let release
  return Object.assign(new Promise((resolve) => (release = resolve)), { release })
}

beforeAll(async () => {
  global.fetch = async () => ({ status: 200, text: async () => '{"demo":false}' })
  await startSession()
})

beforeEach(async () => {
  server.on(getHealth, { status: 'ok', demo: false })
  await signInAs('tenant')
})

it('refreshes once for many simultaneous 401s, and keeps the new tokens in the keychain', async () => {
  expireToken()
  server.on(refreshTokens, RENEWED)
  const answers = await Promise.all([1, 2, 3, 4, 5].map(() => call(countUnreadNotifications)))
  expect(answers).toEqual(Array(5).fill({ count: 3 }))
  expect(server.callsTo(refreshTokens)).toEqual([{ refreshToken: 'refresh-1' }])
  expect(JSON.parse(await SecureStore.getItemAsync('credentials'))).toMatchObject(RENEWED)
  expect(JSON.stringify(store.getState())).not.toContain('refresh-2')
})

it('asks again when the reply to a refresh is lost, and keeps the drafts', async () => {
  saveDraft('note', 'half written')
  expireToken()
  server.on(refreshTokens, () =>
    server.callsTo(refreshTokens).length === 1 ? Promise.reject(new TypeError()) : RENEWED
  )
  expect(await call(countUnreadNotifications)).toEqual({ count: 3 })
  expect([userId(), readDraft('note')]).toEqual(['tenant-1', 'half written'])
})

it('signs out when the server rejects the refresh', async () => {
  expireToken()
  server.on(refreshTokens, refusal(401))
  await expect(call(countUnreadNotifications)).rejects.toMatchObject({ status: 401 })
  await waitFor(() => expect(userId()).toBeNull())
})

it('leaves nothing of the person on the device after sign-out', async () => {
  saveDraft('note', 'half written')
  await store.dispatch(accountApi.endpoints.me.initiate())
  const onDisk = async () =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
  await waitFor(async () => expect(await onDisk()).toContain('half written'))

  await signOut()
  expect((await onDisk()) + JSON.stringify(store.getState())).not.toMatch(/Asha|half|tenant-1/)
  expect(await SecureStore.getItemAsync('credentials')).toBeNull()
  expect(server.callsTo(signOutCall)).toEqual([{ refreshToken: 'refresh-1' }])
})

it('drops an answer that arrives after someone else has signed in', async () => {
  const answer = held()
  server.on(countUnreadNotifications, () => answer)
  const late = call(countUnreadNotifications)
  await signOut()
  await signInAs('owner')
  answer.release({ count: 9 })
  await expect(late).rejects.toBe(SIGNED_OUT)
})

it('reads again when something changes while a read is on its way', async () => {
  const stale = held()
  server.on(countUnreadNotifications, () =>
    server.callsTo(countUnreadNotifications).length === 1 ? stale : { count: 2 }
  )
  readUnread()
  await waitFor(() => expect(server.callsTo(countUnreadNotifications)).toHaveLength(1))
  store.dispatch(everythingChanged())
  stale.release({ count: 1 })
  await waitFor(() => expect(cachedUnread()).toEqual({ count: 2 }))
})

describe('an answer that the cache has dropped as stale', () => {
  beforeEach(async () => {
    server.on(countUnreadNotifications, { count: 4 })
    const reading = readUnread()
    await reading
    reading.unsubscribe()
    store.dispatch(everythingChanged())
    expect(cachedUnread()).toBeUndefined()
  })

  it('still shows offline', async () => {
    await setNetwork(false)
    expect((await readUnread()).data).toEqual({ count: 4 })
  })

  it('does not show once the role that read it has ended', async () => {
    server.on(getMe, userWith({ id: 'tenant-1', role: 'staff' }))
    await store.dispatch(accountApi.endpoints.me.initiate())
    await waitFor(() => expect(store.getState().session.user.role).toBe('staff'))
    await setNetwork(false)
    expect((await readUnread()).error).toMatchObject({ status: 0 })
  })
})
