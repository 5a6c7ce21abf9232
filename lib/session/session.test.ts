import AsyncStorage from '@react-native-async-storage/async-storage'
import { waitFor } from '@testing-library/react-native'
import { File, Paths } from 'expo-file-system'
import * as SecureStore from 'expo-secure-store'

import {
  deleteMe,
  getMe,
  refreshTokens,
  requestCode,
  signOut as signOutCall,
  verifyCode
} from '@/contract/accounts'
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

import { deleteAccount, requestSignInCode, signOut, startSession } from './lifecycle'

const PAIR = { accessToken: 'access-2', refreshToken: 'refresh-2' }
const RENEWED = { ...PAIR, deviceKey: 'device-2' }
const unread = notificationsApi.endpoints.unreadNotifications
const readUnread = () => store.dispatch(unread.initiate(undefined, { forceRefetch: true }))
const cachedUnread = () => unread.select()(store.getState()).data
const userId = () => store.getState().session.userId
const onDisk = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))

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
  expect(JSON.parse(await SecureStore.getItemAsync('credentials'))).toMatchObject(PAIR)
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

describe('a sign-in that the server ends', () => {
  const photo = () => new File(Paths.document, 'staged-photos', 'leak.jpg')

  async function endOnServer() {
    saveDraft('note', 'half written')
    photo().create({ intermediates: true, overwrite: true })
    expireToken()
    server.on(refreshTokens, refusal(401))
    await expect(call(countUnreadNotifications)).rejects.toMatchObject({ status: 401 })
    await waitFor(async () => expect(await SecureStore.getItemAsync('credentials')).toBeNull())
    expect(userId()).toBeNull()
  }

  it('keeps the drafts and their photos for the same person, and nothing else', async () => {
    await endOnServer()
    await waitFor(async () => expect(await onDisk()).not.toContain('Asha'))
    expect(await onDisk()).toContain('half written')
    await signInAs('tenant')
    expect([readDraft('note'), photo().exists]).toEqual(['half written', true])
  })

  it('erases them when someone else signs in', async () => {
    await endOnServer()
    await signInAs('owner')
    expect([readDraft('note'), photo().exists]).toEqual([undefined, false])
  })

  it('erases them when the reply to deleting the account was lost', async () => {
    server.on(deleteMe, () => Promise.reject(new TypeError()))
    await expect(deleteAccount()).rejects.toMatchObject({ status: 0 })
    await endOnServer()
    expect([readDraft('note'), photo().exists]).toEqual([undefined, false])
  })

  it('keeps them when deleting the account was refused', async () => {
    server.on(deleteMe, refusal(409))
    await expect(deleteAccount()).rejects.toMatchObject({ status: 409 })
    await endOnServer()
    expect(readDraft('note')).toBe('half written')
  })
})

it('tells the server of an offline sign-out once it can, and keeps the token until then', async () => {
  const pending = () => SecureStore.getItemAsync('pending-sign-outs')
  await setNetwork(false)
  await signOut()
  expect([userId(), server.callsTo(signOutCall)]).toEqual([null, []])

  server.on(signOutCall, refusal(503))
  await setNetwork(true)
  await waitFor(() => expect(server.callsTo(signOutCall)).toHaveLength(1))
  expect(await pending()).toContain('refresh-1')

  server.on(signOutCall, { ok: true })
  await setNetwork(false)
  await setNetwork(true)
  await waitFor(async () => expect(await pending()).toBeNull())
  expect(server.callsTo(signOutCall).at(-1)).toEqual({ refreshToken: 'refresh-1' })
})

it('gains a device key at a refresh, and sends it with codes after sign-out', async () => {
  expireToken()
  server.on(refreshTokens, RENEWED)
  await call(countUnreadNotifications)
  await signOut()

  await requestSignInCode('+919876543210')
  await signInAs('tenant')
  const sent = [server.callsTo(requestCode).at(-1), server.callsTo(verifyCode).at(-1)]
  expect(sent.map(({ deviceKey }) => deviceKey)).toEqual(['device-2', 'device-2'])
})

it('follows a sign-in that has passed to the person’s own account', async () => {
  server.on(getMe, userWith('owner'))
  await store.dispatch(accountApi.endpoints.me.initiate())
  await waitFor(() => expect(store.getState().session.user?.id).toBe('owner-1'))
  const stored = JSON.parse(await SecureStore.getItemAsync('credentials'))
  expect(stored).toMatchObject({ userId: 'owner-1', refreshToken: 'refresh-1' })
})

it('leaves nothing of the person on the device after sign-out', async () => {
  saveDraft('note', 'half written')
  await store.dispatch(accountApi.endpoints.me.initiate())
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
