import { screen, userEvent } from '@testing-library/react-native'

import { createBooking, getBookingOptions, getQuote } from '@/contract/bookings'
import { openedLinks, refusal, renderScreen, server, setNetwork } from '@/lib/testing'
import { heldBooking, optionsWith, place, quoting } from '@/lib/testing/bookings'

import BookScreen from './BookScreen'

const OPTIONS = optionsWith({ today: '2027-06-01', free: [{ from: '2027-06-20', to: null }] })

const button = (name) => screen.findByRole('button', { name })

async function open(options = OPTIONS, params = {}) {
  server.on(getBookingOptions, options)
  // Not the listed rent, so that a price worked out on the phone would show.
  server.on(getQuote, quoting(4_000_000))
  await renderScreen(<BookScreen />, { params: { id: place.id, ...params } })
}

it('starts on the first free day, shows the server’s price, and sends what it showed', async () => {
  server.on(createBooking, heldBooking())
  await open()
  await button('Pay ₹70,000')
  expect(screen.queryByText(/UPI usually allows/)).toBeNull()
  await userEvent.press(await button('Increase Months'))
  await screen.findByText(
    'UPI usually allows up to ₹1,00,000 in one payment. Pay by card or netbanking.'
  )

  await setNetwork(false)
  expect(await button('Pay ₹1,10,000')).toBeDisabled()
  await setNetwork(true)
  await userEvent.press(await button('Pay ₹1,10,000'))
  expect(server.callsTo(createBooking)).toEqual([
    {
      propertyId: place.id,
      startDate: '2027-06-20',
      unit: 'month',
      quantity: 2,
      expectedTotal: 11_000_000,
      expectedDeposit: 3_000_000,
      expectedRefundTerms: 'full',
      allowSecondBed: false
    }
  ])
  expect(openedLinks()).toEqual(['/bookings/booking-1/pay'])
})

it('says that taken dates are unavailable, and offers the next free day', async () => {
  await open()
  await userEvent.press(await screen.findByRole('radio', { name: 'Tuesday 15 June 2027, taken' }))
  expect(screen.getByText('These dates are unavailable')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull()
  await userEvent.press(await button('Start on 20 Jun 2027'))
  expect(await button('Pay ₹70,000')).toBeEnabled()
})

it('starts tomorrow, which can still be cancelled, and says how far a gap reaches', async () => {
  await open({
    ...OPTIONS,
    free: [
      { from: '2027-06-01', to: '2027-07-10' },
      { from: '2027-09-01', to: null }
    ]
  })
  await screen.findByText(/Cancel before 2 Jun 2027 for a full refund/)
  await userEvent.press(await button('Increase Months'))
  expect(screen.getByText('From 2 Jun 2027, it is free only until 10 Jul 2027.')).toBeOnTheScreen()
  await button('Start on 1 Sep 2027')
})

it('books a mansion by the night, until the morning after the last', async () => {
  await open({ ...OPTIONS, rates: [{ unit: 'night', rent: 4_000_000 }, ...OPTIONS.rates] })
  await userEvent.press(await button('Increase Nights'))
  await screen.findByText('₹40,000 × 2 nights')
  expect(screen.getByText('20 Jun – 22 Jun 2027')).toBeOnTheScreen()
  await userEvent.press(screen.getByText('By the month'))
  await screen.findByText('₹40,000 × 1 month')
})

it('says so when the listing takes no bookings', async () => {
  await open(refusal(409, 'This listing is unavailable'))
  expect(await screen.findByText('This listing is unavailable')).toBeOnTheScreen()
})

it('shows the new terms first when midnight has made tomorrow today', async () => {
  await open()
  await screen.findByText(
    '₹70,000 includes a ₹30,000 deposit. Cancel before 20 Jun 2027 for a full refund.'
  )
  server.on(getQuote, quoting(4_000_000, 'none'))
  server.on(createBooking, refusal(409, 'Changed', undefined, { code: 'terms_changed' }))
  await userEvent.press(await button('Pay ₹70,000'))
  await screen.findByText('The refund terms have changed')
  expect(screen.getByText(/cannot be cancelled or refunded/)).toBeOnTheScreen()
  expect(openedLinks()).toEqual([])
})

it('starts from the stay in its link, and knows the tenant’s own dates from someone else’s', async () => {
  const own = [{ id: 'booking-1', startDate: '2027-06-01', endDate: '2027-06-19', isPaid: true }]
  await open({ ...OPTIONS, own }, { startDate: '2027-06-10', unit: 'month', quantity: '3' })
  await screen.findByText('You already have a booking here')
  expect(screen.queryByText(/already taken/)).toBeNull()
  await userEvent.press(await button('Start on 20 Jun 2027'))
  await screen.findByText('₹40,000 × 3 months')
})
