import noop from 'lodash/noop'
import throttle from 'lodash/throttle'

import type { AppNotification } from '@/contract/notifications'
import { socketEvents, type Change } from '@/contract/realtime'

import { api, everythingChanged, tagsChanged } from './api/base'
import { notificationsApi } from './api/notifications'
import { currentLink, openLink } from './navigation'
import { onlineChanged } from './offline/connectivity'
import { holdSocketOpen, socket } from './socket'
import { store } from './store'
import { toast } from './toast'

const BURST_MILLISECONDS = 150

function markRead({ id }: AppNotification): void {
  store.dispatch(notificationsApi.endpoints.readNotification.initiate({ id })).catch(noop)
}

export function openNotification(notification: AppNotification): void {
  if (!notification.readAt) markRead(notification)
  openLink(notification.link)
}

function announce(notification: AppNotification): void {
  const alreadyThere = currentLink() === notification.link
  if (alreadyThere && notification.category === 'chat') return markRead(notification)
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
  // Some networks block WebSockets, so coming online does not wait for the socket.
  const stopWatching = onlineChanged.listen((online) => online && catchUp())
  const closeSocket = holdSocketOpen()

  return () => {
    closeSocket()
    stopWatching()
    refreshBurst.cancel()
    socket.off('connect', catchUp)
    socket.off(socketEvents.changed, onChange).off(socketEvents.notification, onNotification)
  }
}
