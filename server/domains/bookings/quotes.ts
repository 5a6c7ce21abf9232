import { and, eq } from 'drizzle-orm'
import type { z } from 'zod'

import type { BookingRequest, getBookingOptions, Quote, StayRequest } from '@/contract/bookings'
import { priceOf, refundTermsOf } from '@/contract/bookings/rules'
import {
  bedsOf,
  freeWindows,
  lastDayOf,
  lastStartDate,
  MAX_MONTHS_AHEAD,
  stayOf,
  unitsOf,
  type StayUnit
} from '@/contract/bookings/stays'
import { formatRupees } from '@/contract/money'
import { dayOf } from '@/contract/time'

import type { Context } from '../../context'
import { hasBookingBy } from '../../db/conditions/bookings'
import { properties, type PropertyRow } from '../../db/schema/properties'
import { conflict, found, invalid, notFound } from '../../errors'
import { liveStays } from './beds'
import { nextHoldOf } from './hold-limits'
import { presentProperty } from './present'

export const takesBookings = ({ status, archivedAt }: PropertyRow): boolean =>
  status === 'available' && !archivedAt

export async function requireBookable(
  ctx: Context,
  tenantId: string,
  property: PropertyRow
): Promise<PropertyRow> {
  if (takesBookings(property)) return property
  const { id, status, archivedAt } = property
  if (archivedAt) throw notFound()
  // A draft is known only to those who have a booking there.
  const isKnown =
    status !== 'draft' ||
    (await ctx.db.$count(properties, and(eq(properties.id, id), hasBookingBy(tenantId))))
  if (!isKnown) throw notFound()
  throw conflict('listing_unavailable', 'This listing is unavailable, and is not taking bookings')
}

async function bookableListing(ctx: Context, tenantId: string, id: string): Promise<PropertyRow> {
  const property = found(await ctx.db.select().from(properties).where(eq(properties.id, id)))
  return requireBookable(ctx, tenantId, property)
}

export function priceStay(
  ctx: Context,
  property: PropertyRow,
  { startDate, unit, quantity }: StayRequest
): Quote {
  const today = dayOf(ctx.clock.now())
  if (startDate < today) throw invalid('startDate', 'Pick today or a later day')
  if (startDate > lastStartDate(today)) {
    throw invalid('startDate', `Pick a day within the next ${MAX_MONTHS_AHEAD} months`)
  }
  if (!unitsOf(property).includes(unit))
    throw invalid('unit', 'This home can be booked only by the month')
  return {
    ...stayOf(startDate, unit, quantity),
    unit,
    quantity,
    ...priceOf(property, unit, quantity),
    refundTerms: refundTermsOf(startDate, today)
  }
}

/** No one is charged a total, or held to terms, that they have not been shown. */
export function requireAsShown(
  { total, deposit, refundTerms }: Quote,
  shown: BookingRequest
): void {
  const {
    expectedTotal = total,
    expectedDeposit = deposit,
    expectedRefundTerms = refundTerms
  } = shown
  if (expectedTotal !== total || expectedDeposit !== deposit) {
    throw conflict(
      'price_changed',
      `The total is now ${formatRupees(total)}, with a deposit of ${formatRupees(deposit)}.`
    )
  }
  if (expectedRefundTerms !== refundTerms) {
    throw conflict(
      'terms_changed',
      refundTerms === 'none'
        ? 'This stay now starts today, so it cannot be cancelled or refunded.'
        : 'The refund terms of this stay have changed.'
    )
  }
}

export const quote = async (
  ctx: Context,
  tenantId: string,
  id: string,
  request: StayRequest
): Promise<Quote> => priceStay(ctx, await bookableListing(ctx, tenantId, id), request)

export async function bookingOptions(
  ctx: Context,
  tenantId: string,
  propertyId: string
): Promise<z.input<typeof getBookingOptions.response>> {
  const property = await bookableListing(ctx, tenantId, propertyId)
  const today = dayOf(ctx.clock.now())
  const live = await liveStays(ctx, propertyId)
  const nextHoldAt = await nextHoldOf(ctx, { propertyId, tenantId })
  const own = live.filter((stay) => stay.tenantId === tenantId)
  // A new request releases the tenant's own hold, so to them those dates are free.
  const taken = live.filter((stay) => !(stay.holdExpiresAt && stay.tenantId === tenantId))
  const [shortest, ...longer] = unitsOf(property)
  const rateBy = (unit: StayUnit) => ({ unit, rent: priceOf(property, unit, 1).rent })
  return {
    property: presentProperty(ctx, property),
    today,
    rates: [rateBy(shortest), ...longer.map(rateBy)],
    free: freeWindows(taken, bedsOf(property), today),
    own: own.map((stay) => ({
      ...stay,
      endDate: lastDayOf(stay.endDate),
      isPaid: !stay.holdExpiresAt
    })),
    nextHoldAt
  }
}
