import { z } from 'zod'

import { endpoint, type Received } from '../endpoint'
import { count, day, id, idParams } from '../fields'
import { pageOf, pageQuery } from '../paging'
import { payment, paymentStatuses } from './payments'
import { bookingPeriods, bookingSources, bookingStatuses, refundTermsNames } from './rules'
import { MAX_QUANTITY, stayUnits } from './stays'

const contact = z.object({ id: z.string(), name: z.string(), phone: z.string().nullable() })

const pricedStay = z.object({
  startDate: z.string(),
  endDate: z.string(),
  unit: z.enum(stayUnits),
  quantity: z.number(),
  /** For one month or one night. */
  rent: z.number(),
  deposit: z.number(),
  total: z.number()
})
export type PricedStay = Received<typeof pricedStay>

const bookedProperty = z.object({
  id: z.string(),
  title: z.string(),
  type: z.string(),
  address: z.string(),
  area: z.string().nullable(),
  city: z.string(),
  cover: z.object({ id: z.string(), url: z.string(), thumbUrl: z.string() }).nullable()
})
export type BookedProperty = Received<typeof bookedProperty>

export const booking = pricedStay.extend({
  id: z.string(),
  propertyId: z.string(),
  tenantId: z.string(),
  /** Null for a resident whose stay has no last day. */
  endDate: z.string().nullable(),
  status: z.enum(bookingStatuses),
  source: z.enum(bookingSources),
  room: z.string().nullable(),
  /** Set only while the dates are held unpaid. */
  holdExpiresAt: z.date().nullable(),
  /** Set when the owner ended the hold early. */
  releasedAt: z.date().nullable(),
  /** By the server's clock, so that a phone whose clock is wrong still counts down rightly. */
  readAt: z.date(),
  createdAt: z.date(),
  /** With the title and address that the booking was made under. */
  property: bookedProperty,
  tenant: contact.extend({ email: z.string().nullable() }),
  /** The phone is given only for a confirmed or active booking. */
  owner: contact,
  /** Of the payment that confirmed the booking, or else of the latest attempt. */
  paymentStatus: z.enum(paymentStatuses).nullable(),
  /** One for each order, and one for any second capture on it. Oldest first. */
  payments: z.array(payment)
})
export type Booking = Received<typeof booking>

export const stayRequest = z
  .object({
    startDate: day,
    unit: z.enum(stayUnits, 'Book by month or by night'),
    quantity: count('Give the length as a whole number')
  })
  .check(({ value: { unit, quantity }, issues }) => {
    const most = MAX_QUANTITY[unit]
    if (quantity >= 1 && quantity <= most) return
    const message = `Book from 1 to ${most} ${unit}s`
    issues.push({ code: 'custom', input: quantity, path: ['quantity'], message })
  })
export type StayRequest = z.output<typeof stayRequest>

const rate = z.object({ unit: z.enum(stayUnits), rent: z.number() })

export const getBookingOptions = endpoint({
  method: 'GET',
  path: '/properties/:id/booking-options',
  summary: 'Read a listing’s rates, and every run of days on which a bed is free',
  access: ['tenant'],
  params: idParams,
  response: z.object({
    property: bookedProperty,
    today: z.string(),
    rates: z.tuple([rate], rate),
    free: z.array(z.object({ from: z.string(), to: z.string().nullable() })),
    /** The caller's own live bookings here. `free` counts the dates of their unpaid hold as free. */
    own: z.array(
      z.object({
        id: z.string(),
        startDate: z.string(),
        endDate: z.string().nullable(),
        isPaid: z.boolean()
      })
    ),
    /** Set while the caller cannot hold this listing again. */
    nextHoldAt: z.date().nullable()
  })
})
export type BookingOptions = Received<typeof getBookingOptions.response>

const quote = pricedStay.extend({ refundTerms: z.enum(refundTermsNames) })
export type Quote = Received<typeof quote>

export const getQuote = endpoint({
  method: 'GET',
  path: '/properties/:id/quote',
  summary: 'Price a stay without holding it',
  access: ['tenant'],
  params: idParams,
  query: stayRequest,
  response: quote
})

const shownAmount = z.int('Give the amount in paise').nonnegative('Give the amount in paise')

const bookingRequest = stayRequest.safeExtend({
  propertyId: id,
  /** What the tenant was shown. Each one that is given must still hold. */
  expectedTotal: shownAmount.optional(),
  expectedDeposit: shownAmount.optional(),
  expectedRefundTerms: z.enum(refundTermsNames).optional(),
  /** With false, a PG tenant who already has a bed on these dates gets `already_booked`. */
  allowSecondBed: z.boolean().default(true)
})
export type BookingRequest = z.output<typeof bookingRequest>

export const createBooking = endpoint({
  method: 'POST',
  path: '/bookings',
  summary: 'Hold dates for 15 minutes, at the price that the server works out',
  access: ['tenant'],
  creates: true,
  body: bookingRequest,
  response: booking
})

export const listBookings = endpoint({
  method: 'GET',
  path: '/bookings',
  summary: 'List your bookings, or those of your properties, by start date',
  access: ['tenant', 'owner'],
  query: pageQuery.extend({
    period: z.enum(bookingPeriods).optional(),
    status: z.enum(bookingStatuses).optional(),
    propertyId: id.optional()
  }),
  response: pageOf(booking).extend({
    /** The length of the whole list. On the first page of one property's active or upcoming ones. */
    count: z.number().optional()
  })
})
export type BookingsQuery = z.output<typeof listBookings.query>

export const getBooking = endpoint({
  method: 'GET',
  path: '/bookings/:id',
  summary: 'Read a booking with its payments and refunds',
  access: ['tenant', 'owner', 'staff'],
  params: idParams,
  response: booking
})

export const cancelBooking = endpoint({
  method: 'POST',
  path: '/bookings/:id/cancel',
  summary: 'Cancel a booking before it starts, and refund what was paid',
  access: ['tenant'],
  params: idParams,
  response: booking
})

export const releaseBookingHold = endpoint({
  method: 'POST',
  path: '/bookings/:id/release',
  summary: 'Free the dates of an unpaid hold on your listing',
  access: ['owner'],
  params: idParams,
  response: booking
})

export const abandonPayment = endpoint({
  method: 'POST',
  path: '/bookings/:id/pay/cancel',
  summary: 'Say that the payment sheet was closed. The dates stay held until the hold ends',
  access: ['tenant'],
  repeatable: true,
  params: idParams,
  response: booking
})
