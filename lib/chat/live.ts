import throttle from 'lodash/throttle'

import { chatEvents, type Message } from '@/contract/chat'
import { SECOND } from '@/contract/time'
import { api, tagsChanged } from '@/lib/api/base'
import { onlineChanged } from '@/lib/offline/connectivity'
import { socket } from '@/lib/socket'
import { store } from '@/lib/store'

import { sendReadMarks } from './readMarks'
import { outbox, replaceOutbox } from './sending'
import { forgetThreads, messagesArrived, receive } from './threads'

const BURST_MILLISECONDS = 300
const RESEND_MARKS_EVERY = 15 * SECOND

/** Sends the queue and the read marks, and takes in messages on any screen, until the result is called. */
export function followChats(): () => void {
  const touched = new Set<string>()
  const refreshTouched = throttle(() => {
    const tags = [...touched].flatMap((id) => tagsChanged({ topic: 'conversation', id }))
    touched.clear()
    store.dispatch(api.util.invalidateTags(tags))
  }, BURST_MILLISECONDS)

  const touch = ({ conversationId }: { conversationId: string }): void => {
    touched.add(conversationId)
    refreshTouched()
  }
  const onMessage = (message: Message): void => {
    receive(message)
    touch(message)
  }
  const wake = (): void => {
    outbox().wake()
    sendReadMarks()
  }

  const stopConfirming = messagesArrived.listen((messages) => {
    const { userId } = store.getState().session
    for (const { senderId, clientId } of messages)
      if (senderId === userId) outbox().confirm(clientId)
  })
  socket.on('connect', wake).on(chatEvents.new, onMessage).on(chatEvents.read, touch)
  const stopWaking = onlineChanged.listen((online) => online && wake())
  const resending = setInterval(sendReadMarks, RESEND_MARKS_EVERY)
  wake()

  return () => {
    socket.off('connect', wake).off(chatEvents.new, onMessage).off(chatEvents.read, touch)
    stopConfirming()
    stopWaking()
    clearInterval(resending)
    refreshTouched.cancel()
    replaceOutbox()
    forgetThreads()
  }
}
