import { z } from 'zod'

import { count, optionalText, paise, postalCode, text, timeOfDay } from '../fields'
import { photoList } from '../media'
import { amenityList } from './amenities'
import { propertyStatuses, propertyTypes, type PropertyStatus, type PropertyType } from './records'

export const MAX_TITLE_LENGTH = 80
export const MAX_DESCRIPTION_LENGTH = 3000
export const MAX_LISTING_PHOTOS = 20
export const MAX_BEDROOMS = 500
export const EARLIEST_VISIT = '09:00'
export const LATEST_VISIT_END = '20:00'

export const degrees = (label: string, limit: number) =>
  z
    .number(`Give the ${label} as a number`)
    .refine((value) => Math.abs(value) <= limit, `Give a ${label} from -${limit} to ${limit}`)

const visitHour = timeOfDay
  .refine(
    (time) => time >= EARLIEST_VISIT && time <= LATEST_VISIT_END,
    `Visits run from ${EARLIEST_VISIT} to ${LATEST_VISIT_END}`
  )
  .refine((time) => /:[03]0$/.test(time), 'Pick a time on the hour or half hour')

export const propertyType = z.enum(propertyTypes, 'Pick pg, flat, house or mansion')

/** Each input's rule, for the editor's form and the server alike. */
export const listingFields = {
  title: text('a title', { max: MAX_TITLE_LENGTH }),
  type: propertyType,
  description: text('a description', { min: 0, max: MAX_DESCRIPTION_LENGTH }),
  address: text('the street address', { max: 300 }),
  area: optionalText(80),
  city: text('the city', { max: 80 }),
  postalCode,
  lat: degrees('latitude', 90),
  lng: degrees('longitude', 180),
  rentMonthly: paise.min(100, 'The rent must be at least ₹1'),
  /** Kept only for a mansion, which without one is let by the month alone. */
  nightlyRate: paise.nullable(),
  deposit: paise,
  amenities: amenityList,
  bedrooms: count('Give a whole number').pipe(
    z.number().min(0, 'This cannot be negative').max(MAX_BEDROOMS, `Give at most ${MAX_BEDROOMS}`)
  ),
  status: z.enum(propertyStatuses, 'Pick draft, available or unavailable'),
  slotStart: visitHour,
  slotEnd: visitHour,
  photos: photoList(MAX_LISTING_PHOTOS)
}

export const listingChanges = z.object(listingFields).partial()
export type ListingChanges = z.output<typeof listingChanges>

export const newListing = z.object({
  ...listingFields,
  description: listingFields.description.default(''),
  /** Left out, the pin goes to the centre of the area or PIN code. */
  lat: listingFields.lat.optional(),
  lng: listingFields.lng.optional(),
  nightlyRate: listingFields.nightlyRate.default(null),
  deposit: listingFields.deposit.default(0),
  amenities: listingFields.amenities.default([]),
  bedrooms: listingFields.bedrooms.default(1),
  /** Left out, a listing with photos is available and one without is a draft. */
  status: listingFields.status.optional(),
  slotStart: listingFields.slotStart.default(EARLIEST_VISIT),
  slotEnd: listingFields.slotEnd.default(LATEST_VISIT_END),
  photos: listingFields.photos.default([])
})
export type NewListing = z.output<typeof newListing>

interface RelatedFields {
  type: PropertyType
  status: PropertyStatus
  bedrooms: number
  slotStart: string
  slotEnd: string
  photos: readonly unknown[]
}

/** The rules that span fields, each failure with the field to show it beside. */
export function listingProblems(listing: RelatedFields): [keyof RelatedFields, string][] {
  const problems: [keyof RelatedFields, string][] = []
  if (listing.type === 'pg' && listing.bedrooms < 1) {
    problems.push(['bedrooms', 'A PG needs at least one bed'])
  }
  if (listing.slotStart >= listing.slotEnd) {
    problems.push(['slotEnd', 'Visiting hours must end after they start'])
  }
  if (listing.status !== 'draft' && listing.photos.length === 0) {
    problems.push(['photos', 'Add at least one photo, or save the listing as a draft'])
  }
  return problems
}
