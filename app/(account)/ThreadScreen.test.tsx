import { NavigationContext } from '@react-navigation/native'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { ImageManipulator } from 'expo-image-manipulator'
import { useEffect } from 'react'
import { AppState, Text } from 'react-native'

import {
  chatEvents,
  countUnreadMessages,
  getConversation,
  listMessages,
  postMessage,
  MAX_MESSAGE_LENGTH
} from '@/contract/chat'
import { uploadPhoto } from '@/contract/media'
import { useUnreadMessages } from '@/hooks/chat/useUnread'
import { followChats } from '@/lib/chat/live'
import { composerKey } from '@/lib/chat/sending'
import { readDraft, saveDraft } from '@/lib/offline/drafts'
import { endSession } from '@/lib/session/lifecycle'
import {
  openedLinks,
  refusal,
  renderScreen,
  server,
  setNetwork,
  signInAs,
  willPick
} from '@/lib/testing'
import { readMark, serveThread } from '@/lib/testing/chat'
import { socket } from '@/lib/testing/socket'

import ThreadScreen from './ThreadScreen'

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))

const inFront = { isFocused: () => true, addListener: () => () => {} }

function LiveThread() {
  useEffect(() => followChats(), [])
  return (
    <NavigationContext value={inFront}>
      <ThreadScreen />
    </NavigationContext>
  )
}

async function openThread(as = 'tenant') {
  const view = await renderScreen(<LiveThread />, { as, params: { id: 'chat-1' } })
  await screen.findByText('Sunny 2 BHK')
  return view
}

const press = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })))
const bodies = ({ messages }) => messages.map(({ body }) => body)

async function write(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text)
  await press('Send')
}

test('a message written offline shows "sending", then "sent", then "read"', async () => {
  const other = { id: 'owner-1', name: 'Omkar Owner', readUpTo: 0 }
  const thread = serveThread({ other })
  await openThread()
  await setNetwork(false)
  await write('  Is it still free?\n')
  expect(screen.getByText('sending')).toBeOnTheScreen()
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('')

  await setNetwork(true)
  await screen.findByText('sent')
  expect(bodies(thread)).toEqual(['Is it still free?'])

  other.readUpTo = 1
  await server.push(chatEvents.read, readMark('owner-1', 1))
  await screen.findByText('read')

  await press('Open listing Sunny 2 BHK')
  expect(openedLinks()).toEqual(['/properties/home-1'])
})

test('a refusal gives its reason, holds back what follows, and Retry sends both in order', async () => {
  const thread = serveThread()
  server.onEvent(chatEvents.send, () => ({ error: { code: 'refused', message: 'Not just now' } }))
  await openThread()
  await write('A')
  await write('B')
  expect(screen.getByText('not sent')).toBeOnTheScreen()
  expect(screen.getByText('waiting')).toBeOnTheScreen()
  expect(screen.getAllByText('Not just now')).not.toHaveLength(0)

  thread.acceptSends()
  await press('Retry')
  await waitFor(() => expect(screen.getAllByText('sent')).toHaveLength(2))
  expect(bodies(thread)).toEqual(['A', 'B'])
})

test('a fault on the server is tried again without troubling the sender', async () => {
  const thread = serveThread()
  server.onEvent(chatEvents.send, () => {
    thread.acceptSends()
    return { error: { code: 'server_error', message: 'Something went wrong on our side.' } }
  })
  await openThread()
  await write('A')
  expect(await screen.findByText('sent')).toBeOnTheScreen()
})

test('text over the limit is kept, with the reason, and cannot be sent', async () => {
  const thread = serveThread()
  const tooLong = 'a'.repeat(MAX_MESSAGE_LENGTH + 1)
  await openThread()
  await write(tooLong)
  expect(screen.getByRole('alert')).toHaveTextContent(/2,?000/)
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(tooLong)
  expect(thread.messages).toEqual([])
})

test('each photo goes as its own message, uploaded once, with the text on the last', async () => {
  const thread = serveThread()
  await openThread()
  willPick('library', 'one.jpg', 'two.jpg')
  await press('Choose photos')
  await screen.findByLabelText('Remove photo 2')
  await write('This tap')

  await waitFor(() => expect(bodies(thread)).toEqual(['', 'This tap']))
  expect(thread.messages.map(({ imageUrl }) => imageUrl.at(-1))).toEqual(['1', '2'])
  expect(server.callsTo(uploadPhoto)).toHaveLength(2)
  expect(screen.queryByLabelText('Remove photo 1')).toBeNull()
})

test('Send waits for every picked photo, so that none joins the next message', async () => {
  const thread = serveThread()
  await openThread()
  let finishDecoding
  const slow = new Promise((resolve) => (finishDecoding = resolve))
  const { manipulate } = ImageManipulator
  jest.spyOn(ImageManipulator, 'manipulate').mockImplementation((uri) => {
    const context = manipulate(uri)
    return uri.includes('slow')
      ? { ...context, renderAsync: () => slow.then(context.renderAsync) }
      : context
  })
  willPick('library', 'one.jpg', 'slow.jpg')
  await press('Choose photos')
  willPick('camera', 'three.jpg')
  await press('Take photo')
  await screen.findByLabelText('Remove photo 1')
  await waitFor(() => expect(screen.getAllByLabelText(/Preparing photo/)).toHaveLength(2))
  await write('This tap')
  expect(thread.messages).toEqual([])

  await act(async () => finishDecoding())
  await screen.findByLabelText('Remove photo 3')
  await press('Send')
  await waitFor(() => expect(bodies(thread)).toEqual(['', '', 'This tap']))
})

