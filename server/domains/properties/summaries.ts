import { sql } from 'drizzle-orm'
import type { z } from 'zod'

import { availabilityOf, propertySummary } from '@/contract/properties'

import type { Context } from '../../context'
import { keepsBedFromReader, type Moment } from '../../db/conditions/bookings'
import { ReadInstant } from '../../db/instants'
import { bookings } from '../../db/schema/bookings'
import { properties } from '../../db/schema/properties'
import { columnsIn, jsonListOf, type JsonRow, type Placeholders } from '../../db/tuned'
import { publicUrls } from '../media'

export type Summary = z.output<typeof propertySummary>

/** Who reads a listing, and when. Their own unpaid hold does not count against them. */
export interface Reader extends Moment {
  readerId: string | null
}

export type ReaderPlaceholders = Pick<Placeholders<Reader>, keyof Reader>

export const summaryColumns = {
  ...columnsIn(properties, propertySummary.shape),
  coverPhotoId: properties.coverPhotoId
}

const { bed, startDate, endDate } = bookings

/** For search and listing detail, which read a summary as one JSON value. */
export const summaryFields = (reader: ReaderPlaceholders) => ({
  ...summaryColumns,
  occupied: jsonListOf(
    { bed, startDate, endDate },
    sql`from ${bookings}
      where ${bookings.propertyId} = ${properties.id} and ${keepsBedFromReader(reader)}`
  )
})

type SummaryRow = Omit<JsonRow<ReturnType<typeof summaryFields>>, 'createdAt'> & {
  createdAt: string | Date
}

export const presentSummary = <Row extends SummaryRow>(
  ctx: Context,
  row: Row,
  today: string
): Omit<Row, 'createdAt'> & Summary =>
  Object.assign(row, {
    createdAt: typeof row.createdAt === 'string' ? new ReadInstant(row.createdAt) : row.createdAt,
    cover: row.coverPhotoId ? publicUrls(ctx, row.coverPhotoId) : null,
    availability: availabilityOf(row, row.occupied, today)
  })
