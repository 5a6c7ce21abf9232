import {
  chatEvents,
  getConversation,
  listMessages,
  postMessage,
  postReadMark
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
  listing: { place: 'Indiranagar, Bengaluru', rentMonthly: 15_000_000, cover: null },
  ...fields
})

/** Serves one conversation to its tenant. `store` adds a message without telling the app. */
export function serveThread(fields = {}) {
  const messages = []
  const reads = []
  function store(senderId, content) {
    const position = messages.length + 1
    const stored = {
      id: `message-${position}`,
      conversationId: 'chat-1',
      clientId: `client-${position}`,
      photo: null,
      sentAt: '2026-03-01T06:30:00.000Z',
      readAt: null,
      senderId,
      position,
      ...content
    }
    messages.push(stored)
    return stored
  }
  const acceptSends = () => server.onEvent(chatEvents.send, (sent) => store('tenant-1', sent))

  server.on(getConversation, () =>
    conversationWith({ lastMessage: messages.at(-1) ?? null, ...fields })
  )
  server.on(listMessages, ({ before = Infinity, limit }) => ({
    items: messages
      .filter(({ position }) => position < before)
      .slice(-limit)
      .reverse()
  }))
  server.onEvent(chatEvents.read, ({ upTo }) => reads.push(upTo))
  server.on(postReadMark, ({ upTo }) => reads.push(upTo))
  server.on(postMessage, ({ id, ...sent }) => store('tenant-1', sent))
  acceptSends()
  return { messages, reads, store, acceptSends }
}
