import { eq, sql } from 'drizzle-orm'

import type { BookingOptions, PricedStay, StayRequest } from '@/contract/bookings'
import { priceOf } from '@/contract/bookings/rules'
import {
  bedsOf,
  freeWindows,
  lastStartDate,
  MAX_MONTHS_AHEAD,
  stayOf,
  unitsOf,
  type StayUnit
} from '@/contract/bookings/stays'
import { dayOf } from '@/contract/time'

import type { Context } from '../../context'
import { builtOnce } from '../../db/database'
import { properties, type PropertyRow } from '../../db/schema/properties'
import { conflict, found, invalid, notFound } from '../../errors'
import { liveStays } from './beds'
import { presentProperty } from './present'

export const takesBookings = ({ status, archivedAt }: PropertyRow): boolean =>
  status === 'available' && !archivedAt

export function requireBookable(property: PropertyRow): PropertyRow {
  if (takesBookings(property)) return property
  if (property.archivedAt || property.status === 'draft') throw notFound()
  throw conflict('listing_unavailable', 'This listing is unavailable, and takes no bookings now')
}

const listingById = builtOnce((db) =>
  db
    .select()
    .from(properties)
    .where(eq(properties.id, sql.placeholder('id')))
    .prepare('listing_to_book')
)

const bookableListing = async (ctx: Context, id: string): Promise<PropertyRow> =>
  requireBookable(found(await listingById(ctx.db).execute({ id })))

export function priceStay(
  ctx: Context,
  property: PropertyRow,
  { startDate, unit, quantity }: StayRequest
): PricedStay {
  const today = dayOf(ctx.clock.now())
  if (startDate < today) throw invalid('startDate', 'Pick today or a later day')
  if (startDate > lastStartDate(today)) {
    throw invalid('startDate', `Pick a day within the next ${MAX_MONTHS_AHEAD} months`)
  }
  if (!unitsOf(property).includes(unit)) throw invalid('unit', 'This listing is let by the month')
  return {
    ...stayOf(startDate, unit, quantity),
    unit,
    quantity,
    ...priceOf(property, unit, quantity)
  }
}

export const quote = async (ctx: Context, id: string, request: StayRequest): Promise<PricedStay> =>
  priceStay(ctx, await bookableListing(ctx, id), request)

export async function bookingOptions(
  ctx: Context,
  tenantId: string,
  propertyId: string
): Promise<BookingOptions> {
  const property = await bookableListing(ctx, propertyId)
  const today = dayOf(ctx.clock.now())
  // A new request releases the tenant's own hold, so to them those dates are free.
  const taken = (await liveStays(ctx, propertyId)).filter(
    (stay) => !(stay.holdExpiresAt && stay.tenantId === tenantId)
  )
  const [shortest, ...longer] = unitsOf(property)
  const rateBy = (unit: StayUnit) => ({ unit, rent: priceOf(property, unit, 1).rent })
  return {
    property: presentProperty(ctx, property),
    today,
    rates: [rateBy(shortest), ...longer.map(rateBy)],
    free: freeWindows(taken, bedsOf(property), today)
  }
}
