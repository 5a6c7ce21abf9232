import noop from 'lodash/noop'
import throttle from 'lodash/throttle'
import { AppState } from 'react-native'

import type { AppNotification } from '@/contract/notifications'
import { socketEvents, type Change } from '@/contract/realtime'
import { SECOND } from '@/contract/time'

import { api, everythingChanged, tagsChanged } from './api/base'
import { notificationsApi } from './api/notifications'
import { currentLink, openLink } from './navigation'
import { isOnline, onlineChanged } from './offline/connectivity'
import { holdSocketOpen, socket } from './socket'
import { store } from './store'
import { toast } from './toast'

const BURST_MILLISECONDS = 150
const POLL_EVERY = 30 * SECOND

/** On iOS, an app under the switcher or the notification centre is `inactive`. */
export const isInFront = (): boolean => !['background', 'inactive'].includes(AppState.currentState)

/** Some networks block WebSockets, and asking is then the only way to hear. Gives its stop. */
export function pollWithoutSocket(ask: () => void, milliseconds: number): () => void {
  const timer = setInterval(() => {
    if (isOnline() && !socket.connected && isInFront()) ask()
  }, milliseconds)
  return () => clearInterval(timer)
}

export function openNotification({ id, readAt, link }: AppNotification): void {
  const { readNotification } = notificationsApi.endpoints
  if (!readAt) store.dispatch(readNotification.initiate({ id })).catch(noop)
  openLink(link)
}

function announce(notification: AppNotification): void {
  const alreadyThere = currentLink() === notification.link
  // The server settles a message's notice once the message has really been seen.
  if (alreadyThere && notification.category === 'chat') return
  toast.info(notification.title, {
    body: notification.body,
    action: alreadyThere
      ? undefined
      : { label: 'Open', onPress: () => openNotification(notification) }
  })
}

/** Keeps what is on screen true, until the result is called. */
export function followChanges(): () => void {
  const burst: Change[] = []
  const refreshBurst = throttle(
    () => store.dispatch(api.util.invalidateTags(burst.splice(0).flatMap(tagsChanged))),
    BURST_MILLISECONDS
  )
  const onChange = (change: Change): void => {
    burst.push(change)
    refreshBurst()
  }
  const onNotification = (notification: AppNotification): void => {
    onChange({ topic: 'notification' })
    announce(notification)
  }
  const catchUp = (): void => void store.dispatch(everythingChanged())

  socket.on('connect', catchUp)
  socket.on(socketEvents.changed, onChange).on(socketEvents.notification, onNotification)
  const stopWatching = onlineChanged.listen((online) => online && catchUp())
  const stopPolling = pollWithoutSocket(catchUp, POLL_EVERY)
  const closeSocket = holdSocketOpen()

  return () => {
    closeSocket()
    stopWatching()
    stopPolling()
    refreshBurst.cancel()
    socket.off('connect', catchUp)
    socket.off(socketEvents.changed, onChange).off(socketEvents.notification, onNotification)
  }
}
