import { z } from 'zod'

import { commaList, count, day, flag, paise, text } from '../fields'
import { amenity } from './amenities'
import { degrees, propertyType } from './inputs'

export const MAX_MAP_PINS = 500

export const searchOrders = ['newest', 'cheapest'] as const
export type SearchOrder = (typeof searchOrders)[number]

const rentLimit = count('Give the amount in whole paise').pipe(paise)

const BOUNDS_MESSAGE = 'Give bounds as south,west,north,east'
const [latitude, longitude] = [degrees('latitude', 90), degrees('longitude', 180)]

export const boundsParameter = z
  .string(BOUNDS_MESSAGE)
  .transform((list) => list.split(',').map((entry) => (entry.trim() ? Number(entry) : NaN)))
  .pipe(z.tuple([latitude, longitude, latitude, longitude], BOUNDS_MESSAGE))
  .transform(([south, west, north, east]) => ({ south, west, north, east }))
  .refine(({ south, west, north, east }) => south <= north && west <= east, BOUNDS_MESSAGE)

export const searchFilters = z.object({
  /** A city, an area or a PIN code. */
  q: text('a place', { min: 0, max: 200 }).optional(),
  /** One type, or several with commas between them. */
  type: commaList(z.string().toLowerCase().pipe(propertyType)).optional(),
  minRent: rentLimit.optional(),
  maxRent: rentLimit.optional(),
  /** A listing must have all of them. */
  amenities: commaList(amenity).optional(),
  /** Keeps the listings where the shortest stay can start on this day. */
  availableFrom: day.optional(),
  /** True keeps only verified listings. False keeps all. */
  verified: flag.optional(),
  bounds: boundsParameter.optional()
})
export type SearchFilters = z.output<typeof searchFilters>

export const budgetProblem = (budget: {
  minRent?: number | null
  maxRent?: number | null
}): string | undefined =>
  (budget.minRent ?? 0) > (budget.maxRent ?? Infinity)
    ? 'The maximum rent is below the minimum'
    : undefined
