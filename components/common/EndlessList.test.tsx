import { act, screen, waitFor } from '@testing-library/react-native'

import { cancelBooking, listBookings } from '@/contract/bookings'
import { api, everythingChanged } from '@/lib/api/base'
import { bookingsApi, useBookingsInfiniteQuery } from '@/lib/api/bookings'
import { openCopies } from '@/lib/offline/copies'
import { store } from '@/lib/store'
import { renderScreen, server, setNetwork } from '@/lib/testing'
import { bookingWith } from '@/lib/testing/bookings'
import { pageWith } from '@/lib/testing/tickets'

import { EndlessList } from './EndlessList'
import { Text } from './Text'

const Bookings = () => (
  <EndlessList
    query={useBookingsInfiniteQuery({}, { refetchOnMountOrArgChange: true })}
    renderItem={({ id }) => <Text>{id}</Text>}
    empty={{ icon: 'calendar-outline', title: 'No bookings' }}
  />
)

const lost = () => Promise.reject(new TypeError())
const dispatch = (action) => act(async () => void (await store.dispatch(action)))

async function open(page, shown) {
  server.on(listBookings, page)
  await renderScreen(<Bookings />)
  await screen.findByText(shown)
}

async function restart() {
  screen.unmount()
  // The copies reach the disk a moment after they change.
  await act(() => new Promise((resolve) => setTimeout(resolve, 300)))
  await openCopies('tenant-1')
  await dispatch(api.util.resetApiState())
  await renderScreen(<Bookings />)
}

it('opens as the last run left it, until its answer comes', async () => {
  await open(pageWith(bookingWith({ id: 'old' })), 'old')
  let answer
  server.on(listBookings, () => new Promise((resolve) => (answer = resolve)))
  await restart()
  await screen.findByText('old')
  await act(async () => answer(pageWith(bookingWith({ id: 'new' }))))
  await screen.findByText('new')
})

it('says offline that it is empty, when nothing has changed since', async () => {
  await open(pageWith(), 'No bookings')
  await setNetwork(false)
  screen.unmount()
  await renderScreen(<Bookings />)
  await screen.findByText('No bookings')
  await restart()
  await screen.findByText('No bookings')
})

it('does not say so once it has changed, nor after a restart', async () => {
  await open(pageWith(), 'No bookings')
  server.on(listBookings, lost)
  server.on(cancelBooking, bookingWith({ status: 'cancelled' }))
  await dispatch(bookingsApi.endpoints.cancelBooking.initiate({ id: 'one' }))
  await screen.findByText('No connection')
  await restart()
  await screen.findByText('No connection')
})

it('does not say so while a slow answer is awaited', async () => {
  await open(pageWith(), 'No bookings')
  let answer
  server.on(listBookings, () => new Promise((resolve) => (answer = resolve)))
  await dispatch(everythingChanged())
  await waitFor(() => expect(screen.queryByText('No bookings')).toBeNull())
  await act(async () => answer(pageWith()))
  await screen.findByText('No bookings')
})

it('shows offline that it goes on beyond the rows that are kept', async () => {
  await open(
    ({ cursor }) =>
      cursor ? lost() : { items: [bookingWith({ id: 'first' })], nextCursor: 'more' },
    'first'
  )
  await setNetwork(false)
  await restart()
  await screen.findByText('first')
  expect(screen.getByRole('button', { name: 'Show more' })).toBeDisabled()
})
