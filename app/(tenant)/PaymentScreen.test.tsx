import { act, screen, userEvent, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'

import {
  abandonPayment,
  createBooking,
  getBooking,
  getBookingOptions,
  getQuote
} from '@/contract/bookings'
import { CHECKOUT_FINISHED, payForBooking } from '@/contract/bookings/payments'
import { openedLinks, refusal, renderScreen, server, setNetwork } from '@/lib/testing'
import {
  becomes,
  bookingWith,
  heldBooking,
  optionsWith,
  paymentWith,
  quoting
} from '@/lib/testing/bookings'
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

const atBank = heldBooking({
  payments: [paymentWith({ status: 'created', paidAt: null, isIncome: false, awaitsBank: true })]
})

const offersRetry = () => screen.queryByRole('button', { name: 'Retry' }) !== null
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

  await becomes(atBank)
  await post('something from the bank’s page')
  await post(CHECKOUT_FINISHED)
  await screen.findByText('Waiting for your bank')
  expect(offersRetry()).toBe(false)
  expect(screen.queryByTestId('checkout')).toBeNull()

  await becomes(bookingWith())
  await screen.findByText('Booking confirmed')
  expect(server.callsTo(payForBooking)).toHaveLength(1)
})

describe('a link on the payment page', () => {
  const intent = (app) => `intent://pay?pa=a@b#Intent;package=${app};scheme=upi;end`
  const openURL = jest.spyOn(Linking, 'openURL')
  const tried = () => openURL.mock.calls.flat()
  const loads = async (url) => (await webView()).onShouldStartLoadWithRequest({ url })
  beforeEach(async () => {
    openURL.mockReset().mockResolvedValue(true)
    await open()
  })

  it.each([
    ['tez://upi/pay?am=1', 'tez://upi/pay?am=1'],
    [intent('com.phonepe.app'), 'phonepe://pay?pa=a@b'],
    [intent('com.google.android.apps.nbu.paisa.user'), 'tez://upi/pay?pa=a@b'],
    ['intent://pay?pa=a@b#Intent;scheme=upi;package=net.one97.paytm;end', 'paytmmp://pay?pa=a@b'],
    [intent('in.example.bank'), 'upi://pay?pa=a@b']
  ])('hands %s to the phone as %s', async (url, link) => {
    expect(await loads(url)).toBe(false)
    await waitFor(() => expect(tried()).toEqual([link]))
  })

  it('stays in the sheet if it is a page, and opens none of the phone’s files', async () => {
    for (const url of ['https://bank.example/otp', 'about:blank'])
      expect(await loads(url)).toBe(true)
    for (const url of ['file:///data/x', 'intent:///data/x#Intent;scheme=file;end', 'upi://pay'])
      expect(await loads(url)).toBe(false)
    await waitFor(() => expect(tried()).toEqual(['upi://pay']))
  })

  it('tries any UPI app when the one it names is missing, and then says so', async () => {
    const told = jest.spyOn(toast, 'error').mockImplementation(() => {})
    openURL.mockRejectedValue(new Error('No app'))
    await loads(intent('com.phonepe.app'))
    await waitFor(() =>
      expect(told.mock.calls).toEqual([['That app is not on this phone', expect.anything()]])
    )
    expect(tried()).toEqual(['phonepe://pay?pa=a@b', 'upi://pay?pa=a@b'])
  })
})

it.each([
  ['Android loads a UPI link itself', 'onError', { url: 'upi://pay?pa=a@b', code: -10 }],
  ['the page fails after a UPI app opened', 'onError', { url: 'https://api.example', code: -2 }],
  ['Android ends the page', 'onRenderProcessGone', { didCrash: false }],
  ['iOS ends the page', 'onContentProcessDidTerminate', {}]
])('waits for the payment when %s', async (_case, event, nativeEvent) => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  const interrupt = async () => {
    const page = await webView()
    page.onShouldStartLoadWithRequest({ url: 'upi://pay?pa=a@b' })
    await act(async () => page[event]({ nativeEvent }))
    await screen.findByText('Waiting for your payment')
    expect(screen.queryByTestId('checkout')).toBeNull()
  }
  await open()
  await interrupt()
  await press('Open the payment page')
  await interrupt()

  await becomes(bookingWith())
  await screen.findByText('Booking confirmed')
  expect(screen.queryByText('Waiting for your payment')).toBeNull()
  expect(server.callsTo(payForBooking)).toHaveLength(1)
})

