import { act, screen, userEvent } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { abandonPayment, createBooking, getBooking } from '@/contract/bookings'
import { CHECKOUT_FINISHED, payForBooking } from '@/contract/bookings/payments'
import { openedLinks, refusal, renderScreen, server } from '@/lib/testing'
import { becomes, bookingWith, heldBooking, paymentWith } from '@/lib/testing/bookings'
import { toast } from '@/lib/toast'

import PaymentScreen from './PaymentScreen'

const CHECKOUT_PATH = '/payments/payment-1/checkout?signature=abc'
const ORDER = { providerOrderId: 'order_1', checkoutUrl: `http://inside:3000${CHECKOUT_PATH}` }
const failed = heldBooking({
  status: 'failed',
  payments: [
    paymentWith({
      status: 'failed',
      paidAt: null,
      isIncome: false,
      failureReason: 'The payment was cancelled.'
    })
  ]
})

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }))
const webView = async () => (await screen.findByTestId('checkout')).props
async function post(data) {
  const { onMessage } = await webView()
  await act(async () => void onMessage({ nativeEvent: { data } }))
}

async function open(booking = heldBooking(), order = ORDER) {
  server.on(getBooking, booking)
  server.on(payForBooking, order)
  await renderScreen(<PaymentScreen />, { params: { id: 'booking-1' } })
}

it('opens the checkout in a WebView, and confirms only on the server’s word', async () => {
  await open()
  const { uri } = (await webView()).source
  expect([uri.endsWith(CHECKOUT_PATH), uri.includes('inside')]).toEqual([true, false])
  expect(screen.getAllByText(/^Dates held for (10:00|9:\d\d)$/)).not.toEqual([])

  await post('something from the bank’s page')
  await post(CHECKOUT_FINISHED)
  await screen.findByText('Waiting for your bank')
  expect(screen.queryByTestId('checkout')).toBeNull()

  await becomes(bookingWith())
  await screen.findByText('Booking confirmed')
  expect(server.callsTo(payForBooking)).toHaveLength(1)
})

it('keeps web pages in the sheet, and hands UPI links to the phone', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  await open()
  const { onShouldStartLoadWithRequest } = await webView()
  const loads = (url) => onShouldStartLoadWithRequest({ url })

  expect(['https://bank.example/otp', 'about:blank'].map(loads)).toEqual([true, true])
  const intent = 'intent://pay?pa=a@b#Intent;package=com.phonepe.app;scheme=upi;end'
  expect(['tez://upi/pay?am=1', intent, 'file:///data/x'].map(loads)).toEqual([false, false, false])
  expect(openURL.mock.calls).toEqual([['tez://upi/pay?am=1'], ['upi://pay?pa=a@b']])

  const told = jest.spyOn(toast, 'error').mockImplementation(() => {})
  openURL.mockRejectedValue(new Error('No app'))
  await act(async () => void loads('phonepe://pay'))
  expect(told).toHaveBeenCalledWith('That app is not on this phone', expect.anything())
})

it('closes the sheet by itself when a UPI app has paid and the page never returns, socket or not', async () => {
  await open()
  await webView()
  server.on(getBooking, bookingWith())
  await screen.findByText('Booking confirmed')
  expect(screen.queryByTestId('checkout')).toBeNull()
})

it('shows a closed sheet as failed, and Retry pays for the same hold', async () => {
  await open()
  server.on(abandonPayment, () => (server.on(getBooking, failed), failed))
  await press('Close')
  await screen.findByText(/The payment was cancelled/)
  await press('Retry')
  await webView()
  expect(server.callsTo(payForBooking)).toEqual([{ id: 'booking-1' }, { id: 'booking-1' }])
})

it('says why a payment could not start, with Retry', async () => {
  await open(heldBooking(), refusal(503, 'Razorpay is not answering.'))
  await screen.findByText('Razorpay is not answering.')
  server.on(payForBooking, ORDER)
  await press('Retry')
  expect((await webView()).source.uri).toContain(CHECKOUT_PATH)
})

it('books afresh once the hold has ended, or says that the dates are gone', async () => {
  await open({ ...failed, holdExpiresAt: null })
  server.on(createBooking, refusal(409, 'These dates are unavailable'))
  await press('Retry')
  await screen.findByText('These dates are unavailable')

  server.on(createBooking, heldBooking({ id: 'booking-2' }))
  await press('Retry')
  await screen.findByText('The hold has ended')
  expect(server.callsTo(createBooking)[1]).toEqual({
    propertyId: 'flat-1',
    startDate: '2027-02-01',
    unit: 'month',
    quantity: 1
  })
  expect([openedLinks(), server.callsTo(payForBooking)]).toEqual([['/bookings/booking-2/pay'], []])
})
