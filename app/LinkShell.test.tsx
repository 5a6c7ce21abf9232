import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'
import { Directory, Paths } from 'expo-file-system'
import { AppState } from 'react-native'

import { openRecordLink } from '@/contract/links'
import { uploadPhoto } from '@/contract/media'
import { getTicket } from '@/contract/tickets/endpoints'
import { DAY } from '@/contract/time'
import * as navigation from '@/lib/navigation'
import { readCopy } from '@/lib/offline/copies'
import { signOut } from '@/lib/session/lifecycle'
import { store } from '@/lib/store'
import { photoWith, refusal, renderScreen, server, userWith, willPick } from '@/lib/testing'
import { ticketWith } from '@/lib/testing/tickets'

// Compiled up front: from a cold cache that takes longer than a screen is waited for.
import './lazyScreens'
import { SessionGate } from './SessionGate'

jest.mock('./areas', () => ({ areas: [jest.requireActual('./areas/tickets').ticketsArea] }))
jest.mock('./navigation/TabScene', () => ({ TabScene: () => null }))
jest.mock('./navigation/tabs', () => ({
  ...jest.requireActual('./navigation/tabs'),
  usePaneCounts: () => []
}))
jest.mock('@/components/tickets/EmergencyBanner', () => ({ EmergencyBanner: () => null }))
jest.mock('@/lib/offline/keepCurrent', () => ({ keepCurrent: () => () => {} }))

const real = jest.requireActual('@/lib/navigation')
const plumber = userWith({ id: 'guest-1', role: 'staff', name: 'Ravi', phone: null })
const job = ticketWith({ side: 'assignee', status: 'in_progress', assigneeId: plumber.id })

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }))
const wake = () =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, hear]) => hear('active')))

const linkPhotos = () => new Directory(Paths.document, 'link-photos').list()
const storedLinks = async () => (await AsyncStorage.getAllKeys()).filter((key) => /link:/.test(key))

async function pickPhoto() {
  willPick('library', 'tap.jpg')
  await userEvent.press((await screen.findAllByRole('button', { name: 'Choose photos' }))[0])
  await screen.findByRole('button', { name: /Remove/ })
}

let bearers
let openings

async function openJob(as) {
  await act(async () => real.openLink('/job/jFirst'))
  if (as !== undefined) await renderScreen(<SessionGate />, { as })
  await screen.findByText(job.description)
}

beforeEach(() => {
  navigation.openLink.mockImplementation(real.openLink)
  navigation.goBack.mockImplementation(real.goBack)
  AppState.addEventListener.mockClear()
  bearers = []
  openings = 0
  server.on(openRecordLink, () => ({
    accessToken: `link-${++openings}`,
    kind: 'job',
    subjectId: job.id,
    isReadOnly: false,
    user: plumber
  }))
  server.on(getTicket, (_args, headers) => {
    bearers.push(headers.Authorization)
    return job
  })
})
afterEach(() => act(async () => real.leaveRecordLink()))

it('keeps a link’s calls, answers, drafts and photos apart from the account’s', async () => {
  server.on(uploadPhoto, (_args, headers) => {
    bearers.push(headers.Authorization)
    return photoWith('00000000-0000-4000-8000-000000000001')
  })
  await openJob('tenant')
  await act(async () => real.openLink(`/tickets/${job.id}/complete`))
  fireEvent.changeText(await screen.findByLabelText(/What was done/), 'New washer')
  await pickPhoto()

  expect(new Set(bearers)).toEqual(new Set(['Bearer link-1']))
  expect(store.getState().session.userId).toBe('tenant-1')
  expect(store.getState().drafts).toEqual({})
  expect(readCopy(getTicket, { id: job.id })).toBeUndefined()

  // A screen that the link lacks is the account's, with the account's credentials.
  await act(async () => real.openLink('/profile'))
  await screen.findByText('Explore')
  await act(async () => real.openLink(`/tickets/${job.id}`))
  await screen.findByText(job.description)
  expect(bearers.at(-1)).toBe('Bearer access-1')

  await openJob()
  await act(async () => real.openLink(`/tickets/${job.id}/complete`))
  await screen.findByDisplayValue('New washer')
  await act(async () => real.openLink(`/tickets/${job.id}`))
  await press('Back')
  await screen.findByText('Explore')
})

it('opens the link again when its access runs out, and says when it has ended', async () => {
  await openJob(null)
  server.on(getTicket, (_args, { Authorization }) =>
    Authorization === 'Bearer link-2' ? { ...job, description: 'Now it gushes' } : refusal(401)
  )
  await wake()
  await screen.findByText('Now it gushes')

  server.on(getTicket, refusal(401))
  server.on(openRecordLink, refusal(404))
  await wake()
  await screen.findByText('This link no longer works')
  expect(screen.queryByText('Now it gushes')).toBeNull()
  await press('Close')
  await screen.findByText('Welcome home')
})

it('keeps a link’s photos through a sign-out, and erases them when it ends', async () => {
  await openJob('owner')
  await screen.findByText(/^This is what .* sees/)
  await act(async () => real.openLink(`/tickets/${job.id}/complete`))
  await pickPhoto()
  await act(signOut)
  expect(linkPhotos()).toHaveLength(1)

  server.on(getTicket, refusal(401))
  server.on(openRecordLink, refusal(404))
  await wake()
  await waitFor(() => expect(linkPhotos()).toEqual([]))
  expect(await storedLinks()).toEqual([])
})

it('erases the drafts of links that have not been opened for a week', async () => {
  const openedAgo = (days) =>
    JSON.stringify({ drafts: JSON.stringify({ 'opened-at': Date.now() - days * DAY }) })
  await AsyncStorage.setItem('persist:link:jOld', openedAgo(8))
  await AsyncStorage.setItem('persist:link:jRecent', openedAgo(6))
  await openJob(null)
  await waitFor(async () =>
    expect((await storedLinks()).sort()).toEqual(['persist:link:jFirst', 'persist:link:jRecent'])
  )
})
