import { screen, userEvent } from '@testing-library/react-native'

import { listBookings } from '@/contract/bookings'
import { listBuildingNotices } from '@/contract/building-notices'
import { getProperty, listOwnProperties } from '@/contract/properties'
import { listResidents } from '@/contract/residents'
import { listTickets } from '@/contract/tickets/endpoints'
import { getVisitReview, getVisitSettings, listVisits } from '@/contract/visits'
import { residentsApi } from '@/lib/api/residents'
import { wholeList } from '@/lib/residents/kept'
import { store } from '@/lib/store'
import { openedLinks, refusal, renderScreen, server, setNetwork } from '@/lib/testing'
import { listingWith } from '@/lib/testing/listings'
import { residentsPage, residentWith } from '@/lib/testing/residents'
import { pageWith, ticketWith } from '@/lib/testing/tickets'

import OwnListingsScreen from './OwnListingsScreen'
import PropertyScreen from './PropertyScreen'

const button = (name) => screen.findByRole('button', { name })
const open = () => renderScreen(<PropertyScreen />, { as: 'owner', params: { id: 'listing-1' } })

beforeEach(() => {
  server.on(getProperty, listingWith())
  for (const list of [listBookings, listTickets, listVisits, listResidents, listBuildingNotices]) {
    server.on(list, pageWith())
  }
  for (const other of [getVisitReview, getVisitSettings]) server.on(other, refusal(503, 'Busy'))
})

async function openFromList(meanwhile?) {
  server.on(listOwnProperties, pageWith(listingWith()))
  const list = await renderScreen(<OwnListingsScreen />, { as: 'owner' })
  await button(/^Sunny 2 BHK/)
  list.unmount()
  await meanwhile?.()
  await open()
}

test('opens on what the list holds, though the listing’s own call fails', async () => {
  server.on(getProperty, refusal(503, 'Busy'))
  await openFromList()
  expect(await screen.findByText('No one lives here now.')).toBeOnTheScreen()
  expect(screen.getByText('₹1,50,000/month')).toBeOnTheScreen()
})

test('a listing that was deleted elsewhere is not found, though the list still holds it', async () => {
  server.on(getProperty, refusal(404, 'Not found'))
  await openFromList()
  expect(await screen.findByText('Not found')).toBeOnTheScreen()
})

test('shows three of a long list, and leads on to the rest', async () => {
  const page = residentsPage(...[1, 2, 3, 4].map((n) => residentWith({ id: `stay-${n}` })))
  server.on(listResidents, { ...page, counts: { ...page.counts, all: 24 } })
  await open()
  await userEvent.press(await button('See all residents'))
  expect(await button('Residents: 24')).toBeOnTheScreen()
  expect(screen.getAllByText('Meera Pillai')).toHaveLength(3)
  expect(openedLinks()).toEqual(['/residents?propertyId=listing-1'])
})

test('a list that fails never says that it is empty, and can be tried again', async () => {
  server.on(listTickets, refusal(503, 'Busy'))
  await open()
  const retry = await button('Retry open tickets')
  expect(screen.queryByText('Nothing needs fixing.')).toBeNull()
  server.on(listTickets, pageWith(ticketWith({ description: 'The tap leaks' })))
  await userEvent.press(retry)
  expect(await screen.findByText('The tap leaks')).toBeOnTheScreen()
})

test('offline, it shows its own rows of the lists that the device keeps', async () => {
  const stayAt = (propertyId, room) => residentWith({ id: room, propertyId, room })
  const page = residentsPage(stayAt('listing-1', '101'), stayAt('listing-2', '202'))
  server.on(listResidents, page)
  await openFromList(async () => {
    await store.dispatch(
      residentsApi.endpoints.residents.initiate(wholeList(), { subscribe: false })
    )
    await setNetwork(false)
  })
  expect(await screen.findByText(/^Room 101/)).toBeOnTheScreen()
  expect(screen.queryByText(/^Room 202|Nothing needs fixing|Retry/)).toBeNull()
  expect(screen.getAllByText(/^Reconnect to see/)).toHaveLength(4)
})

test('another owner’s property opens as its listing', async () => {
  server.on(getProperty, listingWith({ ownerId: 'someone-else' }))
  await open()
  expect(await screen.findByText('About this home')).toBeOnTheScreen()
  expect(screen.queryByText('Residents')).toBeNull()
})
