import AsyncStorage from '@react-native-async-storage/async-storage'
import { waitFor } from '@testing-library/react-native'
import { BackgroundTaskResult } from 'expo-background-task'
import * as Notifications from 'expo-notifications'
import { AppState } from 'react-native'

import { getMe, refreshTokens } from '@/contract/accounts'
import { listNotifications, readNotification } from '@/contract/notifications'
import { socketEvents } from '@/contract/realtime'
import { getHealth } from '@/contract/system'
import { HOUR } from '@/contract/time'
import { getAgenda } from '@/contract/visits'
import { setOnline } from '@/lib/offline/connectivity'
import { signOut, startSession } from '@/lib/session/lifecycle'
import { store } from '@/lib/store'
import { openedLinks, refusal, server, signInAs, TOKENS, userWith } from '@/lib/testing'
import { runBackgroundTasks } from '@/lib/testing/backgroundTask'
import { phone } from '@/lib/testing/keychain'
import { sounded } from '@/lib/testing/notifications'
import { askPerson } from '@/lib/testing/permissions'
import { farAppointment, haveAppointments } from '@/lib/testing/visits'

import { startBackgroundTask } from './backgroundTask'
import { readSecret } from './secrets'

const { Success, Failed } = BackgroundTaskResult

let stored, onTap, onAppState

function arrives(title) {
  const notification = {
    ...{ id: title, category: 'tickets', kind: 'ticket.submitted', title, body: 'Room 204' },
    ...{ link: '/tickets/ticket-7', createdAt: new Date().toISOString(), readAt: null }
  }
  stored.unshift(notification)
  return notification
}

const settle = () => new Promise((resolve) => setTimeout(resolve))
const tray = async () =>
  (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request)
const reminders = Notifications.getAllScheduledNotificationsAsync
const visitIn = (hours) => farAppointment(new Date(Date.now() + hours * HOUR).toISOString())

async function signInAndLeave(who = 'owner') {
  AppState.currentState = 'active'
  await signInAs(who)
  await settle()
  AppState.currentState = 'background'
}

