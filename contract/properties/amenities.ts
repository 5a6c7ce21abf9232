import { z } from 'zod'

import { text } from '../fields'

export const MAX_AMENITIES = 40
export const MAX_AMENITY_LENGTH = 40

/** What spellings of one amenity share: "Wi-Fi", "wifi" and " WI FI" agree. */
export const amenityKey = (name: string): string =>
  name.toLowerCase().replace(/[\s,._\-‐-―]/g, '') || name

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
