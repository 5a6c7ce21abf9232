import {
  cancelBooking,
  createBooking,
  getBooking,
  getBookingOptions,
  getQuote,
  listBookings,
  releaseBookingHold
} from '@/contract/bookings'
import { getOccupancy } from '@/contract/bookings/income'

import { route, type Domain } from '../../http/route'
import { followCalendar } from './calendar'
import { occupancyOf } from './occupancy'
import { pageOfBookings, readBooking } from './queries'
import { bookingOptions, quote } from './quotes'
import { releaseHold } from './release'
import { cancel, holdDates } from './service'

export const bookings: Domain = {
  routes: [
    route(getBookingOptions, (ctx, { user, params }) => bookingOptions(ctx, user.id, params.id)),
    route(getQuote, (ctx, { user, params, query }) => quote(ctx, user.id, params.id, query)),

    route(createBooking, async (ctx, { user, body }) => {
      const { id } = await holdDates(ctx, user.id, body)
      return readBooking(ctx, user, id)
    }),

    route(listBookings, (ctx, { user, query }) => pageOfBookings(ctx, user, query)),
    route(getBooking, (ctx, { user, params }) => readBooking(ctx, user, params.id)),

    route(cancelBooking, async (ctx, { user, params }) => {
      await cancel(ctx, user.id, params.id)
      return readBooking(ctx, user, params.id)
    }),

    route(releaseBookingHold, async (ctx, { user, params }) => {
      await releaseHold(ctx, user.id, params.id)
      return readBooking(ctx, user, params.id)
    }),

    route(getOccupancy, (ctx, { user }) => occupancyOf(ctx, user.id))
  ],
  jobs: [followCalendar]
}
