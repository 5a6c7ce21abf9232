import * as bookings from '@/contract/bookings'
import { getIncome, getOccupancy, listIncomeEntries } from '@/contract/bookings/income'
import { payForBooking } from '@/contract/bookings/payments'

import { api, list, read, write } from './base'

export const bookingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    bookingOptions: read(build, bookings.getBookingOptions, 'property', 'booking'),
    quote: read(build, bookings.getQuote, 'property'),
    bookings: list(build, bookings.listBookings, 'booking'),
    booking: read(build, bookings.getBooking, 'booking'),
    createBooking: write(build, bookings.createBooking, 'booking', 'property'),
    cancelBooking: write(build, bookings.cancelBooking, 'booking', 'property'),
    releaseHold: write(build, bookings.releaseBookingHold, 'booking', 'property'),
    payForBooking: write(build, payForBooking, 'booking'),
    abandonPayment: write(build, bookings.abandonPayment, 'booking'),
    income: read(build, getIncome, 'booking'),
    incomeEntries: list(build, listIncomeEntries, 'booking'),
    occupancy: read(build, getOccupancy, 'booking', 'property')
  })
})

export const {
  useBookingOptionsQuery,
  useQuoteQuery,
  useBookingsInfiniteQuery,
  useBookingQuery,
  useCreateBookingMutation,
  useCancelBookingMutation,
  useReleaseHoldMutation,
  usePayForBookingMutation,
  useAbandonPaymentMutation,
  useIncomeQuery,
  useIncomeEntriesInfiniteQuery,
  useOccupancyQuery
} = bookingsApi
