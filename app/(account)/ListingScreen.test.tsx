import { screen, userEvent } from '@testing-library/react-native'

import { openConversation } from '@/contract/chat'
import { getProperty } from '@/contract/properties'
import { openedLinks, refusal, renderScreen, server, setNetwork } from '@/lib/testing'
import { conversationWith } from '@/lib/testing/chat'
import { listingWith } from '@/lib/testing/listings'

import ListingScreen from './ListingScreen'

const button = (name) => screen.findByRole('button', { name })

async function open(answer, as = 'tenant') {
  server.on(getProperty, answer)
  await renderScreen(<ListingScreen />, { as, params: { id: 'listing-1' } })
}

test('a tenant can schedule a visit, book and chat, until the connection drops', async () => {
  server.on(openConversation, conversationWith())
  await open(listingWith())
  for (const name of ['Schedule visit', 'Book now', 'Chat with owner']) {
    await userEvent.press(await button(name))
  }
  expect(openedLinks()).toEqual([
    '/properties/listing-1/visit',
    '/properties/listing-1/book',
    '/chats/chat-1'
  ])

  await setNetwork(false)
  expect(await button('Book now')).toBeDisabled()
  expect(screen.getByText('₹30,000')).toBeOnTheScreen()
})

test('an unavailable listing can be read and asked about, but not visited or booked', async () => {
  await open(
    listingWith({
      status: 'unavailable',
      availability: { state: 'unavailable', from: null, bedsLeft: null }
    })
  )
  expect(await button('Book now')).toBeDisabled()
  expect(await button('Schedule visit')).toBeDisabled()
  expect(await button('Chat with owner')).toBeEnabled()
})

test('another owner gets no actions', async () => {
  await open(listingWith({ ownerId: 'someone-else' }), 'owner')
  await screen.findByText('Sunny 2 BHK')
  expect(screen.queryByRole('button', { name: /Edit|Book|Chat/ })).toBeNull()
})

test('a deleted listing is not found', async () => {
  await open(refusal(404, 'Not found'))
  expect(await screen.findByText('Not found')).toBeOnTheScreen()
})
