import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { listPlaces } from '@/contract/places'
import { getProperty, mapProperties, searchProperties } from '@/contract/properties'
import { propertiesApi } from '@/lib/api/properties'
import { store } from '@/lib/store'
import { openedLinks, refusal, renderScreen, server } from '@/lib/testing'
import { listingWith } from '@/lib/testing/listings'
import { askPerson } from '@/lib/testing/permissions'

import ExploreScreen from './ExploreScreen'

jest.mock('@/components/map/ResultsMap', () => ({
  ResultsMap({ frame, onViewChange }) {
    jest.requireActual('react').useEffect(() => onViewChange(frame))
    return null
  }
}))

const button = (name) => screen.findByRole('button', { name })
const found = (items, correctedTo = null) => ({
  items,
  nextCursor: null,
  correctedTo,
  byAddress: false
})
const lastSearch = () => server.callsTo(searchProperties).at(-1)

beforeEach(async () => {
  server.on(searchProperties, found([listingWith()]))
  server.on(listPlaces, { items: [], nextCursor: null })
  await renderScreen(<ExploreScreen />)
})

test('a card says all that the listing offers, and opens it', async () => {
  await userEvent.press(
    await button(
      'Sunny 2 BHK, Flat · 2 bedrooms, Baner, Pune, ₹1,50,000/month, Available now, Verified'
    )
  )
  expect(openedLinks()).toEqual(['/properties/listing-1'])
})

const readDetail = () =>
  act(() =>
    store.dispatch(
      propertiesApi.endpoints.property.initiate(
        { id: 'listing-1' },
        { subscribe: false, forceRefetch: true }
      )
    )
  )

test('a detail corrects its card, with no new search', async () => {
  await button(/₹1,50,000\/month/)
  server.on(
    getProperty,
    listingWith({ type: 'mansion', rentMonthly: 34_000_000, nightlyRate: 2_500_000 })
  )
  await readDetail()
  expect(await button(/₹3,40,000\/month, or ₹25,000\/night/)).toHaveTextContent(/or ₹25,000\/night/)
  expect(server.callsTo(searchProperties)).toHaveLength(1)
})

test.each([
  ['is gone', refusal(404, 'Not found')],
  ['has become a draft', listingWith({ status: 'draft' })]
])('a card goes when its detail %s', async (_, answer) => {
  await button(/^Sunny 2 BHK/)
  server.on(getProperty, answer)
  await readDetail()
  expect(await screen.findByText('No properties match — widen filters')).toBeOnTheScreen()
})

test('a card goes when its detail is over the budget', async () => {
  await userEvent.press(await button('Filters'))
  fireEvent.changeText(await screen.findByLabelText('Maximum'), '1,50,000')
  await userEvent.press(await button('Show homes'))
  await waitFor(() => expect(lastSearch().maxRent).toBe('15000000'))
  await button(/^Sunny 2 BHK/)
  server.on(getProperty, listingWith({ rentMonthly: 15_000_100 }))
  await readDetail()
  expect(await button('Clear filters')).toBeOnTheScreen()
})

test('coming back from another app reads the list again', async () => {
  await button(/^Sunny 2 BHK/)
  server.on(searchProperties, found([listingWith({ title: 'Repainted' })]))
  const [, onChange] = AppState.addEventListener.mock.lastCall
  await act(async () => onChange('active'))
  expect(await button(/^Repainted/)).toBeOnTheScreen()
})

test('an empty search points at its place, unless a filter may be the cause', async () => {
  server.on(searchProperties, found([], 'Powai, Mumbai'))
  fireEvent.changeText(screen.getByRole('searchbox'), 'PG in Powai')
  await screen.findByText(/Nothing is listed in “Powai, Mumbai”/)
  await userEvent.press(screen.getByRole('checkbox', { name: 'PG' }))
  await button('Clear filters')
  expect(screen.queryByText(/Nothing is listed/)).toBeNull()
})

test('typing searches once, when it pauses', async () => {
  for (const text of ['P', 'Pu', 'Pun', 'Pune'])
    fireEvent.changeText(screen.getByRole('searchbox'), text)
  await screen.findByText('Homes in Pune')
  expect(server.callsTo(searchProperties).map(({ q }) => q)).toEqual([undefined, 'Pune'])
})

test('the sheet refuses a budget that is upside down, then sends every filter', async () => {
  await userEvent.press(await button('Filters'))
  fireEvent.changeText(await screen.findByLabelText('Minimum'), '20,000')
  fireEvent.changeText(screen.getByLabelText('Maximum'), '₹ 10000')
  await userEvent.press(await button('Show homes'))
  expect(screen.getByText('The maximum rent is below the minimum')).toBeOnTheScreen()

  fireEvent(screen.getByLabelText('Rent from'), 'valueChange', 2)
  fireEvent(screen.getByLabelText('Verified only'), 'valueChange', true)
  await userEvent.press(screen.getByRole('checkbox', { name: 'Wi-Fi' }))
  await userEvent.press(screen.getByRole('checkbox', { name: 'AC' }))
  await userEvent.press(await button('Show homes'))
  await userEvent.press(await button('Newest first'))

  await waitFor(() =>
    expect(lastSearch()).toEqual({
      minRent: '500000',
      maxRent: '1000000',
      verified: 'true',
      amenities: 'AC,Wi-Fi',
      sort: 'cheapest'
    })
  )
})

test('with location denied, the search stays with typed places', async () => {
  askPerson.mockReturnValue(false)
  await userEvent.press(screen.getByRole('checkbox', { name: 'Near me' }))
  await screen.findByText(/Type a city, area or PIN code instead/)
  expect(screen.getByRole('checkbox', { name: 'Near me' })).not.toBeChecked()
  expect(server.callsTo(searchProperties)).toEqual([{ sort: 'newest' }])
})

test('the map asks for what is in view, and says when there is more', async () => {
  server.on(mapProperties, { items: [listingWith()], hasMore: true })
  await button(/^Sunny 2 BHK/)
  await userEvent.press(await button('Map'))
  await screen.findByText('Showing 500 homes. Zoom in to see the rest.')
  expect(server.callsTo(mapProperties)).toEqual([{ bounds: '18.56100,73.78100,18.56100,73.78100' }])
})
