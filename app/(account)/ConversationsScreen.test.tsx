import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { listConversations, listMessages } from '@/contract/chat'
import { composerKey, QUEUE_KEY } from '@/lib/chat/sending'
import { saveDraft } from '@/lib/offline/drafts'
import { openedLinks, renderScreen, server } from '@/lib/testing'
import { conversationWith } from '@/lib/testing/chat'

import ConversationsScreen from './ConversationsScreen'

const row = (name) => screen.findByRole('button', { name })

test('a row says what needs attention: unread, then a draft, a queued message or a failure', async () => {
  const lastMessage = (senderId) => ({ senderId, position: 1, preview: 'See you then' })
  const items = [
    conversationWith({ id: 'theirs', lastMessage: lastMessage('owner-1'), unreadCount: 3 }),
    conversationWith({ id: 'mine', lastMessage: lastMessage('tenant-1') })
  ]
  server.on(listConversations, { items, nextCursor: null })
  server.on(listMessages, { items: [], nextCursor: null })
  await renderScreen(<ConversationsScreen />)
  await row(/You, See you then/)
  await waitFor(() => expect(server.callsTo(listMessages)).toMatchObject([{ id: 'theirs' }]))

  await act(async () => ['theirs', 'mine'].forEach((id) => saveDraft(composerKey(id), 'And')))
  await row(/Draft, And/)
  const queued = { clientId: 'a', conversationId: 'mine', body: 'Hello' }
  await act(async () => saveDraft(QUEUE_KEY, [queued]))
  await row(/Sending, Hello/)
  await act(async () => saveDraft(QUEUE_KEY, [{ ...queued, failure: 'Refused' }]))
  await row(/Not sent, Hello/)

  fireEvent.press(await row(/^Omkar Owner, 3 unread, Sunny 2 BHK, See you then/))
  expect(openedLinks()).toEqual(['/chats/theirs'])
})

test('a tenant with no chats is pointed to Explore', async () => {
  server.on(listConversations, { items: [], nextCursor: null })
  await renderScreen(<ConversationsScreen />)
  const explore = await row('Explore homes')
  await act(async () => fireEvent.press(explore))
  expect(openedLinks()).toEqual(['/explore'])
})
