import AsyncStorage from '@react-native-async-storage/async-storage'
import * as SecureStore from 'expo-secure-store'
import omit from 'lodash/omit'

import { refreshTokens } from '@/contract/accounts'
import { countUnreadNotifications } from '@/contract/notifications'
import { getHealth } from '@/contract/system'
import { call } from '@/lib/api/call'
import { readDraft } from '@/lib/offline/drafts'
import { store } from '@/lib/store'
import { refusal, server, userWith } from '@/lib/testing'

import { startSession } from './lifecycle'

it('carries on with the sign-in and drafts that 0.2.0 left on the device', async () => {
  const user = userWith({ role: 'tenant', manages: [] })
  const state = {
    session: JSON.stringify({ userId: user.id, user: omit(user, 'manages'), demo: false }),
    drafts: JSON.stringify({ 'chat:1': 'Half written' }),
    _persist: JSON.stringify({ version: -1, rehydrated: true })
  }
  const credentials = { userId: user.id, accessToken: 'old', refreshToken: 'refresh-1', renewAt: 0 }
  await AsyncStorage.setItem('persist:account', JSON.stringify(state))
  await SecureStore.setItemAsync('credentials', JSON.stringify(credentials))
  server.on(getHealth, { status: 'ok', demo: false })
  server.on(refreshTokens, { accessToken: 'new', refreshToken: 'refresh-2', deviceKey: 'device' })
  server.on(countUnreadNotifications, (_args, { Authorization }) =>
    Authorization === 'Bearer new' ? { count: 1 } : refusal(401)
  )

  await startSession()

  expect([store.getState().session.user, readDraft('chat:1')]).toEqual([user, 'Half written'])
  expect(await call(countUnreadNotifications)).toEqual({ count: 1 })
  expect(server.callsTo(refreshTokens)).toEqual([{ refreshToken: 'refresh-1' }])
})
