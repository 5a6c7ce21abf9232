import { act } from '@testing-library/react-native'

import { getBooking } from '@/contract/bookings'
import { endOfStay } from '@/contract/bookings/stays'
import { everythingChanged } from '@/lib/api/base'
import { store } from '@/lib/store'

import { server } from './server'

/** The booking changes on the server, and the app is told. */
export function becomes(booking) {
  server.on(getBooking, booking)
  return act(async () => void store.dispatch(everythingChanged()))
}

export const place = {
  id: 'flat-1',
  title: 'Sunny 2 BHK',
  type: 'flat',
  address: '12, 5th Cross',
  area: 'Koramangala',
  city: 'Bengaluru',
  cover: null
}

/** Free from today on, at ₹15,000 a month. */
export const optionsWith = (fields = {}) => ({
  property: place,
  today: '2027-01-06',
  rates: [{ unit: 'month', rent: 1_500_000 }],
  free: [{ from: '2027-01-06', to: null }],
  own: [],
  nextHoldAt: null,
  ...fields
})

/** Answers a request for a quote. */
export const quoting =
  (rent, refundTerms = 'full') =>
  ({ startDate, unit, quantity }) => {
    const deposit = 3_000_000
    return {
      startDate,
      endDate: endOfStay(startDate, unit, Number(quantity)),
      unit,
      quantity: Number(quantity),
      rent,
      deposit,
      total: rent * quantity + deposit,
      refundTerms
    }
  }

export const paymentWith = (fields = {}) => ({
  id: 'payment-1',
  bookingId: 'booking-1',
  amount: 4_500_000,
  convenienceFee: 0,
  awaitsBank: false,
  refundReference: null,
  currency: 'INR',
  providerOrderId: 'order_1',
  providerPaymentId: 'pay_1',
  status: 'paid',
  failureReason: null,
  isIncome: true,
  paidAt: '2027-01-06T04:31:00.000Z',
  refundStatus: null,
  refundReason: null,
  refundedAt: null,
  ...fields
})

/** Confirmed and paid, unless `fields` say otherwise. */
export const bookingWith = (fields = {}) => ({
  id: 'booking-1',
  propertyId: place.id,
  tenantId: 'tenant-1',
  startDate: '2027-02-01',
  endDate: '2027-02-28',
  unit: 'month',
  quantity: 1,
  rent: 1_500_000,
  deposit: 3_000_000,
  total: 4_500_000,
  status: 'confirmed',
  source: 'app',
  room: null,
  holdExpiresAt: null,
  releasedAt: null,
  readAt: '2027-01-06T04:35:00.000Z',
  createdAt: '2027-01-06T04:30:00.000Z',
  property: place,
  tenant: { id: 'tenant-1', name: 'Asha Tenant', phone: '+919876543210', email: null },
  owner: { id: 'owner-1', name: 'Omkar Owner', phone: '+919876500000' },
  paymentStatus: 'paid',
  payments: [paymentWith()],
  ...fields
})

/** Unpaid, with ten minutes of its hold left by the server's clock. */
export const heldBooking = (fields = {}) =>
  bookingWith({
    status: 'pending_payment',
    holdExpiresAt: '2027-01-06T04:45:00.000Z',
    paymentStatus: null,
    payments: [],
    ...fields
  })
