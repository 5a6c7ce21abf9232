import { NavigationRouteContext } from '@react-navigation/native'
import { act, cleanup, render } from '@testing-library/react-native'
import { File } from 'expo-file-system'
import * as ImagePicker from 'expo-image-picker'
import { Provider } from 'react-redux'

import { ToastHost } from '@/components/common/ToastHost'
import { getMe, requestCode, signOut, verifyCode } from '@/contract/accounts'
import { listJoinRequests, listOwnJoinRequests } from '@/contract/joining'
import { uploadPhoto } from '@/contract/media'
import { countUnreadNotifications, registerDevice } from '@/contract/notifications'
import { getOutcome } from '@/contract/system'
import * as navigation from '@/lib/navigation'
import { recheckConnection, setOnline } from '@/lib/offline/connectivity'
import { endSession, signIn } from '@/lib/session/lifecycle'
import { store } from '@/lib/store'

import { breaches } from './contract'
import { takePicture } from './sensors'
import { fakeFetch, server, unanswered } from './server'
import { socket } from './socket'

export { refusal, server } from './server'

const NAMES = { tenant: 'Asha Tenant', owner: 'Omkar Owner', staff: 'Sunil Staff' }

/** A user from a role, or from the fields that matter to the test. Its id is `<role>-1`. */
export function userWith(who) {
  const fields = typeof who === 'string' ? { role: who } : who
  const { role = 'tenant' } = fields
  return {
    id: `${role}-1`,
    role,
    name: NAMES[role] ?? '',
    phone: '+919876543210',
    email: null,
    unprovenPhone: null,
    ownerId: role === 'staff' ? 'owner-1' : null,
    manages: [],
    notificationSettings: { visits: true, tickets: true, bookings: true, chat: true },
    createdAt: '2026-03-01T06:30:00.000Z',
    ...fields
  }
}

export const TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1', deviceKey: 'device-1' }

export const photoWith = (id) => ({
  id,
  url: `/media/${id}`,
  thumbUrl: `/media/${id}/thumb`,
  width: 800,
  height: 600,
  order: 0
})

export async function signInAs(who = 'tenant') {
  const user = userWith(who)
  server.on(verifyCode, { user, ...TOKENS })
  server.on(getMe, user)
  await signIn(user.phone, '000000')
  socket.connect()
  return user
}

/** Renders over the real store, signed in as `as` unless that is null or someone already is. */
export async function renderScreen(element, { as = 'tenant', params = {} } = {}) {
  if (as && !store.getState().session.userId) await signInAs(as)
  const route = { key: 'screen', name: 'screen', params }
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      <ToastHost />
    </Provider>
  )
  const view = render(element, { wrapper })
  await act(async () => {})
  return view
}

export const setNetwork = (online) =>
  act(async () => {
    setOnline(online)
    if (online) socket.connect()
    else socket.disconnect()
  })

/** What the camera or the library gives next. A name such as `3000x4000.jpg` sets the size. */
export function willPick(source, ...names) {
  const launch = source === 'camera' ? takePicture : ImagePicker.launchImageLibraryAsync
  launch.mockResolvedValueOnce({ assets: names.map((name) => ({ uri: `file:///${name}` })) })
}

let links = []

/** The paths given to `openLink` and `replaceLink`, in order. */
export const openedLinks = () => links

function answerRoutineCalls() {
  let uploads = 0
  server.on(requestCode, ({ identifier }) => ({ identifier, expiresInSeconds: 300 }))
  server.on(registerDevice, { ok: true })
  server.on(getOutcome, { state: 'none' })
  server.on(signOut, { ok: true })
  server.on(countUnreadNotifications, { count: 0 })
  server.on(listJoinRequests, { items: [], nextCursor: null })
  server.on(listOwnJoinRequests, { items: [], nextCursor: null })
  server.on(uploadPhoto, () =>
    photoWith(`00000000-0000-4000-8000-${String(++uploads).padStart(12, '0')}`)
  )
}

File.prototype.upload = async (url, { headers }) => {
  const reply = await fakeFetch(url, { method: 'POST', headers })
  return { status: reply.status, body: await reply.text() }
}

beforeEach(() => {
  global.fetch = fakeFetch
  links = []
  for (const open of [navigation.openLink, navigation.replaceLink]) {
    open.mockImplementation((link) => void links.push(link))
  }
  navigation.goBack.mockClear()
  answerRoutineCalls()
})

afterEach(async () => {
  cleanup()
  socket.disconnect()
  await endSession()
  setOnline(true)
  recheckConnection.cancel()
  server.reset()
  // A frame that is still due when the file ends would fail the run.
  await new Promise(requestAnimationFrame)
  expect({ unanswered: unanswered.splice(0), breaches: breaches.splice(0) }).toEqual({
    unanswered: [],
    breaches: []
  })
})
