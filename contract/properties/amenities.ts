import { z } from 'zod'

import { text } from '../fields'
import { readTyped } from '../typed'

export const MAX_AMENITIES = 40
export const MAX_AMENITY_LENGTH = 40

/** Offered in the editor and the filters, commonest first. An owner may add others. */
export const commonAmenities = [
  'Wi-Fi',
  'Furnished',
  'Parking',
  'AC',
  'Hot water',
  'Power backup',
  'Lift',
  'Security',
  'Balcony',
  'Housekeeping',
  'Meals',
  'Laundry',
  'Pets allowed',
  'Gym',
  'Garden',
  'Pool'
] as const

/** What spellings of one amenity share: "Wi-Fi", "wifi" and " WI FI" agree. */
export const amenityKey = (name: string): string =>
  readTyped(name)
    .toLowerCase()
    .replace(/[\s,._-]/g, '') || name

export const amenity = text('an amenity', { max: MAX_AMENITY_LENGTH })

/** Keeps the owner's own wording, and the first of any two spellings of one amenity. */
export const amenityList = z
  .array(amenity, 'Give the amenities as a list')
  .max(MAX_AMENITIES, `Add at most ${MAX_AMENITIES} amenities`)
  .transform((names) => {
    const keys = names.map(amenityKey)
    return names
      .filter((name, index) => keys.indexOf(amenityKey(name)) === index)
      .map((name) => name.replace(/\s+/g, ' '))
  })