it('offers Retry when the page fails before any app has opened', async () => {
  await open()
  const { onError } = await webView()
  await act(async () => onError({ nativeEvent: { url: '', code: -2 } }))
  await screen.findByText('The payment page did not load')
  await press('Retry')
  expect((await webView()).source.uri).toContain(CHECKOUT_PATH)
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

it('blames no bank for a sheet closed offline, and tells the server on reconnecting', async () => {
  // Offline, the hold is counted by the phone's clock.
  await open(heldBooking({ readAt: new Date(), holdExpiresAt: new Date(Date.now() + 600_000) }))
  await webView()
  for (const call of [abandonPayment, getBooking])
    server.on(call, () => Promise.reject(new Error('Offline')))
  await setNetwork(false)
  await press('Close')
  await screen.findByText('We could not check your payment')
  server.on(abandonPayment, () => (server.on(getBooking, failed), failed))
  await setNetwork(true)
  await screen.findByText(/The payment was cancelled/)
})

it('offers no Retry of a payment that would be refused again', async () => {
  await open(
    heldBooking(),
    refusal(409, 'Too many payments failed.', undefined, { code: 'too_many_attempts' })
  )
  await screen.findByRole('button', { name: 'Choose other dates' })
  expect(offersRetry()).toBe(false)
})

describe('once the hold has ended', () => {
  const lapsed = { ...failed, holdExpiresAt: null }

  it('books afresh, and shows a changed price first', async () => {
    server.on(getBookingOptions, optionsWith())
    server.on(getQuote, quoting(1_500_000))
    await open(lapsed)
    await screen.findByText(/₹45,000 includes a ₹30,000 deposit/)
    server.on(getQuote, quoting(2_000_000))
    server.on(createBooking, refusal(409, 'Changed', undefined, { code: 'price_changed' }))
    await press('Retry')
    await screen.findByText('The total was ₹45,000, and is now ₹50,000.')

    server.on(createBooking, heldBooking({ id: 'booking-2' }))
    await press('Pay ₹50,000')
    const stay = { propertyId: 'flat-1', startDate: '2027-02-01', unit: 'month', quantity: 1 }
    expect(server.callsTo(createBooking)).toMatchObject([
      { ...stay, expectedTotal: 4_500_000 },
      { ...stay, expectedTotal: 5_000_000 }
    ])
    expect([openedLinks(), server.callsTo(payForBooking)]).toEqual([
      ['/bookings/booking-2/pay'],
      []
    ])
  })

  const own = [{ id: 'booking-2', startDate: '2027-02-01', endDate: '2027-02-28', isPaid: true }]
  const free = [{ from: '2027-03-01', to: null }]
  it.each([
    ['The first day of this stay has passed.', optionsWith({ today: '2027-02-02' })],
    ['Someone else has taken these dates.', optionsWith({ free })],
    ['You already have a booking here', optionsWith({ free, own })],
    ['This listing is not taking bookings now.', refusal(409, 'Unavailable')],
    ['This listing is not taking bookings now.', refusal(404, 'Not found')]
  ])('offers no Retry, and says “%s”', async (reason, options) => {
    server.on(getBookingOptions, options)
    server.on(getQuote, quoting(1_500_000))
    await open(lapsed)
    await screen.findByText(reason)
    expect([offersRetry(), server.callsTo(getQuote)]).toEqual([false, []])
  })
})
