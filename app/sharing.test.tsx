import { fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native'
import * as Linking from 'expo-linking'
import { act } from 'react'

import { completeOnboarding, getMe, requestCode, verifyCode } from '@/contract/accounts'
import { getSharedListing } from '@/contract/sharing'
import { getHealth } from '@/contract/system'
import { listEmergencies } from '@/contract/tickets/endpoints'
import { getOwnPlans, requestVisit } from '@/contract/visits'
import * as navigation from '@/lib/navigation'
import { endSession } from '@/lib/session/lifecycle'
import { store } from '@/lib/store'
import { refusal, server, TOKENS, userWith } from '@/lib/testing'
import { listingWith } from '@/lib/testing/listings'
import { at, atTenOnWednesday, slotDaysWithout, visitWith } from '@/lib/testing/visits'

// Compiled up front: from a cold cache that takes longer than a screen is waited for.
import './lazyScreens'

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }))
jest.mock('expo-linking', () => ({ getInitialURL: async () => null, addEventListener: jest.fn() }))
jest.mock('./areas', () => ({ areas: [jest.requireActual('./areas/listings').listingsArea] }))
jest.mock('./navigation/TabScene', () => ({ TabScene: () => null }))
jest.mock('./navigation/tabs', () => ({
  ...jest.requireActual('./navigation/tabs'),
  usePaneCounts: () => []
}))
jest.mock('@/lib/offline/keepCurrent', () => ({ keepCurrent: () => () => {} }))

atTenOnWednesday()

const PHONE = '+919876543210'
const listing = listingWith({ id: 'flat-1', address: '' })

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }))
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text)

let receive

/** Opens the link and picks 11:00. The code will sign in to `account`. */
async function pickEleven(account) {
  navigation.openLink.mockImplementation(jest.requireActual('@/lib/navigation').openLink)
  let user = userWith({ phone: PHONE, ...account })
  server.on(getHealth, { status: 'ok', demo: false })
  server.on(getMe, () => user)
  server.on(verifyCode, { user, ...TOKENS })
  server.on(completeOnboarding, ({ role, name }) => (user = { ...user, role, name }))
  server.on(getSharedListing, { listing, slots: slotDaysWithout(), source: 'sign' })
  server.on(requestVisit, visitWith())
  // Loading it starts the session, so the server must be answering first.
  const { App } = jest.requireActual('./App')
  render(<App />)
  await screen.findByText('Welcome home')
  receive ??= Linking.addEventListener.mock.calls[0][1]
  await act(async () => receive({ url: 'rentalplatform://home/hToken' }))
  await userEvent.press(await screen.findByRole('checkbox', { name: '11:00 am' }))
}

async function signInAs(name) {
  await type('Full name', name)
  await type('Phone number', '98765 43210')
  await press('Send code')
  await type('Code', '123456')
}

afterEach(() => act(() => endSession()))

it('sends no code without a name, and then makes a tenant and sends their request', async () => {
  await pickEleven({ role: null, name: '' })
  await type('Phone number', '98765 43210')
  await press('Send code')
  await screen.findByText('Enter a name')
  expect(server.callsTo(requestCode)).toEqual([])

  await signInAs('Kiran Rao')
  await waitFor(() => expect(navigation.replaceLink).toHaveBeenCalledWith('/visits/visit-1'))
  expect(server.callsTo(completeOnboarding)).toEqual([
    { role: 'tenant', name: 'Kiran Rao', phone: PHONE }
  ])
  expect(server.callsTo(requestVisit)).toEqual([
    { propertyId: 'flat-1', slotStart: at('11:00'), source: 'sign' }
  ])
  expect(store.getState().session.wish).toBeUndefined()
})

it('keeps a tenant’s own name and plans, and their request through a failure', async () => {
  await pickEleven({ role: 'tenant' })
  server.on(requestVisit, refusal(503, 'The server is busy'))
  server.on(getOwnPlans, { plans: { kind: 'student' } })
  await signInAs('K')
  await screen.findByText('The server is busy')
  server.on(requestVisit, visitWith())
  await press('Retry')
  await waitFor(() => expect(navigation.replaceLink).toHaveBeenCalledWith('/visits/visit-1'))
  expect(server.callsTo(completeOnboarding)).toEqual([])
  expect(server.callsTo(requestVisit)[1].plans).toEqual({ kind: 'student' })
})

it('tells an owner why their number cannot ask', async () => {
  server.on(listEmergencies, { items: [], nextCursor: null })
  await pickEleven({ role: 'owner' })
  await signInAs('Omkar')
  await screen.findByText('Visits are for tenants')
  expect(server.callsTo(requestVisit)).toEqual([])
})
