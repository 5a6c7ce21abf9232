import {
  cancelBooking,
  createBooking,
  getBooking,
  getBookingOptions,
  getQuote,
  listBookings
} from '@/contract/bookings'
import { getOccupancy } from '@/contract/bookings/income'

import { on } from '../../hooks'
import { route, transactionRoute, type Domain } from '../../http/route'
import { accountErased } from '../people'
import { beforeListingDelete, beforeListingEdit } from '../properties'
import { storeDueStatuses } from './calendar'
import { eraseBookings } from './erase'
import { requireBookingsFit, requireNoLiveBookings } from './listing-guards'
import { occupancyOf } from './occupancy'
import { pageOfBookings, readBooking } from './queries'
import { bookingOptions, quote } from './quotes'
import { cancel, holdDates } from './service'

export const bookings: Domain = {
  routes: [
    route(getBookingOptions, (ctx, { actor, params }) => bookingOptions(ctx, actor.id, params.id)),
    route(getQuote, (ctx, { actor, params, query }) => quote(ctx, actor.id, params.id, query)),

    route(createBooking, async (ctx, { actor, body }) => {
      const { id } = await holdDates(ctx, actor.id, body)
      return readBooking(ctx, actor, id)
    }),

    route(listBookings, (ctx, { actor, query }) => pageOfBookings(ctx, actor, query)),
    route(getBooking, (ctx, { actor, params }) => readBooking(ctx, actor, params.id)),

    transactionRoute(cancelBooking, async (ctx, { actor, params }) => {
      await cancel(ctx, actor, params.id)
      return readBooking(ctx, actor, params.id)
    }),

    route(getOccupancy, (ctx, { actor }) => occupancyOf(ctx, actor.id))
  ],
  jobs: [storeDueStatuses],
  hooks: [
    on(accountErased, eraseBookings),
    on(beforeListingEdit, requireBookingsFit),
    on(beforeListingDelete, requireNoLiveBookings)
  ]
}
