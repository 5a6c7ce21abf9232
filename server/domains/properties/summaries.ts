import { sql } from 'drizzle-orm'
import type { z } from 'zod'

import type { BedStay } from '@/contract/bookings/stays'
import { availabilityOf, propertySummary } from '@/contract/properties'

import type { Context } from '../../context'
import { columnsNamed, jsonListOf } from '../../db/json'
import { bookings } from '../../db/schema/bookings'
import { properties } from '../../db/schema/properties'
import { keepsBedFromReader, type momentAt } from '../bookings/conditions'
import { publicUrls } from '../media'

export type Summary = z.output<typeof propertySummary>

export type SummaryRow = Omit<Summary, 'createdAt' | 'cover' | 'availability'> & {
  createdAt: string
  coverPhotoId: string | null
  occupied: BedStay[]
}

const { bed, startDate, endDate } = bookings

export const summaryFields = {
  ...columnsNamed(properties, [...Object.keys(propertySummary.shape), 'coverPhotoId']),
  occupied: jsonListOf(
    { bed, startDate, endDate },
    sql`from ${bookings} where ${bookings.propertyId} = ${properties.id} and ${keepsBedFromReader}`
  )
}

/** The values of the placeholders in `summaryFields`. */
export type Moment = ReturnType<typeof momentAt>

export const presentSummary = (ctx: Context, row: SummaryRow, { today }: Moment): Summary =>
  Object.assign(row, {
    createdAt: new Date(row.createdAt),
    cover: row.coverPhotoId ? publicUrls(ctx, row.coverPhotoId) : null,
    availability: availabilityOf(row, row.occupied, today)
  })
