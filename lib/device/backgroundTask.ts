import * as BackgroundTask from 'expo-background-task'
import * as TaskManager from 'expo-task-manager'
import noop from 'lodash/noop'

import type { AppNotification } from '@/contract/notifications'
import { socketEvents } from '@/contract/realtime'
import { isApiError } from '@/lib/api/errors'
import { notificationsApi } from '@/lib/api/notifications'
import { catchUp } from '@/lib/background/catchUp'
import { fetchNews, forgetNews, takeNews } from '@/lib/background/news'
import { isInFront } from '@/lib/liveUpdates'
import { openLink } from '@/lib/navigation'
import { socket } from '@/lib/socket'
import { store } from '@/lib/store'
import { onWaking } from '@/lib/waking'

import { reportCrash } from './crashReports'
import { inTurn, mayNotify, onNotificationTapped } from './localNotifications'

const TASK = 'catch-up'
/** The least that either system allows. */
const MINIMUM_MINUTES = 15

const reportUnlessApiError = (error: unknown): void =>
  void (isApiError(error) || reportCrash(error))

const isOnboarded = (): boolean => Boolean(store.getState().session.user?.role)

/** What the person can see on the bell now is not news to them later. */
function noteOpenApp(): void {
  if (!isOnboarded() || !isInFront()) return
  void inTurn(() => mayNotify('updates'))
  fetchNews().catch(reportUnlessApiError)
}

async function registerWhile(isSignedIn: boolean): Promise<void> {
  if (isSignedIn) await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: MINIMUM_MINUTES })
  else await BackgroundTask.unregisterTaskAsync(TASK)
}

/** Calls the listener now, and whenever what `read` gives changes. */
function watchStore<Value>(read: () => Value, listener: (value: Value) => void): void {
  let latest = read()
  listener(latest)
  store.subscribe(() => {
    if (read() !== latest) listener((latest = read()))
  })
}

function followSignIn(): void {
  watchStore(
    () => store.getState().session.userId,
    (userId) => {
      void inTurn(() => registerWhile(Boolean(userId)))
      if (!userId) forgetNews().catch(reportCrash)
    }
  )
  watchStore(isOnboarded, noteOpenApp)
}

/**
 * Keeps a closed app's notifications and reminders true. Call it as the bundle loads, since the
 * system may start the app for the task alone, with no screen.
 */
export function startBackgroundTask(sessionStarted: Promise<unknown>): void {
  TaskManager.defineTask(TASK, async () => {
    try {
      await sessionStarted
      await catchUp()
      return BackgroundTask.BackgroundTaskResult.Success
    } catch (error) {
      reportUnlessApiError(error)
      return BackgroundTask.BackgroundTaskResult.Failed
    }
  })

  onNotificationTapped(({ link, notificationId: id }) => {
    openLink(link)
    if (!id) return
    const { readNotification } = notificationsApi.endpoints
    sessionStarted.then(() => store.dispatch(readNotification.initiate({ id }))).catch(noop)
  })
  // The socket outlives the app's move to the background for a while, on Android for long.
  socket.on(socketEvents.notification, (notification: AppNotification) => {
    takeNews([notification]).catch(reportUnlessApiError)
  })
  onWaking(noteOpenApp)
  void sessionStarted.then(followSignIn)
}
