import { fireEvent, render, screen, userEvent } from '@testing-library/react-native'

import { completeOnboarding, getMe, requestCode, verifyCode } from '@/contract/accounts'
import { listMyInvitations } from '@/contract/invitations'
import { listNotifications } from '@/contract/notifications'
import { getHealth } from '@/contract/system'
import { listEmergencies } from '@/contract/tickets/endpoints'
import * as navigation from '@/lib/navigation'
import { refusal, server, TOKENS, userWith } from '@/lib/testing'

// Compiled up front: from a cold cache that takes longer than a screen is waited for.
import './lazyScreens'

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }))
jest.mock('expo-linking', () => ({
  getInitialURL: async () => 'rentalplatform://notifications',
  addEventListener: jest.fn()
}))
// The tabs' own screens have their own tests.
jest.mock('./areas', () => ({ areas: [jest.requireActual('./areas/account').accountArea] }))
jest.mock('./navigation/TabScene', () => ({ TabScene: () => null }))
jest.mock('./navigation/tabs', () => ({
  ...jest.requireActual('./navigation/tabs'),
  usePaneCounts: () => []
}))

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }))
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text)

it('takes a newcomer through sign-in and onboarding to the link that opened the app', async () => {
  const real = jest.requireActual('@/lib/navigation')
  navigation.openLink.mockImplementation(real.openLink)
  navigation.goBack.mockImplementation(real.goBack)

  let user = userWith({ id: 'new-1', role: null })
  server.on(getHealth, { status: 'ok', demo: false })
  server.on(getMe, () => user)
  server.on(listMyInvitations, { items: [], nextCursor: null })
  server.on(listEmergencies, { items: [], nextCursor: null })
  server.on(listNotifications, { items: [], nextCursor: null })
  server.on(completeOnboarding, ({ role, name }) => (user = { ...user, role, name }))
  server.on(verifyCode, refusal(429, 'Too many', undefined, { retryAfterSeconds: 600 }))
  // Loading it starts the session, so the server must be answering first.
  const { App } = jest.requireActual('./App')
  render(<App />)

  await type('Phone or e-mail', '098765 43210')
  await press('button', 'Send code')
  await type('Code', '111111')
  await screen.findByText(/Too many tries. Try again in (10:00|9:\d\d)/)
  expect(server.callsTo(requestCode)).toEqual([{ identifier: '+919876543210' }])

  server.on(verifyCode, { user, ...TOKENS })
  await press('button', 'Change')
  await press('button', 'Send code')
  await type('Code', '123 456')
  await press('radio', 'Owner')
  await type('Full name', 'Kavya Menon')
  await press('button', 'Continue')

  await screen.findByText('No notifications yet')
  await press('button', 'Back')
  const tabs = await screen.findAllByRole('tab')
  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual([
    'Dashboard',
    'Properties',
    'Requests',
    'Chats',
    'Profile'
  ])
})
