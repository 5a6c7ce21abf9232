import { fireEvent, render, screen, userEvent } from '@testing-library/react-native'
import * as Linking from 'expo-linking'
import { act } from 'react'

import { getMe, verifyCode } from '@/contract/accounts'
import { getBuilding, getStanding, joinBuilding } from '@/contract/joining'
import { getHealth } from '@/contract/system'
import { posterOf } from '@/lib/joining/sharing'
import * as navigation from '@/lib/navigation'
import { refusal, server, setNetwork, TOKENS, userWith } from '@/lib/testing'

// Compiled up front: from a cold cache that takes longer than a screen is waited for.
import './lazyScreens'

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }))
jest.mock('expo-linking', () => ({
  getInitialURL: async () => 'rentalplatform://join/bEnded',
  addEventListener: jest.fn()
}))
jest.mock('./areas', () => ({ areas: [jest.requireActual('./areas/joining').joiningArea] }))
jest.mock('./navigation/TabScene', () => ({ TabScene: () => null }))
jest.mock('./navigation/tabs', () => ({
  ...jest.requireActual('./navigation/tabs'),
  usePaneCounts: () => []
}))
jest.mock('@/lib/offline/keepCurrent', () => ({ keepCurrent: () => () => {} }))

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }))
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text)

it('takes a phone from a building’s link to living there, with no role to pick', async () => {
  navigation.openLink.mockImplementation(jest.requireActual('@/lib/navigation').openLink)
  let user = userWith({ id: 'new-1', role: null })
  const building = { title: 'Sunrise PG', type: 'pg', area: null, city: 'Bengaluru', cover: null }
  const stay = { room: '204', startDate: '2024-06-15' }
  server.on(getHealth, { status: 'ok', demo: false })
  server.on(getMe, () => user)
  server.on(verifyCode, { user, ...TOKENS })
  server.on(getBuilding, refusal(404, 'Not found'))
  server.on(getStanding, () =>
    user.role
      ? { standing: 'resident', ...stay }
      : { standing: 'listed', id: 'resident-1', name: 'Meera', ...stay }
  )
  server.on(joinBuilding, () => (user = { ...user, role: 'tenant', name: 'Meera' }))
  // Loading it starts the session, so the server must be answering first.
  const { App } = jest.requireActual('./App')
  render(<App />)

  await screen.findByText('This link no longer works')
  await press('Close')
  await screen.findByText('Welcome home')

  server.on(getBuilding, building)
  await setNetwork(false)
  const [[, receive]] = Linking.addEventListener.mock.calls
  await act(async () => receive({ url: 'rentalplatform://join/bCurrent' }))
  await screen.findByText('This will load as soon as you are back online.')
  await setNetwork(true)
  await screen.findByText('Sunrise PG')

  await type('Phone number', '098765 43210')
  await press('Send code')
  await type('Code', '123456')
  await screen.findByText('You are on the list')
  expect(server.callsTo(joinBuilding)).toEqual([])
  await press('Yes, I live here')
  await screen.findByText('You’re in')
  expect(server.callsTo(joinBuilding)).toEqual([{ token: 'bCurrent' }])
})

it('prints a building’s name as text', () => {
  const poster = posterOf({
    propertyTitle: '</title><img src=x> PG',
    url: 'https://x.example/l?t=b'
  })
  expect(poster).not.toContain('<img')
  expect(poster).toContain('&lt;img src=x&gt; PG</h1>')
})
