import pick from 'lodash/pick'
import { z } from 'zod'

import { distanceKm, type Point } from '@/contract/geo'
import { PRECISION_RADIUS_KM, type GeocodeMatch, type Precision } from '@/contract/places'
import {
  EARLIEST_VISIT,
  LATEST_VISIT_END,
  listingFields,
  listingProblems,
  type Property
} from '@/contract/properties'

const editorFields = z
  .object({
    ...listingFields,
    deposit: listingFields.deposit.nullable(),
    /** The pin as the owner left it, and the locality that was typed at the time. */
    pin: z.object({ lat: z.number(), lng: z.number(), locality: z.string() }).nullable(),
    /** The photos have a draft of their own. This is where their errors go. */
    photos: z.null()
  })
  .omit({ lat: true, lng: true })

export type ListingValues = z.input<typeof editorFields>

/** Only a mansion shows its nightly rate, so for the rest whatever was typed there is left out. */
export const asShown = (values: ListingValues): ListingValues =>
  values.type === 'mansion' ? values : { ...values, nightlyRate: null }

export const editorSchema = (photos: readonly unknown[]): z.ZodType<unknown, ListingValues> =>
  z.preprocess(
    asShown,
    editorFields.superRefine((values, { addIssue }) => {
      for (const [field, message] of listingProblems({ ...values, photos })) {
        addIssue({ code: 'custom', path: [field], message })
      }
    })
  )

const SECOND_STEP: string[] = ['photos', 'amenities', 'slotStart', 'slotEnd', 'status']

export const anyInFirstStep = (errors: object): boolean =>
  Object.keys(errors).some((field) => !SECOND_STEP.includes(field))

export const BLANK_LISTING: Partial<ListingValues> = {
  type: 'flat',
  title: '',
  description: '',
  bedrooms: 1,
  rentMonthly: undefined,
  nightlyRate: null,
  deposit: null,
  address: '',
  area: '',
  city: '',
  postalCode: '',
  pin: null,
  photos: null,
  amenities: [],
  slotStart: EARLIEST_VISIT,
  slotEnd: LATEST_VISIT_END,
  status: 'available'
}

export type Locality = Pick<ListingValues, 'area' | 'city' | 'postalCode'>

export const localityOf = ({ area, city, postalCode }: Locality): string =>
  [area, city, postalCode].join('|')

export function valuesOf(listing: Property): ListingValues {
  const { lat, lng } = listing
  const pin = { lat, lng, locality: localityOf(listing) }
  const fields = Object.keys(editorFields.shape) as (keyof ListingValues)[]
  return pick({ ...listing, pin, photos: null }, fields)
}

export const LOCATION_FIELDS = ['address', 'area', 'city', 'postalCode', 'pin'] as const

export interface ShownPin {
  point: Point
  /** Null once the owner has placed it. */
  precision: Precision | null
}

/** The owner's own pin holds until they type a locality that it is clearly not in. */
export function pinFor(
  values: Locality & Pick<ListingValues, 'pin'>,
  match: GeocodeMatch | null | undefined
): ShownPin | null {
  const { pin } = values
  const isLeftBehind =
    pin &&
    match &&
    pin.locality !== localityOf(values) &&
    distanceKm(pin, match) > PRECISION_RADIUS_KM[match.precision]
  if (pin && !isLeftBehind) return { point: { lat: pin.lat, lng: pin.lng }, precision: null }
  return match ? { point: { lat: match.lat, lng: match.lng }, precision: match.precision } : null
}