beforeAll(async () => {
  global.fetch = async () => ({ status: 200, text: async () => '{"status":"ok","demo":false}' })
  const sessionStarted = startSession()
  startBackgroundTask(sessionStarted)
  ;[onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall
  ;[, onAppState] = AppState.addEventListener.mock.lastCall
  await sessionStarted
})

beforeEach(() => {
  stored = []
  sounded.length = 0
  phone.isLocked = false
  server.on(getHealth, { status: 'ok', demo: false })
  server.on(listNotifications, ({ limit }) => ({ items: stored.slice(0, limit), nextCursor: null }))
  haveAppointments()
})

it('shows each new notification once, oldest first, and none that the open app had', async () => {
  arrives('Before sign-in')
  await signInAndLeave()
  arrives('First')
  arrives('Switched off').readAt = new Date().toISOString()
  arrives('Second')
  expect(await runBackgroundTasks()).toEqual([Success])
  await runBackgroundTasks()
  expect(sounded).toEqual(['First', 'Second'])

  arrives('On the bell')
  onAppState((AppState.currentState = 'active'))
  await server.push(socketEvents.notification, arrives('In a toast'))
  await settle()
  AppState.currentState = 'background'
  await runBackgroundTasks()
  expect(sounded).toEqual(['First', 'Second'])
})

it('shows once what the socket and the task bring at the same moment', async () => {
  await signInAndLeave()
  const notification = arrives('Emergency')
  await Promise.all([runBackgroundTasks(), server.push(socketEvents.notification, notification)])
  expect(sounded).toEqual(['Emergency'])
})

it('keeps one entry for a chat, whose notice the server replaces with each message', async () => {
  await signInAndLeave()
  for (const title of ['Asha', 'Asha (2 new messages)']) {
    const notice = { ...arrives(title), category: 'chat', link: '/chats/chat-1' }
    await server.push(socketEvents.notification, notice)
  }
  await settle()
  expect(await tray()).toMatchObject([{ content: { title: 'Asha (2 new messages)' } }])
})

it('opens a tapped notification and marks it read, and takes back the read and the deleted', async () => {
  await signInAndLeave()
  const [tapped, answered] = [arrives('Tapped'), arrives('Answered by the manager')]
  arrives('Deleted')
  await runBackgroundTasks()
  stored.shift()
  answered.readAt = new Date().toISOString()
  await runBackgroundTasks()
  const [request, ...others] = await tray()
  expect([request.content.title, others]).toEqual(['Tapped', []])

  server.on(readNotification, tapped)
  onTap({ notification: { request } })
  expect(openedLinks()).toEqual([tapped.link])
  await waitFor(() => expect(server.callsTo(readNotification)).toEqual([{ id: tapped.id }]))
})

it('sets a confirmed visit’s reminders, and stops a cancelled one’s even if the rest fails', async () => {
  await signInAndLeave('tenant')
  haveAppointments(visitIn(3))
  await runBackgroundTasks()
  expect(await reminders()).toMatchObject([{ content: { data: { link: '/visits/visit-far' } } }])

  server.on(getAgenda, refusal(503))
  expect(await runBackgroundTasks()).toEqual([Failed])
  expect(await reminders()).toHaveLength(1)

  haveAppointments()
  server.on(listNotifications, refusal(503))
  expect(await runBackgroundTasks()).toEqual([Failed])
  expect(await reminders()).toEqual([])
})

it('stops the reminders of a manager who has become plain staff', async () => {
  await signInAndLeave({ role: 'staff', manages: 'all' })
  haveAppointments(visitIn(3))
  await runBackgroundTasks()
  expect(await reminders()).toHaveLength(1)

  server.on(getMe, userWith('staff'))
  server.on(getAgenda, refusal(403))
  arrives('You no longer manage Sunrise PG')
  expect(await runBackgroundTasks()).toEqual([Success])
  expect([await reminders(), (await tray()).length]).toEqual([[], 1])
})

it('renews its token on a locked phone that was offline when the app last ran', async () => {
  await signInAndLeave()
  phone.isLocked = true
  setOnline(false)
  server.on(getMe, (_args, { Authorization }) =>
    Authorization === 'Bearer access-2' ? userWith('owner') : refusal(401)
  )
  server.on(refreshTokens, { ...TOKENS, accessToken: 'access-2', refreshToken: 'refresh-2' })
  arrives('Emergency')
  expect(await runBackgroundTasks()).toEqual([Success])
  expect(sounded).toEqual(['Emergency'])
  expect(await readSecret('credentials')).toContain('refresh-2')
})

it('stays signed in through a lost connection, and stops once the sign-in is rejected', async () => {
  await signInAndLeave()
  server.on(getMe, () => Promise.reject(new TypeError('Network request failed')))
  expect(await runBackgroundTasks()).toEqual([Failed])
  expect(store.getState().session.userId).toBe('owner-1')

  server.on(getMe, refusal(401))
  server.on(refreshTokens, refusal(401))
  expect(await runBackgroundTasks()).toEqual([Failed])
  await settle()
  expect(await runBackgroundTasks()).toEqual([])
})

it('shows and keeps nothing after a sign-out, even of a run that was under way', async () => {
  await signInAndLeave()
  arrives('Shown')
  await runBackgroundTasks()
  arrives('On its way')
  server.on(listNotifications, async () => {
    await signOut()
    return { items: stored, nextCursor: null }
  })
  await runBackgroundTasks()
  await settle()
  expect([sounded, await tray(), await runBackgroundTasks()]).toEqual([['Shown'], [], []])
  expect(await AsyncStorage.getItem('known-notifications')).toBeNull()
})

it('asks for permission in front, and never from the background', async () => {
  AppState.currentState = 'background'
  await signInAs('owner')
  await settle()
  arrives('Unheard')
  haveAppointments(visitIn(3))
  await runBackgroundTasks()
  expect([askPerson.mock.calls, sounded]).toEqual([[], []])

  onAppState((AppState.currentState = 'active'))
  await waitFor(() => expect(askPerson).toHaveBeenCalledTimes(1))
})
