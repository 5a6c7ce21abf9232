import { sql } from 'drizzle-orm'
import type { z } from 'zod'

import type { BedStay } from '@/contract/bookings/stays'
import { availabilityOf, type propertySummary } from '@/contract/properties'

import type { Context } from '../../context'
import { bookings } from '../../db/schema/bookings'
import { properties } from '../../db/schema/properties'
import { isLiveBooking, type momentAt } from '../bookings/conditions'
import { publicUrls } from '../media/urls'

export type Summary = z.output<typeof propertySummary>

export type SummaryRow = Omit<Summary, 'createdAt' | 'cover' | 'availability'> & {
  createdAt: string
  coverPhotoId: string | null
  occupied: BedStay[] | null
}

// prettier-ignore
const COLUMNS = [
  'id', 'ownerId', 'title', 'type', 'address', 'area', 'city', 'postalCode', 'lat', 'lng',
  'rentMonthly', 'nightlyRate', 'deposit', 'amenities', 'bedrooms', 'status', 'verified',
  'createdAt', 'coverPhotoId'
] as const

const columns = sql.join(
  COLUMNS.map((name) => sql`${properties[name]} as ${sql.identifier(name)}`),
  sql`, `
)

/** The stays that hold a listing's beds, at the query's `now` placeholder. */
const occupied = sql`(
  select json_agg(json_build_object(
    'bed', ${bookings.bed}, 'startDate', ${bookings.startDate}, 'endDate', ${bookings.endDate}))
  from ${bookings}
  where ${bookings.propertyId} = ${properties.id} and ${isLiveBooking()})`

/** One JSON value a row: Node reads that several times faster than twenty typed columns. */
export const summaryRow = sql<SummaryRow>`(
  select row_to_json(summary) from (select ${columns}, ${occupied} as occupied) as summary)`

/** The values of the placeholders in `summaryRow`. */
export type Moment = ReturnType<typeof momentAt>

export const presentSummary = (ctx: Context, row: SummaryRow, { today }: Moment): Summary =>
  Object.assign(row, {
    createdAt: new Date(row.createdAt),
    cover: row.coverPhotoId ? publicUrls(ctx, row.coverPhotoId) : null,
    availability: availabilityOf(row, row.occupied ?? [], today)
  })
