import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen, waitFor } from '@testing-library/react-native'
import { Directory, File, Paths } from 'expo-file-system'
import * as SecureStore from 'expo-secure-store'
import mapValues from 'lodash/mapValues'
import omit from 'lodash/omit'

import NewTicketScreen from '@/app/(account)/NewTicketScreen'
import { listBookings } from '@/contract/bookings'
import { getHealth } from '@/contract/system'
import { listSites } from '@/contract/tickets/endpoints'
import { followChats } from '@/lib/chat/live'
import { stagedUri } from '@/lib/device/stagedFiles'
import { setAsideKey } from '@/lib/forms/edits'
import { startSession } from '@/lib/session/lifecycle'
import { store } from '@/lib/store'
import { renderScreen, server } from '@/lib/testing'
import { serveThread } from '@/lib/testing/chat'
import stored from '@/lib/testing/stored-by-0.2.0.json'
import { HOME, pageWith } from '@/lib/testing/tickets'

import { readCopy } from './copies'
import { STORED_VERSION, upgradeStored } from './upgrades'

const { session, drafts } = stored.account
const [ticketPhoto] = drafts['photos:ticket:new']

async function leaveAsRelease020Did() {
  const account = mapValues(stored.account, (part) => JSON.stringify(part))
  await AsyncStorage.setItem('persist:account', JSON.stringify(account))
  await AsyncStorage.setItem('offline-copies', JSON.stringify(stored.copies))
  const tokens = { accessToken: 'access-1', refreshToken: 'refresh-1', renewAt: 0 }
  await SecureStore.setItemAsync('credentials', JSON.stringify({ userId: 'tenant-1', ...tokens }))
  const folder = new Directory(Paths.document, 'staged-photos')
  folder.create()
  for (const { id } of [ticketPhoto, drafts['chat:queue'][0].photo]) {
    new File(folder, `${id}.jpg`).write('jpeg')
  }
}

it('opens the sign-in, drafts, photos and queue of 0.2.0 whole, and none of its copies', async () => {
  await leaveAsRelease020Did()
  server.on(getHealth, { status: 'ok', demo: true })
  await startSession()

  // If this fails, the account has changed shape: add a step to `upgrades.ts`.
  expect(store.getState().session).toMatchObject(session)
  expect(store.getState().drafts).toEqual(drafts)
  expect(readCopy(listBookings, { period: 'active' })).toBeUndefined()

  server.on(listSites, pageWith({ ...HOME, id: 'home-1' }))
  await renderScreen(<NewTicketScreen />)
  await screen.findByDisplayValue('The kitchen tap drips all night')
  expect(screen.getByRole('radio', { name: 'Plumbing' })).toBeChecked()
  expect(screen.getByLabelText('Remove photo 1')).toBeOnTheScreen()
  expect(new File(await stagedUri(ticketPhoto.id)).exists).toBe(true)

  const thread = serveThread()
  const stop = followChats()
  await waitFor(() =>
    expect(thread.messages).toMatchObject([
      {
        clientId: drafts['chat:queue'][0].clientId,
        body: 'This tap',
        imageUrl: expect.any(String)
      },
      { body: 'It drips' }
    ])
  )
  stop()
})

it('sets aside 0.2.0’s whole forms of saved records, once, and leaves a new listing’s', async () => {
  const old = { 'listing:new': 1, 'listing:a': 2, 'photos:listing:a': 3, 'visit-settings:a': 4 }
  const upgraded = await upgradeStored({ ...stored.account, drafts: old }, STORED_VERSION)
  expect(upgraded.drafts).toEqual({
    'listing:new': 1,
    [setAsideKey('listing:a')]: 2,
    'photos:listing:a': 3,
    [setAsideKey('visit-settings:a')]: 4
  })
  const current = { drafts: old, _persist: { version: STORED_VERSION } }
  expect((await upgradeStored(current, STORED_VERSION)).drafts).toEqual(old)
})

it('forgets a stored account that lacks a field, and keeps its drafts', async () => {
  const older = { ...stored.account, session: { ...session, user: omit(session.user, 'name') } }
  expect(await upgradeStored(older, STORED_VERSION)).toMatchObject({
    session: { userId: 'tenant-1', user: null },
    drafts
  })
})
