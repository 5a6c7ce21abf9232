import { screen, userEvent, waitFor } from '@testing-library/react-native'
import { File, Paths } from 'expo-file-system'
import * as Print from 'expo-print'
import * as Sharing from 'expo-sharing'

import { cancelBooking, getBooking, getBookingOptions } from '@/contract/bookings'
import { renderScreen, server } from '@/lib/testing'
import {
  becomes,
  bookingWith,
  heldBooking,
  optionsWith,
  paymentWith,
  place
} from '@/lib/testing/bookings'

import BookingScreen from './BookingScreen'

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }))
const offers = (name) => screen.queryByRole('button', { name }) !== null

async function open(booking, as = 'tenant') {
  server.on(getBooking, booking)
  server.on(getBookingOptions, optionsWith())
  await renderScreen(<BookingScreen />, { as, params: { id: booking.id } })
  await screen.findByText('Move-in')
}

it('cancels after asking, and follows the refund', async () => {
  const cancelled = (refund) =>
    bookingWith({
      status: 'cancelled',
      payments: [paymentWith({ refundReason: 'cancelled', ...refund })]
    })
  await open(bookingWith())
  server.on(cancelBooking, () => {
    const booking = cancelled({ refundStatus: 'requested' })
    server.on(getBooking, booking)
    return booking
  })
  await press('Cancel booking')
  await screen.findByText(/You get all of ₹45,000 back/)
  await press('Yes, cancel')
  await screen.findByText('Refund of ₹45,000 requested')
  expect(offers('Cancel booking')).toBe(false)

  await becomes(cancelled({ refundStatus: 'processed', refundedAt: '2027-01-06T19:00:00Z' }))
  await screen.findByText('Refund of ₹45,000 made on 7 Jan 2027')
})

it('says what happens to a refund that is too old for Razorpay', async () => {
  const old = (refund = {}) => [paymentWith({ paidAt: '2026-06-01T04:30:00Z', ...refund })]
  await open(bookingWith({ payments: old() }))
  await press('Cancel booking')
  await screen.findByText(/You paid over 6 months ago/)
  await press('Keep it')

  await becomes(bookingWith({ status: 'cancelled', payments: old({ refundStatus: 'failed' }) }))
  await screen.findByText(/pay it another way/)
  const settled = {
    refundStatus: 'processed',
    refundedAt: '2027-01-06T05:00:00Z',
    refundReference: 'N123'
  }
  await becomes(bookingWith({ status: 'cancelled', payments: old(settled) }))
  await screen.findByText('It was paid directly, outside Razorpay. Reference: N123')
})

it('says beside Pay that a hold made before midnight can no longer be refunded', async () => {
  await open(
    heldBooking({
      startDate: '2027-01-07',
      createdAt: '2027-01-06T18:25:00Z',
      readAt: '2027-01-06T18:31:00Z',
      holdExpiresAt: '2027-01-06T18:40:00Z'
    })
  )
  expect(screen.getByText('The refund terms have changed')).toBeOnTheScreen()
  expect(screen.getByText(/cannot be cancelled or refunded/)).toBeOnTheScreen()
})

it('shares a PDF receipt in which a title stays text', async () => {
  const printed = new File(Paths.cache, 'printed.pdf')
  printed.create({ overwrite: true })
  Print.printToFileAsync.mockResolvedValue({ uri: printed.uri })
  await open(
    bookingWith({
      property: { ...place, title: '<img src=x> & co' },
      payments: [paymentWith({ convenienceFee: 106_200 })]
    })
  )
  await press('Share receipt')

  await waitFor(() =>
    expect(Sharing.shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/receipt-BOOKING-\.pdf$/),
      expect.objectContaining({ mimeType: 'application/pdf' })
    )
  )
  const [[{ html }]] = Print.printToFileAsync.mock.calls
  for (const text of [
    '&lt;img src=x&gt; &amp; co',
    'convenience fee</th><td>₹1,062',
    'Total paid ₹46,062',
    '6 Jan 2027, 10:01 am IST',
    'pay_1'
  ]) {
    expect(html).toContain(text)
  }
})

it.each([
  [
    'a stay that has begun',
    'tenant',
    { status: 'active', startDate: '2027-01-06' },
    ['Share receipt']
  ],
  ['a lapsed hold', 'tenant', { status: 'failed', payments: [] }, ['Book again']],
  ['a paid booking', 'owner', {}, ['Share receipt', 'Call Asha Tenant']],
  ['a resident’s stay', 'tenant', { source: 'resident', payments: [] }, []],
  [
    'a resident’s stay',
    'owner',
    { source: 'resident', payments: [] },
    ['Call Asha Tenant', 'End stay']
  ]
])('on %s, offers the %s only what they may do', async (_name, role, fields, expected) => {
  await open(bookingWith(fields), role)
  const actions = ['Cancel booking', 'Share receipt', 'Book again', 'Call Asha Tenant', 'End stay']
  await waitFor(() => expect(actions.filter(offers)).toEqual(expected))
})
