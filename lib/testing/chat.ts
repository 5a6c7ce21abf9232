import isUndefined from 'lodash/isUndefined'
import omitBy from 'lodash/omitBy'

import {
  chatEvents,
  getConversation,
  listMessages,
  postMessage,
  postReadMark,
  previewOf
} from '@/contract/chat'

import { server } from './server'

export const conversationWith = (fields = {}) => ({
  id: 'chat-1',
  propertyId: 'home-1',
  tenantId: 'tenant-1',
  ownerId: 'owner-1',
  lastMessageAt: '2026-03-01T06:30:00.000Z',
  lastMessage: null,
  unreadCount: 0,
  closed: false,
  other: { id: 'owner-1', name: 'Omkar Owner', readUpTo: 0 },
  propertyTitle: 'Sunny 2 BHK',
  listing: { type: 'flat', place: 'Indiranagar, Bengaluru', rentMonthly: 15_000_000, cover: null },
  ...fields
})

export const messageWith = ({ position = 1, ...fields } = {}) => ({
  id: `message-${position}`,
  conversationId: 'chat-1',
  clientId: `client-${position}`,
  senderId: 'owner-1',
  position,
  body: '',
  imageUrl: null,
  photo: null,
  sentAt: '2026-03-01T06:30:00.000Z',
  readAt: null,
  ...fields
})

export const readMark = (readerId, upTo) => ({
  conversationId: 'chat-1',
  readerId,
  upTo,
  readAt: '2026-03-01T06:31:00.000Z'
})

const lastOf = (messages) => {
  const last = messages.at(-1)
  return last ? { ...last, preview: previewOf(last.body, Boolean(last.imageUrl)) } : null
}

/** Serves one conversation to its tenant. `store` adds a message without telling the app. */
export function serveThread(fields = {}) {
  const messages = []
  const reads = []
  function store(senderId, content) {
    const stored = messageWith({
      senderId,
      position: messages.length + 1,
      ...omitBy(content, isUndefined)
    })
    messages.push(stored)
    return stored
  }
  function markRead({ upTo }) {
    reads.push(upTo)
    return readMark('tenant-1', upTo)
  }
  const acceptSends = () => server.onEvent(chatEvents.send, (sent) => store('tenant-1', sent))

  server.on(getConversation, () => conversationWith({ lastMessage: lastOf(messages), ...fields }))
  server.on(listMessages, ({ before = Infinity, limit }) => ({
    items: messages
      .filter(({ position }) => position < before)
      .slice(-limit)
      .reverse(),
    nextCursor: null
  }))
  server.onEvent(chatEvents.read, markRead)
  server.on(postReadMark, markRead)
  server.on(postMessage, ({ id, ...sent }) => store('tenant-1', sent))
  acceptSends()
  return { messages, reads, store, acceptSends }
}