test('with no socket, a message goes over HTTP, and a sign-in that ran out fails nothing', async () => {
  const thread = serveThread()
  await openThread()
  server.onEvent(chatEvents.send, () => {
    socket.disconnect()
    return { error: { code: 'unauthorized', message: 'Sign in again' } }
  })
  await write('Is it free?')
  await screen.findByText('sent')
  expect(server.callsTo(postMessage)).toHaveLength(1)
  expect(bodies(thread)).toEqual(['Is it free?'])
})

test('what is read offline counts as read at once, and reaches the server from any screen', async () => {
  const thread = serveThread({ unreadCount: 2 })
  for (const body of ['One', 'Two']) thread.store('owner-1', { body })
  server.on(countUnreadMessages, { count: 5 })
  const Tabs = ({ isOpen }) => {
    useEffect(() => followChats(), [])
    const navigation = { ...inFront, isFocused: () => isOpen }
    return (
      <NavigationContext value={navigation}>
        <Text>{useUnreadMessages()} unread</Text>
        <ThreadScreen />
      </NavigationContext>
    )
  }
  await renderScreen(<Tabs isOpen={false} />, { params: { id: 'chat-1' } })
  await screen.findByText('Two')
  await setNetwork(false)
  await screen.findByText('5 unread')
  screen.rerender(<Tabs isOpen />)
  await screen.findByText('3 unread')
  screen.rerender(<Tabs isOpen={false} />)
  expect(thread.reads).toEqual([])

  await setNetwork(true)
  await waitFor(() => expect(thread.reads).toEqual([2]))
  await waitFor(() => expect(readDraft('chat:read')).toEqual({}))
})

test.each([
  ['not_found', {}],
  ['server_error', { 'chat-1': { upTo: 1, unreadCleared: 0 } }]
])('a read mark refused with %s leaves %j waiting', async (code, waiting) => {
  serveThread().store('owner-1', { body: 'Hello' })
  const refuse = jest.fn(() => ({ error: { code, message: 'No' } }))
  server.onEvent(chatEvents.read, refuse)
  await openThread()
  await waitFor(() => expect(refuse).toHaveBeenCalled())
  await act(async () => {})
  expect(readDraft('chat:read')).toEqual(waiting)
})

test('what was missed arrives after a reconnect, and when a later message shows the gap', async () => {
  const thread = serveThread()
  thread.store('owner-1', { body: 'First' })
  await openThread()
  await screen.findByText('First')

  await setNetwork(false)
  thread.store('owner-1', { body: 'While offline' })
  await setNetwork(true)
  await screen.findByText('While offline')

  thread.store('owner-1', { body: 'Lost on the way' })
  await server.push(chatEvents.new, thread.store('owner-1', { body: 'Last' }))
  await screen.findByText('Lost on the way')
  await waitFor(() => expect(thread.reads.at(-1)).toBe(4))
})

test('nothing is marked read while the app is in the background', async () => {
  const thread = serveThread()
  const listeners = new Set()
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })
  const become = (state) =>
    act(async () => {
      AppState.currentState = state
      listeners.forEach((listener) => listener(state))
    })
  await openThread()
  await become('background')
  await server.push(chatEvents.new, thread.store('owner-1', { body: 'Hello?' }))
  await screen.findByText('Hello?')
  expect(thread.reads).toEqual([])

  await become('inactive')
  expect(thread.reads).toEqual([])

  await become('active')
  expect(thread.reads).toEqual([1])
})

test('messages that fail to load offer Retry, and never look like an empty thread', async () => {
  const thread = serveThread()
  const message = thread.store('owner-1', { body: 'Hello' })
  server.on(listMessages, refusal(500))
  await openThread()
  await screen.findByText('This did not load')

  server.on(listMessages, { items: [message], nextCursor: null })
  await press('Retry')
  await screen.findByText('Hello')
})

test('the next person to sign in neither sees nor sends the queue of the last', async () => {
  const thread = serveThread()
  const view = await openThread()
  await setNetwork(false)
  await write('Private')
  view.unmount()
  await act(endSession)
  await setNetwork(true)

  await openThread({ id: 'tenant-2' })
  await screen.findByText('Say hello to Omkar Owner')
  expect(thread.messages).toEqual([])
})

test('a suggested first message is put in the box, not sent', async () => {
  const thread = serveThread()
  await openThread()
  await press('Is it still available?')
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Is it still available?')
  expect(thread.messages).toEqual([])
})

test('a closed conversation can be read but not written to', async () => {
  serveThread({ closed: true, listing: null }).store('owner-1', { body: '' })
  await openThread()
  await screen.findByText('Message deleted')
  expect(screen.getByText('No longer listed')).toBeOnTheScreen()
  expect(screen.queryByLabelText('Message')).toBeNull()
})

test('a closed conversation invites no hello, and lets go of its draft', async () => {
  serveThread({ closed: true })
  await signInAs('tenant')
  saveDraft(composerKey('chat-1'), 'Half a thou')
  await openThread()
  await screen.findByText('No messages')
  expect(screen.queryByText(/Say hello|still available/)).toBeNull()
  expect(readDraft(composerKey('chat-1'))).toBeUndefined()
})

test('someone else’s conversation is "Not found"', async () => {
  server.on(getConversation, refusal(404))
  await renderScreen(<LiveThread />, { params: { id: 'chat-1' } })
  expect(await screen.findByText('Not found')).toBeOnTheScreen()
})
